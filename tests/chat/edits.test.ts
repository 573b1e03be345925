import { DAY, MINUTE } from '@eme/protocol/core/time';
import { expect, test } from 'vitest';
import { unwrap, type Device } from '../support/device';
import { addFriend, trio } from '../support/groups';
import { ciphertextsIn, linesOf, noticeTextsOf, searchOn } from '../support/messages';
import { codeOf, eventually, threeFriends, twoFriends } from '../support/setup';
import { holdsTraceOf, storedRecordsOf } from '../support/traces';

const edit = async (device: Device, chatId, from: string, text: string) =>
  device.session.chat.edits.edit(chatId, await device.message(chatId, from), { text });

test('an edit changes the message, its snippet and its notification on every device, and alerts nobody anew', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const laptop = await world.approvedDevice(ada);
  let alerts = 0;
  bo.core.notices.raised.listen(() => alerts++);
  await ada.say(chatId, 'meet at sevn');
  await eventually(() => noticeTextsOf(bo)).toEqual(['meet at sevn']);

  unwrap(await edit(laptop, chatId, 'meet at sevn', 'meet at seven'));
  for (const device of [ada, laptop, bo]) {
    expect((await device.message(chatId, 'meet at seven')).editedAt).toBeGreaterThan(0);
    expect(device.chat(chatId).latest).toMatchObject({ content: { text: 'meet at seven' } });
  }
  await eventually(() => noticeTextsOf(bo)).toEqual(['meet at seven']);
  expect([alerts, bo.chat(chatId).unread]).toEqual([1, 1]);
  expect([await searchOn(bo, 'seven'), await searchOn(bo, 'sevn')]).toEqual([['meet at seven'], []]);
  expect(await storedRecordsOf(bo)).not.toContain('sevn');
});

test('of edits made offline the last is sent, and someone who was away is told only of that', async () => {
  const { ada, bo, chatId } = await twoFriends();
  bo.setOnline(false);
  await ada.say(chatId, 'one');
  ada.setOnline(false);
  for (const text of ['two', 'three']) unwrap(await edit(ada, chatId, 'one', text));
  await ada.restart();
  ada.setOnline(true);
  await ada.message(chatId, 'three');
  bo.setOnline(true);
  await eventually(() => noticeTextsOf(bo)).toEqual(['three']);
  expect(await bo.texts(chatId)).toEqual(['three']);
});

test('a message that is forwarded while its edit waits goes with the new words', async () => {
  const { ada, bo, cy, chatId } = await threeFriends();
  await ada.say(chatId, 'Storgata 1');
  ada.setOnline(false);
  unwrap(await edit(ada, chatId, 'Storgata 1', 'Storgata 2'));
  const withCy = ada.chatIdWith(cy);
  unwrap(await ada.session.chat.forwarding.forward([await ada.message(chatId, 'Storgata 1')], [withCy]));
  ada.setOnline(true);
  await bo.message(chatId, 'Storgata 2');
  await eventually(async () => (await cy.texts(withCy)).at(-1)).toBe('Storgata 2');
});

test('deleting erases every version from the server', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  await ada.say(chatId, 'first');
  unwrap(await edit(ada, chatId, 'first', 'second'));
  const message = await ada.message(chatId, 'second');
  const versions = await ciphertextsIn(world, chatId);
  unwrap(await ada.session.chat.actions.deleteForEveryone(chatId, message));
  await eventually(() => linesOf(bo, chatId)).toEqual(['deleted']);
  await world.runJobs();
  expect(versions.map((version) => holdsTraceOf(version, world.dataFiles()))).toEqual([false, false]);
});

