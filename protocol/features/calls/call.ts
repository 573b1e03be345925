import { z } from 'zod';
import { wholeDayKeySchema } from '../../core/devices';
import { idSchema, instantSchema, sequenceSchema } from '../../core/ids';
import { HOUR, SECOND } from '../../core/time';

/** Everyone sends to everyone, so a phone's uplink sets the limit. */
export const MAX_IN_CALL = 4;
export const RING_MS = 40 * SECOND;
/** How often the server asks those in a call whether they are still there. */
export const CHECK_INTERVAL_MS = 5 * SECOND;
/** How long someone who does not answer those checks stays in the call. */
export const PARTICIPANT_TIMEOUT_MS = 60 * SECOND;
/** How long after its booked end a meeting can still be joined. */
export const MEETING_OVERRUN_MS = HOUR;

export const callKindSchema = z.enum(['voice', 'video']);
export type CallKind = z.infer<typeof callKindSchema>;

/** A call belongs to a conversation or to a booking. A room has one call at a time. */
export const callSchema = z.object({
  id: idSchema,
  conversationId: idSchema.nullable(),
  bookingId: idSchema.nullable(),
  roomId: z.string(),
  kind: callKindSchema,
  startedAt: instantSchema,
  endedAt: instantSchema.nullable(),
});
export type Call = z.infer<typeof callSchema>;

/** One device in a call. */
export const participantSchema = z.object({
  /** Chosen by the device each time that it joins, so that no earlier signal can be played to it again. */
  id: idSchema,
  /** A user's id, or for a guest their booking's. */
  personId: idSchema,
  key: wholeDayKeySchema,
  /** Null until sound can pass between them and someone else. */
  connectedAt: instantSchema.nullable(),
});
export type Participant = z.infer<typeof participantSchema>;

/** How a call went for its caller. An `unconnected` call was answered, but no two devices reached each other. */
export const outcomeSchema = z.enum(['answered', 'unconnected', 'unanswered', 'declined', 'busy']);
export type Outcome = z.infer<typeof outcomeSchema>;

/** A call as one person sees it. */
export const callViewSchema = callSchema.extend({
  revision: sequenceSchema,
  callerId: idSchema,
  answeredAt: instantSchema.nullable(),
  participants: z.array(participantSchema).max(MAX_IN_CALL),
  /** Whether it is ringing for this person. */
  isRinging: z.boolean(),
  outcome: outcomeSchema,
});
export type CallView = z.infer<typeof callViewSchema>;
