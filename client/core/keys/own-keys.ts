import { fromBase64, toBase64 } from '@eme/protocol/core/bytes';
import {
  DAY_KEY_GRACE_MS,
  DAY_KEY_LIFETIME_MS,
  deviceIdOf,
  possessionStatement,
  registerDeviceEndpoint,
  type SignedDayKey,
} from '@eme/protocol/core/devices';
import { agreePairKey, importDaySecret, type PairKey } from '@eme/protocol/core/envelope/pair-key';
import nacl from 'tweetnacl';
import type { Api } from '../net/api';
import type { Platform } from '../platform';
import { makeDayKey, makeIdentity } from './make-keys';

interface OwnDayKey {
  signed: SignedDayKey;
  secretKey: string;
  /** When the server confirmed it, which is also when the key before it was replaced. */
  publishedAt?: number;
}

interface StoredKeys {
  identitySecret: string;
  /** Oldest first, and never empty. */
  dayKeys: OwnDayKey[];
}

interface KeysInUse {
  secret: Promise<CryptoKey>;
  pairKeys: Map<string, PairKey | null>;
}

const secretNameOf = (accountKey: string) => `device-keys.${accountKey}`;

/** This device's identity key and day keys. A secret is always saved before its public half leaves. */
export class OwnKeys {
  readonly deviceId: string;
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
    const saved = await platform.secrets.get(secretNameOf(accountKey));
    if (saved) return new OwnKeys(platform, accountKey, userId, JSON.parse(saved) as StoredKeys);
    const { identitySecret } = makeIdentity(platform.random);
    const stored = { identitySecret, dayKeys: [makeDayKey(platform.random, userId, identitySecret, 1)] };
    const keys = new OwnKeys(platform, accountKey, userId, stored);
    await keys.save(stored.dayKeys);
    return keys;
  }

  static erase(platform: Platform, accountKey: string) {
    return platform.secrets.remove(secretNameOf(accountKey));
  }

  get current(): SignedDayKey {
    return this.newest.signed;
  }

  get identityKey() {
    return this.current.identityKey;
  }

  holds(counter: number) {
    return this.stored.dayKeys.some(({ signed }) => signed.counter === counter);
  }

  /** Makes the pair key, for `agreed` to give. Ask `holds` first. */
  async agree(ownCounter: number, theirPublicKey: string) {
    const { secret, pairKeys } = this.keysInUse(ownCounter);
    pairKeys.set(theirPublicKey, await agreePairKey(this.platform.subtle, await secret, theirPublicKey));
  }

  /** Undefined until `agree` has run, and null if their key is not a usable one. */
  agreed(ownCounter: number, theirPublicKey: string): PairKey | null | undefined {
    return this.inUse.get(ownCounter)?.pairKeys.get(theirPublicKey);
  }

  sign(statement: Uint8Array): string {
    return toBase64(nacl.sign.detached(statement, fromBase64(this.stored.identitySecret)));
  }

  /** Also binds the session to this device. Repeating it is harmless. */
  async publish(api: Api, replaceDeviceId?: string) {
    const key = this.newest;
    const proof = this.sign(possessionStatement(api.sessionId));
    const name = this.platform.deviceName;
    const { now } = await api.call(registerDeviceEndpoint, { name, dayKey: key.signed, proof, replaceDeviceId });
    if (!key.publishedAt)
      await this.save(this.stored.dayKeys.map((each) => (each === key ? { ...key, publishedAt: now } : each)));
  }

  async rotateIfDue(api: Api, now: number) {
    const { publishedAt, signed } = this.newest;
    if (publishedAt && now - publishedAt < DAY_KEY_LIFETIME_MS) return;
    if (publishedAt) {
      const next = makeDayKey(this.platform.random, this.userId, this.stored.identitySecret, signed.counter + 1);
      await this.save([...this.stored.dayKeys, next]);
    }
    await this.publish(api);
  }

  /** Call after a full sync: nothing can still be on its way to a key that the server had stopped accepting by its start. */
  async destroyReplaced(syncStartedAt: number) {
    const { dayKeys } = this.stored;
    const kept = dayKeys.filter(
      (_, index) => (dayKeys[index + 1]?.publishedAt ?? Infinity) + DAY_KEY_GRACE_MS > syncStartedAt,
    );
    if (kept.length === dayKeys.length) return;
    await this.save(kept);
    for (const counter of [...this.inUse.keys()]) if (!this.holds(counter)) this.inUse.delete(counter);
  }

  private get newest() {
    return this.stored.dayKeys.at(-1) as OwnDayKey;
  }

  private keysInUse(counter: number): KeysInUse {
    let keys = this.inUse.get(counter);
    if (!keys) {
      const { secretKey } = this.stored.dayKeys.find(({ signed }) => signed.counter === counter) as OwnDayKey;
      keys = { secret: importDaySecret(this.platform.subtle, fromBase64(secretKey)), pairKeys: new Map() };
      this.inUse.set(counter, keys);
      // A failure of the platform is not remembered, so the next use imports the key again.
      keys.secret.catch(() => this.inUse.delete(counter));
    }
    return keys;
  }

  private async save(dayKeys: OwnDayKey[]) {
    const stored = { ...this.stored, dayKeys };
    await this.platform.secrets.set(secretNameOf(this.accountKey), JSON.stringify(stored));
    this.stored = stored;
  }
}
