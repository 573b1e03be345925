import { DAY } from '@eme/protocol/core/time';
import { transact } from '@eme/server/core/database/database';
import { lockLogs } from '@eme/server/core/logs/append';
import { PASSWORD, unwrap, type Device } from '../support/device';
import { startSocialProvider } from '../support/identity';
import { sendBySmtp } from '../support/mail';
import { until } from '../support/until';
import { World } from '../support/world';

/** In every private text of Ada's. No answer to anyone else may hold it. */
const MARK = 'adas-own';
const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0]).toString('base64');

const tokenOf = (device: Device) => JSON.parse(device.disk.secrets.get('sign-in')).tokens.accessToken;

/** Ada, who has one of everything, and Eve, who is a stranger to her. A new kind of record gets one here. */
export async function createScene(onEnd: (cleanUp: () => Promise<unknown>) => void) {
  const provider = await startSocialProvider();
  onEnd(provider.close);
  const SISTER_APPS = JSON.stringify([{ id: 'music', name: 'Music', redirectUris: ['https://music.example.org/'] }]);
  const world = await World.create({ ...provider.environment, SISTER_APPS });
  onEnd(() => world.close());
  const [ada, bo] = await Promise.all([world.signUp('Ada Lind'), world.signUp('Bo Berg')]);
  const chatId = await world.befriend(ada, bo);
  provider.trust(world.url);
  const [cy, eve] = await Promise.all([world.signUp('Cy Dahl'), world.signUp('Eve Falk')]);
  unwrap(await eve.session.account.changePassword({ password: PASSWORD, newPassword: "not ada's password" }));

  async function asAda(method: string, path: string, body?: unknown) {
    const reply = await world.request(method, path, { token: tokenOf(ada), body });
    if (reply.status >= 300) throw new Error(`${method} ${path}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  unwrap(await ada.session.profile.setAvatar(JPEG));
  const groupId = await ada.startChat([bo, cy], MARK);
  await ada.say(groupId, 'hello');
  await ada.attach(chatId, new Uint8Array(100));
  const mediaId = (await bo.nthMessage(chatId, 0)).content.file.id;
  await ada.post('for friends');

  const attachments = [{ filename: `${MARK}.txt`, content: MARK }];
  await sendBySmtp(world, { from: 'shop@sender.example', to: 'ada@eme.test', subject: MARK, text: MARK, attachments });
  await until(async () => (await asAda('GET', '/mail?folder=other')).items.length > 0);
  const mail = await asAda('GET', `/mail/${(await asAda('GET', '/mail?folder=other')).items[0].id}`);
  const category = await asAda('POST', '/mail/categories', { name: MARK, senderRules: ['shop@sender.example'] });
  const upload = await fetch(`${world.url}/mail/uploads?filename=${MARK}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${tokenOf(ada)}`, 'content-type': 'application/octet-stream' },
    body: MARK,
  }).then((response) => response.json());

  const windows = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '09:00', end: '12:00' }));
  const page = { slug: 'ada', durationMin: 30, timezone: 'UTC', windows };
  await asAda('PUT', '/booking-page', page);
  const start = `${new Date(world.now() + 3 * DAY).toISOString().slice(0, 10)}T10:00:00Z`;
  const booking = await asAda('POST', '/book/ada', { start, guestName: MARK, guestEmail: `${MARK}@example.org` });

  const { deviceId } = ada.core;
  const { [ada.id]: roster } = await asAda('POST', '/devices/lookup', { userIds: [ada.id] });
  const ids = {
    deviceId,
    chatId,
    groupId,
    mediaId,
    mailId: mail.id,
    categoryId: category.id,
    uploadId: upload.id,
    bookingId: booking.id,
  };
  const tokens = { ada: tokenOf(ada), eve: tokenOf(eve) };
  const forgedEntry = eve.core.ownList.sign(ada.core.deviceLists.own, { type: 'remove', deviceId, keptDigests: [] });
  // From here on, only the test's own requests can change anything.
  await Promise.all([ada, bo, cy, eve].map((device) => device.kill()));
  await world.restartServer();
  await until(() =>
    fetch(`${world.url}/healthz`).then(
      ({ ok }) => ok,
      () => false,
    ),
  );
  await world.runJobs();
  // After a restart, the first lock on a log makes its head leap, which is no change to what it holds.
  await transact(world.db, (work) => lockLogs(work, [ada.id, chatId, groupId]));
  return {
    world,
    tokens,
    ...ids,
    ada: ada.person,
    bo: bo.person,
    eve: eve.person,
    dayKey: roster.devices[0],
    capsuleName: await world.db
      .selectFrom('capsules')
      .select(['source', 'toId', 'week'])
      .where('userId', '=', ada.id)
      .executeTakeFirstOrThrow(),
    forgedEntry,
    attachmentId: mail.attachments[0].id,
    page,
    start,
    jpeg: JPEG,
    /** What must be in no answer to Eve. */
    secrets: [MARK, 'ada@example.org', ...Object.values(ids)],
  };
}

export type Scene = Awaited<ReturnType<typeof createScene>>;
