import { unwrap } from '../support/device';
import { startRelay } from '../support/mail';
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

test('no banner covers the Accept button of the request that it announces', async ({ world, openPhone }) => {
  const [ada, bo, cy] = await Promise.all(['Ada Lind', 'Bo Berg', 'Cy Dahl'].map((name) => world.signUp(name)));
  const phone = await openPhone(ada, NOTIFIED);
  const banner = phone.page.getByRole('alert');
  await phone.text('No chats yet').waitFor();
  await bo.say(await bo.startChat([ada]), 'hello');
  await expect(banner).toHaveText('New message request');
  await phone.button('Requests').click();
  await phone.button('Accept').waitFor();
  expect(await banner.count()).toBe(0);

  await cy.say(await cy.startChat([ada]), 'hello');
  await expect.poll(() => listedIn(phone)).toHaveLength(2);
  expect(await banner.count()).toBe(0);
});

test('where tags are ignored a chat still has one notification, the icon counts, and a refused reply is kept', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, chatId } = await friends(world);
  const phone = await openPhone(ada, NOTIFIED);
  await phone.button('Menu').waitFor();
  // Safari takes no notice of a tag.
  await phone.page.evaluate(`
    const show = ServiceWorkerRegistration.prototype.showNotification;
    ServiceWorkerRegistration.prototype.showNotification = function (title, options) {
      return show.call(this, title, { ...options, tag: options.tag + (window.ignoresTags ? Math.random() : '') });
    };
    navigator.setAppBadge = async (count) => void (window.badge = count);
    window.ignoresTags = true`);
  for (const [text, body] of [
    ['one', 'one'],
    ['two', 'one\ntwo'],
  ]) {
    await bo.say(chatId, text);
    await expect.poll(() => listedIn(phone)).toMatchObject([{ body }]);
  }
  expect(await phone.page.evaluate('badge')).toBe(1);

  await phone.page.evaluate('ignoresTags = false');
  await bo.say(chatId, 'three');
  await expect.poll(() => listedIn(phone)).toMatchObject([{ tag: chatId }]);
  const reply = 'far too long '.repeat(2000);
  await respondTo(phone, chatId, { action: 'reply', reply });
  await expect.poll(() => listedIn(phone)).toMatchObject([{ title: expect.stringMatching(/reply to .*was not sent/) }]);
  await expect.poll(() => phone.page.evaluate('badge')).toBe(0);
  await respondTo(phone, `unsent-reply/${chatId}`);
  await expect(phone.field('Message')).toHaveValue(reply);
  await expect.poll(() => listedIn(phone)).toEqual([]);
});

const relayed = test.extend({
  // eslint-disable-next-line no-empty-pattern
  environment: async ({}, provide) => {
    const relay = await startRelay();
    await provide({ SMTP_RELAY_URL: relay.url });
    await relay.close();
  },
});

test('a server that sends no mail does not offer to email those who are away', async ({ world, openPhone }) => {
  const phone = await openPhone(await world.signUp('Ada Lind'), NOTIFIED);
  await phone.openFromMenu('Settings');
  await expect(phone.text('While the app is open in a tab or a window.')).toBeVisible();
  await expect(phone.page.getByRole('switch', { name: 'Email me when I am away' })).toBeHidden();
});

relayed(
  'Settings says how this device is reached, and one click on the link stops the mail',
  async ({ world, openPhone }) => {
    const phone = await openPhone(await world.signUp('Ada Lind'), NOTIFIED);
    const choice = phone.page.getByRole('switch', { name: 'Email me when I am away' });
    await phone.openFromMenu('Settings');
    await expect(phone.text('While the app is open in a tab or a window.')).toBeVisible();
    await choice.click();
    await expect(phone.page.getByRole('alert')).toContainText('Verify your email address first');
    await expect(choice).not.toBeChecked();

    await world.db.updateTable('users').set({ emailVerifiedAt: 1 }).execute();
    await phone.page.getByRole('alert').click();
    await choice.click();
    await expect(choice).toBeChecked();
    const { stopCode } = await world.db.selectFrom('awayMails').select('stopCode').executeTakeFirstOrThrow();
    const reader = await openPhone(undefined, { address: `${world.url}/away-mail/stop/${stopCode}` });
    await expect(reader.page.getByText('You will get no more of these mails')).toBeVisible();
    await expect(choice).not.toBeChecked();
  },
);

test('a toast keeps clear of the strips under the header, and a tall sheet keeps its Close', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, chatId } = await friends(world);
  const phone = await openPhone(ada);
  await world.anotherDevice(ada);
  const strip = await phone.page.getByRole('button', { name: /Is this you/ }).boundingBox();
  await bo.say(chatId, 'hello');
  const toast = await phone.page.getByRole('alert').boundingBox();
  expect(toast.y).toBeGreaterThanOrEqual(strip.y + strip.height);

  await phone.button('Bo Berg').click({ button: 'right' });
  await phone.button('Pin').waitFor();
  await phone.page.setViewportSize({ width: 390, height: 260 });
  await phone.button('Delete chat').click({ trial: true });
  await expect(phone.button('Close')).toBeInViewport({ ratio: 1 });
});
