import * as v from 'valibot'
import { bytesUpTo, count } from '../../../src/protocol/wire-fields.js'
import { countUpTo, messageTable } from '../replication/message-table.js'

export const MAX_ANSWER_BYTES = 4 * 1024 * 1024
/** Each hop passes a piece on only when it has all of it, so pieces are small. */
export const PIECE_BYTES = 4000
/** Pieces asked for and not yet come: enough to keep three hops busy. */
export const WINDOW_PIECES = 4

export const pieceCount = (size) => Math.max(1, Math.ceil(size / PIECE_BYTES))

const request = count
const index = countUpTo(pieceCount(MAX_ANSWER_BYTES))

export const messages = messageTable({
	pull: {
		request,
		topic: v.string(),
		question: v.unknown(),
		pieces: v.pipe(v.array(index), v.maxLength(WINDOW_PIECES)),
	},
	piece: {
		request,
		/** Differs if the answer was worked out again, in which case its bytes may too. */
		edition: count,
		size: countUpTo(MAX_ANSWER_BYTES),
		index,
		bytes: bytesUpTo(PIECE_BYTES),
	},
	done: { request },
	nothing: { request },
	failed: { request, code: v.string(), text: v.string() },
})
