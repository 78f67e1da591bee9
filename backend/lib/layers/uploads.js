import { open } from 'node:fs/promises'
import { nameOfFile, newLayer } from '../../../src/maps/layer-record.js'
import { noSuchLayer } from './library.js'

/** Unwritten pages would pile up, and the next message's own flush would wait for them all. */
const FLUSH_EVERY_BYTES = 8_000_000
/** How long the verdict on a file waits for its phone to ask. */
const VERDICT_KEPT_MS = 10 * 60_000

/** Takes map files in. A file becomes a layer only once all of it has been checked. */
export class Uploads {
	#context
	#library
	#verdicts = new Map()
	#lastCheck = Promise.resolve()
	#current = new AbortController()

	constructor(context, library) {
		this.#context = context
		this.#library = library
	}

	/** Resolves to the layer's id when the last byte is in. `verdict` says what became of it. */
	async receive(chunks, { name, size, kind = 'imported' }) {
		const library = this.#library
		const { crypto, clock } = this.#context
		const { signal } = this.#current
		library.checkCount()
		await library.checkRoom(size)
		const layer = newLayer(crypto, { name: nameOfFile(name), kind })
		const discard = (error) => {
			library.remove(layer.id)
			throw error
		}
		await this.#write(chunks, layer.id).catch(discard)

		// One at a time, since a .kmz is read in memory.
		const verdict = this.#lastCheck
			.then(() => library.adopt(layer, signal))
			.catch(discard)
		this.#verdicts.set(layer.id, verdict)
		this.#lastCheck = verdict
			.catch(() => {})
			.then(() => {
				clock.after(VERDICT_KEPT_MS, () => this.#verdicts.delete(layer.id))
			})
		return layer.id
	}

	async #write(chunks, id) {
		const handle = await open(this.#library.draftPath(id), 'wx')
		try {
			let unflushed = 0
			for await (const chunk of chunks) {
				await handle.appendFile(chunk)
				unflushed += chunk.length
				if (unflushed < FLUSH_EVERY_BYTES) continue
				unflushed = 0
				await handle.datasync()
				await this.#library.checkRoom(0)
			}
		} finally {
			await handle.close()
		}
	}

	async verdict(id) {
		await this.#verdicts.get(id)
		if (!this.#library.get(id)) throw noSuchLayer()
	}

	/** No file that is on its way in will become a layer. */
	async cancelAll() {
		this.#current.abort(noSuchLayer())
		this.#current = new AbortController()
		await this.#lastCheck
	}
}
