import { CONTENTS_FILE, SOURCE_FILE, tileFile } from '../layer-files.js'
import { encodePng } from '../png.js'
import { flipRow } from '../tile-grid.js'
import { decodeImage } from './decode-image.js'
import { readMapFile } from './index.js'
import { drawsAsItIs, planPieces, warpPiece } from './warp.js'

const TILES_PER_QUERY = 100

/** Yields each image to draw for an overlay, and how much of the overlay is then done. */
async function* imagesOf(overlay, { flat }) {
	const { image, corners, opacity } = overlay
	if (drawsAsItIs(overlay, { flat })) {
		const bytes = await image.read()
		yield { bytes, type: image.type, corners, opacity, done: 1 }
		return
	}
	const picture = await decodeImage(image)
	const pieces = planPieces(overlay)
	for (const [i, piece] of pieces.entries()) {
		const warped = warpPiece(overlay, picture, piece)
		yield {
			bytes: warped && encodePng(warped),
			type: 'png',
			corners: piece.corners,
			opacity: 1,
			done: (i + 1) / pieces.length,
		}
	}
}

async function unpackKmz({ overlays, features }, { write, flat, onProgress }) {
	const drawn = []
	for (const [i, overlay] of overlays.entries()) {
		const { minZoom, maxZoom } = overlay
		for await (const image of imagesOf(overlay, { flat })) {
			const { bytes, type, corners, opacity, done } = image
			if (bytes) {
				const file = `images/${drawn.length}.${type}`
				await write(file, bytes)
				drawn.push({ file, corners, opacity, minZoom, maxZoom })
			}
			await onProgress((i + done) / overlays.length)
		}
	}
	const contents = JSON.stringify({ overlays: drawn, features })
	await write(CONTENTS_FILE, new TextEncoder().encode(contents))
}

async function unpackTiles(db, { ranges, tiles }, { write, onProgress }) {
	let done = 0
	for (const { zoom, left, right } of ranges) {
		let after = [left, -1]
		for (;;) {
			const rows = await db.all(
				`SELECT tile_column AS x, tile_row AS row, CAST(tile_data AS BLOB) AS bytes FROM tiles
				WHERE zoom_level = ? AND (tile_column, tile_row) > (?, ?) AND tile_column <= ?
				ORDER BY tile_column, tile_row LIMIT ?`,
				[zoom, ...after, right, TILES_PER_QUERY],
			)
			if (!rows.length) break
			for (const { x, row, bytes } of rows) {
				const tile = { z: zoom, x: Number(x), y: flipRow(zoom, row) }
				if (bytes?.length) await write(tileFile(tile), bytes)
			}
			after = [rows.at(-1).x, rows.at(-1).row]
			done += rows.length
			await onProgress(done / tiles)
		}
	}
}

/**
 * Checks the map file in a layer's folder, and turns it into what this phone's renderer draws.
 * `onProgress(share)` is awaited, so it can let the screen move, or throw to stop the work.
 */
export async function unpackLayer({ files, id, onProgress }) {
	const source = await files.open(id)
	const map = await readMapFile(source)
	const { summary } = map
	const write = (name, bytes) => files.write(id, name, bytes)
	if (summary.format === 'kmz') {
		await unpackKmz(map, { write, flat: files.flat, onProgress })
	} else if (files.flat && summary.format !== 'pbf') {
		const db = await source.openDatabase()
		try {
			await unpackTiles(db, summary, { write, onProgress })
		} finally {
			await db.close()
		}
	} else {
		return summary
	}
	await files.remove(id, SOURCE_FILE)
	return summary
}
