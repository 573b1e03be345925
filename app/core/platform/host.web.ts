import { scriptKem } from '@eme/client/core/keys/kems';
import { MINUTE } from '@eme/protocol/core/time';
import { proveEd25519 } from '@eme/protocol/core/web-crypto';
import { proveX25519 } from '@eme/protocol/core/x25519';
import Bowser from 'bowser';
import { storageErased } from './database.web';
import { forgetErasure, wasStorageErased } from './erasure.web';
import type { Host } from './host-types';
import { afterLateScripts, onScriptGone } from './late-scripts.web';
import { claimStore } from './tab-lock.web';

const { browser, os } = Bowser.parse(navigator.userAgent);

/** If a reload has brought no newer app, as behind a stale cache, the page waits this long before it tries again. */
const UPDATE_INTERVAL_MS = 5 * MINUTE;
const UPDATED_AT = 'updated-at';

export const host: Host = {
  deviceName: [browser.name || 'Browser', os.name].filter(Boolean).join(', '),
  subtle: crypto.subtle,
  kem: scriptKem,
  // `npm run dev` serves the page from one port and the API from another.
  fixedServerUrl: (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || location.origin,
  async findObstacle() {
    if (!isSecureContext) return 'insecure';
    try {
      await Promise.all([proveEd25519(crypto.subtle), proveX25519(crypto.subtle), navigator.locks.query()]);
      return (await wasStorageErased()) ? 'erased' : null;
    } catch {
      return 'unsupported';
    }
  },
  claimStore,
  keepStorage: async () => (await navigator.storage?.persist?.().catch(() => false)) === true,
  onStorageErased: (listener) => void storageErased.listen(listener),
  forgetErasure,
  async update(prepare) {
    if (Date.now() - Number(sessionStorage.getItem(UPDATED_AT)) < UPDATE_INTERVAL_MS) return;
    sessionStorage.setItem(UPDATED_AT, `${Date.now()}`);
    await prepare();
    location.reload();
  },
  finishLaunch() {
    document.getElementById('frame')?.remove();
    // The worker fetches every file of the app, which would slow the scripts that someone is waiting for.
    if (isSecureContext && !__DEV__)
      void afterLateScripts().then(() => navigator.serviceWorker?.register('/service-worker.js'));
  },
  onScriptGone,
  setLanguage: (language) => (document.documentElement.lang = language),
};
