import { PASSWORD, unwrap } from '../support/device';
import type { Phone } from '../support/phone';
import { expect, friends, test } from './fixtures';

const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

async function check(phone: Phone, name: string) {
  await expect.poll(() => phone.accessibilityFaults(), name).toEqual([]);
  if (process.env.SCREENSHOTS) await phone.page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
}

async function copyLink(phone: Phone) {
  await expect(phone.page.getByRole('img', { name: 'QR code of the link' })).toBeVisible();
  await phone.button('Copy link').click();
  await expect(phone.text('Copied')).toBeVisible();
  return phone.page.evaluate(() => navigator.clipboard.readText());
}

test('a visitor follows a friend link, makes an account and lands in the chat as a friend', async ({
  world,
  openPhone,
}) => {
  const a = await openPhone(await world.signUp('Ada Lind'), CLIPBOARD);
  await a.button('Invite friends').click();
  await expect(a.text(/becomes your friend without asking you/)).toBeVisible();
  await a.button('Make a link').click();
  const address = await copyLink(a);
  await check(a, 'invite-friends');

  const b = await openPhone(undefined, { address, colorScheme: 'dark' });
  await expect(b.text(/Ada Lind.* invites you to be friends/)).toBeVisible();
  expect(b.page.url()).toBe(`${world.url}/`);
  await check(b, 'invitation-welcome');
  await b.page.reload();
  await expect(b.text(/Ada Lind.* invites you to be friends/)).toBeVisible();
  await b.fillSignUp('Bo Berg');
  await b.send('Here I am');
  await a.button('Back').click();
  await expect(a.button('Bo Berg')).toHaveAccessibleName(/Here I am/);

  await a.openFromMenu('Friends');
  await a.button('Invite friends').click();
  await a.button('Withdraw link').click();
  await a.confirm('Withdraw');
  await expect(a.button('Make a link')).toBeVisible();
  const c = await openPhone(await world.signUp('Cy Dahl'), { address });
  await c.button('Become friends').click();
  await expect(c.text(/no longer works/)).toBeVisible();
  await check(c, 'link-refused');
});

test("an admin describes a group and lets a stranger in by the group's link", async ({ world, openPhone }) => {
  const { ada, bo, others } = await friends(world, 'Cy Dahl');
  const groupId = await ada.startChat([bo, ...others], 'Climbers');
  await ada.say(groupId, 'Thursday?');
  const a = await openPhone(ada, CLIPBOARD);
  await a.button('Climbers').click();
  await a.button('Chat settings').click();
  const choosing = a.page.waitForEvent('filechooser');
  await a.button('Choose a picture').click();
  await (await choosing).setFiles({ name: 'wall.png', mimeType: 'image/png', buffer: await a.page.screenshot() });
  await expect(a.button('Remove the picture')).toBeVisible();
  await a.field('Description').fill('Thursdays at the wall');
  await a.button('Save').click();
  await expect(a.button('Save')).toBeHidden();
  await check(a, 'group-settings');
  await expect
    .poll(() => bo.session.chat.groups.store.profileOf(groupId))
    .toMatchObject({ description: 'Thursdays at the wall', picture: expect.stringMatching(/^\/9j\//) });
  await a.button('Group link').click();
  await a.button('Make a link').click();
  const address = await copyLink(a);

  const d = await openPhone(await world.signUp('Dina Moe'), { address, viewport: { width: 1440, height: 900 } });
  await d.button('Join group').click();
  await expect(d.text(/Waiting for .*Ada Lind/).first()).toBeVisible();
  await check(d, 'invitation-waiting');
  await expect(a.text('Waiting to join')).toBeVisible();
  await check(a, 'group-link');
  await a.row('Dina Moe').click();
  await a.confirm('Let in');
  await d.send('Count me in');
  await bo.message(groupId, 'Count me in');
  await d.button('Chat settings').click();
  await expect(d.text('Thursdays at the wall')).toBeVisible();
  await check(d, 'group-settings-member');
});

test('after a friend starts over, one tap lets them back into a group and one sends a lost message again', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, others, chatId } = await friends(world, 'Cy Dahl');
  const groupId = await ada.startChat([bo, ...others], 'Climbers');
  await ada.say(groupId, 'Thursday?');
  await bo.kill();
  await ada.say(chatId, 'Meet at 7 instead');
  const newBo = await world.startedOverDevice(bo);
  await ada.acceptChange(newBo);

  const a = await openPhone(ada);
  await a.button('Climbers').click();
  await expect(a.button('Let back in')).toBeVisible();
  await check(a, 'started-over');
  await a.button('Let back in').click();
  await expect(a.text(/You let .*Bo Berg.* back in/)).toBeVisible();
  await a.send('Welcome back');
  await newBo.message(groupId, 'Welcome back');

  await a.button('Back').click();
  await a.button('Bo Berg').click();
  await expect(a.text('Not delivered')).toBeVisible();
  await check(a, 'not-delivered');
  await a.button('Send again').click();
  await newBo.message(chatId, 'Meet at 7 instead');
  await expect(a.text('Not delivered')).toBeHidden();

  // Being blocked must not show in the open chat.
  unwrap(await newBo.session.relations.change(ada.id, 'blocked'));
  await a.page.waitForResponse(/\/users\//);
  await expect(a.text(/as a request/)).toHaveCount(0);
  await expect(a.field('Message')).toBeVisible();
});

test('a recovered phone shows one line for what is missing, and asks before it counts an unproven admin', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, others } = await friends(world, 'Cy Dahl');
  const [cy] = others;
  const groupId = await ada.startChat([bo, cy], 'Climbers');
  await ada.say(groupId, 'Thursday?');
  await Promise.all([bo, cy].map((device) => device.message(groupId, 'Thursday?')));
  const words = await cy.makePhrase();
  await cy.kill();
  for (const text of ['At seven', 'By the bridge']) await bo.say(groupId, text);
  await world.request('POST', '/account/deletion', { token: ada.accessToken, body: { password: PASSWORD } });
  await expect.poll(() => bo.chat(groupId).adminIds).toEqual([bo.id]);
  bo.setOnline(false);

  const c = await openPhone(await world.recoveredDevice(cy, words));
  await c.button('Climbers').click();
  await expect(c.timeline.getByText(/Messages are missing here/)).toHaveCount(1);
  await check(c, 'gap');
  bo.setOnline(true);
  for (const text of ['At seven', 'By the bridge']) await expect(c.timeline).toContainText(text);
  await expect(c.timeline.getByText(/Messages are missing here/)).toHaveCount(0);

  await c.button('Check who is in this group').click();
  await expect(c.dialog).toContainText(/Bo Berg.*As admin/);
  await check(c, 'review');
  await c.confirm('Confirm them');
  await expect(c.button('Check who is in this group')).toBeHidden();
});

test('someone who has started over sees of a group only that they wait', async ({ world, openPhone }) => {
  const { ada, bo, others } = await friends(world, 'Cy Dahl');
  const groupId = await ada.startChat([bo, ...others], 'Climbers');
  await ada.say(groupId, 'Thursday?');
  await bo.kill();
  const b = await openPhone(await world.startedOverDevice(bo));
  await ada.say(groupId, 'Bo cannot read this');
  await b.page.getByRole('button', { name: /an admin has to let you back/ }).click();
  await expect(b.timeline).toBeVisible();
  await check(b, 'waiting-to-be-let-in');
});
