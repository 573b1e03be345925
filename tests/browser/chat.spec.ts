import { headerIn } from '@eme/protocol/core/envelope/body';
import { MINUTE } from '@eme/protocol/core/time';
import { holdsTraceOf } from '../support/traces';
import { expect, friends, test } from './fixtures';

test('a message arrives, and the database row holds only ciphertext', async ({ world, openPhone }) => {
  const { ada, bo, chatId } = await friends(world);
  const [a, b] = [await openPhone(ada), await openPhone(bo)];
  await a.button('Bo Berg').click();
  await b.button('Ada Lind').click();
  await a.send('hi');

  await expect(b.timeline.getByText('hi', { exact: true })).toBeVisible();
  await expect(a.timeline.getByRole('img', { name: 'Read' })).toBeVisible();
  const [row] = await world.db.selectFrom('entries').selectAll().where('logId', '=', chatId).execute();
  expect([row.data, headerIn(row.body).class]).toEqual(['{}', 'message']);
  expect(holdsTraceOf('"text":"hi"', [JSON.stringify(row), Buffer.from(row.body)])).toBe(false);
});

test('accepting a request moves it to Chats, and sends the read receipt', async ({ openPhone }) => {
  const [a, c] = [await openPhone(), await openPhone()];
  await Promise.all([a.signUp('Ada Lind'), c.signUp('Cy Dahl')]);
  await c.startChat('Ada Lind');
  await c.send('we met on the train');

  await a.button('Requests, 1 new').click();
  await expect(a.text('Cy Dahl')).toBeVisible();
  expect(await a.page.content()).not.toContain('train');
  await expect(c.timeline.getByRole('img', { name: 'Sent' })).toBeVisible();

  await a.button('Accept').click();
  await expect(a.timeline.getByText('we met on the train')).toBeVisible();
  await expect(c.timeline.getByRole('img', { name: 'Read' })).toBeVisible();
  await a.button('Back').click();
  await expect(a.button('Cy Dahl')).toContainText('we met on the train');
  await expect(a.button('Requests')).toHaveAccessibleName('Requests');
});

test('messages written offline show as sending, then arrive in order', async ({ world, openPhone }) => {
  const { ada, bo, chatId } = await friends(world);
  const a = await openPhone(ada);
  await a.button('Bo Berg').click();
  await a.page.context().setOffline(true);
  await expect(a.text('Offline')).toBeVisible();
  for (const text of ['one', 'two', 'three']) await a.send(text);
  await expect(a.timeline.getByRole('img', { name: 'Sending' })).toHaveCount(3);

  await a.page.context().setOffline(false);
  await expect(a.timeline.getByRole('img', { name: 'Delivered' })).toHaveCount(3);
  await expect(a.text('Offline')).toBeHidden();
  expect(await bo.texts(chatId)).toEqual(['one', 'two', 'three']);
});

test('a new chat shows the name before any message', async ({ world, openPhone }) => {
  await world.signUp('Dina Moe');
  const a = await openPhone(await world.signUp('Ada Lind'));
  await a.startChat('Dina Moe');
  await expect(a.page.getByRole('heading', { name: 'Dina Moe' })).toBeVisible();
  await a.button('Back').click();
  await expect(a.button('Dina Moe')).toContainText('No messages yet');
});

test('declining asks first, then empties Requests', async ({ world, openPhone }) => {
  const [ada, cy] = await Promise.all([world.signUp('Ada Lind'), world.signUp('Cy Dahl')]);
  await cy.say(await cy.startChat([ada]), 'buy now');
  const a = await openPhone(ada);
  await a.button('Requests, 1 new').click();
  await a.button('Decline').click();
  await a.page.getByRole('dialog').getByRole('button', { name: 'Decline' }).click();
  await expect(a.text('No requests')).toBeVisible();
});

test('chats are sorted by last activity, with their unread counts', async ({ world, openPhone }) => {
  const { ada, bo, chatId } = await friends(world);
  const cy = await world.signUp('Cy Dahl');
  const withCy = await world.befriend(ada, cy);
  const a = await openPhone(ada);
  const top = async (name: string) => (await a.button(name).boundingBox()).y;
  world.advance(MINUTE);
  await cy.say(withCy, 'first');
  world.advance(MINUTE);
  await bo.say(chatId, 'second');
  await bo.say(chatId, 'third');
  await expect(a.button('Bo Berg')).toHaveAccessibleName(/^Bo Berg, 2 unread, third/);
  await expect.poll(async () => (await top('Bo Berg')) < (await top('Cy Dahl'))).toBe(true);
});

test('a message that failed shows the reason, and Retry sends it and those behind it', async ({ world, openPhone }) => {
  const { ada, bo, chatId } = await friends(world);
  ada.faults.outgoing = (frame) => [frame.type === 'message.send' ? { ...frame, data: {} } : frame];
  await ada.queue(chatId, 'one');
  await ada.queue(chatId, 'two');
  await expect.poll(() => ada.core.outbox.queued(chatId)[0].state).toBe('failed');
  const a = await openPhone(ada);
  await a.button('Bo Berg').click();
  await expect(a.timeline.getByText(/^Not sent\. \w/)).toBeVisible();
  await expect(a.timeline.getByText(/^Waiting for the message above/)).toBeVisible();
  await expect(a.button('Remove')).toBeVisible();
  await a.button('Retry').click();
  await expect.poll(() => bo.texts(chatId)).toEqual(['one', 'two']);
});

test('the app opens offline after one visit, with its chats', async ({ world, openPhone }) => {
  const { ada, bo, chatId } = await friends(world);
  await bo.say(chatId, 'see you at six');
  const a = await openPhone(ada, { serviceWorkers: 'allow' });
  await expect(a.button('Bo Berg')).toContainText('see you at six');
  await a.page.waitForFunction(() => navigator.serviceWorker.controller);
  const devTools = await a.page.context().newCDPSession(a.page);
  expect(await devTools.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    data: expect.stringContaining('"standalone"'),
  });
  await world.server.stop();
  world.advance(60 * MINUTE);
  await a.page.reload();
  await expect(a.text('Offline')).toBeVisible();
  await a.button('Bo Berg').click();
  await expect(a.timeline.getByText('see you at six')).toBeVisible();

  await world.startServer();
  await a.send('on my way');
  await expect.poll(() => bo.texts(chatId)).toEqual(['see you at six', 'on my way']);
});
