/* global BUILD */
// Lets the app open with no node in reach. The build puts `BUILD = { version, files }` above this.

const CACHE = `mesh-team-app-${BUILD.version}`
const PAGE = '/index.html'
/** The export names these after their content, so the kept copy is never stale. */
const HASHED_FILE = /[.-][\da-f]{32}[.@]/
/** A node that is switched off does not refuse: it says nothing. */
const PATIENCE_MS = 2000

self.addEventListener('install', (event) => {
	const kept = caches.open(CACHE).then((cache) => cache.addAll(BUILD.files))
	event.waitUntil(kept.then(() => self.skipWaiting()))
})

async function dropOtherBuilds() {
	const others = (await caches.keys()).filter((name) => name !== CACHE)
	await Promise.all(others.map((name) => caches.delete(name)))
	await self.clients.claim()
}

self.addEventListener('activate', (event) => event.waitUntil(dropOtherBuilds()))

/** The node's own copy comes first where it may be newer, so that an upgrade shows at once. */
async function answer(request, path) {
	const kept = await caches.match(path, { cacheName: CACHE, ignoreVary: true })
	if (!kept) return fetch(request)
	if (HASHED_FILE.test(path)) return kept
	return Promise.race([
		fetch(request).catch(() => kept),
		new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, kept)),
	])
}

// Only the app's own files pass through here, never tiles or anything of the team's.
self.addEventListener('fetch', (event) => {
	const { request } = event
	const path =
		request.mode === 'navigate' ? PAGE : new URL(request.url).pathname
	if (BUILD.files.includes(path)) event.respondWith(answer(request, path))
})
