import { LocalStore } from '@eme/client/core/store/local-store';
import { deliverySchema, packDelivery, packEnvelope } from '@eme/protocol/core/envelope/format';
import { ERRORS } from '@eme/protocol/core/errors';
import { readFrame } from '@eme/protocol/core/socket';
import { textContentSchema } from '@eme/protocol/features/chat/content';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createHeadlessPlatform, emptyDisk } from '../../headless/platform';
import { envelopeFrom, socketAs } from '../support/bare-socket';
import { twoFriends } from '../support/setup';
import { until } from '../support/until';
import { packedUp } from '../support/wire';
import { IS_LONG } from './support';

const RUNS = { seed: 7, numRuns: IS_LONG ? 5000 : 300 };

const oddValues = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    undefined,
    '',
    '\0',
    '\ud800',
    '__proto__',
    '0'.repeat(32),
    'A'.repeat(5000),
    -1,
    0.5,
    2 ** 53 - 1,
    1e21,
  ),
);

const pathsIn = (value: unknown): string[][] =>
  typeof value === 'object' && value !== null && !ArrayBuffer.isView(value)
    ? Object.entries(value).flatMap(([key, inner]) => [[key], ...pathsIn(inner).map((path) => [key, ...path])])
    : [];

/** A good value with one part replaced, or one character or byte changed, which gets much further than noise would. */
const damaged = (good: object) =>
  fc.tuple(fc.constantFrom(...pathsIn(good)), oddValues, fc.option(fc.nat(), { freq: 2 })).map(([path, odd, at]) => {
    const copy = structuredClone(good);
    const [holder, key] = [path.slice(0, -1).reduce((value, step) => value[step], copy), path.at(-1)];
    const old = holder[key];
    const index = at % old?.length;
    if (at !== null && ArrayBuffer.isView(old)) holder[key] = old.with(index, old[index] ^ (1 << (at % 8)));
    else if (at !== null && typeof old === 'string')
      holder[key] = old.slice(0, index) + (old[index] === 'a' ? 'b' : 'a') + old.slice(index + 1);
    else holder[key] = odd;
    return copy;
  });

const isOurFault = (problem?: { code: string }) => problem && (ERRORS[problem.code]?.[0] ?? 500) >= 500;

