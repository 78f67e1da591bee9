import { EventEmitter } from 'eventemitter3'
import { messages } from './messages.js'

const CHANNEL = 'replication'
const NO_RECORD = new Uint8Array()

/**
 * Replication's messages to and from neighbours, emitted as (neighbour, fields) under their names.
 * Only neighbours with the same team record get through, and the others trade records first. So
 * nothing of an erased team flows back, and a new key always arrives before what is sealed with it.
 * Emits 'agreed' (neighbour) after such a trade.
 */
export class Channel extends EventEmitter {
	#mesh
	#team
	#crypto
	#tag
	#taggedRecord
	#trading = new Set()

	constructor({ mesh, team, crypto }) {
		super()
		this.#mesh = mesh
		this.#team = team
		this.#crypto = crypto
		mesh.onMessage(CHANNEL, (bytes, { from }) => this.#receive(from, bytes))
		team.on('change', () => {
			for (const { id } of mesh.neighbours()) this.#sendRecord(id, false)
		})
	}

	/** Resolves to whether the neighbour got it. */
	send(neighbour, name, fields, options) {
		const bytes = messages.encode(name, { ...fields, team: this.#teamTag() })
		return this.#mesh.sendToNeighbour(neighbour, CHANNEL, bytes, options)
	}

	get #record() {
		return this.#team.record?.bytes ?? NO_RECORD
	}

	#teamTag() {
		if (this.#taggedRecord !== this.#record) {
			this.#taggedRecord = this.#record
			this.#tag = Buffer.from(this.#crypto.sha256(this.#record)).readUInt32BE()
		}
		return this.#tag
	}

	#receive(neighbour, bytes) {
		const message = messages.decode(bytes)
		if (!message) return
		if (message.name === 'record') this.#receiveRecord(neighbour, message)
		else if (message.team !== this.#teamTag()) this.#startTrade(neighbour)
		else this.emit(message.name, neighbour, message)
	}

	async #startTrade(neighbour) {
		if (this.#trading.has(neighbour)) return
		this.#trading.add(neighbour)
		await this.#sendRecord(neighbour, false)
		this.#trading.delete(neighbour)
	}

	#receiveRecord(neighbour, { team, record, isAnswer }) {
		if (record.length && team !== this.#teamTag()) this.#team.adopt(record)
		if (team === this.#teamTag()) this.emit('agreed', neighbour)
		else if (!isAnswer) this.#sendRecord(neighbour, true)
	}

	#sendRecord(neighbour, isAnswer) {
		return this.send(neighbour, 'record', { record: this.#record, isAnswer })
	}
}
