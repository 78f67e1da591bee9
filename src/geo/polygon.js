import { worldMetres, worldX, worldY } from './mercator.js'
import { wrapLongitude } from './sphere.js'

/** `[lon, lat]` pairs whose longitudes run on past ±180, so each step takes the short way. */
export function unwrapPath(points) {
	let lon = points[0]?.lon
	return points.map((point) => {
		lon += wrapLongitude(point.lon - lon)
		return [lon, point.lat]
	})
}

/**
 * The corners in metres east and north of `origin`. They are taken on the
 * Mercator plane, so an edge is exactly the straight line that the map draws.
 */
function cornersAround(origin, corners) {
	const path = unwrapPath(corners)
	const lons = path.map(([lon]) => lon)
	const middle = (Math.min(...lons) + Math.max(...lons)) / 2
	const x = worldX(middle + wrapLongitude(origin.lon - middle))
	const y = worldY(origin.lat)
	const scale = worldMetres(origin.lat)
	return path.map(([lon, lat]) => [
		(worldX(lon) - x) * scale,
		(y - worldY(lat)) * scale,
	])
}

const edgesOf = (ring) => ring.map((end, i) => [ring.at(i - 1), end])

/** Even-odd rule: counts the edges that a ray going east crosses. */
export function isInside(point, corners) {
	const crossed = edgesOf(cornersAround(point, corners)).filter(
		([[x1, y1], [x2, y2]]) =>
			y1 > 0 !== y2 > 0 && x1 - (y1 * (x2 - x1)) / (y2 - y1) > 0,
	)
	return crossed.length % 2 === 1
}

/** Metres to the nearest edge, from inside or outside. */
export function distanceToEdge(point, corners) {
	const distances = edgesOf(cornersAround(point, corners)).map(
		([[x1, y1], [x2, y2]]) => {
			const dx = x2 - x1
			const dy = y2 - y1
			const nearest = -(x1 * dx + y1 * dy) / (dx * dx + dy * dy) || 0
			const along = Math.max(0, Math.min(1, nearest))
			return Math.hypot(x1 + along * dx, y1 + along * dy)
		},
	)
	return Math.min(...distances)
}

/** In square metres, for a polygon whose edges do not cross. */
export function areaOf(corners) {
	const twice = edgesOf(cornersAround(corners[0], corners)).reduce(
		(sum, [[x1, y1], [x2, y2]]) => sum + x1 * y2 - x2 * y1,
		0,
	)
	return Math.abs(twice) / 2
}

/** True for a figure of eight, where inside and outside are not what the user meant. */
export function crossesItself(corners) {
	const side = ([[x1, y1], [x2, y2]], [x, y]) =>
		Math.sign((x2 - x1) * (y - y1) - (y2 - y1) * (x - x1))
	const splits = (edge, [start, end]) => side(edge, start) * side(edge, end) < 0
	const edges = edgesOf(cornersAround(corners[0], corners))
	return edges.some((a, i) =>
		edges.slice(i + 1).some((b) => splits(a, b) && splits(b, a)),
	)
}
