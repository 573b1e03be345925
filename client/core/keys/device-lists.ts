import { chunk, unique } from '@eme/protocol/core/collections';
import { entryHashOf, MAX_BRANCHES, type ListEntry } from '@eme/protocol/core/device-list/entry';
import {
  entriesInOrder,
  extendList,
  identityClaimedBy,
  phraseIdsOf,
  type DeviceList,
} from '@eme/protocol/core/device-list/list';
import { extendListEndpoint, lookUpDevicesEndpoint, USERS_PER_LOOKUP, type Roster } from '@eme/protocol/core/devices';
import type { Api } from '../net/api';
import type { Platform } from '../platform';
import type { LocalStore } from '../store/local-store';
import type { Table } from '../store/table';
import type { Transaction } from '../store/transaction';
import { ifStillAllowed } from '../sync/restore';
import type { CheckedKey, DayKeys } from './day-keys';

/** People whose signatures are checked side by side, between chances for the screen to draw. */
const PEOPLE_PER_STEP = 128;

/** Who named a head of the list with this identity. With neither device, the user's own settings did. */
interface Namer {
  identity?: string;
  /** One of that person's devices. */
  deviceId?: string;
  /** One of the user's devices, which passed it on. */
  passedBy?: string;
  /** No lookup has begun since it was named, so the server has not had its chance to show the entry. */
  isUnasked?: boolean;
}

type AwaitedHead = Namer & { head: string };

interface KnownLists {
  /** Missing for someone whose app has not made a list yet. */
  current?: DeviceList;
  /** Of their earlier identities. They are kept, so that a server that brings one back cannot undo its removals. */
  former: DeviceList[];
  /** Heads that the server had not shown. */
  awaited?: AwaitedHead[];
}

export type SignerStatus = 'listed' | 'removed' | 'unknown';
type Listener<Rest extends unknown[] = []> = (tx: Transaction, userId: string, ...rest: Rest) => void | Promise<void>;

interface Parts {
  platform: Platform;
  api: Api;
  store: LocalStore;
  dayKeys: DayKeys;
  userId: string;
  deviceId: string;
}

interface CheckedPerson {
  userId: string;
  entries: ListEntry[];
  /** The list that `entries` were checked against, and what came of it. */
  known?: DeviceList;
  list?: DeviceList;
  keys: CheckedKey[];
}

const listsOf = (known?: KnownLists) => (known?.current ? [known.current, ...known.former] : []);

const hasEntry = (known: KnownLists | undefined, hash: string) => listsOf(known).some(({ entries }) => entries[hash]);

/** Everyone's signed device lists, as far as this device has seen them. A list only ever grows. */
export class DeviceLists {
  readonly table: Table<KnownLists>;
  /** Heads of people who have never been looked up. They have no row in `table` until then. */
  private readonly earlyHeads: Table<AwaitedHead[]>;
  private readonly contestListeners: Listener[] = [];
  private readonly changeListeners: Listener<[before: DeviceList | undefined, after: DeviceList]>[] = [];
  /** Numbers the lookups, so that a slow reply cannot put an older identity over a newer one. */
  private lookups = 0;
  private readonly lastLookupOf = new Map<string, number>();

  constructor(private readonly parts: Parts) {
    this.table = parts.store.table('device-lists', 32);
    this.earlyHeads = parts.store.table('early-heads');
  }

  listOf(userId: string, tx?: Transaction) {
    return this.table.get(userId, tx)?.current;
  }

  get own() {
    return this.listOf(this.parts.userId);
  }

  /** This device is on its account's list. */
  get isListed() {
    return this.own?.devices[this.parts.deviceId] !== undefined;
  }

  /** This device began the account's list. */
  get isFounder() {
    return this.own?.devices[this.parts.deviceId]?.n === 0;
  }

  /** The id of the account's newest recovery phrase. */
  get recoveryDeviceId() {
    return phraseIdsOf(this.own).at(-1);
  }

  /** This device was signed in with a recovery phrase, so its first settings may have been an old copy. */
  get wasRecovered() {
    const { own } = this;
    const addedBy = own?.devices[this.parts.deviceId]?.addedBy;
    return addedBy !== undefined && own?.devices[addedBy]?.recoveryKey !== undefined;
  }

  identityOf(userId: string, tx?: Transaction) {
    return this.listOf(userId, tx)?.identity;
  }

  /** The listed ones, without recovery phrases. */
  deviceIdsOf(userId: string, tx?: Transaction) {
    return Object.entries(this.listOf(userId, tx)?.devices ?? {}).flatMap(([id, { recoveryKey }]) =>
      recoveryKey ? [] : id,
    );
  }

