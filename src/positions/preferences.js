import { createStore } from 'zustand/vanilla'

const KEY = 'positions/preferences'

const DEFAULTS = {
	coordinateFormat: 'dd',
	/** Null until the user has been asked. */
	sharesWhileLocked: null,
	showsMeshHealth: false,
	/** Kept sealed like the rest, since it says where the team was. */
	lastView: null,
}

export async function openPreferences({ deviceData }) {
	const saved = await deviceData.get(KEY)
	const store = createStore(() => ({ ...DEFAULTS, ...saved }))
	return {
		store,
		update(change) {
			store.setState(change)
			return deviceData.set(KEY, store.getState())
		},
	}
}
