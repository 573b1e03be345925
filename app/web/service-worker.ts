// Lets the web app open offline, and answers notifications. It keeps the app's own files and never anything from the API.
import '@/core/configure-zod';
import type { CardData } from '@/features/notifications/system-types';
import { respondToNotice } from './answer-notice';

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

async function dropOlderBuilds() {
  const older = (await caches.keys()).filter((name) => name !== CACHE);
  await Promise.all(older.map((name) => caches.delete(name)));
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
});

self.addEventListener('notificationclick', (event) => {
  const { notification, action, reply } = event as NotificationEvent & { reply?: string | null };
  const chosen = action === 'reply' || action === 'read' ? action : 'open';
  notification.close();
  event.waitUntil(respondToNotice({ action: chosen, text: reply ?? undefined, data: notification.data as CardData }));
});
