import {
	Factory,
	SQLITE_OPEN_READWRITE,
	SQLITE_ROW,
} from '@journeyapps/wa-sqlite'
import loadSqlite from '@journeyapps/wa-sqlite/dist/wa-sqlite.mjs'
import wasmUrl from '@journeyapps/wa-sqlite/dist/wa-sqlite.wasm'
import { inflateTile } from '@core/maps/importer/vector-tile'
import { TILE_QUERY, tileParameters } from '@core/maps/tile-bytes'
import { BlobFileSystem } from './blob-file-system'

// Metro turns SQLite's `import.meta` into this, and defines it only in the page.
globalThis.__ExpoImportMetaRegistry ??= { url: self.location.href }

let sqlite
let fileSystem
let db

const methods = {
	async open(blob) {
		const module = await loadSqlite({ locateFile: () => wasmUrl })
		sqlite = Factory(module)
		fileSystem = new BlobFileSystem('blob', module, blob)
		sqlite.vfs_register(fileSystem, true)
		db = await sqlite.open_v2('map', SQLITE_OPEN_READWRITE)
		await sqlite.exec(
			db,
			'PRAGMA journal_mode = OFF; PRAGMA temp_store = MEMORY',
		)
	},

	async all(sql, parameters) {
		const rows = []
		for await (const statement of sqlite.statements(db, sql)) {
			sqlite.bind_collection(statement, parameters)
			const names = sqlite.column_names(statement)
			while ((await sqlite.step(statement)) === SQLITE_ROW) {
				const values = sqlite.row(statement)
				rows.push(Object.fromEntries(names.map((name, i) => [name, values[i]])))
			}
		}
		return rows
	},

	async tile(tile) {
		const [row] = await methods.all(TILE_QUERY, tileParameters(tile))
		const [bytes] = Object.values(row ?? {})
		return bytes?.byteLength ? inflateTile(bytes) : undefined
	},

	changes: () => fileSystem.changes(),
}

self.onmessage = async ({ data: { id, method, values } }) => {
	try {
		self.postMessage({ id, result: await methods[method](...values) })
	} catch (error) {
		self.postMessage({ id, error: error.message })
	}
}
