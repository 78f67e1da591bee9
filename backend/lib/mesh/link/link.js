import { channelNumber } from '../channels.js'
import { decodeDatagram, encodeDatagram, FIELD_BITS } from './datagram.js'
import { InFlight } from './in-flight.js'
import { Liveness, PROBE_RETRY_MS } from './liveness.js'
import { Path } from './path.js'
import { Receiver } from './receiver.js'
import { Scheduler } from './scheduler.js'
import { SendQueue, toFrame } from './send-queue.js'
import { expandNumber } from './sequence-window.js'

/** Traffic that needs no ack still asks for one this often, to keep the figures live. */
const ASK_EVERY_MS = 600
/** Larger datagrams are resent only once an ack shows them lost; a probe asks for that ack. */
const BLIND_RETRY_BYTES = 500
/** Under load, positions wait this long for company or for a newer one. */
const BATCH_MS = 400
const LOSSY = 0.05
/** Assumed until enough datagrams have been counted. */
const UNKNOWN_LOSS = 0.9
const PADDING = {
	channel: channelNumber('padding'),
	bytes: new Uint8Array(400),
}

/** One neighbour, for as long as one handshake lasts. */
export class Link {
	#clock
	#session
	#host
	#queue = new SendQueue()
	#inFlight = new InFlight(this.#queue)
	#receiver
	#path
	#scheduler
	#liveness
	/** The newest datagram that asked for an ack, and when to ask again. */
	#asked = { number: 0, againAt: 0 }
	#timer = null
	#isClosed = false

	/** `host` has transmit(bytes, frames), deliver(message), probing(), onHeard() and onDead(). */
	constructor({ clock, session, host }) {
		this.#clock = clock
		this.#session = session
		this.#host = host
		this.#receiver = new Receiver(session.received)
		this.#path = new Path(clock)
		this.#scheduler = new Scheduler({ queue: this.#queue, path: this.#path })
		this.#liveness = new Liveness(clock.monotonic())
	}

	get figures() {
		const { rate } = this.#path.gauge
		return {
			lossOut: this.#receiver.lossOut,
			lossIn: this.#receiver.lossIn,
			rttMs: this.#path.roundTrip.smoothedMs ?? 0,
			throughputKbps: rate && Math.round(rate * 8),
			queuedBytes: this.#queue.queuedBytes,
		}
	}

	get isTalking() {
		return this.#clock.monotonic() < this.#scheduler.talkEndsAt
	}

	/** Slower to appear than the figure that pacing goes by, and surer. */
	get agreedKbps() {
		const { agreedRate } = this.#path.gauge
		return agreedRate && Math.round(agreedRate * 8)
	}

