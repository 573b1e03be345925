import { relationChangedEvent } from '@eme/protocol/features/people/api';
import type { Context } from '../../core/context';
import { appendEvent } from '../../core/logs/append';
import { inSlices } from '../../core/slices';
import { relationsOf } from './relations';

/** To everyone else, a deleted account looks like one that unfriended them. */
export function endRelationsOf(context: Context, userId: string) {
  return inSlices(context, async (work) => {
    const relation = await relationsOf(work.db, userId)
      .select(['mine.pairId', 'mine.otherId', 'mine.stance as mine', 'theirs.stance as theirs'])
      .limit(1)
      .executeTakeFirst();
    if (!relation) return false;
    const { pairId, otherId, mine, theirs } = relation;
    // A request that still waits could never be answered, so it is first taken away as if declined.
    const stances = mine === 'open' && theirs === 'none' ? (['declined', 'none'] as const) : (['none'] as const);
    for (const stance of stances)
      await appendEvent(context, work, otherId, relationChangedEvent, { userId, stance, theyAreOpen: false });
    if (mine === 'open' && theirs === 'open') await context.hooks.contactEnded.run(work, userId, otherId);
    await work.db.deleteFrom('relations').where('pairId', '=', pairId).execute();
    return true;
  });
}
