import Scan from 'lucide-react-native/icons/scan'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Trash from 'lucide-react-native/icons/trash'
import { StyleSheet, View } from 'react-native'
import { space } from '@/theme'
import {
	Button,
	confirm,
	Row,
	Section,
	Sheet,
	showError,
	Text,
	useAction,
} from '@/ui'
import {
	canDraw,
	describeLimit,
	describePlace,
	describeSize,
	describeState,
	joinFacts,
} from './describe-layer'
import { useLayers } from './use-layers'

const FORMATS = {
	png: 'PNG tiles',
	jpg: 'JPEG tiles',
	webp: 'WebP tiles',
	pbf: 'Vector tiles',
	kmz: 'KMZ overlays and shapes',
}

export function LayerSheet({ layer, onClose }) {
	const { connected, actions, zoomTo } = useLayers()
	const { id, name, location, state, savedAs, activity } = layer
	const onNode = location === 'node' && !activity
	const reachable = !onNode || connected

	const removal = useAction(async () => {
		const agreed = await confirm({
			title: `Delete ${name}?`,
			message: onNode
				? 'It leaves the mesh, for the whole team. Copies saved on phones stay.'
				: 'It leaves this phone. The file that you imported is not touched.',
			confirmLabel: 'Delete',
			destructive: true,
		})
		if (agreed) await actions.remove(id)
	})

	return (
		<Sheet
			open
			onClose={onClose}
			title={name}
			subtitle={joinFacts(
				describeState(layer),
				describeSize(layer),
				describePlace(layer),
			)}
			testID="layer-sheet"
		>
			{state === 'ready' && <Facts layer={layer} />}
			<View style={styles.actions}>
				{state === 'ready' && canDraw(layer) && (
					<Button
						label="Zoom to layer"
						icon={Scan}
						disabled={!reachable && !savedAs}
						onPress={() => {
							onClose()
							zoomTo(layer)
						}}
						testID="zoom-to-layer"
					/>
				)}
				{state === 'ready' && onNode && !describeLimit(layer) && (
					<Button
						label={savedAs ? 'Saved to this phone' : 'Save to phone'}
						icon={Smartphone}
						variant="secondary"
						disabled={!reachable || Boolean(savedAs)}
						onPress={() => {
							onClose()
							actions.saveToPhone(id).catch(showError)
						}}
						testID="save-layer"
					/>
				)}
				<Button
					label="Delete"
					icon={Trash}
					variant="danger"
					busy={removal.busy}
					disabled={!reachable}
					onPress={removal.run}
					testID="delete-layer"
				/>
				{removal.error && <Text color="danger">{removal.error}</Text>}
				{!reachable && (
					<Text variant="caption" color="muted" center>
						Connect to a node to use or change this layer.
					</Text>
				)}
			</View>
			<Skipped layer={layer} />
		</Sheet>
	)
}

function Facts({ layer }) {
	const { format, minZoom, maxZoom, attribution } = layer
	const zooms = minZoom === maxZoom ? `${minZoom}` : `${minZoom} to ${maxZoom}`
	return (
		<>
			<Row
				title="Content"
				subtitle={describeLimit(layer)}
				value={FORMATS[format]}
			/>
			{minZoom !== null && <Row title="Zoom levels" value={zooms} />}
			{attribution ? <Row title="Credit" subtitle={attribution} /> : null}
		</>
	)
}

function Skipped({ layer: { skipped, skippedCount } }) {
	if (!skippedCount) return null
	const more = skippedCount - skipped.length
	return (
		<Section
			title="Left out"
			footer={more ? `And ${more} more` : undefined}
			testID="layer-skipped"
		>
			{skipped.map(({ item, reason }, i) => (
				<Row key={i} title={item} subtitle={reason} />
			))}
		</Section>
	)
}

const styles = StyleSheet.create({
	actions: { marginTop: space.lg, gap: space.sm },
})
