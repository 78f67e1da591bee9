/** A short list of `{ id, ... }` under one key, changed within the thread's transactions. */
export function storedList(key) {
	const all = async (tx) => (await tx.get(key)) ?? []
	return {
		all,
		async add(tx, entries) {
			if (entries.length) tx.set(key, [...(await all(tx)), ...entries])
		},
		async update(tx, id, change) {
			const updated = (entry) =>
				entry.id === id ? { ...entry, ...change } : entry
			tx.set(key, (await all(tx)).map(updated))
		},
		async remove(tx, ids) {
			const entries = await all(tx)
			const kept = entries.filter(({ id }) => !ids.includes(id))
			if (kept.length < entries.length) tx.set(key, kept)
		},
	}
}

/** What a transfer needs of a photo message. */
export const transferOf = ({ id, photo: { blobId, size, key } }) => ({
	id,
	blobId,
	size,
	key,
})
