import { sql } from 'kysely';
import type { Database } from './database/database';

// A deleted account's rows stay until a job has erased them. These keep them out of every answer meanwhile.

export const currentAccounts = (db: Database) => db.selectFrom('users').where('deletedAt', 'is', null);

export const deletedAccounts = (db: Database) => db.selectFrom('users').where('deletedAt', 'is not', null);

/** A condition on a column of account ids. It holds where the column is null. */
export const isNotDeleted = (column: string) =>
  sql<boolean>`coalesce(${sql.ref(column)}, '') not in (select id from users where "deletedAt" is not null)`;

export const accountExists = async (db: Database, id: string) =>
  (await currentAccounts(db).select('id').where('id', '=', id).executeTakeFirst()) !== undefined;
