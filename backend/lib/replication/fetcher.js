import { isBlob, MAX_SEGMENT_LENGTH } from '../store/segments.js'
import { Offers } from './offers.js'

/** Fetches under way from one neighbour. Blobs count apart, so photos never keep messages waiting. */
const MAX_RUNS_AT_ONCE = 32
const MAX_BLOBS_AT_ONCE = 4
/** Asking again is harmless, since a neighbour does not repeat pages that are still on their way. */
const STALL_MS = 3000
const MAX_STALL_MS = 24_000
const REST_WHEN_FULL_MS = 60_000

/** Fetches what neighbours hold and this node lacks, each segment from one neighbour at a time. */
export class Fetcher {
	#channel
	#mesh
	#clock
	#history
	#offers = new Offers()
	/** By segment: `{ neighbour, end }`. */
	#fetches = new Map()
	/** By neighbour: cancels the wait for its next page. */
	#stalls = new Map()
	#resting = false

	constructor({ channel, mesh, clock, history }) {
		this.#channel = channel
		this.#mesh = mesh
		this.#clock = clock
		this.#history = history
		mesh.on('neighbour-up', () => this.#plan())
		mesh.on('neighbour-down', (neighbour) => {
			for (const id of this.#fetchedFrom(neighbour)) this.#fetches.delete(id)
			this.#plan()
		})
	}

	isFetching = (id) => this.#fetches.has(id)

	isHeldBy(neighbour, { id, length }) {
		return this.#offers.lengthAt(neighbour, id) >= length
	}

	consider(neighbour, holdings) {
		for (const holding of holdings) {
			const { length } = this.#history.segments.get(holding.id)
			const isMore = holding.length > Math.max(holding.floor, length)
			if (isMore) this.#offers.add(neighbour, holding)
		}
		this.#plan()
	}

	/** A neighbour no longer holds what it had offered. */
	correct(neighbour, holdings) {
		for (const { id } of holdings) {
			this.#offers.withdraw(neighbour, id)
			const isSource = this.#fetches.get(id)?.neighbour === neighbour
			if (isSource) this.#fetches.delete(id)
		}
		this.consider(neighbour, holdings)
	}

	/** A page of `segment` came from a neighbour and is stored. Returns whether it ended the fetch. */
	progress(neighbour, segment, isWhole) {
		const fetch = this.#fetches.get(segment.id)
		if (fetch ? fetch.neighbour !== neighbour : isWhole) {
			this.#channel.send(neighbour, 'stop', { segment: segment.id })
		}
		this.#awaitPage(neighbour)
		if (!fetch || (!isWhole && segment.length < fetch.end)) return false
		this.#fetches.delete(segment.id)
		this.#plan()
		return true
	}

	/** Pages that cannot be stored would only waste airtime. */
	rest() {
		for (const [segment, { neighbour }] of this.#fetches) {
			this.#channel.send(neighbour, 'stop', { segment })
		}
		this.#fetches.clear()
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

	#fetchedFrom(source) {
		return [...this.#fetches].flatMap(([id, { neighbour }]) =>
			neighbour === source ? [id] : [],
		)
	}

	#plan() {
		if (this.#resting) return
		const sources = new Map()
		for (const { id, lossIn } of this.#mesh.neighbours()) {
			const busy = this.#fetchedFrom(id)
			const blobs = busy.filter(isBlob).length
			const room = {
				blobs: MAX_BLOBS_AT_ONCE - blobs,
				runs: MAX_RUNS_AT_ONCE - (busy.length - blobs),
			}
			sources.set(id, { lossIn, room, wanted: [] })
		}
		for (const id of this.#offers.segments()) {
			if (!this.#fetches.has(id)) this.#assign(id, sources)
		}
		for (const [neighbour, { wanted }] of sources) {
			if (wanted.length) this.#ask(neighbour, wanted)
		}
	}

	#assign(id, sources) {
		const slot = isBlob(id) ? 'blobs' : 'runs'
		const sourceOf = ({ neighbour }) => sources.get(neighbour)
		const hasRoom = (offer) => sourceOf(offer)?.room[slot] > 0
		if (!this.#offers.of(id).some(hasRoom)) return

		const held = this.#history.segments.get(id)
		const inReach = this.#offers.beyond(held).filter(sourceOf)
		const segment = this.#pastWhatIsGone(held, inReach)
		const [best] = inReach
			.filter((offer) => hasRoom(offer) && offer.floor <= segment.length)
			.filter(({ length }) => length > segment.length)
			.sort(
				(a, b) =>
					b.length - a.length || sourceOf(a).lossIn - sourceOf(b).lossIn,
			)
		if (!best) return
		// A blob is asked for whole, so that a neighbour passes it on while still receiving it.
		const limit = isBlob(id) ? MAX_SEGMENT_LENGTH : best.length
		const [, end] = this.#history.missing(segment, limit).at(-1)
		this.#fetches.set(id, { neighbour: best.neighbour, end })
		sourceOf(best).room[slot]--
		sourceOf(best).wanted.push(id)
	}

	/** When every neighbour has dropped what comes next, this node goes on from what is left. */
	#pastWhatIsGone(segment, offers) {
		const floor = Math.min(...offers.map((offer) => offer.floor))
		if (!offers.length || floor <= segment.length || isBlob(segment.id)) {
			return segment
		}
		const history = this.#history
		return (
			history.ifPossible(() => history.log.skipTo(segment, floor)) ?? segment
		)
	}

	#ask(neighbour, ids, patienceMs) {
		const segments = ids.map((id) => [
			id,
			this.#history.missing(
				this.#history.segments.get(id),
				this.#fetches.get(id).end,
			),
		])
		this.#channel.send(neighbour, 'want', { segments })
		this.#awaitPage(neighbour, patienceMs)
	}

	#awaitPage(neighbour, patienceMs = STALL_MS) {
		this.#stalls.get(neighbour)?.()
		const stalled = () => this.#stalled(neighbour, patienceMs)
		this.#stalls.set(neighbour, this.#clock.after(patienceMs, stalled))
	}

	/** Silence usually means a busy channel, where turning to another neighbour would add to it. */
	#stalled(neighbour, patienceMs) {
		this.#stalls.delete(neighbour)
		for (const id of this.#fetchedFrom(neighbour)) {
			const { length } = this.#history.segments.get(id)
			const limit = this.#offers.lengthAt(neighbour, id)
			const isOwed = length < Math.min(limit, this.#fetches.get(id).end)
			if (!isOwed) this.#fetches.delete(id)
		}
		const owed = this.#fetchedFrom(neighbour)
		const longer = Math.min(2 * patienceMs, MAX_STALL_MS)
		if (owed.length) this.#ask(neighbour, owed, longer)
		this.#plan()
	}
}
