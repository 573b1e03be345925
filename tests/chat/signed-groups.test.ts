import { pairIdOf } from '@eme/protocol/core/ids';
import { membershipChangedEvent } from '@eme/protocol/features/chat/conversations';
import { revisionStatement } from '@eme/protocol/features/chat/group-revision';
import { messageNewEvent } from '@eme/protocol/features/chat/messages';
import { typingEvent } from '@eme/protocol/features/chat/typing';
import { transact } from '@eme/server/core/database/database';
import { appendEvent, createLog } from '@eme/server/core/logs/append';
import { appendEnvelope } from '@eme/server/core/logs/append-envelope';
import { headOf } from '@eme/server/features/chat/group-revisions';
import { describe, expect, test } from 'vitest';
import { restoreFrom, takeBackup } from '../hosting/support';
import { unwrap, type Device } from '../support/device';
import { addFriend, linesOf, plant, trio } from '../support/groups';
import { codeOf, eventually, threeFriends } from '../support/setup';
import { until } from '../support/until';
import { withReplyChanged } from '../support/wire';
import type { World } from '../support/world';

const memberOf = (device: Device, isAdmin = false) => ({
  userId: device.id,
  identity: device.core.deviceLists.identityOf(device.id),
  isAdmin,
});

/** Signs with a device's key, in its owner's name unless `as` names another's. */
function signedBy(device: Device, revision: object, as = device) {
  const { userId, identity } = memberOf(as);
  const json = JSON.stringify({ ...revision, signer: { userId, identity, identityKey: device.core.keys.identityKey } });
  return { json, signature: device.core.keys.sign(revisionStatement(json)) };
}

async function withMember(world: World, groupId: string, added: Device) {
  const { revision, hash } = await headOf(world.db, groupId);
  const members = [...revision.members, memberOf(added)];
  return { ...revision, seed: undefined, n: revision.n + 1, previousHash: hash, members };
}

/** The devices that have been given a key to any chat entry that this one sent. */
const wrappedFor = ({ traffic }: Device) =>
  traffic
    .filter((text) => text.startsWith('{"type":"message.send"'))
    .flatMap((text) => JSON.parse(text).data.wraps.map(({ deviceId }) => deviceId));

async function expectNothingFor(spy: Device, sender: Device, chatId: string) {
  const id = await sender.queue(chatId, 'plans');
  await until(() => sender.core.outbox.items.get(id)?.state !== 'sending');
  expect(wrappedFor(sender)).not.toContain(spy.core.deviceId);
  expect(sender.chat(chatId).memberIds).not.toContain(spy.id);
}

const addRow = (world: World, conversationId: string, { id: userId }: Device) =>
  world.db
    .insertInto('members')
    .values({ conversationId, userId, role: 'member', state: 'active', joinedAt: 0 })
    .execute();

