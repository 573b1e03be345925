import type { WholeDayKey } from '@eme/protocol/core/devices';
import {
  RING_MS,
  PARTICIPANT_TIMEOUT_MS,
  type CallView,
  type Outcome,
  type Participant,
} from '@eme/protocol/features/calls/call';
import type { Database } from '../../core/database/database';
import type { StoredCall, StoredParticipant } from './tables';

export const participantsOf = (db: Database, callId: string) =>
  db.selectFrom('callSeats').selectAll().where('callId', '=', callId).orderBy('personId').execute();

export const inState = (participants: StoredParticipant[], ...states: StoredParticipant['state'][]) =>
  participants.filter(({ state }) => states.includes(state));

export const personIdsOf = (participants: StoredParticipant[]) => participants.map(({ personId }) => personId);

/** Takes out someone whose time is up, or who may no longer be in the room. Anyone else is given back unchanged. */
export function afterTimeouts(participant: StoredParticipant, allowed: string[], now: number): StoredParticipant {
  const isOut = (limitMs: number) => now - participant.seenAt >= limitMs || !allowed.includes(participant.personId);
  if (participant.state === 'ringing' && isOut(RING_MS)) return { ...participant, state: 'missed' };
  if (participant.state === 'joined' && isOut(PARTICIPANT_TIMEOUT_MS)) return { ...participant, state: 'left' };
  return participant;
}

/** Adds a stay to a person's own time in the call when it ends. It is never 0, which means that they did not connect. */
export function withStayEnded(participant: StoredParticipant, now: number) {
  const { joinedAt, seenAt, spentMs } = participant;
  if (joinedAt === null) return participant;
  const leftAt = now - seenAt >= PARTICIPANT_TIMEOUT_MS ? seenAt : now;
  return { ...participant, joinedAt: null, spentMs: spentMs + Math.max(1, leftAt - joinedAt) };
}

/** A person may wait alone in a meeting. Any other call ends when one person is left and nobody is being rung. */
export function isOver({ bookingId }: StoredCall, participants: StoredParticipant[]) {
  const joined = inState(participants, 'joined').length;
  return joined === 0 || (joined === 1 && !bookingId && inState(participants, 'ringing').length === 0);
}

function outcomeOf({ answeredAt }: StoredCall, participants: StoredParticipant[]): Outcome {
  if (participants.some(({ joinedAt, spentMs }) => joinedAt !== null || spentMs > 0)) return 'answered';
  if (answeredAt !== null) return 'unconnected';
  const callees = participants.filter(({ role }) => role === 'callee');
  const isTrueOfAll = (state: StoredParticipant['state']) =>
    callees.length > 0 && callees.every((at) => at.state === state);
  return isTrueOfAll('declined') ? 'declined' : isTrueOfAll('busy') ? 'busy' : 'unanswered';
}

/** What the others are told about someone who has joined. */
export const shownParticipant = ({ seatId, personId, key, joinedAt }: StoredParticipant): Participant => ({
  id: seatId as string,
  personId,
  key: JSON.parse(key as string) as WholeDayKey,
  connectedAt: joinedAt,
});

export function viewOf(stored: StoredCall, participants: StoredParticipant[], personId?: string): CallView {
  const { openRoomId, ...call } = stored;
  const present = openRoomId ? participants : [];
  return {
    ...call,
    callerId: participants.find(({ role }) => role === 'caller')?.personId as string,
    outcome: outcomeOf(stored, participants),
    isRinging: inState(present, 'ringing').some((participant) => participant.personId === personId),
    participants: inState(present, 'joined').map(shownParticipant),
  };
}
