import { MAX_RATE } from './pacer.js'

const SAMPLES = 3
/** A stall at either end spoils a sample, so it takes two this close to be believed. */
const AGREEMENT = 1.5
/** In probe intervals, so that a dense mesh measures each link less often. */
const SETTLED_GAP = 60

/**
 * A link's capacity. With no traffic to go by, it comes from two datagrams sent back to
 * back: the second arrives as much later as it took to carry.
 */
export class CapacityGauge {
	#samples = []
	#measuredAt
	#attempts = 0
	#pair = null
	#count = 0
	/** Like `rate`, but null until samples agree: the figure to show to people. */
	agreedRate = null

	constructor(now) {
		this.#measuredAt = now
	}

	/** Bytes of air per millisecond, or null until measured. */
	get rate() {
		const sorted = this.#samples.toSorted((a, b) => a - b)
		return sorted[(sorted.length - 1) >> 1] ?? null
	}

	isDue(now, { intervalMs, neighbours }) {
		const crowd = Math.max(0, neighbours - 2) / 4
		const early = this.#count * 2 * neighbours + crowd + this.#attempts / 4
		const isSettled = this.#count >= SAMPLES && this.agreedRate !== null
		const gap = isSettled ? SETTLED_GAP : Math.min(early, SETTLED_GAP)
		return now - this.#measuredAt >= gap * intervalMs
	}

	start(firstNumber, now) {
		this.#pair = { firstNumber }
		this.#measuredAt = now
		this.#attempts++
	}

	/** True when this arrival completed a measurement. */
	onArrival({ number, airBytes }, arrivedAt) {
		const pair = this.#pair
		if (number === pair?.firstNumber) pair.arrivedAt = arrivedAt
		if (pair?.arrivedAt === undefined || number !== pair.firstNumber + 1) {
			return false
		}
		this.#attempts = 0
		this.#add(Math.min(MAX_RATE, airBytes / (arrivedAt - pair.arrivedAt)))
		return true
	}

	/** Real traffic shows the limit when it queues, and otherwise only a lower bound. */
	onTraffic(rate, { isLimit }, now) {
		// With nothing to raise, a trickle of traffic would pass for the capacity.
		if (!isLimit && this.rate === null) return
		if (isLimit || rate > this.rate) this.#add(rate)
		this.#measuredAt = now
	}

	#add(rate) {
		if (!(rate > 0)) return
		this.#count++
		this.#samples = [...this.#samples, rate].slice(-SAMPLES)
		const median = this.rate
		const near = this.#samples.filter(
			(sample) => sample < median * AGREEMENT && sample > median / AGREEMENT,
		)
		if (near.length > 1) this.agreedRate = median
	}
}
