import { SECOND } from '@eme/protocol/core/time';
import type { GuestBooking } from '@eme/protocol/features/meetings/guest-api';
import { bookingPathOf, GUEST_PAGE_PATH } from '@eme/protocol/features/meetings/limits';
import { button, card, element, heading, hint, showPage, warning, whileBusy } from './dom';
import { joinControls } from './join';
import { showRefusal } from './refusal';
import { request } from './request';
import { problemText, texts } from './texts';
import { whenBox } from './when';

const LOOK_EVERY_MS = 30 * SECOND;

const readBooking = (secret: string) => request<GuestBooking>(`${GUEST_PAGE_PATH}/read`, { secret });

function calendarLink({ calendar }: GuestBooking) {
  const href = URL.createObjectURL(new Blob([calendar], { type: 'text/calendar' }));
  return element('a', { className: 'outline', href, download: 'meeting.ics' }, texts.addToCalendar);
}

function privateLinkCard() {
  const link = element('p', { className: 'link' }, location.href);
  const copy = button('outline', texts.copyLink, async () => {
    await navigator.clipboard.writeText(location.href);
    copy.textContent = texts.copied;
  });
  // Plain HTTP has no clipboard. There, one tap selects the whole link.
  return card(heading(texts.privateLink), hint(texts.privateLinkHint), link, isSecureContext && copy);
}

function cancelControls(secret: string) {
  const failure = warning();
  const control = button('text', texts.cancelMeeting, () =>
    whileBusy(control, async () => {
      if (!confirm(texts.askToCancel)) return;
      const result = await request<GuestBooking>(`${GUEST_PAGE_PATH}/cancel`, { secret });
      if (result.ok) showMeeting(result.value, secret);
      else failure.textContent = problemText(result.problem.code);
    }),
  );
  control.classList.add('danger');
  return [failure, control];
}

async function showIfCancelled(secret: string) {
  const result = await readBooking(secret);
  if (result.ok && result.value.state === 'cancelled') showMeeting(result.value, secret);
}

/** A guest has no socket outside a call, so an open page asks now and then, and when it is looked at again. */
function watchForCancellation(secret: string) {
  const look = () => document.visibilityState === 'visible' && void showIfCancelled(secret);
  const timer = setInterval(look, LOOK_EVERY_MS);
  document.addEventListener('visibilitychange', look);
  return () => {
    clearInterval(timer);
    document.removeEventListener('visibilitychange', look);
  };
}

let stopWatching: (() => void) | undefined;

/** The confirmation, which is also what the private link opens. */
export function showMeeting(booking: GuestBooking, secret: string) {
  stopWatching?.();
  const title = texts.meetingWith(booking.ownerName);
  const isCancelled = booking.state === 'cancelled';
  if (isCancelled || booking.hasEnded) {
    const again = element('a', { className: 'gold', href: bookingPathOf(booking.slug) }, texts.bookAgain);
    return showPage(
      title,
      undefined,
      card(heading(isCancelled ? texts.cancelled : texts.over), whenBox(booking), again),
    );
  }
  stopWatching = watchForCancellation(secret);
  const guest = element('p', { className: 'hint' }, element('bdi', {}, booking.guestName), ` · ${booking.guestEmail}`);
  showPage(
    title,
    undefined,
    card(
      heading(texts.confirmed),
      whenBox(booking),
      guest,
      ...joinControls(secret, () => showIfCancelled(secret)),
      calendarLink(booking),
    ),
    privateLinkCard(),
    ...cancelControls(secret),
  );
}

export async function openPrivateLink() {
  const secret = location.hash.slice(1);
  const result = await readBooking(secret);
  if (result.ok) showMeeting(result.value, secret);
  else showRefusal(result.problem.code === 'invalid' ? 'not_found' : result.problem.code);
}
