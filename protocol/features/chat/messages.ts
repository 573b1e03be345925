import { z } from 'zod';
import { defineCommand, defineEvent } from '../../core/contract';
import { MAX_SIGNED_IN_DEVICES } from '../../core/devices';
import { deliverySchema, envelopeSchema } from '../../core/envelope/format';
import { instantSchema, sequenceSchema } from '../../core/ids';
import { DAY } from '../../core/time';
import { MAX_CONTENT_BYTES } from './content';
import { MAX_GROUP_MEMBERS } from './conversations';

export const MAX_MESSAGES_UNTIL_ACCEPTED = 20;
const DELETE_WINDOW_MS = DAY;

/** Both times are the server's. */
export const canDeleteForEveryone = (sentAt: number, now: number) => now - sentAt <= DELETE_WINDOW_MS;

export const messageNewEvent = defineEvent('message.new', deliverySchema);

export const reactionEvent = defineEvent('reaction', deliverySchema);
export const annotationEvent = defineEvent('annotation', deliverySchema);
/** `inPlace` marks the copy that the server serves where the message itself stood. */
export const messageDeletedEvent = defineEvent(
  'message.deleted',
  deliverySchema.extend({ inPlace: z.boolean().optional() }),
);

/** The classes of envelope that a conversation's log takes, and the event that each becomes. */
export const CHAT_EVENTS = {
  message: messageNewEvent,
  reaction: reactionEvent,
  annotation: annotationEvent,
  deletion: messageDeletedEvent,
} as const;
export type ChatClass = keyof typeof CHAT_EVENTS;
export const isChatClass = (name: string): name is ChatClass => Object.hasOwn(CHAT_EVENTS, name);

/** The classes whose header names, as `target`, an earlier message of the same sender. */
export const hasTarget = (name: ChatClass) => name === 'deletion';

/** Sending the same id again stores nothing, and gets the first reply. */
export const sendCommand = defineCommand({
  type: 'message.send',
  input: envelopeSchema({ contentBytes: MAX_CONTENT_BYTES, devices: MAX_GROUP_MEMBERS * MAX_SIGNED_IN_DEVICES }),
  reply: z.object({ seq: sequenceSchema, at: instantSchema }),
});
