import { unwrapPath } from '../geo/polygon.js'
import { destination } from '../geo/sphere.js'

// Every renderer draws the same few properties: color, opacity, width, dashed and fillOpacity.
const feature = (type, coordinates, properties) => ({
	type: 'Feature',
	properties: { opacity: 1, ...properties },
	geometry: { type, coordinates },
})

export const collection = (features) => ({
	type: 'FeatureCollection',
	features,
})

export const lineShape = (points, look) =>
	feature('LineString', unwrapPath(points), look)

export const areaShape = (corners, look) =>
	feature('Polygon', [unwrapPath([...corners, corners[0]])], look)

const CIRCLE_CORNERS = 48

export const circleShape = (centre, metres, look) =>
	areaShape(
		Array.from({ length: CIRCLE_CORNERS }, (_, i) =>
			destination(centre, (i * 360) / CIRCLE_CORNERS, metres),
		),
		look,
	)
