const LOCK = 'mesh-team-client'
// A reload frees the lock of the page before it well within this.
const PATIENCE_MS = 700
const forever = () => new Promise(() => {})

/**
 * Tabs share one device id and one store, so only one may run the client. Resolves when this
 * one may. A tab that loses the lock reloads, which stops all it was doing, and then waits.
 */
export function becomeSoleInstance({ onWaiting }) {
	const timer = setTimeout(onWaiting, PATIENCE_MS)
	return new Promise((resolve) => {
		const hold = () => {
			clearTimeout(timer)
			resolve()
			return forever()
		}
		navigator.locks.request(LOCK, hold).catch(() => location.reload())
	})
}

/** Breaks the other tab's hold, so that the lock passes to the tab that has waited longest. */
export function takeOver() {
	navigator.locks.request(LOCK, { steal: true }, () => {})
}
