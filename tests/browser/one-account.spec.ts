import { linkTo } from '@eme/protocol/features/account/links';
import { ticketsOf } from '@eme/server/features/account/tickets';
import { PASSWORD } from '../support/device';
import { startMusicApp, startSocialProvider } from '../support/identity';
import { nextMailedLink } from '../support/links';
import { startRelay } from '../support/mail';
import type { Phone } from '../support/phone';
import { test as base, expect } from './fixtures';

type Sites = {
  provider: Awaited<ReturnType<typeof startSocialProvider>>;
  music: Awaited<ReturnType<typeof startMusicApp>>;
  relay: Awaited<ReturnType<typeof startRelay>>;
};

const test = base.extend<{ sites: Sites; signUp: string }>({
  signUp: ['open', { option: true }],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  sites: async ({}, provide) => {
    const sites = { provider: await startSocialProvider(), music: await startMusicApp(), relay: await startRelay() };
    await provide(sites);
    for (const site of Object.values(sites)) await site.close();
  },
  environment: ({ sites: { provider, music, relay }, signUp }, provide) =>
    provide({ ...provider.environment, ...music.environment, SMTP_RELAY_URL: relay.url, SIGN_UP: signUp }),
});

test.beforeEach(({ world, sites }) => [sites.provider, sites.music].forEach((site) => site.trust(world.url)));

async function logInAtProvider(phone: Phone, name: string) {
  await phone.button('Continue with Fjord ID').click();
  await phone.page.waitForURL('**/interaction/*');
  await phone.field('Name').fill(name);
  await phone.field('Name').press('Enter');
}

const devicesOf = (world) => world.db.selectFrom('devices').select('id').execute();

test('social login asks a newcomer for a handle, knows them next time, and sends a matching email to its password', async ({
  world,
  openPhone,
}) => {
  await world.signUp('Bo Berg');
  const phone = await openPhone();
  await logInAtProvider(phone, 'bo');
  await expect(phone.text(/Sign in with its password/)).toBeVisible();
  await phone.button('Close').click();

  await phone.page.context().clearCookies();
  await logInAtProvider(phone, 'ada');
  await expect(phone.field('Display name')).toHaveValue('Ada Social');
  expect(phone.page.url()).toBe(`${world.url}/`);
  await phone.field('Handle').fill('bo');
  await phone.button('Create account').click();
  await expect(phone.page.getByRole('alert')).toHaveText(['That handle is taken.']);
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.field('Handle').fill('ada');
  await phone.button('Create account').click();
  await expect(phone.text('No chats yet')).toBeVisible();

  await phone.openFromMenu('Sign out');
  await phone.row('Keep my chats on this device').click();
  await phone.button('Continue with Fjord ID').click();
  await expect(phone.text('No chats yet')).toBeVisible();
  expect(await devicesOf(world)).toHaveLength(2);
});

test('a sister app gets the signed-in account after one consent screen, or a refusal', async ({
  world,
  sites,
  openPhone,
}) => {
  const phone = await openPhone(await world.signUp('Ada Lind'));
  await expect(phone.text('No chats yet')).toBeVisible();
  await phone.page.goto(sites.music.url);
  await expect(phone.text(/^Continue to .?Music/)).toBeVisible();
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.button('Cancel').click();
  await expect(phone.text('Not signed in: access_denied')).toBeVisible();
  await phone.page.goto(sites.music.url);
  await phone.button('Allow').click();
  await expect(phone.text('Hello, Ada Lind (@ada, ada@eme.test)')).toBeVisible();

  await world.db.updateTable('sessions').set({ createdAt: 1 }).execute();
  const start = await phone.page.request.get(sites.music.url, { maxRedirects: 0 });
  await phone.page.goto(`${start.headers().location}&prompt=login`);
  await phone.button('Allow').click();
  await phone.field('Password').fill(PASSWORD);
  await phone.button('Sign in').click();
  await phone.button('Allow').click();
  await expect(phone.text('Hello, Ada Lind (@ada, ada@eme.test)')).toBeVisible();
});

