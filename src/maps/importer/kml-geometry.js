import { wrapLongitude } from '../../geo/sphere.js'
import { find, findAll, textAt } from './markup.js'

/** Says why one item is left out, while the rest of the file goes on. */
export class Skip extends Error {}

function toPosition(values) {
	const [lon, lat] = values.map((value) => (value ? Number(value) : NaN))
	if (values.length > 3 || !(Math.abs(lon) <= 360 && Math.abs(lat) <= 90)) {
		const shown = values.join(',').slice(0, 60)
		throw new Skip(`"${shown}" is not longitude,latitude`)
	}
	return [lon, lat]
}

/** Each step takes the short way round, so a line across the antimeridian runs past ±180. */
function unwrap(positions) {
	let previous
	return positions.map(([lon, lat]) => {
		const step = lon - previous
		if (previous === undefined) previous = wrapLongitude(lon)
		else previous += Math.abs(step) === 360 ? step : wrapLongitude(step)
		// Whole turns only, so that rounding never moves a point.
		previous = lon + 360 * Math.round((previous - lon) / 360)
		return [previous, lat]
	})
}

export function readCoordinates(element) {
	const tuples = textAt(element, 'coordinates')
		.replace(/\s*,\s*/g, ',')
		.split(/\s+/)
		.filter(Boolean)
	return unwrap(tuples.map((tuple) => toPosition(tuple.split(','))))
}

function line(coordinates) {
	if (!coordinates.length) throw new Skip('it has no coordinates')
	return coordinates.length === 1
		? { type: 'Point', coordinates: coordinates[0] }
		: { type: 'LineString', coordinates }
}

function ring(element) {
	const points = readCoordinates(element)
	if (points.length < 3) throw new Skip('its outline has fewer than 3 points')
	const closed = String(points[0]) === String(points.at(-1))
	return closed ? points : [...points, points[0]]
}

function polygon(element) {
	const holes = findAll(element, 'innerboundaryis').flatMap((boundary) =>
		findAll(boundary, 'linearring'),
	)
	const outline = find(element, 'outerboundaryis', 'linearring')
	return { type: 'Polygon', coordinates: [outline, ...holes].map(ring) }
}

function track(element) {
	const fixes = findAll(element, 'coord')
		.map(({ text }) => text.trim())
		.filter(Boolean)
	return line(unwrap(fixes.map((fix) => toPosition(fix.split(/[\s,]+/)))))
}

const READERS = new Map([
	['point', (element) => line(readCoordinates(element).slice(0, 1))],
	['linestring', (element) => line(readCoordinates(element))],
	['linearring', (element) => line(ring(element))],
	['polygon', polygon],
	['track', track],
	[
		'model',
		() => {
			throw new Skip('3D models are not drawn')
		},
	],
])

/** The elements that hold a placemark's shapes, out of any groups. */
export const shapesOf = (element) =>
	element.children.flatMap((child) => {
		if (['multigeometry', 'multitrack'].includes(child.name)) {
			return shapesOf(child)
		}
		return READERS.has(child.name) ? [child] : []
	})

/** A GeoJSON Point, LineString or Polygon. */
export const readShape = (element) => READERS.get(element.name)(element)

export function positionsOf({ type, coordinates }) {
	if (type === 'Point') return [coordinates]
	return type === 'Polygon' ? coordinates[0] : coordinates
}
