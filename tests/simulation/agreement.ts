import assert from 'node:assert/strict';
import { groupBy } from '@eme/protocol/core/collections';
import { messageKeyOf } from '@eme/protocol/features/chat/content';
import type { Device } from '../support/device';
import { laidOpenEntries } from '../support/rows';
import type { World } from '../support/world';

export interface Intents {
  /** In the order written. One with no id was being written as its device was killed, and may or may not exist. */
  messages: { device: Device; chatId: string; text: string; id?: string; mayBeDeleted?: boolean }[];
  reactions: Map<string, { key: string; emoji: string | null }>;
  votes: Map<string, { key: string; value: number[] | null }>;
  edits: Map<string, { target: string; text: string }>;
}

/** The messages that were sent, in any try, with a deadline that has passed. */
function expiredIdsIn(world: World) {
  const frames = world.devices.flatMap(({ traffic }) =>
    traffic.filter((text) => text.includes('"type":"message.send"')),
  );
  const headers = frames.map((text) => JSON.parse(text).data.header);
  return new Set<string>(headers.filter(({ expiresAt }) => expiresAt <= world.now()).map(({ id }) => id));
}

/** Everything that was accepted for sending is in the log once, and each device's messages are in the order written. */
function checkLog(entries, { messages }: Intents, expiredIds: Set<string>) {
  const seqOf = groupBy(entries, (entry) => entry.messageId);
  for (const own of groupBy(messages, ({ device, chatId }) => device.core.deviceId + chatId).values()) {
    let last = 0;
    for (const { id, text, mayBeDeleted } of own.filter(({ id }) => id)) {
      const [entry, ...repeats] = seqOf.get(id) ?? [];
      assert.equal(repeats.length, 0, `${text} was doubled`);
      if (mayBeDeleted || expiredIds.has(id)) continue;
      assert.equal(entry?.type, 'message.new', `${text} was lost`);
      assert.ok(entry.seq > last, `${text} overtook an earlier message`);
      last = entry.seq;
    }
  }
}

/** Whatever is still readable was sealed for exactly the members' devices that there were. */
function checkReaders(log, founderIds: string[], devices: Device[], startOf: (device: Device) => number) {
  let memberIds = founderIds;
  for (const { type, data, wraps, seq } of log) {
    if (type === 'group.revised') memberIds = JSON.parse(data.json).members.map(({ userId }) => userId);
    else if (type !== 'group.profile' && !data.inPlace) {
      const entitled = devices
        .filter((device) => memberIds.includes(device.id) && startOf(device) < seq)
        .map(({ core }) => core.deviceId);
      assert.deepEqual(
        wraps.map(({ deviceId }) => deviceId).sort(),
        entitled.sort(),
        `entry ${seq} has the wrong readers`,
      );
    }
  }
}

/** A device holds all that was sealed to any device of its account, also what came before it was approved. */
async function checkTimeline(
  device: Device,
  accountsIds: string[],
  chatId: string,
  log,
  intents: Intents,
  expiredIds: Set<string>,
) {
  const texts = new Map(intents.messages.map(({ id, text }) => [id, text]));
  const given = log.filter(({ wraps }) => wraps?.some(({ deviceId, box }) => box && accountsIds.includes(deviceId)));
  const opened = given.filter(({ wraps }) =>
    wraps.some(({ deviceId, box }) => box && deviceId === device.core.deviceId),
  );
  const items = (await device.timeline(chatId)).filter(({ type }) => type !== 'notice');
  assert.deepEqual(
    items.filter(({ type }) => type === 'set-aside'),
    [],
    'something was unreadable',
  );

  const expected = new Map();
  for (const { type, messageId: id, senderId, data } of given) {
    if (type === 'message.new')
      expected.set(messageKeyOf(senderId, id), { id, expiresAt: data.header.expiresAt, reactions: {}, votes: {} });
    if (type === 'message.edited') texts.set(data.header.target, intents.edits.get(id).text);
    const reaction = type === 'reaction' && intents.reactions.get(id);
    const reactions = expected.get(reaction?.key)?.reactions;
    if (reactions && reaction.emoji) reactions[senderId] = reaction.emoji;
    else if (reactions) delete reactions[senderId];
    const vote = intents.votes.get(id);
    const votes = expected.get(vote?.key)?.votes;
    if (votes && vote.value) votes[senderId] = vote.value;
    else if (votes) delete votes[senderId];
  }
  // A message whose acknowledgement was lost until after its deadline is stored anew, and is not shown twice.
  const isSentAnew = ({ id }) => expiredIds.has(id) && log.some(({ messageId }) => messageId === id);
  const shown = items.filter((item) => item.type === 'message' && !isSentAnew(item));
  const openedIds = new Set(opened.map(({ messageId }) => messageId));
  // The archive leaves out disappearing messages, so such a device need not have those.
  const mayLack = ({ id, expiresAt }) => expiresAt && !openedIds.has(id) && !shown.some((message) => message.id === id);
  const promised = ({ id, expiresAt, reactions = {}, votes = {} }) => ({ id, expiresAt, reactions, votes });
  assert.deepEqual(
    shown.map((message) => promised({ ...message, votes: message.annotations?.vote })),
    [...expected.values()].filter((message) => !isSentAnew(message) && !mayLack(message)).map(promised),
    `${device.handle} disagrees with the log`,
  );
  for (const { id, content } of shown) assert.equal(content.text, texts.get(id) ?? content.text);

  const chat = device.chat(chatId);
  const unread = items.filter(
    ({ type, senderId, seq }) => type === 'message' && senderId !== device.id && seq > chat.mine.read,
  );
  assert.equal(chat?.unread ?? 0, unread.length, 'the unread count is wrong');
}

export async function checkAgreement(world: World, intents: Intents, founders: Map<string, string[]>) {
  const rows = await world.db
    .selectFrom('entries')
    .innerJoin('conversations', 'id', 'logId')
    .selectAll('entries')
    .orderBy('seq')
    .execute();
  const entries = await laidOpenEntries(world, rows);
  const starts = await world.db.selectFrom('deviceStarts').selectAll().execute();
  const members = await world.db.selectFrom('members').selectAll().execute();
  const expiredIds = expiredIdsIn(world);
  checkLog(entries, intents, expiredIds);

  for (const [chatId, log] of groupBy(entries, (entry) => entry.logId)) {
    const memberIds = members.filter(({ conversationId }) => conversationId === chatId).map(({ userId }) => userId);
    const startOf = ({ core }: Device) =>
      starts.find(({ logId, deviceId }) => logId === chatId && deviceId === core.deviceId)?.startSeq ??
      // It was added while its owner had never been in this group, so it has no start there.
      (log.find(({ wraps, data }) => !data.inPlace && wraps?.some(({ deviceId }) => deviceId === core.deviceId))?.seq ??
        Infinity) - 1;
    checkReaders(log, founders.get(chatId) ?? memberIds, world.devices, startOf);
    for (const device of world.devices) {
      const accountsIds = world.devices.filter(({ id }) => id === device.id).map(({ core }) => core.deviceId);
      await checkTimeline(device, accountsIds, chatId, log, intents, expiredIds);
      if (memberIds.includes(device.id))
        assert.deepEqual([...device.chat(chatId).memberIds].sort(), [...memberIds].sort(), 'the members differ');
    }
  }
}
