// Run by Node 24, whose OpenSSL has ML-KEM. It uses nothing of ours but docs/envelope.md, and prints the vector's content.
import assert from 'node:assert/strict';
import { createHash, hkdfSync } from 'node:crypto';
import nacl from 'tweetnacl';
import vector from '../core/envelope-vector.json';

const subtle: any = crypto.subtle;
const bytes = (base64: string) => Buffer.from(base64, 'base64');
const json = (...parts) => Buffer.from(JSON.stringify(parts));
const sha256 = (...parts) => parts.reduce((hash, part) => hash.update(part), createHash('sha256')).digest();

const [body, wraps, capsule] = [vector.body, vector.wraps, vector.capsule].map(bytes);
const field = (offset: number, length: number) => body.subarray(offset, offset + length);
const [identityKey, publicKey] = [field(33, 32), field(65, 32)];
const [senderId, kemKeyId] = [field(17, 16), field(101, 16)].map((id) => id.toString('hex'));
const statement = json('eme day key', senderId, body.readUInt32BE(97), publicKey.toString('base64'), kemKeyId);
assert.equal(body[0], 2);
assert.ok(nacl.sign.detached.verify(statement, field(117, 64), identityKey));

const kem = await subtle.importKey('raw-seed', bytes(vector.reader.kemSeed), 'ML-KEM-768', true, ['decapsulateBits']);
const kemKey = Buffer.from(await subtle.exportKey('raw-public', await subtle.getPublicKey(kem, ['encapsulateBits'])));
const capsuleSecret = sha256(Buffer.from(await subtle.decapsulateBits('ML-KEM-768', kem, capsule)), capsule);
const daySecret = bytes(vector.reader.daySecret);
const deviceId = sha256(json('device', vector.reader.identityKey)).toString('hex', 0, 16);
const info = json(
  'eme pair key',
  identityKey.toString('base64'),
  publicKey.toString('base64'),
  deviceId,
  Buffer.from(nacl.scalarMult.base(daySecret)).toString('base64'),
  sha256(kemKey).toString('hex', 0, 16),
);
const secrets = Buffer.concat([nacl.scalarMult(daySecret, publicKey), capsuleSecret]);
const pairKey = Buffer.from(hkdfSync('sha256', secrets, '', info, 32));

assert.deepEqual([wraps.toString('hex', 0, 16), wraps.readUInt32BE(16)], [deviceId, 8]);
const contentKey = nacl.secretbox.open(wraps.subarray(20), sha256(body).subarray(0, 24), pairKey);
assert.deepEqual(sha256('eme content key', contentKey), field(197, 32));
const jsonLength = body.readUInt32BE(229);
const content = nacl.secretbox.open(body.subarray(233 + jsonLength), new Uint8Array(24), contentKey);
console.log(JSON.stringify([JSON.parse(`${field(233, jsonLength)}`), `${Buffer.from(content)}`]));
