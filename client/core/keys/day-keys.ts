import { deviceIdOf, isDayKeyOf, type DeviceStatus, type Roster, type SignedDayKey } from '@eme/protocol/core/devices';
import type { ServerClock } from '../clock';
import type { Platform } from '../platform';
import type { LocalStore } from '../store/local-store';
import type { StoredValue } from '../store/stored-value';
import type { Table } from '../store/table';
import type { Transaction } from '../store/transaction';
import { isLongReplaced, isSameKey, NO_DAY_KEY, withCheckedKey, type KnownDayKey } from './known-day-key';

export interface CheckedKey {
  key: SignedDayKey;
  status: DeviceStatus;
  isGenuine: boolean;
}

interface Parts {
  platform: Platform;
  store: LocalStore;
  clock: ServerClock;
  syncedUntil: StoredValue<number>;
}

/** The newest day key of every device that this one has met. */
export class DayKeys {
  /** By user id, and then by device id. */
  readonly table: Table<Record<string, KnownDayKey>>;

  constructor(private readonly parts: Parts) {
    this.table = parts.store.table('pins', 32);
  }

  /** Someone's signed-in devices by the server's word, whether or not they are listed. An envelope must mention each. */
  signedInOf(userId: string): [deviceId: string, known: KnownDayKey][] {
    return Object.entries(this.table.get(userId) ?? {}).filter(([, { status }]) => status);
  }

  /** Checks what the server offers. `record` stores the result. */
  check(userId: string, devices: Roster[string]['devices']): Promise<CheckedKey[]> {
    return Promise.all(
      devices.map(async ({ status, ...key }) => ({ key, status, isGenuine: await this.isGenuine(userId, key) })),
    );
  }

  record(tx: Transaction, userId: string, keys: CheckedKey[]) {
    const before = this.table.get(userId, tx) ?? {};
    const after: typeof before = {};
    for (const [id, known] of Object.entries(before)) after[id] = { ...known, status: undefined };
    for (const { key, status, isGenuine } of keys) {
      const id = deviceIdOf(key.identityKey);
      const known = { ...(before[id] ?? NO_DAY_KEY), status, suspect: !isGenuine };
      after[id] = isGenuine ? this.raise(known, key) : known;
    }
    if (JSON.stringify(before) !== JSON.stringify(after)) this.table.put(tx, userId, after);
  }

  /** The device's identity key signed it for this person. */
  async isGenuine(userId: string, key: SignedDayKey, tx?: Transaction) {
    return isSameKey(this.knownFor(userId, key, tx).key, key) || isDayKeyOf(this.parts.platform.subtle, userId, key);
  }

  /** Such a key may have been stolen since, so nothing new is accepted under it. */
  isLongReplaced(userId: string, key: SignedDayKey, tx?: Transaction) {
    return isLongReplaced(this.knownFor(userId, key, tx), key.counter, this.parts.syncedUntil.get());
  }

  /** Call once an envelope under this key has opened. */
  noteSender(tx: Transaction, userId: string, key: SignedDayKey) {
    const known = this.knownFor(userId, key, tx);
    const raised = this.raise(known, key);
    if (raised !== known)
      this.table.put(tx, userId, { ...this.table.get(userId, tx), [deviceIdOf(key.identityKey)]: raised });
  }

  private knownFor(userId: string, { identityKey }: SignedDayKey, tx?: Transaction) {
    return this.table.get(userId, tx)?.[deviceIdOf(identityKey)] ?? NO_DAY_KEY;
  }

  private raise(known: KnownDayKey, key: SignedDayKey) {
    return withCheckedKey(known, key, this.parts.clock.now(), this.parts.syncedUntil.get());
  }
}
