import { createStore, del, get, set } from 'idb-keyval'

// A page has no keychain: these are as safe as the browser's profile.
const table = createStore('mesh-team-secrets', 'values')

export const secrets = {
	get: (name) => get(name, table),
	set: (name, value) => set(name, value, table),
	delete: (name) => del(name, table),
}
