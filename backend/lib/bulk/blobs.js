import { EventEmitter } from 'eventemitter3'
import { UserError } from '../../../src/errors.js'
import { damagedBlob, MAX_BLOB_BYTES } from '../store/blob-store.js'

/** Bounds unfinished uploads to 25 MB. The longest idle one gives way, and starts again. */
const MAX_UPLOADS = 64

/**
 * Blobs as phones see them: each grows as a prefix, from an upload or from the mesh. An upload stays
 * in memory until its hash is checked, so nothing damaged ever spreads.
 * Emits 'progress' `{ id, size, have, complete }`.
 */
export class Blobs extends EventEmitter {
	#store
	/** By blob id, longest idle first: `{ bytes, have }`. */
	#uploads = new Map()

	constructor({ store, team }) {
		super()
		this.#store = store
		store.on('progress', ({ id, complete }) => {
			if (complete) this.#uploads.delete(id)
			this.#report(id)
		})
		team.on('erase', () => this.#uploads.clear())
	}

	status(id) {
		const upload = this.#uploadAheadOfStore(id)
		if (!upload) return this.#store.status(id)
		return { size: upload.bytes.length, have: upload.have, complete: false }
	}

	read(id, offset, length) {
		const upload = this.#uploadAheadOfStore(id)
		if (!upload) return this.#store.read(id, offset, length)
		return upload.bytes.slice(offset, Math.min(offset + length, upload.have))
	}

	/** Returns the status, whose `have` is where the next write must start. */
	write({ id, size, offset, bytes, uploader }) {
		if (size > MAX_BLOB_BYTES) {
			throw new UserError('blob_too_large', 'The photo is too large')
		}
		// Its sender offers it at every connection, which must not undo the disk cap.
		if (this.#store.hasOutlived({ id, size })) {
			return { size, have: size, complete: true }
		}
		const status = this.status(id) ?? { size, have: 0, complete: false }
		const end = offset + bytes.length
		if (status.size !== size || end > size) {
			this.#uploads.delete(id)
			throw damagedBlob()
		}
		if (offset > status.have || end <= status.have) return status

		const upload = this.#uploadAheadOfStore(id) ?? this.#resume(id, status)
		this.#uploads.delete(id)
		upload.bytes.set(bytes, offset)
		upload.have = end
		if (end === size) {
			this.#store.put({ id, bytes: upload.bytes, uploader })
		} else {
			this.#keep(id, upload)
			this.#report(id)
		}
		return this.status(id)
	}

	markReceived(id, deviceId) {
		this.#store.markReceived(id, deviceId)
	}

	#uploadAheadOfStore(id) {
		const upload = this.#uploads.get(id)
		const isAhead = upload && upload.have > (this.#store.status(id)?.have ?? 0)
		return isAhead ? upload : undefined
	}

	#resume(id, { size, have }) {
		const bytes = new Uint8Array(size)
		bytes.set(this.#store.read(id, 0, have))
		return { bytes, have }
	}

	#keep(id, upload) {
		this.#uploads.set(id, upload)
		const [longestIdle] = this.#uploads.keys()
		if (this.#uploads.size > MAX_UPLOADS) this.#uploads.delete(longestIdle)
	}

	#report(id) {
		this.emit('progress', { id, ...this.status(id) })
	}
}
