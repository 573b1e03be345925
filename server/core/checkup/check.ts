import type { Resolver } from 'node:dns/promises';
import type { Database } from '../database/database';
import type { Environment, ServerSettings } from '../settings';

/** One line of `eme doctor`. `run` says what it found, or throws a `StartupError` that says what to change. */
export interface Check {
  subject: string;
  run: () => string | Promise<string>;
}

/** What checks work with. The database is not migrated, and is missing if there is none yet. */
export interface Checkup {
  settings: ServerSettings;
  environment: Environment;
  db?: Database;
  dns: Resolver;
}
