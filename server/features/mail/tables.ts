import { foldForSearch } from '@eme/protocol/core/search';
import { searchedTextOf, type Folder } from '@eme/protocol/features/mail/model';
import type { Kysely, Migration } from 'kysely';
import { belongsTo, primary, required } from '../../core/database/columns';
import { ROWS_PER_STATEMENT, type Database } from '../../core/database/database';
import type { Heading } from './mime';

declare module '../../core/database/tables' {
  interface Tables {
    /** A mail's bytes and parts, or an upload's bytes, in the blob store. Every copy of a mail shares one. */
    mailContents: {
      id: string;
      parts: number;
      /** JSON: the body and what a reply needs. */
      body: string | null;
      /** When to see whether anything still uses it. */
      sweepAt: number | null;
    };
    mails: {
      id: string;
      ownerId: string;
      contentId: string;
      folder: Folder;
      categoryId: string | null;
      /** It follows from the folder and the category; see `boxOf`. */
      box: string;
      /** The From address in lower case. */
      sender: string;
      messageId: string | null;
      /** For a mail that came by SMTP: the SHA-256 of what its sender handed over. */
      digest: string | null;
      threadId: string;
      receivedAt: number;
      trashedAt: number | null;
      read: number;
      suspect: number;
      outgoing: number;
      bytes: number;
      /** JSON: what a row of the list shows. */
      heading: string;
      /** What a search looks in, folded. */
      searched: string;
    };
    /** The From addresses whose mail is dropped; see `blockedFormOf`. */
    mailBlocks: { ownerId: string; address: string };
    mailCategories: { id: string; ownerId: string; name: string; createdAt: number };
    mailRules: { ownerId: string; rule: string; categoryId: string };
    /** JSON: the mail that a change to a category has yet to move. */
    mailSortings: { id: string; ownerId: string; sorting: string; createdAt: number };
    /** The addresses that the owner has replied to. */
    mailAnswered: { ownerId: string; address: string };
    /** Its id is that of its content. */
    mailUploads: { id: string; ownerId: string; filename: string; mime: string; bytes: number; createdAt: number };
    /** Makes a repeated request harmless, and counts towards the daily cap. */
    mailSends: { id: string; ownerId: string; outsiders: number; at: number };
    /** What the relay has yet to accept. The service's own mail has no `senderId`. */
    mailQueue: {
      contentId: string;
      senderId: string | null;
      sender: string;
      /** JSON. */
      recipients: string;
      subject: string;
      attempts: number;
      dueAt: number;
      createdAt: number;
    };
    /** JSON, until it has been written as a mail. */
    serviceMails: { id: string; mail: string; createdAt: number };
  }
}

