import { EventEmitter } from 'eventemitter3'
import { readEnvelopeHeader } from '../../../src/protocol/envelope.js'

/** Sealed envelopes in the order that they reached this node. Emits 'added'. */
class EnvelopeStore extends EventEmitter {
	#insertAll
	#has
	#after
	#head

	constructor({ db, team }) {
		super()
		db.exec(`CREATE TABLE IF NOT EXISTS envelopes (
			seq INTEGER PRIMARY KEY AUTOINCREMENT,
			key TEXT NOT NULL UNIQUE,
			bytes BLOB NOT NULL
		)`)
		const insert = db.prepare(
			'INSERT INTO envelopes (key, bytes) VALUES (?, ?)',
		)
		this.#has = db.prepare('SELECT 1 FROM envelopes WHERE key = ?')
		this.#after = db.prepare(
			'SELECT seq, bytes FROM envelopes WHERE seq > ? ORDER BY seq',
		)
		this.#head = db
			.prepare("SELECT seq FROM sqlite_sequence WHERE name = 'envelopes'")
			.pluck()
		this.#insertAll = db.transaction((list) =>
			list.flatMap((bytes) => {
				const header = readEnvelopeHeader(bytes)
				if (!header || this.has(header.key)) return []
				const seq = insert.run(header.key, bytes).lastInsertRowid
				return { ...header, seq, bytes }
			}),
		)
		team.on('erase', () => db.exec('DELETE FROM envelopes'))
	}

	/** On disk when it returns. Throws if they could not be stored. */
	add(list, source) {
		const rows = this.#insertAll(list)
		if (rows.length) this.emit('added', rows, source)
		return rows
	}

	has(key) {
		return Boolean(this.#has.get(key))
	}

	/** The highest seq ever given out. */
	get head() {
		return this.#head.get() ?? 0
	}

	/** The rows that follow `seq`, until they reach `maxBytes`. Empty at the end. */
	after(seq, maxBytes) {
		const rows = []
		let size = 0
		for (const row of this.#after.iterate(seq)) {
			rows.push(row)
			if ((size += row.bytes.length) >= maxBytes) break
		}
		return rows
	}

	markReceived() {}
}

export const createStore = (context) => new EnvelopeStore(context)
