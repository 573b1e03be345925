import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { pino, type DestinationStream } from 'pino';
import { BlobStore } from './core/blobs';
import type { Context, Registries } from './core/context';
import { openDatabase } from './core/database/database';
import { coreMigrations } from './core/database/migrations';
import { Hook } from './core/hooks';
import { closeHttpApp, createHttpApp } from './core/http/app';
import { Router } from './core/http/router';
import { Jobs } from './core/jobs';
import { RateLimits } from './core/rate-limits';
import { registerCore } from './core/routes';
import { readSettings, StartupError, type Environment, type ServerSettings } from './core/settings';
import { Commands } from './core/socket/commands';
import { FanOut } from './core/socket/fan-out';
import { serveSocket } from './core/socket/gateway';
import { serverFeatures } from './features/index';

export interface ServerOptions {
  environment: Environment;
  /** The built web app. Without it only the API is served. */
  webRoot?: string;
  now?: () => number;
  logTo?: DestinationStream;
}

export interface RunningServer {
  url: string;
  context: Context;
  registries: Registries;
  stop: () => Promise<void>;
}

export function explainListenError(error: unknown, { HOST, PORT }: Pick<ServerSettings, 'HOST' | 'PORT'>) {
  const { code, message } = error as NodeJS.ErrnoException;
  if (code === 'EADDRINUSE') return new StartupError(`Port ${PORT} is in use. Stop what uses it, or set PORT.`);
  return new StartupError(`Cannot listen on ${HOST} port ${PORT} (${code ?? message}). Check HOST and PORT.`);
}

export async function startServer({ environment, webRoot, now = Date.now, logTo }: ServerOptions) {
  const settings = readSettings(environment);
  const migrations = serverFeatures.reduce((all, feature) => ({ ...all, ...feature.migrations }), coreMigrations);
  const log = pino({ level: settings.LOG_LEVEL }, logTo);
  const context: Context = {
    settings,
    environment,
    now,
    db: await openDatabase(settings.DATA_DIR, migrations),
    blobs: new BlobStore(join(settings.DATA_DIR, 'blobs')),
    log,
    jobs: new Jobs(log),
    fanOut: new FanOut(),
    limits: new RateLimits(settings.rates),
    hooks: {
      devicesChanged: new Hook(),
      profileChanged: new Hook(),
      contactEnded: new Hook(),
      accountDeleted: new Hook(),
      stopping: new Hook(),
    },
  };

  const app = await createHttpApp(context, webRoot);
  const registries: Registries = {
    router: new Router(app, context),
    commands: new Commands(context.limits),
    stateRules: new Map(),
  };

  async function stop() {
    await closeHttpApp(app);
    await context.hooks.stopping.run();
    await context.jobs.stop();
    await context.db.destroy();
  }

  try {
    await serveSocket(app, context, registries);
    registerCore(context, registries);
    for (const feature of serverFeatures) await feature.register(context, registries);
    await app.listen({ host: settings.HOST, port: settings.PORT }).catch((error: unknown) => {
      throw explainListenError(error, settings);
    });
  } catch (error) {
    await stop();
    throw error;
  }
  void context.jobs.runAll();

  const { address, port } = app.server.address() as AddressInfo;
  // Browsers grant WebCrypto to localhost, but not to the wildcard address.
  const host = ['0.0.0.0', '::'].includes(address) ? 'localhost' : address.includes(':') ? `[${address}]` : address;
  return { url: `http://${host}:${port}`, context, registries, stop } satisfies RunningServer;
}
