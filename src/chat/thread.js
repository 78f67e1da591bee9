import { createStore } from 'zustand/vanilla'
import {
	countUnread,
	getRecord,
	mergeById,
	putRecords,
	walkRecords,
} from './message-tree.js'
import { Transactions } from './transactions.js'

/** A few screens' worth. */
const LOAD_COUNT = 50
/** Bounds memory and the cost of each change, however long the app runs. */
const MAX_SHOWN = 500
/** Trimming must change the window's length, or FlashList loses its place. */
const TRIMMED_TO = 400

/**
 * The team's messages: all of them on disk, and a window of them in the store. A deleted message
 * stays as a record `{ id, deleted: true }`, so that catch-up cannot bring it back.
 */
export class Thread {
	store = createStore(() => ({
		messages: [],
		hasOlder: false,
		hasNewer: false,
		unread: 0,
		firstUnreadId: null,
	}))
	#transactions
	#following = true

	constructor(data) {
		this.#transactions = new Transactions(data)
	}

	run(work) {
		return this.#transactions.run(work)
	}

	close() {
		return this.#transactions.close()
	}

	/** Stores the records as part of `tx`, and then shows them. */
	async save(tx, records) {
		if (!records.length) return
		await putRecords(tx, records)
		const counts = await readCounts(tx)
		tx.afterwards(() => this.show(records, counts))
	}

	/** Changes what is on screen alone. Records outside the window are left for a later load. */
	show(records, counts) {
		const { messages, hasOlder, hasNewer } = this.store.getState()
		const inside = records.filter(
			(record) =>
				(!hasOlder || record.id >= messages[0]?.id) &&
				(!hasNewer || record.id <= messages.at(-1)?.id) &&
				// A sent message is shown before it is stored, and need not be drawn again after.
				!messages.includes(record),
		)
		const shown = { ...this.#with(inside), ...counts }
		this.store.setState(
			this.#following && !hasNewer
				? keepNewest(shown)
				: keepOldest(shown, MAX_SHOWN),
		)
	}

	/** False while the reader has scrolled up, so that what they are reading stays. */
	setFollowing(following) {
		this.#following = following
	}

	async get(id) {
		const record = await this.run((tx) => getRecord(tx, id))
		return record?.deleted ? undefined : record
	}

	/** Deleted or not, since the Lamport counter must pass it either way. */
	async newestId() {
		let newest = ''
		await this.run((tx) =>
			walkRecords(tx, { backward: true }, ({ id }) => {
				newest = id
				return false
			}),
		)
		return newest
	}

	/** Up to `count` messages beyond the id `from`, nearest first, and whether there are more. */
	read(options) {
		return this.run((tx) => readMessages(tx, options))
	}

	showNewest() {
		return this.run(async (tx) => {
			const { found, more } = await readMessages(tx, { backward: true })
			this.#following = true
			this.store.setState({
				messages: found.reverse(),
				hasOlder: more,
				hasNewer: false,
				...(await readCounts(tx)),
			})
		})
	}

	showAround(id) {
		return this.run(async (tx) => {
			const older = await readMessages(tx, { from: id, backward: true })
			const newer = await readMessages(tx, { from: id, including: true })
			this.store.setState({
				messages: [...older.found.reverse(), ...newer.found],
				hasOlder: older.more,
				hasNewer: newer.more,
			})
		})
	}

	loadOlder() {
		return this.run(async (tx) => {
			const { hasOlder, messages } = this.store.getState()
			if (!hasOlder) return
			const from = messages[0]?.id
			const { found, more } = await readMessages(tx, { from, backward: true })
			this.store.setState(keepOldest({ ...this.#with(found), hasOlder: more }))
		})
	}

	loadNewer() {
		return this.run(async (tx) => {
			const { hasNewer, messages } = this.store.getState()
			if (!hasNewer) return
			const from = messages.at(-1)?.id
			const { found, more } = await readMessages(tx, { from })
			this.store.setState(keepNewest({ ...this.#with(found), hasNewer: more }))
		})
	}

	markRead(ids) {
		return this.run(async (tx) => {
			const records = []
			for (const id of ids) records.push(await getRecord(tx, id))
			await this.save(tx, records.filter((one) => one?.unread).map(asRead))
		})
	}

	/** From the id `from` on, or all. In steps, so that sending does not wait behind a backlog. */
	async markAllRead(from) {
		const unread = { from, including: true, unreadOnly: true, count: MAX_SHOWN }
		const step = async (tx) => {
			const { found, more } = await readMessages(tx, unread)
			await this.save(tx, found.map(asRead))
			return more
		}
		while (await this.run(step));
	}

	#with(records) {
		const state = this.store.getState()
		if (!records.length) return state
		const merged = mergeById(state.messages, records)
		return { ...state, messages: merged.filter(({ deleted }) => !deleted) }
	}
}

function keepNewest(shown) {
	if (shown.messages.length <= MAX_SHOWN) return shown
	return {
		...shown,
		messages: shown.messages.slice(-TRIMMED_TO),
		hasOlder: true,
	}
}

function keepOldest(shown, count = TRIMMED_TO) {
	if (shown.messages.length <= MAX_SHOWN) return shown
	return { ...shown, messages: shown.messages.slice(0, count), hasNewer: true }
}

const asRead = (record) => ({ ...record, unread: false })

async function readCounts(tx) {
	const { unread, firstUnread } = await countUnread(tx)
	return { unread, firstUnreadId: firstUnread }
}

async function readMessages(tx, { including, count = LOAD_COUNT, ...walk }) {
	const found = []
	let more = false
	await walkRecords(tx, walk, (record) => {
		if (record.deleted || (record.id === walk.from && !including)) return
		more = found.length === count
		if (!more) found.push(record)
		return !more
	})
	return { found, more }
}
