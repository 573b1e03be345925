import { createHash } from 'node:crypto';
import { MINUTE } from '@eme/protocol/core/time';
import { readLink } from '@eme/protocol/features/account/links';
import { liftSuspension, suspend } from '@eme/server/features/account/suspension';
import { expect, test } from 'vitest';
import { CookieBrowser } from '../support/cookie-browser';
import { PASSWORD, unwrap } from '../support/device';
import { createWorld } from '../support/setup';
import { holdsTraceOf } from '../support/traces';

// The browser tests run the example app. Here the test is the app, so that it can get things wrong.

const SECRET = 'the secret of the music app';
const CALLBACK = 'https://music.example.org/callback';
const PHONE_CALLBACK = 'org.example.profile:/signed-in';
const VERIFIER = 'v'.repeat(43);
const SISTER_APPS = JSON.stringify([
  { id: 'music', name: 'Music', secret: SECRET, redirectUris: [CALLBACK] },
  { id: 'profile', name: 'Profile', redirectUris: [PHONE_CALLBACK] },
]);

async function scene() {
  const world = await createWorld({ SISTER_APPS });
  const ada = await world.signUp('Ada Lind');
  const browser = new CookieBrowser();
  ada.faults.http = (path, init, pass) =>
    path.includes('/consents/') ? browser.fetch(world.url + path, init) : pass();

  const requestUrl = (changes = {}) =>
    `${world.url}/oidc/auth?${new URLSearchParams({
      client_id: 'music',
      response_type: 'code',
      redirect_uri: CALLBACK,
      scope: 'openid profile email',
      code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
      code_challenge_method: 'S256',
      ...changes,
    })}`;
  const ask = async (changes = {}, from = browser) => readLink(await from.follow(requestUrl(changes), /./)).code;
  /** What the app's redirect address is given. */
  async function consent(changes = {}, allow = true) {
    const continueAt = unwrap(await ada.session.account.answerConsent(await ask(changes), allow));
    return Object.fromEntries(new URL(await browser.follow(continueAt, /./)).searchParams);
  }
  async function trade(code: string, changes = {}) {
    const own = { client_id: 'music', client_secret: SECRET, redirect_uri: CALLBACK, code_verifier: VERIFIER };
    const fields = Object.entries({ grant_type: 'authorization_code', code, ...own, ...changes });
    const body = new URLSearchParams(fields.filter(([, value]) => value));
    return (await fetch(`${world.url}/oidc/token`, { method: 'POST', body })).json();
  }
  const userInfo = (token: string) => world.request('GET', '/oidc/me', { token });
  return { world, ada, browser, requestUrl, ask, consent, trade, userInfo };
}

test('a sister app learns who the person is, for ten minutes, and its tokens open nothing else', async () => {
  const { world, ada, consent, trade, userInfo } = await scene();
  unwrap(await ada.session.profile.setAvatar(Buffer.from([0xff, 0xd8, 0xff, 0]).toString('base64')));
  const { code } = await consent({ scope: 'openid profile email offline_access', prompt: 'consent' });
  await world.restartServer();
  await ada.reconnect();
  const tokens = await trade(code);
  const claims = {
    sub: ada.id,
    preferred_username: 'ada',
    name: 'Ada Lind',
    picture: world.url + ada.person.avatarUrl,
    email: 'ada@eme.test',
    email_verified: true,
  };
  expect(JSON.parse(Buffer.from(tokens.id_token.split('.')[1], 'base64url').toString())).toMatchObject(claims);
  expect((await userInfo(tokens.access_token)).body).toEqual(claims);
  expect(tokens).toMatchObject({ expires_in: 600 });
  expect(tokens).not.toHaveProperty('refresh_token');
  expect(holdsTraceOf(tokens.access_token, world.dataFiles())).toBe(false);

  for (const token of [tokens.access_token, tokens.id_token])
    for (const path of ['/logs', '/account', `/users/${ada.id}`])
      expect((await world.request('GET', path, { token })).status).toBe(401);
  world.advance(11 * MINUTE);
  expect((await userInfo(tokens.access_token)).status).toBe(401);
});

