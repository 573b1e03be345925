import { z } from 'zod';
import { lineSchema } from '../../core/text';

export const MIN_POLL_CHOICES = 2;

/** A blurb has room for fewer and shorter choices than a chat has. */
export interface PollLimits {
  maxChoices: number;
  maxCharacters: number;
}

/** A choice that repeats an earlier one is refused, since voters could not tell the two apart. */
export const pollChoicesSchema = ({ maxChoices, maxCharacters }: PollLimits) =>
  z
    .array(lineSchema(maxCharacters))
    .min(MIN_POLL_CHOICES, 'required')
    .max(maxChoices, 'too_long')
    .superRefine((choices, context) => {
      const folded = choices.map((choice) => choice.toLowerCase());
      folded.forEach((choice, index) => {
        if (folded.indexOf(choice) < index) context.addIssue({ code: 'custom', message: 'repeated', path: [index] });
      });
    });

/** A vote is the positions that one person chose. A position counts once, and one outside the poll not at all. */
export const countVotes = (choices: string[], votes: number[][]) =>
  choices.map((_choice, position) => votes.filter((vote) => vote.includes(position)).length);
