import type { Migration } from 'kysely';
import { belongsTo, primary, required } from '../../core/database/columns';

declare module '../../core/database/tables' {
  interface Tables {
    /** The index of an archive from before its owner started over. `contents` is packed, as the API gives it. */
    keptArchives: { id: string; ownerId: string; contents: Uint8Array; expiresAt: number };
  }
}

export const archiveMigrations: Record<string, Migration> = {
  'archive-001': {
    async up({ schema }) {
      await schema
        .createTable('keptArchives')
        .addColumn('id', 'text', primary)
        .addColumn('ownerId', 'text', belongsTo('users.id'))
        .addColumn('contents', 'blob', required)
        .addColumn('expiresAt', 'bigint', required)
        .execute();
      await schema.createIndex('keptArchivesByOwner').on('keptArchives').column('ownerId').execute();
    },
  },
  'archive-002': {
    up: ({ schema }) => schema.createIndex('keptArchivesByDeadline').on('keptArchives').column('expiresAt').execute(),
  },
};
