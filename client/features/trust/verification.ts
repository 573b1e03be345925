import { isForked } from '@eme/protocol/core/device-list/list';
import { Refusal } from '@eme/protocol/core/errors';
import { safetyNumberOf } from '@eme/protocol/features/trust/codes';
import type { Core } from '../../core/core';
import { hasChanged } from '../../core/keys/who-may-read';
import { attempt } from '../../core/result';

/** `changed` means that they have a new identity, and nothing is sealed to it until the user has answered. */
export type VerificationStatus = 'unverified' | 'verified' | 'changed';

/** Safety numbers, and the user's answers about them. */
export class Verification {
  constructor(
    private readonly core: Pick<Core, 'userId' | 'store' | 'outbox' | 'settings' | 'deviceLists' | 'identities'>,
  ) {
    // The answer may have been given on another of the user's devices.
    core.settings.values.subscribe(
      () => core.outbox.items.all().some(({ reason }) => reason === 'identity_changed') && core.outbox.wake(),
    );
  }

  statusOf(userId: string): VerificationStatus {
    const person = this.core.identities.trustIn(userId);
    if (hasChanged(person)) return 'changed';
    return person.verified && !(person.list && isForked(person.list)) ? 'verified' : 'unverified';
  }

  /** The one to pass to `accept` or `markVerified`, so that what is answered for is what was on the screen. */
  identityOf(userId: string) {
    return this.core.deviceLists.identityOf(userId);
  }

  /** Undefined while either of the two has no device list. */
  safetyNumberWith(userId: string) {
    const [theirs, ours] = [this.identityOf(userId), this.identityOf(this.core.userId)];
    if (!theirs || !ours) return undefined;
    return safetyNumberOf([
      { userId, identity: theirs },
      { userId: this.core.userId, identity: ours },
    ]);
  }

  refresh(userId: string) {
    return attempt(() => this.core.deviceLists.refresh([userId, this.core.userId]));
  }

  /** Goes on with someone's new identity without comparing safety numbers. */
  accept(userId: string, identity: string) {
    return this.answer(userId, identity, false);
  }

  markVerified(userId: string, identity: string) {
    return this.answer(userId, identity, true);
  }

  endVerification(userId: string) {
    return attempt(() => this.core.store.transact((tx) => this.core.identities.setVerified(tx, userId, null)));
  }

  private answer(userId: string, identity: string, isVerified: boolean) {
    return attempt(async () => {
      const { settings, store, identities } = this.core;
      if (settings.access !== 'approved') throw new Refusal('device_unapproved');
      await store.transact((tx) => identities.accept(tx, userId, identity, { isVerified }));
    });
  }
}
