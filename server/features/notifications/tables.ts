import type { MailLanguage } from '@eme/protocol/features/account/credentials';
import type { Migration } from 'kysely';
import { belongsTo, required } from '../../core/database/columns';

/** The row stays when the mail is turned off, so that the link in an old mail still stops a later one. */
export interface StoredAwayMail {
  userId: string;
  /** It is 1 or 0. */
  isOn: number;
  language: MailLanguage;
  /** This is a JSON list. */
  mutes: string;
  /** All that it allows is to turn the mail off. */
  stopCode: string;
  /** Only what arrived after this time is a reason for a mail. */
  countsFrom: number;
  /** When a device was last found connected. */
  seenAt: number;
  sentAt: number;
}

declare module '../../core/database/tables' {
  interface Tables {
    awayMails: StoredAwayMail;
  }
}

export const notificationsMigrations: Record<string, Migration> = {
  'notifications-001': {
    async up({ schema }) {
      await schema
        .createTable('awayMails')
        .addColumn('userId', 'text', (column) => belongsTo('users.id')(column).primaryKey())
        .addColumn('isOn', 'integer', required)
        .addColumn('language', 'text', required)
        .addColumn('mutes', 'text', required)
        .addColumn('stopCode', 'text', (column) => column.notNull().unique())
        .addColumn('countsFrom', 'bigint', required)
        .addColumn('seenAt', 'bigint', required)
        .addColumn('sentAt', 'bigint', required)
        .execute();
    },
  },
};
