import { lookUpDevicesEndpoint } from '@eme/protocol/core/devices';
import { describe, expect, test } from 'vitest';
import { restoreFrom, takeBackup } from '../hosting/support';
import { unwrap, type Device } from '../support/device';
import { trio } from '../support/groups';
import { eventually, twoFriends } from '../support/setup';
import { until } from '../support/until';
import { withReplyChanged } from '../support/wire';
import { linesOf } from './support';

const rosterOf = (person: Device) => person.core.api.call(lookUpDevicesEndpoint, { userIds: [person.id] });

/** From now on the server shows this device these people as they were. */
function show(device: Device, roster: object) {
  device.faults.http = async (path, _init, pass) =>
    path === '/devices/lookup' ? withReplyChanged(await pass(), (truth) => ({ ...truth, ...roster })) : pass();
}

async function remove(by: Device, device: Device) {
  const { deviceId } = device.core;
  await device.kill();
  unwrap(await by.session.trust.devices.remove(deviceId));
  return deviceId;
}

async function learnAndShare({ core }: Device, of: Device) {
  await core.deviceLists.refresh([of.id]);
  await core.settings.flush();
}

const removalIn = ({ core }: Device, of: Device) => core.settings.values.getState().get(`removal/${of.id}`);

test('a new device keeps the heads that the archive passes to it, also of someone whom it has not looked up', async () => {
  const { world, ada, bo, cy, groupId } = await trio();
  const stolen = await world.approvedDevice(cy);
  await bo.core.deviceLists.refresh([cy.id]);
  const before = await rosterOf(cy);
  show(bo, before);
  const stolenId = await remove(cy, stolen);
  await cy.say(groupId, 'my tablet was stolen');
  await bo.message(groupId, 'my tablet was stolen');
  await Promise.all([cy.kill(), ada.kill()]);
  await bo.backUp();

  const laptop = await world.anotherDevice(bo);
  show(laptop, before);
  await world.approve(bo, laptop);
  await laptop.message(groupId, 'my tablet was stolen');
  const { deviceLists, sealer } = laptop.core;
  await deviceLists.ensure([cy.id]);
  expect(deviceLists.deviceIdsOf(cy.id)).toContain(stolenId);
  expect(sealer.reachableDevicesOf(cy.id)).toEqual([]);
  laptop.faults.http = undefined;
  await deviceLists.ensure([cy.id]);
  expect(sealer.reachableDevicesOf(cy.id)).toEqual(deviceLists.deviceIdsOf(cy.id));
  expect(sealer.reachableDevicesOf(cy.id)).not.toContain(stolenId);
});

describe("a removal that only the user's other device has seen", () => {
  async function withTwoDevicesEach() {
    const friends = await twoFriends();
    const { world, ada, bo } = friends;
    const [stolen, tablet] = [await world.approvedDevice(ada), await world.approvedDevice(bo)];
    for (const { core } of [bo, tablet]) await core.deviceLists.refresh([ada.id]);
    return { ...friends, stolen, tablet };
  }

  /** Gives a list that collects each time that the user would be asked about this person. */
  function questionsOn({ core }: Device, about: Device) {
    const questions = [];
    for (const source of [core.deviceLists.table.rows, core.settings.values])
      source.subscribe(() => core.identities.hasChanged(about.id) && questions.push('changed'));
    return questions;
  }

  test('cannot be hidden once the settings have merged, and the user can answer for that', async () => {
    const { ada, bo, chatId, stolen, tablet } = await withTwoDevicesEach();
    show(bo, await rosterOf(ada));
    await remove(ada, stolen);
    await learnAndShare(tablet, ada);
    await until(() => removalIn(bo, ada));
    expect(bo.core.sealer.reachableDevicesOf(ada.id)).toEqual([]);

    await eventually(() => linesOf(bo, chatId)).toEqual(['identity-changed']);
    await bo.core.deviceLists.ensure([ada.id]);
    expect([await linesOf(bo, chatId), bo.core.identities.hasChanged(ada.id)]).toEqual([['identity-changed'], true]);
    await bo.acceptChange(ada);
    expect(bo.core.identities.hasChanged(ada.id)).toBe(false);
  });

  test('is looked up with no warning when the server is honest, even if an older lookup is on its way', async () => {
    const { ada, bo, chatId, stolen, tablet } = await withTwoDevicesEach();
    const questions = questionsOn(bo, ada);
    const held: (() => void)[] = [];
    bo.faults.incoming = (frame) => (frame.type === 'devices.changed' ? [] : [frame]);
    bo.faults.http = async (path, _init, pass) => {
      const response = await pass();
      if (path === '/devices/lookup') await new Promise<void>((release) => held.push(release));
      return response;
    };
    const older = bo.core.deviceLists.refresh([ada.id]);
    await until(() => held.length > 0);
    const stolenId = await remove(ada, stolen);
    await learnAndShare(tablet, ada);
    await until(() => removalIn(bo, ada));
    bo.faults.http = undefined;
    held.shift()();
    await older;
    for (const release of held) release();

    await eventually(() => bo.core.deviceLists.listOf(ada.id).removedIds).toEqual([stolenId]);
    expect([questions, await linesOf(bo, chatId)]).toEqual([[], []]);
  });

  test('gives no warning when a restore of the server has lost it', async () => {
    const { world, ada, bo, chatId, stolen, tablet } = await withTwoDevicesEach();
    const backup = await takeBackup(world);
    bo.setOnline(false);
    const stolenId = await remove(ada, stolen);
    await learnAndShare(tablet, ada);
    for (const device of [ada, tablet]) device.setOnline(false);
    await restoreFrom(world, backup);
    const questions = questionsOn(bo, ada);
    await bo.reconnect();
    // The tablet's connection is slow from the moment that its settings are out.
    tablet.faults.http = async (path, _init, pass) => {
      const response = await pass();
      if (path.endsWith('/settings') && response.ok) {
        await until(() => removalIn(bo, ada));
        await bo.core.deviceLists.ensure([ada.id]);
      }
      return response;
    };
    await tablet.reconnect();

    await eventually(() => bo.core.deviceLists.listOf(ada.id).removedIds).toEqual([stolenId]);
    expect([questions, await linesOf(bo, chatId)]).toEqual([[], []]);
  });

  test('stays in the settings when a device that was shown only an earlier removal writes after it', async () => {
    const { world, ada, bo, stolen, tablet } = await withTwoDevicesEach();
    bo.setOnline(false);
    await remove(ada, await world.approvedDevice(ada));
    const between = await rosterOf(ada);
    await remove(ada, stolen);
    await learnAndShare(tablet, ada);
    world.advance(1000);
    await bo.core.deviceLists.learn(between);
    show(bo, between);
    await bo.reconnect();
    await eventually(() => removalIn(bo, ada)).toMatchObject({ heads: ada.core.deviceLists.own.heads });
  });
});
