import { formatDuration } from '../geo/age.js'
import { lineColor, STALE_COLOR } from './colors.js'
import { RANKS } from './ranks.js'
import { circleShape, collection } from './shapes.js'
import { projectorFor } from './viewport.js'

export const DOT_RADIUS = 12
export const SMALL_DOT_RADIUS = 8
/** With less screen than this for each dot, they are drawn small and without pointers. */
const ROOM_PER_DOT_PIXELS = 8000
export const SOURCE_NAMES = { lora: 'LoRa', tak: 'TAK' }
/** Finer turns than this are GPS noise, and each one would redraw the pin. */
const HEADING_STEP = 10
/** With more trails than this, thinner lines keep them apart. */
const CROWD = 25

function rankOf(dot, { selectedId, talkerId }) {
	if (dot.id === selectedId) return RANKS.selected
	if (dot.id === talkerId) return RANKS.talker
	if (dot.isOwn) return RANKS.own
	return dot.status === 'live' ? RANKS.live : RANKS.stale
}

/** A hidden dot comes back, hollow, only while it is selected: that is where to start searching. */
export const isShown = (dot, { selectedId }) =>
	dot.status !== 'hidden' || dot.id === selectedId

export function isCrowded(dots, view) {
	const project = projectorFor(view)
	const onScreen = dots.filter(({ glide }) => {
		const { x, y } = project(glide.target)
		return x >= 0 && y >= 0 && x <= view.width && y <= view.height
	})
	return onScreen.length * ROOM_PER_DOT_PIXELS > view.width * view.height
}

export function describeDot(dot, look, { now, bearing, crowded }) {
	const { track, identity, status } = dot
	const isLive = status === 'live'

	const talking = dot.id === look.talkerId
	const rank = rankOf(dot, look)
	const standsOut = rank < RANKS.live
	const isSmall = crowded && !standsOut
	const heading = isLive && !isSmall ? track.fix.heading : null
	const age = isLive
		? undefined
		: formatDuration(track.fixAgeMs(now)) + (track.ageIsFloor ? '+' : '')
	return {
		point: dot.glide.target,
		place: () => dot.drawn,
		radius: isSmall ? SMALL_DOT_RADIUS : DOT_RADIUS,
		isTerse: crowded,
		huddles: true,
		insists: standsOut,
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
			isSmall,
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
