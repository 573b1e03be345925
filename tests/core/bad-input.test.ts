import { base64UpTo, toBase64 } from '@eme/protocol/core/bytes';
import { packEnvelope } from '@eme/protocol/core/envelope/format';
import { readLogsEndpoint } from '@eme/protocol/core/logs';
import { MAX_FRAME_BYTES, PROTOCOL_VERSION } from '@eme/protocol/core/socket';
import { lookUpConversationsEndpoint } from '@eme/protocol/features/chat/conversations';
import { sendCommand } from '@eme/protocol/features/chat/messages';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { envelopeFrom, rawSocket, socketAs } from '../support/bare-socket';
import { codeOf, createWorld, eventually, twoFriends } from '../support/setup';

describe('bad input', () => {
  test('malformed frames get a coded error, and the socket carries on', async () => {
    const { world, ada } = await twoFriends();
    const { ask } = await socketAs(world, ada);
    const nested = `{"type":"message.send","ref":2,"data":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;
    const frames = [
      '',
      '{',
      'null',
      '[]',
      Buffer.from([0xff, 0]),
      nested,
      // Lists in lists, each of which claims to be long.
      Buffer.alloc(900_000, 'dcffff', 'hex'),
      { type: 'constructor', ref: 2 },
      { type: 'message.send', ref: 2 },
    ];
    for (const frame of frames) expect(await ask(frame)).toMatchObject({ type: 'reply', problem: { code: 'invalid' } });
    expect(await ask({ type: 'ping', ref: 3, data: {} })).toMatchObject({ ref: 3, data: { now: expect.any(Number) } });
  });

  test('a socket with a stale token, or with none, is refused and closed', async () => {
    const world = await createWorld();
    for (const first of [
      { type: 'hello', ref: 1, data: { protocol: PROTOCOL_VERSION, accessToken: 'stale' } },
      { type: 'ping', ref: 1, data: {} },
    ]) {
      const { ask, closed } = await rawSocket(world);
      expect(await ask(first)).toMatchObject({ problem: { code: 'unauthorized' } });
      expect(await closed).toBe(1008);
    }
  });

  test('an oversized frame closes that socket alone, and signing out closes one at once', async () => {
    const { world, ada, bo } = await twoFriends();
    const [flooding, leaving] = [await socketAs(world, ada), await socketAs(world, bo)];
    flooding.socket.send('x'.repeat(MAX_FRAME_BYTES + 1));
    expect(await flooding.closed).toBe(1009);
    expect(await leaving.ask({ type: 'ping', ref: 2, data: {} })).toHaveProperty('data.now');
    await world.request('POST', '/auth/signout', { token: leaving.accessToken });
    expect(await leaving.closed).toBe(4401);
  });

  test('bad sends fail alone, each with its code, among good ones in the same commit', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const cy = await world.signUp('Cy Dahl');
    const both = [ada.id, bo.id];
    await ada.say(chatId, 'first');
    const sends = [
      [ada, await envelopeFrom(ada, chatId, both)],
      [ada, await envelopeFrom(ada, chatId, both, { kind: 'text', text: 'x'.repeat(200_000) })],
      [ada, await envelopeFrom(ada, chatId, [ada.id])],
      [ada, await envelopeFrom(ada, chatId, [...both, cy.id])],
      [ada, await envelopeFrom(bo, chatId, both)],
      [ada, await envelopeFrom(ada, bo.id, both)],
      [cy, await envelopeFrom(cy, chatId, both)],
      [ada, await envelopeFrom(ada, chatId, both)],
    ];
    const codes = await Promise.all(
      sends.map(([from, envelope]) => codeOf(from.core.connection.request(sendCommand, packEnvelope(envelope)))),
    );
    expect(codes).toEqual([
      undefined,
      'too_large',
      'roster_changed',
      'roster_changed',
      'forbidden',
      'not_found',
      'not_found',
      undefined,
    ]);
    await eventually(() => bo.texts(chatId)).toEqual(['first', 'hi', 'hi']);
  });

  test("another person's conversation and log look like ones that do not exist", async () => {
    const { world, ada, chatId } = await twoFriends();
    await ada.say(chatId, 'private');
    const { api } = (await world.signUp('Cy Dahl')).core;
    const cursors = [chatId, ada.id].map((logId) => ({ logId, after: 0 }));
    expect(await api.call(readLogsEndpoint, { cursors })).toEqual({ logs: [] });
    expect(await api.call(lookUpConversationsEndpoint, { ids: [chatId] })).toEqual({ items: [] });
  });

  test('bad HTTP requests get problem documents', async () => {
    const world = await createWorld();
    const replies = [
      await world.request('POST', '/auth/signin', { body: '{' }),
      await world.request('POST', '/auth/signin', { body: '[]' }),
      await world.request('POST', '/auth/signin', { body: { email: 'x'.repeat(1_100_000) } }),
      await world.request('GET', '/users/%zz'),
      await world.request('GET', '/nowhere'),
      await world.request('GET', '/logs'),
    ];
    expect(replies.map(({ body }) => body.code)).toEqual([
      'invalid',
      'invalid',
      'too_large',
      'invalid',
      'not_found',
      'unauthorized',
    ]);
  });
});

test('base64 passes its check only in the one spelling that can be read back', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'ABEQgw48+/=-\n'), maxLength: 8 });
  const holds = (text) => base64UpTo(6).safeParse(text).success === (toBase64(Buffer.from(text, 'base64')) === text);
  fc.assert(fc.property(texts, holds), { seed: 1, numRuns: 20_000 });
});
