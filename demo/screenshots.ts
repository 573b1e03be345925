// Makes the README's pictures by using the demo as a newcomer would.
import { startServer } from '@eme/server/server';
import { chromium, expect } from '@playwright/test';
import { chromiumOptions, ensureChromium } from '../scripts/chromium';
import { buildWebIfStale, WEB_ROOT } from '../scripts/web-build';
import { CAST } from './cast';
import { addDemoFriends, throwawayDirectory } from './demo';
import { drawSunset } from './photo';

const SETTLE_MS = 700;

ensureChromium();
buildWebIfStale();
const server = await startServer({
  environment: { PORT: '0', SMTP_PORT: '0', DATA_DIR: throwawayDirectory() },
  webRoot: WEB_ROOT,
});
const stopFriends = await addDemoFriends(server);
const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 1.5,
  locale: 'en-GB',
  permissions: ['notifications'],
});

const press = (name: string | RegExp) => page.getByRole('button', { name }).first().click();
const type = (name: string, text: string) => page.getByRole('textbox', { name, exact: true }).fill(text);
async function shoot(name: string) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `docs/pictures/${name}.png`, scale: name === 'laptop' ? 'css' : 'device' });
}

// As in an installed app, which Chromium promises lasting storage.
await page.addInitScript('StorageManager.prototype.persist = async () => true');
await page.goto(server.url);
await press('Create account');
const fields = { 'Display name': 'Wren', Handle: 'wren', Email: 'wren@example.org', Password: 'only for the pictures' };
for (const [name, text] of Object.entries(fields)) await type(name, text);
await press('Create account');
await press(`See ${CAST.length} requests`);
for (let waiting = CAST.length; waiting > 0; waiting--) {
  await expect(page.getByRole('button', { name: 'Accept' })).toHaveCount(waiting);
  await page.waitForTimeout(SETTLE_MS);
  await press('Accept');
}
await page.getByRole('log').waitFor();
await press('Back');

await press(/^Your blurb/);
await type('Blurb text', 'Climbing after work? 🧗');
await page.getByRole('checkbox', { name: 'Who’s in?' }).click();
for (let places = 0; places < 4; places++) await press('More places');
await press(/^When/);
await page.getByRole('radio', { name: 'Tomorrow' }).click();
await press('Done');
await page.getByRole('radio', { name: 'Rose' }).click();
await shoot('writing');
await press('Share blurb');
await page.getByRole('button', { name: /3 in, 3 answers$/ }).waitFor();
await page.getByRole('alert').waitFor({ state: 'hidden' });
await shoot('chats');

await page.emulateMedia({ colorScheme: 'dark' });
await press(/^Otter \(demo\)’s blurb/);
await page.getByRole('checkbox', { name: 'I’m in' }).click();
await page.getByText('You’re in.').waitFor();
await shoot('reading');
await type('Reply to Otter', 'See you at the jetty');
await press('Send reply');
await press('Close');
await press(/^Otter \(demo\),/);
await page.getByRole('log').getByText('Bring a towel').waitFor();
await shoot('conversation');

await page.emulateMedia({ colorScheme: 'light' });
await page.setViewportSize({ width: 1440, height: 900 });
await type('Message', 'Will do. How do I react to a message?');
await press('Send');
await page.getByRole('log').getByText('Hold a message').click({ button: 'right' });
await page.getByRole('dialog').getByText('👍').click();
await press('Attach');
const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(/^Photo/)]);
await chooser.setFiles({ name: 'sunset.jpg', mimeType: 'image/jpeg', buffer: await drawSunset() });
await type('Message', 'The view from last time. Can anyone else see this?');
await press('Send');
await page.getByRole('log').getByText('All of this is').waitFor();
await shoot('laptop');

await browser.close();
await stopFriends();
await server.stop();
