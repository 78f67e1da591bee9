import { MAX_LATITUDE, worldY } from '../../geo/mercator.js'
import { RADIANS, wrapLongitude } from '../../geo/sphere.js'
import { cornersOfBox } from '../boxes.js'
import { readCoordinates, Skip } from './kml-geometry.js'
import { readColor } from './kml-style.js'
import { find, numberAt } from './markup.js'

/** The width of the world at zoom 0, as the renderers count zoom. */
const WORLD_PIXELS = 512

function readEdges(box) {
	const [west, south, east, north] = ['west', 'south', 'east', 'north'].map(
		(edge) => numberAt(box, edge),
	)
	const onEarth =
		[west, east].every((lon) => Math.abs(lon) <= 360) &&
		[south, north].every((lat) => Math.abs(lat) <= 90.5)
	if (!onEarth) return undefined
	const turns = wrapLongitude(west) - west
	return {
		west: west + turns,
		east: east + turns + (east < west ? 360 : 0),
		south: Math.min(south, north),
		north: Math.max(south, north),
	}
}

/** Turns the box anticlockwise on the ground, where a degree east is shorter than one north. */
function cornersOfTurnedBox(box) {
	const edges = readEdges(box)
	const angle = (numberAt(box, 'rotation') ?? 0) * RADIANS
	if (!edges || !Number.isFinite(angle)) {
		throw new Skip('its position is missing or not on Earth')
	}
	const { west, south, east, north } = edges
	const corners = cornersOfBox([west, south, east, north])
	if (!angle) return corners
	const middle = { lon: (west + east) / 2, lat: (south + north) / 2 }
	const shrink = Math.cos(middle.lat * RADIANS)
	return corners.map(([lon, lat]) => {
		const x = (lon - middle.lon) * shrink
		const y = lat - middle.lat
		return [
			middle.lon + (x * Math.cos(angle) - y * Math.sin(angle)) / shrink,
			middle.lat + x * Math.sin(angle) + y * Math.cos(angle),
		]
	})
}

function cornersOfQuad(quad) {
	const points = readCoordinates(quad)
	if (points.length < 4) throw new Skip('it has fewer than 4 corners')
	// KML starts at the bottom left and goes anticlockwise.
	return points.slice(0, 4).reverse()
}

function isConvex(corners) {
	const turns = corners.map(([x, y], i) => {
		const [nextX, nextY] = corners[(i + 1) % 4]
		const [farX, farY] = corners[(i + 2) % 4]
		return (nextX - x) * (farY - nextY) - (nextY - y) * (farX - nextX)
	})
	return turns.every((turn) => turn > 0) || turns.every((turn) => turn < 0)
}

/** The zooms between which a Region asks to be shown. Null is no upper end. */
export function readRegion(region) {
	const edges = readEdges(find(region, 'latlonaltbox'))
	if (!edges) return undefined
	const { west, south, east, north } = edges
	const area = ((east - west) / 360) * (worldY(south) - worldY(north))
	const zoomAt = (name) => {
		const pixels = numberAt(region, 'lod', name)
		if (!(pixels > 0 && area > 0)) return null
		return Math.log2(pixels / (Math.sqrt(area) * WORLD_PIXELS))
	}
	return {
		minZoom: Math.max(0, zoomAt('minlodpixels')),
		maxZoom: zoomAt('maxlodpixels'),
	}
}

/** Where a GroundOverlay lies. Corners are `[lon, lat]`, clockwise from the image's top left. */
export function readPlacement(overlay) {
	const quad = find(overlay, 'latlonquad')
	const corners = quad
		? cornersOfQuad(quad)
		: cornersOfTurnedBox(find(overlay, 'latlonbox'))
	if (!isConvex(corners)) throw new Skip('its corners enclose no area')
	const beyond = (side) =>
		corners.every(([, lat]) => lat * side >= MAX_LATITUDE)
	if (beyond(1) || beyond(-1)) throw new Skip('it is too near a pole to draw')
	return {
		corners,
		opacity: readColor(overlay, 'color')?.opacity ?? 1,
		drawOrder: numberAt(overlay, 'draworder') || 0,
	}
}

/** Bottom first. The coarsest level shows when zoomed out, and the finest when zoomed in. */
export function stackOverlays(overlays) {
	const zooms = overlays.map(({ minZoom }) => minZoom).sort((a, b) => a - b)
	const isLevel = (zoom, level) => Math.abs(zoom - level) < 0.5
	return overlays
		.slice()
		.sort(
			(a, b) =>
				a.drawOrder - b.drawOrder ||
				Math.round(a.minZoom) - Math.round(b.minZoom),
		)
		.map(({ drawOrder, minZoom, maxZoom, ...overlay }) => ({
			...overlay,
			minZoom: isLevel(minZoom, zooms[0]) ? 0 : minZoom,
			maxZoom: isLevel(minZoom, zooms.at(-1)) ? null : maxZoom,
		}))
}
