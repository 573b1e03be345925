import { Refusal } from '@eme/protocol/core/errors';
import type { Context } from './context';
import type { Work } from './database/database';

const quotaOf = ({ settings }: Context) => settings.STORAGE_QUOTA_MB * 1024 * 1024;

export const hasRoom = (context: Context, { storedBytes }: { storedBytes: number }) => storedBytes < quotaOf(context);

/** Counts stored media and mail against the account. The database decides a race for the last of the room. */
export async function reserveStorage(context: Context, { db }: Work, userId: string, bytes: number) {
  const reserved = await db
    .updateTable('users')
    .set((row) => ({ storedBytes: row('storedBytes', '+', bytes) }))
    .where('id', '=', userId)
    .where('storedBytes', '<=', quotaOf(context) - bytes)
    .returning('id')
    .executeTakeFirst();
  if (!reserved) throw new Refusal('storage_full');
}

export async function releaseStorage({ db }: Work, userId: string, bytes: number) {
  await db
    .updateTable('users')
    .set((row) => ({ storedBytes: row('storedBytes', '-', bytes) }))
    .where('id', '=', userId)
    .execute();
}

/** For what has been accepted already, and so must be kept even past the quota. */
export const chargeStorage = (work: Work, userId: string, bytes: number) => releaseStorage(work, userId, -bytes);
