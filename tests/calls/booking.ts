import { saveBookingPageEndpoint } from '@eme/protocol/features/meetings/api';
import type { Device } from '../support/device';
import type { World } from '../support/world';

/** Gus books the owner's first free slot. */
export async function bookMeeting(world: World, owner: Device) {
  const windows = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '09:00', end: '17:00' }));
  await owner.core.api.call(saveBookingPageEndpoint, { slug: 'talk', durationMin: 30, timezone: 'UTC', windows });
  const { start } = (await world.request('GET', '/book/talk/slots')).body.slots[1];
  const { body } = await world.request('POST', '/book/talk', {
    body: { start, guestName: 'Gus <b>Guest</b>', guestEmail: 'gus@example.org' },
  });
  return { ...body, secret: body.link.split('#')[1] };
}
