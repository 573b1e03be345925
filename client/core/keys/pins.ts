import { deviceIdOf, isDayKeyOf, type DeviceStatus, type Roster, type SignedDayKey } from '@eme/protocol/core/devices';
import type { ServerClock } from '../clock';
import type { Platform } from '../platform';
import type { LocalStore } from '../store/local-store';
import type { StoredValue } from '../store/stored-value';
import type { Table } from '../store/table';
import type { Transaction } from '../store/transaction';
import { isLongReplaced, isSameKey, UNKNOWN_DEVICE, withCheckedKey, type PinnedDevice } from './pinned-device';

type Lookup = (userIds: string[]) => Promise<void>;
export interface CheckedKey {
  key: SignedDayKey;
  status: DeviceStatus;
  genuine: boolean;
}

export type PinnedDevices = Record<string, PinnedDevice>;
type NewDeviceListener = (tx: Transaction, userId: string, deviceId: string) => void | Promise<void>;

/** Everyone's devices, pinned when first seen. A device that turns up later is announced from here, never by the server. */
export class Pins {
  readonly people: Table<PinnedDevices>;
  private readonly newDeviceListeners: NewDeviceListener[] = [];

  constructor(
    private readonly platform: Platform,
    private readonly lists: () => { ensure: Lookup; refresh: Lookup; learn(roster: Roster): Promise<void> },
    store: LocalStore,
    private readonly clock: ServerClock,
    private readonly syncedUntil: StoredValue<number>,
  ) {
    this.people = store.table('pins', 32);
  }

  onNewDevice(listener: NewDeviceListener) {
    this.newDeviceListeners.push(listener);
  }

  /** The devices that the server lists for someone, by id. */
  devicesOf(userId: string): [deviceId: string, device: PinnedDevice][] {
    return Object.entries(this.people.get(userId) ?? {}).filter(([, device]) => device.listed);
  }

  ensure(userIds: string[]) {
    return this.lists().ensure(userIds);
  }

  refresh(userIds: string[]) {
    return this.lists().refresh(userIds);
  }

  learn(roster: Roster) {
    return this.lists().learn(roster);
  }

  check(userId: string, devices: Roster[string]['devices']): Promise<CheckedKey[]> {
    return Promise.all(
      devices.map(async ({ status, ...key }) => ({ key, status, genuine: await this.isGenuine(userId, key) })),
    );
  }

  async record(tx: Transaction, userId: string, keys: CheckedKey[]) {
    const known = this.people.get(userId, tx) ?? {};
    const devices: PinnedDevices = {};
    for (const [id, device] of Object.entries(known)) devices[id] = { ...device, listed: false };
    for (const { key, genuine } of keys) {
      const id = deviceIdOf(key.identityKey);
      const device = { ...(known[id] ?? UNKNOWN_DEVICE), listed: true, suspect: !genuine };
      devices[id] = genuine ? this.raise(device, key) : device;
    }
    await this.pin(tx, userId, devices);
  }

  /** Whether this key can be the sender's at all. Pins nothing, since the envelope may yet prove forged. */
  async acceptsSender(userId: string, key: SignedDayKey, tx?: Transaction): Promise<boolean> {
    const device = this.people.get(userId, tx)?.[deviceIdOf(key.identityKey)];
    if (device && isLongReplaced(device, key.counter, this.syncedUntil.get())) return false;
    return this.isGenuine(userId, key, tx);
  }

  /** Call once an envelope under this key has opened. */
  async noteSender(tx: Transaction, userId: string, key: SignedDayKey) {
    const id = deviceIdOf(key.identityKey);
    const known = this.people.get(userId, tx) ?? {};
    const device = this.raise(known[id] ?? UNKNOWN_DEVICE, key);
    if (device !== known[id]) await this.pin(tx, userId, { ...known, [id]: device });
  }

  private async isGenuine(userId: string, key: SignedDayKey, tx?: Transaction) {
    const pinned = this.people.get(userId, tx)?.[deviceIdOf(key.identityKey)];
    return isSameKey(pinned?.key ?? null, key) || isDayKeyOf(this.platform.subtle, userId, key);
  }

  private raise(device: PinnedDevice, key: SignedDayKey) {
    return withCheckedKey(device, key, this.clock.now(), this.syncedUntil.get());
  }

  private async pin(tx: Transaction, userId: string, devices: PinnedDevices) {
    const known = this.people.get(userId, tx);
    if (JSON.stringify(known) === JSON.stringify(devices)) return;
    this.people.put(tx, userId, devices);
    if (!known) return;
    for (const deviceId of Object.keys(devices).filter((id) => !known[id])) {
      for (const listener of this.newDeviceListeners) await listener(tx, userId, deviceId);
    }
  }
}
