import { sha256 } from '@noble/hashes/sha2.js';
import { toBase64, toUtf8 } from '../bytes';

export const DIGEST_BYTES = 32;
const NONCE_BYTES = 24;
const COMMITMENT_LABEL = toUtf8('eme content key');

/** A content key encrypts one body and nothing else, so its nonce can be fixed. */
export const CONTENT_NONCE = new Uint8Array(NONCE_BYTES);

/** The cipher alone would let one body open to two texts under two keys. With this in the body, only one key counts. */
export const commitmentTo = (contentKey: Uint8Array) =>
  sha256.create().update(COMMITMENT_LABEL).update(contentKey).digest();

/** It ties a wrap to one body, header and all, so that a fellow recipient cannot reuse the wrap for another. */
export const wrapNonceOf = (body: Uint8Array) => sha256(body).subarray(0, NONCE_BYTES);

/** How a removal names the sealed values that stay valid. */
export const digestTextOf = ({ body }: { body: Uint8Array }) => toBase64(sha256(body));
