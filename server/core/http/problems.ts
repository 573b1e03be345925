import { problemOf, Refusal, type Problem } from '@eme/protocol/core/errors';
import type { FastifyError, FastifyReply } from 'fastify';
import type { Logger } from 'pino';

export function problemFor(error: unknown, log: Logger): Problem {
  if (error instanceof Refusal) return error.problem;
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
