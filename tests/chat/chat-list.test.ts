import { HOUR, MINUTE } from '@eme/protocol/core/time';
import { describe, expect, test, vi } from 'vitest';
import { PASSWORD, unwrap, type Device } from '../support/device';
import { eventually, threeFriends, twoFriends } from '../support/setup';

const listOf = (device: Device) => device.session.chat.list;
const deleteChat = async (device: Device, chatId) => unwrap(await device.session.chat.deletion.delete(chatId));

async function twoChats() {
  const { world, ada, bo, cy, chatId: withBo } = await threeFriends();
  const withCy = ada.chatIdWith(cy);
  await bo.say(withBo, 'older');
  await ada.message(withBo, 'older');
  world.advance(MINUTE);
  await cy.say(withCy, 'newer');
  await ada.message(withCy, 'newer');
  return { world, ada, bo, cy, withBo, withCy };
}

test('pins, archives, marks and mutes made offline on two devices end the same on both', async () => {
  const { world, ada, withBo, withCy } = await twoChats();
  const laptop = await world.approvedDevice(ada);
  await laptop.message(withCy, 'newer');
  unwrap(await listOf(ada).markRead(withBo));
  for (const device of [ada, laptop]) device.setOnline(false);
  unwrap(await listOf(ada).setPinned(withBo, true));
  unwrap(await listOf(ada).setMarkedUnread(withBo, true));
  expect(listOf(ada).idsIn('main')).toEqual([withBo, withCy]);
  unwrap(await listOf(laptop).setArchived(withCy, true));
  unwrap(await listOf(laptop).mute(withCy));
  for (const device of [ada, laptop]) device.setOnline(true);

  for (const device of [ada, laptop]) {
    await eventually(() => listOf(device).marksOf(withBo)).toMatchObject({ isPinned: true, isUnread: true });
    await eventually(() => listOf(device).marksOf(withCy)).toMatchObject({ isArchived: true, isMuted: true });
    expect([listOf(device).idsIn('main'), listOf(device).countUnread()]).toEqual([[withBo], 1]);
  }
});

test('the chats are gone through once for a change, however often the screens ask', async () => {
  const { ada, withBo, withCy } = await twoChats();
  ada.setOnline(false);
  const list = listOf(ada);
  unwrap(await list.setArchived(withCy, true));
  const walks = vi.spyOn(ada.session.chat.chats.table, 'entries');
  const ask = () => [list.idsIn('main'), list.idsIn('archived'), list.countUnread()];
  expect([ask(), ask()]).toEqual(Array(2).fill([[withBo], [withCy], 1]));
  expect(walks).toHaveBeenCalledOnce();
});

test('a chat is marked while a message or an edit of its last one is unsent, or a message is held', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const { outbound, edits } = ada.session.chat;
  const mark = () => listOf(ada).marksOf(chatId).unsent;
  async function offline(write: () => Promise<unknown>) {
    ada.setOnline(false);
    unwrap(await write());
    expect(mark()).toBe('sending');
    ada.setOnline(true);
    await eventually(mark).toBeUndefined();
  }
  await offline(() => outbound.send(chatId, { kind: 'text', text: 'one' }));
  await offline(async () => edits.edit(chatId, await ada.message(chatId, 'one'), { text: 'two' }));

  await world.startedOverDevice(bo);
  unwrap(await outbound.send(chatId, { kind: 'text', text: 'is that you?' }));
  await eventually(mark).toBe('waiting');
});

test('a pinned chat with no messages is listed on the other devices, and goes on to take messages there', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const laptop = await world.approvedDevice(ada);
  const selfId = await ada.startChat([ada]);
  await ada.startChat([bo]);
  for (const id of [chatId, selfId]) unwrap(await listOf(ada).setPinned(id, true));
  await eventually(() => listOf(laptop).idsIn('main').sort()).toEqual([chatId, selfId].sort());
  const tablet = await world.approvedDevice(ada);
  await eventually(() => listOf(tablet).idsIn('main').sort()).toEqual([chatId, selfId].sort());
  await bo.say(chatId, 'hello');
  await laptop.message(chatId, 'hello');
  await tablet.say(chatId, 'hello back');
  await bo.message(chatId, 'hello back');
});

test('a new message brings an archived chat back, unless it is muted', async () => {
  const { world, ada, bo, cy, withBo, withCy } = await twoChats();
  for (const chatId of [withBo, withCy]) unwrap(await listOf(ada).setArchived(chatId, true));
  unwrap(await listOf(ada).mute(withCy));
  expect(listOf(ada).idsIn('main')).toEqual([]);
  world.advance(MINUTE);
  await Promise.all([bo.say(withBo, 'again'), cy.say(withCy, 'again')]);
  await Promise.all([ada.message(withBo, 'again'), ada.message(withCy, 'again')]);
  expect([listOf(ada).idsIn('main'), listOf(ada).idsIn('archived')]).toEqual([[withBo], [withCy]]);
});

test('a mute for a time holds back notifications until it ends, and the list hears of its end', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  unwrap(await listOf(ada).mute(chatId, HOUR));
  await bo.say(chatId, 'quiet');
  await ada.message(chatId, 'quiet');
  expect([ada.session.notices.table.get(chatId), listOf(ada).countUnread()]).toEqual([undefined, 0]);
  world.advance(HOUR + MINUTE);
  await bo.say(chatId, 'loud');
  await eventually(() => ada.session.notices.table.get(chatId)).toBeDefined();

  ada.setOnline(false);
  unwrap(await listOf(ada).mute(chatId, 300));
  let heard;
  listOf(ada).subscribe(() => (heard = listOf(ada).countUnread()));
  await eventually(() => heard).toBe(1);
});

