import { previewOf } from '@eme/client/features/notifications/preview';
import { pack, toBase64 } from '@eme/protocol/core/bytes';
import { DAY } from '@eme/protocol/core/time';
import { expect, test } from 'vitest';
import { unwrap } from '../support/device';
import { eventually, twoFriends } from '../support/setup';
import { packedUp } from '../support/wire';

/** A second device's sign-in is announced too, if its approval takes a few seconds. */
const isNoSignIn = ({ type }) => type !== 'account-safety';

const noticesOf = (device) =>
  device.core.notices.table
    .all()
    .filter(isNoSignIn)
    .map(({ type, lines, count, alert }) =>
      lines ? [count, ...lines.map(({ text }) => text)] : (alert?.type ?? type),
    );

function alertsOf(device) {
  const alerts = [];
  device.core.notices.raised.listen(
    (notice) => isNoSignIn(notice) && alerts.push(notice.lines?.at(-1).text ?? notice.type),
  );
  return alerts;
}

const previewOn = ({ core, session }, payload) =>
  previewOf({ core, chats: session.chat.chats, kinds: session.chat.kinds }, payload);

test('a payload is opened with no write, and after a kill the message shows once and later ones open', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const eve = await world.signUp('Eve Falk');
  await ada.core.deviceLists.refresh([eve.id]);
  await bo.say(chatId, 'first');
  await eventually(() => noticesOf(ada)).toEqual([[1, 'first']]);
  let payload, delivery;
  const textOf = (given) => toBase64(pack(packedUp(given)));
  ada.faults.incoming = (frame) => {
    if (frame.type !== 'message.new') return [frame];
    delivery = frame.data;
    payload = { conversationId: frame.logId, messageId: delivery.header.id, ciphertext: textOf(delivery) };
    return [];
  };
  await bo.say(chatId, 'second');
  await eventually(() => payload).toBeDefined();

  ada.faults.write = () => expect.unreachable('It wrote');
  expect(await previewOn(ada, payload)).toMatchObject({ type: 'opened', text: 'second', senderId: bo.id });
  const tampered = textOf({ ...delivery, header: { ...delivery.header, id: 'f'.repeat(32) } });
  for (const ciphertext of [tampered, 'junk'])
    expect(await previewOn(ada, { ...payload, ciphertext })).toEqual({ type: 'unopened' });
  expect(await previewOn(ada, { ...payload, conversationId: 'a'.repeat(32) })).toEqual({ type: 'request' });
  const { envelope } = await eve.core.sealer.seal({
    header: { class: 'message', scope: chatId, id: payload.messageId },
    content: { kind: 'text', text: 'not from Bo' },
    userIds: [ada.id],
  });
  const fromEve = { header: envelope.header, body: envelope.body, wrap: envelope.wraps[0] };
  ada.faults.write = undefined;
  await ada.core.sealer.prepareToOpen([fromEve]);
  const outsiders = textOf(fromEve);
  expect(await previewOn(ada, { ...payload, ciphertext: outsiders })).toEqual({ type: 'unopened' });

  await ada.kill();
  ada.faults.write = ada.faults.incoming = undefined;
  await ada.start();
  await bo.say(chatId, 'third');
  await eventually(() => noticesOf(ada)).toEqual([[3, 'first', 'second', 'third']]);
  expect(await ada.texts(chatId)).toEqual(['first', 'second', 'third']);
});

test('deleted text leaves the notification, and never alerts a device that was offline', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const tablet = await world.approvedDevice(ada);
  const alerts = alertsOf(tablet);
  tablet.setOnline(false);
  await bo.say(chatId, 'kept');
  await bo.say(chatId, 'regretted');
  await eventually(() => noticesOf(ada)).toEqual([[2, 'kept', 'regretted']]);
  unwrap(await bo.session.chat.actions.deleteForEveryone(chatId, await bo.message(chatId, 'regretted')));
  await eventually(() => noticesOf(ada)).toEqual([[1, 'kept']]);

  tablet.setOnline(true);
  await eventually(() => noticesOf(tablet)).toEqual([[1, 'kept']]);
  expect(alerts).toEqual(['kept']);
  unwrap(await ada.session.chat.receipts.markRead(chatId));
  await eventually(() => [noticesOf(ada), noticesOf(tablet)]).toEqual([[], []]);
});

