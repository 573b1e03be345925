import { connectDatabase } from '@eme/server/core/database/database';
import { readSettings } from '@eme/server/core/settings';
import { expect, test } from 'vitest';
import { copyFriends, copyMails, copyMessages, countOf } from '../support/copies';
import { bundledCommand, environmentOf } from '../hosting/support';
import { PASSWORD, unwrap } from '../support/device';
import { sendBySmtp } from '../support/mail';
import { rowsThatHold } from '../support/rows';
import { codeOf, eventually, threeFriends, twoFriends } from '../support/setup';
import { holdsTraceOf } from '../support/traces';

const command = bundledCommand();

const tablesThatHold = async (world, text: string) => [
  ...new Set((await rowsThatHold(world, [text])).map((row) => row.split(' ')[0])),
];

test('deleting an account erases its data and blobs, here and on the server, and never frees the handle', async () => {
  const { world, ada, bo, chatId } = await threeFriends();
  const { id, credentials } = ada;
  const tablet = await world.approvedDevice(ada);
  unwrap(await ada.session.profile.rename('Ada Quillfeather'));
  unwrap(await ada.session.profile.setAvatar(Buffer.from([0xff, 0xd8, 0xff, 0]).toString('base64')));
  await ada.attach(chatId, new Uint8Array(2000));
  await ada.post('a last blurb');
  await bo.post('a blurb that Ada was given');
  const attachments = [{ filename: 'bill.txt', content: 'owed' }];
  await sendBySmtp(world, {
    from: 'shop@sender.example',
    to: 'ada@eme.test',
    subject: 'A private receipt',
    attachments,
  });
  const page = {
    slug: 'ada',
    durationMin: 30,
    timezone: 'UTC',
    windows: [{ weekday: 1, start: '09:00', end: '12:00' }],
  };
  const { accessToken: token } = JSON.parse(ada.disk.secrets.get('sign-in')).tokens;
  expect((await world.request('PUT', '/booking-page', { token, body: page })).status).toBe(200);
  const blobs = async () =>
    (await Promise.all(['avatars', 'media', 'mail'].map((kind) => world.blobKeys(kind)))).map(
      (keys) => keys.length > 0,
    );
  await eventually(blobs).toEqual([true, true, true]);

  expect(await codeOf(ada.client.deleteAccount())).toBe('wrong_password');
  expect(await codeOf(ada.client.deleteAccount('not my password'))).toBe('wrong_password');
  const { deviceId } = ada.core;
  unwrap(await ada.client.deleteAccount(PASSWORD));
  await world.runJobs();

  expect(ada.client.state.getState()).toEqual({ status: 'signed-out', expired: false });
  expect([...ada.disk.secrets.keys(), ...[...ada.disk.stores.values()].flatMap((store) => [...store.keys()])]).toEqual(
    [],
  );
  await eventually(() => tablet.client.state.getState().status).toBe('signed-out');
  expect(await blobs()).toEqual([false, false, false]);
  // What is left is in other people's logs: that they were friends with this id.
  expect(await tablesThatHold(world, id)).toEqual(['entries']);
  expect(await world.db.selectFrom('entries').select('seq').where('senderId', '=', id).execute()).toEqual([]);
  expect(await tablesThatHold(world, deviceId)).toEqual([]);
  for (const text of ['ada@example.org', 'Quillfeather', 'A private receipt']) {
    expect(await tablesThatHold(world, text)).toEqual([]);
    expect(holdsTraceOf(text, world.dataFiles()), text).toBe(false);
  }

  expect(await codeOf(ada.client.signIn(world.url, credentials))).toBe('wrong_credentials');
  const again = (handle) => ada.client.signUp(world.url, { ...credentials, handle, displayName: 'Ada' });
  expect(await codeOf(again('ada'))).toBe('handle_taken');
  unwrap(await again('ada2'));
  await expect(sendBySmtp(world, { from: 'shop@sender.example', to: 'ada@eme.test', text: 'late' })).rejects.toThrow(
    /550/,
  );
});

test('to others a deleted account has left: they keep what they got, and its groups and requests are settled', async () => {
  const { world, ada, bo, cy, chatId } = await threeFriends();
  const [adaId, dag] = [ada.id, await world.signUp('Dag Eng')];
  const groupId = await ada.startChat([bo, cy], 'Trip');
  const requestId = await ada.startChat([dag]);
  for (const each of [chatId, groupId, requestId]) await ada.say(each, 'goodbye');
  await ada.post('last words');
  await Promise.all([bo.message(chatId, 'goodbye'), bo.message(groupId, 'goodbye')]);
  await eventually(() => [dag.chat(requestId)?.state, bo.blurbText({ id: adaId })]).toEqual(['request', 'last words']);
  cy.setOnline(false);

  unwrap(await ada.client.deleteAccount(PASSWORD));
  cy.setOnline(true);
  for (const friend of [bo, cy]) {
    await eventually(() => friend.session.relations.friendIds.getState().has(adaId)).toBe(false);
    await eventually(() => friend.blurbText({ id: adaId })).toBeUndefined();
    await eventually(() => friend.chat(groupId)).toMatchObject({ memberIds: { length: 2 }, adminIds: { length: 1 } });
  }
  await eventually(() => dag.chat(requestId).state).not.toBe('request');
  expect(await bo.texts(chatId)).toEqual(['goodbye']);
  expect(unwrap(await bo.session.people.search('ada'))).toEqual([]);

  const unsent = await bo.queue(chatId, 'are you there?');
  await eventually(() => bo.core.outbox.items.get(unsent)).toMatchObject({ state: 'failed', reason: 'not_found' });
  const tablet = await world.approvedDevice(bo);
  await cy.say(groupId, 'just us now');
  await Promise.all([bo, tablet].map((device) => device.message(groupId, 'just us now')));
});

