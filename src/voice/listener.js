import { JitterBuffer } from './jitter-buffer.js'
import { FLOOR_EXPIRY_MS } from './limits.js'
import { durationOf, levelOf, toSamples } from './pcm.js'

/** Stands in until the packet that names the talker gets through. */
export const UNNAMED_TALKER = Object.freeze({
	deviceId: null,
	callsign: 'Teammate',
})

/** The receiving half of push-to-talk: plays what the node sends, and knows who is being heard. */
export class Listener {
	#clock
	#buffer
	#onChange
	#onLevel
	#onHeard
	/** The transmission that is arriving. It is heard a moment later. */
	#arriving
	#audible
	#cancelExpiry

	constructor({ clock, play, onChange, onLevel, onHeard }) {
		this.#clock = clock
		this.#buffer = new JitterBuffer({
			clock,
			play,
			onQueued: (samples, at) => this.#expect(samples, at),
		})
		this.#onChange = onChange
		this.#onLevel = onLevel
		this.#onHeard = onHeard
	}

	/** Who has the floor, as far as this phone knows. */
	get floorHolder() {
		return this.#arriving?.isStalled ? undefined : this.#arriving?.talker
	}

	/** Whose voice is coming out of the speaker, and since when. */
	get audible() {
		return this.#audible
	}

	start(talker) {
		this.#arriving ??= {}
		this.#arriving.talker = talker ?? UNNAMED_TALKER
		this.#keepAlive()
	}

	push({ index, waitMs, pcm }) {
		if (!this.#arriving) return
		this.#keepAlive()
		this.#buffer.push({ index, samples: toSamples(pcm), waitMs })
	}

	end() {
		const talk = this.#arriving
		if (!talk) return
		this.#buffer.end()
		this.#arriving = undefined
		this.#cancelExpiry()
		this.#clock.after(this.#buffer.queuedMs, () => this.#finish(talk))
	}

	/** Wi-Fi can die 10 s before the link says so, and the channel must not look busy all that time. */
	#keepAlive() {
		const talk = this.#arriving
		talk.isStalled = false
		this.#cancelExpiry?.()
		this.#cancelExpiry = this.#clock.after(FLOOR_EXPIRY_MS, () => {
			talk.isStalled = true
			this.#onLevel(0)
		})
	}

	#expect(samples, at) {
		const talk = this.#arriving
		talk.playsFrom ??= at
		talk.playsUntil = at + durationOf(samples)
		this.#clock.after(Math.max(0, at - this.#clock.monotonic()), () => {
			if (talk.isOver) return
			if (talk.startedAt === undefined) this.#becomeAudible(talk)
			this.#onLevel(levelOf(samples))
		})
	}

	#becomeAudible(talk) {
		if (this.#audible) this.#finish(this.#audible)
		talk.startedAt = this.#clock.now()
		this.#audible = talk
		this.#onChange()
	}

	#finish(talk) {
		talk.isOver = true
		if (talk !== this.#audible) return
		this.#audible = undefined
		this.#onLevel(0)
		this.#onHeard(talk)
		this.#onChange()
	}
}
