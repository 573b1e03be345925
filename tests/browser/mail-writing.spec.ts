import { writeFileSync } from 'node:fs';
import { MAX_ATTACHMENT_BYTES } from '@eme/protocol/features/mail/model';
import { unwrap } from '../support/device';
import { sendBySmtp } from '../support/mail';
import type { Phone } from '../support/phone';
import { expect, friends, test } from './fixtures';

const tab = (phone: Phone, name: string) => phone.page.getByRole('tab', { name: new RegExp(`^${name}`) });

async function attach(phone: Phone, name: string, buffer: Buffer) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.button('Attach').click()]);
  // From a file, since Playwright takes seconds to hand over a large buffer.
  const path = test.info().outputPath(name);
  writeFileSync(path, buffer);
  await chooser.setFiles(path);
}

test('a mail is formatted only by the bar, survives a refusal and a reload, and is sent from offline', async ({
  world,
  openPhone,
}) => {
  const { ada, bo } = await friends(world);
  const phone = await openPhone(ada, { serviceWorkers: 'allow' });
  const { page } = phone;
  const body = phone.field('Message');
  await tab(phone, 'Mail').click();
  await expect(page.locator('script[src*="RichText"]')).toHaveCount(0);
  await phone.button('Compose').click();
  await phone.button('Send').click();
  await expect(phone.text('Fill this in.')).toBeVisible();
  await phone.field('To').fill('cyd, Bo Berg <bo@eme.test>');
  await phone.field('Subject').fill('Trip');
  await body.pressSequentially('12. mai\n19. mai\n\n- 500 kr  a*b*c **d** ');
  await phone.button('Bold').click();
  await phone.button('Bold').click();
  await page.keyboard.type('and ');
  await phone.button('Bold').click();
  await page.keyboard.type('boots');
  await expect(body.locator('strong')).toHaveText('boots');
  await expect(phone.button('Bold')).toHaveAttribute('aria-pressed', 'true');
  await phone.button('Bold').click();
  await page.keyboard.press('Enter');
  await phone.button('Numbered list').click();
  await phone.button('Link').click();
  await phone.field('Web address').fill('map.example.org');
  await phone.button('Add link').click();
  await expect(body.locator('ol a')).toHaveText('map.example.org');
  await attach(phone, 'list.txt', Buffer.from('boots'));
  await expect(phone.text('list.txt')).toBeVisible();
  await attach(phone, 'film.mp4', Buffer.alloc(MAX_ATTACHMENT_BYTES));
  await expect(phone.text('Attachments can be up to 25 MB in total.')).toBeVisible();
  await phone.button('Send').click();
  await expect(phone.text(/^“.?cyd.?” is not an address/)).toBeVisible();
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.field('To').fill('cy@outside.example');
  await phone.button('Send').click();
  await expect(phone.button('A mail was not sent').first()).toBeVisible();

  await page.evaluate('navigator.serviceWorker.ready');
  await page.context().setOffline(true);
  await page.reload();
  await tab(phone, 'Mail').click();
  await phone.button('Compose').click();
  await expect(phone.field('Subject')).toHaveValue('');
  await phone.button('Back').click();
  await phone.button('A mail was not sent').click();
  await expect(phone.text(/^cy@outside.example: This server is not set up/)).toBeVisible();
  await phone.field('To').fill('bo@eme.test');
  await body.locator('p').first().click();
  await page.keyboard.type('!');
  await phone.button('Send').dblclick();
  // By the keyboard, since a toast lies over the tabs for five seconds.
  await tab(phone, 'Outbox').press('Enter');
  await expect(page.getByRole('main').getByText('It will be sent when you are online')).toHaveCount(1);
  await page.context().setOffline(false);
  await expect(phone.text('Mail sent')).toBeVisible();

  const { mailbox, bodies } = bo.session.mail;
  await expect.poll(() => mailbox.list('focused')).toHaveLength(1);
  const received = unwrap(await bodies.open(mailbox.list('focused')[0].id));
  expect(received.attachments).toMatchObject([{ filename: 'list.txt' }]);
  expect(received.html.trim()).toBe(
    '<div>12. mai!<br>19. mai<br><br>- 500 kr\u00a0 a*b*c **d** and <strong>boots</strong></div>' +
      '<ol><li><a href="https://map.example.org">map.example.org</a></li></ol>',
  );
});

