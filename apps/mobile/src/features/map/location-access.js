import { createStore, useStore } from 'zustand'
import { requestLocationPermission } from '@/platform/location'
import { openSettings } from '@/platform/open-settings'
import { showError } from '@/ui'

/** `permission` is null until it has been read. `isUnavailable` means allowed, but switched off or failing. */
export const locationAccess = createStore(() => ({
	permission: null,
	isUnavailable: false,
}))

export const useLocationAccess = () => useStore(locationAccess)

/** Asks if the system still lets us, and otherwise opens its settings. */
export function askForLocation() {
	if (locationAccess.getState().permission === 'undetermined')
		requestLocationPermission().catch(showError)
	else openSettings()
}
