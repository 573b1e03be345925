import { dayIn, formats, monthOf } from './dates';
import { element } from './dom';

/** A month in weeks from Monday, in which only the `free` days can be chosen. */
export function monthGrid(month: Date, free: Set<number>, chosen: number | undefined, choose: (day: number) => void) {
  const blanks = (month.getDay() + 6) % 7;
  const length = dayIn(monthOf(month, 1), 0).getDate();
  const weekdays = Array.from({ length: 7 }, (_, index) =>
    element('span', { 'aria-hidden': 'true' }, formats.weekday.format(dayIn(month, 1 - blanks + index))),
  );
  const days = Array.from({ length }, (_, index) => {
    const day = index + 1;
    const properties = {
      id: `day-${day}`,
      disabled: !free.has(day),
      onclick: () => choose(day),
      'aria-label': formats.day.format(dayIn(month, day)),
      'aria-pressed': String(day === chosen),
    };
    return element('button', properties, String(day));
  });
  const gaps = Array.from({ length: blanks }, () => element('span'));
  return element('div', { className: 'month' }, ...weekdays, ...gaps, ...days);
}
