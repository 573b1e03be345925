// Lets the web app open offline, and answers notifications. It keeps the app's own files and never anything from the API.
import type { CardData } from '@/features/notifications/system-types';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const BUILD: { id: string; files: string[] };

const CACHE = `app-${BUILD.id}`;
/** On a bad connection the stored page is better than a long wait for a newer one. */
const PAGE_WAIT_MS = 3000;

async function stored(path: string) {
  return (await caches.match(path, { cacheName: CACHE })) ?? fetch(path);
}

async function newestPage() {
  const response = await fetch('/', { signal: AbortSignal.timeout(PAGE_WAIT_MS) }).catch(() => undefined);
  return response?.ok ? response : stored('/');
}

/** A tab that was open through an upgrade still asks for the scripts of its own build, which the server no longer has. */
async function olderScript(path: string) {
  return (await caches.match(path)) ?? fetch(path);
}

/** The build before this one stays, for such a tab. Caches are listed oldest first. */
async function dropOlderBuilds() {
  const older = (await caches.keys()).filter((name) => name !== CACHE);
  await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
}

self.addEventListener('install', (event) => {
  event.waitUntil(caches.open(CACHE).then((cache) => cache.addAll(['/', ...BUILD.files])));
  void self.skipWaiting();
});

self.addEventListener('activate', (event) => event.waitUntil(dropOlderBuilds().then(() => self.clients.claim())));

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin || event.request.method !== 'GET') return;
  if (pathname === '/') event.respondWith(newestPage());
  else if (BUILD.files.includes(pathname)) event.respondWith(stored(pathname));
  else if (pathname.startsWith('/_expo/')) event.respondWith(olderScript(pathname));
});

self.addEventListener('notificationclick', (event) => {
  const { notification, action, reply } = event as NotificationEvent & { reply?: string | null };
  const chosen = action === 'reply' || action === 'read' ? action : 'open';
  notification.close();
  const response = { action: chosen, text: reply ?? undefined, data: notification.data as CardData } as const;
  // The client is in this file, but it runs only now, so that a page load does not wait for it to start.
  event.waitUntil(import('./answer-notice').then(({ respondToNotice }) => respondToNotice(response)));
});
