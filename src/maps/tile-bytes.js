import { flipRow } from './tile-grid.js'

export const TILE_QUERY =
	'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?'
export const tileParameters = ({ z, x, y }) => [z, x, flipRow(z, y)]

export const startsWith = (bytes, text, offset = 0) =>
	[...text].every((letter, i) => bytes[offset + i] === letter.charCodeAt(0))

/** What a tile's first bytes say it is. One file may mix formats, so ask of each tile. */
export function sniffTile(bytes) {
	if (startsWith(bytes, '\x89PNG')) return { format: 'png' }
	if (startsWith(bytes, '\xff\xd8\xff')) return { format: 'jpg' }
	if (startsWith(bytes, 'WEBP', 8)) return { format: 'webp' }
	if (startsWith(bytes, '\x1f\x8b')) return { format: 'pbf', encoding: 'gzip' }
	if (bytes[0] === 0x78 && (0x7800 + bytes[1]) % 31 === 0) {
		return { format: 'pbf', encoding: 'deflate' }
	}
	// A vector tile opens with the tag of its first layer.
	return bytes[0] === 0x1a ? { format: 'pbf' } : {}
}
