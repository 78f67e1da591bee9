import { readEnvelopeHeader } from './envelope.js'
import { BATCH_BYTES } from './limits.js'

/** Splits envelopes, in order, into frames of one kind and bounded size. */
export function batchEnvelopes(envelopes) {
	const batches = []
	let size = 0
	for (const bytes of envelopes) {
		const last = batches.at(-1)
		if (last?.envelopes[0][0] === bytes[0] && size < BATCH_BYTES) {
			last.envelopes.push(bytes)
			size += bytes.length
		} else {
			batches.push({ kind: readEnvelopeHeader(bytes).kind, envelopes: [bytes] })
			size = bytes.length
		}
	}
	return batches
}
