import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

export const isAppVisible = () => AppState.currentState === 'active'

function subscribe(listener) {
	const subscription = AppState.addEventListener('change', listener)
	return () => subscription.remove()
}

export const useAppVisible = () => useSyncExternalStore(subscribe, isAppVisible)
