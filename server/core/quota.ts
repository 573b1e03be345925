import { Refusal } from '@eme/protocol/core/errors';
import type { Context } from './context';
import type { Work } from './database/database';

const LIMITS = {
  files: { column: 'storedBytes', setting: 'STORAGE_QUOTA_MB', refusal: 'storage_full' },
  archive: { column: 'archiveBytes', setting: 'ARCHIVE_QUOTA_MB', refusal: 'archive_full' },
  // Anyone can send mail, so it has room of its own, and cannot crowd out the files.
  mail: { column: 'mailBytes', setting: 'STORAGE_QUOTA_MB', refusal: 'mail_storage_full' },
  // A job makes room by itself, so what needs a capsule waits on the device and is tried again.
  capsules: { column: 'capsuleBytes', setting: 'CAPSULE_QUOTA_MB', refusal: 'rate_limited' },
} as const;
type Purpose = keyof typeof LIMITS;

export const quotaOf = ({ settings }: Context, purpose: Purpose) => settings[LIMITS[purpose].setting] * 1024 * 1024;

export const hasRoom = (context: Context, { mailBytes }: { mailBytes: number }) => mailBytes < quotaOf(context, 'mail');

/** Counts what is stored against the account. The database decides a race for the last of the room. */
export async function reserveStorage(
  context: Context,
  { db }: Work,
  userId: string,
  bytes: number,
  purpose: Purpose = 'files',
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

export async function releaseStorage({ db }: Work, userId: string, bytes: number, purpose: Purpose = 'files') {
  const { column } = LIMITS[purpose];
  await db
    .updateTable('users')
    .set(column, (row) => row(column, '-', bytes))
    .where('id', '=', userId)
    .execute();
}

/** For mail that has been accepted already, and so must be kept even past the quota. */
export const chargeStorage = (work: Work, userId: string, bytes: number) =>
  releaseStorage(work, userId, -bytes, 'mail');
