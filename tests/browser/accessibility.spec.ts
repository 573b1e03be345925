import { expect, test } from './fixtures';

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
