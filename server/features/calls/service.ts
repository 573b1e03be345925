import { randomBytes } from 'node:crypto';
import { pack } from '@eme/protocol/core/bytes';
import { deviceIdOf } from '@eme/protocol/core/devices';
import { packDelivery, type Envelope } from '@eme/protocol/core/envelope/format';
import { Refusal } from '@eme/protocol/core/errors';
import { timedId } from '@eme/protocol/core/ids';
import { callCheckEvent, callSignalEvent, type Joining, type Staying } from '@eme/protocol/features/calls/api';
import { MAX_IN_CALL } from '@eme/protocol/features/calls/call';
import { SIGNAL_CLASS } from '@eme/protocol/features/calls/signal';
import type { Context } from '../../core/context';
import { transact, type Database } from '../../core/database/database';
import { checkSender } from '../../core/envelopes';
import type { DeviceCaller } from '../../core/sessions';
import { rowsInSlices } from '../../core/slices';
import { lockCall, reviseCall, reviseCallById } from './revise';
import { enterRoom, peopleAllowedIn } from './rooms';
import { inState, personIdsOf, participantsOf, shownParticipant, viewOf } from './participants';
import type { StoredParticipant } from './tables';

/** Finds these people in the calls of other rooms. */
const participantsElsewhere = (db: Database, roomId: string, personIds: string[], state: StoredParticipant['state']) =>
  db
    .selectFrom('callSeats')
    .innerJoin('calls', 'calls.id', 'callSeats.callId')
    .selectAll('callSeats')
    .where('personId', 'in', personIds)
    .where('state', '=', state)
    .where('roomId', '!=', roomId)
    .execute();

function moveParticipant(
  context: Context,
  callId: string,
  from: Partial<StoredParticipant>,
  state: StoredParticipant['state'],
) {
  const matches = (participant: StoredParticipant) =>
    Object.entries(from).every(([name, value]) => participant[name as keyof StoredParticipant] === value);
  return reviseCallById(context, callId, (participants) =>
    participants.map((participant) => (matches(participant) ? { ...participant, state } : participant)),
  );
}

export const declineCall = (context: Context, callId: string, personId: string) =>
  moveParticipant(context, callId, { personId, state: 'ringing' }, 'declined');

export const leaveCall = (context: Context, callId: string, personId: string, participantId: string | null) =>
  moveParticipant(context, callId, { personId, seatId: participantId, state: 'joined' }, 'left');

