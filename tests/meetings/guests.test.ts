import { expect, test } from 'vitest';
import { adaWithPage, book, onMonday, secretOf, setClock } from '../support/bookings';
import { unwrap } from '../support/device';
import { createWorld, eventually } from '../support/setup';

test('one guest can hold only a few upcoming slots of a page, by email and by address', async () => {
  const world = await createWorld({ BOOKINGS_PER_EMAIL: '2', BOOKINGS_PER_ADDRESS: '3' });
  await adaWithPage(world);
  const first = (await book(world, onMonday('09:00'))).body;
  const outcomeOf = async (time, guestEmail) => (await book(world, onMonday(time), { guestEmail })).body.code;
  const both = await Promise.all(['09:30', '10:00'].map((time) => outcomeOf(time, ' GUS@example.org')));
  expect(both.sort()).toEqual(['too_many_bookings', undefined]);
  expect(await outcomeOf('10:30', 'hal@example.org')).toBeUndefined();
  expect(await outcomeOf('11:00', 'ida@example.org')).toBe('too_many_bookings');
  await world.request('POST', '/meeting/cancel', { body: { secret: secretOf(first) } });
  expect(await outcomeOf('11:00', 'gus@example.org')).toBeUndefined();
});

test('the owner is reminded once, ten minutes before, and not of a cancelled meeting', async () => {
  const world = await createWorld();
  const ada = await adaWithPage(world, { durationMin: 5 });
  const [cancelled, kept] = [(await book(world, onMonday('10:00'))).body, (await book(world, onMonday('10:05'))).body];
  unwrap(await ada.session.meetings.cancel(cancelled.id));
  async function remindersAt(time: string) {
    setClock(world, onMonday(time));
    await world.runJobs();
    await ada.reconnect();
    await ada.synced();
    return ada.core.notices.table.all().flatMap(({ thread, due }) => (due === 'soon' ? thread : []));
  }
  expect(await remindersAt('09:54')).toEqual([]);
  expect(await remindersAt('09:55')).toEqual([kept.id]);
  ada.session.meetings.markSeen();
  await eventually(() => ada.core.notices.table.get(kept.id)).toBeUndefined();
  expect(await remindersAt('09:56')).toEqual([]);
});
