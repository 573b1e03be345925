import { expect, test } from 'vitest';
import { PASSWORD, unwrap } from '../support/device';
import { sendBySmtp } from '../support/mail';
import { rowsThatHold } from '../support/rows';
import { codeOf, eventually, threeFriends } from '../support/setup';
import { holdsTraceOf } from '../support/traces';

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