describe("only an admin's signature adds someone to a group", () => {
  test("a row in the server's table does not", async () => {
    const { world, ada, groupId } = await trio();
    const spy = await world.signUp('Spy');
    await addRow(world, groupId, spy);
    await expectNothingFor(spy, ada, groupId);
  });

  test('nor does it add a third person to a direct chat', async () => {
    const { world, ada, cy, chatId } = await threeFriends();
    await ada.say(chatId, 'first');
    await addRow(world, chatId, cy);
    await expectNothingFor(cy, ada, chatId);
  });

  test.each(['a member', 'a stranger in the name of the admin'])('a revision by %s does not', async (who) => {
    const { world, ada, bo, cy, groupId } = await trio();
    const spy = await world.signUp('Spy');
    const [signer, as] = who === 'a member' ? [cy, cy] : [spy, ada];
    const revision = signedBy(signer, await withMember(world, groupId, spy), as);
    const offered = await world.request('POST', `/groups/${groupId}/revisions`, {
      token: cy.accessToken,
      body: { revision },
    });
    expect(offered.body.code).toBe(who === 'a member' ? 'admins_only' : 'bad_signature');

    await plant(world, groupId, revision);
    await bo.reconnect();
    await expectNothingFor(spy, bo, groupId);
    expect(await linesOf(bo, groupId)).toEqual(['created', 'hello']);
  });

  test("a revision by an admin's removed device adds nobody, and a line says so that the server cannot erase", async () => {
    const { world, ada, bo, groupId } = await trio();
    const [stolen, spy] = [await world.approvedDevice(ada), await world.signUp('Spy')];
    const revision = signedBy(stolen, await withMember(world, groupId, spy));
    stolen.setOnline(false);
    unwrap(await ada.session.trust.devices.remove(stolen.core.deviceId));
    await plant(world, groupId, revision);
    await eventually(() => linesOf(bo, groupId)).toContain('unconfirmed');
    await expectNothingFor(spy, bo, groupId);

    for (const state of ['request', 'declined', 'active'] as const)
      await transact(world.db, (work) =>
        appendEvent(world.server.context, work, bo.id, membershipChangedEvent, {
          conversationId: groupId,
          state,
          requestedBy: spy.id,
        }),
      );
    await bo.reconnect();
    expect((await linesOf(bo, groupId)).slice(-2)).toEqual(['unconfirmed', 'plans']);

    const { groups } = ada.session.chat;
    expect(await codeOf(groups.change(groupId, { type: 'details', title: 'New' }))).toBe('members_unconfirmed');
    unwrap(await groups.change(groupId, { type: 'drop-unconfirmed' }));
    await eventually(() => bo.session.chat.groups.store.table.get(groupId).unconfirmedIds).toEqual([]);
  });

  test.each(['a removed device', 'a key in the name of an admin who has started over'])(
    'an accomplice whom %s puts first in line takes over only once the user confirms it',
    async (by) => {
      const { world, ada, bo, cy, groupId } = await trio();
      const spy = await world.signUp('Spy');
      const stolen = by === 'a removed device' ? await world.approvedDevice(ada) : undefined;
      const after = async (members) => ({ ...(await withMember(world, groupId, spy)), members });
      const coup = signedBy(stolen ?? spy, await after([cy, bo, ada].map((each) => memberOf(each))), ada);
      for (const device of [stolen, bo, cy]) device?.setOnline(false);
      if (stolen) unwrap(await ada.session.trust.devices.remove(stolen.core.deviceId));
      await ada.kill();
      if (!stolen) await world.startedOverDevice(ada);
      await plant(world, groupId, coup);
      const taken = [memberOf(cy, true), ...JSON.parse(coup.json).members.slice(1)];
      await plant(world, groupId, signedBy(cy, await after(taken)));
      await plant(world, groupId, signedBy(cy, await withMember(world, groupId, spy)));
      await bo.reconnect();
      const { groups } = bo.session.chat;
      await until(() => groups.store.table.get(groupId).revision.n === 4);
      await expectNothingFor(spy, bo, groupId);
      expect(bo.chat(groupId).adminIds).toEqual([]);
      expect(await linesOf(bo, groupId)).toContain('unconfirmed-admin');

      unwrap(await groups.confirm(groupId, groups.store.table.get(groupId)));
      expect(bo.chat(groupId).adminIds).toEqual([cy.id]);
    },
  );

  test('after a device is removed, its owner signs the head again for the members who had not seen it', async () => {
    const { world, ada, bo, groupId, change } = await trio();
    const [tablet, dina] = [await world.approvedDevice(ada), await addFriend(world, ada, 'Dina Moe')];
    bo.setOnline(false);
    await until(() => tablet.chat(groupId)?.adminIds.length === 1);
    unwrap(await change(tablet, { type: 'add', userIds: [dina.id] }));
    await until(() => ada.chat(groupId).memberIds.includes(dina.id));
    tablet.setOnline(false);
    unwrap(await ada.session.trust.devices.remove(tablet.core.deviceId));
    await eventually(async () => (await headOf(world.db, groupId)).revision.n).toBe(3);
    await bo.reconnect();
    expect(bo.chat(groupId).memberIds).toContain(dina.id);
  });

  test("a new device takes the group from its account's other devices, not from the server", async () => {
    const { world, ada, bo, cy, groupId } = await trio();
    const spy = await world.signUp('Spy');
    await bo.drained();
    await bo.reconnect();
    const members = [...[ada, bo, cy].map((each) => memberOf(each)), memberOf(spy, true)];
    const fake = { groupId, n: 2, previousHash: 'f'.repeat(64), members, profileHash: null, links: [] };
    await world.db.deleteFrom('groupRevisions').execute();
    await plant(world, groupId, signedBy(spy, fake));
    const laptop = await world.approvedDevice(bo);
    await laptop.reconnect();
    await until(() => laptop.session.chat.groups.store.table.get(groupId));
    expect(laptop.chat(groupId).memberIds).not.toContain(spy.id);
  });
});

