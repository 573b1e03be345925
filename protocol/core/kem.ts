import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

// ML-KEM-768 (FIPS 203). It keeps what is recorded today closed to a quantum computer.

export const KEM_SEED_BYTES = 64;
export const KEM_KEY_BYTES = 1184;
export const CAPSULE_BYTES = 1088;

/** A platform's implementation. */
export interface Kem {
  /** A new secret, and the capsule that gives it to the key's holder. It is null if the bytes are no valid key. */
  encapsulate(publicKey: Uint8Array): Promise<{ capsule: Uint8Array; secret: Uint8Array } | null>;
  /** A capsule that was made for another key gives a secret that nobody else has. */
  decapsulate(seed: Uint8Array, capsule: Uint8Array): Promise<Uint8Array>;
}

/** A public key is large, so a day key signs this name for it, and it is fetched only to make a capsule. */
export const kemKeyIdOf = (publicKey: Uint8Array) => bytesToHex(sha256(publicKey).subarray(0, 16));
