import { splitGraphemes } from 'unicode-segmenter/grapheme'
import { BoxIndex, overlap } from './box-index.js'

/** The label's metrics. The app draws labels with these same numbers. */
export const LABEL = {
	fontSize: 14,
	lineHeight: 20,
	paddingX: 8,
	paddingY: 2,
	/** A huddle's label puts each teammate's color before their name. */
	bullet: 14,
	gap: 5,
	maxTextWidth: 170,
}

/** Dots closer than this cannot be told apart, so they share a label. */
const HUDDLE_PIXELS = 20
/** They part only at this distance, so labels do not flicker at the threshold. */
const PARTED_PIXELS = 28
const MAX_HUDDLE_LINES = 4
/** Labels are laid out this far past the screen, ready for a pan. */
const MARGIN_PIXELS = 200
/** In order of preference, as steps right and down from the pin. */
const SIDES = [
	[1, 0],
	[-1, 0],
	[0, 1],
	[0, -1],
	[1, -1],
	[-1, -1],
	[1, 1],
	[-1, 1],
]
const CENTRE = [0, 0]
/** How much further out a label may go when every near side is taken. Its color ties it to its dot. */
const FAR_PIXELS = 14
/** A label may touch a pin's white rim. */
const RIM_PIXELS = 2

/** Rubik Medium's widths, in ems, rounded up by class. Other scripts and emoji count as wide. */
function emsOf(character) {
	if (/^[ iIjl.,:;'!|]$/.test(character)) return 0.31
	if (/^[frt1()°-]$/.test(character)) return 0.47
	if (/^[mwMW@%&]$/.test(character)) return 0.9
	if (character.codePointAt(0) > 0x52f) return 1.2
	return character === character.toLowerCase() && character < '\u0370'
		? 0.63
		: 0.73
}

const widths = new Map()
const MAX_REMEMBERED_WIDTHS = 4096

function textWidth(text) {
	if (!widths.has(text)) {
		if (widths.size === MAX_REMEMBERED_WIDTHS) widths.clear()
		const ems = [...splitGraphemes(text)].reduce(
			(sum, each) => sum + emsOf(each),
			0,
		)
		widths.set(
			text,
			Math.min(LABEL.maxTextWidth, Math.ceil(ems * LABEL.fontSize)),
		)
	}
	return widths.get(text)
}

function sized(lines) {
	const lineWidth = ({ text, detail, color, talking }) =>
		textWidth(text) +
		(detail ? LABEL.gap + textWidth(detail) : 0) +
		(color ? LABEL.bullet : 0) +
		(talking ? LABEL.gap + LABEL.fontSize : 0)
	return {
		lines,
		width: Math.max(...lines.map(lineWidth)) + 2 * LABEL.paddingX,
		height: lines.length * LABEL.lineHeight + 2 * LABEL.paddingY,
	}
}

/** What a pin's label could say, fullest first. */
function wordings({ line, isTerse }, members) {
	if (members.length === 1) return [sized([line])]
	const count = `+${members.length - 1}`
	const short = sized([
		{ ...line, detail: line.detail ? `${line.detail} ${count}` : count },
	])
	if (isTerse) return [short]
	const shown =
		members.length > MAX_HUDDLE_LINES ? MAX_HUDDLE_LINES - 1 : members.length
	const lines = members
		.slice(0, shown)
		.map((each) => ({ ...each.line, color: each.pin.color }))
	if (shown < members.length)
		lines.push({ text: '', detail: `+${members.length - shown} more` })
	return [sized(lines), short]
}

const around = ({ x, y }, radius) => ({
	x: x - radius,
	y: y - radius,
	width: 2 * radius,
	height: 2 * radius,
})

/** Returns each item's huddle, keyed by its first member. An item alone is a huddle of one. */
function findHuddles(items, previous) {
	const leaders = new BoxIndex()
	const huddles = new Map()
	for (const item of items) {
		const isNear = ({ leader }) =>
			Math.hypot(leader.x - item.x, leader.y - item.y) <
			(previous.get(item.pin.id)?.leaderId === leader.pin.id
				? PARTED_PIXELS
				: HUDDLE_PIXELS)
		const near =
			item.huddles && leaders.find(around(item, PARTED_PIXELS), isNear)
		if (near) {
			huddles.get(near.leader).push(item)
			continue
		}
		huddles.set(item, [item])
		if (item.huddles) leaders.add({ ...around(item, 1), leader: item })
	}
	return huddles
}

/** The distances from a pin at which its label may start, nearest first. */
function reachesOf(item, members) {
	if (!item.radius) return [0, FAR_PIXELS]
	const spread = Math.max(
		...members.map(({ x, y }) => Math.hypot(x - item.x, y - item.y)),
	)
	// In steps, so a huddle's label holds still while its members shuffle.
	const near = item.radius + LABEL.gap + 8 * Math.floor(spread / 8)
	return item.huddles ? [near, near + FAR_PIXELS] : [near]
}

/** The label's box relative to its pin. Its near edge is what the app anchors, since widths are estimates. */
function labelAt(side, reach, wording) {
	const [right, down] = side
	const step = Math.round(right && down ? reach * 0.75 : reach)
	return {
		lines: wording.lines,
		width: wording.width,
		height: wording.height,
		side,
		x: right * step + ((right - 1) * wording.width) / 2,
		y: down * step + ((down - 1) * wording.height) / 2,
	}
}

/**
 * Places labels so that none covers another, or a pin. `items` come most
 * important first, as `{ pin, line, x, y, radius, huddles }` in screen pixels.
 * Returns, by pin id, `{ leaderId, memberIds, label }`; `previous` is the last result.
 * `hidden` lists the boxes under controls. It is absent while the view moves, when
 * labels keep their sides and let the screen's edges pass over them.
 */
export function layOutLabels(
	allItems,
	{ width, height, hidden },
	previous = new Map(),
) {
	const isWithin = (box, margin) =>
		box.x >= -margin &&
		box.y >= -margin &&
		box.x + box.width <= width + margin &&
		box.y + box.height <= height + margin
	const items = allItems.filter((item) =>
		isWithin(around(item, 0), MARGIN_PIXELS),
	)
	const taken = new BoxIndex()
	for (const item of items)
		if (item.radius)
			taken.add({ ...around(item, item.radius - RIM_PIXELS), item })

	const isInSight = (box) =>
		isWithin(box, 0) && !hidden.some((other) => overlap(box, other))

	function place(item, members) {
		const mustShow = hidden && isInSight(around(item, 0))
		// What the user has picked, or must notice, is named even if that covers some pins.
		const rules = [(other) => other.item !== item]
		if (item.insists) rules.push((other) => !other.item)
		const lastSide = previous.get(item.pin.id)?.label?.side
		// A label keeps its side, unless that is a corner, which reads less well.
		const sides = lastSide?.includes(0) ? [lastSide, ...SIDES] : SIDES
		const reaches = reachesOf(item, members)
		for (const blocks of rules) {
			for (const wording of wordings(item, members)) {
				for (const reach of reaches) {
					for (const side of reach ? sides : [CENTRE]) {
						const label = labelAt(side, reach, wording)
						// Above or below a pin at the screen's edge, it may slide along to fit.
						if (mustShow && !side[0])
							label.x = Math.max(
								Math.ceil(-item.x),
								Math.min(label.x, Math.floor(width - item.x - label.width)),
							)
						const box = {
							x: item.x + label.x,
							y: item.y + label.y,
							width: label.width,
							height: label.height,
						}
						if ((mustShow && !isInSight(box)) || taken.find(box, blocks))
							continue
						taken.add(box)
						return label
					}
				}
			}
		}
		return null
	}

	const placed = new Map()
	for (const [leader, members] of findHuddles(items, previous)) {
		const huddle = {
			leaderId: leader.pin.id,
			memberIds: members.map(({ pin }) => pin.id),
		}
		for (const { pin } of members) placed.set(pin.id, huddle)
		if (leader.line)
			placed.set(leader.pin.id, { ...huddle, label: place(leader, members) })
	}
	return placed
}
