import { z } from 'zod';
import { defineEndpoint, defineEvent } from '../../core/contract';
import { idSchema } from '../../core/ids';
import { stateUpdateSchema } from '../../core/sealed-state';

// Blurbs, moods and responses are sealed state, written with `PUT /state/{slot}`.

export const BLURB_SLOT = 'blurb';
export const MOOD_SLOT = 'mood';
export const RESPONSE_CLASS = 'blurb-response';
export const responseSlotFor = (authorId: string) => `${RESPONSE_CLASS}:${authorId}`;

export const blurbUpdatedEvent = defineEvent('blurb.updated', stateUpdateSchema);
export const moodUpdatedEvent = defineEvent('mood.updated', stateUpdateSchema);
export const responseUpdatedEvent = defineEvent('blurb.response', stateUpdateSchema);

export const coverageEndpoint = defineEndpoint({
  method: 'GET',
  path: '/blurbs/coverage',
  summary: "Say who has the caller's blurb or mood, and which of their own and their friends' devices cannot open it",
  access: 'device',
  input: z.object({ slot: z.enum([BLURB_SLOT, MOOD_SLOT]) }),
  reply: z.object({
    readerIds: z.array(idSchema),
    without: z.array(z.object({ userId: idSchema, deviceId: idSchema })),
  }),
});
