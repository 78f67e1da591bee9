import { BLOCK_MS } from '../../../src/voice/limits.js'

/** A second of speech: more than can still be repaired, and all that a node ever holds. */
const KEPT = 16

/** The latest frames of one transmission, each with the time it was made, by this node's clock. */
export class FrameStore {
	#frames = new Map()
	newest = -1
	/** The index of the frame that ends the transmission, once it is known. */
	endIndex

	get talker() {
		return this.#frames.get(0)?.body ?? null
	}

	get oldest() {
		return Math.max(1, this.newest - KEPT)
	}

	get(index) {
		return this.#frames.get(index)
	}

	/** False for a frame that is known already, or of no more use. */
	add(frame) {
		const { index, body } = frame
		const isStale = index !== 0 && index < this.oldest
		if (isStale || index > this.endIndex || this.#frames.has(index))
			return false
		if (body === null) this.endIndex = index
		this.#frames.set(index, frame)
		this.newest = Math.max(this.newest, index)
		for (const kept of this.#frames.keys()) {
			if (kept !== 0 && kept < this.oldest) this.#frames.delete(kept)
		}
		return true
	}

	/** When a frame was made or will be, judged by the next one here, or else by the newest. */
	madeAt(index) {
		let known = Math.min(Math.max(index, this.oldest), this.newest)
		while (!this.#frames.has(known)) known++
		return this.#frames.get(known).madeAt + (index - known) * BLOCK_MS
	}

	/** The gaps in what was made after `since`. The talker's name is wanted at any age. */
	missing(since) {
		const missing = this.talker ? [] : [0]
		for (let index = this.oldest; index < this.newest; index++) {
			if (!this.#frames.has(index) && this.madeAt(index) > since) {
				missing.push(index)
			}
		}
		return missing
	}
}
