import { Resolver } from 'node:dns/promises';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@eme/protocol/core/time';
import { Command } from 'commander';
import type { Check, Checkup } from '../core/checkup/check';
import { coreChecks } from '../core/checkup/core-checks';
import { connectDatabase } from '../core/database/database';
import { SQLITE_FILE } from '../core/database/sqlite';
import { readSettings, StartupError } from '../core/settings';
import { describeTrouble } from '../core/trouble';
import { serverFeatures } from '../features/index';

const PATIENCE_SECONDS = 30;

async function lineFor({ subject, run }: Check) {
  const givingUp = sleep(PATIENCE_SECONDS * SECOND).then(() => {
    throw new Error(`No answer within ${PATIENCE_SECONDS} s. Check its address, and the firewall.`);
  });
  try {
    return { isWell: true, text: `ok   ${subject}: ${await Promise.race([run(), givingUp])}` };
  } catch (error) {
    return { isWell: false, text: `FIX  ${subject}: ${describeTrouble(error as Error)}` };
  }
}

function resolverAt(server: string | undefined) {
  const resolver = new Resolver({ timeout: 3 * SECOND, tries: 2 });
  try {
    if (server) resolver.setServers([server]);
  } catch {
    throw new StartupError('--dns must be an IP address, with or without a port.');
  }
  return resolver;
}

export const doctorCommand = new Command('doctor')
  .description('check the settings and each service that they name, and say what to change')
  .option('--dns <address>', "ask this DNS server, in place of the system's")
  .action(async ({ dns }: { dns?: string }) => {
    const environment = process.env;
    const settings = readSettings(environment);
    const hasDatabase = settings.DATABASE_URL ?? existsSync(join(settings.DATA_DIR, SQLITE_FILE));
    const db = hasDatabase ? connectDatabase(settings) : undefined;
    const checkup: Checkup = { settings, environment, db, dns: resolverAt(dns) };
    const checks = [...coreChecks(checkup), ...serverFeatures.flatMap((feature) => feature.checks?.(checkup) ?? [])];
    const lines = await Promise.all(checks.map(lineFor));
    // A service that never answered still holds its socket, so the program does not end by itself.
    process.stdout.write(lines.map(({ text }) => `${text}\n`).join(''), () =>
      process.exit(lines.every(({ isWell }) => isWell) ? 0 : 1),
    );
  });