describe('a group and a server that hides things', () => {
  test('a member who has seen a hidden revision gives it away, and nothing is sealed until it is shown', async () => {
    const { ada, bo, cy, groupId, change } = await trio();
    const hide = (entry) =>
      entry.type === 'group.revised' ? { ...entry, type: 'group.member-gone', data: { userId: bo.id } } : entry;
    bo.faults.incoming = (frame) => [hide(frame)];
    bo.faults.http = async (path, _init, pass) => {
      const reply = await pass();
      if (path !== '/groups/lookup' && path !== '/logs/read') return reply;
      return withReplyChanged(reply, ({ items, logs }) => ({
        items: items?.map((item) => ({ ...item, revisions: item.revisions.slice(0, 1) })),
        logs: logs?.map((log) => ({ ...log, entries: log.entries.map(hide) })),
      }));
    };
    unwrap(await change(ada, { type: 'remove', userId: cy.id }));
    await ada.say(groupId, 'Cy is out');
    await eventually(() => linesOf(bo, groupId)).toEqual(['created', 'hello', 'withheld', 'Cy is out']);
    const id = await bo.queue(groupId, 'finally');
    await eventually(() => bo.core.outbox.items.get(id)).toMatchObject({ state: 'waiting', reason: 'group_withheld' });

    Object.assign(bo.faults, { incoming: undefined, http: undefined });
    await bo.reconnect();
    await ada.message(groupId, 'finally');
    expect(wrappedFor(bo)).not.toContain(cy.core.deviceId);
  });

  test('a removed member is not heard again, even while the server holds a later revision back from the log', async () => {
    const { world, ada, bo, cy, groupId, change } = await trio();
    const { userIds, identities, addressed } = await cy.session.chat.readers.of(groupId);
    unwrap(await change(ada, { type: 'remove', userId: cy.id }));
    await until(() => bo.chat(groupId).memberIds.length === 2);
    const header = { class: 'message', scope: groupId, id: cy.session.chat.chats.newId(), addressed };
    const content = { kind: 'text', text: 'still here' };
    const { envelope } = await cy.core.sealer.seal({ header, content, userIds, identities });

    bo.setOnline(false);
    unwrap(await change(ada, { type: 'details', title: 'Renamed' }));
    await transact(world.db, (work) => appendEnvelope(world.server.context, work, groupId, messageNewEvent, envelope));
    // The revision's entry goes missing, and the next one makes the device fetch both ahead of the log.
    await world.db.deleteFrom('entries').where('type', '=', 'group.revised').execute();
    unwrap(await change(ada, { type: 'role', userId: bo.id, isAdmin: true }));
    await bo.reconnect();
    await until(() => bo.chat(groupId).adminIds.includes(bo.id));
    expect(await bo.texts(groupId)).toEqual(['hello']);
  });

  test("a direct chat's id is never taken for a group's", async () => {
    const { world, ada, bo } = await threeFriends();
    const [dina, spy] = [await world.signUp('Dina Moe'), await world.signUp('Spy')];
    await bo.session.relations.setStance(dina.id, 'open');
    for (const other of [dina, ada]) {
      const groupId = pairIdOf(bo.id, other === ada ? spy.id : other.id);
      await transact(world.db, async (work) => {
        await createLog(work, groupId);
        await work.db.insertInto('conversations').values({ id: groupId, type: 'group', createdAt: 0 }).execute();
      });
      const members = [memberOf(ada, true), memberOf(bo)];
      await plant(
        world,
        groupId,
        signedBy(ada, { groupId, n: 2, previousHash: 'f'.repeat(64), members, profileHash: null, links: [] }),
      );
    }
    await bo.reconnect();
    expect(bo.chat(bo.chatIdWith(dina))).toBeUndefined();
    // Bo could not know this one, until he starts that chat.
    expect(bo.chat(await bo.startChat([spy]))).toMatchObject({ type: 'direct', memberIds: [bo.id, spy.id] });
  });
});

