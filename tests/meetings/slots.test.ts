import { DAY, HOUR, MINUTE } from '@eme/protocol/core/time';
import { slotsOf, withoutTaken } from '@eme/server/features/meetings/slots';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const STEP_MIN = 15;
const STEP = STEP_MIN * MINUTE;

/** Zones with the days on which their clocks change: by an hour, half an hour or two, at night or at midnight. */
const CHANGES = Object.entries({
  'America/New_York': ['2027-03-14', '2027-11-07'],
  'Europe/Oslo': ['2027-03-28', '2027-10-31'],
  'America/St_Johns': ['2027-03-14', '2027-11-07'],
  'America/Santiago': ['2027-04-04', '2027-09-05'],
  'America/Havana': ['2027-03-14', '2027-11-07'],
  'Australia/Lord_Howe': ['2027-04-04', '2027-10-03'],
  'Pacific/Chatham': ['2027-04-04', '2027-09-26'],
  'Antarctica/Troll': ['2027-03-28', '2027-10-31'],
  // It skipped this whole day.
  'Pacific/Apia': ['2011-12-30'],
}).flatMap(([timezone, days]) => days.map((day) => ({ timezone, day })));
const STEADY = ['UTC', 'Asia/Kathmandu', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'].map((timezone) => ({
  timezone,
  day: '2028-02-29',
}));

/** The oracle knows no offsets: it only reads a clock on the wall, every quarter of an hour. */
function watchClock({ timezone, day }) {
  const clock = new Intl.DateTimeFormat('sv', { timeZone: timezone, dateStyle: 'short', timeStyle: 'short' });
  const middle = Date.parse(day);
  const readings = [];
  for (let at = middle - 4 * DAY; at < middle + 5 * DAY; at += STEP) {
    const [date, time] = clock.format(at).split(' ');
    readings.push({ at, date: Date.parse(date), time });
  }
  return { timezone, middle, readings };
}

/** The date on which the window opened, if the clock shows a time inside it. */
function openedOn({ weekday, start, end }, { date, time }) {
  const isOn = (day) => new Date(day).getUTCDay() === weekday;
  if (isOn(date) && time >= start && (time < end || end < start)) return date;
  if (isOn(date - DAY) && end < start && time < end) return date - DAY;
}

function expectedStarts({ windows, durationMin }, readings) {
  const starts = new Set<number>();
  for (const window of windows) {
    let [current, openFor] = [undefined, 0];
    for (const reading of readings) {
      const opened = openedOn(window, reading);
      openFor = opened === current ? openFor + STEP_MIN : STEP_MIN;
      current = opened;
      if (opened !== undefined && openFor % durationMin === 0) starts.add(reading.at + STEP - durationMin * MINUTE);
    }
  }
  return [...starts].sort((a, b) => a - b);
}

const clockTime = (steps) => new Date(steps * STEP).toISOString().slice(11, 16);
// Clocks change in the small hours of a weekend, so most windows begin or end there.
const timeOfDay = fc.oneof(fc.nat(16), fc.nat(95)).map(clockTime);
const window = fc
  .record({
    weekday: fc.oneof(fc.constantFrom(6, 0), fc.nat(6)),
    start: timeOfDay,
    end: fc.oneof({ arbitrary: timeOfDay, weight: 9 }, fc.constant('24:00')),
  })
  .filter(({ start, end }) => start !== end);

test('in any zone and across clock changes, the slots are those that a watcher of the wall clock finds', () => {
  const places = [...CHANGES, ...STEADY].map(watchClock);
  const hasJump = ({ readings }) =>
    new Set(readings.map(({ at, date, time }) => date + Date.parse(`1970-01-01T${time}Z`) - at)).size > 1;
  expect(places.filter(hasJump)).toHaveLength(CHANGES.length);

  const scene = fc.record({
    place: fc.nat(places.length - 1),
    windows: fc.array(window, { minLength: 1, maxLength: 4 }),
    durationMin: fc.constantFrom(15, 30, 45, 60, 90, 480),
    hoursBefore: fc.nat(48),
    hoursAfter: fc.nat(72),
  });
  fc.assert(
    fc.property(scene, ({ place, hoursBefore, hoursAfter, ...schedule }) => {
      const { timezone, middle, readings } = places[place];
      const range = { start: middle - hoursBefore * HOUR, end: middle + hoursAfter * HOUR };
      const expected = expectedStarts(schedule, readings)
        .filter((start) => start >= range.start && start < range.end)
        .map((start) => ({ start, end: start + schedule.durationMin * MINUTE }));
      expect(slotsOf({ ...schedule, timezone }, range)).toEqual(expected);
    }),
    { seed: 8, numRuns: 1000 },
  );
});

test('a slot is free exactly when no booking overlaps it', () => {
  const instants = fc.uniqueArray(fc.nat(60), { maxLength: 30 }).map((all) => all.sort((a, b) => a - b));
  fc.assert(
    fc.property(instants, fc.integer({ min: 1, max: 10 }), instants, (starts, length, edges) => {
      const slots = starts.map((start) => ({ start, end: start + length }));
      const taken = edges.slice(1).flatMap((end, index) => (end % 2 ? [{ start: edges[index], end }] : []));
      const isFree = (slot) => taken.every(({ start, end }) => end <= slot.start || start >= slot.end);
      expect(withoutTaken(slots, taken)).toEqual(slots.filter(isFree));
    }),
    { seed: 8, numRuns: 500 },
  );
});
