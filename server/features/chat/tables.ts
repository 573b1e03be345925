import type { ConversationFacts, ConversationState } from '@eme/protocol/features/chat/conversations';
import { sql, type Generated, type Migration } from 'kysely';
import { belongsTo, primary, required } from '../../core/database/columns';

declare module '../../core/database/tables' {
  interface Tables {
    conversations: { id: string; type: ConversationFacts['type']; title: string | null; createdAt: number };
    members: {
      conversationId: string;
      userId: string;
      role: 'admin' | 'member';
      /** Always `active` in a direct conversation, where the relation decides. */
      state: ConversationState;
      requestedBy: string | null;
      joinedAt: number;
      /** JSON: what the member has opened and read, as the others see it. */
      receipt: Generated<string>;
      readUpTo: Generated<number>;
    };
    /** What a former member's devices need in order to show what was sent before they left. */
    formerMembers: {
      conversationId: string;
      userId: string;
      title: string | null;
      state: ConversationState;
      asOf: number;
    };
  }
}

export const chatMigrations: Record<string, Migration> = {
  'chat-001': {
    async up({ schema }) {
      await schema
        .createTable('conversations')
        .addColumn('id', 'text', primary)
        .addColumn('type', 'text', required)
        .addColumn('title', 'text')
        .addColumn('createdAt', 'bigint', required)
        .execute();
      await schema
        .createTable('members')
        .addColumn('conversationId', 'text', belongsTo('conversations.id'))
        .addColumn('userId', 'text', belongsTo('users.id'))
        .addColumn('role', 'text', required)
        .addColumn('state', 'text', required)
        .addColumn('requestedBy', 'text')
        .addColumn('joinedAt', 'bigint', required)
        .addColumn('delivered', 'bigint', (column) => column.notNull().defaultTo(0))
        .addColumn('read', 'bigint', (column) => column.notNull().defaultTo(0))
        .addPrimaryKeyConstraint('membersKey', ['conversationId', 'userId'])
        .execute();
      await schema
        .createTable('formerMembers')
        .addColumn('conversationId', 'text', belongsTo('conversations.id'))
        .addColumn('userId', 'text', belongsTo('users.id'))
        .addColumn('title', 'text')
        .addColumn('state', 'text', required)
        .addColumn('asOf', 'bigint', required)
        .addPrimaryKeyConstraint('formerMembersKey', ['userId', 'conversationId'])
        .execute();
      await schema.createIndex('membersByUser').on('members').columns(['userId', 'conversationId']).execute();
    },
  },
  'chat-002-receipts': {
    async up(db) {
      const members = db.schema.alterTable('members');
      await members
        .addColumn('receipt', 'text', (column) => column.notNull().defaultTo('{"delivered":0,"read":0}'))
        .execute();
      await sql`update members set receipt = '{"delivered":' || delivered || ',"read":' || "read" || '}'`.execute(db);
      await members.renameColumn('read', 'readUpTo').execute();
      await members.dropColumn('delivered').execute();
    },
  },
};
