// Lets the web app open offline. It keeps the app's own files and never anything from the API.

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

export {};
