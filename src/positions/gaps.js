import { MAX_GAPS } from './events.js'
import { STILL_INTERVAL_MS } from './rules.js'

/** Even a still phone reports more often than this. */
const GAP_SECONDS = STILL_INTERVAL_MS / 1000 + 10
/** Catch-up sends a third of a walker's reports, which is plenty for a trail. */
const CATCH_UP_STEP_SECONDS = 15
/** The longest trail, and an hour for a phone whose GPS failed before it did. */
export const CATCH_UP_SECONDS = 3 * 60 * 60

/** The newest stretches from `start` on in which the ascending `stamps` show reports missing. */
export function findGaps(stamps, start) {
	const gaps = []
	let previous = Math.max(0, start)
	for (const stamp of stamps) {
		if (stamp - previous > GAP_SECONDS) gaps.push([previous, stamp])
		previous = Math.max(previous, stamp)
	}
	return gaps.slice(-MAX_GAPS)
}

/** Keeps the ends of an ascending run, and enough between them to open no new gap. */
export function thinOut(reports) {
	let kept = -Infinity
	return reports.filter(({ stamp }, i) => {
		const next = reports[i + 1]?.stamp ?? Infinity
		if (next - kept <= CATCH_UP_STEP_SECONDS) return false
		kept = stamp
		return true
	})
}

export function inBatches(items, size) {
	return Array.from({ length: Math.ceil(items.length / size) }, (_, i) =>
		items.slice(i * size, (i + 1) * size),
	)
}
