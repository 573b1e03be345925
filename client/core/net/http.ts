import { pack, PACKED_TYPE, unpack, type Bytes } from '@eme/protocol/core/bytes';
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

interface Request {
  path: string;
  body?: string | Bytes;
  type?: string;
}

function requestFor(endpoint: Endpoint, input: Record<string, unknown>): Request {
  const rest = { ...input };
  let path = endpoint.path;
  for (const name of pathParametersOf(endpoint)) {
    path = path.replace(`:${name}`, encodeURIComponent(String(rest[name])));
    delete rest[name];
  }
  if (endpoint.packed === 'request') return { path, body: pack(rest), type: PACKED_TYPE };
  if (hasBody(endpoint)) return { path, body: JSON.stringify(rest), type: 'application/json' };
  const given = Object.entries(rest).filter(([, value]) => value !== undefined);
  const query = new URLSearchParams(given.map(([name, value]) => [name, String(value)])).toString();
  return { path: query ? `${path}?${query}` : path };
}

async function exchange<Reply extends z.ZodType>(
  { platform, serverUrl, accessToken }: ServerAccess,
  { method, packed, reply: schema }: Endpoint<z.ZodObject, Reply>,
  { path, body, type }: Request,
  timeoutMs: number,
): Promise<z.output<Reply>> {
  const headers = {
    ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    ...(type && { 'content-type': type }),
  };
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), timeoutMs);
  let response: Response;
  let reply: unknown;
  try {
    response = await platform.fetch(serverUrl + path, { method, headers, body, signal: abort.signal });
    reply =
      response.ok && packed === 'reply' ? unpack(new Uint8Array(await response.arrayBuffer())) : await response.json();
  } catch {
    throw new Refusal(abort.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
  }
  if (!response.ok) throw refusalFrom(reply);
  return parseReply(schema, reply);
}

export const callEndpoint = <Input extends z.ZodObject, Reply extends z.ZodType>(
  access: ServerAccess,
  endpoint: Endpoint<Input, Reply>,
  input: z.input<Input>,
) => exchange(access, endpoint, requestFor(endpoint, input), REQUEST_TIMEOUT_MS);

/** A slow mobile connection, which an upload is given the time for. */
const SLOWEST_BYTES_PER_MS = 20;

export function postBytes<Reply extends z.ZodType>(
  access: ServerAccess,
  endpoint: Endpoint<z.ZodObject, Reply>,
  input: Record<string, string | number>,
  body: Bytes,
) {
  const request = { ...requestFor(endpoint, input), body, type: 'application/octet-stream' };
  return exchange(access, endpoint, request, REQUEST_TIMEOUT_MS + body.length / SLOWEST_BYTES_PER_MS);
}
