import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { fromBase64, fromUtf8, toBase64, toUtf8 } from '../bytes';
import { headerSchema, laterFieldSchema, type EnvelopeHeader } from './header';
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

/** Throws for bytes that are no body. */
export function headerIn(body: Uint8Array): EnvelopeHeader {
  if (body[0] === 1) return readVersion1(body).header;
  const numbers = numbersIn(body);
  const jsonLength = numbers.getUint32(AT.jsonLength[0]);
  if (jsonLength > Math.min(MAX_JSON_BYTES, body.length - FIXED_BYTES)) throw new RangeError('The header is too long');
  const field = ([start, end]: readonly [number, number]) => body.subarray(start, end);
  const others = jsonFieldsSchema.parse(JSON.parse(fromUtf8(body.subarray(FIXED_BYTES, FIXED_BYTES + jsonLength))));
  return Object.assign(others, {
    version: numbers.getUint8(0),
    id: bytesToHex(field(AT.id)),
    senderId: bytesToHex(field(AT.senderId)),
    senderKey: {
      identityKey: toBase64(field(AT.identityKey)),
      publicKey: toBase64(field(AT.publicKey)),
      counter: numbers.getUint32(AT.counter[0]),
      kemKeyId: bytesToHex(field(AT.kemKeyId)),
      signature: toBase64(field(AT.signature)),
    },
    capsuleSet: others.capsule ? undefined : bytesToHex(field(AT.capsuleSet)),
  });
}
