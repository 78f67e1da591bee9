export async function getMicrophonePermission() {
	const { state } = await navigator.permissions.query({ name: 'microphone' })
	return state === 'prompt' ? 'undetermined' : state
}

/** A browser asks only when the microphone is opened. */
export async function requestMicrophonePermission() {
	try {
		const stream = await navigator.mediaDevices.getUserMedia({ audio: true })
		for (const track of stream.getTracks()) track.stop()
		return 'granted'
	} catch (error) {
		return error.name === 'NotAllowedError' ? 'denied' : 'unavailable'
	}
}
