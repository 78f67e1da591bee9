/** Holds the pages on screen and the path to them many times over. */
const CACHED_VALUES = 64

/**
 * Runs work on a key-value store one piece at a time. Its writes land in one batch, or not at
 * all, so a full phone leaves the thread as it was. Values are shared: never change one in place.
 */
export class Transactions {
	#data
	#cache = new Map()
	#last = Promise.resolve()
	#closed = false

	constructor(data) {
		this.#data = data
	}

	/**
	 * `work` gets `get` and `set`; `alongside(write)` for another store's write that must join
	 * the batch; and `afterwards(fn)`, which runs once that is stored and before any later work.
	 */
	run(work) {
		const result = this.#last.then(() => this.#commit(work))
		this.#last = result.catch(() => {})
		return result
	}

	/** Waits for the work so far. Later work stores nothing, and so announces nothing. */
	close() {
		return this.run(() => (this.#closed = true))
	}

	async #commit(work) {
		const changed = new Map()
		const writes = []
		const effects = []
		const result = await work({
			get: (key) => (changed.has(key) ? changed.get(key) : this.#read(key)),
			set: (key, value) => changed.set(key, value),
			alongside: (write) => writes.push(write),
			afterwards: (effect) => effects.push(effect),
		})
		if (this.#closed) return result
		await Promise.all([
			...writes.map((write) => write()),
			...[...changed].map(([key, value]) => this.#data.set(key, value)),
		])
		for (const [key, value] of changed) this.#remember(key, value)
		for (const effect of effects) effect()
		return result
	}

	async #read(key) {
		const value = this.#cache.has(key)
			? this.#cache.get(key)
			: await this.#data.get(key)
		this.#remember(key, value)
		return value
	}

	#remember(key, value) {
		this.#cache.delete(key)
		this.#cache.set(key, value)
		if (this.#cache.size > CACHED_VALUES) {
			this.#cache.delete(this.#cache.keys().next().value)
		}
	}
}
