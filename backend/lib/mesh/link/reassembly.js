import { MAX_LANE_BYTES, MAX_MESSAGE_BYTES } from '../limits.js'
import { FIELD_BITS } from './datagram.js'
import { expandNumber, SequenceWindow } from './sequence-window.js'

/** A sender gives up on a message once this many later ones have been numbered. */
export const ID_WINDOW = 8192
/** Leaves room for the routing header in front of the largest message. */
const MAX_TOTAL_BYTES = MAX_MESSAGE_BYTES + 64

/** Turns a link's frames back into whole messages, each once. */
export class Reassembly {
	#finished = new SequenceWindow(2 * ID_WINDOW)
	#partial = new Map()
	#partialBytes = 0

	/** Returns the message that this frame completes, if any. */
	accept({ id: truncated, part, bytes }) {
		if (truncated === undefined) return bytes
		const id = expandNumber(truncated, FIELD_BITS, this.#finished.largest)
		if (!this.#finished.isNew(id)) return undefined
		const whole = part ? this.#addPart(id, part, bytes) : bytes
		if (whole) this.#finished.add(id)
		return whole
	}

	#addPart(id, { offset, total }, bytes) {
		if (total > MAX_TOTAL_BYTES) return undefined
		const message = this.#partial.get(id) ?? this.#begin(id, total)
		if (message.bytes.length !== total || message.offsets.has(offset)) {
			return undefined
		}
		message.offsets.add(offset)
		message.bytes.set(bytes, offset)
		message.missing -= bytes.length
		if (message.missing > 0) return undefined
		this.#forget(id)
		return message.bytes
	}

	#begin(id, total) {
		// Only messages that their sender abandoned can pile up this far.
		for (const oldest of this.#partial.keys()) {
			if (this.#partialBytes < MAX_LANE_BYTES) break
			this.#forget(oldest)
		}
		const bytes = new Uint8Array(total)
		const message = { bytes, offsets: new Set(), missing: total }
		this.#partial.set(id, message)
		this.#partialBytes += total
		return message
	}

	#forget(id) {
		this.#partialBytes -= this.#partial.get(id).bytes.length
		this.#partial.delete(id)
	}
}
