import { bytesToHex } from '@noble/hashes/utils.js'

/** A phone that was last here more starts ago than this reads from the beginning. */
const RUNS_KEPT = 200

/**
 * A cursor names the run of the node that issued it. A folder restored from a
 * backup reuses sequence numbers, but never a run, so no phone skips what is new.
 */
export function createCursors({ meta, crypto, envelopes }) {
	const run = bytesToHex(crypto.randomBytes(8))
	const runs = [
		...(meta.get('runs') ?? []).slice(-RUNS_KEPT),
		{ run, startSeq: envelopes.head },
	]
	meta.set('runs', runs)

	return {
		at: (seq) => ({ run, seq }),
		/** The seq up to which the cursor's holder has everything. */
		resolve(cursor) {
			const index = runs.findIndex((known) => known.run === cursor?.run)
			if (index < 0) return 0
			return Math.min(cursor.seq, runs[index + 1]?.startSeq ?? envelopes.head)
		},
	}
}
