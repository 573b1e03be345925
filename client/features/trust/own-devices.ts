import { mayUndoPhrase, phraseIdsOf } from '@eme/protocol/core/device-list/list';
import { devicesChangedEvent } from '@eme/protocol/core/devices';
import { parseOrRefuse } from '@eme/protocol/core/errors';
import {
  endSignInEndpoint,
  listDevicesEndpoint,
  renameDeviceEndpoint,
  type DevicesOverview,
  type SignIn,
} from '@eme/protocol/features/trust/api';
import { coalesce } from '../../core/concurrency';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { StoredValue } from '../../core/store/stored-value';

/** A row under Devices. `listed` is the device list's word, and the name and times are the server's. */
export interface OwnSignIn extends Pick<SignIn, 'id' | 'name' | 'createdAt'> {
  kind: 'listed' | 'waiting' | 'no-device';
  lastSeen: number | null;
}

export type Concern = 'takeover' | 'oldPassword' | 'newSignIn' | 'newPhrase';

const NOTHING: DevicesOverview = { items: [], approvals: [], waits: [], isPhraseNew: false, passwordChangedAt: 0 };

type Needs = 'userId' | 'deviceId' | 'api' | 'store' | 'sync' | 'clock' | 'settings' | 'deviceLists' | 'ownList';

/** The account's devices and other sign-ins: showing, naming and removing them. */
export class OwnDevices {
  readonly overview: StoredValue<DevicesOverview>;
  /** The sign-ins that the user has been shown. Null until this device has been approved. */
  readonly seenIds: StoredValue<string[] | null>;
  private readonly passwordChangedAt: StoredValue<number>;
  private readonly followers: (() => Promise<void>)[] = [];

  constructor(private readonly core: Pick<Core, Needs>) {
    this.overview = core.store.value('devices-overview', NOTHING);
    this.seenIds = core.store.value<string[] | null>('seen-sign-ins', null);
    this.passwordChangedAt = core.store.value('password-changed-at', 0);
    const feature = core.sync.addFeature('devices', () => this.fetch());
    core.sync.onEvent(devicesChangedEvent, ({ userId }) => {
      if (userId === core.userId) {
        feature.expectFetch(core.clock.now());
        void feature.retry();
      }
    });
  }

  /** Runs after each look at the server, for whatever this device owes in return. */
  onFetched(follow: () => Promise<void>) {
    this.followers.push(follow);
  }

  readonly fetch = coalesce(async () => {
    const { api, store, settings } = this.core;
    const overview = await api.call(listDevicesEndpoint, {});
    await store.transact((tx) => {
      if (JSON.stringify(overview) !== JSON.stringify(this.overview.get(tx))) this.overview.set(tx, overview);
      if (overview.passwordChangedAt > this.passwordChangedAt.get(tx))
        this.passwordChangedAt.set(tx, overview.passwordChangedAt);
    });
    if (this.seenIds.get() === null && settings.access === 'approved') await this.markSeen();
    for (const follow of this.followers) await follow();
  });

  refresh() {
    return attempt(() => this.core.ownList.catchUp().then(this.fetch));
  }

  /** This device first. A listed device is here even if the server leaves it out, so that none can be hidden. */
  all(): OwnSignIn[] {
    const { deviceLists, userId, deviceId } = this.core;
    const { items } = this.overview.get();
    const listedIds = deviceLists.deviceIdsOf(userId);
    const listed = listedIds.map((id): OwnSignIn => {
      const { name = null, createdAt = null, lastSeen = null } = items.find((item) => item.id === id) ?? {};
      return { id, name, createdAt, lastSeen, kind: 'listed' };
    });
    const others = items
      .filter(({ id }) => !listedIds.includes(id) && !deviceLists.own?.removedIds.includes(id))
      .map(({ status, ...item }): OwnSignIn => ({ ...item, kind: status === 'no-device' ? status : 'waiting' }));
    const rank = ({ id, lastSeen }: OwnSignIn) => (id === deviceId ? Infinity : (lastSeen ?? 0));
    return [...listed, ...others].sort((a, b) => rank(b) - rank(a));
  }

