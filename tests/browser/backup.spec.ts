import { DAY } from '@eme/protocol/core/time';
import { bulkyTexts, seedMessages } from '../support/history';
import { expect, friends, test } from './fixtures';

test('a phrase restores the history with its progress shown, and Settings and Erase say what is backed up', async ({
  world,
  openPhone,
}) => {
  const {
    ada,
    bo,
    others: [cy],
    chatId,
  } = await friends(world, 'Cy Dahl');
  await ada.say(ada.chatIdWith(cy), 'long ago');
  await seedMessages(ada, ada.chatIdWith(cy), bulkyTexts(80), { firstSeq: 10 });
  await bo.say(chatId, 'the newest');
  await ada.message(chatId, 'the newest');
  const words = await ada.makePhrase();
  await ada.kill();

  const a = await openPhone(await world.anotherDevice(ada));
  let letThrough: () => void;
  const slowNetwork = new Promise<void>((resolve) => (letThrough = resolve));
  let fetches = 0;
  await a.page.context().route('**/media/*', async (route) => {
    if (route.request().method() === 'GET' && fetches++ > 0) await slowNetwork;
    await route.continue();
  });
  await a.button('Use recovery phrase').click();
  await a.field('Recovery phrase').fill(words.join(' '));
  await a.button('Restore').click();
  await expect(a.text(/^Backed up .* KB$/)).toBeVisible();
  await a.button('Continue').click();

  await expect(a.text(/^Getting your history: [1-9]\d?%$/)).toBeVisible();
  await a.button('Bo Berg').click();
  await expect(a.timeline.getByText('the newest')).toBeVisible();
  await a.send('an answer');
  await bo.message(chatId, 'an answer');
  letThrough();
  await expect(a.text(/^Getting your history/)).toBeHidden();

  await a.button('Back').click();
  await a.button('Menu').click();
  await a.button('Settings').click();
  await expect(a.page.getByRole('status').filter({ hasText: /^Backed up/ })).toBeVisible();
  await a.page.getByRole('status').filter({ hasText: /^Backed up/ });
  await a.button('Back').click();
  await a.button('Menu').click();
  await a.button('Sign out').click();
  await a.text('Erase my chats from this device').click();
  await expect(a.text(/your recovery phrase brings them back/)).toBeVisible();
});

test('a phrase that is found after starting over brings back the earlier chats', async ({ world, openPhone }) => {
  const { ada, bo, chatId } = await friends(world);
  await bo.say(chatId, 'from before');
  await ada.message(chatId, 'from before');
  const words = await ada.makePhrase();
  await ada.kill();
  const fresh = await world.anotherDevice(ada);
  await fresh.session.trust.startOver.begin(fresh.credentials.password, [bo.id]);
  world.advance(4 * DAY);
  await world.runJobs();
  await fresh.reconnect();
  await fresh.admitted();

  const a = await openPhone(fresh, { viewport: { width: 1440, height: 900 }, colorScheme: 'dark' });
  await a.button('Menu').click();
  await a.button('Settings').click();
  await a.text('Bring back earlier chats').click();
  await a.field('Earlier recovery phrase').fill(words.slice(1).join(' '));
  await a.button('Bring back').click();
  await expect(a.page.getByRole('alert')).toContainText('11');
  await a.field('Earlier recovery phrase').fill(words.join(' '));
  await a.button('Bring back').click();
  await expect(a.button('Bo Berg')).toContainText('from before');
});
