import { PHONE_APP_URL, readLink } from '@eme/protocol/features/account/links';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import type { Browser } from './browser-types';

let isTaken = false;

export const browser: Browser = {
  app: 'phone',
  async takeOpeningUrl() {
    if (isTaken) return null;
    isTaken = true;
    // Android may end the app while the provider's page is in front. Any other link names no server to use it with.
    const url = await Linking.getInitialURL();
    return readLink(url)?.kind.startsWith('social') ? url : null;
  },
  async visit(url) {
    const outcome = await openAuthSessionAsync(url, PHONE_APP_URL);
    return outcome.type === 'success' ? outcome.url : null;
  },
};
