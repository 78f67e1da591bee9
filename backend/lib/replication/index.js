import { NODE_FULL } from '../store/retention.js'
import { audienceAfter } from './audience.js'
import { Channel } from './channel.js'
import { Comparer } from './comparer.js'
import { Feeder } from './feeder.js'
import { Fetcher } from './fetcher.js'
import { readHoldings } from './messages.js'
import { Pusher } from './pusher.js'
import { watchGaps } from './watch-gaps.js'

/** The disk cap evicts only what a neighbour is known to hold, which a busy node must not wait to learn. */
const CONFIRM_EVERY_BYTES = 128 * 1024

/** Keeps every node's history the same: a push for what is new, and repair for what was missed. */
export async function createReplication(context) {
	const { mesh, team, clock, crypto } = context
	const { history } = context.envelopes
	const { segments, log, blobs } = history

	const channel = new Channel({ mesh, team, crypto })
	const fetcher = new Fetcher({ channel, mesh, clock, history })
	const comparer = new Comparer({
		channel,
		mesh,
		clock,
		crypto,
		segments,
		onHoldings: (neighbour, holdings) => fetcher.consider(neighbour, holdings),
	})
	const pusher = new Pusher({
		channel,
		mesh,
		clock,
		announce: (segment, neighbour) => comparer.announce(segment, neighbour),
	})
	const noteGap = watchGaps({ clock, history, fetcher, comparer })
	const feeders = new Map()
	let unconfirmedBytes = 0

	function announce(segment, source) {
		for (const id of audienceAfter(mesh, source)) {
			if (!fetcher.isHeldBy(id, segment)) comparer.announce(segment.id, id)
		}
	}

	function noteProgress(neighbour, segment, isWhole) {
		const isDone = fetcher.progress(neighbour, segment, isWhole)
		// The neighbour's disk cap may evict it now.
		if (isDone) comparer.announce(segment.id, neighbour)
	}

	/** Wraps a handler that stores. The store has already logged why it refuses. */
	const unlessFull = (handler) => (neighbour, message) => {
		try {
			handler(neighbour, message)
		} catch (error) {
			if (error.code !== NODE_FULL) throw error
			fetcher.rest()
		}
	}

	function pushOwn(entries) {
		pusher.push(entries)
		for (const { length } of entries.envelopes) unconfirmedBytes += length
		if (unconfirmedBytes < CONFIRM_EVERY_BYTES) return
		unconfirmedBytes = 0
		for (const { id } of mesh.neighbours()) comparer.compare(id)
	}

	function receivePush(neighbour, message) {
		const { entries } = message
		if (log.has(entries)) return
		pusher.relay(neighbour, message, () => {
			const { after } = log.receive({ ...entries, age: 0 }, 'mesh')
			if (after.top > after.length) noteGap(after.id, neighbour)
		})
	}

	function receivePage(neighbour, { entries, age }) {
		const { before, after } = log.receive({ ...entries, age }, 'repair')
		if (after.length > before.length) announce(after, neighbour)
		noteProgress(neighbour, after)
	}

	function receiveChunk(neighbour, chunk) {
		const { before, after } = blobs.receive(chunk)
		if (after.length < before.length) return fetcher.correct(neighbour, [after])
		const isWhole = !blobs.isArriving(after)
		if (after.length > before.length) {
			if (before.length === 0 || isWhole) announce(after, neighbour)
			for (const feeder of feeders.values()) feeder.feed()
		}
		noteProgress(neighbour, after, isWhole)
	}

	log.on('written', pushOwn)
	blobs.on('written', (segment) => announce(segment))
	channel.on('push', unlessFull(receivePush))
	channel.on('page', unlessFull(receivePage))
	channel.on('chunk', unlessFull(receiveChunk))
	channel.on('lack', (neighbour, message) => {
		fetcher.correct(neighbour, readHoldings(message))
	})
	channel.on('want', (neighbour, { segments: wanted }) => {
		if (!feeders.has(neighbour)) {
			feeders.set(neighbour, new Feeder({ neighbour, channel, history }))
		}
		feeders.get(neighbour).request(wanted)
	})
	channel.on('stop', (neighbour, { segment }) => {
		feeders.get(neighbour)?.cancel(segment)
	})
	team.on('change', () => {
		for (const feeder of feeders.values()) feeder.stop()
		fetcher.reset()
		comparer.reset()
	})

	return {
		close() {
			for (const feeder of feeders.values()) feeder.stop()
		},
	}
}
