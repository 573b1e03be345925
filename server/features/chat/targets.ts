import { unique } from '@eme/protocol/core/collections';
import type { Routing } from '@eme/protocol/core/envelope/header';
import { Refusal } from '@eme/protocol/core/errors';
import {
  canDeleteForEveryone,
  canEdit,
  messageNewEvent,
  signedDeletionEvent,
} from '@eme/protocol/features/chat/messages';
import type { Context } from '../../core/context';
import type { Work } from '../../core/database/database';
import { appendEvent, type StoredEntry } from '../../core/logs/append';
import { idStartsIn } from '../../core/logs/stored-wraps';
import { dropMedia } from '../media/claims';

// What the server does for an entry that names an earlier message of the same sender.

type Target = Pick<StoredEntry, 'seq' | 'at' | 'type'>;

export function targetRefusalOf(header: Routing, target: Target | undefined, now: number) {
  if (header.target === undefined) return undefined;
  // A restore can lose a message that devices still hold, and they must hear of its changes.
  if (!target && (header.class === 'edit' || header.firstSeq !== undefined)) return undefined;
  if (target?.type !== messageNewEvent.type) return new Refusal('not_found');
  if (header.class === 'edit') return canEdit(target.at, now) ? undefined : new Refusal('edit_window');
  return canDeleteForEveryone(target.at, now) ? undefined : new Refusal('delete_window');
}

export interface Deletion {
  entry: StoredEntry;
  /** Missing if a restore has lost the message. */
  targetSeq?: number;
  targetId: string;
  senderId: string;
  identityKey: string;
  signature?: string;
}

/** Those who were given the message and are not given its deletion, since they have left or shut its sender out. */
async function formerReadersOf({ db }: Work, entry: StoredEntry, targetSeq: number) {
  const target = await db
    .selectFrom('entries')
    .select(['body', 'wraps'])
    .where('logId', '=', entry.logId)
    .where('seq', '=', targetSeq)
    .executeTakeFirst();
  const reached = new Set(idStartsIn(entry));
  const missed = (target ? idStartsIn(target) : []).filter((start) => !reached.has(start));
  const devices = [];
  for (const start of missed) {
    const withStart = db.selectFrom('devices').where('id', '>=', start).where('id', '<=', start.padEnd(32, 'f'));
    devices.push(...(await withStart.select('userId').execute()));
  }
  return unique(devices.map(({ userId }) => userId)).sort();
}

/** Erases a message's ciphertext, edits and files. Its place in the log then holds its author's sealed deletion. */
export async function eraseMessage(context: Context, work: Work, deletion: Deletion) {
  const { entry, targetSeq, targetId, senderId, identityKey, signature } = deletion;
  const { logId, type, bytes, body, wraps } = entry;
  await work.db
    .deleteFrom('entries')
    .where('editOf', '=', targetId)
    .where('senderId', '=', senderId)
    .where('logId', '=', logId)
    .execute();
  if (targetSeq === undefined) return;
  if (signature) {
    const signed = { conversationId: logId, senderId, target: targetId, identityKey, signature };
    for (const userId of await formerReadersOf(work, entry, targetSeq))
      await appendEvent(context, work, userId, signedDeletionEvent, signed);
  }
  await work.db
    .updateTable('entries')
    .set({ type, bytes, body, wraps, data: JSON.stringify({ inPlace: true }) })
    .where('logId', '=', logId)
    .where('seq', '=', targetSeq)
    .execute();
  await dropMedia(context, work, senderId, { scope: logId, id: targetId });
}
