import { expect, friends, test } from './fixtures';

const codeOn = (phone, name) => phone.page.getByRole('img', { name }).getAttribute('aria-label');

test('a new device is approved by comparing a code, gets the history and the blurb, and can be removed', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, chatId } = await friends(world);
  await bo.say(chatId, 'from before');
  await ada.post('my blurb');
  const [old, added] = [await openPhone(ada), await openPhone()];
  await added.signIn('ada');
  await added.page.getByRole('button', { name: /^Approve this device/ }).click();
  await old.page.getByRole('button', { name: /Is this you/ }).click();
  expect(await codeOn(old, 'Code')).toBe(await codeOn(added, 'Code'));
  expect(await old.accessibilityFaults()).toEqual([]);
  await old.button('Approve').click();
  await added.button('The codes match').click();
  await added.button('Back').click();
  await expect(added.button('Bo Berg')).toContainText('from before');
  await expect(added.button('Your blurb')).toContainText('my blurb');

  await old.page.getByRole('button', { name: /^Remove / }).click();
  await old.confirm('Remove');
  await expect(added.text(/^You were signed out/)).toBeVisible();
});

test('someone with no other device starts over, confirms their friends, and can post again', async ({
  world,
  openPhone,
}) => {
  const { ada, bo } = await friends(world);
  await ada.client.signOut({ erase: true });
  const a = await openPhone();
  await a.signIn('ada');
  await a.page.getByRole('button', { name: /^Start over to use/ }).click();
  await expect(a.page.getByRole('checkbox', { name: 'Bo Berg' })).toBeChecked();
  await a.button('Start over').click();
  await a.button('Your blurb').click();
  await a.field('Blurb text').fill('back again');
  await a.button('Share blurb').click();
  await expect.poll(() => bo.blurbText(ada)).toBe('back again');
});

test("a verified contact's new device is announced and held until it is approved", async ({ world, openPhone }) => {
  const { ada, bo, chatId } = await friends(world);
  await bo.say(chatId, 'hello');
  const a = await openPhone(ada);
  await a.button('Bo Berg').click();
  await a.button('Chat settings').click();
  await a.row('Safety number').click();
  expect(await codeOn(a, 'Safety number')).toContain(bo.session.trust.verification.safetyNumberWith(ada.id).digits);
  await a.button('Mark as verified').click();
  await expect(a.text('Verified')).toBeVisible();
  for (let count = 0; count < 2; count++) await a.button('Back').click();

  await (await world.anotherDevice(bo)).say(chatId, 'from my tablet');
  await expect(a.timeline).toContainText(/Bo Berg added a device.*held until you approve/);
  expect(await a.page.content()).not.toContain('from my tablet');
  await a.page.getByRole('button', { name: /has a new device/ }).click();
  await a.button('Approve the new device').click();
  await a.button('Back').click();
  await expect(a.timeline.getByText('from my tablet')).toBeVisible();
});
