import { expect, test } from './fixtures';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the first screens pass axe in ${colorScheme}`, async ({ world, openPhone }) => {
    const [ada, bo, cy] = await Promise.all(['Ada Lind', 'Bo Berg', 'Cy Dahl'].map((name) => world.signUp(name)));
    const chatId = await world.befriend(ada, bo);
    await bo.say(chatId, 'Are you coming tonight?');
    await ada.say(chatId, 'Yes');
    await cy.say(await cy.startChat([ada]), 'Hello');

    const visitor = await openPhone(undefined, { colorScheme });
    await visitor.button('Sign in').click();
    expect(await visitor.accessibilityFaults()).toEqual([]);
    await visitor.button('Create account').click();
    expect(await visitor.accessibilityFaults()).toEqual([]);

    const phone = await openPhone(ada, { colorScheme });
    const visits = [
      () => phone.button('Bo Berg').click(),
      () => phone.button('Requests').click(),
      () => phone.button('New chat').click(),
      () => phone.openFromMenu('Profile'),
      () => phone.openFromMenu('Settings'),
    ];
    for (const visit of visits) {
      await visit();
      await expect(phone.button('Back')).toBeVisible();
      expect(await phone.accessibilityFaults()).toEqual([]);
      await phone.button('Back').click();
    }
    expect(await phone.accessibilityFaults()).toEqual([]);
    await phone.openFromMenu('Sign out');
    await expect(phone.button('Close')).toBeInViewport();
    expect(await phone.accessibilityFaults()).toEqual([]);
  });
}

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