test('a message that is deleted or taken back takes its time and its place in the order with it', async () => {
  const { world, ada, withBo, withCy } = await twoChats();
  const { activeAt } = listOf(ada).marksOf(withBo);
  const { actions } = ada.session.chat;
  world.advance(MINUTE);
  await ada.say(withBo, 'newest');
  expect(listOf(ada).idsIn('main')).toEqual([withBo, withCy]);
  unwrap(await actions.deleteForMe(withBo, (await ada.message(withBo, 'newest')).key));
  expect([listOf(ada).idsIn('main'), listOf(ada).marksOf(withBo).activeAt]).toEqual([[withCy, withBo], activeAt]);

  ada.setOnline(false);
  const id = await ada.queue(withBo, 'unsent');
  expect(listOf(ada).idsIn('main')).toEqual([withBo, withCy]);
  unwrap(await actions.takeBack(withBo, id));
  expect([listOf(ada).idsIn('main'), listOf(ada).marksOf(withBo).activeAt]).toEqual([[withCy, withBo], activeAt]);
});

describe('deleting a chat', () => {
  test('it goes from every device, also one that gets the messages only afterwards, until the next message', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    await bo.say(chatId, 'one');
    await ada.message(chatId, 'one');
    const laptop = await world.approvedDevice(ada);
    await laptop.message(chatId, 'one');
    laptop.setOnline(false);
    await bo.say(chatId, 'two');
    await ada.message(chatId, 'two');
    await deleteChat(ada, chatId);
    await ada.reconnect();
    await laptop.reconnect();
    for (const device of [ada, laptop]) {
      await eventually(async () => [await device.texts(chatId), listOf(device).idsIn('anywhere')]).toEqual([[], []]);
      expect(device.session.notices.table.get(chatId)).toBeUndefined();
    }

    await bo.say(chatId, 'three');
    for (const device of [ada, laptop]) {
      await eventually(() => device.texts(chatId)).toEqual(['three']);
      expect([listOf(device).idsIn('main'), device.chat(chatId).unread]).toEqual([[chatId], 1]);
    }
  });

  test('a message that the deleting device had not seen stays', async () => {
    const { world, ada, bo, chatId } = await twoFriends();
    const laptop = await world.approvedDevice(ada);
    await bo.say(chatId, 'seen');
    await ada.message(chatId, 'seen');
    ada.setOnline(false);
    await bo.say(chatId, 'unseen');
    await laptop.message(chatId, 'unseen');
    world.advance(MINUTE);
    await deleteChat(ada, chatId);
    ada.setOnline(true);
    for (const device of [ada, laptop])
      await eventually(async () => [await device.texts(chatId), listOf(device).idsIn('main')]).toEqual([
        ['unseen'],
        [chatId],
      ]);
  });

  test('a group that one is still in stays in the list, without its draft, and can be written in', async () => {
    const { ada, bo, cy } = await threeFriends();
    const groupId = await ada.startChat([bo, cy], 'Trip');
    await ada.say(groupId, 'first');
    const { drafts } = ada.session.chat;
    drafts.set(groupId, { text: 'half written' });
    await drafts.save();
    await deleteChat(ada, groupId);
    expect([await ada.texts(groupId), drafts.get(groupId).text]).toEqual([[], '']);
    expect(listOf(ada).idsIn('main')).toContain(groupId);
    await ada.say(groupId, 'second');
    await eventually(() => bo.texts(groupId)).toEqual(['first', 'second']);
  });
});

test('a deleted account is told from an ended friendship, and keeps its name', async () => {
  const { ada, bo, cy } = await threeFriends();
  const [boId, { people }] = [bo.id, ada.session];
  unwrap(await cy.session.relations.change(ada.id, 'none'));
  unwrap(await bo.client.deleteAccount(PASSWORD));
  for (const userId of [boId, cy.id]) unwrap(await people.checkExists(userId));
  expect([people.gone.get(boId), people.gone.get(cy.id)]).toEqual([true, undefined]);
  expect(people.profiles.get(boId).displayName).toBe('Bo Berg');
});

test("the chat with oneself reaches one's other devices, is no request, and is never unread", async () => {
  const { world, ada } = await twoFriends();
  const laptop = await world.approvedDevice(ada);
  const chatId = await ada.startChat([ada]);
  await ada.say(chatId, 'milk');
  await laptop.message(chatId, 'milk');
  expect(await laptop.startChat([laptop])).toBe(chatId);
  await laptop.say(chatId, 'bread');
  unwrap(await ada.attach(chatId, new Uint8Array(100), {}, { text: 'receipt' }));
  const tablet = await world.approvedDevice(ada);
  for (const device of [ada, laptop, tablet]) {
    await eventually(async () => (await device.texts(chatId)).sort()).toEqual(['bread', 'milk', 'receipt']);
    expect(device.chat(chatId)).toMatchObject({ state: 'active', unread: 0, memberIds: [ada.id] });
    expect([listOf(device).idsIn('main')[0], device.session.notices.table.get(chatId)]).toEqual([chatId, undefined]);
  }
});
