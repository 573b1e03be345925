import { approvalKeyOf } from '@eme/client/core/approvals';
import { defineSetting } from '@eme/client/core/setting-keys';
import { DAY } from '@eme/protocol/core/time';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { unwrap, type Device } from '../support/device';
import { codeOf, eventually, threeFriends, twoFriends } from '../support/setup';
import { until } from '../support/until';

const [COLOUR, SHAPE] = ['colour', 'shape'].map((name) => defineSetting(name, z.string()));

const lines = async (device: Device, chatId) =>
  (await device.timeline(chatId)).map((item) => item.content?.text ?? item.notice ?? item.reason ?? item.type);

async function verify(by: Device, other: Device) {
  const { verification } = by.session.trust;
  unwrap(await verification.refresh(other.id));
  unwrap(await verification.markVerified(other.id, verification.safetyNumberWith(other.id).deviceIds));
}

describe("one's own devices", () => {
  test('a new device gets no settings until both sides have compared the code, and never overwrites them', async () => {
    const { world, ada: phone } = await twoFriends();
    await phone.core.settings.set(COLOUR, 'gold');
    const tablet = await world.anotherDevice(phone);
    await tablet.core.settings.set(SHAPE, 'round');
    await tablet.reconnect();
    expect(await codeOf(tablet.core.settings.startOver())).toBe('device_unapproved');

    await until(() => phone.session.trust.devices.waitingIds().length === 1);
    expect(phone.session.trust.devices.codeWith(tablet.core.deviceId)).toBe(
      tablet.session.trust.devices.codeWith(phone.core.deviceId),
    );
    unwrap(await phone.session.trust.devices.approve(tablet.core.deviceId));
    await phone.drained();
    await tablet.reconnect();
    expect([tablet.core.settings.access, tablet.core.settings.get(COLOUR)]).toEqual(['unapproved', undefined]);

    unwrap(await tablet.session.trust.devices.confirmCode(phone.core.deviceId));
    expect(tablet.core.settings.get(COLOUR)).toBe('gold');
    await eventually(() => phone.core.settings.get(SHAPE)).toBe('round');
  });

  test('settings forged by a device that a lying server added are ignored, and the real ones are written again', async () => {
    const { world, ada: phone } = await twoFriends();
    await phone.core.settings.set(COLOUR, 'gold');
    const [tablet, fake] = [await world.anotherDevice(phone), await world.anotherDevice(phone)];
    await Promise.all([phone.reconnect(), fake.reconnect()]);
    const everyone = Object.fromEntries(
      [phone, tablet, fake].map(({ core }) => [approvalKeyOf(core.deviceId).name, { counter: 1, value: true }]),
    );
    await world.db.deleteFrom('states').where('ownerId', '=', phone.id).execute();
    const { revision } = await fake.core.states.write({
      slot: 'settings',
      replaces: 0,
      content: { format: 2, baseline: 0, records: { ...everyone, colour: { counter: 2 ** 50, value: 'forged' } } },
      userIds: [phone.id],
    });

    await eventually(() => phone.core.settings.revision).toBeGreaterThan(revision);
    await tablet.reconnect();
    expect([phone, tablet].map(({ core }) => [core.settings.access, core.settings.get(COLOUR)])).toEqual([
      ['approved', 'gold'],
      ['unapproved', undefined],
    ]);
    expect(phone.core.settings.isApproved(fake.core.deviceId)).toBe(false);
  });

  test('a device that was away trusts one that was approved meanwhile, and a removed one gets no more', async () => {
    const { world, ada: phone } = await twoFriends();
    const tablet = await world.approvedDevice(phone);
    phone.setOnline(false);
    const laptop = await world.approvedDevice(tablet);
    await laptop.core.settings.set(COLOUR, 'gold');
    await laptop.core.settings.flush();
    await phone.reconnect();
    expect(phone.core.settings.get(COLOUR)).toBe('gold');

    const removedId = tablet.core.deviceId;
    unwrap(await phone.session.trust.devices.remove(removedId));
    await eventually(() => tablet.client.state.getState().status).toBe('signed-out');
    expect(unwrap(await phone.session.trust.devices.list()).map(({ id }) => id)).not.toContain(removedId);
    await eventually(() => laptop.core.settings.get(approvalKeyOf(removedId))).toBe(false);
  });

  test('a removed device that signs in again keeps its history, says that it missed some, and needs approval', async () => {
    const { world, ada: phone, bo, chatId } = await twoFriends();
    const tablet = await world.approvedDevice(phone);
    await bo.say(chatId, 'seen');
    await tablet.message(chatId, 'seen');
    unwrap(await phone.session.trust.devices.remove(tablet.core.deviceId));
    await until(() => tablet.client.state.getState().status === 'signed-out');
    await bo.say(chatId, 'while removed');
    await tablet.signIn();
    expect([await lines(tablet, chatId), tablet.core.settings.access]).toEqual([['seen', 'missed'], 'unapproved']);
  });

  test("a former friend's chat, and a blocked one's, reach a new device as chats and not as requests", async () => {
    const { world, ada, bo, cy } = await threeFriends();
    for (const [other, stance] of [
      [bo, 'none'],
      [cy, 'blocked'],
    ] as const) {
      await ada.say(ada.chatIdWith(other), 'from before');
      await ada.session.relations.setStance(other.id, stance);
    }
    const tablet = await world.approvedDevice(ada);
    for (const chatId of [bo, cy].map((other) => ada.chatIdWith(other))) {
      expect([tablet.chat(chatId).state, await tablet.texts(chatId)]).toEqual(['active', ['from before']]);
    }
  });

  test('starting over removes the lost device, and takes only the friends that the user confirms', async () => {
    const { world, ada: lost, bo } = await twoFriends();
    await lost.kill();
    const fresh = await world.anotherDevice(lost);
    const { devices } = fresh.session.trust;
    expect([...fresh.session.relations.friendIds.getState()]).toEqual([]);
    unwrap(await devices.startOver(devices.claimedFriendIds()));
    expect([fresh.core.settings.access, devices.otherIds(), [...fresh.session.relations.friendIds.getState()]]).toEqual(
      ['approved', [], [bo.id]],
    );
    await fresh.post('back again');
    await eventually(() => bo.blurbText(fresh)).toBe('back again');
  });

  test('history is handed over in parts, without deleted messages, and resumes after either side is killed', async () => {
    const { world, ada: phone, bo, chatId } = await twoFriends();
    const long = Array.from({ length: 24 }, (_, index) => `${index} ${'🙂'.repeat(9000)}`);
    for (const text of ['first', 'regretted', ...long]) await bo.say(chatId, text);
    unwrap(await bo.session.chat.actions.deleteForEveryone(chatId, await bo.message(chatId, 'regretted')));
    await bo.drained();
    const tablet = await world.anotherDevice(phone);
    await bo.say(chatId, 'after');
    await bo.session.chat.actions.react(chatId, (await bo.message(chatId, 'first')).key, '👍');
    await bo.drained();

    const killAt = (device: Device, matches) => {
      device.faults.http = async (path, init, pass) => {
        const response = await pass();
        if (!matches(path)) return response;
        device.faults.http = undefined;
        void device.restart();
        throw new TypeError('killed');
      };
    };
    const isSecondPart = (path) => /history.*1$/.test(path);
    killAt(phone, isSecondPart);
    killAt(tablet, isSecondPart);
    await until(() => phone.session.trust.devices.waitingIds().length === 1);
    unwrap(await tablet.session.trust.devices.confirmCode(phone.core.deviceId));
    unwrap(await phone.session.trust.devices.approve(tablet.core.deviceId));
    await until(() => tablet.client.session?.trust.history.receiving.get().progress === 1);

    expect([phone.faults.http, tablet.faults.http]).toEqual([undefined, undefined]);
    expect(await lines(tablet, chatId)).toEqual(['first', ...long, 'after']);
    expect((await tablet.message(chatId, 'first')).reactions).toEqual({ [bo.id]: '👍' });
    expect(tablet.chat(chatId).unread).toBe(phone.chat(chatId).unread);
  });
});

