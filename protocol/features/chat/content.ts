import { z } from 'zod';
import { toUtf8 } from '../../core/bytes';
import { countCharacters, isBlank } from '../../core/text';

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

export const messageContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: messageTextSchema }),
]);
export type MessageContent = z.infer<typeof messageContentSchema>;