test('nothing of a deleted account can be reached while it waits to be erased', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const [{ id, credentials }, token] = [ada, bo.accessToken];
  unwrap(await ada.session.profile.setAvatar(Buffer.from([0xff, 0xd8, 0xff, 0]).toString('base64')));
  await ada.attach(chatId, new Uint8Array(2000));
  const { file } = (await bo.nthMessage(chatId, 0)).content;
  await ada.post('a last blurb');
  await eventually(() => bo.blurbText({ id })).toBe('a last blurb');
  const windows = [{ weekday: 1, start: '09:00', end: '12:00' }];
  const page = { slug: 'ada', durationMin: 30, timezone: 'UTC', windows };
  await world.request('PUT', '/booking-page', { token: ada.accessToken, body: page });
  const [{ avatarUrl }, adasToken] = [ada.person, ada.accessToken];
  await bo.kill();

  const ask = async (path: string, body?: object) =>
    (await world.request(body ? 'POST' : 'GET', path, { token, body })).body;
  const isServed = async (path: string, bearer = token) =>
    (await fetch(world.url + path, { headers: { authorization: `Bearer ${bearer}` } })).ok;
  const reachable = async () => ({
    session: await isServed('/account', adasToken),
    signIn: (await world.request('POST', '/auth/signin', { body: credentials })).status === 200,
    profile: await isServed(`/users/${id}`),
    picture: await isServed(avatarUrl),
    file: await isServed(`/media/${file.id}`),
    bookingPage: await isServed('/book/ada/slots'),
    byName: (await ask('/users/search?q=lind')).items.length > 0,
    byHandle: (await ask('/users/search?q=ada')).items.length > 0,
    devices: Object.values((await ask('/devices/lookup', { userIds: [id] }))[id]).flat().length > 0,
    blurb: (await ask('/state/changes', { classes: ['blurb'], known: [] })).updates.length > 0,
    messages: (await ask('/logs/read', { cursors: [{ logId: chatId, after: 0 }] })).logs[0].entries.length > 0,
    mailbox: await sendBySmtp(world, { from: 'shop@sender.example', to: 'ada@eme.test', text: 'Hi' }).then(
      () => true,
      () => false,
    ),
  });
  const all = await reachable();
  expect(Object.keys(all).filter((name) => !all[name])).toEqual([]);

  // With its jobs stopped, the server erases nothing.
  await world.server.context.jobs.stop();
  unwrap(await ada.client.deleteAccount(PASSWORD));
  const left = await reachable();
  expect(Object.keys(left).filter((name) => left[name])).toEqual([]);
  expect(await countOf(world, 'users', { id })).toBe(1);
  const again = (handle) => ada.client.signUp(world.url, { ...credentials, handle, displayName: 'Ada' });
  expect(await codeOf(again('ada'))).toBe('handle_taken');
  unwrap(await again('ada2'));
});

test('a deletion that a kill cuts off halfway is finished by the next start, and tells each friend once', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const [id, boId, token] = [ada.id, bo.id, ada.accessToken];
  await ada.say(chatId, 'goodbye');
  await sendBySmtp(world, { from: 'shop@sender.example', to: 'ada@eme.test', text: 'Hello' });
  await Promise.all([ada.kill(), bo.kill()]);
  await copyFriends(world, id, boId, 300);
  await copyMessages(world, chatId, 2000, (index) => ({ senderId: index % 2 ? id : boId }));
  await copyMails(world, id, 100);
  const told = await countOf(world, 'entries', { type: 'relation.changed' });
  const own = await countOf(world, 'entries', { type: 'relation.changed', logId: id });

  const program = await command.takeOver(world);
  const watcher = { db: connectDatabase(readSettings(environmentOf(world))) } as any;
  await world.request('POST', '/account/deletion', { token, body: { password: PASSWORD } });
  await eventually(() => countOf(watcher, 'relations', { userId: id })).toBeLessThan(301);
  await program.stop('SIGKILL');
  expect(await countOf(watcher, 'users', { id })).toBe(1);
  await watcher.db.destroy();

  await world.startServer();
  await world.runJobs();
  expect(await tablesThatHold(world, id)).toEqual(['entries']);
  expect(await countOf(world, 'entries', { senderId: id })).toBe(0);
  expect(await countOf(world, 'entries', { senderId: boId })).toBe(1000);
  expect(await countOf(world, 'entries', { type: 'relation.changed' })).toBe(told - own + 301);
  expect(await countOf(world, 'mailContents')).toBe(0);
});
