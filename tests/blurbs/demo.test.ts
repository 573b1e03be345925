import { expect, onTestFinished, test } from 'vitest';
import { CAST } from '../../demo/cast';
import { addDemoFriends } from '../../demo/demo';
import { createWorld, eventually } from '../support/setup';

test('the demo accounts write to a newcomer, show a plan, a poll and a picture, react and answer', async () => {
  const world = await createWorld();
  onTestFinished(await addDemoFriends(world.server));
  const ada = await world.signUp('Ada Lind');
  const { chats, requests } = ada.session.chat;
  await eventually(() => chats.table.all().filter(({ latest }) => latest)).toHaveLength(CAST.length);
  for (const { id } of chats.table.all()) await requests.accept(id);
  await eventually(() => ada.blurbs.feed.authorIds()).toHaveLength(CAST.length);
  const contents = () => ada.blurbs.feed.authorIds().map((id) => ada.blurbs.feed.blurbOf(id).content);
  await eventually(() => contents().find(({ plan }) => plan).tally?.goingCount).toBe(2);
  expect([contents().some(({ poll }) => poll), contents().some(({ picture }) => picture)]).toEqual([true, true]);

  const [{ id: chatId }] = chats.table.all();
  const blurb = await ada.post('hello');
  await ada.say(chatId, 'hello');
  await eventually(() => ada.blurbs.answers.to(blurb)).toHaveLength(CAST.length);
  await eventually(() => ada.texts(chatId)).toHaveLength(3);
  expect(CAST.every(({ displayName }) => displayName.endsWith('(demo)'))).toBe(true);
});
