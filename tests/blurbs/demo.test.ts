import { expect, onTestFinished, test } from 'vitest';
import { CAST } from '../../demo/cast';
import { addDemoFriends } from '../../demo/demo';
import { createWorld, eventually } from '../support/setup';

test('the demo accounts write to a newcomer, show their blurbs, react and answer', async () => {
  const world = await createWorld();
  onTestFinished(await addDemoFriends(world.server));
  const ada = await world.signUp('Ada Lind');
  const { chats, requests } = ada.session.chat;
  await eventually(() => chats.table.all().filter(({ latest }) => latest)).toHaveLength(CAST.length);
  for (const { id } of chats.table.all()) await requests.accept(id);
  await eventually(() => ada.blurbs.feed.authorIds()).toHaveLength(CAST.length);

  const [{ id: chatId }] = chats.table.all();
  await ada.post('hello');
  await ada.say(chatId, 'hello');
  await eventually(() => ada.blurbs.feed.responses()).toHaveLength(CAST.length);
  await eventually(() => ada.texts(chatId)).toHaveLength(3);
  expect(CAST.every(({ displayName }) => displayName.endsWith('(demo)'))).toBe(true);
});
