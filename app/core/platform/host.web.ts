import Bowser from 'bowser';
import type { Host } from './host-types';
import { claimStore } from './tab-lock.web';

const { browser, os } = Bowser.parse(navigator.userAgent);

if (isSecureContext && !__DEV__) void navigator.serviceWorker?.register('/service-worker.js');

export const host: Host = {
  deviceName: [browser.name || 'Browser', os.name].filter(Boolean).join(', '),
  subtle: crypto.subtle,
  isSecure: isSecureContext,
  // `npm run dev` serves the page from one port and the API from another.
  fixedServerUrl: (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || location.origin,
  claimStore,
  // History lives only here, so ask the browser not to evict it.
  onSignedIn: () => void navigator.storage.persist(),
  setLanguage: (language) => (document.documentElement.lang = language),
};
