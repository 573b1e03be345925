import { HOUR } from '@eme/protocol/core/time';
import { expect, friends, test } from './fixtures';

async function fill(device, chatId, count, prefix = 'message') {
  for (let index = 0; index < count; index++) await device.queue(chatId, `${prefix} ${index}`);
  await device.drained();
}

test('a message that is an hour old is deleted for everyone', async ({ world, openPhone }) => {
  const { ada, bo, chatId } = await friends(world);
  await ada.say(chatId, 'regretted');
  world.advance(HOUR);
  const [a, b] = [await openPhone(ada), await openPhone(bo)];
  await b.button('Ada Lind').click();
  await b.menuOf('regretted');
  await b.button('Delete').click();
  await expect(b.row('Delete for me')).toBeVisible();
  await expect(b.row('Delete for everyone')).toBeHidden();
  await b.button('Close').click();
  await b.menuOf('regretted');
  await b.button('Reply').click();
  await expect(b.button('Cancel reply')).toBeVisible();

  await a.button('Bo Berg').click();
  await a.timeline.getByText('regretted').click({ delay: 700 });
  expect(await a.accessibilityFaults()).toEqual([]);
  await a.button('Delete').click();
  await a.row('Delete for everyone').click();
  for (const phone of [a, b]) await expect(phone.timeline.getByText('Message deleted')).toBeVisible();
  // The reply that was being written loses it too.
  await expect(b.button('Cancel reply')).toBeHidden();
  expect(await b.page.content()).not.toContain('regretted');
});

test('after 25 hours, neither editing nor deleting for everyone is offered', async ({ world, openPhone }) => {
  const { ada, chatId } = await friends(world);
  await ada.say(chatId, 'old');
  world.advance(25 * HOUR);
  const a = await openPhone(ada);
  await a.button('Bo Berg').click();
  await a.send('connected');
  await expect(a.timeline.getByRole('img', { name: 'Sending' })).toBeHidden();
  await a.menuOf('old');
  await expect(a.button('Reply')).toBeVisible();
  await expect(a.button('Edit')).toBeHidden();
  await a.button('Delete').click();
  await expect(a.row('Delete for me')).toBeVisible();
  await expect(a.row('Delete for everyone')).toBeHidden();
  await a.row('Delete for me').click();
  await expect(a.timeline.getByText('old', { exact: true })).toBeHidden();
});

test('reply, react, copy and typing; a quote jumps to an original that is pages back', async ({ world, openPhone }) => {
  const { ada, bo, chatId } = await friends(world);
  await bo.say(chatId, 'the original');
  await fill(bo, chatId, 200);
  const { key } = await bo.message(chatId, 'the original');
  await bo.session.chat.outbound.send(chatId, { kind: 'text', text: 'as I said', replyTo: { type: 'message', key } });
  await ada.message(chatId, 'as I said');
  await ada.session.chat.receipts.markRead(chatId);
  const a = await openPhone(ada, { permissions: ['clipboard-read', 'clipboard-write'] });
  await a.button('Bo Berg').click();
  await a.timeline.getByRole('button', { name: /the original/ }).click();
  await expect(a.timeline.getByText('message 0', { exact: true })).toBeInViewport();

  await a.menuOf('the original');
  await a.page.getByRole('checkbox', { name: '👍' }).click();
  await expect.poll(async () => (await bo.message(chatId, 'the original')).reactions).toEqual({ [ada.id]: '👍' });
  await a.button('Reactions').click();
  await expect(a.dialog).toContainText(/You.*👍/);
  await a.button('Close').click();
  await a.menuOf('the original');
  await a.button('Copy').click();
  await expect.poll(() => a.page.evaluate(() => navigator.clipboard.readText())).toBe('the original');

  await a.menuOf('the original');
  await a.button('Reply').click();
  await a.field('Message').pressSequentially('noted');
  await expect.poll(() => bo.session.chat.typing.typists.getState()[chatId]).toEqual([ada.id]);
  await a.button('Send').click();
  expect((await bo.message(chatId, 'noted')).content.replyTo).toEqual({ type: 'message', key });
  await expect(a.timeline.getByText('noted')).toBeInViewport();
  bo.session.chat.typing.announce(chatId);
  await expect(a.page.getByRole('banner')).toContainText('typing…');
  await expect(a.page.getByRole('banner')).toContainText('@bo');
});

