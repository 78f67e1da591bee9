import { EventEmitter } from 'eventemitter3'
import { ENVELOPE_KINDS } from '../../../src/protocol/envelope.js'
import { takeBytes } from './envelope-table.js'
import {
	endOfRun,
	MAX_SEGMENT_LENGTH,
	SEGMENT_KIND,
	segmentId,
} from './segments.js'

/** A segment expires as a whole, so history outlasts its 30 days by at most this. */
const OPEN_FOR_MS = 24 * 60 * 60 * 1000
/** The disk cap evicts in steps of about this size. */
const SEGMENT_BYTES = 128 * 1024

const SCHEMA = `
	CREATE TABLE IF NOT EXISTS entries (
		segment INTEGER NOT NULL,
		position INTEGER NOT NULL,
		seq INTEGER NOT NULL, -- of the envelope, which is stored once however many segments hold it
		PRIMARY KEY (segment, position)
	) WITHOUT ROWID;
	CREATE INDEX IF NOT EXISTS entries_by_seq ON entries (seq);
`

const totalBytes = (list) => list.reduce((sum, { length }) => sum + length, 0)

/**
 * Gives each envelope its place in a segment, in the transaction that stores it.
 * Emits, once they are on disk, 'added' (rows, source) for envelopes that are new here, and
 * 'written' `{ segment, position, envelopes }` for what this node appended to its own segments.
 */
export class EnvelopeLog extends EventEmitter {
	#sql
	#table
	#segments
	#write
	#crypto
	#runningTime
	/**
	 * By segment kind: `{ id, length, bytes, openedAt }`. No start reopens a segment, so a folder
	 * that was rolled back or copied cannot write two different things at one position.
	 */
	#open = {}

