import { z } from 'zod';
import { base64Of } from './bytes';
import { defineEndpoint, defineEvent } from './contract';
import { DIGEST_BYTES } from './envelope/digest';
import { deliverySchema, envelopeSchema } from './envelope/format';
import { headerSchema } from './envelope/header';
import { idSchema, sequenceSchema } from './ids';
import { MINUTE } from './time';

const MAX_STATE_BYTES = 2 * 1024 * 1024;
/** Every device of a full friends list, and one's own. */
const MAX_STATE_DEVICES = 40_008;
const MAX_REQUEST_BYTES = 8 * 1024 * 1024;

/** An owner's place for one current value: a class, or `class:subject` where there are several. */
const slotSchema = headerSchema.shape.scope;
export const classOfSlot = (slot: string) => slot.split(':')[0] as string;
export const subjectOfSlot = (slot: string) => slot.split(':')[1];

/**
 * A revision is the server's time, or one more than the last. So revisions keep rising after a slot
 * is erased or the server is restored, and nobody has to keep a counter for a value that is gone.
 */
export const nextRevision = (last: number, now: number) => Math.max(last + 1, Math.floor(now));

/** How far ahead of the server a device's idea of the time may be. */
export const CLOCK_SLACK_MS = MINUTE;

const stateVersionSchema = z.object({ ownerId: idSchema, slot: slotSchema, revision: sequenceSchema });
export type StateVersion = z.infer<typeof stateVersionSchema>;

/** With no delivery, the value is gone, or is no longer for this device: the two look alike. */
export const stateUpdateSchema = stateVersionSchema.extend({ delivery: deliverySchema.nullable() });
export type StateUpdate = z.infer<typeof stateUpdateSchema>;

/** The context of `revision_conflict`: 0 when the slot is empty. */
export const revisionConflictSchema = z.object({ revision: sequenceSchema });

export const writeStateEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/state/:slot',
  summary: "Replace or erase one of the caller's sealed values, if it is still at the given revision",
  access: 'device',
  maxBodyBytes: MAX_REQUEST_BYTES,
  packed: 'request',
  input: z.object({
    slot: slotSchema,
    replaces: sequenceSchema,
    /** The private settings that the addressees were worked out from. If they have changed, the write is refused. */
    settingsRevision: sequenceSchema.optional(),
    envelope: envelopeSchema({ contentBytes: MAX_STATE_BYTES, devices: MAX_STATE_DEVICES }).nullable(),
  }),
  reply: z.object({}),
});

export const stateChangesEndpoint = defineEndpoint({
  method: 'POST',
  path: '/state/changes',
  summary: 'Get the sealed values for this device that differ from those it holds',
  access: 'device',
  maxBodyBytes: MAX_REQUEST_BYTES,
  packed: 'reply',
  input: z.object({
    classes: z.array(headerSchema.shape.class).min(1).max(16),
    known: z.array(stateVersionSchema).max(MAX_STATE_DEVICES),
  }),
  reply: z.object({ updates: z.array(stateUpdateSchema), more: z.boolean() }),
});

export const SETTINGS_SLOT = 'settings';
/** The only values that are sealed to a recovery phrase: the settings, and the archive's index. */
export const RECOVERABLE_SLOTS = [SETTINGS_SLOT, 'archive'];
export const MAX_SETTINGS_BYTES = MAX_STATE_BYTES;
export const settingsUpdatedEvent = defineEvent('settings.updated', stateUpdateSchema);

export const recoverableDigestsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/state/digests',
  summary: "Get the digests of the caller's settings and archive index, for a removal to name",
  access: 'device',
  input: z.object({}),
  reply: z.object({ digests: z.array(base64Of(DIGEST_BYTES)).max(RECOVERABLE_SLOTS.length) }),
});
