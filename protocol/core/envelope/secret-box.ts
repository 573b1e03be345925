import { xsalsa20poly1305 } from '@noble/ciphers/salsa.js';

/** The same as tweetnacl's `secretbox`, and faster on all but the shortest inputs. */
export const sealBox = (plain: Uint8Array, nonce: Uint8Array, key: Uint8Array) =>
  xsalsa20poly1305(key, nonce).encrypt(plain);

export function openBox(box: Uint8Array, nonce: Uint8Array, key: Uint8Array) {
  try {
    return xsalsa20poly1305(key, nonce).decrypt(box);
  } catch {
    // The library throws for a wrong tag, and for a nonce, a key or a box of the wrong length.
    return null;
  }
}
