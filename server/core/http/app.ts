import { PACKED_TYPE, unpack } from '@eme/protocol/core/bytes';
import { problemOf, Refusal } from '@eme/protocol/core/errors';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { problemFor, sendProblem } from './problems';

const CONTENT_SECURITY_POLICY = {
  'default-src': ["'none'"],
  'script-src': ["'self'"],
  // react-native-web and Unistyles write their rules into style elements.
  'style-src': ["'self'", "'unsafe-inline'"],
  // Outside addresses are for the pictures in a mail, once its reader asks for them.
  'img-src': ["'self'", 'blob:', 'data:', 'https:', 'http:'],
  'media-src': ["'self'", 'blob:'],
  'connect-src': ["'self'", 'blob:'],
  'worker-src': ["'self'"],
  'manifest-src': ["'self'"],
  'base-uri': ["'none'"],
  'form-action': ["'self'"],
  'frame-ancestors': ["'none'"],
};

export async function createHttpApp({ settings, log }: Context, webRoot: string | undefined) {
  const loggerInstance: FastifyBaseLogger = log;
  const app = Fastify({
    loggerInstance,
    // URLs hold what people search for.
    logController: new LogController({ disableRequestLogging: true }),
    // One hop: the nearest proxy's word is taken, and not what a caller told that proxy.
    trustProxy: settings.TRUST_PROXY && ((_address, hop) => hop === 0),
    routerOptions: { ignoreTrailingSlash: true },
    forceCloseConnections: 'idle',
    frameworkErrors: (error, _request, reply) => void sendProblem(reply, problemFor(error, log)),
  });
  app.setErrorHandler((error, request, reply) => {
    // The rest of an upload that failed is read and dropped, since its sender hears nothing until it has finished.
    request.raw.on('data', () => undefined);
    return sendProblem(reply, problemFor(error, log));
  });
  // Left unread, for the route to stream.
  app.addContentTypeParser('application/octet-stream', (_request, _payload, done) => done(null));
  app.addContentTypeParser(PACKED_TYPE, { parseAs: 'buffer' }, (_request, body: Buffer, done) => {
    let value: unknown;
    try {
      value = unpack(body);
    } catch {
      return done(new Refusal('invalid', { detail: 'The body is not MessagePack' }));
    }
    done(null, value);
  });
  app.setNotFoundHandler((_request, reply) => sendProblem(reply, problemOf('not_found')));

  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    crossOriginResourcePolicy: { policy: 'same-site' },
    // The operator's other subdomains are not ours to decide for.
    hsts: { includeSubDomains: false },
    frameguard: { action: 'deny' },
  });
  // Tokens travel in a header and never in a cookie, so another origin gains nothing by calling.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });

  if (webRoot) {
    await app.register(fastifyStatic, {
      root: webRoot,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        const namedByContent = /[.-][0-9a-f]{32}\./.test(path);
        response.setHeader('cache-control', namedByContent ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  return app;
}

const SHUTDOWN_GRACE_MS = 5000;

/** Lets requests finish. Their connections would then be kept alive, so each is closed as soon as it is idle. */
export async function closeHttpApp(app: FastifyInstance) {
  const sweeping = setInterval(() => app.server.closeIdleConnections(), 20);
  const givingUp = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await app.close();
  clearInterval(sweeping);
  clearTimeout(givingUp);
}
