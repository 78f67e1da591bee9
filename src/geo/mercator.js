import { EARTH_RADIUS_M, RADIANS, wrapLongitude } from './sphere.js'

/** Web Mercator is square, so it ends short of the poles. */
export const MAX_LATITUDE = 85.0511287798

export const worldX = (lon) => lon / 360 + 0.5

export function worldY(lat) {
	const clamped = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat))
	return 0.5 - Math.asinh(Math.tan(clamped * RADIANS)) / (2 * Math.PI)
}

/** Web Mercator as a unit square, with y growing southwards. */
export const toWorld = ({ lat, lon }) => ({ x: worldX(lon), y: worldY(lat) })

export const fromWorld = ({ x, y }) => ({
	lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS,
	lon: wrapLongitude((x - 0.5) * 360),
})

/** The ground that the unit square's width covers at a latitude, in metres. */
export const worldMetres = (lat) =>
	2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS)
