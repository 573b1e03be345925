import { hsalsa } from '@noble/ciphers/salsa.js';
import { equalBytes, u32 } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import nacl from 'tweetnacl';
import { z } from 'zod';
import { base64Of, base64UpTo, fromBase64, fromUtf8, toUtf8 } from '../bytes';
import { signedDayKeySchema } from '../devices';
import { DIGEST_BYTES } from './digest';
import { headerSchema } from './header';
import { KEY_BYTES, WRAP_BYTES } from './wraps';

// Opens what release 0.1.0 sealed and left on the server. Its body is the byte 1, and then the JSON of that time.

/** Its box holds the digest too. */
export const VERSION_1_WRAP_BYTES = WRAP_BYTES + DIGEST_BYTES;

const SIGMA = toUtf8('expand 32-byte k');

/** The digest covers only these fields, so any other is dropped. */
const bodySchema = z.object({
  header: headerSchema
    .pick({ class: true, scope: true, id: true, target: true, mediaIds: true, revision: true, expiresAt: true })
    .extend({
      version: z.literal(1),
      senderId: headerSchema.shape.senderId,
      senderKey: signedDayKeySchema.omit({ kemKeyId: true }),
    }),
  nonce: base64Of(24),
  ciphertext: base64UpTo(Number.MAX_SAFE_INTEGER / 2),
});

export const readVersion1 = (body: Uint8Array) => bodySchema.parse(JSON.parse(fromUtf8(body.subarray(1))));

function digestOf(header: z.infer<typeof bodySchema>['header'], ciphertext: Uint8Array) {
  const { version, class: name, scope, id, target, mediaIds, revision, expiresAt, senderId, senderKey } = header;
  const optional = [target, mediaIds, revision, expiresAt].map((field) => field ?? null);
  const key = [senderKey.identityKey, senderKey.publicKey, senderKey.counter, senderKey.signature];
  const text = JSON.stringify(['eme envelope', version, name, scope, id, ...optional, senderId, key]);
  return sha256.create().update(toUtf8(text)).update(ciphertext).digest();
}

/** From the X25519 secret alone, as `nacl.box.before` makes it. */
export function version1KeyOf(agreed: Uint8Array) {
  const key = new Uint8Array(KEY_BYTES);
  hsalsa(u32(SIGMA), u32(agreed), new Uint32Array(4), u32(key));
  return key;
}

export function openVersion1(body: Uint8Array, box: Uint8Array, pairKey: Uint8Array) {
  const read = readVersion1(body);
  const [nonce, ciphertext] = [fromBase64(read.nonce), fromBase64(read.ciphertext)];
  const wrapped = nacl.secretbox.open(box, nonce, pairKey);
  if (!wrapped || !equalBytes(wrapped.subarray(KEY_BYTES), digestOf(read.header, ciphertext))) return null;
  return nacl.secretbox.open(ciphertext, nonce, wrapped.subarray(0, KEY_BYTES));
}
