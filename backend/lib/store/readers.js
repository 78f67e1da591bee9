const META_KEY = 'readers'

/** Knows whether a phone other than its sender has stored an envelope. The two furthest phones tell. */
export class Readers {
	#meta
	/** `[deviceId, seq]`, furthest first. */
	#furthest

	constructor(meta) {
		this.#meta = meta
		this.#furthest = meta.get(META_KEY) ?? []
	}

	note(deviceId, seq) {
		const seqs = new Map(this.#furthest)
		seqs.set(deviceId, Math.max(seq, seqs.get(deviceId) ?? 0))
		this.#furthest = [...seqs].sort((a, b) => b[1] - a[1]).slice(0, 2)
	}

	haveStored({ seq, sender }) {
		return this.#furthest.some(([id, upTo]) => id !== sender && upTo >= seq)
	}

	save() {
		this.#meta.set(META_KEY, this.#furthest)
	}
}
