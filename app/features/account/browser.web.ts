import { readLink } from '@eme/protocol/features/account/links';
import type { Browser } from './browser-types';

let openingUrl = readLink(location.href) ? location.href : null;
// A code must not stay in the address bar or the history.
if (openingUrl) history.replaceState(null, '', '/');

export const browser: Browser = {
  app: 'web',
  takeOpeningUrl() {
    const url = openingUrl;
    openingUrl = null;
    return Promise.resolve(url);
  },
  visit(url) {
    location.assign(url);
    return Promise.resolve(null);
  },
};
