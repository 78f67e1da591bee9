import { loraReach } from '../nodes/selectors.js'
import { preparePhoto } from '../photos/sealed-photo.js'
import { PhotoUploads } from '../photos/uploads.js'
import { parseField } from '../profile/fields.js'
import { captionField, messageField } from './fields.js'
import { encodeMessage } from './message-body.js'
import { isFromDevice } from './message-ids.js'
import { getRecord, walkRecords } from './message-tree.js'
import { covers } from './receipt-runs.js'
import { storedList, transferOf } from './stored-list.js'

const offered = storedList('chat/uploads')

export const isUnsent = ({ state }) => state === 'queued' || state === 'failed'

/** Sends this phone's messages and keeps their ticks true. */
export class OwnMessages {
	#context
	#thread
	#ids
	#files
	#uploads
	#stale = new Set()

	constructor(context, { thread, ids, photos }) {
		this.#context = context
		this.#thread = thread
		this.#ids = ids
		this.#files = photos.files
		this.#uploads = new PhotoUploads({
			...photos,
			onStored: (id) => this.#markUploaded(id),
			onFailed: (id, error) => this.#reportFailure(id, error),
		})
		context.outbox.on('state', ({ id, kind }) => {
			if (kind === 'msg' || kind === 'lora_text') this.#refresh([id])
		})
	}

	/** A photo is offered to each new node for as long as its message is. */
	async resume() {
		const { outbox } = this.#context
		const photos = await this.#thread.run(offered.all)
		const isCurrent = await Promise.all(
			photos.map(({ id, uploaded }) => !uploaded || outbox.isOffered(id)),
		)
		const expired = []
		for (const [index, photo] of photos.entries()) {
			if (isCurrent[index]) this.#uploads.add(photo)
			else expired.push(photo.id)
		}
		// A full phone must still start. It tidies up at a later start.
		await this.#thread.run((tx) => offered.remove(tx, expired)).catch(() => {})
	}

	uploaded() {
		return this.#uploads.idle()
	}

	/** Mends the ticks on screen, should the app have stopped between the outbox's write and ours. */
	recheckShown() {
		const { messages } = this.#thread.store.getState()
		this.#refresh(messages.filter(isUnsent).map(({ id }) => id))
	}

	async send(text, { lora = false } = {}) {
		const { nodes } = this.#context.features
		const isPublic = lora && loraReach(nodes.store.getState()) === 'open'
		return this.#post({
			...(isPublic && { open: true }),
			kind: 'text',
			text: parseField(messageField, text),
			via: lora ? 'lora' : null,
		})
	}

	async sendPhoto({ caption = '', ...pictures }) {
		const text = parseField(captionField, caption)
		const { jpeg, photo } = preparePhoto(this.#context.crypto, pictures)
		return this.#post(
			{ kind: 'photo', text, via: null, photo: { ...photo, stored: true } },
			jpeg,
		)
	}

	async retry(id) {
		this.#uploads.retry(id)
		this.#context.outbox.retry(id)
		await this.#refresh([id])
	}

	/** Part of deleting a message. One that has not left the phone yet never will. */
	async forget(tx, record) {
		await offered.remove(tx, [record.id])
		if (isUnsent(record)) {
			tx.alongside(() => this.#context.outbox.withdraw(record.id))
		}
		tx.afterwards(() => this.#uploads.cancel(record.id))
	}

	/** `receipts` are `{ sender, body }`, where the body is a list of runs. */
	async confirm(tx, receipts) {
		const { deviceId } = this.#context.profile.store.getState()
		const changes = new Map()
		for (const { sender, body } of receipts) {
			for (const run of body.filter(([id]) => isFromDevice(id, deviceId))) {
				await walkRecords(tx, { from: run[0] }, (stored) => {
					if (stored.own && covers(run, stored.id)) {
						const { deliveredTo } = changes.get(stored.id)?.after ?? stored
						if (deliveredTo.includes(sender)) return
						const after = {
							...stored,
							state: 'delivered',
							deliveredTo: [...deliveredTo, sender],
						}
						changes.set(stored.id, { before: stored, after })
					}
					return stored.id < run[1]
				})
			}
		}
		await this.#change(tx, [...changes.values()])
	}

	async #post(content, jpeg) {
		const { clock, outbox, profile } = this.#context
		const { deviceId, callsign, color } = profile.store.getState()
		const id = this.#ids.next()
		const record = {
			...content,
			id,
			senderId: deviceId,
			callsign,
			color,
			createdAt: clock.now(),
			own: true,
			state: 'queued',
			deliveredTo: [],
		}
		const kind = record.via === 'lora' ? 'lora_text' : 'msg'
		const body = encodeMessage({ ...record, sentAt: record.createdAt })

		// The bubble does not wait for the disk. A photo's does, since it is drawn from there.
		if (!jpeg) this.#thread.show([record])
		try {
			await this.#thread.run(async (tx) => {
				if (jpeg) {
					await this.#files.write(id, jpeg)
					await offered.add(tx, [transferOf(record)])
					tx.afterwards(() => this.#uploads.add(transferOf(record)))
				}
				tx.alongside(() => outbox.publish(kind, body, { id }))
				await this.#change(tx, [{ after: record }])
			})
		} catch (error) {
			this.#thread.show([{ id, deleted: true }])
			if (jpeg) await this.#files.delete(id)
			throw error
		}
		return id
	}

	async #change(tx, changes) {
		const { emit, outbox, ports } = this.#context
		await this.#thread.save(
			tx,
			changes.map(({ after }) => after),
		)
		for (const { before, after } of changes) {
			const { id, text, state } = after
			if (state === before?.state) continue
			tx.afterwards(() => {
				emit('receipt', { id, text, state })
				if (state === 'delivered') outbox.settle(id).catch(ports.reportError)
			})
		}
	}

	/** Acks come in bursts, so the ids gather until their turn comes. */
	#refresh(ids) {
		if (!ids.length) return
		for (const id of ids) this.#stale.add(id)
		const work = async (tx) => {
			const due = [...this.#stale]
			this.#stale.clear()
			await this.#restate(tx, due)
		}
		// A full phone keeps the older tick, which `recheckShown` mends later.
		return this.#thread.run(work).catch(() => {})
	}

	async #restate(tx, ids) {
		const changes = []
		for (const id of ids) {
			const before = await getRecord(tx, id)
			if (!before || !isUnsent(before)) continue
			const state = await this.#stateOf(tx, before)
			if (state !== before.state) {
				changes.push({ before, after: { ...before, state } })
			}
		}
		await this.#change(tx, changes)
	}

	/** A photo counts as sent only when the node has both its message and all of its bytes. */
	async #stateOf(tx, { id, photo }) {
		const inOutbox = this.#context.outbox.stateOf(id)
		if (!photo || inOutbox === 'failed') return inOutbox
		const upload = (await offered.all(tx)).find((entry) => entry.id === id)
		if (upload?.uploaded) return inOutbox
		return this.#uploads.hasFailed(id) ? 'failed' : 'queued'
	}

	#markUploaded(id) {
		return this.#thread.run(async (tx) => {
			const upload = (await offered.all(tx)).find((entry) => entry.id === id)
			if (!upload || upload.uploaded) return
			await offered.update(tx, id, { uploaded: true })
			await this.#restate(tx, [id])
		})
	}

	#reportFailure(id, error) {
		this.#context.notify('A photo could not be sent', error.message)
		this.#refresh([id])
	}
}
