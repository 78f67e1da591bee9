import { cornersOf, MIN_ZONE_POINTS } from '../annotations/fields.js'
import { bearing, destination, distance } from '../geo/sphere.js'
import { formatBearing, formatDistance } from '../geo/units.js'
import { lineColor, MAP_COLORS } from './colors.js'
import { RANKS } from './ranks.js'
import { areaShape, lineShape } from './shapes.js'

export const MARKER_RADIUS = 16
export const NODE_RADIUS = 14
export const VERTEX_RADIUS = 8
export const PLACE_RADIUS = 6
/** Enough for a long great circle to show its curve. */
const ARC_STEPS = 32

const midpoint = (from, to) =>
	destination(from, bearing(from, to), distance(from, to) / 2)

/** A label with no pin of its own. */
const note = (id, point, text, rank = RANKS.note) => ({
	point,
	radius: 0,
	line: { text },
	insists: rank === RANKS.selected,
	pin: {
		id,
		kind: 'note',
		inert: true,
		selected: rank === RANKS.selected,
		rank,
	},
})

function markerItem({ id, title, icon, lat, lon }, selected) {
	return {
		point: { lat, lon },
		radius: MARKER_RADIUS,
		line: title ? { text: title } : undefined,
		insists: selected,
		pin: {
			id,
			kind: 'marker',
			name: title,
			icon,
			selected,
			rank: selected ? RANKS.selected : RANKS.marker,
		},
	}
}

const placeItem = ({ id, lat, lon, name, color }) => ({
	point: { lat, lon },
	radius: PLACE_RADIUS,
	line: name ? { text: String(name) } : undefined,
	pin: { id, kind: 'place', name, color, inert: true, rank: RANKS.place },
})

function drawZone({ id, name, points, color }, selected, theme) {
	const corners = cornersOf(points)
	const look = {
		color: lineColor(color, theme),
		width: selected ? 4 : 2.5,
		fillOpacity: selected ? 0.2 : 0.1,
	}
	// On the northernmost edge: the middle may lie outside the zone, and is where people stand.
	const [anchor] = corners
		.map((corner, i) => midpoint(corners.at(i - 1), corner))
		.sort((a, b) => b.lat - a.lat)
	const pin = {
		id,
		kind: 'zone',
		name,
		selected,
		rank: selected ? RANKS.selected : RANKS.zone,
	}
	return {
		shapes: [areaShape(corners, look)],
		items: [
			{
				point: anchor,
				radius: 0,
				line: { text: name, color },
				insists: selected,
				pin,
			},
		],
	}
}

function drawHealth({ links, nodes }) {
	return {
		shapes: links.map(({ from, to, color }) =>
			lineShape([from, to], { color, width: 4 }),
		),
		items: [
			...links
				.filter(({ label }) => label)
				.map(({ id, from, to, label }) =>
					note(`link-${id}`, midpoint(from, to), label),
				),
			...nodes.map(({ id, name, lat, lon, color }) => ({
				point: { lat, lon },
				radius: NODE_RADIUS,
				line: { text: name },
				pin: {
					id: `node-${id}`,
					kind: 'node',
					name,
					color,
					inert: true,
					rank: RANKS.node,
				},
			})),
		],
	}
}

const describeLeg = (from, to, units) =>
	`${formatDistance(distance(from, to), units)} · ${formatBearing(bearing(from, to))}`

function drawTool({ name, points }, units, theme) {
	const look = { color: MAP_COLORS[theme].tool, width: 3, dashed: true }
	const items = points.map((point, i) => ({
		point,
		radius: VERTEX_RADIUS,
		pin: {
			id: `vertex-${i}`,
			kind: 'vertex',
			inert: true,
			rank: RANKS.selected,
		},
	}))
	if (points.length < 2) return { items, shapes: [] }
	if (name === 'zone') {
		const isClosed = points.length >= MIN_ZONE_POINTS
		return {
			items,
			shapes: [
				isClosed
					? areaShape(points, { ...look, fillOpacity: 0.1 })
					: lineShape(points, look),
			],
		}
	}
	const [from, to] = points
	const arc = Array.from({ length: ARC_STEPS + 1 }, (_, i) =>
		destination(from, bearing(from, to), (distance(from, to) * i) / ARC_STEPS),
	)
	return {
		items: [
			...items,
			note(
				'leg',
				midpoint(from, to),
				describeLeg(from, to, units),
				RANKS.selected,
			),
		],
		shapes: [lineShape(arc, look)],
	}
}

/** Builds what `Scene.setOverlay` takes. `tool` is `{ name, points }` while one is in use. */
export function buildOverlay({
	markers,
	zones,
	places = [],
	health,
	tool,
	selectedId,
	units,
	theme,
}) {
	const parts = [
		...zones.map((zone) => drawZone(zone, zone.id === selectedId, theme)),
		{
			items: markers.map((marker) =>
				markerItem(marker, marker.id === selectedId),
			),
			shapes: [],
		},
		{ items: places.map(placeItem), shapes: [] },
		...(health ? [drawHealth(health)] : []),
		...(tool ? [drawTool(tool, units, theme)] : []),
	]
	return {
		items: parts.flatMap(({ items }) => items),
		shapes: parts.flatMap(({ shapes }) => shapes),
	}
}
