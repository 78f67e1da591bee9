import { UserError } from '../../errors.js'
import { damagedMap } from '../damaged.js'
import { startsWith } from '../tile-bytes.js'
import { Archive, openZip } from './archive.js'
import { readKmz } from './kmz.js'
import { MAX_KMZ_BYTES, MEGABYTE } from './limits.js'
import { checkPages, describeMbtiles, indexTiles } from './mbtiles.js'

/** SQLite's words for a fault in the file, as against a full or failing disk. */
const FAULT_IN_FILE =
	/database disk image is malformed|file is not a database|malformed database schema|unsupported file format|no such (column|table|function|module|collation sequence): [\w.]+|is circularly defined/

async function readMbtiles(file) {
	let db
	try {
		db = await file.openDatabase()
		await checkPages(db)
		if (db.writable) await indexTiles(db)
		return { summary: await describeMbtiles(db) }
	} catch (error) {
		const fault =
			!(error instanceof UserError) && FAULT_IN_FILE.exec(error.message)
		throw fault ? damagedMap(fault[0]) : error
	} finally {
		await db?.close()
	}
}

async function openArchive(file, head) {
	const zipped = startsWith(head, 'PK')
	// Some sites save bare KML under the name .kmz.
	if (
		!zipped &&
		!/<(\w+:)?kml[\s>]/.test(String.fromCharCode(...head).replaceAll('\0', ''))
	) {
		throw damagedMap('it is neither an .mbtiles database nor a .kmz archive')
	}
	if (file.size > MAX_KMZ_BYTES) {
		throw damagedMap(`a .kmz may be at most ${MAX_KMZ_BYTES / MEGABYTE} MB`)
	}
	const bytes = await file.read(file.size)
	if (zipped) return openZip(bytes)
	return new Archive([
		{ path: 'doc.kml', size: bytes.length, read: async () => bytes },
	])
}

/**
 * Reads an .mbtiles or a .kmz, told apart by their bytes, or throws the cause of refusing it.
 *
 * `file` is `{ size, read(length), openDatabase() }`, and the database `{ all, close, writable }`.
 * Resolves to `{ summary }`, and for a .kmz also to its `overlays` and `features`.
 */
export async function readMapFile(file) {
	if (!file.size) throw damagedMap('the file is empty')
	const head = await file.read(Math.min(file.size, 2048))
	if (startsWith(head, 'SQLite format 3\0')) return readMbtiles(file)
	return readKmz(await openArchive(file, head))
}
