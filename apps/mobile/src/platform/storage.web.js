import { clear, createStore, getMany, promisifyRequest } from 'idb-keyval'

const table = createStore('mesh-team-storage', 'values')

export const storage = {
	getMany: (keys) => getMany(keys, table),

	write: (entries) =>
		table('readwrite', (store) => {
			for (const [key, bytes] of entries) {
				if (bytes) store.put(bytes, key)
				else store.delete(key)
			}
			return promisifyRequest(store.transaction)
		}),

	keys: (prefix) =>
		table('readonly', (store) =>
			promisifyRequest(
				store.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`)),
			),
		),

	clear: () => clear(table),
}
