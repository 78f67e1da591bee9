import { ProtocolError, UserError } from '../../../src/errors.js'
import { batchEnvelopes } from '../../../src/protocol/batches.js'
import {
	ENVELOPE_KINDS,
	readEnvelopeHeader,
} from '../../../src/protocol/envelope.js'
import { BATCH_BYTES } from '../../../src/protocol/limits.js'
import { createCursors } from './cursors.js'

/** Stores phones' envelopes before acking them, and gets every envelope to every phone. */
export function serveDelivery(context) {
	const { phones, envelopes, log, identity } = context
	const cursors = createCursors(context)
	/** Phones that have been sent everything, so live frames may move their cursor. */
	const caughtUp = new WeakSet()

	function store(phone, kind, list) {
		const ids = list.map((bytes) => {
			const header = readEnvelopeHeader(bytes)
			const isOwn =
				header?.kind === kind &&
				header.sender === phone.deviceId &&
				header.keyId === phone.keyId
			if (isOwn) return header.id
			throw new ProtocolError(`Event ${kind} holds a bad envelope`)
		})
		try {
			envelopes.add(list, phone)
		} catch (error) {
			log.error(`Could not store: ${error.message}`)
			const reason =
				error instanceof UserError
					? error.message
					: `Node ${identity.name} could not write to its disk`
			return phone.send('nack', { ids, reason })
		}
		phone.send('ack', { ids })
	}

	for (const kind of Object.keys(ENVELOPE_KINDS)) {
		phones.handle(kind, (phone, fields) => store(phone, kind, fields.envelopes))
	}

	phones.handle('offer', (_, { keys }) => ({
		missing: keys.filter((key) => !envelopes.has(key)),
	}))

	phones.handle('stored', (phone, { cursor }) => {
		envelopes.markReceived(phone.deviceId, cursors.resolve(cursor))
	})

	phones.handle('sync', (phone, { cursor }) => {
		const rows = envelopes.after(cursors.resolve(cursor), BATCH_BYTES)
		const seq = rows.at(-1)?.seq ?? envelopes.head
		const done = seq === envelopes.head
		if (done) caughtUp.add(phone)
		else caughtUp.delete(phone)
		phone.send('history', {
			envelopes: rows.map(({ bytes }) => bytes),
			cursor: cursors.at(seq),
			done,
		})
	})

	envelopes.on('added', (rows, source) => {
		const batches = batchEnvelopes(rows.map(({ bytes }) => bytes))
		const cursor = cursors.at(rows.at(-1).seq)
		for (const phone of phones.list()) {
			if (phone !== source) push(phone, batches, cursor)
		}
	})

	function push(phone, batches, cursor) {
		for (const batch of batches) {
			if (phone.isBehind) {
				// It reads the rest from disk, at its own pace.
				if (caughtUp.delete(phone)) {
					phone.send('history', { envelopes: [], done: false })
				}
				return
			}
			const isLast = batch === batches.at(-1) && caughtUp.has(phone)
			phone.send(batch.kind, {
				envelopes: batch.envelopes,
				cursor: isLast ? cursor : undefined,
			})
		}
	}
}
