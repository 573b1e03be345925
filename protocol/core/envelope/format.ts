import { sha256 } from '@noble/hashes/sha2.js';
import { z } from 'zod';
import { base64Of, base64UpTo, toUtf8 } from '../bytes';
import { signedDayKeySchema } from '../devices';
import { idSchema, instantSchema, sequenceSchema } from '../ids';

export const ENVELOPE_VERSION = 1;
export const KEY_BYTES = 32;
export const NONCE_BYTES = 24;
export const DIGEST_BYTES = 32;
const TAG_BYTES = 16;

export const addressedSchema = z.string().regex(/^([0-9a-f]{32}){1,2}$/);

/** The part that the server can read. Every wrap authenticates all of it. */
export const headerSchema = z.object({
  version: sequenceSchema,
  /** What is inside: message, reaction, deletion, settings, blurb and so on. */
  class: z.string().regex(/^[a-z-]{1,24}$/),
  /** The conversation's id, or the slot of a sealed state. */
  scope: z.string().regex(/^[a-z0-9:-]{1,100}$/),
  id: idSchema,
  /** The message that a deletion removes. */
  target: idSchema.optional(),
  /** The uploads that it claims. */
  mediaIds: z.array(idSchema).max(256).optional(),
  revision: sequenceSchema.optional(),
  expiresAt: instantSchema.optional(),
  /** In a group: the hash of the revision that the sender sealed by. In a direct chat: the identity that it is meant for. */
  addressed: addressedSchema.optional(),
  /** What `addressed` said the first time, if the message is being sent again after a restore. */
  firstAddressed: addressedSchema.optional(),
  senderId: idSchema,
  senderKey: signedDayKeySchema,
});
export type EnvelopeHeader = z.infer<typeof headerSchema>;

/** The content key and the digest, boxed for one device. `counter` names the day key that opens it. */
const wrapSchema = z.object({
  deviceId: idSchema,
  counter: sequenceSchema,
  box: base64Of(KEY_BYTES + DIGEST_BYTES + TAG_BYTES),
});
export type Wrap = z.infer<typeof wrapSchema>;

const skipReasonSchema = z.enum(['bad_key', 'unapproved']);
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

/** Ties a wrap to one header and one body, so that a fellow recipient cannot reuse it for another. */
export function digestOf(header: EnvelopeHeader, ciphertext: Uint8Array): Uint8Array {
  const { identityKey, publicKey, counter, signature } = header.senderKey;
  const fields = [
    'eme envelope',
    header.version,
    header.class,
    header.scope,
    header.id,
    header.target ?? null,
    header.mediaIds ?? null,
    header.revision ?? null,
    header.expiresAt ?? null,
    header.senderId,
    [identityKey, publicKey, counter, signature],
  ];
  return sha256
    .create()
    .update(toUtf8(JSON.stringify(fields)))
    .update(ciphertext)
    .digest();
}
