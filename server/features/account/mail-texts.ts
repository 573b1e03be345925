import { HOUR } from '@eme/protocol/core/time';
import { LINK_LIFETIMES_MS } from '@eme/protocol/features/account/links';
import type { MailLanguage } from '@eme/protocol/features/account/credentials';

export type MailedKind = 'reset' | 'verify';

const MINUTES = (LINK_LIFETIMES_MS.reset / HOUR) * 60;
const HOURS = LINK_LIFETIMES_MS.verify / HOUR;

/** They hold the handle and no other text that a user chose, so nobody can write to a stranger through them. */
const TEXTS: Record<MailLanguage, Record<MailedKind, [subject: string, before: string, after: string]>> = {
  en: {
    reset: [
      'Choose a new password',
      'Open this link to choose a new password for',
      `It works once, within ${MINUTES} minutes. If you did not ask for it, do nothing: your password stays as it is.`,
    ],
    verify: [
      'Verify your email',
      'Open this link to confirm that this address belongs to',
      `It works once, within ${HOURS} hours. If that account is not yours, do nothing.`,
    ],
  },
  nb: {
    reset: [
      'Velg et nytt passord',
      'Åpne denne lenken for å velge et nytt passord for',
      `Den virker én gang, innen ${MINUTES} minutter. Har du ikke bedt om den, trenger du ikke gjøre noe: passordet forblir det samme.`,
    ],
    verify: [
      'Bekreft e-postadressen din',
      'Åpne denne lenken for å bekrefte at denne adressen tilhører',
      `Den virker én gang, innen ${HOURS} timer. Hvis kontoen ikke er din, trenger du ikke gjøre noe.`,
    ],
  },
};

export function linkMailOf(kind: MailedKind, handle: string, link: string, language: MailLanguage = 'en') {
  const [subject, before, after] = TEXTS[language][kind];
  return { subject, text: `${before} @${handle}:\n\n${link}\n\n${after}\n` };
}
