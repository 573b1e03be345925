import { expect, test } from './fixtures';

test('sign-up says what is wrong under each field, and keeps what was typed', async ({ world, openPhone }) => {
  await world.signUp('Ada Lind');
  const phone = await openPhone();
  await phone.button('Create account').click();
  await phone.field('Display name').fill('Another Ada');
  await phone.field('Handle').fill('Postmaster');
  await phone.field('Email').fill('ada@');
  await phone.field('Password').fill('short');
  await phone.button('Create account').click();
  await expect(phone.page.getByRole('alert')).toHaveText([/reserved/, /address like/, /at least 10/]);

  await phone.field('Handle').fill(' ADA ');
  await phone.field('Email').fill('other@example.org');
  await phone.field('Password').fill('long enough at last');
  await phone.button('Create account').click();
  await expect(phone.page.getByRole('alert')).toHaveText(['That handle is taken.']);
  await expect(phone.field('Display name')).toHaveValue('Another Ada');
});

test('a slow server shows a spinner, times out after 15 s, and offers a retry', async ({ world, openPhone }) => {
  await world.signUp('Ada Lind');
  const phone = await openPhone();
  await phone.page.clock.install();
  await phone.page.route('**/auth/signin', () => {}, { times: 1 });
  const asked = phone.page.waitForRequest('**/auth/signin');
  await phone.signIn('ada');
  await asked;
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await phone.page.clock.fastForward(15_000);
  await phone.page.getByRole('button', { name: /did not answer in time.*Retry/ }).click();
  await expect(phone.text('Bring your chats to this device')).toBeVisible();
});

test('signing out keeps or erases the history, and another account sees none of it', async ({ world, openPhone }) => {
  const [ada, bo] = await Promise.all([world.signUp('Ada Lind'), world.signUp('Bo Berg'), world.signUp('Cy Dahl')]);
  await ada.say(await world.befriend(ada, bo), 'remember this');
  const phone = await openPhone(ada);
  const signOut = async (choice: RegExp) => {
    await phone.openFromMenu('Sign out');
    await phone.page.getByRole('button', { name: choice }).click();
  };
  await signOut(/^Keep my chats/);
  await phone.signIn('cy');
  await expect(phone.text('Bring your chats to this device')).toBeVisible();
  await signOut(/^Keep my chats/);
  await phone.signIn('ada');
  await expect(phone.button('Bo Berg')).toContainText('remember this');

  await signOut(/^Erase my chats/);
  await expect(phone.text(/last copy/)).toBeVisible();
  await phone.button('Erase').click();
  await phone.signIn('ada');
  await expect(phone.text('No other device has your chats.')).toBeVisible();
});

test('a new name reaches friends, and the mail address can be copied', async ({ world, openPhone }) => {
  const [ada, bo] = await Promise.all([world.signUp('Ada Lind'), world.signUp('Bo Berg')]);
  await world.befriend(ada, bo);
  const adaId = ada.id;
  const phone = await openPhone(ada, { permissions: ['clipboard-read', 'clipboard-write'] });
  await phone.openFromMenu('Profile');
  await phone.field('Display name').fill('  Ada   Lovelund ');
  await phone.button('Save').click();
  await expect.poll(() => bo.session.people.profiles.get(adaId).displayName).toBe('Ada Lovelund');
  await phone.button('Copy mail address').click();
  await expect.poll(() => phone.page.evaluate(() => navigator.clipboard.readText())).toBe('ada@eme.test');
});

test('theme and language follow the system, can be chosen, and are remembered', async ({ world, openPhone }) => {
  const phone = await openPhone(await world.signUp('Ada Lind'), { colorScheme: 'dark', locale: 'nb-NO' });
  const page = phone.page.getByRole('main');
  await expect(page).toHaveCSS('background-color', 'rgb(20, 20, 20)');
  await phone.button('Meny').click();
  await phone.button('Innstillinger').click();
  await phone.page.getByRole('radio', { name: 'Lyst' }).click();
  await phone.page.getByRole('radio', { name: 'English' }).click();
  await expect(page).toHaveCSS('background-color', 'rgb(239, 239, 239)');
  await phone.page.goBack();
  await expect(phone.text('No chats yet')).toBeVisible();
  await phone.page.reload();
  await expect(phone.text('No chats yet')).toBeVisible();
  await expect(page).toHaveCSS('background-color', 'rgb(239, 239, 239)');
});

test('a second tab offers "Use here", and the first steps aside', async ({ world, openPhone }) => {
  const first = await openPhone(await world.signUp('Ada Lind'));
  await expect(first.text('No chats yet')).toBeVisible();
  const second = await first.page.context().newPage();
  await second.goto(world.url);
  await second.getByRole('button', { name: 'Use here' }).click();
  await expect(second.getByText('No chats yet')).toBeVisible();
  await expect(first.button('Use here')).toBeVisible();
});
