import { AppState } from 'react-native'
import { joinChannel, leaveChannel } from '@/platform/audio'
import { loadCues, playCue } from '@/platform/audio-cues'
import { vibrate } from '@/platform/audio-haptics'
import { openLockScreen } from '@/platform/audio-lock-screen'
import { isAppVisible } from '@/platform/app-state'
import { describeTalk, isTalking } from './describe-talk'

const COUNTDOWN_BUZZES = [10, 3, 2, 1]

function signal(name) {
	playCue(name)
	vibrate(name)
}

/** Tones and vibration, so that push-to-talk can be used without looking. */
export function giveFeedback({ store }) {
	return store.subscribe((now, before) => {
		if (now.secondsLeft !== before.secondsLeft) {
			// No tone, which would go out over the air.
			if (COUNTDOWN_BUZZES.includes(now.secondsLeft)) vibrate('countdown')
		}
		if (now.state === before.state) return
		if (now.state === 'transmitting') signal('granted')
		else if (now.state === 'blocked') signal('blocked')
		else if (before.state === 'transmitting') signal('over')
		else if (now.muted) return
		else if (before.state === 'idle' && now.talker) vibrate('incoming')
		else if (before.state === 'receiving' && now.state === 'idle')
			playCue('over')
	})
}

/** Keeps the phone on the channel, locked or not, until the returned function is called. */
export function stayOnChannel({ voice, link }) {
	const lockScreen = openLockScreen({
		onStart: () => voice.toggle(true),
		onStop: () => voice.toggle(false),
		onToggle: () => voice.toggle(),
	})
	let shown

	function show() {
		const talk = voice.store.getState()
		const isLost = link.store.getState().state !== 'connected'
		const title = isLost ? 'Looking for a node' : describeTalk(talk).title
		if (title === shown) return
		shown = title
		lockScreen.show({
			title,
			detail: isTalking(talk) ? 'Tap again to stop' : 'Tap to talk',
			isTalking: isTalking(talk),
		})
	}

	/** Coming back into view is when a new permission or an ended call can be taken up. */
	function refresh() {
		joinChannel()
		if (isAppVisible()) lockScreen.allowMicrophone()
	}

	show()
	refresh()
	loadCues()
	const unsubscribes = [voice.store.subscribe(show), link.store.subscribe(show)]
	const visibility = AppState.addEventListener('change', (state) => {
		if (state === 'active') refresh()
	})

	return () => {
		for (const unsubscribe of unsubscribes) unsubscribe()
		visibility.remove()
		voice.release()
		lockScreen.close()
		leaveChannel()
	}
}
