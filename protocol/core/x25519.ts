import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { fromBase64 } from './bytes';
import { nullIfInputIsBad } from './web-crypto';

// Key agreement goes through WebCrypto, because tweetnacl's is too slow on a phone.

const SECRET_BYTES = 32;
// WebCrypto takes a private X25519 key only as PKCS #8 (RFC 8410), which is this prefix and the key.
const PKCS8_PREFIX = hexToBytes('302e020100300506032b656e04220420');
const BASE_POINT = Uint8Array.from({ length: SECRET_BYTES }, (_, index) => (index === 0 ? 9 : 0));

export const importDaySecret = (subtle: SubtleCrypto, secretKey: Uint8Array) =>
  subtle.importKey('pkcs8', concatBytes(PKCS8_PREFIX, secretKey), { name: 'X25519' }, false, ['deriveBits']);

async function deriveShared(subtle: SubtleCrypto, ours: CryptoKey, theirPublicKey: BufferSource) {
  const theirs = await subtle.importKey('raw', theirPublicKey, { name: 'X25519' }, true, []);
  return new Uint8Array(await subtle.deriveBits({ name: 'X25519', public: theirs }, ours, SECRET_BYTES * 8));
}

/** Rejects unless the platform can agree on a key. */
export const proveX25519 = async (subtle: SubtleCrypto) =>
  deriveShared(subtle, await importDaySecret(subtle, BASE_POINT), BASE_POINT);

/** Gives null when their key is a low-order point, which would agree on all zeros. It rejects if the platform fails. */
export const agree = (subtle: SubtleCrypto, ours: CryptoKey, theirPublicKey: string) =>
  nullIfInputIsBad(
    async () => deriveShared(subtle, ours, fromBase64(theirPublicKey)),
    () => deriveShared(subtle, ours, BASE_POINT),
  );
