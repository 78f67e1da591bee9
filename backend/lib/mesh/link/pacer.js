import { AIR_HEADER_BYTES, MAX_DATAGRAM_BYTES } from '../limits.js'

// Rates are in bytes of air per millisecond: 1 is 8 kbit/s.
const MIN_RATE = 2
const FIRST_RATE = 32
/** After a pause the link may have changed, so no estimate is trusted beyond this. */
const MAX_RESTART_RATE = 125
export const MAX_RATE = 12_500
const RESTART_AFTER_MS = 5000

/** More unforeseen delay than this is a queue; under the lower figure there is none. */
const QUEUE_MS = 25
const NO_QUEUE_MS = 8
const ROUND_MS = 40
const BACK_OFF = 0.96
const MIN_GROWTH = 0.02
/** Growth stays slow until the last limit is clearly behind. */
const NEAR_LIMIT = 1.12
/** The empty link's delay is the lowest seen in the last one or two of these. */
const BASE_PERIOD_MS = 10_000
/** A queue that never emptied would come to be taken for the link's own delay. */
const DRAIN_EVERY_MS = 3000

/** A late timer may make up this much. */
const CATCH_UP_MS = 4
/** Voice and acks are not paced, and must not shut the other lanes out for good. */
const MAX_BACKLOG_MS = 400
const FULL_DATAGRAM = MAX_DATAGRAM_BYTES + AIR_HEADER_BYTES
/** What a socket's default buffer holds while the neighbour is busy. */
const MAX_WINDOW = 64 * FULL_DATAGRAM

/**
 * Estimates the link's rate and says when it is free. It listens to one-way delay alone:
 * on a radio, loss is noise, while delay that grows is a queue.
 */
export class Pacer {
	#rate = FIRST_RATE
	#growth = 1
	#limitedAt = -Infinity
	#base = { since: -Infinity, current: Infinity, previous: Infinity }
	#round = null
	#changedAt = -Infinity
	#lastLimit = 0
	#drainedAt = -Infinity
	#onCapacity
	#sentBytes = 0
	#answeredBytes = 0
	/** When all that was sent will have left. */
	freeAt = 0
	/** The queue has just been emptied, so a small datagram would show the link's own delay. */
	wantsBaseline = false
	/** Smoothed delay that other traffic, or too high a rate, adds. */
	queueMs = 0

	constructor({ onCapacity }) {
		this.#onCapacity = onCapacity
	}

	get isCongested() {
		return this.queueMs > QUEUE_MS
	}

	bytesIn(ms) {
		return Math.floor(this.#rate * ms)
	}

	/** How much of the allowed unanswered data is out: at 1, paced lanes wait for an ack. */
	windowUse(minRoundTripMs) {
		const window = this.#rate * (minRoundTripMs + ROUND_MS) + 3 * FULL_DATAGRAM
		const unanswered = this.#sentBytes - this.#answeredBytes
		return unanswered / Math.min(window, MAX_WINDOW)
	}

	/** Data is waiting for the pacer, so the rate is being put to the test. */
	noteLimited(now) {
		if (now - this.#limitedAt > RESTART_AFTER_MS) {
			this.#rate = Math.min(this.#rate, MAX_RESTART_RATE)
		}
		this.#limitedAt = now
	}

	/** Takes a measured capacity, unless traffic is giving a better figure. */
	suggest(rate, now) {
		if (now - this.#limitedAt < RESTART_AFTER_MS) return
		this.#rate = Math.max(MIN_RATE, Math.min(rate, MAX_RESTART_RATE))
		this.#growth = rate < MAX_RESTART_RATE ? MIN_GROWTH : 1
		this.#lastLimit = rate < MAX_RESTART_RATE ? rate : 0
	}

	/** Returns what `onArrival` needs to know of this datagram. */
	onSent(bytes, now) {
		const airBytes = bytes + AIR_HEADER_BYTES
		const idleSince = now - this.freeAt > CATCH_UP_MS ? now : this.freeAt
		const start = Math.min(idleSince, now + MAX_BACKLOG_MS)
		this.freeAt = start + airBytes / this.#rate
		this.#sentBytes += airBytes
		return {
			sentAt: now,
			airBytes,
			sentBytes: this.#sentBytes,
			foreseenMs: Math.max(0, this.freeAt - now),
		}
	}

	/** `arrivedAt` is on the neighbour's clock, so only its changes mean anything. */
	onArrival({ sentAt, sentBytes, foreseenMs }, arrivedAt, now) {
		this.#answeredBytes = sentBytes
		const delay = arrivedAt - sentAt
		const queueMs = delay - this.#baseDelay(delay, now) - foreseenMs
		this.queueMs += (Math.max(0, queueMs) - this.queueMs) / 4
		if (sentAt <= this.#changedAt) return

		const round = this.#round
		if (!round || this.#limitedAt < round.sentAt) {
			this.#round = { sentAt, sentBytes, arrivedAt, queueMs }
			return
		}
		// The least of a round, since jitter only ever adds.
		round.queueMs = Math.min(round.queueMs, queueMs)
		const elapsed = arrivedAt - round.arrivedAt
		const bytes = sentBytes - round.sentBytes
		// Far below a fast link's limit, a few datagrams without a queue are proof enough.
		const isClear =
			this.#growth === 1 && queueMs < NO_QUEUE_MS && bytes > 2 * FULL_DATAGRAM
		if (elapsed < (isClear ? 1 : ROUND_MS)) return
		this.#round = null
		// Lost datagrams count as carried: they used the air too.
		const carried = bytes / elapsed
		if (round.queueMs > QUEUE_MS) this.#slowDown(carried, queueMs, now)
		else this.#speedUp(carried, round.queueMs)
	}

	#slowDown(carried, queueMs, now) {
		const rate = Math.min(this.#rate, Math.max(carried, this.#rate / 4))
		this.#rate = Math.max(MIN_RATE, rate * BACK_OFF)
		this.#growth = MIN_GROWTH
		this.#changedAt = now
		// A pause empties the queue at once, and the link stays busy meanwhile.
		let pauseMs = Math.min(queueMs, MAX_BACKLOG_MS)
		if (now - this.#drainedAt > DRAIN_EVERY_MS) {
			this.#drainedAt = now
			this.wantsBaseline = true
			pauseMs += QUEUE_MS
		}
		this.freeAt = Math.max(this.freeAt, now) + pauseMs
		this.#lastLimit = rate
		this.#onCapacity(rate, { isLimit: true })
	}

	#speedUp(carried, queueMs) {
		this.#onCapacity(Math.min(carried, this.#rate), { isLimit: false })
		if (queueMs > NO_QUEUE_MS) this.#growth = MIN_GROWTH
		const ceiling = Math.min(MAX_RATE, Math.max(this.#rate, 2 * carried))
		this.#rate = Math.min(ceiling, this.#rate * (1 + this.#growth))
		if (this.#rate > this.#lastLimit * NEAR_LIMIT) {
			this.#growth = Math.min(1, this.#growth * 2)
		}
	}

	#baseDelay(delay, now) {
		if (now - this.#base.since > BASE_PERIOD_MS) {
			this.#base = { since: now, current: delay, previous: this.#base.current }
		}
		this.#base.current = Math.min(this.#base.current, delay)
		return Math.min(this.#base.current, this.#base.previous)
	}
}
