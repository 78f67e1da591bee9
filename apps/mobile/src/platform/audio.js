import { UserError } from '@core/errors'
import { TEXTS } from '@core/texts'
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio'
import { Platform } from 'react-native'
import { AudioManager } from 'react-native-audio-api'
import { createStore } from 'zustand/vanilla'
import {
	getMicrophonePermission,
	requestMicrophonePermission,
} from './microphone-permission'
import { recorder } from './audio-recorder'
import { speaker } from './audio-speaker'

const IS_IOS = Platform.OS === 'ios'
const MODE = {
	playsInSilentMode: true,
	allowsRecording: true,
	shouldPlayInBackground: true,
	// The loudspeaker, unless a headset is connected.
	shouldRouteThroughEarpiece: false,
	// iOS gives lock-screen controls only to a session that does not mix. On Android, a cue
	// that did not mix would take the audio focus from our own microphone, as a call does.
	interruptionMode: IS_IOS ? 'doNotMix' : 'mixWithOthers',
}

/** `isSilenced`: a call or another app has the speaker, so teammates cannot be heard. */
export const audioStatus = createStore(() => ({ isSilenced: false }))

let isOnChannel = false
let interruptions
let lastStep = Promise.resolve()

/** Native starts and stops take time, and must not overtake each other. */
function inTurn(step) {
	const result = lastStep.then(step)
	lastStep = result.catch(() => {})
	return result
}

function onInterruption({ type }) {
	if (type === 'began') recorder.listener?.onInterrupted()
	if (!IS_IOS || !isOnChannel) return
	if (type === 'began') audioStatus.setState({ isSilenced: true })
	else joinChannel()
}

/**
 * iOS mutes vibration and system sounds while a microphone runs, which here is always.
 * Only this library has the switch, so it has the session for a moment before handing it over.
 */
async function allowHapticsWhileRecording() {
	AudioManager.setAudioSessionOptions({
		iosCategory: 'playAndRecord',
		iosMode: 'default',
		iosOptions: ['defaultToSpeaker', 'allowBluetoothHFP'],
		iosAllowHaptics: true,
	})
	await AudioManager.setAudioSessionActivity(true)
}

/** Fails while a call has the audio session. */
async function activate() {
	if (speaker.isRunning) return
	interruptions ??= AudioManager.addSystemEventListener(
		'interruption',
		onInterruption,
	)
	if (IS_IOS) await allowHapticsWhileRecording()
	AudioManager.disableSessionManagement()
	await setAudioModeAsync(MODE)
	await setIsAudioActiveAsync(true)
	if (IS_IOS) AudioManager.observeAudioInterruptions(true)
	await speaker.start()
	audioStatus.setState({ isSilenced: false })
}

/** Keeps sound running behind the lock screen. Calling it again mends what has stopped. */
export function joinChannel() {
	isOnChannel = true
	return inTurn(async () => {
		await activate()
		// iOS will not start a microphone in the background, so it runs on and is gated here.
		if (IS_IOS && (await getMicrophonePermission()) === 'granted') {
			await recorder.start()
		}
	}).catch(() => audioStatus.setState({ isSilenced: !speaker.isRunning }))
}

export function leaveChannel() {
	isOnChannel = false
	audioStatus.setState({ isSilenced: false })
	return inTurn(async () => {
		await recorder.stop()
		await speaker.stop()
		await setIsAudioActiveAsync(false)
	}).catch(() => {})
}

function closeMicrophone(listener) {
	if (recorder.listener !== listener) return
	recorder.listener = undefined
	if (IS_IOS && isOnChannel) return
	if (!IS_IOS) AudioManager.observeAudioInterruptions(false)
	inTurn(() => recorder.listener || recorder.stop())
}

async function openMicrophone(listener) {
	const isAllowed =
		(await getMicrophonePermission()) === 'granted' ||
		(await requestMicrophonePermission()) === 'granted'
	if (!isAllowed) {
		throw new UserError('microphone_denied', TEXTS.microphoneDenied)
	}
	recorder.listener = listener
	// Android reports a call only to the app that holds the audio focus.
	if (!IS_IOS) AudioManager.observeAudioInterruptions('gainTransient')
	try {
		await inTurn(() => activate().then(recorder.start))
	} catch (error) {
		closeMicrophone(listener)
		throw error
	}
	return () => closeMicrophone(listener)
}

/** The audio port. expo-audio keeps the session, and react-native-audio-api carries the sound. */
export const audio = { openMicrophone, play: speaker.play }
