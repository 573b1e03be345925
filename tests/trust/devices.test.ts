import { MAX_DEVICES } from '@eme/protocol/core/device-list/entry';
import { packEnvelope } from '@eme/protocol/core/envelope/format';
import { randomId } from '@eme/protocol/core/ids';
import { DAY } from '@eme/protocol/core/time';
import { declineCallCommand, joinCallCommand } from '@eme/protocol/features/calls/api';
import { sendCommand } from '@eme/protocol/features/chat/messages';
import { describe, expect, test } from 'vitest';
import { answer, dial, ringOn, rung } from '../calls/support';
import { PASSWORD, unwrap } from '../support/device';
import { codeOf, createWorld, eventually, twoFriends } from '../support/setup';
import { until } from '../support/until';
import { actAsIfListed, isSignedOut, linesOf, wrappedBy } from './support';

describe('a sign-in with only the password', () => {
  test('reads no message, blurb or mood, and is announced to the other devices', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const intruder = await world.anotherDevice(ada);
    await bo.say(chatId, 'for Ada');
    await ada.say(chatId, 'for Bo');
    await Promise.all([ada.post('mine'), bo.post('theirs')]);
    await intruder.reconnect();

    expect(intruder.session.trust.admission()).toBe('waiting');
    expect([...wrappedBy(ada), ...wrappedBy(bo)]).not.toContain(intruder.core.deviceId);
    expect([await linesOf(intruder, chatId), intruder.blurbText(ada), intruder.blurbText(bo)]).toEqual([
      [],
      undefined,
      undefined,
    ]);
    await eventually(() => ada.session.trust.devices.waiting().map(({ id }) => id)).toEqual([intruder.core.deviceId]);
    expect(await linesOf(bo, chatId)).toEqual(['for Ada', 'for Bo']);
  });

  test('cannot write, report a receipt or remove a device, and is not obeyed where the server lets it', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const target = await ada.say(chatId, 'real');
    const intruder = await world.anotherDevice(ada);
    const { core } = intruder;
    await actAsIfListed(intruder);
    const send = async (header, content) => {
      const whole = { scope: chatId, id: randomId(core.platform.random), ...header };
      return core.connection.request(
        sendCommand,
        packEnvelope(
          (
            await core.sealer.seal({
              header: whole,
              content,
              userIds: [ada.id, bo.id],
              identities: Object.fromEntries([ada, bo].map((each) => [each.id, each.core.deviceLists.own.identity])),
            })
          ).envelope,
        ),
      );
    };
    const forged = { kind: 'text', text: 'forged' };
    expect(await codeOf(send({ class: 'message' }, forged))).toBe('device_unapproved');
    expect(await codeOf(core.states.erase('mood', 0))).toBe('device_unapproved');
    expect(await codeOf(core.ownList.append({ type: 'remove', deviceId: ada.core.deviceId, keptDigests: [] }))).toBe(
      'bad_signature',
    );
    expect(
      (await world.request('DELETE', `/devices/${ada.core.deviceId}`, { token: intruder.accessToken })).status,
    ).toBe(403);

    await world.db.updateTable('devices').set({ status: 'listed' }).execute();
    await send({ class: 'message' }, forged);
    await send({ class: 'deletion', target }, {});
    await ada.say(chatId, 'last');
    await bo.message(chatId, 'last');
    expect([await bo.texts(chatId), await ada.texts(chatId)]).toEqual([
      ['real', 'last'],
      ['real', 'last'],
    ]);
    expect(wrappedBy(ada)).not.toContain(core.deviceId);
  });

  test('does not ring, and can neither answer nor decline a call', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const { core } = await world.anotherDevice(ada);
    const caller = dial(bo, chatId);
    const { id: callId } = await rung(ada);
    const participantId = randomId(core.platform.random);
    const joining = { room: { conversationId: chatId }, kind: 'video', callId, participantId, key: core.keys.whole };
    expect(await codeOf(core.connection.request(joinCallCommand, joining as never))).toBe('device_unapproved');
    expect(await codeOf(core.connection.request(declineCallCommand, { callId }))).toBe('device_unapproved');
    expect(ringOn(world.devices.at(-1))).toBeNull();
    await answer(ada);
    await caller.connectedTo(1);
  });

  test('is sent nothing in a call that the server lets it answer', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const { core } = await world.anotherDevice(ada);
    await world.db.updateTable('devices').set({ status: 'listed' }).execute();
    const caller = dial(bo, chatId);
    const { id: callId } = await rung(ada);
    const participantId = randomId(core.platform.random);
    const joining = { room: { conversationId: chatId }, kind: 'video', callId, participantId, key: core.keys.whole };
    await core.connection.request(joinCallCommand, joining as never);
    await eventually(() => caller.state().peers).toMatchObject([{ status: 'unapproved' }]);
    expect(bo.traffic.join()).not.toContain('call.signal');
  });

  test('with no device is shown, and can be ended', async () => {
    const world = await createWorld();
    const ada = await world.signUp('Ada Lind');
    const { devices } = ada.session.trust;
    const { accessToken: token, sessionId } = (await world.request('POST', '/auth/signin', { body: ada.credentials }))
      .body;
    await eventually(() => devices.unseen()).toMatchObject([
      { id: sessionId, kind: 'no-device', createdAt: expect.any(Number) },
    ]);
    unwrap(await devices.remove(sessionId));
    expect([(await world.request('GET', '/account', { token })).status, devices.unseen()]).toEqual([401, []]);
  });

  test('cannot crowd out a listed device, however often it is repeated', async () => {
    const world = await createWorld();
    const ada = await world.signUp('Ada Lind');
    const first = await world.anotherDevice(ada);
    for (let count = 0; count < MAX_DEVICES + 3; count++) await (await world.anotherDevice(ada)).kill();
    await until(() => isSignedOut(first));
    await ada.reconnect();
    expect(ada.session.trust.admission()).toBe('approved');
  });
});

