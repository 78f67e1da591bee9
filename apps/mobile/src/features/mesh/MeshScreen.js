import { missingNodes } from '@core/nodes/selectors'
import { FlashList } from '@shopify/flash-list'
import RadioTower from 'lucide-react-native/icons/radio-tower'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { LinkBanner } from '@/features/link/LinkBanner'
import { NeedsNode } from '@/features/link/NeedsNode'
import { space } from '@/theme'
import { Banner, EmptyState, Screen, Segmented } from '@/ui'
import { NodeRow } from './NodeRow'
import { Topology } from './Topology'
import { useNow } from './use-now'

const VIEWS = [
	{ value: 'nodes', label: 'Nodes' },
	{ value: 'topology', label: 'Topology' },
]

export function MeshScreen() {
	const client = useClient()
	const nodes = useStore(client.nodes.store, (state) => state.nodes)
	const { otherMesh } = useStore(client.roaming.store)
	const count = nodes.length === 1 ? '1 node' : `${nodes.length} nodes`

	return (
		<Screen
			title="Mesh"
			subtitle={nodes.length > 0 && (missingNodes({ nodes }) ?? count)}
			banner={<LinkBanner />}
			scroll={false}
			testID="mesh-screen"
		>
			<NeedsNode
				icon={RadioTower}
				text="See every node’s signal and battery, ping it, and set up its LoRa and TAK bridges."
			>
				{otherMesh && (
					<Banner text={otherMesh} tone="warning" testID="other-mesh" />
				)}
				{nodes.length > 0 ? (
					<MeshViews nodes={nodes} />
				) : (
					<EmptyState
						icon={RadioTower}
						title="No nodes yet"
						text="They appear here once a node has admitted this phone."
					/>
				)}
			</NeedsNode>
		</Screen>
	)
}

function MeshViews({ nodes }) {
	const [view, setView] = useState('nodes')
	return (
		<>
			<Segmented
				label="View"
				options={VIEWS}
				value={view}
				onChange={setView}
				style={styles.views}
				testID="mesh-view"
			/>
			{view === 'nodes' ? (
				<NodeList nodes={nodes} />
			) : (
				<Topology nodes={nodes} />
			)}
		</>
	)
}

function NodeList({ nodes }) {
	const now = useNow(nodes.some(({ online }) => !online))
	return (
		<FlashList
			data={nodes}
			extraData={now}
			keyExtractor={({ id }) => id}
			renderItem={({ item }) => <NodeRow node={item} now={now} />}
			maintainVisibleContentPosition={{ disabled: true }}
		/>
	)
}

const styles = StyleSheet.create({ views: { marginVertical: space.sm } })
