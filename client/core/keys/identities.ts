import { isForked, type DeviceList } from '@eme/protocol/core/device-list/list';
import { idSchema } from '@eme/protocol/core/ids';
import { z } from 'zod';
import { Signal } from '../concurrency';
import type { Lifetime } from '../lifetime';
import type { PrivateSettings } from '../private-settings';
import { defineSettingFamily } from '../setting-keys';
import type { Transaction } from '../store/transaction';
import type { DeviceLists } from './device-lists';
import { verifiedDevicesKeyOf, type Upgrade } from './upgrade';
import { hasChanged, verdictOn, wasEverOn, type PersonTrust } from './who-may-read';

// They are in the private settings, so that a new device does not take everyone on trust afresh.
const acceptedKeyOf = defineSettingFamily('identity/', z.object({ identity: idSchema, isAnswer: z.boolean() }));
const verifiedKeyOf = defineSettingFamily('verified-identity/', idSchema, { narrower: 'set' });
/** Someone's heads at the last removal that was seen, so that the user's other devices cannot be shown a list from before it. */
const removalKeyOf = defineSettingFamily('removal/', z.object({ identity: idSchema, heads: z.array(idSchema) }));

/** Stands for whoever someone was before device lists, when their first list does not come from that person. */
export const EARLIER_IDENTITY = '0'.repeat(32);

type ChangeListener = (tx: Transaction, userId: string, cause: 'new-identity' | 'fork') => void | Promise<void>;

interface Parts {
  userId: string;
  deviceId: string;
  deviceLists: DeviceLists;
  upgrade: Upgrade;
  lifetime: Lifetime;
  /** The settings are sealed with the help of this class, so they are made after it. */
  settings: () => PrivateSettings;
}

/** Who the user takes each person to be, and when that no longer matches the person's device list. */
export class Identities {
  /** In the transaction that stores the user's answer to a changed safety number, given on any of their devices. */
  readonly accepted = new Signal<[tx: Transaction, userId: string]>();
  private readonly listeners: ChangeListener[] = [];

  constructor(private readonly parts: Parts) {
    parts.deviceLists.onChanged((tx, userId, before, after) => this.review(tx, userId, before, after));
    parts.deviceLists.onContested((tx, userId) => this.announce(tx, userId, 'fork'));
  }

  /** Runs in the transaction that finds that someone's safety number has changed. */
  onChanged(listener: ChangeListener) {
    this.listeners.push(listener);
  }

  trustIn(userId: string, tx?: Transaction): PersonTrust {
    const { deviceLists, deviceId } = this.parts;
    const settings = this.parts.settings();
    const known = deviceLists.table.get(userId, tx);
    const wasVerified = settings.get(verifiedDevicesKeyOf(userId), tx) && EARLIER_IDENTITY;
    const isSelf = userId === this.parts.userId;
    // The user is never asked about their own identity, so only one that this device has joined can be theirs.
    const counts = (list: DeviceList) => !isSelf || deviceId in list.devices || wasEverOn(list, deviceId);
    return {
      isSelf,
      list: known?.current && counts(known.current) ? known.current : undefined,
      former: known?.former.filter(counts) ?? [],
      missing: deviceLists.missingOf(userId, tx),
      accepted: settings.get(acceptedKeyOf(userId), tx),
      verified: settings.get(verifiedKeyOf(userId), tx) ?? wasVerified,
    };
  }

  hasChanged(userId: string, tx?: Transaction) {
    return hasChanged(this.trustIn(userId, tx));
  }

  /** Their identity, unless it has changed and the user has not answered. */
  acceptedOf(userId: string) {
    return this.hasChanged(userId) ? undefined : this.parts.deviceLists.identityOf(userId);
  }

  /** Whether this device of theirs may be sealed to. See `verdictOn` for `named`. */
  isTrusted(userId: string, deviceId: string, named?: string | null) {
    return verdictOn(deviceId, this.trustIn(userId), named) === 'trusted';
  }

  /** The user's answer: this identity is that person. It ends the verification of any other. */
  accept(tx: Transaction, userId: string, identity: string, { isVerified }: { isVerified: boolean }) {
    this.parts.settings().edit(tx, acceptedKeyOf(userId), { identity, isAnswer: true });
    if (this.parts.deviceLists.missingOf(userId, tx) === 'contested') {
      this.parts.deviceLists.stopAwaiting(tx, userId);
      this.parts.settings().edit(tx, removalKeyOf(userId), null);
    }
    this.setVerified(tx, userId, isVerified ? identity : null);
    this.accepted.emit(tx, userId);
  }

