/**
 * The smallest `[west, south, east, north]` around some points.
 * West is greater than east when that box crosses the antimeridian.
 */
export function boundsOf(points) {
	const lons = points.map(({ lon }) => lon).sort((a, b) => a - b)
	const lats = points.map(({ lat }) => lat).sort((a, b) => a - b)
	let west = lons[0]
	let east = lons.at(-1)
	// The box is whatever the widest empty band of longitudes leaves.
	let widestBand = west + 360 - east
	for (let i = 1; i < lons.length; i++) {
		if (lons[i] - lons[i - 1] > widestBand) {
			widestBand = lons[i] - lons[i - 1]
			west = lons[i]
			east = lons[i - 1]
		}
	}
	return [west, lats[0], east, lats.at(-1)]
}

/** A box's width in degrees. */
export const longitudeSpan = ([west, , east]) =>
	east >= west ? east - west : east - west + 360

export function boundsOverlap(a, b) {
	const reaches = (box, lon) =>
		(((lon - box[0]) % 360) + 360) % 360 <= longitudeSpan(box)
	return a[1] <= b[3] && b[1] <= a[3] && (reaches(a, b[0]) || reaches(b, a[0]))
}
