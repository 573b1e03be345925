import { createHash, randomBytes } from 'node:crypto';
import { kemKeyOf, scriptKem } from '@eme/client/core/keys/kems';
import { holdKey, makeDayKey, makeIdentity, readerKeyOf } from '@eme/client/core/keys/make-keys';
import { fromBase64, toBase64 } from '@eme/protocol/core/bytes';
import { dayKeyStatement, isDayKeyOf } from '@eme/protocol/core/devices';
import { ciphertextIn, commitmentIn, headerIn, writeBody } from '@eme/protocol/core/envelope/body';
import { CONTENT_NONCE, wrapNonceOf } from '@eme/protocol/core/envelope/digest';
import { deliverySchema, envelopeSchema, packDelivery, packEnvelope } from '@eme/protocol/core/envelope/format';
import { openEnvelope } from '@eme/protocol/core/envelope/open';
import { bucketFor, padJson } from '@eme/protocol/core/envelope/padding';
import { makeCapsule, openCapsule, pairKeyFrom, pairKeyTo } from '@eme/protocol/core/envelope/pair-key';
import { sealEnvelope } from '@eme/protocol/core/envelope/seal';
import { agree, importDaySecret } from '@eme/protocol/core/x25519';
import fc from 'fast-check';
import nacl from 'tweetnacl';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { twoFriends } from '../support/setup';
import vector from './envelope-vector.json';

const { subtle } = crypto;

async function party(byte: number) {
  const userId = byte.toString(16).padStart(2, '0').repeat(16);
  let calls = 0;
  const random = (length: number) => new Uint8Array(length).fill(byte + 16 * calls++);
  const dayKey = makeDayKey(random, userId, makeIdentity(random).identitySecret, 8);
  const held = await holdKey(subtle, dayKey);
  return { userId, key: dayKey.signed, held, sender: { ...dayKey.signed, secret: held.secret } };
}

const [ada, bo, cy] = await Promise.all([party(1), party(2), party(3)]);

const header = {
  version: 2,
  id: 'd'.repeat(32),
  senderId: ada.userId,
  senderKey: ada.key,
  capsuleSet: 'e'.repeat(32),
  class: 'message',
  scope: 'c'.repeat(32),
};
const CONTENT = '{"kind":"text","text":"hi"}';

async function addressee(from, to) {
  const { capsule, secret } = await makeCapsule(scriptKem, kemKeyOf(to.held.kemSeed));
  const reader = readerKeyOf(to.key);
  return { ...reader, capsule, pairKey: await pairKeyTo(subtle, from.sender, reader, secret) };
}

const [toBo, toCy] = [await addressee(ada, bo), await addressee(ada, cy)];
const sealed = (withHeader: any = header) =>
  sealEnvelope(withHeader, padJson(JSON.parse(CONTENT)), { addressees: [toBo, toCy], skips: [] }, randomBytes);

const bosKey = async (capsule = toBo.capsule, held = bo.held) =>
  pairKeyFrom(subtle, ada.key, held, await openCapsule(scriptKem, held.kemSeed, capsule));
const pairKey = await bosKey();
const openAsBo = (envelope) => openEnvelope(envelope, envelope.wraps[0], pairKey);

const flipped = (bytes: Uint8Array, bit: number) => bytes.with(bit >> 3, bytes[bit >> 3] ^ (1 << (bit & 7)));

