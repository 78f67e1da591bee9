import { longitudeSpan } from '../geo/bounds.js'
import {
	fromWorld,
	toWorld,
	worldMetres,
	worldX,
	worldY,
} from '../geo/mercator.js'
import { RADIANS } from '../geo/sphere.js'

// A view is `{ lat, lon, zoom, bearing, width, height }`. At zoom 0 the world is this wide.
const WORLD_PIXELS = 512
export const MIN_ZOOM = 0
export const MAX_ZOOM = 20

export const clampZoom = (zoom) => Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom))
export const worldPixels = (zoom) => WORLD_PIXELS * 2 ** zoom
export const metresPerPixel = ({ lat, zoom }) =>
	worldMetres(lat) / worldPixels(zoom)
export const zoomForWorldPixels = (pixels) => Math.log2(pixels / WORLD_PIXELS)

/** Returns a function from a point to its `{ x, y }` on screen, in the nearest copy of the world. */
export function projectorFor(view) {
	const centre = toWorld(view)
	const scale = worldPixels(view.zoom)
	const cos = Math.cos(view.bearing * RADIANS) * scale
	const sin = Math.sin(view.bearing * RADIANS) * scale
	return ({ lat, lon }) => {
		const east = worldX(lon) - centre.x
		const dx = east - Math.round(east)
		const dy = worldY(lat) - centre.y
		return {
			x: view.width / 2 + dx * cos + dy * sin,
			y: view.height / 2 - dx * sin + dy * cos,
		}
	}
}

export function unproject(view, { x, y }) {
	const centre = toWorld(view)
	const scale = worldPixels(view.zoom)
	const cos = Math.cos(view.bearing * RADIANS) / scale
	const sin = Math.sin(view.bearing * RADIANS) / scale
	const dx = x - view.width / 2
	const dy = y - view.height / 2
	return fromWorld({
		x: centre.x + dx * cos - dy * sin,
		y: centre.y + dx * sin + dy * cos,
	})
}

/** The size of the north-up rectangle that holds a rotated one. */
export function uprightSize({ width, height, bearing }) {
	const cos = Math.abs(Math.cos(bearing * RADIANS))
	const sin = Math.abs(Math.sin(bearing * RADIANS))
	return {
		width: width * cos + height * sin,
		height: width * sin + height * cos,
	}
}

export function viewBounds(view) {
	const size = uprightSize(view)
	const upright = { ...view, ...size, bearing: 0 }
	const northWest = unproject(upright, { x: 0, y: 0 })
	const southEast = unproject(upright, { x: size.width, y: size.height })
	const [west, east] =
		size.width < worldPixels(view.zoom)
			? [northWest.lon, southEast.lon]
			: [-180, 180]
	return [west, southEast.lat, east, northWest.lat]
}

/** The view that shows `point` in the middle of what the `insets` leave clear. */
export const centreOn = (view, point, insets) => ({
	...view,
	...unproject(
		{ ...view, lat: point.lat, lon: point.lon },
		{
			x: (view.width + insets.right - insets.left) / 2,
			y: (view.height + insets.bottom - insets.top) / 2,
		},
	),
})

/** The closest view that holds a box clear of the `insets`. */
export function fitBox(
	view,
	box,
	{ insets, minZoom = MIN_ZOOM, maxZoom = MAX_ZOOM },
) {
	const [west, south, , north] = box
	const span = {
		width: longitudeSpan(box) / 360,
		height: worldY(south) - worldY(north),
	}
	const turned = uprightSize({ ...span, bearing: view.bearing })
	const room = (length, inset) => Math.max(length - inset, length / 5)
	const scale = Math.min(
		room(view.width, insets.left + insets.right) / turned.width,
		room(view.height, insets.top + insets.bottom) / turned.height,
	)
	const zoom = clampZoom(
		Math.max(minZoom, Math.min(maxZoom, zoomForWorldPixels(scale))),
	)
	const middle = fromWorld({
		x: worldX(west) + span.width / 2,
		y: worldY(north) + span.height / 2,
	})
	return centreOn({ ...view, zoom }, middle, insets)
}
