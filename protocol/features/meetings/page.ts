import { z } from 'zod';
import { normalizeClockTime } from '../../core/clock-time';
import { MAX_DURATION_MIN, MAX_WINDOWS, MIN_DURATION_MIN } from './limits';

// Each message is a reason that the app translates.

const MINUTES_A_DAY = 24 * 60;

/** Every handle is a valid slug. */
export const slugSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(60, { error: 'too_long', abort: true })
  .regex(/^[a-z0-9]+([._-][a-z0-9]+)*$/, 'slug_format');

/** "9" to "5" means an afternoon far more often than 20 hours, so it is asked about. "05:00" and "5 am" are clear. */
export function isEndUnclear(typed: { start: string; end: string }) {
  const [start, end] = [normalizeClockTime(typed.start), normalizeClockTime(typed.end)];
  const { opens, closes } = boundsOf({ weekday: 0, start, end });
  return /^[1-9]([:.,]?\d\d)?$/.test(typed.end.trim()) && end < start && closes - opens > MINUTES_A_DAY / 2;
}

const clockTimeSchema = (pattern: RegExp) =>
  z.string().overwrite(normalizeClockTime).regex(pattern, { error: 'time_format', abort: true });

/** Weekday 0 is Sunday. An end before the start is on the next day. */
export const windowSchema = z
  .object({
    weekday: z.int('weekday_range').min(0, 'weekday_range').max(6, 'weekday_range'),
    start: clockTimeSchema(/^([01]\d|2[0-3]):[0-5]\d$/),
    end: clockTimeSchema(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/),
  })
  .refine(({ start, end }) => start !== end, { error: 'window_empty', path: ['end'] });
export type WeeklyWindow = z.infer<typeof windowSchema>;

const minutesOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** In minutes from the midnight that begins the window's weekday. */
export function boundsOf(window: WeeklyWindow) {
  const [opens, closes] = [minutesOf(window.start), minutesOf(window.end)];
  return { opens, closes: closes > opens ? closes : closes + MINUTES_A_DAY };
}

function isKnownZone(timeZone: string) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** A name from the IANA database. A bare offset is refused, since it would miss the clock changes. */
export const timeZoneSchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z][\w/+-]{0,63}$/, { error: 'zone_unknown', abort: true })
  .refine(isKnownZone, 'zone_unknown');

export const bookingPageSchema = z.object({
  slug: slugSchema,
  durationMin: z.int('duration_range').min(MIN_DURATION_MIN, 'duration_range').max(MAX_DURATION_MIN, 'duration_range'),
  windows: z.array(windowSchema).max(MAX_WINDOWS, 'too_many_windows'),
  timezone: timeZoneSchema,
});
export type BookingPage = z.infer<typeof bookingPageSchema>;

/** For reading a saved page: a phone may not know a zone that the server does. */
export const savedPageSchema = bookingPageSchema.extend({ timezone: z.string() });
