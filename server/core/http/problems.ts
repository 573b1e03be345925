import { problemOf, Refusal, type Problem } from '@eme/protocol/core/errors';
import { SECOND } from '@eme/protocol/core/time';
import type { FastifyError, FastifyReply } from 'fastify';
import type { Logger } from 'pino';
import { troubleOf } from '../trouble';

const TROUBLE_PAUSE_MS = 5 * SECOND;
/** Every request fails alike while it lasts, and a log that grew with them would only add to it. */
const troubleLoggedAt = new WeakMap<Logger, number>();

function troubleProblemFor(error: unknown, log: Logger) {
  const code = troubleOf(error);
  const problem = code && problemOf(code, { retryAfterMs: TROUBLE_PAUSE_MS });
  if (problem && performance.now() - (troubleLoggedAt.get(log) ?? -Infinity) > TROUBLE_PAUSE_MS) {
    troubleLoggedAt.set(log, performance.now());
    log.error({ err: error }, problem.title);
  }
  return problem;
}

export function problemFor(error: unknown, log: Logger): Problem {
  if (error instanceof Refusal) return error.problem;
  const trouble = troubleProblemFor(error, log);
  if (trouble) return trouble;
  // Fastify's own refusals: a body that is too big, is not JSON, and the like.
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) return problemOf('too_large');
  if (statusCode < 500) return problemOf('invalid', { detail: message });
  log.error({ err: error }, 'A request failed');
  return problemOf('internal');
}

export function sendProblem(reply: FastifyReply, problem: Problem) {
  if (problem.retryAfterMs) reply.header('retry-after', Math.ceil(problem.retryAfterMs / 1000));
  return reply.status(problem.status).type('application/problem+json').send(problem);
}
