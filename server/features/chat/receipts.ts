import { groupBy } from '@eme/protocol/core/collections';
import { Refusal } from '@eme/protocol/core/errors';
import {
  joinReceipts,
  receiptEvent,
  saysAllOf,
  type Receipt,
  type ReceiptReport,
} from '@eme/protocol/features/chat/receipts';
import type { Context } from '../../core/context';
import type { Database, Work } from '../../core/database/database';
import { groupCommits } from '../../core/database/group-commit';
import { batchOf, prepare, type Slot } from '../../core/database/prepared';
import { SEQUENCE_FLOOR } from '../../core/logs/epoch';
import { pageOf } from '../../core/paging';
import type { DeviceCaller } from '../../core/sessions';
import { memberships, sharingIn } from './membership';
import { ReceiptNews } from './receipt-news';
import { isCrowd, type Seating, type Seatings } from './seats';

const CONVERSATIONS_PER_PAGE = 2000;
/** Nobody waits for a receipt as they do for a message, so a busy server gathers more of them in each commit. */
const COMMIT_PAUSE_MS = 100;

type Report = ReceiptReport & { userId: string; deviceId: string };

async function receiptsIn(db: Database, conversationIds: string[]) {
  const rows = await memberships(db)
    .select(['readUpTo', 'receipt'])
    .where('members.conversationId', 'in', conversationIds)
    .execute();
  const members = rows.map((row) => ({ ...row, receipt: JSON.parse(row.receipt) as Receipt }));
  return groupBy(members, (member) => member.conversationId);
}

type Key = Pick<Report, 'conversationId' | 'userId'>;
const KEY_COLUMNS = {
  conversationId: ['text', (key: Key) => key.conversationId],
  userId: ['text', (key: Key) => key.userId],
} as const;

/** It leaves the logs unlocked, so that messages do not wait for receipts. */
const lockMembers = prepare((db, slot: Slot<Key[]>) =>
  db
    .selectFrom(batchOf(db, slot, (keys) => keys, KEY_COLUMNS))
    .innerJoin('members', (join) =>
      join.onRef('members.conversationId', '=', 'batch.conversationId').onRef('members.userId', '=', 'batch.userId'),
    )
    .innerJoin('logs', 'logs.id', 'members.conversationId')
    .select(['members.conversationId', 'members.userId', 'readUpTo', 'receipt'])
    .select(['head', 'stamp', SEQUENCE_FLOOR.as('floor')])
    .orderBy('members.conversationId')
    .orderBy('members.userId')
    .forNoKeyUpdate('members'),
);

const storeReceipts = prepare((db, slot: Slot<(Key & { readUpTo: number; receipt: Receipt })[]>) =>
  db
    .updateTable('members')
    .from(
      batchOf(db, slot, (changes) => changes, {
        ...KEY_COLUMNS,
        readUpTo: ['bigint', (change) => change.readUpTo],
        receipt: ['text', (change) => JSON.stringify(change.receipt)],
      }),
    )
    .set((row) => ({ readUpTo: row.ref('batch.readUpTo'), receipt: row.ref('batch.receipt') }))
    .whereRef('members.conversationId', '=', 'batch.conversationId')
    .whereRef('members.userId', '=', 'batch.userId'),
);

/** Joins each member's reports into their stored receipt, and gives those that this changed. */
async function mergeReports({ db }: Work, reports: Report[]) {
  const reportsOf = groupBy(reports, ({ conversationId, userId }) => conversationId + userId);
  const keys = [...reportsOf.values()].map(([first]) => first as Report);
  const changes = (await lockMembers(db, keys)).flatMap((member) => {
    const { conversationId, userId, stamp } = member;
    const own = reportsOf.get(conversationId + userId) as Report[];
    const head = Math.max(member.head, member.floor);
    const readUpTo = Math.max(member.readUpTo, ...own.map((report) => Math.min(report.readUpTo, head)));
    const before = JSON.parse(member.receipt) as Receipt;
    const receipt = joinReceipts([before, ...own.map((report) => report.receipt)], head);
    const isNews = !saysAllOf(before, receipt);
    if (readUpTo === member.readUpTo && !isNews) return [];
    return { conversationId, userId, stamp, readUpTo, receipt, isNews, own };
  });
  if (changes.length > 0) await storeReceipts(db, changes);
  return changes;
}
type Change = Awaited<ReturnType<typeof mergeReports>>[number];

export function createReceiptPath({ db, fanOut, hooks }: Context, seatings: Seatings) {
  const news = new ReceiptNews(fanOut);
  hooks.stopping.add(() => Promise.resolve(news.stop()));

  function announce(conversationId: string, { seatsOfUser, sharingIds }: Seating, changes: Change[]) {
    const receipts = new Map<string, Receipt>();
    for (const { userId, receipt, readUpTo, isNews, own } of changes) {
      if (isNews && sharingIds.has(userId)) receipts.set(userId, receipt);
      for (const { deviceId } of seatsOfUser.get(userId) ?? []) {
        if (!deviceId || own.every((report) => report.deviceId === deviceId)) continue;
        fanOut.tell([deviceId], receiptEvent, { conversationId, userId, receipt, readUpTo }, isCrowd(sharingIds));
      }
    }
    if (receipts.size > 0) news.add(conversationId, { receipts, sharingIds });
  }

  async function commitReports(work: Work, reports: Report[]) {
    const changes = await mergeReports(work, reports);
    const stamps = new Map(changes.map(({ conversationId, stamp }) => [conversationId, stamp]));
    const changesIn = groupBy(changes, (change) => change.conversationId);
    for (const [id, seating] of await seatings.matching(work.db, stamps))
      work.afterCommit(() => announce(id, seating, changesIn.get(id) as Change[]));
    return reports.map(() => undefined);
  }

  const commit = groupCommits(db, commitReports, COMMIT_PAUSE_MS);
  return (reports: ReceiptReport[], { userId, deviceId }: DeviceCaller) =>
    Promise.all(
      reports.map(({ conversationId, receipt, readUpTo }) =>
        commit({ conversationId, receipt, readUpTo, userId, deviceId }),
      ),
    );
}

export async function listReceipts(db: Database, userId: string, after = '') {
  const mine = await db
    .selectFrom('members')
    .select(['conversationId', 'receipt', 'readUpTo'])
    .where('userId', '=', userId)
    .where('conversationId', '>', after)
    .orderBy('conversationId')
    .limit(CONVERSATIONS_PER_PAGE)
    .execute();
  const ids = mine.map(({ conversationId }) => conversationId);
  const membersOf = ids.length > 0 ? await receiptsIn(db, ids) : undefined;
  const items = mine.map(({ conversationId, receipt, readUpTo }) => {
    const others = sharingIn(membersOf?.get(conversationId) ?? []).filter((member) => member.userId !== userId);
    const theirs = joinReceipts(others.map((other) => other.receipt));
    return { conversationId, receipt: JSON.parse(receipt) as Receipt, readUpTo, theirs };
  });
  return pageOf(items, CONVERSATIONS_PER_PAGE, (item) => item.conversationId);
}

export async function listMemberReceipts(db: Database, callerId: string, conversationId: string) {
  const members = (await receiptsIn(db, [conversationId])).get(conversationId) ?? [];
  if (!members.some(({ userId }) => userId === callerId)) throw new Refusal('not_found');
  const others = sharingIn(members).filter(({ userId }) => userId !== callerId);
  return { items: others.map(({ userId, receipt }) => ({ userId, receipt })) };
}
