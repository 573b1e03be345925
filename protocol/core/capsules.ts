import { z } from 'zod';
import { bytesOf } from './bytes';
import { defineEndpoint } from './contract';
import { hashedId, idSchema, sequenceSchema } from './ids';
import { CAPSULE_BYTES, KEM_KEY_BYTES } from './kem';

// A capsule is larger than most messages, so it is uploaded once, and serves every wrap between two devices for a week.

export const CAPSULES_PER_REQUEST = 128;

/** Names one device's set of capsules. The device's id is part of it, so that no other can add to the set. */
export const capsuleSourceOf = (senderDeviceId: string, capsuleSet: string) =>
  hashedId('capsule set', senderDeviceId, capsuleSet);

/** A set has one capsule for each reader's key. `toId` is a device's id, or a recovery phrase's. */
const readerSchema = z.object({ toId: idSchema, week: sequenceSchema });
const capsuleNameSchema = readerSchema.extend({ source: idSchema });
export type CapsuleName = z.infer<typeof capsuleNameSchema>;

export const lookUpKemKeysEndpoint = defineEndpoint({
  method: 'POST',
  path: '/devices/kem-keys',
  summary: 'Get the ML-KEM keys that have these ids. One that has been replaced is left out',
  access: 'device',
  packed: 'reply',
  input: z.object({ ids: z.array(idSchema).max(CAPSULES_PER_REQUEST) }),
  reply: z.object({ keys: z.array(bytesOf(KEM_KEY_BYTES)).max(CAPSULES_PER_REQUEST) }),
});

export const addCapsulesEndpoint = defineEndpoint({
  method: 'POST',
  path: '/capsules',
  summary: "Add capsules to a set of the calling device's. One that is there already stays as it is",
  access: 'device',
  packed: 'request',
  input: z.object({
    capsuleSet: idSchema,
    capsules: z
      .array(readerSchema.extend({ capsule: bytesOf(CAPSULE_BYTES) }))
      .min(1)
      .max(CAPSULES_PER_REQUEST),
  }),
  reply: z.object({}),
});

export const lookUpCapsulesEndpoint = defineEndpoint({
  method: 'POST',
  path: '/capsules/lookup',
  summary: "Get capsules that were made for the caller's account, in the order asked, with null for any that is gone",
  access: 'device',
  packed: 'reply',
  input: z.object({ names: z.array(capsuleNameSchema).min(1).max(CAPSULES_PER_REQUEST) }),
  reply: z.object({ capsules: z.array(bytesOf(CAPSULE_BYTES).nullable()).max(CAPSULES_PER_REQUEST) }),
});
