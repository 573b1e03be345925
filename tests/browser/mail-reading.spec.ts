import { until } from '../support/until';
import type { Device } from '../support/device';
import { sendBySmtp } from '../support/mail';
import type { Phone } from '../support/phone';
import { expect, test } from './fixtures';

const [from, to] = ['Cy Dahl <cy@sender.example>', 'ada@eme.test'];

const arrival = ({ session }: Device, subject: string) =>
  until(() => session.mail.mailbox.mails.all().some((mail) => mail.subject === subject));
const tab = (phone: Phone, name: string) => phone.page.getByRole('tab', { name: new RegExp(`^${name}`) });
const row = (phone: Phone, subject: string, role: 'button' | 'checkbox' = 'button') =>
  phone.page.getByRole(role, { name: `, ${subject},` });

test('an invitation, a table and a long mail read as they were meant', async ({ world, openPhone }) => {
  const ada = await world.signUp('Ada Lind');
  const event =
    'SUMMARY:Board meeting\nDTSTART:20270512T080000Z\nDTEND:20270512T093000Z\nLOCATION:Room 2\nORGANIZER;CN=Cy:mailto:cy@sender.example';
  const content = `BEGIN:VCALENDAR\nMETHOD:CANCEL\nBEGIN:VEVENT\n${event}\nEND:VEVENT\nEND:VCALENDAR`;
  await sendBySmtp(world, { from, to, subject: 'Meeting', date: '2020-05-01T12:00Z', icalEvent: { content } });
  const html = `<table><tr><th>Item<th>Count<th>Price<tr><td><p>Dark roast coffee, whole beans</p><td>2<td><span style="text-decoration:line-through">$25</span> $19<sup>99</sup>
    <tr><td>Shipping<td><td>$5<tr><td colspan=2><b>Total</b><td>$44<sup>98</sup></table>`;
  await sendBySmtp(world, { from, to, subject: 'Receipt', html });
  await sendBySmtp(world, { from, to, subject: 'Long', html: '<p>A <b>line</b></p>'.repeat(4000) });
  await arrival(ada, 'Long');

  const phone = await openPhone(ada, { timezoneId: 'Europe/Oslo' });
  await tab(phone, 'Mail').click();
  await expect(tab(phone, 'Other')).toHaveAttribute('aria-selected', 'true');
  await expect(phone.page.getByTestId('more-tabs-right')).toBeVisible();
  await row(phone, 'Meeting').click();
  for (const text of [
    'This event is cancelled',
    'Room 2',
    'Cy <cy@sender.example>',
    /^Wednesday,? 12 May 2027, 10:00( AM)?–11:30/,
    /^1 May 2020, (14|2):00/,
  ])
    await expect(phone.text(text)).toBeVisible();
  await phone.button('Back').click();

  await row(phone, 'Receipt').click();
  const cells = phone.page.getByRole('cell');
  await expect(cells).toHaveText([
    'Item',
    'Count',
    'Price',
    /^Dark/,
    '2',
    '$25 $19⁹⁹',
    'Shipping',
    '',
    '$5',
    'Total',
    '$44⁹⁸',
  ]);
  const leftOf = async (index: number) => Math.round((await cells.nth(index).boundingBox()).x);
  await expect.poll(async () => new Set(await Promise.all([2, 5, 8, 10].map(leftOf))).size).toBe(1);
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.button('Back').click();

  await row(phone, 'Long').click();
  const nodes = phone.page.getByRole('article').locator('*');
  await expect(phone.button('Show more')).toBeAttached();
  const atFirst = await nodes.count();
  expect(atFirst).toBeLessThan(1000);
  await phone.button('Show more').click();
  await expect.poll(() => nodes.count()).toBeGreaterThan(atFirst);
});

test('mail is searched, followed through its thread, marked, deleted together and blocked', async ({
  world,
  openPhone,
}) => {
  const ada = await world.signUp('Ada Lind');
  await sendBySmtp(world, { from, to, subject: 'Lunch', text: 'At noon?', messageId: '<1@sender.example>' });
  await sendBySmtp(world, {
    from,
    to,
    subject: 'Later',
    text: 'Or at one\n> At noon?',
    inReplyTo: '<1@sender.example>',
  });
  await sendBySmtp(world, { from: 'shop@shop.example', to, subject: 'Offer', text: 'Buy' });
  await arrival(ada, 'Offer');
  const phone = await openPhone(ada);
  await tab(phone, 'Mail').click();

  await phone.button('Search mail').click();
  await phone.field('Sender or subject').fill('dahl LAT');
  await expect(row(phone, 'Lunch')).toHaveCount(0);
  await row(phone, 'Later').click();
  await row(phone, 'Lunch').click();
  await expect(phone.page.getByRole('article').last()).toHaveText('At noon?');
  await phone.button('More').click();
  await phone.row('Mark as unread').click();
  await expect(row(phone, 'Lunch')).toHaveAccessibleName(/Unread/);
  await phone.button('Back').click();
  await expect(phone.field('Sender or subject')).toHaveValue('dahl LAT');
  await phone.button('Back').click();

  await row(phone, 'Offer').click();
  await phone.button('More').click();
  await phone.row('Block sender').click();
  await phone.confirm('Block');
  await expect(phone.text('shop@shop.example is blocked')).toBeVisible();
  await phone.button('Back').click();

  await phone.button('Select').click();
  for (const subject of ['Lunch', 'Offer']) await row(phone, subject, 'checkbox').click();
  await expect(phone.text('2 selected')).toBeVisible();
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.button('Delete').click();
  // By the keyboard, since a toast lies over the tabs for five seconds.
  await tab(phone, 'Trash').press('Enter');
  await expect(row(phone, 'Offer')).toBeVisible();
  await phone.button('Empty trash').click();
  await phone.confirm('Empty trash');
  await expect(phone.text('No mail here')).toBeVisible();
  expect(await world.db.selectFrom('mails').select('folder').execute()).toEqual([{ folder: 'other' }]);

  await phone.button('Categories').click();
  await expect(phone.button('Unblock shop@shop.example')).toBeVisible();
  await phone.button('Unblock shop@shop.example').click();
  await expect(phone.text('shop@shop.example')).toHaveCount(0);
  await phone.field('Category name').fill('Trash');
  await phone.button('Create category').click();
  await expect(phone.text('A folder has that name.')).toBeVisible();
  await phone.field('Category name').fill('Friends');
  await phone.button('Create category').click();
  await phone.field('Address or domain').fill('sender.example');
  await phone.button('Add rule').click();
  const boxes = () => world.db.selectFrom('mails').select('box').execute();
  await expect.poll(boxes).not.toEqual([{ box: 'other' }]);
  await phone.button('Remove sender.example').click();
  await phone.confirm('Sort again');
  await expect.poll(boxes).toEqual([{ box: 'other' }]);
});