test('a reused or late code, a wrong redirect address, secret or verifier, and a missing challenge are refused', async () => {
  const { world, browser, requestUrl, consent, trade, userInfo } = await scene();
  const elsewhere = await browser.fetch(requestUrl({ redirect_uri: `${CALLBACK}/../elsewhere` }));
  expect([elsewhere.status, elsewhere.headers.get('location')]).toEqual([400, null]);
  expect((await browser.fetch(requestUrl({ client_id: 'unregistered' }))).status).toBe(400);
  const withoutPkce = requestUrl({ code_challenge: '', code_challenge_method: '' });
  expect(await browser.follow(withoutPkce, /./)).toContain('error=invalid_request');

  const { code } = await consent();
  expect((await trade(code, { client_secret: 'not the secret' })).error).toBe('invalid_client');
  expect((await trade(code, { code_verifier: 'w'.repeat(43) })).error).toBe('invalid_grant');
  expect((await trade(code, { redirect_uri: 'https://music.example.org/other' })).error).toBe('invalid_grant');
  const { access_token: token } = await trade(code);
  expect((await userInfo(token)).status).toBe(200);
  expect((await trade(code)).error).toBe('invalid_grant');
  expect((await userInfo(token)).status).toBe(401);

  const raced = (await consent()).code;
  const outcomes = await Promise.all([trade(raced), trade(raced), trade(raced)]);
  expect(outcomes.filter(({ error }) => error === 'invalid_grant').length).toBeGreaterThanOrEqual(2);
  const late = (await consent()).code;
  world.advance(2 * MINUTE);
  expect((await trade(late)).error).toBe('invalid_grant');
});

test('consent is asked each time, can be refused, and counts only in the browser that the app sent', async () => {
  const { ada, browser, requestUrl, ask, consent } = await scene();
  expect(await consent()).toHaveProperty('code');
  expect(await browser.follow(requestUrl({ prompt: 'none' }), /./)).toContain('error=login_required');
  expect(await consent({}, false)).toMatchObject({ error: 'access_denied' });

  await ask();
  const someoneElses = await ask({}, new CookieBrowser());
  expect(await ada.session.account.answerConsent(someoneElses, true)).toMatchObject({
    problem: { code: 'link_expired' },
  });
});

test('a phone app needs no secret and gets only what it asked for; suspension and deletion end its access', async () => {
  const { world, ada, consent, trade, userInfo } = await scene();
  const app = { client_id: 'profile', redirect_uri: PHONE_CALLBACK };
  const { code } = await consent({ ...app, scope: 'openid' });
  const { access_token: token } = await trade(code, { ...app, client_secret: '' });
  expect((await userInfo(token)).body).toEqual({ sub: ada.id });

  const { id } = ada;
  await ada.kill();
  await suspend(world.server.context, id);
  expect((await userInfo(token)).status).toBe(401);
  await liftSuspension(world.server.context, id);
  expect((await userInfo(token)).status).toBe(200);
  unwrap(await (await world.anotherDevice(ada)).client.deleteAccount(PASSWORD));
  expect((await userInfo(token)).status).toBe(401);
});

test('behind a proxy, every address in the discovery document is the public one', async () => {
  const world = await createWorld({ SISTER_APPS, PUBLIC_URL: 'https://chat.example.org' });
  const { body } = await world.request('GET', '/oidc/.well-known/openid-configuration');
  expect(body).toMatchObject({
    issuer: 'https://chat.example.org/oidc',
    authorization_endpoint: 'https://chat.example.org/oidc/auth',
    jwks_uri: 'https://chat.example.org/oidc/jwks',
    grant_types_supported: ['authorization_code'],
  });
});

test('prompt=login and max_age need a sign-in that is new enough, and auth_time is when it was made', async () => {
  const { world, ada, browser, ask, consent, trade } = await scene();
  const authTimeOf = async (code) =>
    JSON.parse(Buffer.from((await trade(code)).id_token.split('.')[1], 'base64url').toString()).auth_time;
  const tenMinutesAgo = world.now() - 10 * MINUTE;
  await world.db.updateTable('sessions').set({ createdAt: tenMinutesAgo }).execute();
  expect(await authTimeOf((await consent({ max_age: '3600' })).code)).toBe(Math.floor(tenMinutesAgo / 1000));

  for (const limit of [{ prompt: 'login' }, { max_age: '0' }, { max_age: '300' }]) {
    const id = await ask(limit);
    expect(await ada.session.account.answerConsent(id, true)).toMatchObject({ problem: { code: 'sign_in_again' } });
    const before = Math.floor(world.now() / 1000);
    const visitor = unwrap(await ada.client.signedOut.visit(world.url, ada.credentials));
    const back = new URL(await browser.follow(unwrap(await visitor.answer(id, true)), /./));
    expect(await authTimeOf(back.searchParams.get('code'))).toBeGreaterThanOrEqual(before);
  }
  expect(await consent({ prompt: 'login' }, false)).toMatchObject({ error: 'access_denied' });
});
