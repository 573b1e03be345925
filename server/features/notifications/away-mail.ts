import { callEndedEvent, type EndedCall } from '@eme/protocol/features/calls/api';
import { messageNewEvent } from '@eme/protocol/features/chat/messages';
import { AWAY_MS, type AwayMutes } from '@eme/protocol/features/notifications/away-mail';
import type { Context } from '../../core/context';
import { transact, type Database } from '../../core/database/database';
import type { StoredEntry } from '../../core/logs/append';
import { rowsInSlices } from '../../core/slices';
import { hasDeclined, memberships } from '../chat/membership';
import { queueServiceMail } from '../mail/service-mail';
import { AWAY_TEXTS } from './away-texts';
import { stopPathOf } from './stop-page';
import type { StoredAwayMail } from './tables';

const ENTRIES_LOOKED_AT = 50;

const isNews = (userId: string, { type, senderId, data }: Pick<StoredEntry, 'type' | 'senderId' | 'data'>) =>
  type === callEndedEvent.type ? (JSON.parse(data) as EndedCall).missedIds.includes(userId) : senderId !== userId;

/** Whether a message or a missed call from before `until` is unread, in a chat that is neither muted nor declined. */
async function hasUnread(db: Database, { userId, mutes, countsFrom }: StoredAwayMail, until: number) {
  const mutedUntil = new Map((JSON.parse(mutes) as AwayMutes).map((mute) => [mute.chatId, mute.until ?? Infinity]));
  const chats = await memberships(db)
    .select((row) => [
      'readUpTo',
      'joinedAt',
      row
        .selectFrom('entries')
        .select('at')
        .whereRef('logId', '=', 'members.conversationId')
        .whereRef('seq', '>', 'readUpTo')
        .orderBy('seq', 'desc')
        .limit(1)
        .as('latestAt'),
    ])
    .where('members.userId', '=', userId)
    .execute();
  for (const chat of chats) {
    const after = Math.max(countsFrom, chat.joinedAt - 1, mutedUntil.get(chat.conversationId) ?? 0);
    if (hasDeclined(chat) || (chat.latestAt ?? 0) <= after) continue;
    // Only the latest are read, however much is unread. The job comes by every minute, so it has seen those before.
    const latest = await db
      .selectFrom('entries')
      .select(['at', 'type', 'senderId', 'data'])
      .where('logId', '=', chat.conversationId)
      .where('seq', '>', chat.readUpTo)
      .where('at', '<=', until)
      .where('type', 'in', [messageNewEvent.type, callEndedEvent.type])
      .orderBy('seq', 'desc')
      .limit(ENTRIES_LOOKED_AT)
      .execute();
    if (latest.some((entry) => entry.at > after && isNews(userId, entry))) return true;
  }
  return false;
}

async function mailIfDue(context: Context, publicUrl: string, choice: StoredAwayMail & { email: string }) {
  const { db, fanOut } = context;
  const { userId, sentAt } = choice;
  const now = context.now();
  // A device that waits for approval is told of no message, so it does not count as being here.
  const devices = await db
    .selectFrom('devices')
    .select(['id', 'lastSeen'])
    .where('userId', '=', userId)
    .where('status', '!=', 'waiting')
    .execute();
  if ((await fanOut.connectedAmong(devices.map(({ id }) => id))).size > 0) {
    await db.updateTable('awayMails').set({ seenAt: now }).where('userId', '=', userId).execute();
    return;
  }
  // A device that came and went between two runs of this job has left the time of its sync.
  const seenAt = Math.max(choice.seenAt, ...devices.map(({ lastSeen }) => lastSeen));
  const hasBeenBack = seenAt > sentAt;
  if (!hasBeenBack || now - seenAt < AWAY_MS || !(await hasUnread(db, choice, now - AWAY_MS))) return;

  const { subject, open, once } = AWAY_TEXTS[choice.language];
  const unsubscribeUrl = publicUrl + stopPathOf(choice.stopCode);
  const text = `${open}\n\n${publicUrl}/\n\n${once}\n\n${unsubscribeUrl}\n`;
  await transact(db, async (work) => {
    const marked = await work.db
      .updateTable('awayMails')
      .set({ sentAt: now, countsFrom: now })
      .where((row) => row.and({ userId, sentAt, isOn: 1 }))
      .returning('userId')
      .executeTakeFirst();
    if (marked) await queueServiceMail(context, work, { to: choice.email, subject, text, unsubscribeUrl });
  });
}

export async function mailThoseAway(context: Context, publicUrl: string) {
  const choices = context.db
    .selectFrom('awayMails')
    .innerJoin('users', 'users.id', 'awayMails.userId')
    .selectAll('awayMails')
    .select('email')
    .where('isOn', '=', 1)
    .where('emailVerifiedAt', 'is not', null);
  for await (const choice of rowsInSlices(context, choices, 'userId')) await mailIfDue(context, publicUrl, choice);
}
