import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { unwrap } from '../support/device';
import { LOCATION, locationBox, movieWithRoute, recordVideo, sidewaysPhoto } from '../support/media';
import type { Phone } from '../support/phone';
import { expect, friends, test } from './fixtures';

async function choose(phone: Phone, kind: string, ...files: { name: string; mimeType: string; buffer: Buffer }[]) {
  await phone.button('Attach').click();
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.confirm(kind)]);
  await chooser.setFiles(files);
}

/** Opens a message in the viewer, and gives the bytes that Save does. */
async function save(phone: Phone, name: string) {
  // By the keyboard, since a slow machine can turn a click into a long press.
  await phone.timeline.getByRole('button', { name, exact: true }).press('Enter');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.confirm('Save')]);
  return readFileSync(await download.path());
}

async function twoPhones(world, openPhone, options = {}) {
  const { ada, bo, chatId } = await friends(world);
  const witness = await world.approvedDevice(bo);
  const phones = await Promise.all([openPhone(ada, options), openPhone(bo)]);
  await Promise.all([phones[0].button('Bo Berg').click(), phones[1].button('Ada Lind').click()]);
  return { sender: phones[0] as Phone, receiver: phones[1] as Phone, witness, chatId };
}

test('a photo and a video arrive upright and with no location, and deleting closes the viewer', async ({
  world,
  openPhone,
}) => {
  const { sender, receiver, witness, chatId } = await twoPhones(world, openPhone);
  await choose(sender, 'Photo', { name: 'a.jpg', mimeType: 'image/jpeg', buffer: await sidewaysPhoto() });
  await expect(sender.button('Remove attachment')).toBeVisible();
  await sender.button('Back').click();
  await sender.confirm('Stay');
  await sender.send('the harbour');
  await expect(receiver.timeline.getByText('the harbour')).toBeVisible();
  const photo = await save(receiver, 'Photo');
  expect(await receiver.accessibilityFaults()).toEqual([]);
  expect(photo).toEqual(await witness.fileOf(await witness.nthMessage(chatId, 0)));
  const { width, height, exif } = await sharp(photo).metadata();
  const [red, , blue] = await sharp(photo).raw().toBuffer();
  expect([width, height, exif, red > 200, blue < 50]).toEqual([30, 60, undefined, true, true]);

  await sender.menuOf('the harbour');
  await sender.confirm('Delete');
  await sender.row('Delete for everyone').click();
  await expect(receiver.dialog).toBeHidden();
  await expect.poll(() => world.blobKeys('media')).toEqual([]);

  const video = await recordVideo(sender.page);
  await choose(sender, 'Video', { name: 'a.mp4', mimeType: 'video/mp4', buffer: video });
  await sender.button('Send').click();
  const received = await save(receiver, 'Video');
  await expect
    .poll(() => receiver.page.locator('video').evaluate((player: any) => player.currentTime))
    .toBeGreaterThan(0);
  expect([received.length, received.includes(LOCATION)]).toEqual([video.length, false]);
  const samples = (movie) => movie.subarray(movie.indexOf('moof'), -locationBox().length);
  expect(samples(received)).toEqual(samples(video));

  const broken = (name) => ({ name, mimeType: 'image/jpeg', buffer: Buffer.from('no picture') });
  await choose(sender, 'Photo', broken('b.jpg'), broken('c.jpg'));
  await expect(sender.text(/^[bc]\.jpg: This cannot be read as a photo/)).toHaveCount(2);

  await choose(sender, 'Video', { name: 'drone.mp4', mimeType: 'video/mp4', buffer: movieWithRoute(false) });
  await expect(sender.text('A video that cannot be played here is sent as a file.')).toBeVisible();
  await sender.button('Send').click();
  const unplayable = await witness.nthMessage(chatId, 1);
  expect(unplayable.content).toMatchObject({ kind: 'file', file: { name: 'drone.mp4' } });
  expect((await witness.fileOf(unplayable)).includes(LOCATION)).toBe(false);
});

