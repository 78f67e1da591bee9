import * as v from 'valibot'
import { bytesUpTo, count, hexOf } from '../protocol/wire-fields.js'
import { MAX_CHUNK_BYTES, MAX_STATUS_IDS } from './limits.js'

const blobId = hexOf(32)
const chunk = bytesUpTo(MAX_CHUNK_BYTES)

// A node holds the start of each sealed photo, and `have` is how many bytes that is.
export const toNode = {
	photo_status: {
		fields: { blobIds: v.pipe(v.array(blobId), v.maxLength(MAX_STATUS_IDS)) },
		reply: { have: v.array(count) },
		lane: 'bulk',
	},
	photo_write: {
		fields: { blobId, size: count, offset: count, bytes: chunk },
		reply: { have: count },
		lane: 'bulk',
	},
	photo_read: {
		fields: {
			blobId,
			offset: count,
			length: v.pipe(count, v.maxValue(MAX_CHUNK_BYTES)),
		},
		reply: { bytes: chunk },
		lane: 'bulk',
	},
}

export const toPhone = {
	photo_progress: { fields: { blobId, have: count }, lane: 'bulk' },
}
