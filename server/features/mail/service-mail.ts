import { randomBytes } from 'node:crypto';
import { timedId } from '@eme/protocol/core/ids';
import { isAddress } from '@eme/protocol/features/mail/address';
import type { Context } from '../../core/context';
import type { Database, Work } from '../../core/database/database';
import { isLocal, ownerOf } from './delivery';
import { mailSettingsOf } from './settings';

export const SERVICE_MAIL_JOB = 'write service mail';

export interface ServiceMail {
  to: string;
  subject: string;
  text: string;
  /** The part of From before the @. */
  from?: 'no-reply' | 'mailer-daemon';
  /** Shown as the sender, in place of the service's name. */
  fromName?: string;
  replyTo?: string;
  /** The Message-ID of a mail that this one belongs with. */
  inReplyTo?: string;
  /** Repeats what the app has notified of, so an account here gets it as read, with no second alert. */
  isRecord?: boolean;
  /** A POST to this address stops such mails, which lets a mail app offer an Unsubscribe button. */
  unsubscribeUrl?: string;
  /** Text files, such as an invitation with `text/calendar; method=REQUEST`. */
  attachments?: { filename: string; contentType: string; content: string }[];
}

/** An account here, or any outside address once there is a relay. Inside a transaction, give its `db`. */
export async function canReach(context: Context, address: string, db: Database = context.db): Promise<boolean> {
  if (!isAddress(address)) return false;
  if (isLocal(context, address)) return (await ownerOf(context, db, address)) !== undefined;
  return mailSettingsOf(context).SMTP_RELAY_URL !== undefined;
}

/** Sends a mail from the service once `work` commits. It gives false, and queues nothing, if the address cannot be reached. */
export async function queueServiceMail(context: Context, work: Work, mail: ServiceMail): Promise<boolean> {
  if (!(await canReach(context, mail.to, work.db))) return false;
  // They are written in the order of their ids.
  const row = { id: timedId(context.now(), randomBytes), mail: JSON.stringify(mail), createdAt: context.now() };
  await work.db.insertInto('serviceMails').values(row).execute();
  work.afterCommit(() => context.jobs.runSoon(SERVICE_MAIL_JOB));
  return true;
}
