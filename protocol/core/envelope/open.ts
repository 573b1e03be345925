import nacl from 'tweetnacl';
import { fromBase64, fromUtf8 } from '../bytes';
import { digestOf, KEY_BYTES, NONCE_BYTES, type SealedBody, type Wrap } from './format';
import { SecretBoxer } from './nacl-core';
import type { PairKey } from './pair-key';

const bodyBoxer = new SecretBoxer();
const wrapBoxer = new SecretBoxer();

/** The content as JSON text, or null unless the other holder of `pairKey` sealed exactly this header and body. */
export function openEnvelope(body: SealedBody, wrap: Wrap, pairKey: PairKey): string | null {
  const nonce = fromBase64(body.nonce);
  if (nonce.length !== NONCE_BYTES) return null;
  const wrapped = wrapBoxer.open(fromBase64(wrap.box), nonce, pairKey);
  if (!wrapped) return null;
  const ciphertext = fromBase64(body.ciphertext);
  if (!nacl.verify(wrapped.subarray(KEY_BYTES), digestOf(body.header, ciphertext))) return null;
  const padded = bodyBoxer.open(ciphertext, nonce, wrapped.subarray(0, KEY_BYTES));
  return padded && fromUtf8(padded).trimEnd();
}
