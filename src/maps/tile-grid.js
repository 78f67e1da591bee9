import { fromWorld, worldX, worldY } from '../geo/mercator.js'

/** Deeper than any real map, and columns still fit in 32 bits. */
export const MAX_TILE_ZOOM = 24

export const clamp = (value, low, high) => Math.min(high, Math.max(low, value))

/** The box of a rectangle on the Web Mercator unit square. */
export function boxOfWorld(left, top, right, bottom) {
	const northWest = fromWorld({ x: left, y: top })
	const southEast = fromWorld({ x: right, y: bottom })
	return [northWest.lon, southEast.lat, southEast.lon, northWest.lat]
}

/** Turns a row counted from the north into one counted from the south, as in .mbtiles, and back. */
export const flipRow = (zoom, row) => 2 ** zoom - 1 - row

/** A range is a block of tiles, edges included: `{ zoom, left, top, right, bottom }`. */
export function boxOfRange({ zoom, left, top, right, bottom }) {
	const side = 2 ** zoom
	return boxOfWorld(
		...[left, top, right + 1, bottom + 1].map((at) => at / side),
	)
}

/** The tiles that a box touches: two ranges when it crosses the antimeridian. */
export function rangesOfBox([west, south, east, north], zoom) {
	const side = 2 ** zoom
	const span = (from, to) => {
		const first = clamp(Math.floor(from * side), 0, side - 1)
		return [first, clamp(Math.ceil(to * side) - 1, first, side - 1)]
	}
	const [top, bottom] = span(worldY(north), worldY(south))
	const range = (from, to) => {
		const [left, right] = span(worldX(from), worldX(to))
		return { zoom, left, top, right, bottom }
	}
	if (west <= east) return [range(west, east)]
	const halves = [range(-180, east), range(west, 180)]
	return halves[0].right >= halves[1].left ? [range(-180, 180)] : halves
}

export const countTiles = ({ left, top, right, bottom }) =>
	(right - left + 1) * (bottom - top + 1)

export const rangeHolds = (range, { z, x, y }) =>
	z === range.zoom &&
	x >= range.left &&
	x <= range.right &&
	y >= range.top &&
	y <= range.bottom
