import { isOnPath } from '../../scripts/programs';
import { bookMeeting } from '../calls/booking';
import { startCoturn } from '../support/coturn';
import type { Phone } from '../support/phone';
import { PERMITTED, probe, seesPicture } from './call-probe';
import { expect, friends, test } from './fixtures';

const notifications = (phone: Phone) =>
  phone.page.evaluate(async () =>
    (await (await navigator.serviceWorker.ready).getNotifications()).map(({ body }) => body),
  );

async function twoPhones(world, openPhone) {
  const { ada, bo, chatId } = await friends(world);
  await ada.say(chatId, 'Can I call?');
  const [a, b]: Phone[] = await Promise.all([ada, bo].map((device) => openPhone(device, PERMITTED)));
  await a.page.getByRole('button', { name: 'Bo Berg' }).last().click();
  await b.text('Can I call?').waitFor();
  return { a, b, atA: await probe(a.page), atB: await probe(b.page) };
}

test('in a video call A shares the screen, and B sees it in a tile', async ({ world, openPhone }) => {
  const { a, b, atA, atB } = await twoPhones(world, openPhone);
  await a.button('Video call').click();
  await expect(b.text('Incoming video call')).toBeVisible();
  await expect.poll(() => notifications(b)).toContain('Incoming video call');
  expect(await b.accessibilityFaults()).toEqual([]);
  expect([await atA.connections(), await atB.connections(), await atB.captures()]).toEqual([0, 0, []]);

  await b.button('Answer').click();
  for (const at of [atA, atB]) await at.receives(['audioBytes', 'cameraFrames']);
  await seesPicture(b.page, 'Ada Lind');
  await expect.poll(() => notifications(b)).not.toContain('Incoming video call');

  await a.button('Share screen').click();
  await seesPicture(b.page, 'Screen of');
  await atB.receives(['screenFrames', 'cameraFrames']);
  expect(await b.accessibilityFaults()).toEqual([]);

  // Losing the server makes both look for a new route, and the call carries on over it.
  const [{ iceName }] = await atB.measure();
  await world.restartServer();
  await expect.poll(async () => (await atB.measure())[0]?.iceName ?? iceName).not.toBe(iceName);
  await atB.receives(['audioBytes', 'cameraFrames', 'screenFrames']);

  for (const name of ['Share screen', 'Camera', 'Mute']) await a.button(name).click();
  await expect(b.page.getByRole('group', { name: 'Ada Lind, Muted' }).locator('video')).toHaveCount(0);
  await expect(b.page.getByRole('group', { name: 'Ada Lind, Muted' })).toBeVisible();
  await expect(b.page.getByRole('group', { name: 'Screen of' })).toHaveCount(0);
  await expect(a.button('Mute')).toHaveAttribute('aria-pressed', 'true');
  expect(await atA.captures()).toEqual(['audio off']);

  await b.button('Hang up').click();
  await expect(a.timeline.getByText(/^You called at .+\sVideo call · \d+:\d\d in the call$/)).toBeVisible();
  await expect.poll(async () => [...(await atA.captures()), ...(await atB.captures())]).toEqual([]);
});

test('a direct call with no TURN server ends a recording, can be made small to write in, and is rejoined after a reload', async ({
  world,
  openPhone,
}) => {
  const { a, b, atA, atB } = await twoPhones(world, openPhone);
  await b.text('Can I call?').click();
  await b.button('Record a voice note').click();
  await expect.poll(atB.captures).toEqual(['audio']);
  await a.button('Video call').click();
  // The tap was meant for Send.
  await b.button('Answer').dispatchEvent('click');
  await expect(b.button('Answer')).toBeEnabled();
  // Nothing has answered, and the ring has ended the recording.
  await expect.poll(atB.captures).toEqual([]);
  await b.button('Answer').click();
  for (const at of [atA, atB]) await at.receives(['audioBytes', 'cameraFrames']);
  expect(await atA.measure()).toMatchObject([{ route: expect.not.stringContaining('relay') }]);

  // What arrives under the call is not read, and its banner shows over the call.
  await a.doubleTap('Back to the chats');
  await a.send('see this link');
  const banner = b.dialog.getByRole('alert').getByText('see this link');
  await expect(banner).toBeVisible();
  await expect.poll(() => notifications(b)).toContain('see this link');
  const status = (word: string) => a.timeline.getByRole('img', { name: word });
  await expect(status('Delivered')).toHaveCount(1);
  await banner.click();
  await expect(status('Read')).toHaveCount(2);
  await expect(b.page.getByText('Stopped')).toBeVisible();
  await expect(b.button('Join call')).toHaveCount(0);
  await expect(b.page.getByRole('region', { name: 'Video call' })).toContainText('Your camera is on');
  expect(await b.page.locator('audio').evaluate((audio: HTMLAudioElement) => audio.paused)).toBe(false);
  expect(await b.accessibilityFaults()).toEqual([]);

  await b.button('Mute').click();
  await b.button('Unmute').waitFor();
  await b.page.reload();
  const rejoin = b.button('Rejoin');
  await rejoin.waitFor();
  await expect(b.button('Join call')).toHaveCount(0);
  const afterReload = await probe(b.page);
  await rejoin.click();
  await afterReload.receives(['audioBytes', 'cameraFrames']);
  expect(await afterReload.captures()).toEqual(['audio off']);

  await a.button('Hang up').click();
  await expect(a.timeline.getByText(/^You called at/)).toBeVisible();
  await expect(a.page.getByRole('region', { name: 'Video call' })).toHaveCount(0);
});

