import { statusOf } from '@eme/client/features/chat/index';
import { HOUR, MINUTE } from '@eme/protocol/core/time';
import { unwrap } from '../support/device';
import { expect, friends, test } from './fixtures';

const LAPTOP = { viewport: { width: 1440, height: 900 } };

async function trip(world) {
  const { ada, bo, others, chatId } = await friends(world, 'Cy Berg-Lunde');
  const [cy] = others;
  const groupId = await ada.startChat([bo, cy], 'Trip');
  await ada.say(groupId, 'welcome');
  for (const device of [bo, cy]) await device.message(groupId, 'welcome');
  return { ada, bo, cy, chatId, groupId };
}

test('on a laptop the keyboard alone mentions, edits and cancels, and the draft outlasts an edit', async ({
  world,
  openPhone,
}) => {
  const { ada, cy, groupId } = await trip(world);
  const a = await openPhone(ada, LAPTOP);
  const { keyboard } = a.page;
  await a.button('Trip').click();
  await expect(a.field('Message')).toBeFocused();
  await keyboard.type('tickets @lunde');
  await expect(a.button('Cy Berg-Lunde, @cy')).toBeVisible();
  await keyboard.press('Enter');
  await keyboard.type('at sevn');
  await keyboard.press('Enter');
  expect((await cy.message(groupId, 'tickets @cy at sevn')).content.mentions).toEqual([
    { userId: cy.id, handle: 'cy' },
  ]);
  await expect(a.timeline).toContainText('Cy Berg-Lunde');
  await expect(a.timeline.getByRole('img', { name: 'Sending' })).toBeHidden();

  await keyboard.press('ArrowUp');
  await expect(a.field('Message')).toHaveValue('tickets @cy at sevn');
  await keyboard.press('Backspace');
  await keyboard.type('en');
  await keyboard.press('Enter');
  await cy.message(groupId, 'tickets @cy at seven');
  await expect(a.timeline).toContainText('edited');

  await keyboard.type('ab');
  await a.menuOf('welcome');
  await a.button('Edit').click();
  await expect(a.field('Message')).toHaveValue('welcome');
  await expect(a.field('Message')).toBeFocused();
  await keyboard.press('Escape');
  await expect(a.field('Message')).toHaveValue('ab');
  await keyboard.press('ArrowLeft');
  await a.button('Emoji').click();
  await a.dialog.getByText('😀').first().click({ force: true });
  await expect(a.field('Message')).toBeFocused();
  await keyboard.type('!');
  await expect(a.field('Message')).toHaveValue('a😀!b');
});

test('on a phone messages are pinned, looked into, selected, forwarded and deleted', async ({ world, openPhone }) => {
  const { ada, bo, chatId, groupId } = await trip(world);
  await bo.say(groupId, 'Storgata 1');
  await bo.say(groupId, 'second floor');
  unwrap(await bo.session.chat.receipts.markRead(groupId));
  const a = await openPhone(ada);
  await a.button('Trip').click();
  await expect(a.timeline.getByText('Bo Berg', { exact: true })).toHaveCount(1);

  await a.menuOf('Storgata 1');
  const [lifted, pin] = [await a.dialog.getByText('Storgata 1').boundingBox(), await a.button('Pin').boundingBox()];
  expect(lifted.y + lifted.height < pin.y || pin.y + pin.height < lifted.y).toBe(true);
  await a.button('Pin').click();
  await expect(a.page.getByRole('button', { name: /Pinned message.*Storgata 1/ })).toBeVisible();
  await expect.poll(() => bo.session.chat.pinned.keysIn(groupId)).toHaveLength(1);

  await a.menuOf('welcome');
  await a.button('Details').click();
  await expect(a.dialog).toContainText(/Read by.*Bo Berg.*Delivered to.*Cy Berg-Lunde/);
  await a.button('Close').click();

  const selectBoth = async () => {
    await a.menuOf('second floor');
    await a.button('Select').click();
    await a.page.getByRole('checkbox', { name: 'Storgata 1' }).click();
    await expect(a.text('2 selected')).toBeVisible();
  };
  await selectBoth();
  expect(await a.accessibilityFaults()).toEqual([]);
  await a.button('Back').click();
  await selectBoth();
  await a.button('Forward').click();
  await a.dialog.getByRole('checkbox', { name: 'Bo Berg' }).click();
  expect(await a.accessibilityFaults()).toEqual([]);
  await a.button('Forward to 1 chat').dblclick();
  await bo.message(chatId, 'second floor');

  await selectBoth();
  await a.button('Delete').click();
  await a.row('Delete for me').click();
  await expect(a.page.getByText('Storgata 1').filter({ visible: true })).toHaveCount(0);
  expect(await bo.texts(chatId)).toEqual(['Storgata 1', 'second floor']);
  await a.button('Back').click();
  await a.button('Bo Berg').click();
  await expect(a.timeline.getByText('Forwarded')).toHaveCount(2);
});

test('a timer is set and announced, a slow double tap on Send records nothing, and the message goes on time', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, chatId } = await friends(world);
  const a = await openPhone(ada, { permissions: ['microphone'] });
  await a.button('Bo Berg').click();
  await a.page.clock.install();
  await a.button('Chat settings').click();
  await a.row('Disappearing messages').click();
  await a.page.getByRole('radio', { name: '1 hour' }).click();
  await expect(a.row('Disappearing messages')).toHaveText('Disappearing messages1 hour');
  await a.button('Back').click();
  await expect(a.timeline).toContainText('You set messages to disappear after 1 hour');

  await a.field('Message').fill('the door code');
  const { x, y } = await a.button('Send').boundingBox();
  await a.page.mouse.click(x + 20, y + 20);
  await a.page.mouse.click(x + 20, y + 20, { delay: 450 });
  await bo.message(chatId, 'the door code');
  await expect(a.page.getByRole('button', { name: /^Record/ })).toBeVisible();
  await expect(a.field('Message')).toBeVisible();
  await expect(a.timeline.getByRole('img', { name: 'Disappearing message' })).toBeVisible();

  await a.page.context().setOffline(true);
  await a.page.clock.setSystemTime(Date.now() + HOUR + MINUTE);
  await a.page.clock.fastForward(15_000);
  await expect(a.page.getByText('the door code')).toHaveCount(0);
});

test('with read receipts off, a chat that I open is not shown as read; an unknown kind asks for an update', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, chatId } = await friends(world);
  const a = await openPhone(ada);
  await a.openFromMenu('Settings');
  await a.page.getByRole('switch', { name: 'Read receipts and typing' }).click();
  await expect(a.page.getByRole('switch', { name: 'Read receipts and typing' })).not.toBeChecked();
  await a.button('Back').click();
  await a.button('Bo Berg').click();
  await bo.say(chatId, 'hello');
  await bo.session.chat.outbound.transmitMessage(chatId, bo.session.chat.chats.newId(), { kind: 'hologram' });
  await expect(a.timeline).toContainText('Update the app to see this');
  await a.send('seen');
  await bo.message(chatId, 'seen');
  const hello = await bo.message(chatId, 'hello');
  await expect.poll(() => statusOf(hello, bo.chat(chatId).theirs)).toBe('delivered');
  await a.button('Back').click();
  await expect(a.button('Bo Berg')).not.toHaveAccessibleName(/unread/);
  await bo.reconnect();
  expect(statusOf(hello, bo.chat(chatId).theirs)).toBe('delivered');
});
