import { z } from 'zod';
import { base64Of, base64UpTo } from '../bytes';
import { MAX_BRANCHES } from '../device-list/entry';
import { signedDayKeySchema } from '../devices';
import { idSchema, instantSchema, sequenceSchema } from '../ids';

export const ENVELOPE_VERSION = 2;
export const KEY_BYTES = 32;
export const NONCE_BYTES = 24;
export const DIGEST_BYTES = 32;
const TAG_BYTES = 16;

export const addressedSchema = z.string().regex(/^([0-9a-f]{32}){1,2}$/);

/** The `counter` of a wrap for a recovery phrase, whose one key never rotates. Day keys count from 1. */
export const RECOVERY_COUNTER = 0;

const plainSchema = z.union([z.string().max(256), z.number(), z.boolean()]);
/** What a later version may add to the header. It is flat, so that checking it takes bounded work. */
const laterFieldSchema = z.union([plainSchema, z.array(plainSchema).max(256)]);

const knownHeaderSchema = z.object({
  version: sequenceSchema,
  /** What is inside: message, reaction, deletion, settings, blurb and so on. */
  class: z.string().regex(/^[a-z-]{1,24}$/),
  /** The conversation's id, or the slot of a sealed state. */
  scope: z.string().regex(/^[a-z0-9:-]{1,100}$/),
  id: idSchema,
  /** The message that a deletion removes. */
  target: idSchema.optional(),
  /** The uploads that it claims. The archive's index claims all of its segments. */
  mediaIds: z.array(idSchema).max(4096).optional(),
  revision: sequenceSchema.optional(),
  expiresAt: instantSchema.optional(),
  /** In a group: the hash of the revision that the sender sealed by. In a direct chat: the identity that it is meant for. */
  addressed: addressedSchema.optional(),
  /** What `addressed` said the first time, if the message is being sent again after a restore. */
  firstAddressed: addressedSchema.optional(),
  senderId: idSchema,
  senderKey: signedDayKeySchema,
  /** The heads of the sender's device list. A booking's guest has none. */
  heads: z.array(idSchema).max(MAX_BRANCHES).optional(),
});
export type EnvelopeHeader = z.infer<typeof knownHeaderSchema>;

/** The part that the server can read. Every wrap authenticates all of it, so fields that are not known are kept. */
export const headerSchema = knownHeaderSchema.catchall(laterFieldSchema) as unknown as typeof knownHeaderSchema;

/** The content key and the digest, boxed for one device. `counter` names the day key that opens it. */
const wrapSchema = z.object({
  deviceId: idSchema,
  counter: sequenceSchema,
  box: base64Of(KEY_BYTES + DIGEST_BYTES + TAG_BYTES),
});
export type Wrap = z.infer<typeof wrapSchema>;

/**
 * The sender's claim of why a device has no wrap. `unlisted` and `dormant` repeat the server's word, and it
 * refuses them when they are out of date. `unapproved` is the sender's own decision.
 */
const skipReasonSchema = z.enum(['bad_key', 'unapproved', 'unlisted', 'dormant']);
export type SkipReason = z.infer<typeof skipReasonSchema>;

const skipSchema = z.object({ deviceId: idSchema, reason: skipReasonSchema });
export type Skip = z.infer<typeof skipSchema>;

/** An envelope as its sender hands it to the server. */
export const envelopeSchema = (limits: { contentBytes: number; devices: number }) =>
  z.object({
    header: headerSchema,
    nonce: base64Of(NONCE_BYTES),
    ciphertext: base64UpTo(limits.contentBytes + TAG_BYTES),
    wraps: z.array(wrapSchema).max(limits.devices, 'too_large'),
    skips: z.array(skipSchema).max(limits.devices, 'too_large'),
  });
export type Envelope = z.infer<ReturnType<typeof envelopeSchema>>;
export type SealedBody = Pick<Envelope, 'header' | 'nonce' | 'ciphertext'>;

/** An envelope as one device receives it: with its own wrap, or the reason that it has none. */
export const deliverySchema = z.object({
  header: headerSchema,
  nonce: base64Of(NONCE_BYTES),
  ciphertext: base64UpTo(Number.MAX_SAFE_INTEGER / 2),
  wrap: z.union([wrapSchema, skipSchema]),
});
export type Delivery = z.infer<typeof deliverySchema>;
