import X from 'lucide-react-native/icons/x'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { useTheme } from '@/theme'
import { Chip } from '@/ui'

/** Says why the map moves by itself while it follows a teammate, and ends that. */
export function FollowingChip({ camera }) {
	const { positions } = useClient()
	const { shadow } = useTheme()
	const following = useStore(camera.store, (state) => state.following)
	const teammate =
		following &&
		positions.teammates().find(({ deviceId }) => deviceId === following)
	if (!teammate) return null
	return (
		<Chip
			label={`Following ${teammate.label}`}
			icon={X}
			selected
			onPress={() => camera.release()}
			style={[{ alignSelf: 'flex-start' }, shadow]}
			testID="map-following"
		/>
	)
}
