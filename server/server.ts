import type { Context, Registries } from './core/context';
import type { Migrations } from './core/database/database';
import { coreMigrations } from './core/database/migrations';
import { closeHttpApp, createHttpApp } from './core/http/app';
import { Router } from './core/http/router';
import { serveMetrics } from './core/metrics';
import { openContext, type ContextOptions } from './core/open-context';
import { listeningUrlOf } from './core/own-url';
import { registerCore } from './core/routes';
import { StartupError, type ServerSettings } from './core/settings';
import { Commands } from './core/socket/commands';
import { serveSocket } from './core/socket/gateway';
import { serverFeatures } from './features/index';

export interface ServerOptions extends ContextOptions {
  /** The built web app. Without it only the API is served. */
  webRoot?: string;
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

/** After a restart every device connects at once. One that finds this queue full waits seconds to try again. */
const CONNECTION_BACKLOG = 8192;

export const allMigrations = serverFeatures.reduce<Migrations>(
  (all, feature) => ({ ...all, ...feature.migrations }),
  coreMigrations,
);

export async function startServer({ webRoot, ...options }: ServerOptions) {
  const { context, close } = await openContext(options, allMigrations);
  const { settings } = context;
  const app = await createHttpApp(context, webRoot);
  const registries: Registries = {
    router: new Router(app, context),
    commands: new Commands(context.limits),
    stateRules: new Map(),
  };

  async function stop() {
    await closeHttpApp(app);
    await context.hooks.stopping.run();
    await close();
  }

  try {
    serveMetrics(app, context, registries.commands);
    await serveSocket(app, context, registries);
    registerCore(context, registries);
    for (const feature of serverFeatures) await feature.register(context, registries);
    await app
      .listen({ host: settings.HOST, port: settings.PORT, backlog: CONNECTION_BACKLOG })
      .catch((error: unknown) => {
        throw explainListenError(error, settings);
      });
  } catch (error) {
    await stop();
    throw error;
  }
  void context.jobs.start();

  return { url: listeningUrlOf(settings, app.server), context, registries, stop } satisfies RunningServer;
}
