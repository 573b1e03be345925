import { setTimeout as sleep } from 'node:timers/promises';
import { newId } from '@eme/server/core/random';
import { createTransport } from 'nodemailer';
import { describe, expect, test } from 'vitest';
import { reservePort } from '../support/ports';
import { createWorld, eventually } from '../support/setup';
import { until } from '../support/until';
import { bundledCommand, IS_LONG } from './support';

const eme = bundledCommand();
const KILLS = IS_LONG ? 50 : 3;
const PAIRS = 4;
/** Each sender keeps this many in its outbox, so that some are always on their way. */
const WAITING = 3;

describe('kill -9', () => {
  test(
    `${KILLS} times under load, and nothing acknowledged is lost or doubled`,
    { timeout: 900_000 },
    async ({ annotate }) => {
      const world = await createWorld();
      const pairs = await Promise.all(
        Array.from({ length: PAIRS }, async (_, index) => {
          const [from, to] = await Promise.all([world.signUp(`From${index}`), world.signUp(`To${index}x`)]);
          return { from, to, chatId: await world.befriend(from, to), sent: [] as string[] };
        }),
      );
      const { accessToken: token } = pairs[0].from;
      const smtpPort = await reservePort();
      const server = await eme.takeOver(world, { SMTP_PORT: `${smtpPort}` });

      let isLoading = true;
      const chatting = pairs.map(async ({ from, chatId, sent }) => {
        while (isLoading) {
          await from.queue(chatId, `${sent.length}`);
          sent.push(`${sent.length}`);
          await until(() => from.core.outbox.queued(chatId).length < WAITING, 120_000);
        }
      });
      const smtp = createTransport({ host: '127.0.0.1', port: smtpPort });
      const [to, mailed] = [`${pairs[0].to.handle}@eme.test`, [] as string[]];
      // As another mail server and the app would: the same mail again, until it is acknowledged.
      const senders = [
        (id: string) =>
          smtp.sendMail({
            from: 'out@sender.example',
            to,
            subject: id,
            messageId: `<${id}@sender.example>`,
            date: new Date(0),
            text: id,
          }),
        async (id: string) =>
          (await world.request('POST', '/mail/send', { token, body: { requestId: id, to: [to], subject: id } }))
            .status < 300,
      ];
      const mailing = senders.map(async (send) => {
        while (isLoading) {
          const id = newId();
          await until(() => send(id).catch(() => sleep(50, false)), 120_000);
          mailed.push(id);
        }
      });
      const total = () => pairs.reduce((sum, { sent }) => sum + sent.length, 0);
      for (let kill = 0; kill < KILLS; kill++) {
        const enough = total() + 10 + ((kill * 17) % 30);
        const enoughMail = mailed.length + 2;
        await until(() => total() >= enough && mailed.length >= enoughMail, 120_000);
        await server.interrupt('SIGKILL');
        await server.start();
        // As when the network comes back: it spares the test the devices' backoff.
        for (const device of world.devices) device.setOnline(true);
      }
      isLoading = false;
      await Promise.all([...chatting, ...mailing]);

      for (const { from, to, chatId, sent } of pairs)
        for (const device of [from, to]) await eventually(() => device.texts(chatId)).toEqual(sent);
      await server.interrupt('SIGKILL');
      await world.startServer();
      // Devices drop repeats, so the log itself is counted too.
      const stored = await world.db.selectFrom('entries').select('seq').where('type', '=', 'message.new').execute();
      expect(stored).toHaveLength(total());
      const mails = await world.db.selectFrom('mails').selectAll().where('ownerId', '=', pairs[0].to.id).execute();
      expect(mails.map((mail) => mailed.find((id) => JSON.stringify(mail).includes(id))).sort()).toEqual(mailed.sort());
      await annotate(`${total()} messages and ${mailed.length} mails`);
    },
  );
});
