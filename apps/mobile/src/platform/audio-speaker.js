import { SAMPLE_RATE, samplesIn, toFloats } from '@core/voice/pcm'
import { AudioContext } from 'react-native-audio-api'
import { pulse } from './background-clock'

/** How late a timer can be on a locked phone. */
const PULSE_MS = 100

let context
let queue

function build() {
	context = new AudioContext({ sampleRate: SAMPLE_RATE })
	queue = context.createBufferQueueSource()
	queue.connect(context.destination)
	// Its default offset of -1 throws.
	queue.start(0, 0)

	// Looped silence: its events drive the clock, and iOS does not suspend an app that plays.
	const silence = context.createBufferSource()
	silence.buffer = context.createBuffer(1, samplesIn(PULSE_MS), SAMPLE_RATE)
	silence.loop = true
	silence.onLoopEnded = pulse
	silence.connect(context.destination)
	silence.start()
	return silence
}

/** Held, so that it is not collected while it plays. */
let loop

export const speaker = {
	get isRunning() {
		return context?.state === 'running'
	},

	async start() {
		loop ??= build()
		// What was queued when a call came in is old news by now.
		if (!this.isRunning) queue.clearBuffers()
		await context.resume()
	},

	stop: async () => context?.suspend(),

	play(samples) {
		if (!speaker.isRunning) return
		const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE)
		buffer.copyToChannel(toFloats(samples), 0)
		queue.enqueueBuffer(buffer)
	},
}
