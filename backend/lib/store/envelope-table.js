import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'
import { readEnvelopeHeader } from '../../../src/protocol/envelope.js'

const SCHEMA = `
	CREATE TABLE IF NOT EXISTS envelopes (
		seq INTEGER PRIMARY KEY AUTOINCREMENT,
		key BLOB NOT NULL UNIQUE,
		kind TEXT,
		bytes BLOB NOT NULL
	);
	CREATE INDEX IF NOT EXISTS envelopes_by_kind ON envelopes (kind, key);
	-- Phones offer what a node lacks. Without this, what the cap evicts would come straight back.
	CREATE TABLE IF NOT EXISTS dropped_envelopes (
		key_hash INTEGER PRIMARY KEY,
		dropped_at INTEGER NOT NULL
	);
	CREATE INDEX IF NOT EXISTS dropped_by_age ON dropped_envelopes (dropped_at);
`

/** Rows from a statement's iterator, up to and including the one that reaches `enoughBytes`. */
export function takeBytes(rows, enoughBytes) {
	const taken = []
	let size = 0
	for (const row of rows) {
		taken.push(row)
		if ((size += row.bytes.length) >= enoughBytes) break
	}
	return taken
}

/** Sealed envelopes, once each, in the order that they reached this node. */
export class EnvelopeTable {
	#sql
	#crypto
	#runningTime

	constructor({ db, crypto, runningTime }) {
		db.exec(SCHEMA)
		this.#crypto = crypto
		this.#runningTime = runningTime
		const column = (sql) => db.prepare(sql).pluck()
		this.#sql = {
			insert: db.prepare(
				'INSERT INTO envelopes (key, kind, bytes) VALUES (unhex(?), ?, ?)',
			),
			seqOf: column('SELECT seq FROM envelopes WHERE key = unhex(?)'),
			ofKind: db.prepare(
				'SELECT seq, bytes FROM envelopes WHERE kind = ? ORDER BY +seq',
			),
			greatest: column(
				'SELECT bytes FROM envelopes WHERE kind = ? ORDER BY key DESC LIMIT 1',
			),
			after: db.prepare(
				'SELECT seq, bytes FROM envelopes WHERE seq > ? ORDER BY seq',
			),
			head: column("SELECT seq FROM sqlite_sequence WHERE name = 'envelopes'"),
			delete: column(
				'DELETE FROM envelopes WHERE seq = ? RETURNING lower(hex(key))',
			),
			noteDropped: db.prepare('REPLACE INTO dropped_envelopes VALUES (?, ?)'),
			wasDropped: column('SELECT 1 FROM dropped_envelopes WHERE key_hash = ?'),
			forgetDropped: db.prepare(
				'DELETE FROM dropped_envelopes WHERE dropped_at <= ?',
			),
			erase: db.prepare('DELETE FROM envelopes'),
		}
	}

	get head() {
		return this.#sql.head.get() ?? 0
	}

	/** A kind from a later release has no header here, and is still kept and passed on. */
	parse(bytes) {
		const header = readEnvelopeHeader(bytes) ?? {
			key: bytesToHex(this.#crypto.sha256(bytes)),
		}
		return { ...header, bytes }
	}

	seqOf = (key) => this.#sql.seqOf.get(key)

	/** Whether it is held, or was until lately. */
	knows(key) {
		return Boolean(this.seqOf(key) ?? this.#sql.wasDropped.get(this.#hash(key)))
	}

	after = (seq, enoughBytes) =>
		takeBytes(this.#sql.after.iterate(seq), enoughBytes)

	withHeader = (row) => ({ ...row, ...this.parse(row.bytes) })

	ofKind = (kind) => this.#sql.ofKind.all(kind).map(this.withHeader)

	greatestId(kind) {
		const bytes = this.#sql.greatest.get(kind)
		return bytes && this.parse(bytes).id
	}

	insert(envelope) {
		const { lastInsertRowid } = this.#sql.insert.run(
			envelope.key,
			envelope.kind ?? null,
			envelope.bytes,
		)
		return { ...envelope, seq: lastInsertRowid }
	}

	delete(seq) {
		const key = this.#sql.delete.get(seq)
		this.#sql.noteDropped.run(this.#hash(key), this.#runningTime.now())
	}

	forgetDropped(minimumAge) {
		this.#sql.forgetDropped.run(this.#runningTime.now() - minimumAge)
	}

	erase() {
		this.#sql.erase.run()
		this.forgetDropped(-Infinity)
	}

	#hash(key) {
		return Buffer.from(this.#crypto.sha256(utf8ToBytes(key))).readBigInt64BE()
	}
}