	send(message) {
		const isBatched =
			message.replaces !== undefined && this.#path.pacer.isCongested
		const sent = this.#queue.add(
			isBatched ? { ...message, waitMs: message.waitMs ?? BATCH_MS } : message,
			this.#clock.monotonic(),
		)
		// Bulk that is handed over in one go should share datagrams.
		if (message.lane === 'bulk') queueMicrotask(() => this.flush())
		else this.flush()
		return sent
	}

	/** Takes a datagram that the session has opened. */
	receive({ number, plain }) {
		const datagram = decodeDatagram(plain)
		if (!datagram) return
		const now = this.#clock.monotonic()
		const messages = this.#receiver.accept(number, datagram, now)
		this.#onAck(datagram.ack, now)
		// The ack leaves first, since a handler may wait for the disk.
		this.flush()
		this.#host.onHeard()
		for (const message of messages) this.#host.deliver(message)
	}

	/** Sends all that may go now, and sets the timer for the rest. */
	flush() {
		if (this.#isClosed) return
		const now = this.#clock.monotonic()
		const { pacer, gauge } = this.#path
		this.#inFlight.retryOverdue(now)
		if (this.#isGaugeDue(now)) {
			gauge.start(this.#session.lastSent + 1, now)
			this.#transmit([], { now, isProbe: true })
			this.#transmit([], { now, isProbe: true, frames: [PADDING] })
		}
		if (pacer.wantsBaseline && now >= pacer.freeAt) {
			pacer.wantsBaseline = false
			this.#transmit([], { now, isProbe: true })
		}
		for (;;) {
			const isProbe = now >= this.#probeAt()
			const isLeaving = isProbe || this.#receiver.owesAck
			const pieces = this.#scheduler.take(now, isLeaving)
			if (pieces.length === 0 && !isLeaving) break
			this.#transmit(pieces, { now, isProbe })
		}
		this.#setTimer(now)
	}

	close() {
		this.#isClosed = true
		this.#timer?.cancel()
		this.#queue.close()
	}

	#onAck(ack, now) {
		const { lastSent } = this.#session
		const largest = expandNumber(ack.largest, FIELD_BITS, lastSent)
		if (largest > lastSent) return
		const reorderMs = (this.#path.roundTrip.minMs ?? 0) / 4
		const newest = this.#inFlight.onAck({ ...ack, largest }, reorderMs, now)
		if (!newest) return
		this.#liveness.onConfirmed(now)
		this.#path.onAnswered(newest, ack, now)
	}

	#probeAt() {
		const { number, againAt } = this.#asked
		if (number === 0 || number > this.#inFlight.largestAcked) return againAt
		const { intervalMs, neighbours } = this.#host.probing()
		// A new link is probed faster until its loss is known, where there is air to spare.
		const isLearning = !this.#receiver.isLossKnown && neighbours <= 2
		const waitMs = isLearning ? PROBE_RETRY_MS : intervalMs
		// Speech measures the link by itself.
		const talkEndsAt = isLearning ? this.#scheduler.talkEndsAt : 0
		return Math.max(this.#liveness.confirmedAt + waitMs, talkEndsAt)
	}

	#isGaugeDue(now) {
		return (
			this.#inFlight.largestAcked > 0 &&
			!this.#liveness.isWaiting &&
			now >= this.#scheduler.talkEndsAt &&
			now >= this.#path.pacer.freeAt &&
			this.#path.gauge.isDue(now, this.#host.probing())
		)
	}

	#transmit(pieces, { now, isProbe, frames = pieces.map(toFrame) }) {
		const reliable = pieces.filter(({ message }) => message.reliable)
		const isUrgent = reliable.some(({ message }) => message.dueAt <= now)
		const wantsAck = isProbe || this.#wantsAck(pieces, isUrgent, now)
		const ack = this.#receiver.takeAck(now)
		const loss = this.#receiver.lossIn
		const plain = encodeDatagram({ wantsAck, loss, ack, frames })
		const bytes = this.#session.seal(plain)
		const number = this.#session.lastSent
		const paced = this.#path.pacer.onSent(bytes.length, now)
		let retryAt = Infinity
		if (wantsAck) {
			this.#liveness.onAsked(now)
			const waitMs = Math.max(
				this.#path.roundTrip.timeoutMs(paced.foreseenMs),
				isUrgent ? this.#liveness.retryMs : PROBE_RETRY_MS,
			)
			this.#asked = { number, againAt: now + waitMs }
			if (isUrgent && bytes.length <= BLIND_RETRY_BYTES) retryAt = now + waitMs
		}
		this.#inFlight.add({ ...paced, number, pieces: reliable, retryAt })
		this.#host.transmit(bytes, frames)
	}

	#wantsAck(pieces, isUrgent, now) {
		if (pieces.length === 0) return false
		if (!isUrgent) {
			const isOverdue = now - this.#liveness.confirmedAt > ASK_EVERY_MS
			return isOverdue || this.#path.windowUse > 0.5
		}
		// A stream over a clean link needs only every second ack, and acks use the air too.
		return (
			pieces[0].message.lane !== 'bulk' ||
			!this.#scheduler.hasPaced(now) ||
			this.#asked.number < this.#session.lastSent ||
			this.#roundTripLoss() > LOSSY
		)
	}

	#roundTripLoss() {
		const { lossIn, lossOut, lossCertainty } = this.#receiver
		const measured = 1 - (1 - lossIn) * (1 - lossOut)
		return Math.max(measured, UNKNOWN_LOSS * (1 - lossCertainty) ** 4)
	}

	#setTimer(now) {
		const dueAt = Math.min(
			this.#probeAt(),
			this.#inFlight.nextRetryAt,
			this.#scheduler.nextAt(now),
		)
		if (this.#timer?.dueAt <= dueAt) return
		this.#timer?.cancel()
		const delayMs = Math.max(1, Math.ceil(dueAt - now))
		const cancel = this.#clock.after(delayMs, () => this.#onTimer())
		this.#timer = { dueAt, cancel }
	}

	#onTimer() {
		this.#timer = null
		const isDead = this.#liveness.isDead({
			now: this.#clock.monotonic(),
			heardAt: this.#receiver.heardAt,
			roundTripLoss: this.#roundTripLoss(),
		})
		if (isDead) this.#host.onDead()
		else this.flush()
	}
}