test('a missed call leaves a line and a notification, and a denied microphone is explained', async ({
  world,
  openPhone,
}) => {
  const { a, b } = await twoPhones(world, openPhone);
  await a.button('Voice call').click();
  await b.button('Answer').waitFor();
  await b.page.keyboard.press('Enter');
  await a.button('Hang up').click();
  await expect(a.timeline.getByText('Voice call · No answer')).toBeVisible();
  await expect(b.page.getByRole('button', { name: /Ada Lind.*Missed voice call/ }).first()).toBeVisible();
  await expect.poll(() => notifications(b)).toContain('Missed voice call');

  // The flag that answers the browser's prompts always says yes.
  await a.page.evaluate(
    `void (navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotAllowedError')))`,
  );
  await a.button('Voice call').click();
  await expect(a.dialog.getByRole('alert')).toContainText(/needs the microphone.*address bar/);
  expect(await a.accessibilityFaults()).toEqual([]);
  await a.button('Close').click();
  await expect(a.dialog).toHaveCount(0);
});

test('a guest joins from their private link, and meets the owner, who joins from the app', async ({
  world,
  openPhone,
}) => {
  const ada = await world.signUp('Ada Lind');
  const { link } = await bookMeeting(world, ada);
  const [owner, guest] = await Promise.all([openPhone(ada, PERMITTED), openPhone(undefined, PERMITTED)]);
  await guest.page.goto(new URL(link, world.url).href);
  const [atOwner, atGuest] = [await probe(owner.page), await probe(guest.page)];
  await guest.button('Join call').click();
  await expect(guest.dialog.getByText(/Waiting for .Ada Lind/)).toBeVisible();
  expect(await atGuest.connections()).toBe(0);

  await owner.page.getByRole('tab', { name: 'Meetings' }).click();
  await owner.page.getByRole('button', { name: /^Join/ }).click();
  for (const at of [atOwner, atGuest]) await at.receives(['audioBytes', 'cameraFrames']);
  await seesPicture(owner.page, 'Gus <b>Guest</b>');
  await owner.button('Share screen').click();
  await seesPicture(guest.page, 'Screen of');
  await atGuest.receives(['screenFrames']);
  expect(await guest.accessibilityFaults()).toEqual([]);

  await guest.button('Hang up').click();
  await expect(guest.text('Call ended')).toBeVisible();
  expect(await atGuest.captures()).toEqual([]);
  await expect(owner.dialog.getByText(/Waiting for Gus/)).toBeVisible();
  await guest.button('Join call').click();
  await atOwner.receives(['audioBytes', 'cameraFrames']);

  await owner.page.reload();
  await expect(owner.page.getByRole('region', { name: 'Video call' })).toContainText('Gus <b>Guest</b>');
  await owner.button('Rejoin').click();
  await seesPicture(owner.page, 'Gus <b>Guest</b>');
});

const relayed = test.extend({
  // eslint-disable-next-line no-empty-pattern
  environment: async ({}, provide) => {
    const coturn = await startCoturn();
    await provide({ ...coturn.environment, TURN_ONLY: 'on' });
    await coturn.stop();
  },
});

relayed.describe(() => {
  relayed.skip(() => {
    const isMissing = !isOnPath('turnserver');
    if (isMissing) console.warn('NOT RUN: the relayed call. It needs coturn.');
    return isMissing;
  });

  relayed('a call that may only be relayed goes through coturn', async ({ world, openPhone }) => {
    const { a, b, atA, atB } = await twoPhones(world, openPhone);
    await a.button('Voice call').click();
    await b.button('Answer').click();
    await atA.receives(['audioBytes']);
    await a.button('Camera').click();
    await atB.receives(['audioBytes', 'cameraFrames']);
    for (const at of [atA, atB]) expect(await at.measure()).toMatchObject([{ route: 'relay,relay' }]);
  });
});
