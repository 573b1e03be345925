import { SEEN_BY_KEY } from '@eme/client/features/blurbs/index';
import { DAY } from '@eme/protocol/core/time';
import sharp from 'sharp';
import { blurbLink } from '../../examples/sister-app.mjs';
import type { Phone } from '../support/phone';
import { expect, friends, test } from './fixtures';

const FAMILY = '👨‍👩‍👧‍👦';
const tile = (phone: Phone, name: string) =>
  phone.page.getByRole('region', { name: 'Blurbs' }).getByRole('button', { name: `${name}’s blurb` });
const choose = (phone: Phone, role: 'radio' | 'checkbox' | 'switch', name: string) =>
  phone.page.getByRole(role, { name }).click();

test('Write: two taps and the typing; a draft keeps its colour, audience and life through closing and a reload', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, others } = await friends(world, 'Cy Dahl');
  const a = await openPhone(ada);
  await a.button('Your blurb').click();
  await expect(a.field('Blurb text')).toBeFocused();
  await a.page.keyboard.type('Baking all day');
  await choose(a, 'radio', 'Rose');
  expect(await a.accessibilityFaults()).toEqual([]);
  await a.button('For how long').click();
  await a.page.getByRole('radio', { name: '4 hours', exact: true }).click();
  await a.row('Who sees it').click();
  await choose(a, 'radio', 'Only…');
  await choose(a, 'checkbox', 'Cy Dahl');
  await a.button('Done · 1 person').click();
  await expect(a.row('Who sees it')).toContainText('Only Cy · 1 person');
  await a.button('Close').click();
  await a.page.reload();

  await a.openFromMenu('Profile');
  await a.row('Your blurb').click();
  await expect(a.field('Blurb text')).toHaveValue('Baking all day');
  await a.button('Share blurb').click();
  const seenByCy = () => others[0].blurbs.feed.blurbOf(ada.id);
  await expect.poll(seenByCy).toMatchObject({ content: { text: 'Baking all day', color: 'rose' } });
  expect(seenByCy().expiresAt - seenByCy().content.postedAt).toBe(DAY / 6);
  await bo.reconnect();
  expect(bo.blurbText(ada)).toBeUndefined();
});

test('a plan: friends answer and see each other, the author sees it all in one place, and it becomes a group', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, others } = await friends(world, 'Cy Dahl');
  const [cy] = others;
  const [a, b] = [
    await openPhone(ada, { timezoneId: 'Europe/Oslo' }),
    await openPhone(bo, { timezoneId: 'Europe/London' }),
  ];
  await a.button('Your blurb').click();
  await a.field('Blurb text').fill('Climbing, who is in?');
  await choose(a, 'checkbox', 'Who’s in?');
  await a.button('More places').click();
  await a.row('When').click();
  await choose(a, 'radio', 'Tomorrow');
  await a.field('Time').fill('25');
  await expect(a.button('Done')).toBeDisabled();
  await a.field('Time').fill('6.30 pm');
  await a.button('Done').click();
  await a.button('Share blurb').click();

  await expect.poll(() => cy.blurbText(ada)).toBe('Climbing, who is in?');
  await cy.blurbs.reading.answer(cy.blurbs.feed.blurbOf(ada.id), 'in');
  await expect(tile(b, 'Ada Lind')).toHaveAccessibleName(/Who’s in\?, 1 in/);
  await tile(b, 'Ada Lind').click();
  await expect(b.dialog).toContainText(/at 17:30.*1 in · full.*Cy/);
  await choose(b, 'checkbox', 'I’m in');
  await expect(b.dialog).toContainText(/number .?1.? on the waiting list/);
  await b.field('Reply to Ada').fill('I can drive');
  expect(await b.accessibilityFaults()).toEqual([]);
  await b.button('Close').click();
  await tile(b, 'Ada Lind').click();
  await expect(b.field('Reply to Ada')).toHaveValue('I can drive');
  await b.button('Send reply').click();

  await expect(a.button('Bo Berg').first()).toContainText(/Replied to your blurb/);
  await a.button('Your blurb').click();
  await expect(a.page.getByRole('group', { name: 'Answers' })).toContainText(
    /1 in · 1 waiting.*Cy DahlIn.*Bo BergI can driveWaiting/,
  );
  expect(await a.accessibilityFaults()).toEqual([]);
  await a.button('Start a group').click();
  await expect(a.timeline).toContainText(/Climbing, who is in\?\s+\w+.* at 18:30/);
  await expect(a.timeline).toContainText('plan.ics');
  await expect
    .poll(() => cy.session.chat.chats.table.all().map(({ title }) => title))
    .toContain('Climbing, who is in?');
});

