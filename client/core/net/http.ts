import { hasBody, pathParametersOf, type Endpoint } from '@eme/protocol/core/contract';
import { problemSchema, Refusal } from '@eme/protocol/core/errors';
import { REQUEST_TIMEOUT_MS } from '@eme/protocol/core/socket';
import type { z } from 'zod';
import type { Platform } from '../platform';

export interface ServerAccess {
  platform: Platform;
  serverUrl: string;
  accessToken?: string;
}

export function parseReply<Reply extends z.ZodType>(schema: Reply, reply: unknown): z.output<Reply> {
  const parsed = schema.safeParse(reply);
  if (!parsed.success) throw new Refusal('internal', { detail: 'The reply has the wrong shape' });
  return parsed.data;
}

/** Anything but a problem document comes from a proxy or a portal on the way, not from our server. */
export function refusalFrom(reply: unknown): Refusal {
  const problem = problemSchema.safeParse(reply).data;
  return problem ? new Refusal(problem.code, problem) : new Refusal('unreachable');
}

function requestFor(endpoint: Endpoint, input: Record<string, unknown>) {
  const rest = { ...input };
  let path = endpoint.path;
  for (const name of pathParametersOf(endpoint)) {
    path = path.replace(`:${name}`, encodeURIComponent(String(rest[name])));
    delete rest[name];
  }
  if (hasBody(endpoint)) return { path, body: JSON.stringify(rest) };
  const given = Object.entries(rest).filter(([, value]) => value !== undefined);
  const query = new URLSearchParams(given.map(([name, value]) => [name, String(value)])).toString();
  return { path: query ? `${path}?${query}` : path };
}

export async function callEndpoint<Input extends z.ZodObject, Reply extends z.ZodType>(
  { platform, serverUrl, accessToken }: ServerAccess,
  endpoint: Endpoint<Input, Reply>,
  input: z.input<Input>,
): Promise<z.output<Reply>> {
  const { path, body } = requestFor(endpoint, input);
  const headers = {
    ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    ...(body && { 'content-type': 'application/json' }),
  };
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), REQUEST_TIMEOUT_MS);
  let response: Response;
  let reply: unknown;
  try {
    response = await platform.fetch(serverUrl + path, { method: endpoint.method, headers, body, signal: abort.signal });
    reply = await response.json();
  } catch {
    throw new Refusal(abort.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
  }
  if (!response.ok) throw refusalFrom(reply);
  return parseReply(endpoint.reply, reply);
}
