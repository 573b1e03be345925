import { Refusal } from '@eme/protocol/core/errors';
import { subjectOfSlot } from '@eme/protocol/core/sealed-state';
import {
  BLURB_SLOT,
  blurbUpdatedEvent,
  MOOD_SLOT,
  moodUpdatedEvent,
  responseSlotFor,
  responseUpdatedEvent,
} from '@eme/protocol/features/blurbs/api';
import { BLURB_LIFETIME_MS, MAX_BLURB_BYTES } from '@eme/protocol/features/blurbs/content';
import type { Context } from '../../core/context';
import type { Work } from '../../core/database/database';
import { lockLogs } from '../../core/logs/append';
import type { StateRules, StateWrite } from '../../core/state/rules';
import { withdrawState } from '../../core/state/write';
import { contactsOf } from '../people/relations';

async function requireFriends({ db }: Work, expectedSlot: string, { caller, slot, devices }: StateWrite) {
  if (slot !== expectedSlot) throw new Refusal('not_found');
  const contacts = await contactsOf(db, caller.userId).select('mine.otherId').execute();
  const allowed = new Set([caller.userId, ...contacts.map(({ otherId }) => otherId)]);
  if (devices.some(({ userId }) => !allowed.has(userId))) throw new Refusal('not_a_friend');
}

export const moodRules: StateRules = {
  event: moodUpdatedEvent,
  maxBytes: MAX_BLURB_BYTES,
  onWrite: (work, write) => requireFriends(work, MOOD_SLOT, write),
};

/** A response is to a live blurb that its sender was given, goes to the author alone, and ends with the blurb. */
export const responseRules: StateRules = {
  event: responseUpdatedEvent,
  maxBytes: 256,
  maxLifetimeMs: BLURB_LIFETIME_MS,
  async onWrite(work, { caller, slot, header, devices }) {
    if (!header) return;
    const authorId = subjectOfSlot(slot) ?? '';
    if (devices.some(({ userId }) => userId !== caller.userId && userId !== authorId)) throw new Refusal('forbidden');
    await lockLogs(work, [authorId]);
    const blurb = await work.db
      .selectFrom('states')
      .innerJoin('stateWraps', (join) =>
        join.onRef('stateWraps.ownerId', '=', 'states.ownerId').onRef('stateWraps.slot', '=', 'states.slot'),
      )
      .select(['id', 'expiresAt'])
      .where('states.ownerId', '=', authorId)
      .where('states.slot', '=', BLURB_SLOT)
      .where('deviceId', '=', caller.deviceId)
      .executeTakeFirst();
    const fits = slot === responseSlotFor(authorId) && blurb?.id === header.id && blurb.expiresAt === header.expiresAt;
    if (!fits) throw new Refusal('not_found');
  },
};

export const blurbRulesFor = (context: Context): StateRules => ({
  event: blurbUpdatedEvent,
  maxBytes: MAX_BLURB_BYTES,
  maxLifetimeMs: BLURB_LIFETIME_MS,
  async onWrite(work, write) {
    await requireFriends(work, BLURB_SLOT, write);
    const slot = responseSlotFor(write.caller.userId);
    const audience = new Set(write.devices.map(({ userId }) => userId));
    const responses = await work.db.selectFrom('states').select(['ownerId', 'id']).where('slot', '=', slot).execute();
    for (const { ownerId, id } of responses) {
      if (id !== write.header?.id || !audience.has(ownerId))
        await withdrawState(context, work, responseRules, { ownerId, slot });
    }
  },
});
