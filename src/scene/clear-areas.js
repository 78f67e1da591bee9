// `controls` is `{ top, left, right, sheet }`: the height that banners take at the top,
// the `{ width, height }` of each bottom corner's buttons, and the height of an open sheet.
export const NO_CONTROLS = {
	top: 0,
	left: { width: 0, height: 0 },
	right: { width: 0, height: 0 },
	sheet: 0,
}

/** Room for a dot and a label above or below it. */
const MARGIN = 44

/** The screen boxes that controls hide. */
export function hiddenBoxes({ top, left, right, sheet }, { width, height }) {
	const floor = height - sheet
	return [
		{ x: 0, y: 0, width, height: top },
		{ x: 0, y: floor - left.height, ...left },
		{ x: width - right.width, y: floor - right.height, ...right },
		{ x: 0, y: floor, width, height: sheet },
	]
}

/** The two ways to stay clear of the corner buttons, as insets: above them, or between them. */
export function clearAreas({ top, left, right, sheet }, margin = MARGIN) {
	const edges = {
		top: top + margin,
		right: margin,
		bottom: sheet + margin,
		left: margin,
	}
	return [
		{ ...edges, bottom: edges.bottom + Math.max(left.height, right.height) },
		{
			...edges,
			left: left.width + margin / 2,
			right: right.width + margin / 2,
			bottom: edges.bottom + margin,
		},
	]
}

/** Where to centre something: the middle of the screen, or of what a sheet leaves of it. */
export const middleArea = ({ top, sheet }) => ({
	top: sheet ? top : 0,
	right: 0,
	bottom: sheet,
	left: 0,
})
