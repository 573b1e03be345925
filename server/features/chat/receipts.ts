import { groupBy, unique } from '@eme/protocol/core/collections';
import { Refusal } from '@eme/protocol/core/errors';
import {
  joinReceipts,
  newsIn,
  receiptEvent,
  saysAllOf,
  type Receipt,
  type ReceiptReport,
} from '@eme/protocol/features/chat/receipts';
import type { Context } from '../../core/context';
import type { Database, Work } from '../../core/database/database';
import { groupCommits } from '../../core/database/group-commit';
import { lockLogs } from '../../core/logs/append';
import { pageOf } from '../../core/paging';
import { memberships, sharingIn } from './membership';

const CONVERSATIONS_PER_PAGE = 2000;

type Report = ReceiptReport & { userId: string };

async function receiptsIn(db: Database, conversationIds: string[]) {
  const rows = await memberships(db)
    .select(['readUpTo', 'receipt'])
    .where('members.conversationId', 'in', conversationIds)
    .execute();
  const members = rows.map((row) => ({ ...row, receipt: JSON.parse(row.receipt) as Receipt }));
  return groupBy(members, (member) => member.conversationId);
}

/**
 * Members see the others' receipts joined into one, so what two others have named already changes
 * nothing for anybody. That keeps a large group from sending every receipt to every member.
 */
const isNews = (added: Receipt, others: { receipt: Receipt }[]) =>
  others.filter(({ receipt }) => saysAllOf(receipt, added)).length < 2;

async function commitReports({ fanOut }: Context, work: Work, reports: Report[]) {
  const conversationIds = unique(reports.map(({ conversationId }) => conversationId));
  const heads = await lockLogs(work, conversationIds);
  const membersOf = await receiptsIn(work.db, conversationIds);
  for (const { conversationId, userId, ...reported } of reports) {
    const all = membersOf.get(conversationId) ?? [];
    const member = all.find((candidate) => candidate.userId === userId);
    if (!member) continue;
    const head = heads.get(conversationId) ?? 0;
    const readUpTo = Math.max(member.readUpTo, Math.min(reported.readUpTo, head));
    const receipt = joinReceipts([member.receipt, reported.receipt], head);
    const added = saysAllOf(member.receipt, receipt) ? undefined : newsIn(receipt, member.receipt);
    if (readUpTo === member.readUpTo && !added) continue;
    Object.assign(member, { readUpTo, receipt });
    await work.db
      .updateTable('members')
      .set({ readUpTo, receipt: JSON.stringify(receipt) })
      .where('conversationId', '=', conversationId)
      .where('userId', '=', userId)
      .execute();

    const sharing = sharingIn(all);
    const others = sharing.includes(member) ? sharing.filter((other) => other !== member) : [];
    const toldIds = added && isNews(added, others) ? others.map((other) => other.userId) : [];
    work.afterCommit(() => {
      fanOut.tell([userId], receiptEvent, { conversationId, userId, receipt, readUpTo });
      fanOut.tell(toldIds, receiptEvent, { conversationId, userId, receipt });
    });
  }
}

export function createReceiptPath(context: Context) {
  const commit = groupCommits(context.db, async (work, reports: Report[]) => {
    await commitReports(context, work, reports);
    return reports.map(() => undefined);
  });
  return (reports: ReceiptReport[], userId: string) =>
    Promise.all(reports.map((report) => commit({ ...report, userId })));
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
