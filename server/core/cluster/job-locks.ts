import { setTimeout as sleep } from 'node:timers/promises';
import { Kysely, sql } from 'kysely';
import { postgresDialect } from '../database/postgres';

const RETRY_MS = 100;

/** PostgreSQL's advisory locks, on a connection of their own. A server that dies gives them up with it. */
export class JobLocks {
  private readonly db: Kysely<unknown>;

  constructor(url: string) {
    this.db = new Kysely({ dialect: postgresDialect({ url, connections: 1 }) });
  }

  /** The first server to ask is the one that runs the timetable, for as long as it lives. */
  keepsTimetable() {
    return this.tryLock('timetable');
  }

  async alone(name: string, run: () => Promise<void>, signal: AbortSignal) {
    while (!(await this.tryLock(`job ${name}`))) {
      await sleep(RETRY_MS);
      if (signal.aborted) return;
    }
    try {
      await run();
    } finally {
      await sql`select pg_advisory_unlock(hashtextextended(${`job ${name}`}, 0))`.execute(this.db);
    }
  }

  close() {
    return this.db.destroy();
  }

  private async tryLock(name: string) {
    const attempt = sql<{ held: boolean }>`select pg_try_advisory_lock(hashtextextended(${name}, 0)) as held`;
    return (await attempt.execute(this.db)).rows[0]?.held === true;
  }
}
