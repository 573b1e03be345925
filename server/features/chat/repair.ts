import { headerIn } from '@eme/protocol/core/envelope/body';
import type { Envelope } from '@eme/protocol/core/envelope/format';
import { Refusal } from '@eme/protocol/core/errors';
import { CHAT_EVENTS } from '@eme/protocol/features/chat/messages';
import {
  EARLIER_ENTRIES_PER_REPLY,
  REPAIR_CLASS,
  repairEvent,
  type EarlierEntry,
  type listEarlierEntriesEndpoint,
} from '@eme/protocol/features/chat/repair';
import type { z } from 'zod';
import { isNotDeleted } from '../../core/accounts';
import type { Context } from '../../core/context';
import { transact, type Database } from '../../core/database/database';
import { deviceListOf } from '../../core/devices/queries';
import { checkSender } from '../../core/envelopes';
import { appendEnvelope } from '../../core/logs/append-envelope';
import { placeOfWrap } from '../../core/logs/stored-wraps';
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

const CHAT_TYPES = Object.values(CHAT_EVENTS).map(({ type }) => type);

/**
 * Entries whose wraps were dropped for a decline or a block are not listed, nor those that were sent while the user
 * was out, or before they started over.
 */
export async function listEarlierEntries(
  db: Database,
  { userId, deviceId }: DeviceCaller,
  { conversations }: z.infer<typeof listEarlierEntriesEndpoint.input>,
) {
  const devices = await db.selectFrom('devices').select(['id', 'createdAt']).where('userId', '=', userId).execute();
  const list = await deviceListOf(db, userId);
  const everListed = devices.filter(({ id }) => list?.devices[id] !== undefined || list?.removedIds.includes(id));
  const items: { id: string; entries: EarlierEntry[]; more: boolean }[] = [];
  if (everListed.length === 0) return { items };
  const since = Math.min(...everListed.map(({ createdAt }) => createdAt));
  let room = EARLIER_ENTRIES_PER_REPLY;
  for (const { id, before = Number.MAX_SAFE_INTEGER } of conversations) {
    if (room === 0) {
      items.push({ id, entries: [], more: true });
      continue;
    }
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
      .select(['seq', 'at', 'body'])
      .where('logId', '=', id)
      .where('type', 'in', CHAT_TYPES)
      .where('at', '>=', since)
      .where(isNotDeleted('senderId'))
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
          ...devices.map((device) => entry(placeOfWrap(db, device.id), '>', 0)),
          entry.not(entry.exists(devicesThen)),
        ]);
      })
      .orderBy('seq', 'desc')
      .limit(room + 1)
      .execute();
    const entries = rows.slice(0, room).map(({ seq, at, body }) => {
      const header = headerIn(body as Uint8Array);
      const addressed = header.firstAddressed ?? header.addressed;
      const { class: name, senderId, target, expiresAt } = header;
      return { seq, at, class: name, id: header.id, senderId, target, expiresAt, addressed };
    });
    items.push({ id, entries, more: rows.length > room });
    room -= entries.length;
  }
  return { items };
}
