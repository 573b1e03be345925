import { expect, test } from 'vitest';
import { sendBySmtp } from '../support/mail';
import { createWorld } from '../support/setup';
import { opened } from './helpers';

const OUTLOOK_ZONE = `BEGIN:VTIMEZONE
TZID:W. Europe Standard Time
BEGIN:STANDARD
DTSTART:16010101T030000
TZOFFSETFROM:+0200
TZOFFSETTO:+0100
RRULE:FREQ=YEARLY;INTERVAL=1;BYDAY=-1SU;BYMONTH=10
END:STANDARD
BEGIN:DAYLIGHT
DTSTART:16010101T020000
TZOFFSETFROM:+0100
TZOFFSETTO:+0200
RRULE:FREQ=YEARLY;INTERVAL=1;BYDAY=-1SU;BYMONTH=3
END:DAYLIGHT
END:VTIMEZONE`;

const calendar = (event: string, before = 'METHOD:REQUEST') =>
  `BEGIN:VCALENDAR\nVERSION:2.0\n${before}\nBEGIN:VEVENT\nUID:1\n${event}\nEND:VEVENT\nEND:VCALENDAR\n`;

test('an invitation gives its title, time, place and organiser, however its time is written', async () => {
  const world = await createWorld();
  const ada = await world.signUp('Ada Lind');
  let count = 0;
  async function invited(content: string) {
    const subject = `Invitation ${count++}`;
    await sendBySmtp(world, { from: 'cy@sender.example', to: 'ada@eme.test', subject, icalEvent: { content } });
    return opened(ada, subject);
  }
  const invitationIn = async (...parts: [string, string?]) => (await invited(calendar(...parts))).invitation;

  const fromOutlook = await invited(
    calendar(
      `SUMMARY;LANGUAGE=nb-NO:Års\n møte\\, vår
DTSTART;TZID=W. Europe Standard Time:20270512T100000
DTEND;TZID=W. Europe Standard Time:20270512T113000
LOCATION:Rom 2
ORGANIZER;CN="Dahl, Cy":MAILTO:cy@sender.example`,
      `METHOD:REQUEST\n${OUTLOOK_ZONE}`,
    ),
  );
  expect(fromOutlook).toMatchObject({
    snippet: 'Årsmøte, vår',
    invitation: {
      title: 'Årsmøte, vår',
      start: '2027-05-12T08:00:00.000Z',
      end: '2027-05-12T09:30:00.000Z',
      place: 'Rom 2',
      organiser: 'cy@sender.example',
      organiserName: 'Dahl, Cy',
      isCancelled: false,
    },
  });
  expect(
    await invitationIn('DTSTART;TZID=America/New_York:20270112T090000\nDURATION:PT45M\nRRULE:FREQ=WEEKLY'),
  ).toMatchObject({
    start: '2027-01-12T14:00:00.000Z',
    end: '2027-01-12T14:45:00.000Z',
    repeats: true,
  });
  expect(await invitationIn('DTSTART;VALUE=DATE:20270517')).toMatchObject({ start: '2027-05-17', end: '2027-05-18' });
  expect(await invitationIn('DTSTART;TZID=Moon:20270112T090000')).toMatchObject({
    start: '2027-01-12T09:00:00',
    unknownZone: 'Moon',
  });
  expect(await invitationIn('SUMMARY:Off\nDTSTART:20270112T090000Z', 'METHOD:CANCEL')).toMatchObject({
    start: '2027-01-12T09:00:00.000Z',
    isCancelled: true,
  });
  expect(await invitationIn('SUMMARY:Off\nSTATUS:CANCELLED')).toMatchObject({ title: 'Off', isCancelled: true });

  const broken = await invited('BEGIN:VCALENDAR\nnot a calendar');
  expect([broken.invitation, broken.attachments.length > 0]).toEqual([undefined, true]);
});
