import { DAY, HOUR, SECOND } from '@eme/protocol/core/time';
import { describe, expect, test } from 'vitest';
import { unwrap, type Device } from '../support/device';
import { ciphertextsIn } from '../support/messages';
import { codeOf, createWorld, eventually, threeFriends, twoFriends } from '../support/setup';
import { holdsTraceOf, storedRecordsOf } from '../support/traces';
import { until } from '../support/until';

const kinds = async (device: Device, chatId) =>
  (await device.timeline(chatId)).map((item) => item.content?.text ?? item.notice ?? item.type);

async function deleteText(device: Device, chatId, text) {
  unwrap(await device.session.chat.actions.deleteForEveryone(chatId, await device.message(chatId, text)));
  await device.drained();
}

async function search(device: Device, query, chatId?) {
  let found = [];
  unwrap(await device.session.chat.search(query, chatId, (hits) => Boolean((found = hits))));
  return found.map(({ message }) => message.content.text);
}

describe('deleting for everyone', () => {
  test('the ciphertext is cleared, and someone who was offline throughout gets only the deletion, in its place', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    bo.setOnline(false);
    for (const text of ['one', 'two', 'three']) await ada.say(chatId, text);
    const [, second] = await ciphertextsIn(world, chatId);
    expect(holdsTraceOf(second, world.dataFiles())).toBe(true);
    await deleteText(ada, chatId, 'two');
    await world.runJobs();
    expect(holdsTraceOf(second, world.dataFiles())).toBe(false);

    await bo.reconnect();
    for (const device of [ada, bo]) expect(await kinds(device, chatId)).toEqual(['one', 'deleted', 'three']);
    expect(bo.chat(chatId).unread).toBe(2);
  });

  test('after 24 hours the server refuses it, and so does a receiver whose server does not', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const id = await ada.say(chatId, 'old');
    await bo.message(chatId, 'old');
    world.advance(DAY + SECOND * 5);
    unwrap(await ada.session.chat.actions.takeBack(chatId, id));
    await ada.drained();
    expect(await kinds(ada, chatId)).toEqual(['old', 'not-deleted']);

    await world.db.updateTable('entries').set({ at: world.now() }).execute();
    unwrap(await ada.session.chat.actions.takeBack(chatId, id));
    await ada.drained();
    await ada.say(chatId, 'next');
    await eventually(() => kinds(bo, chatId)).toEqual(['old', 'next']);
  });

  test('a forged deletion is refused: from another member, or made up by the server', async () => {
    const { ada, bo, chatId } = await twoFriends();
    const target = await ada.say(chatId, 'mine');
    const header = { class: 'deletion', scope: chatId, id: bo.session.chat.chats.newId(), target } as const;
    expect(await codeOf(bo.session.chat.outbound.transmit(header, {}))).toBe('not_found');

    await bo.message(chatId, 'mine');
    bo.faults.incoming = (frame) =>
      frame.type === 'message.new'
        ? [
            {
              ...frame,
              type: 'message.deleted',
              data: { ...frame.data, header: { ...frame.data.header, class: 'deletion', target } },
            },
          ]
        : [frame];
    await ada.say(chatId, 'turned into a deletion');
    await eventually(() => kinds(bo, chatId)).toEqual(['mine', 'set-aside']);
  });

  test('a message that is written offline and deleted reaches nobody, even after a restart', async () => {
    const { ada, bo, chatId } = await twoFriends();
    ada.setOnline(false);
    unwrap(await ada.session.chat.actions.takeBack(chatId, await ada.queue(chatId, 'regretted')));
    await ada.restart();
    ada.setOnline(true);
    await ada.say(chatId, 'kept');
    await ada.drained();
    await eventually(() => kinds(bo, chatId)).toEqual(['kept']);
  });

  test('a message that is deleted while in flight is followed by its deletion', async () => {
    const { ada, bo, chatId } = await twoFriends();
    await ada.say(chatId, 'first');
    ada.faults.incoming = (frame) => (frame.data?.seq ? [] : [frame]);
    const id = await ada.queue(chatId, 'regretted');
    await bo.message(chatId, 'regretted');
    unwrap(await ada.session.chat.actions.takeBack(chatId, id));
    ada.faults.incoming = undefined;
    await ada.restart();
    for (const device of [ada, bo]) await eventually(() => kinds(device, chatId)).toEqual(['first', 'deleted']);
  });

  test('the draft, the snippet, search and the store all lose it', async () => {
    const { ada, bo, chatId } = await twoFriends();
    await ada.say(chatId, 'a secret');
    const { key } = await bo.message(chatId, 'a secret');
    bo.session.chat.drafts.set(chatId, { text: 'about that', replyKey: key });
    await bo.session.chat.drafts.save();
    expect(await search(bo, 'secret')).toEqual(['a secret']);
    await deleteText(ada, chatId, 'a secret');

    await eventually(() => bo.chat(chatId).latest.type).toBe('deleted');
    expect(bo.session.chat.drafts.get(chatId)).toEqual({ text: 'about that' });
    expect(await search(bo, 'secret')).toEqual([]);
    expect(await storedRecordsOf(bo)).not.toContain('a secret');
  });

  test("the count is 2 of 3 after a deletion, then 0 after opening, on the reader's other device too", async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const tablet = await world.approvedDevice(ada);
    for (const text of ['one', 'two', 'three']) await bo.say(chatId, text);
    await ada.message(chatId, 'three');
    await deleteText(bo, chatId, 'three');
    for (const device of [ada, tablet])
      await eventually(async () => [(await kinds(device, chatId)).at(-1), device.chat(chatId).unread]).toEqual([
        'deleted',
        2,
      ]);
    await ada.session.chat.receipts.markRead(chatId);
    await eventually(() => tablet.chat(chatId).unread).toBe(0);
  });

  test('it still works after unfriending, and makes no request', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await ada.say(chatId, 'oops');
    await bo.message(chatId, 'oops');
    await bo.session.relations.setStance(ada.id, 'none');
    world.advance(HOUR);
    await deleteText(ada, chatId, 'oops');
    await eventually(() => kinds(bo, chatId)).toEqual(['deleted']);
    expect(bo.chat(chatId).state).toBe('active');
  });
});

