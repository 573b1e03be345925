import { HIDES_READING, statusOf } from '@eme/client/features/chat/index';
import { DAY } from '@eme/protocol/core/time';
import { describe, expect, test } from 'vitest';
import { unwrap, type Device } from '../support/device';
import { groupOfThree, linesOf, noticeTextsOf } from '../support/messages';
import { codeOf, eventually, threeFriends, twoFriends } from '../support/setup';

describe('forwarding', () => {
  test('copies go in order to each chat, marked, without their author or quote, and cannot be edited', async () => {
    const { ada, bo, cy, chatId, groupId } = await groupOfThree();
    await bo.say(chatId, 'one');
    const replyTo = { type: 'message', key: (await ada.message(chatId, 'one')).key } as const;
    unwrap(await bo.session.chat.outbound.send(chatId, { kind: 'text', text: 'two', replyTo }));
    const chosen = [await ada.message(chatId, 'two'), await ada.message(chatId, 'one')];
    const withCy = ada.chatIdWith(cy);
    ada.setOnline(false);
    unwrap(await ada.session.chat.forwarding.forward(chosen, [withCy, groupId]));
    ada.setOnline(true);

    for (const id of [withCy, groupId]) {
      await cy.message(id, 'two');
      expect((await cy.messages(id)).slice(-2).map(({ senderId, received }) => [senderId, received])).toEqual(
        ['one', 'two'].map((text) => [ada.id, { kind: 'text', text, forwarded: true }]),
      );
    }
    expect(ada.session.chat.edits.canEdit(await ada.message(withCy, 'two'))).toBe(false);
  });

  test("a forwarded photo outlives the original's deletion", async () => {
    const { world, ada, bo, cy, chatId } = await threeFriends();
    const bytes = Buffer.from('the view from the cabin');
    unwrap(await bo.attach(chatId, bytes, {}, { text: 'view' }));
    const original = await ada.message(chatId, 'view');
    unwrap(await ada.session.chat.forwarding.forward([original], [ada.chatIdWith(cy)]));
    const copy = await cy.message(ada.chatIdWith(cy), 'view');
    unwrap(await bo.session.chat.actions.deleteForEveryone(chatId, original));
    await eventually(() => linesOf(ada, chatId)).toEqual(['deleted']);
    await world.runJobs();
    expect([copy.content.forwarded, await cy.fileOf(copy), await ada.fileOf(copy)]).toEqual([true, bytes, bytes]);
  });

  test('to six chats, or to one that cannot be written in, nothing is sent', async () => {
    const { ada, cy, chatId } = await threeFriends();
    await ada.say(chatId, 'one');
    const forward = async (chatIds) => codeOf(ada.session.chat.forwarding.forward(await ada.messages(chatId), chatIds));
    await ada.session.relations.setStance(cy.id, 'blocked');
    expect([await forward(Array(6).fill(chatId)), await forward([chatId, ada.chatIdWith(cy)])]).toEqual([
      'too_large',
      'forbidden',
    ]);
    await ada.drained();
    expect(await ada.texts(chatId)).toEqual(['one']);
  });
});

describe('mentions', () => {
  const mention = async ({ session: { chat } }: Device, chatId, text, mentions = chat.mentionsIn(chatId, text)) =>
    unwrap(await chat.outbound.send(chatId, { kind: 'text', text, mentions }));

  test('only a mention that the text shows notifies through a mute, also among many that were missed', async () => {
    const { ada, bo, cy, groupId } = await groupOfThree();
    for (const { session } of [bo, cy]) {
      unwrap(await session.chat.list.mute(groupId));
      unwrap(await session.chat.receipts.markRead(groupId));
    }
    bo.setOnline(false);
    await mention(ada, groupId, 'tickets, @Bo? Ask me@cy.example');
    await mention(ada, groupId, 'unseen', [{ userId: cy.id, handle: 'cy' }]);
    for (const text of ['1', '2', '3', '4', '5']) await ada.say(groupId, text);
    await bo.reconnect();
    await cy.message(groupId, '5');
    await eventually(() => [noticeTextsOf(bo), noticeTextsOf(cy)]).toEqual([['tickets, @Bo? Ask me@cy.example'], []]);
  });
});

