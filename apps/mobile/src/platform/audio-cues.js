import { createAudioPlayer } from 'expo-audio'
import { audioStatus } from './audio'

const SOURCES = {
	granted: require('../../assets/cues/granted.wav'),
	blocked: require('../../assets/cues/blocked.wav'),
	over: require('../../assets/cues/over.wav'),
}
const players = new Map()

/** Done ahead, so that the first cue is not late. */
export function loadCues() {
	for (const [name, source] of Object.entries(SOURCES)) {
		if (players.has(name)) continue
		// Otherwise iOS closes the audio session, and the channel with it, when the cue ends.
		const player = createAudioPlayer(source, { keepAudioSessionActive: true })
		players.set(name, player)
	}
}

export async function playCue(name) {
	if (audioStatus.getState().isSilenced) return
	loadCues()
	const player = players.get(name)
	try {
		await player.seekTo(0)
		player.play()
	} catch {
		// A phone call has the speaker. The screen and the vibration still say it.
	}
}
