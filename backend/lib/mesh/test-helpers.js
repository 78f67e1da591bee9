/** Bytes that differ by `mark` and by position, so that a misplaced part shows. */
export const patterned = (length, mark = 0) =>
	Uint8Array.from({ length }, (_, index) => index * 7 + (index >> 8) + mark)

export function numbered(number, length = 20) {
	const bytes = patterned(length)
	new DataView(bytes.buffer).setUint32(0, number)
	return bytes
}

export const numberOf = (bytes) => Buffer.from(bytes).readUInt32BE()

/** The list that a channel's messages are added to, as { bytes, origin, from, at }. */
export function collect(mesh, channel, clock) {
	const messages = []
	mesh.onMessage(channel, (bytes, source) =>
		messages.push({ bytes, ...source, at: clock?.monotonic() }),
	)
	return messages
}

export const sortedNumbers = (messages) =>
	messages.map(({ bytes }) => numberOf(bytes)).sort((a, b) => a - b)

export const upTo = (length) => Array.from({ length }, (_, index) => index)
