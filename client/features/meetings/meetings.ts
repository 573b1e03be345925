import { isRefusal } from '@eme/protocol/core/errors';
import {
  bookingChangedEvent,
  bookingPageChangedEvent,
  bookingSoonEvent,
  cancelBookingEndpoint,
  getBookingPageEndpoint,
  guestMailEndpoint,
  guestWaitingEvent,
  hasEnded,
  listBookingsEndpoint,
  saveBookingPageEndpoint,
  searchZonesEndpoint,
  type Booking,
} from '@eme/protocol/features/meetings/api';
import { bookingPathOf } from '@eme/protocol/features/meetings/limits';
import type { BookingPage } from '@eme/protocol/features/meetings/page';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { StoredValue } from '../../core/store/stored-value';
import type { Table } from '../../core/store/table';
import type { Transaction } from '../../core/store/transaction';

declare module '../../core/notices' {
  interface NoticeSubjects {
    /** Without `due`, a guest booked or cancelled. The thread is the booking's id. */
    booking: { booking: Booking; due?: 'soon' | 'waiting' };
  }
}

/** Soonest first. One that is under way is still listed. */
export const upcomingOf = (bookings: Iterable<Booking>, now: number) =>
  [...bookings]
    .filter((booking) => booking.state === 'confirmed' && !hasEnded(booking, now))
    .sort((a, b) => Date.parse(a.start) - Date.parse(b.start));

/** The user's booking page and its bookings, kept on the device so that they can be read offline. */
export class Meetings {
  readonly page: StoredValue<BookingPage | null>;
  /** Cancelled ones stay until their end, so that a log read again cannot bring them back. */
  readonly bookings: Table<Booking>;
  readonly sync;

  constructor(private readonly core: Pick<Core, 'api' | 'clock' | 'lifetime' | 'notices' | 'store' | 'sync'>) {
    const { store } = core;
    this.page = store.value<BookingPage | null>('booking-page', null);
    this.bookings = store.table('bookings', 4);

    this.sync = core.sync.addFeature('meetings', ({ since }) => (since > 0 ? this.forgetEnded() : this.fetchAll()));
    this.sync.on(bookingPageChangedEvent, { apply: (tx, { data }) => this.page.set(tx, data) });
    this.sync.on(bookingChangedEvent, { apply: (tx, { data }) => this.record(tx, data.booking, data.by === 'guest') });
    this.sync.on(bookingSoonEvent, { apply: (tx, { data }) => this.remind(tx, data.bookingId) });
    this.sync.on(guestWaitingEvent, { apply: (tx, { data }) => this.noteWaiting(tx, data.bookingId, data.isWaiting) });
  }

  linkTo({ slug }: BookingPage) {
    return this.core.api.serverUrl + bookingPathOf(slug);
  }

  savePage(page: BookingPage) {
    return this.change(() => this.core.api.call(saveBookingPageEndpoint, page));
  }

  cancel(id: string) {
    return this.change(() => this.core.api.call(cancelBookingEndpoint, { id }));
  }

  readonly mailsGuests = () => attempt(async () => (await this.core.api.call(guestMailEndpoint, {})).mailsGuests);

  isGuestWaiting(bookingId: string, tx?: Transaction) {
    const notice = this.core.notices.table.get(bookingId, tx);
    return notice?.type === 'booking' && notice.due === 'waiting';
  }

  searchZones(q: string) {
    return attempt(async () => (await this.core.api.call(searchZonesEndpoint, { q })).items);
  }

  /** The user has seen the list, so its notices can go. One of a waiting guest stays while they wait. */
  markSeen() {
    const { notices, store, lifetime } = this.core;
    const unseen = notices.table.all().filter((notice) => notice.type === 'booking' && notice.due !== 'waiting');
    if (unseen.length === 0 || lifetime.ended) return;
    lifetime.background(store.transact((tx) => unseen.forEach(({ thread }) => notices.clear(tx, thread))));
  }

  /** Resolves once this device shows the result. */
  private change(request: () => Promise<unknown>) {
    return attempt(async () => {
      await request();
      await this.sync.refresh();
    });
  }

  private record(tx: Transaction, booking: Booking, isByGuest: boolean) {
    const { notices, clock } = this.core;
    const known = this.bookings.get(booking.id, tx)?.state;
    if (known === 'cancelled' || known === booking.state || hasEnded(booking, clock.now())) return;
    this.bookings.put(tx, booking.id, booking);
    if (isByGuest) notices.show(tx, { thread: booking.id, kind: 'meetings', type: 'booking', booking });
    else notices.clear(tx, booking.id);
  }

  private remind(tx: Transaction, bookingId: string) {
    const booking = this.bookings.get(bookingId, tx);
    if (booking?.state !== 'confirmed' || Date.parse(booking.end) < this.core.clock.now()) return;
    if (!this.isGuestWaiting(bookingId, tx))
      this.core.notices.show(tx, { thread: bookingId, kind: 'meetings', type: 'booking', booking, due: 'soon' });
  }

  private noteWaiting(tx: Transaction, bookingId: string, isWaiting: boolean) {
    const { notices } = this.core;
    const booking = this.bookings.get(bookingId, tx);
    if (booking?.state !== 'confirmed') return;
    if (isWaiting) notices.show(tx, { thread: bookingId, kind: 'meetings', type: 'booking', booking, due: 'waiting' });
    else notices.clear(tx, bookingId);
  }

  private async fetchAll() {
    const { api, store } = this.core;
    const [page, bookings] = await Promise.all([
      api.call(getBookingPageEndpoint, {}).catch((error: unknown) => {
        if (isRefusal(error, 'not_found')) return null;
        throw error;
      }),
      api.listAll(listBookingsEndpoint),
    ]);
    await store.transact((tx) => {
      this.page.set(tx, page);
      for (const { id } of this.bookings.all(tx)) this.bookings.remove(tx, id);
      for (const booking of bookings) this.bookings.put(tx, booking.id, booking);
    });
    await this.forgetEnded();
  }

  private async forgetEnded() {
    const { store, clock, notices } = this.core;
    const ended = this.bookings.all().filter((booking) => hasEnded(booking, clock.now()));
    if (ended.length === 0) return;
    await store.transact((tx) => {
      for (const { id } of ended) {
        this.bookings.remove(tx, id);
        notices.clear(tx, id);
      }
    });
  }
}
