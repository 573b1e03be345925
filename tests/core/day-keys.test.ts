import { COUNTERS_PER_WEEK } from '@eme/protocol/core/devices';
import { DAY, HOUR } from '@eme/protocol/core/time';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { eventually, twoFriends } from '../support/setup';
import { until } from '../support/until';

/** The counter of a new device's key. */
const FIRST = COUNTERS_PER_WEEK;

describe('day keys', () => {
  test('a key is replaced after a day, and destroyed after a sync that began past its grace period', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await bo.say(chatId, 'under key 1');
    world.advance(DAY);
    await ada.reconnect();
    expect(ada.core.keys.current.counter).toBe(FIRST + 1);

    world.advance(47 * HOUR);
    await ada.reconnect();
    expect(ada.core.keys.oldestHeld).toBe(FIRST);
    world.advance(2 * HOUR);
    await ada.reconnect();
    expect(await ada.core.keys.held(FIRST)).toBeUndefined();

    // Bo still knows only key 1; the server's refusal teaches the new one.
    await bo.say(chatId, 'under a later key');
    await eventually(() => ada.texts(chatId)).toEqual(['under key 1', 'under a later key']);
  });

  test('a device that is away for 60 days reads everything sent meanwhile', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await bo.say(chatId, 'day 0');
    ada.setOnline(false);
    for (const day of [20, 40, 60]) {
      world.advance(20 * DAY);
      await bo.reconnect();
      await bo.say(chatId, `day ${day}`);
      await world.runJobs();
    }
    await ada.reconnect();
    expect(await ada.texts(chatId)).toEqual(['day 0', 'day 20', 'day 40', 'day 60']);
  });

  test.each(['before', 'after'])('a device killed just %s uploading a key loses nothing', async (moment) => {
    const { world, ada, bo, chatId } = await twoFriends();
    world.advance(DAY);
    let killed: Promise<void>;
    ada.faults.http = async (path, _init, pass) => {
      if (path !== '/devices') return pass();
      if (moment === 'after') await pass();
      killed = ada.kill();
      throw new TypeError('killed');
    };
    ada.core.connection.drop();
    await until(() => killed !== undefined);
    await killed;

    await bo.say(chatId, 'at once');
    world.advance(5 * DAY);
    await bo.say(chatId, 'days later');
    ada.faults.http = undefined;
    await ada.start();
    await eventually(() => ada.texts(chatId)).toEqual(['at once', 'days later']);
  });

  test('a sender key that has long been known to be replaced is refused', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const stolen = bo.core.keys.current;
    // The header's `revision` must not make it pass for sealed state, which may be older than its key.
    const header = { class: 'message', scope: chatId, id: chatId, revision: 1 };
    const { envelope } = await bo.core.sealer.seal({ header, content: 'late', userIds: [ada.id] });
    world.advance(DAY);
    await bo.reconnect();
    await ada.core.deviceLists.refresh([bo.id]);
    expect(ada.core.dayKeys.isLongReplaced(bo.id, stolen)).toBe(false);
    world.advance(49 * HOUR);
    await ada.reconnect();
    expect(ada.core.dayKeys.isLongReplaced(bo.id, stolen)).toBe(true);
    const delivery = { ...envelope, wrap: envelope.wraps[0] };
    await ada.core.sealer.prepareToOpen([delivery]);
    const opened = await ada.core.sealer.open(delivery, header, z.string());
    expect(opened).toEqual({ ok: false, reason: 'forged' });
  });

  test('a clock that is three days fast destroys no key that is still in use', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await bo.say(chatId, 'under key 1');
    world.advance(DAY);
    await ada.reconnect();
    ada.clockErrorMs = 3 * DAY;
    await ada.core.sync.run();
    await ada.restart();
    await ada.synced();
    expect(ada.core.keys.oldestHeld).toBe(FIRST);
    await bo.say(chatId, 'still under key 1');
    await ada.message(chatId, 'still under key 1');
  });

  test('nobody seals to a lower counter than one already seen', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const old = bo.core.keys.current;
    world.advance(DAY);
    await bo.reconnect();
    await ada.core.deviceLists.refresh([bo.id]);
    await ada.core.deviceLists.learn({ [bo.id]: { devices: [{ ...old, status: 'listed' }], entries: [] } });
    const header = { class: 'message', scope: chatId, id: chatId };
    const { envelope } = await ada.core.sealer.seal({ header, content: {}, userIds: [bo.id] });
    expect(envelope.wraps).toMatchObject([{ counter: FIRST + 1 }]);
  });
});
