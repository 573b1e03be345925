import type { DeviceList } from '@eme/protocol/core/device-list/list';
import { deviceIdOf } from '@eme/protocol/core/devices';
import type { EnvelopeHeader } from '@eme/protocol/core/envelope/header';
import { z } from 'zod';
import type { PrivateSettings } from '../private-settings';
import { defineSettingFamily } from '../setting-keys';
import { FROZEN_PINS, TAKES_VERSION_1 } from '../store/freeze-pins';
import type { LocalStore } from '../store/local-store';
import type { StoredValue } from '../store/stored-value';
import type { Table } from '../store/table';
import type { Transaction } from '../store/transaction';

/** Version 0.1.0 kept these in the private settings. Nothing writes them now. */
const approvedDeviceKeyOf = defineSettingFamily('device/', z.boolean());
export const verifiedDevicesKeyOf = defineSettingFamily('verified/', z.array(z.string()), { narrower: 'set' });

const founderOf = ({ entries, identity }: DeviceList) => deviceIdOf(entries[identity]?.signer ?? '');

/** Carries over what this device trusted in version 0.1.0, which had no device lists. */
export class Upgrade {
  /** By user id: the devices that were pinned at the upgrade. */
  private readonly pins: Table<string[]>;
  private readonly takesVersion1: StoredValue<boolean>;

  constructor(
    private readonly userId: string,
    store: LocalStore,
    private readonly settings: () => PrivateSettings,
  ) {
    this.pins = store.table(FROZEN_PINS.name, FROZEN_PINS.records);
    this.takesVersion1 = store.value(TAKES_VERSION_1, false);
  }

  /** The user's own devices that were approved, and not seen removed. */
  get approvedIds() {
    return (this.pins.get(this.userId) ?? []).filter((id) => this.settings().get(approvedDeviceKeyOf(id)));
  }

  /** Whether a first list comes from a device that was trusted before. Someone who was not known then passes. */
  vouchesFor(userId: string, list: DeviceList, tx?: Transaction) {
    return this.trustedIdsOf(userId, tx)?.includes(founderOf(list)) ?? userId !== this.userId;
  }

  /** Version 1 envelopes are taken only until the first full catch-up. `removed` means that it was not trusted then. */
  verdictOn({ senderId, senderKey, revision }: EnvelopeHeader, list: DeviceList | undefined, tx?: Transaction) {
    if (!this.takesVersion1.get(tx)) return 'unknown';
    const deviceId = deviceIdOf(senderKey.identityKey);
    // An unapproved device of the user's own could chat, but could write no sealed state.
    const isOwnMessage = senderId === this.userId && revision === undefined;
    const trustedIds = isOwnMessage ? this.pins.get(senderId, tx) : this.trustedIdsOf(senderId, tx);
    const isStrangersOwn =
      senderId !== this.userId && (!list || deviceId in list.devices || list.invitedIds.includes(deviceId));
    return (trustedIds?.includes(deviceId) ?? isStrangersOwn) ? 'trusted' : 'removed';
  }

  /** A stranger's first envelope pins its device, as it would have then. */
  noteSender(tx: Transaction, { senderId, senderKey }: EnvelopeHeader) {
    if (!this.pins.get(senderId, tx)) this.pins.put(tx, senderId, [deviceIdOf(senderKey.identityKey)]);
  }

  finish(tx: Transaction) {
    if (this.takesVersion1.get(tx)) this.takesVersion1.set(tx, false);
  }

  private trustedIdsOf(userId: string, tx?: Transaction) {
    const pinned = this.pins.get(userId, tx);
    if (userId === this.userId) return pinned && this.approvedIds;
    const verified = this.settings().get(verifiedDevicesKeyOf(userId), tx);
    return verified && pinned ? pinned.filter((id) => verified.includes(id)) : (verified ?? pinned);
  }
}
