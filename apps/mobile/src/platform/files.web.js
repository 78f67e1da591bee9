import { clear, createStore, del, get, set } from 'idb-keyval'

const table = createStore('mesh-team-files', 'values')

export const files = {
	read: (name) => get(name, table),
	write: (name, bytes) => set(name, bytes, table),
	delete: (name) => del(name, table),
	clear: () => clear(table),
}
