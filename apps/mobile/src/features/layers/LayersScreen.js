import Download from 'lucide-react-native/icons/download'
import FileUp from 'lucide-react-native/icons/file-up'
import Layers from 'lucide-react-native/icons/layers'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { LinkBanner } from '@/features/link/LinkBanner'
import { space } from '@/theme'
import { Banner, Button, EmptyState, Screen, Section } from '@/ui'
import { DestinationSheet } from './DestinationSheet'
import { LayerRow } from './LayerRow'
import { LayerSheet } from './LayerSheet'
import { RegionSheet } from './RegionSheet'
import { useImport } from './use-import'
import { useLayers } from './use-layers'

const SECTIONS = { phone: 'On this phone', node: 'On the mesh' }

export function LayersScreen() {
	const { layers } = useLayers()
	const importing = useImport()
	const [openId, setOpenId] = useState()
	const [choosingRegion, setChoosingRegion] = useState(false)
	const opened = layers.find(({ id }) => id === openId)

	return (
		<Screen
			title="Layers"
			back
			testID="layers-screen"
			banner={
				<>
					<LinkBanner />
					{importing.failure && (
						<Banner
							{...importing.failure}
							tone="danger"
							icon={TriangleAlert}
							action={{ label: 'Close', onPress: importing.dismiss }}
							style={styles.failure}
							testID="import-error"
						/>
					)}
				</>
			}
			footer={
				<>
					<Button
						label="Import file"
						icon={FileUp}
						onPress={importing.begin}
						testID="import-file"
					/>
					<Button
						label="Download region"
						icon={Download}
						variant="secondary"
						onPress={() => setChoosingRegion(true)}
						testID="download-region"
					/>
				</>
			}
		>
			{layers.length === 0 && (
				<EmptyState
					icon={Layers}
					title="No layers yet"
					text="Import an .mbtiles or .kmz file, or have a node download the area on your map. Both then work with no internet."
					testID="layers-empty"
				/>
			)}
			{Object.entries(SECTIONS).map(([location, title]) => {
				const rows = layers.filter((layer) => layer.location === location)
				return rows.length === 0 ? null : (
					<Section
						key={location}
						title={title}
						testID={`layers-on-${location}`}
					>
						{rows.map((layer) => (
							<LayerRow
								key={layer.id}
								layer={layer}
								onOpen={() => setOpenId(layer.id)}
							/>
						))}
					</Section>
				)
			})}
			{opened && <LayerSheet layer={opened} onClose={() => setOpenId()} />}
			{importing.picked && (
				<DestinationSheet
					picked={importing.picked}
					onChoose={importing.sendTo}
					onClose={importing.cancel}
				/>
			)}
			{choosingRegion && (
				<RegionSheet onClose={() => setChoosingRegion(false)} />
			)}
		</Screen>
	)
}

const styles = StyleSheet.create({ failure: { marginTop: space.sm } })
