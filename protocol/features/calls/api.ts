import { z } from 'zod';
import { base64Of } from '../../core/bytes';
import { defineCommand, defineEndpoint, defineEvent } from '../../core/contract';
import { wholeDayKeySchema } from '../../core/devices';
import { deliverySchema, envelopeSchema } from '../../core/envelope/format';
import { idSchema, sequenceSchema } from '../../core/ids';
import { callKindSchema, callSchema, callViewSchema, MAX_IN_CALL, outcomeSchema } from './call';
import { MAX_SIGNAL_BYTES } from './signal';

const roomSchema = z.union([z.strictObject({ conversationId: idSchema }), z.strictObject({ bookingId: idSchema })]);
export type Room = z.infer<typeof roomSchema>;

/** Joins the room's call, or starts one. If the person is in it on another device, this one takes over. */
export const joinCallCommand = defineCommand({
  type: 'call.join',
  input: z.object({
    room: roomSchema,
    kind: callKindSchema,
    /** The call being answered. If it is over, no new one starts. */
    callId: idSchema.optional(),
    participantId: idSchema,
    key: wholeDayKeySchema,
  }),
  reply: callViewSchema,
});
export type Joining = z.infer<typeof joinCallCommand.input>;

const inCall = z.object({ callId: idSchema });
const asParticipant = inCall.extend({ participantId: idSchema });

export const declineCallCommand = defineCommand({ type: 'call.decline', input: inCall, reply: z.object({}) });
export const leaveCallCommand = defineCommand({ type: 'call.leave', input: asParticipant, reply: z.object({}) });
/** The answer to `call.check`. It is also sent on connecting to other participants, which the server cannot see. */
export const stayInCallCommand = defineCommand({
  type: 'call.stay',
  input: asParticipant.extend({ connectedIds: z.array(idSchema).max(MAX_IN_CALL).default([]) }),
  reply: callViewSchema,
});
export type Staying = z.infer<typeof stayInCallCommand.input>;

/** Gives credentials for the TURN server. It is refused until someone else is in the call too. */
export const relayAccessCommand = defineCommand({
  type: 'call.relay',
  input: inCall,
  reply: z.object({
    iceServers: z.array(z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() })),
    iceTransportPolicy: z.enum(['all', 'relay']),
  }),
});
export type RelayAccess = z.infer<typeof relayAccessCommand.reply>;

/** The header's scope is the call's id, and the one wrap names the device that gets it. */
export const signalCommand = defineCommand({
  type: 'call.signal',
  isPacked: true,
  input: envelopeSchema({ contentBytes: MAX_SIGNAL_BYTES, devices: 1 }),
  reply: z.object({}),
});

export const listCallsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/calls',
  summary: 'List the calls under way that you were rung for or have joined',
  access: 'device',
  input: z.object({}),
  reply: z.object({ items: z.array(callViewSchema) }),
});

export const callChangedEvent = defineEvent('call.changed', callViewSchema);
export const callSignalEvent = defineEvent('call.signal', deliverySchema);
/** The server keeps the beat, since phones and browsers stop the timers of an app that is not in front. */
export const callCheckEvent = defineEvent('call.check', inCall);

/** This entry is written to the conversation's log. */
export const callEndedEvent = defineEvent(
  'call.ended',
  callSchema.extend({
    callerId: idSchema,
    outcome: outcomeSchema,
    durationMs: sequenceSchema,
    /** Each participant's own time in the call. Entries that 0.1.0 wrote do not have it. */
    spentMs: z.record(idSchema, sequenceSchema).optional(),
    joinedIds: z.array(idSchema),
    declinedIds: z.array(idSchema),
    missedIds: z.array(idSchema),
  }),
);
export type EndedCall = z.infer<typeof callEndedEvent.data>;

export const GUEST_SOCKET_PATH = '/socket/guest';

/** A guest's first frame. The secret from their link authorises a key that lasts as long as their page. */
export const guestHelloCommand = defineCommand({
  type: 'hello',
  input: z.object({ secret: z.string().max(200), identityKey: base64Of(32) }),
  reply: z.object({ bookingId: idSchema, ownerName: z.string() }),
});
