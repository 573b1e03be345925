import { randomBytes } from 'node:crypto';
import { fromBase64, pack } from '@eme/protocol/core/bytes';
import { consentStatement, entryHashOf, entryStatement } from '@eme/protocol/core/device-list/entry';
import { extendListEndpoint } from '@eme/protocol/core/devices';
import { digestTextOf } from '@eme/protocol/core/envelope/digest';
import { deliverySchema } from '@eme/protocol/core/envelope/format';
import { openEnvelope } from '@eme/protocol/core/envelope/open';
import { randomId } from '@eme/protocol/core/ids';
import { DAY } from '@eme/protocol/core/time';
import { revisionStatement } from '@eme/protocol/features/chat/group-revision';
import { readInvitationLink } from '@eme/protocol/features/invitations/link';
import { headOf } from '@eme/server/features/chat/group-revisions';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { HeldKey } from '../lying-server/held-key';
import { Liar } from '../lying-server/liar';
import { unwrap } from '../support/device';
import { asRecoveryKey, sealAs } from '../support/forgery';
import { plant, trio } from '../support/groups';
import { codeOf, eventually, twoFriends } from '../support/setup';
import { until } from '../support/until';
import type { World } from '../support/world';
import { linesOf } from './support';

async function withRemovedLaptop() {
  const friends = await twoFriends();
  const laptop = await friends.world.approvedDevice(friends.ada);
  const [key, before] = [HeldKey.takeFrom(laptop), laptop.core.deviceLists.own];
  await laptop.kill();
  unwrap(await friends.ada.session.trust.devices.remove(key.id));
  /** The removed laptop adds a phrase on the old head, and that phrase signs after both entries. */
  function branch(change) {
    const phrase = HeldKey.make(key.userId);
    const recoveryKey = asRecoveryKey(phrase.dayKey);
    const consent = phrase.sign(consentStatement(key.userId, before.identity, recoveryKey));
    const add = key.entry(before, { type: 'add', identityKey: phrase.identityKey, recoveryKey }, { consent });
    const previous = [entryHashOf(add), ...before.heads];
    const next = { userId: key.userId, n: add.n + 1, previous, change, signer: phrase.identityKey };
    return [add, { ...next, signature: phrase.sign(entryStatement(next)) }];
  }
  return { ...friends, key, branch };
}

test('a removed device cannot remove the device that removed it', async () => {
  const { world, ada, bo, branch } = await withRemovedLaptop();
  const [userId, deviceId] = [ada.id, ada.core.deviceId];
  const entries = branch({ type: 'remove', deviceId, keptDigests: [] });
  await expect(bo.core.api.call(extendListEndpoint, { userId, entries, wereLost: true })).rejects.toThrow();
  const row = await world.db.selectFrom('devices').selectAll().where('id', '=', deviceId).executeTakeFirst();
  expect(row.retiredAt).toBeNull();
});

test('a removed device cannot write the settings', async () => {
  const { world, ada, key, branch } = await withRemovedLaptop();
  const revision = Date.now() + 1000;
  const place = { class: 'settings', scope: 'settings', id: randomId(randomBytes), revision };
  const { wraps, skips, ...body } = await sealAs(
    world,
    key.dayKey,
    [ada],
    { ...place, senderId: ada.id, heads: key.heads },
    {},
  );
  const entries = branch({ type: 'remove', deviceId: key.id, keptDigests: [digestTextOf(body)] });
  await ada.core.deviceLists.adoptOwn(entries);
  const update = { ownerId: ada.id, slot: 'settings', revision, delivery: { ...body, wrap: wraps[0] } };
  await ada.core.states.prepareToOpen([update]);
  expect(await ada.core.states.open(update, z.unknown())).toMatchObject({ ok: false, reason: 'removed_device' });
});

test('a server that shows a device another identity of its own account cannot write in its name', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  await ada.say(chatId, 'hello');
  const liar = new Liar(world);
  const { key, entry } = liar.startOver(ada.id);
  liar.intercept(ada);
  liar.show(ada, ada.id, (truth) => ({ ...truth, entries: [entry] }));
  const place = { class: 'message', scope: chatId, addressed: bo.core.deviceLists.own.identity };
  await liar.forgeEntry(key, ada, place, { kind: 'text', text: 'forged while it is shown' });
  await eventually(() => ada.core.deviceLists.own.identity).toBe(key.identity);
  liar.show(ada, ada.id);
  await ada.core.deviceLists.refresh([ada.id]);
  await liar.forgeEntry(key, ada, place, { kind: 'text', text: 'forged afterwards' });
  await bo.say(chatId, 'true');
  await ada.message(chatId, 'true');
  expect((await linesOf(ada, chatId)).join()).not.toContain('forged ');
});

