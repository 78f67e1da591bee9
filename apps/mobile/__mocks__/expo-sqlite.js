import { fileURLToPath } from 'node:url'
import Database from 'better-sqlite3'

const withPlainBlobs = (row) =>
	Object.fromEntries(
		Object.entries(row).map(([name, value]) => [
			name,
			Buffer.isBuffer(value) ? new Uint8Array(value) : value,
		]),
	)

/** Real SQLite. Like the library, it reads the folder as a URI and creates a missing file. */
export async function openDatabaseAsync(name, options, folder) {
	const db = new Database(
		fileURLToPath(`${folder.replace(/\/*$/, '')}/${name}`),
	)
	return {
		async execAsync(sql) {
			db.exec(sql)
		},
		async getAllAsync(sql, parameters = []) {
			const statement = db.prepare(sql)
			if (statement.reader) return statement.all(parameters).map(withPlainBlobs)
			statement.run(parameters)
			return []
		},
		async closeAsync() {
			db.close()
		},
	}
}
