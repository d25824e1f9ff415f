/* global self, caches, RELEASE */
// Lets the web app open without a connection. The server puts `RELEASE` above this text: the
// app's files and a hash of them, so that browsers see a new script with each release.
const PREFIX = "web-app-";
const CACHE = PREFIX + RELEASE.hash;
const START_PAGE = "/app/index.html";
/** A link that is up but carries nothing must not keep the map from opening. */
const PATIENCE_MS = 3000;

const kept = (path) => caches.match(path, { cacheName: CACHE, ignoreVary: true });

async function keepFiles() {
  await (await caches.open(CACHE)).addAll(RELEASE.files);
  await self.skipWaiting();
}

async function dropOldReleases() {
  const old = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== CACHE);
  await Promise.all(old.map((name) => caches.delete(name)));
  await self.clients.claim();
}

/** The server's page comes first, so that a new release shows at once. */
async function openPage(request) {
  const fresh = fetch(request);
  const late = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const answer = await Promise.race([fresh.catch(() => undefined), late]);
  if (answer && answer.status < 500) return answer;
  return (await kept(START_PAGE)) ?? fresh;
}

self.addEventListener("install", (event) => event.waitUntil(keepFiles()));
self.addEventListener("activate", (event) => event.waitUntil(dropOldReleases()));
self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== "GET" || origin !== self.location.origin) return;
  if (request.mode === "navigate") {
    event.respondWith(openPage(request));
  } else if (RELEASE.files.includes(pathname)) {
    event.respondWith(kept(pathname).then((file) => file ?? fetch(request)));
  }
});
