import { groupBy, unique } from '@eme/protocol/core/collections';
import { receiptEvent, type Position, type PositionReport } from '@eme/protocol/features/chat/receipts';
import type { Context } from '../../core/context';
import type { Database, Work } from '../../core/database/database';
import { groupCommits } from '../../core/database/group-commit';
import { lockLogs } from '../../core/logs/append';
import { pageOf } from '../../core/paging';
import { sharingIn, memberships } from './membership';

const CONVERSATIONS_PER_PAGE = 2000;

type Report = PositionReport & { userId: string };

const positionsIn = (db: Database, conversationIds: string[]) =>
  memberships(db)
    .innerJoin('logs', 'logs.id', 'members.conversationId')
    .select(['delivered', 'read', 'head'])
    .where('members.conversationId', 'in', conversationIds)
    .execute();
type MemberPosition = Awaited<ReturnType<typeof positionsIn>>[number];

/**
 * Members see the furthest position of the others, so one that two others have passed changes
 * nothing for anybody. That keeps a large group from sending every receipt to every member.
 */
const isNews = (member: MemberPosition, sharing: MemberPosition[]) =>
  (['delivered', 'read'] as const).some(
    (kind) => sharing.filter((other) => other !== member && other[kind] >= member[kind]).length < 2,
  );

async function commitReports(context: Context, work: Work, reports: Report[]) {
  const conversationIds = unique(reports.map(({ conversationId }) => conversationId));
  await lockLogs(work, conversationIds);
  const members = await positionsIn(work.db, conversationIds);
  const membersOf = groupBy(members, (member) => member.conversationId);
  for (const { conversationId, userId, ...reported } of reports) {
    const all = membersOf.get(conversationId) ?? [];
    const member = all.find((candidate) => candidate.userId === userId);
    if (!member) continue;
    const read = Math.max(member.read, Math.min(reported.read, member.head));
    const delivered = Math.max(member.delivered, read, Math.min(reported.delivered, member.head));
    if (read === member.read && delivered === member.delivered) continue;
    Object.assign(member, { read, delivered });
    await work.db
      .updateTable('members')
      .set({ read, delivered })
      .where('conversationId', '=', conversationId)
      .where('userId', '=', userId)
      .execute();
    const sharing = sharingIn(all);
    const audience = sharing.includes(member) && isNews(member, sharing) ? sharing : [member];
    const userIds = audience.map((each) => each.userId);
    work.afterCommit(() => context.fanOut.tell(userIds, receiptEvent, { conversationId, userId, read, delivered }));
  }
}

export function createReceiptPath(context: Context) {
  const commit = groupCommits(context.db, async (work, reports: Report[]) => {
    await commitReports(context, work, reports);
    return reports.map(() => undefined);
  });
  return (reports: PositionReport[], userId: string) =>
    Promise.all(reports.map((report) => commit({ ...report, userId })));
}

const furthest = (members: Position[]): Position => ({
  delivered: Math.max(0, ...members.map(({ delivered }) => delivered)),
  read: Math.max(0, ...members.map(({ read }) => read)),
});

export async function listReceipts(db: Database, userId: string, after = '') {
  const mine = await db
    .selectFrom('members')
    .select(['conversationId', 'delivered', 'read'])
    .where('userId', '=', userId)
    .where('conversationId', '>', after)
    .orderBy('conversationId')
    .limit(CONVERSATIONS_PER_PAGE)
    .execute();
  const ids = mine.map(({ conversationId }) => conversationId);
  const membersOf = groupBy(ids.length > 0 ? await positionsIn(db, ids) : [], (member) => member.conversationId);
  const items = mine.map(({ conversationId, ...position }) => {
    const sharing = sharingIn(membersOf.get(conversationId) ?? []);
    return { conversationId, mine: position, theirs: furthest(sharing.filter((member) => member.userId !== userId)) };
  });
  return pageOf(items, CONVERSATIONS_PER_PAGE, (item) => item.conversationId);
}
