import { statSync, writeFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import Database from 'better-sqlite3'
import { zipSync } from 'fflate'
import { encodePng } from './png.js'
import { flipRow, rangesOfBox } from './tile-grid.js'

export const RED = [220, 20, 20, 255]
export const GREEN = [20, 180, 20, 255]
export const BLUE = [20, 20, 220, 255]
export const YELLOW = [240, 220, 0, 255]

export function paintedPng(width, height, colorAt) {
	const data = new Uint8Array(width * height * 4)
	for (let at = 0; at < width * height; at++) {
		data.set(colorAt(at % width, Math.floor(at / width)), at * 4)
	}
	return encodePng({ width, height, data })
}

export const solidPng = (color, size = 256) =>
	paintedPng(size, size, () => color)

/** Red, green, blue and yellow, clockwise from the top left. */
export const quarteredPng = (size = 64) =>
	paintedPng(size, size, (x, y) => {
		if (y < size / 2) return x < size / 2 ? RED : GREEN
		return x < size / 2 ? YELLOW : BLUE
	})

/** A vector tile with one layer, which one square fills. */
export function vectorTile(layerName) {
	const field = (tag, bytes) => [tag, bytes.length, ...bytes]
	const square = [9, 0, 0, 26, 128, 64, 0, 0, 128, 64, 255, 63, 0, 15]
	const feature = [0x18, 3, ...field(0x22, square)]
	const name = field(0x0a, Buffer.from(layerName))
	return Buffer.from(field(0x1a, [0x78, 2, ...name, ...field(0x12, feature)]))
}

/** Every tile of a box at some zooms, as `{ z, x, y, bytes }`. */
export function tilesOfBox(bbox, zooms, bytesOf) {
	const tiles = []
	for (const range of zooms.flatMap((zoom) => rangesOfBox(bbox, zoom))) {
		for (let x = range.left; x <= range.right; x++) {
			for (let y = range.top; y <= range.bottom; y++) {
				const tile = { z: range.zoom, x, y }
				tiles.push({ ...tile, bytes: bytesOf(tile) })
			}
		}
	}
	return tiles
}

/** Writes an .mbtiles with no index, as some tools do. `sql` then runs on it. */
export function writeMbtiles(path, tiles, { metadata = {}, sql = '' } = {}) {
	const db = new Database(path)
	db.exec(`PRAGMA synchronous = OFF; BEGIN;
		CREATE TABLE metadata (name TEXT, value TEXT);
		CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB)`)
	for (const entry of Object.entries(metadata)) {
		db.prepare('INSERT INTO metadata VALUES (?, ?)').run(entry)
	}
	const insert = db.prepare('INSERT INTO tiles VALUES (?, ?, ?, ?)')
	for (const { z, x, y, bytes } of tiles) insert.run(z, x, flipRow(z, y), bytes)
	db.exec(`COMMIT; ${sql}`).close()
	return path
}

export const kml = (body) =>
	`<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${body}</Document></kml>`

export const groundOverlay = (href, [west, south, east, north], extra = {}) =>
	`<GroundOverlay>${extra.inside ?? ''}<Icon><href>${href}</href></Icon><LatLonBox>
		<north>${north}</north><south>${south}</south><east>${east}</east><west>${west}</west>
		<rotation>${extra.rotation ?? 0}</rotation></LatLonBox></GroundOverlay>`

export const pointAt = (coordinates, name = 'Camp') =>
	`<Placemark><name>${name}</name><Point><coordinates>${coordinates}</coordinates></Point></Placemark>`

/** `entries` are text or bytes by path. */
export const zipOf = (entries, options) =>
	zipSync(
		Object.fromEntries(
			Object.entries(entries).map(([path, content]) => [
				path,
				Buffer.from(content),
			]),
		),
		options,
	)

export function writeKmz(folder, name, entries) {
	const path = join(folder, name)
	writeFileSync(path, zipOf(entries))
	return path
}

/** A file as the command line's `layerFiles` port takes it. */
export const pickedFile = (path) => ({
	name: basename(path),
	size: statSync(path).size,
	path,
})

/** Bytes as the importer takes a file that is no database. */
export const memoryFile = (bytes) => ({
	size: bytes.length,
	read: async (length) => bytes.subarray(0, length),
})
