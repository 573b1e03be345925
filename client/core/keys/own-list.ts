import { entryStatement, type ListChange, type ListEntry } from '@eme/protocol/core/device-list/entry';
import { isForked, nextEntry, type DeviceList } from '@eme/protocol/core/device-list/list';
import { extendListEndpoint } from '@eme/protocol/core/devices';
import { randomId } from '@eme/protocol/core/ids';
import { recoverableDigestsEndpoint } from '@eme/protocol/core/sealed-state';
import { coalesce, createQueue } from '../concurrency';
import type { Api } from '../net/api';
import type { Platform } from '../platform';
import { retryOnConflict } from '../sealed-state';
import { ifStillAllowed } from '../sync/restore';
import type { DeviceLists } from './device-lists';
import type { OwnKeys } from './own-keys';
import type { Upgrade } from './upgrade';

/** This device, or a recovery phrase that has just been typed. */
export interface Signer {
  identityKey: string;
  sign(statement: Uint8Array): string;
}

interface Parts {
  platform: Platform;
  api: Api;
  keys: OwnKeys;
  deviceLists: DeviceLists;
  upgrade: Upgrade;
  userId: string;
}

/** Writes the account's own device list. */
export class OwnList {
  private readonly inTurn = createQueue();

  constructor(private readonly parts: Parts) {}

  /** Gets the newest entries, and writes any that this device owes without being asked. */
  readonly catchUp = coalesce(async () => {
    const { deviceLists, userId } = this.parts;
    await deviceLists.refresh([userId]);
    await ifStillAllowed(this.writeOwed());
    // Another device may have begun the list first.
    if (!deviceLists.own) await deviceLists.refresh([userId]);
  });

  /**
   * The settings and the archive's index stay valid, even if the removed device sealed them last. A device that is
   * being recovered cannot open them yet, and a false digest would only let the removed device have written last.
   */
  async remove(deviceId: string, signer?: Signer) {
    const { api, deviceLists } = this.parts;
    if (deviceLists.own?.removedIds.includes(deviceId)) return;
    const { digests: keptDigests } = await api.call(recoverableDigestsEndpoint, {});
    await this.append({ type: 'remove', deviceId, keptDigests }, { signer });
  }

  firstEntry(invitedIds: string[] = []) {
    return this.sign(undefined, { type: 'start', nonce: randomId(this.parts.platform.random), invitedIds });
  }

  sign(list: DeviceList | undefined, change: ListChange, signer: Signer = this.parts.keys): ListEntry {
    const entry = nextEntry(this.parts.userId, list, change, signer.identityKey);
    return { ...entry, signature: signer.sign(entryStatement(entry)) };
  }

  /** Signs the change after the newest entry, and again if another device got there first. */
  append(change: ListChange, { signer, consent }: { signer?: Signer; consent?: string } = {}) {
    const { deviceLists, userId } = this.parts;
    return this.inTurn(() =>
      retryOnConflict({
        write: () => this.submit({ ...this.sign(deviceLists.own, change, signer), consent }),
        catchUp: () => deviceLists.refresh([userId]),
      }),
    );
  }

  async submit(entry: ListEntry) {
    const { api, deviceLists, userId } = this.parts;
    await api.call(extendListEndpoint, { userId, entries: [entry] });
    await deviceLists.adoptOwn([entry]);
    // A device that has removed itself is signed out.
    if (deviceLists.isListed) await deviceLists.refresh([userId]);
  }

  private async writeOwed() {
    const { deviceLists, upgrade, keys, userId } = this.parts;
    const { own } = deviceLists;
    if (!own) return this.submit(this.firstEntry(upgrade.approvedIds.filter((id) => id !== keys.deviceId)));
    const isFirstIdentity = deviceLists.table.get(userId)?.former.length === 0;
    if (own.invitedIds.includes(keys.deviceId) && isFirstIdentity && upgrade.vouchesFor(userId, own))
      await this.append({ type: 'add', identityKey: keys.identityKey });
    else if (isForked(own) && deviceLists.isListed) await this.append({ type: 'merge' });
  }
}
