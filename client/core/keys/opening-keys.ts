import { fromBase64, toBase64 } from '@eme/protocol/core/bytes';
import { capsuleSourceOf, CAPSULES_PER_REQUEST, lookUpCapsulesEndpoint } from '@eme/protocol/core/capsules';
import { chunk } from '@eme/protocol/core/collections';
import { deviceIdOf, weekOf } from '@eme/protocol/core/devices';
import type { Delivery } from '@eme/protocol/core/envelope/format';
import type { EnvelopeHeader } from '@eme/protocol/core/envelope/header';
import {
  openCapsule,
  pairKeyFrom,
  version1PairKeyFrom,
  type HeldKey,
  type PairKey,
} from '@eme/protocol/core/envelope/pair-key';
import { RECOVERY_COUNTER } from '@eme/protocol/core/envelope/wraps';
import type { Api } from '../net/api';
import type { Platform } from '../platform';
import type { LocalStore } from '../store/local-store';
import type { Table } from '../store/table';
import { pairKeyInHeader } from './own-capsule';
import type { OwnKeys } from './own-keys';

type Sender = Pick<EnvelopeHeader, 'senderKey' | 'capsuleSet'>;

const capsuleIdOf = ({ senderKey, capsuleSet }: Sender, { kemKeyId }: HeldKey) =>
  `${kemKeyId}/${deviceIdOf(senderKey.identityKey)}/${capsuleSet}`;

const pairNameOf = ({ senderKey, capsuleSet = '' }: Sender) => senderKey.identityKey + senderKey.publicKey + capsuleSet;

/** Finds the pair keys that open what is sealed to this device. */
export class OpeningKeys {
  /** The secret of each capsule that has been fetched, so that it is fetched once. */
  private readonly secrets: Table<string>;

  constructor(private readonly parts: { platform: Platform; api: Api; store: LocalStore; keys: OwnKeys }) {
    this.secrets = parts.store.table('received-capsules', 64);
  }

  /** Fetches the capsules that `pairKeyFor` will need. */
  async prepare(deliveries: Delivery[]) {
    const wanted = new Map<string, { sender: Sender; to: HeldKey }>();
    for (const { header, wrap } of deliveries) {
      const to = header.capsuleSet && 'box' in wrap && (await this.parts.keys.held(wrap.counter));
      if (to && !this.secrets.get(capsuleIdOf(header, to))) wanted.set(capsuleIdOf(header, to), { sender: header, to });
    }
    for (const some of chunk([...wanted.values()], CAPSULES_PER_REQUEST)) {
      const fetched = await this.fetchSecrets(some);
      await this.parts.store.transact((tx) => {
        for (const { sender, to, secret } of fetched) this.secrets.put(tx, capsuleIdOf(sender, to), toBase64(secret));
      });
    }
  }

  /** Null if the sender's key is not a usable one, and undefined if this device's key or the capsule is gone. */
  async pairKeyFor(header: EnvelopeHeader, counter: number) {
    const { platform, keys } = this.parts;
    const name = pairNameOf(header);
    if (counter === RECOVERY_COUNTER) return keys.recoveryPairKey(name);
    if (header.capsule) {
      const held = await keys.held(counter);
      return held && pairKeyInHeader(platform, header, held);
    }
    const remembered = keys.pairKeysUnder(counter);
    if (remembered?.has(name)) return remembered.get(name);
    const pairKey = await this.agree(header, counter);
    if (pairKey !== undefined) remembered?.set(name, pairKey);
    return pairKey;
  }

  /** The phrase's own secrets are not kept, so a device that is removed later cannot read what is sealed to the phrase. */
  async borrowFrom(phrase: HeldKey, senders: Sender[]) {
    const { platform, keys } = this.parts;
    const pairKeys: [string, PairKey][] = [];
    for (const { sender, secret } of await this.fetchSecrets(senders.map((sender) => ({ sender, to: phrase })))) {
      const pairKey = await pairKeyFrom(platform.subtle, sender.senderKey, phrase, secret);
      if (pairKey) pairKeys.push([pairNameOf(sender), pairKey]);
    }
    await keys.keepRecoveryPairKeys(pairKeys);
  }

  /** Call after day keys are destroyed. It erases the secrets of the capsules whose ML-KEM key has gone with them. */
  async eraseSpentSecrets() {
    const { store, keys } = this.parts;
    const spent = [...this.secrets.entries().keys()].filter((id) => !keys.holdsKemKey(id.slice(0, id.indexOf('/'))));
    if (spent.length > 0) await store.transact((tx) => spent.forEach((id) => this.secrets.remove(tx, id)));
  }

  private async agree(header: EnvelopeHeader, counter: number) {
    const { platform, keys } = this.parts;
    if (header.version === 1) {
      const daySecret = await keys.daySecret(counter);
      return daySecret && version1PairKeyFrom(platform.subtle, header.senderKey, daySecret);
    }
    const held = await keys.held(counter);
    const secret = held && this.secrets.get(capsuleIdOf(header, held));
    return held && secret ? pairKeyFrom(platform.subtle, header.senderKey, held, fromBase64(secret)) : undefined;
  }

  private async fetchSecrets(wanted: { sender: Sender; to: HeldKey }[]) {
    const { platform, api } = this.parts;
    const names = wanted.map(({ sender: { senderKey, capsuleSet = '' }, to }) => ({
      source: capsuleSourceOf(deviceIdOf(senderKey.identityKey), capsuleSet),
      toId: to.deviceId,
      week: weekOf(to.counter),
    }));
    const capsules = names.length > 0 ? (await api.call(lookUpCapsulesEndpoint, { names })).capsules : [];
    const fetched = [];
    for (const [index, { sender, to }] of wanted.entries()) {
      const capsule = capsules[index];
      if (capsule) fetched.push({ sender, to, secret: await openCapsule(platform.kem, to.kemSeed, capsule) });
    }
    return fetched;
  }
}