test('a repeat, one’s own message, the open chat and a muted chat do not alert', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const tablet = await world.approvedDevice(ada);
  const alerts = alertsOf(ada);
  ada.faults.incoming = (frame) => [frame, ...(frame.type === 'message.new' ? [frame] : [])];
  const hear = (from, text) => from.say(chatId, text).then(() => ada.message(chatId, text));
  const stopWatching = ada.core.notices.watch(chatId);
  await hear(bo, 'while open');
  stopWatching();
  await tablet.message(chatId, 'while open');
  await hear(tablet, 'my own');
  unwrap(await ada.session.chat.list.mute(chatId));
  await hear(bo, 'while muted');
  unwrap(await ada.session.chat.list.unmute(chatId));
  await hear(bo, 'at last');
  await eventually(() => alerts).toEqual(['at last']);
});

test('a request alerts once, with no text and no reply, and goes when it is declined', async () => {
  const { world, ada } = await twoFriends();
  const cy = await world.signUp('Cy Dahl');
  const alerts = alertsOf(ada);
  const chatId = await cy.startChat([ada]);
  for (const text of ['secret one', 'secret two']) await cy.say(chatId, text);
  await ada.message(chatId, 'secret two');
  unwrap(await ada.session.notifications.answer('a', chatId, 'a reply'));
  expect(ada.core.outbox.items.all()).toEqual([]);
  expect(ada.core.notices.table.all()).toEqual([{ thread: chatId, kind: 'messages', type: 'request' }]);
  unwrap(await ada.session.chat.requests.decline(chatId));
  await eventually(() => noticesOf(ada)).toEqual([]);
  expect(alerts).toEqual(['request']);
});

test('a reply given offline, and given again after a restart, is sent once and marks the chat read', async () => {
  const { ada, bo, chatId } = await twoFriends();
  await bo.say(chatId, 'lunch?');
  await eventually(() => noticesOf(ada)).toHaveLength(1);
  ada.setOnline(false);
  unwrap(await ada.session.notifications.answer('answer-1', chatId, 'yes'));
  await ada.restart();
  unwrap(await ada.session.notifications.answer('answer-1', chatId, 'yes'));
  ada.setOnline(true);
  await ada.session.notifications.finishSending();
  await eventually(() => bo.chat(chatId).theirs.read).toBe(1);
  expect([await ada.texts(chatId), noticesOf(ada)]).toEqual([['lunch?', 'yes'], []]);
});

test('a mention and a reaction notify, and go when the blurb is cleared or expires', async () => {
  const { world, ada, bo } = await twoFriends();
  await ada.post('coffee with @bo');
  await eventually(() => noticesOf(bo)).toEqual(['mention']);
  await ada.clearBlurb();
  await eventually(() => noticesOf(bo)).toEqual([]);

  await ada.post('sunshine');
  await eventually(() => bo.blurbText(ada)).toBe('sunshine');
  unwrap(await bo.blurbs.reading.react(bo.blurbs.feed.blurbOf(ada.id), '🔥'));
  await eventually(() => noticesOf(ada)).toEqual(['reaction']);
  world.advance(DAY);
  await ada.reconnect();
  await eventually(() => noticesOf(ada)).toEqual([]);
});

test('a reply that is too long, or to a group that I am no longer in, says so and keeps the text', async () => {
  const { world, ada, bo, chatId } = await twoFriends();
  const unsent = () => ada.core.notices.table.all().filter(({ type }) => type === 'unsent-reply');
  await bo.say(chatId, 'tell me everything');
  const long = 'a'.repeat(100_000);
  ada.session.chat.drafts.set(chatId, { text: 'begun earlier' });
  for (let repeat = 0; repeat < 2; repeat++) unwrap(await ada.session.notifications.answer('answer-1', chatId, long));
  expect(unsent()).toMatchObject([{ chatId, reason: 'too_long' }]);
  await ada.restart();
  expect(ada.session.chat.drafts.get(chatId).text).toBe(`begun earlier\n${long}`);

  const cy = await world.signUp('Cy Dahl');
  await world.befriend(bo, cy);
  const groupId = await bo.startChat([ada, cy], 'Trip');
  await bo.say(groupId, 'coming?');
  await eventually(() => ada.chat(groupId)?.latest?.content?.text).toBe('coming?');
  ada.setOnline(false);
  unwrap(await bo.session.chat.groups.change(groupId, { type: 'remove', userId: ada.id }));
  unwrap(await ada.session.notifications.answer('answer-2', groupId, 'count me in'));
  ada.setOnline(true);
  await ada.session.notifications.finishSending();
  expect(unsent().map((notice) => notice.chatId)).toContain(groupId);
  expect(ada.core.outbox.queued(groupId)).toMatchObject([{ payload: { text: 'count me in' } }]);
});
