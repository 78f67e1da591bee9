import { Decoder, Encoder } from '@msgpack/msgpack'
import * as v from 'valibot'
import { talkerField, wholeNumber } from '../../../src/voice/events.js'
import { MAX_BLOCKS } from '../../../src/voice/limits.js'

const FRAMES = 0
const ASK = 1
const LOSSY = 1
const CROWDED = 2

/** Twice the mean size. It keeps a packet with all its copies in one datagram. */
export const MAX_OPUS_BYTES = 220
export const MAX_ASKED = 8
/** One byte on the wire. Anything older is past playing. */
const MAX_MS = 255
const AGE_STEP_MS = 8

const index = wholeNumber(0, MAX_BLOCKS + 1)
const indexes = v.pipe(v.array(index), v.maxLength(MAX_ASKED))
const claim = [
	wholeNumber(0, 2 ** 32 - 1),
	wholeNumber(0, 2 ** 16 - 1),
	wholeNumber(0, 2 ** 32 - 1),
]
const age = wholeNumber(0, MAX_MS)
const opus = v.pipe(
	v.instance(Uint8Array),
	v.minLength(1),
	v.maxLength(MAX_OPUS_BYTES),
	// The datagram's buffer is not ours to keep.
	v.transform((bytes) => new Uint8Array(bytes)),
)
/** Frame 0 names the talker, audio follows, and a frame with no body ends it. */
const frame = v.union([
	v.strictTuple([wholeNumber(1, MAX_BLOCKS), age, opus]),
	v.strictTuple([wholeNumber(1, MAX_BLOCKS + 1), age, v.null()]),
	v.strictTuple([v.literal(0), age, talkerField]),
])
const packet = v.union([
	v.tupleWithRest(
		[
			v.literal(FRAMES),
			...claim,
			wholeNumber(0, LOSSY | CROWDED),
			wholeNumber(0, MAX_MS),
			indexes,
		],
		frame,
	),
	v.strictTuple([v.literal(ASK), ...claim, indexes]),
])

const encoder = new Encoder()
const decoder = new Decoder({ maxArrayLength: 32 })
const toByte = (ms) => Math.max(0, Math.min(MAX_MS, Math.round(ms)))
const packClaim = ({ round, draw, origin }) => [
	round,
	draw,
	parseInt(origin, 16),
]

/** `lacking` lists the frames that the sender is waiting for itself. */
export function encodeFrames({ claim, path, lacking, frames }) {
	return encoder.encode([
		FRAMES,
		...packClaim(claim),
		(path.isLossy ? LOSSY : 0) | (path.isCrowded ? CROWDED : 0),
		toByte(path.delayMs),
		lacking,
		...frames.map(({ index, ageMs, body }) => [
			index,
			toByte(ageMs / AGE_STEP_MS),
			body,
		]),
	])
}

export const encodeAsk = ({ claim, asked }) =>
	encoder.encode([ASK, ...packClaim(claim), asked])

/** What either of the above was given, or undefined for anything else. */
export function decodePacket(bytes) {
	let fields
	try {
		fields = v.parse(packet, decoder.decode(bytes))
	} catch {
		return undefined
	}
	const [type, round, draw, origin, ...rest] = fields
	const claim = { round, draw, origin: origin.toString(16).padStart(8, '0') }
	if (type === ASK) return { claim, asked: rest[0] }

	const [flags, delayMs, lacking, ...frames] = rest
	return {
		claim,
		path: {
			isLossy: (flags & LOSSY) > 0,
			isCrowded: (flags & CROWDED) > 0,
			delayMs,
		},
		lacking,
		frames: frames.map(([index, age, body]) => ({
			index,
			ageMs: age * AGE_STEP_MS,
			body,
		})),
	}
}
