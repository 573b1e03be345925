import { callChangedEvent, callEndedEvent } from '@eme/protocol/features/calls/api';
import type { Context } from '../../core/context';
import { transact, type Work } from '../../core/database/database';
import { appendEvent } from '../../core/logs/append';
import { peopleAllowedIn } from './rooms';
import { inState, isOver, lapsed, personIdsOf, seatsOf, viewOf } from './seats';
import type { StoredCall, StoredSeat } from './tables';

/** Gives the same object for each seat that it leaves alone. */
type Edit = (seats: StoredSeat[]) => StoredSeat[];

/** Holds a call that is under way until the commit. */
export const lockCall = ({ db }: Work, column: 'id' | 'openRoomId', value: string) =>
  db
    .updateTable('calls')
    .set((row) => ({ revision: row.ref('revision') }))
    .where(column, '=', value)
    .where('endedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();

async function saveSeats({ db }: Work, seats: StoredSeat[]) {
  const columns = ['state', 'seatId', 'deviceId', 'key', 'seenAt'] as const;
  await db
    .insertInto('callSeats')
    .values(seats)
    .onConflict((conflict) =>
      conflict
        .columns(['callId', 'personId'])
        .doUpdateSet((row) => Object.fromEntries(columns.map((name) => [name, row.ref(`excluded.${name}`)]))),
    )
    .execute();
}

async function finish(context: Context, work: Work, call: StoredCall, seats: StoredSeat[]) {
  await work.db.deleteFrom('callSeats').where('callId', '=', call.id).execute();
  if (!call.conversationId) return;
  const { callerId, outcome } = viewOf(call, seats);
  const { id, conversationId, bookingId, roomId, kind, startedAt, answeredAt, endedAt } = call;
  await appendEvent(context, work, conversationId, callEndedEvent, {
    ...{ id, conversationId, bookingId, roomId, kind, startedAt, endedAt, callerId, outcome },
    durationMs: answeredAt === null ? 0 : Math.max(0, (endedAt as number) - answeredAt),
    joinedIds: personIdsOf(inState(seats, 'joined', 'left')),
    declinedIds: personIdsOf(inState(seats, 'declined')),
    missedIds: personIdsOf(inState(seats, 'ringing', 'missed', 'busy')),
  });
}

/** Every change to a locked call comes through here: it is stored, the call ends if it is over, and everyone is told. */
export async function reviseCall(context: Context, work: Work, locked: StoredCall, edit: Edit) {
  const now = context.now();
  const before = await seatsOf(work.db, locked.id);
  const allowed = await peopleAllowedIn(work.db, locked);
  const seats = edit(before.map((seat) => lapsed(seat, allowed, now)));
  const changed = seats.filter((seat) => !before.includes(seat));
  if (changed.length === 0) return { call: locked, seats };

  const changes = {
    revision: locked.revision + 1,
    answeredAt: locked.answeredAt ?? (inState(seats, 'joined').length > 1 ? now : null),
    ...(isOver(locked, seats) && { endedAt: now, openRoomId: null }),
  };
  const call = { ...locked, ...changes };
  await work.db.updateTable('calls').set(changes).where('id', '=', call.id).execute();
  await (call.endedAt === null ? saveSeats(work, changed) : finish(context, work, call, seats));

  work.afterCommit(() => {
    const ringing = personIdsOf(inState(seats, 'ringing'));
    // Someone who was put out of the room is told of that, and of nothing after.
    const others = personIdsOf(seats.filter((seat) => allowed.includes(seat.personId) || changed.includes(seat)));
    context.fanOut.tell(ringing, callChangedEvent, viewOf(call, seats, ringing[0]));
    context.fanOut.tell(
      others.filter((id) => !ringing.includes(id)),
      callChangedEvent,
      viewOf(call, seats),
    );
  });
  return { call, seats };
}

/** Does nothing to a call that is over. */
export function reviseCallById(context: Context, callId: string, edit: Edit = (seats) => seats) {
  return transact(context.db, async (work) => {
    const call = await lockCall(work, 'id', callId);
    return call && reviseCall(context, work, call, edit);
  });
}
