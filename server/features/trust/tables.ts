import type { Wait } from '@eme/protocol/features/trust/waits';
import type { Migration } from 'kysely';
import { belongsTo, primary, required } from '../../core/database/columns';

declare module '../../core/database/tables' {
  interface Tables {
    /** `offer` and `answer` are JSON, as the two devices wrote them. */
    approvals: { userId: string; deviceId: string; approverId: string; offer: string; answer: string | null };
    /** For starting over, `list` is JSON: the device list that takes the place of the old one. */
    waits: Wait & { userId: string; list: string | null };
    /** When an account that had no recovery phrase got one. */
    firstPhrases: { userId: string; addedAt: number };
  }
}

const createTables: Migration = {
  async up({ schema }) {
    await schema
      .createTable('approvals')
      .addColumn('userId', 'text', belongsTo('users.id'))
      .addColumn('deviceId', 'text', required)
      .addColumn('approverId', 'text', required)
      .addColumn('offer', 'text', required)
      .addColumn('answer', 'text')
      .addPrimaryKeyConstraint('approvalsKey', ['userId', 'deviceId', 'approverId'])
      .execute();
    await schema
      .createTable('waits')
      .addColumn('id', 'text', primary)
      .addColumn('userId', 'text', belongsTo('users.id'))
      .addColumn('kind', 'text', required)
      .addColumn('dueAt', 'bigint', required)
      .addColumn('deviceId', 'text')
      .addColumn('list', 'text')
      .addUniqueConstraint('waitsOnce', ['userId', 'kind'])
      .execute();
    await schema
      .createTable('firstPhrases')
      .addColumn('userId', 'text', (column) => belongsTo('users.id')(column).primaryKey())
      .addColumn('addedAt', 'bigint', required)
      .execute();
  },
};

export const trustMigrations: Record<string, Migration> = { 'trust-001': createTables };
