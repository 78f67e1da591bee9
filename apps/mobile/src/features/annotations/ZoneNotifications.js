import { useEffect } from 'react'
import { useClient } from '@/client/ClientProvider'
import { showNotification } from '@/platform/notifications'

export function ZoneNotifications() {
	const { events } = useClient()
	useEffect(() => {
		const show = ({ id, name }) =>
			showNotification({
				id: `zone-${id}`,
				title: `You left ${name}`,
				body: 'Open the map to find your way back.',
				channel: 'alerts',
				route: '/',
			})
		events.on('zone_exit', show)
		return () => events.off('zone_exit', show)
	}, [events])
	return null
}