  setVerified(tx: Transaction, userId: string, identity: string | null) {
    const settings = this.parts.settings();
    settings.edit(tx, verifiedKeyOf(userId), identity);
    if (settings.get(verifiedDevicesKeyOf(userId), tx)) settings.edit(tx, verifiedDevicesKeyOf(userId), null);
  }

  /** Call when the device first has the settings. Until then it had nothing to compare the lists with. */
  async reviewAll(tx: Transaction) {
    for (const [userId, { current }] of this.parts.deviceLists.table.entries(tx))
      if (current) await this.review(tx, userId, undefined, current);
  }

  /** Call with the names of the settings that a merge has changed. */
  reviewMerged(tx: Transaction, names: string[]) {
    const userIdsIn = ({ prefix }: { prefix: string }) =>
      names.flatMap((name) => (name.startsWith(prefix) ? name.slice(prefix.length) : []));
    for (const userId of userIdsIn(acceptedKeyOf))
      if (this.parts.settings().get(acceptedKeyOf(userId), tx)?.isAnswer) this.accepted.emit(tx, userId);
    for (const userId of userIdsIn(removalKeyOf)) {
      // An empty setting is the user's answer, and someone with no list here is compared when it comes.
      const list = this.parts.settings().get(removalKeyOf(userId), tx) && this.parts.deviceLists.listOf(userId, tx);
      if (list) this.compareRemovals(tx, userId, list);
    }
  }

  /** Gives a restored server the removals that the settings name. Otherwise another device would find them withheld. */
  putBackRemovals() {
    const { deviceLists, settings } = this.parts;
    const userIds = settings().idsOf(removalKeyOf);
    return deviceLists.refresh(userIds.filter((userId) => deviceLists.listOf(userId)));
  }

  private async review(tx: Transaction, userId: string, before: DeviceList | undefined, after: DeviceList) {
    if (userId === this.parts.userId || this.parts.settings().accessIn(tx) !== 'approved') return;
    const isExpected = before ? before.identity === after.identity : this.takeOnTrust(tx, userId, after);
    const { deviceLists } = this.parts;
    if (before?.identity !== after.identity || after.removedIds.length > before.removedIds.length)
      this.compareRemovals(tx, userId, after);
    const hasJustForked = isForked(after) && !(before && isForked(before));
    if (isExpected && !hasJustForked && deviceLists.missingOf(userId, tx) !== 'contested') return;
    await this.announce(tx, userId, isExpected ? 'fork' : 'new-identity');
  }

  private async announce(...change: Parameters<ChangeListener>) {
    for (const listener of this.listeners) await listener(...change);
  }

  /** Whichever of the list and the settings lacks the other's last removal is brought up to it. */
  private compareRemovals(tx: Transaction, userId: string, { identity, heads, entries }: DeviceList) {
    const { deviceLists, lifetime } = this.parts;
    const settings = this.parts.settings();
    const seen = settings.get(removalKeyOf(userId), tx);
    const seenHeads = seen?.identity === identity ? seen.heads : [];
    if (seenHeads.some((head) => !entries[head])) {
      deviceLists.noteHeads(tx, userId, { identity, isUnasked: true }, seenHeads);
      return tx.afterCommit(() => lifetime.background(deviceLists.ensure([userId])));
    }
    const named = new Set(seenHeads);
    for (const hash of named) for (const earlier of entries[hash]?.previous ?? []) named.add(earlier);
    const isNews = Object.entries(entries).some(([hash, { change }]) => change.type === 'remove' && !named.has(hash));
    if (isNews && !this.hasChanged(userId, tx)) settings.edit(tx, removalKeyOf(userId), { identity, heads });
  }

  /** For the first list that this device sees of someone. False if the user knew them as somebody else. */
  private takeOnTrust(tx: Transaction, userId: string, list: DeviceList) {
    const settings = this.parts.settings();
    const accepted = settings.get(acceptedKeyOf(userId), tx);
    if (accepted?.isAnswer) return accepted.identity === list.identity;
    if (!this.parts.upgrade.vouchesFor(userId, list, tx)) {
      settings.edit(tx, acceptedKeyOf(userId), { identity: EARLIER_IDENTITY, isAnswer: false });
      return false;
    }
    if (accepted) return accepted.identity === list.identity;
    settings.edit(tx, acceptedKeyOf(userId), { identity: list.identity, isAnswer: false });
    if (settings.get(verifiedDevicesKeyOf(userId), tx)) this.setVerified(tx, userId, list.identity);
    return true;
  }
}
