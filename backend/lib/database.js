import Database from 'better-sqlite3'
import { UserError } from '../../src/errors.js'
import { pack, unpack } from '../../src/protocol/codec.js'

export const NODE_FORMAT_VERSION = 1

export const newerData = (path) =>
	new UserError(
		'newer_data',
		`${path} was written by a newer version of mesh-team. Update to open it; nothing was changed`,
	)

/** The node's database, and `meta`, a small key-value table in it. Every commit is fsynced. */
export function openDatabase(path) {
	const db = new Database(path)
	if (db.pragma('user_version', { simple: true }) > NODE_FORMAT_VERSION) {
		db.close()
		throw newerData(path)
	}
	db.pragma('journal_mode = WAL')
	db.pragma('synchronous = FULL')
	// 4 MB, not 16: the system caches the file anyway.
	db.pragma('cache_size = -4000')
	db.exec('CREATE TABLE IF NOT EXISTS meta (key TEXT PRIMARY KEY, value BLOB)')
	db.pragma(`user_version = ${NODE_FORMAT_VERSION}`)

	const select = db.prepare('SELECT value FROM meta WHERE key = ?').pluck()
	const upsert = db.prepare('INSERT OR REPLACE INTO meta VALUES (?, ?)')
	const meta = {
		get(key) {
			const value = select.get(key)
			return (value && unpack(value)) ?? undefined
		},
		set: (key, value) => void upsert.run(key, pack(value ?? null)),
	}
	return { db, meta }
}
