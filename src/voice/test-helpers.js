import { SAMPLE_RATE, samplesIn } from './pcm.js'

const SYLLABLE_MS = 230
/** Every seventh syllable is a pause. */
const PHRASE = 7
const FORMANTS = [
	[730, 1090, 2440],
	[270, 2290, 3010],
	[530, 1840, 2480],
	[300, 870, 2240],
	[660, 1720, 3400],
]

/** Vowels at a moving pitch, in syllables and phrases: enough like speech for Opus and STOI. */
export function makeSpeech(ms) {
	const length = samplesIn(SYLLABLE_MS)
	const speech = new Int16Array(samplesIn(ms))
	let phase = 0
	for (let start = 0, count = 0; start < speech.length; start += length) {
		if (++count % PHRASE === 0) continue
		const pitch = 110 + ((count * 37) % 70)
		const formants = FORMANTS[(count * 3) % FORMANTS.length]
		const gains = Array.from({ length: Math.floor(4200 / pitch) }, (_, index) =>
			formants.reduce(
				(sum, hz) => sum + 1 / (1 + (((index + 1) * pitch - hz) / 120) ** 2),
				0.3 / (index + 1),
			),
		)
		for (let at = 0; at < length && start + at < speech.length; at++) {
			phase +=
				(2 * Math.PI * pitch * (1.05 - (0.1 * at) / length)) / SAMPLE_RATE
			let value = 0
			gains.forEach(
				(gain, index) => (value += gain * Math.sin((index + 1) * phase)),
			)
			speech[start + at] = 2200 * value * Math.sin((Math.PI * at) / length)
		}
	}
	return speech
}