async function createMailboxes({ schema }: Kysely<unknown>) {
  await schema
    .createTable('mailContents')
    .addColumn('id', 'text', primary)
    .addColumn('parts', 'integer', required)
    .addColumn('sweepAt', 'bigint')
    .addColumn('body', 'text')
    .execute();
  await schema.createIndex('mailContentsBySweep').on('mailContents').column('sweepAt').execute();
  await schema
    .createTable('mails')
    .addColumn('id', 'text', primary)
    .addColumn('ownerId', 'text', belongsTo('users.id'))
    .addColumn('contentId', 'text', (column) => column.notNull().references('mailContents.id'))
    .addColumn('folder', 'text', required)
    .addColumn('categoryId', 'text')
    .addColumn('box', 'text', required)
    .addColumn('sender', 'text', required)
    .addColumn('messageId', 'text')
    .addColumn('threadId', 'text', required)
    .addColumn('receivedAt', 'bigint', required)
    .addColumn('trashedAt', 'bigint')
    .addColumn('read', 'integer', required)
    .addColumn('suspect', 'integer', required)
    .addColumn('outgoing', 'integer', required)
    .addColumn('bytes', 'integer', required)
    .addColumn('heading', 'text', required)
    .execute();
  const indexes = {
    mailsByBox: ['ownerId', 'box', 'receivedAt', 'id'],
    mailsByRead: ['ownerId', 'box', 'read'],
    mailsBySender: ['ownerId', 'sender'],
    mailsByMessageId: ['ownerId', 'messageId'],
    mailsByContent: ['contentId'],
    mailsByTrashing: ['trashedAt'],
  };
  for (const [name, columns] of Object.entries(indexes))
    await schema.createIndex(name).on('mails').columns(columns).execute();
  await schema
    .createTable('mailCategories')
    .addColumn('id', 'text', primary)
    .addColumn('ownerId', 'text', belongsTo('users.id'))
    .addColumn('name', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('mailCategoriesByName', ['ownerId', 'name'])
    .execute();
  await schema
    .createTable('mailRules')
    .addColumn('ownerId', 'text', belongsTo('users.id'))
    .addColumn('rule', 'text', required)
    .addColumn('categoryId', 'text', belongsTo('mailCategories.id'))
    .addPrimaryKeyConstraint('mailRulesKey', ['ownerId', 'rule'])
    .execute();
  await schema
    .createTable('mailAnswered')
    .addColumn('ownerId', 'text', belongsTo('users.id'))
    .addColumn('address', 'text', required)
    .addPrimaryKeyConstraint('mailAnsweredKey', ['ownerId', 'address'])
    .execute();
}

async function createSending({ schema }: Kysely<unknown>) {
  await schema
    .createTable('mailUploads')
    .addColumn('id', 'text', primary)
    .addColumn('ownerId', 'text', belongsTo('users.id'))
    .addColumn('filename', 'text', required)
    .addColumn('mime', 'text', required)
    .addColumn('bytes', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createTable('mailSends')
    .addColumn('id', 'text', primary)
    .addColumn('ownerId', 'text', belongsTo('users.id'))
    .addColumn('outsiders', 'integer', required)
    .addColumn('at', 'bigint', required)
    .execute();
  await schema.createIndex('mailSendsByOwner').on('mailSends').columns(['ownerId', 'at']).execute();
  await schema
    .createTable('mailQueue')
    .addColumn('contentId', 'text', (column) => primary(column).references('mailContents.id'))
    .addColumn('senderId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('sender', 'text', required)
    .addColumn('recipients', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('dueAt', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createTable('serviceMails')
    .addColumn('id', 'text', primary)
    .addColumn('mail', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
}

async function createBlocks({ schema }: Kysely<unknown>) {
  await schema
    .createTable('mailBlocks')
    .addColumn('ownerId', 'text', belongsTo('users.id'))
    .addColumn('address', 'text', required)
    .addPrimaryKeyConstraint('mailBlocksKey', ['ownerId', 'address'])
    .execute();
}

async function addSearch(db: Database) {
  await db.schema
    .alterTable('mails')
    .addColumn('searched', 'text', (column) => column.notNull().defaultTo(''))
    .execute();
  await db.schema
    .createIndex('mailsByThread')
    .on('mails')
    .columns(['ownerId', 'threadId', 'receivedAt', 'id'])
    .execute();
  const mails = db.selectFrom('mails').select(['id', 'heading', 'outgoing']).orderBy('id').limit(ROWS_PER_STATEMENT);
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows = await mails.where('id', '>', after).execute();
    for (const { id, heading, outgoing } of rows) {
      const searched = foldForSearch(searchedTextOf({ ...(JSON.parse(heading) as Heading), outgoing: outgoing === 1 }));
      await db.updateTable('mails').set({ searched }).where('id', '=', id).execute();
    }
    after = rows.at(-1)?.id;
  }
}

/** Mail was counted together with the files. */
async function separateQuota(db: Database) {
  await db.schema
    .alterTable('users')
    .addColumn('mailBytes', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
  for (const table of ['mails', 'mailUploads'] as const) {
    const sums = db
      .selectFrom(table)
      .select((row) => ['ownerId', row.fn.sum('bytes').as('bytes')])
      .groupBy('ownerId');
    for (const { ownerId, bytes } of await sums.execute()) {
      await db
        .updateTable('users')
        .set((row) => ({
          mailBytes: row('mailBytes', '+', Number(bytes)),
          storedBytes: row('storedBytes', '-', Number(bytes)),
        }))
        .where('id', '=', ownerId)
        .execute();
    }
  }
}

async function indexForSweeps({ schema }: Kysely<unknown>) {
  for (const [name, table, column] of [
    ['mailsByCategory', 'mails', 'categoryId'],
    ['mailRulesByCategory', 'mailRules', 'categoryId'],
    ['mailUploadsByOwner', 'mailUploads', 'ownerId'],
    ['mailSendsByTime', 'mailSends', 'at'],
    ['mailQueueBySender', 'mailQueue', 'senderId'],
    ['mailQueueByDeadline', 'mailQueue', 'dueAt'],
  ] as const)
    await schema.createIndex(name).on(table).column(column).execute();
}

async function createSortings({ schema }: Kysely<unknown>) {
  await schema
    .createTable('mailSortings')
    .addColumn('id', 'text', primary)
    .addColumn('ownerId', 'text', belongsTo('users.id'))
    .addColumn('sorting', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('mailSortingsByOwner').on('mailSortings').column('ownerId').execute();
}

export const mailMigrations: Record<string, Migration> = {
  'mail-001': { up: createMailboxes },
  'mail-002': { up: createSending },
  'mail-003-blocks': { up: createBlocks },
  'mail-004-search': { up: addSearch },
  'mail-005-quota': { up: separateQuota },
  'mail-006-sweeps': { up: indexForSweeps },
  'mail-007-arrivals': {
    up: ({ schema }) =>
      schema.createIndex('mailsByArrival').on('mails').columns(['ownerId', 'receivedAt', 'id']).execute(),
  },
  'mail-008-sortings': { up: createSortings },
  'mail-009-digests': { up: ({ schema }) => schema.alterTable('mails').addColumn('digest', 'text').execute() },
};
