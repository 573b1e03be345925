import { MINUTE, SECOND } from '@eme/protocol/core/time';
import {
  choiceIdOf,
  MAX_LISTED_GOING,
  MIN_VOTES_FOR_TOTALS,
  type BlurbContent,
  type ResponseContent,
  type Tally,
} from '@eme/protocol/features/blurbs/content';
import { openTotals, sealTotals } from '@eme/protocol/features/blurbs/totals';
import { countVotes } from '@eme/protocol/features/polls/poll';

export type Response = ResponseContent & { userId: string };

const sumOf = (numbers: number[]) => numbers.reduce((sum, each) => sum + each, 0);

/** Gives the position that a response voted for, if that is still one of the choices. */
export function positionsIn(choices: string[]) {
  const positions = new Map(choices.map((choice, position) => [choiceIdOf(choice), position]));
  return ({ vote }: Pick<ResponseContent, 'vote'>) => (vote ? positions.get(vote) : undefined);
}

export function totalsOf(choices: string[], responses: Response[]) {
  const positionOf = positionsIn(choices);
  return countVotes(
    choices,
    responses.map((response) => [positionOf(response) ?? -1]),
  );
}

/** A device that cannot open every vote leaves totals that may count more of them than it could. */
function sealedTotalsOf({ poll, tally }: BlurbContent, responses: Response[], unopenedIds: string[]) {
  if (!poll) return undefined;
  const positionOf = positionsIn(poll.choices);
  const votes = responses.filter((response) => positionOf(response) !== undefined);
  const secrets = votes.flatMap(({ voteSecret }) => voteSecret ?? []);
  if (tally?.sealedTotals && unopenedIds.length > 0) {
    const told = openTotals(tally.sealedTotals, poll.choices.length, secrets);
    if (votes.length < (told ? sumOf(told) : unopenedIds.length)) return tally.sealedTotals;
  }
  return votes.length >= MIN_VOTES_FOR_TOTALS ? sealTotals(totalsOf(poll.choices, votes), secrets) : undefined;
}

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
  const sealedTotals = sealedTotalsOf(content, responses, unopenedIds);
  if (goingIds.length + maybeCount === 0 && !sealedTotals) return undefined;
  return { goingIds: goingIds.slice(0, MAX_LISTED_GOING), goingCount: goingIds.length, maybeCount, sealedTotals };
}

const LONGEST_PAUSE_MS = 5 * MINUTE;

/** Every version is sealed to the whole audience, so the pause between tallies doubles: 2 s, 4 s, and so on. */
export const nextTallyAt = ({ tallied }: BlurbContent) =>
  tallied ? tallied.at + Math.min(2 ** tallied.times * SECOND, LONGEST_PAUSE_MS) : 0;
