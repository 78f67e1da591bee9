import { Platform } from 'react-native'
import {
	PlaybackNotificationManager as Controls,
	RecordingNotificationManager as MicrophoneNotice,
} from 'react-native-audio-api'
import { getMicrophonePermission } from './microphone-permission'

const IS_ANDROID = Platform.OS === 'android'
/** iOS starts with all of them on, and Android with none. */
const BUTTONS = {
	play: true,
	pause: true,
	// iOS picks play or pause by whether sound is running, which it always is.
	nextTrack: !IS_ANDROID,
	previousTrack: false,
	skipForward: false,
	skipBackward: false,
	seekTo: false,
}

/**
 * Puts the channel on the lock screen, where a tap starts talking and another stops.
 * On Android, these notifications are also what starts the foreground service.
 */
export function openLockScreen({ onStart, onStop, onToggle }) {
	const subscriptions = [
		Controls.addEventListener('playbackNotificationPlay', onStart),
		// Never a toggle: the system sends it when a headset is taken off.
		Controls.addEventListener('playbackNotificationPause', onStop),
		Controls.addEventListener('playbackNotificationNextTrack', onToggle),
		MicrophoneNotice.addEventListener('recordingNotificationPause', onStop),
	]
	let hasButtons = false
	let lastStep = Promise.resolve()
	// Talking from the open app works without any of this, so a failure stops nothing.
	const inTurn = (step) => (lastStep = lastStep.then(step).catch(() => {}))

	return {
		show: ({ title, detail, isTalking }) =>
			inTurn(async () => {
				const state = isTalking ? 'playing' : 'paused'
				await Controls.show({ title, artist: detail, state })
				if (hasButtons) return
				for (const [button, isOn] of Object.entries(BUTTONS)) {
					await Controls.enableControl(button, isOn)
				}
				hasButtons = true
			}),

		/** Android grants a service the microphone only now: in view, and with the permission. */
		allowMicrophone: () =>
			inTurn(async () => {
				if (!IS_ANDROID) return
				if ((await getMicrophonePermission()) !== 'granted') return
				await MicrophoneNotice.show({
					title: 'Push-to-talk is ready',
					contentText: 'The microphone is on only while you talk',
					pauseActionTitle: 'Stop talking',
					paused: false,
				})
			}),

		close() {
			for (const subscription of subscriptions) subscription.remove()
			return inTurn(() => MicrophoneNotice.hide().then(() => Controls.hide()))
		},
	}
}
