import { isInInbox, type MailSummary } from '@eme/protocol/features/mail/model';
import type { Core } from '../../core/core';
import type { Mailbox } from './mailbox';

declare module '../../core/notices' {
  interface NoticeSubjects {
    mail: { mail: Pick<MailSummary, 'id' | 'from' | 'fromName' | 'subject' | 'suspect' | 'receivedAt'> };
  }
}

/** Android lists at most 50 notifications an app, and a flood of mail must not push out the chats. */
const MAX_NOTICES = 10;

/** One notice for each thread with new mail, until that mail is read or moved out of the inbox. */
export function raiseMailNotices({ notices }: Pick<Core, 'notices'>, mailbox: Mailbox) {
  const isNews = (mail?: MailSummary) => mail !== undefined && !mail.read && isInInbox(mail);

  mailbox.arrived.listen((tx, summary) => {
    if (!isNews(summary)) return;
    const { id, from, fromName, subject, suspect, receivedAt, threadId } = summary;
    const mail = { id, from, fromName, subject, suspect, receivedAt };
    notices.show(tx, { thread: `mail/${threadId}`, kind: 'email', type: 'mail', mail });
    const listed = notices.table.all(tx).filter((notice) => notice.type === 'mail');
    for (const { thread } of listed.sort((a, b) => b.mail.receivedAt - a.mail.receivedAt).slice(MAX_NOTICES))
      notices.clear(tx, thread);
  });

  mailbox.changed.listen((tx, id, mail) => {
    if (isNews(mail)) return;
    for (const notice of notices.table.all(tx))
      if (notice.type === 'mail' && notice.mail.id === id) notices.clear(tx, notice.thread);
  });
}
