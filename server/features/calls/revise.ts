import { callChangedEvent, callEndedEvent } from '@eme/protocol/features/calls/api';
import { guestWaitingEvent } from '@eme/protocol/features/meetings/api';
import type { Context } from '../../core/context';
import { transact, type Work } from '../../core/database/database';
import { appendEvent } from '../../core/logs/append';
import { peopleAllowedIn } from './rooms';
import { inState, isOver, afterTimeouts, personIdsOf, participantsOf, viewOf, withStayEnded } from './participants';
import type { StoredCall, StoredParticipant } from './tables';

/** Gives the same object for each participant that it leaves alone. */
type Edit = (participants: StoredParticipant[]) => StoredParticipant[];

/** Holds a call that is under way until the commit. */
export const lockCall = ({ db }: Work, column: 'id' | 'openRoomId', value: string) =>
  db
    .updateTable('calls')
    .set((row) => ({ revision: row.ref('revision') }))
    .where(column, '=', value)
    .where('endedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();

async function saveParticipants({ db }: Work, participants: StoredParticipant[]) {
  const columns = ['state', 'seatId', 'deviceId', 'key', 'seenAt', 'joinedAt', 'spentMs'] as const;
  await db
    .insertInto('callSeats')
    .values(participants)
    .onConflict((conflict) =>
      conflict
        .columns(['callId', 'personId'])
        .doUpdateSet((row) => Object.fromEntries(columns.map((name) => [name, row.ref(`excluded.${name}`)]))),
    )
    .execute();
}

async function finish(context: Context, work: Work, call: StoredCall, participants: StoredParticipant[]) {
  await work.db.deleteFrom('callSeats').where('callId', '=', call.id).execute();
  if (!call.conversationId) return;
  const { callerId, outcome } = viewOf(call, participants);
  const { id, conversationId, bookingId, roomId, kind, startedAt, answeredAt, endedAt } = call;
  const joined = inState(participants, 'joined', 'left');
  await appendEvent(context, work, conversationId, callEndedEvent, {
    ...{ id, conversationId, bookingId, roomId, kind, startedAt, endedAt, callerId, outcome },
    durationMs: outcome === 'answered' ? Math.max(0, (endedAt as number) - (answeredAt as number)) : 0,
    spentMs: Object.fromEntries(joined.map(({ personId, spentMs }) => [personId, spentMs])),
    joinedIds: personIdsOf(joined),
    declinedIds: personIdsOf(inState(participants, 'declined')),
    missedIds: personIdsOf(inState(participants, 'ringing', 'missed', 'busy')),
  });
}

/** A booking's guest has its id as their own. */
const isGuestWaiting = ({ bookingId, answeredAt }: StoredCall, participants: StoredParticipant[]) =>
  answeredAt === null && inState(participants, 'joined').some(({ personId }) => personId === bookingId);

/** Every change to a locked call comes through here: it is stored, the call ends if it is over, and everyone is told. */
export async function reviseCall(context: Context, work: Work, locked: StoredCall, edit: Edit) {
  const now = context.now();
  const before = await participantsOf(work.db, locked.id);
  const allowed = await peopleAllowedIn(work.db, locked);
  const edited = edit(before.map((participant) => afterTimeouts(participant, allowed, now)));
  if (edited.every((participant) => before.includes(participant))) return { call: locked, participants: edited };

  const changes = {
    revision: locked.revision + 1,
    answeredAt: locked.answeredAt ?? (inState(edited, 'joined').length > 1 ? now : null),
    ...(isOver(locked, edited) && { endedAt: now, openRoomId: null }),
  };
  const call = { ...locked, ...changes };
  const participants = edited.map((participant) =>
    participant.state === 'joined' && call.endedAt === null ? participant : withStayEnded(participant, now),
  );
  const changed = participants.filter((participant) => !before.includes(participant));
  await work.db.updateTable('calls').set(changes).where('id', '=', call.id).execute();
  await (call.endedAt === null ? saveParticipants(work, changed) : finish(context, work, call, participants));
  const [{ bookingId }, isWaiting] = [call, isGuestWaiting(call, participants)];
  const ownerId = allowed.find((id) => id !== bookingId);
  if (bookingId && ownerId && isWaiting !== isGuestWaiting(locked, before))
    await appendEvent(context, work, ownerId, guestWaitingEvent, { bookingId, isWaiting });

  work.afterCommit(() => {
    const ringing = personIdsOf(inState(participants, 'ringing'));
    // Someone who was put out of the room is told of that, and of nothing after.
    const others = personIdsOf(
      participants.filter((participant) => allowed.includes(participant.personId) || changed.includes(participant)),
    );
    context.fanOut.tell(ringing, callChangedEvent, viewOf(call, participants, ringing[0]));
    context.fanOut.tell(
      others.filter((id) => !ringing.includes(id)),
      callChangedEvent,
      viewOf(call, participants),
    );
  });
  return { call, participants };
}

/** Does nothing to a call that is over. */
export function reviseCallById(context: Context, callId: string, edit: Edit = (participants) => participants) {
  return transact(context.db, async (work) => {
    const call = await lockCall(work, 'id', callId);
    return call && reviseCall(context, work, call, edit);
  });
}
