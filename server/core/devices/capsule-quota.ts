import { capsuleSourceOf } from '@eme/protocol/core/capsules';
import { chunk } from '@eme/protocol/core/collections';
import { deviceIdOf } from '@eme/protocol/core/devices';
import { headerIn } from '@eme/protocol/core/envelope/body';
import { CAPSULE_BYTES } from '@eme/protocol/core/kem';
import { DAY } from '@eme/protocol/core/time';
import type { Context } from '../context';
import { ROWS_PER_STATEMENT, transact } from '../database/database';
import { quotaOf, releaseStorage } from '../quota';
import { deleteInSlices, inSlices, rowsInSlices, someOf } from '../slices';

// A reader that stays away never destroys its key, so each new set leaves one more capsule for it. Finding those that
// are of no use means reading the sender's envelopes, so it is done only for an account that is running out of room.

/** A device seals under one set for a week, so no new envelope names one that is this old. */
const SET_ENDED_AFTER_MS = 30 * DAY;

async function sourcesNamedBy(rows: AsyncIterable<{ body: Uint8Array | null }>) {
  const sources = new Set<string>();
  for await (const { body } of rows) {
    const header = body && headerIn(body);
    if (header?.capsuleSet) sources.add(capsuleSourceOf(deviceIdOf(header.senderKey.identityKey), header.capsuleSet));
  }
  return sources;
}

/** Gives a way to list the sets that the sender's stored envelopes may need for one reader. Each log is read once. */
async function neededSourcesOf(context: Context, senderId: string) {
  const { db } = context;
  const states = db.selectFrom('states').select(['slot', 'body']).where('ownerId', '=', senderId);
  const inStates = await sourcesNamedBy(rowsInSlices(context, states, 'slot'));
  // Others' entries count towards a page too, so that no query looks far.
  const entries = db
    .selectFrom('entries')
    .select((row) => ['seq', row.case().when('senderId', '=', senderId).then(row.ref('body')).end().as('body')]);
  const byLog = new Map<string, Set<string>>();

  return async (readerId: string) => {
    const shared = await db
      .selectFrom('logReaders as theirs')
      .innerJoin('logReaders as own', 'own.logId', 'theirs.logId')
      .select('theirs.logId')
      .where('theirs.userId', '=', readerId)
      .where('own.userId', '=', senderId)
      .execute();
    const needed = new Set(inStates);
    for (const logId of [readerId, ...shared.map((log) => log.logId)]) {
      const sources =
        byLog.get(logId) ?? (await sourcesNamedBy(rowsInSlices(context, entries.where('logId', '=', logId), 'seq')));
      byLog.set(logId, sources);
      for (const source of sources) needed.add(source);
    }
    return needed;
  };
}

/** Those for the sender's own account stay, since an archive that is kept after starting over can need them. */
async function eraseUnneeded(context: Context, senderId: string) {
  const endedBefore = context.now() - SET_ENDED_AFTER_MS;
  const neededFor = await neededSourcesOf(context, senderId);
  const sent = context.db.selectFrom('capsules').where('senderId', '=', senderId);
  const readers = sent.select('userId').where('userId', '!=', senderId).distinct();
  for await (const { userId } of rowsInSlices(context, readers, 'userId')) {
    const sets = sent.select(['source', 'createdAt']).where('userId', '=', userId);
    const ended = new Set<string>();
    for await (const { source, createdAt } of rowsInSlices(context, sets, 'source'))
      if (createdAt !== null && createdAt < endedBefore) ended.add(source);
    if (ended.size === 0) continue;
    for (const source of await neededFor(userId)) ended.delete(source);
    for (const sources of chunk([...ended], ROWS_PER_STATEMENT))
      await deleteInSlices(context, 'capsules', (row) => row.and({ senderId, userId }).and('source', 'in', sources));
  }
}

/** Makes room for each account that has used half of its quota, and counts again what it has left. */
export async function thinCapsules(context: Context) {
  const { db } = context;
  const accounts = db.selectFrom('users').select(['id', 'capsuleBytes']);
  for await (const { id, capsuleBytes } of rowsInSlices(context, accounts, 'id')) {
    if (capsuleBytes <= quotaOf(context, 'capsules') / 2) continue;
    await eraseUnneeded(context, id);
    const { count } = await db
      .selectFrom('capsules')
      .select((row) => row.fn.countAll<number>().as('count'))
      .where('senderId', '=', id)
      .executeTakeFirstOrThrow();
    // One that was added meanwhile stays counted twice until the next run, so the figure is never too low.
    const freed = capsuleBytes - count * CAPSULE_BYTES;
    if (freed > 0) await transact(db, (work) => releaseStorage(work, id, freed, 'capsules'));
  }
}

/** A deleted account's capsules stay with their readers, who may just have been handed an envelope that needs one. */
export function disownCapsules(context: Context, senderId: string) {
  return inSlices(context, async ({ db }, limit) => {
    const some = someOf(db, 'capsules', (row) => row('senderId', '=', senderId), limit);
    const { numUpdatedRows } = await db.updateTable('capsules').set({ senderId: null }).where(some).executeTakeFirst();
    return numUpdatedRows > 0;
  });
}
