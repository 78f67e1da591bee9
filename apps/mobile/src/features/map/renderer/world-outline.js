import { MAX_LATITUDE } from '@core/geo/mercator'
import { unwrapPath } from '@core/geo/polygon'
import { feature, mesh } from 'topojson-client'
import atlas from 'world-atlas/countries-110m.json'

const unwrap = (ring) =>
	unwrapPath(
		ring.map(([lon, lat]) => ({ lat: Math.max(lat, -MAX_LATITUDE), lon })),
	)

/** The atlas is drawn on a sphere, where Antarctica's coast needs no edge to close it. */
function flatten(ring) {
	const path = unwrap(ring)
	const [[firstLon], [lastLon]] = [path[0], path.at(-1)]
	if (Math.abs(lastLon - firstLon) < 180) return path
	return [...path, [lastLon, -MAX_LATITUDE], [firstLon, -MAX_LATITUDE], path[0]]
}

/** Each ring is unwrapped by itself, so a lake can land one turn away from its continent. */
function flattenPolygon([outer, ...holes]) {
	const coast = flatten(outer)
	const west = Math.min(...coast.map(([lon]) => lon))
	const shift = west < -190 ? 360 : 0
	return [coast.map(([lon, lat]) => [lon + shift, lat]), ...holes.map(flatten)]
}

const [{ geometry }] = feature(atlas, atlas.objects.land).features

/** Natural Earth's coasts and borders at 1:110 million, so the map is never blank. */
export const LAND = {
	type: 'MultiPolygon',
	coordinates: geometry.coordinates.map(flattenPolygon),
}

export const BORDERS = {
	type: 'MultiLineString',
	coordinates: mesh(
		atlas,
		atlas.objects.countries,
		(a, b) => a !== b,
	).coordinates.map(unwrap),
}
