// The thread on disk: a B+ tree of records sorted by id, so that opening it, sending, and placing
// a late message each touch a few small pages however long it is. A page is an array. A leaf
// holds records, and a branch holds one summary per page below it.
const ROOT_KEY = 'chat/root'
const EMPTY_ROOT = { height: 1, pages: 0, entries: [] }
/** Every message rewrites its page, and Android stores no value over 2 MB. */
const PAGE_WEIGHT = 16_000
/** Room is left after a split, or each late message would split its page again. */
const SPLIT_WEIGHT = 12_000
const ENTRY_WEIGHT = 160
const DEVICE_ID_WEIGHT = 17

const pageKey = (page) => `chat/page/${page}`
const readRoot = async (tx) => (await tx.get(ROOT_KEY)) ?? EMPTY_ROOT
/** A page that the disk damaged reads as empty, so it costs its own messages and no others. */
const readPage = async (tx, page) => (await tx.get(pageKey(page))) ?? []
const weightOf = ({ text = '', photo, deliveredTo = [] }) =>
	ENTRY_WEIGHT +
	text.length +
	(photo?.preview?.length ?? 0) +
	deliveredTo.length * DEVICE_ID_WEIGHT

export const byId = (a, b) => (a.id < b.id ? -1 : a.id > b.id ? 1 : 0)

/** Two lists as one in id order. Where both have an id, the second wins. */
export function mergeById(entries, changes) {
	const changed = new Set(changes.map(({ id }) => id))
	return [...entries.filter(({ id }) => !changed.has(id)), ...changes].sort(
		byId,
	)
}

export async function getRecord(tx, id) {
	let { height, entries } = await readRoot(tx)
	for (; height > 0 && entries.length; height--) {
		entries = await readPage(tx, entries[indexFor(entries, id)].page)
	}
	const record = entries[indexFor(entries, id)]
	return record?.id === id ? record : undefined
}

/** `{ unread, firstUnread }` for the whole thread. */
export async function countUnread(tx) {
	const { height, entries } = await readRoot(tx)
	return unreadIn(entries, height)
}

/**
 * Calls `visit` with each record from the id `from` on (or from the very end), in order or
 * backward, until it returns false.
 */
export async function walkRecords(tx, { from, backward, unreadOnly }, visit) {
	const step = backward ? -1 : 1
	async function walk(entries, height) {
		const end = backward ? entries.length - 1 : 0
		for (let at = from ? indexFor(entries, from) : end; ; at += step) {
			const entry = entries[at]
			if (!entry) return true
			if (unreadOnly && !entry.unread) continue
			if (height > 0) {
				const page = await readPage(tx, entry.page)
				if (!(await walk(page, height - 1))) return false
			} else if (!from || (backward ? entry.id <= from : entry.id >= from)) {
				if (visit(entry) === false) return false
			}
		}
	}
	const { height, entries } = await readRoot(tx)
	await walk(entries, height)
}

/** Adds records, or replaces those with the same ids. */
export async function putRecords(tx, records) {
	const root = await readRoot(tx)
	let { height, pages } = root

	/** Stores the entries in `page`, and in new pages if they outgrew it. Returns their summaries. */
	const save = (entries, level, page) =>
		split(entries).map((part, index) => {
			const number = index === 0 && page !== undefined ? page : pages++
			tx.set(pageKey(number), part)
			return { id: part[0].id, page: number, ...unreadIn(part, level) }
		})

	/** Returns `entries` itself when nothing in it changed, which spares rewriting it. */
	async function put(entries, level, changes) {
		if (level === 0) return mergeById(entries, changes)
		if (!entries.length)
			return save(await put([], level - 1, changes), level - 1)
		let result = entries
		// Backward, so that a split does not move the entries still to come.
		for (const [index, share] of shareOut(entries, changes).reverse()) {
			const { page } = entries[index]
			const before = await readPage(tx, page)
			const after = await put(before, level - 1, share)
			if (after === before) continue
			const summaries = save(after, level - 1, page)
			if (summaries.length === 1 && isSame(summaries[0], entries[index])) {
				continue
			}
			result = [...result]
			result.splice(index, 1, ...summaries)
		}
		return result
	}

	if (!records.length) return
	let entries = await put(root.entries, height, records)
	while (split(entries).length > 1) entries = save(entries, height++)
	if (entries !== root.entries) tx.set(ROOT_KEY, { height, pages, entries })
}

/** The last entry that starts at or before the id, or else the first. */
function indexFor(entries, id) {
	let low = 0
	let high = entries.length - 1
	while (low < high) {
		const middle = Math.ceil((low + high) / 2)
		if (entries[middle].id <= id) low = middle
		else high = middle - 1
	}
	return low
}

function shareOut(entries, records) {
	const shares = new Map()
	for (const record of records) {
		const index = indexFor(entries, record.id)
		if (!shares.has(index)) shares.set(index, [])
		shares.get(index).push(record)
	}
	return [...shares].sort(([a], [b]) => a - b)
}

function split(entries) {
	const total = entries.reduce((sum, entry) => sum + weightOf(entry), 0)
	if (total <= PAGE_WEIGHT) return [entries]
	const parts = []
	let weight = SPLIT_WEIGHT
	for (const entry of entries) {
		if (weight >= SPLIT_WEIGHT) {
			parts.push([])
			weight = 0
		}
		parts.at(-1).push(entry)
		weight += weightOf(entry)
	}
	return parts
}

function unreadIn(entries, level) {
	const unread = entries.filter((entry) => entry.unread)
	return {
		unread: unread.reduce((sum, entry) => sum + Number(entry.unread), 0),
		firstUnread: (level === 0 ? unread[0]?.id : unread[0]?.firstUnread) ?? null,
	}
}

const isSame = (a, b) =>
	a.id === b.id && a.unread === b.unread && a.firstUnread === b.firstUnread
