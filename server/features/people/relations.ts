import { Refusal } from '@eme/protocol/core/errors';
import { pairIdOf } from '@eme/protocol/core/ids';
import {
  isShutOut,
  MAX_FRIENDS,
  relationChangedEvent,
  type Relation,
  type Stance,
} from '@eme/protocol/features/people/api';
import { accountExists } from '../../core/accounts';
import type { Context } from '../../core/context';
import { transact, type Database } from '../../core/database/database';
import { appendEvent, lockLogs } from '../../core/logs/append';
import { pageOf } from '../../core/paging';

const RELATIONS_PER_PAGE = 2000;

/** Each of a person's relations, as `mine`, beside the other side's, as `theirs`. */
export const relationsOf = (db: Database, userId: string) =>
  db
    .selectFrom('relations as mine')
    .innerJoin('relations as theirs', (join) =>
      join.onRef('theirs.userId', '=', 'mine.otherId').onRef('theirs.otherId', '=', 'mine.userId'),
    )
    .where('mine.userId', '=', userId);

export const contactsOf = (db: Database, userId: string) =>
  relationsOf(db, userId).where('mine.stance', '=', 'open').where('theirs.stance', '=', 'open');

const viewOf = (userId: string, mine: Stance, theirs: Stance): Relation => ({
  userId,
  stance: mine,
  theyAreOpen: theirs === 'open',
});

export async function listRelations(db: Database, userId: string, after = '') {
  const rows = await relationsOf(db, userId)
    .select(['mine.otherId', 'mine.stance as mine', 'theirs.stance as theirs'])
    .where('mine.otherId', '>', after)
    .orderBy('mine.otherId')
    .limit(RELATIONS_PER_PAGE)
    .execute();
  const relations = rows.map(({ otherId, mine, theirs }) => viewOf(otherId, mine, theirs));
  return pageOf(relations, RELATIONS_PER_PAGE, (relation) => relation.userId);
}

async function checkRoomForFriend(db: Database, userId: string) {
  const { count } = await db
    .selectFrom('relations')
    .select((row) => row.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('stance', '=', 'open')
    .executeTakeFirstOrThrow();
  if (count >= MAX_FRIENDS) throw new Refusal('too_many_friends');
}

export function setStance(context: Context, userId: string, otherId: string, stance: Stance): Promise<Relation> {
  if (otherId === userId) throw new Refusal('invalid', { fields: { userId: 'self' } });
  return transact(context.db, async (work) => {
    const { db } = work;
    // A new stance restamps their chat's log, and a send that holds that log may be waiting for the relation.
    await lockLogs(work, [userId, otherId, pairIdOf(userId, otherId)]);
    if (!(await accountExists(db, otherId))) throw new Refusal('not_found');
    const before = (await relationsOf(db, userId)
      .select(['mine.stance as mine', 'theirs.stance as theirs'])
      .where('mine.otherId', '=', otherId)
      .executeTakeFirst()) ?? { mine: 'none', theirs: 'none' };
    if (before.mine === stance) return viewOf(otherId, stance, before.theirs);

    if (stance === 'open') await checkRoomForFriend(db, userId);
    if (stance === 'open' && before.theirs !== 'open') await context.limits.spend('request', userId);
    const wereContacts = before.mine === 'open' && before.theirs === 'open';
    // Ending it resets both sides, so that the next message from either is a request.
    const theirs = wereContacts ? 'none' : before.theirs;

    const pair = { pairId: pairIdOf(userId, otherId), unanswered: 0 };
    await db
      .insertInto('relations')
      .values([
        { ...pair, userId, otherId, stance },
        { ...pair, userId: otherId, otherId: userId, stance: theirs },
      ])
      .onConflict((conflict) =>
        conflict
          .columns(['userId', 'otherId'])
          // Only an accepted request restores the allowance of messages.
          .doUpdateSet((row) => ({ stance: row.ref('excluded.stance'), ...(wereContacts && { unanswered: 0 }) })),
      )
      .execute();
    // What they sent while shut out was dropped, so it must not use up the request that they may now make.
    if (isShutOut(before.mine) && stance === 'none')
      await db
        .updateTable('relations')
        .set({ unanswered: 0 })
        .where('userId', '=', otherId)
        .where('otherId', '=', userId)
        .execute();

    const relation = viewOf(otherId, stance, theirs);
    await appendEvent(context, work, userId, relationChangedEvent, relation);
    if (stance === 'open' || before.mine === 'open') {
      await appendEvent(context, work, otherId, relationChangedEvent, viewOf(userId, theirs, stance));
    }
    if (wereContacts) await context.hooks.contactEnded.run(work, userId, otherId);
    return relation;
  });
}

/** Lists this person, and everyone who shares a log or a relation with them. */
export function acquaintancesOf(db: Database, userId: string) {
  return db
    .selectFrom('logReaders as mine')
    .innerJoin('logReaders as theirs', 'theirs.logId', 'mine.logId')
    .select('theirs.userId')
    .where('mine.userId', '=', userId)
    .where('mine.untilSeq', 'is', null)
    .where('theirs.untilSeq', 'is', null)
    .union(db.selectFrom('relations').select('otherId as userId').where('userId', '=', userId));
}
