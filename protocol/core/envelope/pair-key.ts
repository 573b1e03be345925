import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { toUtf8 } from '../bytes';
import type { SignedDayKey } from '../devices';
import type { Kem } from '../kem';
import { agree } from '../x25519';
import { version1KeyOf } from './version-1';
import { KEY_BYTES } from './wraps';

/** What wraps from one day key to another are boxed under. It stays secret while either X25519 or ML-KEM holds. */
export type PairKey = Uint8Array & { readonly brand: 'PairKey' };

/** The public keys that a wrap is made for: a device's of one day, or a recovery phrase's. */
export interface ReaderKey {
  deviceId: string;
  counter: number;
  publicKey: string;
  kemKeyId: string;
}

/** A reader's keys, with the secrets that open what is sealed to them. */
export interface HeldKey extends ReaderKey {
  secret: CryptoKey;
  kemSeed: Uint8Array;
}

type SenderKey = Pick<SignedDayKey, 'identityKey' | 'publicKey'>;

/** Each side keeps this in place of the capsule, so it has the capsule mixed in. */
const capsuleSecretOf = (secret: Uint8Array, capsule: Uint8Array) =>
  sha256.create().update(secret).update(capsule).digest();

export async function makeCapsule(kem: Kem, publicKey: Uint8Array) {
  const made = await kem.encapsulate(publicKey);
  return made && { capsule: made.capsule, secret: capsuleSecretOf(made.secret, made.capsule) };
}

export const openCapsule = async (kem: Kem, seed: Uint8Array, capsule: Uint8Array) =>
  capsuleSecretOf(await kem.decapsulate(seed, capsule), capsule);

function derive(agreed: Uint8Array | null, capsuleSecret: Uint8Array, from: SenderKey, to: ReaderKey) {
  const parties = ['eme pair key', from.identityKey, from.publicKey, to.deviceId, to.publicKey, to.kemKeyId];
  const info = toUtf8(JSON.stringify(parties));
  return (
    agreed && (hkdf(sha256, concatBytes(agreed, capsuleSecret), undefined, info, KEY_BYTES) as Uint8Array as PairKey)
  );
}

// Each of these gives null when the other side's X25519 key is not a usable one.

export const pairKeyTo = async (
  subtle: SubtleCrypto,
  from: SenderKey & { secret: CryptoKey },
  to: ReaderKey,
  capsuleSecret: Uint8Array,
) => derive(await agree(subtle, from.secret, to.publicKey), capsuleSecret, from, to);

export const pairKeyFrom = async (subtle: SubtleCrypto, from: SenderKey, to: HeldKey, capsuleSecret: Uint8Array) =>
  derive(await agree(subtle, to.secret, from.publicKey), capsuleSecret, from, to);

export async function version1PairKeyFrom(subtle: SubtleCrypto, from: SenderKey, secret: CryptoKey) {
  const agreed = await agree(subtle, secret, from.publicKey);
  return agreed && (version1KeyOf(agreed) as Uint8Array as PairKey);
}
