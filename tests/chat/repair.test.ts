import { statusOf } from '@eme/client/features/chat/model';
import { lookUpDevicesEndpoint } from '@eme/protocol/core/devices';
import { DAY } from '@eme/protocol/core/time';
import { EARLIER_ENTRIES_PER_REPLY } from '@eme/protocol/features/chat/repair';
import { describe, expect, test } from 'vitest';
import { unwrap, type Device } from '../support/device';
import { addFriend, linesOf, trio } from '../support/groups';
import { eventually, twoFriends } from '../support/setup';
import { until } from '../support/until';

const statusOn = async (sender: Device, chatId: string, text: string) =>
  statusOf(await sender.message(chatId, text), sender.chat(chatId).theirs);

const gapsOn = async (device: Device, chatId: string) =>
  (await device.timeline(chatId)).filter(({ type }) => type === 'set-aside');

/** The device is given a skip in place of its key to each live entry, until the returned function is called. */
function skipEntries(device: Device) {
  device.faults.incoming = (frame) =>
    frame.data?.wrap && frame.type !== 'repair'
      ? [{ ...frame, data: { ...frame.data, wrap: { deviceId: device.core.deviceId, reason: 'dormant' } } }]
      : [frame];
  return () => void (device.faults.incoming = undefined);
}

/** Waits until the sender has dealt with every request that has been made of them. */
async function answered(asker: Device, sender: Device) {
  await until(() => asker.session.chat.repair.wanted.all().every(({ askedAt }) => askedAt));
  await sender.reconnect();
  await sender.drained();
  await asker.reconnect();
}

