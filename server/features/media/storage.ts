import { DAY } from '@eme/protocol/core/time';
import type { Context } from '../../core/context';
import { DROPPED, removeMedia } from './claims';

export async function storageUseOf({ db, settings }: Context, userId: string) {
  const { storedBytes } = await db
    .selectFrom('users')
    .select('storedBytes')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { usedBytes: storedBytes, quotaBytes: settings.STORAGE_QUOTA_MB * 1024 * 1024 };
}

/** Only the files of messages are cleared: not those of sealed state, or uploads that still wait to be claimed. */
export async function clearMedia(context: Context, userId: string, olderThanDays: number) {
  const cleared = await context.db
    .updateTable('media')
    .set(DROPPED)
    .where('ownerId', '=', userId)
    .where('conversationId', 'is not', null)
    .where('createdAt', '<=', context.now() - olderThanDays * DAY)
    .returning('id')
    .execute();
  for (const { id } of cleared) await removeMedia(context, id);
  return storageUseOf(context, userId);
}
