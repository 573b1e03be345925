import type { Slot } from '@eme/protocol/features/meetings/guest-api';
import { locale } from './texts';

// Everything here is in the browser's own time zone.

const formatOf = (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options);

const CLOCK = { timeStyle: 'short' } as const;
export const formats = {
  time: formatOf(CLOCK),
  timeWithZone: formatOf({ hour: 'numeric', minute: '2-digit', timeZoneName: 'short' }),
  weekday: formatOf({ weekday: 'short' }),
  day: formatOf({ weekday: 'long', day: 'numeric', month: 'long' }),
  fullDay: formatOf({ dateStyle: 'full' }),
  month: formatOf({ month: 'long', year: 'numeric' }),
};

export const timeZone = formats.time.resolvedOptions().timeZone;
export const zoneName = timeZone.replace(/_/g, ' ');

export const monthOf = (date: Date, monthsLater = 0) => new Date(date.getFullYear(), date.getMonth() + monthsLater);
export const dayIn = (month: Date, day: number) => new Date(month.getFullYear(), month.getMonth(), day);

export const dayText = ({ start }: Slot) => formats.fullDay.format(new Date(start));
export const hoursText = ({ start, end }: Slot) =>
  [start, end].map((instant) => formats.time.format(new Date(instant))).join(' – ');

/** When the clocks go back, two slots can start at the same time of day. Those also name their offset. */
export function startTexts(slots: Slot[]) {
  const plain = slots.map(({ start }) => formats.time.format(new Date(start)));
  return slots.map(({ start }, index) => {
    const text = plain[index] as string;
    return plain.indexOf(text) === plain.lastIndexOf(text) ? text : formats.timeWithZone.format(new Date(start));
  });
}
