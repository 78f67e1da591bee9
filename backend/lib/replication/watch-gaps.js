import { isBlob } from '../store/segments.js'

/** Most gaps are a datagram that is being retried, and close by themselves. */
const ASK_AFTER_MS = 700
const RESCUE_AFTER_MS = 15_000

/**
 * Deals with envelopes that arrived ahead of a gap. They are delivered at once, but neighbours can
 * fetch only what comes before a gap. Returns the function to call when a push opens one.
 */
export function watchGaps({ clock, history, fetcher, comparer }) {
	const { segments, log } = history
	const asking = new Set()
	let stuckAt = new Map()

	// If the writer is gone for good the gap never closes, so this node writes what follows it anew.
	clock.every(RESCUE_AFTER_MS, () => {
		const idle = segments
			.withGaps()
			.filter(({ id }) => !isBlob(id) && !fetcher.isFetching(id))
		const stuck = idle.filter(({ id, length }) => stuckAt.get(id) === length)
		stuckAt = new Map(idle.map(({ id, length }) => [id, length]))
		for (const segment of stuck) history.ifPossible(() => log.rescue(segment))
	})

	return function noteGap(id, neighbour) {
		if (asking.has(id)) return
		asking.add(id)
		const opened = segments.get(id)
		clock.after(ASK_AFTER_MS, () => {
			asking.delete(id)
			const { length, top } = segments.get(id)
			if (length === top || fetcher.isFetching(id)) return
			if (length < opened.top) comparer.compare(neighbour)
			else noteGap(id, neighbour)
		})
	}
}
