import { addCapsulesEndpoint } from '@eme/protocol/core/capsules';
import { CAPSULE_BYTES } from '@eme/protocol/core/kem';
import { DAY } from '@eme/protocol/core/time';
import { repairEvent } from '@eme/protocol/features/chat/repair';
import { transact } from '@eme/server/core/database/database';
import { appendEnvelope } from '@eme/server/core/logs/append-envelope';
import { newId } from '@eme/server/core/random';
import { expect, test } from 'vitest';
import { envelopeFrom } from '../support/bare-socket';
import { countOf, rowOf } from '../support/copies';
import { PASSWORD, unwrap, type Device } from '../support/device';
import { groupOfThree } from '../support/messages';
import { codeOf, eventually, twoFriends } from '../support/setup';

const ROOM = 40;
const SMALL_QUOTA = { CAPSULE_QUOTA_MB: `${((ROOM + 0.5) * CAPSULE_BYTES) / 2 ** 20}` };

const park = ({ core }: Device, toId: string, capsuleSet = newId()) =>
  core.api.call(addCapsulesEndpoint, {
    capsuleSet,
    capsules: [{ toId, week: 1, capsule: Buffer.alloc(CAPSULE_BYTES) }],
  });

async function fillQuota(sender: Device, toId: string) {
  for (let tries = 0; tries <= ROOM; tries++) {
    const code = await codeOf(park(sender, toId));
    if (code) return code;
  }
}

test('an account is refused capsules past its quota, and its message goes once the old ones have been erased', async () => {
  const { world, ada, bo, chatId } = await twoFriends(SMALL_QUOTA);
  const [awayId, firstSet] = [bo.core.deviceId, newId()];
  await bo.kill();
  await park(ada, awayId, firstSet);
  expect(await fillQuota(ada, awayId)).toBe('rate_limited');
  expect(await codeOf(park(ada, awayId, firstSet))).toBeUndefined();
  await world.runJobs();
  expect(await countOf(world, 'capsules', { senderId: ada.id })).toBe(ROOM);

  world.advance(31 * DAY);
  await ada.reconnect();
  const id = await ada.queue(chatId, 'hello');
  await eventually(() => ada.core.outbox.items.get(id)?.state).toBe('waiting');
  await world.runJobs();
  ada.core.outbox.wake();
  await eventually(() => ada.core.outbox.items.get(id)).toBeUndefined();
  await bo.start();
  await bo.message(chatId, 'hello');
});

test('a capsule that a stored message, repair or mood needs outlasts all the others', async () => {
  const { world, ada, bo, cy, chatId, groupId } = await groupOfThree();
  const [boId, cyId] = [bo.core.deviceId, cy.core.deviceId];
  await Promise.all([bo.kill(), cy.kill()]);
  const setsFor = async (toId: string) => {
    const rows = world.db.selectFrom('capsules').select('source').where('senderId', '=', ada.id);
    return (await rows.where('toId', '=', toId).execute()).length;
  };
  async function nextWeek() {
    world.advance(8 * DAY);
    await ada.reconnect();
    await ada.core.sealer.warm([bo.id, cy.id]);
  }
  await nextWeek();
  await ada.say(chatId, 'to Bo');
  await nextWeek();
  await ada.say(groupId, 'to both');
  await nextWeek();
  await nextWeek();
  const envelope = await envelopeFrom(ada, groupId, [cy.id]);
  await transact(world.db, (work) => appendEnvelope(world.server.context, work, cy.id, repairEvent, envelope));
  await nextWeek();
  unwrap(await ada.blurbs.mood.set({ emoji: '🎧', label: 'Focus' }));
  await eventually(() => countOf(world, 'states', { ownerId: ada.id, class: 'mood' })).toBe(1);
  await ada.kill();
  world.advance(31 * DAY);
  await world.runJobs();
  expect([await setsFor(boId), await setsFor(cyId)]).toEqual([6, 6]);

  await world.db
    .updateTable('users')
    .set({ capsuleBytes: 2 ** 29 })
    .where('id', '=', ada.id)
    .execute();
  await world.runJobs();
  expect([await setsFor(boId), await setsFor(cyId)]).toEqual([4, 4]);
  const { capsuleBytes } = await rowOf(world, 'users', { id: ada.id });
  expect(capsuleBytes).toBe((await countOf(world, 'capsules', { senderId: ada.id })) * CAPSULE_BYTES);
  // Ada is away, so nothing here can come by repair.
  await Promise.all([bo.start(), cy.start()]);
  await Promise.all([bo.message(chatId, 'to Bo'), bo.message(groupId, 'to both'), cy.message(groupId, 'to both')]);
});

test("a deleted account's capsules stay with their readers, and no longer name it", async () => {
  const { world, ada, bo } = await twoFriends();
  await park(ada, bo.core.deviceId);
  const [senderId, kept] = [ada.id, await countOf(world, 'capsules', { userId: bo.id })];
  await world.request('POST', '/account/deletion', { token: ada.accessToken, body: { password: PASSWORD } });
  await world.runJobs();
  expect(await countOf(world, 'capsules', { senderId })).toBe(0);
  expect(await countOf(world, 'capsules', { userId: bo.id })).toBeGreaterThanOrEqual(kept);
});
