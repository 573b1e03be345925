import { createPrivateKey, randomBytes, sign } from 'node:crypto';
import { scriptKem } from '@eme/client/core/keys/kems';
import { holdKey, makeDayKey, makeIdentity, type DayKey } from '@eme/client/core/keys/make-keys';
import { fromBase64, toBase64 } from '@eme/protocol/core/bytes';
import { entryStatement } from '@eme/protocol/core/device-list/entry';
import { nextEntry } from '@eme/protocol/core/device-list/list';
import { COUNTERS_PER_WEEK, deviceIdOf } from '@eme/protocol/core/devices';
import { openEnvelope } from '@eme/protocol/core/envelope/open';
import { openCapsule, pairKeyFrom } from '@eme/protocol/core/envelope/pair-key';
import { ml_kem768 as mlKem } from '@noble/post-quantum/ml-kem.js';
import type { Device } from '../support/device';

function secretsOf(device: Device) {
  const [, saved] = [...device.disk.secrets].find(([name]) => name.startsWith('device-keys'));
  const { identitySecret, dayKeys } = JSON.parse(saved);
  return { identitySecret, dayKey: dayKeys.at(-1) as DayKey };
}

/** A device whose secrets the liar holds. */
export class HeldKey {
  readonly id: string;
  /** The heads that it names in what it forges. */
  heads: string[] = [];
  /** For a device that was removed, or that such a device added: the id of the removed one. */
  removedId?: string;
  /** For a device that began a new identity: that identity. */
  identity?: string;
  /** The entries that the liar shows as its account's, given the true ones, to have it pass. */
  entriesFor?: (truth: any[]) => any[];
  private heldKey?: ReturnType<typeof holdKey>;
  private kemSecret?: Uint8Array;
  private readonly pairKeys = new Map<string, Promise<any>>();

  private constructor(
    readonly userId: string,
    private readonly identitySecret: string | undefined,
    readonly dayKey: DayKey,
  ) {
    this.id = deviceIdOf(dayKey.signed.identityKey);
  }

  static make(userId: string) {
    const { identitySecret } = makeIdentity(randomBytes);
    return new HeldKey(userId, identitySecret, makeDayKey(randomBytes, userId, identitySecret, COUNTERS_PER_WEEK));
  }

  static takeFrom(device: Device) {
    const { identitySecret, dayKey } = secretsOf(device);
    const key = new HeldKey(device.id, identitySecret, dayKey);
    return Object.assign(key, { removedId: key.id, heads: device.core.deviceLists.own.heads });
  }

  /** What a quantum computer would give: an honest device's X25519 secret. The ML-KEM secret is the liar's own. */
  static breakClassicalKeyOf(device: Device, { dayKey: { kemSeed } }: HeldKey) {
    return new HeldKey(device.id, undefined, { ...secretsOf(device).dayKey, kemSeed });
  }

  get identityKey() {
    return this.dayKey.signed.identityKey;
  }

  held() {
    return (this.heldKey ??= holdKey(crypto.subtle, this.dayKey));
  }

  sign(statement: Uint8Array) {
    const secret = Buffer.from(this.identitySecret, 'base64');
    const [d, x] = [secret.subarray(0, 32), secret.subarray(32)].map((half) => half.toString('base64url'));
    return toBase64(
      sign(null, statement, createPrivateKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', d, x } })),
    );
  }

  /** With `as`, the entry names another signer than the one whose signature it has. */
  entry(list, change, { as = this.identityKey, consent = undefined } = {}) {
    const entry = nextEntry(this.userId, list, change, as);
    return { ...entry, signature: this.sign(entryStatement(entry)), consent };
  }

  /** Tries every wrap, whichever device it claims to be for, with the capsule that was made for that device. */
  async open(envelope, capsuleFor: (wrap) => Uint8Array | undefined): Promise<string | undefined> {
    const { senderKey, capsuleSet, capsule: own } = envelope.header;
    for (const wrap of envelope.wraps) {
      const capsule = own ? fromBase64(own) : capsuleFor(wrap);
      if (!capsule) continue;
      const name = [senderKey.publicKey, own ?? capsuleSet, wrap.deviceId, wrap.counter].join();
      if (!this.pairKeys.has(name)) this.pairKeys.set(name, this.pairKeyFor(senderKey, wrap.deviceId, capsule));
      const pairKey = await this.pairKeys.get(name);
      const json = pairKey && openEnvelope(envelope, wrap, pairKey);
      if (json) return json;
    }
    return undefined;
  }

  private async pairKeyFor(senderKey, deviceId: string, capsule: Uint8Array) {
    const held = await this.held();
    // Working the secret key out of its seed is half of the cost, and each key is tried on every capsule.
    this.kemSecret ??= mlKem.keygen(held.kemSeed).secretKey;
    const kem = { ...scriptKem, decapsulate: async () => mlKem.decapsulate(capsule, this.kemSecret) };
    const secret = await openCapsule(kem, held.kemSeed, capsule);
    return pairKeyFrom(crypto.subtle, senderKey, { ...held, deviceId }, secret);
  }
}
