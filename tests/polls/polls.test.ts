import { expect, test } from 'vitest';
import { z } from 'zod';
import { unwrap, type Device } from '../support/device';
import { codeOf, eventually, threeFriends, twoFriends } from '../support/setup';
import { holdsTraceOf } from '../support/traces';

const DINNER = {
  text: 'Where do we eat?',
  choices: ['The pizzeria by the station', 'Sushi', 'At home'],
  allowsSeveral: false,
};

async function ask(by: Device, chatId: string, poll = DINNER) {
  unwrap(await by.session.polls.send(chatId, poll));
  return (await by.message(chatId, poll.text)).key;
}

async function vote(by: Device, chatId: string, ...positions: number[]) {
  const { key } = await by.message(chatId, DINNER.text);
  for (const result of await Promise.all(positions.map((each) => by.session.polls.toggle(chatId, key, each))))
    unwrap(result);
}

const votesAt = async (device: Device, chatId: string) =>
  device.session.polls.votesOn(await device.message(chatId, DINNER.text));

test('in a poll with one choice, a new vote replaces the last, a second tap takes it back, and the server sees none of it', async () => {
  const { world, ada, bo, cy } = await threeFriends();
  await world.befriend(bo, cy);
  const groupId = await ada.startChat([bo, cy]);
  await ask(ada, groupId);
  await vote(ada, groupId, 0, 1);
  await vote(bo, groupId, 2);
  await vote(cy, groupId, 2, 2);
  await Promise.all([ada, bo, cy].map((device) => device.drained()));
  for (const device of [ada, bo, cy])
    await eventually(() => votesAt(device, groupId)).toEqual({ [ada.id]: [1], [bo.id]: [2] });
  expect(bo.chat(groupId).unread).toBe(1);
  expect(holdsTraceOf('The pizzeria by the station', world.dataFiles())).toBe(false);
});

test("several quick choices made offline all count, at once here and later on everyone's devices", async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const laptop = await world.approvedDevice(bo);
  const key = await ask(ada, chatId, { ...DINNER, allowsSeveral: true });
  await bo.message(chatId, DINNER.text);
  bo.setOnline(false);
  await vote(bo, chatId, 0, 1, 2, 1);
  await bo.restart();
  expect([await votesAt(bo, chatId), bo.session.polls.isVoteUnsent(key)]).toEqual([{ [bo.id]: [0, 2] }, true]);
  bo.setOnline(true);
  for (const device of [ada, laptop]) await eventually(() => votesAt(device, chatId)).toEqual({ [bo.id]: [0, 2] });
});

test.each([[[0, 1]], [[7]], ['all']])('the vote %j from a changed app counts for nothing', async (value) => {
  const { ada, bo, chatId } = await twoFriends();
  const key = await ask(ada, chatId);
  await bo.message(chatId, DINNER.text);
  unwrap(await bo.session.chat.annotations.define('vote', z.json()).set(chatId, key, value));
  await eventually(async () => (await ada.message(chatId, DINNER.text)).annotations).toBeDefined();
  expect(await votesAt(ada, chatId)).toEqual({});
});

test('a poll needs a question and two different choices, and is found by any of them', async () => {
  const { ada, chatId } = await twoFriends();
  for (const wrong of [{ text: ' ' }, { choices: ['One'] }, { choices: ['Yes', 'YES'] }])
    expect(await codeOf(ada.session.polls.send(chatId, { ...DINNER, ...wrong }))).toBe('invalid');
  const key = await ask(ada, chatId);
  expect(await codeOf(ada.session.polls.toggle(chatId, key, 3))).toBe('invalid');
  let found = [];
  await ada.session.chat.search('sushi', chatId, (hits) => Boolean((found = hits)));
  expect(found.map(({ message }) => message.key)).toEqual([key]);
});
