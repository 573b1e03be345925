import { execFileSync, spawn, spawnSync, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { reservePort } from './ports';
import { until } from './until';

export const scratchDirectory = (name: string) => mkdtempSync(join(tmpdir(), `eme-${name}-`));

function isListening(port: number) {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** Starts a program that listens on loopback. `stop` ends it, and removes its directory if it was given one. */
export async function startProgram(
  command: string,
  args: string[],
  { port, directory, ...options }: SpawnOptions & { port: number; directory?: string },
) {
  let child: ChildProcess;
  let exited: Promise<unknown>;
  let output = '';
  async function start() {
    child = spawn(command, args, { stdio: ['ignore', 'pipe', 'pipe'], ...options });
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => (output = (output + text).slice(-4000)));
    exited = once(child, 'exit');
    await until(() => {
      if (child.exitCode !== null) throw new Error(`${command} stopped:\n${output}`);
      return isListening(port);
    }, 120_000);
  }
  /** Leaves its data, for `start` to bring it back. */
  async function interrupt(signal: NodeJS.Signals) {
    child.kill(signal);
    await exited;
  }
  async function stop(signal: NodeJS.Signals = 'SIGINT') {
    await interrupt(signal);
    if (directory) rmSync(directory, { recursive: true, force: true });
  }
  await start();
  return { pid: child.pid, port, start, interrupt, stop, output: () => output };
}

const NOBODY = 65_534;
/** PostgreSQL and PgBouncer refuse to run as root. */
export const UNPRIVILEGED = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {};

const POSTGRES_HOME = '/usr/lib/postgresql';
export const hasPostgres = () => existsSync(POSTGRES_HOME);

/** Debian's PostgreSQL on a new cluster, with its default of syncing each commit. */
export async function startPostgres(...settings: string[]) {
  const [version] = readdirSync(POSTGRES_HOME).sort((a, b) => Number(b) - Number(a));
  const program = (name: string) => join(POSTGRES_HOME, version, 'bin', name);
  const directory = scratchDirectory('postgres');
  const asUser = { cwd: directory, ...UNPRIVILEGED };
  if (asUser.uid) chownSync(directory, NOBODY, NOBODY);
  execFileSync(
    program('initdb'),
    ['-D', directory, '-U', 'eme', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'],
    asUser,
  );

  const port = await reservePort();
  const address = ['-h', '127.0.0.1', '-p', `${port}`];
  const running = await startProgram(program('postgres'), ['-D', directory, '-k', '', ...address, ...settings], {
    port,
    directory,
    ...asUser,
  });
  const psql = (...args: string[]) =>
    execFileSync(program('psql'), [...address, '-U', 'eme', '-d', 'postgres', '-q', ...args], { stdio: 'pipe' });
  await until(() => spawnSync(program('pg_isready'), address).status === 0);
  return { ...running, psql, url: `postgres://eme@127.0.0.1:${port}/postgres` };
}
