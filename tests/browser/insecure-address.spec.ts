import { chromiumOptions } from '../../scripts/chromium';
import { expect, test } from './fixtures';

// A name for our own server that the browser does not treat as localhost.
const { args, ...options } = chromiumOptions();
test.use({
  launchOptions: { ...options, args: [...args, '--host-resolver-rules=MAP plain.test 127.0.0.1', '--no-proxy-server'] },
});

test('over plain HTTP the app says that it needs HTTPS, and asks for no password', async ({ world, page }) => {
  await page.goto(world.url.replace('127.0.0.1', 'plain.test'));
  await expect(page.getByText('This address is not secure')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});
