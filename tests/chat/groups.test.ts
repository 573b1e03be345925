import { newId } from '@eme/server/core/random';
import { describe, expect, test } from 'vitest';
import { unwrap, type Device } from '../support/device';
import { codeOf, eventually, threeFriends } from '../support/setup';
import { until } from '../support/until';

const lines = async (device: Device, chatId) =>
  (await device.timeline(chatId)).map((item) => item.content?.text ?? item.notice ?? item.type);

async function trio() {
  const friends = await threeFriends();
  const { ada, bo, cy } = friends;
  const groupId = await ada.startChat([bo, cy], 'Trip');
  await ada.say(groupId, 'hello');
  await Promise.all([bo.message(groupId, 'hello'), cy.message(groupId, 'hello')]);
  const change = (by: Device, asked) => by.session.chat.groups.change(groupId, asked);
  return { ...friends, groupId, change };
}

describe('groups', () => {
  test('someone who joins late, or leaves and comes back, reads only what was sent while they were in', async () => {
    const { world, ada, bo, cy, groupId, change } = await trio();
    const dina = await world.signUp('Dina Moe');
    await world.befriend(ada, dina);
    cy.setOnline(false);
    await ada.say(groupId, 'before the removal');
    unwrap(await change(ada, { type: 'remove', userId: cy.id }));
    await bo.say(groupId, 'while out');
    unwrap(await change(ada, { type: 'rename', title: 'Secret trip' }));
    await cy.reconnect();
    expect(await lines(cy, groupId)).toEqual(['hello', 'before the removal', 'removed']);
    expect([
      cy.chat(groupId).title,
      await codeOf(cy.session.chat.outbound.send(groupId, { kind: 'text', text: 'hi' })),
    ]).toEqual(['Trip', 'forbidden']);

    unwrap(await change(ada, { type: 'add', userIds: [cy.id, dina.id] }));
    await bo.say(groupId, 'together again');
    await eventually(() => lines(cy, groupId)).toEqual([
      'hello',
      'before the removal',
      'removed',
      'added',
      'together again',
    ]);
    await eventually(() => lines(dina, groupId)).toEqual(['added', 'together again']);
    expect(await lines(bo, groupId)).toEqual([
      'hello',
      'before the removal',
      'removed',
      'while out',
      'renamed',
      'added',
      'together again',
    ]);
    for (const device of [bo, cy, dina])
      expect([device.chat(groupId).title, device.chat(groupId).memberIds.length]).toEqual(['Secret trip', 4]);
  });

  test('a device that first meets a group after its changes shows each of them once', async () => {
    const { world, ada, bo, cy } = await threeFriends();
    const dina = await world.signUp('Dina Moe');
    for (const device of [bo, cy]) device.setOnline(false);
    const groupId = await ada.startChat([bo, cy]);
    await ada.say(groupId, 'hello');
    for (const asked of [
      { type: 'add', userIds: [dina.id] },
      { type: 'remove', userId: cy.id },
    ])
      unwrap(await ada.session.chat.groups.change(groupId, asked));
    await Promise.all([bo.reconnect(), cy.reconnect()]);
    for (const device of [bo, cy]) expect(await lines(device, groupId)).toEqual(['hello', 'added', 'removed']);
    expect(dina.chat(groupId)).toMatchObject({ state: 'request', requestedBy: ada.id });
  });

  test('only admins change a group, and it is never left without one', async () => {
    const { ada, bo, cy, groupId, change } = await trio();
    expect(await codeOf(change(bo, { type: 'remove', userId: cy.id }))).toBe('admins_only');
    expect(await codeOf(change(ada, { type: 'role', userId: ada.id, isAdmin: false }))).toBe('last_admin');
    unwrap(await change(ada, { type: 'remove', userId: ada.id }));
    await until(() => bo.chat(groupId).memberIds.length === 2);
    const [adminId] = bo.chat(groupId).adminIds;
    const [admin, member] = adminId === bo.id ? [bo, cy] : [cy, bo];
    unwrap(await change(admin, { type: 'role', userId: member.id, isAdmin: true }));
    await eventually(() => lines(member, groupId)).toEqual(['hello', 'left', 'promoted']);
  });

  test('a group takes 256 members, and the 257th is refused', async () => {
    const { world, ada, bo, groupId, change } = await trio();
    const ids = Array.from({ length: 254 }, newId);
    await world.db
      .insertInto('users')
      .values(
        ids.map((id) => ({ id, email: id, handle: id, displayName: id, passwordHash: '', createdAt: 0, updatedAt: 0 })),
      )
      .execute();
    await world.db
      .insertInto('logs')
      .values(ids.map((id) => ({ id, head: 0 })))
      .execute();
    unwrap(await change(ada, { type: 'add', userIds: ids.slice(1) }));
    const last = { type: 'add', userIds: [ids[0]] };
    expect(await codeOf(change(ada, last))).toBe('group_full');
    const { accessToken: token } = JSON.parse(ada.disk.secrets.get('sign-in')).tokens;
    expect(
      (await world.request('POST', `/conversations/${groupId}/changes`, { token, body: { change: last } })).body.code,
    ).toBe('group_full');
    await ada.say(groupId, 'full house');
    await bo.message(groupId, 'full house');
    expect(bo.chat(groupId).memberIds).toHaveLength(256);
  });

  test('a member whom a lying server slips in is announced by the device itself, before anything is sealed to them', async () => {
    const { world, ada, groupId } = await trio();
    const spy = await world.signUp('Spy');
    await world.db
      .insertInto('members')
      .values({ conversationId: groupId, userId: spy.id, role: 'member', state: 'active', joinedAt: 0 })
      .execute();
    await ada.say(groupId, 'plans');
    expect(await ada.timeline(groupId)).toMatchObject([
      {},
      { notice: 'joined', userIds: [spy.id] },
      { content: { text: 'plans' } },
    ]);
  });

  test('a third member that a lying server adds to a direct chat gets nothing', async () => {
    const { world, ada, cy, chatId } = await threeFriends();
    await ada.say(chatId, 'first');
    await world.db
      .insertInto('members')
      .values({ conversationId: chatId, userId: cy.id, role: 'member', state: 'active', joinedAt: 0 })
      .execute();
    const id = await ada.queue(chatId, 'private');
    await eventually(() => ada.core.outbox.items.get(id).state).toBe('failed');
    expect(ada.traffic.filter((text) => text.startsWith('{"type":"message.send"')).join()).not.toContain(
      cy.core.deviceId,
    );
  });

  test('someone who blocked the inviter gets nothing, and looks like any other member', async () => {
    const { ada, bo, cy } = await threeFriends();
    await cy.session.relations.setStance(ada.id, 'blocked');
    const groupId = await ada.startChat([bo, cy]);
    await ada.say(groupId, 'hello');
    await Promise.all([ada.reconnect(), cy.reconnect()]);
    expect([ada.chat(groupId).memberIds.includes(cy.id), cy.chat(groupId)]).toEqual([true, undefined]);
  });
});
