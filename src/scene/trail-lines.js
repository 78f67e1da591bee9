import { isLeap } from '../positions/trail.js'
import { lineShape } from './shapes.js'

/** Four missed reports: nobody knows which way they went meanwhile. */
const BREAK_AFTER_SECONDS = 120
/** From the newest stretch of a trail to its oldest. */
const FADE = [1, 0.85, 0.7, 0.55, 0.42, 0.3]

/** The points between two times, without wild fixes, cut at each long gap. */
function runsOf(trail, from, to) {
	const runs = []
	let previous
	for (const point of trail.points.slice(
		trail.indexAfter(from - 1),
		trail.indexAfter(to),
	)) {
		if (point.wild) continue
		if (!previous || point.time - previous.time > BREAK_AFTER_SECONDS)
			runs.push([])
		runs.at(-1).push(point)
		previous = point
	}
	return runs
}

/** The time of the last point that the dot has left behind. */
export function settledTime({ trail, fix }) {
	let index = trail.indexAfter(fix.time - 1) - 1
	while (trail.points[index]?.wild) index--
	return trail.points[index]?.time ?? fix.time
}

/** A trail up to its settled point, in stretches that fade with age. */
export function trailBody(track, seconds, look) {
	const lines = []
	const fadeOf = ({ time }) =>
		FADE[
			Math.min(
				FADE.length - 1,
				Math.floor(((track.fix.time - time) / seconds) * FADE.length),
			)
		]
	for (const run of runsOf(
		track.trail,
		track.fix.time - seconds,
		settledTime(track),
	)) {
		let start = 0
		for (let end = 1; end < run.length; end++) {
			const fade = fadeOf(run[end])
			if (run[end + 1] && fadeOf(run[end + 1]) === fade) continue
			lines.push(
				lineShape(run.slice(start, end + 1), {
					...look,
					opacity: look.opacity * fade,
				}),
			)
			start = end
		}
	}
	return lines
}

/** The rest of a trail, from the time `from` to where the dot is `drawn`. */
export function trailHead(track, from, drawn, look) {
	const { trail, fix } = track
	const runs = runsOf(trail, from, settledTime(track))
	const last = runs.at(-1)?.at(-1)
	if (
		last &&
		last.time < fix.time &&
		fix.time - last.time <= BREAK_AFTER_SECONDS
	) {
		const index = trail.indexAfter(last.time) - 1
		const before = trail.points[index - 1]
		// A sudden leap may be a wild fix, and only the next one can tell.
		const isSuspect = isLeap(last, fix) && !(before && isLeap(before, last))
		const isComingBack = trail.points[index + 1]?.wild
		if (!isSuspect) runs.at(-1).push(isComingBack ? fix : drawn)
	}
	return runs.filter((run) => run.length > 1).map((run) => lineShape(run, look))
}
