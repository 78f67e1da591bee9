import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { showError } from '@/ui'

/** Like useState, for one of the map's stored preferences. */
export function usePreference(name) {
	const { preferences } = useClient().positions
	return [
		useStore(preferences.store, (state) => state[name]),
		(value) => preferences.update({ [name]: value }).catch(showError),
	]
}

export const useUnits = () =>
	useStore(useClient().profile.store, (own) => own.units)
