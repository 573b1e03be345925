import { registerDeviceEndpoint } from '@eme/protocol/core/devices';
import { problemOf } from '@eme/protocol/core/errors';
import { MINUTE } from '@eme/protocol/core/time';
import { describe, expect, test } from 'vitest';
import { PASSWORD, unwrap } from '../support/device';
import { codeOf, createWorld, eventually, twoFriends } from '../support/setup';

const ADA = { email: 'ada@example.org', password: PASSWORD, handle: 'ada', displayName: 'Ada Lind' };
const post = (world, path, body, token?) => world.request('POST', path, { body, token });

describe('accounts', () => {
  test('handles and emails ignore case and stray spaces', async () => {
    const world = await createWorld();
    const created = await post(world, '/auth/signup', { ...ADA, email: ' Ada@Example.ORG\n', handle: ' @ADA ' });
    expect(created).toMatchObject({ status: 201, body: { user: { handle: 'ada', mailAddress: 'ada@eme.test' } } });
    expect((await post(world, '/auth/signin', { ...ADA, email: 'ADA@example.org ' })).status).toBe(200);
    expect((await post(world, '/auth/signup', { ...ADA, handle: 'other' })).body.code).toBe('email_taken');
    expect((await post(world, '/auth/signup', { ...ADA, email: 'b@example.org' })).body.code).toBe('handle_taken');
  });

  test('each bad field is named, in a problem document', async () => {
    const world = await createWorld();
    const reply = await post(world, '/auth/signup', {
      email: 'ada',
      password: 'short',
      handle: 'PostMaster',
      displayName: '\u200b',
    });
    expect(reply.headers.get('content-type')).toContain('application/problem+json');
    expect(reply.body).toMatchObject({
      status: 400,
      code: 'invalid',
      fields: { email: 'email_format', password: 'password_short', handle: 'handle_reserved', displayName: 'required' },
    });
  });

  test('passwords and tokens are stored only as hashes', async () => {
    const world = await createWorld();
    const { accessToken, refreshToken } = (await post(world, '/auth/signup', ADA)).body;
    expect((await world.db.selectFrom('users').select('passwordHash').execute())[0].passwordHash).toMatch(
      /^\$argon2id\$/,
    );
    const written = Buffer.concat([...world.dataFiles(), Buffer.from(world.serverLog.join())]);
    expect([PASSWORD, accessToken, refreshToken].filter((secret) => written.includes(secret))).toEqual([]);
  });

  test('ten failed sign-ins are the limit, and successes do not count', async () => {
    const world = await createWorld({ RATE_SIGNIN: '' });
    await post(world, '/auth/signup', ADA);
    expect((await post(world, '/auth/signin', ADA)).status).toBe(200);
    const guesses = await Promise.all(
      Array.from({ length: 11 }, () => post(world, '/auth/signin', { ...ADA, password: 'wrong' })),
    );
    expect(guesses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), 429]);
    expect(Number(guesses.find(({ status }) => status === 429).headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test("a caller's own X-Forwarded-For does not get round a limit", async () => {
    for (const [TRUST_PROXY, forwarded] of [
      ['off', (count) => `198.51.100.${count}`],
      ['on', (count) => `198.51.100.${count}, 203.0.113.7`],
    ] as const) {
      const world = await createWorld({ RATE_SIGNUP: '1/3600', TRUST_PROXY });
      const statuses = [];
      for (const count of [1, 2]) {
        const headers = { 'content-type': 'application/json', 'x-forwarded-for': forwarded(count) };
        statuses.push(
          (await fetch(`${world.url}/auth/signup`, { method: 'POST', headers, body: JSON.stringify(ADA) })).status,
        );
      }
      expect(statuses).toEqual([201, 429]);
    }
  });

  test('a refresh whose reply was lost can be repeated, until the new tokens are used', async () => {
    const world = await createWorld();
    const first = (await post(world, '/auth/signup', ADA)).body;
    const me = (token) => world.request('GET', `/users/${first.user.id}`, { token });
    world.advance(15 * MINUTE);
    expect((await me(first.accessToken)).body.code).toBe('unauthorized');
    const second = (await post(world, '/auth/refresh', first)).body;
    expect((await post(world, '/auth/refresh', first)).body).toEqual(second);
    expect((await me(second.accessToken)).status).toBe(200);
    expect((await post(world, '/auth/refresh', first)).status).toBe(401);
  });

  test('calls that meet a 401 together share one refresh, and a failing refresh signs nobody out', async () => {
    const { world, ada } = await twoFriends();
    let refreshes = 0;
    let isBroken = true;
    ada.faults.http = async (path, _init, pass) => {
      if (path !== '/auth/refresh') return pass();
      if (isBroken) return new Response('Bad gateway', { status: 502 });
      refreshes += 1;
      return pass();
    };
    world.advance(16 * MINUTE);
    expect(await codeOf(ada.session.people.search('bo'))).toBe('unreachable');
    isBroken = false;
    const found = await Promise.all(['b', 'bo', 'berg'].map((query) => ada.session.people.search(query)));
    expect(found.map((result) => unwrap(result).length)).toEqual([1, 1, 1]);
    expect(refreshes).toBe(1);
  });

  test('a 401 that follows a refresh signs out', async () => {
    const { ada } = await twoFriends();
    ada.faults.http = async (path, _init, pass) =>
      path === '/users/search' ? Response.json(problemOf('unauthorized'), { status: 401 }) : pass();
    await ada.session.people.search('bo');
    await eventually(() => ada.client.state.getState()).toEqual({ status: 'signed-out', expired: true });
    expect(ada.traffic.filter((text) => text.endsWith('/auth/refresh'))).toHaveLength(1);
  });

  test('an ended session keeps the history and the outbox for the next sign-in', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await ada.say(chatId, 'before');
    ada.setOnline(false);
    await ada.queue(chatId, 'queued');
    await world.db.deleteFrom('sessions').where('userId', '=', ada.id).execute();
    ada.setOnline(true);
    await eventually(() => ada.client.state.getState()).toEqual({ status: 'signed-out', expired: true });
    await bo.say(chatId, 'meanwhile');
    await ada.signIn();
    await eventually(() => ada.texts(chatId)).toEqual(['before', 'meanwhile', 'queued']);
  });

  test("registering a device needs its identity key, not a copy of someone's public keys", async () => {
    const { world, ada } = await twoFriends();
    const { accessToken } = (await post(world, '/auth/signin', ada.credentials)).body;
    const { kemKey, ...dayKey } = ada.core.keys.whole;
    const reply = await post(
      world,
      registerDeviceEndpoint.path,
      { name: 'Copy', dayKey, kemKey, proof: dayKey.signature },
      accessToken,
    );
    expect(reply.body.code).toBe('bad_signature');
  });

  test('search matches the start of a handle or name, and an email only in full, which it never returns', async () => {
    const world = await createWorld();
    const [ada] = await Promise.all([world.signUp('Ada Lind'), world.signUp('Émile van Åse', 'painter')]);
    const handles = async (query) => unwrap(await ada.session.people.search(query)).map(({ handle }) => handle);
    for (const query of ['pain', '@Painter', ' emile  VAN', 'åse', 'Painter@Example.org', 'painter@eme.test']) {
      expect(await handles(query), query).toEqual(['painter']);
    }
    for (const query of ['ainter', 'painter@', 'painter@example', '%', '_', 'ada'])
      expect(await handles(query), query).toEqual([]);
    expect(ada.traffic.filter((text) => text.startsWith('{"items"') && text.includes('example.org'))).toEqual([]);
  });
});
