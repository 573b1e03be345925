import type { SignedDayKey } from '@eme/protocol/core/devices';
import { RING_MS, SEAT_TIMEOUT_MS, type CallView, type Outcome, type Seat } from '@eme/protocol/features/calls/call';
import type { Database } from '../../core/database/database';
import type { StoredCall, StoredSeat } from './tables';

export const seatsOf = (db: Database, callId: string) =>
  db.selectFrom('callSeats').selectAll().where('callId', '=', callId).orderBy('personId').execute();

export const inState = (seats: StoredSeat[], ...states: StoredSeat['state'][]) =>
  seats.filter(({ state }) => states.includes(state));

export const personIdsOf = (seats: StoredSeat[]) => seats.map(({ personId }) => personId);

/** What time, or losing the right to be there, makes of a seat. The same object if nothing. */
export function lapsed(seat: StoredSeat, allowed: string[], now: number): StoredSeat {
  const isOut = (limitMs: number) => now - seat.seenAt >= limitMs || !allowed.includes(seat.personId);
  if (seat.state === 'ringing' && isOut(RING_MS)) return { ...seat, state: 'missed' };
  if (seat.state === 'joined' && isOut(SEAT_TIMEOUT_MS)) return { ...seat, state: 'left' };
  return seat;
}

/** In a meeting one may wait alone. Elsewhere, only while it rings for someone. */
export function isOver({ bookingId }: StoredCall, seats: StoredSeat[]) {
  const joined = inState(seats, 'joined').length;
  return joined === 0 || (joined === 1 && !bookingId && inState(seats, 'ringing').length === 0);
}

function outcomeOf({ answeredAt }: StoredCall, seats: StoredSeat[]): Outcome {
  if (answeredAt !== null) return 'answered';
  const callees = seats.filter(({ role }) => role === 'callee');
  const isTrueOfAll = (state: StoredSeat['state']) => callees.length > 0 && callees.every((at) => at.state === state);
  return isTrueOfAll('declined') ? 'declined' : isTrueOfAll('busy') ? 'busy' : 'unanswered';
}

/** Of someone who has joined. */
export const shownSeat = ({ seatId, personId, key }: StoredSeat): Seat => ({
  id: seatId as string,
  personId,
  key: JSON.parse(key as string) as SignedDayKey,
});

export function viewOf(stored: StoredCall, seats: StoredSeat[], personId?: string): CallView {
  const { openRoomId, ...call } = stored;
  const present = openRoomId ? seats : [];
  return {
    ...call,
    callerId: seats.find(({ role }) => role === 'caller')?.personId as string,
    outcome: outcomeOf(stored, seats),
    isRinging: inState(present, 'ringing').some((seat) => seat.personId === personId),
    seats: inState(present, 'joined').map(shownSeat),
  };
}
