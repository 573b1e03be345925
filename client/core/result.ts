import { problemOf, Refusal, type Problem } from '@eme/protocol/core/errors';

export type Result<Value = void> = { ok: true; value: Value } | { ok: false; problem: Problem };

export const problemFrom = (error: unknown): Problem =>
  error instanceof Refusal ? error.problem : problemOf('device_failed', { detail: String(error) });

/** Where an action's failure becomes a value for its screen to branch on. */
export async function attempt<Value>(action: () => Promise<Value>): Promise<Result<Value>> {
  try {
    return { ok: true, value: await action() };
  } catch (error) {
    return { ok: false, problem: problemFrom(error) };
  }
}
