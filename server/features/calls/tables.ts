import type { Call } from '@eme/protocol/features/calls/call';
import type { Migration } from 'kysely';
import { belongsTo, primary, required } from '../../core/database/columns';

export interface StoredCall extends Call {
  /** The room's id until the call ends. It is unique, so two who call at once are in one call. */
  openRoomId: string | null;
  revision: number;
  answeredAt: number | null;
}

/** One person who was rung for a call or has joined it. The row is kept only while the call lasts. */
export interface StoredParticipant {
  callId: string;
  personId: string;
  role: 'caller' | 'callee';
  state: 'ringing' | 'joined' | 'left' | 'declined' | 'busy' | 'missed';
  /** These three are null until they join. `seatId` holds the participant's id, and `key` is JSON. */
  seatId: string | null;
  deviceId: string | null;
  key: string | null;
  seenAt: number;
  /** When their present stay first connected to someone. It is null until then, and after they leave. */
  joinedAt: number | null;
  /** How long they have been connected, not counting the present stay. */
  spentMs: number;
}

declare module '../../core/database/tables' {
  interface Tables {
    calls: StoredCall;
    callSeats: StoredParticipant;
  }
}

export const callsMigrations: Record<string, Migration> = {
  // Migrations run in the order of their names, and this one needs those of chat and meetings.
  'rooms-001': {
    async up({ schema }) {
      await schema
        .createTable('calls')
        .addColumn('id', 'text', primary)
        .addColumn('conversationId', 'text', (column) => column.references('conversations.id').onDelete('cascade'))
        .addColumn('bookingId', 'text', (column) => column.references('bookings.id').onDelete('cascade'))
        .addColumn('roomId', 'text', required)
        .addColumn('openRoomId', 'text', (column) => column.unique())
        .addColumn('kind', 'text', required)
        .addColumn('revision', 'integer', required)
        .addColumn('startedAt', 'bigint', required)
        .addColumn('answeredAt', 'bigint')
        .addColumn('endedAt', 'bigint')
        .execute();
      await schema
        .createTable('callSeats')
        .addColumn('callId', 'text', belongsTo('calls.id'))
        .addColumn('personId', 'text', required)
        .addColumn('role', 'text', required)
        .addColumn('state', 'text', required)
        .addColumn('seatId', 'text')
        .addColumn('deviceId', 'text')
        .addColumn('key', 'text')
        .addColumn('seenAt', 'bigint', required)
        .addPrimaryKeyConstraint('callSeatsKey', ['callId', 'personId'])
        .execute();
      await schema.createIndex('callSeatsByPerson').on('callSeats').column('personId').execute();
    },
  },
  'rooms-002': {
    async up({ schema }) {
      await schema.alterTable('callSeats').addColumn('joinedAt', 'bigint').execute();
      await schema
        .alterTable('callSeats')
        .addColumn('spentMs', 'bigint', (column) => column.notNull().defaultTo(0))
        .execute();
    },
  },
  'rooms-003': {
    async up({ schema }) {
      await schema.createIndex('callsByConversation').on('calls').column('conversationId').execute();
      await schema.createIndex('callsByBooking').on('calls').column('bookingId').execute();
    },
  },
};
