import { concatBytes } from '@noble/hashes/utils.js';
import nacl from 'tweetnacl';
import { toBase64, type RandomBytes } from '../bytes';
import { digestOf, KEY_BYTES, NONCE_BYTES, type Envelope, type EnvelopeHeader, type Skip } from './format';
import { secretboxInto } from './nacl-core';
import type { PairKey } from './pair-key';

const MESSAGE_ZEROS = new Uint8Array(32);
const BOX_ZEROS = 16;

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
  const ciphertext = nacl.secretbox(padded, nonce, contentKey);
  const wrapped = concatBytes(MESSAGE_ZEROS, contentKey, digestOf(header, ciphertext));
  // `nacl.box.after`, into one buffer for all the wraps: allocating would cost more than the cipher.
  const buffer = new Uint8Array(wrapped.length);
  const box = buffer.subarray(BOX_ZEROS);
  const wrapFor = (pairKey: PairKey) => {
    secretboxInto(buffer, wrapped, wrapped.length, nonce, pairKey);
    return toBase64(box);
  };
  return {
    header,
    nonce: toBase64(nonce),
    ciphertext: toBase64(ciphertext),
    wraps: to.addressees.map(({ deviceId, counter, pairKey }) => ({
      deviceId,
      counter,
      box: wrapFor(pairKey),
    })),
    skips: to.skips,
  };
}
