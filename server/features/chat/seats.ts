import { groupBy } from '@eme/protocol/core/collections';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../core/database/database';
import { prepare, type Slot } from '../../core/database/prepared';
import { memberships, sharingIn } from './membership';

/** About 30 MB. */
const MAX_SEATS_KEPT = 50_000;

/** A row for each current device of each member; a member with no device has one row, with none. See `seat-stamps.ts`. */
const seatsIn = (db: Database, conversationIds: string[]) =>
  memberships(db)
    .leftJoin('devices', (join) => join.onRef('devices.userId', '=', 'members.userId').on('retiredAt', 'is', null))
    .innerJoin('conversations', 'conversations.id', 'members.conversationId')
    .innerJoin('logs', 'logs.id', 'members.conversationId')
    .select(['devices.id as deviceId', 'counter', 'replacedKeys', 'devices.status', 'type', 'revisionHash', 'stamp'])
    .where('members.conversationId', 'in', conversationIds)
    // Wraps are stored in this order, and catching up is quickest while it stays the same.
    .orderBy('devices.id')
    .execute();
export type Seat = Awaited<ReturnType<typeof seatsIn>>[number];

/** Who is in a conversation, and on which devices, for as long as its log has this stamp. */
export interface Seating {
  stamp: number;
  seats: Seat[];
  seatsOfUser: Map<string, Seat[]>;
  /** Those who see each other read and type. */
  sharingIds: Set<string>;
}

/** In a group this large, typing and receipts wait a moment to travel with the next message. */
export const isCrowd = (sharingIds: Set<string>) => sharingIds.size > 32;

const seatingOf = (seats: Seat[]): Seating => ({
  stamp: (seats[0] as Seat).stamp,
  seats,
  seatsOfUser: groupBy(seats, (seat) => seat.userId),
  sharingIds: new Set(sharingIn(seats).map((seat) => seat.userId)),
});

const readStamp = prepare((db, slot: Slot<string>) =>
  db
    .selectFrom('logs')
    .select('stamp')
    .where(
      'id',
      '=',
      slot((id) => id),
    ),
);

/** Keeps the seatings of the conversations that are in use, so that a large group's is not read for every message. */
export class Seatings {
  private readonly kept = new LRUCache<string, Seating>({
    maxSize: MAX_SEATS_KEPT,
    sizeCalculation: ({ seats }) => seats.length,
  });

  /** It may be out of date, so whatever relies on it must have the database check its stamp. */
  lastKnown(conversationId: string) {
    return this.kept.get(conversationId);
  }

  /** Takes the stamps that the logs have now. A conversation with no members is left out. */
  async matching(db: Database, stamps: Map<string, number>) {
    const seatings = new Map<string, Seating>();
    const changedIds = [];
    for (const [id, stamp] of stamps) {
      const known = this.kept.get(id);
      if (known?.stamp === stamp) seatings.set(id, known);
      else changedIds.push(id);
    }
    if (changedIds.length === 0) return seatings;
    for (const [id, seats] of groupBy(await seatsIn(db, changedIds), (seat) => seat.conversationId)) {
      seatings.set(id, seatingOf(seats));
      this.kept.set(id, seatings.get(id));
    }
    return seatings;
  }

  async current(db: Database, conversationId: string) {
    const [log] = await readStamp(db, conversationId);
    return log && (await this.matching(db, new Map([[conversationId, log.stamp]]))).get(conversationId);
  }
}
