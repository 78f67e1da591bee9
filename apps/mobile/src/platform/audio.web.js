import { UserError } from '@core/errors'
import { TEXTS } from '@core/texts'
import { SAMPLE_RATE, fromFloats, toFloats } from '@core/voice/pcm'
import { Resampler } from '@core/voice/resampler'
import { createStore } from 'zustand/vanilla'
import { pulse } from './background-clock'

const GESTURES = ['pointerup', 'keydown']
const MICROPHONE = {
	channelCount: 1,
	// Nothing plays while we talk, and the canceller would eat the first syllable.
	echoCancellation: false,
	noiseSuppression: true,
	autoGainControl: true,
}
/** The audio thread runs a little ahead, and would clip a sound that starts at once. */
const LEAD_SECONDS = 0.01

/** `isSilenced`: the browser plays nothing until the page has been tapped. */
export const audioStatus = createStore(() => ({ isSilenced: false }))

let context
let upsampler
let worklet
let worker
/** In the context's frames, so that one piece starts exactly where the last one ends. */
let queuedUntil = 0

function getContext() {
	if (context) return context
	// At the device's own rate, since Firefox cannot feed a microphone into any other.
	context = new AudioContext({ latencyHint: 'interactive' })
	upsampler = new Resampler({ from: SAMPLE_RATE, to: context.sampleRate })
	context.onstatechange = () =>
		audioStatus.setState({ isSilenced: context.state !== 'running' })
	return context
}

const resume = () => void getContext().resume()

function loadWorklet() {
	worklet ??= getContext().audioWorklet.addModule('/microphone-worklet.js')
	return worklet.catch((error) => {
		worklet = undefined
		throw error
	})
}

export async function joinChannel() {
	resume()
	if (navigator.userActivation?.hasBeenActive === false) {
		audioStatus.setState({ isSilenced: context.state !== 'running' })
	}
	for (const gesture of GESTURES) window.addEventListener(gesture, resume, true)
	worker ??= Object.assign(new Worker('/pulse-worker.js'), { onmessage: pulse })
	// Only a head start: a press tries again, and says so if it fails.
	await loadWorklet().catch(() => {})
}

export async function leaveChannel() {
	for (const gesture of GESTURES) {
		window.removeEventListener(gesture, resume, true)
	}
	worker?.terminate()
	worker = undefined
	await context?.suspend()
}

async function getStream() {
	try {
		return await navigator.mediaDevices.getUserMedia({ audio: MICROPHONE })
	} catch (error) {
		if (error.name !== 'NotAllowedError') throw error
		throw new UserError('microphone_denied', TEXTS.microphoneDenied)
	}
}

async function openMicrophone({ onSamples, onInterrupted }) {
	resume()
	await loadWorklet()
	const stream = await getStream()
	const tap = new AudioWorkletNode(context, 'microphone', {
		numberOfOutputs: 0,
		channelCount: 1,
		channelCountMode: 'explicit',
	})
	const resampler = new Resampler({ from: context.sampleRate, to: SAMPLE_RATE })
	const [track] = stream.getAudioTracks()
	const source = context.createMediaStreamSource(stream)
	tap.port.onmessage = ({ data }) => onSamples(fromFloats(resampler.push(data)))
	// Unplugged, or taken by a phone call.
	track.onended = track.onmute = onInterrupted
	source.connect(tap)

	return () => {
		track.stop()
		source.disconnect()
		tap.port.onmessage = null
	}
}

function play(samples) {
	if (getContext().state !== 'running') {
		return audioStatus.setState({ isSilenced: true })
	}
	const { currentTime, sampleRate } = context
	const floats = upsampler.push(toFloats(samples))
	if (floats.length === 0) return
	const buffer = new AudioBuffer({ length: floats.length, sampleRate })
	buffer.copyToChannel(floats, 0)
	if (queuedUntil < currentTime * sampleRate) {
		queuedUntil = Math.ceil((currentTime + LEAD_SECONDS) * sampleRate)
	}
	const source = new AudioBufferSourceNode(context, { buffer })
	source.connect(context.destination)
	source.start(queuedUntil / sampleRate)
	queuedUntil += floats.length
}

export const audio = { openMicrophone, play }
