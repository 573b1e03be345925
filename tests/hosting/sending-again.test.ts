import { setTimeout as sleep } from 'node:timers/promises';
import { statusOf } from '@eme/client/features/chat/model';
import { DAY, HOUR } from '@eme/protocol/core/time';
import { expect, test } from 'vitest';
import { unwrap, type Device } from '../support/device';
import { linesOf } from '../support/groups';
import { eventually, twoFriends } from '../support/setup';
import { until } from '../support/until';
import { isSignedOut } from '../trust/support';
import { restoreAndReturn, takeBackup } from './support';

// What devices send again after a restore, when it does not go smoothly.

test('the rate limit loses no message that is sent again', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  await ada.say(chatId, 'before');
  await bo.message(chatId, 'before');
  world.advance(HOUR);
  const backup = await takeBackup(world);
  bo.setOnline(false);
  const texts = ['1', '2', '3', '4', '5', '6'];
  for (const text of texts) await ada.say(chatId, text);
  world.environment.RATE_SEND = '3/1';
  await restoreAndReturn(world, backup, ada, bo);
  expect(await linesOf(bo, chatId)).toEqual(['before', ...texts]);
});

test('a message waits for a reader whose only device is newer than the backup, and can be deleted meanwhile', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const words = await bo.makePhrase();
  await ada.say(chatId, 'before');
  world.advance(HOUR);
  const backup = await takeBackup(world);
  const [oldId, { handle }] = [bo.core.deviceId, bo];
  await bo.kill();
  const newBo = await world.recoveredDevice({ handle }, words);
  unwrap(await newBo.session.trust.devices.remove(oldId));
  await newBo.kill();
  for (const text of ['secret', 'meet at 7']) await ada.say(chatId, text);
  await restoreAndReturn(world, backup);
  await ada.reconnect();
  await eventually(() => ada.core.outbox.items.all().map(({ reason }) => reason)).toContain('no_reader');
  unwrap(await ada.session.chat.actions.deleteForEveryone(chatId, await ada.message(chatId, 'secret')));
  await eventually(() => ada.texts(chatId)).toEqual(['before', 'meet at 7']);

  newBo.setOnline(true);
  await newBo.start();
  await until(() => isSignedOut(newBo));
  await newBo.signIn();
  await newBo.message(chatId, 'meet at 7');
  expect(await newBo.texts(chatId)).not.toContain('secret');
});

test('the deletion of a lost message reaches a member who holds the message', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  await ada.say(chatId, 'before');
  world.advance(HOUR);
  const backup = await takeBackup(world);
  await ada.say(chatId, 'secret');
  await bo.message(chatId, 'secret');
  bo.setOnline(false);
  unwrap(await ada.session.chat.actions.deleteForEveryone(chatId, await ada.message(chatId, 'secret')));
  await ada.drained();
  await restoreAndReturn(world, backup, ada, bo);
  expect([await linesOf(ada, chatId), await linesOf(bo, chatId)]).toEqual([
    ['before', 'deleted'],
    ['before', 'deleted'],
  ]);
});

test('a device that was away does not send a deleted message again', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const tablet = await world.approvedDevice(ada);
  await ada.say(chatId, 'before');
  await bo.message(chatId, 'before');
  world.advance(HOUR);
  const backup = await takeBackup(world);
  bo.setOnline(false);
  await ada.say(chatId, 'secret');
  await tablet.message(chatId, 'secret');
  tablet.setOnline(false);
  unwrap(await ada.session.chat.actions.deleteForEveryone(chatId, await ada.message(chatId, 'secret')));
  await ada.drained();
  await restoreAndReturn(world, backup, ada, tablet, bo, ada, bo);
  expect(await bo.texts(chatId)).toEqual(['before']);
});

