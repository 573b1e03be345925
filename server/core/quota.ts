import type { UploadPurpose } from '@eme/protocol/core/encrypted-file';
import { Refusal } from '@eme/protocol/core/errors';
import type { Context } from './context';
import type { Work } from './database/database';

const LIMITS = {
  files: { column: 'storedBytes', setting: 'STORAGE_QUOTA_MB', refusal: 'storage_full' },
  archive: { column: 'archiveBytes', setting: 'ARCHIVE_QUOTA_MB', refusal: 'archive_full' },
} as const;

const quotaOf = ({ settings }: Context, purpose: UploadPurpose) => settings[LIMITS[purpose].setting] * 1024 * 1024;

export const hasRoom = (context: Context, { storedBytes }: { storedBytes: number }) =>
  storedBytes < quotaOf(context, 'files');

/** Counts stored media and mail, or the archive, against the account. The database decides a race for the last of the room. */
export async function reserveStorage(
  context: Context,
  { db }: Work,
  userId: string,
  bytes: number,
  purpose: UploadPurpose = 'files',
) {
  const { column, refusal } = LIMITS[purpose];
  const reserved = await db
    .updateTable('users')
    .set(column, (row) => row(column, '+', bytes))
    .where('id', '=', userId)
    .where(column, '<=', quotaOf(context, purpose) - bytes)
    .returning('id')
    .executeTakeFirst();
  if (!reserved) throw new Refusal(refusal);
}

export async function releaseStorage({ db }: Work, userId: string, bytes: number, purpose: UploadPurpose = 'files') {
  const { column } = LIMITS[purpose];
  await db
    .updateTable('users')
    .set(column, (row) => row(column, '-', bytes))
    .where('id', '=', userId)
    .execute();
}

/** For what has been accepted already, and so must be kept even past the quota. */
export const chargeStorage = (work: Work, userId: string, bytes: number) => releaseStorage(work, userId, -bytes);
