import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { sendBySmtp } from '../support/mail';
import { listedIn, NOTIFIED, respondTo } from '../support/notifications';
import type { Phone } from '../support/phone';
import { expect, test } from './fixtures';

const to = 'ada@eme.test';
const DOT = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'base64',
);

const tab = (phone: Phone, name: string) => phone.page.getByRole('tab', { name: new RegExp(`^${name}`) });
const row = (phone: Phone, subject: string) => phone.page.getByRole('button', { name: `, ${subject},` });

test('with the email banner off, mail shows no banner but is in the notification list', async ({
  world,
  openPhone,
}) => {
  const phone = await openPhone(await world.signUp('Ada Lind'), NOTIFIED);
  const banner = (subject: string) => phone.page.getByRole('alert').filter({ hasText: subject });
  await phone.openFromMenu('Settings');
  await sendBySmtp(world, { from: 'Cy Dahl <cy@sender.example>', to, subject: 'With a banner', text: 'One' });
  await expect(banner('With a banner')).toBeVisible();

  await phone.page.getByRole('switch', { name: 'Email', exact: true }).click();
  await expect(phone.page.getByRole('switch', { name: 'Email', exact: true })).not.toBeChecked();
  await sendBySmtp(world, { from: 'Di Moe <di@sender.example>', to, subject: 'Without one', text: 'The second mail' });
  const listed = async () => (await listedIn(phone)).find(({ title }) => title === 'Di Moe');
  await expect.poll(listed).toMatchObject({ body: 'Without one' });
  expect(await banner('Without one').count()).toBe(0);

  await respondTo(phone, (await listed()).tag);
  await expect(phone.text('The second mail')).toBeVisible();
  await expect.poll(listed).toBeUndefined();
});

test('mail from the shop is listed under Receipts and only there; it can be moved, and read offline', async ({
  world,
  openPhone,
}) => {
  const phone = await openPhone(await world.signUp('Ada Lind'), { serviceWorkers: 'allow' });
  await sendBySmtp(world, { from: 'cy@sender.example', to, subject: 'Hello', text: 'From a stranger' });
  await tab(phone, 'Mail').click();
  await phone.button('Categories').click();
  await phone.field('Category name').fill('Receipts');
  await phone.button('Create category').click();
  await phone.field('Address or domain').fill('the shop');
  await phone.button('Add rule').click();
  await expect(phone.text(/^Write an address like shop@/)).toBeVisible();
  await phone.field('Address or domain').fill('Till@Shop.example');
  await phone.button('Add rule').click();
  await expect(phone.text('till@shop.example').last()).toBeVisible();
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.button('Back').click();
  await expect(phone.button('Create category')).toBeVisible();
  await phone.button('Back').click();

  await tab(phone, 'Receipts').click();
  await sendBySmtp(world, { from: 'The Shop <till@shop.example>', to, subject: 'Your order', text: 'Two coffees' });
  await expect(row(phone, 'Your order')).toHaveAccessibleName(/^The Shop, Your order, Unread, Two coffees/);
  expect(await phone.accessibilityFaults()).toEqual([]);
  // By the keyboard, since a toast lies over the tabs for five seconds.
  await tab(phone, 'Other').press('Enter');
  await expect(row(phone, 'Hello')).toBeVisible();
  await expect(row(phone, 'Your order')).toHaveCount(0);

  await row(phone, 'Hello').click();
  await phone.button('Delete').click();
  await phone.text('Undo').click();
  await expect(row(phone, 'Hello')).not.toHaveAccessibleName(/Unread/);
  await row(phone, 'Hello').click();
  await phone.button('Move').click();
  await phone.confirm('Receipts');
  await expect(phone.text('No mail here')).toBeVisible();

  await phone.page.evaluate('navigator.serviceWorker.ready');
  await phone.page.context().setOffline(true);
  await phone.page.reload();
  await tab(phone, 'Mail').click();
  await tab(phone, 'Receipts').click();
  await row(phone, 'Your order').click();
  await expect(phone.page.getByRole('article')).toHaveText('Two coffees');
  await expect(phone.text('Offline').last()).toBeVisible();
});

test('an attached picture shows, nothing remote loads until it is asked for, and a file saves under its name', async ({
  world,
  openPhone,
}) => {
  const requests: string[] = [];
  const pictures = createServer((request, response) => {
    requests.push(request.url);
    response.setHeader('content-type', 'image/png').end(DOT);
  }).listen(0, '127.0.0.1');
  await once(pictures, 'listening');
  const remote = `http://127.0.0.1:${(pictures.address() as AddressInfo).port}`;
  const filename = `${'Årsmøte på Vågsøy, '.repeat(5)}résumé.pdf`;
  const phone = await openPhone(await world.signUp('Ada Lind'));
  await sendBySmtp(world, {
    from: 'bo@eme.test',
    to,
    subject: 'News',
    html: `<link rel="stylesheet" href="${remote}/link"><style>td { background: url(${remote}/css) }</style>
      <table background="${remote}/attribute"><tr><td style="background: url(${remote}/inline)">
      <img src="cid:logo@x" alt="Logo" width="40"><img src="${remote}/photo.svg" alt="Photo" width="40" onerror="alert(1)">
      <p>**Plain** <b>bold</b> <a href="javascript:alert(1)">unsafe</a> <a href="${remote}/page">safe</a></p></td></tr></table>`,
    attachments: [
      { filename: false, cid: 'logo@x', contentType: 'image/png', content: DOT },
      { filename, content: 'minutes' },
    ],
  });
  await tab(phone, 'Mail').click();
  await tab(phone, 'Other').click();
  await row(phone, 'News').click();
  const body = phone.page.getByRole('article');
  await expect(body.getByRole('img', { name: 'Logo' })).toBeVisible();
  await expect(body).toHaveText('Photo**Plain** bold unsafe safe');
  await expect(body.getByRole('link')).toHaveText(['safe']);
  await expect(phone.text(/^We could not confirm/)).toBeVisible();
  await expect(phone.text('Mail is not end-to-end encrypted.')).toBeVisible();
  expect(await phone.accessibilityFaults()).toEqual([]);

  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.row(filename).click()]);
  expect([download.suggestedFilename(), await readFile(await download.path(), 'utf8')]).toEqual([filename, 'minutes']);
  expect(requests).toEqual([]);
  await phone.row('Show images').click();
  await expect(body.getByRole('img', { name: 'Photo' })).toBeVisible();
  expect([...new Set(requests)]).toEqual(['/photo.svg']);
  pictures.close();
});

test('a move to a category that has just been deleted is said to have failed', async ({ world, openPhone }) => {
  const ada = await world.signUp('Ada Lind');
  await ada.session.mail.categories.create('Trips');
  await sendBySmtp(world, { from: 'cy@one.example', to: 'ada@eme.test', subject: 'Tickets', text: 'Hi' });
  const phone = await openPhone(ada);
  await tab(phone, 'Mail').click();
  await row(phone, 'Tickets').click();
  await phone.button('Move').click();
  await phone.page.route('**/mail/*', async (route) => {
    if (route.request().postData()?.includes('categoryId')) await world.db.deleteFrom('mailCategories').execute();
    await route.continue();
  });
  await phone.confirm('Trips');
  await expect(phone.text('Not moved. The category or the mail has been deleted.')).toBeVisible();
  await expect(row(phone, 'Tickets')).toBeVisible();
  await expect(phone.page.getByText('Moved to')).toHaveCount(0);
});
