import { UserError } from '../errors.js'

const ignore = () => {}

/**
 * Commits the writes of one tick together and one batch at a time, so a message
 * and its outbox entry are saved both or neither. Reads see writes not yet committed.
 */
export class WriteBatcher {
	#storage
	#collecting
	#committing
	#idle = Promise.resolve()
	#closed = false

	constructor(storage) {
		this.#storage = storage
	}

	get closed() {
		return this.#closed
	}

	write(key, value) {
		if (this.#closed) return this.#idle
		this.#collecting ??= this.#startBatch()
		this.#collecting.rows.set(key, value)
		return this.#collecting.done
	}

	async getMany(keys) {
		const batches = [this.#collecting, this.#committing]
		const stored = await this.#storage.getMany(keys)
		return keys.map((key, index) => {
			const batch = batches.find((candidate) => candidate?.rows.has(key))
			return batch ? batch.rows.get(key) : stored[index]
		})
	}

	async keys(prefix) {
		await this.#idle
		return this.#storage.keys(prefix)
	}

	close() {
		this.#closed = true
		return this.#idle
	}

	#startBatch() {
		const batch = { rows: new Map() }
		batch.done = this.#idle.then(() => this.#commit(batch))
		this.#idle = batch.done.catch(ignore)
		return batch
	}

	async #commit(batch) {
		this.#collecting = undefined
		this.#committing = batch
		try {
			await this.#storage.write([...batch.rows])
		} catch (cause) {
			throw new UserError(
				'storage_full',
				'This phone could not save. Free some of its storage',
				{ cause },
			)
		} finally {
			this.#committing = undefined
		}
	}
}
