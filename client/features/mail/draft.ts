import type { LocalFileReference } from '@eme/protocol/core/encrypted-file';
import type { Problem } from '@eme/protocol/core/errors';
import { handleIn, domainOf, splitAddresses, withoutRepeats } from '@eme/protocol/features/mail/address';
import type { MailBody, MailSummary } from '@eme/protocol/features/mail/model';
import type { AttachmentSource } from '@eme/protocol/features/mail/send';

/** It has a `file` on this device, a `source` on the server, or both while it is being sent. */
export interface DraftAttachment {
  file?: LocalFileReference;
  source?: AttachmentSource;
  filename: string;
  mime?: string;
  bytes: number;
}

/** A mail as it was typed. */
export interface MailDraft {
  to: string;
  cc: string;
  subject: string;
  /** As the editor holds it. */
  html: string;
  attachments: DraftAttachment[];
  replyToId?: string;
  /** The mail that goes under the body, after `intro`. */
  quote?: { mailId: string; intro: string };
}

export const EMPTY_DRAFT: MailDraft = { to: '', cc: '', subject: '', html: '', attachments: [] };

export interface SavedDraft extends MailDraft {
  /** Tells two mails with the same content apart. */
  nonce: string;
  /** Why it came back from the outbox. It stays until the next change. */
  problem?: Problem;
}

export const isEmpty = ({ to, cc, subject, html, attachments, quote }: MailDraft) =>
  !(to || cc || subject || html.replace(/<[^>]*>/g, '').trim() || attachments.length > 0 || quote);

/** It is addressed to someone, and says nothing. */
export const isBlank = (draft: MailDraft) =>
  draft.to.trim() !== '' && isEmpty({ ...draft, to: '', cc: '', subject: draft.subject.trim() });

export const headingOf = ({ to, cc, subject }: MailDraft) => ({
  to: splitAddresses(to),
  cc: splitAddresses(cc),
  subject,
});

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
