import { startOverEndpoint, withdrawWaitEndpoint } from '@eme/protocol/features/trust/waits';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { StoredValue } from '../../core/store/stored-value';
import { consentKeyOf, type Relations } from '../people';
import type { OwnDevices } from './own-devices';

/** Begins a new identity on a device that has no other way in. Contacts are shown that the safety number changed. */
export class StartOver {
  /** The friends that the user has confirmed, until the new settings exist to hold them. */
  private readonly friendIds: StoredValue<string[]>;

  constructor(
    private readonly core: Pick<Core, 'api' | 'store' | 'settings' | 'deviceLists' | 'ownList'>,
    private readonly relations: Relations,
    private readonly devices: OwnDevices,
  ) {
    this.friendIds = core.store.value<string[]>('start-over-friends', []);
    devices.onFetched(() => this.keepFriends());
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
