import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import { useEffect, useState } from 'react'
import { useAppVisible } from '@/platform/app-state'
import {
	getNotificationPermission,
	requestNotifications,
} from '@/platform/notifications'
import { openSettings } from '@/platform/open-settings'
import { Banner, showError } from '@/ui'

/** Says whether this phone can really raise the zone's alert. */
export function ZoneAlertState() {
	const [permission, setPermission] = useState('granted')
	const isVisible = useAppVisible()
	useEffect(() => {
		if (isVisible) getNotificationPermission().then(setPermission, showError)
	}, [isVisible])

	if (permission === 'granted')
		return (
			<Banner
				icon={Bell}
				text="Alerts you when you leave"
				testID="zone-alert-on"
			/>
		)
	const actions = {
		denied: { label: 'Settings', onPress: openSettings },
		undetermined: {
			label: 'Allow',
			onPress: () =>
				requestNotifications()
					.then(getNotificationPermission)
					.then(setPermission, showError),
		},
	}
	return (
		<Banner
			tone="warning"
			icon={BellOff}
			text="Notifications are off"
			detail="You are alerted only while the app is open."
			action={actions[permission]}
			testID="zone-alert-blocked"
		/>
	)
}
