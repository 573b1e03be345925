import type { WeeklyWindow } from '@eme/protocol/features/meetings/page';
import i18next from 'i18next';

// The service worker words notices with this too, so it imports nothing native.

/** The week as the screens show it, from Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

function dateText(date: Date, options: Intl.DateTimeFormatOptions) {
  const text = date.toLocaleDateString(i18next.language === 'nb' ? 'nb' : 'en-GB', options);
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** 2023 began on a Sunday. */
export const weekdayName = (weekday: number, length: 'long' | 'short' = 'long') =>
  dateText(new Date(2023, 0, 1 + weekday), { weekday: length });

export function meetingDay(start: string) {
  const date = new Date(start);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return dateText(date, { weekday: 'short', day: 'numeric', month: 'short', year });
}

export const zoneLabel = (timezone: string) => timezone.replace(/_/g, ' ');

/** Days in a row with the same hours share a line: "Mon–Fri", "09:00–17:00". */
export function weekSummary(windows: WeeklyWindow[]) {
  const runs: { first: number; last: number; hours: string }[] = [];
  for (const weekday of WEEKDAYS) {
    const own = windows.filter((each) => each.weekday === weekday).map(({ start, end }) => `${start}–${end}`);
    const hours = own.sort().join('\n');
    const previous = runs.at(-1);
    if (previous?.hours === hours) previous.last = weekday;
    else runs.push({ first: weekday, last: weekday, hours });
  }
  return runs
    .filter(({ hours }) => hours !== '')
    .map(({ first, last, hours }) => ({
      days: first === last ? weekdayName(first) : `${weekdayName(first, 'short')}–${weekdayName(last, 'short')}`,
      hours,
    }));
}
