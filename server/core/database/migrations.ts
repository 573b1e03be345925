import type { Migration } from 'kysely';
import { belongsTo, distinct, primary, required } from './columns';
import { storeEnvelopesAsBytes } from './envelopes-as-bytes';

const createAccountTables: Migration = {
  async up({ schema }) {
    await schema.createTable('meta').addColumn('name', 'text', primary).addColumn('value', 'text', required).execute();
    await schema
      .createTable('users')
      .addColumn('id', 'text', primary)
      .addColumn('email', 'text', distinct)
      .addColumn('handle', 'text', distinct)
      .addColumn('displayName', 'text', required)
      .addColumn('avatarUrl', 'text')
      .addColumn('emailVerifiedAt', 'bigint')
      .addColumn('passwordHash', 'text')
      .addColumn('storedBytes', 'bigint', (column) => column.notNull().defaultTo(0))
      .addColumn('createdAt', 'bigint', required)
      .addColumn('updatedAt', 'bigint', required)
      .execute();
    await schema
      .createTable('devices')
      .addColumn('id', 'text', primary)
      .addColumn('userId', 'text', belongsTo('users.id'))
      .addColumn('name', 'text', required)
      .addColumn('identityKey', 'text', required)
      .addColumn('publicKey', 'text', required)
      .addColumn('counter', 'bigint', required)
      .addColumn('signature', 'text', required)
      .addColumn('replacedKeys', 'text', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('lastSeen', 'bigint', required)
      .addColumn('syncedUntil', 'bigint', required)
      .addColumn('retiredAt', 'bigint')
      .execute();
    await schema.createIndex('devicesByUser').on('devices').columns(['userId', 'retiredAt']).execute();
    await schema
      .createTable('sessions')
      .addColumn('id', 'text', primary)
      .addColumn('userId', 'text', belongsTo('users.id'))
      .addColumn('deviceId', 'text', (column) => column.unique())
      .addColumn('salt', 'text', required)
      .addColumn('accessHash', 'text', distinct)
      .addColumn('accessExpiresAt', 'bigint', required)
      .addColumn('lastingHash', 'text', required)
      .addColumn('refreshHash', 'text', distinct)
      .addColumn('previousRefreshHash', 'text', (column) => column.unique())
      .execute();
    await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();
  },
};

const createLogTables: Migration = {
  async up({ schema }) {
    await schema.createTable('logs').addColumn('id', 'text', primary).addColumn('head', 'bigint', required).execute();
    await schema
      .createTable('logReaders')
      .addColumn('userId', 'text', belongsTo('users.id'))
      .addColumn('logId', 'text', belongsTo('logs.id'))
      .addColumn('afterSeq', 'bigint', required)
      .addColumn('untilSeq', 'bigint')
      .addPrimaryKeyConstraint('logReadersKey', ['userId', 'logId'])
      .execute();
    await schema.createIndex('logReadersByLog').on('logReaders').column('logId').execute();
    await schema
      .createTable('deviceStarts')
      .addColumn('deviceId', 'text', belongsTo('devices.id'))
      .addColumn('logId', 'text', required)
      .addColumn('startSeq', 'bigint', required)
      .addPrimaryKeyConstraint('deviceStartsKey', ['deviceId', 'logId'])
      .execute();
    await schema
      .createTable('entries')
      .addColumn('logId', 'text', required)
      .addColumn('seq', 'bigint', required)
      .addColumn('at', 'bigint', required)
      .addColumn('type', 'text', required)
      .addColumn('senderId', 'text')
      .addColumn('messageId', 'text')
      .addColumn('bytes', 'integer', required)
      .addColumn('data', 'text', required)
      .addColumn('wraps', 'text')
      .addPrimaryKeyConstraint('entriesKey', ['logId', 'seq'])
      // Message ids start with the time, so with them first a commit touches few pages of this index.
      .addUniqueConstraint('entriesOnce', ['messageId', 'senderId', 'logId'])
      .execute();
  },
};

const createStateTables: Migration = {
  async up({ schema }) {
    await schema
      .createTable('states')
      .addColumn('ownerId', 'text', belongsTo('users.id'))
      .addColumn('slot', 'text', required)
      .addColumn('class', 'text', required)
      .addColumn('id', 'text', required)
      .addColumn('revision', 'bigint', required)
      .addColumn('expiresAt', 'bigint')
      .addColumn('bytes', 'integer', required)
      .addColumn('body', 'text', required)
      .addPrimaryKeyConstraint('statesKey', ['ownerId', 'slot'])
      .execute();
    await schema.createIndex('statesBySlot').on('states').column('slot').execute();
    await schema.createIndex('statesByDeadline').on('states').column('expiresAt').execute();
    await schema
      .createTable('stateWraps')
      .addColumn('ownerId', 'text', required)
      .addColumn('slot', 'text', required)
      .addColumn('deviceId', 'text', required)
      .addColumn('opens', 'integer', required)
      .addColumn('wrap', 'text', required)
      .addPrimaryKeyConstraint('stateWrapsKey', ['ownerId', 'slot', 'deviceId'])
      .addForeignKeyConstraint('stateWrapsState', ['ownerId', 'slot'], 'states', ['ownerId', 'slot'], (key) =>
        key.onDelete('cascade'),
      )
      .execute();
    await schema.createIndex('stateWrapsByDevice').on('stateWraps').column('deviceId').execute();
  },
};

const createDeviceLists: Migration = {
  async up({ schema }) {
    await schema
      .createTable('deviceLists')
      .addColumn('userId', 'text', (column) => belongsTo('users.id')(column).primaryKey())
      .addColumn('list', 'text', required)
      .execute();
    await schema
      .alterTable('devices')
      .addColumn('status', 'text', (column) => column.notNull().defaultTo('waiting'))
      .execute();
    await schema.alterTable('devices').addColumn('retiredFor', 'text').execute();
    await schema.alterTable('devices').addColumn('cancelledAt', 'bigint').execute();
    await schema.alterTable('sessions').addColumn('createdAt', 'bigint').execute();
    await schema.alterTable('users').addColumn('passwordChangedAt', 'bigint').execute();
  },
};

const createRuns: Migration = {
  async up({ schema }) {
    await schema
      .createTable('runs')
      .addColumn('id', 'text', primary)
      .addColumn('startedAt', 'bigint', required)
      .addColumn('aliveUntil', 'bigint', required)
      .addColumn('hasStopped', 'integer', required)
      .execute();
    await schema
      .alterTable('sessions')
      .addColumn('refreshCount', 'bigint', (column) => column.notNull().defaultTo(0))
      .execute();
    await schema.createIndex('sessionsByLastingHash').on('sessions').column('lastingHash').execute();
  },
};

const createCapsuleTables: Migration = {
  async up({ schema }) {
    await schema.alterTable('devices').addColumn('kemKeyId', 'text').execute();
    await schema
      .createTable('kemKeys')
      .addColumn('deviceId', 'text', (column) => belongsTo('devices.id')(column).primaryKey())
      .addColumn('id', 'text', required)
      .addColumn('publicKey', 'blob', required)
      .execute();
    await schema.createIndex('kemKeysById').on('kemKeys').column('id').execute();
    await schema
      .createTable('capsules')
      .addColumn('source', 'text', required)
      .addColumn('toId', 'text', required)
      .addColumn('week', 'bigint', required)
      .addColumn('userId', 'text', belongsTo('users.id'))
      .addColumn('capsule', 'blob', required)
      .addPrimaryKeyConstraint('capsulesKey', ['source', 'toId', 'week'])
      .execute();
    await schema.createIndex('capsulesByReader').on('capsules').columns(['toId', 'week']).execute();
    await schema.createIndex('capsulesByUser').on('capsules').column('userId').execute();
  },
};

const createSpentCapsules: Migration = {
  up: ({ schema }) =>
    schema
      .createTable('spentCapsules')
      .addColumn('deviceId', 'text', belongsTo('devices.id'))
      .addColumn('lastWeek', 'bigint', required)
      .addPrimaryKeyConstraint('spentCapsulesKey', ['deviceId', 'lastWeek'])
      .execute(),
};

const countCapsulesBySender: Migration = {
  async up({ schema }) {
    await schema.alterTable('capsules').addColumn('senderId', 'text').execute();
    await schema.alterTable('capsules').addColumn('createdAt', 'bigint').execute();
    await schema.createIndex('capsulesBySender').on('capsules').columns(['senderId', 'userId', 'source']).execute();
    await schema
      .alterTable('users')
      .addColumn('capsuleBytes', 'bigint', (column) => column.notNull().defaultTo(0))
      .execute();
  },
};

const createUnclearedDevices: Migration = {
  up: ({ schema }) =>
    schema
      .createTable('unclearedDevices')
      .addColumn('deviceId', 'text', (column) => belongsTo('devices.id')(column).primaryKey())
      .execute(),
};

/** SQLite takes the unique index of `deviceId` to hold one null, and would read all the server's sessions with no device. */
const indexSessionsByDevice: Migration = {
  async up({ schema }) {
    await schema.dropIndex('sessionsByUser').execute();
    await schema.createIndex('sessionsByUser').on('sessions').columns(['userId', 'deviceId']).execute();
  },
};

export const coreMigrations = {
  '001-accounts': createAccountTables,
  '002-logs': createLogTables,
  '003-states': createStateTables,
  '004-device-lists': createDeviceLists,
  '010-runs': createRuns,
  '011-capsules': createCapsuleTables,
  '012-spent-capsules': createSpentCapsules,
  '013-capsule-senders': countCapsulesBySender,
  '014-uncleared-devices': createUnclearedDevices,
  '015-sessions-by-device': indexSessionsByDevice,
  // It runs after the chat's migrations, so that an entry's large values are its last columns.
  'envelopes-001': storeEnvelopesAsBytes,
};