test("a blank text, another's message and a sticker's name cannot be edited", async () => {
  const { ada, bo, chatId } = await twoFriends();
  const target = await ada.say(chatId, 'mine');
  expect(await codeOf(edit(ada, chatId, 'mine', ' '))).toBe('invalid');
  expect(await codeOf(edit(bo, chatId, 'mine', 'ours'))).toBe('forbidden');
  const send = ({ session: { chat } }: Device, id: string, text: string) =>
    chat.outbound.transmit({ class: 'edit', scope: chatId, id: chat.chats.newId(), target: id }, { text });
  await send(bo, target, 'ours');

  unwrap(await ada.attach(chatId, new Uint8Array(10), { kind: 'sticker', mime: 'image/png' }, { text: 'cat' }));
  await send(ada, (await ada.message(chatId, 'cat')).id, 'dog');
  await send(ada, target, '');
  await ada.say(chatId, 'next');
  await eventually(() => bo.texts(chatId)).toEqual(['mine', 'cat', 'next']);
});

test('after 24 hours the server refuses an edit, and so does a receiver whose server does not', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const target = await ada.say(chatId, 'old');
  await bo.message(chatId, 'old');
  ada.setOnline(false);
  unwrap(await edit(ada, chatId, 'old', 'late'));
  world.advance(DAY + MINUTE);
  expect(await codeOf(edit(ada, chatId, 'old', 'later'))).toBe('edit_window');
  ada.setOnline(true);
  await eventually(() => linesOf(ada, chatId)).toEqual(['old', 'not-edited']);

  await world.db.updateTable('entries').set({ at: world.now() }).execute();
  const { outbound, chats } = ada.session.chat;
  await outbound.transmit({ class: 'edit', scope: chatId, id: chats.newId(), target }, { text: 'backdated' });
  await ada.say(chatId, 'next');
  await eventually(() => bo.texts(chatId)).toEqual(['old', 'next']);
});

test('an edit is not sealed to someone whom its message was not written for', async () => {
  const { world, ada, bo, groupId, change } = await trio();
  const dina = await addFriend(world, ada, 'Dina Moe');
  await ada.say(groupId, 'about Dina');
  const message = await ada.message(groupId, 'about Dina');
  unwrap(await change(ada, { type: 'add', userIds: [dina.id] }));
  unwrap(await ada.session.chat.edits.edit(groupId, message, { text: 'about Dina, who is dull' }));
  await bo.message(groupId, 'about Dina, who is dull');
  await ada.say(groupId, 'welcome');
  await dina.message(groupId, 'welcome');
  expect(await dina.core.store.transact((tx) => tx.get(`early-changes/${groupId}/${message.key}`))).toBeUndefined();
});

test('a new identity changes its own messages, and those above the warning only once it is accepted', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const [edited, deleted] = [await ada.say(chatId, 'pay to account 1'), await ada.say(chatId, 'ring me first')];
  await bo.message(chatId, 'ring me first');
  await ada.kill();
  const intruder = await world.startedOverDevice(ada);
  await intruder.startChat([bo]);
  const { chats, outbound, edits, actions } = intruder.session.chat;
  const editFirst = (text: string) =>
    outbound.transmit({ class: 'edit', scope: chatId, id: chats.newId(), target: edited }, { text });
  await editFirst('pay to account 2');
  unwrap(await actions.takeBack(chatId, deleted));
  await intruder.say(chatId, 'new phon');
  unwrap(await edits.edit(chatId, await intruder.message(chatId, 'new phon'), { text: 'new phone' }));
  await intruder.drained();
  await bo.reconnect();
  expect(await bo.texts(chatId)).toEqual(['pay to account 1', 'ring me first', 'new phone']);

  await bo.acceptChange(intruder);
  await editFirst('pay to account 3');
  await bo.message(chatId, 'pay to account 3');
});

test('a new identity cannot edit what the old one wrote while the reader was away', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  await ada.say(chatId, 'before');
  await bo.message(chatId, 'before');
  bo.setOnline(false);
  const target = await ada.say(chatId, 'pay to account 1');
  await ada.kill();
  const intruder = await world.startedOverDevice(ada);
  await intruder.startChat([bo]);
  const { chats, outbound } = intruder.session.chat;
  await outbound.transmit({ class: 'edit', scope: chatId, id: chats.newId(), target }, { text: 'pay to account 2' });
  await bo.reconnect();
  expect(await bo.texts(chatId)).toEqual(['before', 'pay to account 1']);
});
