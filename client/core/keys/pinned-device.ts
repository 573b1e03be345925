import { DAY_KEY_GRACE_MS, type SignedDayKey } from '@eme/protocol/core/devices';

/** Someone's device, as this one has come to know it. */
export interface PinnedDevice {
  /** The highest-numbered day key that passed its check; null while none has. */
  key: SignedDayKey | null;
  /** What the server offers for it now fails the check, so nothing is sealed to it. */
  suspect: boolean;
  /** The server still lists it. A removed device stays pinned, so that it is never announced as new. */
  listed: boolean;
  /** When each newer day key was learnt, oldest first. */
  raised: { counter: number; at: number }[];
}

export const UNKNOWN_DEVICE: PinnedDevice = { key: null, suspect: false, listed: true, raised: [] };

export const isSameKey = (a: SignedDayKey | null, b: SignedDayKey) =>
  a?.signature === b.signature && a.publicKey === b.publicKey && a.counter === b.counter;

/** Whatever was sealed under a key replaced before this had reached us by the last full sync. */
const settledBefore = (syncedUntil: number) => syncedUntil - DAY_KEY_GRACE_MS;

/** Never goes down to a lower counter. */
export function withCheckedKey(
  device: PinnedDevice,
  key: SignedDayKey,
  now: number,
  syncedUntil: number,
): PinnedDevice {
  if (device.key && key.counter <= device.key.counter) return device;
  // Of the settled ones only the latest matters.
  const raised = device.raised.filter(
    (_, index) => (device.raised[index + 1]?.at ?? Infinity) >= settledBefore(syncedUntil),
  );
  return { ...device, key, raised: [...raised, { counter: key.counter, at: now }] };
}

export const isLongReplaced = (device: PinnedDevice, counter: number, syncedUntil: number) =>
  device.raised.some((newer) => newer.counter > counter && newer.at < settledBefore(syncedUntil));
