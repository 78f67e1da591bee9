import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { isAppVisible, useAppVisible } from '@/platform/app-state'
import {
	canLocateWhileLocked,
	getLocationPermission,
	locateWhileLocked,
	onLocationPermissionChange,
	requestLocationPermission,
	watchLocation,
} from '@/platform/location'
import { confirm, showError, toast } from '@/ui'
import { locationAccess } from './location-access'

const notePermission = (permission) => locationAccess.setState({ permission })

function usePermission(isVisible) {
	useEffect(() => {
		const unsubscribe = onLocationPermissionChange(notePermission)
		// Someone who left the wizard early has not been asked yet.
		getLocationPermission()
			.then((state) => state === 'undetermined' && requestLocationPermission())
			.catch(showError)
		return () => {
			unsubscribe()
			notePermission(null)
		}
	}, [])
	// It can be changed in the phone's settings.
	useEffect(() => {
		if (isVisible) getLocationPermission().then(notePermission, showError)
	}, [isVisible])
	return useStore(locationAccess, ({ permission }) => permission === 'granted')
}

function useLockedSharing({ positions, team }, isAllowed) {
	const { preferences } = positions
	const choice = useStore(preferences.store, (state) => state.sharesWhileLocked)
	const hasTeam = useStore(team.store, (state) => state.joined)
	const isVisible = useAppVisible()
	const mustAsk =
		canLocateWhileLocked && isAllowed && hasTeam && choice === null
	const isOn = isAllowed && choice === true

	useEffect(() => {
		if (!mustAsk) return
		confirm({
			title: 'Keep sharing while locked?',
			message:
				'With the phone in your pocket, your team still sees you move and zone alerts still work. It uses more battery. You can change this in Settings.',
			confirmLabel: 'Keep sharing',
			cancelLabel: 'Only while open',
		})
			.then((sharesWhileLocked) => preferences.update({ sharesWhileLocked }))
			.catch(showError)
	}, [mustAsk, preferences])

	// Android starts it only for an app in front, so each return is another try.
	useEffect(() => {
		if (!isOn || !isVisible) return
		locateWhileLocked(positions.reportFix).catch((error) => {
			if (isAppVisible())
				toast('Your position will stop when the screen locks', error.message)
		})
	}, [isOn, isVisible, positions])
	useEffect(() => {
		if (isOn) return () => void locateWhileLocked(null).catch(showError)
		return undefined
	}, [isOn])
}

/** Feeds the phone's GPS to the client, whichever screen is in front. */
export function LocationFeed() {
	const { positions, team } = useClient()
	const isVisible = useAppVisible()
	const isAllowed = usePermission(isVisible)
	// A hidden browser tab carries on. A phone does only with its user's consent.
	const isWatching = isAllowed && (isVisible || !canLocateWhileLocked)

	useLockedSharing({ positions, team }, isAllowed)
	useEffect(() => {
		if (!isWatching) return undefined
		return watchLocation({
			onFix(fix) {
				if (locationAccess.getState().isUnavailable)
					locationAccess.setState({ isUnavailable: false })
				positions.reportFix(fix)
			},
			onProblem: () => locationAccess.setState({ isUnavailable: true }),
		})
	}, [isWatching, positions])
	// The system may end a hidden app without warning.
	useEffect(() => {
		if (!isVisible) positions.save()
	}, [isVisible, positions])
	return null
}
