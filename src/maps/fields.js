import * as v from 'valibot'
import { latitudeField, longitudeField } from '../geo/fields.js'
import { MAX_TILE_ZOOM } from './tile-grid.js'

export const REGION_KINDS = ['street', 'topo', 'aerial']
export const KIND_LABELS = {
	street: 'Street',
	topo: 'Topo',
	aerial: 'Aerial',
	imported: 'Imported',
}
export const CONFIRM_ABOVE_BYTES = 2_000_000_000
export const MAX_NAME_LENGTH = 80
export const MAX_TEXT_LENGTH = 400
/** The rest are counted, so that a layer's listing fits in one frame. */
export const MAX_SKIPPED_LISTED = 20

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0))
const text = v.pipe(v.string(), v.maxLength(MAX_TEXT_LENGTH))

/** Ids name files on the node, so nothing else passes. */
export const layerIdField = v.pipe(v.string(), v.regex(/^[\da-f]{16}$/))
export const zoomField = v.pipe(count, v.maxValue(MAX_TILE_ZOOM))
export const boxField = v.pipe(
	v.strictTuple([longitudeField, latitudeField, longitudeField, latitudeField]),
	v.check(([, south, , north]) => south <= north, 'South is above north'),
)

/** `kind` is any text here: an unknown one must end as a layer in the error state. */
export const regionFields = {
	kind: v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH)),
	bbox: boxField,
	minZoom: zoomField,
	maxZoom: zoomField,
}

/** A layer as the node that holds it describes it. Until it is ready, `format` is null. */
export const layerFields = {
	id: layerIdField,
	name: text,
	kind: text,
	state: v.picklist(['queued', 'downloading', 'ready', 'error']),
	progressPct: count,
	error: v.nullable(text),
	sizeBytes: count,
	format: v.nullable(text),
	bbox: boxField,
	minZoom: v.nullable(zoomField),
	maxZoom: v.nullable(zoomField),
	tileSize: count,
	ranges: v.array(
		v.object({
			zoom: zoomField,
			left: count,
			top: count,
			right: count,
			bottom: count,
		}),
	),
	vectorLayers: v.array(text),
	attribution: text,
	skipped: v.array(v.object({ item: text, reason: text })),
	skippedCount: count,
}
