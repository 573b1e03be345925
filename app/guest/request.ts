import type { Result } from '@eme/client/core/result';
import type { Problem } from '@eme/protocol/core/errors';
import { SECOND } from '@eme/protocol/core/time';

const TIMEOUT_MS = 15 * SECOND;

const UNREACHABLE: Problem = { type: 'about:blank', title: '', status: 0, code: 'unreachable' };

/** A GET, or with a body a POST. The server's field errors are the only validation, which keeps the page small. */
export async function request<Value>(path: string, body?: object): Promise<Result<Value>> {
  const post = body && { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(path, { ...post, signal: abort.signal });
    const reply: unknown = await response.json();
    return response.ok ? { ok: true, value: reply as Value } : { ok: false, problem: reply as Problem };
  } catch {
    return { ok: false, problem: UNREACHABLE };
  } finally {
    clearTimeout(timer);
  }
}
