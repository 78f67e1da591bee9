/** 'denied' only when the system will not ask again, which leaves the phone's settings. */
export function permissionState({ granted, canAskAgain }) {
	if (granted) return 'granted'
	return canAskAgain ? 'undetermined' : 'denied'
}
