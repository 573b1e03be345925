import { fromBase64 } from '../bytes';
import { unique } from '../collections';
import { deviceIdOf, isSignedBy } from '../devices';
import { kemKeyIdOf } from '../kem';
import {
  consentStatement,
  entryHashOf,
  entryStatement,
  MAX_BRANCHES,
  MAX_LIST_ENTRIES,
  type ListChange,
  type ListEntry,
  type UnsignedEntry,
} from './entry';

export interface ListedDevice {
  identityKey: string;
  /** The id of the device that signed it in. */
  addedBy: string;
  /** The number of the entry that added it. */
  n: number;
  /** Set for a recovery phrase. */
  recoveryKey?: { publicKey: string; kemKeyId: string };
}

/** What the entries add up to. */
interface ListState {
  /** By device id. */
  devices: Record<string, ListedDevice>;
  removedIds: string[];
  invitedIds: string[];
  /** Sealed values that stay valid if `deviceId` sealed them, on the word of the device that removed it. */
  kept: { digest: string; deviceId: string; signerId: string }[];
}

/** An account's devices, from entries that have all been checked. */
export interface DeviceList extends ListState {
  identity: string;
  /** By hash. */
  entries: Record<string, ListEntry>;
  /** The hashes of the entries that nothing follows. More than one is a fork. */
  heads: string[];
}

export const isForked = (list: DeviceList) => list.heads.length > 1;

/** The ids of its recovery phrases, oldest first. There are two while one replaces another. */
export const phraseIdsOf = (list?: DeviceList) =>
  Object.entries(list?.devices ?? {})
    .filter(([, { recoveryKey }]) => recoveryKey)
    .sort(([idOfA, a], [idOfB, b]) => a.n - b.n || (idOfA < idOfB ? -1 : 1))
    .map(([id]) => id);

/**
 * A stolen device may make an account's first phrase. So while that phrase is new, another device that was
 * there before it can remove it without the wait.
 */
export function mayUndoPhrase({ devices }: DeviceList, phraseId: string, deviceId: string) {
  const [phrase, device] = [devices[phraseId], devices[deviceId]];
  return phrase !== undefined && device !== undefined && device.n < phrase.n && phrase.addedBy !== deviceId;
}

export const entriesInOrder = (list: DeviceList) => Object.values(list.entries).sort((a, b) => a.n - b.n);

/** The identity that these entries claim. Nothing is checked. */
export function identityClaimedBy(entries: ListEntry[]) {
  const first = entries.find(({ n }) => n === 0);
  return first && entryHashOf(first);
}

/** The entry that makes this change next, for `signer` to sign. */
export const nextEntry = (userId: string, list: DeviceList | undefined, change: ListChange, signer: string) => {
  const previous = list?.heads.slice(0, MAX_BRANCHES) ?? [];
  const n = Math.max(-1, ...previous.map((hash) => list?.entries[hash]?.n ?? 0)) + 1;
  return { userId, n, previous, change, signer } satisfies UnsignedEntry;
};

/**
 * Where branches meet, a device must be on all of them, and a removal on any of them holds. A recovery phrase stays
 * if the device that added it does, since its owner may have nothing else and would not know that it had stopped working.
 */
function joined([first, ...others]: [ListState, ...ListState[]]): ListState {
  if (others.length === 0) return first;
  const all = [first, ...others];
  const removedIds = unique(all.flatMap((each) => each.removedIds));
  const isOnAll = (id: string) => all.every((each) => id in each.devices);
  const stays = ([id, { recoveryKey, addedBy }]: [string, ListedDevice]) =>
    isOnAll(id) || (recoveryKey !== undefined && isOnAll(addedBy) && !removedIds.includes(id));
  return {
    devices: Object.fromEntries(all.flatMap(({ devices }) => Object.entries(devices)).filter(stays)),
    removedIds,
    invitedIds: first.invitedIds.filter((id) => others.every(({ invitedIds }) => invitedIds.includes(id))),
    // A device that another branch has removed cannot vouch for anything.
    kept: unique(all.flatMap(({ kept }) => kept)).filter((value) =>
      all.every(({ kept, devices }) => kept.includes(value) || value.signerId in devices),
    ),
  };
}

