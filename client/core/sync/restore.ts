import { isRefusal, type ErrorCode, type Problem } from '@eme/protocol/core/errors';
import { MINUTE } from '@eme/protocol/core/time';
import { isTemporary } from '../outbox';

// These are for doing again what a restored server has forgotten. It may have forgotten the people as well, so its
// refusal is final and is let pass. Trouble that a later try could get past is thrown.

const PASSING_CODES: ErrorCode[] = [
  'unreachable',
  'timeout',
  'unauthorized',
  'internal',
  'unavailable',
  'server_full',
  'capsule_missing',
  'roster_changed',
  'group_changed',
];

const passesSoon = ({ code, retryAfterMs = Infinity }: Problem) =>
  PASSING_CODES.includes(code) || (code === 'rate_limited' && retryAfterMs <= MINUTE);

const throwingOnly = (isWorthRetrying: (problem: Problem) => boolean) => async (work: Promise<unknown>) => {
  try {
    await work;
  } catch (error) {
    if (!isRefusal(error) || isWorthRetrying(error.problem)) throw error;
  }
};

/** For a step of a sync, which must not be held up for long. */
export const ifStillAllowed = throwingOnly(passesSoon);

/** For an item in the outbox, which can wait as long as it takes. */
export const ifEverAllowed = throwingOnly((problem) => passesSoon(problem) || isTemporary(problem.code));