describe('approving a device', () => {
  test('needs a yes on both, and survives either being closed, for days', async () => {
    const { world, ada: phone, bo, chatId } = await twoFriends();
    await phone.verify(bo);
    const laptop = await world.anotherDevice(phone);
    const [phoneId, laptopId] = [phone.core.deviceId, laptop.core.deviceId];
    const number = bo.session.trust.verification.safetyNumberWith(phone.id);
    await laptop.kill();
    unwrap(await phone.session.trust.approvals.begin(laptopId));
    await phone.kill();
    await laptop.start();
    await laptop.synced();
    await phone.start();
    await until(() => laptop.session.trust.approvals.codeWith(phoneId) !== undefined);
    const code = phone.session.trust.approvals.codeWith(laptopId);
    expect([code, laptop.session.trust.approvals.codeWith(phoneId)]).toEqual([
      expect.stringMatching(/^\d{3} \d{3} \d{3}$/),
      code,
    ]);

    unwrap(await phone.session.trust.approvals.confirm(laptopId, code));
    await phone.kill();
    world.advance(9 * DAY);
    await laptop.restart();
    await laptop.synced();
    expect(laptop.session.trust.admission()).toBe('waiting');
    unwrap(await laptop.session.trust.approvals.confirm(phoneId, code));
    expect(laptop.session.trust.admission()).toBe('finishing');
    await phone.start();
    await laptop.admitted();

    await laptop.startChat([bo]);
    await laptop.say(chatId, 'from the laptop');
    await bo.message(chatId, 'from the laptop');
    expect(await linesOf(bo, chatId)).toEqual(['from the laptop']);
    expect(laptop.session.trust.verification.statusOf(bo.id)).toBe('verified');
    expect(bo.session.trust.verification.safetyNumberWith(phone.id)).toBe(
      number ?? laptop.session.trust.verification.safetyNumberWith(bo.id),
    );
  });

  test.each([
    { when: 'the second yes comes 3 days late', lateDays: 3, awayDays: 0 },
    { when: 'the new device is away for 8 days', lateDays: 0, awayDays: 8 },
  ])('brings the history when $when', async ({ lateDays, awayDays }) => {
    const { world, ada: phone, bo, chatId } = await twoFriends();
    await phone.say(chatId, 'mine');
    await bo.say(chatId, 'theirs');
    await phone.message(chatId, 'theirs');
    await bo.kill();
    const laptop = await world.anotherDevice(phone);
    const [phoneId, laptopId] = [phone.core.deviceId, laptop.core.deviceId];
    const pass = async (days: number) => {
      world.advance(days * DAY);
      await phone.reconnect();
      await world.runJobs();
    };
    unwrap(await phone.session.trust.approvals.begin(laptopId));
    await until(() => laptop.session.trust.approvals.codeWith(phoneId));
    const code = phone.session.trust.approvals.codeWith(laptopId);
    unwrap(await phone.session.trust.approvals.confirm(laptopId, code));
    await pass(lateDays);
    await laptop.reconnect();

    // The phone is away for the second yes, so the laptop has none of the history when it is closed.
    phone.setOnline(false);
    unwrap(await laptop.session.trust.approvals.confirm(phoneId, code));
    await laptop.kill();
    await phone.reconnect();
    await until(() => phone.session.archive.status.getState().phase === 'current');
    await pass(awayDays);
    await phone.kill();
    await laptop.start();
    await laptop.admitted();
    await laptop.restored();
    expect(await linesOf(laptop, chatId)).toEqual(['mine', 'theirs']);
  });

  test('has a code that nobody can work out ahead, and that differs when the server changes a step', async () => {
    const world = await createWorld();
    const phone = await world.signUp('Ada Lind');
    const laptop = await world.anotherDevice(phone);
    const [phoneId, laptopId] = [phone.core.deviceId, laptop.core.deviceId];
    laptop.setOnline(false);
    unwrap(await phone.session.trust.approvals.begin(laptopId));
    const { offer } = await world.db.selectFrom('approvals').selectAll().executeTakeFirst();
    expect(JSON.parse(offer).nonce).toBeUndefined();

    const answer = JSON.stringify({ commitment: JSON.parse(offer).commitment, nonce: 'f'.repeat(32) });
    await world.db.updateTable('approvals').set({ answer }).execute();
    await phone.reconnect();
    const code = phone.session.trust.approvals.codeWith(laptopId);
    await laptop.reconnect();
    await phone.reconnect();
    expect(phone.session.trust.approvals.codeWith(laptopId)).toBe(code);
    expect(laptop.session.trust.approvals.codeWith(phoneId)).toMatch(/\d/);
    expect(laptop.session.trust.approvals.codeWith(phoneId)).not.toBe(code);
  });

  test('is refused when the list is full, and removes nobody', async () => {
    const world = await createWorld();
    const ada = await world.signUp('Ada Lind');
    const words = await ada.makePhrase();
    for (let count = 1; count < MAX_DEVICES; count++) await (await world.recoveredDevice(ada, words)).kill();
    const ninth = await world.anotherDevice(ada);
    await ada.reconnect();
    expect(await codeOf(ada.session.trust.approvals.begin(ninth.core.deviceId))).toBe('too_many_devices');
    expect(await codeOf(ninth.session.trust.recovery.restore(words.join(' ')))).toBe('too_many_devices');
    unwrap(await ninth.session.trust.recovery.restore(words.join(' '), { replacedId: ada.core.deviceId }));
    await ninth.admitted();
    await until(() => isSignedOut(ada));
  });
});

