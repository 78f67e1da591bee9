import { mkdirSync, readdirSync, rmSync } from 'node:fs'
import { open, rename, stat, statfs } from 'node:fs/promises'
import { join } from 'node:path'
import Database from 'better-sqlite3'
import EventEmitter from 'eventemitter3'
import { UserError } from '../../../src/errors.js'
import { formatSize } from '../../../src/maps/format-size.js'
import { readyFields } from '../../../src/maps/layer-record.js'
import { TILE_QUERY, tileParameters } from '../../../src/maps/tile-bytes.js'
import { readRange } from './disk-file.js'
import { runOffThread } from './off-thread.js'

/** Maps must never take the room that messages need. */
const RESERVE_BYTES = 300_000_000
/** A phone is told of every layer on every node when it connects. */
const MAX_LAYERS = 100
/** The system's file cache does the real work, and this much is held for each open layer. */
const PAGE_CACHE_KB = 2000

export const noSuchLayer = () =>
	new UserError('no_layer', 'That layer is no longer on the mesh')

async function flush(path) {
	const handle = await open(path)
	await handle.sync().finally(() => handle.close())
}

/** The layers that this node holds: a record and a file for each. Emits 'change'. */
export class Library extends EventEmitter {
	#db
	#folder
	#layers
	#readers = new Map()

	constructor({ db, folder }) {
		super()
		this.#db = db
		this.#folder = folder
		db.exec(
			'CREATE TABLE IF NOT EXISTS layers (id TEXT PRIMARY KEY, record TEXT NOT NULL)',
		)
		const rows = db
			.prepare('SELECT id, record FROM layers ORDER BY rowid')
			.all()
		this.#layers = new Map(rows.map((row) => [row.id, JSON.parse(row.record)]))
		mkdirSync(folder, { recursive: true })
		this.#removeFiles((id) => !this.#layers.has(id))
	}

	list = () => [...this.#layers.values()]
	get = (id) => this.#layers.get(id)
	/** Where a layer's file grows until `adopt` has checked it. */
	draftPath = (id) => join(this.#folder, `${id}.part`)
	#path = (id) => join(this.#folder, `${id}.map`)

	save(layer) {
		this.#db
			.prepare(
				'INSERT INTO layers VALUES (?, ?) ON CONFLICT DO UPDATE SET record = excluded.record',
			)
			.run(layer.id, JSON.stringify(layer))
		this.show(layer)
	}

	/** A change that is not worth a write to disk, such as progress. */
	show(layer) {
		this.#layers.set(layer.id, layer)
		this.emit('change')
	}

	checkCount() {
		if (this.#layers.size < MAX_LAYERS) return
		throw new UserError(
			'too_many_layers',
			`A node holds at most ${MAX_LAYERS} layers. Delete one first`,
		)
	}

	async checkRoom(bytes) {
		const { bavail, bsize } = await statfs(this.#folder)
		const room = bavail * bsize - RESERVE_BYTES
		if (bytes <= room) return
		throw new UserError(
			'node_full',
			`The node has room for only ${formatSize(Math.max(0, room))} more of maps`,
		)
	}

	/** Checks a layer's draft with the importer, and makes the layer ready. */
	async adopt(layer, signal) {
		const draft = this.draftPath(layer.id)
		const summary = await runOffThread('inspect', { path: draft }, { signal })
		const { size } = await stat(draft)
		await flush(draft)
		await rename(draft, this.#path(layer.id))
		await flush(this.#folder)
		signal.throwIfAborted()
		this.save({ ...layer, ...readyFields(summary), sizeBytes: size })
	}

	tile(id, tile) {
		const layer = this.#layers.get(id)
		if (layer?.state !== 'ready' || layer.format === 'kmz') throw noSuchLayer()
		const bytes = this.#reader(id).get(tileParameters(tile))
		return bytes?.length && Buffer.isBuffer(bytes) ? bytes : undefined
	}

	#reader(id) {
		if (!this.#readers.has(id)) {
			const db = new Database(this.#path(id), { readonly: true })
			db.pragma(`cache_size = -${PAGE_CACHE_KB}`)
			// The file never changes, so one lock serves every read.
			db.pragma('locking_mode = EXCLUSIVE')
			this.#readers.set(id, db.prepare(TILE_QUERY).pluck())
		}
		return this.#readers.get(id)
	}

	async read(id, offset, length) {
		if (this.#layers.get(id)?.state !== 'ready') throw noSuchLayer()
		return readRange(this.#path(id), offset, length)
	}

	/** Also clears up after a layer that was never saved. */
	remove(id) {
		this.#readers.get(id)?.database.close()
		this.#readers.delete(id)
		if (this.#layers.delete(id)) {
			this.#db.prepare('DELETE FROM layers WHERE id = ?').run(id)
			this.emit('change')
		}
		this.#removeFiles((owner) => owner === id)
	}

	#removeFiles(isDoomed) {
		for (const name of readdirSync(this.#folder)) {
			if (isDoomed(name.split('.')[0])) {
				rmSync(join(this.#folder, name), { force: true, recursive: true })
			}
		}
	}

	close() {
		for (const { database } of this.#readers.values()) database.close()
		this.#readers.clear()
	}
}
