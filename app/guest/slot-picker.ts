import type { Result } from '@eme/client/core/result';
import type { Slot } from '@eme/protocol/features/meetings/guest-api';
import { BOOKING_HORIZON_MS, bookingPathOf } from '@eme/protocol/features/meetings/limits';
import { dayIn, formats, monthOf, startTexts, zoneName } from './dates';
import { button, card, element, fill, heading, hint, warning } from './dom';
import { monthGrid } from './month-grid';
import { request } from './request';
import { problemText, texts } from './texts';

const dayOf = ({ start }: Slot) => new Date(start).getDate();

/** A month of free days over the free times of one. It opens on `first`'s day, with slots fresh from the server. */
export function slotPicker(slug: string, now: number, first: Date, onChoose: (slot: Slot) => void) {
  let month = monthOf(first);
  let wantedDay = first.getDate();
  let answer: Result<{ slots: Slot[] }> | undefined;

  const [title, grid, times] = [heading(''), element('div'), card()];
  title.setAttribute('aria-live', 'polite');
  const [earlier, later] = [arrow('‹', texts.previousMonth, -1), arrow('›', texts.nextMonth, 1)];

  function arrow(sign: string, label: string, step: number) {
    function onclick() {
      [month, wantedDay] = [monthOf(month, step), 0];
      void load();
    }
    return element('button', { className: 'arrow', 'aria-label': label, onclick }, sign);
  }

  async function load() {
    const asked = month;
    answer = undefined;
    draw();
    const range = new URLSearchParams({ from: asked.toISOString(), to: monthOf(asked, 1).toISOString() });
    const result = await request<{ slots: Slot[] }>(`${bookingPathOf(slug)}/slots?${range.toString()}`);
    if (asked !== month) return;
    answer = result;
    draw();
  }

  function chooseDay(day: number) {
    wantedDay = day;
    draw();
    document.getElementById(`day-${day}`)?.focus();
    times.scrollIntoView({ block: times.offsetHeight > innerHeight ? 'start' : 'nearest' });
  }

  function timesOf(day: number, slots: Slot[]) {
    const labels = startTexts(slots);
    const choices = slots.map((slot, index) => button('outline', labels[index] as string, () => onChoose(slot)));
    return [
      heading(formats.day.format(dayIn(month, day))),
      element('div', { className: 'times' }, ...choices),
      hint(texts.timesIn(zoneName)),
    ];
  }

  function draw() {
    const slots = answer?.ok ? answer.value.slots : [];
    const free = new Set(slots.map(dayOf));
    const day = free.has(wantedDay) ? wantedDay : [...free][0];
    title.textContent = formats.month.format(month);
    earlier.disabled = month.getTime() <= now;
    later.disabled = monthOf(month, 1).getTime() >= now + BOOKING_HORIZON_MS;
    fill(grid, monthGrid(month, free, day, chooseDay));

    const onThatDay = slots.filter((slot) => dayOf(slot) === day);
    if (!answer) fill(times, hint(texts.loading));
    else if (!answer.ok) fill(times, warning(problemText(answer.problem.code)), button('outline', texts.retry, load));
    else fill(times, ...(day ? timesOf(day, onThatDay) : [hint(texts.noneThisMonth)]));
  }

  void load();
  const calendar = card(element('div', { className: 'month-bar' }, title, earlier, later), grid);
  calendar.classList.add('calendar');
  return element('div', { className: 'picker' }, calendar, times);
}
