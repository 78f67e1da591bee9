import Bell from 'lucide-react-native/icons/bell'
import Check from 'lucide-react-native/icons/check'
import MapPin from 'lucide-react-native/icons/map-pin'
import Mic from 'lucide-react-native/icons/mic'
import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { useAppVisible } from '@/platform/app-state'
import {
	getLocationPermission,
	requestLocationPermission,
} from '@/platform/location'
import {
	getMicrophonePermission,
	requestMicrophonePermission,
} from '@/platform/microphone-permission'
import {
	getNotificationPermission,
	requestNotifications,
} from '@/platform/notifications'
import { openSettings } from '@/platform/open-settings'
import { Button, Chip, Row, showError } from '@/ui'

const PERMISSIONS = [
	{
		id: 'location',
		title: 'Location',
		icon: MapPin,
		purpose: 'Puts you on the map',
		without: 'Denied. The map works without your dot.',
		read: getLocationPermission,
		request: requestLocationPermission,
	},
	{
		id: 'microphone',
		title: 'Microphone',
		icon: Mic,
		purpose: 'For push-to-talk',
		without: 'Denied. You can listen but not talk.',
		read: getMicrophonePermission,
		request: requestMicrophonePermission,
	},
	{
		id: 'notifications',
		title: 'Notifications',
		icon: Bell,
		purpose: 'For messages and zone alerts',
		without: 'Denied. Alerts show only in the app.',
		read: getNotificationPermission,
		request: () => requestNotifications().then(getNotificationPermission),
	},
]

export function PermissionRows() {
	return (
		<View>
			{PERMISSIONS.map((permission) => (
				<PermissionRow key={permission.id} {...permission} />
			))}
		</View>
	)
}

function PermissionRow({ id, title, icon, purpose, without, read, request }) {
	const [state, setState] = useState('undetermined')
	const visible = useAppVisible()

	// Read again on coming back from the phone's settings. A browser that cannot say is asked.
	useEffect(() => {
		if (visible) read().then(setState, () => {})
	}, [visible, read])

	const control = {
		granted: <Chip label="Allowed" icon={Check} tone="success" />,
		unavailable: <Chip label="Not available" />,
		denied: (
			<Button
				label="Settings"
				aria-label={`Allow ${id} in settings`}
				variant="secondary"
				compact
				onPress={openSettings}
			/>
		),
		undetermined: (
			<Button
				label="Allow"
				aria-label={`Allow ${id}`}
				variant="secondary"
				compact
				onPress={() => request().then(setState, showError)}
				testID={`allow-${id}`}
			/>
		),
	}
	return (
		<Row
			icon={icon}
			title={title}
			subtitle={state === 'denied' ? without : purpose}
			trailing={control[state]}
			style={{ minHeight: 72 }}
			testID={`permission-${id}-${state}`}
		/>
	)
}
