import { MINUTE } from '@eme/protocol/core/time';
import { PASSWORD, unwrap } from '../support/device';
import { expect, friends, test } from './fixtures';

const codeOn = (phone, name) => phone.page.getByRole('img', { name }).getAttribute('aria-label');
const notice = (phone, text: RegExp) => phone.page.getByRole('button', { name: text }).first();

test('a laptop is approved by comparing a code, gets the history, and can be named and removed', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, chatId } = await friends(world);
  await bo.say(chatId, 'from before');
  const [old, added] = [await openPhone(ada), await openPhone()];
  await added.signIn('ada');
  await expect(added.text('Bring your chats to this device')).toBeVisible();
  await notice(old, /Is this you/).click();
  await old.button('Yes, show the code').click();
  expect(await codeOn(old, 'Code')).toBe(await codeOn(added, 'Code'));
  expect([await old.accessibilityFaults(), await added.accessibilityFaults()]).toEqual([[], []]);
  await old.button('Approve').click();
  await added.button('The codes match').click();
  await expect(added.button('Bo Berg')).toContainText('from before');

  await old.page
    .getByRole('button', { name: /^Rename / })
    .last()
    .click();
  await old.field('Device name').fill('Work laptop');
  await old.button('Save').click();
  await old.page.getByRole('button', { name: /^Remove Work laptop/ }).click();
  await old.confirm('Remove');
  await expect(added.text(/this device was removed/)).toBeVisible();
});

test('a recovery phrase that is made in Settings brings everything back on a new phone', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, chatId } = await friends(world);
  await bo.say(chatId, 'from before');
  await ada.message(chatId, 'from before');
  const old = await openPhone(ada);
  await old.openFromMenu('Settings');
  await old.row('Recovery phrase').click();
  await old.button('Create phrase').click();
  const shown = await old.page.getByLabel('Your recovery phrase').innerText();
  const words = shown.match(/[a-z]+/g);
  expect(await old.accessibilityFaults()).toEqual([]);
  await old.button('Continue').click();
  await old.button('Done').click();
  await expect(old.page.getByRole('alert')).toHaveCount(2);
  for (const field of await old.page.getByRole('textbox', { name: /^Word/ }).all())
    await field.fill(words[Number((await field.getAttribute('aria-label')).slice(5)) - 1]);
  await old.button('Done').click();
  await expect(old.text(/^Backed up/)).toBeVisible();
  await old.page.goto('about:blank');

  const fresh = await openPhone();
  await fresh.signIn('ada');
  await fresh.button('Use recovery phrase').click();
  await fresh.field('Recovery phrase').fill(words.with(2, 'aple').join(' '));
  await fresh.button('Restore').click();
  await expect(fresh.page.getByRole('alert')).toContainText('Word 3');
  await fresh.field('Recovery phrase').fill(shown);
  await fresh.button('Restore').click();
  await fresh.page.getByRole('button', { name: /^Remove / }).click();
  await fresh.confirm('Remove');
  await expect(fresh.page.getByRole('button', { name: /^Remove Headless/ })).toHaveCount(0);
  await fresh.button('Continue').click();
  await expect(fresh.button('Bo Berg')).toContainText('from before');
});

test('someone with neither starts over, and their friend is asked once before anything is sent', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, chatId } = await friends(world);
  await ada.say(chatId, 'hello');
  await bo.verify(ada);
  await ada.kill();
  const [a, b] = [await openPhone(), await openPhone(bo)];
  await a.signIn('ada');
  await a.button('Start over').click();
  await expect(a.page.getByRole('checkbox', { name: 'Bo Berg' })).toBeChecked();
  await a.field('Password').fill(PASSWORD);
  await a.button('Start over').click();
  await a.confirm('Start over');

  await b.button('Ada Lind').click();
  await expect(b.timeline).toContainText(/safety number with .?Ada Lind.? has changed/);
  await b.send('is that you?');
  await b.confirm('Send anyway');
  await expect(a.button('Bo Berg')).toContainText('is that you?');
  await b.button('Chat settings').click();
  await expect(b.row('Safety number')).toContainText('Not verified');
});

