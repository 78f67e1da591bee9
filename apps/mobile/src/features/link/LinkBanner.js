import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { Banner } from '@/ui'
import { describeLink, situationOf } from './describe-link'
import { openConnection } from './open-connection'

export function LinkBanner({ floating, style }) {
	const client = useClient()
	const situation = useStore(client.link.store, situationOf)
	if (situation === 'connected') return null
	// Away from the map, the empty state already says so.
	if (situation === 'standalone' && !floating) return null

	const { remedy, ...look } = describeLink(situation)
	return (
		<Banner
			{...look}
			floating={floating}
			action={{
				label: remedy,
				onPress: () => openConnection(client),
				testID: 'link-banner-action',
			}}
			style={style}
			testID="link-banner"
		/>
	)
}
