/** Voice is 16 kHz mono, in Int16Array samples, everywhere outside the codec. */
export const SAMPLE_RATE = 16_000
/** What a phone sends its node in one `ptt_audio`. */
export const FRAME_MS = 20

const FULL_SCALE = 32_768
/** The meter's floor: a quiet room. */
const METER_RANGE_DB = 50

export const samplesIn = (ms) => Math.round((ms * SAMPLE_RATE) / 1000)
export const durationOf = (samples) => (samples.length * 1000) / SAMPLE_RATE

/** Little-endian, as every phone and node is. */
export const toBytes = (samples) =>
	new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength)

/** Copies, because bytes off the wire may start at an odd address. */
export const toSamples = (bytes) => new Int16Array(new Uint8Array(bytes).buffer)

export function toFloats(samples) {
	const floats = new Float32Array(samples.length)
	for (let i = 0; i < samples.length; i++) floats[i] = samples[i] / FULL_SCALE
	return floats
}

export function fromFloats(floats) {
	const samples = new Int16Array(floats.length)
	for (let i = 0; i < floats.length; i++) {
		const scaled = Math.round(floats[i] * FULL_SCALE)
		samples[i] = Math.max(-FULL_SCALE, Math.min(FULL_SCALE - 1, scaled))
	}
	return samples
}

export function joinSamples(parts) {
	const joined = new Int16Array(parts.reduce((n, part) => n + part.length, 0))
	let offset = 0
	for (const part of parts) {
		joined.set(part, offset)
		offset += part.length
	}
	return joined
}

/** Loudness from 0 to 1, linear in decibels. */
export function levelOf(samples) {
	let energy = 0
	for (let i = 0; i < samples.length; i++) energy += samples[i] * samples[i]
	if (energy === 0) return 0
	const decibels = 10 * Math.log10(energy / samples.length / FULL_SCALE ** 2)
	return Math.max(0, 1 + decibels / METER_RANGE_DB)
}

/** Cuts a stream of samples into frames of one length. */
export class Framer {
	#frame
	#filled = 0
	#onFrame

	constructor({ frameMs, onFrame }) {
		this.#frame = new Int16Array(samplesIn(frameMs))
		this.#onFrame = onFrame
	}

	push(samples) {
		for (let offset = 0; offset < samples.length;) {
			const room = this.#frame.length - this.#filled
			const part = samples.subarray(offset, offset + room)
			this.#frame.set(part, this.#filled)
			this.#filled += part.length
			offset += part.length
			if (part.length === room) this.flush()
		}
	}

	/** Gives out what is left, padded with silence. */
	flush() {
		if (this.#filled === 0) return
		const frame = this.#frame
		this.#frame = new Int16Array(frame.length)
		this.#filled = 0
		this.#onFrame(frame)
	}
}
