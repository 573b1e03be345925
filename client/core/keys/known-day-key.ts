import { DAY_KEY_GRACE_MS, type DeviceStatus, type SignedDayKey } from '@eme/protocol/core/devices';

/** What this device knows of another's day key. Whether that device counts is for the device list to say. */
export interface KnownDayKey {
  /** The highest-numbered day key that passed its check, or null while none has. */
  key: SignedDayKey | null;
  /** What the server offers for it now fails the check, so nothing is sealed to it. */
  suspect: boolean;
  /** The server's word. It is missing for a device that the server no longer has. */
  status?: DeviceStatus;
  /** When each newer day key was learnt, oldest first. */
  raised: { counter: number; at: number }[];
}

export const NO_DAY_KEY: KnownDayKey = { key: null, suspect: false, raised: [] };

export const isSameKey = (a: SignedDayKey | null, b: SignedDayKey) =>
  a?.signature === b.signature && a.publicKey === b.publicKey && a.counter === b.counter && a.kemKeyId === b.kemKeyId;

/** Whatever was sealed under a key replaced before this had reached us by the last full sync. */
const settledBefore = (syncedUntil: number) => syncedUntil - DAY_KEY_GRACE_MS;

/** Never goes down to a lower counter. */
export function withCheckedKey(known: KnownDayKey, key: SignedDayKey, now: number, syncedUntil: number): KnownDayKey {
  if (known.key && key.counter <= known.key.counter) return known;
  // Of the settled ones only the latest matters.
  const raised = known.raised.filter(
    (_, index) => (known.raised[index + 1]?.at ?? Infinity) >= settledBefore(syncedUntil),
  );
  return { ...known, key, raised: [...raised, { counter: key.counter, at: now }] };
}

export const isLongReplaced = (known: KnownDayKey, counter: number, syncedUntil: number) =>
  known.raised.some((newer) => newer.counter > counter && newer.at < settledBefore(syncedUntil));
