import { z } from 'zod';
import { toUtf8 } from '../../core/bytes';
import { idSchema } from '../../core/ids';
import { countCharacters, emojiSchema, isBlank } from '../../core/text';

// What is inside a message's envelope. The server never sees it, so sender and receiver both check it.

export const MAX_MESSAGE_CHARACTERS = 10_000;
export const MAX_CONTENT_BYTES = 128 * 1024;
const MAX_TEXT_BYTES = MAX_CONTENT_BYTES - 8 * 1024;

export const messageTextSchema = z
  .string()
  .overwrite((text) => text.replace(/\r\n?/g, '\n').trim())
  .refine((text) => !isBlank(text), 'required')
  .refine(
    (text) =>
      text.length <= MAX_MESSAGE_CHARACTERS ||
      (toUtf8(JSON.stringify(text)).length <= MAX_TEXT_BYTES && countCharacters(text) <= MAX_MESSAGE_CHARACTERS),
    'too_long',
  );

/** Ids are chosen by senders, so it takes both to name a message. */
export const messageKeyOf = (senderId: string, id: string) => `${id}:${senderId}`;
const messageKeySchema = z.string().regex(/^[0-9a-f]{32}:[0-9a-f]{32}$/);

/** Only a pointer. No text is copied, so a quote ends when its original does. */
const replyTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('message'), key: messageKeySchema }),
  z.object({ type: z.literal('blurb'), authorId: idSchema, blurbId: idSchema }),
]);

export const messageContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: messageTextSchema, replyTo: replyTargetSchema.optional() }),
]);
export type MessageContent = z.infer<typeof messageContentSchema>;

/** Each person has one reaction to a message. Null takes it back. */
export const reactionContentSchema = z.object({ key: messageKeySchema, emoji: emojiSchema.nullable() });
export type ReactionContent = z.infer<typeof reactionContentSchema>;

/** The header's `target` says everything. */
export const deletionContentSchema = z.object({});
