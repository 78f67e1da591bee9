import { ACK_RANGE } from './datagram.js'

/** This many later arrivals show a loss; fewer may only be reordering. */
const REORDER_DATAGRAMS = 3

/** The datagrams that the neighbour has not answered yet, and what becomes of their pieces. */
export class InFlight {
	#queue
	#datagrams = new Map()
	largestAcked = 0

	constructor(queue) {
		this.#queue = queue
	}

	/** A datagram with a `retryAt` is given up then; the others only on an ack's evidence. */
	add(datagram) {
		this.#datagrams.set(datagram.number, datagram)
	}

	get nextRetryAt() {
		let soonest = Infinity
		for (const { retryAt } of this.#datagrams.values()) {
			if (retryAt < soonest) soonest = retryAt
		}
		return soonest
	}

	/** Returns the largest datagram, if this is the first news of it. */
	onAck({ largest, earlier }, reorderMs, now) {
		const newest = largest > this.largestAcked && this.#datagrams.get(largest)
		this.largestAcked = Math.max(this.largestAcked, largest)
		for (const datagram of this.#datagrams.values()) {
			const behind = largest - datagram.number
			if (behind < 0) break
			const isCovered = behind <= ACK_RANGE
			if (behind === 0 || (isCovered && (earlier >>> (behind - 1)) & 1)) {
				for (const piece of datagram.pieces) this.#queue.onAcked(piece)
				this.#datagrams.delete(datagram.number)
			} else if (behind >= REORDER_DATAGRAMS) {
				this.#giveUp(datagram)
				// Kept while an ack could still show that it came late.
				if (!isCovered) this.#datagrams.delete(datagram.number)
			} else if (!datagram.isLost && datagram.pieces.length > 0) {
				datagram.retryAt = Math.min(datagram.retryAt, now + reorderMs)
			}
		}
		return newest || undefined
	}

	retryOverdue(now) {
		for (const datagram of this.#datagrams.values()) {
			if (datagram.retryAt <= now) this.#giveUp(datagram)
		}
	}

	#giveUp(datagram) {
		if (datagram.isLost) return
		datagram.isLost = true
		datagram.retryAt = Infinity
		for (const piece of datagram.pieces.toReversed()) this.#queue.onLost(piece)
	}
}
