import { equalBytes } from '@noble/ciphers/utils.js';
import { fromUtf8 } from '../bytes';
import { ciphertextIn, commitmentIn } from './body';
import { commitmentTo, CONTENT_NONCE, wrapNonceOf } from './digest';
import type { SealedBody } from './format';
import type { PairKey } from './pair-key';
import { openBox } from './secret-box';
import { openVersion1 } from './version-1';
import type { Wrap } from './wraps';

function openVersion2(body: Uint8Array, box: Uint8Array, pairKey: PairKey) {
  const contentKey = openBox(box, wrapNonceOf(body), pairKey);
  if (!contentKey || !equalBytes(commitmentTo(contentKey), commitmentIn(body))) return null;
  return openBox(ciphertextIn(body), CONTENT_NONCE, contentKey);
}

/** The content as JSON text, or null unless the other holder of `pairKey` sealed exactly this body. */
export function openEnvelope({ header, body }: SealedBody, { box }: Wrap, pairKey: PairKey): string | null {
  const padded = (header.version === 1 ? openVersion1 : openVersion2)(body, box, pairKey);
  return padded && fromUtf8(padded).trimEnd();
}
