import { DAY } from '@eme/protocol/core/time';
import { setTimeout as sleep } from 'node:timers/promises';
import { PASSWORD } from '../support/device';
import { expect, friends, test } from './fixtures';

test("a row's menu pins, marks, mutes, archives and deletes, and the filter shows what is unread", async ({
  world,
  openPhone,
}) => {
  const {
    ada,
    bo,
    others: [cy],
    chatId,
  } = await friends(world, 'Cy Dahl');
  await ada.say(chatId, 'older');
  await ada.say(ada.chatIdWith(cy), 'newer');
  const a = await openPhone(ada);
  const choose = async (name, action) => {
    await a.button(name).click({ button: 'right' });
    await a.row(action).click();
  };
  const topOf = async (name) => (await a.button(name).boundingBox()).y;

  await a.button('Bo Berg').click({ delay: 700 });
  await expect(a.button('Pin')).toBeVisible();
  expect(await a.accessibilityFaults()).toEqual([]);
  await a.button('Pin').click();
  await expect.poll(async () => (await topOf('Bo Berg')) < (await topOf('Cy Dahl'))).toBe(true);

  await choose('Cy Dahl', 'Mark as unread');
  await a.page.getByRole('radio', { name: 'Unread' }).click();
  await expect(a.button('Bo Berg')).toBeHidden();
  await a.button('Cy Dahl').click();
  await a.button('Back').click();
  await a.button('Show all chats').click();

  await choose('Cy Dahl', 'Mute');
  await a.button('For 8 hours').click();
  await expect(a.button('Cy Dahl')).toHaveAccessibleName(/Muted$/);
  await a.button('Cy Dahl').click({ button: 'right' });
  await expect(a.row('Unmute')).toContainText('Muted until');
  await a.row('Archive').click();
  await expect(a.button('Cy Dahl')).toBeHidden();
  await a.row('Archived').click();
  await a.button('Cy Dahl').click();
  await a.button('Back').click();
  await choose('Cy Dahl', 'Unarchive');
  await expect(a.text('No archived chats')).toBeVisible();
  await a.button('Back').click();

  await a.button('Bo Berg').click();
  await a.field('Message').fill('a draft');
  await a.button('Chat settings').click();
  await a.button('Delete chat').click();
  await a.confirm('Delete');
  await expect(a.button('Cy Dahl')).toBeVisible();
  await expect(a.button('Bo Berg')).toBeHidden();
  await bo.say(chatId, 'again');
  await a.button('Bo Berg').click();
  await expect(a.timeline).not.toContainText('older');
  await expect(a.field('Message')).toHaveValue('');
});

test('requests are answered one after another, and a double tap takes only one', async ({ world, openPhone }) => {
  const [ada, ...strangers] = await Promise.all(
    ['Ada Lind', 'Bo Berg', 'Cy Dahl', 'Dina Moe'].map((name) => world.signUp(name)),
  );
  for (const stranger of strangers) await stranger.say(await stranger.startChat([ada]), 'hello');
  const a = await openPhone(ada);
  await a.button('Requests, 3 new').click();
  await a.doubleTap('Accept');
  await sleep(1000);
  await expect(a.button('Accept')).toHaveCount(2);

  await a.button('Decline').first().click();
  await a.confirm('Decline');
  await expect(a.button('Accept')).toHaveCount(1);
  await a.button('Accept').click();
  await expect(a.timeline).toContainText('hello');
});

test('the list stays true at midnight, after a deletion offline, and when an account is deleted', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, chatId } = await friends(world);
  await ada.say(chatId, 'regretted');
  const a = await openPhone(ada);
  await a.button('Bo Berg').click();
  await a.page.context().setOffline(true);
  await a.menuOf('regretted');
  await a.button('Delete').click();
  await a.row('Delete for everyone').click();
  await a.button('Back').click();
  await expect(a.button('Bo Berg')).toContainText('Deleting for everyone');
  await a.page.context().setOffline(false);

  await bo.client.deleteAccount(PASSWORD);
  await a.button('Bo Berg').click();
  await expect(a.text('This account no longer exists.')).toBeVisible();
  await expect(a.text(/as a request/)).toBeHidden();

  await a.page.clock.install();
  await a.page.reload();
  await expect(a.timeline).toContainText('Today');
  await a.page.clock.fastForward(DAY);
  await expect(a.timeline).toContainText('Yesterday');
});

test('a note to self is written like any chat, and is found by its name', async ({ world, openPhone }) => {
  const a = await openPhone(await world.signUp('Ada Lind'));
  await a.button('New chat').first().click();
  await a.button('Note to self').click();
  await a.send('milk');
  await expect(a.timeline.getByRole('img', { name: 'Sent' })).toBeVisible();
  await expect(a.button('Voice call')).toBeHidden();
  await a.button('Chat settings').click();
  await expect(a.button('Delete chat')).toBeVisible();
  await expect(a.button('Leave')).toBeHidden();
  await a.page.keyboard.press('Control+k');
  await a.field('Search chats').fill('note');
  await expect(a.button('Note to self')).toContainText('You: milk');
});

test('a double tap on Unblock frees one person, however long the server takes', async ({ world, openPhone }) => {
  const { ada, bo, others } = await friends(world, 'Cy Dahl');
  for (const { id } of [bo, ...others]) await ada.session.relations.change(id, 'blocked');
  const a = await openPhone(ada);
  await a.openFromMenu('Settings');
  await a.button('Blocked people').click();
  await a.page.route('**/*', (route) => sleep(1000).then(() => route.continue()));
  await a.doubleTap('Unblock');
  await sleep(2500);
  await expect(a.button('Unblock')).toHaveCount(1);
});

test('archiving from a long list keeps its place, and an open chat never counts as unread', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, others, chatId } = await friends(world, 'Cy Dahl');
  for (let index = 0; index < 30; index++) await ada.startChat([bo, ...others], `Group ${index}`);
  // Each group moves to the top when its first line arrives, and those arrive in any order.
  await ada.reconnect();
  await expect.poll(() => ada.session.chat.chats.table.all().filter(({ latest }) => latest)).toHaveLength(30);
  const [first, second, third] = ada.session.chat.list.idsIn('main').map((id) => ada.chat(id).title);
  const a = await openPhone(ada);
  await a.button(second).click({ button: 'right' });
  await a.confirm('Archive');
  await expect(a.button(third)).toBeFocused();
  await expect(a.button(first)).toBeInViewport();

  await a.page.goto(`${world.url}/?chat=${chatId}`);
  await bo.say(chatId, 'first');
  await expect(a.timeline).toContainText('first');
  await expect(a.page).toHaveTitle('Encrypted Messaging Email');
  await a.page.evaluate(`window.titles = [];
    new MutationObserver(() => titles.push(document.title)).observe(document.querySelector('title'), { childList: true })`);
  await bo.say(chatId, 'second');
  await expect(a.timeline).toContainText('second');
  expect(await a.page.evaluate('titles')).toEqual([]);
});