describe('repair', () => {
  test('what was sent to a lost phone arrives, in its place, once the sender is online', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const words = await bo.makePhrase();
    await bo.kill();
    for (const text of ['meet at 7 instead', 'by the bridge']) await ada.say(chatId, text);
    unwrap(await ada.attach(chatId, Buffer.from('a map')));
    await ada.drained();
    ada.setOnline(false);

    const newBo = await world.recoveredDevice(bo, words);
    await eventually(() => gapsOn(newBo, chatId)).toHaveLength(3);
    await newBo.say(chatId, 'new phone');
    expect(await statusOn(ada, chatId, 'meet at 7 instead')).toBe('sent');
    await ada.reconnect();
    await eventually(() => newBo.texts(chatId)).toEqual(['meet at 7 instead', 'by the bridge', '', 'new phone']);
    expect(`${await newBo.fileOf(await newBo.nthMessage(chatId, 2))}`).toBe('a map');
    await eventually(() => statusOn(ada, chatId, 'meet at 7 instead')).toBe('delivered');
    expect(newBo.session.chat.repair.wanted.all()).toEqual([]);
  });

  test('a recovered phone that is lost again before its gaps are filled loses nothing', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const words = await bo.makePhrase();
    await bo.kill();
    await ada.say(chatId, 'meet at 7 instead');
    ada.setOnline(false);

    const second = await world.recoveredDevice(bo, words);
    await second.say(chatId, 'new phone');
    await second.backUp();
    await second.kill();
    const third = await world.recoveredDevice(bo, words);
    await eventually(() => linesOf(third, chatId)).toEqual(['set-aside', 'new phone']);
    await ada.reconnect();
    await eventually(() => linesOf(third, chatId)).toEqual(['meet at 7 instead', 'new phone']);
  });

  test('a request that went to a lost phone is made again, also if the asker was offline when its owner recovered', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const [adasWords, bosWords] = [await ada.makePhrase(), await bo.makePhrase()];
    await bo.kill();
    await ada.say(chatId, 'meet at 7 instead');
    await ada.backUp();
    await ada.kill();
    const newBo = await world.recoveredDevice(bo, bosWords);
    await until(() => newBo.session.chat.repair.wanted.all()[0]?.askedAt);
    newBo.setOnline(false);
    await world.recoveredDevice(ada, adasWords);
    await newBo.reconnect();
    await newBo.message(chatId, 'meet at 7 instead');
  });

  test('a new device finds what it lacks behind more entries than one reply holds, in every chat', async () => {
    const { world, ada, bo, groupId } = await trio();
    const [words, chatIds] = [await bo.makePhrase(), [groupId, ada.chatIdWith(bo)]];
    await bo.kill();
    for (const chatId of chatIds) {
      await ada.say(chatId, 'buried');
      const messageId = await ada.say(chatId, 'on top');
      const row = await world.db
        .selectFrom('entries')
        .selectAll()
        .where('messageId', '=', messageId)
        .executeTakeFirst();
      const copies = Array.from({ length: EARLIER_ENTRIES_PER_REPLY }, (_, n) => ({
        ...row,
        messageId: null,
        seq: row.seq + n + 1,
      }));
      await world.db.insertInto('entries').values(copies).execute();
      await world.db
        .updateTable('logs')
        .set({ head: copies.at(-1).seq })
        .where('id', '=', chatId)
        .execute();
    }
    const newBo = await world.recoveredDevice(bo, words);
    for (const chatId of chatIds) await newBo.message(chatId, 'buried');
  });

  test('a recovered phone gets the edits, deletions, reactions, votes and pins that came after its backup', async () => {
    const { world, ada, bo, cy, groupId } = await trio();
    for (const text of ['to edit', 'to delete']) await ada.say(groupId, text);
    unwrap(await ada.session.polls.send(groupId, { text: 'When?', choices: ['6', '7'], allowsSeveral: false }));
    const [hello, poll] = [await cy.message(groupId, 'hello'), await cy.message(groupId, 'When?')];
    unwrap(await ada.session.chat.actions.react(groupId, hello.key, '👎'));
    await until(async () => (await bo.message(groupId, 'hello')).reactions);
    const words = await bo.makePhrase();
    await bo.kill();

    unwrap(await ada.session.chat.edits.edit(groupId, await ada.message(groupId, 'to edit'), { text: 'edited' }));
    unwrap(await ada.session.chat.actions.deleteForEveryone(groupId, await ada.message(groupId, 'to delete')));
    unwrap(await ada.session.chat.actions.react(groupId, hello.key, null));
    unwrap(await cy.session.chat.actions.react(groupId, hello.key, '👍'));
    unwrap(await cy.session.polls.toggle(groupId, poll.key, 1));
    unwrap(await cy.session.chat.pinned.setPinned(groupId, poll.key, true));
    await Promise.all([ada.drained(), cy.drained()]);

    const newBo = await world.recoveredDevice(bo, words);
    await eventually(() => newBo.texts(groupId)).toEqual(['hello', 'edited', 'When?']);
    await eventually(async () => (await newBo.message(groupId, 'hello')).reactions).toEqual({ [cy.id]: '👍' });
    await eventually(async () => newBo.session.polls.votesOn(await newBo.message(groupId, 'When?'))).toEqual({
      [cy.id]: [1],
    });
    await eventually(() => newBo.session.chat.pinned.keysIn(groupId)).toEqual([poll.key]);
  });

  test('a reaction that is repaired late does not undo a later one', async () => {
    const { ada, bo, chatId } = await twoFriends();
    await ada.say(chatId, 'hello');
    const { key } = await bo.message(chatId, 'hello');
    ada.faults.incoming = (frame) => (frame.type === 'repair' ? [] : [frame]);
    const stop = skipEntries(bo);
    unwrap(await ada.session.chat.actions.react(chatId, key, '👎'));
    await until(() => bo.session.chat.repair.wanted.all()[0]?.askedAt);
    stop();
    bo.faults.incoming = (frame) => (frame.type === 'repair' ? [] : [frame]);
    await ada.reconnect();
    await ada.drained();
    unwrap(await ada.session.chat.actions.react(chatId, key, '👍'));
    await until(async () => (await bo.message(chatId, 'hello')).reactions);

    await bo.reconnect();
    expect(bo.session.chat.repair.wanted.all()).toEqual([]);
    expect((await bo.message(chatId, 'hello')).reactions).toEqual({ [ada.id]: '👍' });
  });

  test('two devices that each missed a different reaction end up with both, from the archive', async () => {
    const { world, ada, bo, cy, groupId } = await trio();
    const tablet = await world.approvedDevice(bo);
    const { key } = await tablet.message(groupId, 'hello');
    for (const device of [bo, tablet])
      device.faults.http = (path, _init, pass) => (path === '/repairs' ? Promise.resolve(Response.json({})) : pass());
    for (const [reactor, missing, having] of [
      [ada, bo, tablet],
      [cy, tablet, bo],
    ]) {
      const stop = skipEntries(missing);
      unwrap(await reactor.session.chat.actions.react(groupId, key, '👍'));
      await until(() => missing.session.chat.repair.wanted.all().length > 0);
      await until(async () => (await having.message(groupId, 'hello')).reactions?.[reactor.id]);
      stop();
    }
    for (const device of [bo, tablet]) await device.backUp();
    for (const device of [bo, tablet]) {
      const reactions = async () => (await device.message(groupId, 'hello')).reactions;
      await eventually(reactions).toEqual({ [ada.id]: '👍', [cy.id]: '👍' });
      expect(device.session.chat.repair.wanted.all()).toEqual([]);
    }
  });

  test('someone whose safety number has changed unanswered is told nothing, not even what was deleted', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await ada.say(chatId, 'to delete');
    const message = await ada.message(chatId, 'to delete');
    unwrap(await ada.session.chat.actions.deleteForEveryone(chatId, message));
    await ada.drained();
    await bo.kill();
    const newBo = await world.startedOverDevice(bo);
    await newBo.core.deviceLists.refresh([ada.id]);
    ada.traffic.length = 0;
    const to = { userId: ada.id, identity: ada.core.deviceLists.identityOf(ada.id) };
    const request = { type: 'request', keys: [message.key], markSeqs: [], wantsProfile: false };
    await (newBo.session.chat.repair as any).parts.channel.send(chatId, to, request);
    await until(() => ada.traffic.some((text) => text.startsWith('{"type":"repair"')));
    await answered(newBo, ada);
    expect(ada.traffic.filter((text) => text.endsWith('/repairs'))).toEqual([]);
  });

  test.each(['a repair', 'the archive'])(
    "a device that gets a message by %s from its owner's other device seals nothing to a device removed before it",
    async (way) => {
      const { world, ada, bo, chatId } = await twoFriends();
      const [stolen, tablet] = [await world.approvedDevice(ada), await world.approvedDevice(bo)];
      await bo.core.deviceLists.refresh([ada.id]);
      const before = await bo.core.api.call(lookUpDevicesEndpoint, { userIds: [ada.id] });
      bo.faults.http = async (path, _init, pass) => {
        if (path === '/repairs' && way === 'the archive') return Response.json({});
        const response = await pass();
        return path === '/devices/lookup' ? Response.json({ ...(await response.json()), ...before }) : response;
      };
      ada.faults.incoming = (frame) => (frame.type === 'repair' ? [] : [frame]);
      const stolenId = stolen.core.deviceId;
      await stolen.kill();
      unwrap(await ada.session.trust.devices.remove(stolenId));
      skipEntries(bo);
      await ada.say(chatId, 'my tablet was stolen');
      await tablet.message(chatId, 'my tablet was stolen');
      if (way === 'the archive') await tablet.backUp();

      await bo.message(chatId, 'my tablet was stolen');
      expect(bo.core.sealer.reachableDevicesOf(ada.id)).toEqual([]);
      expect(bo.core.identities.hasChanged(ada.id)).toBe(false);
      bo.faults.http = undefined;
      await bo.say(chatId, 'oh no');
      await ada.message(chatId, 'oh no');
    },
  );

  test('a second device of someone who started over shows no gaps for what their old identity was sent', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await ada.say(chatId, 'for the old Bo');
    await bo.kill();
    const newBo = await world.startedOverDevice(bo);
    await ada.acceptChange(newBo);
    await ada.say(chatId, 'later');
    await newBo.message(chatId, 'later');
    const tablet = await world.approvedDevice(newBo);
    await until(() => (tablet.session.chat.repair as any).searchedAs.get());
    expect([await tablet.texts(chatId), await gapsOn(tablet, chatId)]).toEqual([['later'], []]);
  });

  test("a group's message to someone who had no device arrives when they are back with their phrase", async () => {
    const { world, ada, bo, groupId } = await trio();
    const words = await bo.makePhrase();
    const { handle } = bo;
    unwrap(await bo.client.signOut({ erase: true }));
    await ada.say(groupId, 'while Bo had nothing');
    const newBo = await world.recoveredDevice({ handle }, words);
    await newBo.message(groupId, 'while Bo had nothing');
    await eventually(() => newBo.chat(groupId).title).toBe('Trip');
  });

  test('a message to someone who then starts over is never read, and goes again only when the sender says so', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await ada.say(chatId, 'on the old phone');
    await eventually(() => statusOn(ada, chatId, 'on the old phone')).toBe('delivered');
    await bo.kill();
    await ada.say(chatId, 'meet at 7 instead');
    const newBo = await world.startedOverDevice(bo);
    await ada.acceptChange(newBo);
    await ada.say(chatId, 'later');
    await newBo.message(chatId, 'later');
    await newBo.session.chat.receipts.markRead(chatId);
    await eventually(() => statusOn(ada, chatId, 'later')).toBe('read');

    const { deliveries } = ada.session.chat;
    const messages = await ada.messages(chatId);
    expect(messages.map((message) => statusOf(message, ada.chat(chatId).theirs))).toEqual([
      'delivered',
      'sent',
      'read',
    ]);
    expect(messages.map((message) => deliveries.isNotDelivered(chatId, message))).toEqual([false, true, false]);
    await answered(newBo, ada);
    expect(await newBo.texts(chatId)).toEqual(['later']);

    (await Promise.all([1, 2].map(() => deliveries.sendAgain(chatId, messages[1])))).forEach(unwrap);
    await eventually(() => newBo.texts(chatId)).toEqual(['later', 'meet at 7 instead']);
    await eventually(() => ada.texts(chatId)).toEqual(['on the old phone', 'later', 'meet at 7 instead']);
  });

  test('a device that asks for what was not written to it gets nothing', async () => {
    const { world, ada, bo, cy, groupId, change } = await trio();
    await cy.kill();
    await ada.say(groupId, 'for the old Cy');
    const react = async (device: Device, text: string) => {
      unwrap(await device.session.chat.actions.react(groupId, (await device.message(groupId, text)).key, '👍'));
      await device.drained();
    };
    await react(ada, 'hello');
    const newCy = await world.startedOverDevice(cy);
    const dina = await addFriend(world, ada, 'Dina Moe');
    unwrap(await change(ada, { type: 'add', userIds: [dina.id] }));
    unwrap(await ada.session.chat.groups.letBackIn(groupId, cy.id));
    await bo.say(groupId, 'from Bo');
    const keys = [await ada.message(groupId, 'for the old Cy'), await ada.message(groupId, 'from Bo')].map(
      ({ key }) => key,
    );
    await react(bo, 'from Bo');
    const stampsOnAda = async () => (await ada.messages(groupId)).flatMap(({ stamps = {} }) => Object.values(stamps));
    await eventually(stampsOnAda).toHaveLength(2);
    const markSeqs = (await stampsOnAda()).map(({ seq }) => seq);
    ada.traffic.length = 0;
    for (const asker of [dina, newCy]) {
      await asker.message(groupId, 'from Bo');
      const to = { userId: ada.id, identity: ada.core.deviceLists.identityOf(ada.id) };
      await (asker.session.chat.repair as any).parts.channel.send(groupId, to, {
        type: 'request',
        keys,
        markSeqs,
        wantsProfile: false,
      });
    }
    await until(() => ada.traffic.filter((text) => text.startsWith('{"type":"repair"')).length === 2);
    await answered(dina, ada);
    expect(ada.traffic.filter((text) => text.endsWith('/repairs'))).toEqual([]);
  });

  test('a skipped message is not delivered until it is repaired, and a skipped edit or deletion is repaired too', async () => {
    const { ada, bo, chatId } = await twoFriends();
    for (const text of ['to edit', 'to delete']) await ada.say(chatId, text);
    await bo.message(chatId, 'to delete');
    ada.faults.incoming = (frame) => (frame.type === 'repair' ? [] : [frame]);
    const stop = skipEntries(bo);
    await ada.say(chatId, 'skipped');
    unwrap(await ada.session.chat.edits.edit(chatId, await ada.message(chatId, 'to edit'), { text: 'edited' }));
    unwrap(await ada.session.chat.actions.deleteForEveryone(chatId, await ada.message(chatId, 'to delete')));
    await until(() => bo.session.chat.repair.wanted.all().length === 3);
    stop();
    await ada.say(chatId, 'next');
    await bo.message(chatId, 'next');
    await bo.session.chat.receipts.markRead(chatId);
    await eventually(() => statusOn(ada, chatId, 'next')).toBe('read');
    expect(await statusOn(ada, chatId, 'skipped')).toBe('sent');

    ada.faults.incoming = undefined;
    await answered(bo, ada);
    expect(await linesOf(bo, chatId)).toEqual(['edited', 'deleted', 'skipped', 'next']);
    await eventually(() => statusOn(ada, chatId, 'skipped')).toBe('delivered');
  });

  test('a device that was away for two months gets everything, also what the server has pruned, while the sender is offline', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const tablet = await world.approvedDevice(bo);
    tablet.setOnline(false);
    for (const [days, text] of [
      [31, 'after a month'],
      [31, 'after two'],
    ] as const) {
      world.advance(days * DAY);
      for (const device of [bo, ada]) await device.reconnect();
      await world.runJobs();
      await ada.say(chatId, text);
      await bo.message(chatId, text);
    }
    ada.setOnline(false);
    await tablet.reconnect();
    await eventually(() => tablet.texts(chatId)).toEqual(['after a month', 'after two']);
    expect(tablet.traffic.join()).toContain('"reason":"dormant"');
  });

  test('an edit arrives although its device was removed before the reader came online', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const tablet = await world.approvedDevice(ada);
    await ada.say(chatId, 'at 6');
    await bo.message(chatId, 'at 6');
    bo.setOnline(false);
    unwrap(await tablet.session.chat.edits.edit(chatId, await tablet.message(chatId, 'at 6'), { text: 'at 7' }));
    await ada.message(chatId, 'at 7');
    tablet.setOnline(false);
    unwrap(await ada.session.trust.devices.remove(tablet.core.deviceId));
    // This makes Bo fetch the list with the removal before he opens the edit.
    await ada.say(chatId, 'see you');
    await bo.reconnect();
    await eventually(() => bo.texts(chatId)).toEqual(['at 7', 'see you']);
  });

  test('after 30 days the sender no longer answers, and the gap stays', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    ada.faults.incoming = (frame) => (frame.type === 'repair' ? [] : [frame]);
    skipEntries(bo);
    await ada.say(chatId, 'skipped');
    await until(() => bo.session.chat.repair.wanted.all()[0]?.askedAt);
    ada.setOnline(false);
    world.advance(30 * DAY);
    await answered(bo, ada);
    expect(await linesOf(bo, chatId)).toEqual(['set-aside']);
    await eventually(() => bo.session.chat.repair.wanted.all()).toEqual([]);
  });

  test('what was dropped while the sender was blocked is not offered to a new device', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await ada.say(chatId, 'before');
    await bo.session.relations.setStance(ada.id, 'blocked');
    await ada.say(chatId, 'dropped');
    await world.befriend(ada, bo);
    const tablet = await world.approvedDevice(bo);
    await tablet.message(chatId, 'before');
    await answered(tablet, ada);
    expect([await tablet.texts(chatId), await gapsOn(tablet, chatId)]).toEqual([['before'], []]);
  });
});
