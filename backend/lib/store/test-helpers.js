import { createHash, randomBytes } from 'node:crypto'
import { ENVELOPE_KINDS } from '../../../src/protocol/envelope.js'

export const SENDER = 'a1'.repeat(8)
let lastId = 0

/** An envelope as a node sees it: a header, and bytes that it cannot read. Ids rise. */
export function envelope({ kind = 'msg', size = 150, sender = SENDER } = {}) {
	const id = (++lastId).toString(16).padStart(32, '0')
	const header = Buffer.from(`${id}0badc0de${sender}`, 'hex')
	const code = Uint8Array.of(ENVELOPE_KINDS[kind].code)
	return Buffer.concat([code, header, randomBytes(size - 1 - header.length)])
}

export const envelopes = (count, options) =>
	Array.from({ length: count }, () => envelope(options))

const hex = (bytes) => Buffer.from(bytes).toString('hex')

/** Comparable whatever the order, and whether they are Buffers or not. */
export const sorted = (list) => list.map(hex).sort()

export const heldBy = (node) =>
	sorted(node.envelopes.after(0, Infinity).map(({ bytes }) => bytes))

export function blob(size) {
	const bytes = randomBytes(size)
	const id = createHash('sha256').update(bytes).digest('hex')
	return { id, size, bytes, offset: 0, uploader: SENDER }
}
