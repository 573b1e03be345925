import { expect, friends, test } from './fixtures';

test('a profile link leads a newcomer, through sign-up, to writing to its owner', async ({ world, openPhone }) => {
  const a = await openPhone(await world.signUp('Ada Lind'), { permissions: ['clipboard-read', 'clipboard-write'] });
  await a.openFromMenu('Friends');
  await a.button('Share my profile link').click();
  await a.button('Copy link').click();
  await expect(a.text('Copied')).toBeVisible();
  const newcomer = await openPhone();
  await newcomer.page.goto(await a.page.evaluate(() => navigator.clipboard.readText()));
  await expect(newcomer.text('Ada Lind')).toBeVisible();
  await newcomer.fillSignUp('Bo Berg');
  await newcomer.send('found you');
  await a.page.goto(world.url);
  await a.button('Requests, 1 new').click();
  await a.button('Accept').click();
  await a.button('Back').click();
  await a.openFromMenu('Friends');
  await expect(a.row('Bo Berg')).toBeVisible();
});

test("unfriending takes a friend's blurb away; blocking locks the chat until it is undone in Settings", async ({
  world,
  openPhone,
}) => {
  const { ada, bo } = await friends(world);
  await bo.post('hello');
  const a = await openPhone(ada);
  await a.openFromMenu('Friends');
  await a.row('Bo Berg').click();
  await expect(a.text('hello')).toBeVisible();
  expect(await a.accessibilityFaults()).toEqual([]);
  await a.button('Unfriend').click();
  await a.confirm('Unfriend');
  await expect(a.text('hello')).toBeHidden();
  await a.button('Block').click();
  await a.confirm('Block');
  await expect(a.button('Unblock')).toBeVisible();
  for (let count = 0; count < 2; count++) await a.button('Back').click();
  await a.button('Bo Berg').click();
  await expect(a.text('You have blocked Bo Berg.')).toBeVisible();
  await a.button('Back').click();

  await a.openFromMenu('Settings');
  await a.button('Blocked people').click();
  await a.button('Unblock').click();
  await expect(a.text('Nobody is blocked')).toBeVisible();
});

test('a picture is cropped square, turned upright and stripped of its metadata', async ({ world, openPhone }) => {
  const { ada, bo } = await friends(world);
  const a = await openPhone(ada);
  // Red at left and blue at right, marked as needing a quarter turn clockwise, which brings red to the top.
  const plain = await a.page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 600 });
    const pen = canvas.getContext('2d');
    for (const [index, color] of ['red', 'blue'].entries()) {
      pen.fillStyle = color;
      pen.fillRect(index * 450, 0, 450, 600);
    }
    return canvas.toDataURL('image/jpeg').split(',')[1];
  });
  const exif = Buffer.concat([
    Buffer.from('4578696600004d4d002a00000008000101120003000000010006000000000000', 'hex'),
    Buffer.from('59.9139N 10.7522E'),
  ]);
  const jpeg = Buffer.from(plain, 'base64');
  const buffer = Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from([0xff, 0xe1, 0, exif.length + 2]),
    exif,
    jpeg.subarray(2),
  ]);

  await a.openFromMenu('Profile');
  const [chooser] = await Promise.all([a.page.waitForEvent('filechooser'), a.button('Choose picture').click()]);
  await chooser.setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  await expect.poll(() => bo.session.people.profiles.get(ada.id).avatarUrl).not.toBeNull();
  const url = world.url + bo.session.people.profiles.get(ada.id).avatarUrl;
  const stored = Buffer.from(await (await fetch(url)).arrayBuffer());
  expect([stored.includes('Exif'), stored.includes('59.9139N')]).toEqual([false, false]);
  const seen = await a.page.evaluate(async (address) => {
    const picture = await createImageBitmap(await (await fetch(address)).blob());
    const pen = new OffscreenCanvas(picture.width, picture.height).getContext('2d');
    pen.drawImage(picture, 0, 0);
    return [picture.width, picture.height, ...[20, 360].map((y) => pen.getImageData(300, y, 1, 1).data[0] > 128)];
  }, url);
  expect(seen).toEqual([384, 384, true, false]);

  await a.button('Remove picture').click();
  await expect.poll(async () => (await fetch(url)).status).toBe(404);
  expect(await bo.session.profile.setAvatar(btoa('<svg onload="alert(1)">'))).toMatchObject({
    problem: { code: 'not_a_picture' },
  });
});