describe('a group after a restore of the server', () => {
  async function restore(world: World, backup: string) {
    for (const device of world.devices) device.setOnline(false);
    await restoreFrom(world, backup);
  }

  test('any member puts back the revisions, and a whole group, that the server has lost', async () => {
    const { world, ada, bo, cy, groupId, change } = await trio();
    const dina = await addFriend(world, ada, 'Dina Moe');
    const backup = await takeBackup(world);
    unwrap(await change(ada, { type: 'remove', userId: cy.id }));
    unwrap(await change(ada, { type: 'add', userIds: [dina.id] }));
    const newId = await ada.startChat([bo, dina], 'New');
    for (const device of [bo, dina])
      await until(() => [groupId, newId].every((id) => device.chat(id)?.memberIds.includes(dina.id)));

    await restore(world, backup);
    for (const device of [bo, dina, cy]) await device.reconnect();
    for (const id of [groupId, newId]) {
      await bo.say(id, 'still here');
      await dina.message(id, 'still here');
    }
    expect(wrappedFor(bo)).not.toContain(cy.core.deviceId);
  });

  test('on a fork only those on both branches count, and an admin settles it', async () => {
    const { world, ada, bo, cy, groupId, change } = await trio();
    unwrap(await change(ada, { type: 'role', userId: bo.id, isAdmin: true }));
    await until(() => bo.chat(groupId).adminIds.length === 2);
    const backup = await takeBackup(world);
    for (const device of [bo, cy]) device.setOnline(false);
    unwrap(await change(ada, { type: 'remove', userId: cy.id }));

    await restore(world, backup);
    await bo.reconnect();
    unwrap(await change(bo, { type: 'details', title: 'Forked' }));
    await ada.reconnect();
    await eventually(() => bo.chat(groupId).memberIds).toEqual([ada.id, bo.id]);
    expect(await linesOf(ada, groupId)).toContain('forked');
    ada.traffic.length = 0;
    await ada.say(groupId, 'settled');
    await bo.message(groupId, 'settled');
    expect(wrappedFor(ada)).not.toContain(cy.core.deviceId);
    await eventually(() => ada.chat(groupId).title).toBe('Forked');
  });

  test('a lost message goes again only to those whom it was written for', async () => {
    const { world, ada, bo, groupId, change } = await trio();
    const dina = await addFriend(world, ada, 'Dina Moe');
    const backup = await takeBackup(world);
    bo.setOnline(false);
    await ada.say(groupId, 'about Dina');
    unwrap(await change(ada, { type: 'add', userIds: [dina.id] }));
    await restore(world, backup);
    await ada.reconnect();
    await ada.drained();
    await Promise.all([bo.reconnect(), dina.reconnect()]);
    await bo.message(groupId, 'about Dina');
    expect(wrappedFor(ada)).not.toContain(dina.core.deviceId);
  });
});

