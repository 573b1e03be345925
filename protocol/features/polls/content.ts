import { z } from 'zod';
import { lineSchema } from '../../core/text';
import { contentBaseSchema } from '../chat/content';
import { pollChoicesSchema, type PollLimits } from './poll';

export const CHAT_POLL_LIMITS: PollLimits = { maxChoices: 10, maxCharacters: 100 };
export const MAX_QUESTION_CHARACTERS = 200;

/** A poll in a chat. Its text is the question, and nothing of it can be edited, since votes name positions. */
export const pollContentSchema = contentBaseSchema.extend({
  kind: z.literal('poll'),
  text: lineSchema(MAX_QUESTION_CHARACTERS),
  choices: pollChoicesSchema(CHAT_POLL_LIMITS),
  allowsSeveral: z.boolean(),
});
export type PollContent = z.infer<typeof pollContentSchema>;

/** The positions that one person chose. */
export const voteSchema = z.array(z.number().int().nonnegative()).max(CHAT_POLL_LIMITS.maxChoices);

/** Only the voter's app checks a vote before it is sealed, so each reader checks it against the poll again. */
export const fitsPoll = (vote: number[], { choices, allowsSeveral }: PollContent) =>
  vote.length > 0 && (allowsSeveral || vote.length === 1) && vote.every((position) => position < choices.length);

declare module '../chat/content' {
  interface MessageContents {
    poll: PollContent;
  }
}
