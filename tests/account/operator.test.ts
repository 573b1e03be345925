import { execFile } from 'node:child_process';
import { DAY } from '@eme/protocol/core/time';
import { readLink } from '@eme/protocol/features/account/links';
import { ticketsOf } from '@eme/server/features/account/tickets';
import { expect, onTestFinished, test } from 'vitest';
import { PASSWORD, unwrap } from '../support/device';
import { nextMailedLink } from '../support/links';
import { startRelay } from '../support/mail';
import { codeOf, createWorld, eventually } from '../support/setup';

/** The real command, in a process of its own beside the running server, with that server's settings. */
function eme(world, ...words: string[]) {
  const env = { PATH: process.env.PATH, ...world.server.context.environment, PORT: new URL(world.url).port };
  return new Promise<{ status: unknown; out: string; said: string }>((resolve) =>
    execFile(process.execPath, ['--import', 'tsx', 'server/cli/main.ts', ...words], { env }, (error, out, said) =>
      resolve({ status: error?.code ?? 0, out: out.trim(), said }),
    ),
  );
}

test('on a closed server, an invitation lets one person in, within a week', async () => {
  const world = await createWorld({ SIGN_UP: 'invite' });
  const { out: link } = await eme(world, 'invite');
  const late = await ticketsOf(world, world.db).issue('invite', {});
  expect(link.startsWith(`${world.url}/?invite#`)).toBe(true);
  const signUp = async (handle, invitation) => {
    const body = { email: `${handle}@example.org`, password: PASSWORD, handle, displayName: handle, invitation };
    const reply = await world.request('POST', '/auth/signup', { body });
    return reply.body.code ?? reply.status;
  };
  expect([await signUp('ada', undefined), await signUp('ada', 'made-up')]).toEqual(Array(2).fill('invitation_needed'));
  const both = await Promise.all([signUp('ada', ` ${link}\n`), signUp('ada', readLink(link).code)]);
  expect(both.sort()).toEqual([201, 'invitation_needed']);

  // A refused sign-up does not use the invitation up.
  expect([await signUp('ada', late), await signUp('ada', late)]).toEqual(['email_taken', 'email_taken']);
  world.advance(7 * DAY + 1);
  expect(await signUp('bo', late)).toBe('invitation_needed');
});

test('suspend signs an account out and keeps it out, until it is lifted', async () => {
  const world = await createWorld();
  const ada = await world.signUp('Ada Lind');
  expect(await eme(world, 'suspend', '@Ada')).toMatchObject({ status: 0, out: '@ada is suspended.' });
  await world.runJobs();
  await eventually(() => ada.client.state.getState().status).toBe('signed-out');
  expect(await codeOf(ada.client.signIn(world.url, ada.credentials))).toBe('account_suspended');
  expect(await codeOf(ada.client.signIn(world.url, { ...ada.credentials, password: 'guess' }))).toBe(
    'wrong_credentials',
  );

  const [lifted, unknown] = await Promise.all([
    eme(world, 'suspend', '--lift', 'ada@example.org'),
    eme(world, 'suspend', 'nobody'),
  ]);
  expect([lifted.status, unknown.status]).toEqual([0, 1]);
  expect(unknown.said).toBe('No account has the handle or sign-in email nobody.\n');
  await ada.signIn();
});

test('reset mails the link to a verified email, and prints it for any other', async () => {
  const relay = await startRelay();
  onTestFinished(relay.close);
  const [plain, mailing] = [
    await createWorld({ SMTP_RELAY_URL: relay.url }),
    await createWorld({ SMTP_RELAY_URL: relay.url }),
  ];
  const [ada] = [await plain.signUp('Ada Lind'), await mailing.signUp('Ada Lind')];
  await mailing.db.updateTable('users').set({ emailVerifiedAt: 1 }).execute();
  const [printed, mailed] = await Promise.all([eme(plain, 'reset', 'ada'), eme(mailing, 'reset', 'ada')]);

  const password = 'chosen by ada herself';
  unwrap(await ada.client.signedOut.redeemResetLink(plain.url, readLink(printed.out).code, password));
  const { body } = await plain.request('POST', '/auth/signin', { body: { ...ada.credentials, password } });
  expect((await plain.request('GET', '/account', { token: body.accessToken })).body.emailVerified).toBe(false);

  expect(mailed.out).not.toContain('#');
  await mailing.runJobs();
  expect((await nextMailedLink(relay)).url.startsWith(`${mailing.url}/?reset#`)).toBe(true);
});
