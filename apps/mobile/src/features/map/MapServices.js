import { SharePrompt } from '@/features/annotations/SharePrompt'
import { ZoneNotifications } from '@/features/annotations/ZoneNotifications'
import { LocationFeed } from './LocationFeed'

/** What the map needs running on every screen. */
export function MapServices() {
	return (
		<>
			<LocationFeed />
			<ZoneNotifications />
			<SharePrompt />
		</>
	)
}
