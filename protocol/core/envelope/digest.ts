import { sha256 } from '@noble/hashes/sha2.js';
import stringify from 'safe-stable-stringify';
import { fromBase64, toBase64, toUtf8 } from '../bytes';
import type { EnvelopeHeader, SealedBody } from './format';

/** Version 1 covered a fixed list of fields. Any other field makes the digest differ, so it cannot be slipped in. */
function textOfVersion1(header: EnvelopeHeader) {
  const {
    version,
    class: name,
    scope,
    id,
    target,
    mediaIds,
    revision,
    expiresAt,
    senderId,
    senderKey,
    ...rest
  } = header;
  const { identityKey, publicKey, counter, signature } = senderKey;
  const optional = [target, mediaIds, revision, expiresAt].map((field) => field ?? null);
  const key = [identityKey, publicKey, counter, signature];
  return JSON.stringify(['eme envelope', version, name, scope, id, ...optional, senderId, key, ...Object.keys(rest)]);
}

/**
 * Ties a wrap to one header and one body, so that a fellow recipient cannot reuse it for another. The
 * header is covered whole, with its keys sorted, so a field from a later version is authenticated too.
 */
export function digestOf(header: EnvelopeHeader, ciphertext: Uint8Array): Uint8Array {
  const text = header.version === 1 ? textOfVersion1(header) : stringify(['eme envelope', header]);
  return sha256.create().update(toUtf8(text)).update(ciphertext).digest();
}

/** How a removal names the sealed values that stay valid. */
export const digestTextOf = ({ header, ciphertext }: SealedBody) => toBase64(digestOf(header, fromBase64(ciphertext)));
