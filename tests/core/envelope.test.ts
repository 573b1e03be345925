import { createHash, randomBytes } from 'node:crypto';
import { fromBase64, toBase64 } from '@eme/protocol/core/bytes';
import { dayKeyStatement, isDayKeyOf } from '@eme/protocol/core/devices';
import { headerSchema } from '@eme/protocol/core/envelope/format';
import { openEnvelope } from '@eme/protocol/core/envelope/open';
import { bucketFor, padJson } from '@eme/protocol/core/envelope/padding';
import { agreePairKey, importDaySecret } from '@eme/protocol/core/envelope/pair-key';
import { sealEnvelope } from '@eme/protocol/core/envelope/seal';
import fc from 'fast-check';
import nacl from 'tweetnacl';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { twoFriends } from '../support/setup';

const { subtle } = crypto;
const filled = (length: number, byte: number) => new Uint8Array(length).fill(byte);

function party(byte: number) {
  const userId = byte.toString(16).padStart(2, '0').repeat(16);
  const identity = nacl.sign.keyPair.fromSeed(filled(32, byte));
  const day = nacl.box.keyPair.fromSecretKey(filled(32, byte + 100));
  const unsigned = { identityKey: toBase64(identity.publicKey), publicKey: toBase64(day.publicKey), counter: 1 };
  const signature = toBase64(nacl.sign.detached(dayKeyStatement(userId, unsigned), identity.secretKey));
  return { userId, day, key: { ...unsigned, signature } };
}

const [ada, bo, cy] = [party(1), party(2), party(3)];
const pairKey = async (ours, theirs) =>
  agreePairKey(subtle, await importDaySecret(subtle, ours.day.secretKey), theirs.key.publicKey);

const header = {
  version: 1,
  class: 'message',
  scope: 'c'.repeat(32),
  id: 'd'.repeat(32),
  senderId: ada.userId,
  senderKey: ada.key,
};
const CONTENT = '{"kind":"text","text":"hi"}';

async function sealed() {
  const addressees = await Promise.all(
    [bo, cy].map(async (to) => ({ deviceId: to.userId, counter: 1, pairKey: await pairKey(ada, to) })),
  );
  const counting = (length: number) => Uint8Array.from({ length }, (_, index) => index);
  return sealEnvelope(header, padJson(JSON.parse(CONTENT)), { addressees, skips: [] }, counting);
}

const openAsBo = async (envelope, from = ada) => openEnvelope(envelope, envelope.wraps[0], await pairKey(bo, from));

function flipped(base64: string, bit: number) {
  const bytes = fromBase64(base64);
  bytes[(bit >> 3) % bytes.length] ^= 1 << (bit & 7);
  return toBase64(bytes);
}

