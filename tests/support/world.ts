import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { RATES } from '@eme/protocol/core/rates';
import { startServer, type RunningServer } from '@eme/server/server';
import { clusterStorage } from './cluster';
import { Device, unwrap } from './device';
import { releasePort, reservePort } from './ports';
import { until } from './until';
import { readWire, typeOfWire, wireIn, writeWire } from './wire';

export const NO_RATE_LIMITS = {
  ...Object.fromEntries(Object.keys(RATES).map((name) => [`RATE_${name.toUpperCase()}`, '1000000/1'])),
  BOOKINGS_PER_EMAIL: '1000000',
  BOOKINGS_PER_ADDRESS: '1000000',
};

/** The real server on loopback with a database of its own, and the devices that use it. */
export class World {
  server!: RunningServer;
  /** How far the tests have moved time, for the server and every device alike. */
  skewMs = 0;
  /** The address that devices know the server by, so that what they store does not hold its port. */
  serverAlias?: string;
  readonly dataDir = mkdtempSync(join(tmpdir(), 'eme-test-'));
  readonly serverLog: string[] = [];
  /** Faults that a client reported. Any left here fail the test. */
  readonly unexpected: unknown[] = [];
  readonly devices: Device[] = [];

  private constructor(
    readonly environment: Record<string, string>,
    private readonly webRoot?: string,
  ) {}

  static async create(environment: Record<string, string> = {}, webRoot?: string) {
    const world = new World({ ...(await clusterStorage(environment)), ...environment }, webRoot);
    await world.startServer();
    return world;
  }

  get url() {
    return this.server.url;
  }
  get db() {
    return this.server.context.db;
  }

  now = () => Date.now() + this.skewMs;

  advance(ms: number) {
    this.skewMs += ms;
  }

  /** After a stop it comes back on the same port. */
  async startServer() {
    const PORT = this.server ? new URL(this.url).port : `${await reservePort()}`;
    this.server = await startServer({
      environment: {
        ...NO_RATE_LIMITS,
        LOG_LEVEL: 'info',
        SMTP_PORT: '0',
        ...this.environment,
        DATA_DIR: this.dataDir,
        PORT,
      },
      webRoot: this.webRoot,
      now: this.now,
      logTo: { write: (line) => void this.serverLog.push(line) },
    });
  }

  async restartServer() {
    await this.server.stop();
    await this.startServer();
  }

  runJobs() {
    return this.server.context.jobs.runAll();
  }

  /** A device that nobody has signed in on yet. */
  async device(handle: string) {
    const device = new Device(this, handle);
    this.devices.push(device);
    await device.start();
    return device;
  }

  /** A new account on its first device. The handle is the first name in lower case, unless given. */
  async signUp(displayName: string, handle = displayName.split(' ')[0].toLowerCase()) {
    const device = await this.device(handle);
    unwrap(await device.client.signUp(this.serverAlias ?? this.url, { ...device.credentials, handle, displayName }));
    await device.synced();
    return device;
  }

  /** It has only signed in, so it waits for approval. */
  async anotherDevice(of: { handle: string }) {
    const device = await this.device(of.handle);
    await device.signIn();
    return device;
  }

  /** Another device of the account, approved by `of` and with its history. */
  async approvedDevice(of: Device) {
    const device = await this.anotherDevice(of);
    await this.approve(of, device);
    return device;
  }

  async approve(by: Device, device: Device) {
    await this.admit(by, device);
    await device.restored();
  }

  /** Both users see the same code, and say so. The history may still be on its way. */
  async admit(by: Device, device: Device) {
    const [approver, newcomer] = [by, device].map(({ session }) => session.trust.approvals);
    const [approverId, newcomerId] = [by, device].map(({ core }) => core.deviceId);
    await until(() => by.session.trust.devices.waiting().some(({ id }) => id === newcomerId));
    unwrap(await approver.begin(newcomerId));
    await until(() => newcomer.codeWith(approverId) !== undefined);
    unwrap(await approver.confirm(newcomerId, newcomer.codeWith(approverId)));
    unwrap(await newcomer.confirm(approverId, approver.codeWith(newcomerId)));
    await device.admitted();
  }

  /** A new device of the account, signed in with its recovery phrase. */
  async recoveredDevice(of: { handle: string }, words: string[]) {
    const device = await this.anotherDevice(of);
    unwrap(await device.session.trust.recovery.restore(words.join(' ')));
    await device.admitted();
    unwrap(await device.session.trust.recovery.finishReview());
    await device.restored();
    return device;
  }

  /** A new device that begins a new identity for the account, with the same friends. */
  async startedOverDevice(of: { handle: string }) {
    const device = await this.anotherDevice(of);
    const { startOver } = device.session.trust;
    unwrap(await startOver.begin(device.credentials.password, startOver.claimedFriendIds()));
    await device.admitted();
    return device;
  }

  /** Makes two people contacts with an empty chat, and gives its id. */
  async befriend(a: Device, b: Device) {
    await a.session.relations.setStance(b.id, 'open');
    await b.session.relations.setStance(a.id, 'open');
    await until(() => a.session.relations.friendIds.getState().has(b.id));
    await until(() => b.session.relations.friendIds.getState().has(a.id));
    await b.startChat([a]);
    return a.startChat([b]);
  }

  /** One HTTP request, with no client in between. */
  async request(method: string, path: string, { token, body }: { token?: string; body?: unknown } = {}) {
    const raw = body === undefined || typeof body === 'string' ? (body as string) : writeWire(body);
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(raw !== undefined && { 'content-type': typeOfWire(raw) }),
      },
      body: raw,
    });
    return { status: response.status, headers: response.headers, body: readWire(await wireIn(response)) };
  }

  /** The bytes of everything that the server has written. Of PostgreSQL, it is the live rows. */
  dataFiles() {
    const { DATABASE_URL } = this.environment;
    return readdirSync(this.dataDir, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => readFileSync(join(entry.parentPath, entry.name)))
      .concat(DATABASE_URL ? [execFileSync('pg_dump', [DATABASE_URL], { maxBuffer: Infinity })] : []);
  }

  blobKeys(kind: string) {
    const folder = join(this.dataDir, 'blobs', kind);
    return existsSync(folder) ? readdirSync(folder) : [];
  }

  async close() {
    await Promise.all(this.devices.map((device) => device.kill()));
    await this.server.stop();
    releasePort(Number(new URL(this.url).port));
    for (const directory of [this.dataDir, ...this.devices.map(({ disk }) => disk.directory)])
      rmSync(directory, { recursive: true, force: true });
    if (this.unexpected.length > 0) throw this.unexpected[0];
  }
}
