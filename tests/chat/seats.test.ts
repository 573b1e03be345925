import { packEnvelope } from '@eme/protocol/core/envelope/format';
import { sendCommand } from '@eme/protocol/features/chat/messages';
import { transact } from '@eme/server/core/database/database';
import { lockLogs } from '@eme/server/core/logs/append';
import { raiseSequenceFloor } from '@eme/server/core/logs/epoch';
import { newId } from '@eme/server/core/random';
import { describe, expect, test } from 'vitest';
import { envelopeFrom } from '../support/bare-socket';
import { CLUSTER } from '../support/cluster';
import { unwrap } from '../support/device';
import { codeOf, eventually, threeFriends, twoFriends } from '../support/setup';

/** The server has the chat's seats in memory. */
async function chatInUse() {
  const { world, ada, bo, chatId } = await twoFriends();
  await ada.say(chatId, 'first');
  const seal = () => envelopeFrom(ada, chatId, [ada.id, bo.id]);
  const send = (envelope) => ada.core.connection.request(sendCommand, packEnvelope(envelope));
  return { world, db: world.db, ada, bo, chatId, seal, send };
}

describe('the seats that a server remembers', () => {
  test('never let a message past a change that another server has made', async () => {
    const { db, ada, bo, chatId, seal, send } = await chatInUse();
    await bo.kill();
    const device = await db.selectFrom('devices').selectAll().where('userId', '=', bo.id).executeTakeFirst();
    const member = await db.selectFrom('members').selectAll().where('userId', '=', ada.id).executeTakeFirst();
    const setDevice = (values) => db.updateTable('devices').set(values).where('id', '=', device.id);
    const setStance = (stance) => db.updateTable('relations').set({ stance }).where('userId', '=', ada.id);
    const setType = (type) => db.updateTable('conversations').set({ type, revisionHash: newId() });
    const added = { ...device, id: newId() };
    const changes = [
      ['roster_changed', db.insertInto('devices').values(added), db.deleteFrom('devices').where('id', '=', added.id)],
      ['roster_changed', setDevice({ counter: device.counter + 1 }), setDevice(device)],
      ['roster_changed', setDevice({ status: 'dormant' }), setDevice(device)],
      ['roster_changed', setDevice({ retiredAt: 1 }), setDevice(device)],
      ['forbidden', setStance('none'), setStance('open')],
      ['group_changed', setType('group'), setType('direct')],
      ['not_found', db.deleteFrom('members').where('userId', '=', ada.id), db.insertInto('members').values(member)],
    ] as const;
    for (const [code, change, undo] of changes) {
      const envelope = await seal();
      await change.execute();
      expect(await codeOf(send(envelope)), change.compile().sql).toBe(code);
      await undo.execute();
      await send(envelope);
    }
    expect(await db.selectFrom('entries').select('seq').where('logId', '=', chatId).execute()).toHaveLength(8);
  });

  test('outlast messages, receipts and sign-ins that change no seat', async () => {
    const { db, ada, bo, chatId } = await chatInUse();
    const stamp = () => db.selectFrom('logs').select('stamp').where('id', '=', chatId).executeTakeFirst();
    const before = await stamp();
    await ada.say(chatId, 'second');
    await bo.reconnect();
    await bo.session.chat.receipts.markRead(chatId);
    await eventually(() => ada.chat(chatId).theirs.read).toBe(2);
    expect(await stamp()).toEqual(before);
  });

  test('number messages that come together without a gap, and store a repeat among them once', async () => {
    const { bo, chatId, seal, send } = await chatInUse();
    const envelopes = await Promise.all(Array.from({ length: 12 }, seal));
    const replies = await Promise.all(envelopes.slice(0, 6).map(send));
    expect(replies.map(({ seq }) => seq)).toEqual([2, 3, 4, 5, 6, 7]);
    const again = await Promise.all([...envelopes, envelopes[11]].map(send));
    expect(again.slice(0, 6)).toEqual(replies);
    expect(again[12]).toEqual(again[11]);
    expect(new Set(again.map(({ seq }) => seq))).toEqual(new Set(envelopes.map((_, index) => index + 2)));
    await eventually(() => bo.texts(chatId)).toHaveLength(13);
  });

  test("go on from the floor that another server's start has raised", async () => {
    const { db, seal, send } = await chatInUse();
    await raiseSequenceFloor(db, 5000);
    expect((await send(await seal())).seq).toBe(5001);
  });

  test.runIf(CLUSTER)('wait for a change that is not yet committed', async () => {
    const { db, bo, chatId, seal, send } = await chatInUse();
    const envelope = await seal();
    let outcome;
    await transact(db, async (work) => {
      await lockLogs(work, [chatId]);
      outcome = codeOf(send(envelope));
      const waiting = db
        .selectFrom('pg_locks' as any)
        .selectAll()
        .where('granted' as any, '=', false);
      await eventually(() => waiting.execute()).not.toEqual([]);
      await work.db.updateTable('devices').set({ retiredAt: 1 }).where('userId', '=', bo.id).execute();
    });
    expect(await outcome).toBe('roster_changed');
  });
});

test('a device that catches up gets its own wraps, though its place among them changes on the way', async () => {
  const { ada, bo, cy } = await threeFriends();
  const groupId = await ada.startChat([bo, cy]);
  await ada.say(groupId, 'start');
  // Whoever has the later device moves up when the other leaves.
  const [leaver, reader] = [bo, cy].sort((a, b) => (a.core.deviceId < b.core.deviceId ? -1 : 1));
  await reader.message(groupId, 'start');
  reader.setOnline(false);
  await ada.say(groupId, 'three of us');
  unwrap(await ada.session.chat.groups.change(groupId, { type: 'remove', userId: leaver.id }));
  await ada.say(groupId, 'two of us');
  await reader.reconnect();
  expect(await reader.texts(groupId)).toEqual(['start', 'three of us', 'two of us']);
});
