import { toOneLine } from '@eme/protocol/core/text';
import type { SendMailOptions } from 'nodemailer';
import MailComposer from 'nodemailer/lib/mail-composer';
import type { Context } from '../../core/context';
import { newId } from '../../core/random';

interface OutgoingMail extends Pick<
  SendMailOptions,
  'text' | 'html' | 'attachments' | 'headers' | 'inReplyTo' | 'references'
> {
  from: { name: string; address: string };
  to: string[];
  cc?: string[];
  replyTo?: string;
  subject: string;
}

/** Addresses are given as objects, so that no address is parsed again as a list. */
const mailboxOf = (address: string) => ({ name: '', address });

/** The bytes of a mail that starts here. */
export function composeMail(
  { settings, now }: Context,
  { from, to, cc = [], replyTo, subject, ...rest }: OutgoingMail,
) {
  return new MailComposer({
    ...rest,
    from: { name: toOneLine(from.name), address: from.address },
    to: to.map(mailboxOf),
    cc: cc.map(mailboxOf),
    replyTo: replyTo ? mailboxOf(toOneLine(replyTo)) : undefined,
    subject: toOneLine(subject),
    messageId: `<${newId()}@${settings.MAIL_DOMAIN}>`,
    date: new Date(now()),
    newline: 'windows',
    disableFileAccess: true,
    disableUrlAccess: true,
  })
    .compile()
    .createReadStream();
}
