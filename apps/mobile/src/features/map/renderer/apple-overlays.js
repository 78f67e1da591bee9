import { wrapLongitude } from '@core/geo/sphere'
import { Polygon, Polyline } from 'react-native-maps'

import { IMPORTED_LOOK } from './imported-look'

/** The library copies a ring onto the native stack, which about 60,000 points overflow. */
const MAX_RING_POINTS = 20_000

export const coordinateOf = ([lon, lat]) => ({
	latitude: lat,
	longitude: wrapLongitude(lon),
})

function ringOf(points) {
	const step = Math.ceil(points.length / MAX_RING_POINTS)
	return points.filter((_, i) => i % step === 0).map(coordinateOf)
}

/** MapKit takes opacity only as part of a color. */
const withOpacity = (hex, opacity) =>
	hex.slice(0, 7) +
	Math.round(opacity * 255)
		.toString(16)
		.padStart(2, '0')

/** A scene shape's properties in the simplestyle terms of imported features. */
export const shapeLook = ({
	color,
	opacity,
	width,
	fillOpacity = 0,
	dashed,
}) => ({
	stroke: color,
	'stroke-width': width,
	'stroke-opacity': opacity,
	fill: color,
	'fill-opacity': fillOpacity,
	dashed,
})

function partsOf(geometry) {
	if (!geometry) return []
	const { type, coordinates, geometries } = geometry
	if (geometries) return geometries.flatMap(partsOf)
	if (!type.startsWith('Multi')) return [geometry]
	return coordinates.map((part) => ({
		type: type.slice('Multi'.length),
		coordinates: part,
	}))
}

/** The MapKit overlays that draw one GeoJSON geometry. */
export function overlaysOf(geometry, properties, key) {
	const look = { ...IMPORTED_LOOK, ...properties }
	const stroke = {
		strokeColor: withOpacity(look.stroke, look['stroke-opacity']),
		strokeWidth: look['stroke-width'],
		lineDashPattern: look.dashed ? [6, 4] : undefined,
		lineCap: 'butt',
		lineJoin: 'round',
	}
	return partsOf(geometry).map(({ type, coordinates }, i) => {
		if (type === 'LineString') {
			return (
				<Polyline
					key={`${key}/${i}/line`}
					coordinates={coordinates.map(coordinateOf)}
					{...stroke}
				/>
			)
		}
		// Points are pins, which the scene thins out.
		if (type === 'Point') return null
		const [outer, ...holes] = coordinates.map(ringOf)
		return (
			<Polygon
				key={`${key}/${i}/area`}
				coordinates={outer}
				holes={holes}
				fillColor={withOpacity(look.fill, look['fill-opacity'])}
				{...stroke}
			/>
		)
	})
}