test('a laptop waits in its larger pane, and is told when its start-over is stopped', async ({ world, openPhone }) => {
  const ada = await world.signUp('Ada Lind');
  await ada.makePhrase();
  const laptop = await openPhone(undefined, { viewport: { width: 1440, height: 900 } });
  await laptop.signIn('ada');
  expect((await laptop.button('Use recovery phrase').boundingBox()).x).toBeGreaterThan(436);
  await laptop.openFromMenu('Settings');
  await laptop.button('Show the step').click();
  await laptop.button('Start over').click();
  await laptop.field('Password').fill(PASSWORD);
  await laptop.button('Start over').click();
  await laptop.confirm('Start over');
  await expect(laptop.text(/^This device starts over on/)).toBeVisible();

  const { trust } = ada.session;
  await expect.poll(() => trust.devices.overview.get().waits).toHaveLength(1);
  unwrap(await trust.cancelWait(trust.devices.overview.get().waits[0].id));
  await expect(laptop.text(/^Starting over was cancelled/)).toBeVisible();
  await laptop.page.reload();
  await expect(laptop.text(/^Starting over was cancelled/)).toBeVisible();
});

test('"Not me" ends the sign-in, and leads on to changing the password', async ({ world, openPhone }) => {
  const ada = await world.signUp('Ada Lind');
  const phone = await openPhone(ada);
  const intruder = await world.anotherDevice(ada);
  await notice(phone, /Is this you/).click();
  await phone.button('Not me').click();
  await phone.confirm('Change password');
  await expect(phone.field('New password')).toBeVisible();
  await expect.poll(() => intruder.client.state.getState().status).toBe('signed-out');
});

test('two devices that wait are not sent to each other, and their dates tell them apart', async ({
  world,
  openPhone,
}) => {
  const ada = await world.signUp('Ada Lind');
  const words = await ada.makePhrase();
  unwrap(await ada.client.signOut({ erase: true }));
  const waiting = [];
  for (let count = 0; count < 2; count++) {
    waiting.push(await openPhone());
    await waiting[count].signIn('ada');
    await waiting[count].text('Bring your chats to this device').waitFor();
    world.advance(5 * MINUTE);
  }
  for (const phone of waiting) {
    await phone.page.reload();
    await expect(phone.text('No other device has your chats.')).toBeVisible();
    await expect(phone.button('Use recovery phrase')).toBeVisible();
    await expect(phone.text(/Is this you|Approve/)).toHaveCount(0);
  }

  const recovered = await openPhone(await world.recoveredDevice(ada, words));
  await notice(recovered, /Is this you/).click();
  const cards = recovered.text(/has signed in with your password/);
  await expect(cards).toHaveText([/^.?Chrom.*\(.*\d:\d\d\)/, /^.?Chrom.*\(.*\d:\d\d\)/]);
  expect(new Set(await cards.allInnerTexts()).size).toBe(2);
});

test('a phone that waits for its history from a lost one can get it with the phrase', async ({ world, openPhone }) => {
  const { ada: lost, bo, chatId } = await friends(world);
  await bo.say(chatId, 'from before');
  await lost.message(chatId, 'from before');
  const words = await lost.makePhrase();
  lost.faults.http = (path, _init, pass) =>
    path === '/state/archive' ? Promise.reject(new TypeError('offline')) : pass();
  const approved = await world.anotherDevice(lost);
  await world.admit(lost, approved);
  await Promise.all([lost.kill(), bo.kill()]);

  const phone = await openPhone(approved);
  await notice(phone, /Tap to use your recovery phrase/).click();
  await phone.field('Recovery phrase').fill(words.join(' '));
  await phone.button('Restore').click();
  await expect(phone.button('Bo Berg')).toContainText('from before');
});