  /** Every device of an earlier identity counts as removed. */
  signerStatus(userId: string, identity: string, deviceId: string, tx?: Transaction): SignerStatus {
    const known = this.table.get(userId, tx);
    const list = listsOf(known).find((each) => each.identity === identity);
    if (list?.devices[deviceId]) return list === known?.current ? 'listed' : 'removed';
    return list?.removedIds.includes(deviceId) ? 'removed' : 'unknown';
  }

  /** The identity that has this device listed, which need not be the one that the server shows now. */
  identityListing(userId: string, deviceId: string, tx?: Transaction) {
    return listsOf(this.table.get(userId, tx)).find(({ devices }) => devices[deviceId])?.identity;
  }

  /** What this device holds of the list that these entries claim to be from. */
  knownListFor(userId: string, entries: ListEntry[], tx?: Transaction) {
    const identity = identityClaimedBy(entries);
    return listsOf(this.table.get(userId, tx)).find((list) => list.identity === identity);
  }

  /** The heads that have been named and not shown, of any of their identities. */
  awaitedOf(userId: string, tx?: Transaction) {
    const known = this.table.get(userId, tx);
    const awaited = known ? known.awaited : this.earlyHeads.get(userId, tx);
    return awaited?.filter(({ head }) => !hasEntry(known, head)) ?? [];
  }

  /** Whether entries have been named that the server has not shown. Those may be removals. See `PersonTrust`. */
  missingOf(userId: string, tx?: Transaction) {
    const missing = this.awaitedOf(userId, tx).filter(({ identity }) => identity === this.identityOf(userId, tx));
    const vouched = missing.filter((namer) => this.stillCounts(userId, namer, tx)).map(({ head }) => head);
    // The user sees the removal of their own devices, and has no warning about themselves to answer.
    if (userId !== this.parts.userId && missing.some(({ head }) => !vouched.includes(head))) return 'contested';
    return vouched.length > 0 ? 'awaited' : undefined;
  }

  /** Call with the heads in each envelope that has opened. */
  noteHeads(tx: Transaction, userId: string, namer: Namer, heads: string[]) {
    const known = this.table.get(userId, tx);
    const awaited = this.awaitedOf(userId, tx);
    const isSame = ({ deviceId, passedBy }: Namer) => deviceId === namer.deviceId && passedBy === namer.passedBy;
    const own = awaited.filter(isSame);
    const added = heads.filter((head) => !hasEntry(known, head) && !own.some((each) => each.head === head));
    if (added.length === 0) return;
    // The oldest are kept, so that later ones cannot push them out.
    const kept = [...own, ...added.map((head) => ({ ...namer, head }))].slice(0, MAX_BRANCHES);
    const all = [...awaited.filter((each) => !isSame(each)), ...kept];
    if (known) this.table.patch(tx, userId, { awaited: all });
    else this.earlyHeads.put(tx, userId, all);
  }

  /** The user has answered for the list as it is. What a listed device has named is still waited for. */
  stopAwaiting(tx: Transaction, userId: string) {
    const stays = (namer: Namer) =>
      namer.identity !== this.identityOf(userId, tx) || this.stillCounts(userId, namer, tx);
    this.table.patch(tx, userId, { awaited: this.awaitedOf(userId, tx).filter(stays) });
  }

  /** Runs in the transaction that stores a list's first sight or a change to it. */
  onChanged(listener: (typeof this.changeListeners)[number]) {
    this.changeListeners.push(listener);
  }

  /** Runs when a lookup has come back without an entry that only the user's settings name. */
  onContested(listener: Listener) {
    this.contestListeners.push(listener);
  }

  onDeviceAdded(listener: Listener<[deviceId: string]>) {
    this.onChanged(async (tx, userId, before, after) => {
      if (before?.identity !== after.identity) return;
      for (const id of Object.keys(after.devices)) if (!before.devices[id]) await listener(tx, userId, id);
    });
  }

  /** Looks up only those who have never been seen, and those whose lists are known to have moved on. */
  ensure(userIds: string[]) {
    return this.refresh(userIds.filter((userId) => !this.table.get(userId) || this.missingOf(userId)));
  }

  async refresh(userIds: string[]) {
    for (const some of chunk(unique(userIds), USERS_PER_LOOKUP)) {
      const lookup = ++this.lookups;
      const asked = some.flatMap((userId) => this.unaskedOf(userId).map(({ head }) => ({ userId, head })));
      const roster = await this.parts.api.call(lookUpDevicesEndpoint, { userIds: some });
      await this.learn(Object.fromEntries(some.map((id) => [id, roster[id] ?? { devices: [], entries: [] }])), lookup);
      if (asked.length > 0) await this.noteAsked(asked);
    }
  }

