import { deflateRawSync, inflateRawSync } from 'node:zlib'
import * as v from 'valibot'
import { MAX_FRAME_BYTES } from '../../../src/protocol/limits.js'
import { bytesOf, bytesUpTo, count } from '../../../src/protocol/wire-fields.js'
import { MAX_MESSAGE_BYTES } from '../mesh/limits.js'
import { CHUNK_BYTES, MAX_BLOB_BYTES } from '../store/blob-store.js'
import {
	kindOf,
	MAX_SEGMENT_ID,
	MAX_SEGMENT_LENGTH,
	SEGMENT_KIND,
} from '../store/segments.js'
import { countUpTo, messageTable } from './message-table.js'
import {
	decodeStateVector,
	decodeUpdate,
	encodeStateVector,
	encodeUpdate,
} from './updates.js'

const bytes = bytesUpTo(MAX_MESSAGE_BYTES)
const word = countUpTo(2 ** 32 - 1)
const position = countUpTo(MAX_SEGMENT_LENGTH)
const segmentOf = (...kinds) =>
	v.pipe(
		countUpTo(MAX_SEGMENT_ID),
		v.check((id) => kinds.includes(kindOf(id))),
	)
const segment = segmentOf(...Object.values(SEGMENT_KIND))
const stateVector = v.pipe(
	bytes,
	v.transform(decodeStateVector),
	v.map(countUpTo(MAX_SEGMENT_ID), position),
)
const entriesFrom = (unpack) =>
	v.pipe(
		bytes,
		v.transform((update) => ({ ...decodeUpdate(unpack(update)), update })),
		v.object({
			segment: segmentOf(SEGMENT_KIND.expiring, SEGMENT_KIND.lasting),
			position,
			envelopes: v.array(bytes),
			update: bytes,
		}),
		v.check((run) => run.position + run.envelopes.length <= MAX_SEGMENT_LENGTH),
	)

/** `team` is a hash of the sender's team record. Only nodes with the same record exchange history. */
const team = word
const holdings = { lengths: stateVector, floors: stateVector }

export const messages = messageTable({
	record: { team, record: bytes, isAnswer: v.boolean() },
	push: { team, origin: word, entries: entriesFrom((update) => update) },
	digest: {
		team,
		digest: count,
		run: word,
		version: count,
		wantsAnswer: v.boolean(),
	},
	ask: { team, run: word, since: count },
	changes: {
		team,
		run: word,
		since: count,
		version: count,
		more: v.boolean(),
		...holdings,
	},
	grown: { team, ...holdings },
	want: {
		team,
		segments: v.array(
			v.tuple([segment, v.array(v.tuple([position, position]))]),
		),
	},
	lack: { team, ...holdings },
	page: {
		team,
		age: count,
		entries: entriesFrom((packed) =>
			inflateRawSync(packed, { maxOutputLength: MAX_FRAME_BYTES }),
		),
	},
	chunk: {
		team,
		age: count,
		hash: bytesOf(32),
		size: countUpTo(MAX_BLOB_BYTES),
		position,
		bytes: bytesUpTo(CHUNK_BYTES),
	},
	stop: { team, segment },
})

/** Ciphertext does not shrink, but the headers that repeat in a page do, by about a seventh of it. */
export const packPage = (entries) => deflateRawSync(encodeUpdate(entries))

export const describeHoldings = (segments) => ({
	lengths: encodeStateVector(segments.map(({ id, length }) => [id, length])),
	floors: encodeStateVector(
		segments.filter(({ floor }) => floor).map(({ id, floor }) => [id, floor]),
	),
})

export const readHoldings = ({ lengths, floors }) =>
	[...lengths].map(([id, length]) => ({
		id,
		length,
		floor: floors.get(id) ?? 0,
	}))
