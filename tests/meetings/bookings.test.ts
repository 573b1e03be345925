import { upcomingOf } from '@eme/client/features/meetings/meetings';
import { DAY } from '@eme/protocol/core/time';
import { describe, expect, test } from 'vitest';
import { adaWithPage, book, MONDAY_MORNINGS, onMonday, publishPage, secretOf, setClock } from '../support/bookings';
import { unwrap } from '../support/device';
import { codeOf, createWorld, eventually } from '../support/setup';

async function withPage(changes = {}, environment = {}) {
  const world = await createWorld(environment);
  const ada = await adaWithPage(world, changes);
  const slots = (query) => world.request('GET', `/book/ada/slots?${query}`);
  const starts = async (from = '2027-10-03', to = '2027-10-06') =>
    (await slots(`from=${from}&to=${to}`)).body.slots.map(({ start }) => start);
  const asGuest = (action, secret) => world.request('POST', `/meeting/${action}`, { body: { secret } });
  return { world, ada, slots, starts, asGuest };
}

const upcoming = (device) =>
  upcomingOf(device.session.meetings.bookings.all(), device.core.clock.now()).map(({ start }) => start);
const noticed = (device) =>
  device.core.notices.table.all().flatMap(({ kind, booking }) => (kind === 'meetings' ? [booking.state] : []));

describe('slots', () => {
  test('New York keeps 09:00 when its clocks go back', async () => {
    const { starts } = await withPage({ timezone: 'America/New_York' });
    expect((await starts('2027-11-01', '2027-11-02'))[0]).toBe('2027-11-01T13:00:00.000Z');
    expect((await starts('2027-11-08', '2027-11-09'))[0]).toBe('2027-11-08T14:00:00.000Z');
  });

  test('Monday 09:00 in Kolkata is 03:30Z', async () => {
    const { starts } = await withPage({ timezone: 'Asia/Kolkata' });
    expect((await starts())[0]).toBe(onMonday('03:30'));
  });

  test('a window runs past midnight, and one that ends at midnight keeps its last slot', async () => {
    const { world, ada, starts } = await withPage();
    const evening = (start, end) => publishPage(ada, { durationMin: 60, windows: [{ weekday: 1, start, end }] });
    await evening('22:30', '01:30');
    expect(await starts()).toEqual([onMonday('22:30'), onMonday('23:30'), '2027-10-05T00:30:00.000Z']);
    expect(await starts('2027-10-05')).toEqual(['2027-10-05T00:30:00.000Z']);
    expect((await book(world, '2027-10-05T02:30:00+02:00')).status).toBe(201);
    for (const midnight of ['00:00', '24:00']) {
      await evening('22:00', midnight);
      expect(await starts()).toEqual([onMonday('22:00'), onMonday('23:00')]);
    }
  });

  test('a slot that was offered at 07:55 is refused at 08:05, with the reason', async () => {
    const { world, starts } = await withPage();
    setClock(world, onMonday('07:55'));
    expect((await starts())[0]).toBe(onMonday('10:00'));
    setClock(world, onMonday('08:05'));
    expect((await book(world, onMonday('10:00'))).body).toMatchObject({
      code: 'slot_too_soon',
      title: expect.stringContaining('2 hours'),
    });
    expect((await starts())[0]).toBe(onMonday('10:30'));
  });

  test('only a slot that the page offers can be booked, and a range has limits', async () => {
    const { world, slots, starts } = await withPage();
    const refused = [onMonday('08:30'), onMonday('10:07'), onMonday('12:00'), '2028-10-09T10:00:00Z'];
    for (const start of refused) expect((await book(world, start)).body.code).toBe('slot_not_offered');
    expect((await book(world, onMonday('10:00'), { end: onMonday('10:15') })).body.code).toBe('slot_not_offered');
    expect(await starts('2028-10-03', '2028-11-01')).toEqual([]);
    expect(await starts('0001-01-01', '0001-02-01')).toEqual([]);
    expect((await slots('')).body.slots).toHaveLength(9 * 6);
    expect((await slots('from=2027-10-01&to=2027-12-03')).body.fields).toEqual({ to: 'range_too_long' });
    expect((await slots('from=2027-10-02&to=2027-10-01')).body.fields).toEqual({ to: 'range_reversed' });
    expect((await slots('from=soon')).body.fields).toEqual({ from: 'instant_format' });
  });
});

