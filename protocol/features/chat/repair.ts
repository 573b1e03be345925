import { z } from 'zod';
import { defineEndpoint, defineEvent } from '../../core/contract';
import { MAX_SIGNED_IN_DEVICES } from '../../core/devices';
import { deliverySchema, envelopeSchema } from '../../core/envelope/format';
import { headerSchema } from '../../core/envelope/header';
import { idSchema, instantSchema, sequenceSchema } from '../../core/ids';
import { DAY } from '../../core/time';
import { MAX_CONTENT_BYTES } from './content';
import { CONVERSATIONS_PER_LOOKUP } from './conversations';

// A device asks for what it could not open, and a device that has it seals it again.

export const REPAIR_CLASS = 'repair';
/** A sender's device seals a message again only this long. The user's own devices do it at any age. */
export const REPAIR_WINDOW_MS = 30 * DAY;
export const KEYS_PER_REQUEST = 200;
export const EARLIER_ENTRIES_PER_REPLY = 200;
/** Room for the longest message with all that is stored beside it. */
export const MAX_REPAIR_BYTES = 2 * MAX_CONTENT_BYTES;

export const sendRepairEndpoint = defineEndpoint({
  method: 'POST',
  path: '/repairs',
  summary: "Put a sealed request or answer about a conversation in a fellow member's log, or in the caller's own",
  access: 'device',
  packed: 'request',
  input: z.object({
    toId: idSchema,
    envelope: envelopeSchema({ contentBytes: 2 * MAX_REPAIR_BYTES, devices: MAX_SIGNED_IN_DEVICES }),
  }),
  reply: z.object({}),
});

/** In an account's log. The header's scope is the conversation. */
export const repairEvent = defineEvent('repair', deliverySchema);

const earlierEntrySchema = headerSchema
  .pick({ class: true, id: true, senderId: true, target: true, expiresAt: true, addressed: true })
  .extend({ seq: sequenceSchema, at: instantSchema });
export type EarlierEntry = z.infer<typeof earlierEntrySchema>;

export const listEarlierEntriesEndpoint = defineEndpoint({
  method: 'POST',
  path: '/conversations/earlier',
  summary: 'List, newest first, the entries that were sent to the account before this device was added',
  access: 'device',
  input: z.object({
    conversations: z.array(z.object({ id: idSchema, before: sequenceSchema.optional() })).max(CONVERSATIONS_PER_LOOKUP),
  }),
  /** With `more`, the reply had no room for the rest of that conversation. */
  reply: z.object({
    items: z.array(z.object({ id: idSchema, entries: z.array(earlierEntrySchema), more: z.boolean() })),
  }),
});
