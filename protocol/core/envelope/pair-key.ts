import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { fromBase64, toUtf8 } from '../bytes';
import { KEY_BYTES } from './format';
import { hsalsa20 } from './nacl-core';

/** What two day keys agree on. Equal to `nacl.box.before`, which is too slow on a phone. */
export type PairKey = Uint8Array & { readonly brand: 'PairKey' };

// WebCrypto takes a private X25519 key only as PKCS #8 (RFC 8410), which is this prefix and the key.
const PKCS8_PREFIX = hexToBytes('302e020100300506032b656e04220420');
const SIGMA = toUtf8('expand 32-byte k');

export const importDaySecret = (subtle: SubtleCrypto, secretKey: Uint8Array) =>
  subtle.importKey('pkcs8', concatBytes(PKCS8_PREFIX, secretKey), { name: 'X25519' }, false, ['deriveBits']);

/** Rejects when their key is a low-order point, which would agree on all zeros. */
export async function agreePairKey(subtle: SubtleCrypto, ours: CryptoKey, theirPublicKey: string): Promise<PairKey> {
  const theirs = await subtle.importKey('raw', fromBase64(theirPublicKey), { name: 'X25519' }, true, []);
  const shared = await subtle.deriveBits({ name: 'X25519', public: theirs }, ours, KEY_BYTES * 8);
  const key = new Uint8Array(KEY_BYTES);
  hsalsa20(key, new Uint8Array(16), new Uint8Array(shared), SIGMA);
  return key as PairKey;
}