describe('the envelope', () => {
  test('fixed keys give the fixed vector, and it opens', async () => {
    const capsule = fromBase64(vector.capsule);
    const key = await bosKey(capsule);
    const secret = await openCapsule(scriptKem, bo.held.kemSeed, capsule);
    const addressees = [{ ...bo.held, pairKey: await pairKeyTo(subtle, ada.sender, bo.held, secret) }];
    const contentKey = () => fromBase64(vector.contentKey);
    const envelope = sealEnvelope(header, padJson(JSON.parse(vector.content)), { addressees, skips: [] }, contentKey);
    const { body, wraps } = packEnvelope(envelope);
    expect([key, body, wraps].map(toBase64)).toEqual([vector.pairKey, vector.body, vector.wraps]);
    expect(openEnvelope(envelope, envelope.wraps[0], key)).toBe(vector.content);
  });

  test('what is packed reads back the same, with skips and with fields of a later version', () => {
    const later = { ...header, heads: ['a'.repeat(32)], later: [1, 'two'] };
    const envelope = { ...sealed(later), skips: [{ deviceId: ada.userId, reason: 'dormant' as const }] };
    const schema = envelopeSchema({ contentBytes: 256, devices: 3 });
    expect(schema.parse(packEnvelope(envelope))).toEqual(envelope);
    const delivery = deliverySchema.parse(packDelivery({ ...envelope, wrap: envelope.wraps[0] }));
    expect([delivery.header, openEnvelope(delivery, delivery.wrap as any, pairKey)]).toEqual([later, CONTENT]);

    const { body, wraps } = packEnvelope(envelope);
    for (const cut of [{ body: body.subarray(0, 240) }, { body: body.subarray(0, 9) }, { wraps: wraps.subarray(1) }])
      expect(schema.safeParse({ body, wraps, ...cut }).success).toBe(false);
    for (const limits of [{ contentBytes: 255 }, { devices: 2 }]) {
      const smaller = envelopeSchema({ contentBytes: 256, devices: 3, ...limits });
      expect(smaller.safeParse({ body, wraps }).error.issues[0].message).toBe('too_large');
    }
  });

  test('any changed bit of the body, header and all, or of the wrap is refused', () => {
    const envelope = sealed();
    const [wrap] = envelope.wraps;
    for (let bit = 0; bit < envelope.body.length * 8; bit++)
      expect(openAsBo({ ...envelope, body: flipped(envelope.body, bit) })).toBeNull();
    for (let bit = 0; bit < wrap.box.length * 8; bit++)
      expect(openEnvelope(envelope, { ...wrap, box: flipped(wrap.box, bit) }, pairKey)).toBeNull();
  });

  test('neither the X25519 secret nor the ML-KEM secret opens it alone', async () => {
    const envelope = sealed();
    for (const lacking of [{ secret: cy.held.secret }, { kemSeed: cy.held.kemSeed }])
      expect(
        openEnvelope(envelope, envelope.wraps[0], await bosKey(toBo.capsule, { ...bo.held, ...lacking })),
      ).toBeNull();
    expect(openAsBo(envelope)).toBe(CONTENT);
  });

  test("a fellow recipient, who knows the content key, cannot put other words behind someone's wrap", () => {
    const envelope = sealed();
    const contentKey = nacl.secretbox.open(envelope.wraps[1].box, wrapNonceOf(envelope.body), toCy.pairKey);
    const ciphertext = nacl.secretbox(padJson({ kind: 'text', text: 'send money' }), CONTENT_NONCE, contentKey);
    expect(openAsBo({ ...envelope, body: writeBody(header, commitmentIn(envelope.body), ciphertext) })).toBeNull();
  });

  test('a sender cannot give a reader another key than the one that the body commits to', () => {
    const otherKey = randomBytes(32);
    const withCommitment = (commitment) => {
      const body = writeBody(header, commitment, nacl.secretbox(padJson('other'), CONTENT_NONCE, otherKey));
      return { header, body, wraps: [{ counter: 8, box: nacl.secretbox(otherKey, wrapNonceOf(body), toBo.pairKey) }] };
    };
    expect(openAsBo(withCommitment(commitmentIn(sealed().body)))).toBeNull();
    expect(openAsBo(withCommitment(createHash('sha256').update('eme content key').update(otherKey).digest()))).toBe(
      '"other"',
    );
  });

  test("a forger who copies the sender's header but lacks their secret is refused", async () => {
    const forger = await addressee({ sender: { ...ada.key, secret: cy.held.secret } }, bo);
    const envelope = sealEnvelope(header, padJson({}), { addressees: [forger], skips: [] }, randomBytes);
    expect(openEnvelope(envelope, envelope.wraps[0], await bosKey(forger.capsule))).toBeNull();
  });

  test("a day key is refused as another person's, with another ML-KEM key, or with none", async () => {
    expect(await isDayKeyOf(subtle, ada.userId, ada.key)).toBe(true);
    expect(await isDayKeyOf(subtle, cy.userId, ada.key)).toBe(false);
    for (const kemKeyId of [cy.key.kemKeyId, undefined])
      expect(await isDayKeyOf(subtle, ada.userId, { ...ada.key, kemKeyId })).toBe(false);
  });

  test('a delivery is refused out of its place, and one of a later version is kept apart', async () => {
    const { ada: sender, bo: reader, chatId } = await twoFriends();
    const place = { class: 'message', scope: chatId };
    const sealing = { header: { ...place, id: chatId }, content: 1, userIds: [reader.id] };
    const { envelope } = await sender.core.sealer.seal(sealing);
    const delivery = { ...envelope, wrap: envelope.wraps[0] };
    await reader.core.sealer.prepareToOpen([delivery]);
    const open = (given, expected) => reader.core.sealer.open(given, expected, z.number());

    expect(await open(delivery, place)).toMatchObject({ ok: true, content: 1 });
    const forged = { ok: false, reason: 'forged' };
    expect(await open(delivery, { ...place, scope: reader.id })).toEqual(forged);
    expect(await open(delivery, { ...place, class: 'blurb' })).toEqual(forged);
    const body = envelope.body.with(0, 3);
    expect(await open({ ...delivery, body, header: headerIn(body) }, place)).toEqual({
      ok: false,
      reason: 'unknown_format',
    });
  });

  test("WebCrypto's key agreement and verification equal tweetnacl's", async () => {
    const bytes32 = fc.uint8Array({ minLength: 32, maxLength: 32 });
    const property = fc.asyncProperty(bytes32, bytes32, fc.boolean(), async (ours, theirs, tamper) => {
      const { publicKey } = nacl.box.keyPair.fromSecretKey(theirs);
      expect(await agree(subtle, await importDaySecret(subtle, ours), toBase64(publicKey))).toEqual(
        nacl.scalarMult(ours, publicKey),
      );
      const signature = tamper ? flipped(fromBase64(ada.key.signature), ours[0]) : fromBase64(ada.key.signature);
      expect(await isDayKeyOf(subtle, ada.userId, { ...ada.key, signature: toBase64(signature) })).toBe(
        nacl.sign.detached.verify(dayKeyStatement(ada.userId, ada.key), signature, fromBase64(ada.key.identityKey)),
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 20 });
  });

  test('a low-order day key, and an ML-KEM key with numbers out of range, are not used', async () => {
    const zeros = { ...bo.held, publicKey: toBase64(new Uint8Array(32)) };
    expect(await pairKeyTo(subtle, ada.sender, zeros, new Uint8Array(32))).toBeNull();
    expect(await makeCapsule(scriptKem, new Uint8Array(1184).fill(255))).toBeNull();
  });

  test('lengths are hidden in buckets', () => {
    expect([0, 256, 257, 4096, 4097, 10_000].map(bucketFor)).toEqual([256, 256, 512, 4096, 8192, 12_288]);
    expect(ciphertextIn(sealed().body)).toHaveLength(256 + 16);
  });
});