test('a double tap, and then another way in, open the chat once', async ({ world, openPhone }) => {
  const { ada, bo, chatId } = await friends(world);
  await bo.say(chatId, 'hello');
  const a = await openPhone(ada);
  await a.button('Bo Berg').evaluate((row: HTMLElement) => [row.click(), row.click()]);
  await a.button('Chat settings').click();
  await a.button('View profile').click();
  await a.button('Message').click();
  await expect(a.page.getByRole('log', { includeHidden: true })).toHaveCount(1);
  await a.button('Back').click();
  await expect(a.button('Menu')).toBeVisible();
});

test('an emoji initial is whole, and Hebrew that starts with a link runs right to left everywhere', async ({
  world,
  openPhone,
}) => {
  const [ada, noa] = await Promise.all([world.signUp('Ada Lind'), world.signUp('🇳🇴 \u202Eנועה', 'noa')]);
  const chatId = await world.befriend(ada, noa);
  const text = 'https://example.org שלום לך';
  await noa.say(chatId, text);
  expect(noa.person.displayName).toBe('🇳🇴 נועה');
  const a = await openPhone(ada);
  await expect(a.text('🇳🇴')).toBeVisible();
  await expect(a.text(text)).toHaveCSS('direction', 'rtl');
  await a.text(text).click();
  await expect(a.timeline.getByText(text)).toHaveCSS('direction', 'rtl');
  await expect(a.timeline.getByRole('link')).toHaveAttribute('href', 'https://example.org');
  await a.button('Message actions').click();
  await a.button('Reply').click();
  await a.field('Message').fill(text);
  await expect(a.field('Message')).toHaveCSS('direction', 'rtl');
  await a.button('Send').click();
  await expect(a.timeline.getByRole('button', { name: /שלום/ }).getByText(text)).toHaveCSS('direction', 'rtl');
});

test('a draft and its reply target survive a reload; Enter in the middle of a composition does not send', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, chatId } = await friends(world);
  await bo.say(chatId, 'question');
  const a = await openPhone(ada);
  await a.button('Bo Berg').click();
  await a.menuOf('question');
  await a.button('Reply').click();
  await a.field('Message').fill('日本');
  await a.field('Message').dispatchEvent('keydown', { key: 'Enter', isComposing: true, bubbles: true });
  await a.button('Back').click();
  await expect(a.button('Bo Berg')).toContainText('Draft: 日本');
  await a.page.reload();
  await a.button('Bo Berg').click();
  await expect(a.field('Message')).toHaveValue('日本');
  await expect(a.button('Cancel reply')).toBeVisible();
  await a.field('Message').press('Enter');
  await expect.poll(() => bo.texts(chatId)).toEqual(['question', '日本']);
  await a.page.reload();
  await a.button('Back').click();
  await expect(a.button('Bo Berg')).toContainText('You: 日本');
});

