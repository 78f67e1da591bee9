/** The largest prime under 2^40. */
const PRIME = 1_099_511_627_689
/** Covers the seconds for which a neighbour's digest may have waited to be sent. */
const CHANGES_KEPT = 128

/** Ids are random, so a sum of these terms is a universal hash of what is held. */
const termOf = ({ id, floor, length }) =>
	length > floor ? ((id % PRIME) * length) % PRIME : 0

/** One number for all that this node holds, now and at each of its latest changes. */
export class Digests {
	#listSegments
	#current
	/** Newest first: `{ version, difference }`. */
	#changes = []

	constructor(listSegments) {
		this.#listSegments = listSegments
	}

	get current() {
		return (this.#current ??= this.#listSegments().reduce(
			(sum, segment) => (sum + termOf(segment)) % PRIME,
			0,
		))
	}

	noteChange(before, after) {
		const difference = termOf(after) - termOf(before)
		this.#changes.unshift({ version: after.version, difference })
		this.#changes.splice(CHANGES_KEPT)
		if (this.#current === undefined) return
		this.#current = (this.#current + difference + PRIME) % PRIME
	}

	/** The last version at which this node had `digest`: Infinity if it still has, else undefined. */
	versionOf(digest) {
		let earlier = this.current
		if (earlier === digest) return Infinity
		for (const { version, difference } of this.#changes) {
			earlier = (earlier - difference + PRIME) % PRIME
			if (earlier === digest) return version - 1
		}
		return undefined
	}

	/** For when changes were undone. */
	reset() {
		this.#current = undefined
		this.#changes = []
	}
}