export async function joinCall(
  context: Context,
  { room, kind, callId, participantId, key }: Joining,
  caller: DeviceCaller,
) {
  const { db } = context;
  const { userId: personId, deviceId } = caller;
  const now = context.now();
  if (key.identityKey !== caller.identityKey) throw new Refusal('forbidden', { detail: "The key is another device's" });
  const { place, calleeIds } = await enterRoom(db, room, personId, now);

  const engaged = await participantsElsewhere(db, place.roomId, [personId, ...calleeIds], 'joined');
  for (const participant of engaged.filter((each) => each.personId === personId)) {
    if (participant.deviceId !== deviceId) throw new Refusal('already_in_call');
    await leaveCall(context, participant.callId, personId, participant.seatId);
  }
  // A call that everyone has dropped out of ends first, so that this one rings.
  const open = await db.selectFrom('calls').select('id').where('openRoomId', '=', place.roomId).executeTakeFirst();
  if (open) await reviseCallById(context, open.id);

  const joined = await transact(db, async (work) => {
    const id = timedId(now, randomBytes);
    await work.db
      .insertInto('calls')
      .values({ ...place, id, openRoomId: place.roomId, kind, revision: 0, startedAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const call = await lockCall(work, 'openRoomId', place.roomId);
    if (!call || (callId && call.id !== callId)) throw new Refusal('call_over');

    const times = { seenAt: now, joinedAt: null, spentMs: 0 };
    const blank = { callId: call.id, role: 'callee', seatId: null, deviceId: null, key: null, ...times } as const;
    const own = {
      ...blank,
      personId,
      state: 'joined',
      seatId: participantId,
      deviceId,
      key: JSON.stringify(key),
    } as const;
    const ring = (calleeId: string): StoredParticipant => {
      return { ...blank, personId: calleeId, state: personIdsOf(engaged).includes(calleeId) ? 'busy' : 'ringing' };
    };
    return reviseCall(context, work, call, (participants) => {
      if (call.id === id) return [{ ...own, role: 'caller' }, ...calleeIds.map(ring)];
      const others = participants.filter((participant) => participant.personId !== personId);
      if (inState(others, 'joined').length >= MAX_IN_CALL) throw new Refusal('call_full');
      if (others.some((participant) => participant.seatId === participantId))
        throw new Refusal('invalid', { fields: { participantId: 'taken' } });
      const { role, joinedAt, spentMs } = participants.find((each) => each.personId === personId) ?? own;
      return [...others, { ...own, role, joinedAt, spentMs }];
    });
  });

  for (const participant of await participantsElsewhere(db, place.roomId, [personId], 'ringing'))
    await moveParticipant(context, participant.callId, { personId, state: 'ringing' }, 'busy');
  return viewOf(joined.call, joined.participants);
}

async function viewFor(db: Database, callId: string, personId: string) {
  // In this order, the participants are never older than the revision says.
  const call = await db.selectFrom('calls').selectAll().where('id', '=', callId).executeTakeFirst();
  const participants = await participantsOf(db, callId);
  const isTheirs = call && personIdsOf(participants).includes(personId);
  return isTheirs && (await peopleAllowedIn(db, call)).includes(personId)
    ? viewOf(call, participants, personId)
    : undefined;
}

export async function listCalls(db: Database, personId: string) {
  const participants = await db.selectFrom('callSeats').select('callId').where('personId', '=', personId).execute();
  return (await Promise.all(participants.map(({ callId }) => viewFor(db, callId, personId)))).flatMap(
    (view) => view ?? [],
  );
}

/** One end's word starts the time of both, since the other may hang up before it has told. */
function noteConnected(context: Context, { callId, participantId, connectedIds }: Staying, personId: string) {
  return reviseCallById(context, callId, (participants) => {
    const joined = inState(participants, 'joined');
    const own = joined.find((each) => each.personId === personId && each.seatId === participantId);
    const peers = joined.filter((each) => each !== own && connectedIds.includes(each.seatId as string));
    const ends = own && peers.length > 0 ? [own, ...peers] : [];
    return participants.map((each) =>
      ends.includes(each) && each.joinedAt === null ? { ...each, joinedAt: context.now() } : each,
    );
  });
}

export async function stayInCall(context: Context, staying: Staying, personId: string) {
  const { db, now } = context;
  const { callId, participantId, connectedIds } = staying;
  await db
    .updateTable('callSeats')
    .set({ seenAt: now() })
    .where((row) => row.and({ callId, personId, seatId: participantId, state: 'joined' }))
    .execute();
  if (connectedIds.length > 0) await noteConnected(context, staying, personId);
  const view = await viewFor(db, callId, personId);
  if (!view) throw new Refusal('call_over');
  return view;
}

/** The other devices in a call that this one is in. */
export async function peersOf(db: Database, callId: string, { deviceId }: DeviceCaller) {
  const joined = inState(await participantsOf(db, callId), 'joined');
  const peers = joined.filter((participant) => participant.deviceId !== deviceId);
  if (peers.length === joined.length || peers.length === 0) throw new Refusal('call_over');
  return peers;
}

export async function relaySignal({ db, fanOut }: Context, envelope: Envelope, caller: DeviceCaller) {
  checkSender(envelope, caller);
  const { header, body, wraps } = envelope;
  if (header.class !== SIGNAL_CLASS) throw new Refusal('invalid', { fields: { 'header.class': 'unknown' } });
  const [wrap] = wraps;
  const peer = (await peersOf(db, header.scope, caller)).find(
    (each) => deviceIdOf(shownParticipant(each).key.identityKey) === wrap?.deviceId,
  );
  if (!peer?.deviceId || !wrap) throw new Refusal('not_found');
  // A guest's socket is not under the id of its key.
  fanOut.toDevice(peer.deviceId, pack({ type: callSignalEvent.type, data: packDelivery({ body, wrap }) }));
}

/** Ends rings and participants whose time is up, and asks the rest whether they are still there. */
export async function checkCalls(context: Context) {
  const open = context.db.selectFrom('calls').select(['id', 'openRoomId']).where('openRoomId', 'is not', null);
  for await (const { id } of rowsInSlices(context, open, 'openRoomId')) {
    const { participants = [] } = (await reviseCallById(context, id)) ?? {};
    context.fanOut.tell(personIdsOf(inState(participants, 'joined')), callCheckEvent, { callId: id });
  }
}
