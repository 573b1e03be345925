import { unique } from '@eme/protocol/core/collections';
import { DAY_KEY_GRACE_MS, devicesChangedEvent } from '@eme/protocol/core/devices';
import { Refusal } from '@eme/protocol/core/errors';
import { createQueue, Signal } from '../../core/concurrency';
import type { Core } from '../../core/core';
import { hasChanged, wasEverOn } from '../../core/keys/who-may-read';
import type { StoredValue } from '../../core/store/stored-value';
import type { StateValue } from './state-table';

/** The server takes a replaced key for a while, so keys that were fetched this lately get a post through at the first try. */
const KEYS_FRESH_FOR_MS = DAY_KEY_GRACE_MS / 2;

export type DeviceTrustNeeds = Pick<
  Core,
  'clock' | 'deviceLists' | 'identities' | 'sealer' | 'settings' | 'store' | 'sync' | 'userId'
>;

/** All that blurbs ask about whose devices may read and write. */
export class DeviceTrust {
  /** Someone may have a device that they did not have before, or have lost one. */
  readonly changed = new Signal();
  private readonly keysFetchedAt: StoredValue<number>;
  private readonly inTurn = createQueue();

  constructor(private readonly core: DeviceTrustNeeds) {
    this.keysFetchedAt = core.store.value('blurb-keys-fetched-at', 0);
    core.sync.onEvent(devicesChangedEvent, () => this.changed.emit());
    core.deviceLists.onChanged((tx, userId) => {
      if (userId === core.userId) tx.afterCommit(() => this.changed.emit());
    });
  }

  /** Whether this device may write blurbs and moods. One that may not has no lists either. */
  get isListed() {
    return this.core.settings.access === 'approved';
  }

  /** A device that was signed in with the recovery phrase cannot tell whether its lists were an old copy. */
  get wasRecovered() {
    return this.core.deviceLists.wasRecovered;
  }

  requireListed() {
    if (!this.isListed) throw new Refusal('device_unapproved');
  }

  /** The account's devices that can be sealed to. */
  ownDeviceIds() {
    return this.core.sealer.reachableDevicesOf(this.core.userId);
  }

  /** Readers refuse what one of the user's devices sealed, once it is removed. */
  isRemoved(ownDeviceId: string) {
    return this.core.deviceLists.own?.removedIds.includes(ownDeviceId) ?? false;
  }

  /**
   * Nothing shows from someone whose safety number has changed, until the user has answered that. The answer is about one
   * identity, so what was sealed under another stays hidden.
   */
  mayShow({ ownerId, senderDeviceId }: Pick<StateValue<unknown>, 'ownerId' | 'senderDeviceId'>) {
    if (ownerId === this.core.userId) return true;
    const person = this.core.identities.trustIn(ownerId);
    if (hasChanged(person)) return false;
    return person.former.length === 0 || (person.list !== undefined && wasEverOn(person.list, senderDeviceId));
  }

  /** Does ahead of time the work that sealing to these people needs. */
  warm(userIds: string[]) {
    const { clock, deviceLists, sealer, store } = this.core;
    return this.inTurn(async () => {
      const now = clock.now();
      if (now - this.keysFetchedAt.get() > KEYS_FRESH_FOR_MS) {
        await deviceLists.refresh(userIds);
        await store.transact((tx) => this.keysFetchedAt.set(tx, now));
      }
      await sealer.warm(userIds);
    });
  }

  /** Whether sealing again would give one of these devices a wrap. */
  async wouldReachAny(devices: { userId: string; deviceId: string }[]) {
    const { deviceLists, sealer } = this.core;
    const userIds = unique(devices.map(({ userId }) => userId));
    await deviceLists.refresh(userIds);
    await sealer.warm(userIds);
    return devices.some(({ userId, deviceId }) => sealer.reachableDevicesOf(userId).includes(deviceId));
  }
}
