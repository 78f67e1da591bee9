/** Has the browser keep the app's files. Browsers allow it only on localhost or trusted HTTPS. */
export function keepAppOffline() {
	if (__DEV__) return
	navigator.serviceWorker?.register('/service-worker.js').catch(() => {})
}
