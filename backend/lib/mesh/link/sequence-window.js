/** The number nearest to `reference` whose low `bits` are `truncated`. */
export function expandNumber(truncated, bits, reference) {
	const span = 2 ** bits
	return truncated + Math.round((reference - truncated) / span) * span
}

/** Remembers which of the latest sequence numbers have been seen. Numbers start at 1. */
export class SequenceWindow {
	#seen
	largest = 0

	constructor(size) {
		this.#seen = new Uint8Array(size)
	}

	/** False for a repeat, and for a number too old to tell. */
	isNew(number) {
		if (number > this.largest) return true
		return this.#covers(number) && !this.has(number)
	}

	has(number) {
		return this.#covers(number) && this.#seen[number % this.#seen.length] === 1
	}

	add(number) {
		const size = this.#seen.length
		const firstSkipped = Math.max(this.largest + 1, number - size)
		for (let skipped = firstSkipped; skipped < number; skipped++) {
			this.#seen[skipped % size] = 0
		}
		this.#seen[number % size] = 1
		this.largest = Math.max(this.largest, number)
	}

	#covers(number) {
		const behind = this.largest - number
		return number > 0 && behind >= 0 && behind < this.#seen.length
	}
}
