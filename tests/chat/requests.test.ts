import { statusOf } from '@eme/client/features/chat/model';
import { describe, expect, test } from 'vitest';
import { unwrap } from '../support/device';
import { laidOpenEntries } from '../support/rows';
import { createWorld, eventually, twoFriends } from '../support/setup';

async function strangerWrites() {
  const world = await createWorld();
  const [ada, cy] = await Promise.all([world.signUp('Ada Lind'), world.signUp('Cy Dahl')]);
  const chatId = await cy.startChat([ada]);
  await cy.say(chatId, 'hello stranger');
  await eventually(() => ada.chat(chatId)).toMatchObject({ state: 'request', unread: 1 });
  return { world, ada, cy, chatId };
}

describe('requests', () => {
  test('nobody is contacted before the first message', async () => {
    const world = await createWorld();
    const [ada, cy] = await Promise.all([world.signUp('Ada Lind'), world.signUp('Cy Dahl')]);
    await cy.startChat([ada]);
    await cy.reconnect();
    expect(await world.db.selectFrom('conversations').selectAll().execute()).toEqual([]);
    expect(await world.db.selectFrom('relations').selectAll().execute()).toEqual([]);
  });

  test('the sender gets no receipts until the request is accepted', async () => {
    const { ada, cy, chatId } = await strangerWrites();
    await ada.session.chat.receipts.markRead(chatId);
    await ada.reconnect();
    await cy.reconnect();
    expect(cy.chat(chatId).theirs).toEqual({ delivered: 0, read: 0 });

    unwrap(await ada.session.chat.requests.accept(chatId));
    await ada.session.chat.receipts.markRead(chatId);
    await eventually(() => cy.chat(chatId).theirs).toEqual({ delivered: 1, read: 1 });
  });

  test('declining deletes it, and the sender sees what a waiting one sees', async () => {
    const { world, ada, cy, chatId } = await strangerWrites();
    const view = () => ({ relation: cy.session.relations.table.get(ada.id), log: cy.core.logs.cursorOf(cy.id) });
    const waiting = view();
    unwrap(await ada.session.chat.requests.decline(chatId));
    await cy.say(chatId, 'hello again');
    await Promise.all([ada.reconnect(), cy.reconnect()]);

    expect(view()).toEqual(waiting);
    expect(await cy.texts(chatId)).toEqual(['hello stranger', 'hello again']);
    expect(await ada.timeline(chatId)).toEqual([]);
    expect(ada.chat(chatId)).toMatchObject({ state: 'declined', unread: 0, lastActivityAt: null });
    const dropped = await world.db
      .selectFrom('entries')
      .selectAll()
      .where('logId', '=', chatId)
      .where('seq', '=', 2)
      .execute();
    const [{ wraps }] = await laidOpenEntries(world, dropped);
    expect(wraps).toHaveLength(1);
    expect(wraps[0].deviceId).not.toBe(ada.core.deviceId);
  });

  test('someone who declined can start the chat later', async () => {
    const { ada, cy, chatId } = await strangerWrites();
    unwrap(await ada.session.chat.requests.decline(chatId));
    await ada.say(await ada.startChat([cy]), 'on second thoughts');
    await eventually(() => cy.texts(chatId)).toEqual(['hello stranger', 'on second thoughts']);
    expect(await ada.texts(chatId)).toEqual(['on second thoughts']);
  });

  test('the 21st message waits for the request to be accepted', async () => {
    const { ada, cy, chatId } = await strangerWrites();
    for (let count = 2; count <= 20; count++) await cy.say(chatId, `${count}`);
    const id = await cy.queue(chatId, '21');
    await eventually(() => cy.core.outbox.items.get(id)).toMatchObject({ state: 'waiting', reason: 'request_limit' });
    unwrap(await ada.session.chat.requests.accept(chatId));
    await eventually(() => ada.texts(chatId)).toHaveLength(21);
  });

  test("a stranger's group takes 20 messages too, until somebody accepts it", async () => {
    const world = await createWorld();
    const [ada, bo, cy] = await Promise.all(['Ada Lind', 'Bo Berg', 'Cy Dahl'].map((name) => world.signUp(name)));
    const groupId = await cy.startChat([ada, bo], 'Offers');
    for (let count = 1; count <= 20; count++) await cy.say(groupId, `${count}`);
    const id = await cy.queue(groupId, '21');
    await eventually(() => cy.core.outbox.items.get(id)).toMatchObject({ state: 'waiting', reason: 'request_limit' });
    unwrap(await ada.session.chat.requests.accept(groupId));
    await cy.reconnect();
    await ada.message(groupId, '21');
  });

  test("past the day's allowance of bytes a message waits, and says why", async () => {
    const { ada, bo, chatId } = await twoFriends({ RATE_SENT_KB: '10/86400' });
    await ada.say(chatId, 'a'.repeat(3000));
    const id = await ada.queue(chatId, 'b'.repeat(3000));
    await eventually(() => ada.core.outbox.items.get(id)).toMatchObject({ state: 'waiting', reason: 'rate_limited' });
    await bo.say(chatId, 'mine is my own');
  });

  test('after 20 messages to someone who declined, Allow lets the next through, and the 20 never show as read', async () => {
    const { ada, cy, chatId } = await strangerWrites();
    unwrap(await ada.session.chat.requests.decline(chatId));
    for (let count = 2; count <= 20; count++) await cy.say(chatId, `${count}`);
    unwrap(await ada.session.relations.change(cy.id, 'none'));
    await cy.say(chatId, 'once more');
    await eventually(() => ada.texts(chatId)).toEqual(['once more']);

    unwrap(await ada.session.chat.requests.accept(chatId));
    await ada.session.chat.receipts.markRead(chatId);
    const statuses = async () =>
      (await cy.messages(chatId)).map((message) => statusOf(message, cy.chat(chatId).theirs));
    await eventually(statuses).toEqual([...Array(20).fill('sent'), 'read']);
  });

  test("declining a former friend's request keeps the history from before it", async () => {
    const { ada, bo, chatId } = await twoFriends();
    await bo.say(chatId, 'as friends');
    await eventually(() => ada.texts(chatId)).toEqual(['as friends']);
    await ada.session.relations.setStance(bo.id, 'none');
    await bo.say(chatId, 'as a stranger');
    await eventually(() => ada.chat(chatId).state).toBe('request');
    unwrap(await ada.session.chat.requests.decline(chatId));
    expect(await ada.texts(chatId)).toEqual(['as friends']);
  });

  test.each(['none', 'blocked'] as const)(
    'what a friend sent before the stance became %s is no request on a device that was away',
    async (stance) => {
      const { world, ada, bo, chatId } = await twoFriends();
      const tablet = await world.approvedDevice(ada);
      tablet.setOnline(false);
      await bo.say(chatId, 'as friends');
      await ada.session.relations.setStance(bo.id, stance);
      await tablet.reconnect();
      expect([tablet.chat(chatId).state, await tablet.texts(chatId)]).toEqual(['active', ['as friends']]);
    },
  );

  test('a deleted chat is empty and unlisted until its next message', async () => {
    const { ada, bo, chatId } = await twoFriends();
    await bo.say(chatId, 'old');
    await ada.message(chatId, 'old');
    unwrap(await ada.session.chat.deletion.delete(chatId));
    expect([await ada.timeline(chatId), ada.chat(chatId).lastActivityAt]).toEqual([[], null]);
    await bo.say(chatId, 'new');
    await eventually(() => ada.texts(chatId)).toEqual(['new']);
    expect(ada.chat(chatId).unread).toBe(1);
  });

  test("a stranger's group waits in Requests", async () => {
    const { world, ada, bo } = await twoFriends();
    const cy = await world.signUp('Cy Dahl');
    const groupId = await ada.startChat([bo, cy], 'Trip');
    await ada.say(groupId, 'welcome');
    await eventually(() => [bo.chat(groupId)?.state, cy.chat(groupId)?.state]).toEqual(['active', 'request']);
    unwrap(await cy.session.chat.requests.accept(groupId));
    await cy.say(groupId, 'thanks');
    await eventually(() => bo.texts(groupId)).toEqual(['welcome', 'thanks']);
  });
});
