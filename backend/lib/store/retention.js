import { UserError } from '../../../src/errors.js'
import { HISTORY_MS } from '../../../src/protocol/limits.js'
import { isBlob } from './segments.js'

export const NODE_FULL = 'node_full'
/** About 3,000 photos, and a small part of any SD card. */
const DEFAULT_MAX_BYTES = 1024 * 1024 * 1024
/** After a long run of photos, a sweep must still not stall voice. */
const MAX_EXPIRED_AT_ONCE = 20

/** Keeps history for 30 days of running time, within a cap on the database's size. */
export class Retention {
	#context
	#history
	#maxBytes
	#usedBytes
	#runImmediate
	#isRefusing = false

	constructor({ history, ...context }) {
		const { db, options } = context
		this.#context = context
		this.#history = history
		this.#maxBytes = options.maxStoreBytes ?? DEFAULT_MAX_BYTES
		const [pageBytes, pages, freePages] = [
			'page_size',
			'page_count',
			'freelist_count',
		].map((name) => db.prepare(`PRAGMA ${name}`).pluck())
		this.#usedBytes = () => (pages.get() - freePages.get()) * pageBytes.get()
		// Immediate, since `reset-team` writes from another process.
		this.#runImmediate = db.transaction((work) => work()).immediate
	}

	/** Makes room for `size` bytes and runs `work` as one transaction, on disk when this returns. */
	write = (size, work) => {
		if (size && !this.#makeRoom(size, this.#maxBytes)) {
			throw this.#refusal('its history is at the --max-history limit')
		}
		try {
			return this.#commit(size, work)
		} catch (error) {
			if (error.code !== 'SQLITE_FULL') throw error
			throw this.#refusal('its disk is full')
		}
	}

	expire() {
		const { segments, table } = this.#history
		const expired = segments.oldestFirst({ minimumAge: HISTORY_MS })
		for (const segment of expired.slice(0, MAX_EXPIRED_AT_ONCE)) {
			this.#drop(segment, segment.length)
		}
		table.forgetDropped(HISTORY_MS)
	}

	#transaction(work) {
		try {
			return this.#runImmediate(work)
		} catch (error) {
			this.#history.segments.digests.reset()
			throw error
		}
	}

	#commit(size, work) {
		let result
		try {
			result = this.#transaction(work)
		} catch (error) {
			// The disk is smaller than the cap, so reuse the room of the oldest history.
			const isFull = error.code === 'SQLITE_FULL'
			if (!isFull || !this.#makeRoom(2 * size, this.#usedBytes())) throw error
			result = this.#transaction(work)
		}
		if (size) this.#isRefusing = false
		return result
	}

	#makeRoom(size, maxBytes) {
		const fits = () => this.#usedBytes() + size <= maxBytes
		if (fits()) return true
		for (const segment of this.#history.segments.oldestFirst()) {
			const end = this.#receivedUpTo(segment)
			if (end === undefined) continue
			this.#drop(segment, end)
			if (fits()) return true
		}
		return false
	}

	/** How much of a segment another node or phone has, or undefined if none of what is left. */
	#receivedUpTo(segment) {
		const { id, floor, length, unshared } = segment
		if (isBlob(id)) return unshared === null ? length : undefined
		const { log, readers } = this.#history
		const end = log.skipWhile(segment, unshared ?? length, (envelope) =>
			readers.haveStored(envelope),
		)
		return end > floor ? end : undefined
	}

	#drop(segment, end) {
		const { log, blobs } = this.#history
		this.#transaction(() => {
			if (isBlob(segment.id)) blobs.drop(segment)
			else log.drop(segment, end)
		})
	}

	#refusal(cause) {
		const { log, identity } = this.#context
		if (!this.#isRefusing) log.error(`This node refuses new items: ${cause}`)
		this.#isRefusing = true
		return new UserError(NODE_FULL, `Node ${identity.name} is full: ${cause}`)
	}
}
