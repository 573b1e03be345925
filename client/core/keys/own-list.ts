import { entryStatement, type ListChange, type ListEntry } from '@eme/protocol/core/device-list/entry';
import { nextEntry, type DeviceList } from '@eme/protocol/core/device-list/list';
import { extendListEndpoint } from '@eme/protocol/core/devices';
import { isRefusal } from '@eme/protocol/core/errors';
import { randomId } from '@eme/protocol/core/ids';
import { createQueue } from '../concurrency';
import type { Api } from '../net/api';
import type { Platform } from '../platform';
import type { DeviceLists } from './device-lists';
import type { OwnKeys } from './own-keys';

const MAX_CONFLICTS = 5;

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
  userId: string;
}

/** Writes the account's own device list. */
export class OwnList {
  private readonly inTurn = createQueue();

  constructor(private readonly parts: Parts) {}

  async catchUp() {
    const { deviceLists, userId } = this.parts;
    await deviceLists.refresh([userId]);
    try {
      if (!deviceLists.own) await this.submit(this.firstEntry());
    } catch (error) {
      if (!isRefusal(error, 'device_unapproved', 'revision_conflict')) throw error;
      await deviceLists.refresh([userId]);
    }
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
    return this.inTurn(async () => {
      const { deviceLists, userId } = this.parts;
      for (let conflicts = 0; ; conflicts++) {
        try {
          return await this.submit({ ...this.sign(deviceLists.own, change, signer), consent });
        } catch (error) {
          if (!isRefusal(error, 'revision_conflict') || conflicts === MAX_CONFLICTS) throw error;
          await deviceLists.refresh([userId]);
        }
      }
    });
  }

  async submit(entry: ListEntry) {
    const { api, deviceLists, userId } = this.parts;
    await api.call(extendListEndpoint, { userId, entries: [entry] });
    await deviceLists.adoptOwn([entry]);
    await deviceLists.refresh([userId]);
  }
}