test('a device that was away does not undo a later edit', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const tablet = await world.approvedDevice(ada);
  await ada.say(chatId, 'at 5');
  world.advance(HOUR);
  const backup = await takeBackup(world);
  const edit = async (from: string, text: string) => {
    unwrap(await ada.session.chat.edits.edit(chatId, await ada.message(chatId, from), { text }));
    await bo.message(chatId, text);
  };
  await edit('at 5', 'at 6');
  await tablet.message(chatId, 'at 6');
  tablet.setOnline(false);
  await edit('at 6', 'at 7');
  await ada.drained();
  await restoreAndReturn(world, backup, tablet, bo, ada, bo);
  expect([await ada.texts(chatId), await bo.texts(chatId)]).toEqual([['at 7'], ['at 7']]);
});

test('a device that was away does not bring back a reaction that was changed meanwhile', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const tablet = await world.approvedDevice(ada);
  await bo.say(chatId, 'lunch?');
  const { key } = await ada.message(chatId, 'lunch?');
  world.advance(HOUR);
  const backup = await takeBackup(world);
  const reactionOn = async (device: Device) => (await device.message(chatId, 'lunch?')).reactions?.[ada.id];
  unwrap(await ada.session.chat.actions.react(chatId, key, '👍'));
  await eventually(() => reactionOn(tablet)).toBe('👍');
  tablet.setOnline(false);
  unwrap(await ada.session.chat.actions.react(chatId, key, '❤️'));
  await ada.drained();
  await restoreAndReturn(world, backup, tablet, bo, ada);
  for (const device of [ada, tablet, bo]) await eventually(() => reactionOn(device)).toBe('❤️');
});

test('a delivered message that the server has lost can still be edited and deleted', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  await ada.say(chatId, 'before');
  world.advance(HOUR);
  const backup = await takeBackup(world);
  await ada.say(chatId, 'at 5');
  await ada.say(chatId, 'secret');
  const last = await ada.message(chatId, 'secret');
  await eventually(() => statusOf(last, ada.chat(chatId).theirs)).toBe('delivered');
  await restoreAndReturn(world, backup, ada, bo);
  unwrap(await ada.session.chat.edits.edit(chatId, await ada.message(chatId, 'at 5'), { text: 'at 7' }));
  unwrap(await ada.session.chat.actions.deleteForEveryone(chatId, await ada.message(chatId, 'secret')));
  await ada.drained();
  await bo.reconnect();
  const want = ['before', 'at 7', 'deleted'];
  expect([await linesOf(ada, chatId), await linesOf(bo, chatId)]).toEqual([want, want]);
});

test('a message to a group waits for its sender to accept the invitation again', async () => {
  const { world, ada, bo } = await twoFriends();
  const cy = await world.signUp('Cy Dahl');
  const groupId = await ada.startChat([bo, cy], 'Trip');
  await ada.say(groupId, 'hello');
  await cy.message(groupId, 'hello');
  expect(cy.session.chat.chats.table.get(groupId)?.state).toBe('request');
  world.advance(HOUR);
  const backup = await takeBackup(world);
  unwrap(await cy.session.chat.requests.accept(groupId));
  await cy.drained();
  bo.setOnline(false);
  await cy.say(groupId, 'I am in');
  cy.faults.http = (path, _init, pass) => sleep(path.endsWith('/accept') ? 500 : 0).then(pass);
  await restoreAndReturn(world, backup, cy, ada, bo);
  expect(await bo.texts(groupId)).toEqual(['hello', 'I am in']);
});

test('an edit that waited for the server does not overtake its disappearing message', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  unwrap(await ada.session.chat.timers.set(chatId, DAY));
  await until(() => bo.session.chat.timers.durationIn(chatId) === DAY);
  world.advance(HOUR);
  const backup = await takeBackup(world);
  bo.setOnline(false);
  await ada.say(chatId, 'at 5');
  ada.setOnline(false);
  unwrap(await ada.session.chat.edits.edit(chatId, await ada.message(chatId, 'at 5'), { text: 'at 7' }));
  const { outbound } = ada.session.chat;
  const transmitMessage = outbound.transmitMessage.bind(outbound);
  outbound.transmitMessage = (...sending) => sleep(500).then(() => transmitMessage(...sending));
  await restoreAndReturn(world, backup, ada, bo);
  expect((await bo.texts(chatId)).at(-1)).toBe('at 7');
});
