import { sql, type Migration } from 'kysely';
import { belongsTo, primary, required } from '../../core/database/columns';

declare module '../../core/database/tables' {
  interface Tables {
    /** One-time codes, by their hash. `data` is JSON. */
    tickets: { hash: string; kind: string; userId: string | null; data: string; expiresAt: number };
    socialIdentities: { issuer: string; subject: string; userId: string };
    suspensions: { userId: string; at: number };
    /** Handles of deleted accounts. Mail may still come for them, so nobody gets one again. */
    retiredHandles: { handle: string };
    /** What the OpenID Connect provider keeps: waiting requests, grants, codes and tokens. */
    sisterAppRecords: {
      hash: string;
      grantId: string | null;
      payload: string;
      consumedAt: number | null;
      expiresAt: number;
    };
  }
}

export const accountMigrations: Record<string, Migration> = {
  'account-001': {
    async up({ schema }) {
      await schema
        .createTable('tickets')
        .addColumn('hash', 'text', primary)
        .addColumn('kind', 'text', required)
        .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
        .addColumn('data', 'text', required)
        .addColumn('expiresAt', 'bigint', required)
        .execute();
      await schema.createIndex('ticketsByUser').on('tickets').column('userId').execute();
      await schema.createIndex('ticketsByKind').on('tickets').column('kind').execute();
      await schema
        .createTable('socialIdentities')
        .addColumn('issuer', 'text', required)
        .addColumn('subject', 'text', required)
        .addColumn('userId', 'text', belongsTo('users.id'))
        .addPrimaryKeyConstraint('socialIdentitiesKey', ['issuer', 'subject'])
        .execute();
      await schema.createIndex('socialIdentitiesByUser').on('socialIdentities').column('userId').execute();
      await schema
        .createTable('suspensions')
        .addColumn('userId', 'text', (column) => belongsTo('users.id')(column).primaryKey())
        .addColumn('at', 'bigint', required)
        .execute();
      await schema.createTable('retiredHandles').addColumn('handle', 'text', primary).execute();
      await schema
        .createTable('sisterAppRecords')
        .addColumn('hash', 'text', primary)
        .addColumn('grantId', 'text')
        .addColumn('payload', 'text', required)
        .addColumn('consumedAt', 'bigint')
        .addColumn('expiresAt', 'bigint', required)
        .execute();
      await schema.createIndex('sisterAppRecordsByGrant').on('sisterAppRecords').column('grantId').execute();
    },
  },
  'account-002': {
    async up({ schema }) {
      await schema.alterTable('users').addColumn('emailHiddenAt', 'bigint').execute();
    },
  },
  'account-003-sweeps': {
    async up({ schema }) {
      await schema.alterTable('users').addColumn('deletedAt', 'bigint').execute();
      const deleted = schema.createIndex('usersDeleted').on('users').columns(['deletedAt', 'id']);
      await deleted.where(sql.ref('deletedAt'), 'is not', null).execute();
      for (const table of ['tickets', 'sisterAppRecords'])
        await schema.createIndex(`${table}ByDeadline`).on(table).column('expiresAt').execute();
    },
  },
};
