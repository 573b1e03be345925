import { hsalsa } from '@noble/ciphers/salsa.js';
import { u32 } from '@noble/ciphers/utils.js';
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { fromBase64, toUtf8 } from '../bytes';
import { nullIfInputIsBad } from '../web-crypto';
import { KEY_BYTES } from './format';

/** What two day keys agree on. Equal to `nacl.box.before`, which is too slow on a phone. */
export type PairKey = Uint8Array & { readonly brand: 'PairKey' };

// WebCrypto takes a private X25519 key only as PKCS #8 (RFC 8410), which is this prefix and the key.
const PKCS8_PREFIX = hexToBytes('302e020100300506032b656e04220420');
const SIGMA = toUtf8('expand 32-byte k');

export const importDaySecret = (subtle: SubtleCrypto, secretKey: Uint8Array) =>
  subtle.importKey('pkcs8', concatBytes(PKCS8_PREFIX, secretKey), { name: 'X25519' }, false, ['deriveBits']);

const BASE_POINT = Uint8Array.from({ length: KEY_BYTES }, (_, index) => (index === 0 ? 9 : 0));

async function deriveShared(subtle: SubtleCrypto, ours: CryptoKey, theirPublicKey: BufferSource) {
  const theirs = await subtle.importKey('raw', theirPublicKey, { name: 'X25519' }, true, []);
  return subtle.deriveBits({ name: 'X25519', public: theirs }, ours, KEY_BYTES * 8);
}

/** Rejects unless the platform can agree on a key. */
export const proveX25519 = async (subtle: SubtleCrypto) =>
  deriveShared(subtle, await importDaySecret(subtle, BASE_POINT), BASE_POINT);

/** Gives null when their key is a low-order point, which would agree on all zeros. It rejects if the platform fails. */
export async function agreePairKey(subtle: SubtleCrypto, ours: CryptoKey, theirPublicKey: string) {
  const shared = await nullIfInputIsBad(
    async () => deriveShared(subtle, ours, fromBase64(theirPublicKey)),
    () => deriveShared(subtle, ours, BASE_POINT),
  );
  if (!shared) return null;
  const key = new Uint8Array(KEY_BYTES);
  hsalsa(u32(SIGMA), new Uint32Array(shared), new Uint32Array(4), u32(key));
  return key as PairKey;
}
