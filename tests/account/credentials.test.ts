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

async function verified(scene: Awaited<ReturnType<typeof friendsWithRelay>>) {
  const { account } = scene.ada.session;
  unwrap(await account.askToVerify());
  unwrap(await account.verifyEmail((await nextMailedLink(scene.relay)).code));
  return scene;
}

const post = async (world, path, body) => {
  const reply = await world.request('POST', path, { body });
  return { status: reply.status, body: reply.body };
};

test('changing the password signs the other devices out, and this one carries on', async () => {
  const { world, ada, bo, chatId, relay } = await verified(await friendsWithRelay());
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
  const { world, ada, chatId, relay } = await verified(
    await friendsWithRelay({ PUBLIC_URL: 'https://chat.example.org' }),
  );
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
  expect(await codeOf(signedOut.verifyEmail(world.url, first.code, PASSWORD))).toBe('link_expired');
  const describe = () => signedOut.describeLink(world.url, { kind: 'reset', code: first.code });
  expect(unwrap(await describe())).toEqual({ userId: ada.id, handle: 'ada' });
  expect(await codeOf(signedOut.redeemResetLink(world.url, first.code, 'short'))).toBe('invalid');
  const uses = await Promise.all(
    [1, 2].map(() => codeOf(signedOut.redeemResetLink(world.url, first.code, NEW_PASSWORD))),
  );
  expect(uses.sort()).toEqual(['link_expired', undefined]);
  expect(await codeOf(describe())).toBe('link_expired');
  expect(await codeOf(signedOut.redeemResetLink(world.url, second.code, PASSWORD))).toBe('link_expired');

  await eventually(() => ada.client.state.getState()).toEqual(SIGNED_OUT);
  unwrap(await ada.client.signIn(world.url, { ...ada.credentials, password: NEW_PASSWORD }));
  expect(await ada.texts(chatId)).toEqual(['before the reset']);
  expect(holdsTraceOf(first.code, world.serverLog)).toBe(false);
});

test('sign-in and reset answer alike for known and unknown emails, also when limited or with no relay', async () => {
  const { world, relay } = await friendsWithRelay({ RATE_LINK_MAIL: '1/3600' });
  await world.db.updateTable('users').set({ emailVerifiedAt: 1 }).execute();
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
  expect((await post(world, '/auth/verify', { code: late.code, password: PASSWORD })).body.code).toBe('link_expired');

  unwrap(await ada.session.account.askToVerify());
  const { code } = await nextMailedLink(relay);
  expect((await post(world, '/auth/reset', { code, newPassword: NEW_PASSWORD })).body.code).toBe('link_expired');
  expect((await post(world, '/auth/verify', { code, password: PASSWORD })).status).toBe(200);
  expect((await post(world, '/auth/verify', { code, password: PASSWORD })).body.code).toBe('link_expired');
  expect(await isMarked('ada@example.org')).toBe(false);
});

test('whoever gets the mail for a mistyped email can neither verify it nor reset the password', async () => {
  const { world, ada, bo, relay } = await friendsWithRelay();
  await post(world, '/auth/forgot', { email: 'ada@example.org' });
  await world.runJobs();
  expect(relay.received).toEqual([]);

  unwrap(await ada.session.account.askToVerify());
  const { code } = await nextMailedLink(relay);
  expect((await post(world, '/auth/verify', { code })).body.code).toBe('invalid');
  expect((await post(world, '/auth/verify', { code, password: 'a wrong guess' })).body.code).toBe('wrong_password');
  expect(await codeOf(bo.session.account.verifyEmail(code))).toBe('link_expired');
  expect(unwrap(await ada.session.account.details()).reset).toBe('unverified');
  unwrap(await ada.session.account.verifyEmail(code));
  expect(ada.session.account.known.getState().reset).toBe('ready');
});

test("a sign-in email on this server's own domain gets no link, even if it was verified before", async () => {
  const { world, ada } = await friendsWithRelay();
  await world.db
    .updateTable('users')
    .set({ email: 'bo@eme.test', emailVerifiedAt: 1 })
    .where('id', '=', ada.id)
    .execute();
  expect(unwrap(await ada.session.account.details()).reset).toBe('local');
  expect((await post(world, '/auth/forgot', { email: 'bo@eme.test' })).body.code).toBe('mail_not_set_up');
});

test('the email is changed with the password on a listed device, and links to the old one stop working', async () => {
  const { world, ada, relay } = await verified(await friendsWithRelay());
  await post(world, '/auth/forgot', { email: 'ada@example.org' });
  const { code } = await nextMailedLink(relay);
  const change = (email, password = PASSWORD, device = ada) => device.session.account.changeEmail({ email, password });
  expect(await codeOf(change('thief@example.org', PASSWORD, await world.anotherDevice(ada)))).toBe('device_unapproved');
  expect(await codeOf(change('new@example.org', 'not it'))).toBe('wrong_password');
  expect(await codeOf(change('bo@example.org'))).toBe('email_taken');
  expect(await change('ada@eme.test')).toMatchObject({ problem: { fields: { email: 'email_local' } } });

  unwrap(await change(' New@Example.org '));
  expect(ada.session.account.known.getState()).toMatchObject({ email: 'new@example.org', reset: 'unverified' });
  expect((await post(world, '/auth/reset', { code, newPassword: NEW_PASSWORD })).body.code).toBe('link_expired');
  expect((await post(world, '/auth/signin', ada.credentials)).status).toBe(401);
  expect((await post(world, '/auth/signin', { email: 'new@example.org', password: PASSWORD })).status).toBe(200);
});

test('someone who turns the switch off is not found by their email, and still by their handle', async () => {
  const { ada, bo } = await twoFriends();
  const found = async (query) => unwrap(await bo.session.people.search(query)).length;
  unwrap(await ada.session.account.setFindable(false));
  expect([await found('ada@example.org'), await found('ada')]).toEqual([0, 1]);
  unwrap(await ada.session.account.setFindable(true));
  expect(await found('ada@example.org')).toBe(1);
});

test('wrong passwords from a shared address do not lock its other users out, and give few more guesses', async () => {
  const { world, ada, bo } = await twoFriends({ RATE_GUESS: '2/900', RATE_LATE_GUESS: '1/900' });
  const guess = async ({ credentials }) =>
    (await post(world, '/auth/signin', { ...credentials, password: 'a guess' })).body.code;
  expect([await guess(bo), await guess(bo), await guess(bo)]).toEqual(Array(3).fill('wrong_credentials'));
  expect(await guess(bo)).toBe('rate_limited');
  for (let times = 0; times < 2; times++) expect((await post(world, '/auth/signin', ada.credentials)).status).toBe(200);
});

test('rates count an IPv6 address as its /64, and one that maps IPv4 as that address', async () => {
  const world = await createWorld({ TRUST_PROXY: 'on', RATE_LINK: '1/900' });
  const statuses = [];
  for (const from of [
    '2001:db8:0:1::1',
    '2001:DB8:0:1:ffff::2',
    '2001:db8:0:2::1',
    '192.0.2.1',
    '::ffff:192.0.2.1',
    '::ffff:192.0.2.2',
  ]) {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': from };
    const body = JSON.stringify({ kind: 'reset', code: 'none' });
    statuses.push((await fetch(`${world.url}/auth/link`, { method: 'POST', headers, body })).status);
  }
  expect(statuses).toEqual([410, 429, 410, 410, 429, 410]);
});
