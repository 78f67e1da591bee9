import { FLOOR_EXPIRY_MS, MAX_TALK_MS } from './limits.js'
import { FRAME_MS, Framer, levelOf, toBytes } from './pcm.js'

/** People let go on their last syllable, and a phone's microphone runs a little behind. */
const TAIL_MS = 200
/** A node answers at once, so a wait this long means that the Wi-Fi is failing. */
const GRANT_TIMEOUT_MS = FLOOR_EXPIRY_MS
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
	#closeMicrophone
	#timers = []
	#cancelTail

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
		this.#after(GRANT_TIMEOUT_MS, () => {
			if (this.state === 'requesting') this.stop('weak')
		})
	}

	grant() {
		if (this.state !== 'requesting') return
		this.state = 'transmitting'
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
		for (const cancel of this.#timers) cancel()
		if (this.#hasRequested) this.#options.link.send('ptt_release', {})
		this.#closeMicrophone?.()
		this.#options.onLevel(0)
		this.#options.onStop(cause, talker)
	}

	#onFrame(frame) {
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
