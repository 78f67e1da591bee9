import { existsSync } from 'node:fs'
import { open, stat } from 'node:fs/promises'
import Database from 'better-sqlite3'

/** Opens someone else's database, and leaves it and its folder as they were. */
export function openUntouched(path) {
	// Opened read-only, a file in WAL mode gets two more beside it, which only a writer clears up.
	const readonly = ['-wal', '-journal'].some((end) => existsSync(path + end))
	const db = new Database(path, { readonly, fileMustExist: true })
	db.pragma('query_only = ON')
	return db
}

function openTileDatabase(path, { writable = false } = {}) {
	const db = writable
		? new Database(path, { fileMustExist: true })
		: openUntouched(path)
	try {
		// A copy left in WAL mode would grow two more files beside it whenever it is read.
		if (writable) db.pragma('journal_mode = DELETE')
	} catch (error) {
		db.close()
		throw error
	}
	return {
		writable,
		async all(sql, parameters) {
			const statement = db.prepare(sql)
			if (statement.reader) return statement.all(parameters)
			statement.run(parameters)
			return []
		},
		close: () => db.close(),
	}
}

export async function readRange(path, position, length) {
	const handle = await open(path)
	try {
		const buffer = Buffer.allocUnsafe(length)
		const { bytesRead } = await handle.read({ buffer, position })
		return buffer.subarray(0, bytesRead)
	} finally {
		await handle.close()
	}
}

/** A file on disk as the importer takes it. Only our own copies are `writable`. */
export async function diskFile(path, options) {
	const { size } = await stat(path)
	return {
		size,
		read: (length) => readRange(path, 0, length),
		openDatabase: async () => openTileDatabase(path, options),
	}
}
