import { z } from 'zod';
import { base64Of, toUtf8 } from '../../core/bytes';
import { defineCommand, defineEvent } from '../../core/contract';
import { MAX_SIGNED_IN_DEVICES } from '../../core/devices';
import { deliverySchema, routedEnvelopeSchema } from '../../core/envelope/format';
import { idSchema, instantSchema, sequenceSchema } from '../../core/ids';
import { DAY } from '../../core/time';
import { MAX_CONTENT_BYTES } from './content';
import { MAX_GROUP_MEMBERS } from './group-revision';

export const MAX_MESSAGES_UNTIL_ACCEPTED = 20;
export const MAX_PINNED_MESSAGES = 3;
export const MAX_FORWARD_CHATS = 5;
/** How many messages can be forwarded or deleted at once. */
export const MAX_SELECTED_MESSAGES = 30;
const DELETE_WINDOW_MS = DAY;
const EDIT_WINDOW_MS = DAY;

/** Both times are the server's. */
export const canDeleteForEveryone = (sentAt: number, now: number) => now - sentAt <= DELETE_WINDOW_MS;
export const canEdit = (sentAt: number, now: number) => now - sentAt <= EDIT_WINDOW_MS;

export const messageNewEvent = defineEvent('message.new', deliverySchema);

export const reactionEvent = defineEvent('reaction', deliverySchema);
export const messageEditedEvent = defineEvent('message.edited', deliverySchema);
export const pinEvent = defineEvent('message.pinned', deliverySchema);
export const annotationEvent = defineEvent('annotation', deliverySchema);
export const messageDeletedEvent = defineEvent('message.deleted', deliverySchema);

/** The classes of envelope that a conversation's log takes, and the event that each becomes. */
export const CHAT_EVENTS = {
  message: messageNewEvent,
  reaction: reactionEvent,
  annotation: annotationEvent,
  edit: messageEditedEvent,
  pin: pinEvent,
  deletion: messageDeletedEvent,
} as const;
export type ChatClass = keyof typeof CHAT_EVENTS;
export const isChatClass = (name: string): name is ChatClass => Object.hasOwn(CHAT_EVENTS, name);

/** The classes whose header names, as `target`, an earlier message of the same sender. */
export const hasTarget = (name: ChatClass) => name === 'deletion' || name === 'edit';

/** What a device signs when it deletes a message for everyone. */
export const deletionStatementOf = (conversationId: string, senderId: string, target: string) =>
  toUtf8(JSON.stringify(['eme deletion', conversationId, senderId, target]));

const signatureSchema = base64Of(64);

/** In the account's log of someone who was given a message, and has since left its group or shut its sender out. */
export const signedDeletionEvent = defineEvent(
  'message.deleted-signed',
  z.object({
    conversationId: idSchema,
    senderId: idSchema,
    target: idSchema,
    identityKey: base64Of(32),
    signature: signatureSchema,
  }),
);

/** Sending the same id again stores nothing, and gets the first reply. */
export const sendCommand = defineCommand({
  type: 'message.send',
  isPacked: true,
  input: routedEnvelopeSchema(
    { contentBytes: MAX_CONTENT_BYTES, devices: MAX_GROUP_MEMBERS * MAX_SIGNED_IN_DEVICES },
    {
      /** With a deletion, the signature over `deletionStatementOf`. */
      signature: signatureSchema.optional(),
    },
  ),
  reply: z.object({ seq: sequenceSchema, at: instantSchema }),
});
