import { BLURB_CLASS, MOOD_SLOT } from '@eme/protocol/features/blurbs/api';
import type { Context } from '../../core/context';
import type { Work } from '../../core/database/database';
import { currentDevices } from '../../core/devices/queries';
import { withdrawState } from '../../core/state/write';
import { blurbRulesFor, moodRules } from './rules';

/**
 * Ends the blurbs and the mood that none of their author's devices has a wrap for, since nobody could see or clear them there.
 * Copies do not count, since the server cannot tell what is in them. Whoever passes them on also seals these again.
 */
export async function endOrphans(context: Context, work: Work, ownerId: string) {
  const opened = await work.db
    .selectFrom('stateWraps')
    .select('slot')
    .where('deviceId', 'in', currentDevices(work.db).select('id').where('userId', '=', ownerId))
    .where('ownerId', '=', ownerId)
    .where('opens', '=', 1)
    .execute();
  const held = new Set(opened.map(({ slot }) => slot));
  const own = work.db.selectFrom('states').select('slot').where('ownerId', '=', ownerId);
  for (const { slot } of await own.where('class', 'in', [BLURB_CLASS, MOOD_SLOT]).execute()) {
    const rules = slot === MOOD_SLOT ? moodRules : blurbRulesFor(context);
    if (!held.has(slot)) await withdrawState(context, work, rules, { ownerId, slot });
  }
}