  /** Those that ask to be approved. A device from before the account had a list needs only to be updated. */
  waiting() {
    const { deviceLists, deviceId } = this.core;
    return this.all().filter(
      ({ id, kind }) => kind === 'waiting' && id !== deviceId && !deviceLists.own?.invitedIds.includes(id),
    );
  }

  unseen() {
    const { deviceId, deviceLists } = this.core;
    const seenIds = this.seenIds.get();
    const isOwnDoing = (id: string) => id === deviceId || deviceLists.own?.devices[id]?.addedBy === deviceId;
    return seenIds ? this.all().filter(({ id }) => !isOwnDoing(id) && !seenIds.includes(id)) : [];
  }

  /** A phrase has appeared that the user has not been shown. */
  get hasUnseenPhrase() {
    return phraseIdsOf(this.core.deviceLists.own).some((id) => this.seenIds.get()?.includes(id) === false);
  }

  /** The account's first phrase, if another device has just made it and this one can still undo that. */
  get undoablePhraseId() {
    const { deviceLists, deviceId } = this.core;
    const { own } = deviceLists;
    const [oldest] = phraseIdsOf(own);
    return own && oldest && this.overview.get().isPhraseNew && mayUndoPhrase(own, oldest, deviceId)
      ? oldest
      : undefined;
  }

  /** What about the account's safety most needs the user, if anything does. */
  get concern(): Concern | undefined {
    if (this.overview.get().waits.some(({ kind }) => kind !== 'phrase')) return 'takeover';
    if (this.hasOldPasswordBack) return 'oldPassword';
    if (this.waiting().length + this.unseen().length > 0) return 'newSignIn';
    return this.hasUnseenPhrase ? 'newPhrase' : undefined;
  }

  /** For what this device has added itself. */
  noteSeen(id: string) {
    return this.core.store.transact((tx) => this.seenIds.set(tx, [...(this.seenIds.get(tx) ?? []), id]));
  }

  markSeen() {
    return this.core.store.transact((tx) =>
      this.seenIds.set(tx, [...this.all().map(({ id }) => id), ...phraseIdsOf(this.core.deviceLists.own)]),
    );
  }

  /** A restore of the server has brought back a password that the user has since changed. */
  get hasOldPasswordBack() {
    return this.overview.get().passwordChangedAt < this.passwordChangedAt.get();
  }

  /** The devices and phrases that this one signed in, directly or through another. A stolen device may have added them. */
  addedBy(deviceId: string): string[] {
    const { own } = this.core.deviceLists;
    const found = new Set([deviceId]);
    const byAge = Object.entries(own?.devices ?? {}).sort(([, a], [, b]) => a.n - b.n);
    // The oldest phrase cannot be removed in this way once it has settled, and this device is known to be the user's.
    const spared = [phraseIdsOf(own)[0], this.core.deviceId].filter((id) => id !== this.undoablePhraseId);
    for (const [id, { addedBy }] of byAge) if (found.has(addedBy) && !spared.includes(id)) found.add(id);
    // The newest go first, so that the oldest phrase is the same one throughout.
    return [...found].slice(1).reverse();
  }

  rename(id: string, name: string) {
    return attempt(async () => {
      await this.core.api.call(renameDeviceEndpoint, parseOrRefuse(renameDeviceEndpoint.input, { id, name }));
      await this.fetch();
    });
  }

  /** Takes devices off the list, or ends sign-ins that are not on it. It resolves once the settings are sealed without them. */
  remove(...ids: string[]) {
    return attempt(async () => {
      const { api, ownList, deviceLists, settings } = this.core;
      await ownList.catchUp();
      // Once they are removed, nothing that they wrote is read.
      await settings.catchUp();
      for (const id of ids) {
        const { own } = deviceLists;
        if (own?.devices[id] || own?.invitedIds.includes(id)) await ownList.remove(id);
        else await api.call(endSignInEndpoint, { id });
      }
      await settings.flush();
      await this.fetch();
    });
  }

  /** Before this device is erased, so that nobody seals to it again. */
  async leaveList() {
    const { ownList, deviceLists, settings, deviceId } = this.core;
    await ownList.catchUp();
    if (!deviceLists.isListed) return false;
    await settings.flush();
    await ownList.remove(deviceId);
    return true;
  }
}
