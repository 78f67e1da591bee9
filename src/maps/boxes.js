import { wrapLongitude } from '../geo/sphere.js'

/** Brings longitudes that run past ±180 back within it. */
function wrapBox([west, south, east, north]) {
	if (east - west >= 360) return [-180, south, 180, north]
	return [wrapLongitude(west), south, wrapLongitude(east), north]
}

/** The box round `[lon, lat]` points whose longitudes run on past ±180 rather than jump. */
export function boxOfPoints(points) {
	const box = [Infinity, Infinity, -Infinity, -Infinity]
	for (const [lon, lat] of points) {
		box[0] = Math.min(box[0], lon)
		box[1] = Math.min(box[1], lat)
		box[2] = Math.max(box[2], lon)
		box[3] = Math.max(box[3], lat)
	}
	return wrapBox(box)
}

function spansOf([west, , east]) {
	if (west <= east) return [{ west, east }]
	return [
		{ west: -180, east },
		{ west, east: 180 },
	]
}

/** The box round several. It crosses the antimeridian when that leaves out half the world. */
export function encloseBoxes(boxes) {
	const south = boxes.reduce((least, box) => Math.min(least, box[1]), 90)
	const north = boxes.reduce((most, box) => Math.max(most, box[3]), -90)
	const spans = boxes.flatMap(spansOf).sort((a, b) => a.west - b.west)
	let reach = spans[0].east
	let gap = { from: 0, to: 0 }
	for (const { west, east } of spans) {
		if (west - reach > gap.to - gap.from) gap = { from: reach, to: west }
		reach = Math.max(reach, east)
	}
	return gap.to - gap.from > 180
		? [gap.to, south, gap.from, north]
		: [spans[0].west, south, reach, north]
}

/** Clockwise from the north-west. */
export const cornersOfBox = ([west, south, east, north]) => [
	[west, north],
	[east, north],
	[east, south],
	[west, south],
]
