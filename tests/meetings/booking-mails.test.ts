import { listMailEndpoint } from '@eme/protocol/features/mail/api';
import { transact } from '@eme/server/core/database/database';
import { deleteAccount } from '@eme/server/features/account/deletion';
import ICAL from 'ical.js';
import { expect, onTestFinished, test } from 'vitest';
import { adaWithPage, book, onMonday, secretOf } from '../support/bookings';
import { unwrap } from '../support/device';
import { startRelay } from '../support/mail';
import { createWorld, eventually } from '../support/setup';

async function withRelay(environment = {}) {
  const relay = await startRelay();
  onTestFinished(relay.close);
  const world = await createWorld({ SMTP_RELAY_URL: relay.url, ...environment });
  return { world, ada: await adaWithPage(world), received: relay.received };
}

const subjectsOf = async (owner) =>
  (await owner.core.api.call(listMailEndpoint, {})).items.map(({ subject }) => subject).sort();
const calendarOf = ({ attachments }) =>
  Buffer.from(attachments[0].content)
    .toString()
    .replace(/\r?\n /g, '');

/** As a second library reads it. */
function itipOf(mail) {
  const calendar = ICAL.Component.fromString(calendarOf(mail));
  const event = calendar.getFirstSubcomponent('vevent');
  const valueOf = (name) => [name, event.getFirstPropertyValue(name)];
  const { organizer, attendee, ...rest } = Object.fromEntries(
    ['uid', 'organizer', 'attendee', 'sequence', 'status'].map(valueOf),
  );
  const method = calendar.getFirstPropertyValue('method');
  return {
    ...rest,
    organizer: organizer.toLowerCase(),
    attendee: attendee.toLowerCase(),
    method,
    header: mail.attachments[0].method,
  };
}

test('both get a confirmation, and whoever did not cancel is told of it', async () => {
  const { world, ada, received } = await withRelay();
  const booking = (await book(world, onMonday('10:00'), { guestTimezone: 'America/Los_Angeles' })).body;
  await eventually(() => received).toMatchObject([{ to: ['gus@example.org'] }]);
  const [{ mail }] = received;
  expect(mail).toMatchObject({ subject: 'Confirmed: meeting with Ada Lind', replyTo: [{ address: 'ada@eme.test' }] });
  expect(mail.text).toContain('4 October 2027, 03:00–03:30 (America/Los Angeles)');
  for (const part of [mail.text, calendarOf(mail)]) {
    expect(part).toContain(booking.link);
    expect(part).not.toContain('Holm');
  }

  unwrap(await ada.session.meetings.cancel(booking.id));
  await eventually(() => received[1]?.mail.subject).toBe('Cancelled: meeting with Ada Lind');
  const parties = { uid: booking.id, organizer: 'mailto:ada@eme.test', attendee: 'mailto:gus@example.org' };
  expect(received.map(({ mail }) => itipOf(mail))).toEqual([
    { ...parties, header: 'REQUEST', method: 'REQUEST', sequence: 0, status: 'CONFIRMED' },
    { ...parties, header: 'CANCEL', method: 'CANCEL', sequence: 1, status: 'CANCELLED' },
  ]);
  expect(unwrap(await ada.session.meetings.mailsGuests())).toBe(true);

  // With no relay the booking stands, and the owner's mail, which is local, still arrives.
  const closed = await createWorld();
  const owner = await adaWithPage(closed);
  expect(unwrap(await owner.session.meetings.mailsGuests())).toBe(false);
  const secret = secretOf((await book(closed, onMonday('10:00'))).body);
  for (let count = 0; count < 2; count++) await closed.request('POST', '/meeting/cancel', { body: { secret } });
  await closed.runJobs();
  expect(await subjectsOf(owner)).toEqual(['Cancelled: meeting with Gus Holm', 'Confirmed: meeting with Gus Holm']);
  expect((await owner.core.api.call(listMailEndpoint, {})).items).toMatchObject([{ read: true }, { read: true }]);
});

test('a page sends only so many confirmations, and each guest is still told when the account closes', async () => {
  const { world, ada, received } = await withRelay({ RATE_INVITE: '2/86400' });
  for (const time of ['09:00', '10:00']) await book(world, onMonday(time));
  expect((await book(world, onMonday('11:00'))).body.code).toBe('rate_limited');
  await transact(world.db, (work) => deleteAccount(world.server.context, work, ada.id));
  await world.runJobs();
  await world.runJobs();
  const subjects = received.map(({ mail }) => mail.subject.split(':')[0]).sort();
  expect(subjects).toEqual(['Cancelled', 'Cancelled', 'Confirmed', 'Confirmed']);
});
