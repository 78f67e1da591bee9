import { imageDimensionsFromData } from 'image-dimensions'
import { encloseBoxes } from '../boxes.js'
import { damagedMap } from '../damaged.js'
import { sniffTile, TILE_QUERY } from '../tile-bytes.js'
import { boxOfRange, flipRow, MAX_TILE_ZOOM } from '../tile-grid.js'
import { plainText } from './markup.js'
import { readLayerNames } from './vector-tile.js'

const SAMPLES_PER_ZOOM = 8
/** Each is drawn three times, as areas, lines and points. */
const MAX_VECTOR_LAYERS = 64
const ON_THE_GRID = `zoom_level BETWEEN 0 AND ${MAX_TILE_ZOOM}
	AND tile_column BETWEEN 0 AND (1 << zoom_level) - 1
	AND tile_row BETWEEN 0 AND (1 << zoom_level) - 1`

/** Every `db` here is `{ all(sql, parameters) }`, which resolves to the rows as objects. */
async function planOf(db) {
	const steps = await db.all(`EXPLAIN QUERY PLAN ${TILE_QUERY}`, [0, 0, 0])
	return steps.map(({ detail }) => detail).join('\n')
}

async function hasTable(db, name) {
	const rows = await db.all(
		"SELECT 1 FROM sqlite_master WHERE type IN ('table', 'view') AND lower(name) = ?",
		[name],
	)
	return rows.length > 0
}

/** Reads every page, since MapLibre Native ends the app when it meets a bad one. */
export async function checkPages(db) {
	const [{ quick_check: result }] = await db.all('PRAGMA quick_check(20)', [])
	const harmless = /^(ok|\*\*\*.*|.*never used)$/
	if (!result.split('\n').every((line) => harmless.test(line))) {
		throw damagedMap('database disk image is malformed')
	}
}

/** Some tools write no index, and every tile would then cost a pass over the whole file. */
export async function indexTiles(db) {
	if (!/SCAN|AUTOMATIC/.test(await planOf(db))) return
	const tables = await db.all(
		`SELECT t.name, ',' || lower(group_concat(c.name)) || ',' AS columns
		FROM sqlite_master t, pragma_table_info(t.name) c WHERE t.type = 'table' GROUP BY t.name`,
		[],
	)
	for (const [i, { name, columns }] of tables.entries()) {
		const has = (column) => columns.includes(`,${column},`)
		const key = [['zoom_level', 'tile_column', 'tile_row'], ['tile_id']].find(
			(candidate) => candidate.every(has),
		)
		if (!key) continue
		await db.all(
			`CREATE INDEX IF NOT EXISTS mesh_team_${i} ON "${name.replaceAll('"', '""')}" (${key})`,
			[],
		)
	}
}

async function readLevels(db) {
	const rows = await db.all(
		`SELECT zoom_level AS zoom, count(*) AS tiles,
			min(tile_column) AS west, max(tile_column) AS east,
			min(tile_row) AS south, max(tile_row) AS north
		FROM tiles WHERE ${ON_THE_GRID} GROUP BY zoom_level ORDER BY zoom_level`,
		[],
	)
	return rows.map(({ zoom, tiles, west, east, south, north }) => ({
		zoom: Number(zoom),
		tiles,
		left: Number(west),
		right: Number(east),
		top: flipRow(zoom, north),
		bottom: flipRow(zoom, south),
	}))
}

async function readBox(db, level) {
	if (level.right - level.left < 2 ** level.zoom / 2) return boxOfRange(level)
	// So wide that it may be two ends of one area across the antimeridian.
	const columns = await db.all(
		`SELECT DISTINCT tile_column + 0 AS x FROM tiles WHERE zoom_level = ? AND ${ON_THE_GRID}`,
		[level.zoom],
	)
	return encloseBoxes(
		columns.map(({ x }) => boxOfRange({ ...level, left: x, right: x })),
	)
}

function describeTile(bytes) {
	const { format } = sniffTile(bytes)
	if (format === 'pbf') {
		const layers = readLayerNames(bytes)
		return layers && { format, layers }
	}
	const width = format && imageDimensionsFromData(bytes)?.width
	return width ? { format, width } : undefined
}

async function sampleTiles(db, levels) {
	const samples = []
	for (const { zoom, left, right } of levels) {
		// From the middle, since the edges of a map are often blank filler in another format.
		for (const from of [Math.floor((left + right) / 2), left]) {
			const rows = await db.all(
				`SELECT CAST(tile_data AS BLOB) AS bytes FROM tiles
				WHERE zoom_level = ? AND tile_column >= ? AND length(tile_data) > 0 LIMIT ?`,
				[zoom, from, SAMPLES_PER_ZOOM],
			)
			samples.push(...rows.map(({ bytes }) => describeTile(bytes)))
			if (rows.length) break
		}
	}
	return samples.filter(Boolean)
}

function commonest(values) {
	const count = (value) => values.filter((other) => other === value).length
	return [...new Set(values)].sort((a, b) => count(b) - count(a))[0]
}

async function readMetadata(db) {
	if (!(await hasTable(db, 'metadata'))) return new Map()
	const rows = await db
		.all(
			`SELECT lower(trim(name)) AS name, CAST(value AS TEXT) AS value
			FROM metadata WHERE value IS NOT NULL LIMIT 1000`,
			[],
		)
		// A table with other columns: the tiles draw without it.
		.catch(() => [])
	return new Map(rows.map(({ name, value }) => [name, value]))
}

function declaredLayers(json) {
	try {
		return JSON.parse(json).vector_layers.map(({ id }) => String(id))
	} catch {
		return []
	}
}

/** Describes an .mbtiles by its tiles. Metadata is often wrong, so it gives only the credit. */
export async function describeMbtiles(db) {
	if (!(await hasTable(db, 'tiles'))) throw damagedMap('it has no tiles table')
	if ((await planOf(db)).includes('RECURSIVE')) {
		throw damagedMap('its tiles view refers to itself')
	}
	const [{ rows }] = await db.all('SELECT count(*) AS rows FROM tiles', [])
	const levels = await readLevels(db)
	const tiles = levels.reduce((sum, level) => sum + level.tiles, 0)
	if (!rows) throw damagedMap('it holds no tiles')
	if (!tiles) throw damagedMap('its tiles lie outside the Web Mercator grid')
	const samples = await sampleTiles(db, levels)
	if (!samples.length) {
		throw damagedMap('its tiles are not PNG, JPEG, WebP or vector tiles')
	}

	const metadata = await readMetadata(db)
	const format = commonest(samples.map((sample) => sample.format))
	const vectorLayers = new Set([
		...declaredLayers(metadata.get('json')),
		...samples.flatMap((sample) => sample.layers ?? []),
	])
	return {
		format,
		attribution: plainText(metadata.get('attribution')),
		bbox: await readBox(db, levels.at(-1)),
		minZoom: levels[0].zoom,
		maxZoom: levels.at(-1).zoom,
		tiles,
		tileSize:
			commonest(samples.map(({ width }) => width).filter(Boolean)) ?? 512,
		ranges: levels.map(({ tiles, ...range }) => range),
		vectorLayers:
			format === 'pbf' ? [...vectorLayers].slice(0, MAX_VECTOR_LAYERS) : [],
		overlays: 0,
		features: 0,
		skipped:
			rows > tiles
				? [{ item: `${rows - tiles} of the tiles`, reason: 'off the map grid' }]
				: [],
	}
}
