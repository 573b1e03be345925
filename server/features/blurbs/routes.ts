import { unique } from '@eme/protocol/core/collections';
import {
  BLURB_CLASS,
  COPIES_CLASS,
  coverageEndpoint,
  MOOD_SLOT,
  RESPONSE_CLASS,
  responseSlotFor,
  SEEN_CLASS,
} from '@eme/protocol/features/blurbs/api';
import type { ServerFeature } from '../../core/context';
import type { Database } from '../../core/database/database';
import { currentDevices } from '../../core/devices/queries';
import { withdrawState } from '../../core/state/write';
import { contactsOf } from '../people/relations';
import { copiesRules } from './copies';
import { endOrphans } from './orphans';
import { blurbRulesFor, liveStatesOf, moodRules, responseRules, seenRulesFor } from './rules';

async function coverageOf(db: Database, ownerId: string, slot: string) {
  const friendsAndSelf = contactsOf(db, ownerId)
    .select('mine.otherId as id')
    .unionAll(db.selectFrom('users').select('id').where('id', '=', ownerId));
  const devices = await currentDevices(db)
    .leftJoin('stateWraps', (join) =>
      join.onRef('deviceId', '=', 'devices.id').on('ownerId', '=', ownerId).on('slot', '=', slot),
    )
    .select(['userId', 'devices.id as deviceId', 'status', 'opens'])
    .where('userId', 'in', friendsAndSelf)
    .execute();
  const readerIds = unique(devices.filter(({ opens }) => opens !== null).map(({ userId }) => userId));
  const reached = new Set(devices.filter(({ opens }) => opens).map(({ userId }) => userId));
  return {
    readerIds,
    unreachedIds: readerIds.filter((userId) => !reached.has(userId)),
    without: devices
      .filter(({ opens, status }) => !opens && status === 'listed')
      .map(({ userId, deviceId }) => ({ userId, deviceId })),
  };
}

export const blurbsFeature: ServerFeature = {
  migrations: {},
  register(context, { router, stateRules }) {
    const blurbRules = blurbRulesFor(context);
    stateRules.set(BLURB_CLASS, blurbRules).set(MOOD_SLOT, moodRules).set(RESPONSE_CLASS, responseRules);
    stateRules.set(SEEN_CLASS, seenRulesFor(context)).set(COPIES_CLASS, copiesRules);
    router.on(coverageEndpoint, ({ slot }, { userId }) => coverageOf(context.db, userId, slot));

    context.hooks.devicesChanged.add((work, userId) => endOrphans(context, work, userId));
    context.hooks.contactEnded.add(async (work, a, b) => {
      for (const [ownerId, fromUserId] of [
        [a, b],
        [b, a],
      ] as const) {
        await withdrawState(context, work, moodRules, { ownerId, slot: MOOD_SLOT, fromUserId });
        for (const { slot } of await liveStatesOf(context, work, ownerId, BLURB_CLASS)) {
          await withdrawState(context, work, blurbRules, { ownerId, slot, fromUserId });
          await withdrawState(context, work, responseRules, {
            ownerId: fromUserId,
            slot: responseSlotFor({ ownerId, slot }),
          });
        }
      }
    });
  },
};
