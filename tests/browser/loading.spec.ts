import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { WEB_ROOT } from '../../scripts/web-build';
import type { Phone } from '../support/phone';
import { expect, friends, test } from './fixtures';

const SCRIPTS = '_expo/static/js/web';
const UNREACHABLE = 'The server cannot be reached.';

async function compose(phone: Phone) {
  await phone.page.getByRole('tab', { name: /^Mail/ }).click();
  await phone.button('Compose').click();
}

test('the frame needs no script, sign-in needs only the first, and a script that failed is tried again', async ({
  world,
  openPhone,
}) => {
  const phone = await openPhone(undefined, { address: 'about:blank' });
  const { page } = phone;
  await page.route('**/*.js', (route) => route.abort());
  await page.goto(world.url);
  await expect(page.getByRole('heading', { name: 'Encrypted Messaging Email' })).toBeVisible();
  await page.unroute('**/*.js');

  await page.route('**/signed-in-*.js', (route) => route.abort());
  await page.reload();
  await phone.fillSignUp('Ada Lind');
  await expect(phone.text(UNREACHABLE)).toBeVisible();
  expect(await world.db.selectFrom('users').selectAll().execute()).toEqual([]);
  await page.unroute('**/signed-in-*.js');
  await phone.button('Create account').click();
  await expect(phone.text('No chats yet')).toBeVisible();

  await page.route('**/{signed-in,RichText}-*.js', (route) => route.abort());
  await page.reload();
  await expect(phone.text('The app could not start')).toBeVisible();
  await page.unroute('**/{signed-in,RichText}-*.js');
  await page.route('**/RichText-*.js', (route) => route.abort());
  await phone.button('Retry').click();
  await compose(phone);
  await phone.field('Subject').fill('Trip');
  await expect(phone.text(UNREACHABLE)).toBeVisible();
  await page.unroute('**/RichText-*.js');
  await phone.button('Retry').click();
  await phone.field('Message').fill('Boots');
  await expect(phone.field('Subject')).toHaveValue('Trip');
});

/** Makes the build another one, in which every script has a new name. */
function upgrade(webRoot: string) {
  const names = readdirSync(join(webRoot, SCRIPTS));
  const hashes = [readFileSync(join(webRoot, '.built-from'), 'utf8'), ...names.map((name) => /\w{32}/.exec(name)[0])];
  const renamed = (text: string) =>
    text.replace(new RegExp(hashes.join('|'), 'g'), (hash) => [...hash].reverse().join(''));
  for (const file of ['index.html', 'service-worker.js', ...names.map((name) => join(SCRIPTS, name))]) {
    const text = readFileSync(join(webRoot, file), 'utf8');
    rmSync(join(webRoot, file));
    writeFileSync(join(webRoot, renamed(file)), renamed(text));
  }
}

test.describe('when the server is upgraded under an open tab', () => {
  test.use({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    webRoot: async ({}, provide) => {
      const copy = mkdtempSync(join(tmpdir(), 'eme-web-'));
      cpSync(WEB_ROOT, copy, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
      await provide(copy);
      rmSync(copy, { recursive: true });
    },
  });

  test('it goes on with its own build, or reloads with its draft if the browser has kept none', async ({
    world,
    webRoot,
    openPhone,
  }) => {
    const { ada, bo } = await friends(world);
    const [kept, bare] = await Promise.all([openPhone(ada, { serviceWorkers: 'allow' }), openPhone(bo)]);
    await kept.page.waitForFunction(() => navigator.serviceWorker.controller);
    await bare.button('Ada Lind').click();
    await bare.field('Message').fill('half a thought');
    await bare.button('Back').click();
    upgrade(webRoot);

    await kept.page.evaluate(`new Promise(async (resolve) => {
      navigator.serviceWorker.oncontrollerchange = () => resolve();
      await (await navigator.serviceWorker.ready).update();
    })`);
    await compose(kept);
    await kept.field('Message').fill('Boots');

    await Promise.all([bare.page.waitForEvent('load'), compose(bare)]);
    await expect(bare.button('Ada Lind')).toContainText('half a thought');
    expect(bare.errors.splice(0)).toEqual([expect.stringContaining('RichText')]);
    await compose(bare);
    await bare.field('Message').fill('Boots');
  });
});
