import { startOverEndpoint, withdrawWaitEndpoint, type Wait } from '@eme/protocol/features/trust/waits';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { StoredValue } from '../../core/store/stored-value';
import { consentKeyOf, type Relations } from '../people';
import type { OwnDevices } from './own-devices';

interface Asked {
  kind: Wait['kind'];
  isCancelled: boolean;
}

/** Begins a new identity on a device that has no other way in. Contacts are shown that the safety number changed. */
export class StartOver {
  /** The friends that the user has confirmed, until the new settings exist to hold them. */
  private readonly friendIds: StoredValue<string[]>;
  /** The last change that this device asked for and had to wait for. The server forgets one that is cancelled. */
  readonly asked: StoredValue<Asked | null>;

  constructor(
    private readonly core: Pick<Core, 'deviceId' | 'api' | 'store' | 'settings' | 'deviceLists' | 'ownList'>,
    private readonly relations: Relations,
    private readonly devices: OwnDevices,
  ) {
    this.friendIds = core.store.value<string[]>('start-over-friends', []);
    this.asked = core.store.value<Asked | null>('asked-wait', null);
    devices.onFetched(() => this.keepFriends());
    devices.onFetched(() => this.followWait());
  }

  /** What this device has asked for, while it waits. */
  get wait() {
    return this.devices.overview.get().waits.find(({ deviceId }) => deviceId === this.core.deviceId);
  }

  /** Whom the server lists as contacts, or as asked. The user confirms them, since the sealed list is lost. */
  claimedFriendIds() {
    return this.relations.table.all().flatMap(({ userId, stance }) => (stance === 'open' ? userId : []));
  }

  /** Gives the time when it will happen if it has to wait, and null if it is done. */
  begin(password: string | undefined, friendIds: string[]) {
    return attempt(async () => {
      const { api, store, ownList, settings } = this.core;
      await store.transact((tx) => this.friendIds.set(tx, friendIds));
      const { dueAt } = await api.call(startOverEndpoint, { entry: ownList.firstEntry(), password });
      await ownList.catchUp();
      await settings.catchUp();
      await this.devices.fetch();
      return dueAt;
    });
  }

  /** Takes back what this device asked for, while it still waits. */
  withdraw(waitId: string) {
    return attempt(() => this.core.api.call(withdrawWaitEndpoint, { id: waitId }).finally(this.devices.fetch));
  }

  private async followWait() {
    const { store, ownList, deviceLists } = this.core;
    const [{ wait }, asked] = [this, this.asked.get()];
    if (wait) {
      if (asked?.isCancelled !== false || asked.kind !== wait.kind)
        await store.transact((tx) => this.asked.set(tx, { kind: wait.kind, isCancelled: false }));
    } else if (asked?.isCancelled === false) {
      // A wait also ends when it falls due, and then this device is on the new list.
      await ownList.catchUp();
      await store.transact((tx) => this.asked.set(tx, deviceLists.isListed ? null : { ...asked, isCancelled: true }));
    }
  }

  private async keepFriends() {
    const { store, settings, deviceLists } = this.core;
    if (settings.access !== 'approved' || this.friendIds.get().length === 0) return;
    await store.transact((tx) => {
      // A device that got in another way has the real list of friends.
      if (deviceLists.isFounder) for (const id of this.friendIds.get(tx)) settings.edit(tx, consentKeyOf(id), true);
      this.friendIds.set(tx, []);
    });
  }
}
