import MapPinPlus from 'lucide-react-native/icons/map-pin-plus'
import Pentagon from 'lucide-react-native/icons/pentagon'
import Ruler from 'lucide-react-native/icons/ruler'

import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'

import { Column, Icon, Row, Section, Sheet, Text } from '@/ui'
import { markerIcon } from './marker-icons'
import { Tiles } from './Tiles'
import { useByline } from './use-byline'

const TOOLS = [
	{ name: 'marker', label: 'Marker', icon: MapPinPlus },
	{ name: 'zone', label: 'Zone', icon: Pentagon },
	{ name: 'measure', label: 'Measure', icon: Ruler },
]

export function ToolsSheet({ open, close, startTool }) {
	const { markers, zones } = useStore(useClient().annotations.store)
	const bylineOf = useByline()

	const show = ({ id }) => open({ type: 'annotation', id, goThere: true })

	return (
		<Sheet open onClose={close} title="Tools" testID="tools-sheet">
			<Column gap="sm">
				<Tiles
					tiles={TOOLS.map(({ name, ...tool }) => ({
						...tool,
						onPress: () => startTool(name),
						testID: `tool-${name}`,
					}))}
				/>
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
