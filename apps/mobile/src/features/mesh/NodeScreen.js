import { formatCoordinates } from '@core/geo/coordinates'
import { hasPlace } from '@core/nodes/topology-layout'
import { useLocalSearchParams } from 'expo-router'
import RadioTower from 'lucide-react-native/icons/radio-tower'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { LinkBanner } from '@/features/link/LinkBanner'
import { usePreference } from '@/features/map/use-preference'
import { EmptyState, Row, Screen, Section } from '@/ui'
import { BridgeSettings } from './BridgeSettings'
import {
	describeBattery,
	describeReach,
	describeSignal,
	describeStorage,
	UNKNOWN,
} from './describe-node'
import { NodeChips } from './NodeChips'
import { PingPanel } from './PingPanel'
import { useNow } from './use-now'

const COUNTS = {
	gpsDropped: 'Unreadable GPS lines',
	loraDropped: 'Dropped LoRa packets',
	loraUnsent: 'Messages not sent on LoRa',
	takDropped: 'Dropped TAK packets',
}

export function NodeScreen() {
	const { id } = useLocalSearchParams()
	const node = useStore(useClient().nodes.store, ({ nodes }) =>
		nodes.find((each) => each.id === id),
	)
	const now = useNow(node?.online === false)

	return (
		<Screen
			title={node?.name ?? 'Node'}
			subtitle={node && describeReach(node, now)}
			banner={<LinkBanner />}
			back
			testID="node-screen"
		>
			{node ? (
				<>
					<NodeChips node={node} />
					<PingPanel key={node.id} nodeId={node.id} />
					<Readings node={node} />
					<BridgeSettings node={node} />
				</>
			) : (
				<EmptyState
					icon={RadioTower}
					title="This node is not in the list"
					text="Connect to its mesh, then choose it on the Mesh tab."
				/>
			)}
		</Screen>
	)
}

function Readings({ node }) {
	const [format] = usePreference('coordinateFormat')
	const title = node.online ? 'Readings' : 'Last readings'
	return (
		<Section title={node.simulated ? `${title} (simulated)` : title}>
			<Row title="Strongest signal" value={describeSignal(node)} />
			<Row title="Battery" value={describeBattery(node)} />
			<Row
				title="Position"
				value={hasPlace(node) ? formatCoordinates(node, format) : UNKNOWN}
			/>
			<Row title="Disk" value={describeStorage(node)} />
			<Row
				title="Address"
				value={node.address?.replace('ws://', '') ?? UNKNOWN}
			/>
			{Object.entries(COUNTS).map(
				([name, label]) =>
					node[name] > 0 && <Row key={name} title={label} value={node[name]} />,
			)}
		</Section>
	)
}
