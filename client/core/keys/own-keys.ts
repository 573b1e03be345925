import { fromBase64, toBase64 } from '@eme/protocol/core/bytes';
import {
  acceptedDayKeysEndpoint,
  COUNTERS_PER_WEEK,
  DAY_KEY_LIFETIME_MS,
  deviceIdOf,
  KEM_KEY_LIFETIME_MS,
  possessionStatement,
  registerDeviceEndpoint,
  weekOf,
  type SignedDayKey,
} from '@eme/protocol/core/devices';
import type { HeldKey, PairKey } from '@eme/protocol/core/envelope/pair-key';
import { importDaySecret } from '@eme/protocol/core/x25519';
import nacl from 'tweetnacl';
import { createQueue } from '../concurrency';
import type { Api } from '../net/api';
import type { Platform } from '../platform';
import { holdKey, makeDayKey, makeIdentity, wholeKeyOf, type DayKey } from './make-keys';

/** Release 0.1.0 made these. They have no ML-KEM key, so they open only version 1 envelopes. */
interface ClassicalDayKey {
  signed: SignedDayKey;
  secretKey: string;
}

type OwnDayKey<Key = DayKey | ClassicalDayKey> = Key & {
  /** When the server confirmed it, which is also when the key before it was replaced. */
  publishedAt?: number;
};

interface StoredKeys {
  identitySecret: string;
  /** Oldest first, and never empty. */
  dayKeys: OwnDayKey[];
  /** When the server confirmed the newest ML-KEM key. */
  weekBeganAt?: number;
  /** By the sender's keys: what a recovery phrase agreed with them. They open the backup that this device came from. */
  recoveryPairKeys?: Record<string, string>;
}

interface KeysInUse {
  held?: HeldKey;
  pairKeys: Map<string, PairKey | null>;
}

const firstOfNextWeek = (counter: number) => (weekOf(counter) + 1) * COUNTERS_PER_WEEK;

const secretNameOf = (accountKey: string) => `device-keys.${accountKey}`;

/** This device's identity key and day keys. A secret is always saved before its public half leaves. */
export class OwnKeys {
  readonly deviceId: string;
  private readonly inTurn = createQueue();
  private readonly inUse = new Map<number, KeysInUse>();

  private constructor(
    private readonly platform: Platform,
    private readonly accountKey: string,
    private readonly userId: string,
    private stored: StoredKeys,
  ) {
    this.deviceId = deviceIdOf(this.newest.signed.identityKey);
  }

  static async loadOrCreate(platform: Platform, accountKey: string, userId: string): Promise<OwnKeys> {
    const saved = await OwnKeys.load(platform, accountKey, userId);
    if (saved) return saved;
    const { identitySecret } = makeIdentity(platform.random);
    const stored = {
      identitySecret,
      dayKeys: [makeDayKey(platform.random, userId, identitySecret, firstOfNextWeek(0))],
    };
    const keys = new OwnKeys(platform, accountKey, userId, stored);
    await keys.save(() => stored);
    return keys;
  }

  static async load(platform: Platform, accountKey: string, userId: string) {
    const saved = await platform.secrets.get(secretNameOf(accountKey));
    if (!saved) return undefined;
    const keys = new OwnKeys(platform, accountKey, userId, JSON.parse(saved) as StoredKeys);
    if (!('kemSeed' in keys.newest)) await keys.addDayKey({ isNewWeek: true });
    return keys;
  }

  static erase(platform: Platform, accountKey: string) {
    return platform.secrets.remove(secretNameOf(accountKey));
  }

  get current() {
    return this.newest.signed;
  }

  get whole() {
    return wholeKeyOf(this.newest);
  }

  get oldestHeld() {
    return (this.stored.dayKeys[0] as OwnDayKey).signed.counter;
  }

  get identityKey() {
    return this.current.identityKey;
  }

  /** Undefined once it has been destroyed. */
  async held(counter: number) {
    const [key, inUse] = [this.find(counter), this.keysInUse(counter)];
    return key && inUse && 'kemSeed' in key ? (inUse.held ??= await holdKey(this.platform.subtle, key)) : undefined;
  }

  holdsKemKey(kemKeyId: string) {
    return this.stored.dayKeys.some(({ signed }) => signed.kemKeyId === kemKeyId);
  }

  /** For a version 1 envelope. Undefined once it has been destroyed. */
  async daySecret(counter: number) {
    const key = this.find(counter);
    return key && importDaySecret(this.platform.subtle, fromBase64(key.secretKey));
  }

