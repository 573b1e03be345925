import type { ServerEvent } from '@eme/protocol/core/contract';
import { sql, type Migration } from 'kysely';

// Finds the entries that someone has put in other people's logs. The index holds one type, so messages do not pay for it.

/** SQLite uses the index only if the type is written out. */
const isOf = ({ type }: ServerEvent) => sql<boolean>`type = ${sql.lit(type)}`;

export const senderIndexOf = (name: string, event: ServerEvent): Migration => ({
  up: ({ schema }) => schema.createIndex(name).on('entries').column('senderId').where(isOf(event)).execute(),
});

export const isSentBy = (userId: string, event: ServerEvent) => () =>
  sql<boolean>`"senderId" = ${userId} and ${isOf(event)}`;
