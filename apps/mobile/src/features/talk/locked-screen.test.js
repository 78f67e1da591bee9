import { setTimeout as sleep } from 'node:timers/promises'
import { createClient } from '@core/client/create-client'
import { systemClock } from '@core/clock/system-clock'
import { levelOf, fromFloats } from '@core/voice/pcm'
import {
	getRecordingPermissionsAsync,
	requestRecordingPermissionsAsync,
	setAudioModeAsync,
	setIsAudioActiveAsync,
} from 'expo-audio'
import { AppState, Platform } from 'react-native'
import {
	AudioManager,
	PlaybackNotificationManager,
	RecordingNotificationManager,
	engine,
} from 'react-native-audio-api'
import WebSocket from 'ws'
import { audio } from '@/platform/audio'
import { backgroundClock } from '@/platform/background-clock'
import { crypto } from '@/platform/crypto'
import { memoryStorage } from '../../../../../testing/memory-ports'
import { spawnNode } from '../../../testing/spawn-node'
import { stayOnChannel } from './channel'

const IS_IOS = Platform.OS === 'ios'
const STEP_MS = 20
const VOICE = 0.25
const talkOf = ({ voice }) => voice.store.getState()

let node, alpha, bravo, socket, leave, loudest
/** Bravo's microphone and speaker. */
const far = { heard: [] }

/** Only what a locked phone still gets: socket events, and the audio engine's. */
async function runUntil(condition) {
	for (let step = 0; step < 40_000 / STEP_MS; step++) {
		if (condition()) return
		await sleep(STEP_MS)
		if (engine.context) loudest = Math.max(loudest, ...engine.render(STEP_MS))
		engine.capture(VOICE)
		far.listener?.onSamples(fromFloats(new Float32Array(320).fill(VOICE)))
	}
	throw new Error(`Never true: ${condition}`)
}

async function join(callsign, ports) {
	const client = await createClient({ ...memoryStorage(), crypto, ...ports })
	await client.profile.update({ callsign })
	await client.team.enterPassphrase('north ridge at dawn', { create: true })
	client.link.connect(`ws://127.0.0.1:${node.port}`)
	await runUntil(() => client.link.isConnected)
	return client
}

beforeAll(async () => {
	node = await spawnNode()
	// Nothing advances these: from here on, no JavaScript timer ever fires.
	jest.useFakeTimers({
		doNotFake: [
			'Date',
			'performance',
			'nextTick',
			'queueMicrotask',
			'setImmediate',
		],
	})
	AppState.currentState = 'active'
	alpha = await join('Alpha', {
		audio,
		clock: backgroundClock,
		openSocket: (url) => (socket = new WebSocket(url)),
	})
	leave = stayOnChannel(alpha)
	bravo = await join('Bravo', {
		clock: {
			...systemClock,
			after(ms, callback) {
				const waiting = new AbortController()
				sleep(ms, null, { signal: waiting.signal }).then(callback, () => {})
				return () => waiting.abort()
			},
		},
		openSocket: (url) => new WebSocket(url),
		audio: {
			play: (samples) => far.heard.push(levelOf(samples)),
			async openMicrophone(listener) {
				far.listener = listener
				return () => (far.listener = undefined)
			},
		},
	})
	AppState.currentState = 'background'
})

afterAll(async () => {
	leave()
	await runUntil(() => engine.context.state === 'suspended')
	expect(engine.recorder.isRecording()).toBe(false)
	jest.useRealTimers()
	await Promise.all([alpha.close(), bravo.close()])
	await node.stop()
})

beforeEach(() => {
	loudest = 0
	far.heard = []
})

const bothAreIdle = () =>
	[alpha, bravo].every((one) => talkOf(one).state === 'idle')

test('joining sets up the background session, and on Android both service types', () => {
	expect(setAudioModeAsync).toHaveBeenCalledWith(
		expect.objectContaining({
			shouldPlayInBackground: true,
			shouldRouteThroughEarpiece: false,
		}),
	)
	expect(PlaybackNotificationManager.enableControl).toHaveBeenCalledWith(
		'play',
		true,
	)
	expect(RecordingNotificationManager.show).toHaveBeenCalledTimes(
		IS_IOS ? 0 : 1,
	)
	const [[session] = []] = AudioManager.setAudioSessionOptions.mock.calls
	expect(session?.iosAllowHaptics ?? false).toBe(IS_IOS)
	expect(engine.recorder?.isRecording() ?? false).toBe(IS_IOS)
})

test('acceptance check 9: a locked phone hears a teammate live', async () => {
	bravo.voice.press()
	await runUntil(() => loudest > 0 && talkOf(alpha).state === 'receiving')
	expect(loudest).toBe(VOICE)
	expect(talkOf(bravo).state).toBe('transmitting')
	await runUntil(() =>
		PlaybackNotificationManager.show.mock.calls.some(
			([{ title }]) => title === 'Bravo is talking',
		),
	)
	bravo.voice.release()
	await runUntil(bothAreIdle)
	// On iOS the microphone ran all along, behind its gate.
	expect(far.heard).toEqual([])
})

test('the lock screen starts and stops talking', async () => {
	engine.emit('playbackNotificationPlay')
	await runUntil(() => far.heard.some((level) => level > 0.5))
	engine.emit('playbackNotificationPause')
	await runUntil(
		() => bothAreIdle() && engine.recorder.isRecording() === IS_IOS,
	)

	// Taking a headset off sends this too.
	engine.emit('playbackNotificationPause')
	expect(talkOf(alpha).state).toBe('idle')
})

test('a call ends the transmission, and the channel comes back after it', async () => {
	engine.emit('playbackNotificationPlay')
	await runUntil(() => talkOf(bravo).state === 'receiving')
	if (IS_IOS) engine.context.state = 'suspended'
	engine.emit('interruption', { type: 'began', shouldResume: false })
	expect(talkOf(alpha).reason).toBe('Audio session unavailable')
	await runUntil(bothAreIdle)

	if (IS_IOS) {
		setIsAudioActiveAsync.mockRejectedValueOnce(new Error('In a call'))
		engine.emit('playbackNotificationPlay')
		await runUntil(() => talkOf(alpha).reason === 'Audio session unavailable')
	}
	engine.emit('interruption', { type: 'ended', shouldResume: true })
	await runUntil(() => engine.context.state === 'running')
})

test('a refused permission blocks the press', async () => {
	const refused = { granted: false, canAskAgain: false }
	getRecordingPermissionsAsync.mockResolvedValueOnce(refused)
	requestRecordingPermissionsAsync.mockResolvedValueOnce(refused)
	engine.emit('playbackNotificationPlay')
	await runUntil(() => talkOf(alpha).reason === 'Microphone permission denied')
	expect(far.heard).toEqual([])
})

test('a locked phone connects again when its link drops', async () => {
	socket.terminate()
	await runUntil(() => !alpha.link.isConnected)
	await runUntil(() => alpha.link.isConnected)
	bravo.voice.press()
	await runUntil(() => loudest === VOICE)
	bravo.voice.release()
})
