import { unique } from '@eme/protocol/core/collections';
import { Refusal } from '@eme/protocol/core/errors';
import { listDevicesEndpoint, removeDeviceEndpoint } from '@eme/protocol/features/trust/api';
import { approvalCodeOf } from '@eme/protocol/features/trust/codes';
import { approvalKeyOf, voucherFrom, voucherKeyOf } from '../../core/approvals';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import { consentKeyOf, type Relations } from '../people/relations';
import type { Handover } from './handover';

export class OwnDevices {
  constructor(
    private readonly core: Core,
    private readonly relations: Relations,
    private readonly history: Handover,
  ) {}

  /** As this device has pinned them. */
  otherIds(): string[] {
    const { pins, userId, deviceId } = this.core;
    return pins.devicesOf(userId).flatMap(([id]) => (id === deviceId ? [] : id));
  }

  /** Those that this device could approve. */
  waitingIds(): string[] {
    const { settings } = this.core;
    return settings.access === 'approved'
      ? this.otherIds().filter((id) => settings.get(approvalKeyOf(id)) === undefined)
      : [];
  }

  codeWith(deviceId: string) {
    return approvalCodeOf([this.core.deviceId, deviceId]);
  }

  list() {
    return attempt(async () => {
      const { api, pins, userId } = this.core;
      const [{ items }] = await Promise.all([api.call(listDevicesEndpoint, {}), pins.refresh([userId])]);
      return items.reverse();
    });
  }

  /** On an approved device: gives the other the settings, the blurb and mood, and the history. */
  approve(deviceId: string) {
    return attempt(async () => {
      const { settings, store, keys, userId } = this.core;
      if (settings.access !== 'approved') throw new Refusal('device_unapproved');
      const approvedIds = unique([...settings.idsOf(approvalKeyOf).filter((id) => settings.isApproved(id)), deviceId]);
      await store.transact((tx) => {
        settings.edit(tx, approvalKeyOf(deviceId), true);
        settings.edit(tx, voucherKeyOf(keys.deviceId), voucherFrom(keys, userId, approvedIds));
        this.history.begin(tx, deviceId);
      });
    });
  }

  /** On the new device: the user has seen the same code on that one. */
  confirmCode(deviceId: string) {
    return attempt(() => this.core.settings.trustDevice(deviceId));
  }

  remove(deviceId: string) {
    return attempt(() => this.retire([deviceId]));
  }

  /** For someone with no other device left. It removes the rest, and takes `friendIds`, which the user has confirmed, as their friends. */
  startOver(friendIds: string[]) {
    return attempt(async () => {
      const { settings, pins, userId } = this.core;
      await pins.refresh([userId]);
      await this.retire(this.otherIds());
      await this.core.store.transact((tx) => friendIds.forEach((id) => settings.edit(tx, consentKeyOf(id), true)));
      await settings.startOver();
    });
  }

  /** Whom the server lists as contacts, or as asked, for the user to confirm when starting over. */
  claimedFriendIds() {
    return this.relations.table.all().flatMap(({ userId, stance }) => (stance === 'open' ? userId : []));
  }

  private async retire(deviceIds: string[]) {
    const { api, settings, pins, userId } = this.core;
    for (const id of deviceIds) {
      await api.call(removeDeviceEndpoint, { id });
      // So that it gets nothing more, even from a server that goes on listing it.
      await settings.set(approvalKeyOf(id), false);
    }
    await pins.refresh([userId]);
  }
}
