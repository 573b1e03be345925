import { toUtf8 } from '@eme/protocol/core/bytes';
import { deviceIdOf, isSignedBy } from '@eme/protocol/core/devices';
import { SETTINGS_SLOT } from '@eme/protocol/core/sealed-state';
import { z } from 'zod';
import type { OwnKeys } from './keys/own-keys';
import type { Sealer } from './keys/sealer';
import type { Platform } from './platform';
import { defineSettingFamily } from './setting-keys';
import type { SettingsCopy } from './settings-copy';
import type { LocalStore } from './store/local-store';
import type { StoredValue } from './store/stored-value';
import type { Transaction } from './store/transaction';

/** True when approved, and false once removed. */
export const approvalKeyOf = defineSettingFamily('device/', z.boolean());

const voucherSchema = z.object({ identityKey: z.string(), deviceIds: z.array(z.string()), signature: z.string() });
export const voucherKeyOf = defineSettingFamily('voucher/', voucherSchema);

const statementOf = (userId: string, deviceIds: string[]) =>
  toUtf8(JSON.stringify(['eme approved devices', userId, deviceIds]));

/** A signed list of the approved devices, so that one which was away can trust those approved meanwhile. */
export const voucherFrom = (keys: OwnKeys, userId: string, deviceIds: string[]) => ({
  identityKey: keys.current.identityKey,
  deviceIds,
  signature: keys.sign(statementOf(userId, deviceIds)),
});

const devicesMarked = (approved: boolean, { records }: SettingsCopy) =>
  Object.entries(records).flatMap(([name, { value }]) =>
    name.startsWith(approvalKeyOf.prefix) && value === approved ? name.slice(approvalKeyOf.prefix.length) : [],
  );

/** `unknown` until the server has been asked. An `unapproved` device has no settings, which is not the same as empty ones. */
export type SettingsAccess = 'unknown' | 'approved' | 'unapproved';

interface Standing {
  access: SettingsAccess;
  /** The identity that the access belongs to. A removed device comes back under a new one. */
  deviceId?: string;
  /** Devices whose code the user has compared on this one, so that it may take settings from them. */
  comparedIds: string[];
}

export interface ApprovalParts {
  userId: string;
  keys: OwnKeys;
  platform: Platform;
  store: LocalStore;
  sealer: Sealer;
}

/** Which of the user's devices may read and write the private settings. The answer is itself kept in the settings. */
export class Approvals {
  readonly standing: StoredValue<Standing>;

  constructor(private readonly parts: ApprovalParts) {
    this.standing = parts.store.value<Standing>('settings-standing', { access: 'unknown', comparedIds: [] });
    parts.sealer.addGate(
      ({ deviceId }, { header, content }) =>
        header.class === SETTINGS_SLOT &&
        !(content as Partial<SettingsCopy>).records?.[approvalKeyOf(deviceId).name]?.value,
    );
  }

  get access(): SettingsAccess {
    const { access, deviceId } = this.standing.get();
    return access === 'approved' && deviceId !== this.parts.keys.deviceId ? 'unapproved' : access;
  }

  /** A device that writes the settings is among their readers. */
  withThisDevice(copy: SettingsCopy): SettingsCopy {
    const { name } = approvalKeyOf(this.parts.keys.deviceId);
    return { ...copy, records: { [name]: { counter: copy.baseline + 1, value: true }, ...copy.records } };
  }

  /** The vouchers in `offered` count only if a trusted device signed them. */
  async mayWrite(tx: Transaction, deviceId: string, known: SettingsCopy, offered: SettingsCopy) {
    const { keys, platform, userId } = this.parts;
    const removedIds = devicesMarked(false, known);
    const trustedIds = [keys.deviceId, ...this.standing.get(tx).comparedIds, ...devicesMarked(true, known)];
    const trusted = new Set(trustedIds.filter((id) => !removedIds.includes(id)));
    // A set's iterator also visits what is added along the way.
    for (const signerId of trusted) {
      if (trusted.has(deviceId)) return true;
      const voucher = voucherSchema.safeParse(offered.records[voucherKeyOf(signerId).name]?.value).data;
      if (!voucher || deviceIdOf(voucher.identityKey) !== signerId) continue;
      const statement = statementOf(userId, voucher.deviceIds);
      if (!(await isSignedBy(platform.subtle, voucher.identityKey, voucher.signature, statement))) continue;
      for (const id of voucher.deviceIds) if (!removedIds.includes(id)) trusted.add(id);
    }
    return trusted.has(deviceId);
  }

  noteCompared(tx: Transaction, deviceId: string) {
    const standing = this.standing.get(tx);
    this.standing.set(tx, { ...standing, comparedIds: [...standing.comparedIds, deviceId] });
  }

  noteApproved(tx: Transaction) {
    this.standing.set(tx, { access: 'approved', deviceId: this.parts.keys.deviceId, comparedIds: [] });
  }

  noteUnapproved(tx: Transaction) {
    this.standing.set(tx, { ...this.standing.get(tx), access: 'unapproved' });
  }
}