test('a sticker, a searched GIF and a pasted picture arrive whole', async ({ world, openPhone }) => {
  const { sender, receiver } = await twoPhones(world, openPhone, { colorScheme: 'dark' });
  await sender.button('Attach').click();
  await sender.confirm('GIF');
  await sender.field('Search GIFs').fill(' Rakett');
  await expect(sender.button('rocket')).toBeVisible();
  await expect(sender.button('alarm')).toBeHidden();
  await sender.page.mouse.click(300, 740);
  await expect(sender.field('Search GIFs')).not.toBeFocused();
  expect(await sender.accessibilityFaults()).toEqual([]);
  await sender.button('rocket').click();
  const padded = (file: Buffer) => Buffer.concat([file], 32 * 1024);
  const rocket = readFileSync('server/gallery/gifs/rocket, launch, rakett.gif');
  expect(await save(receiver, 'GIF, rocket')).toEqual(padded(rocket));
  await receiver.confirm('Close');

  await sender.button('Attach').click();
  await sender.confirm('Sticker');
  await sender.button('cat').click();
  const sticker = readFileSync('server/gallery/stickers/cat, kitten, katt.png');
  expect(await save(receiver, 'Sticker, cat')).toEqual(padded(sticker));
  await receiver.confirm('Close');

  const pasteIsLeftToTheField = (texts: object) =>
    sender.page.evaluate(`{
      const clipboardData = new DataTransfer();
      for (const entry of Object.entries(${JSON.stringify(texts)})) clipboardData.setData(...entry);
      clipboardData.items.add(new File([new Uint8Array([${[...sticker]}])], 'a.png', { type: 'image/png' }));
      document.dispatchEvent(new ClipboardEvent('paste', { clipboardData, cancelable: true }));
    }`);
  expect(await pasteIsLeftToTheField({ 'text/plain': '1\t2', 'text/html': '<table><td>1<td>2</table>' })).toBe(true);
  expect(await pasteIsLeftToTheField({ 'text/plain': 'https://example.org/a', 'text/html': '<img alt="">' })).toBe(
    false,
  );
  await sender.button('Send').click();
  expect(await sharp(await save(receiver, 'Photo')).metadata()).toMatchObject({
    format: 'png',
    width: 320,
    hasAlpha: true,
  });
});

test('a voice note is held, slid away or tapped, and plays faster, out of sight too, until a call rings', async ({
  world,
  openPhone,
}) => {
  const { sender, receiver, witness, chatId } = await twoPhones(world, openPhone, { permissions: ['microphone'] });
  const { mouse } = sender.page;
  const timer = sender.page.getByRole('timer');
  async function hold() {
    await sender.button('Record a voice note').hover();
    await mouse.down();
    await expect(timer).toHaveText(/0:0[1-9]/);
  }
  await hold();
  await mouse.move(150, 810, { steps: 4 });
  await expect(timer).toBeHidden();
  await mouse.up();
  await hold();
  await mouse.up();

  await sender.button('Record a voice note').press('Enter');
  await expect(timer).toHaveText(/0:0[2-9]/);
  await sender.button('Chat settings').click();
  await expect(sender.page.getByText('Stopped')).toBeAttached();
  await sender.button('Back').click();
  await sender.button('Send voice note').press('Enter');
  const note = await witness.nthMessage(chatId, 1);
  const { mime, bytes, durationMs } = note.content.file;
  expect([mime, bytes / durationMs < 6]).toEqual(['audio/mpeg', true]);
  expect(await witness.messages(chatId)).toHaveLength(2);

  const played = receiver.page.getByRole('group', { name: 'Voice note' }).last();
  await expect(receiver.button('Play')).toHaveCount(2);
  await expect(played.getByRole('button', { name: 'Play' })).toBeEnabled();
  await played.getByRole('slider').press('ArrowRight');
  await expect(played.getByRole('slider')).toHaveAttribute('aria-valuenow', '10');
  await played.getByRole('button', { name: 'Speed, 1×' }).click();
  await receiver.page.evaluate(`{
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () { return play.call(window.sound = Object.assign(this, { loop: true })); };
  }; 0`);
  await played.getByRole('button', { name: 'Play' }).click();
  await expect(played.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '10');
  expect(await receiver.accessibilityFaults()).toEqual([]);
  await played.getByRole('slider').press('ArrowLeft');
  for (let line = 1; line <= 12; line++) await witness.say(chatId, `${'a long message\n'.repeat(12)}${line}`);
  await expect(receiver.timeline.getByText(/12$/).first()).toBeVisible();
  await expect(receiver.page.getByRole('group', { name: 'Now playing' })).toBeVisible();
  const sound = () => receiver.page.evaluate('[sound.paused, sound.playbackRate]');
  expect(await sound()).toEqual([false, 1.5]);

  await sender.button('Record a voice note').press('Enter');
  await expect(timer).toHaveText(/0:0[1-9]/);
  await sender.button('Voice call').click();
  await expect.poll(sound).toEqual([true, 1.5]);
  await expect(sender.page.getByText('Stopped')).toBeAttached();
  await sender.button('Hang up').click();

  await receiver.page.evaluate(
    `navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotAllowedError')); 0`,
  );
  await receiver.button('Record a voice note').click();
  await expect(receiver.text('The microphone is off')).toBeVisible();
});

