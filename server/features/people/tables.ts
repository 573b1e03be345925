import type { Stance } from '@eme/protocol/features/people/api';
import type { Migration } from 'kysely';
import { belongsTo, required } from '../../core/database/columns';
import type { Database } from '../../core/database/database';
import { indexForSearch } from './directory';

declare module '../../core/database/tables' {
  interface Tables {
    /** How `userId` stands towards `otherId`. Each pair has both its rows or neither. */
    relations: { userId: string; otherId: string; pairId: string; stance: Stance; unanswered: number };
    searchTerms: { term: string; userId: string };
  }
}

export const peopleMigrations: Record<string, Migration> = {
  'people-001': {
    async up({ schema }) {
      await schema
        .createTable('relations')
        .addColumn('userId', 'text', belongsTo('users.id'))
        .addColumn('otherId', 'text', belongsTo('users.id'))
        .addColumn('pairId', 'text', required)
        .addColumn('stance', 'text', required)
        .addColumn('unanswered', 'integer', required)
        .addPrimaryKeyConstraint('relationsKey', ['userId', 'otherId'])
        .addUniqueConstraint('relationsByPair', ['pairId', 'userId'])
        .execute();
      await schema
        .createTable('searchTerms')
        .addColumn('term', 'text', required)
        .addColumn('userId', 'text', belongsTo('users.id'))
        .addPrimaryKeyConstraint('searchTermsKey', ['term', 'userId'])
        .execute();
      await schema.createIndex('searchTermsByUser').on('searchTerms').column('userId').execute();
    },
  },
  'people-002-erasing': {
    up: ({ schema }) => schema.createIndex('relationsByOther').on('relations').column('otherId').execute(),
  },
  'people-search-001': {
    async up(db: Database) {
      const users = await db.selectFrom('users').select(['id', 'handle', 'displayName']).execute();
      for (const user of users) await indexForSearch(db, user);
    },
  },
};
