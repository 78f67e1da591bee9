// Follows the library's source where it refuses or ignores a call. Tests drive it through `engine`.
import { EventEmitter } from 'eventemitter3'

const events = new EventEmitter()

function listen(name, callback) {
	events.on(name, callback)
	return { remove: () => events.off(name, callback) }
}

class AudioBuffer {
	#data

	constructor(length, sampleRate) {
		if (length <= 0) throw new Error('The number of frames must be above 0')
		this.#data = new Float32Array(length)
		this.length = length
		this.sampleRate = sampleRate
	}

	getChannelData = () => this.#data
	copyToChannel = (floats) => this.#data.set(floats)
}

class Source {
	isConnected = false
	isStarted = false

	connect(destination) {
		this.isConnected = destination === engine.context.destination
	}

	start() {
		this.isStarted = true
	}
}

class QueueSource extends Source {
	pending = []

	start(_when = 0, offset = -1) {
		if (offset < 0) throw new RangeError('offset must not be negative')
		super.start()
	}

	enqueueBuffer = (buffer) => this.pending.push(...buffer.getChannelData(0))
	clearBuffers = () => this.pending.splice(0)
}

export class AudioContext {
	state = 'suspended'
	destination = {}
	sources = []

	constructor({ sampleRate }) {
		this.sampleRate = sampleRate
		engine.context = this
	}

	createBuffer = (_channels, length, rate) => new AudioBuffer(length, rate)
	createBufferSource = () => this.#add(new Source())
	createBufferQueueSource = () => this.#add(new QueueSource())
	resume = async () => void (this.state = 'running')
	suspend = async () => void (this.state = 'suspended')

	#add(source) {
		this.sources.push(source)
		return source
	}
}

export class AudioRecorder {
	#isRecording = false

	constructor() {
		engine.recorder = this
	}

	isRecording = () => this.#isRecording
	onError = (callback) => (this.fail = callback)

	onAudioReady(format, callback) {
		Object.assign(this, { format, callback })
		return { status: 'success' }
	}

	start = async () => this.#become(true)
	stop = async () => this.#become(false)

	#become(isRecording) {
		if (this.#isRecording === isRecording) {
			return { status: 'error', message: 'The recorder is in that state' }
		}
		this.#isRecording = isRecording
		return { status: 'success' }
	}
}

export const AudioManager = {
	setAudioSessionOptions: jest.fn(),
	setAudioSessionActivity: jest.fn(async () => {}),
	disableSessionManagement: jest.fn(),
	observeAudioInterruptions: jest.fn(),
	addSystemEventListener: listen,
}

const notificationManager = () => ({
	show: jest.fn(async () => {}),
	hide: jest.fn(async () => {}),
	addEventListener: listen,
})
export const RecordingNotificationManager = notificationManager()
export const PlaybackNotificationManager = {
	...notificationManager(),
	enableControl: jest.fn(async () => {}),
}

export const engine = {
	context: undefined,
	recorder: undefined,
	emit: (name, event = {}) => events.emit(name, event),

	/** Runs the audio thread for a while, and returns what came out of the speaker. */
	render(ms) {
		const { state, sources, sampleRate } = engine.context
		const output = new Float32Array((ms * sampleRate) / 1000)
		if (state !== 'running') return output
		for (const source of sources) {
			if (!source.isStarted || !source.isConnected) continue
			if (source.pending) output.set(source.pending.splice(0, output.length))
			if (!source.loop) continue
			source.position = (source.position ?? 0) + output.length
			while (source.position >= source.buffer.length) {
				source.position -= source.buffer.length
				source.onLoopEnded?.({})
			}
		}
		return output
	},

	/** Gives the recorder one buffer of a constant value. */
	capture(value) {
		const { recorder } = engine
		if (!recorder?.isRecording()) return
		const { bufferLength, sampleRate } = recorder.format
		const buffer = new AudioBuffer(bufferLength, sampleRate)
		buffer.getChannelData(0).fill(value)
		recorder.callback({ buffer, numFrames: bufferLength })
	},
}
