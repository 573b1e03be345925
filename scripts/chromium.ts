import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import which from 'which';
import { aptInstall, canUseApt } from './programs';
import { run } from './run';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** `CHROMIUM`, one on the PATH, or Playwright's own. */
export function findChromium(): string | undefined {
  const candidates = [
    process.env.CHROMIUM,
    ...NAMES.map((name) => which.sync(name, { nothrow: true })),
    chromium.executablePath(),
  ];
  return candidates.find((path) => path && existsSync(path)) ?? undefined;
}

export function ensureChromium() {
  if (findChromium()) return;
  console.log('Installing Chromium for the browser tests.');
  if (canUseApt()) aptInstall('chromium fonts-noto-color-emoji');
  else run('npx playwright install chromium');
}

export const chromiumOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    '--allow-loopback-in-peer-connection',
  ],
});
