const LENGTH_BYTES = 2

/**
 * Cuts a byte stream into frames: a marker, a 16-bit length, then that many bytes.
 * Whatever lies between frames, such as a radio's boot log, is skipped.
 */
export class FrameReader {
	#format
	#onFrame
	#onGarbage
	#pending = Buffer.alloc(0)

	constructor({ marker, littleEndian, maxLength, onFrame, onGarbage }) {
		this.#format = { marker: Buffer.from(marker), littleEndian, maxLength }
		this.#onFrame = onFrame
		this.#onGarbage = onGarbage
	}

	push(bytes) {
		const { marker, littleEndian, maxLength } = this.#format
		const headerLength = marker.length + LENGTH_BYTES
		let rest = Buffer.concat([this.#pending, bytes])
		for (;;) {
			const start = rest.indexOf(marker)
			// With no marker in sight, keep what could be its first bytes.
			rest = rest.subarray(
				start >= 0 ? start : Math.max(0, rest.length - marker.length + 1),
			)
			if (start < 0 || rest.length < headerLength) break
			const length = littleEndian
				? rest.readUInt16LE(marker.length)
				: rest.readUInt16BE(marker.length)
			if (length === 0 || length > maxLength) {
				this.#onGarbage()
				rest = rest.subarray(1)
				continue
			}
			if (rest.length < headerLength + length) break
			this.#deliver(rest.subarray(headerLength, headerLength + length))
			rest = rest.subarray(headerLength + length)
		}
		this.#pending = rest
	}

	#deliver(frame) {
		try {
			this.#onFrame(frame)
		} catch {
			this.#onGarbage()
		}
	}
}
