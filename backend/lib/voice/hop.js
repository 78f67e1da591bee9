import { MAX_OPUS_BYTES } from './packets.js'
import {
	PACKET_OVERHEAD_BYTES,
	budgetKbps,
	copiesFor,
} from './repair-policy.js'

/** What may be saved up, or overdrawn, to mend one bad moment. */
const BURST_BYTES = 4000
/** Leaves room in a datagram for the claim, and for the longest callsign beside two frames. */
const FRAME_BYTES_PER_PACKET = 1000
/** The name comes round every second, for a neighbour whose asking never gets through. */
const NAME_EVERY = 16
const DEAF_FROM = 0.5

/** At most: a callsign takes up to three bytes for each code unit. */
const sizeOf = ({ body }) =>
	8 + (body?.callsign ? 48 + 3 * body.callsign.length : (body?.length ?? 0))

/** Sends one transmission to one neighbour, with the copies and repeats that its link calls for. */
export class Hop {
	#clock
	#frames
	#send
	#credit = BURST_BYTES / 2
	#creditAt
	#repeatedAt = new Map()

	/** `send(frames)` returns the size of the packet that it sent. */
	constructor({ clock, frames, send }) {
		this.#clock = clock
		this.#frames = frames
		this.#send = send
		this.#creditAt = clock.monotonic()
	}

	/** New frames always go. Copies go with them, out of what repeats have left over. */
	forward(fresh, link) {
		const { newest } = this.#frames
		const wanted = new Set(fresh)
		this.#earn(link)
		if (fresh.includes(newest) && this.#credit > 0) {
			const affordable = Math.ceil(this.#credit / MAX_OPUS_BYTES)
			const copies = Math.min(affordable, copiesFor(link))
			for (let back = 1; back <= copies; back++) wanted.add(newest - back)
			if (link.lossIn > DEAF_FROM && newest % NAME_EVERY === 0) wanted.add(0)
		}
		this.#transmit(wanted)
	}

	repeat(asked, link) {
		this.#earn(link)
		// The asks that were lost on the way took airtime too.
		this.#credit -= PACKET_OVERHEAD_BYTES / Math.max(0.3, 1 - link.lossIn)
		if (this.#credit <= -BURST_BYTES) return

		const now = this.#clock.monotonic()
		for (const [index, at] of this.#repeatedAt) {
			// Until then, a second ask may just have crossed the repeat.
			if (now - at > link.rttMs / 2) this.#repeatedAt.delete(index)
		}
		const due = asked.filter((index) => !this.#repeatedAt.has(index))
		for (const index of due) this.#repeatedAt.set(index, now)
		this.#transmit(due)
	}

	#earn(link) {
		const now = this.#clock.monotonic()
		const earned = ((now - this.#creditAt) * budgetKbps(link)) / 8
		const owed = Math.max(-BURST_BYTES, this.#credit)
		this.#credit = Math.min(BURST_BYTES, owed + earned)
		this.#creditAt = now
	}

	#transmit(indexes) {
		const waiting = [...indexes]
			.map((index) => this.#frames.get(index))
			.filter(Boolean)
		while (waiting.length > 0) {
			let room = FRAME_BYTES_PER_PACKET
			const over = waiting.findIndex((frame) => (room -= sizeOf(frame)) < 0)
			const frames = waiting.splice(0, over < 0 ? waiting.length : over)
			this.#credit -= PACKET_OVERHEAD_BYTES + this.#send(frames)
		}
	}
}
