import * as fs from 'node:fs/promises'
import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import Database from 'better-sqlite3'
import { WebSocket } from 'ws'
import {
	inDataFolder,
	lockDataFolder,
	writeFileDurably,
} from '../../backend/lib/disk.js'
import { nodeCrypto } from '../../backend/lib/node-crypto.js'
import { systemClock } from '../../src/clock/system-clock.js'
import { MAX_FRAME_BYTES } from '../../src/protocol/limits.js'

/** The ports that do not touch the disk. */
export const systemPorts = {
	crypto: nodeCrypto,
	clock: systemClock,
	// A node's certificate is its own. The handshake inside proves the mesh.
	openSocket: (url) =>
		new WebSocket(url, {
			maxPayload: MAX_FRAME_BYTES,
			rejectUnauthorized: false,
		}),
}

function sqliteStorage(db) {
	db.pragma('journal_mode = WAL')
	db.pragma('synchronous = FULL')
	db.exec('CREATE TABLE IF NOT EXISTS items (key TEXT PRIMARY KEY, value BLOB)')
	const select = db.prepare('SELECT value FROM items WHERE key = ?').pluck()
	const upsert = db.prepare('INSERT OR REPLACE INTO items VALUES (?, ?)')
	const remove = db.prepare('DELETE FROM items WHERE key = ?')
	const range = db.prepare('SELECT key FROM items WHERE key BETWEEN ? AND ?')
	const write = db.transaction((rows) => {
		for (const [key, value] of rows) {
			if (value) upsert.run(key, value)
			else remove.run(key)
		}
	})
	return {
		getMany: async (keys) => keys.map((key) => select.get(key)),
		write: async (rows) => write(rows),
		keys: async (prefix) => range.pluck().all(prefix, `${prefix}\u{10ffff}`),
		clear: async () => void db.exec('DELETE FROM items; VACUUM'),
	}
}

function folder(dir) {
	const make = () => mkdirSync(dir, { recursive: true, mode: 0o700 })
	const pathOf = (name) => join(dir, encodeURIComponent(name))
	make()
	return {
		read: (name) =>
			fs.readFile(pathOf(name)).catch((error) => {
				if (error.code !== 'ENOENT') throw error
			}),
		write: async (name, data) => writeFileDurably(pathOf(name), data),
		delete: (name) => fs.rm(pathOf(name), { force: true }),
		clear: () => fs.rm(dir, { recursive: true, force: true }).then(make),
	}
}

/** A phone's ports over a folder. There is no keychain here, so its keys are files that only their owner can read. */
export function openFolderPorts(dataDir) {
	const unlock = lockDataFolder(dataDir)
	return inDataFolder(dataDir, () => {
		const db = new Database(join(dataDir, 'phone.db'))
		const secrets = folder(join(dataDir, 'secrets'))
		return {
			...systemPorts,
			storage: sqliteStorage(db),
			files: folder(join(dataDir, 'files')),
			secrets: {
				get: async (name) => (await secrets.read(name))?.toString(),
				set: secrets.write,
				delete: secrets.delete,
			},
			close() {
				db.close()
				unlock()
			},
		}
	})
}
