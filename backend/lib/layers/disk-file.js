import { open, stat } from 'node:fs/promises'
import Database from 'better-sqlite3'

/** Opens an .mbtiles as the importer expects a database. */
export function openTileDatabase(path, { writable = false } = {}) {
	const db = new Database(path, { readonly: !writable, fileMustExist: true })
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
