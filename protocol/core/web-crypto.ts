import { hexToBytes } from '@noble/hashes/utils.js';

// The first test vector of RFC 8032: a signature of the empty message.
const KNOWN_KEY = hexToBytes('d75a980182b10ab7d54bfed3c964073a0ee172f3daa62325af021a68f707511a');
const KNOWN_SIGNATURE = hexToBytes(
  'e5564300c360ac729086e2cc806e828a84877f1eb8e5d974d873e06522490155' +
    '5fb8821590a33bacc61e39701cf9b46bd25bf5f0595bbe24655141438e7a100b',
);

export async function verifyEd25519(
  subtle: SubtleCrypto,
  publicKey: BufferSource,
  signature: BufferSource,
  statement: BufferSource,
) {
  const key = await subtle.importKey('raw', publicKey, { name: 'Ed25519' }, false, ['verify']);
  return subtle.verify({ name: 'Ed25519' }, key, signature, statement);
}

/** Rejects unless the platform accepts a signature that is known to be good. */
export async function proveEd25519(subtle: SubtleCrypto) {
  if (!(await verifyEd25519(subtle, KNOWN_KEY, KNOWN_SIGNATURE, new Uint8Array(0))))
    throw new Error('Ed25519 does not work here');
}

/**
 * Gives null when someone else's bytes make `work` fail, and rejects when the platform is at fault. Platforms name
 * their errors differently, so the two are told apart by `prove`, which does the same work on bytes known to be good.
 */
export async function nullIfInputIsBad<Value>(work: () => Promise<Value>, prove: () => Promise<unknown>) {
  try {
    return await work();
  } catch {
    await prove();
    // The first failure may have been a passing one.
    return work().catch(() => null);
  }
}
