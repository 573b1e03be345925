import { z } from 'zod';
import { base64Of, toUtf8 } from '../bytes';
import { hashedId, idSchema, sequenceSchema } from '../ids';
import { KEM_KEY_BYTES } from '../kem';

/** Devices on one list, not counting recovery phrases. */
export const MAX_DEVICES = 8;
/** Years of adding and removing a device each week. It bounds the work of checking a stranger's list. */
export const MAX_LIST_ENTRIES = 1000;
/** More branches than restores can cause between two syncs. */
export const MAX_BRANCHES = 8;

/** A phrase's X25519 and ML-KEM keys. Both are in its entry whole, so that a restored server gets them back with it. */
const recoveryKeySchema = z.object({ publicKey: base64Of(32), kemKey: base64Of(KEM_KEY_BYTES) });
export type RecoveryKey = z.infer<typeof recoveryKeySchema>;

const fieldsOfKey = (key?: RecoveryKey) => (key ? [key.publicKey, key.kemKey] : null);

const changeSchema = z.discriminatedUnion('type', [
  z.object({
    /** The first entry. It adds its own signer. */
    type: z.literal('start'),
    /** Makes each start a new identity, also from the same device. */
    nonce: idSchema,
    /** The devices that were approved before the account had a list. Each may add itself. */
    invitedIds: z.array(idSchema).max(MAX_DEVICES),
  }),
  z.object({
    type: z.literal('add'),
    identityKey: base64Of(32),
    /** Only a recovery phrase has this: its encryption keys, which never rotate. */
    recoveryKey: recoveryKeySchema.optional(),
  }),
  z.object({
    type: z.literal('remove'),
    deviceId: idSchema,
    /** The digests of the settings and the archive's index as they stand. They stay valid if the removed device sealed them. */
    keptDigests: z.array(base64Of(32)).max(2),
  }),
  /** Joins the branches of a fork. */
  z.object({ type: z.literal('merge') }),
]);
export type ListChange = z.infer<typeof changeSchema>;

/** One signed change to an account's devices. */
export const listEntrySchema = z.object({
  userId: idSchema,
  /** One more than the highest of the entries that it follows. */
  n: sequenceSchema,
  /** The hashes of the entries that it follows: none for the first, and several for a merge. */
  previous: z.array(idSchema).max(MAX_BRANCHES),
  change: changeSchema,
  /** The identity key of the device that signed it. */
  signer: base64Of(32),
  signature: base64Of(64),
  /** The added device's signature of `consentStatement`, unless that device is the signer. */
  consent: base64Of(64).optional(),
});
export type ListEntry = z.infer<typeof listEntrySchema>;
export type UnsignedEntry = Omit<ListEntry, 'signature' | 'consent'>;

function fieldsOf(change: ListChange) {
  switch (change.type) {
    case 'start':
      return [change.nonce, change.invitedIds];
    case 'add':
      return [change.identityKey, fieldsOfKey(change.recoveryKey)];
    case 'remove':
      return [change.deviceId, change.keptDigests];
    case 'merge':
      return [];
  }
}

const textOf = ({ userId, n, previous, change, signer }: UnsignedEntry) =>
  JSON.stringify(['eme device list', userId, n, previous, signer, change.type, ...fieldsOf(change)]);

export const entryStatement = (entry: UnsignedEntry) => toUtf8(textOf(entry));

/** The first entry's hash is the account's identity. */
export const entryHashOf = (entry: UnsignedEntry) => hashedId('device list entry', textOf(entry));

/** A device signs this to agree to being listed, so that nobody can list a key that is not theirs. */
export const consentStatement = (userId: string, identity: string, recoveryKey?: RecoveryKey) =>
  toUtf8(JSON.stringify(['eme device consent', userId, identity, fieldsOfKey(recoveryKey)]));