/** Ada removes her stolen laptop, and the server shows `viewer` a list on which the laptop removes her phone instead. */
async function withHiddenRemoval() {
  const friends = await twoFriends();
  const { world, ada } = friends;
  const laptop = await world.approvedDevice(ada);
  const [key, before] = [HeldKey.takeFrom(laptop), laptop.core.deviceLists.own];
  await laptop.kill();
  const liar = new Liar(world);
  async function show(viewer, ...more) {
    liar.show(viewer, ada.id, () => ({
      devices: [{ ...key.dayKey.signed, status: 'listed' }],
      entries: [...Object.values(before.entries), ...more],
    }));
    await viewer.core.deviceLists.refresh([ada.id]);
  }
  const revenge = key.entry(before, { type: 'remove', deviceId: ada.core.deviceId, keptDigests: [] });
  return {
    ...friends,
    liar,
    key,
    show,
    revenge,
    remove: async () => unwrap(await ada.session.trust.devices.remove(key.id)),
  };
}

test('a removal that has been mentioned is not undone by removing the device that mentioned it', async () => {
  const { ada, bo, chatId, liar, key, show, revenge, remove } = await withHiddenRemoval();
  liar.intercept(bo);
  await show(bo);
  await remove();
  await ada.say(chatId, 'my laptop was stolen');
  await bo.message(chatId, 'my laptop was stolen');
  await show(bo, revenge);
  const { identities, store } = bo.core;
  expect([identities.isTrusted(ada.id, key.id), identities.hasChanged(ada.id)]).toEqual([false, true]);
  await store.transact((tx) => identities.accept(tx, ada.id, ada.core.deviceLists.own.identity, { isVerified: false }));
  expect(identities.hasChanged(ada.id)).toBe(false);
});

test('a removal that is mentioned while the server shows another identity still counts when it shows the true one again', async () => {
  const { ada, bo, chatId, liar, key, show, remove } = await withHiddenRemoval();
  liar.intercept(bo);
  await show(bo);
  const { identities, deviceLists } = bo.core;
  const identity = deviceLists.identityOf(ada.id);
  const { entry } = liar.startOver(ada.id);
  liar.show(bo, ada.id, (truth) => ({ ...truth, entries: [entry] }));
  await deviceLists.refresh([ada.id]);
  await remove();
  await ada.say(chatId, 'my laptop was stolen');
  await bo.message(chatId, 'my laptop was stolen');
  await show(bo);
  expect(identities.isTrusted(ada.id, key.id, identity)).toBe(false);
  await bo.acceptChange(ada);
  expect(identities.isTrusted(ada.id, key.id)).toBe(false);
});

test('a new device cannot be shown a list from before a removal that its owner has seen', async () => {
  const { world, ada, bo, liar, key, show, remove } = await withHiddenRemoval();
  await remove();
  await bo.core.deviceLists.refresh([ada.id]);
  const tablet = await world.anotherDevice(bo);
  liar.intercept(tablet);
  await show(tablet);
  await world.admit(bo, tablet);
  expect(tablet.core.identities.isTrusted(ada.id, key.id)).toBe(false);
  liar.show(tablet, ada.id);
  await tablet.core.deviceLists.ensure([ada.id]);
  expect(tablet.core.identities.isTrusted(ada.id, ada.core.deviceId)).toBe(true);
});

test('the first phrase, when a stolen device made it, is announced and can go with that device for 72 hours', async () => {
  const { world, ada } = await twoFriends();
  const stolen = await world.approvedDevice(ada);
  const { devices, recovery } = ada.session.trust;
  await devices.markSeen();
  await stolen.makePhrase();
  await stolen.makePhrase();
  unwrap(await devices.refresh());
  expect(devices.concern).toBe('newPhrase');
  unwrap(await devices.remove(stolen.core.deviceId, ...devices.addedBy(stolen.core.deviceId)));
  expect(recovery.hasPhrase).toBe(false);

  const tablet = await world.approvedDevice(ada);
  await tablet.makePhrase();
  expect(await codeOf(tablet.session.trust.recovery.undo())).toBe('phrase_protected');
  world.advance(3 * DAY + 1);
  expect(await codeOf(recovery.undo())).toBe('phrase_protected');
});

/** The account's sealed state as the server would hand it to its recovery phrase. */
const sealedToPhrase = (world: World, phraseId: string, slot: string) =>
  world.db
    .selectFrom('states')
    .innerJoin('stateWraps', (join) =>
      join.onRef('states.ownerId', '=', 'stateWraps.ownerId').onRef('states.slot', '=', 'stateWraps.slot'),
    )
    .select(['body', 'wrap'])
    .where('deviceId', '=', phraseId)
    .where('states.slot', '=', slot)
    .executeTakeFirstOrThrow();

