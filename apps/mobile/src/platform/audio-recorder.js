import { FRAME_MS, SAMPLE_RATE, fromFloats, samplesIn } from '@core/voice/pcm'
import { AudioRecorder } from 'react-native-audio-api'

/** The library converts to this from whatever the microphone gives. */
const FORMAT = {
	sampleRate: SAMPLE_RATE,
	bufferLength: samplesIn(FRAME_MS),
	channelCount: 1,
}

let native

function check({ status, message }) {
	if (status === 'error') throw new Error(message)
}

export const recorder = {
	/** `{ onSamples, onInterrupted }` while someone talks. Without one, what is heard goes nowhere. */
	listener: undefined,

	async start() {
		native ??= new AudioRecorder()
		if (native.isRecording()) return
		await recorder.stop()
		native.onError(() => recorder.listener?.onInterrupted())
		check(
			native.onAudioReady(FORMAT, ({ buffer }) =>
				recorder.listener?.onSamples(fromFloats(buffer.getChannelData(0))),
			),
		)
		check(await native.start())
	},

	/** Stopping one that is idle only answers with an error, which is of no interest. */
	stop: async () => native?.stop(),
}
