import { formatDuration } from '../geo/age.js'
import { lineColor, STALE_COLOR } from './colors.js'
import { circleShape, collection } from './shapes.js'

export const DOT_RADIUS = 12
export const SOURCE_NAMES = { lora: 'LoRa', tak: 'TAK' }
/** Finer turns than this are GPS noise, and each one would redraw the pin. */
const HEADING_STEP = 10
/** With more trails than this, thinner lines keep them apart. */
const CROWD = 25

/** Lower comes first in the contest for labels, and is drawn on top. */
function rankOf(dot, { selectedId, talkerId }) {
	if (dot.id === selectedId) return 0
	if (dot.id === talkerId) return 1
	if (dot.isOwn) return 2
	return dot.status === 'live' ? 4 : 3
}

/** A hidden dot comes back, hollow, only while it is selected: that is where to start searching. */
export const isShown = (dot, { selectedId }) =>
	dot.status !== 'hidden' || dot.id === selectedId

export function describeDot(dot, look, { now, bearing }) {
	const { track, identity, status } = dot
	const isLive = status === 'live'
	const heading = isLive ? track.fix.heading : null
	const talking = dot.id === look.talkerId
	const rank = rankOf(dot, look)
	const age = isLive
		? undefined
		: formatDuration(track.fixAgeMs(now)) + (track.ageIsFloor ? '+' : '')
	return {
		point: dot.glide.target,
		radius: DOT_RADIUS,
		huddles: true,
		insists: rank <= 3,
		line: {
			text: dot.isOwn ? 'You' : identity.label,
			detail: age ?? SOURCE_NAMES[track.source],
			talking,
		},
		pin: {
			id: dot.id,
			kind: dot.isOwn ? 'own' : 'teammate',
			name: identity.label,
			color: isLive ? identity.color : STALE_COLOR,
			isGuest: track.source !== 'mesh',
			status,
			heading:
				heading === null
					? null
					: HEADING_STEP * Math.round((heading - bearing) / HEADING_STEP),
			selected: dot.id === look.selectedId,
			talking,
			rank,
		},
	}
}

/** Returns how each trail is drawn. Selecting a teammate brings theirs forward. */
export function trailLooks(dots, { selectedId, theme }) {
	const width = dots.size > CROWD ? 2 : 3.5
	const hasSelection = dots.has(selectedId)
	const colors = new Map()
	return ({ id, identity: { color } }) => {
		if (!colors.has(color)) colors.set(color, lineColor(color, theme))
		const isSelected = id === selectedId
		return {
			color: colors.get(color),
			width: isSelected ? 5 : width,
			opacity: hasSelection && !isSelected ? 0.35 : 1,
		}
	}
}

export function accuracyShape(dot, { theme }) {
	if (dot?.status !== 'live' || !dot.track.fix.accuracy) return collection([])
	const color = lineColor(dot.identity.color, theme)
	return collection([
		circleShape(dot.drawn, dot.track.fix.accuracy, {
			color,
			width: 1,
			opacity: 0.5,
			fillOpacity: 0.14,
		}),
	])
}