test('a plan that starts after its blurb has gone says so to both, and an offline reply is not called sent', async ({
  world,
  openPhone,
}) => {
  const { ada, bo } = await friends(world);
  const [a, b] = [await openPhone(ada), await openPhone(bo)];
  await a.button('Your blurb').click();
  await a.field('Blurb text').fill('Climbing, who is in?');
  await choose(a, 'checkbox', 'Who’s in?');
  await expect(a.dialog).not.toContainText('before the plan starts');
  await a.row('When').click();
  await a.page.getByRole('radio').nth(4).click();
  await a.button('Done').click();
  await expect(a.dialog).toContainText(/its answers end .*, before the plan starts. Start a group by then/);
  await a.button('Share blurb').click();

  await tile(b, 'Ada Lind').click();
  await expect(b.dialog).toContainText(/blurb ends .*, before the plan starts. Answer by then/);
  await b.page.waitForTimeout(600);
  await b.page.context().setOffline(true);
  await expect(b.text('Offline')).toBeVisible();
  await b.field('Reply to Ada').fill('I can drive');
  await b.button('Send reply').click();
  await expect(b.page.getByText(/Added to your chat with/)).toBeVisible();
  await b.button('Close').click();
  await expect(b.page.getByRole('button', { name: /Ada Lind.*Sending.*I can drive/ })).toBeVisible();
  await b.page.waitForTimeout(600);
});

