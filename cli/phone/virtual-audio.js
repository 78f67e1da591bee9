import { FRAME_MS, durationOf, samplesIn } from '../../src/voice/pcm.js'

/** The audio port for a phone with no sound card. It keeps real time, by its clock. */
export class VirtualAudio {
	/** When the microphone last opened, on the clock's monotonic time. */
	openedAt
	isMicrophoneOpen = false

	#clock
	#speech = { samples: new Int16Array(0) }
	#played = []
	#queuedUntil = -Infinity

	constructor({ clock }) {
		this.#clock = clock
	}

	/** Presses, speaks and lets go. Resolves once the press is over, however it ended. */
	speak(voice, samples) {
		return new Promise((resolve) => {
			const settle = () => {
				const { state } = voice.store.getState()
				if (state === 'requesting' || state === 'transmitting') return
				unsubscribe()
				voice.release()
				resolve()
			}
			this.#speech = { samples, onEnd: voice.release }
			voice.press()
			const unsubscribe = voice.store.subscribe(() => queueMicrotask(settle))
			settle()
		})
	}

	/** A frame is given out once it has been spoken, and silence follows the speech. */
	async openMicrophone({ onSamples }) {
		const { samples, onEnd } = this.#speech
		const openedAt = this.#clock.monotonic()
		const length = samplesIn(FRAME_MS)
		let frames = 0
		let cancel
		let isOpen = true

		const untilNext = () =>
			openedAt + (frames + 1) * FRAME_MS - this.#clock.monotonic()
		const tick = () => {
			while (isOpen && untilNext() <= 0) {
				const start = frames++ * length
				const frame = new Int16Array(length)
				frame.set(samples.subarray(start, start + length))
				onSamples(frame)
				if (frames === Math.ceil(samples.length / length)) onEnd?.()
			}
			if (isOpen) cancel = this.#clock.after(Math.ceil(untilNext()), tick)
		}
		tick()
		this.openedAt = openedAt
		this.isMicrophoneOpen = true
		return () => {
			isOpen = this.isMicrophoneOpen = false
			cancel()
		}
	}

	play(samples) {
		const at = Math.max(this.#clock.monotonic(), this.#queuedUntil)
		this.#played.push({ at, samples })
		this.#queuedUntil = at + durationOf(samples)
	}

	/** What came out of the speaker between two times, gaps included. It is then forgotten. */
	take(from, until) {
		const heard = new Int16Array(Math.max(0, samplesIn(until - from)))
		for (const { at, samples } of this.#played) {
			const offset = samplesIn(at - from)
			if (offset >= heard.length) break
			const part = samples.subarray(Math.max(0, -offset), heard.length - offset)
			heard.set(part, Math.max(0, offset))
		}
		this.#played = this.#played.filter(
			({ at, samples }) => at + durationOf(samples) > until,
		)
		return heard
	}
}
