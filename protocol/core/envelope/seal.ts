import { xsalsa20poly1305 } from '@noble/ciphers/salsa.js';
import { concatBytes } from '@noble/ciphers/utils.js';
import nacl from 'tweetnacl';
import { toBase64, type RandomBytes } from '../bytes';
import { digestOf } from './digest';
import { KEY_BYTES, NONCE_BYTES, type Envelope, type EnvelopeHeader, type Skip } from './format';
import type { PairKey } from './pair-key';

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
  const ciphertext = xsalsa20poly1305(contentKey, nonce).encrypt(padded);
  const wrapped = concatBytes(contentKey, digestOf(header, ciphertext));
  return {
    header,
    nonce: toBase64(nonce),
    ciphertext: toBase64(ciphertext),
    wraps: to.addressees.map(({ deviceId, counter, pairKey }) => ({
      deviceId,
      counter,
      // It is the same cipher, and for so few bytes tweetnacl takes half the time.
      box: toBase64(nacl.secretbox(wrapped, nonce, pairKey)),
    })),
    skips: to.skips,
  };
}
