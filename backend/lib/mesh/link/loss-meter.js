/** Busy links are judged on the last few seconds, idle ones on enough probes to mean something. */
const RECENT_MS = 6000
const MIN_ARRIVALS = 40
const MAX_ARRIVALS = 400
/** One early loss must not read as half of all datagrams. */
const MIN_SPAN = 16

/** The share of a neighbour's datagrams that never arrive, from the gaps in their numbers. */
export class LossMeter {
	#arrivals = []
	#before = 0
	#largest = 0

	get loss() {
		const span = this.#largest - this.#before
		return Math.max(0, span - this.#arrivals.length) / Math.max(span, MIN_SPAN)
	}

	/** From 0 for a new link to 1 once enough datagrams have been counted. */
	get certainty() {
		return Math.min(1, this.#largest / MIN_ARRIVALS)
	}

	record(number, now) {
		if (number <= this.#before) return
		const arrivals = this.#arrivals
		const index = arrivals.findLastIndex((other) => other.number < number)
		arrivals.splice(index + 1, 0, { number, at: now })
		this.#largest = arrivals.at(-1).number
		while (
			arrivals.length > MAX_ARRIVALS ||
			(arrivals.length > MIN_ARRIVALS && now - arrivals[0].at > RECENT_MS)
		) {
			this.#before = arrivals.shift().number
		}
	}
}