describe('removing a device', () => {
  test('holds when the server lists it again: it gets nothing, and only its messages show, marked', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const stolen = await world.approvedDevice(ada);
    const stolenId = stolen.core.deviceId;
    await bo.verify(ada);
    const target = await ada.say(chatId, 'real');
    await stolen.message(chatId, 'real');
    stolen.setOnline(false);
    const tables = ['devices', 'sessions', 'deviceLists'] as const;
    const before = await Promise.all(tables.map((table) => world.db.selectFrom(table).selectAll().execute()));
    unwrap(await ada.session.trust.devices.remove(stolenId));
    await ada.say(chatId, 'removed it');
    await bo.message(chatId, 'removed it');

    const [devices, sessions, lists] = before as any[];
    await world.db
      .updateTable('devices')
      .set(devices.find(({ id }) => id === stolenId))
      .where('id', '=', stolenId)
      .execute();
    await world.db
      .insertInto('sessions')
      .values(sessions.find(({ deviceId }) => deviceId === stolenId))
      .execute();
    await world.db
      .updateTable('deviceLists')
      .set(lists.find(({ userId }) => userId === ada.id))
      .where('userId', '=', ada.id)
      .execute();
    for (const device of [ada, bo])
      device.faults.http = (path, _init, pass) =>
        path.endsWith('/device-list') ? Promise.resolve(Response.json({})) : pass();
    // The thief's own program ignores what it is told.
    stolen.core.deviceLists.noteHeads = () => undefined;
    const from = [ada.traffic.length, bo.traffic.length];
    await stolen.reconnect();
    await stolen.say(chatId, 'from the thief');
    unwrap(await stolen.session.chat.actions.takeBack(chatId, target));
    await stolen.drained();
    await bo.say(chatId, 'hello?');

    await eventually(() => linesOf(bo, chatId)).toEqual(['real', 'removed it', 'marked: from the thief', 'hello?']);
    expect([...wrappedBy(ada, from[0]), ...wrappedBy(bo, from[1])]).not.toContain(stolenId);
  });

  test('cannot be hidden from someone who has had a message that was sent after it', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const stolen = await world.approvedDevice(ada);
    const stolenId = stolen.core.deviceId;
    await bo.say(chatId, 'before');
    const roster = await (
      await world.request('POST', '/devices/lookup', { token: bo.accessToken, body: { userIds: [ada.id] } })
    ).body;
    bo.faults.http = (path, _init, pass) =>
      path === '/devices/lookup' ? Promise.resolve(Response.json(roster)) : pass();
    unwrap(await ada.session.trust.devices.remove(stolenId));
    await ada.say(chatId, 'after');
    await bo.message(chatId, 'after');

    const from = bo.traffic.length;
    const id = await bo.queue(chatId, 'answer');
    await eventually(() => bo.core.outbox.items.get(id)?.state).toBe('waiting');
    bo.faults.http = undefined;
    await bo.reconnect();
    await ada.message(chatId, 'answer');
    expect(wrappedBy(bo, from)).not.toContain(stolenId);
  });

  test('offers the devices that it added, and tells the removed one why', async () => {
    const { world, ada } = await twoFriends();
    const stolen = await world.approvedDevice(ada);
    const thiefs = await world.approvedDevice(stolen);
    const [stolenId, thiefsId] = [stolen.core.deviceId, thiefs.core.deviceId];
    const { devices } = ada.session.trust;
    unwrap(await devices.refresh());
    expect(devices.addedBy(stolenId)).toEqual([thiefsId]);
    unwrap(await devices.remove(stolenId, thiefsId));
    await eventually(() => thiefs.client.lastAccount.state.getState().reason).toBe('removed');
    expect(devices.all().map(({ id }) => id)).toEqual([ada.core.deviceId]);
  });

  test('a listed device that the server leaves out is still shown', async () => {
    const { world, ada } = await twoFriends();
    const { deviceId } = (await world.approvedDevice(ada)).core;
    await world.db.updateTable('devices').set({ retiredAt: 1 }).where('id', '=', deviceId).execute();
    unwrap(await ada.session.trust.devices.refresh());
    expect(ada.session.trust.devices.all()[1]).toMatchObject({ id: deviceId, kind: 'listed', name: null });
  });

  test("a deleted account's other device says so, and can be erased", async () => {
    const { world, ada } = await twoFriends();
    const laptop = await world.approvedDevice(ada);
    unwrap(await ada.client.deleteAccount(PASSWORD));
    await eventually(() => laptop.client.lastAccount.state.getState().reason).toBe('account-deleted');
    unwrap(await laptop.client.eraseSignedOut());
    expect([laptop.disk.secrets.size, ...[...laptop.disk.stores.values()].map(({ size }) => size)]).toEqual([0, 0]);
  });
});

describe('a device that is away', () => {
  test('is never retired, and the only one gets everything', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await ada.kill();
    world.advance(400 * DAY);
    await bo.reconnect();
    await world.runJobs();
    await bo.say(chatId, 'still there?');
    await ada.start();
    await ada.message(chatId, 'still there?');
  });

  test('gets no wraps after 30 days while another is active, and gets them again when it is back', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const drawer = await world.approvedDevice(ada);
    const drawerId = drawer.core.deviceId;
    await bo.say(chatId, 'first');
    await drawer.kill();
    world.advance(31 * DAY);
    await Promise.all([ada.reconnect(), bo.reconnect()]);
    await world.runJobs();
    await bo.say(chatId, 'meanwhile');
    const from = bo.traffic.length;
    await bo.say(chatId, 'meanwhile too');
    expect(wrappedBy(bo, from)).not.toContain(drawerId);

    await drawer.start();
    await drawer.synced();
    await bo.say(chatId, 'back');
    await drawer.message(chatId, 'back');
  });
});