	constructor({ db, table, segments, write, crypto, runningTime }) {
		super()
		db.exec(SCHEMA)
		this.#table = table
		this.#segments = segments
		this.#write = write
		this.#crypto = crypto
		this.#runningTime = runningTime
		const column = (sql) => db.prepare(sql).pluck()
		this.#sql = {
			insert: db.prepare('INSERT OR IGNORE INTO entries VALUES (?, ?, ?)'),
			positions: column(
				'SELECT position FROM entries WHERE segment = ? AND position >= ? ORDER BY position',
			),
			has: column('SELECT 1 FROM entries WHERE segment = ? AND position = ?'),
			range: db.prepare(
				`SELECT position, seq, bytes FROM entries JOIN envelopes USING (seq)
				WHERE segment = ? AND position >= ? AND position < ? ORDER BY position`,
			),
			stranded: db.prepare(
				`SELECT seq, bytes FROM entries AS own JOIN envelopes USING (seq)
				WHERE segment = ? AND position >= ? AND NOT EXISTS (
					SELECT 1 FROM entries JOIN segments ON id = segment
					WHERE seq = own.seq AND position < length)`,
			),
			remove: column(
				'DELETE FROM entries WHERE segment = ? AND position >= ? AND position < ? RETURNING seq',
			),
			isUsed: column('SELECT 1 FROM entries WHERE seq = ?'),
			erase: db.prepare('DELETE FROM entries'),
		}
	}

	/** Stores new envelopes that enter the mesh at this node. Returns their rows. */
	append(fresh, source) {
		let rows
		this.#writeOwn(totalBytes(fresh.map(({ bytes }) => bytes)), () => {
			rows = fresh.map((envelope) => this.#table.insert(envelope))
			return rows
		})
		this.emit('added', rows, source)
		return rows
	}

	/** Stores a run of another node's segment. Returns the segment before and after. */
	receive({ segment: id, position, envelopes, age }, source) {
		const before = this.#segments.get(id)
		if (position + envelopes.length <= before.length) {
			return { before, after: before }
		}
		let rows
		const after = this.#write(totalBytes(envelopes), () => {
			const segment = this.#segments.get(id)
			rows = []
			for (const [index, bytes] of envelopes.entries()) {
				if (position + index < segment.length) continue
				const envelope = this.#table.parse(bytes)
				let seq = this.#table.seqOf(envelope.key)
				if (seq === undefined) {
					rows.push(this.#table.insert(envelope))
					seq = rows.at(-1).seq
				}
				this.#sql.insert.run(id, position + index, seq)
			}
			return this.#segments.extend(segment, this.positions(segment), age)
		})
		if (rows.length) this.emit('added', rows, source)
		return { before, after }
	}

	/** Whether the last of a run has been seen, and so the run itself. */
	has({ segment, position, envelopes }) {
		const last = position + envelopes.length - 1
		return (
			last < this.#segments.get(segment).length ||
			this.#sql.has.get(segment, last) !== undefined
		)
	}

	/** Those held at or past the segment's length. */
	positions({ id, length }) {
		return this.#sql.positions.all(id, length)
	}

	/** Envelopes from `from` on, until `to` or until they reach `enoughBytes`. */
	read(id, from, to, enoughBytes) {
		const rows = takeBytes(this.#sql.range.iterate(id, from, to), enoughBytes)
		return rows.map(({ bytes }) => bytes)
	}

	/** The first position from `from` on whose envelope fails the test, or else the segment's length. */
	skipWhile({ id, length }, from, test) {
		for (const row of this.#sql.range.iterate(id, from, length)) {
			if (!test(this.#table.withHeader(row))) return row.position
		}
		return length
	}

	/** Moves what is stranded behind a segment's gap into this node's own segments. */
	rescue({ id }) {
		this.#writeOwn(0, () => {
			const segment = this.#segments.get(id)
			const rows = this.#sql.stranded.all(id, segment.length)
			this.#sql.remove.all(id, segment.length, segment.top)
			this.#segments.update(segment, { top: segment.length })
			return rows.map(this.#table.withHeader)
		})
	}

	/** Drops a segment's positions below `end` for good. */
	drop(segment, end) {
		for (const seq of this.#sql.remove.all(segment.id, 0, end)) {
			if (!this.#sql.isUsed.get(seq)) this.#table.delete(seq)
		}
		this.skipTo(segment, end)
	}

	/** Stops waiting for the positions below `floor`. Returns the segment. */
	skipTo(segment, floor) {
		const start = Math.max(segment.length, floor)
		const length = endOfRun(start, this.positions(segment))
		const top = Math.max(segment.top, length)
		return this.#segments.update(segment, { floor, length, top })
	}

	erase() {
		this.#sql.erase.run()
		this.#open = {}
	}

	#writeOwn(size, findRows) {
		const { open, runs } = this.#write(size, () => this.#place(findRows()))
		this.#open = open
		for (const run of runs) this.emit('written', run)
	}

	/** Leaves `#open` alone, since the transaction may still fail. */
	#place(rows) {
		const open = structuredClone(this.#open)
		const runs = new Map()
		for (const { seq, kind, bytes } of rows) {
			const segmentKind =
				ENVELOPE_KINDS[kind]?.expires === false
					? SEGMENT_KIND.lasting
					: SEGMENT_KIND.expiring
			const target = this.#withRoom(open[segmentKind], segmentKind)
			open[segmentKind] = target
			const { id, length: position } = target
			if (!runs.has(id)) runs.set(id, { segment: id, position, envelopes: [] })
			runs.get(id).envelopes.push(bytes)
			this.#sql.insert.run(id, target.length++, seq)
			target.bytes += bytes.length
		}
		for (const id of runs.keys()) {
			const segment = this.#segments.get(id)
			this.#segments.extend(segment, this.positions(segment))
		}
		return { open, runs: runs.values() }
	}

	#withRoom(current, kind) {
		const now = this.#runningTime.now()
		const hasRoom =
			current?.length < MAX_SEGMENT_LENGTH &&
			current.bytes < SEGMENT_BYTES &&
			now - current.openedAt < OPEN_FOR_MS
		if (hasRoom) return current
		const id = segmentId(kind, this.#crypto.randomBytes(8))
		return { id, length: 0, bytes: 0, openedAt: now }
	}
}
