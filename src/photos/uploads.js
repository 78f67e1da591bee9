import ensureError from 'ensure-error'
import { UserError } from '../errors.js'
import { sealPhoto } from './sealed-photo.js'

/**
 * Keeps this phone's photos, each `{ id, blobId, size, key }`, on whichever node it is connected
 * to. They go one at a time, each from where that node's copy ends.
 */
export class PhotoUploads {
	#parts
	#photos = new Map()
	#unchecked = new Set()
	#failed = new Set()
	#connections = 0
	#busy = false
	#work

	/** `onStored(id)` follows when the node has all of a photo, `onFailed(id, error)` if it will not. */
	constructor(parts) {
		this.#parts = parts
		parts.link.onConnected(() => {
			this.#connections++
			this.#unchecked = new Set(this.#photos.values())
			this.#pump()
		})
	}

	add(photo) {
		this.#photos.set(photo.id, photo)
		this.retry(photo.id)
	}

	retry(id) {
		if (!this.#photos.has(id)) return
		this.#failed.delete(id)
		this.#unchecked.add(this.#photos.get(id))
		this.#pump()
	}

	cancel(id) {
		this.#unchecked.delete(this.#photos.get(id))
		this.#photos.delete(id)
		this.#failed.delete(id)
		this.#parts.transfers.end(id)
	}

	hasFailed(id) {
		return this.#failed.has(id)
	}

	idle() {
		return this.#work
	}

	#pump() {
		if (!this.#busy) this.#work = this.#uploadAll()
	}

	async #uploadAll() {
		this.#busy = true
		const { link, chunks } = this.#parts
		while (link.isConnected && this.#unchecked.size) {
			const photos = [...this.#unchecked]
			this.#unchecked.clear()
			const connection = this.#connections
			const wasCut = () => !link.isConnected || connection !== this.#connections
			const status = chunks.status(photos)
			for (const [index, photo] of photos.entries()) {
				try {
					await this.#upload(photo, (await status)[index])
				} catch (error) {
					if (wasCut()) break
					this.#failed.add(photo.id)
					this.#parts.onFailed(photo.id, ensureError(error))
				}
			}
		}
		this.#busy = false
	}

	async #upload({ id, blobId, size, key }, start) {
		const { crypto, chunks, files, transfers, onStored } = this.#parts
		const isWanted = () => this.#photos.has(id)
		if (start < size && isWanted()) {
			const jpeg = await files.read(id)
			if (!jpeg) {
				throw new UserError('no_photo', 'That photo is no longer on this phone')
			}
			const blob = sealPhoto(crypto, key, jpeg)
			const send = async (offset, length) => {
				const bytes = blob.subarray(offset, offset + length)
				const fields = { blobId, size, offset, bytes }
				const { have } = await chunks.request('photo_write', fields)
				if (have < offset + length) {
					throw new UserError('photo_lost', 'The node lost part of the photo')
				}
				if (isWanted()) transfers.report(id, have / size)
			}
			await chunks.each(start, () => (isWanted() ? size : 0), send)
		}
		if (!isWanted()) return
		this.#failed.delete(id)
		await onStored(id)
		transfers.end(id)
	}
}
