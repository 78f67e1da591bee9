import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { onDismissKey } from '@/platform/dismiss-key'

/** Calls back on Android's Back or a keyboard's Escape, while this screen is the one in front. */
export function useDismissKey(onDismiss) {
	useFocusEffect(useCallback(() => onDismissKey(onDismiss), [onDismiss]))
}
