import { Refusal } from '@eme/protocol/core/errors';
import type { Room } from '@eme/protocol/features/calls/api';
import { MEETING_OVERRUN_MS, type Call } from '@eme/protocol/features/calls/call';
import type { Database } from '../../core/database/database';
import { sharingIn, memberships } from '../chat/membership';
import type { StoredBooking } from '../meetings/tables';

type Place = Pick<Call, 'conversationId' | 'bookingId'>;

const bookingOf = (db: Database, id: string | null) =>
  db.selectFrom('bookings').selectAll().where('id', '=', id).executeTakeFirst();

/** Who may be in a call here now: two contacts, those who have accepted a group, or a booking's owner and guest. */
export async function peopleAllowedIn(db: Database, { conversationId, bookingId }: Place): Promise<string[]> {
  if (conversationId) {
    const members = await memberships(db).where('members.conversationId', '=', conversationId).execute();
    return sharingIn(members).map(({ userId }) => userId);
  }
  const booking = await bookingOf(db, bookingId);
  return booking?.state === 'confirmed' ? [booking.ownerId, booking.id] : [];
}

export function checkJoinable({ state, endsAt }: StoredBooking, now: number) {
  if (state !== 'confirmed' || now > endsAt + MEETING_OVERRUN_MS) throw new Refusal('meeting_closed');
}

/** `calleeIds` are rung if this starts a call. A booking rings nobody, since a guest is no contact. */
export async function enterRoom(db: Database, room: Room, personId: string, now: number) {
  if ('bookingId' in room) {
    const booking = await bookingOf(db, room.bookingId);
    if (!booking || ![booking.ownerId, booking.id].includes(personId)) throw new Refusal('not_found');
    checkJoinable(booking, now);
    return { place: { conversationId: null, bookingId: booking.id, roomId: booking.callRoomId }, calleeIds: [] };
  }
  const place = { conversationId: room.conversationId, bookingId: null, roomId: room.conversationId };
  const allowed = await peopleAllowedIn(db, place);
  // The same answer whether the other is waiting, has declined or has blocked.
  if (!allowed.includes(personId) || allowed.length < 2) throw new Refusal('cannot_ring');
  return { place, calleeIds: allowed.filter((id) => id !== personId) };
}
