import { basename } from 'node:path'
import { UserError } from '../../../src/errors.js'
import { flipRow } from '../../../src/maps/tile-grid.js'
import { openUntouched } from './disk-file.js'
import { openTileWriter } from './tile-writer.js'

const IN_RANGE = `FROM tiles WHERE zoom_level = :zoom AND length(tile_data) > 0
	AND tile_column BETWEEN :left AND :right AND tile_row BETWEEN :south AND :north`
const TILES_PER_COMMIT = 200

const boundsOf = ({ zoom, left, top, right, bottom }) => ({
	zoom,
	left,
	right,
	south: flipRow(zoom, bottom),
	north: flipRow(zoom, top),
})

/** The operator's file is only ever read. These calls block, so they run in the worker. */
function withSource(path, use) {
	let db
	try {
		db = openUntouched(path)
		return use(db)
	} catch (error) {
		if (error instanceof UserError) throw error
		throw new UserError(
			'source_failed',
			`Tiles could not be copied from ${basename(path)}: ${error.message}`,
		)
	} finally {
		db?.close()
	}
}

function measure(db, ranges) {
	const query = db.prepare(
		`SELECT count(*) AS tiles, total(length(tile_data)) AS bytes ${IN_RANGE}`,
	)
	const size = { tiles: 0, sizeBytes: 0, maxZoom: 0 }
	for (const range of ranges) {
		const { tiles, bytes } = query.get(boundsOf(range))
		size.tiles += tiles
		size.sizeBytes += bytes
		if (tiles) size.maxZoom = range.zoom
	}
	return size
}

export const measureRanges = ({ path, ranges }) =>
	withSource(path, (db) => measure(db, ranges))

function metadataOf(db) {
	try {
		const rows = db.prepare(
			"SELECT name, value FROM metadata WHERE name IN ('attribution', 'format', 'json')",
		)
		return Object.fromEntries(rows.raw().all())
	} catch {
		return {}
	}
}

/** Run again after a cut, it writes only the tiles that are still missing. */
export const copyRanges = ({ path, ranges, target, metadata, onProgress }) =>
	withSource(path, (db) => {
		const { tiles } = measure(db, ranges)
		const query = db.prepare(
			`SELECT tile_column, tile_row, CAST(tile_data AS BLOB) ${IN_RANGE}`,
		)
		const writer = openTileWriter(target, { ...metadataOf(db), ...metadata })
		let done = 0
		let sizeBytes = 0
		try {
			writer.db.exec('BEGIN')
			for (const range of ranges) {
				const z = range.zoom
				for (const [x, row, bytes] of query.raw().iterate(boundsOf(range))) {
					writer.put({ z, x, y: flipRow(z, row) }, bytes)
					sizeBytes += bytes.length
					if (++done % TILES_PER_COMMIT) continue
					writer.db.exec('COMMIT; BEGIN')
					onProgress({ share: done / tiles, sizeBytes })
				}
			}
			writer.db.exec('COMMIT')
		} finally {
			writer.close()
		}
	})
