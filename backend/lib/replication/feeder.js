import { isBlob } from '../store/segments.js'
import { describeHoldings, packPage } from './messages.js'

/** Large enough to compress, and a third of a second at 150 kbit/s. */
const PAGE_BYTES = 6 * 1024
/** About one datagram, so that the first missed message shows at once. */
const FIRST_PAGE_BYTES = 900
/** Keeps the link busy between acknowledgements, while a more urgent page still goes soon. */
const WINDOW_BYTES = 16 * 1024
const FRESH_MS = 10 * 60_000

/** Sends one neighbour the ranges that it asked for, in the bulk lane. */
export class Feeder {
	#neighbour
	#channel
	#history
	/** By segment: `{ id, ranges, urgency, sentTo, inFlight }`. */
	#jobs = new Map()
	#inFlightBytes = 0

	constructor({ neighbour, channel, history }) {
		this.#neighbour = neighbour
		this.#channel = channel
		this.#history = history
	}

	request(segments) {
		for (const [id, ranges] of segments) {
			const job = this.#jobs.get(id) ?? { id, sentTo: 0, inFlight: 0 }
			const start = job.inFlight ? job.sentTo : 0
			job.ranges = ranges
				.map(([from, to]) => [Math.max(from, start), to])
				.filter(([from, to]) => from < to)
			const held = this.#history.segments.get(id)
			job.urgency = this.#urgencyOf(held)
			const first = ranges[0]?.[0]
			if (first >= held.floor && first < held.length) this.#jobs.set(id, job)
			else this.#refuse(held)
		}
		this.feed()
	}

	/** Also to be called when a blob grows, since the neighbour may be waiting for its next chunk. */
	feed() {
		const jobs = [...this.#jobs.values()]
		for (const job of jobs.sort((a, b) => a.urgency - b.urgency)) {
			while (job.ranges.length) {
				if (this.#inFlightBytes >= WINDOW_BYTES) return
				const page = this.#nextPage(job)
				if (!page) break
				this.#send(job, page)
			}
			if (!job.ranges.length && !job.inFlight) this.#jobs.delete(job.id)
		}
	}

	cancel(id) {
		this.#jobs.delete(id)
	}

	stop() {
		this.#jobs.clear()
	}

	/** Lowest first: messages, then a photo that was just sent, then older photos. */
	#urgencyOf(segment) {
		if (!isBlob(segment.id)) return 0
		return this.#history.segments.ageOf(segment) < FRESH_MS ? 1 : 2
	}

	#refuse(segment) {
		this.#jobs.delete(segment.id)
		this.#channel.send(this.#neighbour, 'lack', describeHoldings([segment]))
	}

	#nextPage(job) {
		const { segments, blobs, log } = this.#history
		const segment = segments.get(job.id)
		const [position, to] = job.ranges[0]
		if (position < segment.floor || position >= segment.length) {
			if (!isBlob(job.id) || !blobs.isArriving(segment)) job.ranges = []
			return undefined
		}
		const age = segments.ageOf(segment)
		if (isBlob(job.id)) {
			const chunk = blobs.chunk(job.id, position)
			const size = chunk.bytes.length
			return { name: 'chunk', fields: { age, ...chunk }, count: 1, size }
		}
		const end = Math.min(to, segment.length)
		const enough = this.#inFlightBytes ? PAGE_BYTES : FIRST_PAGE_BYTES
		const envelopes = log.read(job.id, position, end, enough)
		const entries = packPage({ segment: job.id, position, envelopes })
		const count = envelopes.length
		const size = entries.length
		return { name: 'page', fields: { age, entries }, count, size }
	}

	async #send(job, { name, fields, count, size }) {
		const [range] = job.ranges
		job.sentTo = range[0] += count
		if (range[0] >= range[1]) job.ranges.shift()
		job.inFlight++
		this.#inFlightBytes += size
		const arrived = await this.#channel.send(this.#neighbour, name, fields, {
			lane: 'bulk',
		})
		job.inFlight--
		this.#inFlightBytes -= size
		if (arrived) this.feed()
		else this.stop()
	}
}
