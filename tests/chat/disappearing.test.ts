import { DAY, HOUR, MINUTE, SECOND } from '@eme/protocol/core/time';
import { expect, test } from 'vitest';
import { unwrap } from '../support/device';
import { ciphertextsIn, groupOfThree, linesOf, noticeTextsOf, searchOn } from '../support/messages';
import { codeOf, eventually, twoFriends } from '../support/setup';
import { holdsTraceOf, storedRecordsOf } from '../support/traces';

test('a timer holds for what either side writes after it, until it is turned off', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  expect(await codeOf(ada.session.chat.timers.set(chatId, MINUTE))).toBe('invalid');
  ada.setOnline(false);
  await ada.queue(chatId, 'before');
  unwrap(await ada.session.chat.timers.set(chatId, HOUR));
  await ada.queue(chatId, 'during');
  ada.setOnline(true);
  await bo.message(chatId, 'during');
  await bo.say(chatId, 'reply');
  unwrap(await bo.session.chat.timers.set(chatId, null));
  await bo.say(chatId, 'after');
  await ada.message(chatId, 'after');

  world.advance(HOUR + MINUTE);
  for (const device of [ada, bo]) {
    await device.session.chat.expiry.sweep();
    expect(await linesOf(device, chatId)).toEqual(['before', 'timer', 'timer', 'after']);
  }
});

test('what is written offline disappears if the other side has meanwhile turned the timer on, or off', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  await ada.say(chatId, 'hello');
  for (const durationMs of [HOUR, null]) {
    ada.setOnline(false);
    await ada.queue(chatId, `before ${durationMs}`);
    world.advance(MINUTE);
    unwrap(await bo.session.chat.timers.set(chatId, durationMs));
    await bo.drained();
    ada.setOnline(true);
    expect((await bo.message(chatId, `before ${durationMs}`)).expiresAt).toBeGreaterThan(world.now());
    await ada.drained();
  }
});

test('a message leaves an offline device by itself, with its snippet, pin, draft, notification and file', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  unwrap(await ada.session.chat.timers.set(chatId, HOUR));
  await ada.drained();
  unwrap(await ada.attach(chatId, new Uint8Array(100), {}, { text: 'the door code' }));
  const message = await bo.message(chatId, 'the door code');
  await bo.fileOf(message);
  unwrap(await bo.session.chat.pinned.setPinned(chatId, message.key, true));
  await bo.drained();
  bo.session.chat.drafts.set(chatId, { text: 'thanks', replyKey: message.key });
  await bo.session.chat.drafts.save();
  await eventually(() => noticeTextsOf(bo)).toEqual(['', '']);

  bo.setOnline(false);
  world.advance(message.expiresAt - world.now() - 2 * SECOND);
  await bo.restart();
  expect(await searchOn(bo, 'door')).toEqual(['the door code']);
  await eventually(() => linesOf(bo, chatId)).toEqual(['timer']);
  await eventually(() => noticeTextsOf(bo)).toHaveLength(1);
  await eventually(() => bo.core.encryptedFiles.has((message.content as any).file)).toBe(false);
  expect(await storedRecordsOf(bo)).not.toContain('door code');
  expect(await searchOn(bo, 'door')).toEqual([]);
  expect([bo.chat(chatId).unread, bo.session.chat.pinned.keysIn(chatId), bo.session.chat.drafts.get(chatId)]).toEqual([
    1,
    [],
    { text: 'thanks' },
  ]);
});

test('the server erases it with its edit, reaction and file, and a device that comes too late never shows it', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  bo.setOnline(false);
  unwrap(await ada.session.chat.timers.set(chatId, HOUR));
  await ada.drained();
  unwrap(await ada.attach(chatId, new Uint8Array(100), {}, { text: 'brief' }));
  const message = await ada.message(chatId, 'brief');
  unwrap(await ada.session.chat.edits.edit(chatId, message, { text: 'briefer' }));
  unwrap(await ada.session.chat.actions.react(chatId, message.key, '👍'));
  await ada.drained();
  const sealed = (await ciphertextsIn(world, chatId)).slice(1);

  world.advance(HOUR + MINUTE);
  const shown = [];
  bo.session.chat.chats.timelines.changed.listen((_id, changes) => shown.push(...changes.values()));
  await bo.reconnect();
  expect([await linesOf(bo, chatId), JSON.stringify(shown).includes('brief')]).toEqual([['timer'], false]);
  await world.runJobs();
  expect(sealed.map((each) => holdsTraceOf(each, world.dataFiles()))).toEqual([false, false, false]);
  expect(world.blobKeys('media')).toEqual([]);
});

test('a copy that is sealed again for a new device leaves the server on time too', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  unwrap(await bo.session.chat.timers.set(chatId, HOUR));
  await bo.say(chatId, 'fleeting');
  await ada.message(chatId, 'fleeting');
  const laptop = await world.approvedDevice(ada);
  await laptop.message(chatId, 'fleeting');
  await Promise.all([ada.drained(), bo.drained()]);
  const copies = world.db.selectFrom('entries').select('seq').where('logId', '=', ada.id).where('expiresAt', '>', 0);
  expect(await copies.execute()).not.toEqual([]);
  world.advance(HOUR + MINUTE);
  await world.runJobs();
  expect(await copies.execute()).toEqual([]);
});

test('a member who comes back learns that the timer was turned off meanwhile', async () => {
  const { ada, cy, groupId } = await groupOfThree();
  const { timers, groups } = ada.session.chat;
  unwrap(await timers.set(groupId, DAY));
  await eventually(() => cy.session.chat.timers.durationIn(groupId)).toBe(DAY);
  unwrap(await groups.change(groupId, { type: 'remove', userId: cy.id }));
  unwrap(await timers.set(groupId, null));
  await ada.drained();
  unwrap(await groups.change(groupId, { type: 'add', userIds: [cy.id] }));
  await eventually(() => cy.session.chat.timers.durationIn(groupId)).toBe(null);
});

test('a new device and a new member both learn the timer', async () => {
  const { world, ada, bo, groupId } = await groupOfThree();
  unwrap(await bo.session.chat.timers.set(groupId, DAY));
  await bo.say(groupId, 'fleeting');
  await ada.message(groupId, 'fleeting');
  const laptop = await world.approvedDevice(ada);
  await eventually(() => laptop.session.chat.timers.durationIn(groupId)).toBe(DAY);

  const di = await world.signUp('Di Eng');
  await world.befriend(ada, di);
  unwrap(await ada.session.chat.groups.change(groupId, { type: 'add', userIds: [di.id] }));
  await eventually(() => di.session.chat.timers.durationIn(groupId)).toBe(DAY);
  await di.say(groupId, 'hello');
  expect((await bo.message(groupId, 'hello')).expiresAt).toBeGreaterThan(world.now());
  await laptop.drained();
  expect((await linesOf(di, groupId)).filter((line) => line === 'timer')).toHaveLength(1);
});