test('signing in only for a sister app, by password or social login, leaves no device and no session', async ({
  world,
  sites,
  openPhone,
}) => {
  await world.signUp('Ada Lind');
  const phone = await openPhone();
  await phone.page.goto(sites.music.url);
  await expect(phone.text(/^Sign in to continue to .?Music/)).toBeVisible();
  await phone.signIn('ada');
  await phone.button('Allow').click();
  await expect(phone.text('Hello, Ada Lind (@ada, ada@eme.test)')).toBeVisible();

  await phone.page.goto(sites.music.url);
  await logInAtProvider(phone, 'cy');
  await phone.field('Handle').fill('cy');
  await phone.button('Create account').click();
  await phone.button('Allow').click();
  await expect(phone.text('Hello, Cy Social (@cy, cy@eme.test)')).toBeVisible();
  expect(await devicesOf(world)).toHaveLength(1);
  expect(await world.db.selectFrom('sessions').select('id').execute()).toHaveLength(1);
});

test('a forgotten password is reset by a mailed link, which then says that it is used', async ({
  world,
  sites,
  openPhone,
}) => {
  await world.signUp('Ada Lind');
  await world.db.updateTable('users').set({ emailVerifiedAt: 1 }).execute();
  const phone = await openPhone();
  await phone.field('Email').fill('ada@example.org');
  await phone.button('Forgot password?').click();
  await phone.button('Send link').click();
  await expect(phone.text('Check your email')).toBeVisible();
  const { url } = await nextMailedLink(sites.relay);
  await phone.page.goto(url);
  await expect(phone.text(/^Choose a new password for .?@ada/)).toBeVisible();
  await phone.field('New password').fill('one that I will remember');
  await phone.button('Save password').click();
  await expect(phone.text(/password is saved/)).toBeVisible();
  await phone.page.goto(url);
  await expect(phone.text(/expired, or was already used/)).toBeVisible();
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.button('Close').click();
  await phone.signIn('ada', 'one that I will remember');
  await expect(phone.button('Menu')).toBeVisible();
});

test('from Settings one changes and verifies the email, changes the password and deletes the account', async ({
  world,
  sites,
  openPhone,
}) => {
  const [ada] = await Promise.all([world.signUp('Ada Lind'), world.signUp('Bo Berg')]);
  const phone = await openPhone(ada);
  await phone.button('New chat').first().click();
  await phone.field('Search people').fill('bo@example.org');
  await expect(phone.text(/^Unverified email/)).toBeVisible();
  await phone.button('Back').click();

  const openAccount = () => phone.openFromMenu('Settings').then(() => phone.row('Account').click());
  await phone.button('Verify an email').click();
  await phone.row('Change email').click();
  await phone.field('New email').fill('lind@example.org');
  await phone.field('Password').fill(PASSWORD);
  await phone.button('Change email').last().click();
  await expect(phone.text('lind@example.org')).toBeVisible();
  await phone.row('Verify email').click();
  await phone.page.goto((await nextMailedLink(sites.relay)).url);
  await phone.button('Yes, it is mine').click();
  await openAccount();
  await expect(phone.text(/^Verified/)).toBeVisible();
  expect(await phone.accessibilityFaults()).toEqual([]);

  await phone.row('Change password').click();
  await phone.field('Current password').fill('not this one');
  await phone.field('New password').fill('a new and better one');
  await phone.button('Save password').click();
  await expect(phone.text('That is not your password.')).toBeVisible();
  await phone.field('Current password').fill(PASSWORD);
  await phone.button('Save password').click();

  await phone.row('Delete account').click();
  await phone.field('Password').fill('a new and better one');
  await phone.button('Delete account').click();
  await phone.confirm('Delete');
  await expect(phone.text('Your account is deleted.')).toBeVisible();
  await expect(phone.button('Sign in')).toBeVisible();
});

test.describe('on a closed server', () => {
  test.use({ signUp: 'invite' });

  test('an invitation link fills itself in, and survives the trip to the provider', async ({ world, openPhone }) => {
    const phone = await openPhone();
    await phone.fillSignUp('Bo Berg');
    await expect(phone.page.getByRole('alert')).toHaveText(['Fill this in.']);
    const code = await ticketsOf(world, world.db).issue('invite', {});
    await phone.page.goto(linkTo(world.url, 'invite', code));
    await expect(phone.field('Invitation')).toHaveValue(code);
    await logInAtProvider(phone, 'ada');
    await phone.field('Handle').fill('ada');
    await phone.button('Create account').click();
    await expect(phone.text('No chats yet')).toBeVisible();
  });
});
