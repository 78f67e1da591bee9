import { useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { space, useTheme } from '@/theme'
import { Row, Section } from '@/ui'
import { describeLinks } from './throughput'
import { ThroughputLegend } from './ThroughputLegend'
import { TopologyGraph } from './TopologyGraph'

const slowestFirst = (a, b) => (a.throughputKbps ?? 0) - (b.throughputKbps ?? 0)

/** Fills most of the view, and grows past it when there are many nodes. */
const graphHeight = (viewHeight, nodeCount) =>
	Math.max(280, Math.min(480, viewHeight - 80), 36 * nodeCount)

export function Topology({ nodes }) {
	const { colors } = useTheme()
	const reported = useStore(useClient().nodes.store, (state) => state.links)
	const links = describeLinks(nodes, reported, colors).sort(slowestFirst)
	const [view, setView] = useState()

	return (
		<ScrollView
			onLayout={({ nativeEvent }) => setView(nativeEvent.layout)}
			contentContainerStyle={styles.content}
			testID="topology"
		>
			{view?.width > 0 && (
				<TopologyGraph
					nodes={nodes}
					links={links}
					width={view.width}
					height={graphHeight(view.height, nodes.length)}
				/>
			)}
			<ThroughputLegend style={styles.legend} />
			<Section
				title="Links, slowest first"
				footer={
					links.length === 0 &&
					'No other node is in reach. Switch one on, or move it closer.'
				}
			>
				{links.map(({ id, from, to, label }) => (
					<Row key={id} title={`${from.name} – ${to.name}`} value={label} />
				))}
			</Section>
		</ScrollView>
	)
}

const styles = StyleSheet.create({
	content: { paddingBottom: space.xl },
	legend: { marginTop: space.md },
})
