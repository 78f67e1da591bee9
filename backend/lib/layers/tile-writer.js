import Database from 'better-sqlite3'
import { tileParameters } from '../../../src/maps/tile-bytes.js'

/** Opens an .mbtiles to add tiles to, making it if need be. A power cut loses only the newest. */
export function openTileWriter(path, metadata) {
	const db = new Database(path)
	db.pragma('journal_mode = WAL')
	db.pragma('synchronous = NORMAL')
	db.exec(`
		CREATE TABLE IF NOT EXISTS metadata (name TEXT PRIMARY KEY, value TEXT);
		CREATE TABLE IF NOT EXISTS tiles (
			zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB,
			UNIQUE (zoom_level, tile_column, tile_row)
		)`)
	const describe = db.prepare('REPLACE INTO metadata VALUES (?, ?)')
	for (const entry of Object.entries(metadata)) describe.run(entry)
	const insert = db.prepare('INSERT OR IGNORE INTO tiles VALUES (?, ?, ?, ?)')
	return {
		db,
		put: (tile, bytes) => insert.run(...tileParameters(tile), bytes),
		isEmpty: () => !db.prepare('SELECT 1 FROM tiles').get(),
		close: () => db.close(),
	}
}
