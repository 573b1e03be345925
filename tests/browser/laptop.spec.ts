import { PASSWORD } from '../support/device';
import { expect, friends, test } from './fixtures';

const LAPTOP = { viewport: { width: 1440, height: 900 } };
const APP_NAME = 'Encrypted Messaging Email';

test('a laptop has the list beside the chat, an address for each chat, a counting title and shortcuts', async ({
  world,
  openPhone,
}) => {
  const {
    ada,
    bo,
    others: [cy],
    chatId,
  } = await friends(world, 'Cy Dahl');
  await cy.say(ada.chatIdWith(cy), 'from Cy');
  await bo.say(chatId, 'from Bo');
  const a = await openPhone(ada, LAPTOP);
  const { page } = a;
  await expect(page).toHaveTitle(`(2) ${APP_NAME}`);
  await expect(a.text('Nothing is open')).toBeVisible();

  await a.button('Bo Berg').click();
  await expect(a.timeline).toContainText('from Bo');
  await expect(a.button('Bo Berg')).toHaveAttribute('aria-current', 'true');
  await expect(page).toHaveTitle(`(1) ${APP_NAME}`);
  await expect(page).toHaveURL(`${world.url}/?chat=${chatId}`);
  expect(await a.accessibilityFaults()).toEqual([]);
  await page.reload();
  await expect(a.timeline).toContainText('from Bo');

  await a.field('Message').fill('kept');
  await page.setViewportSize({ width: 899, height: 900 });
  await expect(a.button('Cy Dahl')).toBeHidden();
  await page.setViewportSize({ width: 900, height: 900 });
  await expect(a.button('Cy Dahl')).toBeVisible();
  await expect(a.field('Message')).toHaveValue('kept');

  await page.keyboard.press('Alt+ArrowDown');
  await expect(a.timeline).toContainText('from Cy');
  await expect(page).toHaveTitle(APP_NAME);
  await page.keyboard.press('Control+k');
  await page.keyboard.type('bo');
  await expect(a.button('Cy Dahl')).toBeHidden();
  await page.keyboard.press('Enter');
  await expect(a.timeline).toContainText('from Bo');

  // A sheet is a card, and Escape closes it before the chat.
  await a.button('Cy Dahl').click({ button: 'right' });
  expect((await a.button('Pin').boundingBox()).width).toBeLessThan(450);
  await page.keyboard.press('Escape');
  await expect(a.dialog).toBeHidden();
  await expect(a.timeline).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(a.text('Nothing is open')).toBeVisible();
  await expect(page).toHaveURL(`${world.url}/`);

  await a.button('Bo Berg').click();
  await page.getByRole('tab', { name: 'Mail' }).click();
  await expect(a.timeline).toBeHidden();
  await a.button('Compose').first().click();
  await expect(a.field('Subject')).toBeVisible();
  await expect(a.button('Categories')).toBeVisible();

  await page.goto(`${world.url}/?chat=nonsense`);
  await expect(a.text('This chat is not on this device')).toBeVisible();
});

test('Tab goes through recycled rows in the order that they are seen', async ({ world, openPhone }) => {
  const { ada, bo, chatId } = await friends(world);
  for (let index = 0; index < 90; index++) await ada.queue(chatId, `https://example.org/${index}`);
  await bo.message(chatId, 'https://example.org/89');
  const a = await openPhone(ada, LAPTOP);
  await a.button('Bo Berg').click();
  await a.timeline.hover();
  const link = (index) => a.timeline.getByRole('link', { name: `https://example.org/${index}`, exact: true });
  await expect(link(89)).toBeInViewport();
  await expect(async () => {
    await a.page.mouse.wheel(0, -300);
    await expect(link(40)).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await link(40).focus();
  for (let index = 41; index < 70; index++) {
    // Past the message's menu button.
    for (let presses = 0; presses < 2; presses++) await a.page.keyboard.press('Tab');
    await expect(link(index)).toBeFocused();
  }

  // As just after recycling: the focused row is last in the document, and the pointer rests on a row that follows it.
  await link(70).hover();
  await link(69).evaluate((element) => {
    const cell = element.closest('[data-row]');
    const others = [...cell.parentElement.querySelectorAll(':scope > [data-row]')].filter((each) => each !== cell);
    cell.before(...others);
  });
  await link(70).hover({ position: { x: 2, y: 2 } });
  await a.page.keyboard.press('Tab');
  await a.page.keyboard.press('Tab');
  await expect(link(70)).toBeFocused();
});

test('nothing lies under the status bar or the home bar of an installed web app', async ({ world, openPhone }) => {
  const { ada, bo, chatId } = await friends(world);
  await bo.say(chatId, 'hello');
  const a = await openPhone(ada);
  const devTools = await a.page.context().newCDPSession(a.page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await a.page.reload();
  const expectClear = (control) =>
    expect(async () => {
      const { y, height } = await control.boundingBox();
      expect([y >= 47, y + height <= 844 - 34]).toEqual([true, true]);
    }).toPass({ timeout: 30_000 });
  for (const control of [a.button('Menu'), a.page.getByRole('tab', { name: 'Mail' })]) await expectClear(control);
  await a.button('Bo Berg').click({ button: 'right' });
  await expectClear(a.button('Delete chat'));
  await a.button('Close').click();
  await a.button('Menu').click();
  await expectClear(a.button('Close'));
  await a.button('Close').click();
  await a.button('Bo Berg').click();
  for (const control of [a.button('Back'), a.field('Message')]) await expectClear(control);
});

test('"Same as this device" follows the system again, and a question does not outlive a sign-out', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, chatId } = await friends(world);
  await bo.say(chatId, 'hello');
  const a = await openPhone(ada, { colorScheme: 'light' });
  await a.openFromMenu('Settings');
  const page = a.page.getByRole('main');
  await a.page.getByRole('radio', { name: 'Dark' }).click();
  await a.page.getByRole('radio', { name: 'Same as this device' }).first().click();
  await expect(page).toHaveCSS('background-color', 'rgb(239, 239, 239)');
  await a.page.emulateMedia({ colorScheme: 'dark' });
  await expect(page).toHaveCSS('background-color', 'rgb(20, 20, 20)');

  await a.button('Back').click();
  await a.button('Bo Berg').click({ button: 'right' });
  await a.button('Delete chat').click();
  await expect(a.text('Delete this chat?')).toBeVisible();
  const other = await world.anotherDevice(ada);
  await other.client.deleteAccount(PASSWORD);
  await expect(a.dialog).toBeHidden();
  await expect(a.button('Sign in')).toBeVisible();
});
