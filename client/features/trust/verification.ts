import { unique } from '@eme/protocol/core/collections';
import { Refusal } from '@eme/protocol/core/errors';
import { safetyNumberOf } from '@eme/protocol/features/trust/codes';
import { z } from 'zod';
import type { Core } from '../../core/core';
import type { Sealing } from '../../core/keys/sealer';
import { attempt } from '../../core/result';
import { defineSettingFamily } from '../../core/setting-keys';

/** In the private settings: the devices that the user has verified this person with. */
const verifiedKeyOf = defineSettingFamily('verified/', z.array(z.string()), { narrower: 'set' });

/** `changed`: verified, and since then a device has appeared that the user has not approved. */
export type VerificationStatus = 'unverified' | 'verified' | 'changed';

export class Verification {
  private readonly toVerified = new WeakMap<Sealing, boolean>();

  constructor(private readonly core: Core) {
    core.sealer.addGate(({ userId, deviceId }, sealing) =>
      userId === core.userId
        ? !core.settings.isApproved(deviceId) && this.isToVerified(sealing)
        : this.awaitsApproval(userId, deviceId),
    );
    // A message may be waiting for an approval.
    core.settings.values.subscribe(
      () => core.outbox.items.all().some(({ reason }) => reason === 'no_reader') && core.outbox.wake(),
    );
  }

  awaitsApproval(userId: string, deviceId: string): boolean {
    return this.verifiedIdsOf(userId)?.includes(deviceId) === false;
  }

  statusOf(userId: string): VerificationStatus {
    if (!this.verifiedIdsOf(userId)) return 'unverified';
    return this.deviceIdsOf(userId).some((deviceId) => this.awaitsApproval(userId, deviceId)) ? 'changed' : 'verified';
  }

  /** With the devices that it covers, to hand to `markVerified`: what is marked must be what was compared. */
  safetyNumberWith(userId: string) {
    const sides = [userId, this.core.userId].map((id) => ({ userId: id, deviceIds: this.deviceIdsOf(id) }));
    return { digits: safetyNumberOf(sides), deviceIds: this.deviceIdsOf(userId) };
  }

  refresh(userId: string) {
    return attempt(() => this.core.pins.refresh([userId, this.core.userId]));
  }

  /** Null ends the verification. */
  markVerified(userId: string, deviceIds: string[] | null) {
    return attempt(async () => {
      if (this.core.settings.access !== 'approved') throw new Refusal('device_unapproved');
      await this.core.settings.set(
        verifiedKeyOf(userId),
        deviceIds && unique([...(this.verifiedIdsOf(userId) ?? []), ...deviceIds]),
      );
    });
  }

  private verifiedIdsOf(userId: string) {
    return this.core.settings.get(verifiedKeyOf(userId));
  }

  private deviceIdsOf(userId: string) {
    return this.core.pins.devicesOf(userId).map(([deviceId]) => deviceId);
  }

  private isToVerified(sealing: Sealing) {
    const isSo = this.toVerified.get(sealing) ?? sealing.userIds.some((userId) => this.verifiedIdsOf(userId));
    this.toVerified.set(sealing, isSo);
    return isSo;
  }
}
