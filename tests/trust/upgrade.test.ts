import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { loadSnapshot } from '../releases/snapshot';
import type { Device } from '../support/device';
import { laidOpenEntries } from '../support/rows';
import { createWorld, eventually } from '../support/setup';
import { linesOf, wrappedBy } from './support';

/**
 * Saved by release 0.1.0. Ada has a phone and a tablet that are approved, a laptop that is not, and a device that she
 * removed. Bo has verified her, and Cy has not. A message from Cy is waiting on the server for the tablet.
 */
async function beforeUpgrade() {
  const world = await createWorld({ DATABASE_URL: '' });
  const [phone, bo, cy, tablet, , laptop] = await loadSnapshot(world, 'tests/trust/devices-of-0.1.0.json.gz');
  return { world, phone, bo, cy, tablet, laptop };
}

async function upgrade(...devices: Device[]) {
  for (const device of devices) await device.reconnect();
}

const warningsIn = async (device: Device, chatId: string) =>
  (await linesOf(device, chatId)).filter((line) => ['identity-changed', 'forged', 'held'].includes(line));

describe('upgrading from 0.1.0', () => {
  test('people go on with their history, their approved devices and their verifications, and no warning', async () => {
    const { phone, bo, cy, tablet } = await beforeUpgrade();
    await upgrade(phone, bo, cy);
    await phone.kill();
    await upgrade(tablet);
    const [withBo, withCy] = [tablet.chatIdWith(bo), tablet.chatIdWith(cy)];
    expect(tablet.session.trust.admission()).toBe('approved');
    expect(await tablet.texts(withCy)).toEqual(['hello Cy', 'laptop to Cy', 'waiting for the tablet']);

    await tablet.say(withBo, 'from the tablet');
    await bo.message(withBo, 'from the tablet');
    await bo.say(withBo, 'to both');
    await phone.start();
    await Promise.all([phone.message(withBo, 'to both'), tablet.message(withBo, 'to both')]);
    expect(bo.session.trust.verification.statusOf(phone.id)).toBe('verified');
    expect([await warningsIn(bo, withBo), await warningsIn(phone, withBo)]).toEqual([[], []]);
    expect(await linesOf(bo, withBo)).toContain('marked: from the laptop');
  });

  test('an unapproved device keeps its history and waits, even if it upgrades first', async () => {
    const { world, phone, cy, laptop } = await beforeUpgrade();
    const chatId = laptop.chatIdWith(cy);
    await upgrade(laptop, phone, cy);
    await cy.say(chatId, 'after the upgrade');
    await upgrade(laptop);
    expect([laptop.session.trust.admission(), await laptop.texts(chatId)]).toEqual([
      'waiting',
      ['laptop to Cy', 'waiting for the tablet'],
    ]);
    expect(wrappedBy(cy)).not.toContain(laptop.core.deviceId);
    await world.approve(phone, laptop);
  });

  test('a first list from a device that the contact did not trust is a changed safety number', async () => {
    const { world, phone, bo, cy } = await beforeUpgrade();
    const fresh = await world.startedOverDevice(phone);
    await upgrade(bo, cy);
    for (const contact of [bo, cy]) {
      await eventually(() => contact.session.trust.verification.statusOf(fresh.id)).toBe('changed');
      expect(await warningsIn(contact, contact.chatIdWith(fresh))).toEqual(['identity-changed']);
    }
  });

  test('a message to someone who has not upgraded waits for them, and then arrives', async () => {
    const { phone, bo } = await beforeUpgrade();
    const chatId = phone.chatIdWith(bo);
    await upgrade(bo);
    const id = await bo.queue(chatId, 'when you are ready');
    await eventually(() => bo.core.outbox.items.get(id)).toMatchObject({ state: 'waiting', reason: 'no_reader' });
    await upgrade(phone);
    await phone.message(chatId, 'when you are ready');
  });

  test('version 1 envelopes are refused once the device has caught up', async () => {
    const { world, cy, tablet } = await beforeUpgrade();
    const chatId = tablet.chatIdWith(cy);
    const waiting = await world.db
      .selectFrom('entries')
      .selectAll()
      .where('logId', '=', chatId)
      .orderBy('seq', 'desc')
      .executeTakeFirst();
    const [{ data, wraps }] = await laidOpenEntries(world, [waiting]);
    const wrap = wraps.find(({ deviceId }) => deviceId === tablet.core.deviceId);
    const open = () => tablet.core.sealer.open({ ...data, wrap }, { class: 'message', scope: chatId }, z.unknown());
    expect(await open()).toMatchObject({ ok: true });
    await upgrade(tablet);
    await eventually(open).toEqual({ ok: false, reason: 'forged' });
  });
});
