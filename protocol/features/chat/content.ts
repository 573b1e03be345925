import { z } from 'zod';
import { toUtf8 } from '../../core/bytes';
import { idSchema } from '../../core/ids';
import { countCharacters, emojiSchema, isBlank } from '../../core/text';
import { MEDIA_KINDS, sealedFileSchema } from '../media/file';

// What is inside a message's envelope. The server never sees it, so sender and receiver both check it.

export const MAX_MESSAGE_CHARACTERS = 10_000;
export const MAX_CONTENT_BYTES = 128 * 1024;
const MAX_TEXT_BYTES = MAX_CONTENT_BYTES - 16 * 1024;

const captionSchema = z
  .string()
  .overwrite((text) => text.replace(/\r\n?/g, '\n').trim())
  .refine(
    (text) =>
      text.length <= MAX_MESSAGE_CHARACTERS ||
      (toUtf8(JSON.stringify(text)).length <= MAX_TEXT_BYTES && countCharacters(text) <= MAX_MESSAGE_CHARACTERS),
    'too_long',
  );

export const messageTextSchema = captionSchema.refine((text) => !isBlank(text), 'required');

/** Ids are chosen by senders, so it takes both to name a message. */
export const messageKeyOf = (senderId: string, id: string) => `${id}:${senderId}`;
const messageKeySchema = z.string().regex(/^[0-9a-f]{32}:[0-9a-f]{32}$/);

/** Only a pointer. No text is copied, so a quote ends when its original does. */
const replyTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('message'), key: messageKeySchema }),
  z.object({ type: z.literal('blurb'), authorId: idSchema, blurbId: idSchema }),
]);

/** All of a media message but its file. */
export const captionedSchema = z.object({
  kind: z.enum(MEDIA_KINDS),
  text: captionSchema,
  replyTo: replyTargetSchema.optional(),
});

export const messageContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: messageTextSchema, replyTo: replyTargetSchema.optional() }),
  captionedSchema.extend({ file: sealedFileSchema }),
]);
export type MessageContent = z.infer<typeof messageContentSchema>;
export type MediaContent = Exclude<MessageContent, { kind: 'text' }>;

/** Each person has one reaction to a message. Null takes it back. */
export const reactionContentSchema = z.object({ key: messageKeySchema, emoji: emojiSchema.nullable() });
export type ReactionContent = z.infer<typeof reactionContentSchema>;

/** The header's `target` says everything. */
export const deletionContentSchema = z.object({});
