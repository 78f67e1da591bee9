import LocateOff from 'lucide-react-native/icons/locate-off'
import { useCallback } from 'react'
import { useClient } from '@/client/ClientProvider'
import { Banner } from '@/ui'
import { askForLocation, useLocationAccess } from '../location-access'
import { useEachSecond } from '../use-map-shown'

/** Says why there is no own dot, or why it is grey. */
export function LocationPrompt() {
	const { book, ownTrack } = useClient().positions
	const { permission, isUnavailable } = useLocationAccess()
	const status = useEachSecond(
		useCallback(() => ownTrack.status(book.now()), [book, ownTrack]),
	)

	if (permission === 'denied' || permission === 'undetermined') {
		return (
			<Banner
				floating
				icon={LocateOff}
				text="Location is off"

				action={{
					label: permission === 'denied' ? 'Settings' : 'Allow',
					onPress: askForLocation,
					testID: 'location-prompt-action',
				}}
				testID="location-prompt"
			/>
		)
	}
	if (!permission || status === 'live') return null
	return (
		<Banner
			floating
			icon={LocateOff}
			text={isUnavailable ? 'No GPS' : 'Waiting for GPS'}
			detail={isUnavailable ? 'Switch on location for this device.' : undefined}
			testID="location-waiting"
		/>
	)
}