describe('the rest of a message', () => {
  test('each person has one reaction, which can change or go, and is no unread message', async () => {
    const { ada, bo, chatId } = await twoFriends();
    await ada.say(chatId, 'news');
    const { key } = await bo.message(chatId, 'news');
    const reactions = async () => (await ada.message(chatId, 'news')).reactions;
    await bo.session.chat.actions.react(chatId, key, '👍');
    await ada.session.chat.actions.react(chatId, key, '🎉');
    await bo.session.chat.actions.react(chatId, key, '❤️');
    await eventually(reactions).toEqual({ [ada.id]: '🎉', [bo.id]: '❤️' });
    await bo.session.chat.actions.react(chatId, key, null);
    await eventually(reactions).toEqual({ [ada.id]: '🎉' });
    expect([ada.chat(chatId).unread, await codeOf(bo.session.chat.actions.react(chatId, key, 'no'))]).toEqual([
      0,
      'invalid',
    ]);
  });

  test('deleting for me takes it from this device alone, and a repeat does not bring it back', async () => {
    const { ada, bo, chatId } = await twoFriends();
    await ada.say(chatId, 'one');
    await ada.say(chatId, 'two');
    unwrap(await bo.session.chat.actions.deleteForMe(chatId, (await bo.message(chatId, 'two')).key));
    await bo.core.store.transact((tx) => bo.core.logs.cursors.remove(tx, chatId));
    await bo.reconnect();
    expect([await bo.texts(chatId), bo.chat(chatId).latest.content.text, await ada.texts(chatId)]).toEqual([
      ['one'],
      'one',
      ['one', 'two'],
    ]);
  });

  test('a draft and its reply target survive a restart, and a sent draft never returns', async () => {
    const { ada, bo, chatId } = await twoFriends();
    await bo.say(chatId, 'question');
    const draft = { text: 'half an ans', replyKey: (await ada.message(chatId, 'question')).key };
    ada.session.chat.drafts.set(chatId, draft);
    await until(() => ada.session.chat.drafts.table.get(chatId));
    await bo.say(chatId, 'hello?');
    await ada.restart();
    expect(ada.session.chat.drafts.get(chatId)).toEqual(draft);

    ada.session.chat.drafts.set(chatId, { text: 'half an answer' });
    await ada.queue(chatId, 'half an answer');
    await ada.session.chat.drafts.save();
    await ada.restart();
    expect(ada.session.chat.drafts.get(chatId)).toEqual({ text: '' });
  });

  test('typing is sent at most every 3 s, ends with the message, and is not passed on before a request is accepted', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await ada.say(chatId, 'hi');
    await bo.message(chatId, 'hi');
    const sent = () => ada.traffic.filter((text) => text.startsWith('{"type":"typing"')).length;
    for (const waitMs of [0, 0, 0, 3 * SECOND]) {
      world.advance(waitMs);
      ada.session.chat.typing.announce(chatId);
    }
    expect(sent()).toBe(2);
    await eventually(() => bo.session.chat.typing.typists.getState()[chatId]).toEqual([ada.id]);
    await ada.say(chatId, 'done');
    await bo.message(chatId, 'done');
    expect(bo.session.chat.typing.typists.getState()[chatId]).toEqual([]);

    const cy = await world.signUp('Cy Dahl');
    const requestId = await cy.startChat([bo]);
    await cy.say(requestId, 'hello');
    bo.session.chat.typing.announce(requestId);
    await bo.core.connection.checkTime();
    await cy.core.connection.checkTime();
    expect(cy.session.chat.typing.typists.getState()).toEqual({});
  });

  test("search ignores case and accents, over all chats or one, newest first, and never shows a request's text", async () => {
    const { world, ada, bo, cy, chatId } = await threeFriends();
    const stranger = await world.signUp('Dina Moe');
    await ada.say(chatId, 'Crème BRÛLÉE?');
    for (let count = 0; count < 120; count++) await ada.queue(chatId, `filler ${count}`);
    await ada.drained();
    await cy.say(cy.chatIdWith(ada), 'brulee, or creme caramel');
    await stranger.say(await stranger.startChat([ada]), 'creme brulee for sale');
    await until(() => ada.chat(ada.chatIdWith(stranger))?.latest && ada.chat(ada.chatIdWith(cy)).latest);

    expect(await search(ada, ' creme  brûlee')).toEqual(['brulee, or creme caramel', 'Crème BRÛLÉE?']);
    expect(await search(ada, 'creme', chatId)).toEqual(['Crème BRÛLÉE?']);
    const window = bo.session.chat.windowOn(chatId);
    await bo.message(chatId, 'filler 119');
    await window.open((await bo.message(chatId, 'Crème BRÛLÉE?')).key);
    expect(window.state.getState()).toMatchObject({ hasOlder: false, hasNewer: true });
    while (window.state.getState().hasNewer) await window.loadNewer();
    expect(window.state.getState().items).toHaveLength(121);
  });

  test('a blocked sender sees exactly what a waiting one sees', async () => {
    const world = await createWorld();
    const [ada, bo, cy] = await Promise.all(['Ada Lind', 'Bo Berg', 'Cy Dahl'].map((name) => world.signUp(name)));
    await bo.session.relations.setStance(cy.id, 'blocked');
    const views = [];
    for (const other of [ada, bo]) {
      const chatId = await cy.startChat([other]);
      await cy.say(chatId, 'hello');
      await Promise.all([other.reconnect(), cy.reconnect()]);
      const { userId, stanceAt, stanceSeq, ...relation } = cy.session.relations.table.get(other.id);
      views.push({ relation, theirs: cy.chat(chatId).theirs, seq: (await cy.message(chatId, 'hello')).seq });
    }
    expect(views[1]).toEqual(views[0]);
    expect(await bo.timeline(bo.chatIdWith(cy))).toEqual([]);
  });
});
