import type { Context } from '../core/context';
import { openContext } from '../core/open-context';
import { allMigrations } from '../server';

/** For a command that works on the server's data, whether or not the server is running. Features' hooks are not added. */
export async function withContext(run: (context: Context) => Promise<void>) {
  const { context, close } = await openContext({ environment: process.env }, allMigrations);
  await run(context).finally(close);
}
