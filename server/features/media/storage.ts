import { DAY } from '@eme/protocol/core/time';
import type { Context } from '../../core/context';
import type { Work } from '../../core/database/database';
import { releaseStorage } from '../../core/quota';
import { inSlicesFrom } from '../../core/slices';
import { DROPPED, SWEEP_JOB } from './claims';

export async function storageUseOf({ db, settings }: Context, userId: string) {
  const { storedBytes } = await db
    .selectFrom('users')
    .select('storedBytes')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { usedBytes: storedBytes, quotaBytes: settings.STORAGE_QUOTA_MB * 1024 * 1024 };
}

/** The room is given back at once, since the sweep can take minutes over many files. */
async function dropAndRelease(work: Work, userId: string, ids: string[]) {
  const files = await work.db
    .updateTable('media')
    .set(DROPPED)
    .where('id', 'in', ids)
    .returning(['bytes', 'purpose'])
    .execute();
  await work.db.updateTable('media').set({ bytes: 0 }).where('id', 'in', ids).execute();
  for (const { bytes, purpose } of files) await releaseStorage(work, userId, bytes, purpose);
}

/** Only the files of messages are cleared: not those of sealed state, or uploads that still wait to be claimed. */
export async function clearMedia(context: Context, userId: string, olderThanDays: number) {
  const before = context.now() - olderThanDays * DAY;
  await inSlicesFrom(context, '', async (work, after, limit) => {
    const next = work.db
      .selectFrom('media')
      .select(['id', 'conversationId', 'createdAt'])
      .where('ownerId', '=', userId);
    const files = await next.where('id', '>', after).orderBy('id').limit(limit).execute();
    const ids = files.filter((file) => file.conversationId && file.createdAt <= before).map(({ id }) => id);
    if (ids.length > 0) await dropAndRelease(work, userId, ids);
    return files.at(-1)?.id;
  });
  context.jobs.runSoon(SWEEP_JOB);
  return storageUseOf(context, userId);
}
