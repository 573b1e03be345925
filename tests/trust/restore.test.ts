import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY, HOUR } from '@eme/protocol/core/time';
import { describe, expect, onTestFinished, test } from 'vitest';
import { PASSWORD, unwrap } from '../support/device';
import { eventually, twoFriends } from '../support/setup';
import { until } from '../support/until';
import { withReplyChanged } from '../support/wire';
import type { World } from '../support/world';
import { isSignedOut, linesOf, wrappedBy } from './support';

/** Gives the way to put the server's data back as it is now. The devices are offline when that is done. */
async function copyOf(world: World) {
  const copy = mkdtempSync(join(tmpdir(), 'eme-copy-'));
  onTestFinished(() => rmSync(copy, { recursive: true }));
  await world.server.stop();
  cpSync(world.dataDir, copy, { recursive: true });
  await world.startServer();
  await Promise.all(world.devices.map((device) => device.reconnect()));
  return async () => {
    for (const device of world.devices) device.setOnline(false);
    await world.server.stop();
    rmSync(world.dataDir, { recursive: true });
    cpSync(copy, world.dataDir, { recursive: true });
    await world.startServer();
    // A connection that was kept alive to the old server fails once.
    await until(() => fetch(`${world.url}/healthz`).catch(() => false));
  };
}

const onSqlite = () => twoFriends({ DATABASE_URL: '' });

describe('after a restore of the server', () => {
  test("a friend's device puts back a removal that was lost, and the removed device is signed out again", async () => {
    const { world, ada, bo, chatId } = await onSqlite();
    const stolen = await world.approvedDevice(ada);
    const stolenId = stolen.core.deviceId;
    const putBack = await copyOf(world);
    stolen.setOnline(false);
    unwrap(await ada.session.trust.devices.remove(stolenId));
    await ada.say(chatId, 'removed it');
    await bo.message(chatId, 'removed it');
    await putBack();

    const from = bo.traffic.length;
    await bo.reconnect();
    await bo.say(chatId, 'after the restore');
    stolen.setOnline(true);
    await until(() => isSignedOut(stolen));
    expect(wrappedBy(bo, from)).not.toContain(stolenId);
    expect(await linesOf(bo, chatId)).toEqual(['removed it', 'after the restore']);
  });

  test('a fork shows as a changed safety number, until a device that is on both branches joins them', async () => {
    const { world, ada: phone, bo, chatId } = await onSqlite();
    const tablet = await world.approvedDevice(phone);
    await bo.say(chatId, 'before');
    await bo.verify(phone);
    const putBack = await copyOf(world);
    tablet.setOnline(false);
    const words = await phone.makePhrase();
    await bo.core.deviceLists.refresh([phone.id]);
    await putBack();
    await tablet.reconnect();
    await tablet.makePhrase();
    tablet.setOnline(false);

    await bo.reconnect();
    const { verification } = bo.session.trust;
    expect([await linesOf(bo, chatId), verification.statusOf(phone.id)]).toEqual([
      ['before', 'identity-changed'],
      'unverified',
    ]);
    await phone.reconnect();
    await eventually(() => verification.statusOf(phone.id)).toBe('verified');
    await phone.core.settings.flush();
    await world.recoveredDevice(phone, words);
  });

  test("an old phrase's removal is put back without a second wait", async () => {
    const { world, ada } = await onSqlite();
    await ada.makePhrase();
    const putBack = await copyOf(world);
    await ada.makePhrase();
    world.advance(73 * HOUR);
    await ada.reconnect();
    await putBack();
    await ada.reconnect();
    const { list } = await world.db
      .selectFrom('deviceLists')
      .select('list')
      .where('userId', '=', ada.id)
      .executeTakeFirst();
    expect([ada.session.trust.recovery.hasOldPhrase, JSON.parse(list).heads]).toEqual([
      false,
      ada.core.deviceLists.own.heads,
    ]);
  });

  test("a refresh token needs its device's key, and a device that knows of a later password change says so", async () => {
    const { world, ada } = await onSqlite();
    const putBack = await copyOf(world);
    unwrap(await ada.session.account.changePassword({ password: PASSWORD, newPassword: 'a much newer password' }));
    for (let count = 0; count < 2; count++) {
      world.advance(HOUR);
      await ada.reconnect();
    }
    await putBack();

    const { refreshToken } = JSON.parse(ada.disk.secrets.get('sign-in')).tokens;
    expect((await world.request('POST', '/auth/refresh', { body: { refreshToken } })).status).toBe(401);
    await ada.reconnect();
    expect(ada.session.trust.devices.hasOldPasswordBack).toBe(true);
    unwrap(await ada.session.account.changePassword({ password: PASSWORD, newPassword: 'a much newer password' }));
    await eventually(() => ada.session.trust.devices.hasOldPasswordBack).toBe(false);
  });
});

describe('after a restore of a server that says that nothing was delivered', () => {
  async function withTwoLostMessages() {
    const { world, ada, bo, chatId } = await onSqlite();
    await ada.say(chatId, 'before');
    const putBack = await copyOf(world);
    ada.faults.incoming = (frame) => (frame.type === 'receipt' ? [] : [frame]);
    ada.faults.http = async (path, _init, pass) =>
      path === '/receipts' ? withReplyChanged(await pass(), (truth) => ({ ...truth, items: [] })) : pass();
    const ids: string[] = [];
    for (const text of ['31 days old', '29 days old']) {
      ids.push(await ada.say(chatId, text));
      await bo.message(chatId, text);
      world.advance(ids.length === 1 ? 2 * DAY : 29 * DAY);
      await Promise.all([ada.reconnect(), bo.reconnect()]);
    }
    await putBack();
    const from = ada.traffic.length;
    const sentAgain = () => ids.filter((id) => ada.traffic.slice(from).some(isSendOf(id)));
    return { world, ada, bo, chatId, youngId: ids[1], from, sentAgain };
  }

  const isSendOf = (id: string) => (text: string) => text.startsWith('{"type":"message.send"') && text.includes(id);

  test('only a message under 30 days old is sealed again, and not to a device that only has the password', async () => {
    const { world, ada, bo, youngId, from, sentAgain } = await withTwoLostMessages();
    await bo.reconnect();
    const intruder = await world.anotherDevice(bo);
    await world.db.updateTable('devices').set({ status: 'listed' }).execute();
    await ada.reconnect();
    await ada.drained();
    expect(sentAgain()).toEqual([youngId]);
    expect(wrappedBy(ada, from)).toContain(bo.core.deviceId);
    expect(wrappedBy(ada, from)).not.toContain(intruder.core.deviceId);
  });

  test('nothing is sealed again to a new identity, even once the user has accepted it', async () => {
    const { world, ada, bo, chatId, sentAgain } = await withTwoLostMessages();
    const newBo = await world.startedOverDevice(bo);
    await ada.reconnect();
    await ada.acceptChange(newBo);
    await ada.say(chatId, 'is that you?');
    await newBo.message(chatId, 'is that you?');
    await ada.drained();
    expect([sentAgain(), await newBo.texts(chatId)]).toEqual([[], ['is that you?']]);
  });
});
