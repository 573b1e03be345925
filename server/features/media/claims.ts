import type { EnvelopeHeader, Routing } from '@eme/protocol/core/envelope/header';
import { Refusal } from '@eme/protocol/core/errors';
import type { Context } from '../../core/context';
import { transact, type Work } from '../../core/database/database';
import { releaseStorage } from '../../core/quota';
import { batchesInSlices } from '../../core/slices';

export const blobKeyOf = (id: string, part = 0) => (part === 0 ? `media/${id}` : `media/${id}-${part}`);

/** What makes an upload nobody's, and due to be swept. */
export const DROPPED = { conversationId: null, slot: null, sweepAt: 0 };

async function areUnclaimed({ db }: Work, ownerId: string, ids: string[], now: number) {
  const unclaimed = await db
    .selectFrom('media')
    .select('id')
    .where('id', 'in', ids)
    .where('ownerId', '=', ownerId)
    .where('missingBytes', '=', 0)
    .where('messageId', 'is', null)
    .where('slot', 'is', null)
    .where('sweepAt', '>', now)
    .execute();
  return unclaimed.length === ids.length;
}

/** Ties the sender's uploads to their message, and to its deadline. False, with nothing claimed, if one is missing. */
export async function claimMedia(work: Work, header: Routing, seq: number, now: number) {
  const { mediaIds = [], senderId, scope, id, expiresAt = null } = header;
  if (!(await areUnclaimed(work, senderId, mediaIds, now))) return false;
  await work.db
    .updateTable('media')
    .set({ conversationId: scope, messageId: id, seq, sweepAt: expiresAt })
    .where('id', 'in', mediaIds)
    .execute();
  return true;
}

/** A sealed state keeps the uploads that its new value names, and lets go of the others. */
export async function claimMediaForState(
  context: Context,
  work: Work,
  ownerId: string,
  slot: string,
  header?: EnvelopeHeader,
) {
  const { db } = work;
  const now = context.now();
  const named = header?.mediaIds ?? [];
  const held = await db
    .selectFrom('media')
    .select(['id', 'sweepAt'])
    .where('ownerId', '=', ownerId)
    .where('slot', '=', slot)
    .execute();
  const kept = held.filter(({ id, sweepAt }) => named.includes(id) && (sweepAt ?? Infinity) > now).map(({ id }) => id);
  const added = named.filter((id) => !kept.includes(id));
  if (added.length > 0 && !(await areUnclaimed(work, ownerId, added, now))) throw new Refusal('media_missing');
  if (held.length > kept.length) {
    await db.updateTable('media').set(DROPPED).where('ownerId', '=', ownerId).where('slot', '=', slot).execute();
    work.afterCommit(() => context.jobs.runSoon(SWEEP_JOB));
  }
  const sweepAt = header?.expiresAt ?? null;
  if (named.length > 0) await db.updateTable('media').set({ slot, sweepAt }).where('id', 'in', named).execute();
}

/** Nobody can fetch a message's files once `work` commits. */
export async function dropMedia(context: Context, work: Work, ownerId: string, of: { scope: string; id: string }) {
  const { numUpdatedRows } = await work.db
    .updateTable('media')
    .set(DROPPED)
    .where((row) => row.and({ ownerId, messageId: of.id, conversationId: of.scope }))
    .executeTakeFirst();
  if (numUpdatedRows > 0) work.afterCommit(() => context.jobs.runSoon(SWEEP_JOB));
}

export const SWEEP_JOB = 'sweep media';

export async function removeMediaWhere(
  context: Context,
  column: 'id' | 'ownerId' | 'sweepAt',
  is: '=' | '<=',
  value: string | number,
) {
  const found = context.db.selectFrom('media').select(['id', 'parts', 'missingBytes']).where(column, is, value);
  for await (const files of batchesInSlices(context, found)) {
    // A server that stopped may have stored one part more than it counted.
    for (const { id, parts, missingBytes } of files)
      for (let part = 0; part < parts + Number(missingBytes > 0); part++)
        await context.blobs.remove(blobKeyOf(id, part));
    const ids = files.map(({ id }) => id);
    await transact(context.db, async (work) => {
      const removed = await work.db.deleteFrom('media').where('id', 'in', ids).returningAll().execute();
      for (const { ownerId, bytes, purpose } of removed) await releaseStorage(work, ownerId, bytes, purpose);
    });
  }
}
