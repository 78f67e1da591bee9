import { EventEmitter } from 'eventemitter3'
import { History } from './history.js'

/**
 * Sealed envelopes in the order that they reached this node. Emits 'added' (rows, source), where
 * the source is what `add` was given, 'mesh' for a push, or 'repair' for what was fetched later.
 */
class EnvelopeStore extends EventEmitter {
	constructor(context) {
		super()
		this.history = new History(context)
		this.history.log.on('added', (rows, source) => {
			const known = rows.filter(({ kind }) => kind)
			if (known.length) this.emit('added', known, source)
		})
	}

	/** On disk when it returns, and on its way to other nodes. Throws if they could not be stored. */
	add(list, source) {
		const { table, log } = this.history
		const fresh = new Map()
		for (const envelope of list.map((bytes) => table.parse(bytes))) {
			const { kind, key } = envelope
			if (kind && !this.has(key)) fresh.set(key, envelope)
		}
		return fresh.size ? log.append([...fresh.values()], source) : []
	}

	/** Also true for one that retention has dropped, so that it is not taken in again. */
	has(key) {
		return this.history.table.knows(key)
	}

	/** The highest seq ever given out. */
	get head() {
		return this.history.table.head
	}

	/** The rows that follow `seq`, until they reach `maxBytes`. Empty at the end. */
	after(seq, maxBytes) {
		return this.history.table.after(seq, maxBytes)
	}

	/** Rows as in 'added', oldest first. All are read at once, so this is for the rare kinds. */
	ofKind(kind) {
		return this.history.table.ofKind(kind)
	}

	/** The greatest id among envelopes of these kinds, which for messages is the newest. */
	newestId(kinds) {
		const ids = kinds.map((kind) => this.history.table.greatestId(kind))
		return ids.filter(Boolean).sort().at(-1)
	}

	/** A phone has stored everything up to `seq`, so the disk cap may evict it. */
	markReceived(deviceId, seq) {
		this.history.readers.note(deviceId, seq)
	}

	close() {
		this.history.save()
	}
}

export const createStore = (context) => new EnvelopeStore(context)
