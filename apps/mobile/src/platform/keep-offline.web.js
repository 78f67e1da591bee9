/** The map's worker and first tiles are still on their way when it first draws. */
const AFTER_FIRST_MAP_MS = 3000

/** Has the browser keep the app's files. Browsers allow it only on localhost or trusted HTTPS. */
export function keepAppOffline() {
	if (__DEV__) return
	setTimeout(
		() =>
			navigator.serviceWorker?.register('/service-worker.js').catch(() => {}),
		AFTER_FIRST_MAP_MS,
	)
}
