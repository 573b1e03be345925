import type { Booking } from '@eme/protocol/features/meetings/api';
import { sql, type Migration } from 'kysely';
import { belongsTo, distinct, primary, required } from '../../core/database/columns';

export interface StoredBooking {
  id: string;
  ownerId: string;
  guestName: string;
  guestEmail: string;
  guestTimezone: string;
  startsAt: number;
  endsAt: number;
  callRoomId: string;
  state: Booking['state'];
  /** The hash of the secret in the guest's private link. */
  secretHash: string;
  /** The hash of the network that it was booked from, until the reminder. */
  networkHash: string | null;
  remindedAt: number | null;
}

declare module '../../core/database/tables' {
  interface Tables {
    /** `windows` is JSON. */
    bookingPages: { ownerId: string; slug: string; durationMin: number; windows: string; timezone: string };
    bookings: StoredBooking;
  }
}

export const meetingsMigrations: Record<string, Migration> = {
  'meetings-001': {
    async up({ schema }) {
      await schema
        .createTable('bookingPages')
        .addColumn('ownerId', 'text', (column) => belongsTo('users.id')(column).primaryKey())
        .addColumn('slug', 'text', distinct)
        .addColumn('durationMin', 'integer', required)
        .addColumn('windows', 'text', required)
        .addColumn('timezone', 'text', required)
        .execute();
      await schema
        .createTable('bookings')
        .addColumn('id', 'text', primary)
        .addColumn('ownerId', 'text', belongsTo('users.id'))
        .addColumn('guestName', 'text', required)
        .addColumn('guestEmail', 'text', required)
        .addColumn('guestTimezone', 'text', required)
        .addColumn('startsAt', 'bigint', required)
        .addColumn('endsAt', 'bigint', required)
        .addColumn('callRoomId', 'text', distinct)
        .addColumn('state', 'text', required)
        .addColumn('secretHash', 'text', distinct)
        .execute();
      await schema.createIndex('bookingsByOwner').on('bookings').columns(['ownerId', 'startsAt']).execute();
    },
  },
  'meetings-002': {
    async up({ schema }) {
      await schema.alterTable('bookings').addColumn('networkHash', 'text').execute();
      await schema.alterTable('bookings').addColumn('remindedAt', 'bigint').execute();
      await schema.createIndex('bookingsByStart').on('bookings').column('startsAt').execute();
    },
  },
  'meetings-003': {
    async up({ schema }) {
      const unreminded = schema.createIndex('bookingsToRemindOf').on('bookings').columns(['remindedAt', 'startsAt']);
      await unreminded.where(sql.ref('remindedAt'), 'is', null).execute();
    },
  },
};
