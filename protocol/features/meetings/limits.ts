import { DAY, HOUR, MINUTE } from '../../core/time';

// Apart from the schemas, so that the guest's page can use them and stay small.

export const MIN_NOTICE_MS = 2 * HOUR;
export const REMINDER_MS = 10 * MINUTE;
export const BOOKING_HORIZON_MS = 366 * DAY;
export const MAX_SLOT_RANGE_MS = 62 * DAY;
export const MIN_DURATION_MIN = 5;
export const MAX_DURATION_MIN = 480;
export const MAX_WINDOWS = 42;
export const GUEST_SECRET_BYTES = 24;

export const bookingPathOf = (slug: string) => `/book/${slug}`;

/** It names no slug, so it outlives a change of one. */
export const GUEST_PAGE_PATH = '/meeting';

/** A browser keeps the fragment to itself, so the secret reaches no access log. */
export const guestPathOf = (secret: string) => `${GUEST_PAGE_PATH}#${secret}`;