describe('malformed input', () => {
  test('no frame makes the server fail or hang up', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await ada.say(chatId, 'hi');
    const frames = [
      { type: 'message.send', ref: 1, data: packEnvelope(await envelopeFrom(ada, chatId, [ada.id, bo.id])) },
      {
        type: 'receipt.report',
        ref: 1,
        data: [{ conversationId: chatId, receipt: { delivered: 1, read: 1 }, readUpTo: 1 }],
      },
      { type: 'typing', ref: 1, data: { conversationId: chatId } },
    ];
    const { chats } = ada.session.chat;
    const { ask } = await socketAs(world, ada);
    for (const frame of frames) expect(await ask(frame)).not.toHaveProperty('problem');
    const noise = fc.uint8Array().map((bytes) => Buffer.from(bytes));
    const property = fc.asyncProperty(fc.oneof(noise, damaged(frames[0]), ...frames.map(damaged)), async (frame) => {
      // A repeat would be answered before it was looked at.
      if (ArrayBuffer.isView(frame.data?.body)) frame.data.body.set(Buffer.from(chats.newId(), 'hex'), 1);
      expect(isOurFault((await ask(frame)).problem)).toBeFalsy();
    });
    await fc.assert(property, RUNS);
    // Bo's device was sent whatever got through, and is none the worse.
    await bo.reconnect();
    expect((await bo.texts(chatId)).filter((text) => text !== 'hi')).toEqual([]);
  });

  test('no request that a device makes, however it is damaged, makes the server fail', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const requests = new Map<string, { method: string; path: string; body: object }>();
    ada.faults.http = (path, { method, body }, pass) => {
      const request = { method, path, body: body ? readFrame(body) : {} };
      if (pathsIn(request.body).length > 0) requests.set(method + path, request);
      return pass();
    };
    const cy = await world.signUp('Cy Dahl');
    await world.befriend(ada, cy);
    await ada.say(await ada.startChat([bo, cy], 'Three'), 'hello');
    await ada.post('a blurb');
    await ada.core.keys.publish(ada.core.api);
    await bo.say(chatId, 'hello');
    await ada.reconnect();
    const { accessToken: token } = await socketAs(world, ada);
    expect(requests.size).toBeGreaterThan(7);
    const anyRequest = fc.oneof(
      ...[...requests.values()].map((each) => damaged(each.body).map((body) => ({ ...each, body }))),
    );
    const property = fc.asyncProperty(anyRequest, async ({ method, path, body }) => {
      expect((await world.request(method, path, { token, body })).status).toBeLessThan(500);
    });
    await fc.assert(property, RUNS);
  });

  test('a damaged envelope is refused or opens to the very same words, and never throws', async () => {
    const { ada, bo, chatId } = await twoFriends();
    const { header, body, wraps } = await envelopeFrom(ada, chatId, [bo.id]);
    const good = packDelivery({ body, wrap: wraps[0] });
    await bo.core.sealer.prepareToOpen([deliverySchema.parse(good)]);
    const open = (delivery) => bo.core.sealer.open(delivery, { class: 'message', scope: chatId }, textContentSchema);
    expect(await open(deliverySchema.parse(good))).toMatchObject({ ok: true, content: { text: 'hi' } });
    const property = fc.asyncProperty(damaged(good), async (delivery) => {
      const parsed = deliverySchema.safeParse(delivery);
      const opened = parsed.success && (await open(parsed.data));
      if (opened && opened.ok) expect([parsed.data.header, opened.content]).toMatchObject([header, { text: 'hi' }]);
    });
    await fc.assert(property, RUNS);
  });

  test('no frame from the server makes a device fail, or show what nobody wrote', async () => {
    const { ada, bo, chatId } = await twoFriends();
    const frames = [];
    bo.faults.incoming = (frame) => (frame.ref === undefined && frames.push(packedUp(frame)) ? [] : [frame]);
    await ada.say(chatId, 'real');
    await ada.post('real');
    await until(() => frames.some(({ type }) => type === 'blurb.updated'));
    const hostile = fc.sample(fc.oneof(oddValues, ...frames.map(damaged)), RUNS).filter((frame) => frame !== undefined);
    bo.faults.incoming = (frame) => [...hostile.splice(0), frame];
    await ada.say(chatId, 'next');
    await bo.message(chatId, 'next');
    await bo.reconnect();
    expect((await bo.texts(chatId)).filter((text) => text !== 'real')).toEqual(['next']);
    expect(['real', undefined]).toContain(bo.blurbText(ada));
  });

  test('a damaged stored record is refused or reads as it was written, and can be written again', async () => {
    const disk = emptyDisk();
    const open = () => LocalStore.open(createHeadlessPlatform(disk), 'account');
    await (await open()).transact((tx) => tx.set('record', { text: 'kept' }));
    const rows = disk.stores.get('account');
    const good = rows.get('record');
    const place = fc.oneof(fc.nat(2), fc.nat(good.length));
    const junk = fc.oneof(fc.string({ unit: 'binary', maxLength: 4 }), fc.constantFrom(':', '999999999', '-', '0'));
    const property = fc.asyncProperty(place, fc.nat(3), junk, async (at, removed, inserted) => {
      rows.set('record', good.slice(0, at) + inserted + good.slice(at + removed));
      const store = await open();
      expect([{ text: 'kept' }, 'refused']).toContainEqual(
        await store.transact((tx) => tx.get('record')).catch(() => 'refused'),
      );
      await store.transact((tx) => tx.set('record', 'new'));
      expect(await (await open()).transact((tx) => tx.get('record'))).toBe('new');
    });
    await fc.assert(property, RUNS);
  });
});
