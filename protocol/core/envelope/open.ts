import { xsalsa20poly1305 } from '@noble/ciphers/salsa.js';
import { equalBytes } from '@noble/ciphers/utils.js';
import { fromBase64, fromUtf8 } from '../bytes';
import { digestOf } from './digest';
import { KEY_BYTES, type SealedBody, type Wrap } from './format';
import type { PairKey } from './pair-key';

function openBox(box: Uint8Array, nonce: Uint8Array, key: Uint8Array) {
  try {
    return xsalsa20poly1305(key, nonce).decrypt(box);
  } catch {
    // The library throws for a wrong tag, and for a nonce or a box of the wrong length.
    return null;
  }
}

/** The content as JSON text, or null unless the other holder of `pairKey` sealed exactly this header and body. */
export function openEnvelope(body: SealedBody, wrap: Wrap, pairKey: PairKey): string | null {
  const nonce = fromBase64(body.nonce);
  const wrapped = openBox(fromBase64(wrap.box), nonce, pairKey);
  if (!wrapped) return null;
  const ciphertext = fromBase64(body.ciphertext);
  if (!equalBytes(wrapped.subarray(KEY_BYTES), digestOf(body.header, ciphertext))) return null;
  const padded = openBox(ciphertext, nonce, wrapped.subarray(0, KEY_BYTES));
  return padded && fromUtf8(padded).trimEnd();
}
