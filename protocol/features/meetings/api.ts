import { z } from 'zod';
import { defineEndpoint, defineEvent } from '../../core/contract';
import { idSchema } from '../../core/ids';
import { MEETING_OVERRUN_MS } from '../calls/call';
import { bookingPageSchema, savedPageSchema } from './page';

export const bookingSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  guestName: z.string(),
  guestEmail: z.string(),
  start: z.iso.datetime(),
  end: z.iso.datetime(),
  callRoomId: idSchema,
  state: z.enum(['confirmed', 'cancelled']),
});
export type Booking = z.infer<typeof bookingSchema>;

/** A meeting can run late, so it stays listed for as long as it can be joined. */
export const hasEnded = ({ end }: Pick<Booking, 'end'>, now: number) => now > Date.parse(end) + MEETING_OVERRUN_MS;

const ownedPageSchema = savedPageSchema.extend({ ownerId: idSchema });

export const getBookingPageEndpoint = defineEndpoint({
  method: 'GET',
  path: '/booking-page',
  summary: "Read this account's booking page; 404 if it has none",
  access: 'user',
  input: z.object({}),
  reply: ownedPageSchema,
});

export const saveBookingPageEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/booking-page',
  summary: "Create or replace this account's booking page. Bookings already made stay",
  access: 'user',
  input: bookingPageSchema,
  reply: ownedPageSchema,
});

export const listBookingsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/bookings',
  summary: "List this account's bookings that have not ended, soonest first",
  access: 'user',
  input: z.object({
    after: z
      .string()
      .regex(/^\d{1,15}-[0-9a-f]{32}$/)
      .optional(),
  }),
  reply: z.object({ items: z.array(bookingSchema), nextCursor: z.string().nullable() }),
});

export const cancelBookingEndpoint = defineEndpoint({
  method: 'POST',
  path: '/bookings/:id/cancel',
  summary: 'Cancel a booking as its owner',
  access: 'user',
  input: z.object({ id: idSchema }),
  reply: bookingSchema,
});

export const guestMailEndpoint = defineEndpoint({
  method: 'GET',
  path: '/booking-page/mail',
  summary: 'Get whether this server mails guests their confirmations and cancellations',
  access: 'user',
  input: z.object({}),
  reply: z.object({ mailsGuests: z.boolean() }),
});

const zoneSchema = z.object({ name: z.string(), country: z.string() });
export type Zone = z.infer<typeof zoneSchema>;

export const searchZonesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/time-zones',
  summary: 'Find time zones by name, city or country',
  access: 'user',
  input: z.object({ q: z.string().trim().min(1).max(100) }),
  reply: z.object({ items: z.array(zoneSchema) }),
});

// These are entries of the owner's own log.
export const bookingPageChangedEvent = defineEvent('booking-page.changed', savedPageSchema);
export const bookingChangedEvent = defineEvent(
  'booking.changed',
  z.object({ booking: bookingSchema, by: z.enum(['owner', 'guest']) }),
);
export const bookingSoonEvent = defineEvent('booking.soon', z.object({ bookingId: idSchema }));
export const guestWaitingEvent = defineEvent(
  'booking.waiting',
  z.object({ bookingId: idSchema, isWaiting: z.boolean() }),
);
