import { bytesToHex } from '@noble/hashes/utils.js'
import {
	MAX_NAME_LENGTH,
	MAX_SKIPPED_LISTED,
	MAX_TEXT_LENGTH,
} from './fields.js'

/** Text from a file as a short label. Never half an emoji, which could not go into a URL. */
export const oneLine = (text, length = MAX_TEXT_LENGTH) =>
	text
		.replace(/[\s\p{Cc}]+/gu, ' ')
		.trim()
		.slice(0, length)
		.replace(/[\ud800-\udbff]$/, '')

/** People know a map by its file's name. The name inside is often "My Map". */
export const nameOfFile = (fileName) =>
	oneLine(fileName.replace(/\.(mbtiles|km[lz])$/i, ''), MAX_NAME_LENGTH) ||
	'Imported map'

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
	vectorLayers: (summary.vectorLayers ?? []).filter(
		(name) => name.length <= MAX_NAME_LENGTH,
	),
	attribution: summary.attribution,
	skipped: summary.skipped
		.slice(0, MAX_SKIPPED_LISTED)
		.map(({ item, reason }) => ({
			item: oneLine(item),
			reason: oneLine(reason),
		})),
	skippedCount: summary.skipped.length,
})
