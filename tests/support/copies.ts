import { chunk } from '@eme/protocol/core/collections';
import { pairIdOf } from '@eme/protocol/core/ids';
import { newId } from '@eme/server/core/random';
import type { World } from './world';

// Large data is made by copying rows that the real server wrote, which is quicker than using the product for days.

export const rowOf = ({ db }: World, table, where: object) =>
  db
    .selectFrom(table)
    .selectAll()
    .where((row) => row.and(where))
    .executeTakeFirstOrThrow() as Promise<any>;

export async function insertAll({ db }: World, table, rows: object[]) {
  await db.transaction().execute(async (tx) => {
    for (const some of chunk(rows, 500)) await tx.insertInto(table).values(some).execute();
  });
}

export const times = <Row>(count: number, make: (index: number) => Row) =>
  Array.from({ length: count }, (_, index) => make(index));

/** Appends copies of a log's latest message. */
export async function copyMessages(world: World, logId: string, count: number, change = (_index: number) => ({})) {
  const messages = world.db.selectFrom('entries').selectAll().where('logId', '=', logId);
  const entry = await messages.where('type', '=', 'message.new').orderBy('seq', 'desc').limit(1).executeTakeFirst();
  const { head } = await rowOf(world, 'logs', { id: logId });
  const copies = times(count, (index) => ({ ...entry, seq: head + index + 1, messageId: newId(), ...change(index) }));
  await insertAll(world, 'entries', copies);
  await world.db
    .updateTable('logs')
    .set({ head: head + count })
    .where('id', '=', logId)
    .execute();
}

/** Copies one of the owner's mails. Each copy has content of its own, with no bytes behind it. */
export async function copyMails(world: World, ownerId: string, count: number, change = (_index: number) => ({})) {
  const mail = await rowOf(world, 'mails', { ownerId });
  const content = await rowOf(world, 'mailContents', { id: mail.contentId });
  const copies = times(count, (index) => {
    const [id, receivedAt] = [newId(), mail.receivedAt - index - 1];
    return { ...mail, id, contentId: id, messageId: id, threadId: id, receivedAt, bytes: 0, ...change(index) };
  });
  await insertAll(
    world,
    'mailContents',
    copies.map(({ id }) => ({ ...content, id, parts: 0, sweepAt: null })),
  );
  await insertAll(world, 'mails', copies);
}

/** Gives someone friends like `friendId`, with a device and an empty chat each. Gives the devices' ids. */
export async function copyFriends(world: World, userId: string, friendId: string, count: number) {
  const device = await rowOf(world, 'devices', { userId: friendId });
  const friends = times(count, newId).map((id) => ({ id, pairId: pairIdOf(userId, id), deviceId: newId() }));
  const insert = (table: string, rowsOf: (friend: (typeof friends)[0]) => object | object[]) =>
    insertAll(world, table, friends.flatMap(rowsOf));
  const forBoth = (rowOfOne: (pairId: string, one: string, other: string) => object) => (friend) => [
    rowOfOne(friend.pairId, userId, friend.id),
    rowOfOne(friend.pairId, friend.id, userId),
  ];
  await insert('users', ({ id }) => ({ id, email: id, handle: id, displayName: id, createdAt: 0, updatedAt: 0 }));
  await insert('devices', ({ id, deviceId }) => ({ ...device, id: deviceId, userId: id }));
  await insert('logs', ({ id, pairId }) => [id, pairId].map((logId) => ({ id: logId, head: 0 })));
  await insert('conversations', ({ pairId }) => ({ id: pairId, type: 'direct', createdAt: 0 }));
  await insert(
    'relations',
    forBoth((pairId, one, otherId) => ({ pairId, userId: one, otherId, stance: 'open', unanswered: 0 })),
  );
  await insert(
    'members',
    forBoth((conversationId, one) => ({ conversationId, userId: one, role: 'member', state: 'active', joinedAt: 0 })),
  );
  await insert(
    'logReaders',
    forBoth((logId, one) => ({ logId, userId: one, afterSeq: 0 })),
  );
  return friends.map(({ deviceId }) => deviceId);
}

export async function countOf({ db }: World, table, where: object = {}) {
  const counted = db.selectFrom(table).select((row) => row.fn.countAll().as('count'));
  return (await counted.where((row) => row.and(where)).executeTakeFirst()).count as number;
}