  /** Takes the entries and the day keys that prove themselves, and gives back to the server what it has lost. */
  async learn(roster: Roster, lookup = ++this.lookups) {
    const { store, dayKeys } = this.parts;
    const checked: CheckedPerson[] = [];
    for (const some of chunk(Object.entries(roster), PEOPLE_PER_STEP)) {
      const step = some.map(async ([userId, { entries, devices }]) => {
        const known = this.knownListFor(userId, entries);
        const [list, keys] = await Promise.all([this.extend(userId, known, entries), dayKeys.check(userId, devices)]);
        return { userId, entries, known, list, keys };
      });
      checked.push(...(await Promise.all(step)));
    }
    await store.transact(async (tx) => {
      for (const { userId, entries, known, list, keys } of checked) {
        const isNewest = lookup >= (this.lastLookupOf.get(userId) ?? 0);
        const knownNow = this.knownListFor(userId, entries, tx);
        if (isNewest) this.lastLookupOf.set(userId, lookup);
        if (isNewest) dayKeys.record(tx, userId, keys);
        if (isNewest || knownNow === this.listOf(userId, tx))
          await this.put(tx, userId, knownNow === known ? list : await this.extend(userId, knownNow, entries));
      }
    });
    for (const { userId, entries } of checked) await this.putBack(userId, entries);
  }

  /** For entries of the account's own that the server has just accepted. */
  adoptOwn(entries: ListEntry[]) {
    const { store, userId } = this.parts;
    return store.transact(async (tx) => {
      const known = identityClaimedBy(entries) ? this.knownListFor(userId, entries, tx) : this.listOf(userId, tx);
      this.lastLookupOf.set(userId, ++this.lookups);
      await this.put(tx, userId, await this.extend(userId, known, entries));
    });
  }

  private unaskedOf(userId: string, tx?: Transaction) {
    return this.awaitedOf(userId, tx).filter(({ isUnasked }) => isUnasked);
  }

  private noteAsked(asked: { userId: string; head: string }[]) {
    return this.parts.store.transact(async (tx) => {
      for (const { userId, head } of asked) {
        if (!this.unaskedOf(userId, tx).some((each) => each.head === head)) continue;
        const wasContested = this.missingOf(userId, tx) === 'contested';
        const awaited = this.awaitedOf(userId, tx).map((each) =>
          each.head === head ? { ...each, isUnasked: undefined } : each,
        );
        this.table.patch(tx, userId, { awaited });
        if (wasContested || this.missingOf(userId, tx) !== 'contested') continue;
        for (const listener of this.contestListeners) await listener(tx, userId);
      }
    });
  }

  private stillCounts(userId: string, { deviceId, passedBy, isUnasked }: Namer, tx?: Transaction) {
    if (isUnasked) return true;
    const isListed = (ownerId: string, id?: string) => !id || this.listOf(ownerId, tx)?.devices[id] !== undefined;
    return Boolean(deviceId ?? passedBy) && isListed(userId, deviceId) && isListed(this.parts.userId, passedBy);
  }

  private extend(userId: string, known: DeviceList | undefined, entries: ListEntry[]) {
    return extendList(this.parts.platform.subtle, userId, known, entries);
  }

  private async put(tx: Transaction, userId: string, list: DeviceList | undefined) {
    const known = this.table.get(userId, tx) ?? this.addRow(tx, userId);
    if (!list || list === known.current) return;
    const former = listsOf(known).filter(({ identity }) => identity !== list.identity);
    this.table.put(tx, userId, { ...known, current: list, former });
    for (const listener of this.changeListeners) await listener(tx, userId, known.current, list);
  }

  private addRow(tx: Transaction, userId: string) {
    const awaited = this.earlyHeads.get(userId, tx);
    if (awaited) this.earlyHeads.remove(tx, userId);
    const row: KnownLists = { former: [], awaited };
    this.table.put(tx, userId, row);
    return row;
  }

  private async putBack(userId: string, onServer: ListEntry[]) {
    const list = this.listOf(userId);
    const held = new Set(onServer.map(entryHashOf));
    if (!list || list.heads.every((head) => held.has(head))) return;
    // Only its owner can give a server a whole list.
    if (held.size === 0 ? userId !== this.parts.userId : !held.has(list.identity)) return;
    const entries = entriesInOrder(list);
    await ifStillAllowed(this.parts.api.call(extendListEndpoint, { userId, entries, wereLost: true }));
  }
}
