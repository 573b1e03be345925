import { statusOf } from '@eme/client/features/chat/model';
import { DAY, MINUTE } from '@eme/protocol/core/time';
import { describe, expect, test } from 'vitest';
import { codeOf, createWorld, eventually, twoFriends } from '../support/setup';
import { until } from '../support/until';
import { responseOf } from '../support/wire';

describe('delivery', () => {
  test('a message goes from sent to delivered to read', async () => {
    const { ada, bo, chatId } = await twoFriends();
    const status = async () => statusOf((await ada.messages(chatId))[0], ada.chat(chatId).theirs);
    bo.setOnline(false);
    await ada.say(chatId, 'hi');
    expect(await status()).toBe('sent');
    bo.setOnline(true);
    await eventually(status).toBe('delivered');
    expect(bo.chat(chatId).unread).toBe(1);
    await bo.session.chat.receipts.markRead(chatId);
    await eventually(status).toBe('read');
    expect(bo.chat(chatId).unread).toBe(0);
  });

  test('a device that the sender has not heard of still gets the message, with no warning', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await ada.say(chatId, 'before');
    await bo.say(chatId, 'also before');
    bo.faults.incoming = (frame) => (frame.type === 'devices.changed' ? [] : [frame]);
    const tablet = await world.approvedDevice(ada);
    await bo.say(chatId, 'after');

    await eventually(() => ada.texts(chatId)).toEqual(['before', 'also before', 'after']);
    await tablet.message(chatId, 'after');
    expect((await bo.timeline(chatId)).filter(({ type }) => type === 'notice')).toEqual([]);
  });

  test('a group message whose acknowledgement is lost three times arrives once', async () => {
    const { world, ada, bo } = await twoFriends();
    const cy = await world.signUp('Cy Dahl');
    await world.befriend(ada, cy);
    const groupId = await ada.startChat([bo, cy], 'Trip');
    await until(
      () =>
        ada.core.logs.cursorOf(groupId) === 2 && ada.session.chat.groups.store.table.get(groupId).logIsAt === undefined,
    );
    let lost = 0;
    // Catching up would tell the sender too, so that is held back until the retries are over.
    ada.faults.http = async (path, init, pass) =>
      path === '/logs/read' && String(init.body).includes(groupId) && lost < 3 ? responseOf({ logs: [] }) : pass();
    ada.faults.incoming = (frame) => {
      if (!frame.data?.seq || lost === 3) return [frame];
      lost += 1;
      ada.core.connection.drop();
      return [];
    };
    await ada.say(groupId, 'once');

    expect(lost).toBe(3);
    const entries = world.db.selectFrom('entries').selectAll().where('logId', '=', groupId);
    expect(await entries.where('type', '=', 'message.new').execute()).toHaveLength(1);
    for (const member of [ada, bo, cy]) await eventually(() => member.texts(groupId)).toEqual(['once']);
    expect([bo.chat(groupId).unread, cy.chat(groupId).unread]).toEqual([1, 1]);
  });

  test('a slow clock does not put the answer before the question', async () => {
    const { ada, bo, chatId } = await twoFriends();
    bo.clockErrorMs = -10 * MINUTE;
    await bo.restart();
    await ada.say(chatId, 'question');
    await bo.say(chatId, 'answer');
    for (const device of [ada, bo]) await eventually(() => device.texts(chatId)).toEqual(['question', 'answer']);
  });

  test('later messages wait behind one that failed five times, until it is retried', async () => {
    const { ada, bo, chatId } = await twoFriends();
    let tries = 0;
    ada.faults.outgoing = (frame) => {
      if (frame.type !== 'message.send') return [frame];
      tries += 1;
      return [{ ...frame, data: { ...frame.data, header: { ...frame.data.header, senderId: bo.id } } }];
    };
    const first = await ada.queue(chatId, 'one');
    await ada.queue(chatId, 'two');
    await ada.queue(chatId, 'three');
    await eventually(() => ada.core.outbox.items.get(first)).toMatchObject({ state: 'failed', reason: 'forbidden' });
    expect(tries).toBe(5);

    ada.faults.outgoing = undefined;
    await ada.restart();
    await ada.synced();
    expect(ada.core.outbox.queued(chatId).map(({ state }) => state)).toEqual(['failed', 'sending', 'sending']);
    await ada.session.chat.outbound.retry(first);
    await eventually(() => bo.texts(chatId)).toEqual(['one', 'two', 'three']);
  });

  test('time with the server down uses up no attempts', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await world.server.stop();
    const id = await ada.queue(chatId, 'patient');
    await until(() => ada.core.connection.status.getState() === 'offline');
    expect(ada.core.outbox.items.get(id)).toMatchObject({ attempts: 0, state: 'sending' });
    await world.startServer();
    await eventually(() => bo.texts(chatId)).toEqual(['patient']);
  });

  test('an offline start with an expired token shows the chats and signs nobody out', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await ada.say(chatId, 'kept');
    ada.setOnline(false);
    world.advance(2 * DAY);
    await ada.restart();
    await eventually(() => ada.core.connection.status.getState()).toBe('offline');
    expect(await ada.texts(chatId)).toEqual(['kept']);
    ada.setOnline(true);
    await ada.say(chatId, 'back');
    await eventually(() => bo.texts(chatId)).toEqual(['kept', 'back']);
  });

  test('two people who start a chat with each other offline end in one, as contacts', async () => {
    const world = await createWorld();
    const [ada, bo] = await Promise.all([world.signUp('Ada Lind'), world.signUp('Bo Berg')]);
    const chatId = ada.chatIdWith(bo);
    for (const [from, to] of [
      [ada, bo],
      [bo, ada],
    ]) {
      from.setOnline(false);
      await from.queue(await from.startChat([to]), `from ${from.handle}`);
    }
    ada.setOnline(true);
    bo.setOnline(true);

    for (const [device, other] of [
      [ada, bo],
      [bo, ada],
    ]) {
      await eventually(async () => (await device.texts(chatId)).sort()).toEqual(['from ada', 'from bo']);
      await eventually(() => [...device.session.relations.friendIds.getState()]).toEqual([other.id]);
      expect(device.session.chat.chats.table.all()).toMatchObject([{ id: chatId, state: 'active' }]);
    }
    expect(await ada.texts(chatId)).toEqual(await bo.texts(chatId));
  });

  test('a dropped, a repeated and a replayed frame each leave one copy, in order', async () => {
    const { ada, bo, chatId } = await twoFriends();
    let first;
    bo.faults.incoming = (frame) => {
      if (frame.type !== 'message.new') return [frame];
      first ??= frame;
      return [[frame, frame], [], [frame], [{ ...first, seq: frame.seq }], [frame]][frame.seq - 1];
    };
    for (const text of ['1', '2', '3', 'swapped for a replay', '5']) await ada.say(chatId, text);
    await eventually(() => bo.texts(chatId)).toEqual(['1', '2', '3', '5']);
  });

  test('an entry that cannot be opened or parsed is set aside, and the log goes on', async () => {
    const { ada, bo, chatId } = await twoFriends();
    bo.faults.incoming = (frame) => {
      if (frame.seq === 1) return [{ ...frame, data: { ...frame.data, header: { ...frame.data.header, id: bo.id } } }];
      return [frame.seq === 2 ? { ...frame, data: 'rubbish' } : frame];
    };
    await ada.say(chatId, 'altered');
    await ada.say(chatId, 'mangled');
    const header = { class: 'message', scope: chatId, id: ada.session.chat.chats.newId() } as const;
    await ada.session.chat.outbound.transmit(header, ['hologram']);
    await ada.say(chatId, 'fine');

    await eventually(() => bo.timeline(chatId)).toMatchObject([
      { type: 'set-aside', reason: 'forged' },
      { type: 'set-aside', reason: 'unknown_format' },
      { type: 'set-aside', reason: 'unknown_format', json: '["hologram"]' },
      { content: { text: 'fine' } },
    ]);
  });

  test('catching up crosses page limits, and a window pages back to the start', async () => {
    const { ada, bo, chatId } = await twoFriends();
    bo.setOnline(false);
    const texts = Array.from({ length: 620 }, (_, index) => `${index}`);
    for (const text of texts.slice(0, -1)) await ada.queue(chatId, text);
    await ada.say(chatId, '619');
    bo.setOnline(true);
    await eventually(() => bo.chat(chatId).unread).toBe(620);

    await bo.restart();
    const window = bo.session.chat.windowOn(chatId);
    await window.jumpTo();
    expect(window.state.getState().items).toHaveLength(50);
    while (window.state.getState().hasOlder) await window.loadOlder();
    expect(window.state.getState().items.map((item) => item.content.text)).toEqual(texts);
  });

  test('the longest message goes through whole, and a longer or blank one is refused', async () => {
    const { ada, bo, chatId } = await twoFriends();
    const send = (text) => codeOf(ada.session.chat.outbound.send(chatId, { kind: 'text', text }));
    const longest = '👍🏽'.repeat(10_000);
    expect([await send(`${longest}!`), await send(' \u200b\n')]).toEqual(['invalid', 'invalid']);
    // Together they make a page too long for one stored row.
    for (let count = 0; count < 12; count++) await ada.say(chatId, longest);
    await eventually(() => bo.chat(chatId).unread).toBe(12);
    await bo.restart();
    expect(await bo.texts(chatId)).toEqual(Array(12).fill(longest));
  });

  test('a sender over the rate limit waits and loses nothing', async () => {
    const { ada, bo, chatId } = await twoFriends({ RATE_SEND: '3/1' });
    const texts = ['1', '2', '3', '4', '5'];
    for (const text of texts) await ada.queue(chatId, text);
    await eventually(() => bo.texts(chatId)).toEqual(texts);
  });

  test('entries are pruned only when they are 30 days old and every device has them', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const stored = async () =>
      (await world.db.selectFrom('entries').selectAll().where('logId', '=', chatId).execute()).length;
    bo.setOnline(false);
    await ada.say(chatId, 'old');
    world.advance(31 * DAY);
    await ada.reconnect();
    await world.runJobs();
    expect(await stored()).toBe(1);
    await bo.reconnect();
    await world.runJobs();
    expect(await stored()).toBe(0);
    await ada.say(chatId, 'new');
    await eventually(() => bo.texts(chatId)).toEqual(['old', 'new']);
  });
});
