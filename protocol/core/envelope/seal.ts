import { toBase64, type RandomBytes } from '../bytes';
import {
  DIGEST_BYTES,
  digestOf,
  KEY_BYTES,
  NONCE_BYTES,
  type Envelope,
  type EnvelopeHeader,
  type Skip,
} from './format';
import { SecretBoxer } from './nacl-core';
import type { PairKey } from './pair-key';

const bodyBoxer = new SecretBoxer();
const wrapBoxer = new SecretBoxer();
const wrapped = new Uint8Array(KEY_BYTES + DIGEST_BYTES);

export interface Addressee {
  deviceId: string;
  counter: number;
  pairKey: PairKey;
}

export function sealEnvelope(
  header: EnvelopeHeader,
  padded: Uint8Array,
  to: { addressees: Addressee[]; skips: Skip[] },
  random: RandomBytes,
): Envelope {
  const fresh = random(KEY_BYTES + NONCE_BYTES);
  const contentKey = fresh.subarray(0, KEY_BYTES);
  // One nonce serves the body and every wrap, since each is under a different key.
  const nonce = fresh.subarray(KEY_BYTES);
  const ciphertext = bodyBoxer.seal(padded, nonce, contentKey);
  wrapped.set(contentKey);
  wrapped.set(digestOf(header, ciphertext), KEY_BYTES);
  return {
    header,
    nonce: toBase64(nonce),
    ciphertext: toBase64(ciphertext),
    wraps: to.addressees.map(({ deviceId, counter, pairKey }) => ({
      deviceId,
      counter,
      box: toBase64(wrapBoxer.seal(wrapped, nonce, pairKey)),
    })),
    skips: to.skips,
  };
}
