import { TEXTS } from '@core/texts'
import { Platform } from 'react-native'

/** What is happening on the channel, in the words and colour that every view of it uses. */
export function describeTalk({ state, talker, reason, secondsLeft, muted }) {
	if (reason) return { title: reason, tone: 'warning' }
	if (state === 'requesting')
		return { title: 'Wait for the tone', tone: 'muted' }
	if (state === 'transmitting') {
		const title = secondsLeft ? `${secondsLeft} s left` : 'You are live'
		return { title, tone: 'danger' }
	}
	if (talker) return { title: `${talker} is talking`, tone: 'success' }
	return { title: muted ? 'Speaker muted' : 'Channel clear', tone: 'text' }
}

const ADVICE = {
	[TEXTS.noNode]: 'Join a node’s Wi-Fi, or move closer to it.',
	[TEXTS.microphoneDenied]: 'Allow the microphone, then press again.',
	[TEXTS.linkTooWeak]: 'Move to higher ground, or send a message.',
	[TEXTS.audioUnavailable]: 'End any call or recording, then press again.',
}

export const adviceFor = (reason) =>
	ADVICE[reason] ?? 'Press again when they finish.'

export const isTalking = ({ state }) =>
	state === 'requesting' || state === 'transmitting'

export const SILENCED_CAUSE =
	Platform.OS === 'web'
		? 'The browser needs a tap first.'
		: 'A call or another app has the speaker.'
