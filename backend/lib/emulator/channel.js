/** A radio's queue: a packet that would wait longer is dropped. */
const QUEUE_MS = 1000

/** Airtime. It carries one packet at a time, for every link that shares it. */
export class Channel {
	#freeAt = -Infinity
	kbps

	constructor({ kbps = Infinity } = {}) {
		this.kbps = kbps
	}

	/** When a packet offered at `now` will have been carried; undefined if the queue is full. */
	carry(airBytes, now) {
		const start = Math.max(now, this.#freeAt)
		if (start - now > QUEUE_MS) return undefined
		this.#freeAt = start + (airBytes * 8) / this.kbps
		return this.#freeAt
	}
}
