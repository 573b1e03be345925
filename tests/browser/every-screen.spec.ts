import { DAY } from '@eme/protocol/core/time';
import { unwrap } from '../support/device';
import { sendBySmtp } from '../support/mail';
import { norwegianPatterns } from '../support/norwegian';
import type { Phone } from '../support/phone';
import { expect, friends, test } from './fixtures';

/** Each step presses what has that name, and each screen that it reaches is checked. A dot goes back, and a comma closes. */
const TOURS = {
  visitor: ['Sign in', 'Forgot password?', '.', 'Create account'],
  chats: [
    ...['Your blurb', ',', 'Requests', '.', 'New chat', '.', 'Search', '.'],
    ...['Bo Berg', 'Attach', 'GIF', 'Chat settings', 'Safety number', '.', 'View profile', '.', '.', '.'],
    ...['Cabin', 'Chat settings', 'Add members'],
  ],
  menu: [
    ...[
      'Menu',
      'Ada Lind',
      '.',
      'Menu',
      'Friends',
      'Share my profile link',
      'Invite friends',
      '.',
      '.',
      '.',
      'Menu',
      'Settings',
      'Devices',
      '.',
      'Blocked people',
      '.',
    ],
    ...['Account', 'Change email', '.', 'Change password', '.', 'Delete account', '.', '.', '.', 'Menu', 'Sign out'],
  ],
  tabs: [
    ...['Mail', 'Compose', '.', 'Categories', 'Receipts', '.', '.', 'Corner Shop', 'Move', ',', '.'],
    ...['Meetings', 'Edit availability', 'Time zone'],
  ],
};

const LOOKS = process.env.SCREENSHOTS
  ? ['light', 'dark'].flatMap((colorScheme) => ['en-GB', 'nb-NO'].map((locale) => ({ colorScheme, locale })))
  : [
      { colorScheme: 'light', locale: 'en-GB' },
      { colorScheme: 'dark', locale: 'nb-NO' },
    ];

async function adaWithEverything(world) {
  const { ada, bo, others, chatId } = await friends(world, 'Cy Dahl', 'Di Ek');
  await bo.say(chatId, 'Are you coming tonight?');
  await ada.say(chatId, 'Yes');
  await ada.say(await ada.startChat([bo, others[0]], 'Cabin'), 'Who has the key?');
  await others[1].post('Out walking');
  const eve = await world.signUp('Eve Falk');
  await eve.say(await eve.startChat([ada]), 'Hello');
  const html = '<h2>Thank you</h2><p>You paid <b>120 kr</b>. <a href="https://shop.example">See the order</a>.</p>';
  await sendBySmtp(world, { from: 'Corner Shop <shop@sender.example>', to: 'ada@eme.test', subject: 'Receipt', html });
  unwrap(await ada.session.mail.categories.create('Receipts'));
  const windows = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '09:00', end: '12:00' }));
  unwrap(await ada.session.meetings.savePage({ slug: 'ada', durationMin: 30, timezone: 'UTC', windows }));
  const start = `${new Date(world.now() + 3 * DAY).toISOString().slice(0, 10)}T10:00:00Z`;
  await world.request('POST', '/book/ada', { body: { start, guestName: 'Gus Holm', guestEmail: 'gus@example.org' } });
  await ada.reconnect();
  return ada;
}

async function press({ page, dialog }: Phone, pattern: string) {
  const within = (await dialog.count()) > 0 ? dialog : page;
  const name = new RegExp(`^(\\S{1,2} )?(${pattern.replaceAll('?', '\\?')})($|[, ])`);
  await within.getByRole('button', { name }).or(within.getByRole('tab', { name })).first().click();
}

/** Tells one screen or sheet from another, by the parts that name it. */
async function placeOf({ page }: Phone) {
  const lines = (await page.locator('body').ariaSnapshot()).split('\n');
  return lines.filter((line) => /- (heading|dialog|textbox|alert)|\[selected\]/.test(line)).join('\n');
}

for (const look of LOOKS) {
  test(`every screen passes axe in ${look.colorScheme} and ${look.locale}`, async ({ world, openPhone }) => {
    const patternOf = look.locale === 'nb-NO' ? norwegianPatterns() : (english: string) => english;
    const options = { ...look, reducedMotion: 'reduce' } as never;
    const [visitor, ada] = [
      await openPhone(undefined, options),
      await openPhone(await adaWithEverything(world), options),
    ];
    for (const [tour, steps] of Object.entries(TOURS)) {
      const phone = tour === 'visitor' ? visitor : ada;
      await phone.page.goto(world.url);
      await phone.page.getByRole('main').waitFor();
      let lastScreen = '';
      for (const [index, step] of steps.entries()) {
        const leaving = { '.': 'Back', ',': 'Close' }[step];
        const from = await placeOf(phone);
        if (!from.includes('- dialog')) lastScreen = from;
        await press(phone, patternOf(leaving ?? step));
        // A menu closes before its destination opens, so the screen under it does not count as arriving.
        const left = leaving ? [from] : [from, lastScreen];
        await expect.poll(async () => left.includes(await placeOf(phone)), `${tour}: ${step} leads on`).toBe(false);
        await expect(phone.page.getByRole('progressbar')).toHaveCount(0);
        if (leaving || (step === 'Menu' && index > 0)) continue;
        // Until whatever fades in has done so.
        await expect.poll(() => phone.accessibilityFaults(), `${tour}: ${step}`).toEqual([]);
        const path = `${process.env.SCREENSHOTS}/${look.colorScheme}-${look.locale}/${tour}-${10 + index}.png`;
        if (process.env.SCREENSHOTS) await phone.page.screenshot({ path });
      }
    }
  });
}

test('a chat list that was emptied behind another screen fills again', async ({ world, openPhone }) => {
  const { ada, bo, chatId } = await friends(world);
  await bo.say(chatId, 'first');
  const phone = await openPhone(ada);
  await phone.button('Bo Berg').click();
  await phone.button('Chat settings').click();
  await phone.row('Delete chat').click();
  await phone.dialog.getByRole('button').last().click();
  await expect(phone.text('No chats yet')).toBeVisible();
  await bo.say(chatId, 'second');
  await expect(phone.button('Bo Berg, 1 unread')).toBeVisible();
});
