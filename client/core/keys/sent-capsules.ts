import { fromBase64, toBase64 } from '@eme/protocol/core/bytes';
import { addCapsulesEndpoint, lookUpKemKeysEndpoint } from '@eme/protocol/core/capsules';
import type { DeviceList } from '@eme/protocol/core/device-list/list';
import { weekOf } from '@eme/protocol/core/devices';
import { makeCapsule, type ReaderKey } from '@eme/protocol/core/envelope/pair-key';
import { randomId } from '@eme/protocol/core/ids';
import { kemKeyIdOf } from '@eme/protocol/core/kem';
import { createQueue } from '../concurrency';
import type { Api } from '../net/api';
import type { Platform } from '../platform';
import type { LocalStore } from '../store/local-store';
import type { StoredValue } from '../store/stored-value';
import type { Table } from '../store/table';
import type { Transaction } from '../store/transaction';
import type { DeviceLists } from './device-lists';
import type { OwnKeys } from './own-keys';

interface SentCapsule {
  capsuleSet: string;
  kemKeyId: string;
  week: number;
  /** Null if the reader's key is not a valid one. */
  secret: string | null;
  /** The capsule, until the server has it. It is saved first, so that two different ones never go under one name. */
  unsent?: string;
}

interface CapsuleSet {
  id: string;
  ownKemKeyId: string;
}

interface Parts {
  platform: Platform;
  userId: string;
  api: Api;
  store: LocalStore;
  keys: OwnKeys;
  deviceLists: DeviceLists;
}

/** How many devices have left the list. It counts those too that came and went between two looks at it. */
const countGone = ({ entries, devices }: DeviceList) =>
  Object.values(entries).filter(({ change }) => change.type === 'start' || change.type === 'add').length -
  Object.keys(devices).length;

/** The capsules that this device makes for its readers. A set lasts as long as the device's own ML-KEM key. */
export class SentCapsules {
  /** By the reader's device id. */
  private readonly table: Table<SentCapsule>;
  private readonly set: StoredValue<CapsuleSet | null>;
  private readonly inTurn = createQueue();

  constructor(private readonly parts: Parts) {
    this.table = parts.store.table('sent-capsules', 16);
    this.set = parts.store.value<CapsuleSet | null>('capsule-set', null);
    // A device that was recovered has pair keys from this set to the phrase, and must not read on once it is removed.
    parts.deviceLists.onChanged((tx, userId, before, after) => {
      if (userId === parts.userId && before && countGone(before) !== countGone(after)) this.dropSet(tx);
    });
    parts.api.onCapsuleMissing = () => parts.store.transact((tx) => this.dropSet(tx));
  }

  /** Undefined until `beginSet` has run. */
  currentSet(tx?: Transaction) {
    const set = this.set.get(tx);
    return set?.ownKemKeyId === this.parts.keys.current.kemKeyId ? set.id : undefined;
  }

  /** Does nothing while the present set is good. The secrets of an older one are erased. */
  beginSet() {
    const { platform, store, keys } = this.parts;
    return store.transact((tx) => {
      if (this.currentSet(tx)) return;
      this.dropSet(tx);
      this.set.set(tx, { id: randomId(platform.random), ownKemKeyId: keys.current.kemKeyId });
    });
  }

  dropSet(tx: Transaction) {
    this.set.set(tx, null);
    for (const deviceId of this.table.entries(tx).keys()) this.table.remove(tx, deviceId);
  }

  /**
   * By device id, once the server has each capsule. A reader whose ML-KEM key the server does not have is left out.
   * It takes at most `CAPSULES_PER_REQUEST` readers.
   */
  async secretsFor(capsuleSet: string, readers: ReaderKey[]) {
    const secrets = new Map<string, string | null>();
    const lacking = readers.filter((reader) => {
      const sent = this.find(capsuleSet, reader);
      return !(sent && !sent.unsent && secrets.set(reader.deviceId, sent.secret));
    });
    if (lacking.length === 0) return secrets;
    for (const [{ deviceId }, { secret }] of await this.inTurn(() => this.send(capsuleSet, lacking)))
      secrets.set(deviceId, secret);
    return secrets;
  }

  private find(capsuleSet: string, { deviceId, kemKeyId, counter }: ReaderKey) {
    const sent = this.table.get(deviceId);
    return sent?.capsuleSet === capsuleSet && sent.kemKeyId === kemKeyId && sent.week === weekOf(counter)
      ? sent
      : undefined;
  }

  private async send(capsuleSet: string, readers: ReaderKey[]) {
    const kemKeys = await this.kemKeysOf(readers.filter((reader) => !this.find(capsuleSet, reader)));
    const all: [ReaderKey, SentCapsule][] = [];
    for (const reader of readers) {
      const kemKey = kemKeys.get(reader.kemKeyId);
      const sent = this.find(capsuleSet, reader) ?? (kemKey && (await this.make(capsuleSet, reader, kemKey)));
      if (sent) all.push([reader, sent]);
    }
    await this.save(capsuleSet, all);
    const capsules = all.flatMap(([{ deviceId, counter }, { unsent }]) =>
      unsent ? { toId: deviceId, week: weekOf(counter), capsule: fromBase64(unsent) } : [],
    );
    if (capsules.length === 0) return all;
    await this.parts.api.call(addCapsulesEndpoint, { capsuleSet, capsules });
    await this.save(
      capsuleSet,
      all.map(([reader, sent]) => [reader, { ...sent, unsent: undefined }]),
    );
    return all;
  }

  private async make(capsuleSet: string, { kemKeyId, counter }: ReaderKey, kemKey: Uint8Array): Promise<SentCapsule> {
    const made = await makeCapsule(this.parts.platform.kem, kemKey);
    return {
      capsuleSet,
      kemKeyId,
      week: weekOf(counter),
      secret: made && toBase64(made.secret),
      unsent: made ? toBase64(made.capsule) : undefined,
    };
  }

  private save(capsuleSet: string, all: [ReaderKey, SentCapsule][]) {
    return this.parts.store.transact((tx) => {
      if (this.currentSet(tx) === capsuleSet)
        for (const [{ deviceId }, sent] of all) this.table.put(tx, deviceId, sent);
    });
  }

  /** By their ids, which are worked out here, so the server cannot give another key in the place of one. */
  private async kemKeysOf(readers: ReaderKey[]) {
    const { api, keys, deviceLists } = this.parts;
    const byId = (kemKeys: Uint8Array[]) => kemKeys.map((kemKey) => [kemKeyIdOf(kemKey), kemKey] as const);
    const ofPhrases = Object.values(deviceLists.own?.entries ?? {}).flatMap(
      ({ change }) => (change.type === 'add' && change.recoveryKey?.kemKey) || [],
    );
    const ofThisDevice = readers.some(({ deviceId }) => deviceId === keys.deviceId) ? [keys.whole.kemKey] : [];
    const atHand = new Map(byId([...ofPhrases, ...ofThisDevice].map(fromBase64)));
    const ids = readers.map(({ kemKeyId }) => kemKeyId).filter((id) => !atHand.has(id));
    const fetched = ids.length > 0 ? (await api.call(lookUpKemKeysEndpoint, { ids })).keys : [];
    return new Map([...atHand, ...byId(fetched)]);
  }
}
