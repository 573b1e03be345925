import { createHash, timingSafeEqual } from 'node:crypto';
import { Refusal } from '@eme/protocol/core/errors';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from './context';
import { bearerTokenOf } from './http/router';
import type { Commands } from './socket/commands';

const digestOf = (token: string) => createHash('sha256').update(token).digest();

/** Without a token there is no such route, and nothing is measured. No label names a person or a chat. */
export function serveMetrics(app: FastifyInstance, { settings, fanOut }: Context, commands: Commands) {
  const { METRICS_TOKEN } = settings;
  if (!METRICS_TOKEN) return;
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });

  const devices = new Gauge({ name: 'eme_connected_devices', help: 'Devices with a socket on this server', registers });
  const requests = new Histogram({
    name: 'eme_http_request_duration_seconds',
    help: 'HTTP requests, by the pattern of their route',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5],
    registers,
  });
  const socketCommands = new Counter({
    name: 'eme_socket_commands_total',
    help: 'Socket commands, by "ok" or the code that they were refused with',
    labelNames: ['type', 'outcome'],
    registers,
  });

  commands.onSettled = (type, outcome) => socketCommands.inc({ type, outcome });
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode: status, elapsedTime }, done) => {
    requests.observe({ method, route: routeOptions.url ?? 'unknown', status }, elapsedTime / 1000);
    done();
  });
  app.get('/metrics', async (request, reply) => {
    if (!timingSafeEqual(digestOf(bearerTokenOf(request)), digestOf(METRICS_TOKEN))) throw new Refusal('unauthorized');
    devices.set(fanOut.connections);
    return reply.type(register.contentType).send(await register.metrics());
  });
}
