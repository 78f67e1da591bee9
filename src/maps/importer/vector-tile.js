import { Decompress } from 'fflate'
import { PbfReader } from 'pbf'
import { concatUint8Arrays } from 'uint8array-extras'
import { sniffTile } from '../tile-bytes.js'
import { MEGABYTE } from './limits.js'

const MAX_TILE_BYTES = 20 * MEGABYTE
/** Deflate expands at most about 1,000 times, so one step cannot go far past the limit. */
const STEP_BYTES = 16 * 1024
const LAYER_FIELD = 3
const NAME_FIELD = 1

/** A vector tile's plain bytes, whether it was stored compressed or not. */
export function inflateTile(bytes) {
	if (!sniffTile(bytes).encoding) return bytes
	const parts = []
	let size = 0
	const stream = new Decompress((part) => {
		size += part.length
		if (size > MAX_TILE_BYTES) throw new RangeError('The tile is too large')
		parts.push(part)
	})
	for (let at = 0; at < bytes.length; at += STEP_BYTES) {
		const end = at + STEP_BYTES
		stream.push(bytes.subarray(at, end), end >= bytes.length)
	}
	return concatUint8Arrays(parts)
}

function readName(field, layer, reader) {
	if (field === NAME_FIELD) layer.name = reader.readString()
}

function readLayer(field, names, reader) {
	if (field === LAYER_FIELD) names.push(reader.readMessage(readName, {}).name)
}

/** The names of a vector tile's layers, or undefined if the bytes are no vector tile. */
export function readLayerNames(bytes) {
	try {
		const reader = new PbfReader(inflateTile(bytes))
		const names = reader.readFields(readLayer, [])
		const whole = reader.pos === reader.length && names.every(Boolean)
		return whole ? names : undefined
	} catch {
		return undefined
	}
}
