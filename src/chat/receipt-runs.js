import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'
import * as v from 'valibot'
import { bytesOf } from '../protocol/wire-fields.js'
import { sequenceOf, streamOf } from './message-ids.js'

// A run `[firstId, lastId]` stands for every message of one stream from the first to the last,
// so a receipt for a thousand messages is no larger than a receipt for two.

/** 19 KB at most, well inside an envelope. */
export const MAX_RUNS_PER_RECEIPT = 500

const id = v.pipe(bytesOf(16), v.transform(bytesToHex))

/** The opened body of a `delivered` envelope, as runs. */
export const receiptBody = v.pipe(
	v.array(
		v.pipe(
			v.tuple([id, v.optional(id)]),
			v.transform(([first, last = first]) => [first, last]),
			v.check(([first, last]) => covers([first, last], last)),
		),
	),
	v.maxLength(MAX_RUNS_PER_RECEIPT),
)

export const encodeReceipt = (runs) =>
	runs.map(([first, last]) =>
		(first === last ? [first] : [first, last]).map(hexToBytes),
	)

export const covers = ([first, last], messageId) =>
	first <= messageId &&
	messageId <= last &&
	streamOf(messageId) === streamOf(first)

/** The fewest runs that stand for the same messages as these. */
export function joinRuns(runs) {
	const placeOf = ([first]) => streamOf(first) + first
	const sorted = runs
		.map((run) => ({ run, place: placeOf(run) }))
		.sort((a, b) => (a.place < b.place ? -1 : 1))
	const joined = []
	for (const { run } of sorted) {
		const [first, last] = run
		const previous = joined.at(-1)
		if (
			previous &&
			streamOf(previous[1]) === streamOf(first) &&
			sequenceOf(first) <= sequenceOf(previous[1]) + 1
		) {
			if (last > previous[1]) previous[1] = last
		} else {
			joined.push([first, last])
		}
	}
	return joined
}