test('a request’s photo is not fetched until it is accepted, a damaged one can be fetched again, and one that is gone cannot', async ({
  world,
  openPhone,
}) => {
  const [ada, cy] = await Promise.all([world.signUp('Ada Lind'), world.signUp('Cy Dahl')]);
  const phone = await openPhone(ada);
  const fetched: string[] = [];
  await phone.page.route('**/media/*', (route) =>
    fetched.push(route.request().url()) === 1 ? route.fulfill({ body: 'cut short' }) : route.continue(),
  );
  const photo = await sidewaysPhoto();
  const chatId = await cy.startChat([ada]);
  unwrap(await cy.attach(chatId, photo));
  await phone.button('Requests').click();
  await expect(phone.button('Accept')).toBeVisible();
  expect(fetched).toEqual([]);
  await phone.button('Accept').click();
  await expect(phone.text('The file arrived damaged.')).toBeVisible();
  await phone.button('Fetch again').click();
  expect(await save(phone, 'Photo')).toEqual(photo);
  await phone.page.goBack();
  await expect(phone.dialog).toBeHidden();
  await expect(phone.button('Photo')).toBeVisible();

  await phone.page.route('**/media/*', async (route) => {
    unwrap(await cy.session.media.clearFromServer(0));
    await route.continue();
  });
  unwrap(await cy.attach(chatId, photo));
  await expect(phone.text('This file is no longer available.')).toBeVisible();
  await expect(phone.button('Fetch again')).toBeHidden();
  await phone.button('Back').click();
  await expect(phone.button('New chat')).toBeVisible();
});

test('an album, a camera photo, a file and a link are sent, paged through, and found again', async ({
  world,
  openPhone,
}) => {
  const { sender, receiver, witness, chatId } = await twoPhones(world, openPhone, { permissions: ['camera'] });
  const moving = await sharp('server/gallery/gifs/rocket, launch, rakett.gif', { animated: true }).webp().toBuffer();
  const photo = { name: 'a.jpg', mimeType: 'image/jpeg', buffer: await sidewaysPhoto(10) };
  const page = Buffer.from('<script>document.title = "ran"</script>');
  const caption = `${'A long day. '.repeat(60)}«https://example.org/meny»`;
  await choose(sender, 'Photo', { name: 'b.webp', mimeType: 'image/webp', buffer: moving }, ...Array(9).fill(photo));
  await expect(sender.button('Remove attachment')).toHaveCount(10);
  await choose(sender, 'File', { name: 'plan.html', mimeType: 'text/html', buffer: page });
  await expect(sender.button('Remove attachment')).toHaveCount(11);
  await sender.send(caption);
  await expect(receiver.timeline.getByText('+6')).toBeVisible();
  await sender.button('Attach').click();
  await sender.confirm('Camera');
  await sender.confirm('Take a photo');
  await sender.button('Send').click();
  expect((await witness.nthMessage(chatId, 2)).content).toMatchObject({ kind: 'photo', file: { mime: 'image/jpeg' } });

  const [download] = await Promise.all([
    receiver.page.waitForEvent('download'),
    receiver.button('Save plan.html').click(),
  ]);
  expect([download.suggestedFilename(), readFileSync(await download.path())]).toEqual(['plan.html', page]);

  expect(await save(receiver, 'Photo, 1 of 10')).toEqual(moving);
  const {
    dialog,
    page: { keyboard, mouse },
  } = receiver;
  await expect(dialog.getByRole('link')).toHaveAttribute('href', 'https://example.org/meny');
  await expect(dialog.getByRole('button', { name: 'Previous' })).toBeHidden();
  await mouse.move(300, 200);
  await mouse.down();
  await mouse.move(100, 200, { steps: 8 });
  await mouse.up();
  await expect(dialog.getByRole('status')).toHaveText('2 of 10');
  for (let step = 0; step < 9; step++) await keyboard.press('ArrowRight');
  await expect(dialog.getByRole('button', { name: 'Next' })).toBeHidden();
  await expect(dialog.getByRole('link')).toBeHidden();
  await keyboard.press('ArrowLeft');
  await expect(dialog.getByRole('status')).toHaveText('10 of 10');
  expect(await receiver.accessibilityFaults()).toEqual([]);
  await keyboard.press('Escape');

  await receiver.button('Chat settings').click();
  await receiver.button('Media, files and links').click();
  await expect(receiver.button('Photo, Today')).toHaveCount(11);
  expect(await receiver.accessibilityFaults()).toEqual([]);
  await receiver.page.getByRole('tab', { name: 'Files' }).click();
  await expect(receiver.button('Save plan.html')).toBeVisible();
  await receiver.page.getByRole('tab', { name: 'Links' }).click();
  await expect(receiver.page.getByRole('link', { name: 'https://example.org/meny' })).toBeVisible();
  await receiver.button('Show in chat').click();
  await expect(receiver.timeline.getByText('+6')).toBeVisible();
});
