import type { EnvelopeHeader } from '@eme/protocol/core/envelope/format';
import type { Context } from '../../core/context';
import { transact, type Work } from '../../core/database/database';
import { releaseStorage } from '../../core/quota';

export const blobKeyOf = (id: string) => `media/${id}`;

/** Ties the sender's uploads to their message. False, with nothing claimed, if one is not there to claim. */
export async function claimMedia({ db }: Work, { mediaIds = [], senderId, scope, id }: EnvelopeHeader, now: number) {
  const claimable = db.selectFrom('media').select('id').where('ownerId', '=', senderId).where('sweepAt', '>', now);
  if ((await claimable.where('id', 'in', mediaIds).execute()).length < mediaIds.length) return false;
  await db
    .updateTable('media')
    .set({ conversationId: scope, messageId: id, sweepAt: null })
    .where('id', 'in', mediaIds)
    .execute();
  return true;
}

/** Nobody can fetch these once `work` commits. Without a message, it is all that the account has uploaded. */
export async function dropMedia(context: Context, work: Work, ownerId: string, of?: { scope: string; id: string }) {
  let dropping = work.db.updateTable('media').set({ conversationId: null, sweepAt: 0 }).where('ownerId', '=', ownerId);
  if (of) dropping = dropping.where('messageId', '=', of.id).where('conversationId', '=', of.scope);
  const { numUpdatedRows } = await dropping.executeTakeFirst();
  if (numUpdatedRows > 0) work.afterCommit(() => context.jobs.runSoon(SWEEP_JOB));
}

export const SWEEP_JOB = 'sweep media';

export async function removeMedia({ db, blobs }: Context, id: string) {
  await blobs.remove(blobKeyOf(id));
  await transact(db, async (work) => {
    const row = await work.db.deleteFrom('media').where('id', '=', id).returningAll().executeTakeFirst();
    if (row) await releaseStorage(work, row.ownerId, row.bytes);
  });
}

export async function sweepMedia(context: Context) {
  const due = await context.db.selectFrom('media').select('id').where('sweepAt', '<=', context.now()).execute();
  for (const { id } of due) await removeMedia(context, id);
}
