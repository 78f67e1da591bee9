/** The Earth's mean radius, which keeps a sphere within 0.6% of the ellipsoid. */
export const EARTH_RADIUS_M = 6_371_008.8
export const RADIANS = Math.PI / 180

/** Into [-180, 180], leaving a value that is already there untouched. */
export function wrapLongitude(lon) {
	if (lon >= -180 && lon <= 180) return lon
	return lon - 360 * Math.round(lon / 360)
}

/** Great-circle distance in metres, by the haversine formula. */
export function distance(from, to) {
	const haversine =
		Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
		Math.cos(from.lat * RADIANS) *
			Math.cos(to.lat * RADIANS) *
			Math.sin(((to.lon - from.lon) * RADIANS) / 2) ** 2
	return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)))
}

/** Initial bearing from true north, in [0, 360). */
export function bearing(from, to) {
	const fromLat = from.lat * RADIANS
	const toLat = to.lat * RADIANS
	const lonDelta = (to.lon - from.lon) * RADIANS
	const east = Math.sin(lonDelta) * Math.cos(toLat)
	const north =
		Math.cos(fromLat) * Math.sin(toLat) -
		Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta)
	return (Math.atan2(east, north) / RADIANS + 360) % 360
}

/** Where a great circle that leaves `from` at `degrees` is after `metres`. */
export function destination(from, degrees, metres) {
	const arc = metres / EARTH_RADIUS_M
	const course = degrees * RADIANS
	const fromLat = from.lat * RADIANS
	const sinLat =
		Math.sin(fromLat) * Math.cos(arc) +
		Math.cos(fromLat) * Math.sin(arc) * Math.cos(course)
	const lonDelta = Math.atan2(
		Math.sin(course) * Math.sin(arc) * Math.cos(fromLat),
		Math.cos(arc) - Math.sin(fromLat) * sinLat,
	)
	return {
		lat: Math.asin(Math.max(-1, Math.min(1, sinLat))) / RADIANS,
		lon: wrapLongitude(from.lon + lonDelta / RADIANS),
	}
}
