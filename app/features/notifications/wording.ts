import type { Notice } from '@eme/client/core/notices';
import type { NoticeLine } from '@eme/client/features/notifications/chat-notices';
import { isMemberOf, peerIdOf } from '@eme/client/features/chat/model';
import type { Session } from '@eme/client/session';
import { useErrorTexts } from '@/core/i18n/error-texts';
import type { Wording } from '@/core/notice-wording';
import { blurbWording } from '@/features/blurbs/wording';
import { callWording } from '@/features/calls/wording';
import { chatSummaryOf, nameOf, titleOf, useChatTexts } from '@/features/chat/wording';
import { mailWording } from '@/features/mail/wording';
import { summaryOf } from '@/features/media/wording';
import { bookingWording } from '@/features/meetings/wording';
import { pollSummaryOf } from '@/features/polls/wording';
import { safetyWording } from '@/features/trust/wording';
import { useNotificationTexts } from './texts';

const t = useNotificationTexts.now;

function chatWording(session: Session, { thread, lines, count }: Notice & { type: 'chat' }): Wording {
  const { userId } = session;
  const chat = session.chat.chats.table.get(thread);
  const title = chat ? titleOf(session, chat) : '';
  const textOf = (line: NoticeLine) => {
    if (line.type !== 'opened') return t('newMessage');
    const text = chatSummaryOf(line) ?? (line.kind === 'poll' ? pollSummaryOf(line) : summaryOf(line));
    return chat?.type === 'group' ? useChatTexts.now('said', { name: nameOf(session, line.senderId), text }) : text;
  };
  return {
    title: count > 1 ? t('counted', { title, count }) : title,
    body: lines.map(textOf).join('\n') || t('newMessage'),
    opens: { screen: 'chat', id: thread },
    canReply: chat && isMemberOf(chat, userId),
    personId: chat && peerIdOf(chat, userId),
  };
}

function unsentReplyWording(session: Session, { chatId, reason }: Notice & { type: 'unsent-reply' }): Wording {
  const chat = session.chat.chats.table.get(chatId);
  const hasLeft = chat !== undefined && !isMemberOf(chat, session.userId);
  const why = reason === 'too_long' ? t('replyTooLong') : hasLeft ? t('replyNotMember') : useErrorTexts.now(reason);
  return {
    title: t('replyUnsent', { title: chat ? titleOf(session, chat) : '' }),
    body: `${why} ${t('replyKept')}`,
    opens: { screen: 'chat', id: chatId },
  };
}

/** What a notice says and where it leads, the same in the system's list and in the app's banner. */
export function wordingOf(session: Session, notice: Notice): Wording {
  switch (notice.type) {
    case 'chat':
      return chatWording(session, notice);
    case 'account-safety':
      return safetyWording(notice);
    case 'mail':
      return mailWording(notice);
    case 'request':
      return { title: t('newRequest'), body: '', opens: { screen: 'requests' } };
    case 'ring':
    case 'missed-call':
      return callWording(session, notice);
    case 'unsent-reply':
      return unsentReplyWording(session, notice);
    case 'booking':
      return { ...bookingWording(notice.booking, notice.due), opens: { screen: 'meetings' } };
    case 'blurb':
      return blurbWording(session, notice.alert);
  }
}
