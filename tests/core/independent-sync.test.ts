import { defineEvent } from '@eme/protocol/core/contract';
import { problemOf } from '@eme/protocol/core/errors';
import { DAY } from '@eme/protocol/core/time';
import { describe, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { transact } from '@eme/server/core/database/database';
import { appendEvent } from '@eme/server/core/logs/append';
import { arrival } from '../mail/helpers';
import { book, FRIDAY, onMonday, publishPage, setClock } from '../support/bookings';
import type { Device } from '../support/device';
import { sendBySmtp } from '../support/mail';
import { eventually, twoFriends } from '../support/setup';
import { until } from '../support/until';

function failRoutes(device: Device, paths: RegExp) {
  const failed: string[] = [];
  device.faults.http = async (path, _init, pass) => {
    if (!paths.test(path)) return pass();
    failed.push(path);
    return Response.json(problemOf('internal'), { status: 500 });
  };
  return failed;
}

describe('a feature that fails', () => {
  test('does not stop chat, says why, and catches up by itself', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    setClock(world, FRIDAY);
    await publishPage(ada);
    await ada.kill();
    await sendBySmtp(world, { from: 'shop@sender.example', to: 'ada@eme.test', subject: 'Waiting', text: 'Hello' });
    await book(world, onMonday('09:00'));
    await bo.say(chatId, 'while away');

    failRoutes(ada, /^\/(mail|calls|booking)/);
    await ada.start();
    await ada.synced();
    await ada.say(chatId, 'still here');
    await sendBySmtp(world, { from: 'shop@sender.example', to: 'ada@eme.test', subject: 'Live', text: 'Hello' });
    await bo.say(chatId, 'and live');
    await eventually(() => ada.texts(chatId)).toEqual(['while away', 'still here', 'and live']);
    expect(ada.session.mail.mailbox.sync.problem.getState()?.code).toBe('internal');
    expect(ada.session.calls.sync.problem.getState()?.code).toBe('internal');
    expect(ada.session.meetings.bookings.all()).toHaveLength(1);

    await ada.restart();
    await ada.synced();
    const dropped = vi.fn();
    ada.core.connection.dropped.listen(dropped);
    ada.faults.http = undefined;
    await arrival(ada, 'Waiting');
    await arrival(ada, 'Live');
    await eventually(() => ada.session.mail.mailbox.sync.problem.getState()).toBeNull();
    expect(dropped).not.toHaveBeenCalled();
  });

  test('does not stop a new device either, which fetches everything once it can', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await publishPage(ada);
    const tablet = await world.device('ada');
    failRoutes(tablet, /^\/(mail|calls|booking)/);
    await tablet.signIn();
    await world.approve(ada, tablet);
    await bo.say(chatId, 'to both');
    await tablet.message(chatId, 'to both');
    expect(tablet.session.meetings.sync.problem.getState()?.code).toBe('internal');

    await tablet.restart();
    tablet.faults.http = undefined;
    await eventually(() => tablet.session.meetings.page.get()?.slug).toBe('ada');
  });

  test('keeps old day keys only if it has sealed state still to read', async () => {
    const { world, ada } = await twoFriends();
    world.advance(DAY);
    await ada.reconnect();
    let isBroken = true;
    ada.core.sync.afterLogs(async () => {
      if (isBroken) await ada.core.api.call({ method: 'GET', path: '/nowhere', input: z.object({}) } as never, {});
    });
    failRoutes(ada, /^\/calls/);
    world.advance(3 * DAY);
    await ada.reconnect();
    const { counter } = ada.core.keys.current;
    expect(ada.core.keys.oldestHeld).toBe(counter - 2);

    isBroken = false;
    await until(() => ada.core.keys.oldestHeld === counter - 1);
  });
});

describe('what comes from a later version', () => {
  test('a log entry is kept, and applied once after the update', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const event = defineEvent('parcel.arrived', z.object({ name: z.string() }));
    const { context } = world.server;
    for (const name of ['first', 'second'])
      await transact(context.db, (work) => appendEvent(context, work, ada.id, event, { name }));
    await bo.say(chatId, 'the log goes on');
    await ada.message(chatId, 'the log goes on');
    await ada.restart();
    await ada.synced();
    expect(ada.core.logs.unparsed.all()).toHaveLength(2);

    const applied: string[] = [];
    ada.onStart = () => ada.core.logs.on(event, { apply: (_tx, { data }) => void applied.push(data.name) });
    for (let starts = 0; starts < 2; starts++) {
      await ada.restart();
      await ada.synced();
      expect(applied).toEqual(['first', 'second']);
    }
  });

  test('an outbox item is kept without holding up its queue, and sent after the update', async () => {
    const { ada, chatId } = await twoFriends();
    ada.setOnline(false);
    const enqueue = ada.core.outbox.define('parcel', () => Promise.reject(new Error('Not sent while offline')));
    await until(() => ada.core.sync.phase.getState() === 'idle');
    await ada.core.store.transact((tx) => enqueue(tx, { id: 'parcel', queue: chatId, payload: 'a gift' }));
    await ada.restart();
    ada.setOnline(true);
    await ada.say(chatId, 'behind it');

    const sent: unknown[] = [];
    ada.onStart = () => ada.core.outbox.define('parcel', async ({ payload }) => void sent.push(payload));
    await ada.restart();
    await ada.drained();
    expect(sent).toEqual(['a gift']);
  });
});

describe('a failure of the platform', () => {
  test.each(['verify', 'deriveBits'] as const)('in %s is not taken for a forgery', async (method) => {
    const { world, ada, bo, chatId } = await twoFriends();
    await ada.kill();
    world.advance(DAY);
    await bo.reconnect();
    await bo.say(chatId, 'genuine');
    await bo.kill();

    const failure = new DOMException('Unrecognized name', 'NotSupportedError');
    ada.subtle = new Proxy(crypto.subtle, {
      get: (real, name) => (name === method ? () => Promise.reject(failure) : real[name].bind(real)),
    });
    await ada.start();
    await until(() => world.unexpected.includes(failure));
    await ada.kill();
    world.unexpected.length = 0;

    ada.subtle = undefined;
    await ada.start();
    await ada.message(chatId, 'genuine');
    expect((await ada.timeline(chatId)).map(({ type }) => type)).not.toContain('set-aside');
  });
});
