import { MINUTE } from '@eme/protocol/core/time';
import { readLink } from '@eme/protocol/features/account/links';
import { readAccountSettings } from '@eme/server/features/account/settings';
import { expect, onTestFinished, test } from 'vitest';
import { CookieBrowser } from '../support/cookie-browser';
import { PASSWORD, unwrap } from '../support/device';
import { startSocialProvider } from '../support/identity';
import { codeOf, createWorld } from '../support/setup';

async function worldWithProvider(environment = {}) {
  const provider = await startSocialProvider();
  onTestFinished(provider.close);
  const world = await createWorld({ ...provider.environment, ...environment });
  provider.trust(world.url);

  /** A new phone, whose owner gives this name to the provider. */
  async function logIn(name: string) {
    const device = await world.device(name);
    const { signedOut } = device.client;
    const browser = new CookieBrowser();
    const page = await browser.follow(unwrap(await signedOut.startSocialLogin(world.url, 'phone')), /\/interaction\//);
    const link = await browser.follow(`${page}?name=${name}`, /^eme:/);
    const proof = { code: readLink(link).code, verifier: unwrap(await signedOut.takeStartedLogin()).verifier };
    const finish = (handle?: string, more = {}) =>
      device.client.signIn(world.url, { ...proof, profile: handle && { handle, displayName: name, ...more } });
    return { device, browser, link, proof, finish };
  }
  return { world, provider, logIn };
}

test('a first social login asks for a handle, and the next finds the same account', async () => {
  const { world, logIn } = await worldWithProvider();
  await world.signUp('Bo Berg');
  const first = await logIn('ada');
  const asked = new URL(first.browser.history[0]).searchParams;
  expect([...asked.keys()]).toEqual(expect.arrayContaining(['state', 'nonce', 'code_challenge']));
  expect(first.link).toMatch(/^eme:\/\/account\/\?social#[\w-]{43}$/);
  expect((await world.request('GET', '/account', { token: first.proof.code })).status).toBe(401);

  expect(await first.finish()).toMatchObject({
    problem: { code: 'handle_needed', context: { email: 'ada@example.org', name: 'Ada Social' } },
  });
  expect(await codeOf(first.finish('bo'))).toBe('handle_taken');
  unwrap(await first.finish(' @Ada '));
  expect(first.device.person.mailAddress).toBe('ada@eme.test');
  const details = unwrap(await first.device.session.account.details());
  expect(details).toMatchObject({ email: 'ada@example.org', emailVerified: true, hasPassword: false });

  const second = await logIn('ada');
  unwrap(await second.finish());
  expect(second.device.id).toBe(first.device.id);
  expect(await codeOf(first.device.session.account.changePassword({ password: 'x', newPassword: PASSWORD }))).toBe(
    'forbidden',
  );
  expect((await world.request('POST', '/auth/signin', { body: first.device.credentials })).body.code).toBe(
    'wrong_credentials',
  );

  unwrap(await first.device.client.deleteAccount());
  expect(await codeOf((await logIn('ada')).finish())).toBe('handle_needed');
});

test('a code works once, for ten minutes, and only on the device that started the login', async () => {
  const { world, logIn } = await worldWithProvider();
  const trade = (body) => world.request('POST', '/auth/social/finish', { body }).then((reply) => reply.body.code);
  const [ada, late] = [await logIn('ada'), await logIn('ada')];
  const profile = { handle: 'ada', displayName: 'Ada' };
  expect(await trade({ code: ada.proof.code, verifier: late.proof.verifier, profile })).toBe('link_expired');
  const outcomes = await Promise.all([1, 2, 3].map(() => trade({ ...ada.proof, profile })));
  expect(outcomes.sort()).toEqual(['link_expired', 'link_expired', undefined]);

  const callback = ada.browser.history.find((url) => url.includes('/auth/social/callback'));
  for (const url of [callback, callback.replace(/state=[^&]+/, 'state=made-up')])
    expect(await ada.browser.follow(url, /./)).toBe(`${world.url}/?social-failed#`);
  const elsewhere = await world.request(
    'GET',
    `/auth/social/start?app=https://example.org&challenge=${'0'.repeat(64)}`,
  );
  expect(elsewhere.body.code).toBe('invalid');

  world.advance(11 * MINUTE);
  expect(await codeOf(late.finish())).toBe('link_expired');
});

test('a matching email never joins an existing account, and an unproven one stays unverified', async () => {
  const { world, logIn } = await worldWithProvider();
  await world.signUp('Ada Lind');
  const same = await logIn('ada');
  expect([await codeOf(same.finish()), await codeOf(same.finish('ada2'))]).toEqual(['use_password', 'use_password']);

  const unproven = await logIn('unproven');
  unwrap(await unproven.finish('unproven'));
  expect(unwrap(await unproven.device.session.account.details()).emailVerified).toBe(false);
});

test('when the provider gives no email the person is asked for one, which is not verified', async () => {
  const { logIn } = await worldWithProvider();
  const shy = await logIn('shy');
  expect((await shy.finish()).problem.context).toEqual({ name: 'Shy Social' });
  expect(await shy.finish('shy')).toMatchObject({ problem: { fields: { email: 'required' } } });
  unwrap(await shy.finish('shy', { email: 'Shy@Example.org' }));
  expect(unwrap(await shy.device.session.account.details())).toMatchObject({
    email: 'shy@example.org',
    emailVerified: false,
  });

  const ada = await logIn('ada');
  unwrap(await ada.finish('ada', { email: 'other@example.org' }));
  expect(unwrap(await ada.device.session.account.details()).email).toBe('ada@example.org');
});

test.each(['basic', 'post'])('the secret is sent as the setting says: %s', async (SOCIAL_CLIENT_AUTH) => {
  const { provider, logIn } = await worldWithProvider({ SOCIAL_CLIENT_AUTH });
  unwrap(await (await logIn('ada')).finish('ada'));
  expect(provider.secretsSentBy).toEqual([SOCIAL_CLIENT_AUTH]);
});

test('a refusal at the provider leads back to the app, and closed sign-up holds for social login too', async () => {
  const { logIn } = await worldWithProvider({ SIGN_UP: 'invite' });
  expect((await logIn('')).link).toBe('eme://account/?social-failed#');
  expect(await codeOf((await logIn('ada')).finish('ada'))).toBe('invitation_needed');
});

test('a provider that is down leads back to the app, and says why in the log', async () => {
  const { world, provider } = await worldWithProvider();
  provider.close();
  const url = unwrap(await (await world.device('ada')).client.signedOut.startSocialLogin(world.url, 'web'));
  expect(await new CookieBrowser().follow(url, /./)).toBe(`${world.url}/?social-failed#`);
  expect(world.serverLog.join()).toContain('A social login failed');
});

test('no provider is built in, and half a setting stops the server from starting', async () => {
  const world = await createWorld();
  expect((await world.request('GET', '/auth/options')).body).toEqual({ socialName: null, needsInvitation: false });
  expect((await world.request('GET', `/auth/social/start?app=web&challenge=${'0'.repeat(64)}`)).status).toBe(404);
  expect((await world.request('GET', '/oidc/.well-known/openid-configuration')).status).toBe(404);
  expect(() => readAccountSettings({ SOCIAL_CLIENT_ID: 'eme' })).toThrow(/needs both/);
  expect(() => readAccountSettings({ SOCIAL_ISSUER: 'http://id.example.org' })).toThrow(
    /SOCIAL_ISSUER must be an https/,
  );
  expect(() => readAccountSettings({ SISTER_APPS: 'music' })).toThrow('SISTER_APPS must be JSON.');
  expect(() => readAccountSettings({ SISTER_APPS: '[{"id":"music","name":"Music"}]' })).toThrow(/redirectUris must be/);
});
