import { statusOf } from '@eme/client/features/chat/model';
import { revisionStatement } from '@eme/protocol/features/chat/group-revision';
import { describe, expect, test } from 'vitest';
import { Liar } from '../lying-server/liar';
import { loadSnapshot } from '../releases/snapshot';
import { unwrap } from '../support/device';
import { linesOf, plant } from '../support/groups';
import { codeOf, createWorld, eventually } from '../support/setup';
import { until } from '../support/until';
import { wrappedBy } from '../trust/support';

/**
 * Saved by release 0.1.0. Ada started "Summer cabin" with Bo and Cy, and invited Eve. While Cy and Eve were offline, she
 * renamed it "Winter cabin", added Dina, withdrew Eve's invitation and wrote a message.
 */
async function beforeUpgrade() {
  const world = await createWorld({ DATABASE_URL: '' });
  const [ada, bo, cy, dina, eve] = await loadSnapshot(world, 'tests/chat/group-of-0.1.0.json.gz');
  const groupId = ada.session.chat.chats.table.all().find(({ type }) => type === 'group').id;
  return { world, ada, bo, cy, dina, eve, groupId };
}

describe('a group that 0.1.0 stored', () => {
  test('is signed by the first member who updates, goes on with no new line, and its titles leave the server', async () => {
    const { world, ada, bo, dina, groupId } = await beforeUpgrade();
    const before = await linesOf(ada, groupId);
    for (const device of [bo, ada, dina, bo]) await device.reconnect();
    await bo.say(groupId, 'after the update');
    await dina.message(groupId, 'after the update');
    await eventually(() => linesOf(ada, groupId)).toEqual([...before, 'after the update']);
    expect(ada.chat(groupId)).toMatchObject({ title: 'Winter cabin', adminIds: [ada.id], memberIds: { length: 4 } });
    expect(statusOf(await ada.message(groupId, 'hello'), ada.chat(groupId).theirs)).toBe('read');
    expect(world.dataFiles().some((file) => file.includes('er cabin'))).toBe(false);

    unwrap(await ada.session.chat.groups.change(groupId, { type: 'remove', userId: dina.id }));
    await eventually(() => bo.chat(groupId).memberIds).toHaveLength(3);
  });

  test('keeps messages waiting for a member who has not updated, and repair delivers them afterwards', async () => {
    const { ada, cy, groupId } = await beforeUpgrade();
    await ada.reconnect();
    await ada.say(groupId, 'before Cy has updated');
    const message = await ada.message(groupId, 'before Cy has updated');
    const statusForCy = async () =>
      unwrap(await ada.session.chat.deliveries.listFor(groupId, message)).find(({ userId }) => userId === cy.id).status;
    expect(await statusForCy()).toBe('waiting');

    await cy.reconnect();
    await eventually(async () => (await cy.texts(groupId)).slice(-2)).toEqual([
      'waiting for cy',
      'before Cy has updated',
    ]);
    await eventually(() => cy.chat(groupId).title).toBe('Winter cabin');
    await eventually(statusForCy).toBe('delivered');
  });

  test('counts a member whom a device did not know only once its user confirms them', async () => {
    const { cy, dina, groupId } = await beforeUpgrade();
    for (const device of [dina, cy]) await device.reconnect();
    await eventually(() => linesOf(cy, groupId)).toContain('unconfirmed');
    expect(cy.chat(groupId).memberIds).not.toContain(dina.id);
    await cy.say(groupId, 'who is that?');
    expect(
      cy.traffic
        .filter((text) => text.startsWith('{"type":"message.send"'))
        .flatMap((text) => JSON.parse(text).data.wraps),
    ).not.toContainEqual(expect.objectContaining({ deviceId: dina.core.deviceId }));
    await dina.say(groupId, 'it is me');
    await until(() => cy.session.chat.repair.wanted.all().length === 1);

    const { groups } = cy.session.chat;
    unwrap(await groups.confirm(groupId, groups.store.table.get(groupId)));
    await cy.message(groupId, 'it is me');
    await cy.say(groupId, 'welcome');
    await dina.message(groupId, 'welcome');
  });

  test("does not give a member's place to an identity that the server has made up", async () => {
    const { world, ada, bo, cy, dina, groupId } = await beforeUpgrade();
    const liar = new Liar(world);
    const { key, entry } = liar.startOver(cy.id);
    const signer = { userId: cy.id, identity: key.identity, identityKey: key.identityKey };
    const members = [ada, bo, cy, dina].map(({ id }) => ({
      userId: id,
      identity: id === cy.id ? key.identity : null,
      isAdmin: id === ada.id,
    }));
    const json = JSON.stringify({ groupId, n: 1, previousHash: null, members, profileHash: null, links: [], signer });
    await plant(world, groupId, { json, signature: key.sign(revisionStatement(json)) });
    await ada.reconnect();
    await until(() => ada.session.chat.groups.store.table.get(groupId));

    await liar.list(key);
    await world.db.updateTable('devices').set({ retiredAt: 1 }).where('id', '=', cy.core.deviceId).execute();
    liar.intercept(ada);
    liar.show(ada, cy.id, (truth) => ({ ...truth, entries: [entry] }));
    await ada.core.deviceLists.refresh([cy.id]);
    expect(ada.core.deviceLists.identityOf(cy.id)).toBe(key.identity);
    await ada.say(groupId, 'plans');
    expect(wrappedBy(ada)).not.toContain(key.id);
    expect(await linesOf(ada, groupId)).toContain('unconfirmed');
  });

  test('shows a waiting message from someone whom a device did not know under a warning, and takes nothing else', async () => {
    const { ada, cy, dina, groupId } = await beforeUpgrade();
    const admits = ({ id: senderId }, name: string) =>
      cy.core.store.transact((tx) =>
        cy.session.chat.readers.admits(tx, cy.chat(groupId), { version: 1, class: name, senderId }),
      );
    const before = await linesOf(cy, groupId);
    expect([await admits(ada, 'message'), await admits(ada, 'reaction')]).toEqual([true, true]);
    expect([await admits(dina, 'message'), await admits(dina, 'reaction')]).toEqual([true, false]);
    expect(await linesOf(cy, groupId)).toEqual([...before, 'unconfirmed-sender']);
  });

  test('is no longer a request for someone whose invitation was withdrawn', async () => {
    const { ada, eve, groupId } = await beforeUpgrade();
    for (const device of [ada, eve]) await device.reconnect();
    expect(await codeOf(eve.session.chat.requests.accept(groupId))).toBe('invitation_withdrawn');
    expect(eve.chat(groupId).state).toBe('declined');
  });
});
