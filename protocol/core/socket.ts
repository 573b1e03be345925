import { z } from 'zod';
import { unpack } from './bytes';
import { defineCommand, defineEvent } from './contract';
import { problemSchema } from './errors';
import { idSchema, instantSchema, sequenceSchema } from './ids';
import { MINUTE, SECOND } from './time';

export const SOCKET_PATH = '/socket';
/** Fits the largest message with a wrap for each device of a full group. */
export const MAX_FRAME_BYTES = 1024 * 1024;
export const REQUEST_TIMEOUT_MS = 15 * SECOND;
export const PING_INTERVAL_MS = 30 * SECOND;
/**
 * A phone that sleeps runs no timers, but a frame wakes it. So after this much silence the server asks for a ping.
 * It is as long as it can be, since many mobile networks forget a connection that is idle for five minutes.
 */
export const CHECK_SILENT_AFTER_MS = 4 * MINUTE;
/** The close code for a socket whose session has ended. */
export const CLOSE_SIGNED_OUT = 4401;

/** A text frame is JSON, and a binary one is MessagePack. Only those that hold an envelope are binary. */
export type RawFrame = string | Uint8Array;
export const readFrame = (raw: RawFrame): unknown => (typeof raw === 'string' ? JSON.parse(raw) : unpack(raw));

export const clientFrameSchema = z.object({
  type: z.string().max(64),
  ref: z.number().int(),
  data: z.unknown().optional(),
});

/** A reply (`ref`), a log entry (`logId`, `seq`, `at`) or a passing event (neither). */
export const serverFrameSchema = z.object({
  type: z.string(),
  data: z.unknown().optional(),
  ref: z.number().optional(),
  problem: problemSchema.optional(),
  logId: idSchema.optional(),
  seq: sequenceSchema.optional(),
  at: instantSchema.optional(),
});
export type ServerFrame = z.infer<typeof serverFrameSchema>;

/** It rises when an app of the version before could misread what the server sends. Release 0.1.0 spoke 1, and named none. */
export const PROTOCOL_VERSION = 2;

/** This much of `hello` and of its reply is the same in every version. */
export const versionedSchema = z.object({ protocol: z.number().int().default(1) });

/** One server's time from a start to a stop. */
const runSchema = z.object({ id: idSchema, startedAt: instantSchema });
export type Run = z.infer<typeof runSchema>;

/** The first frame. The token travels here so that it is never in a URL. */
export const helloCommand = defineCommand({
  type: 'hello',
  input: versionedSchema.extend({ accessToken: z.string().max(200), lastRun: runSchema.optional() }),
  reply: versionedSchema.extend({
    now: instantSchema,
    /** `eme restore` changes it. `restoredTo` is then the time of the backup. */
    epoch: idSchema,
    restoredTo: instantSchema.optional(),
    run: runSchema.optional(),
    /** The server's record of `lastRun` breaks off at this time, so it may have lost what came after. */
    lostSince: instantSchema.optional(),
  }),
});

export const pingCommand = defineCommand({
  type: 'ping',
  input: z.object({}),
  reply: z.object({ now: instantSchema }),
});

/** The device answers this with a ping. */
export const socketCheckEvent = defineEvent('socket.check', z.object({}));
