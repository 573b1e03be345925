import { defineSetting, defineSettingFamily } from '@eme/client/core/setting-keys';
import { copyFrom, mergeCopies } from '@eme/client/core/settings-copy';
import { countSettings } from '@eme/client/core/store/count-settings';
import { Table } from '@eme/client/core/store/table';
import { MINUTE } from '@eme/protocol/core/time';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { restoreFrom, takeBackup } from '../hosting/support';
import { unwrap } from '../support/device';
import { codeOf, createWorld, eventually, threeFriends } from '../support/setup';

const COLOUR = defineSetting('colour', z.string());
const allowed = defineSettingFamily('allowed/', z.boolean());
const shutOut = defineSettingFamily('shut-out/', z.boolean(), { narrower: 'set' });

async function twoDevices() {
  const world = await createWorld();
  const phone = await world.signUp('Ada Lind');
  return { world, phone, laptop: await world.approvedDevice(phone) };
}

test('a restore brings back no close friend and undoes no verification, whichever device returns first', async () => {
  const { world, ada: phone, bo, cy } = await threeFriends();
  const laptop = await world.approvedDevice(phone);
  unwrap(await phone.blurbs.lists.change('close', [], [bo.id]));
  await eventually(() => laptop.blurbs.lists.membersOf('close')).toEqual([bo.id]);
  const backup = await takeBackup(world);
  laptop.setOnline(false);
  unwrap(await phone.blurbs.lists.change('close', [bo.id], []));
  await phone.verify(cy);
  await phone.core.settings.flush();

  phone.setOnline(false);
  world.advance(2 * MINUTE);
  await restoreFrom(world, backup);
  // The laptop never saw those changes, and now writes a newer revision without them.
  await laptop.reconnect();
  await laptop.core.settings.set(COLOUR, 'gold');
  await laptop.core.settings.flush();
  await phone.reconnect();

  for (const { blurbs, session, core } of [phone, laptop]) {
    await eventually(() => [
      blurbs.lists.membersOf('close'),
      session.trust.verification.statusOf(cy.id),
      core.settings.get(COLOUR),
    ]).toEqual([[], 'verified', 'gold']);
  }
});

test('the later of two changes to a key holds, though it reached the server first', async () => {
  const { world, phone, laptop } = await twoDevices();
  laptop.setOnline(false);
  await laptop.core.settings.set(allowed('bo'), true);
  world.advance(MINUTE);
  await phone.core.settings.set(allowed('bo'), null);
  await phone.core.settings.flush();
  await laptop.reconnect();
  expect([phone, laptop].map(({ core }) => core.settings.idsOf(allowed))).toEqual([[], []]);
});

test('on equal counters the narrower value wins on both devices', async () => {
  const { world, phone, laptop } = await twoDevices();
  const moment = world.now();
  for (const [device, value] of [
    [phone, true],
    [laptop, null],
  ] as const) {
    device.setOnline(false);
    device.core.clock.now = () => moment;
    for (const family of [allowed, shutOut]) await device.core.settings.set(family('bo'), value);
  }
  await phone.reconnect();
  await laptop.reconnect();
  for (const { core } of [phone, laptop])
    await eventually(() => [core.settings.idsOf(allowed), core.settings.idsOf(shutOut)]).toEqual([[], ['bo']]);
});

test('a value from a later version reads as missing, and survives what this version writes', async () => {
  const { phone, laptop } = await twoDevices();
  const laterColour = defineSetting('colour', z.object({ hue: z.number() }));
  await laptop.core.settings.set(laterColour, { hue: 40 });
  await eventually(() => phone.core.settings.values.getState().has('colour')).toBe(true);
  expect(phone.core.settings.get(COLOUR)).toBeUndefined();
  await phone.core.settings.set(allowed('bo'), true);
  await eventually(() => laptop.core.settings.idsOf(allowed)).toEqual(['bo']);
  expect(laptop.core.settings.get(laterColour)).toEqual({ hue: 40 });
  expect(await codeOf(phone.core.settings.set(COLOUR, 7 as never))).toBe('invalid');
});

test('a key that the newer of two copies from 0.1.0 leaves out stays removed', () => {
  const [older, newer] = [copyFrom({ 'allowed/bo': true, colour: 'red' }, 10), copyFrom({ colour: 'gold' }, 20)];
  for (const merged of [mergeCopies(older, newer), mergeCopies(newer, older)])
    expect(merged.records).toEqual({ colour: { counter: 20, value: 'gold' } });
});

test('edits that 0.1.0 had not sent reach the other device after the upgrade', async () => {
  const { phone, laptop } = await twoDevices();
  await phone.core.settings.set(allowed('bo'), true);
  await phone.core.settings.flush();
  phone.setOnline(false);
  const { store, settings } = phone.core;
  await store.transact((tx) => {
    const confirmed = new Table('settings', 8);
    for (const [name, value] of settings.values.getState()) confirmed.put(tx, name, value);
    const edits = new Table('settings-edits', 1);
    edits.put(tx, 'colour', { value: 'gold' });
    edits.put(tx, 'allowed/bo', { value: null });
  });
  await store.transact(countSettings);
  await phone.restart();
  await phone.reconnect();
  await eventually(() => [laptop.core.settings.get(COLOUR), laptop.core.settings.idsOf(allowed)]).toEqual(['gold', []]);
});
