import { statusOf } from '@eme/client/features/chat/model';
import { newId } from '@eme/server/core/random';
import { describe, expect, test } from 'vitest';
import { PASSWORD, unwrap } from '../support/device';
import { addFriend, linesOf, trio } from '../support/groups';
import { codeOf, eventually, threeFriends } from '../support/setup';
import { until } from '../support/until';

describe('groups', () => {
  test('a new group reaches its members before anyone writes, also if it was made offline', async () => {
    const { ada, bo, cy } = await threeFriends();
    ada.setOnline(false);
    const groupId = await ada.startChat([bo, cy], 'Trip');
    await ada.restart();
    ada.setOnline(true);
    for (const device of [ada, bo, cy]) {
      await eventually(() => linesOf(device, groupId)).toEqual(['created']);
      await eventually(() => device.chat(groupId)).toMatchObject({
        title: 'Trip',
        memberIds: [ada.id, bo.id, cy.id],
        adminIds: [ada.id],
        lastActivityAt: expect.any(Number),
      });
    }
  });

  test('someone who joins late, or leaves and comes back, reads only what was sent while they were in', async () => {
    const { world, ada, bo, cy, groupId, change } = await trio();
    const dina = await addFriend(world, ada, 'Dina Moe');
    cy.setOnline(false);
    await ada.say(groupId, 'before the removal');
    unwrap(await change(ada, { type: 'remove', userId: cy.id }));
    await bo.say(groupId, 'while out');
    unwrap(await change(ada, { type: 'details', title: 'Secret trip' }));
    await cy.reconnect();
    const untilRemoval = ['created', 'hello', 'before the removal', 'removed'];
    expect(await linesOf(cy, groupId)).toEqual(untilRemoval);
    expect(cy.chat(groupId).title).toBe('Trip');
    expect(await codeOf(cy.session.chat.outbound.send(groupId, { kind: 'text', text: 'hi' }))).toBe('forbidden');

    unwrap(await change(ada, { type: 'add', userIds: [cy.id, dina.id] }));
    await bo.say(groupId, 'together again');
    await eventually(() => linesOf(cy, groupId)).toEqual([...untilRemoval, 'added', 'together again']);
    await eventually(() => linesOf(dina, groupId)).toEqual(['added', 'together again']);
    expect(await linesOf(bo, groupId)).toEqual([...untilRemoval, 'while out', 'renamed', 'added', 'together again']);
    for (const device of [bo, cy, dina])
      expect([device.chat(groupId).title, device.chat(groupId).memberIds.length]).toEqual(['Secret trip', 4]);
  });

  test('a device that first meets a group after its changes shows each once, among the messages', async () => {
    const { world, ada, bo, cy } = await threeFriends();
    const dina = await world.signUp('Dina Moe');
    bo.setOnline(false);
    const groupId = await ada.startChat([bo, cy]);
    await until(() => cy.chat(groupId)?.memberIds.length === 3);
    await cy.say(groupId, 'hello');
    unwrap(await ada.session.chat.groups.change(groupId, { type: 'add', userIds: [dina.id] }));
    unwrap(await ada.session.chat.groups.change(groupId, { type: 'remove', userId: cy.id }));
    await bo.reconnect();
    for (const device of [bo, cy])
      await eventually(() => linesOf(device, groupId)).toEqual(['created', 'hello', 'added', 'removed']);
    expect(dina.chat(groupId)).toMatchObject({ state: 'request', requestedBy: ada.id });
  });

  test('the title, description and picture reach the members and never the server', async () => {
    const { world, ada, bo, groupId, change } = await trio();
    const details = { title: 'Cabin weekend', description: 'Bring warm socks', picture: btoa('not quite a picture') };
    unwrap(await change(ada, { type: 'details', ...details }));
    const dina = await addFriend(world, ada, 'Dina Moe');
    unwrap(await change(ada, { type: 'add', userIds: [dina.id] }));
    for (const { session } of [ada, bo, dina])
      await eventually(() => session.chat.groups.store.profileOf(groupId)).toMatchObject(details);
    expect((await linesOf(bo, groupId)).slice(2)).toEqual(['renamed', 'described', 'pictured', 'added']);
    for (const secret of Object.values(details))
      expect(world.dataFiles().some((file) => file.includes(secret))).toBe(false);
    expect(await codeOf(change(ada, { type: 'details', title: 'x'.repeat(61) }))).toBe('invalid');
  });

  test('only admins change a group, and the next admin is told when the last one leaves', async () => {
    const { ada, bo, cy, groupId, change } = await trio();
    expect(await codeOf(change(bo, { type: 'remove', userId: cy.id }))).toBe('admins_only');
    expect(await codeOf(change(ada, { type: 'role', userId: ada.id, isAdmin: false }))).toBe('last_admin');
    unwrap(await change(ada, { type: 'remove', userId: ada.id }));
    await eventually(async () => (await bo.timeline(groupId)).at(-1)).toMatchObject({
      notice: 'succeeded',
      userIds: [bo.id],
    });
    unwrap(await change(bo, { type: 'role', userId: cy.id, isAdmin: true }));
    await eventually(() => linesOf(cy, groupId)).toEqual(['created', 'hello', 'left', 'succeeded', 'promoted']);
  });

  test('two admins who change a group at once both get their way', async () => {
    const { world, ada, bo, cy, groupId, change } = await trio();
    const dina = await addFriend(world, ada, 'Dina Moe');
    unwrap(await change(ada, { type: 'role', userId: bo.id, isAdmin: true }));
    await until(() => bo.chat(groupId).adminIds.length === 2);
    const changes = [change(ada, { type: 'add', userIds: [dina.id] }), change(bo, { type: 'remove', userId: cy.id })];
    (await Promise.all(changes)).forEach(unwrap);
    await eventually(() => dina.chat(groupId)?.memberIds).toEqual([ada.id, bo.id, dina.id]);
  });

  test('deleting an account signs its leaving, but not when the password is wrong', async () => {
    const { ada, bo, groupId } = await trio();
    expect(await codeOf(ada.client.deleteAccount('not the password'))).toBe('wrong_password');
    await bo.say(groupId, 'still three');
    await ada.message(groupId, 'still three');
    unwrap(await ada.client.deleteAccount(PASSWORD));
    await eventually(() => linesOf(bo, groupId)).toEqual(['created', 'hello', 'still three', 'left', 'succeeded']);
    expect(bo.chat(groupId).adminIds).toEqual([bo.id]);
  });

  test("a group goes on when its admin's account is deleted with nothing signed", async () => {
    const { world, ada, bo, cy, groupId } = await trio();
    await world.request('POST', '/account/deletion', { token: ada.accessToken, body: { password: PASSWORD } });
    await eventually(() => linesOf(bo, groupId)).toEqual(['created', 'hello', 'gone', 'took-over']);
    await eventually(() => linesOf(cy, groupId)).toEqual(['created', 'hello', 'gone', 'unconfirmed-admin']);
    await cy.say(groupId, 'just us');
    await bo.message(groupId, 'just us');
    const { groups } = cy.session.chat;
    unwrap(await groups.confirm(groupId, groups.store.table.get(groupId)));
    expect(cy.chat(groupId).adminIds).toEqual([bo.id]);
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
    expect(await codeOf(change(ada, { type: 'add', userIds: [ids[0]] }))).toBe('group_full');
    await ada.say(groupId, 'full house');
    await bo.message(groupId, 'full house');
    expect(bo.chat(groupId).memberIds).toHaveLength(256);
  });

  test('changes to a group leave no gaps in its receipts', async () => {
    const { ada, bo, groupId, change } = await trio();
    unwrap(await change(ada, { type: 'details', title: 'Renamed' }));
    await ada.say(groupId, 'again');
    const message = await ada.message(groupId, 'again');
    await eventually(() => statusOf(message, ada.chat(groupId).theirs)).toBe('delivered');
    await eventually(() => bo.chat(groupId).opened).toEqual([[1, message.seq]]);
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

describe('invitations to a group', () => {
  async function invited() {
    const group = await trio();
    const dina = await group.world.signUp('Dina Moe');
    const invite = async () => {
      unwrap(await group.change(group.ada, { type: 'add', userIds: [dina.id] }));
      await eventually(() => dina.chat(group.groupId)).toMatchObject({ state: 'request', title: 'Trip' });
      await until(() => dina.chat(group.groupId).memberIds.includes(dina.id));
    };
    await invite();
    return { ...group, dina, invite };
  }

  test('declining leaves the group, so an admin can invite again', async () => {
    const { ada, dina, groupId, invite } = await invited();
    unwrap(await dina.session.chat.requests.decline(groupId));
    expect([dina.chat(groupId).state, await dina.timeline(groupId)]).toEqual(['declined', []]);
    await until(() => !ada.chat(groupId).memberIds.includes(dina.id));
    await invite();
    unwrap(await dina.session.chat.requests.accept(groupId));
    await dina.say(groupId, 'on second thoughts');
    await ada.message(groupId, 'on second thoughts');
  });

  test('one that is withdrawn leaves Requests', async () => {
    const { ada, dina, groupId, change } = await invited();
    unwrap(await change(ada, { type: 'remove', userId: dina.id }));
    await eventually(() => dina.chat(groupId)).toMatchObject({ state: 'declined', lastActivityAt: null });
  });

  test.each([
    ['accept', 'invitation_withdrawn'],
    ['decline', undefined],
  ])('one that was withdrawn unnoticed goes away on %s', async (answer, code) => {
    const { world, dina, groupId } = await invited();
    await world.db.deleteFrom('members').where('userId', '=', dina.id).execute();
    expect(await codeOf(dina.session.chat.requests[answer](groupId))).toBe(code);
    expect(dina.chat(groupId).state).toBe('declined');
  });
});
