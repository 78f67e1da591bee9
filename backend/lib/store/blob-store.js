import { EventEmitter } from 'eventemitter3'
import { UserError } from '../../../src/errors.js'
import { MAX_SEGMENT_LENGTH, SEGMENT_KIND, segmentId } from './segments.js'

/** A sealed photo, with room to spare. */
export const MAX_BLOB_BYTES = 400_000
/** Fits one database page, and delays a blob by 0.2 s at each hop of 150 kbit/s. */
export const CHUNK_BYTES = 4000

const SCHEMA = `
	CREATE TABLE IF NOT EXISTS blobs (
		segment INTEGER PRIMARY KEY,
		hash BLOB NOT NULL,
		size INTEGER NOT NULL,
		uploader TEXT
	);
	CREATE TABLE IF NOT EXISTS blob_chunks (
		segment INTEGER NOT NULL,
		position INTEGER NOT NULL,
		bytes BLOB NOT NULL,
		PRIMARY KEY (segment, position)
	);
`

const chunkCount = (size) => Math.ceil(size / CHUNK_BYTES)
const segmentOf = (hash) => segmentId(SEGMENT_KIND.blob, hash)
const fromHex = (id) => Buffer.from(id.padEnd(64, '0'), 'hex')

export const damagedBlob = () =>
	new UserError('blob_damaged', 'The photo was damaged on its way to the node')

/**
 * Blobs, named by their SHA-256, each a segment of equal chunks.
 * Emits 'progress' `{ id, size, have, complete }`, and 'written' (segment) for one that was put here.
 */
export class BlobStore extends EventEmitter {
	#sql
	#crypto
	#segments
	#write

	constructor({ db, crypto, segments, write }) {
		super()
		db.exec(SCHEMA)
		this.#crypto = crypto
		this.#segments = segments
		this.#write = write
		const column = (sql) => db.prepare(sql).pluck()
		this.#sql = {
			get: db.prepare('SELECT * FROM blobs WHERE segment = ?'),
			save: db.prepare('REPLACE INTO blobs VALUES (?, ?, ?, ?)'),
			saveChunk: db.prepare('REPLACE INTO blob_chunks VALUES (?, ?, ?)'),
			positions: column(
				'SELECT position FROM blob_chunks WHERE segment = ? AND position >= ? ORDER BY position',
			),
			chunks: column(
				'SELECT bytes FROM blob_chunks WHERE segment = ? AND position >= ? AND position < ? ORDER BY position',
			),
			drop: db.prepare('DELETE FROM blobs WHERE segment = ?'),
			dropChunks: db.prepare('DELETE FROM blob_chunks WHERE segment = ?'),
			erase: db.prepare('DELETE FROM blobs'),
			eraseChunks: db.prepare('DELETE FROM blob_chunks'),
		}
	}

	status(id) {
		const blob = this.#find(id)
		if (!blob) return undefined
		const { length } = this.#segments.get(blob.segment)
		const have = Math.min(blob.size, length * CHUNK_BYTES)
		return { size: blob.size, have, complete: have === blob.size }
	}

	read(id, offset, length) {
		const end = Math.min(offset + length, this.status(id)?.have ?? 0)
		if (end <= offset) return new Uint8Array()
		const first = Math.floor(offset / CHUNK_BYTES)
		const start = first * CHUNK_BYTES
		const segment = segmentOf(fromHex(id))
		const chunks = this.#sql.chunks.all(segment, first, chunkCount(end))
		return Buffer.concat(chunks).subarray(offset - start, end - start)
	}

	/** Stores a whole blob from a phone. */
	put({ id, bytes, uploader }) {
		const hash = fromHex(id)
		if (!hash.equals(this.#crypto.sha256(bytes))) throw damagedBlob()
		const segment = this.#write(bytes.length, () => {
			const empty = this.#empty(this.#segments.get(segmentOf(hash)))
			this.#sql.save.run(empty.id, hash, bytes.length, uploader)
			for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
				const chunk = bytes.subarray(at, at + CHUNK_BYTES)
				this.#sql.saveChunk.run(empty.id, at / CHUNK_BYTES, chunk)
			}
			return this.#segments.extend(empty, this.positions(empty))
		})
		this.emit('progress', { id, ...this.status(id) })
		this.emit('written', segment)
	}

	/**
	 * Stores a chunk from a neighbour. Returns the blob's segment before and after; it is empty
	 * again if the whole turned out not to match its hash.
	 */
	receive({ hash, size, position, bytes, age }) {
		const before = this.#segments.get(segmentOf(hash))
		const expected = Math.min(CHUNK_BYTES, size - position * CHUNK_BYTES)
		const known = this.#sql.get.get(before.id)
		const fits =
			bytes.length === expected &&
			expected > 0 &&
			(!known || (known.size === size && known.hash.equals(hash)))
		const isWanted = position >= before.length && before.floor === 0
		if (!fits || !isWanted) return { before, after: before }

		const after = this.#write(bytes.length, () => {
			// Making room may have dropped this very blob.
			const segment = this.#segments.get(before.id)
			if (segment.floor) return segment
			if (!known) this.#sql.save.run(segment.id, hash, size, null)
			this.#sql.saveChunk.run(segment.id, position, bytes)
			const next = this.#segments.extend(segment, this.positions(segment), age)
			return this.#isDamaged(next, hash, size) ? this.#empty(next) : next
		})
		const id = Buffer.from(hash).toString('hex')
		const status = this.status(id)
		if (status && after.length !== before.length) {
			this.emit('progress', { id, ...status })
		}
		return { before, after }
	}

	chunk(segment, position) {
		const { hash, size } = this.#sql.get.get(segment)
		const bytes = this.#sql.chunks.get(segment, position, position + 1)
		return { hash, size, position, bytes }
	}

	isArriving({ id, length }) {
		return length < chunkCount(this.#sql.get.get(id)?.size ?? 0)
	}

	/** Those held at or past the segment's length. */
	positions({ id, length }) {
		return this.#sql.positions.all(id, length)
	}

	markReceived(id, deviceId) {
		const blob = this.#find(id)
		if (blob && blob.uploader !== deviceId) {
			this.#segments.markShared(blob.segment, chunkCount(blob.size))
		}
	}

	/** Whether this node had all of a blob, and retention has since dropped it. */
	hasOutlived({ id, size }) {
		const { floor } = this.#segments.get(segmentOf(fromHex(id)))
		return floor > 0 && floor === chunkCount(size)
	}

	/** Drops a blob, and does not fetch it again. */
	drop(segment) {
		const end = this.isArriving(segment) ? MAX_SEGMENT_LENGTH : segment.length
		this.#sql.dropChunks.run(segment.id)
		this.#sql.drop.run(segment.id)
		const changes = { floor: end, length: end, top: end, unshared: null }
		this.#segments.update(segment, changes)
	}

	erase() {
		this.#sql.erase.run()
		this.#sql.eraseChunks.run()
	}

	#find(id) {
		const hash = fromHex(id)
		const blob = hash.length === 32 && this.#sql.get.get(segmentOf(hash))
		return blob && blob.hash.equals(hash) ? blob : undefined
	}

	#isDamaged({ id, length }, hash, size) {
		if (length < chunkCount(size)) return false
		const whole = Buffer.concat(this.#sql.chunks.all(id, 0, length))
		return Buffer.compare(hash, this.#crypto.sha256(whole)) !== 0
	}

	#empty(segment) {
		this.#sql.dropChunks.run(segment.id)
		const changes = { floor: 0, length: 0, top: 0, unshared: null }
		return this.#segments.update(segment, changes)
	}
}
