import { readFile } from 'node:fs/promises'
import wavefile from 'wavefile'
import { UserError } from '../../src/errors.js'
import { SAMPLE_RATE, fromFloats, toFloats } from '../../src/voice/pcm.js'
import { Resampler } from '../../src/voice/resampler.js'

const RATES = { min: 8000, max: 192_000 }

function parse(bytes) {
	const wav = new wavefile.WaveFile(bytes)
	const { sampleRate, numChannels } = wav.fmt
	if (!(sampleRate >= RATES.min && sampleRate <= RATES.max)) {
		throw new Error(`its sample rate is ${sampleRate} Hz`)
	}
	if (wav.bitDepth !== '16') wav.toBitDepth('16')
	const interleaved = toFloats(wav.getSamples(true, Int16Array))
	const mono = new Float32Array(Math.floor(interleaved.length / numChannels))
	for (let i = 0; i < mono.length * numChannels; i++) {
		mono[Math.floor(i / numChannels)] += interleaved[i] / numChannels
	}
	if (mono.length === 0) throw new Error('it holds no sound')
	return fromFloats(
		sampleRate === SAMPLE_RATE
			? mono
			: new Resampler({ from: sampleRate, to: SAMPLE_RATE }).push(mono),
	)
}

/** The sound in a WAV file, as 16 kHz mono samples. */
export async function readWav(file) {
	try {
		return parse(await readFile(file))
	} catch (error) {
		const cause = error.code === 'ENOENT' ? 'no such file' : error.message
		throw new UserError('bad_wav', `Cannot read ${file} as WAV: ${cause}`)
	}
}

export function encodeWav(samples) {
	const wav = new wavefile.WaveFile()
	wav.fromScratch(1, SAMPLE_RATE, '16', samples)
	return wav.toBuffer()
}