/** The state after an entry, or undefined if its signer may not make that change. */
function applied(before: ListState | undefined, { change, signer, n }: ListEntry): ListState | undefined {
  const signerId = deviceIdOf(signer);
  if (!before) {
    if (change.type !== 'start') return undefined;
    const devices = { [signerId]: { identityKey: signer, addedBy: signerId, n } };
    const invitedIds = change.invitedIds.filter((id) => id !== signerId);
    return { devices, removedIds: [], invitedIds, kept: [] };
  }
  const isListed = signerId in before.devices;
  if (change.type === 'merge') return isListed ? before : undefined;
  if (change.type === 'start') return undefined;

  const id = change.type === 'add' ? deviceIdOf(change.identityKey) : change.deviceId;
  const invitedIds = before.invitedIds.filter((each) => each !== id);
  if (change.type === 'remove') {
    if (!isListed || before.removedIds.includes(id)) return undefined;
    const { [id]: _removed, ...devices } = before.devices;
    const kept = [...before.kept, ...change.keptDigests.map((digest) => ({ digest, deviceId: id, signerId }))];
    return { devices, removedIds: [...before.removedIds, id], invitedIds, kept };
  }
  const takesInvitation = id === signerId && before.invitedIds.includes(id) && !change.recoveryKey;
  if (!(isListed || takesInvitation) || id in before.devices || before.removedIds.includes(id)) return undefined;
  const key = change.recoveryKey;
  const recoveryKey = key && { publicKey: key.publicKey, kemKeyId: kemKeyIdOf(fromBase64(key.kemKey)) };
  const added = { identityKey: change.identityKey, addedBy: signerId, n, recoveryKey };
  return { ...before, devices: { ...before.devices, [id]: added }, invitedIds };
}

async function isProperlySigned(subtle: SubtleCrypto, identity: string, entry: ListEntry) {
  const { userId, change, signer, signature, consent } = entry;
  if (!(await isSignedBy(subtle, signer, signature, entryStatement(entry)))) return false;
  if (change.type !== 'add' || change.identityKey === signer) return true;
  const statement = consentStatement(userId, identity, change.recoveryKey);
  return consent !== undefined && isSignedBy(subtle, change.identityKey, consent, statement);
}

/**
 * Adds to a list those offered entries that prove themselves. It never drops a known entry, so a
 * list cannot be shortened, and it gives `known` itself when there is nothing new.
 */
export async function extendList(
  subtle: SubtleCrypto,
  userId: string,
  known: DeviceList | undefined,
  offered: ListEntry[],
): Promise<DeviceList | undefined> {
  const identity = known?.identity ?? identityClaimedBy(offered);
  const fresh = new Map(offered.map((entry) => [entryHashOf(entry), entry]));
  for (const [hash, entry] of fresh) if (known?.entries[hash] || entry.userId !== userId) fresh.delete(hash);
  if (!identity || fresh.size === 0) return known;

  const all = new Map([...Object.entries(known?.entries ?? {}), ...fresh].sort(([, a], [, b]) => a.n - b.n));
  const states = new Map<string, ListState>();
  // A removed device can still sign a branch from before its removal. Whoever has seen the removal ignores that.
  const disowned = new Set<string>();
  for (const [hash, entry] of all) {
    const { previous, n } = entry;
    const parents = previous.flatMap((each) => states.get(each) ?? []);
    const isInPlace =
      parents.length === previous.length &&
      n === Math.max(-1, ...previous.map((each) => all.get(each)?.n ?? 0)) + 1 &&
      (n > 0 || hash === identity);
    const state = isInPlace && applied(n > 0 ? joined(parents as [ListState]) : undefined, entry);
    if (!state || (fresh.has(hash) && !(await isProperlySigned(subtle, identity, entry)))) continue;
    states.set(hash, state);
    const signerId = deviceIdOf(entry.signer);
    const isByRemoved = fresh.has(hash) && known?.removedIds.includes(signerId);
    const isTainted = (each: string) => disowned.has(each);
    const bringsBack = known?.devices[signerId] && !previous.every(isTainted);
    if (isByRemoved || (previous.some(isTainted) && !bringsBack)) disowned.add(hash);
  }

  // A merge by a device that is still listed brings in both of its branches.
  const kept = new Set([...states.keys()].filter((hash) => !disowned.has(hash)));
  for (const hash of kept) for (const parent of all.get(hash)?.previous ?? []) kept.add(parent);
  if (kept.size === Object.keys(known?.entries ?? {}).length || kept.size > MAX_LIST_ENTRIES) return known;

  const entries = Object.fromEntries([...all].filter(([hash]) => kept.has(hash)));
  const followed = new Set(Object.values(entries).flatMap(({ previous }) => previous));
  const heads = [...kept].filter((hash) => !followed.has(hash)).sort();
  return { ...joined(heads.map((hash) => states.get(hash)) as [ListState]), identity, entries, heads };
}
