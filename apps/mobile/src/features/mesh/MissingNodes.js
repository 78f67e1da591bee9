import { missingNodes } from '@core/nodes/selectors'
import { router } from 'expo-router'
import RadioTower from 'lucide-react-native/icons/radio-tower'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { Banner } from '@/ui'

/** Says that part of the mesh, and so perhaps of the team, is out of reach. */
export function MissingNodes({ floating }) {
	const { link, nodes } = useClient()
	const connected = useStore(link.store, ({ state }) => state === 'connected')
	const summary = useStore(nodes.store, missingNodes)
	if (!connected || !summary) return null
	return (
		<Banner
			text={summary}
			icon={RadioTower}
			tone="warning"
			action={{ label: 'Show', onPress: () => router.navigate('/mesh') }}
			floating={floating}
			testID="missing-nodes"
		/>
	)
}
