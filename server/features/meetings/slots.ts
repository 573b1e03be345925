import { tzOffset } from '@date-fns/tz';
import { DAY, MINUTE } from '@eme/protocol/core/time';
import { boundsOf, type BookingPage } from '@eme/protocol/features/meetings/page';

// A "wall" time is what the owner's clock shows, counted as if it were UTC.

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

/** A span in which a zone's clocks do not change. */
interface SteadySpan extends Span {
  offset: number;
}

export type Schedule = Pick<BookingPage, 'durationMin' | 'windows' | 'timezone'>;

/** Looks once a day, since no zone changes its clocks twice in one, and bisects to the minute of each change. */
function steadySpansOf(timezone: string, firstDay: number, lastDay: number): SteadySpan[] {
  // The library keeps a formatter for each spelling of a name.
  const offsetAt = (instant: number) => tzOffset(timezone.toLowerCase(), new Date(instant)) * MINUTE;
  const spans: SteadySpan[] = [];
  let current = { start: -Infinity, offset: offsetAt(firstDay) };
  for (let day = firstDay + DAY; day <= lastDay; day += DAY) {
    const offset = offsetAt(day);
    if (offset === current.offset) continue;
    let [before, after] = [day - DAY, day];
    while (after - before > MINUTE) {
      const middle = before + Math.floor((after - before) / 2 / MINUTE) * MINUTE;
      if (offsetAt(middle) === offset) after = middle;
      else before = middle;
    }
    spans.push({ ...current, end: after });
    current = { start: after, offset };
  }
  return [...spans, { ...current, end: Infinity }];
}

/** When the clock shows a time within `wall`. A clock change can shorten that, lengthen it, or split it in two. */
function instantsOf(wall: Span, steadySpans: SteadySpan[]): Span[] {
  const spans: Span[] = [];
  for (const steady of steadySpans) {
    const start = Math.max(wall.start - steady.offset, steady.start);
    const end = Math.min(wall.end - steady.offset, steady.end);
    if (start >= end) continue;
    const previous = spans.at(-1);
    if (previous?.end === start) previous.end = end;
    else spans.push({ start, end });
  }
  return spans;
}

/** The slots that start within `range`, in order. Each window is cut into slots from its own opening. */
export function slotsOf({ durationMin, windows, timezone }: Schedule, range: Span): Span[] {
  const duration = durationMin * MINUTE;
  // A window lasts a day at most, and a zone is less than a day from UTC.
  const firstDay = (Math.floor(range.start / DAY) - 2) * DAY;
  const lastDay = (Math.floor(range.end / DAY) + 1) * DAY;
  const steadySpans = steadySpansOf(timezone, firstDay - DAY, lastDay + 3 * DAY);
  const starts = new Set<number>();
  for (let day = firstDay; day <= lastDay; day += DAY) {
    const weekday = new Date(day).getUTCDay();
    for (const window of windows.filter((each) => each.weekday === weekday)) {
      const { opens, closes } = boundsOf(window);
      for (const open of instantsOf({ start: day + opens * MINUTE, end: day + closes * MINUTE }, steadySpans)) {
        for (let start = open.start; start + duration <= open.end; start += duration) {
          if (start >= range.start && start < range.end) starts.add(start);
        }
      }
    }
  }
  return [...starts].sort((a, b) => a - b).map((start) => ({ start, end: start + duration }));
}

/** Both lists are in order, and no two of `taken` overlap. */
export function withoutTaken(slots: Span[], taken: Span[]): Span[] {
  let next = 0;
  return slots.filter(({ start, end }) => {
    while ((taken[next]?.end ?? Infinity) <= start) next += 1;
    return (taken[next]?.start ?? Infinity) >= end;
  });
}
