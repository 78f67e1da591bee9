import { existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { basename, join, resolve } from 'node:path'
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import JSON5 from 'json5'
import * as v from 'valibot'
import { UserError } from '../../../src/errors.js'
import { REGION_KINDS } from '../../../src/maps/fields.js'
import { flipRow, MAX_TILE_ZOOM } from '../../../src/maps/tile-grid.js'

export const SOURCES_FILE = 'map-sources.json'

/** As tile servers' pages and other map tools spell them, also after a browser's address bar. */
const PLACEHOLDER = /\$?(?:\{|%7B)\$?(z|zoom|x|y|-y|s)(?:\}|%7D)/gi

export function tileUrl(template, { z, x, y }) {
	const values = { z, zoom: z, x, y, '-y': flipRow(z, y), s: 'a' }
	return template.replace(PLACEHOLDER, (_, name) => values[name.toLowerCase()])
}

function isTemplate(template) {
	const urls = [
		{ z: 1, x: 0, y: 0 },
		{ z: 1, x: 1, y: 0 },
		{ z: 1, x: 0, y: 1 },
		{ z: 2, x: 0, y: 0 },
	].map((tile) => tileUrl(template, tile))
	const isWeb = /^https?:\/\/[^{}]+$/i.test(urls[0]) && URL.canParse(urls[0])
	return isWeb && new Set(urls).size === urls.length
}

const text = v.pipe(v.string('must be text'), v.trim())
const numberFrom = (least, most) => {
	const message = `must be a whole number from ${least} to ${most}`
	return v.pipe(
		v.union([v.number(), v.pipe(text, v.digits(message))], message),
		v.transform(Number),
		v.integer(message),
		v.minValue(least, message),
		v.maxValue(most, message),
	)
}
const sourceSchema = v.pipe(
	v.strictObject(
		{
			file: v.nullish(text),
			url: v.nullish(
				v.pipe(
					text,
					v.check(isTemplate, 'must be http or https, with {z}, {x} and {y}'),
				),
			),
			attribution: v.nullish(text, ''),
			maxzoom: v.nullish(numberFrom(0, MAX_TILE_ZOOM), MAX_TILE_ZOOM),
			tilespersecond: v.nullish(numberFrom(1, 1000), 10),
		},
		'takes only "file" or "url", "attribution", "maxZoom" and "tilesPerSecond"',
	),
	v.check(({ file, url }) => !file !== !url, 'needs either "file" or "url"'),
)

/** "maxZoom", "max_zoom" and "Max Zoom" are one setting. */
const plainKey = (key) => key.toLowerCase().replace(/[^a-z\d]/g, '')
const withPlainKeys = (_, value) =>
	value?.constructor === Object
		? Object.fromEntries(
				Object.entries(value).map(([key, item]) => [plainKey(key), item]),
			)
		: value

const faulty = (message) =>
	new UserError('bad_source', `${SOURCES_FILE} on the node ${message}`)

/** JSON5, since the file is typed by hand, with comments and spare commas. */
function parse(bytes) {
	const json = legacyHookDecode(bytes)
	try {
		return JSON5.parse(json.trim() ? json : '{}', withPlainKeys)
	} catch (error) {
		throw faulty(`is not valid JSON at line ${error.lineNumber}`)
	}
}

export function parseSource(bytes, kind) {
	const entry = parse(bytes)?.[kind]
	if (entry == null) return undefined
	const { success, output, issues } = v.safeParse(sourceSchema, entry)
	if (!success) {
		const place = [kind, v.getDotPath(issues[0])].filter(Boolean).join('.')
		throw faulty(`has a fault at "${place}": it ${issues[0].message}`)
	}
	const { file, url, attribution, maxzoom, tilespersecond } = output
	return {
		...(file ? { file } : { url }),
		attribution,
		maxZoom: maxzoom,
		tilesPerSecond: tilespersecond,
	}
}

/** The operator's source for a kind of map. It is read each time, so an edit needs no restart. */
export async function findSource(dataDir, kind) {
	if (!REGION_KINDS.includes(kind)) {
		throw new UserError(
			'unknown_layer',
			`Unknown layer name "${kind}". Choose from ${REGION_KINDS.join(', ')}`,
		)
	}
	const path = join(dataDir, SOURCES_FILE)
	const source = existsSync(path) && parseSource(await readFile(path), kind)
	if (!source) {
		throw new UserError(
			'no_source',
			`This node has no source of ${kind} maps. Its operator can list one in ${SOURCES_FILE}`,
		)
	}
	if (!source.file) return source
	const file = resolve(dataDir, source.file)
	if (!existsSync(file)) {
		throw faulty(`names ${basename(file)}, which is not there`)
	}
	return { ...source, file }
}
