import { unwrap } from '../support/device';
import { listedIn, NOTIFIED, respondTo } from '../support/notifications';
import { expect, friends, test } from './fixtures';

test('a stranger’s message waits in Requests with no preview, and notifies as "New message request"', async ({
  world,
  openPhone,
}) => {
  const [ada, cy] = await Promise.all([world.signUp('Ada Lind'), world.signUp('Cy Dahl')]);
  const phone = await openPhone(ada, NOTIFIED);
  const chatId = await cy.startChat([ada]);
  await cy.say(chatId, 'a secret opening line');
  await expect
    .poll(() => listedIn(phone))
    .toEqual([{ tag: chatId, title: 'New message request', body: '', actions: [] }]);
  await respondTo(phone, chatId);
  await expect(phone.button('Accept')).toBeVisible();
  await expect(phone.text('Cy Dahl')).toBeVisible();
  await expect(phone.page.getByText('a secret opening line')).toHaveCount(0);
});

test('four messages make one notification, which opens the chat once, from a cold start too', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, chatId } = await friends(world);
  const phone = await openPhone(ada, NOTIFIED);
  for (const text of ['one', 'two', 'three', 'four']) await bo.say(chatId, text);
  const grouped = {
    tag: chatId,
    title: 'Bo Berg (4)',
    body: 'one\ntwo\nthree\nfour',
    actions: ['Reply', 'Mark as read'],
  };
  await expect.poll(() => listedIn(phone)).toEqual([grouped]);
  unwrap(await bo.session.chat.actions.deleteForEveryone(chatId, await bo.message(chatId, 'two')));
  await expect.poll(() => listedIn(phone)).toEqual([{ ...grouped, title: 'Bo Berg (3)', body: 'one\nthree\nfour' }]);

  async function expectOpenOnce() {
    await expect(phone.timeline.getByText('four')).toBeVisible();
    await expect(phone.page.locator('[role=log]')).toHaveCount(1);
    await phone.button('Back').click();
    await expect(phone.button('New chat')).toBeVisible();
  }
  const data = await respondTo(phone, chatId, { times: 2 });
  await expectOpenOnce();
  expect(await listedIn(phone)).toEqual([]);

  // Only a real tap lets the service worker open a window, so this goes to the address that it opens.
  await phone.page.goto('about:blank');
  await phone.page.goto(`${world.url}/#notice=${encodeURIComponent(JSON.stringify(data))}`);
  await expectOpenOnce();
});

test('Reply and Mark as read work from the notification, once, with the app open or closed', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, chatId } = await friends(world);
  const phone = await openPhone(ada, NOTIFIED);
  async function notify(text: string) {
    await bo.say(chatId, text);
    await expect.poll(() => listedIn(phone)).toMatchObject([{ body: text }]);
  }
  await notify('seen this?');
  await respondTo(phone, chatId, { action: 'read' });
  await expect.poll(() => bo.chat(chatId).theirs.read).toBe(1);
  await notify('lunch?');
  await respondTo(phone, chatId, { action: 'reply', reply: 'yes', times: 2 });
  await bo.message(chatId, 'yes');

  await notify('where?');
  await phone.page.goto('about:blank');
  await respondTo(phone, chatId, { action: 'reply', reply: 'the park', times: 2 });
  await bo.message(chatId, 'the park');
  await expect.poll(() => bo.chat(chatId).theirs.read).toBe(4);

  await phone.page.goto(world.url);
  await phone.button('Bo Berg').click();
  await phone.send('see you');
  await expect.poll(() => bo.texts(chatId)).toEqual(['seen this?', 'lunch?', 'yes', 'where?', 'the park', 'see you']);
});

test('a banner switch hides only the banner, and signing out empties the list', async ({ world, openPhone }) => {
  const { ada, bo, chatId } = await friends(world);
  const phone = await openPhone(ada, NOTIFIED);
  const banner = phone.page.getByRole('alert');
  await phone.openFromMenu('Settings');
  await expect(phone.text('Allowed')).toBeVisible();
  await bo.say(chatId, 'with a banner');
  await banner.getByText('with a banner').click();
  await expect(phone.timeline.getByText('with a banner')).toBeVisible();
  await phone.button('Back').click();

  await phone.openFromMenu('Settings');
  await phone.page.getByRole('switch', { name: 'Messages' }).click();
  await expect(phone.page.getByRole('switch', { name: 'Messages' })).not.toBeChecked();
  await bo.say(chatId, 'with none');
  await expect.poll(() => listedIn(phone)).toMatchObject([{ body: 'with none' }]);
  expect(await banner.count()).toBe(0);

  await phone.button('Back').click();
  await phone.openFromMenu('Sign out');
  await phone.dialog.getByRole('button', { name: /Keep/ }).click();
  await expect.poll(() => listedIn(phone)).toEqual([]);
});
