import { existsSync } from 'node:fs';
import { Command } from 'commander';
import { packagePath } from '../core/package-path';
import { serveUntilStopped } from '../serve';

export const serveCommand = new Command('serve')
  .description('run the server and the web app (the default)')
  .action(async () => {
    // A checkout has no web app until it is built.
    const webRoot = [packagePath('app/dist')].find((path) => existsSync(path));
    await serveUntilStopped({ environment: process.env, webRoot });
  });
