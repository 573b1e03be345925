import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { fromBase64, fromUtf8, toBase64, toUtf8 } from '../bytes';
import { headerSchema, laterFieldSchema, type EnvelopeHeader, type Routing } from './header';
import { readVersion1 } from './version-1';

// A body is the part of an envelope that every reader gets. docs/envelope.md gives its layout.

/** Where each fixed field begins and ends. The version is the first byte, and the other fields follow as JSON. */
const AT = {
  id: [1, 17],
  senderId: [17, 33],
  identityKey: [33, 65],
  publicKey: [65, 97],
  counter: [97, 101],
  kemKeyId: [101, 117],
  signature: [117, 181],
  capsuleSet: [181, 197],
  commitment: [197, 229],
  jsonLength: [229, 233],
} as const;
const FIXED_BYTES = AT.jsonLength[1];
/** Room for the most uploads that a header may name. */
const MAX_JSON_BYTES = 160 * 1024;

const jsonFieldsSchema = headerSchema
  .omit({ version: true, id: true, senderId: true, senderKey: true, capsuleSet: true })
  .catchall(laterFieldSchema);

const numbersIn = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const commitmentIn = (body: Uint8Array) => body.subarray(...AT.commitment);

export const ciphertextIn = (body: Uint8Array) =>
  body.subarray(FIXED_BYTES + numbersIn(body).getUint32(AT.jsonLength[0]));

export function writeBody(header: EnvelopeHeader, commitment: Uint8Array, ciphertext: Uint8Array) {
  const { version, id, senderId, senderKey, capsuleSet = '', ...others } = header;
  const json = toUtf8(JSON.stringify(others));
  const body = new Uint8Array(FIXED_BYTES + json.length + ciphertext.length);
  const numbers = numbersIn(body);
  body[0] = version;
  body.set(hexToBytes(id), AT.id[0]);
  body.set(hexToBytes(senderId), AT.senderId[0]);
  body.set(fromBase64(senderKey.identityKey), AT.identityKey[0]);
  body.set(fromBase64(senderKey.publicKey), AT.publicKey[0]);
  numbers.setUint32(AT.counter[0], senderKey.counter);
  body.set(hexToBytes(senderKey.kemKeyId ?? ''), AT.kemKeyId[0]);
  body.set(fromBase64(senderKey.signature), AT.signature[0]);
  body.set(hexToBytes(capsuleSet), AT.capsuleSet[0]);
  body.set(commitment, AT.commitment[0]);
  numbers.setUint32(AT.jsonLength[0], json.length);
  body.set(json, FIXED_BYTES);
  body.set(ciphertext, FIXED_BYTES + json.length);
  return body;
}

const hexIn = (body: Uint8Array, at: readonly [number, number]) => bytesToHex(body.subarray(at[0], at[1]));
const base64In = (body: Uint8Array, at: readonly [number, number]) => toBase64(body.subarray(at[0], at[1]));

/** For a body of the present version. It is `headerIn` without the keys that only a reader needs, which cost the most. */
export function routingIn(body: Uint8Array): Routing {
  const jsonLength = numbersIn(body).getUint32(AT.jsonLength[0]);
  if (jsonLength > Math.min(MAX_JSON_BYTES, body.length - FIXED_BYTES)) throw new RangeError('The header is too long');
  const json: unknown = JSON.parse(fromUtf8(body.subarray(FIXED_BYTES, FIXED_BYTES + jsonLength)));
  const routing = jsonFieldsSchema.parse(json) as unknown as Routing;
  routing.version = body[0] as number;
  routing.id = hexIn(body, AT.id);
  routing.senderId = hexIn(body, AT.senderId);
  routing.senderKey = { identityKey: base64In(body, AT.identityKey) };
  return routing;
}

/** Throws for bytes that are no body. */
export function headerIn(body: Uint8Array): EnvelopeHeader {
  if (body[0] === 1) return readVersion1(body).header;
  const routing = routingIn(body);
  return Object.assign(routing, {
    senderKey: {
      identityKey: routing.senderKey.identityKey,
      publicKey: base64In(body, AT.publicKey),
      counter: numbersIn(body).getUint32(AT.counter[0]),
      kemKeyId: hexIn(body, AT.kemKeyId),
      signature: base64In(body, AT.signature),
    },
    capsuleSet: routing.capsule ? undefined : hexIn(body, AT.capsuleSet),
  });
}
