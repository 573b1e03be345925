import { describe, expect, test } from 'vitest';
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
      const server = await eme.takeOver(world);

      let isLoading = true;
      const chatting = pairs.map(async ({ from, chatId, sent }) => {
        while (isLoading) {
          await from.queue(chatId, `${sent.length}`);
          sent.push(`${sent.length}`);
          await until(() => from.core.outbox.queued(chatId).length < WAITING, 120_000);
        }
      });
      const total = () => pairs.reduce((sum, { sent }) => sum + sent.length, 0);
      for (let kill = 0; kill < KILLS; kill++) {
        const enough = total() + 10 + ((kill * 17) % 30);
        await until(() => total() >= enough, 120_000);
        await server.interrupt('SIGKILL');
        await server.start();
        // As when the network comes back: it spares the test the devices' backoff.
        for (const device of world.devices) device.setOnline(true);
      }
      isLoading = false;
      await Promise.all(chatting);

      for (const { from, to, chatId, sent } of pairs)
        for (const device of [from, to]) await eventually(() => device.texts(chatId)).toEqual(sent);
      await server.interrupt('SIGKILL');
      await world.startServer();
      // Devices drop repeats, so the log itself is counted too.
      const stored = await world.db.selectFrom('entries').select('seq').where('type', '=', 'message.new').execute();
      expect(stored).toHaveLength(total());
      await annotate(`${total()} messages`);
    },
  );
});
