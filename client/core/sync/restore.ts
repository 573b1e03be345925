import { isRefusal, type ErrorCode } from '@eme/protocol/core/errors';

const PASSING_CODES: ErrorCode[] = [
  'unreachable',
  'timeout',
  'unauthorized',
  'internal',
  'unavailable',
  'server_full',
  'capsule_missing',
];

/**
 * For doing again what a restored server has forgotten. It may have forgotten the people as well, so
 * its refusal is final and is let pass. Trouble that a later try could get past is thrown.
 */
export async function ifStillAllowed(work: Promise<unknown>) {
  try {
    await work;
  } catch (error) {
    if (!isRefusal(error) || PASSING_CODES.includes(error.problem.code)) throw error;
  }
}
