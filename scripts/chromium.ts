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

/** This list replaces Playwright's own, so it repeats those of its features that reach the network or disturb a test. */
const DISABLED_FEATURES = [
  ...['AimEnabled', 'AvoidCorsURLLoaderRestartOnRedirect', 'AvoidUnnecessaryBeforeUnloadCheckSync'],
  ...['DestroyProfileOnBrowserClose', 'HttpsFirstBalancedModeAutoEnable', 'HttpsUpgrades', 'LensOverlay'],
  ...['MediaRouter', 'NetworkTimeServiceQuerying', 'OptimizationHints', 'PaintHolding', 'PreconnectToSearch'],
  'SuppressFullscreenFromUnfocusedView',
  // Each new profile would load two pages for an address bar that nobody sees, at almost a second of CPU.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'],
];

export const chromiumOptions = () => ({
  executablePath: findChromium(),
  args: [
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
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
