import assert from 'node:assert/strict'
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { test } from 'node:test'
import { deflateSync, gzipSync } from 'node:zlib'
import Database from 'better-sqlite3'
import { diskFile } from '../../../backend/lib/layers/disk-file.js'
import { temporaryDir } from '../../../testing/cleanup.js'
import {
	RED,
	solidPng,
	tilesOfBox,
	vectorTile,
	writeMbtiles,
} from '../test-helpers.js'
import { TILE_QUERY } from '../tile-bytes.js'
import { readMapFile } from './index.js'

const PNG = solidPng(RED)
const WORLD = { z: 0, x: 0, y: 0, bytes: PNG }
const AS_VIEW = `
	CREATE TABLE map AS SELECT zoom_level, tile_column, tile_row, rowid AS tile_id FROM tiles;
	CREATE TABLE images AS SELECT rowid AS tile_id, tile_data FROM tiles;
	DROP TABLE tiles;
	CREATE VIEW tiles AS SELECT zoom_level, tile_column, tile_row, tile_data FROM map JOIN images USING (tile_id)`

const write = (t, tiles, options) =>
	writeMbtiles(join(temporaryDir(t), 'a.mbtiles'), tiles, options)
const inspect = async (path, options) =>
	(await readMapFile(await diskFile(path, options))).summary
const rounded = (box) => box.map((edge) => Number(edge.toFixed(4)))

test('format, zooms, size and bounds come from the tiles, whatever the metadata says', async (t) => {
	const bytes = solidPng(RED, 512)
	const tiles = [
		{ z: 2, x: 2, y: 1, bytes },
		{ z: 3, x: 4, y: 2, bytes },
	]
	const metadata = {
		format: 'jpg',
		minzoom: '0',
		maxzoom: '18',
		bounds: 'everywhere',
		json: '{',
	}
	for (const options of [
		{ metadata },
		{ sql: 'DROP TABLE metadata' },
		{ sql: AS_VIEW },
	]) {
		const { format, minZoom, maxZoom, tileSize, bbox } = await inspect(
			write(t, tiles, options),
		)
		assert.deepEqual(
			[format, minZoom, maxZoom, tileSize, rounded(bbox)],
			['png', 2, 3, 512, [0, 40.9799, 45, 66.5133]],
		)
	}
})

test('tiles on both sides of the antimeridian give a box across it', async (t) => {
	const tiles = tilesOfBox([177, -19, -179, -16], [6], () => PNG)
	const [west, , east] = (await inspect(write(t, tiles))).bbox
	assert.deepEqual([west, east], [174.375, -174.375])
})

test('vector tiles give their layers, plain or compressed', async (t) => {
	for (const pack of [(bytes) => bytes, gzipSync, deflateSync]) {
		const tiles = [{ ...WORLD, bytes: pack(vectorTile('water')) }]
		const metadata = { json: '{"vector_layers":[{"id":"roads"}]}' }
		const { format, vectorLayers } = await inspect(
			write(t, tiles, { metadata }),
		)
		assert.deepEqual([format, vectorLayers], ['pbf', ['roads', 'water']])
	}
})

test('empty tiles are passed over, and those off the grid are reported', async (t) => {
	const tiles = [
		{ z: 1, x: 0, y: 0, bytes: null },
		{ z: 1, x: 1, y: 0, bytes: PNG },
		{ z: 1, x: 7, y: 0, bytes: PNG },
	]
	const { format, skipped } = await inspect(write(t, tiles))
	assert.deepEqual(
		[format, skipped],
		['png', [{ item: '1 of the tiles', reason: 'off the map grid' }]],
	)
})

test('our own copy gets an index, and a file that is only inspected is left as it was', async (t) => {
	for (const sql of ['', AS_VIEW, 'PRAGMA journal_mode = WAL']) {
		const path = write(t, [WORLD], { sql })
		const before = readFileSync(path)
		await inspect(path)
		assert.deepEqual(readFileSync(path), before)
		assert.deepEqual(readdirSync(dirname(path)), ['a.mbtiles'])
		const copy = join(temporaryDir(t), 'copy')
		writeFileSync(copy, before)
		await inspect(copy, { writable: true })
		const db = new Database(copy)
		const plan = db.prepare(`EXPLAIN QUERY PLAN ${TILE_QUERY}`).all(0, 0, 0)
		assert.doesNotMatch(JSON.stringify(plan), /SCAN|AUTOMATIC/)
		db.close()
	}
})

test('a file that cannot be drawn is refused with its cause', async (t) => {
	const endless = `DROP TABLE tiles; CREATE VIEW tiles AS
		WITH n(i) AS (SELECT 0 UNION ALL SELECT i + 1 FROM n)
		SELECT i AS zoom_level, 0 AS tile_column, 0 AS tile_row, x'00' AS tile_data FROM n`
	const unfinished = write(
		t,
		tilesOfBox([-180, -80, 180, 80], [4], () => PNG),
	)
	writeFileSync(unfinished, readFileSync(unfinished).fill(0, 40_960))
	const cases = [
		[write(t, []), 'it holds no tiles'],
		[write(t, [], { sql: 'DROP TABLE tiles' }), 'it has no tiles table'],
		[
			write(t, [WORLD], { sql: 'ALTER TABLE tiles DROP tile_row' }),
			'no such column: tile_row',
		],
		[write(t, [], { sql: endless }), 'its tiles view refers to itself'],
		[
			write(t, [{ ...WORLD, x: 5 }]),
			'its tiles lie outside the Web Mercator grid',
		],
		[
			write(t, [{ ...WORLD, bytes: gzipSync('<html>') }]),
			'its tiles are not PNG, JPEG, WebP or vector tiles',
		],
		[unfinished, 'database disk image is malformed'],
	]
	for (const [path, cause] of cases) {
		await assert.rejects(inspect(path), {
			message: `Unsupported or damaged map file: ${cause}`,
		})
	}
})
