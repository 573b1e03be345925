import { z } from 'zod';
import { toUtf8 } from '../../core/bytes';
import { idSchema } from '../../core/ids';
import { countCharacters, emojiSchema, isBlank } from '../../core/text';
import { MAX_GROUP_MEMBERS } from './group-revision';

// What is inside a message's envelope. The server never sees it, so sender and receiver both check it.

export const MAX_MESSAGE_CHARACTERS = 10_000;
export const MAX_CONTENT_BYTES = 128 * 1024;
const MAX_TEXT_BYTES = MAX_CONTENT_BYTES - 16 * 1024;

export const captionSchema = z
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
export const messageKeySchema = z.string().regex(/^[0-9a-f]{32}:[0-9a-f]{32}$/);

/** Only a pointer. No text is copied, so a quote ends when its original does. */
const replyTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('message'), key: messageKeySchema }),
  z.object({ type: z.literal('blurb'), authorId: idSchema, blurbId: idSchema }),
]);

/** What every kind of message has. A kind's schema extends this one. */
export const contentBaseSchema = z.object({
  /** The message's own words, which may be none. */
  text: captionSchema,
  replyTo: replyTargetSchema.optional(),
  /** The members whom the text names by `@handle`. */
  mentions: z
    .array(z.object({ userId: idSchema, handle: z.string().max(30) }))
    .max(MAX_GROUP_MEMBERS)
    .optional(),
  /** It is a copy of a message from another chat. It does not say whose. */
  forwarded: z.literal(true).optional(),
});
export type ContentBase = z.infer<typeof contentBaseSchema>;

export const textContentSchema = contentBaseSchema.extend({ kind: z.literal('text'), text: messageTextSchema });

/** A feature adds its kinds here with `declare module`, and registers them with the client's `MessageKinds`. */
export interface MessageContents {
  text: z.infer<typeof textContentSchema>;
  /** Never sent. It stands for content that this version cannot read. */
  unknown: ContentBase & { kind: 'unknown' };
}
export type MessageContent = MessageContents[keyof MessageContents];

/** Content as it arrived, perhaps from a later version. This is what a device stores. */
export const receivedContentSchema = z.looseObject({ kind: z.string() });
export type ReceivedContent = z.infer<typeof receivedContentSchema>;

/** Each person has one reaction to a message. Null takes it back. */
export const reactionContentSchema = z.object({ key: messageKeySchema, emoji: emojiSchema.nullable() });
export type ReactionContent = z.infer<typeof reactionContentSchema>;

/** A message's new words. The header's `target` says whose. */
export const editContentSchema = contentBaseSchema.pick({ text: true, mentions: true });
export type EditContent = z.infer<typeof editContentSchema>;

export const pinContentSchema = z.object({ key: messageKeySchema, isPinned: z.boolean() });
export type PinContent = z.infer<typeof pinContentSchema>;

export const MAX_ANNOTATION_BYTES = 1024;

/** What one person attaches to a message, such as a vote. Their last of each type counts, and null takes it back. */
export const annotationContentSchema = z.object({
  key: messageKeySchema,
  type: z.string().regex(/^[a-z][a-z-]{0,23}$/),
  value: z.json().refine((value) => toUtf8(JSON.stringify(value)).length <= MAX_ANNOTATION_BYTES, 'too_large'),
});
export type AnnotationContent = z.infer<typeof annotationContentSchema>;

/** The header's `target` says everything. */
export const deletionContentSchema = z.object({});
