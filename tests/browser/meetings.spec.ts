import { readFileSync } from 'node:fs';
import { adaWithPage, book, FRIDAY, onMonday, publishPage, setClock } from '../support/bookings';
import { expect, test as base } from './fixtures';

const test = base.extend<{ openAsGuest }>({
  openAsGuest: ({ openPhone, world }, provide) =>
    provide((timezoneId = 'UTC', options = {}) =>
      openPhone(undefined, { timezoneId, address: `${world.url}/book/ada`, ...options }),
    ),
});

async function confirmAs(guest, name, email = 'gus@example.org') {
  await guest.field('Name').fill(name);
  await guest.field('Email').fill(email);
  await guest.button('Confirm booking').click();
}

test('from setting up the page, through a race for 10:00, to cancelling', async ({ world, openPhone, openAsGuest }) => {
  setClock(world, FRIDAY);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const ada = await openPhone(await world.signUp('Ada Lind'), { timezoneId: 'Europe/Oslo', permissions });
  const tab = (name) => ada.page.getByRole('tab', { name });
  await tab('Meetings').click();
  await ada.button('Set up booking page').click();
  for (const day of ['Tuesday', 'Wednesday', 'Thursday', 'Friday']) await ada.button(`Remove hours, ${day}`).click();
  await ada.row('Time zone').click();
  await ada.field('Search for a city or country').fill('reykja');
  await ada.row('Atlantic/Reykjavik').click();
  await ada.field('Monday to').fill('25');
  await ada.button('Save').click();
  await expect(ada.text('Write a time like 09:30 or 17:00.')).toBeVisible();
  await ada.button('Back').click();
  await ada.confirm('Stay');
  await ada.field('Monday to').fill('5');
  await ada.button('Save').click();
  await expect(ada.text(/^Write 17:00 or 5 pm/)).toBeVisible();
  await ada.field('Monday to').fill('12');
  expect(await ada.accessibilityFaults()).toEqual([]);
  await ada.button('Save').click();
  await expect(ada.text('09:00–12:00')).toBeVisible();
  await ada.button('Copy link').click();
  await expect(ada.text('Copied')).toBeVisible();
  expect(await ada.page.evaluate('navigator.clipboard.readText()')).toBe(`${world.url}/book/ada`);
  await tab('Chats').click();

  const [gus, hal] = [await openAsGuest(), await openAsGuest('UTC', { colorScheme: 'dark' })];
  await gus.button('09:00').click();
  await gus.page.goBack();
  for (const guest of [gus, hal]) await guest.button('10:00').click();
  await confirmAs(gus, 'Gus Holm');
  await ada.text('New booking: Gus Holm').click();
  await expect(ada.page.getByRole('listitem')).toContainText('12:00–12:30');
  expect(await ada.accessibilityFaults()).toEqual([]);

  await confirmAs(hal, 'Hal Ek', 'hal@');
  await expect(hal.text('Write an address like name@example.org.')).toBeVisible();
  expect(await hal.accessibilityFaults()).toEqual([]);
  await confirmAs(hal, 'Hal Ek', 'hal@example.org');
  await expect(hal.text('Slot taken')).toBeVisible();
  await expect(hal.page.locator('.times button')).toHaveText(['09:00', '09:30', '10:30', '11:00', '11:30']);
  expect(await hal.accessibilityFaults()).toEqual([]);
  await hal.button('10:30').click();
  await expect(hal.field('Name')).toHaveValue('Hal Ek');

  const [download] = await Promise.all([gus.page.waitForEvent('download'), gus.text('Add to calendar').click()]);
  expect(readFileSync(await download.path(), 'utf8')).toContain('DTSTART:20271004T100000Z');
  expect(await gus.accessibilityFaults()).toEqual([]);
  await gus.page.goBack();
  await expect(gus.button('10:30')).toBeVisible();
  await gus.page.goForward();
  await expect(gus.text('Booking confirmed')).toBeVisible();

  await ada.button('Cancel meeting').click();
  await expect(ada.text(/They get no mail, so tell them yourself/)).toBeVisible();
  await ada.confirm('Cancel meeting');
  await expect(ada.page.getByRole('listitem')).toHaveCount(0);
  await gus.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(gus.text('This meeting is cancelled')).toBeVisible();
});

test("Kolkata's Monday morning is under Sunday in Los Angeles, and names stay text", async ({ world, openAsGuest }) => {
  const ada = await adaWithPage(world, { timezone: 'Asia/Kolkata' });
  const markup = '"></title><img src=x onerror=alert(1)>';
  await ada.session.profile.rename(markup);
  const gus = await openAsGuest('America/Los_Angeles');
  await expect(gus.page.getByRole('heading', { name: /Sunday,? 3 October/ })).toBeVisible();
  await gus.button('20:30').click();

  // The reply is lost, so the guest confirms again.
  await gus.page.route('**/book/ada', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await confirmAs(gus, markup);
  await expect(gus.page.getByRole('alert')).toContainText('cannot be reached');
  await gus.button('Confirm booking').click();
  await expect(gus.text(markup)).toBeVisible();
  await expect(gus.page.locator('img')).toHaveCount(0);
  expect((await book(world, onMonday('03:30'))).status).toBe(409);

  gus.page.once('dialog', (dialog) => dialog.accept());
  await gus.button('Cancel meeting').click();
  await gus.text('Book another time').click();
  await expect(gus.button('20:30')).toBeVisible();
});

test('a Norwegian guest can tell apart the two times of a night when the clocks go back', async ({
  world,
  openAsGuest,
}) => {
  await adaWithPage(world, {
    timezone: 'Europe/Oslo',
    durationMin: 60,
    windows: [{ weekday: 0, start: '01:00', end: '04:00' }],
  });
  const kari = await openAsGuest('Europe/Oslo', { locale: 'nb-NO' });
  await kari.button('søndag 31. oktober').click();
  await expect(kari.page.locator('.times button')).toHaveText(['01:00', /2:00 CEST/, /2:00 CET/, '03:00']);
  await expect(kari.button('Neste måned')).toBeVisible();
});

test('the page says when a slot has come too near, and explains every dead end', async ({ world, openAsGuest }) => {
  const ada = await adaWithPage(world);
  setClock(world, onMonday('07:55'));
  const gus = await openAsGuest();
  await gus.button('10:00').click();
  setClock(world, onMonday('08:05'));
  await confirmAs(gus, 'Gus Holm');
  await expect(gus.text('That time is now less than 2 hours away')).toBeVisible();
  await gus.button('Next month').click();
  await expect(gus.page.getByRole('heading', { name: /Monday,? 1 November/ })).toBeVisible();

  await publishPage(ada, { windows: [] });
  await gus.page.reload();
  await expect(gus.text('No free times')).toBeVisible();
  for (const path of ['/book/nobody', '/meeting#wrong']) {
    await gus.page.goto(world.url + path);
    await expect(gus.text(/Nothing is at this link/)).toBeVisible();
  }
});
