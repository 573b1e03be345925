import { unwrap, type Device } from './device';
import type { World } from './world';

/** A Friday, in a year with known clock changes. The Monday after it is 2027-10-04. */
export const FRIDAY = '2027-10-01T12:00:00Z';

export const MONDAY_MORNINGS = {
  slug: 'ada',
  durationMin: 30,
  timezone: 'UTC',
  windows: [{ weekday: 1, start: '09:00', end: '12:00' }],
};

export const onMonday = (time: string) => `2027-10-04T${time}:00.000Z`;

export function setClock(world: World, instant: string) {
  world.advance(Date.parse(instant) - world.now());
}

export async function publishPage(owner: Device, changes = {}) {
  unwrap(await owner.session.meetings.savePage({ ...MONDAY_MORNINGS, ...changes }));
}

/** Ada with a booking page, on `FRIDAY`. */
export async function adaWithPage(world: World, changes = {}) {
  setClock(world, FRIDAY);
  const ada = await world.signUp('Ada Lind');
  await publishPage(ada, changes);
  return ada;
}

export const book = (world: World, start: string, changes = {}) =>
  world.request('POST', '/book/ada', {
    body: { start, guestName: 'Gus Holm', guestEmail: 'gus@example.org', ...changes },
  });

export const secretOf = ({ link }: { link: string }) => new URL(link).hash.slice(1);