test('an address in a chat and a link in a mail open Compose, and a reply quotes', async ({ world, openPhone }) => {
  const { ada, bo, chatId } = await friends(world);
  await bo.queue(chatId, 'Write to cy@example.org');
  const html = '<a href="mailto:di@two.example?subject=Hi&body=One%0D%0ATwo">Di</a> on Friday?';
  await sendBySmtp(world, { from: 'bo@eme.test', to: 'ada@eme.test', subject: 'When?', html });
  const phone = await openPhone(ada);
  await phone.button('Bo Berg').click();
  await phone.page.getByRole('link', { name: 'cy@example.org' }).click();
  await expect(phone.field('To')).toHaveValue('cy@example.org');
  await phone.button('Back').click();
  await expect(phone.timeline).toBeVisible();
  await phone.page.goto(world.url);

  await tab(phone, 'Mail').click();
  await tab(phone, 'Other').click();
  await phone.page.getByRole('button', { name: ', When?,' }).click();
  await phone.page.getByRole('link', { name: 'Di' }).click();
  await expect(phone.field('Subject')).toHaveValue('Hi');
  await expect(phone.field('Message').locator('p')).toHaveText(['One', 'Two']);
  await phone.button('Back').click();
  await phone.button('Reply').click();
  await expect(phone.field('To')).toHaveValue('bo@eme.test');
  await phone.field('Message').fill('Yes');
  await phone.button('Send').click();
  await expect
    .poll(() => bo.session.mail.mailbox.list('focused')[0])
    .toMatchObject({ subject: 'Re: When?', snippet: expect.stringMatching(/^Yes On .* wrote: Di on Friday\?$/) });
  expect(phone.page.context().pages()).toHaveLength(1);
});

test('offline, mail says what is waiting and can be taken back, and a double tap stays on its own screen', async ({
  world,
  openPhone,
}) => {
  const phone = await openPhone(await world.signUp('Ada Lind'));
  const { page } = phone;
  const row = (subject: string, role: 'button' | 'checkbox' = 'button') =>
    page.getByRole(role, { name: `, ${subject},` });
  const folders = async () =>
    (await world.db.selectFrom('mails').select('folder').execute()).map(({ folder }) => folder);
  await tab(phone, 'Mail').click();
  await tab(phone, 'Other').click();
  for (const subject of ['One', 'Two'])
    await sendBySmtp(world, { from: 'cy@one.example', to: 'ada@eme.test', subject, text: 'Hi' });

  await page.setViewportSize({ width: 1440, height: 900 });
  await row('One').click();
  await expect(page.getByRole('article')).toHaveText('Hi');
  await phone.button('Select').click();
  await row('One', 'checkbox').click();
  await phone.button('Delete').first().click();
  await expect(page.getByRole('article')).toHaveCount(0);
  await expect.poll(folders).toContain('trash');

  await page.setViewportSize({ width: 390, height: 844 });
  await phone.button('Compose').click();
  await phone.field('Message').waitFor();
  await phone.field('To').fill('ada@eme.test');
  await page.context().setOffline(true);
  await expect(phone.text('Offline').last()).toBeVisible();
  await phone.doubleTap('Send');
  await expect(phone.text('Send an empty mail?')).toBeVisible();
  await phone.confirm('Send');
  // By the keyboard, since a toast lies over the tabs for five seconds.
  await tab(phone, 'Outbox').press('Enter');
  await phone.row('(no subject)').press('Enter');
  await phone.confirm('Take back');
  await expect(phone.field('To')).toHaveValue('ada@eme.test');
  await phone.field('Subject').fill('Three');
  await phone.doubleTap('Send');
  await tab(phone, 'Other').press('Enter');
  await expect(phone.dialog).toHaveCount(0);

  await row('Two').press('Enter');
  await phone.doubleTap('Delete');
  await expect(phone.text('It will be moved to Trash when the server is reached')).toBeVisible();
  await expect(phone.field('To')).toHaveCount(0);
  await tab(phone, 'Trash').press('Enter');
  await row('Two').press('Enter');
  await phone.button('Delete').click();
  await phone.confirm('Delete');
  await expect(phone.text('It will be deleted for good when the server is reached')).toBeVisible();
  const strip = phone.text('Mail that you moved or deleted is waiting for the server');
  await expect(strip).toBeVisible();
  expect((await folders()).sort()).toEqual(['other', 'trash']);
  await page.context().setOffline(false);
  await expect(strip).toHaveCount(0);
  await expect.poll(folders).not.toContain('other');
});
