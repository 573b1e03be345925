import { Refusal } from '@eme/protocol/core/errors';
import {
  BLURB_CLASS,
  blurbRespondedToIn,
  blurbSlotSchema,
  blurbUpdatedEvent,
  MAX_SEEN_PAGES,
  MOOD_SLOT,
  moodUpdatedEvent,
  responseSlotFor,
  responseUpdatedEvent,
  SEEN_CLASS,
  SEEN_PAGE_LIFETIME_MS,
  seenUpdatedEvent,
} from '@eme/protocol/features/blurbs/api';
import {
  BLURB_LIFETIME_MS,
  BLURB_PADDING_BYTES,
  MAX_BLURB_BYTES,
  MAX_LIVE_BLURBS,
  MAX_MOOD_BYTES,
  MAX_MOOD_LIFETIME_MS,
} from '@eme/protocol/features/blurbs/content';
import type { Context } from '../../core/context';
import type { Work } from '../../core/database/database';
import { lockLogs } from '../../core/logs/append';
import { requireOwnDevices, type StateRules, type StateWrite } from '../../core/state/rules';
import { withdrawState } from '../../core/state/write';
import { contactsOf } from '../people/relations';

async function requireFriends({ db }: Work, { caller, devices }: StateWrite) {
  const contacts = await contactsOf(db, caller.userId).select('mine.otherId').execute();
  const allowed = new Set([caller.userId, ...contacts.map(({ otherId }) => otherId)]);
  if (devices.some(({ userId }) => !allowed.has(userId))) throw new Refusal('not_a_friend');
}

/** While a write's rules run, the slot that it is for is empty, so these are the owner's other values. */
export const liveStatesOf = ({ now }: Context, { db }: Work, ownerId: string, className: string) =>
  db
    .selectFrom('states')
    .select(['slot', 'revision'])
    .where('ownerId', '=', ownerId)
    .where('class', '=', className)
    .where('expiresAt', '>', now())
    .execute();

export const moodRules: StateRules = {
  event: moodUpdatedEvent,
  maxBytes: MAX_MOOD_BYTES,
  maxLifetimeMs: MAX_MOOD_LIFETIME_MS,
  isDeadlineOptional: true,
  onWrite(work, write) {
    if (write.slot !== MOOD_SLOT) throw new Refusal('not_found');
    return requireFriends(work, write);
  },
};

/** A response is to a live blurb that its sender was given, goes to the author alone, and ends with the blurb. */
export const responseRules: StateRules = {
  event: responseUpdatedEvent,
  maxBytes: 256,
  maxLifetimeMs: BLURB_LIFETIME_MS,
  async onWrite(work, { caller, slot, header, devices }) {
    if (!header) return;
    const place = blurbRespondedToIn(slot);
    if (devices.some(({ userId }) => userId !== caller.userId && userId !== place.ownerId))
      throw new Refusal('forbidden');
    await lockLogs(work, [place.ownerId]);
    const blurb = await work.db
      .selectFrom('states')
      .innerJoin('stateWraps', (join) =>
        join.onRef('stateWraps.ownerId', '=', 'states.ownerId').onRef('stateWraps.slot', '=', 'states.slot'),
      )
      .select(['id', 'expiresAt'])
      .where('states.ownerId', '=', place.ownerId)
      .where('states.slot', '=', place.slot)
      .where('deviceId', '=', caller.deviceId)
      .executeTakeFirst();
    if (blurb?.id !== header.id || blurb.expiresAt !== header.expiresAt) throw new Refusal('not_found');
  },
};

export const blurbRulesFor = (context: Context): StateRules => ({
  event: blurbUpdatedEvent,
  maxBytes: MAX_BLURB_BYTES,
  maxLifetimeMs: BLURB_LIFETIME_MS,
  async onWrite(work, write) {
    const authorId = write.caller.userId;
    if (!blurbSlotSchema.safeParse(write.slot).success) throw new Refusal('not_found');
    await requireFriends(work, write);
    const others = await liveStatesOf(context, work, authorId, BLURB_CLASS);
    if (write.header && others.length >= MAX_LIVE_BLURBS) throw new Refusal('blurb_limit', { context: others });

    const slot = responseSlotFor({ ownerId: authorId, slot: write.slot });
    const audience = new Set(write.devices.map(({ userId }) => userId));
    const responses = await work.db.selectFrom('states').select(['ownerId', 'id']).where('slot', '=', slot).execute();
    for (const { ownerId, id } of responses) {
      if (id !== write.header?.id || !audience.has(ownerId))
        await withdrawState(context, work, responseRules, { ownerId, slot });
    }
  },
});

export const seenRulesFor = (context: Context): StateRules => ({
  event: seenUpdatedEvent,
  maxBytes: BLURB_PADDING_BYTES,
  maxLifetimeMs: SEEN_PAGE_LIFETIME_MS,
  async onWrite(work, write) {
    requireOwnDevices(write);
    const others = await liveStatesOf(context, work, write.caller.userId, SEEN_CLASS);
    if (write.header && others.length >= MAX_SEEN_PAGES) throw new Refusal('too_large');
  },
});
