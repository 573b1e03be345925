import { z } from 'zod';
import { hashedId, idSchema, instantSchema, sequenceSchema } from '../../core/ids';
import { emojiSchema, isBlank, lineSchema, optionalLineSchema } from '../../core/text';
import { DAY } from '../../core/time';
import { mediaFileSchema } from '../media/file';
import { pollChoicesSchema, type PollLimits } from '../polls/poll';
import { sealedTotalsSchema } from './totals';

// What is inside the envelopes. The server never sees it, so author and reader both check it.

export const BLURB_LIFETIME_MS = DAY;
export const MAX_LIVE_BLURBS = 3;
export const MAX_BLURB_CHARACTERS = 120;
export const MAX_MOOD_CHARACTERS = 40;
export const MAX_MOOD_LIFETIME_MS = 7 * DAY;
export const MAX_MENTIONS = 10;
export const MAX_MENTION_NAME_LENGTH = 100;
/** Room for the longest text, mentions, picture preview and list of people, or totals for a full friends list. */
export const MAX_BLURB_BYTES = 128 * 1024;
export const MAX_MOOD_BYTES = 32 * 1024;
/** Nearly every blurb and mood fits in this, so its size says nothing of its length. */
export const BLURB_PADDING_BYTES = 1024;

export const MAX_PLAN_AHEAD_MS = 14 * DAY;
export const MAX_PLACES = 99;
/** Readers are told this many of those who are in, and the number of the rest. */
export const MAX_LISTED_GOING = 200;
export const BLURB_POLL_LIMITS: PollLimits = { maxChoices: 4, maxCharacters: 30 };
/** With fewer votes, a voter could work out what the others chose. */
export const MIN_VOTES_FOR_TOTALS = 3;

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

/** The places are for friends: the author does not take one. */
const planSchema = z.object({
  startsAt: instantSchema.optional(),
  places: z.number().int().min(1).max(MAX_PLACES).optional(),
});
export type Plan = z.infer<typeof planSchema>;

export const PICTURE_KINDS = ['photo', 'sticker', 'gif'] as const;
const pictureSchema = z.object({
  kind: z.enum(PICTURE_KINDS),
  file: mediaFileSchema.refine(({ mime }) => mime.startsWith('image/')),
});
export type BlurbPicture = z.infer<typeof pictureSchema>;

/** What the author's device has counted of the responses, and passes on to the readers. */
const tallySchema = z.object({
  /** In the order of answering. Those past the last place are waiting. */
  goingIds: z.array(idSchema).max(MAX_LISTED_GOING),
  goingCount: sequenceSchema,
  maybeCount: sequenceSchema,
  sealedTotals: sealedTotalsSchema.optional(),
});
export type Tally = z.infer<typeof tallySchema>;

/** What the author wrote, apart from the picture. */
export const blurbWritingSchema = z.object({
  text: optionalLineSchema(MAX_BLURB_CHARACTERS),
  color: z.enum(BLURB_COLORS).catch('paper'),
  plan: planSchema.optional(),
  poll: z.object({ choices: pollChoicesSchema(BLURB_POLL_LIMITS) }).optional(),
});
export type BlurbWriting = z.infer<typeof blurbWritingSchema>;

/** Only a picture can stand without words. A plan or a poll needs its question. */
export const lacksText = ({ text, picture, plan, poll }: BlurbWriting & { picture?: unknown }) =>
  isBlank(text) && (!picture || Boolean(plan ?? poll));

export const blurbContentSchema = blurbWritingSchema
  .extend({
    picture: pictureSchema.optional(),
    mentions: z.array(mentionSchema).max(MAX_MENTIONS),
    closeFriends: z.boolean(),
    edited: z.boolean(),
    /** The author has "Seen by" on. */
    wantsSeen: z.boolean(),
    /** Missing in a blurb of release 0.1.0, which was posted 24 hours before its deadline. */
    postedAt: instantSchema.optional(),
    /** When the author last changed it, which settles whose change is the latest. */
    writtenAt: instantSchema,
    /** Lets the author's other devices tell which audience this has. To anyone else it is random. */
    audienceTag: idSchema,
    tally: tallySchema.optional(),
    /** How often the tally has changed and when it last did, so that all the author's devices keep one pace. */
    tallied: z.object({ times: sequenceSchema, at: instantSchema }).optional(),
  })
  .refine((content) => !lacksText(content));
export type BlurbContent = z.infer<typeof blurbContentSchema>;

export const moodSchema = z.object({ emoji: emojiSchema, label: optionalLineSchema(MAX_MOOD_CHARACTERS) });
export type Mood = z.infer<typeof moodSchema>;

export const moodContentSchema = moodSchema.extend({ writtenAt: instantSchema });
export type MoodContent = z.infer<typeof moodContentSchema>;

export const PLAN_ANSWERS = ['in', 'maybe'] as const;
export type PlanAnswer = (typeof PLAN_ANSWERS)[number];

/** A vote names its choice by the words, so that an edit which crossed it cannot turn it into another. */
export const choiceIdOf = (choice: string) => hashedId('choice', choice);

/** One reader's response to one blurb, for its author alone. The envelope has the blurb's id and deadline. */
export const responseContentSchema = z.object({
  emoji: emojiSchema.nullable(),
  seen: z.boolean(),
  answer: z.enum(PLAN_ANSWERS).nullish(),
  answeredAt: instantSchema.optional(),
  vote: idSchema.nullish(),
  /** What the totals are sealed under for this voter. It stays when the vote changes. */
  voteSecret: idSchema.optional(),
  /** When the reader last changed it. That settles which of their devices has the latest, when both send it again. */
  writtenAt: instantSchema.optional(),
});
export type ResponseContent = z.infer<typeof responseContentSchema>;

/** A page is as long as a plain blurb, so marking one as seen costs the same however many friends there are. */
export const MARKS_PER_PAGE = 60;
export const seenPageSchema = z.object({ marks: z.array(z.string().max(12)).max(MARKS_PER_PAGE) });

/** Values that one device has opened, for a newer device of the same account that they were not sealed to. */
export const copiesSchema = z.array(
  z.object({
    ownerId: idSchema,
    slot: z.string(),
    revision: sequenceSchema,
    id: idSchema,
    senderDeviceId: idSchema,
    expiresAt: instantSchema.optional(),
    content: z.unknown(),
  }),
);
export type StateCopy = z.infer<typeof copiesSchema>[number];
