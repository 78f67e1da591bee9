import { cornersOf } from '@core/annotations/fields'
import { boundsOf } from '@core/geo/bounds'
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus'
import Pentagon from 'lucide-react-native/icons/pentagon'
import Ruler from 'lucide-react-native/icons/ruler'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { makeStyles, radius, space } from '@/theme'
import { Column, Icon, Row, Section, Sheet, Text, Touchable } from '@/ui'
import { markerIcon } from './marker-icons'
import { useByline } from './use-byline'

const TOOLS = [
	{ name: 'marker', label: 'Marker', icon: MapPinPlus },
	{ name: 'zone', label: 'Zone', icon: Pentagon },
	{ name: 'measure', label: 'Measure', icon: Ruler },
]

export function ToolsSheet({ camera, open, close, startTool }) {
	const styles = useStyles()
	const { markers, zones } = useStore(useClient().annotations.store)
	const bylineOf = useByline()

	function show(annotation) {
		if (annotation.points)
			camera.showBox(boundsOf(cornersOf(annotation.points)))
		else camera.show(annotation)
		open({ type: 'annotation', id: annotation.id })
	}

	return (
		<Sheet open onClose={close} title="Tools" testID="tools-sheet">
			<Column gap="sm">
				<View style={styles.tools}>
					{TOOLS.map(({ name, label, icon }) => (
						<Touchable
							key={name}
							onPress={() => startTool(name)}
							style={styles.tool}
							testID={`tool-${name}`}
						>
							<Icon icon={icon} size={28} color="primary" />
							<Text variant="label" color="primary">
								{label}
							</Text>
						</Touchable>
					))}
				</View>
				<Section title="Markers">
					{markers.map((marker) => (
						<Row
							key={marker.id}
							icon={markerIcon(marker.icon).icon}
							title={marker.title}
							subtitle={bylineOf(marker)}
							chevron
							onPress={() => show(marker)}
							testID={`marker-row-${marker.title}`}
						/>
					))}
					{!markers.length && (
						<Text color="muted">
							No markers yet. Tap Marker, or press and hold on the map.
						</Text>
					)}
				</Section>
				<Section title="Zones">
					{zones.map((zone) => (
						<Row
							key={zone.id}
							leading={<Icon icon={Pentagon} color={zone.color} />}
							title={zone.name}
							subtitle={
								bylineOf(zone) + (zone.alertOnExit ? ' · Alerts on exit' : '')
							}
							chevron
							onPress={() => show(zone)}
							testID={`zone-row-${zone.name}`}
						/>
					))}
					{!zones.length && (
						<Text color="muted">
							No zones yet. Tap Zone to outline an area.
						</Text>
					)}
				</Section>
			</Column>
		</Sheet>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	tools: { flexDirection: 'row', gap: space.sm },
	tool: {
		flex: 1,
		alignItems: 'center',
		gap: space.xs,
		paddingVertical: space.lg,
		borderRadius: radius.lg,
		backgroundColor: colors.primarySurface,
	},
}))
