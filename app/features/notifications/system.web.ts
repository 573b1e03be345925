import { browserList, OPENING_PREFIX } from './browser-list.web';
import type { CardData, NoticeResponse, Permission, SystemNotifications } from './system-types';

function permission(): Permission {
  if (!('Notification' in globalThis && 'serviceWorker' in navigator)) return 'unavailable';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

/** Anyone can make such a link, so it can only open a screen. */
function takeOpeningFromAddress(): NoticeResponse | undefined {
  const { hash, pathname } = location;
  if (!hash.startsWith(OPENING_PREFIX)) return undefined;
  history.replaceState(null, '', pathname);
  try {
    return { action: 'open', data: JSON.parse(decodeURIComponent(hash.slice(OPENING_PREFIX.length))) as CardData };
  } catch {
    return undefined;
  }
}

export const system: SystemNotifications = {
  ...browserList(async () => (permission() === 'granted' && !__DEV__ ? navigator.serviceWorker.ready : undefined)),
  permission: () => Promise.resolve(permission()),
  ask: async () => void (await Notification.requestPermission()),
  onResponse(handle) {
    navigator.serviceWorker?.addEventListener('message', ({ data, ports }: MessageEvent<NoticeResponse>) => {
      void handle(data).then((isHandled) => ports[0]?.postMessage(isHandled));
    });
    const opening = takeOpeningFromAddress();
    if (opening) void handle(opening);
  },
};
