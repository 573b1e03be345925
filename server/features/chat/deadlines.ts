import { sql, type Migration } from 'kysely';
import type { Context } from '../../core/context';
import { scrubDeleted } from '../../core/database/database';

export const entryMigrations: Record<string, Migration> = {
  'chat-entries-001': {
    async up({ schema }) {
      for (const [column, type, index] of [
        ['expiresAt', 'bigint', 'entriesByDeadline'],
        ['editOf', 'text', 'entriesByEdited'],
      ] as const) {
        await schema.alterTable('entries').addColumn(column, type).execute();
        // Most entries have neither, and then cost these indexes nothing.
        await schema.createIndex(index).on('entries').column(column).where(sql.ref(column), 'is not', null).execute();
      }
    },
  },
};

/** Erases disappearing messages, with their edits and reactions, whether or not they have been fetched. */
export async function sweepExpiredEntries({ db, now }: Context) {
  const { numDeletedRows } = await db.deleteFrom('entries').where('expiresAt', '<=', now()).executeTakeFirst();
  if (numDeletedRows > 0) await scrubDeleted(db);
}
