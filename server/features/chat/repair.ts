import type { Envelope, SealedBody } from '@eme/protocol/core/envelope/format';
import { Refusal } from '@eme/protocol/core/errors';
import { messageNewEvent } from '@eme/protocol/features/chat/messages';
import {
  REPAIR_CLASS,
  repairEvent,
  type EarlierMessage,
  type listEarlierMessagesEndpoint,
} from '@eme/protocol/features/chat/repair';
import type { z } from 'zod';
import type { Context } from '../../core/context';
import { transact, type Database } from '../../core/database/database';
import { checkSender } from '../../core/envelopes';
import { appendEnvelope } from '../../core/logs/append-envelope';
import type { DeviceCaller } from '../../core/sessions';
import { hasDeclined, memberships } from './membership';

/** It answers alike whether or not the other member has shut the caller out. */
export async function sendRepair(context: Context, caller: DeviceCaller, toId: string, envelope: Envelope) {
  checkSender(envelope, caller);
  if (envelope.header.class !== REPAIR_CLASS) throw new Refusal('invalid', { fields: { 'header.class': 'unknown' } });
  await context.limits.spend('send', caller.userId);
  await transact(context.db, async (work) => {
    if (toId !== caller.userId) {
      const both = await memberships(work.db)
        .where('members.conversationId', '=', envelope.header.scope)
        .where('members.userId', 'in', [caller.userId, toId])
        .execute();
      if (both.length < 2) throw new Refusal('not_found');
      if (both.some(hasDeclined)) return;
    }
    await appendEnvelope(context, work, toId, repairEvent, envelope);
  });
  return {};
}

/** Messages whose wraps were dropped for a decline or a block, or that were sent while the user was out, are not listed. */
export async function listEarlierMessages(
  db: Database,
  { userId, deviceId }: DeviceCaller,
  { conversations, limit }: z.infer<typeof listEarlierMessagesEndpoint.input>,
) {
  const devices = await db.selectFrom('devices').select('id').where('userId', '=', userId).execute();
  const items: { id: string; messages: EarlierMessage[] }[] = [];
  for (const { id, before = Number.MAX_SAFE_INTEGER } of conversations) {
    const reader = await db
      .selectFrom('logReaders')
      .innerJoin('deviceStarts', 'deviceStarts.logId', 'logReaders.logId')
      .select(['afterSeq', 'untilSeq', 'startSeq'])
      .where('logReaders.logId', '=', id)
      .where('userId', '=', userId)
      .where('deviceId', '=', deviceId)
      .executeTakeFirst();
    if (!reader) continue;
    const rows = await db
      .selectFrom('entries')
      .select(['seq', 'at', 'data'])
      .where('logId', '=', id)
      .where('type', '=', messageNewEvent.type)
      .where('seq', '>', reader.afterSeq)
      .where('seq', '<=', Math.min(before - 1, reader.startSeq, reader.untilSeq ?? Infinity))
      .where((entry) => {
        const devicesThen = entry
          .selectFrom('devices')
          .select('id')
          .where('userId', '=', userId)
          .whereRef('createdAt', '<=', 'entries.at')
          .where((device) =>
            device.or([device('retiredAt', 'is', null), device('retiredAt', '>', device.ref('entries.at'))]),
          );
        return entry.or([
          ...devices.map((device) => entry('wraps', 'like', `%${device.id}%`)),
          entry.not(entry.exists(devicesThen)),
        ]);
      })
      .orderBy('seq', 'desc')
      .limit(limit)
      .execute();
    const messages = rows.map(({ seq, at, data }) => {
      const { header } = JSON.parse(data) as SealedBody;
      const addressed = header.firstAddressed ?? header.addressed;
      return { seq, at, id: header.id, senderId: header.senderId, expiresAt: header.expiresAt, addressed };
    });
    items.push({ id, messages });
  }
  return { items };
}
