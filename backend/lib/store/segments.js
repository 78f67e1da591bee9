import { Digests } from './digests.js'

/** What a segment holds. It is part of the segment's id, so it never travels separately. */
export const SEGMENT_KIND = { expiring: 0, lasting: 1, blob: 2 }
const KIND_SLOTS = 4
const ID_BYTES = 6
export const MAX_SEGMENT_ID = 2 ** (8 * ID_BYTES) - 1
/** Keeps every segment small enough to read, compare or drop in one step. */
export const MAX_SEGMENT_LENGTH = 512

export const kindOf = (segmentId) => segmentId % KIND_SLOTS
export const isBlob = (segmentId) => kindOf(segmentId) === SEGMENT_KIND.blob

export function segmentId(kind, randomBytes) {
	const random = Buffer.from(randomBytes).readUIntBE(0, ID_BYTES)
	return random - kindOf(random) + kind
}

const SCHEMA = `
	CREATE TABLE IF NOT EXISTS segments (
		id INTEGER PRIMARY KEY,
		floor INTEGER NOT NULL DEFAULT 0,   -- positions below it were dropped, and are not fetched again
		length INTEGER NOT NULL DEFAULT 0,  -- every position from floor up to it is held
		top INTEGER NOT NULL DEFAULT 0,     -- past length when something arrived ahead of a gap
		unshared INTEGER,                   -- the first position that only this node is known to hold
		written_at INTEGER NOT NULL,        -- running time of the newest position
		version INTEGER NOT NULL DEFAULT 0  -- orders changes, for neighbours that ask what is new
	);
	CREATE INDEX IF NOT EXISTS segments_by_version ON segments (version);
	CREATE INDEX IF NOT EXISTS segments_by_age ON segments (written_at)
		WHERE top > floor AND id % ${KIND_SLOTS} != ${SEGMENT_KIND.lasting};
`

/**
 * The catalogue of this node's history. A segment is an append-only series with one writer: a run
 * of envelopes, or the chunks of a blob. What a node holds of it is therefore one range.
 */
export class Segments {
	digests = new Digests(() => this.#sql.held.all())
	#sql
	#runningTime
	#version

	constructor({ db, runningTime }) {
		db.exec(SCHEMA)
		this.#runningTime = runningTime
		const columns =
			'id, floor, length, top, unshared, written_at AS writtenAt, version'
		const select = (rest) =>
			db.prepare(`SELECT ${columns} FROM segments ${rest}`)
		this.#sql = {
			get: select('WHERE id = ?'),
			changedSince: select(
				'WHERE version > ? AND length > floor ORDER BY version LIMIT ?',
			),
			withGaps: select('WHERE top > length'),
			oldestFirst: select(
				`WHERE top > floor AND id % ${KIND_SLOTS} != ${SEGMENT_KIND.lasting}
				AND written_at <= ? ORDER BY written_at`,
			),
			save: db.prepare(
				`REPLACE INTO segments (id, floor, length, top, unshared, written_at, version)
				VALUES (:id, :floor, :length, :top, :unshared, :writtenAt, :version)`,
			),
			held: db.prepare(
				'SELECT id, floor, length FROM segments WHERE length > floor',
			),
			share: db.prepare(
				'UPDATE segments SET unshared = iif(:length < length, :length, NULL) WHERE id = :id AND unshared < :length',
			),
			shareAll: db.prepare(
				'UPDATE segments SET unshared = NULL WHERE unshared IS NOT NULL AND version <= ?',
			),
			erase: db.prepare('DELETE FROM segments'),
		}
		this.#version = db
			.prepare('SELECT coalesce(max(version), 0) FROM segments')
			.pluck()
			.get()
	}

	/** Rises with every change. It means nothing across restarts: the folder may have been rolled back. */
	get version() {
		return this.#version
	}

	/** A segment that was never heard of is simply empty. */
	get(id) {
		return (
			this.#sql.get.get(id) ?? {
				id,
				floor: 0,
				length: 0,
				top: 0,
				unshared: null,
				writtenAt: null,
			}
		)
	}

	ageOf({ writtenAt }) {
		return Math.max(0, this.#runningTime.now() - writtenAt)
	}

	changedSince = (version, limit) => this.#sql.changedSince.all(version, limit)
	withGaps = () => this.#sql.withGaps.all()

	/** Segments that can expire and still hold something. */
	oldestFirst({ minimumAge = -Infinity } = {}) {
		return this.#sql.oldestFirst.all(this.#runningTime.now() - minimumAge)
	}

	/**
	 * Records new positions. `held` is every position now stored at or past the segment's length,
	 * ascending; `age` is how old the newest one is, or undefined if it was written here.
	 */
	extend(segment, held, age) {
		const writtenAt = this.#runningTime.now() - (age ?? 0)
		return this.update(segment, {
			length: endOfRun(segment.length, held),
			top: Math.max(segment.length, (held.at(-1) ?? -1) + 1),
			unshared: segment.unshared ?? (age === undefined ? segment.length : null),
			writtenAt: Math.max(segment.writtenAt ?? writtenAt, writtenAt),
		})
	}

	update(segment, changes) {
		const next = { ...segment, ...changes, version: ++this.#version }
		next.writtenAt ??= this.#runningTime.now()
		this.#sql.save.run(next)
		this.digests.noteChange(segment, next)
		return next
	}

	/** Someone else has the segment up to `length`, so the disk cap may evict that much. */
	markShared(id, length) {
		this.#sql.share.run({ id, length })
	}

	/** The same for every segment that has not changed since `version`. */
	markAllShared(version) {
		this.#sql.shareAll.run(version)
	}

	erase() {
		this.#sql.erase.run()
		this.digests.reset()
	}
}

/** The first position at or after `start` that is missing from the ascending `positions`. */
export function endOfRun(start, positions) {
	let end = start
	for (const position of positions) if (position === end) end++
	return end
}
