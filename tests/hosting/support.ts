import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE } from '@eme/protocol/core/time';
import { backUp, restore } from '@eme/server/core/backup/backup';
import { readSettings } from '@eme/server/core/settings';
import { allMigrations } from '@eme/server/server';
import { afterAll, onTestFinished } from 'vitest';
import { bundleServer } from '../../scripts/bundle-server';
import { ROOT } from '../../scripts/run';
import { clusterStorage } from '../support/cluster';
import type { Device } from '../support/device';
import { scratchDirectory, startProgram } from '../support/programs';
import { NO_RATE_LIMITS, type World } from '../support/world';

/** `npm run test:long` asks for each fault at its full size. */
export const IS_LONG = process.env.TEST_LONG === '1';

export function scratchFolder() {
  const folder = scratchDirectory('hosting');
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const environmentOf = (world: World) => ({
  ...NO_RATE_LIMITS,
  SMTP_PORT: '0',
  ...world.environment,
  DATA_DIR: world.dataDir,
  PORT: new URL(world.url).port,
});

export async function takeBackup(world: World) {
  const folder = scratchFolder();
  await backUp(readSettings(environmentOf(world)), allMigrations, folder, world.now);
  return folder;
}

/** Loses all of the server's data, and brings it back at the same address from the backup. */
export async function restoreFrom(world: World, folder: string, storage?: Record<string, string>) {
  await world.server.stop();
  rmSync(world.dataDir, { recursive: true, force: true });
  Object.assign(world.environment, storage ?? (await clusterStorage({})));
  await restore(readSettings(environmentOf(world)), allMigrations, folder);
  await world.startServer();
}

/** The command as it ships, built once for the calling test file. */
export function bundledCommand() {
  const folder = join(ROOT, 'node_modules/.cache', `eme-${randomUUID()}`);
  let built: string;
  const script = () => (built ??= bundleServer(folder));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return {
    run: (env: Record<string, string>, ...args: string[]) =>
      new Promise<{ code: number; stdout: string; stderr: string }>((resolve) =>
        execFile(process.execPath, [script(), ...args], { env }, (error, stdout, stderr) =>
          resolve({ code: Number(error?.code ?? 0), stdout, stderr }),
        ),
      ),

    /** Serves the world's data at the world's address from a process of its own, which can be killed. */
    async takeOver(world: World, settings: Record<string, string> = {}) {
      await world.server.stop();
      const env = { ...environmentOf(world), ...settings };
      const program = await startProgram(process.execPath, [script()], { port: Number(env.PORT), env });
      onTestFinished(() => program.stop('SIGKILL'));
      return program;
    },
  };
}

/** Those named come back one at a time, in this order. */
export async function restoreAndReturn(world: World, backup: string, ...devices: Device[]) {
  for (const device of world.devices) device.setOnline(false);
  world.advance(2 * MINUTE);
  await restoreFrom(world, backup);
  for (const device of devices) {
    await device.reconnect();
    await device.drained();
  }
}
