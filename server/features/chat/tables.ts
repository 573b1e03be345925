import type { ConversationFacts, ConversationState } from '@eme/protocol/features/chat/conversations';
import { sql, type Generated, type Migration } from 'kysely';
import { belongsTo, primary, required } from '../../core/database/columns';

declare module '../../core/database/tables' {
  interface Tables {
    conversations: {
      id: string;
      type: ConversationFacts['type'];
      /** Only a group from version 0.1.0 has one here, until its first revision. */
      title: string | null;
      /** The hash of a group's last revision. */
      revisionHash: string | null;
      createdAt: number;
    };
    /** `seq` is the revision's place in the group's log. It outlives that entry, since new devices need it. */
    groupRevisions: { conversationId: string; n: number; seq: number; json: string; signature: string };
    joinRequests: { conversationId: string; userId: string };
    members: {
      conversationId: string;
      userId: string;
      /** As version 0.1.0 left it. Once a group has a revision, the roles are there. */
      role: 'admin' | 'member';
      /** Always `active` in a direct conversation, where the relation decides. */
      state: ConversationState;
      requestedBy: string | null;
      joinedAt: number;
      /** JSON: what the member has opened and read, as the others see it. */
      receipt: Generated<string>;
      readUpTo: Generated<number>;
      /** JSON: the signed revision by which the member leaves if their account is deleted. */
      leaving: string | null;
    };
    /** What a former member's devices need in order to show what was sent before they left. */
    formerMembers: { conversationId: string; userId: string; state: ConversationState };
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
  'chat-003-signed-groups': {
    async up(db) {
      const { schema } = db;
      await schema
        .createTable('groupRevisions')
        .addColumn('conversationId', 'text', belongsTo('conversations.id'))
        .addColumn('n', 'bigint', required)
        .addColumn('seq', 'bigint', required)
        .addColumn('json', 'text', required)
        .addColumn('signature', 'text', required)
        .addPrimaryKeyConstraint('groupRevisionsKey', ['conversationId', 'n'])
        .execute();
      await schema
        .createTable('joinRequests')
        .addColumn('conversationId', 'text', belongsTo('conversations.id'))
        .addColumn('userId', 'text', belongsTo('users.id'))
        .addPrimaryKeyConstraint('joinRequestsKey', ['conversationId', 'userId'])
        .execute();
      await schema.alterTable('conversations').addColumn('revisionHash', 'text').execute();
      await schema.alterTable('members').addColumn('leaving', 'text').execute();
      for (const column of ['title', 'asOf']) await schema.alterTable('formerMembers').dropColumn(column).execute();
      // These entries hold titles. A device that has not read them learns the changes from the first revision.
      await sql`delete from entries where type = 'group.changed'`.execute(db);
      await sql`update conversations set title = null where id not in (select "conversationId" from members)`.execute(
        db,
      );
    },
  },
  'chat-004-erasing': {
    async up({ schema }) {
      await schema.createIndex('joinRequestsByUser').on('joinRequests').column('userId').execute();
      await schema.createIndex('formerMembersByConversation').on('formerMembers').column('conversationId').execute();
    },
  },
};
