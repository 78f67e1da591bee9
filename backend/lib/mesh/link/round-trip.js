const FIRST_TIMEOUT_MS = 100
/** Timers and the neighbour's event loop are never exact. */
const MIN_MARGIN_MS = 4

/**
 * The round trip, smoothed as in RFC 6298. Timeouts come from the part of it that the
 * pacer did not foresee, so large datagrams do not slow the retry of small ones.
 */
export class RoundTrip {
	#unforeseen = 0
	#variation = 0
	/** Both are null until the first answer. */
	smoothedMs = null
	minMs = null

	record(sampleMs, foreseenMs) {
		const unforeseen = sampleMs - foreseenMs
		if (this.smoothedMs === null) {
			this.smoothedMs = this.minMs = sampleMs
			this.#unforeseen = unforeseen
			this.#variation = sampleMs / 4
			return
		}
		const error = unforeseen - this.#unforeseen
		this.#variation += (Math.abs(error) - this.#variation) / 4
		this.#unforeseen += error / 8
		this.smoothedMs += (sampleMs - this.smoothedMs) / 8
		// Creeps up, so that it follows a path that got longer.
		this.minMs = Math.min(sampleMs, this.minMs + (sampleMs - this.minMs) / 256)
	}

	timeoutMs(foreseenMs) {
		if (this.smoothedMs === null) return foreseenMs + FIRST_TIMEOUT_MS
		const expected = Math.max(this.minMs, foreseenMs + this.#unforeseen)
		return expected + Math.max(MIN_MARGIN_MS, 3 * this.#variation)
	}
}
