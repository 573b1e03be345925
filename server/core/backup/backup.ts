import { existsSync } from 'node:fs';
import { cp, mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Kysely, sql } from 'kysely';
import { z } from 'zod';
import { DiskBlobs } from '../blobs/disk';
import { openBlobs } from '../blobs/open';
import { connectDatabase, migrate, type Database, type Migrations } from '../database/database';
import { readOnlySqliteIn, SQLITE_FILE } from '../database/sqlite';
import type { Tables } from '../database/tables';
import { beginEpoch } from '../logs/epoch';
import { forgiveRotations } from '../sessions';
import { StartupError, type ServerSettings } from '../settings';
import { copyBlobs, copyTables, migrationsOf, tablesInOrder } from './copy';

/** Written last, so a folder without it is a backup that never finished. */
const MANIFEST = 'backup.json';
const manifestSchema = z.object({ format: z.literal(1), takenAt: z.iso.datetime() });

const blobsIn = (folder: string) => new DiskBlobs(join(folder, 'blobs'));

/** The operator's own stickers and GIFs. */
async function copyGallery(from: string, to: string) {
  if (existsSync(join(from, 'gallery'))) await cp(join(from, 'gallery'), join(to, 'gallery'), { recursive: true });
}

async function closing<Value>(db: Database, use: (db: Database) => Promise<Value>) {
  try {
    return await use(db);
  } finally {
    await db.destroy();
  }
}

const hasData = async (db: Database) =>
  (await db.introspection.getTables()).some(({ name }) => name === 'meta') &&
  (await db.selectFrom('meta').select('name').executeTakeFirst()) !== undefined;

/** Whichever storage the server uses, a backup is a SQLite database and a folder of blobs. */
export async function backUp(settings: ServerSettings, known: Migrations, folder: string, now = Date.now) {
  const noData = new StartupError('There is no data to back up. Give this command the settings of the server.');
  if (!settings.DATABASE_URL && !existsSync(join(settings.DATA_DIR, SQLITE_FILE))) throw noData;
  return closing(connectDatabase(settings), async (db) => {
    if (!(await hasData(db))) throw noData;
    const [migrations, blobs] = [await migrationsOf(db, known), await openBlobs(settings)];
    const isEmpty = await mkdir(folder, { recursive: true, mode: 0o700 })
      .then(async () => (await readdir(folder)).length === 0)
      .catch(() => false);
    if (!isEmpty) throw new StartupError(`${folder} must be a new or empty folder that you can write to.`);

    // Before the snapshot for blobs that are deleted meanwhile, and after it for those that are added.
    const copied = await copyBlobs(blobs, blobsIn(folder));
    const takenAt = new Date(now()).toISOString();
    await closing(connectDatabase({ DATA_DIR: folder }), async (copy) => {
      await migrate(copy, migrations);
      const tables = await tablesInOrder(copy);
      const snapshot = db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
      await snapshot.execute((from) => copy.transaction().execute((to) => copyTables(tables, from, to)));
      await sql`pragma journal_mode = delete`.execute(copy);
    });
    await copyBlobs(blobs, blobsIn(folder), copied);
    await copyGallery(settings.DATA_DIR, folder);
    await writeFile(join(folder, MANIFEST), JSON.stringify({ format: 1, takenAt }), { flush: true });
    return takenAt;
  });
}

/** It never writes over a server's data. Cut short, it leaves the database empty, and can be run again. */
export async function restore(settings: ServerSettings, known: Migrations, folder: string) {
  const { takenAt } = await readFile(join(folder, MANIFEST), 'utf8')
    .then((text) => manifestSchema.parse(JSON.parse(text)))
    .catch(() => {
      throw new StartupError(`${folder} is not a finished backup: its ${MANIFEST} is missing or cannot be read.`);
    });
  return closing(new Kysely<Tables>({ dialect: readOnlySqliteIn(folder) }), (backup) =>
    closing(connectDatabase(settings), async (db) => {
      if (await hasData(db)) {
        const place = settings.DATABASE_URL ? 'DATABASE_URL a new database' : 'DATA_DIR a new folder';
        throw new StartupError(`A restore never writes over a server's data. Make ${place}, and run it again.`);
      }
      await migrate(db, await migrationsOf(backup, known));
      await copyBlobs(blobsIn(folder), await openBlobs(settings));
      await copyGallery(folder, settings.DATA_DIR);
      await db.transaction().execute(async (to) => {
        await copyTables(await tablesInOrder(backup), backup, to);
        await beginEpoch(to, Date.parse(takenAt));
        await forgiveRotations(to);
      });
      return takenAt;
    }),
  );
}
