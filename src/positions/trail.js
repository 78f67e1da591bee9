import { distance } from '../geo/sphere.js'

/** A shorter hop than this is ordinary GPS noise. */
const WILD_METRES = 40
/** Nobody on foot goes out and straight back faster. */
const WILD_METRES_PER_SECOND = 4

export const isLeap = (from, to) => {
	const metres = distance(from, to)
	return (
		metres > WILD_METRES &&
		metres > WILD_METRES_PER_SECOND * (to.time - from.time)
	)
}

/** One fix far from both of its neighbours, while those are close to each other. */
function isWild(before, point, after) {
	if (!before || !after) return false
	const out = distance(before, point)
	if (out < WILD_METRES) return false
	const back = distance(point, after)
	return (
		distance(before, after) < Math.min(out, back) / 3 &&
		out + back > WILD_METRES_PER_SECOND * (after.time - before.time)
	)
}

/** One device's fixes as `{ time, lat, lon, wild }`, oldest first, whatever order they came in. */
export class Trail {
	points = []

	/** False for a fix that it already has. */
	add({ time, lat, lon }) {
		const { points } = this
		const index = this.indexAfter(time)
		if (points[index - 1]?.time === time) return false
		points.splice(index, 0, { time, lat, lon, wild: false })
		for (let i = Math.max(0, index - 1); i <= index + 1 && points[i]; i++) {
			points[i].wild = isWild(points[i - 1], points[i], points[i + 1])
		}
		return true
	}

	/** The index of the first point later than `time`. */
	indexAfter(time) {
		let low = 0
		let high = this.points.length
		while (low < high) {
			const middle = (low + high) >> 1
			if (this.points[middle].time > time) high = middle
			else low = middle + 1
		}
		return low
	}

	/** Counts back from the last fix, so the trail of someone lost never empties. */
	keepLast(seconds) {
		const last = this.points.at(-1)
		if (last) this.points.splice(0, this.indexAfter(last.time - seconds - 1))
	}
}
