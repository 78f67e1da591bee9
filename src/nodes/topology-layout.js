import { toWorld } from '../geo/mercator.js'
import { wrapLongitude } from '../geo/sphere.js'

/** Room for a node's name beside and below it. */
const MARGIN = { x: 56, y: 44 }
/** Two thumbs' targets side by side. */
const MIN_GAP = 56
const SPREAD_ROUNDS = 60

export const hasPlace = ({ lat, lon }) => lat !== null && lon !== null

/**
 * Where to draw each node: those with GPS to scale and north up, the others in a
 * ring below `dividerY`, which is null when all of them have GPS.
 */
export function layOutNodes(nodes, { width, height }) {
	const sorted = [...nodes].sort((a, b) => (a.id < b.id ? -1 : 1))
	const placed = sorted.filter(hasPlace)
	const unplaced = sorted.filter((node) => !hasPlace(node))
	const share = Math.min(0.7, Math.max(0.3, placed.length / nodes.length))
	const split = unplaced.length === 0 ? 1 : placed.length === 0 ? 0 : share
	const dividerY = Math.round(height * split)

	const area = (top, bottom) => ({
		x: width / 2,
		y: (top + bottom) / 2,
		halfWidth: Math.max(0, width / 2 - MARGIN.x),
		halfHeight: Math.max(0, (bottom - top) / 2 - MARGIN.y),
	})
	const points = [
		...spread(toScale(placed, area(0, dividerY)), area(0, dividerY)),
		...inRing(unplaced, area(dividerY, height)),
	]
	return {
		points: Object.fromEntries(points.map(({ id, x, y }) => [id, { x, y }])),
		dividerY: unplaced.length > 0 ? dividerY : null,
	}
}

function toScale(nodes, area) {
	// Longitudes are taken from the first node, so the antimeridian splits nothing.
	const world = nodes.map(({ id, lat, lon }) => ({
		id,
		...toWorld({ lat, lon: wrapLongitude(lon - nodes[0].lon) }),
	}))
	const extent = (axis) => {
		const values = world.map((point) => point[axis])
		const [min, max] = [Math.min(...values), Math.max(...values)]
		return { middle: (min + max) / 2, half: (max - min) / 2 }
	}
	const [x, y] = [extent('x'), extent('y')]
	const fits = [area.halfWidth / x.half, area.halfHeight / y.half]
	const finite = fits.filter(Number.isFinite)
	const scale = finite.length > 0 ? Math.min(...finite) : 0
	return world.map((point) => ({
		id: point.id,
		x: area.x + (point.x - x.middle) * scale,
		y: area.y + (point.y - y.middle) * scale,
	}))
}

/** Nudges apart nodes that would cover each other, such as two on one mast. */
function spread(points, area) {
	const clamp = (value, middle, half) =>
		Math.min(middle + half, Math.max(middle - half, value))
	function move(point, dx, dy) {
		point.x = clamp(point.x + dx, area.x, area.halfWidth)
		point.y = clamp(point.y + dy, area.y, area.halfHeight)
	}
	for (let round = 0; round < SPREAD_ROUNDS; round++) {
		points.forEach((a, index) => {
			for (const b of points.slice(index + 1)) {
				const gap = Math.hypot(b.x - a.x, b.y - a.y)
				if (gap >= MIN_GAP) continue
				const angle = gap > 0 ? Math.atan2(b.y - a.y, b.x - a.x) : index + 1
				const dx = (Math.cos(angle) * (MIN_GAP - gap)) / 2
				const dy = (Math.sin(angle) * (MIN_GAP - gap)) / 2
				move(a, -dx, -dy)
				move(b, dx, dy)
			}
		})
	}
	return points
}

function inRing(nodes, area) {
	const reach = nodes.length > 1 ? 1 : 0
	return nodes.map(({ id }, index) => {
		const angle = (2 * Math.PI * index) / nodes.length
		return {
			id,
			x: area.x - reach * area.halfWidth * Math.cos(angle),
			y: area.y - reach * area.halfHeight * Math.sin(angle),
		}
	})
}
