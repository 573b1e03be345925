import { fromBase64, toBase64 } from '@eme/protocol/core/bytes';
import {
  acceptedDayKeysEndpoint,
  DAY_KEY_LIFETIME_MS,
  deviceIdOf,
  possessionStatement,
  registerDeviceEndpoint,
  type SignedDayKey,
} from '@eme/protocol/core/devices';
import { RECOVERY_COUNTER } from '@eme/protocol/core/envelope/format';
import { agreePairKey, importDaySecret, type PairKey } from '@eme/protocol/core/envelope/pair-key';
import nacl from 'tweetnacl';
import { createQueue } from '../concurrency';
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
  /** By the sender's day key: what a recovery phrase agreed with it. They open the backup that this device came from. */
  recoveryPairKeys?: Record<string, string>;
}

interface KeysInUse {
  secret: Promise<CryptoKey>;
  pairKeys: Map<string, PairKey | null>;
}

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
    const stored = { identitySecret, dayKeys: [makeDayKey(platform.random, userId, identitySecret, 1)] };
    const keys = new OwnKeys(platform, accountKey, userId, stored);
    await keys.save(() => stored);
    return keys;
  }

  static async load(platform: Platform, accountKey: string, userId: string) {
    const saved = await platform.secrets.get(secretNameOf(accountKey));
    return saved ? new OwnKeys(platform, accountKey, userId, JSON.parse(saved) as StoredKeys) : undefined;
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
    if (ownCounter === RECOVERY_COUNTER) {
      const kept = this.stored.recoveryPairKeys?.[theirPublicKey];
      return kept ? (fromBase64(kept) as Uint8Array as PairKey) : undefined;
    }
    return this.inUse.get(ownCounter)?.pairKeys.get(theirPublicKey);
  }

  /** The phrase's own secret is not kept, so a device that is removed later cannot read what is sealed to the phrase. */
  async keepRecoveryPairKeys(recoverySecret: Uint8Array, senderKeys: SignedDayKey[]) {
    const { subtle } = this.platform;
    const secret = await importDaySecret(subtle, recoverySecret);
    const recoveryPairKeys: Record<string, string> = {};
    for (const { publicKey } of senderKeys) {
      const pairKey = await agreePairKey(subtle, secret, publicKey);
      if (pairKey) recoveryPairKeys[publicKey] = toBase64(pairKey);
    }
    await this.save(() => ({ recoveryPairKeys }));
  }

  sign(statement: Uint8Array): string {
    return toBase64(nacl.sign.detached(statement, fromBase64(this.stored.identitySecret)));
  }

  /** Also binds the session to this device. Repeating it is harmless. */
  async publish(api: Api) {
    const key = this.newest;
    const proof = this.sign(possessionStatement(api.sessionId));
    const name = this.platform.deviceName;
    const oldestHeld = this.stored.dayKeys[0]?.signed.counter;
    const { now } = await api.call(registerDeviceEndpoint, { name, dayKey: key.signed, proof, oldestHeld });
    if (!key.publishedAt)
      await this.save(({ dayKeys }) => ({
        dayKeys: dayKeys.map((each) => (each === key ? { ...key, publishedAt: now } : each)),
      }));
  }

  async rotateIfDue(api: Api, now: number) {
    const { publishedAt, signed } = this.newest;
    if (publishedAt && now - publishedAt < DAY_KEY_LIFETIME_MS) return;
    if (publishedAt) {
      const next = makeDayKey(this.platform.random, this.userId, this.stored.identitySecret, signed.counter + 1);
      await this.save(({ dayKeys }) => ({ dayKeys: [...dayKeys, next] }));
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

  private save(change: (stored: StoredKeys) => Partial<StoredKeys>) {
    return this.inTurn(async () => {
      const stored = { ...this.stored, ...change(this.stored) };
      await this.platform.secrets.set(secretNameOf(this.accountKey), JSON.stringify(stored));
      this.stored = stored;
    });
  }
}
