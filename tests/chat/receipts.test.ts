import { statusOf } from '@eme/client/features/chat/model';
import { unite, type Range } from '@eme/protocol/features/chat/ranges';
import { joinReceipts, receiptOf, statusAt } from '@eme/protocol/features/chat/receipts';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { unwrap, type Device } from '../support/device';
import { eventually, threeFriends, twoFriends } from '../support/setup';

const statusesOn = async (sender: Device, chatId: string) =>
  (await sender.messages(chatId)).map((message) => statusOf(message, sender.chat(chatId).theirs));

describe('receipts', () => {
  test('joined receipts name exactly the entries that one of them named', () => {
    const seqs = fc.array(fc.integer({ min: 1, max: 40 }));
    const receiptFor = (opened: number[]) => receiptOf(unite(opened.map((seq): Range => [seq, seq])), []);
    fc.assert(
      fc.property(seqs, seqs, (a, b) => {
        const joined = joinReceipts([receiptFor(a), receiptFor(b)]);
        for (let seq = 1; seq <= 41; seq++)
          expect(statusAt(seq, joined)).toBe([...a, ...b].includes(seq) ? 'delivered' : 'sent');
      }),
      { seed: 1 },
    );
  });

  test('a message that was dropped while its sender was blocked stays sent', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await ada.say(chatId, 'before');
    await bo.message(chatId, 'before');
    await bo.session.relations.setStance(ada.id, 'blocked');
    await ada.say(chatId, 'dropped');
    await world.befriend(ada, bo);
    await ada.say(chatId, 'after');
    await bo.message(chatId, 'after');
    await bo.session.chat.receipts.markRead(chatId);
    await eventually(() => statusesOn(ada, chatId)).toEqual(['read', 'sent', 'read']);
  });

  test('reading part of a chat marks only that part, and with reading unshared none', async () => {
    const { ada, bo, chatId } = await twoFriends();
    for (const text of ['one', 'two', 'three']) await ada.say(chatId, text);
    await bo.message(chatId, 'three');
    await bo.session.chat.receipts.markRead(chatId, (await bo.message(chatId, 'one')).seq);
    await eventually(() => statusesOn(ada, chatId)).toEqual(['read', 'delivered', 'delivered']);
    expect(bo.chat(chatId).unread).toBe(2);

    bo.session.chat.receipts.sharesReading = () => false;
    await bo.session.chat.receipts.markRead(chatId);
    await bo.session.chat.receipts.report();
    await ada.reconnect();
    expect([bo.chat(chatId).unread, await statusesOn(ada, chatId)]).toEqual([0, ['read', 'delivered', 'delivered']]);
  });

  test("a group's message is listed for each member", async () => {
    const { ada, bo, cy } = await threeFriends();
    cy.setOnline(false);
    const groupId = await ada.startChat([bo, cy]);
    await ada.say(groupId, 'hello');
    await bo.message(groupId, 'hello');
    await bo.session.chat.receipts.markRead(groupId);
    const message = await ada.message(groupId, 'hello');
    await eventually(async () => unwrap(await ada.session.chat.deliveries.listFor(groupId, message))).toMatchObject([
      { userId: bo.id, status: 'read' },
      { userId: cy.id, status: 'sent' },
    ]);
  });
});
