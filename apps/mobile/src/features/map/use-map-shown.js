import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'
import { useAppVisible } from '@/platform/app-state'

export function useMapShown() {
	const isFocused = useIsFocused()
	return useAppVisible() && isFocused
}

/** The result of `read`, which must keep its identity, taken each second while the map can be seen. */
export function useEachSecond(read) {
	const isShown = useMapShown()
	const [value, setValue] = useState(read)
	useEffect(() => {
		if (!isShown) return undefined
		const refresh = () => setValue(read())
		refresh()
		const timer = setInterval(refresh, 1000)
		return () => clearInterval(timer)
	}, [isShown, read])
	return value
}
