import { collection } from './shapes.js'
import { settledTime, trailBody, trailHead } from './trail-lines.js'

/**
 * A hundred trails are 36,000 points, too many to hand to a renderer at every
 * fix. So their bodies are split among these shapes, one of which is redrawn
 * each second, and only the short heads keep up with the dots.
 */
export const TRAIL_SHARDS = Array.from({ length: 8 }, (_, i) => `trails-${i}`)

const OVERLAP_SECONDS = 15

export class TrailShapes {
	/** Per dot: `{ shard, bodyEnd, headStart }`. */
	#states = new Map()
	#grown = new Set()
	#outdated = new Set()
	#nextShard = 0

	get hasOutdated() {
		return this.#outdated.size > 0
	}

	/** `time` is that of a new point. One that lands inside the body cannot wait its turn. */
	touch(dot, time) {
		if (!this.#states.has(dot)) {
			const shard = TRAIL_SHARDS[this.#nextShard++ % TRAIL_SHARDS.length]
			this.#states.set(dot, { shard })
		}
		const { shard, bodyEnd = Infinity } = this.#states.get(dot)
		if (time === undefined || time < bodyEnd) this.#outdated.add(shard)
		else this.#grown.add(shard)
	}

	remove(dot) {
		this.touch(dot)
		this.#states.delete(dot)
	}

	touchAll() {
		for (const shard of TRAIL_SHARDS) this.#outdated.add(shard)
	}

	/** Called each second: the shard that has waited longest gets its turn. */
	ripen() {
		const [shard] = this.#grown
		if (shard) this.#outdated.add(shard)
	}

	/** Redraws one outdated shard, as `{ [name]: shape }`. */
	drawBody(seconds, lookOf) {
		const [shard] = this.#outdated
		this.#outdated.delete(shard)
		this.#grown.delete(shard)
		const lines = []
		for (const [dot, state] of this.#states) {
			if (state.shard !== shard) continue
			const bodyEnd = settledTime(dot.track)
			// The head overlaps the last stretch, since the two reach the screen at different times.
			state.headStart = Math.min(
				bodyEnd,
				Math.max(state.bodyEnd ?? bodyEnd, bodyEnd - OVERLAP_SECONDS),
			)
			state.bodyEnd = bodyEnd
			lines.push(...trailBody(dot.track, seconds, lookOf(dot)))
		}
		return { [shard]: collection(lines) }
	}

	drawHeads(seconds, lookOf) {
		const lines = []
		for (const [dot, { headStart = Infinity }] of this.#states) {
			const from = Math.max(headStart, dot.track.fix.time - seconds)
			lines.push(...trailHead(dot.track, from, dot.drawn, lookOf(dot)))
		}
		return collection(lines)
	}
}
