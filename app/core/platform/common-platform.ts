import type { Platform } from '@eme/client/core/platform';
import { openKeyValueStore } from './key-value-store';
import { random } from './random';
import { secrets } from './secrets';
import { socketPlatform } from './socket-platform';

/** The part that needs no screen, which the service worker shares. */
export const commonPlatform: Omit<Platform, 'deviceName' | 'subtle' | 'kem' | 'openFiles' | 'watchNetwork'> = {
  openStore: openKeyValueStore,
  secrets,
  random,
  now: () => Date.now(),
  elapsed: () => performance.now(),
  fetch: (url, init) => fetch(url, init),
  ...socketPlatform,
};
