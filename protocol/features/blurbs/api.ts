import { z } from 'zod';
import { defineEndpoint, defineEvent } from '../../core/contract';
import { idSchema, sequenceSchema } from '../../core/ids';
import { stateUpdateSchema } from '../../core/sealed-state';
import { HOUR } from '../../core/time';
import { BLURB_LIFETIME_MS } from './content';

// Everything here is sealed state, written with `PUT /state/{slot}`.

export const BLURB_CLASS = 'blurb';
export const MOOD_SLOT = 'mood';
export const RESPONSE_CLASS = 'blurb-response';
export const SEEN_CLASS = 'blurb-seen';
export const COPIES_CLASS = 'blurb-copies';

/** A circle's id is random, so that a reader of one blurb cannot tell whether its author has others. */
export const blurbSlotOf = (circleId: string) => `${BLURB_CLASS}:${circleId}`;
/** Release 0.1.0 had one slot, with no circle's id. */
export const blurbSlotSchema = z.string().regex(/^blurb(:[0-9a-f]{32})?$/);

export const responseSlotFor = ({ ownerId, slot }: { ownerId: string; slot: string }) =>
  `${RESPONSE_CLASS}:${ownerId}${slot.slice(BLURB_CLASS.length)}`;

export function blurbRespondedToIn(responseSlot: string) {
  const [, ownerId = '', ...circle] = responseSlot.split(':');
  return { ownerId, slot: [BLURB_CLASS, ...circle].join(':') };
}

/** A page of seen marks takes new ones for six hours, and then outlasts every blurb that it names. */
export const SEEN_PAGE_LIFETIME_MS = BLURB_LIFETIME_MS + 6 * HOUR;
export const MAX_SEEN_PAGES = 128;
export const MAX_COPIES_BYTES = 2 * 1024 * 1024;

/** The context of `blurb_limit`: the caller's live blurbs. */
export const blurbLimitSchema = z.array(z.object({ slot: blurbSlotSchema, revision: sequenceSchema }));

export const blurbUpdatedEvent = defineEvent('blurb.updated', stateUpdateSchema);
export const moodUpdatedEvent = defineEvent('mood.updated', stateUpdateSchema);
export const responseUpdatedEvent = defineEvent('blurb.response', stateUpdateSchema);
export const seenUpdatedEvent = defineEvent('blurb.seen', stateUpdateSchema);
export const copiesUpdatedEvent = defineEvent('blurb.copies', stateUpdateSchema);

export const coverageEndpoint = defineEndpoint({
  method: 'GET',
  path: '/blurbs/coverage',
  summary: "Say who has the caller's blurb or mood, and which of their own and their friends' devices cannot open it",
  access: 'device',
  input: z.object({ slot: z.union([blurbSlotSchema, z.literal(MOOD_SLOT)]) }),
  reply: z.object({
    /** Everyone whom it was addressed to. */
    readerIds: z.array(idSchema),
    /** Those of them who have no device that can open it. */
    unreachedIds: z.array(idSchema),
    without: z.array(z.object({ userId: idSchema, deviceId: idSchema })),
  }),
});
