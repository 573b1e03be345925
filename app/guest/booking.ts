import type { Problem } from '@eme/protocol/core/errors';
import { MINUTE } from '@eme/protocol/core/time';
import type { GuestBooking, PublicPage, Slot } from '@eme/protocol/features/meetings/guest-api';
import { bookingPathOf, GUEST_SECRET_BYTES, guestPathOf } from '@eme/protocol/features/meetings/limits';
import { timeZone } from './dates';
import { button, card, element, fill, heading, hint, showPage, warning, whileBusy, type Child } from './dom';
import { createField } from './field';
import { showMeeting } from './meeting';
import { request } from './request';
import { slotPicker } from './slot-picker';
import { problemText, texts } from './texts';
import { whenBox } from './when';

const newSecret = () =>
  Array.from(window.crypto.getRandomValues(new Uint8Array(GUEST_SECRET_BYTES)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

/** Choosing a slot, then giving a name and an address. What was typed outlives a change of slot. */
export function showBookingPage(page: PublicPage, now: number) {
  const name = createField('name', texts.name, { autocomplete: 'name', dir: 'auto', required: true });
  const email = createField('email', texts.email, {
    autocomplete: 'email',
    // Not `type: 'email'`, with which browsers rewrite a domain that is not ASCII.
    inputMode: 'email',
    autocapitalize: 'none',
    spellcheck: false,
    required: true,
  });
  // One for each slot, so that confirming again after a lost reply finds the same booking.
  const secrets = new Map<string, string>();

  function show(...content: Child[]) {
    showPage(
      texts.meetingWith(page.ownerName),
      `@${page.ownerHandle} · ${texts.callLength(page.durationMin)}`,
      ...content,
    );
  }

  function showSlots(near: string, problem?: Problem) {
    const why = problem && fill(warning(), element('strong', {}, problemText(problem.code)), texts.chooseAgain);
    show(why, slotPicker(page.slug, now, new Date(near), showForm));
  }

  async function book(slot: Slot, failure: HTMLElement) {
    const secret = secrets.get(slot.start) ?? newSecret();
    secrets.set(slot.start, secret);
    failure.textContent = '';
    const guest = { guestName: name.input.value, guestEmail: email.input.value, guestTimezone: timeZone };
    const result = await request<GuestBooking>(bookingPathOf(page.slug), { ...slot, ...guest, secret });
    if (result.ok) {
      window.onpopstate = () => location.reload();
      history.replaceState(null, '', guestPathOf(secret));
      return showMeeting(result.value, secret);
    }
    const { code, fields } = result.problem;
    if (code.startsWith('slot_')) return showSlots(slot.start, result.problem);
    // The name last, so that the focus ends on the first field at fault.
    email.refuse(fields?.guestEmail);
    name.refuse(fields?.guestName);
    if (!fields?.guestEmail && !fields?.guestName) failure.textContent = problemText(code);
  }

  function showForm(slot: Slot) {
    // The browser's Back returns to the slots.
    if (!history.state) history.pushState('details', '');
    window.onpopstate = () => showSlots(slot.start);
    page.durationMin = (Date.parse(slot.end) - Date.parse(slot.start)) / MINUTE;
    const [failure, confirm] = [warning(), element('button', { className: 'gold' }, texts.confirm)];
    function onsubmit(event: Event) {
      event.preventDefault();
      void whileBusy(confirm, () => book(slot, failure));
    }
    show(
      element(
        'form',
        { className: 'card', noValidate: true, onsubmit },
        heading(texts.yourDetails),
        whenBox(slot),
        name.node,
        email.node,
        hint(texts.seenBy(page.ownerName)),
        failure,
        confirm,
        button('text', texts.otherTime, () => showSlots(slot.start)),
      ),
    );
  }

  if (page.firstStart) showSlots(page.firstStart);
  else show(card(heading(texts.noTimes), hint(texts.noTimesHint(page.ownerName))));
}
