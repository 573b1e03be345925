import { z } from 'zod';
import { defineEndpoint } from '../../core/contract';
import type { ErrorCode } from '../../core/errors';
import { displayNameSchema, emailSchema } from '../account/fields';
import { bookingSchema } from './api';
import { bookingPathOf, GUEST_PAGE_PATH, GUEST_SECRET_BYTES } from './limits';
import { timeZoneSchema } from './page';

const MAX_BODY_BYTES = 4096;

/** One that is malformed is simply not found. */
const askedSlugSchema = z.string();

const isoInstantSchema = z
  .union(
    [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 }), z.iso.date()],
    'instant_format',
  )
  .transform((text) => Date.parse(text));

const slotSchema = bookingSchema.pick({ start: true, end: true });
export type Slot = z.infer<typeof slotSchema>;

export interface PublicPage {
  slug: string;
  ownerName: string;
  ownerHandle: string;
  durationMin: number;
  /** The start of the first free slot, if there is one. */
  firstStart: string | null;
}

/** What a guest's page is told as it loads. */
export type GuestView =
  { type: 'booking'; page: PublicPage; now: number } | { type: 'meeting' } | { type: 'refused'; code: ErrorCode };

export const listSlotsEndpoint = defineEndpoint({
  method: 'GET',
  path: `${bookingPathOf(':slug')}/slots`,
  summary: 'List the free slots that start in [from, to): at most 62 days, which is also the default, from now',
  access: 'public',
  input: z.object({ slug: askedSlugSchema, from: isoInstantSchema.optional(), to: isoInstantSchema.optional() }),
  reply: z.object({ slots: z.array(slotSchema) }),
});

const guestBookingSchema = bookingSchema.omit({ ownerId: true }).extend({
  ownerName: z.string(),
  slug: z.string(),
  /** The private link, with which the guest joins or cancels. */
  link: z.string(),
  /** An iCalendar file. */
  calendar: z.string(),
  hasEnded: z.boolean(),
});
export type GuestBooking = z.infer<typeof guestBookingSchema>;

export const bookSlotEndpoint = defineEndpoint({
  method: 'POST',
  path: bookingPathOf(':slug'),
  summary: 'Book a slot. The first to be written wins, and the rest get 409',
  access: 'public',
  status: 201,
  maxBodyBytes: MAX_BODY_BYTES,
  input: z.object({
    slug: askedSlugSchema,
    start: isoInstantSchema,
    end: isoInstantSchema.optional().describe('If given, the slot must still end then'),
    guestName: displayNameSchema,
    guestEmail: emailSchema,
    guestTimezone: timeZoneSchema.optional().catch(undefined).describe("For the times in the guest's mail"),
    secret: z
      .string()
      .regex(new RegExp(`^[0-9a-f]{${GUEST_SECRET_BYTES * 2}}$`))
      .optional()
      .describe('Random, for the private link. If the caller chooses it, repeating the request books nothing new'),
  }),
  reply: guestBookingSchema,
});

/** Whoever holds a booking's secret is its guest. */
export const guestSecretSchema = z.string().max(200);

const bySecret = {
  method: 'POST',
  access: 'public',
  maxBodyBytes: MAX_BODY_BYTES,
  input: z.object({ secret: guestSecretSchema }),
  reply: guestBookingSchema,
} as const;

export const readAsGuestEndpoint = defineEndpoint({
  ...bySecret,
  path: `${GUEST_PAGE_PATH}/read`,
  summary: 'Read the booking that a private link belongs to',
});

export const cancelAsGuestEndpoint = defineEndpoint({
  ...bySecret,
  path: `${GUEST_PAGE_PATH}/cancel`,
  summary: 'Cancel a booking as its guest',
});