  /** A place to remember the pair keys that this day key has opened with. They are destroyed with it. */
  pairKeysUnder(counter: number) {
    return this.keysInUse(counter)?.pairKeys;
  }

  recoveryPairKey(name: string) {
    const kept = this.stored.recoveryPairKeys?.[name];
    return kept ? (fromBase64(kept) as Uint8Array as PairKey) : undefined;
  }

  keepRecoveryPairKeys(pairKeys: [name: string, PairKey][]) {
    const recoveryPairKeys = Object.fromEntries(pairKeys.map(([name, pairKey]) => [name, toBase64(pairKey)]));
    return this.save(() => ({ recoveryPairKeys }));
  }

  sign(statement: Uint8Array): string {
    return toBase64(nacl.sign.detached(statement, fromBase64(this.stored.identitySecret)));
  }

  /** Also binds the session to this device. Repeating it is harmless. */
  async publish(api: Api) {
    const key = this.newest;
    const proof = this.sign(possessionStatement(api.sessionId));
    const name = this.platform.deviceName;
    const { kemKey, ...dayKey } = wholeKeyOf(key);
    const { now } = await api.call(registerDeviceEndpoint, {
      name,
      dayKey,
      kemKey,
      proof,
      oldestHeld: this.oldestHeld,
    });
    if (!key.publishedAt)
      await this.save(({ dayKeys, weekBeganAt = now }) => ({
        dayKeys: dayKeys.map((each) => (each === key ? { ...key, publishedAt: now } : each)),
        weekBeganAt,
      }));
  }

  async rotateIfDue(api: Api, now: number) {
    const { publishedAt, signed } = this.newest;
    if (publishedAt && now - publishedAt < DAY_KEY_LIFETIME_MS) return;
    if (publishedAt) {
      const isWeekOver = now - (this.stored.weekBeganAt ?? 0) >= KEM_KEY_LIFETIME_MS;
      await this.addDayKey({ isNewWeek: isWeekOver || signed.counter + 1 === firstOfNextWeek(signed.counter) });
    }
    await this.publish(api);
  }

  /** Ask before a sync reads anything. It is the server's word, since this device's clock may be wrong. */
  async oldestAccepted(api: Api) {
    return this.stored.dayKeys.length > 1 ? (await api.call(acceptedDayKeysEndpoint, {})).oldestAccepted : 0;
  }

  /** Call once that sync has read everything. Nothing can then still be on its way to an older key. */
  async destroyBefore(oldestAccepted: number) {
    const isKept = (key: OwnDayKey) => key.signed.counter >= oldestAccepted || key === this.newest;
    if (this.stored.dayKeys.every(isKept)) return;
    await this.save(({ dayKeys }) => ({ dayKeys: dayKeys.filter(isKept), recoveryPairKeys: undefined }));
    for (const counter of [...this.inUse.keys()]) if (!this.find(counter)) this.inUse.delete(counter);
  }

  /** `load` sees to it that this one has an ML-KEM key. */
  private get newest() {
    return this.stored.dayKeys.at(-1) as OwnDayKey<DayKey>;
  }

  private find(counter: number) {
    return this.stored.dayKeys.find(({ signed }) => signed.counter === counter);
  }

  private keysInUse(counter: number) {
    if (!this.inUse.has(counter) && this.find(counter)) this.inUse.set(counter, { pairKeys: new Map() });
    return this.inUse.get(counter);
  }

  private addDayKey({ isNewWeek }: { isNewWeek: boolean }) {
    return this.save(({ identitySecret, dayKeys, weekBeganAt }) => {
      const { signed, kemSeed } = this.newest;
      const counter = isNewWeek ? firstOfNextWeek(signed.counter) : signed.counter + 1;
      const next = makeDayKey(
        this.platform.random,
        this.userId,
        identitySecret,
        counter,
        isNewWeek ? undefined : kemSeed,
      );
      return { dayKeys: [...dayKeys, next], weekBeganAt: isNewWeek ? undefined : weekBeganAt };
    });
  }

  private save(change: (stored: StoredKeys) => Partial<StoredKeys>) {
    return this.inTurn(async () => {
      const stored = { ...this.stored, ...change(this.stored) };
      await this.platform.secrets.set(secretNameOf(this.accountKey), JSON.stringify(stored));
      this.stored = stored;
    });
  }
}
