/// <reference lib="webworker" />
import { cacheNames, clientsClaim, setCacheNameDetails } from 'workbox-core';
import {
  addPlugins,
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;
// scripts/service-worker.ts fills these in. Each file comes with its hash, which the browser checks.
declare const BUILD_ID: string;
declare const BUILD_FILES: PrecacheEntry[];

// A new build takes over as soon as it is stored whole, but reloads nothing: the next start gets it.
// Each build has a cache of its own, so a page that is still running keeps the files it came with.
setCacheNameDetails({ prefix: 'rummy-ledger', precache: BUILD_ID });
void self.skipWaiting();
clientsClaim();

async function dropOlderBuilds(openingPage: string): Promise<void> {
  const others = (await caches.keys()).filter(
    (name) =>
      name.startsWith(cacheNames.prefix) &&
      name.endsWith(cacheNames.suffix) &&
      name !== cacheNames.precache,
  );
  const pages = await self.clients.matchAll({ includeUncontrolled: true });
  const { installing, waiting } = self.registration;
  if (installing || waiting || pages.some(({ id }) => id !== openingPage)) return;
  await Promise.all(others.map((name) => caches.delete(name)));
}

// A page that starts alone is on this build, so nothing can need the others any more.
// This comes before the routes, because a route that answers stops the listeners after it.
self.addEventListener('fetch', (event) => {
  if (event.request.mode === 'navigate') event.waitUntil(dropOlderBuilds(event.resultingClientId));
});

/** The HTTP cache may keep for good what a host sent in a file's place, or half of the file. */
async function pastWrongCopy({ request }: { request: Request }): Promise<Request> {
  if (!request.integrity || request.cache !== 'default') return request;
  const isRight = await fetch(request, { cache: 'only-if-cached', mode: 'same-origin' }).then(
    ({ ok }) => ok,
    () => false,
  );
  return isRight ? request : new Request(request, { cache: 'reload' });
}

addPlugins([{ requestWillFetch: pastWrongCopy }]);
precacheAndRoute(BUILD_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));

// The lazily loaded parts of an older page. Their names hold a hash, so any stored copy is right.
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && /\/(_expo|assets)\//.test(url.pathname),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);
