import { z } from 'zod';
import { defineCommand, defineEvent } from '../../core/contract';
import { MAX_DEVICES } from '../../core/devices';
import { deliverySchema, envelopeSchema } from '../../core/envelope/format';
import { instantSchema, sequenceSchema } from '../../core/ids';
import { MAX_CONTENT_BYTES } from './content';
import { MAX_GROUP_MEMBERS } from './conversations';

export const MAX_MESSAGES_UNTIL_ACCEPTED = 20;

export const messageNewEvent = defineEvent('message.new', deliverySchema);

/** The classes of envelope that a conversation's log takes, and the event that each becomes. */
export const CHAT_EVENTS = { message: messageNewEvent } as const;
export type ChatClass = keyof typeof CHAT_EVENTS;
export const isChatClass = (name: string): name is ChatClass => Object.hasOwn(CHAT_EVENTS, name);

/** Sending the same id again stores nothing, and gets the first reply. */
export const sendCommand = defineCommand({
  type: 'message.send',
  input: envelopeSchema({ contentBytes: MAX_CONTENT_BYTES, devices: MAX_GROUP_MEMBERS * MAX_DEVICES }),
  reply: z.object({ seq: sequenceSchema, at: instantSchema }),
});
