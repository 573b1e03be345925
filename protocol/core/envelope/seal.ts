import nacl from 'tweetnacl';
import type { RandomBytes } from '../bytes';
import { writeBody } from './body';
import { commitmentTo, CONTENT_NONCE, wrapNonceOf } from './digest';
import type { Envelope } from './format';
import type { EnvelopeHeader } from './header';
import type { PairKey } from './pair-key';
import { KEY_BYTES, type Listed, type Skip } from './wraps';

export type Addressee = Listed<{ counter: number; pairKey: PairKey }>;

export function sealEnvelope(
  header: EnvelopeHeader,
  padded: Uint8Array,
  to: { addressees: Addressee[]; skips: Listed<Skip>[] },
  random: RandomBytes,
): Envelope {
  const contentKey = random(KEY_BYTES);
  const body = writeBody(header, commitmentTo(contentKey), nacl.secretbox(padded, CONTENT_NONCE, contentKey));
  const nonce = wrapNonceOf(body);
  const wraps = to.addressees.map(({ deviceId, counter, pairKey }) => ({
    deviceId,
    counter,
    box: nacl.secretbox(contentKey, nonce, pairKey),
  }));
  return { header, body, wraps, skips: to.skips };
}
