import { Decoder, Encoder } from '@msgpack/msgpack'

// The decoder allocates what a length prefix claims, so the claim needs a bound.
const MAX_ENTRIES = 1 << 18

const encoder = new Encoder({ ignoreUndefined: true })
const decoder = new Decoder({
	maxArrayLength: MAX_ENTRIES,
	maxMapLength: MAX_ENTRIES,
})

export const pack = (value) => encoder.encode(value)

/** Undefined when the bytes are not one MessagePack value. */
export function unpack(bytes) {
	try {
		return decoder.decode(bytes)
	} catch {
		return undefined
	}
}