test('a poll with a photo for a new list, beside a blurb for all friends', async ({ world, openPhone }) => {
  const { ada, bo, others } = await friends(world, 'Cy Dahl');
  await ada.post('For everyone');
  const [a, b] = [await openPhone(ada), await openPhone(bo)];
  await a.button('Your blurb').click();
  await a.button('New blurb').click();
  await a.field('Blurb text').fill('Which one?');
  await choose(a, 'checkbox', 'Poll');
  await a.field('Choice 1').fill('Red');
  await a.field('Choice 2').fill('red');
  await expect(a.button('Share blurb')).toBeDisabled();
  await a.field('Choice 2').fill('Blue');
  await a.button('Picture').click();
  const choosing = a.page.waitForEvent('filechooser');
  await a.button('Photo').click();
  const buffer = await sharp({ create: { width: 80, height: 60, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  await (await choosing).setFiles({ name: 'coat.jpg', mimeType: 'image/jpeg', buffer });
  await a.row('Who sees it').click();
  await a.button('New list').click();
  await a.field('List name').fill('Family');
  await choose(a, 'checkbox', 'Bo Berg');
  await a.button('Save · 1 person').click();
  await a.button('Done · 1 person').click();
  await a.button('Share blurb').click();

  await expect(tile(b, 'Ada Lind')).toHaveAccessibleName(/Which one\?, Photo, Poll/);
  await tile(b, 'Ada Lind').click();
  await expect(b.dialog.getByRole('img', { name: 'Photo' }).locator('img')).toHaveAttribute('src', /^blob:/);
  await choose(b, 'radio', 'Blue');
  await expect(b.dialog).toContainText(/Totals show from .?3.? votes/);
  expect(others[0].blurbText(ada)).toBe('For everyone');
  await a.button('Your blurb').click();
  await expect(a.dialog.getByRole('button', { name: 'Bo Berg, Blue' })).toBeVisible();
  await choose(a, 'radio', 'All friends');
  await expect(a.dialog).toContainText('For everyone');
});

test("a voter sees a poll's totals once the author's app has counted their vote", async ({ world, openPhone }) => {
  const { ada, bo, others } = await friends(world, 'Cy Dahl', 'Dina Moe', 'Eli Ost');
  const blurb = await ada.post('Dinner?', undefined, { poll: { choices: ['Pizza', 'Tacos'] } });
  for (const other of others) {
    await expect.poll(() => other.blurbText(ada)).toBe('Dinner?');
    await other.blurbs.reading.vote(blurb, 1);
  }
  await expect.poll(() => others[0].blurbs.reading.totalsOf(others[0].blurbs.feed.blurbOf(ada.id))).toEqual([0, 3]);
  ada.setOnline(false);
  const b = await openPhone(bo);
  await tile(b, 'Ada Lind').click();
  await choose(b, 'radio', 'Pizza');
  await expect(b.dialog).toContainText(/Totals show once .*Ada.* has counted your vote/);
  ada.setOnline(true);
  await expect(b.dialog.getByRole('radio', { name: /Tacos, .?3.? votes/ })).toBeVisible();
});

test("a sister app's link fills the sheet in, posts nothing, and keeps the draft that was there", async ({
  world,
  openPhone,
}) => {
  const { ada, bo } = await friends(world);
  await ada.blurbs.drafts.save({ text: 'Half a thought', color: 'sky' });
  const a = await openPhone(ada, { address: blurbLink(world.url, '🎷 So What & more') });
  await expect(a.field('Blurb text')).toHaveValue('🎷 So What & more');
  expect([a.page.url(), bo.blurbText(ada), world.serverLog.join().includes('What')]).toEqual([
    `${world.url}/`,
    undefined,
    false,
  ]);
  await a.row('Earlier draft').click();
  await expect(a.field('Blurb text')).toHaveValue('Half a thought');
});

test('a transparent profile picture gets a white ground', async ({ world, openPhone }) => {
  const { ada, bo } = await friends(world);
  const a = await openPhone(ada);
  await a.openFromMenu('Profile');
  const choosing = a.page.waitForEvent('filechooser');
  await a.page
    .getByRole('button', { name: /picture/ })
    .first()
    .click();
  const buffer = await sharp({ create: { width: 50, height: 50, channels: 4, background: '#00000000' } })
    .png()
    .toBuffer();
  await (await choosing).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  const address = () => bo.session.people.profiles.get(ada.id).avatarUrl;
  await expect.poll(address).toBeTruthy();
  const jpeg = await (await fetch(world.url + address())).arrayBuffer();
  expect((await sharp(jpeg).stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

test('120 characters: longer text is kept and marked, and cannot be shared', async ({ world, openPhone }) => {
  const { ada, bo } = await friends(world);
  const a = await openPhone(ada);
  const full = 'a'.repeat(119) + FAMILY;
  await a.button('Your blurb').click();
  await a.field('Blurb text').fill('   ');
  await expect(a.button('Share blurb')).toBeDisabled();
  await a.field('Blurb text').fill(`${full}!`);
  await expect(a.page.getByRole('alert')).toHaveText('1 character too many');
  await expect(a.field('Blurb text')).toHaveValue(`${full}!`);
  await expect(a.button('Share blurb')).toBeDisabled();
  await a.field('Blurb text').fill(full);
  await a.button('Share blurb').click();
  await expect.poll(() => bo.blurbText(ada)).toBe(full);
});

test('Choose who, and Mention: only the audience is offered and given it, and the choice is remembered', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, others } = await friends(world, 'Bea Cole');
  const [a, b] = [await openPhone(ada), await openPhone(bo)];
  await a.button('Your blurb').click();
  await expect(a.row('Who sees it')).toContainText('All friends · 2 people');
  await a.row('Who sees it').click();
  await choose(a, 'radio', 'Close friends');
  await choose(a, 'checkbox', 'Bo Berg');
  expect(await a.accessibilityFaults()).toEqual([]);
  await a.button('Done · 1 person').click();
  await a.field('Blurb text').pressSequentially('Dinner with @b');
  await expect(a.page.getByRole('button', { name: /^Mention/ })).toHaveText(/Bo Berg/);
  await a.button('Mention Bo Berg').click();
  await a.button('Share blurb').click();

  await b.page.getByRole('button', { name: /Ada Lind mentioned you/ }).click();
  await expect(b.dialog).toContainText('Dinner with @Bo Berg');
  await expect(b.dialog).toContainText('Close friends');
  await others[0].reconnect();
  expect(others[0].blurbText(ada)).toBeUndefined();
  await a.button('Your blurb').click();
  await a.button('New blurb').click();
  await expect(a.row('Who sees it')).toContainText('Close friends · 1 person');
});

test('Change: edit, narrow the audience, replace and clear', async ({ world, openPhone }) => {
  const { ada, bo, others } = await friends(world, 'Cy Dahl');
  await ada.post('teh typo');
  const first = ada.blurbs.feed.blurbOf(ada.id);
  const a = await openPhone(ada);
  const seenByBo = () => bo.blurbs.feed.blurbOf(ada.id);
  await a.button('Your blurb').click();
  await a.button('Edit').click();
  await a.field('Blurb text').fill('the typo');
  await a.button('Close').click();
  await a.confirm('Keep editing');
  await a.button('Save changes').click();
  await expect
    .poll(seenByBo)
    .toMatchObject({ expiresAt: first.expiresAt, content: { text: 'the typo', edited: true } });

  await a.button('Your blurb').click();
  await expect(a.dialog).toContainText('edited');
  await a.row('Who sees it').click();
  await choose(a, 'radio', 'All friends except');
  await choose(a, 'checkbox', 'Cy Dahl');
  await a.button('Done · 1 person').click();
  await expect.poll(() => others[0].blurbText(ada)).toBeUndefined();
  await expect(a.row('Who sees it')).toContainText('All except Cy · 1 person');

  await a.button('New blurb').click();
  await a.field('Blurb text').fill('something new');
  await a.button('Share blurb').click();
  await expect.poll(seenByBo).toMatchObject({ content: { text: 'something new', edited: false } });
  await a.button('Your blurb').click();
  await a.button('Clear now').click();
  await a.page.getByRole('dialog', { name: 'Clear your blurb?' }).getByRole('button', { name: 'Clear now' }).click();
  await expect.poll(seenByBo).toBeUndefined();
  await expect(a.button('Your blurb')).toContainText('Add a blurb');
});

test('Read: unseen and close friends first; arrows and swipes; links are not fetched; also in the chat and on the profile', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, others } = await friends(world, 'Cy Dahl', 'Dina Moe');
  await others[1].session.profile.rename('Dr. Dina Moe');
  await others[0].post('For my closest', { kind: 'close', ids: [ada.id] });
  await others[1].post('Older');
  world.advance(5000);
  await bo.post(`Look at ${world.url}/never-fetched`);
  const a = await openPhone(ada);
  const requests = [];
  a.page.on('request', (request) => requests.push(request.url()));
  const tiles = a.page.getByRole('region', { name: 'Blurbs' }).getByRole('button');
  await expect(tiles).toHaveText([/Your blurb/, /Cy$/, /Bo$/, /Dina$/]);
  await expect(tile(a, 'Cy Dahl')).toHaveAccessibleName(
    'Cy Dahl’s blurb, For my closest, Just now, Close friends, new',
  );

  await tile(a, 'Cy Dahl').click();
  await expect(a.dialog).toContainText('Just now · 23 hours left');
  await a.button('Next blurb').click();
  await expect(a.dialog.getByRole('link')).toHaveAttribute('href', `${world.url}/never-fetched`);
  expect(await a.accessibilityFaults()).toEqual([]);
  const { x, y } = await a.dialog.getByText(/hours left/).boundingBox();
  await a.page.mouse.move(x + 100, y - 40);
  await a.page.mouse.down();
  await a.page.mouse.move(x + 260, y - 40, { steps: 8 });
  await a.page.mouse.up();
  await expect(a.dialog).toContainText('For my closest');
  await a.button('Close').click();
  await expect(tiles).toHaveText([/Your blurb/, /Dina$/, /Cy$/, /Bo$/]);
  expect(requests.filter((url) => url.includes('never-fetched'))).toEqual([]);

  await a.button('Dr. Dina Moe').click();
  await expect(a.button('Dr. Dina Moe’s blurb')).toHaveText('Older');
  await a.button('Chat settings').click();
  await a.button('View profile').click();
  await expect(a.text('Older')).toBeVisible();
});

test('React, and Seen by: the author is told, and sees a count and who', async ({ world, openPhone }) => {
  const { ada, bo, others } = await friends(world, 'Cy Dahl');
  const [cy] = others;
  await cy.core.settings.set(SEEN_BY_KEY, true);
  await ada.post('Got the job');
  const [a, b] = [await openPhone(ada), await openPhone(bo)];
  await a.openFromMenu('Settings');
  await choose(a, 'switch', 'Seen by');
  await a.button('Back').click();
  await expect.poll(() => cy.blurbs.feed.blurbOf(ada.id)?.content.wantsSeen).toBe(true);
  await cy.blurbs.reading.markSeen(cy.blurbs.feed.blurbOf(ada.id));

  await tile(b, 'Ada Lind').click();
  await choose(b, 'checkbox', '👍');
  await b.button('More emoji').click();
  await b.dialog.locator('[tabindex="0"]').filter({ hasText: /^🥰$/ }).click();
  await expect(b.page.getByRole('checkbox', { checked: true })).toHaveText('🥰');
  await a.page.getByRole('button', { name: /Reacted 🥰/ }).click();
  await expect(a.dialog).toContainText(/Bo Berg🥰.*Cy DahlSeen/);
  await a.button('Close').click();
  await expect(a.button('Your blurb')).toHaveAccessibleName(/1 answer$/);
});

test('a reply quotes the blurb while that lives; at 24 hours it leaves an open list, offline', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, chatId } = await friends(world);
  await bo.post('Anyone for lunch?');
  const a = await openPhone(ada, { timezoneId: 'Pacific/Auckland' });
  await a.page.clock.install();
  await a.page.reload();
  await tile(a, 'Bo Berg').click();
  await a.field('Reply to Bo').fill('Me!');
  await a.button('Send reply').click();
  await expect.poll(() => bo.texts(chatId)).toEqual(['Me!']);
  await a.button('Close').click();
  await a.button('Bo Berg').click();
  await expect(a.timeline).toContainText('Anyone for lunch?');
  await a.button('Back').click();

  await a.page.context().setOffline(true);
  await expect(a.text('Offline')).toBeVisible();
  await a.page.clock.fastForward(DAY - 300_000);
  await expect(tile(a, 'Bo Berg')).toBeVisible();
  await a.page.clock.fastForward(330_000);
  await expect(tile(a, 'Bo Berg')).toBeHidden();
  await a.button('Bo Berg').click();
  await expect(a.timeline).toContainText(/Blurb expired\s*Me!/);
});

test('Quiet it: mute one friend and undo it, or hide the strip', async ({ world, openPhone }) => {
  const { ada, bo } = await friends(world);
  await bo.post('Yet again');
  const a = await openPhone(ada);
  await tile(a, 'Bo Berg').click({ delay: 900 });
  await a.confirm('Mute');
  await expect(tile(a, 'Bo Berg')).toBeHidden();
  await a.openFromMenu('Settings');
  await a.button('Unmute').click();
  await a.button('Back').click();
  await expect(tile(a, 'Bo Berg')).toBeVisible();
  await a.openFromMenu('Settings');
  await choose(a, 'switch', 'Show blurbs');
  await a.button('Back').click();
  await expect(a.button('Your blurb')).toBeHidden();
});

test("Mood: it is on the friend's tile and chat header until it is cleared", async ({ world, openPhone }) => {
  const { ada, bo } = await friends(world);
  await ada.post('hello');
  const [a, b] = [await openPhone(ada), await openPhone(bo)];
  await a.openFromMenu('Profile');
  await a.row('Mood').click();
  await choose(a, 'checkbox', '😴');
  await a.field('A few words (optional)').fill('Long week');
  await a.button('Save mood').click();
  await expect(tile(b, 'Ada Lind')).toHaveAccessibleName(/😴 Long week$/);
  await b.button('Ada Lind').click();
  await expect(b.page.getByRole('banner')).toContainText(/😴.*Long week/);
  await a.row('Mood').click();
  await a.button('Clear mood').click();
  await expect(b.page.getByRole('banner')).toContainText('@ada');
});

test('the strip keeps its height, tiles stay put under a finger, and an offline post shows as waiting', async ({
  world,
  openPhone,
}) => {
  const { ada, bo, others } = await friends(world, 'Cy Dahl');
  const a = await openPhone(ada, { hasTouch: true });
  const rowTop = async () => (await a.button('Bo Berg').boundingBox()).y;
  const before = await rowTop();
  await bo.post('word '.repeat(24));
  await expect(tile(a, 'Bo Berg')).toBeVisible();
  expect(await rowTop()).toBe(before);

  const { x, y } = await tile(a, 'Bo Berg').boundingBox();
  const devTools = await a.page.context().newCDPSession(a.page);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: x + 200, y: y + 90 }] });
  await others[0].post('newer');
  await others[0].say(others[0].chatIdWith(ada), 'after the blurb');
  await expect(a.button('Cy Dahl')).toContainText('after the blurb');
  expect((await tile(a, 'Bo Berg').boundingBox()).x).toBe(x);
  // Lifting the finger would tap the message's toast, which has come up under it.
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  await expect(tile(a, 'Cy Dahl')).toBeVisible();

  await a.page.context().setOffline(true);
  await expect(a.text('Offline')).toBeVisible();
  await a.button('Your blurb').click();
  await a.field('Blurb text').fill('From the tunnel');
  await a.button('Share blurb').click();
  await expect(a.button('Your blurb')).toHaveAccessibleName(/Waiting to be shared$/);
  await a.page.context().setOffline(false);
  await expect.poll(() => bo.blurbText(ada)).toBe('From the tunnel');
});
