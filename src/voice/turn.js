import { FLOOR_EXPIRY_MS, MAX_TALK_MS } from './limits.js'
import { FRAME_MS, Framer, levelOf, toBytes } from './pcm.js'

/** People let go on their last syllable, and a phone's microphone runs a little behind. */
const TAIL_MS = 200
const BACKLOG_MS = 500
const COUNTDOWN_SECONDS = 10

/**
 * One press of the button, from opening the microphone to giving the floor back.
 * Every way out goes through `stop`, so that neither can be left open.
 */
export class Turn {
	/** requesting, transmitting or over. */
	state = 'requesting'
	startedAt = null
	secondsLeft = null

	#options
	#framer = new Framer({
		frameMs: FRAME_MS,
		onFrame: (frame) => this.#onFrame(frame),
	})
	/** What was said between the press and the grant. */
	#held = []
	#hasRequested = false
	#lastFrameAt = -Infinity
	#closeMicrophone
	#timers = []
	#cancelTail
	#cancelWatch

	/** `onStop` gets the cause, or nothing when the talker let go. */
	constructor({ press, audio, link, clock, onChange, onLevel, onStop }) {
		this.press = press
		this.#options = { audio, link, clock, onChange, onLevel, onStop }
	}

	/** The floor is asked for only once the microphone works, so a grant means "speak now". */
	async start() {
		const { audio, link } = this.#options
		try {
			this.#closeMicrophone = await audio.openMicrophone({
				onSamples: (samples) => this.#framer.push(samples),
				onInterrupted: () => this.stop('unavailable'),
			})
		} catch (error) {
			const isDenied = error?.code === 'microphone_denied'
			return this.stop(isDenied ? 'denied' : 'unavailable')
		}
		if (this.state === 'over') return this.#closeMicrophone()

		this.#hasRequested = link.send('ptt_request', { press: this.press })
		if (!this.#hasRequested) return this.stop('disconnected')
		this.heardFromNode()
	}

	/** The link takes 10 s to notice dead Wi-Fi, which is long to be talking to nobody. */
	heardFromNode() {
		const { clock } = this.#options
		this.#cancelWatch?.()
		this.#cancelWatch = clock.after(FLOOR_EXPIRY_MS, () => {
			// If it was this phone that stalled, the node's word is waiting to be read.
			this.#cancelWatch = clock.after(BACKLOG_MS, () => this.stop('weak'))
		})
	}

	grant() {
		if (this.state !== 'requesting') return
		this.state = 'transmitting'
		this.heardFromNode()
		this.startedAt = this.#options.clock.now()
		for (const frame of this.#held.splice(0)) this.#onFrame(frame)
		this.#after(MAX_TALK_MS, () => this.stop('time'))
		for (let seconds = COUNTDOWN_SECONDS; seconds > 0; seconds--) {
			this.#after(MAX_TALK_MS - seconds * 1000, () => {
				this.secondsLeft = seconds
				this.#options.onChange()
			})
		}
		this.#options.onChange()
	}

	/** The node says 'silent' when no audio came: either none was made, or none got through. */
	deny(reason, talker) {
		if (reason !== 'silent') return this.stop(reason, talker)
		const quietMs = this.#options.clock.monotonic() - this.#lastFrameAt
		this.stop(quietMs > FLOOR_EXPIRY_MS / 2 ? 'unavailable' : 'weak')
	}

	release() {
		if (this.state !== 'transmitting') return this.stop()
		this.#cancelTail ??= this.#after(TAIL_MS, () => this.stop())
	}

	/** A thumb that slips and presses again keeps the floor. */
	resume() {
		this.#cancelTail?.()
		this.#cancelTail = undefined
	}

	stop(cause, talker) {
		if (this.state === 'over') return
		if (!cause) this.#framer.flush()
		this.state = 'over'
		this.#cancelWatch?.()
		for (const cancel of this.#timers) cancel()
		if (this.#hasRequested) this.#options.link.send('ptt_release', {})
		this.#closeMicrophone?.()
		this.#options.onLevel(0)
		this.#options.onStop(cause, talker)
	}

	#onFrame(frame) {
		this.#lastFrameAt = this.#options.clock.monotonic()
		if (this.state === 'requesting') this.#held.push(frame)
		if (this.state !== 'transmitting') return
		this.#options.link.send('ptt_audio', { pcm: toBytes(frame) })
		this.#options.onLevel(levelOf(frame))
	}

	#after(ms, callback) {
		const cancel = this.#options.clock.after(ms, callback)
		this.#timers.push(cancel)
		return cancel
	}
}
