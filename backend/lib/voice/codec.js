import {
	Application,
	Bandwidth,
	EncoderCtl,
	Signal,
	createDecoder,
	createEncoder,
} from 'libopus-wasm'
import { BLOCK_MS } from '../../../src/voice/limits.js'
import { SAMPLE_RATE, samplesIn } from '../../../src/voice/pcm.js'
import { MAX_OPUS_BYTES } from './packets.js'

const frameSize = samplesIn(BLOCK_MS)
const WARM_UP_BLOCKS = 4
const FORMAT = { sampleRate: SAMPLE_RATE, channels: 1 }

/** Wideband Opus, a block at a time. One pair serves a node, since one person talks at a time. */
export async function createCodec() {
	const encoder = await createEncoder({
		...FORMAT,
		frameSize,
		application: Application.Voip,
		signal: Signal.Voice,
		complexity: 9,
		vbr: true,
	})
	// Left to itself, Opus drops to narrowband at these rates, which blurs "s" and "f".
	encoder.encoderCtl(EncoderCtl.SetBandwidth, Bandwidth.Wideband)
	const decoder = await createDecoder({ ...FORMAT, maxFrameSize: frameSize })

	const conceal = () => decoder.decodePacketLoss(frameSize)
	const codec = {
		conceal,
		encode(samples, bitrate) {
			encoder.setBitrate(bitrate)
			return encoder.encode(samples, { maxPacketBytes: MAX_OPUS_BYTES })
		},
		/** A packet that is not one whole block of Opus counts as lost. */
		decode(packet) {
			try {
				const samples = decoder.decode(packet)
				return samples.length === frameSize ? samples : conceal()
			} catch {
				return conceal()
			}
		},
		reset() {
			encoder.reset()
			decoder.reset()
		},
		close() {
			encoder.free()
			decoder.free()
		},
	}
	if (!isWarm) warmUp(codec)
	return codec
}

let isWarm = false

/** WebAssembly is compiled as it is first used, which would hold up a node's first talker. */
function warmUp(codec) {
	isWarm = true
	const buzz = new Int16Array(frameSize).map((_, at) => (at % 120) * 100 - 6000)
	for (let block = 0; block < WARM_UP_BLOCKS; block++) {
		codec.decode(codec.encode(buzz, 13_000))
	}
	codec.conceal()
}
