import { bytesToHex } from '@noble/hashes/utils.js'
import ensureError from 'ensure-error'
import { UserError } from '../errors.js'
import { isShowable, openPhoto } from './sealed-photo.js'

/**
 * Fetches photos, each `{ id, blobId, size, key }`, as fast as they reach this phone's node, the
 * newest first. What has come so far outlives a lost link and a move to another node.
 */
export class PhotoDownloads {
	#parts
	#downloads = new Map()
	#connections = 0
	#busy = false

	/**
	 * Each ends in `onWhole(id, jpeg)`, or in `onUndecodable(id)` if it never was a photo. After
	 * `onProblem(text)` it waits for a retry or the next connection.
	 */
	constructor(parts) {
		this.#parts = parts
		parts.link.onConnected(() => {
			this.#connections++
			this.#ask([...this.#downloads.values()])
		})
		parts.link.on('photo_progress', ({ blobId, have }) => {
			for (const download of this.#downloads.values()) {
				if (download.blobId !== blobId) continue
				download.nodeHas = have
				download.news++
			}
			this.#pump()
		})
	}

	add(photos) {
		const added = photos.map((photo) => ({ ...photo, have: 0, news: 0 }))
		for (const download of added) this.#downloads.set(download.id, download)
		this.#ask(added)
	}

	retry(id) {
		if (this.#downloads.has(id)) this.#ask([this.#downloads.get(id)])
	}

	cancel(id) {
		this.#downloads.delete(id)
		this.#parts.transfers.end(id)
	}

	async #ask(downloads) {
		for (const download of downloads) {
			download.nodeHas = 0
			if (download.problem) this.#report(download, undefined)
		}
		if (!this.#parts.link.isConnected) return
		await this.#attempt(downloads, async () => {
			const have = await this.#parts.chunks.status(downloads)
			// News of progress can be handled before an answer that left the node ahead of it.
			for (const [index, download] of downloads.entries()) {
				download.nodeHas = Math.max(download.nodeHas, have[index])
			}
		})
		this.#pump()
	}

	async #pump() {
		if (this.#busy) return
		this.#busy = true
		for (let next; this.#parts.link.isConnected && (next = this.#next());) {
			await this.#attempt([next], () => this.#fetch(next))
		}
		this.#busy = false
	}

	#next() {
		return [...this.#downloads.values()].findLast(
			(download) =>
				!download.problem &&
				(download.have < this.#available(download) ||
					download.have === download.size),
		)
	}

	#available({ id, nodeHas, size }) {
		return this.#downloads.has(id) ? Math.min(nodeHas, size) : 0
	}

	/** A cut link is no problem to show: the next connection carries on. */
	async #attempt(downloads, work) {
		const connection = this.#connections
		try {
			await work()
		} catch (error) {
			if (!this.#parts.link.isConnected) return
			if (connection !== this.#connections) return
			const { message } = ensureError(error)
			for (const download of downloads) this.#report(download, message)
			this.#parts.onProblem(message)
		}
	}

	async #fetch(download) {
		const { blobId, size } = download
		download.blob ??= new Uint8Array(size)
		const read = async (offset, length) => {
			const fields = { blobId, offset, length }
			const { news } = download
			const { bytes } = await this.#parts.chunks.request('photo_read', fields)
			if (offset !== download.have) return
			download.blob.set(bytes, offset)
			download.have += bytes.length
			// The node has dropped its copy, unless it has reported more since.
			if (bytes.length < length && download.news === news) {
				download.nodeHas = download.have
			}
			this.#report(download, undefined)
		}
		const end = () => this.#available(download)
		await this.#parts.chunks.each(download.have, end, read)
		if (download.have === size) await this.#finish(download)
	}

	async #finish(download) {
		const { crypto, onWhole, onUndecodable } = this.#parts
		const { id, blobId, key, blob } = download
		if (bytesToHex(crypto.sha256(blob)) !== blobId) {
			download.have = 0
			throw new UserError('photo_damaged', 'This photo was damaged on its way')
		}
		const jpeg = openPhoto(crypto, key, blob)
		await (jpeg && isShowable(jpeg) ? onWhole(id, jpeg) : onUndecodable(id))
		this.cancel(id)
	}

	#report(download, problem) {
		const { id, have, size } = download
		download.problem = problem
		if (this.#downloads.has(id)) {
			this.#parts.transfers.report(id, have / size, problem)
		}
	}
}
