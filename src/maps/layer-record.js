import { bytesToHex } from '@noble/hashes/utils.js'
import {
	MAX_NAME_LENGTH,
	MAX_SKIPPED_LISTED,
	MAX_TEXT_LENGTH,
} from './fields.js'

/** Never half of an emoji, which could not go into a URL. */
export const shorten = (text, length = MAX_TEXT_LENGTH) =>
	text.slice(0, length).replace(/[\ud800-\udbff]$/, '')

/** People know a map by its file's name. The name inside is often "My Map". */
export const nameOfFile = (fileName) =>
	shorten(
		fileName.replace(/\.(mbtiles|km[lz])$/i, '').trim(),
		MAX_NAME_LENGTH,
	) || 'Imported map'

/** A layer that is yet to be read or downloaded. */
export const newLayer = (crypto, fields) => ({
	id: bytesToHex(crypto.randomBytes(8)),
	kind: 'imported',
	state: 'queued',
	progressPct: 0,
	error: null,
	sizeBytes: 0,
	format: null,
	bbox: [0, 0, 0, 0],
	minZoom: null,
	maxZoom: null,
	tileSize: 0,
	ranges: [],
	vectorLayers: [],
	attribution: '',
	skipped: [],
	skippedCount: 0,
	...fields,
})

/** The fields that a layer takes from the importer's summary. */
export const readyFields = (summary) => ({
	state: 'ready',
	progressPct: 100,
	error: null,
	format: summary.format,
	bbox: summary.bbox,
	minZoom: summary.minZoom,
	maxZoom: summary.maxZoom,
	tileSize: summary.tileSize ?? 0,
	ranges: summary.ranges ?? [],
	vectorLayers: (summary.vectorLayers ?? []).map((name) => shorten(name)),
	attribution: summary.attribution,
	skipped: summary.skipped
		.slice(0, MAX_SKIPPED_LISTED)
		.map(({ item, reason }) => ({
			item: shorten(item),
			reason: shorten(reason),
		})),
	skippedCount: summary.skipped.length,
})
