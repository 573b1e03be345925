import { DAY_KEY_GRACE_MS, type DeviceStatus } from '@eme/protocol/core/devices';
import type { Skip, Wrap } from '@eme/protocol/core/envelope/wraps';
import type { Tables } from '../database/tables';

export type DeviceKeys = Pick<Tables['devices'], 'counter' | 'replacedKeys'> & { status: DeviceStatus };

interface ReplacedKey {
  counter: number;
  replacedAt: number;
}

const keysInGrace = (device: DeviceKeys, now: number) =>
  (JSON.parse(device.replacedKeys) as ReplacedKey[]).filter((key) => key.replacedAt + DAY_KEY_GRACE_MS > now);

/** A sender can know a newer key than the server does, after a restore from backup. */
const acceptsCounter = (device: DeviceKeys, counter: number, now: number) =>
  counter >= device.counter || keysInGrace(device, now).some((key) => key.counter === counter);

/** The device has a wrap under a key that it still holds, or a skip whose reason is not out of date. */
export function isCovered(device: DeviceKeys, wrap: Wrap | Skip | undefined, now: number, wrapsDormant = false) {
  if (!wrap) return false;
  if ('box' in wrap) return (device.status !== 'dormant' || wrapsDormant) && acceptsCounter(device, wrap.counter, now);
  if (wrap.reason === 'unlisted') return device.status === 'waiting';
  return wrap.reason !== 'dormant' || device.status === 'dormant';
}

export const oldestAcceptedOf = (device: DeviceKeys, now: number) =>
  Math.min(device.counter, ...keysInGrace(device, now).map(({ counter }) => counter));

/** More than a device that rotates daily can have, and a bound on one that rotates in a loop. */
const MAX_KEYS_IN_GRACE = 8;

export const withCurrentKeyReplaced = (device: DeviceKeys, oldestHeld: number, now: number) =>
  JSON.stringify(
    [...keysInGrace(device, now), { counter: device.counter, replacedAt: now }]
      .filter(({ counter }) => counter >= oldestHeld)
      .slice(-MAX_KEYS_IN_GRACE),
  );
