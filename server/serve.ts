import { readSettings, StartupError } from './core/settings';
import { describeTrouble, troubleOf } from './core/trouble';
import { startServer, type RunningServer, type ServerOptions } from './server';

/** What the operator can mend is printed as one line, with no stack. */
export function exitWithAdvice(error: unknown): never {
  if (!(error instanceof StartupError) && !troubleOf(error)) throw error;
  console.error(describeTrouble(error as Error));
  process.exit(1);
}

/** Runs the server as a program: one line if it cannot start, and a clean stop on a signal. */
export async function serveUntilStopped(options: ServerOptions, prepare?: () => void): Promise<RunningServer> {
  try {
    // A bad setting should not wait behind slow preparations.
    readSettings(options.environment);
    prepare?.();
    const server = await startServer(options);
    console.log(`Encrypted Messaging Email is ready: ${server.context.settings.PUBLIC_URL ?? server.url}`);
    let stopping: Promise<void> | undefined;
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (stopping ??= server.stop()));
    return server;
  } catch (error) {
    exitWithAdvice(error);
  }
}
