import { rmSync } from 'node:fs'
import Database from 'better-sqlite3'

const MAX_CACHE_BYTES = 500_000_000
const EVICTED_AT_ONCE = 50

/** What has crossed the mesh once, kept so that it need not cross again. The oldest goes first. */
export class FarCache {
	#path
	#maxBytes
	#db

	constructor({ path, maxBytes = MAX_CACHE_BYTES }) {
		this.#path = path
		this.#maxBytes = maxBytes
	}

	/** Opened at first use, since most nodes never need it. */
	get #database() {
		if (this.#db) return this.#db
		const db = new Database(this.#path)
		db.pragma('journal_mode = WAL')
		db.pragma('synchronous = NORMAL')
		db.exec(`CREATE TABLE IF NOT EXISTS parts (
			layer TEXT, key TEXT, bytes BLOB, UNIQUE (layer, key)
		)`)
		return (this.#db = db)
	}

	/** Undefined if it was never fetched, and empty if the layer has no such part. */
	get(layer, key) {
		return this.#database
			.prepare('SELECT bytes FROM parts WHERE layer = ? AND key = ?')
			.pluck()
			.get(layer, key)
	}

	put(layer, key, bytes) {
		const db = this.#database
		const pragma = (name) => db.pragma(name, { simple: true })
		const used = () =>
			(pragma('page_count') - pragma('freelist_count')) * pragma('page_size')
		const evict = db.prepare(
			'DELETE FROM parts WHERE rowid IN (SELECT rowid FROM parts ORDER BY rowid LIMIT ?)',
		)
		while (used() > this.#maxBytes && evict.run(EVICTED_AT_ONCE).changes);
		db.prepare('REPLACE INTO parts VALUES (?, ?, ?)').run(layer, key, bytes)
	}

	forget(layer) {
		this.#database.prepare('DELETE FROM parts WHERE layer = ?').run(layer)
	}

	erase() {
		this.close()
		for (const suffix of ['', '-wal', '-shm']) {
			rmSync(this.#path + suffix, { force: true })
		}
	}

	close() {
		this.#db?.close()
		this.#db = undefined
	}
}
