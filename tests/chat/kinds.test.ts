import { storedFormOf } from '@eme/client/features/chat/index';
import { contentBaseSchema } from '@eme/protocol/features/chat/content';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { unwrap, type Device } from '../support/device';
import { codeOf, eventually, twoFriends } from '../support/setup';

const placeSchema = contentBaseSchema.extend({ kind: z.literal('place'), north: z.number() });
const PLACE = { kind: 'place', text: 'The cabin', north: 61.2 };

/** Makes the device a later version, which knows one more kind. */
function update(device: Device) {
  device.onStart = () => device.session.chat.kinds.register(['place'] as never, { schema: placeSchema as never });
  return device.restart();
}

const contents = async (device: Device, chatId) => (await device.messages(chatId)).map(({ content }) => content);

describe('content from a later version', () => {
  test('an unknown kind is kept, counts as unread, takes reactions, and appears after the update', async () => {
    const { ada, bo, chatId } = await twoFriends();
    expect(await codeOf(ada.session.chat.outbound.send(chatId, PLACE as never))).toBe('invalid');
    await update(ada);
    unwrap(await ada.session.chat.outbound.send(chatId, PLACE as never));
    const { key } = await bo.nthMessage(chatId, 0);
    expect(bo.chat(chatId)).toMatchObject({ unread: 1, latest: { content: { kind: 'unknown' } } });
    unwrap(await bo.session.chat.actions.react(chatId, key, '👍'));
    await bo.drained();
    expect(await contents(bo, chatId)).toEqual([{ kind: 'unknown', text: '' }]);

    await update(bo);
    expect(await bo.messages(chatId)).toMatchObject([{ content: PLACE, reactions: { [bo.id]: '👍' } }]);
    await eventually(() => bo.chat(chatId).latest).toMatchObject({ content: PLACE });
  });

  test('an unknown field is stored, also after the message has changed', async () => {
    const { ada, bo, chatId } = await twoFriends();
    await ada.session.chat.outbound.introduce(ada.chat(chatId));
    const sent = { kind: 'text', text: 'hi', effect: { name: 'confetti' } };
    await ada.session.chat.outbound.transmit(
      { class: 'message', scope: chatId, id: ada.session.chat.chats.newId() },
      sent,
    );
    unwrap(await bo.session.chat.actions.react(chatId, (await bo.message(chatId, 'hi')).key, '🎉'));
    await bo.drained();
    await bo.restart();
    const [message] = await bo.messages(chatId);
    expect([message.content, message.received]).toEqual([{ kind: 'text', text: 'hi' }, sent]);
  });

  test('what 0.1.0 set aside with its JSON is read again, unless a third person wrote it', async () => {
    const { ada, bo, chatId } = await twoFriends();
    const { chats } = bo.session.chat;
    await bo.core.store.transact(async (tx) => {
      for (const senderId of [chats.newId(), ada.id]) {
        const aside = { key: chats.newId(), at: 1, senderId, json: JSON.stringify(PLACE) };
        await chats.add(tx, chatId, { type: 'set-aside', reason: 'unknown_format', ...aside });
      }
    });
    await update(bo);
    expect(await bo.timeline(chatId)).toMatchObject([{ type: 'set-aside' }, { senderId: ada.id, content: PLACE }]);
  });
});

describe('annotations', () => {
  const votesOn = (device: Device) => device.session.chat.annotations.define('vote', z.array(z.number()));

  test("each person's last value counts, offline too, and null takes it back", async () => {
    const { ada, bo, chatId } = await twoFriends();
    await ada.say(chatId, 'when?');
    const { key } = await bo.message(chatId, 'when?');
    bo.setOnline(false);
    for (const choice of [1, 2]) unwrap(await votesOn(bo).set(chatId, key, [choice]));
    expect(votesOn(bo).unsent(key).value).toEqual([2]);
    bo.setOnline(true);
    unwrap(await votesOn(ada).set(chatId, key, [0]));
    const tally = async () => votesOn(ada).of(await ada.nthMessage(chatId, 0));
    await eventually(tally).toEqual({ [ada.id]: [0], [bo.id]: [2] });
    unwrap(await votesOn(bo).set(chatId, key, null));
    await eventually(tally).toEqual({ [ada.id]: [0] });
    expect(await codeOf(votesOn(bo).set(chatId, key, ['two'] as never))).toBe('invalid');
  });
});

describe('merging history', () => {
  test('items that come in any order and any number of times end in the order of the log', async () => {
    const { ada, bo, chatId: template } = await twoFriends();
    const { chats, mergeHistory } = ada.session.chat;
    const batches = fc.array(fc.array(fc.integer({ min: 1, max: 150 }), { maxLength: 60 }), { maxLength: 8 });
    await fc.assert(
      fc.asyncProperty(batches, async (seqsByBatch) => {
        const chatId = chats.newId();
        const messageAt = (seq: number) => {
          const id = seq.toString(16).padStart(32, '0');
          const content = { kind: 'text', text: `${seq}` };
          return { type: 'message', key: `${id}:${ada.id}`, id, senderId: ada.id, seq, at: seq, content } as const;
        };
        await ada.core.store.transact((tx) => chats.table.put(tx, chatId, { ...ada.chat(template), id: chatId }));
        for (const seqs of seqsByBatch) {
          await ada.core.store.transact(async (tx) => {
            await mergeHistory(tx, chatId, seqs.map(messageAt));
            await chats.addNotice(tx, chatId, { notice: 'device-added', userIds: [bo.id] }, seqs[0] ?? 0);
          });
        }
        const expected = [...new Set(seqsByBatch.flat())].sort((a, b) => a - b);
        expect(await ada.texts(chatId)).toEqual(expected.map(String));
        expect(await ada.timeline(chatId)).toHaveLength(expected.length + seqsByBatch.length);
        await ada.core.store.transact(async (tx) => {
          for (const seq of expected)
            expect((await chats.timelines.find(tx, chatId, messageAt(seq).key)).item.seq).toBe(seq);
        });
      }),
      { seed: 7, numRuns: 60 },
    );
  });

  test('removing the last message of a chat in which only I write reads none of its older pages', async () => {
    const { ada, chatId } = await twoFriends();
    const { chats, mergeHistory, actions } = ada.session.chat;
    const messages = Array.from({ length: 200 }, (_, index) => {
      const [id, content] = [chats.newId(), { kind: 'text', text: `${index}` }];
      return {
        type: 'message',
        key: `${id}:${ada.id}`,
        id,
        senderId: ada.id,
        seq: index + 1,
        at: index,
        content,
      } as const;
    });
    await ada.core.store.transact((tx) => mergeHistory(tx, chatId, messages));
    ada.setOnline(false);
    const range = vi.spyOn(chats.timelines, 'range');
    unwrap(await actions.deleteForMe(chatId, messages.at(-1).key));
    expect(Math.min(...range.mock.calls.map(([, , from]) => from))).toBeGreaterThan(
      (await ada.core.store.transact((tx) => chats.timelines.boundsOf(tx, chatId))).first,
    );
    expect(ada.chat(chatId).latest).toMatchObject({ content: { text: '198' } });
  });

  test('a message that was deleted here does not come back', async () => {
    const { ada, chatId } = await twoFriends();
    await ada.say(chatId, 'gone');
    const message = await ada.message(chatId, 'gone');
    unwrap(await ada.session.chat.actions.deleteForMe(chatId, message.key));
    await ada.core.store.transact((tx) => ada.session.chat.mergeHistory(tx, chatId, [storedFormOf(message)]));
    expect(await ada.texts(chatId)).toEqual([]);
  });
});
