import { isBlob } from '../store/segments.js'

/** What neighbours have said that they hold, of segments of which this node holds less. */
export class Offers {
	/** By segment, in the order heard of, then by neighbour: `{ neighbour, floor, length }`. */
	#bySegment = new Map()

	add(neighbour, { id, floor, length }) {
		if (!this.#bySegment.has(id)) this.#bySegment.set(id, new Map())
		// Messages can overtake each other.
		if (this.lengthAt(neighbour, id) > length) return
		this.#bySegment.get(id).set(neighbour, { neighbour, floor, length })
	}

	withdraw(neighbour, id) {
		const offers = this.#bySegment.get(id)
		if (offers?.delete(neighbour) && !offers.size) this.#bySegment.delete(id)
	}

	lengthAt(neighbour, id) {
		return this.#bySegment.get(id)?.get(neighbour)?.length ?? 0
	}

	of(id) {
		return [...(this.#bySegment.get(id)?.values() ?? [])]
	}

	/** Forgets the offers that a segment has caught up with, and returns the rest. */
	beyond(segment) {
		for (const { neighbour, length } of this.of(segment.id)) {
			if (length <= segment.length) this.withdraw(neighbour, segment.id)
		}
		return this.of(segment.id)
	}

	/** Messages in order, but the newest photo first: a month of older ones may take hours. */
	segments() {
		const ids = [...this.#bySegment.keys()]
		return [...ids.filter((id) => !isBlob(id)), ...ids.filter(isBlob).reverse()]
	}

	clear() {
		this.#bySegment.clear()
	}
}
