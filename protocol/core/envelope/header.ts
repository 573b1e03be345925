import { z } from 'zod';
import { base64Of } from '../bytes';
import { MAX_BRANCHES } from '../device-list/entry';
import { signedDayKeySchema } from '../devices';
import { idSchema, instantSchema, sequenceSchema } from '../ids';
import { CAPSULE_BYTES } from '../kem';

export const ENVELOPE_VERSION = 2;

export const addressedSchema = z.string().regex(/^([0-9a-f]{32}){1,2}$/);

const plainSchema = z.union([z.string().max(256), z.number(), z.boolean()]);
/** What a later version may add to the header. It is flat, so that checking it takes bounded work. */
export const laterFieldSchema = z.union([plainSchema, z.array(plainSchema).max(256)]);

/** The part that the server can read. Every wrap authenticates all of it, with any fields that are not known. */
export const headerSchema = z.object({
  version: sequenceSchema,
  id: idSchema,
  senderId: idSchema,
  senderKey: signedDayKeySchema,
  /** The sender's capsules that the pair keys come from. Version 1 has none. */
  capsuleSet: idSchema.optional(),
  /** What is inside: message, reaction, deletion, settings, blurb and so on. */
  class: z.string().regex(/^[a-z-]{1,24}$/),
  /** The conversation's id, or the slot of a sealed state. */
  scope: z.string().regex(/^[a-z0-9:-]{1,100}$/),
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
  /** Where a change stood in the log before a restore, if it is being sent again. For a deletion, where its message stood. */
  firstSeq: sequenceSchema.optional(),
  /** The heads of the sender's device list. A booking's guest has none. */
  heads: z.array(idSchema).max(MAX_BRANCHES).optional(),
  /** In place of `capsuleSet`. A call's signal has one reader and is stored nowhere, so it brings its own. */
  capsule: base64Of(CAPSULE_BYTES).optional(),
});
export type EnvelopeHeader = z.infer<typeof headerSchema>;

/** What a server needs of a header to store a message and pass it on. */
export type Routing = Omit<EnvelopeHeader, 'senderKey' | 'capsuleSet'> & { senderKey: { identityKey: string } };
