import { draftAnswering, type Answer, type MailDraft } from '@eme/client/features/mail/draft';
import { draftOfMailto } from '@eme/client/features/mail/mailto';
import { randomId } from '@eme/protocol/core/ids';
import type { MailBody, MailSummary } from '@eme/protocol/features/mail/model';
import i18next from 'i18next';
import { closeLayers } from '@/components/modal-host';
import { goTo, showOverCurrent, showOverHome } from '@/core/navigation/navigator';
import { random } from '@/core/platform/random';
import { subjectOf } from './wording';
import { useWritingTexts } from './writing-texts';

export function openDraft(draftKey: string, start?: MailDraft, show = showOverHome) {
  show(`compose/${draftKey}`, 'ComposeMail', { draftKey, start });
}

export const composeNew = () => openDraft(randomId(random));

export function mailtoOpenerOf(href: string) {
  const start = draftOfMailto(href);
  if (!start) return undefined;
  return () => {
    closeLayers();
    openDraft(randomId(random), start, showOverCurrent);
  };
}

/** Answering the same mail in the same way again returns to that draft. */
export function composeAnswer(kind: Answer, mail: MailSummary & MailBody, myAddress: string) {
  const { id, from, fromName, to, receivedAt, sentAt } = mail;
  const intro = useWritingTexts.now(kind === 'forward' ? 'forwarded' : 'wrote', {
    sender: fromName ? `${fromName} <${from}>` : from,
    date: new Date(sentAt ?? receivedAt).toLocaleString(i18next.language, { dateStyle: 'medium', timeStyle: 'short' }),
    subject: subjectOf(mail),
    to: to.join(', '),
  });
  goTo('ComposeMail', { draftKey: `${kind}/${id}`, start: draftAnswering(mail, kind, myAddress, intro) });
}
