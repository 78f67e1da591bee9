import { describeHoldings, readHoldings } from './messages.js'

/** The safety net under pushes and announcements. It rides in datagrams that go anyway. */
const DIGEST_EVERY_MS = 20_000
const RIDE_ALONG = { reliable: false, waitMs: 6000 }
const ANNOUNCE_GAP_MS = 250
/** About 2 KB, so that a long list never holds up chat and fetching starts after its first part. */
const SEGMENTS_PER_LIST = 250

/**
 * Finds out what each neighbour holds. One digest settles the usual case, in which it holds what
 * this node does, or just did. Otherwise this node asks for the state vector of whatever
 * changed there since it last asked.
 */
export class Comparer {
	#channel
	#clock
	#segments
	#onHoldings
	/** Tells this start's version numbers from those of an earlier one. */
	#run
	/** By neighbour: `{ run, version }` up to which its changes are known. */
	#cursors = new Map()
	/** By neighbour, while announcements to it are being spaced out: the segments that wait. */
	#toAnnounce = new Map()

	constructor({ channel, mesh, clock, crypto, segments, onHoldings }) {
		this.#channel = channel
		this.#clock = clock
		this.#segments = segments
		this.#onHoldings = onHoldings
		this.#run = Buffer.from(crypto.randomBytes(4)).readUInt32BE()

		channel.on('digest', this.#receiveDigest, this)
		channel.on('ask', this.#listChanges, this)
		channel.on('changes', this.#receiveChanges, this)
		channel.on('grown', this.#receiveHoldings, this)
		channel.on('agreed', this.compare, this)
		mesh.on('neighbour-up', (neighbour) => this.compare(neighbour))
		clock.every(DIGEST_EVERY_MS, () => {
			for (const { id } of mesh.neighbours()) {
				this.#sendDigest(id, false, RIDE_ALONG)
			}
		})
	}

	/** Starts a comparison in both directions. */
	compare(neighbour) {
		this.#sendDigest(neighbour, true)
	}

	/** Tells a neighbour that a segment grew in a way that no push brought it. */
	announce(segment, neighbour) {
		const waiting = this.#toAnnounce.get(neighbour)
		if (waiting) waiting.add(segment)
		else this.#sendGrown(neighbour, [segment])
	}

	reset() {
		this.#cursors.clear()
	}

	#sendGrown(neighbour, ids) {
		const segments = ids.map((id) => this.#segments.get(id))
		this.#channel.send(neighbour, 'grown', describeHoldings(segments))
		const waiting = new Set()
		this.#toAnnounce.set(neighbour, waiting)
		this.#clock.after(ANNOUNCE_GAP_MS, () => {
			this.#toAnnounce.delete(neighbour)
			if (waiting.size) this.#sendGrown(neighbour, [...waiting])
		})
	}

	#sendDigest(neighbour, wantsAnswer, options) {
		const { version } = this.#segments
		const digest = this.#segments.digests.current
		const fields = { digest, run: this.#run, version, wantsAnswer }
		this.#channel.send(neighbour, 'digest', fields, options)
	}

	#receiveDigest(neighbour, { digest, run, version, wantsAnswer }) {
		if (wantsAnswer) this.#sendDigest(neighbour, false)
		const known = this.#cursors.get(neighbour)
		const cursor = known?.run === run ? known : { run, version: 0 }
		this.#cursors.set(neighbour, cursor)
		const sharedVersion = this.#segments.digests.versionOf(digest)
		if (sharedVersion !== undefined) {
			cursor.version = Math.max(cursor.version, version)
			this.#segments.markAllShared(sharedVersion)
		} else if (version > cursor.version) {
			this.#channel.send(neighbour, 'ask', { run, since: cursor.version })
		}
	}

	#listChanges(neighbour, { run, since }) {
		if (run !== this.#run) return this.#sendDigest(neighbour, false)
		const changed = this.#segments.changedSince(since, SEGMENTS_PER_LIST)
		const more = changed.length === SEGMENTS_PER_LIST
		const { version } = more ? changed.at(-1) : this.#segments
		const fields = { run, since, version, more, ...describeHoldings(changed) }
		this.#channel.send(neighbour, 'changes', fields)
	}

	#receiveChanges(neighbour, { run, since, version, more, ...holdings }) {
		const cursor = this.#cursors.get(neighbour)
		const follows =
			cursor?.run === run && since <= cursor.version && version > cursor.version
		if (follows) cursor.version = version
		if (follows && more) {
			this.#channel.send(neighbour, 'ask', { run, since: version })
		}
		this.#receiveHoldings(neighbour, holdings)
	}

	#receiveHoldings(neighbour, message) {
		const holdings = readHoldings(message)
		this.#onHoldings(neighbour, holdings)
		for (const { id, floor, length } of holdings) {
			if (length > floor) this.#segments.markShared(id, length)
		}
	}
}
