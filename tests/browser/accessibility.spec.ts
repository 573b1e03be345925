import { expect, friends, test } from './fixtures';

test('a chat can be started and written with the keyboard alone', async ({ world, openPhone }) => {
  const [ada, bo] = await Promise.all([world.signUp('Ada Lind'), world.signUp('Bo Berg')]);
  const chatId = ada.chatIdWith(bo);
  const phone = await openPhone(ada);
  const { keyboard } = phone.page;
  async function tabTo(target) {
    await expect(target).toBeVisible();
    for (let presses = 0; presses < 30; presses++) {
      if (await target.evaluate((element) => element === document.activeElement)) break;
      await keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
  }

  await tabTo(phone.button('New chat').first());
  await keyboard.press('Enter');
  await expect(phone.field('Search people')).toBeFocused();
  await keyboard.type('bo');
  await tabTo(phone.page.getByRole('checkbox', { name: 'Bo Berg' }));
  await keyboard.press('Space');
  await tabTo(phone.button('Start chat'));
  await keyboard.press('Enter');
  await tabTo(phone.field('Message'));
  await keyboard.type('two');
  await keyboard.press('Shift+Enter');
  await keyboard.type('lines');
  await keyboard.press('Enter');
  await expect.poll(() => bo.texts(chatId)).toEqual(['two\nlines']);
});

test('a screen reader meets recycled rows in the order that they are seen', async ({ world, openPhone }) => {
  const { ada, bo } = await friends(world);
  const chatId = ada.chatIdWith(bo);
  for (let number = 1; number <= 60; number++) await ada.say(chatId, `line ${number}`);
  const phone = await openPhone(ada);
  await expect(phone.button('Bo Berg').first()).toContainText('line 60');
  await phone.button('Bo Berg').first().click();
  await expect(phone.timeline).toContainText('line 60');
  await phone.timeline.hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, -400);
    await expect(phone.timeline).toContainText('line 10', { timeout: 300 });
  }).toPass();

  const numbersInDocument = async () =>
    (await phone.timeline.getByText(/^line \d+/).allTextContents()).map((text) => Number(/\d+/.exec(text)[0]));
  const browser = await phone.page.context().newCDPSession(phone.page);
  async function numbersRead() {
    const { nodes } = await browser.send('Accessibility.getFullAXTree');
    const byId = new Map(nodes.map((node) => [node.nodeId, node]));
    const textsIn = (node) =>
      node?.role?.value === 'StaticText'
        ? [node.name.value]
        : (node?.childIds ?? []).flatMap((id) => textsIn(byId.get(id)));
    const texts = textsIn(nodes.find(({ role }) => role?.value === 'log'));
    return texts.flatMap((text) => /^line (\d+)/.exec(text)?.[1] ?? []).map(Number);
  }
  await expect(async () => {
    const numbers = await numbersRead();
    expect(numbers).toContain(10);
    expect(numbers).toEqual([...numbers].sort((a, b) => a - b));
    // Not every screen reader follows `aria-owns`, so the document itself is in order.
    expect(await numbersInDocument()).toEqual(numbers);
  }).toPass({ timeout: 10_000 });
  expect(await phone.accessibilityFaults()).toEqual([]);

  await phone.page.reload();
  await expect(phone.timeline).toContainText('line 60');
  await expect(async () => {
    const numbers = await numbersInDocument();
    expect(numbers).toEqual([...numbers].sort((a, b) => a - b));
  }).toPass({ timeout: 10_000 });
});
