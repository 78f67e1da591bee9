import { hasPlace } from '@core/nodes/topology-layout'
import { useMemo } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { makeStyles, radius, space, useTheme } from '@/theme'
import { Text } from '@/ui'
import { describeLinks } from './throughput'
import { ThroughputLegend } from './ThroughputLegend'

const placeOf = ({ lat, lon }) => ({ lat, lon })

/** What the map draws of the mesh, or null while the overlay is off. */
export function useHealthOverlay(enabled) {
	const { colors } = useTheme()
	const { store } = useClient().nodes
	const nodes = useStore(store, (state) => enabled && state.nodes)
	const links = useStore(store, (state) => enabled && state.links)

	return useMemo(() => {
		if (!nodes) return null
		const placed = nodes.filter(hasPlace)
		return {
			nodes: placed.map((node) => ({
				id: node.id,
				name: node.online ? node.name : `${node.name} (silent)`,
				color: node.online ? colors.primary : colors.muted,
				...placeOf(node),
			})),
			links: describeLinks(placed, links, colors).map(
				({ id, from, to, ...link }) => ({
					id,
					from: placeOf(from),
					to: placeOf(to),
					color: link.color,
					label: link.label,
				}),
			),
		}
	}, [nodes, links, colors])
}

export function HealthLegend() {
	const styles = useStyles()
	const nodes = useStore(useClient().nodes.store, (state) => state.nodes)
	const unplaced = nodes.filter((node) => !hasPlace(node)).length
	const note =
		nodes.length === 0
			? 'Connect to a node to see its links'
			: unplaced > 0 &&
				`No GPS, not drawn: ${unplaced} of ${nodes.length} nodes`
	return (
		<View style={styles.card} testID="health-legend">
			{unplaced < nodes.length && <ThroughputLegend brief />}
			{note ? (
				<Text variant="caption" color="muted">
					{note}
				</Text>
			) : null}
		</View>
	)
}

const useStyles = makeStyles(({ colors, shadow }) => ({
	card: {
		paddingHorizontal: space.md,
		paddingVertical: space.sm,
		borderRadius: radius.md,
		backgroundColor: colors.background,
		...shadow,
	},
}))
