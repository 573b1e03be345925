import { consentStatement } from '@eme/protocol/core/device-list/entry';
import { phraseIdsOf } from '@eme/protocol/core/device-list/list';
import { Refusal } from '@eme/protocol/core/errors';
import { DAY } from '@eme/protocol/core/time';
import { takeRecoveryWrapsEndpoint } from '@eme/protocol/features/trust/api';
import type { Core } from '../../core/core';
import { attempt, type Result } from '../../core/result';
import type { StoredValue } from '../../core/store/stored-value';
import type { OwnDevices } from './own-devices';
import { makePhrase, PHRASE_WORDS, phraseDevice } from './phrase';

/** How long the offer of a phrase stays away when the user puts it off. */
const REMIND_AFTER_MS = 7 * DAY;

export interface NewPhrase {
  words: string[];
  /** The two words to ask for, one from each half. They count from 1. */
  askedPositions: number[];
}

type Needs =
  'userId' | 'platform' | 'api' | 'store' | 'clock' | 'keys' | 'openingKeys' | 'settings' | 'deviceLists' | 'ownList';

/** The recovery phrase: making one, replacing it, and signing a new device in with it. No device stores its words. */
export class Recovery {
  /** The offer to make a phrase is not shown before this time. */
  readonly remindAt: StoredValue<number>;
  /** This device has just come from the phrase, and the user has not yet looked over the other devices. */
  readonly isReviewing: StoredValue<boolean>;
  private readonly backups: (() => Promise<Result<unknown>>)[] = [];

  constructor(
    private readonly core: Pick<Core, Needs>,
    private readonly devices: OwnDevices,
  ) {
    this.remindAt = core.store.value('phrase-reminder', 0);
    this.isReviewing = core.store.value('reviewing-recovery', false);
    devices.onFetched(() => this.removeOldIfDue());
  }

  /** A new phrase is confirmed only once this has sealed its part to it. */
  addBackup(bringUpToDate: () => Promise<Result<unknown>>) {
    this.backups.push(bringUpToDate);
  }

  get hasPhrase() {
    return this.core.deviceLists.recoveryDeviceId !== undefined;
  }

  /** An earlier phrase still works beside the newest. */
  get hasOldPhrase() {
    return phraseIdsOf(this.core.deviceLists.own).length > 1;
  }

  /** It means nothing until its words are given to `confirm`. */
  newPhrase(): NewPhrase {
    const { random } = this.core.platform;
    const half = PHRASE_WORDS / 2;
    const askedPositions = [...random(2)].map((byte, index) => 1 + index * half + (byte % half));
    return { words: makePhrase(random), askedPositions };
  }

  /** It is safe to repeat after a failure. */
  confirm(words: string[]) {
    return attempt(async () => {
      const { ownList, deviceLists, settings, userId } = this.core;
      const { deviceId, identityKey, recoveryKey, sign } = phraseDevice(userId, words.join(' '));
      await ownList.catchUp();
      const { own } = deviceLists;
      if (!own || settings.access !== 'approved') throw new Refusal('device_unapproved');
      const consent = sign(consentStatement(userId, own.identity, recoveryKey));
      await this.devices.noteSeen(deviceId);
      if (!own.devices[deviceId]) await ownList.append({ type: 'add', identityKey, recoveryKey }, { consent });
      await settings.catchUp();
      if (!settings.isSealedToAll) throw new Refusal('device_unapproved');
      await this.bringBackupsUpToDate();
      await this.devices.fetch();
    });
  }

  /** Ends an earlier phrase at once, which only its own words can do. */
  removeOld(typed: string) {
    return attempt(async () => {
      const { ownList, deviceLists, settings, userId } = this.core;
      const phrase = phraseDevice(userId, typed);
      await ownList.catchUp();
      if (!phraseIdsOf(deviceLists.own).slice(0, -1).includes(phrase.deviceId)) throw new Refusal('phrase_wrong');
      await ownList.remove(phrase.deviceId, phrase);
      await settings.flush();
      await this.devices.fetch();
    });
  }

  /** Removes every phrase, which is allowed only while `undoablePhraseId` is set. */
  undo() {
    return this.devices.remove(...phraseIdsOf(this.core.deviceLists.own).reverse());
  }

  /** Cancels a replacement: the oldest phrase stays, and the newer ones go. */
  keepOldest() {
    return this.devices.remove(...phraseIdsOf(this.core.deviceLists.own).slice(1));
  }

  /**
   * On a device that waits, or one whose approver has not passed the archive on.
   * With a full list it is refused with `too_many_devices`, unless one is given to remove.
   * If the server gives no settings, every contact would be taken on trust afresh, so that needs `withoutBackup`.
   */
  restore(typed: string, { replacedId, withoutBackup }: { replacedId?: string; withoutBackup?: boolean } = {}) {
    return attempt(async () => {
      const { platform, api, store, keys, openingKeys, ownList, deviceLists, settings, userId } = this.core;
      const phrase = phraseDevice(userId, typed);
      await ownList.catchUp();
      const { own } = deviceLists;
      if (!own?.devices[phrase.deviceId]) throw new Refusal('phrase_wrong');
      const wasApproved = settings.access === 'approved';
      if (!wasApproved) await store.transact((tx) => this.isReviewing.set(tx, true));
      if (replacedId) await ownList.remove(replacedId, phrase);
      const consent = keys.sign(consentStatement(userId, own.identity));
      if (!deviceLists.isListed)
        await ownList.append({ type: 'add', identityKey: keys.identityKey }, { signer: phrase, consent });
      const { senders } = await api.call(takeRecoveryWrapsEndpoint, { recoveryId: phrase.deviceId });
      await openingKeys.borrowFrom(await phrase.hold(platform.subtle), senders);
      await settings.catchUp();
      if (wasApproved) await this.bringBackupsUpToDate();
      if (settings.access === 'approved') return;
      if (!withoutBackup) throw new Refusal('no_backup');
      await settings.create();
    });
  }

  finishReview() {
    return attempt(async () => {
      await this.devices.markSeen();
      await this.core.store.transact((tx) => this.isReviewing.set(tx, false));
    });
  }

  remindLater() {
    const { store, clock } = this.core;
    return attempt(() => store.transact((tx) => this.remindAt.set(tx, clock.now() + REMIND_AFTER_MS)));
  }

  private async bringBackupsUpToDate() {
    for (const bringUpToDate of this.backups) {
      const result = await bringUpToDate();
      if (!result.ok) throw new Refusal(result.problem.code, result.problem);
    }
  }

  private async removeOldIfDue() {
    const { ownList, deviceLists, settings, clock } = this.core;
    const isDue = this.devices.overview
      .get()
      .waits.some(({ kind, dueAt }) => kind === 'phrase' && dueAt <= clock.now());
    if (!isDue || settings.access !== 'approved') return;
    // The oldest goes last, since the wait ends as soon as one phrase is left.
    for (const id of phraseIdsOf(deviceLists.own).slice(0, -1).reverse()) await ownList.remove(id);
  }
}
