import { relationChangedEvent } from '@eme/protocol/features/people/api';
import type { Context } from '../../core/context';
import type { Work } from '../../core/database/database';
import { appendEvent } from '../../core/logs/append';
import { relationsOf } from './relations';

/** To everyone else, a deleted account looks like one that unfriended them. */
export async function endRelationsOf(context: Context, work: Work, userId: string) {
  const relations = await relationsOf(work.db, userId)
    .select(['mine.otherId', 'mine.stance as mine', 'theirs.stance as theirs'])
    .orderBy('mine.otherId')
    .execute();
  for (const { otherId, mine, theirs } of relations) {
    // A request that still waits could never be answered, so it is first taken away as if declined.
    const stances = mine === 'open' && theirs === 'none' ? (['declined', 'none'] as const) : (['none'] as const);
    for (const stance of stances)
      await appendEvent(context, work, otherId, relationChangedEvent, { userId, stance, theyAreOpen: false });
    if (mine === 'open' && theirs === 'open') await context.hooks.contactEnded.run(work, userId, otherId);
  }
}
