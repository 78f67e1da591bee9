/** The three storage ports in memory. Tests may look inside `rows`, or set `storage.full`. */
export function memoryStorage() {
	const table = () => {
		const rows = new Map()
		return {
			rows,
			get: async (name) => rows.get(name),
			set: async (name, value) => void rows.set(name, value),
			delete: async (name) => void rows.delete(name),
			clear: async () => rows.clear(),
		}
	}
	const { get: read, set: write, ...files } = table()
	const { rows, clear } = table()
	const storage = {
		rows,
		clear,
		full: false,
		getMany: async (keys) => keys.map((key) => rows.get(key)),
		keys: async (prefix) =>
			[...rows.keys()].filter((key) => key.startsWith(prefix)),
		async write(batch) {
			if (storage.full) throw new Error('No space left on the device')
			for (const [key, value] of batch) {
				if (value) rows.set(key, value)
				else rows.delete(key)
			}
		},
	}
	return { storage, secrets: table(), files: { ...files, read, write } }
}
