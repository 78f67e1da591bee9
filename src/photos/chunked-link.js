import { ACK_TIMEOUT_MS } from '../protocol/limits.js'
import { MAX_CHUNK_BYTES, MAX_STATUS_IDS, MIN_CHUNK_BYTES } from './limits.js'

/** One chunk travels while the other's answer does, and a text waits behind two at most. */
const CHUNKS_IN_FLIGHT = 2
/** Chunks grow while they come back faster than this, and shrink at three times as long. */
const QUICK_ROUND_TRIP_MS = 80

/** The phone's link as photos use it: in pieces small enough that nothing waits behind them. */
export class ChunkedLink {
	#link
	#clock
	#chunkBytes = MIN_CHUNK_BYTES

	constructor({ link, clock }) {
		this.#link = link
		this.#clock = clock
		link.onConnected(() => (this.#chunkBytes = MIN_CHUNK_BYTES))
	}

	request(event, fields) {
		return this.#link.request(event, fields, { timeoutMs: ACK_TIMEOUT_MS })
	}

	/** How many bytes the node has of each photo. */
	async status(photos) {
		const have = []
		for (let at = 0; at < photos.length; at += MAX_STATUS_IDS) {
			const blobIds = photos
				.slice(at, at + MAX_STATUS_IDS)
				.map(({ blobId }) => blobId)
			have.push(...(await this.request('photo_status', { blobIds })).have)
		}
		return have
	}

	/** Calls `move(offset, length)` for each chunk from `start` up to `end()`, which may change. */
	async each(start, end, move) {
		let next = start
		let failure
		const work = async () => {
			while (!failure && next < end()) {
				const offset = next
				next = Math.min(offset + this.#chunkBytes, end())
				const began = this.#clock.monotonic()
				await move(offset, next - offset).catch((error) => (failure ??= error))
				this.#resize(this.#clock.monotonic() - began)
			}
		}
		await Promise.all(Array.from({ length: CHUNKS_IN_FLIGHT }, work))
		if (failure) throw failure
	}

	#resize(roundTripMs) {
		if (roundTripMs < QUICK_ROUND_TRIP_MS) {
			this.#chunkBytes = Math.min(this.#chunkBytes + 1024, MAX_CHUNK_BYTES)
		} else if (roundTripMs > 3 * QUICK_ROUND_TRIP_MS) {
			this.#chunkBytes = MIN_CHUNK_BYTES
		}
	}
}