describe('verified contacts', () => {
  test('both see one safety number, which changes with any device', async () => {
    const { world, ada, bo } = await twoFriends();
    const numbers = () =>
      Promise.all(
        [
          [ada, bo],
          [bo, ada],
        ].map(async ([device, other]) => {
          await device.session.trust.verification.refresh(other.id);
          return device.session.trust.verification.safetyNumberWith(other.id).digits;
        }),
      );
    const before = await numbers();
    await world.anotherDevice(bo);
    const after = await numbers();
    expect(before[0]).toMatch(/^(\d{5} ){11}\d{5}$/);
    expect([before[1] === before[0], after[1] === after[0], after[0] === before[0]]).toEqual([true, true, false]);
  });

  test('an extra device gets nothing, and what it sends is held until it is approved, however long that takes', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await verify(ada, bo);
    await ada.say(chatId, 'hello');
    const extra = await world.anotherDevice(bo);
    await ada.say(chatId, 'not for the extra device');
    await extra.say(chatId, 'from the extra device');
    await eventually(() => lines(ada, chatId)).toEqual(['hello', 'device-added', 'not for the extra device', 'held']);
    expect(await lines(extra, chatId)).toEqual(['earlier-history', 'unapproved', 'from the extra device']);
    expect([
      (await ada.message(chatId, 'not for the extra device')).skippedSome,
      ada.session.trust.verification.statusOf(bo.id),
    ]).toEqual([true, 'changed']);

    for (let day = 0; day < 4; day++) {
      world.advance(DAY + 60_000);
      await ada.reconnect();
    }
    expect(ada.core.keys.holds(1)).toBe(false);
    await verify(ada, bo);
    await eventually(async () => (await lines(ada, chatId)).at(-1)).toBe('from the extra device');
    expect(ada.chat(chatId).unread).toBe(1);
  });

  test("one's own unapproved device gets nothing sent to a verified contact, until approval fills the gap", async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await verify(ada, bo);
    const tablet = await world.anotherDevice(ada);
    await ada.say(chatId, 'between us');
    await eventually(() => lines(tablet, chatId)).toEqual(['unapproved']);
    await world.approve(ada, tablet);
    expect(await lines(tablet, chatId)).toEqual(['between us']);
  });

  test('a day key that a lying server swaps in is not sealed to; the message waits for the real one', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const device = world.db.updateTable('devices').where('userId', '=', bo.id);
    await device.set({ publicKey: ada.core.keys.current.publicKey, counter: 2 }).execute();
    const id = await ada.queue(chatId, 'for Bo only');
    await eventually(() => ada.core.outbox.items.get(id)).toMatchObject({ state: 'waiting', reason: 'no_reader' });
    await device.set(bo.core.keys.current).execute();
    await ada.reconnect();
    await bo.message(chatId, 'for Bo only');
  });

  test('a server that says two people are contacts does not make them friends', async () => {
    const { world, ada, bo } = await twoFriends();
    const cy = await world.signUp('Cy Dahl');
    await cy.session.relations.setStance(ada.id, 'open');
    await world.db.updateTable('relations').set({ stance: 'open' }).execute();
    await ada.core.store.transact((tx) =>
      ada.session.relations.table.put(tx, cy.id, { userId: cy.id, stance: 'open', theyAreOpen: true }),
    );
    await ada.post('friends only');
    await ada.blurbs.reconcile();
    const wraps = await world.db.selectFrom('stateWraps').select('deviceId').where('slot', '=', 'blurb').execute();
    expect(wraps.map(({ deviceId }) => deviceId).sort()).toEqual([ada.core.deviceId, bo.core.deviceId].sort());
  });
});
