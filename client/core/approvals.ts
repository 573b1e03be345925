import { toUtf8 } from '@eme/protocol/core/bytes';
import { deviceIdOf, isSignedBy } from '@eme/protocol/core/devices';
import { z } from 'zod';
import type { OwnKeys } from './keys/own-keys';

// Which of a user's devices are approved is itself a private setting.

const VOUCHER_PREFIX = 'voucher/';
const APPROVAL_PREFIX = 'device/';

/** True when approved, and false once removed. */
export const approvalKeyOf = (deviceId: string) => APPROVAL_PREFIX + deviceId;

export const devicesMarked = (approved: boolean, settings: Iterable<[string, unknown]>) =>
  [...settings].flatMap(([key, value]) =>
    key.startsWith(APPROVAL_PREFIX) && value === approved ? key.slice(APPROVAL_PREFIX.length) : [],
  );

const voucherSchema = z.object({ identityKey: z.string(), deviceIds: z.array(z.string()), signature: z.string() });

const statementOf = (userId: string, deviceIds: string[]) =>
  toUtf8(JSON.stringify(['eme approved devices', userId, deviceIds]));

/** A signed list of the approved devices, so that one which was away can trust those approved meanwhile. */
export function voucherFrom(keys: OwnKeys, userId: string, deviceIds: string[]) {
  const voucher = {
    identityKey: keys.current.identityKey,
    deviceIds,
    signature: keys.sign(statementOf(userId, deviceIds)),
  };
  return { [VOUCHER_PREFIX + keys.deviceId]: voucher };
}

interface Lineage {
  subtle: SubtleCrypto;
  userId: string;
  trustedIds: string[];
  removedIds: string[];
  /** Settings that are not yet trusted, and whose vouchers count only if a trusted device signed them. */
  offered: Record<string, unknown>;
}

export async function isVouchedFor(deviceId: string, { subtle, userId, trustedIds, removedIds, offered }: Lineage) {
  const trusted = new Set(trustedIds.filter((id) => !removedIds.includes(id)));
  // A set's iterator also visits what is added along the way.
  for (const signerId of trusted) {
    if (trusted.has(deviceId)) return true;
    const voucher = voucherSchema.safeParse(offered[VOUCHER_PREFIX + signerId]).data;
    if (!voucher || deviceIdOf(voucher.identityKey) !== signerId) continue;
    if (!(await isSignedBy(subtle, voucher.identityKey, voucher.signature, statementOf(userId, voucher.deviceIds))))
      continue;
    for (const id of voucher.deviceIds) if (!removedIds.includes(id)) trusted.add(id);
  }
  return trusted.has(deviceId);
}
