import { MINUTE, SECOND } from '@eme/protocol/core/time';
import {
  choiceIdOf,
  MAX_LISTED_GOING,
  MIN_VOTES_FOR_TOTALS,
  type BlurbContent,
  type ResponseContent,
  type Tally,
} from '@eme/protocol/features/blurbs/content';
import { countVotes } from '@eme/protocol/features/polls/poll';

export type Response = ResponseContent & { userId: string };

const sumOf = (numbers: number[] = []) => numbers.reduce((sum, each) => sum + each, 0);

/** The position that a response voted for, if that is still one of the choices. */
export function positionOf(choices: string[], { vote }: Pick<ResponseContent, 'vote'>) {
  const position = vote ? choices.map(choiceIdOf).indexOf(vote) : -1;
  return position < 0 ? undefined : position;
}

export const totalsOf = (choices: string[], responses: Response[]) =>
  countVotes(
    choices,
    responses.map((response) => [positionOf(choices, response) ?? -1]),
  );

/**
 * Those who are in, in the order of answering. A place that readers have been told of is kept, so that a
 * claim to have answered earlier takes nobody's. So is the place of someone whose response this device cannot open.
 */
export function goingIdsOf({ tally }: Pick<BlurbContent, 'tally'>, responses: Response[], unopenedIds: string[]) {
  const going = responses
    .filter(({ answer }) => answer === 'in')
    .sort((a, b) => (a.answeredAt ?? 0) - (b.answeredAt ?? 0) || a.userId.localeCompare(b.userId))
    .map(({ userId }) => userId);
  const keeping = (tally?.goingIds ?? []).filter((id) => going.includes(id) || unopenedIds.includes(id));
  return [...new Set([...keeping, ...going])];
}

/** What readers may be told. Undefined while there is nothing to tell. */
export function tallyOf(content: BlurbContent, responses: Response[], unopenedIds: string[]): Tally | undefined {
  const goingIds = content.plan ? goingIdsOf(content, responses, unopenedIds) : [];
  const maybeCount = content.plan ? responses.filter(({ answer }) => answer === 'maybe').length : 0;
  const counted = content.poll && totalsOf(content.poll.choices, responses);
  const isIncomplete = unopenedIds.length > 0 && sumOf(counted) < sumOf(content.tally?.totals);
  const totals = isIncomplete ? content.tally?.totals : sumOf(counted) >= MIN_VOTES_FOR_TOTALS ? counted : undefined;
  if (goingIds.length + maybeCount === 0 && !totals) return undefined;
  return { goingIds: goingIds.slice(0, MAX_LISTED_GOING), goingCount: goingIds.length, maybeCount, totals };
}

const LONGEST_PAUSE_MS = 5 * MINUTE;

/** Every version is sealed to the whole audience, so the pause between tallies doubles: 2 s, 4 s, and so on. */
export const nextTallyAt = ({ tallied }: BlurbContent) =>
  tallied ? tallied.at + Math.min(2 ** tallied.times * SECOND, LONGEST_PAUSE_MS) : 0;
