import { BlobStore } from './blob-store.js'
import { EnvelopeLog } from './envelope-log.js'
import { EnvelopeTable } from './envelope-table.js'
import { Readers } from './readers.js'
import { Retention } from './retention.js'
import { RunningTime } from './running-time.js'
import { isBlob, Segments } from './segments.js'

const SWEEP_EVERY_MS = 60_000

/** All that the node keeps for the team, as replication sees it: segments of envelopes or of a blob. */
export class History {
	#logger
	#write
	#runningTime

	constructor(context) {
		const { db, crypto, clock, meta, team } = context
		const runningTime = new RunningTime(context)
		const retention = new Retention({ ...context, history: this })
		this.#logger = context.log
		this.#write = retention.write
		this.readers = new Readers(meta)
		this.segments = new Segments({ db, runningTime })
		this.table = new EnvelopeTable({ db, crypto, runningTime })
		const parts = { ...this, db, crypto, runningTime, write: retention.write }
		this.log = new EnvelopeLog(parts)
		this.blobs = new BlobStore(parts)

		this.#runningTime = runningTime
		clock.every(SWEEP_EVERY_MS, () => {
			this.ifPossible(() => retention.expire())
			this.save()
		})
		team.on('erase', () => {
			for (const part of [this.segments, this.table, this.log, this.blobs]) {
				part.erase()
			}
		})
	}

	/** The `[from, to]` ranges that this node lacks of a segment's positions below `limit`. */
	missing(segment, limit) {
		const held = this.#contentOf(segment).positions(segment)
		const ranges = []
		let from = segment.length
		for (const position of [...held.filter((at) => at < limit), limit]) {
			if (position > from) ranges.push([from, position])
			from = position + 1
		}
		return ranges
	}

	/** For bookkeeping. On a full disk it is skipped, to be done again later. */
	ifPossible(work) {
		try {
			return work()
		} catch (error) {
			this.#logger.error(`Could not update the history: ${error.message}`)
			return undefined
		}
	}

	save() {
		const saveBoth = () => {
			this.#runningTime.save()
			this.readers.save()
		}
		this.ifPossible(() => this.#write(0, saveBoth))
	}

	#contentOf({ id }) {
		return isBlob(id) ? this.blobs : this.log
	}
}
