import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  workers: '100%',
  // The limits only end tests that have failed; timings belong in the benchmarks.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    // The worker copies the whole app into each new profile. Tests of being offline and of notifications allow it.
    serviceWorkers: 'block',
  },
});
