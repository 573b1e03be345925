import { handleIn, domainOf, withoutRepeats } from '@eme/protocol/features/mail/address';
import type { MailBody, MailSummary } from '@eme/protocol/features/mail/model';
import type { AttachmentSource } from '@eme/protocol/features/mail/send';

export interface DraftAttachment {
  source: AttachmentSource;
  filename: string;
  bytes: number;
}

/** A mail as it was typed. `body` is text with the marks of `formatting.ts`. */
export interface MailDraft {
  to: string;
  cc: string;
  subject: string;
  body: string;
  attachments: DraftAttachment[];
  replyToId?: string;
  /** The mail that goes under the body, after `intro`. */
  quote?: { mailId: string; intro: string };
}

export const EMPTY_DRAFT: MailDraft = { to: '', cc: '', subject: '', body: '', attachments: [] };

export type Answer = 'reply' | 'replyAll' | 'forward';
type Original = MailSummary & MailBody;

function recipientsOf(mail: Original, answer: Answer, myAddress: string) {
  const myDomain = domainOf(myAddress);
  const notMine = (address: string) => address !== '' && handleIn(myDomain, address) !== handleIn(myDomain, myAddress);
  // Answering what one has sent goes to the same people again.
  const authors = mail.outgoing ? mail.to : mail.replyTo.length > 0 ? mail.replyTo : [mail.from];
  if (answer === 'reply') return { to: withoutRepeats(authors), cc: [] };
  const to = withoutRepeats([...authors, ...mail.to]).filter(notMine);
  const cc = withoutRepeats([...to, ...mail.cc.filter(notMine)]).slice(to.length);
  return { to: to.length > 0 ? to : authors, cc };
}

/** Norwegian mail programs write Sv and Vs. */
function subjectOf({ subject }: Original, answer: Answer) {
  const [prefix, already] = answer === 'forward' ? ['Fwd:', /^(fwd?|vs):/i] : ['Re:', /^(re|sv):/i];
  return already.test(subject) ? subject : `${prefix} ${subject}`.trim();
}

export function draftAnswering(mail: Original, answer: Answer, myAddress: string, intro: string): MailDraft {
  const draft = { ...EMPTY_DRAFT, subject: subjectOf(mail, answer), quote: { mailId: mail.id, intro } };
  if (answer !== 'forward') {
    const { to, cc } = recipientsOf(mail, answer, myAddress);
    return { ...draft, to: to.join(', '), cc: cc.join(', '), replyToId: mail.id };
  }
  const attachments = mail.attachments.map(({ id, filename, bytes }) => ({
    source: { mailId: mail.id, attachmentId: id },
    filename,
    bytes,
  }));
  return { ...draft, attachments };
}
