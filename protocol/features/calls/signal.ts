import { z } from 'zod';
import { idSchema, sequenceSchema } from '../../core/ids';

export const SIGNAL_CLASS = 'call';
export const MAX_SIGNAL_BYTES = 96 * 1024;
export const MAX_CANDIDATES = 100;

/** In the order of each connection's transceivers. */
export const SOURCES = ['microphone', 'camera', 'screen'] as const;
export type Source = (typeof SOURCES)[number];

/** What is inside the envelope. It is all that one side has to say to the other, so a later one makes up for any lost. */
export const signalSchema = z.object({
  from: idSchema,
  to: idSchema,
  serial: sequenceSchema,
  /** Rises with each new offer. An answer carries its offer's. */
  round: sequenceSchema,
  /** Rises when the sender is back after losing the server. */
  returns: sequenceSchema,
  sdp: z.string().optional(),
  candidates: z.array(z.object({ candidate: z.string(), sdpMLineIndex: sequenceSchema })).max(MAX_CANDIDATES),
  sending: z.array(z.enum(SOURCES)).max(SOURCES.length),
});
export type CallSignal = z.infer<typeof signalSchema>;