test('the visible message stays put while an older page loads and 50 arrive, and a button offers the newest', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, chatId } = await friends(world);
  await fill(bo, chatId, 200);
  await ada.message(chatId, 'message 199');
  await ada.session.chat.receipts.markRead(chatId);
  const a = await openPhone(ada);
  await a.button('Bo Berg').click();
  const message = (index: number) => a.timeline.getByText(`message ${index}`, { exact: true });
  await expect(message(199)).toBeInViewport();

  // Back across the edge of the first page, a step at a time: a jump would skip the message.
  await a.timeline.hover();
  // Its text and its place are read in one go, since the row can be recycled between two.
  const isShown = () =>
    message(140).evaluateAll(([text]) => text?.textContent === 'message 140' && text.getBoundingClientRect().y > 100);
  for (let steps = 0; steps < 60 && !(await isShown()); steps++) {
    await a.page.mouse.wheel(0, -150);
    await a.page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
  }
  await message(140).click({ trial: true });
  const { y } = await message(140).boundingBox();
  await fill(bo, chatId, 50, 'new');
  await expect(a.button('50 new messages')).toBeVisible();
  expect(Math.abs((await message(140).boundingBox()).y - y)).toBeLessThan(2);
  await a.button('50 new messages').click();
  await expect(a.timeline.getByText('new 49')).toBeInViewport();
  await expect.poll(() => bo.chat(chatId).theirs.read).toBe(250);
});

test('a chat opens at its unread line, and search jumps to a hit', async ({ world, openPhone }) => {
  const { ada, bo, chatId } = await friends(world);
  await bo.say(chatId, 'Crème brûlée');
  await fill(bo, chatId, 80, 'read');
  await ada.message(chatId, 'read 79');
  await ada.session.chat.receipts.markRead(chatId);
  await fill(bo, chatId, 80, 'unread');
  await ada.message(chatId, 'unread 79');
  const a = await openPhone(ada);
  await a.button('Bo Berg').click();
  await expect(a.text('Unread messages')).toBeInViewport();
  await expect(a.text('unread 0')).toBeInViewport();
  await a.button('Back').click();

  await a.button('Search').click();
  await a.field('Search chats').fill('CREME');
  await a.page.getByRole('button', { name: /Crème brûlée/ }).click();
  await expect(a.timeline.getByText('Crème brûlée')).toBeInViewport();
  await expect(a.timeline.getByText('Today')).toBeInViewport();
  await a.button('Chat settings').click();
  await a.button('Search in this chat').click();
  await a.field('Search in this chat').fill('unread 79');
  await a.page.getByRole('button', { name: /unread 79/ }).click();
  await expect(a.timeline.getByText('unread 79')).toBeInViewport();
});

test('a group is created, named, added to, muted, trimmed and left', async ({ world, openPhone }) => {
  const { ada, bo } = await friends(world, 'Cy Dahl', 'Dina Moe');
  const a = await openPhone(ada);
  await a.button('New chat').click();
  for (const name of ['Bo Berg', 'Cy Dahl']) await a.page.getByRole('checkbox', { name }).click();
  await a.field('Group name (optional)').fill('Trip');
  await a.button('Start chat').click();
  await a.send('hello');
  await expect(a.timeline.getByRole('img', { name: 'Delivered' })).toBeVisible();

  await a.button('Chat settings').click();
  await a.field('Group name').fill('Cabin trip');
  await a.button('Save').click();
  await a.button('Add members').click();
  await a.page.getByRole('checkbox', { name: 'Dina Moe' }).click();
  await a.button('Add members').click();
  await a.row('Mute').click();
  await a.button('Until I unmute it').click();
  expect(await a.accessibilityFaults()).toEqual([]);
  await a.row('Bo Berg').click();
  await a.button('Make admin').click();
  await a.row('Cy Dahl').click();
  await a.button('Remove from group').click();
  await a.confirm('Remove');
  await expect(a.text('3 members')).toBeVisible();
  await a.button('Leave').click();
  await a.confirm('Leave');

  await expect(a.timeline).toContainText(
    'You named the group “Cabin trip”You added Dina MoeYou made Bo Berg an adminYou removed Cy DahlYou left',
  );
  await expect(a.text('You are no longer a member of this group.')).toBeVisible();
  await a.button('Back').click();
  await expect(a.button('Cabin trip')).toHaveAccessibleName(/Muted$/);
  await expect
    .poll(() => bo.session.chat.chats.table.all().find(({ type }) => type === 'group'))
    .toMatchObject({ title: 'Cabin trip', adminIds: [bo.id] });
});
