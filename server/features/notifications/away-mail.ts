import { callEndedEvent, type EndedCall } from '@eme/protocol/features/calls/api';
import { messageNewEvent } from '@eme/protocol/features/chat/messages';
import { AWAY_MS, type AwayMutes } from '@eme/protocol/features/notifications/away-mail';
import type { Context } from '../../core/context';
import { transact, type Database } from '../../core/database/database';
import { hasDeclined, memberships } from '../chat/membership';
import { queueServiceMail } from '../mail/service-mail';
import { AWAY_TEXTS } from './away-texts';
import { stopPathOf } from './stop-page';
import type { StoredAwayMail } from './tables';

/** Whether a message or a missed call from before `until` is unread, in a chat that is neither muted nor declined. */
async function hasUnread(db: Database, { userId, mutes, countsFrom }: StoredAwayMail, until: number) {
  const mutedUntil = new Map((JSON.parse(mutes) as AwayMutes).map((mute) => [mute.chatId, mute.until ?? Infinity]));
  const unread = memberships(db)
    .innerJoin('entries', (join) =>
      join.onRef('entries.logId', '=', 'members.conversationId').onRef('entries.seq', '>', 'members.readUpTo'),
    )
    .where('members.userId', '=', userId)
    .where('entries.at', '>', countsFrom)
    .where('entries.at', '<=', until)
    .whereRef('entries.at', '>=', 'members.joinedAt');
  const messages = await unread
    .select((row) => row.fn.max('entries.at').as('at'))
    .groupBy(['members.conversationId', 'members.userId', 'members.state', 'relations.stance'])
    .where('entries.type', '=', messageNewEvent.type)
    .where('entries.senderId', '!=', userId)
    .execute();
  const calls = await unread
    .select(['entries.at', 'entries.data'])
    .where('entries.type', '=', callEndedEvent.type)
    .execute();
  const missed = calls.filter(({ data }) => (JSON.parse(data) as EndedCall).missedIds.includes(userId));
  return [...messages, ...missed].some(
    (each) => each.at > (mutedUntil.get(each.conversationId) ?? 0) && !hasDeclined(each),
  );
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
  const choices = await context.db
    .selectFrom('awayMails')
    .innerJoin('users', 'users.id', 'awayMails.userId')
    .selectAll('awayMails')
    .select('email')
    .where('isOn', '=', 1)
    .where('emailVerifiedAt', 'is not', null)
    .execute();
  for (const choice of choices) {
    await mailIfDue(context, publicUrl, choice);
    // SQLite answers without yielding, so waiting sends are given their turn.
    await new Promise(setImmediate);
  }
}