describe('the envelope', () => {
  test('fixed keys give the fixed vector', async () => {
    const { nonce, ciphertext, wraps } = await sealed();
    expect({ nonce, ciphertext, box: wraps[0].box }).toMatchInlineSnapshot(`
      {
        "box": "t1w/CSTEZpzx9OVHBWCVpweAWE9eUU+UKtb7kqXThdbpOWKh0T0ShhYs1uROlAyiLgJlNAm+TkMHod+QyjTg5uHVfNBapuu5JY9eJcdPB7Y=",
        "ciphertext": "sVcsAcM6QNRcpEQg6vhqlop7JswjQ3isK0EwFnhqm9bN18X/0yMBHNVUTrLiO4zdlyvw49uJWe+DTnOr1f1ecpP2iukoFtTfiXtfu7k5bCGIbz/hdrLUBju0R1sh9AGdZKpjm7+4cGPLSFk3/fqVGfVNZcgdsIQzaaPg3QLSdYYt3/AEGdCCoBLAFdhFiXbGRrmAkaQYi/MEMLw+4Npg9dqHw+8B70ybI5PdYKPZZObfykYLUAdeEiav5keT33LLvUz+8pNGocqLzMLaSMv6xqGuB6sceHyHXKHSxmBgozJyCZxxIrVph680GBgcURMsfANqSfjTxiKydXSlKVjWEqEAn95foVNa6Sg+sB6vato=",
        "nonce": "ICEiIyQlJicoKSorLC0uLzAxMjM0NTY3",
      }
    `);
  });

  test('tweetnacl and SHA-256 alone open it, by the documented format', async () => {
    const envelope = await sealed();
    const [nonce, ciphertext] = [fromBase64(envelope.nonce), fromBase64(envelope.ciphertext)];
    const wrapped = nacl.box.open(fromBase64(envelope.wraps[0].box), nonce, ada.day.publicKey, bo.day.secretKey);
    const { identityKey, publicKey, signature } = ada.key;
    const fields = [
      'eme envelope',
      1,
      'message',
      header.scope,
      header.id,
      null,
      null,
      null,
      null,
      ada.userId,
      [identityKey, publicKey, 1, signature],
    ];
    expect(Buffer.from(wrapped.subarray(32))).toEqual(
      createHash('sha256').update(JSON.stringify(fields)).update(ciphertext).digest(),
    );
    expect(Buffer.from(nacl.secretbox.open(ciphertext, nonce, wrapped.subarray(0, 32))).toString()).toBe(
      CONTENT.padEnd(256),
    );
    expect(await openAsBo(envelope)).toBe(CONTENT);
  });

  test('version 2 covers the whole header with its keys sorted, fields of a later version included', async () => {
    const later = { ...header, version: 2, heads: ['a'.repeat(32)], later: [1, 'two'] };
    const addressees = [{ deviceId: bo.userId, counter: 1, pairKey: await pairKey(ada, bo) }];
    const envelope = sealEnvelope(later, padJson(JSON.parse(CONTENT)), { addressees, skips: [] }, randomBytes);
    const openWith = (changed) => openAsBo({ ...envelope, header: headerSchema.parse(changed) });
    expect(await openWith(Object.fromEntries(Object.entries(later).reverse()))).toBe(CONTENT);
    for (const change of [{ later: [1] }, { later: undefined }, { other: true }, { heads: [] }, { version: 1 }])
      expect(await openWith(JSON.parse(JSON.stringify({ ...later, ...change })))).toBeNull();
  });

  test('any changed bit of the nonce, the body or the wrap is refused', async () => {
    const envelope = await sealed();
    const key = await pairKey(bo, ada);
    const [wrap] = envelope.wraps;
    for (let bit = 0; bit < 272 * 8; bit++) {
      expect(openEnvelope({ ...envelope, ciphertext: flipped(envelope.ciphertext, bit) }, wrap, key)).toBeNull();
      if (bit < 80 * 8) expect(openEnvelope(envelope, { ...wrap, box: flipped(wrap.box, bit) }, key)).toBeNull();
      if (bit < 24 * 8)
        expect(openEnvelope({ ...envelope, nonce: flipped(envelope.nonce, bit) }, wrap, key)).toBeNull();
    }
  });

  test.each([
    ['another conversation', { scope: 'e'.repeat(32) }],
    ['another class', { class: 'deletion' }],
    ['another id, as a replay would need', { id: 'e'.repeat(32) }],
    ['another sender', { senderId: cy.userId }],
    ['another key counter', { senderKey: { ...ada.key, counter: 2 } }],
    ['a target', { target: 'e'.repeat(32) }],
    ['media', { mediaIds: [] }],
    ['a revision', { revision: 1 }],
    ['a deadline', { expiresAt: 1 }],
    ['a field that version 1 did not have', { heads: [] }],
    ['another version', { version: 2 }],
  ])('a header with %s is refused', async (_what, change) => {
    expect(await openAsBo({ ...(await sealed()), header: { ...header, ...change } })).toBeNull();
  });

  test("a fellow recipient, who knows the content key, cannot put other words behind someone's wrap", async () => {
    const envelope = await sealed();
    const nonce = fromBase64(envelope.nonce);
    const contentKey = nacl.box
      .open(fromBase64(envelope.wraps[1].box), nonce, ada.day.publicKey, cy.day.secretKey)
      .subarray(0, 32);
    const ciphertext = toBase64(nacl.secretbox(padJson({ kind: 'text', text: 'send money' }), nonce, contentKey));
    expect(await openAsBo({ ...envelope, ciphertext })).toBeNull();
  });

  test("a forger who copies the sender's header but lacks their secret is refused", async () => {
    const addressees = [{ deviceId: bo.userId, counter: 1, pairKey: await pairKey(cy, bo) }];
    expect(await openAsBo(sealEnvelope(header, padJson({}), { addressees, skips: [] }, randomBytes))).toBeNull();
  });

  test("a day key signed for one person is refused as another's, and a delivery is refused out of its place", async () => {
    const { ada: sender, bo: reader, chatId } = await twoFriends();
    const place = { class: 'message', scope: chatId };
    const { envelope } = await sender.core.sealer.seal({
      header: { ...place, id: chatId },
      content: 1,
      userIds: [reader.id],
    });
    const delivery = { ...envelope, wrap: envelope.wraps[0] };
    await reader.core.sealer.prepareToOpen([envelope.header]);
    const open = (given, expected) => reader.core.sealer.open(given, expected, z.number());

    expect(await open(delivery, place)).toMatchObject({ ok: true, content: 1 });
    const forged = { ok: false, reason: 'forged' };
    expect(await open(delivery, { ...place, scope: reader.id })).toEqual(forged);
    expect(await open(delivery, { ...place, class: 'blurb' })).toEqual(forged);
    expect(await isDayKeyOf(subtle, cy.userId, ada.key)).toBe(false);
  });

  test("WebCrypto's key agreement and verification equal tweetnacl's", async () => {
    const bytes32 = fc.uint8Array({ minLength: 32, maxLength: 32 });
    const property = fc.asyncProperty(bytes32, bytes32, fc.boolean(), async (ours, theirs, tamper) => {
      const { publicKey } = nacl.box.keyPair.fromSecretKey(theirs);
      expect(await agreePairKey(subtle, await importDaySecret(subtle, ours), toBase64(publicKey))).toEqual(
        nacl.box.before(publicKey, ours),
      );
      const key = tamper ? { ...ada.key, signature: flipped(ada.key.signature, ours[0]) } : ada.key;
      const statement = dayKeyStatement(ada.userId, key);
      expect(await isDayKeyOf(subtle, ada.userId, key)).toBe(
        nacl.sign.detached.verify(statement, fromBase64(key.signature), fromBase64(key.identityKey)),
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 20 });
  });

  test('a low-order day key, which would agree on zeros, is not used', async () => {
    await expect(pairKey(ada, { key: { publicKey: toBase64(filled(32, 0)) } })).resolves.toBeNull();
  });

  test('lengths are hidden in buckets', () => {
    expect([0, 256, 257, 4096, 4097, 10_000].map(bucketFor)).toEqual([256, 256, 512, 4096, 8192, 12_288]);
  });
});
