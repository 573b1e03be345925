import type { UploadPurpose } from '@eme/protocol/core/encrypted-file';
import { sql, type Generated, type Migration } from 'kysely';
import { primary, required } from '../../core/database/columns';

declare module '../../core/database/tables' {
  interface Tables {
    /** A row stands for as long as its blob may exist, so that no crash leaves a blob that nothing knows of. */
    media: {
      id: string;
      ownerId: string;
      /** What has been received, which is what counts against the owner's storage. */
      bytes: number;
      /** What is still to come. Only a whole upload can be claimed or fetched. */
      missingBytes: Generated<number>;
      /** Each part is a blob of its own. */
      parts: Generated<number>;
      purpose: Generated<UploadPurpose>;
      createdAt: number;
      conversationId: string | null;
      messageId: string | null;
      /** The message's place in its log. It outlives that entry, and says which former members were sent the file. */
      seq: number | null;
      /** The owner's sealed state that claims it. */
      slot: string | null;
      /** Null while something with no deadline claims it. */
      sweepAt: number | null;
    };
  }
}

export const mediaMigrations: Record<string, Migration> = {
  'media-001': {
    async up({ schema }) {
      await schema
        .createTable('media')
        .addColumn('id', 'text', primary)
        .addColumn('ownerId', 'text', required)
        .addColumn('bytes', 'integer', required)
        .addColumn('createdAt', 'bigint', required)
        .addColumn('conversationId', 'text')
        .addColumn('messageId', 'text')
        .addColumn('sweepAt', 'bigint')
        .execute();
      await schema.createIndex('mediaByMessage').on('media').columns(['ownerId', 'messageId']).execute();
      await schema.createIndex('mediaByDeadline').on('media').column('sweepAt').execute();
    },
  },
  'media-002': {
    async up({ schema }) {
      await schema.alterTable('media').addColumn('slot', 'text').execute();
      await schema.createIndex('mediaBySlot').on('media').columns(['ownerId', 'slot']).execute();
    },
  },
  'media-002-purpose': {
    async up({ schema }) {
      await schema
        .alterTable('media')
        .addColumn('purpose', 'text', (column) => column.notNull().defaultTo('files'))
        .execute();
      await schema
        .alterTable('users')
        .addColumn('archiveBytes', 'bigint', (column) => column.notNull().defaultTo(0))
        .execute();
    },
  },
  'media-003': {
    async up({ schema }) {
      const table = schema.alterTable('media');
      await table.addColumn('missingBytes', 'integer', (column) => column.notNull().defaultTo(0)).execute();
      await table.addColumn('parts', 'integer', (column) => column.notNull().defaultTo(1)).execute();
    },
  },
  'media-004': {
    up: ({ schema }) => schema.createIndex('mediaByOwner').on('media').columns(['ownerId', 'id']).execute(),
  },
  'media-005': {
    async up(db) {
      await db.schema.alterTable('media').addColumn('seq', 'bigint').execute();
      await sql`update media set seq = (
        select seq from entries
        where "messageId" = media."messageId" and "senderId" = media."ownerId" and "logId" = media."conversationId"
      ) where "conversationId" is not null`.execute(db);
    },
  },
};