test('a recovered device that came and went while another was away opens nothing that the other seals afterwards', async () => {
  const { world, ada, chatId } = await twoFriends();
  const words = await ada.makePhrase();
  const phraseId = ada.core.deviceLists.recoveryDeviceId;
  ada.setOnline(false);
  const recovered = await world.recoveredDevice(ada, words);
  const [, secrets] = [...recovered.disk.secrets].find(([name]) => name.startsWith('device-keys'));
  const borrowed = Object.values<string>(JSON.parse(secrets).recoveryPairKeys);
  unwrap(await recovered.client.signOut({ erase: true }));

  await ada.reconnect();
  unwrap(await ada.session.chat.list.mute(chatId));
  await ada.core.settings.flush();
  const delivery = deliverySchema.parse(await sealedToPhrase(world, phraseId, 'settings'));
  expect([delivery.header.senderKey.identityKey, borrowed.length > 0]).toEqual([ada.core.keys.identityKey, true]);
  expect(borrowed.some((key) => openEnvelope(delivery, delivery.wrap as never, fromBase64(key) as never))).toBe(false);
});

test("a removed device's archive is not taken for the one from before starting over", async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const words = await ada.makePhrase();
  const phraseId = ada.core.deviceLists.recoveryDeviceId;
  const stolen = await world.approvedDevice(ada);
  ada.setOnline(false);
  await bo.say(chatId, 'first');
  await stolen.message(chatId, 'first');
  await stolen.backUp();
  const [thiefs, before] = [await sealedToPhrase(world, phraseId, 'archive'), stolen.core.deviceLists.own];
  const stolenId = stolen.core.deviceId;
  await stolen.kill();
  await ada.reconnect();
  await ada.say(chatId, 'second');
  await ada.backUp();
  const capsules = await world.db.selectFrom('capsules').selectAll().execute();
  unwrap(await ada.session.trust.devices.remove(stolenId));
  await ada.backUp();
  await ada.kill();

  const fresh = await world.anotherDevice(ada);
  unwrap(await fresh.session.trust.startOver.begin(fresh.credentials.password, []));
  world.advance(3 * DAY + 1000);
  await world.runJobs();
  await fresh.reconnect();
  await fresh.admitted();
  const { contents: truth } = await world.db.selectFrom('keptArchives').select('contents').executeTakeFirst();
  const shortened = { entries: Object.values(before.entries), deliveries: { [phraseId]: thiefs } };
  const open = async (contents) => {
    await world.db.updateTable('keptArchives').set({ contents }).execute();
    return codeOf(fresh.session.archive.kept.open(words.join(' ')));
  };
  await world.db
    .insertInto('capsules')
    .values(capsules)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  expect([await open(pack(shortened)), await open(truth)]).toEqual(['file_damaged', undefined]);
});

test('a withdrawn link that a removed device brings back lets nobody in without the admin', async () => {
  const { world, ada, bo, groupId, change } = await trio();
  const { links, admissions } = ada.session.invitations;
  unwrap(await links.makeGroupLink(groupId));
  unwrap(await links.setAsksFirst(groupId, false));
  unwrap(await change(ada, { type: 'role', userId: bo.id, isAdmin: true }));
  await until(() => bo.chat(groupId).adminIds.length === 2);
  const [url, opened] = [links.groupUrl(groupId), (await headOf(world.db, groupId)).revision.links];
  const [stolen, spy] = [await world.approvedDevice(ada), await world.signUp('Spy')];
  const key = HeldKey.takeFrom(stolen);
  await stolen.kill();
  unwrap(await ada.session.trust.devices.remove(key.id));
  unwrap(await bo.session.invitations.links.withdrawGroupLink(groupId, opened[0].id));
  await until(() => !links.groupUrl(groupId));

  const { revision, hash } = await headOf(world.db, groupId);
  const signer = { userId: ada.id, identity: ada.core.deviceLists.own.identity, identityKey: key.identityKey };
  const json = JSON.stringify({ ...revision, n: revision.n + 1, previousHash: hash, links: opened, signer });
  await plant(world, groupId, { json, signature: key.sign(revisionStatement(json)) });
  await until(() => ada.session.chat.groups.store.table.get(groupId).revision.n > revision.n);
  unwrap(await spy.session.invitations.joining.follow(readInvitationLink(url) as never));
  const isIn = () => ada.chat(groupId).memberIds.includes(spy.id);
  await until(() => isIn() || admissions.waitingIn(groupId).length > 0);
  expect(isIn()).toBe(false);
});
