import { pack, PACKED_TYPE } from '@eme/protocol/core/bytes';
import { hasBody, type Access, type Endpoint } from '@eme/protocol/core/contract';
import { parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Context } from '../context';
import { authenticate, requireDevice, type Caller, type DeviceCaller } from '../sessions';

interface CallerFor {
  public: undefined;
  user: Caller;
  device: DeviceCaller;
}

export interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

/** The empty reply, once `work` has finished. */
export const done = (work: Promise<unknown>) => work.then(() => ({}));

export function bearerTokenOf(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('unauthorized');
  return token;
}

/** Serves endpoints: checks the caller and the input, and keeps the list that OpenAPI is made from. */
export class Router {
  readonly endpoints: Endpoint[] = [];

  constructor(
    readonly app: FastifyInstance,
    private readonly context: Context,
  ) {}

  on<Input extends z.ZodObject, Reply extends z.ZodType, Who extends Access>(
    endpoint: Endpoint<Input, Reply, Who>,
    handle: (
      input: z.output<Input>,
      caller: CallerFor[Who],
      exchange: Exchange,
    ) => z.input<Reply> | Promise<z.input<Reply>>,
  ) {
    const callers = new WeakMap<FastifyRequest, Caller | undefined>();
    this.endpoints.push(endpoint);
    this.app.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit: endpoint.maxBodyBytes,
      // Before the body is read, so that a stranger cannot make us parse megabytes.
      onRequest: async (request) => void callers.set(request, await this.identify(request, endpoint.access)),
      handler: async (request, reply) => {
        const given = hasBody(endpoint) ? (request.body ?? {}) : request.query;
        if (typeof given !== 'object' || Array.isArray(given) || ArrayBuffer.isView(given))
          throw new Refusal('invalid');
        const input = parseOrRefuse(endpoint.input, { ...given, ...(request.params as object) });
        reply.status(endpoint.status ?? 200).header('cache-control', 'no-store');
        const result = await handle(input, callers.get(request) as CallerFor[Who], { request, reply });
        return endpoint.packed === 'reply' ? reply.type(PACKED_TYPE).send(pack(result)) : result;
      },
    });
  }

  async identify(request: FastifyRequest, access: Access): Promise<Caller | undefined> {
    if (access === 'public') return undefined;
    const caller = await authenticate(this.context, bearerTokenOf(request));
    await this.context.limits.spend('api', caller.userId);
    return access === 'device' ? requireDevice(caller) : caller;
  }
}
