import { approvalKeyOf } from '@eme/client/core/private-settings';
import { describe, expect, test } from 'vitest';
import type { Device } from '../support/device';
import { createWorld, eventually } from '../support/setup';

const edit = ({ core }: Device, changes) => core.store.transact((tx) => core.settings.edit(tx, changes));

describe('private settings', () => {
  test('a new device gets none until it is approved, and never overwrites them', async () => {
    const world = await createWorld();
    const phone = await world.signUp('Ada Lind');
    await edit(phone, { colour: 'gold' });
    const tablet = await world.anotherDevice(phone);
    await edit(tablet, { shape: 'round' });
    await tablet.reconnect();
    expect([tablet.core.settings.access, tablet.core.settings.get('colour')]).toEqual(['unapproved', undefined]);

    await eventually(() => phone.core.pins.devicesOf(phone.id)).toHaveLength(2);
    await edit(phone, { [approvalKeyOf(tablet.core.deviceId)]: true });
    await eventually(() => tablet.core.settings.get('colour')).toBe('gold');
    await eventually(() => phone.core.settings.get('shape')).toBe('round');
  });

  test('edits made apart on two devices both hold', async () => {
    const world = await createWorld();
    const phone = await world.signUp('Ada Lind');
    const tablet = await world.anotherDevice(phone);
    await eventually(() => phone.core.pins.devicesOf(phone.id)).toHaveLength(2);
    await edit(phone, { [approvalKeyOf(tablet.core.deviceId)]: true, 'list/c': true });
    await eventually(() => tablet.core.settings.get('list/c')).toBe(true);

    for (const device of [phone, tablet]) device.setOnline(false);
    await edit(phone, { 'list/c': null });
    await edit(tablet, { 'list/d': true });
    await Promise.all([phone.reconnect(), tablet.reconnect()]);
    for (const { core } of [phone, tablet]) {
      await eventually(() => [core.settings.get('list/c'), core.settings.get('list/d')]).toEqual([undefined, true]);
    }
  });
});
