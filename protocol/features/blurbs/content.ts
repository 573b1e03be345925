import { z } from 'zod';
import { idSchema, instantSchema } from '../../core/ids';
import { emojiSchema, lineSchema, optionalLineSchema } from '../../core/text';
import { DAY } from '../../core/time';

// What is inside the envelopes. The server never sees it, so author and reader both check it.

export const BLURB_LIFETIME_MS = DAY;
export const MAX_BLURB_CHARACTERS = 120;
export const MAX_MOOD_CHARACTERS = 40;
export const MAX_MENTIONS = 10;
export const MAX_MENTION_NAME_LENGTH = 100;
export const MAX_BLURB_BYTES = 16 * 1024;
/** Nearly every blurb and mood fits in this, so its size says nothing of its length. */
export const BLURB_PADDING_BYTES = 1024;

export const BLURB_COLORS = ['paper', 'sun', 'rose', 'sky', 'moss'] as const;
export type BlurbColor = (typeof BLURB_COLORS)[number];

export const blurbTextSchema = lineSchema(MAX_BLURB_CHARACTERS);

/** The text holds `@handle`; readers are shown the name, since they may not know this person. */
const mentionSchema = z.object({
  userId: idSchema,
  handle: z.string().max(30),
  name: optionalLineSchema(MAX_MENTION_NAME_LENGTH),
});
export type Mention = z.infer<typeof mentionSchema>;

export const blurbContentSchema = z.object({
  text: blurbTextSchema,
  color: z.enum(BLURB_COLORS).catch('paper'),
  mentions: z.array(mentionSchema).max(MAX_MENTIONS),
  closeFriends: z.boolean(),
  edited: z.boolean(),
  /** The author has "Seen by" on. */
  wantsSeen: z.boolean(),
  /** When the author last changed it, which settles whose change is the latest. */
  writtenAt: instantSchema,
  /** Lets the author's other devices tell which audience this has. To anyone else it is random. */
  audienceTag: idSchema,
});
export type BlurbContent = z.infer<typeof blurbContentSchema>;

export const moodSchema = z.object({ emoji: emojiSchema, label: optionalLineSchema(MAX_MOOD_CHARACTERS) });
export type Mood = z.infer<typeof moodSchema>;

export const moodContentSchema = moodSchema.extend({ writtenAt: instantSchema });
export type MoodContent = z.infer<typeof moodContentSchema>;

/** One reader's answer to one blurb, for its author alone. The envelope has the blurb's id and deadline. */
export const responseContentSchema = z.object({ emoji: emojiSchema.nullable(), seen: z.boolean() });
export type ResponseContent = z.infer<typeof responseContentSchema>;
