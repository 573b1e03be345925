import { repairEvent } from '@eme/protocol/features/chat/repair';
import { sql, type Migration } from 'kysely';
import type { Context } from '../../core/context';
import { scrubDeleted } from '../../core/database/database';
import { senderIndexOf } from '../../core/logs/by-sender';
import { deleteInSlices } from '../../core/slices';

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
  'chat-entries-002': senderIndexOf('repairsBySender', repairEvent),
};

/** Erases disappearing messages, with their edits and reactions, whether or not they have been fetched. */
export async function sweepExpiredEntries(context: Context) {
  await deleteInSlices(context, 'entries', (row) => row('expiresAt', '<=', context.now()));
  await scrubDeleted(context.db);
}
