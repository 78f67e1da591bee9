/* global FileReaderSync */
import { FacadeVFS } from '@journeyapps/wa-sqlite/src/FacadeVFS.js'
import {
	SQLITE_IOERR_SHORT_READ,
	SQLITE_OK,
} from '@journeyapps/wa-sqlite/src/sqlite-constants.js'

/** A multiple of every SQLite page size. Each read of a Blob has a high fixed cost. */
const BLOCK_BYTES = 256 * 1024
const BLOCKS_KEPT = 32
/** Two bytes of the header ask for WAL mode, which needs files beside this one. */
const JOURNAL_MODE_AT = 18

/** Shows SQLite one Blob as its only file. What it writes stays in memory. */
export class BlobFileSystem extends FacadeVFS {
	#blob
	#size
	#recent = new Map()
	#written = new Map()

	constructor(name, module, blob) {
		super(name, module)
		this.#blob = blob
		this.#size = blob.size
	}

	#block(index) {
		const held = this.#written.get(index) ?? this.#recent.get(index)
		if (held) return held
		const slice = this.#blob.slice(
			index * BLOCK_BYTES,
			(index + 1) * BLOCK_BYTES,
		)
		const block = new Uint8Array(BLOCK_BYTES)
		block.set(new Uint8Array(new FileReaderSync().readAsArrayBuffer(slice)))
		if (index === 0) block.fill(1, JOURNAL_MODE_AT, JOURNAL_MODE_AT + 2)
		if (this.#recent.size === BLOCKS_KEPT) {
			this.#recent.delete(this.#recent.keys().next().value)
		}
		this.#recent.set(index, block)
		return block
	}

	jOpen(name, file, flags, flagsOut) {
		flagsOut.setInt32(0, flags, true)
		return SQLITE_OK
	}

	jAccess(name, flags, exists) {
		exists.setInt32(0, 0, true)
		return SQLITE_OK
	}

	jFileSize(file, size) {
		size.setBigInt64(0, BigInt(this.#size), true)
		return SQLITE_OK
	}

	jRead(file, target, offset) {
		const start = offset % BLOCK_BYTES
		const block = this.#block(Math.floor(offset / BLOCK_BYTES))
		target.set(block.subarray(start, start + target.length))
		return offset + target.length > this.#size
			? SQLITE_IOERR_SHORT_READ
			: SQLITE_OK
	}

	jWrite(file, bytes, offset) {
		const index = Math.floor(offset / BLOCK_BYTES)
		const block = this.#block(index)
		block.set(bytes.subarray(), offset % BLOCK_BYTES)
		this.#written.set(index, block)
		this.#size = Math.max(this.#size, offset + bytes.length)
		return SQLITE_OK
	}

	/** The file as it now is, or undefined if nothing was written. */
	changes() {
		if (!this.#written.size) return undefined
		const parts = []
		let end = 0
		for (const index of [...this.#written.keys()].sort((a, b) => a - b)) {
			const start = index * BLOCK_BYTES
			parts.push(this.#blob.slice(end, start), this.#written.get(index))
			end = start + BLOCK_BYTES
		}
		return new Blob([...parts, this.#blob.slice(end)]).slice(0, this.#size)
	}
}
