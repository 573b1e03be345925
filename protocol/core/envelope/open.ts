import { equalBytes } from '@noble/ciphers/utils.js';
import nacl from 'tweetnacl';
import { fromUtf8 } from '../bytes';
import { ciphertextIn, commitmentIn } from './body';
import { commitmentTo, CONTENT_NONCE, wrapNonceOf } from './digest';
import type { SealedBody } from './format';
import type { PairKey } from './pair-key';
import { openVersion1 } from './version-1';
import { KEY_BYTES, type Wrap } from './wraps';

function openVersion2(body: Uint8Array, box: Uint8Array, pairKey: PairKey) {
  const contentKey = nacl.secretbox.open(box, wrapNonceOf(body), pairKey);
  if (contentKey?.length !== KEY_BYTES || !equalBytes(commitmentTo(contentKey), commitmentIn(body))) return null;
  return nacl.secretbox.open(ciphertextIn(body), CONTENT_NONCE, contentKey);
}

/** The content as JSON text, or null unless the other holder of `pairKey` sealed exactly this body. */
export function openEnvelope({ header, body }: SealedBody, { box }: Wrap, pairKey: PairKey): string | null {
  const padded = (header.version === 1 ? openVersion1 : openVersion2)(body, box, pairKey);
  return padded && fromUtf8(padded).trimEnd();
}
