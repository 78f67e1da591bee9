import { isBlob, MAX_SEGMENT_LENGTH } from '../store/segments.js'

/** Fetches under way from one neighbour. Blobs count apart, so photos never keep messages waiting. */
const MAX_RUNS_AT_ONCE = 32
const MAX_BLOBS_AT_ONCE = 4
/** Asking again is harmless, since a neighbour does not repeat pages that are still on their way. */
const STALL_MS = 3000
const REST_WHEN_FULL_MS = 60_000

/** Fetches what neighbours hold and this node lacks, each segment from one neighbour at a time. */
export class Fetcher {
	#channel
	#clock
	#history
	/** By segment, then by neighbour: `{ floor, length }` of those that hold more than this node. */
	#offers = new Map()
	/** By segment: `{ neighbour, end }`. */
	#fetches = new Map()
	/** By neighbour: cancels the timer that gives up on its fetches. */
	#stalls = new Map()
	#isUp
	#resting = false

	constructor({ channel, mesh, clock, history }) {
		this.#channel = channel
		this.#clock = clock
		this.#history = history
		this.#isUp = (neighbour) => mesh.neighbour(neighbour) !== undefined
		mesh.on('neighbour-down', (neighbour) => this.#giveUpOn(neighbour))
		mesh.on('neighbour-up', () => this.#plan())
	}

	isFetching = (id) => this.#fetches.has(id)

	/** Whether a neighbour has said that it holds a segment up to `length`. */
	isHeldBy(neighbour, { id, length }) {
		return this.#offers.get(id)?.get(neighbour)?.length >= length
	}

	consider(neighbour, holdings) {
		for (const { id, floor, length } of holdings) {
			if (length <= Math.max(floor, this.#history.segments.get(id).length)) {
				continue
			}
			if (!this.#offers.has(id)) this.#offers.set(id, new Map())
			const offers = this.#offers.get(id)
			const isStale = offers.get(neighbour)?.length > length
			if (!isStale) offers.set(neighbour, { floor, length })
		}
		this.#plan()
	}

	/** A page of `segment` came from a neighbour and is stored. Returns whether it ended the fetch. */
	progress(neighbour, segment, isWhole) {
		if (this.#stalls.has(neighbour)) this.#watch(neighbour)
		const isLast =
			isWhole || segment.length >= this.#fetches.get(segment.id)?.end
		if (!isLast || !this.#fetches.delete(segment.id)) return false
		this.#plan()
		return true
	}

	/** A neighbour no longer holds what it had offered. */
	correct(neighbour, holdings) {
		for (const { id } of holdings) {
			this.#offers.get(id)?.delete(neighbour)
			const isSource = this.#fetches.get(id)?.neighbour === neighbour
			if (isSource) this.#fetches.delete(id)
		}
		this.consider(neighbour, holdings)
	}

	/** Pages that cannot be stored would only waste airtime. */
	rest() {
		if (this.#resting) return
		this.#resting = true
		this.#clock.after(REST_WHEN_FULL_MS, () => {
			this.#resting = false
			this.#plan()
		})
	}

	reset() {
		this.#offers.clear()
		this.#fetches.clear()
	}

	#plan() {
		if (this.#resting) return
		const sources = new Map()
		const sourceOf = (neighbour) => {
			if (!sources.has(neighbour)) {
				const isUp = this.#isUp(neighbour)
				sources.set(neighbour, { isUp, runs: 0, blobs: 0, wanted: [] })
			}
			return sources.get(neighbour)
		}
		const occupy = (neighbour, id) =>
			sourceOf(neighbour)[isBlob(id) ? 'blobs' : 'runs']++
		const hasRoom = (neighbour, id) => {
			const { isUp, runs, blobs } = sourceOf(neighbour)
			if (!isUp) return false
			return isBlob(id) ? blobs < MAX_BLOBS_AT_ONCE : runs < MAX_RUNS_AT_ONCE
		}

		for (const [id, { neighbour }] of this.#fetches) occupy(neighbour, id)
		for (const [id, offers] of this.#offers) {
			if (this.#fetches.has(id)) continue
			const free = [...offers.keys()].filter((each) => hasRoom(each, id))
			if (offers.size && !free.length) continue
			const fetch = this.#choose(id, offers, free)
			if (!offers.size) this.#offers.delete(id)
			if (!fetch) continue
			this.#fetches.set(id, fetch)
			occupy(fetch.neighbour, id)
			sourceOf(fetch.neighbour).wanted.push([id, fetch.ranges])
		}
		for (const [neighbour, { wanted }] of sources) {
			if (!wanted.length) continue
			this.#channel.send(neighbour, 'want', { segments: wanted })
			this.#watch(neighbour)
		}
	}

	#choose(id, offers, free) {
		let segment = this.#history.segments.get(id)
		const floors = [...offers].flatMap(([neighbour, { floor, length }]) =>
			length > segment.length && this.#isUp(neighbour) ? [floor] : [],
		)
		const lowestFloor = floors.length ? Math.min(...floors) : 0
		// Every neighbour has dropped what comes next, so go on from what is left.
		if (lowestFloor > segment.length && !isBlob(id)) {
			const skip = () => this.#history.log.skipTo(segment, lowestFloor)
			segment = this.#history.ifPossible(skip) ?? segment
		}
		for (const [neighbour, { length }] of offers) {
			if (length <= segment.length) offers.delete(neighbour)
		}
		const neighbour = free.find(
			(each) => offers.get(each)?.floor <= segment.length,
		)
		if (!neighbour) return undefined
		// A blob is asked for whole, so that a neighbour passes it on while still receiving it.
		const limit = isBlob(id) ? MAX_SEGMENT_LENGTH : offers.get(neighbour).length
		const ranges = this.#history.missing(segment, limit)
		return { neighbour, ranges, end: ranges.at(-1)[1] }
	}

	#watch(neighbour) {
		this.#stalls.get(neighbour)?.()
		const cancel = this.#clock.after(STALL_MS, () => this.#giveUpOn(neighbour))
		this.#stalls.set(neighbour, cancel)
	}

	#giveUpOn(neighbour) {
		this.#stalls.get(neighbour)?.()
		this.#stalls.delete(neighbour)
		for (const [id, fetch] of this.#fetches) {
			if (fetch.neighbour !== neighbour) continue
			this.#fetches.delete(id)
			// It goes to the back of the line.
			const offers = this.#offers.get(id)
			const offer = offers.get(neighbour)
			if (offers.delete(neighbour)) offers.set(neighbour, offer)
		}
		this.#plan()
	}
}