describe('pinned messages', () => {
  test('all see the last three, and a deleted or unpinned one goes without an older one returning', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const keys = [];
    for (const text of ['a', 'b', 'c', 'd']) {
      await ada.say(chatId, text);
      keys.push((await bo.message(chatId, text)).key);
    }
    const [, b, c, d] = keys;
    bo.setOnline(false);
    for (const key of keys) unwrap(await bo.session.chat.pinned.setPinned(chatId, key, true));
    expect(bo.session.chat.pinned.keysIn(chatId)).toEqual([d, c, b]);
    bo.setOnline(true);
    await eventually(() => ada.session.chat.pinned.keysIn(chatId)).toEqual([d, c, b]);

    unwrap(await ada.session.chat.pinned.setPinned(chatId, c, false));
    unwrap(await ada.session.chat.actions.deleteForEveryone(chatId, await ada.message(chatId, 'd')));
    await ada.drained();
    const laptop = await world.approvedDevice(ada);
    for (const { session } of [ada, bo, laptop])
      await eventually(() => session.chat.pinned.keysIn(chatId)).toEqual([b]);
  });
});

describe('deleting for everyone', () => {
  const deleteText = async (device: Device, chatId, text) =>
    unwrap(await device.session.chat.actions.deleteForEveryone(chatId, await device.message(chatId, text)));

  test('reaches someone who has left the group, and someone who has blocked the sender', async () => {
    const { ada, bo, cy, chatId, groupId } = await groupOfThree();
    await ada.say(chatId, 'regretted');
    await bo.message(chatId, 'regretted');
    await bo.session.relations.setStance(ada.id, 'blocked');
    unwrap(await cy.session.chat.groups.change(groupId, { type: 'remove', userId: cy.id }));
    cy.setOnline(false);
    await deleteText(ada, chatId, 'regretted');
    await deleteText(ada, groupId, 'welcome');
    await ada.drained();
    await cy.reconnect();
    await eventually(() => linesOf(bo, chatId)).toEqual(['deleted']);
    expect([await cy.texts(groupId), await linesOf(cy, groupId)]).toEqual([[], expect.arrayContaining(['deleted'])]);
  });

  test('cannot be turned on another message by the server', async () => {
    const { ada, bo, chatId } = await twoFriends();
    const target = await ada.say(chatId, 'kept');
    await ada.say(chatId, 'regretted');
    await bo.message(chatId, 'regretted');
    await bo.session.relations.setStance(ada.id, 'blocked');
    const applied = [];
    bo.core.logs.applied.listen((entries) => applied.push(...entries.map(({ type }) => type)));
    bo.faults.incoming = (frame) => [frame.data?.signature ? { ...frame, data: { ...frame.data, target } } : frame];
    await deleteText(ada, chatId, 'regretted');
    await eventually(() => applied).toContain('message.deleted-signed');
    expect(await bo.texts(chatId)).toContain('kept');
  });
});

test('what I delete for me goes from all my devices, also when I do it offline, and others keep it', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const laptop = await world.approvedDevice(ada);
  await bo.say(chatId, 'kept');
  await bo.say(chatId, 'lasting');
  unwrap(await bo.session.chat.timers.set(chatId, DAY));
  await bo.say(chatId, 'fleeting');
  await laptop.message(chatId, 'fleeting');
  const keys = [(await ada.message(chatId, 'lasting')).key, (await ada.message(chatId, 'fleeting')).key];
  ada.setOnline(false);
  unwrap(await ada.session.chat.actions.deleteForMe(chatId, ...keys));
  await ada.restart();
  ada.setOnline(true);
  await eventually(() => linesOf(laptop, chatId)).toEqual(['kept', 'timer']);
  expect(await linesOf(bo, chatId)).toEqual(['kept', 'lasting', 'timer', 'fleeting']);
});

test('a reaction to a former friend stays, and reaches them', async () => {
  const { ada, bo, chatId } = await twoFriends();
  await bo.say(chatId, 'goodbye');
  const { key } = await ada.message(chatId, 'goodbye');
  await bo.session.relations.setStance(ada.id, 'none');
  await eventually(() => ada.session.relations.stanceTo(bo.id)).toBe('none');
  unwrap(await ada.session.chat.actions.react(chatId, key, '😢'));
  for (const device of [ada, bo])
    await eventually(async () => (await device.message(chatId, 'goodbye')).reactions).toEqual({ [ada.id]: '😢' });
});

test('with the switch off, nobody sees that I read or type, and my own devices stay in step', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const laptop = await world.approvedDevice(bo);
  await bo.core.settings.set(HIDES_READING, true);
  await ada.say(chatId, 'hello');
  for (const device of [bo, laptop]) await device.message(chatId, 'hello');
  bo.session.chat.typing.announce(chatId);
  unwrap(await bo.session.chat.receipts.markRead(chatId));
  await eventually(() => laptop.chat(chatId).unread).toBe(0);
  await ada.reconnect();
  expect(statusOf(await ada.message(chatId, 'hello'), ada.chat(chatId).theirs)).toBe('delivered');
  expect(ada.traffic.join()).not.toContain('"type":"typing"');
});
