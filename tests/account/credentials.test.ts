import { DAY, HOUR } from '@eme/protocol/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { PASSWORD, unwrap } from '../support/device';
import { nextMailedLink } from '../support/links';
import { startRelay } from '../support/mail';
import { codeOf, createWorld, eventually, twoFriends } from '../support/setup';
import { holdsTraceOf } from '../support/traces';

const NEW_PASSWORD = 'a new and better one';
const SIGNED_OUT = { status: 'signed-out', expired: true };

async function friendsWithRelay(environment = {}) {
  const relay = await startRelay();
  onTestFinished(relay.close);
  return { relay, ...(await twoFriends({ SMTP_RELAY_URL: relay.url, ...environment })) };
}

const post = async (world, path, body) => {
  const reply = await world.request('POST', path, { body });
  return { status: reply.status, body: reply.body };
};

test('changing the password signs the other devices out, and this one carries on', async () => {
  const { world, ada, bo, chatId, relay } = await friendsWithRelay();
  const tablet = await world.approvedDevice(ada);
  await post(world, '/auth/forgot', { email: 'ada@example.org' });
  const { code } = await nextMailedLink(relay);
  const { account } = ada.session;
  expect(await account.changePassword({ password: 'not it', newPassword: NEW_PASSWORD })).toMatchObject({
    problem: { fields: { password: 'wrong_password' } },
  });
  expect(await codeOf(account.changePassword({ password: PASSWORD, newPassword: 'short' }))).toBe('invalid');

  unwrap(await account.changePassword({ password: PASSWORD, newPassword: NEW_PASSWORD }));
  await eventually(() => tablet.client.state.getState()).toEqual(SIGNED_OUT);
  await ada.say(chatId, 'still here');
  await bo.message(chatId, 'still here');
  expect(await codeOf(tablet.client.signIn(world.url, tablet.credentials))).toBe('wrong_credentials');
  unwrap(await tablet.client.signIn(world.url, { ...tablet.credentials, password: NEW_PASSWORD }));
  await tablet.message(chatId, 'still here');
  expect((await post(world, '/auth/reset', { code, newPassword: PASSWORD })).body.code).toBe('link_expired');
});

test('a reset link works once, for an hour, and signs every device out without erasing it', async () => {
  const { world, ada, chatId, relay } = await friendsWithRelay({ PUBLIC_URL: 'https://chat.example.org' });
  await ada.say(chatId, 'before the reset');
  const { signedOut } = ada.client;
  const ask = async () => {
    unwrap(await signedOut.askToReset(world.url, { email: ' Ada@Example.org ', language: 'nb' }));
    return nextMailedLink(relay);
  };
  const late = await ask();
  expect(late).toMatchObject({ to: ['ada@example.org'], subject: 'Velg et nytt passord' });
  expect(late.url).toBe(`https://chat.example.org/?reset#${late.code}`);
  world.advance(HOUR + 1);
  expect(await codeOf(signedOut.redeemResetLink(world.url, late.code, NEW_PASSWORD))).toBe('link_expired');

  const [first, second] = [await ask(), await ask()];
  expect(await codeOf(signedOut.verifyEmail(world.url, first.code))).toBe('link_expired');
  expect(await codeOf(signedOut.redeemResetLink(world.url, first.code, 'short'))).toBe('invalid');
  const uses = await Promise.all(
    [1, 2].map(() => codeOf(signedOut.redeemResetLink(world.url, first.code, NEW_PASSWORD))),
  );
  expect(uses.sort()).toEqual(['link_expired', undefined]);
  expect(await codeOf(signedOut.redeemResetLink(world.url, second.code, PASSWORD))).toBe('link_expired');

  await eventually(() => ada.client.state.getState()).toEqual(SIGNED_OUT);
  unwrap(await ada.client.signIn(world.url, { ...ada.credentials, password: NEW_PASSWORD }));
  expect(await ada.texts(chatId)).toEqual(['before the reset']);
  expect(unwrap(await ada.session.account.details()).emailVerified).toBe(true);
  expect(holdsTraceOf(first.code, world.serverLog)).toBe(false);
});

test('sign-in and reset answer alike for known and unknown emails, also when limited or with no relay', async () => {
  const { world, relay } = await friendsWithRelay({ RATE_LINK_MAIL: '1/3600' });
  const withoutRelay = await createWorld();
  await withoutRelay.signUp('Ada Lind');
  const answersTo = async (email) => [
    await post(world, '/auth/signin', { email, password: 'a wrong guess' }),
    await post(world, '/auth/forgot', { email }),
    (await post(world, '/auth/forgot', { email })).body.code,
    (await post(withoutRelay, '/auth/forgot', { email })).body.code,
  ];
  const unknown = await answersTo('nobody@example.org');
  expect(unknown).toMatchObject([{ status: 401 }, { status: 202 }, 'rate_limited', 'mail_not_set_up']);
  expect(await answersTo('ada@example.org')).toEqual(unknown);
  expect((await nextMailedLink(relay)).to).toEqual(['ada@example.org']);
  await world.runJobs();
  expect(relay.received).toEqual([]);
});

test('a person found by an unverified email is marked so, until they follow the mailed link', async () => {
  const { world, ada, bo, relay } = await friendsWithRelay();
  const isMarked = async (query) => unwrap(await bo.session.people.search(query))[0].byUnverifiedEmail ?? false;
  expect(await Promise.all(['ada@example.org', 'ada@eme.test', 'ada'].map(isMarked))).toEqual([true, false, false]);

  unwrap(await ada.session.account.askToVerify());
  const late = await nextMailedLink(relay);
  world.advance(DAY + 1);
  expect((await post(world, '/auth/verify', { code: late.code })).body.code).toBe('link_expired');

  unwrap(await ada.session.account.askToVerify());
  const { code } = await nextMailedLink(relay);
  expect((await post(world, '/auth/reset', { code, newPassword: NEW_PASSWORD })).body.code).toBe('link_expired');
  expect((await post(world, '/auth/verify', { code })).status).toBe(200);
  expect((await post(world, '/auth/verify', { code })).body.code).toBe('link_expired');
  expect(await isMarked('ada@example.org')).toBe(false);
});
