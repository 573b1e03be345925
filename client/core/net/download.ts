import { Refusal } from '@eme/protocol/core/errors';
import { REQUEST_TIMEOUT_MS } from '@eme/protocol/core/socket';
import type { Append } from '../files';
import type { Platform } from '../platform';
import type { Api } from './api';
import { refusalFrom } from './http';

/** Streams a route's bytes to `append`. It times out when the server stalls, however long the whole takes. */
export function download(
  { api, platform }: { api: Api; platform: Platform },
  path: string,
  append: Append,
  signal?: AbortSignal,
) {
  return api.authorized(async (accessToken) => {
    const abort = new AbortController();
    signal?.addEventListener('abort', () => abort.abort());
    async function fromNetwork<Value>(pending: Promise<Value>) {
      const timer = setTimeout(() => abort.abort(), REQUEST_TIMEOUT_MS);
      try {
        return await pending;
      } catch {
        throw new Refusal(abort.signal.aborted ? 'timeout' : 'unreachable');
      } finally {
        clearTimeout(timer);
      }
    }

    const headers = { authorization: `Bearer ${accessToken}` };
    const response = await fromNetwork(platform.fetch(api.serverUrl + path, { headers, signal: abort.signal }));
    if (!response.ok || !response.body) throw refusalFrom(await fromNetwork(response.json()));
    const reader = response.body.getReader();
    try {
      for (let next = await fromNetwork(reader.read()); !next.done; next = await fromNetwork(reader.read()))
        await append(next.value);
    } catch (error) {
      abort.abort();
      throw error;
    }
  });
}