describe('someone who starts over', () => {
  test('has no role and gets nothing in a group until an admin lets them back in', async () => {
    const { world, ada, bo, cy, groupId, change } = await trio();
    unwrap(await change(ada, { type: 'role', userId: cy.id, isAdmin: true }));
    await cy.kill();
    const newCy = await world.startedOverDevice(cy);
    await eventually(() => linesOf(bo, groupId)).toContain('started-over');
    await bo.say(groupId, 'while Cy is out');
    expect(wrappedFor(bo)).not.toContain(newCy.core.deviceId);
    await until(() => newCy.session.chat.groups.store.table.get(groupId));
    expect(await codeOf(change(newCy, { type: 'add', userIds: [cy.id] }))).toBe('admins_only');

    await until(() => !ada.chat(groupId).memberIds.includes(cy.id));
    expect(await codeOf(change(ada, { type: 'add', userIds: [cy.id] }))).toBe('identity_changed');
    unwrap(await ada.session.chat.groups.letBackIn(groupId, cy.id));
    await bo.say(groupId, 'welcome back');
    await newCy.message(groupId, 'welcome back');
    await newCy.say(groupId, 'thanks');
    await eventually(async () => (await linesOf(bo, groupId)).slice(-3)).toEqual([
      'let-back-in',
      'welcome back',
      'thanks',
    ]);
    expect(await newCy.texts(groupId)).toEqual(['welcome back', 'thanks']);
    expect(newCy.chat(groupId)).toMatchObject({ title: 'Trip', adminIds: [ada.id] });
  });

  test.each(['online', 'away'])('is shown nothing of what is written while they wait, %s', async (how) => {
    const { world, ada, bo, cy, groupId } = await trio();
    await cy.kill();
    const newCy = await world.startedOverDevice(cy);
    await until(() => newCy.session.chat.groups.store.table.get(groupId));
    if (how === 'away') newCy.setOnline(false);
    await bo.say(groupId, 'while Cy is out');
    bo.session.chat.typing.announce(groupId);
    await eventually(() => ada.session.chat.typing.typists.getState()[groupId]).toEqual([bo.id]);
    if (how === 'online') {
      await until(() => newCy.traffic.some((text) => text.includes(`"${typingEvent.type}"`)));
      await newCy.core.logs.catchUp([groupId]);
      expect.soft(newCy.session.chat.typing.typists.getState()).toEqual({});
    }

    await ada.say(groupId, 'nor this');
    const noticesWhileWaiting = newCy.core.notices.table.all();
    unwrap(await ada.session.chat.groups.letBackIn(groupId, cy.id));
    await ada.say(groupId, 'welcome back');
    newCy.setOnline(true);
    await newCy.message(groupId, 'welcome back');
    const items = await newCy.core.store.transact((tx) =>
      newCy.session.chat.chats.timelines.range(tx, groupId, -50, 50),
    );
    expect.soft(items.filter(({ item }) => item.type === 'set-aside')).toEqual([]);
    expect.soft(noticesWhileWaiting.filter(({ thread }) => thread === groupId)).toEqual([]);
    await eventually(() => newCy.core.notices.table.get(groupId)?.lines).toMatchObject([{ text: 'welcome back' }]);
  });

  test.each(['made', 'added to'])(
    'unseen gets nothing in a group that they are then %s, and a line says so',
    async (how) => {
      const { world, ada, bo, cy, groupId: tripId, change } = await trio();
      const dina = await addFriend(world, ada, 'Dina Moe');
      await ada.say(await ada.startChat([dina]), 'hi');
      await dina.kill();
      const newDina = await world.startedOverDevice(dina);
      const groupId = how === 'made' ? await ada.startChat([bo, cy, dina], 'New') : tripId;
      if (how !== 'made') unwrap(await change(ada, { type: 'add', userIds: [dina.id] }));
      await expectNothingFor(newDina, ada, groupId);
      await bo.message(groupId, 'plans');
      await expectNothingFor(newDina, bo, groupId);
      expect((await linesOf(ada, groupId)).filter((line) => line === 'started-over')).toHaveLength(1);

      unwrap(await ada.session.chat.groups.letBackIn(groupId, dina.id));
      await ada.say(groupId, 'welcome');
      await newDina.message(groupId, 'welcome');
    },
  );

  test('has their earlier message shown, marked, to a member who was away', async () => {
    const { world, ada, bo, cy, groupId } = await trio();
    await bo.say(groupId, 'when?');
    bo.setOnline(false);
    await cy.say(groupId, 'meet at 7');
    await cy.kill();
    const newCy = await world.startedOverDevice(cy);
    await ada.core.deviceLists.refresh([newCy.id]);
    unwrap(await ada.session.chat.groups.letBackIn(groupId, newCy.id));
    await bo.reconnect();
    expect(await bo.message(groupId, 'meet at 7')).toMatchObject({ fromUnlistedDevice: true });
  });

  test('gets nothing from the direct chat by being let back into a group', async () => {
    const { world, ada, cy, groupId } = await trio();
    await cy.kill();
    const newCy = await world.startedOverDevice(cy);
    await until(() => ada.core.identities.hasChanged(cy.id));
    const chatId = await ada.startChat([cy]);
    const id = await ada.queue(chatId, 'held');
    await until(() => ada.core.outbox.items.get(id)?.reason === 'identity_changed');
    unwrap(await ada.session.chat.groups.letBackIn(groupId, cy.id));
    await ada.queue(groupId, 'welcome back');
    await newCy.message(groupId, 'welcome back');
    expect(ada.core.identities.hasChanged(cy.id)).toBe(true);
    expect(ada.core.outbox.items.get(id).reason).toBe('identity_changed');

    await ada.acceptChange(newCy);
    await newCy.message(chatId, 'held');
  });

  test('as the only admin is followed by the longest-standing member, and a line says why', async () => {
    const { world, ada, bo, cy, groupId } = await trio();
    await ada.kill();
    await world.startedOverDevice(ada);
    for (const device of [bo, cy]) {
      await eventually(async () => (await linesOf(device, groupId)).slice(-2)).toEqual(['started-over', 'took-over']);
      expect(device.chat(groupId).adminIds).toEqual([bo.id]);
    }
  });
});
