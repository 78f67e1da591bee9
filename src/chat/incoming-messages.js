import { PhotoDownloads } from '../photos/downloads.js'
import { HISTORY_MS } from '../protocol/limits.js'
import { packetOf } from './message-ids.js'
import { getRecord } from './message-tree.js'
import { storedList, transferOf } from './stored-list.js'

const awaited = storedList('chat/downloads')
const HEARD_KEY = 'chat/heard-packets'
/** Two nodes that hear one LoRa packet report it moments apart. */
const HEARD_PACKETS_KEPT = 200
const CLOCK_TOLERANCE_MS = 2 * 60 * 1000

/** Stores what the node hands over, once, and fetches its photos. */
export class IncomingMessages {
	#context
	#thread
	#ids
	#receipts
	#files
	#downloads

	constructor(context, { thread, ids, receipts, photos }) {
		this.#context = context
		this.#thread = thread
		this.#ids = ids
		this.#receipts = receipts
		this.#files = photos.files
		this.#downloads = new PhotoDownloads({
			...photos,
			onWhole: (id, jpeg) => this.#keepPhoto(id, jpeg),
			onProblem: context.notify,
			onUndecodable: (id) => this.#dropPhoto(id),
		})
	}

	async resume() {
		this.#downloads.add(await this.#thread.run(awaited.all))
	}

	retry(id) {
		this.#downloads.retry(id)
	}

	/** Part of deleting a message. */
	async forget(tx, id) {
		await awaited.remove(tx, [id])
		tx.afterwards(() => this.#downloads.cancel(id))
	}

	store(kind, items) {
		return this.#thread.run(async (tx) => {
			const fresh = new Map()
			for (const item of items) {
				this.#ids.observe(item.id)
				if (fresh.has(item.id) || (await getRecord(tx, item.id))) continue
				if (item.body.handheld && (await heardBefore(tx, item.id))) continue
				fresh.set(item.id, this.#recordOf(kind, item))
				if (item.live) this.#context.features.roster.heardFrom(item.sender)
			}
			const records = [...fresh.values()]
			const photos = records.filter(({ photo }) => photo).map(transferOf)
			await this.#thread.save(tx, records)
			await awaited.add(tx, photos)
			tx.afterwards(() => this.#downloads.add(photos))
			await this.#announce(
				tx,
				records.filter(({ photo }) => !photo),
			)
		})
	}

	#recordOf(kind, { id, sender, body }) {
		const { sentAt, callsign, color, text, handheld, photo } = body
		const { clock, profile } = this.#context
		const record = {
			id,
			senderId: sender,
			callsign,
			color,
			kind: 'text',
			text,
			createdAt: believedTime(sentAt, clock.now()),
			via: kind === 'msg' ? null : handheld ? 'handheld' : 'lora',
		}
		if (photo) Object.assign(record, { kind: 'photo', photo })
		// A phone that left the team and came back gets its own messages from the node.
		return sender === profile.store.getState().deviceId
			? { ...record, own: true, state: 'sent', deliveredTo: [] }
			: { ...record, unread: true }
	}

	/** For messages that are now whole on this phone. */
	async #announce(tx, records, extra) {
		const theirs = records.filter(({ own }) => !own)
		await this.#receipts.owe(
			tx,
			theirs.filter(({ via }) => via !== 'handheld').map(({ id }) => id),
		)
		tx.afterwards(() => {
			for (const { id, callsign, senderId, kind, text, via } of theirs) {
				const message = { id, from: callsign, senderId, kind, text, via }
				this.#context.emit('message', { ...message, ...extra })
			}
		})
	}

	#keepPhoto(id, jpeg) {
		return this.#thread.run(async (tx) => {
			const record = await getRecord(tx, id)
			if (record.deleted) return
			await this.#files.write(id, jpeg)
			await awaited.remove(tx, [id])
			const photo = { ...record.photo, stored: true }
			await this.#thread.save(tx, [{ ...record, photo }])
			await this.#announce(tx, [record], { jpeg })
		})
	}

	#dropPhoto(id) {
		return this.#thread.run(async (tx) => {
			await awaited.remove(tx, [id])
			await this.#thread.save(tx, [{ id, deleted: true }])
		})
	}
}

/** The sender's time, unless one of the two clocks must be wrong. Then it is the time of arrival. */
function believedTime(sentAt, now) {
	const isPossible =
		sentAt !== null &&
		sentAt <= now + CLOCK_TOLERANCE_MS &&
		// Nodes count only the days that they run, so history can be older than its 30.
		sentAt >= now - 6 * HISTORY_MS
	return isPossible ? sentAt : now
}

async function heardBefore(tx, id) {
	const heard = (await tx.get(HEARD_KEY)) ?? []
	if (heard.includes(packetOf(id))) return true
	tx.set(HEARD_KEY, [...heard, packetOf(id)].slice(-HEARD_PACKETS_KEPT))
	return false
}