describe('booking', () => {
  test('the second guest at 10:00 gets "Slot taken", and learns nothing of the first', async () => {
    const { world, ada, slots } = await withPage();
    const first = await book(world, onMonday('10:00'), { guestName: ' Gus\nHolm ', guestEmail: ' Gus@Example.org' });
    expect(first).toMatchObject({
      status: 201,
      body: { end: onMonday('10:30'), state: 'confirmed', guestName: 'Gus Holm', guestEmail: 'gus@example.org' },
    });
    const second = await book(world, onMonday('10:00'), { guestName: 'Hal' });
    expect(second).toMatchObject({ status: 409, body: { title: 'Slot taken' } });

    const left = await slots('from=2027-10-04&to=2027-10-05');
    expect(left.body.slots.map(({ start }) => start)).toEqual(
      ['09:00', '09:30', '10:30', '11:00', '11:30'].map(onMonday),
    );
    const page = await (await fetch(`${world.url}/book/ADA`)).text();
    expect(page).toContain('Ada Lind');
    expect(JSON.stringify([second.body, left.body, page])).not.toMatch(
      new RegExp(`gus|${first.body.id}|${ada.id}`, 'i'),
    );

    await eventually(() => upcoming(ada)).toEqual([onMonday('10:00')]);
    expect(noticed(ada)).toEqual(['confirmed']);
  });

  test('one of ten wins a slot, and no overlap gets in after the duration changes', async () => {
    const { world, ada } = await withPage();
    const race = async (times) =>
      (await Promise.all(times.map((time) => book(world, onMonday(time))))).map(({ status }) => status).sort();
    expect(await race(Array(10).fill('10:00'))).toEqual([201, ...Array(9).fill(409)]);
    await publishPage(ada, { durationMin: 45 });
    expect(await race(Array(10).fill('09:45'))).toEqual(Array(10).fill(409));

    const windows = ['10:30', '10:45', '11:00'].map((start) => ({ weekday: 1, start, end: '12:00' }));
    await publishPage(ada, { durationMin: 60, windows });
    expect(await race(['10:30', '10:45', '11:00', '10:45', '10:30'])).toEqual([201, 409, 409, 409, 409]);
  });

  test('a slot that either side cancels can be taken at once', async () => {
    const { world, ada, asGuest } = await withPage();
    const first = (await book(world, onMonday('10:00'))).body;
    const cancelled = (await asGuest('cancel', secretOf(first))).body;
    expect(cancelled.calendar).toContain('STATUS:CANCELLED');
    await eventually(() => noticed(ada)).toEqual(['cancelled']);

    const second = (await book(world, onMonday('10:00'))).body;
    expect((await asGuest('cancel', secretOf(first))).body.state).toBe('cancelled');
    expect((await asGuest('read', secretOf(second))).body.state).toBe('confirmed');
    unwrap(await ada.session.meetings.cancel(second.id));
    expect([upcoming(ada), noticed(ada)]).toEqual([[], ['cancelled']]);
    expect((await asGuest('read', secretOf(second))).body.state).toBe('cancelled');
    expect((await book(world, onMonday('10:00'))).status).toBe(201);
  });

  test('a request repeated after a lost reply finds its own booking', async () => {
    const { world } = await withPage();
    const secret = 'ab'.repeat(24);
    const [first, again] = await Promise.all([1, 2].map(() => book(world, onMonday('10:00'), { secret })));
    expect([again.status, again.body.id]).toEqual([201, first.body.id]);
    expect((await book(world, onMonday('11:00'), { secret })).body.fields).toEqual({ secret: 'secret_used' });
  });

  test('only the owner and the holder of the link reach a booking, until it is erased a month on', async () => {
    const { world, ada, asGuest } = await withPage({}, { PUBLIC_URL: 'https://chat.example.org' });
    const booking = (await book(world, onMonday('10:00'))).body;
    expect(booking.link).toMatch(/^https:\/\/chat\.example\.org\/meeting#[0-9a-f]{48}$/);
    expect(booking.calendar).toMatch(/DTSTART:20271004T100000Z\r\nDTEND:20271004T103000Z/);
    const bo = await world.signUp('Bo Berg');
    expect(await codeOf(bo.session.meetings.cancel(booking.id))).toBe('not_found');
    for (const guess of ['', booking.id, booking.callRoomId]) expect((await asGuest('cancel', guess)).status).toBe(404);

    await publishPage(ada, { slug: 'lind' });
    expect((await fetch(`${world.url}/book/ada`)).status).toBe(404);
    setClock(world, onMonday('11:29'));
    expect(upcoming(await world.anotherDevice(ada))).toEqual([onMonday('10:00')]);
    setClock(world, onMonday('11:31'));
    expect(upcoming(ada)).toEqual([]);
    expect((await asGuest('read', secretOf(booking))).body).toMatchObject({ slug: 'lind', hasEnded: true });
    expect((await asGuest('cancel', secretOf(booking))).body.code).toBe('meeting_over');
    world.advance(30 * DAY);
    await world.runJobs();
    expect((await asGuest('read', secretOf(booking))).status).toBe(404);
    expect(world.serverLog.join()).not.toContain(secretOf(booking));
  });

  test('a device that was away is told, and a new one gets the list without alerts', async () => {
    const { world, ada } = await withPage();
    ada.setOnline(false);
    for (const time of ['11:00', '09:00']) await book(world, onMonday(time));
    await ada.reconnect();
    const laptop = await world.anotherDevice(ada);
    laptop.setOnline(false);
    await laptop.restart();
    for (const device of [ada, laptop]) expect(upcoming(device)).toEqual(['09:00', '11:00'].map(onMonday));
    expect(laptop.session.meetings.page.get()).toMatchObject(MONDAY_MORNINGS);
    expect([noticed(ada), noticed(laptop)]).toEqual([['confirmed', 'confirmed'], []]);
  });
});

describe('bad input', () => {
  test('bad windows, zones, durations and slugs get field errors, and change nothing', async () => {
    const { world, ada } = await withPage();
    const hours = (start, end, weekday = 1) => ({ windows: [{ weekday, start, end }] });
    const cases = [
      [hours('25:00', '12:00'), { 'windows.0.start': 'time_format' }],
      [hours('09:00', '24:01'), { 'windows.0.end': 'time_format' }],
      [hours('9', '09:00'), { 'windows.0.end': 'window_empty' }],
      [hours('09:00', '12:00', 7), { 'windows.0.weekday': 'weekday_range' }],
      [{ windows: Array(43).fill(MONDAY_MORNINGS.windows[0]) }, { windows: 'too_many_windows' }],
      ...['Mars/Olympus', '+02:00', ''].map((timezone) => [{ timezone }, { timezone: 'zone_unknown' }]),
      ...[0, -30, 12.5, 481, '30'].map((durationMin) => [{ durationMin }, { durationMin: 'duration_range' }]),
      ...['a b', '../x', '<b>', 'ada-'].map((slug) => [{ slug }, { slug: 'slug_format' }]),
    ];
    const save = (device, changes) => device.session.meetings.savePage({ ...MONDAY_MORNINGS, ...changes });
    for (const [changes, fields] of cases) expect((await save(ada, changes)).problem.fields).toEqual(fields);

    const bo = await world.signUp('Bo Berg');
    await publishPage(bo, { slug: ' Bo.Berg ', ...hours('930', '5 PM') });
    expect((await save(bo, { slug: 'ADA' })).problem).toMatchObject({ status: 409, fields: { slug: 'slug_taken' } });
    expect(bo.session.meetings.page.get()).toMatchObject({ slug: 'bo.berg', ...hours('09:30', '17:00') });
    expect((await world.request('GET', '/book/bo.berg/slots')).status).toBe(200);
    expect(ada.session.meetings.page.get()).toEqual(MONDAY_MORNINGS);
  });

  test("a guest's mistakes get field errors, and an address can try only so often", async () => {
    const { world, slots } = await withPage({}, { RATE_BOOKING: '2/60', RATE_VISIT: '1/60' });
    expect(
      (await book(world, 'Monday', { guestName: ' ', guestEmail: 'a@b.org\r\nBcc: c@d.org' })).body.fields,
    ).toEqual({
      start: 'instant_format',
      guestName: 'required',
      guestEmail: 'email_format',
    });
    const replies = [];
    for (const time of ['09:00', '09:00', '09:30']) replies.push(await book(world, onMonday(time)));
    replies.push(await slots(''), await slots(''), await fetch(`${world.url}/book/ada`));
    expect(replies.map(({ status }) => status)).toEqual([201, 409, 429, 200, 429, 429]);
  });

  test('a zone is found by a city, a country or an old name', async () => {
    const { ada } = await withPage();
    const first = async (query) => unwrap(await ada.session.meetings.searchZones(query))[0]?.name;
    expect(
      await Promise.all(['new york', 'Mumbai', 'norway', 'Calcutta', 'são paulo', 'utc', '???'].map(first)),
    ).toEqual([
      'America/New_York',
      'Asia/Kolkata',
      'Europe/Oslo',
      'Asia/Kolkata',
      'America/Sao_Paulo',
      'UTC',
      undefined,
    ]);
  });
});
