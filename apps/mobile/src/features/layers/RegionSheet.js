import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { longitudeSpan } from '@core/geo/bounds'
import { distance } from '@core/geo/sphere'
import { formatDistance } from '@core/geo/units'
import {
	CONFIRM_ABOVE_BYTES,
	KIND_LABELS,
	REGION_KINDS,
} from '@core/maps/fields'
import { formatSize } from '@core/maps/format-size'
import { clamp } from '@core/maps/tile-grid'
import { TEXTS } from '@core/texts'
import { useClient } from '@/client/ClientProvider'
import { currentView } from '@/features/map/map-view'
import { size, space } from '@/theme'
import {
	Banner,
	Button,
	confirm,
	IconButton,
	Row,
	Segmented,
	Sheet,
	Spinner,
	Text,
	useAction,
} from '@/ui'
import { useEstimate } from './use-estimate'
import { useLayers } from './use-layers'

const KINDS = REGION_KINDS.map((value) => ({
	value,
	label: KIND_LABELS[value],
}))
const DEEPEST_ZOOM = 20
/** Paths and single buildings show by then. */
const USUAL_MAX_ZOOM = 16

export function RegionSheet({ onClose }) {
	const { connected } = useLayers()
	return (
		<Sheet open onClose={onClose} title="Download region" testID="region-sheet">
			{connected ? (
				<RegionForm onClose={onClose} />
			) : (
				<Banner
					text={TEXTS.needsNode}
					detail="A node copies the area on your map from the sources that its operator lists."
					testID="region-needs-node"
				/>
			)}
		</Sheet>
	)
}

function firstRegion() {
	const { bbox, zoom } = currentView()
	const level = clamp(Math.round(zoom), 0, DEEPEST_ZOOM)
	return {
		kind: 'topo',
		bbox,
		minZoom: clamp(level - 3, 0, 10),
		maxZoom: Math.max(level, Math.min(level + 4, USUAL_MAX_ZOOM)),
	}
}

function describeArea(bbox, units) {
	const [, south, , north] = bbox
	const lat = (south + north) / 2
	const width = distance({ lat, lon: 0 }, { lat, lon: 1 }) * longitudeSpan(bbox)
	const height = distance({ lat: south, lon: 0 }, { lat: north, lon: 0 })
	return [width, height].map((side) => formatDistance(side, units)).join(' × ')
}

function RegionForm({ onClose }) {
	const { actions } = useLayers()
	const units = useStore(useClient().profile.store, (profile) => profile.units)
	const [region, setRegion] = useState(firstRegion)
	const { estimate, error, retry } = useEstimate(actions, region)
	const change = (field) => (value) => setRegion({ ...region, [field]: value })

	const download = useAction(async () => {
		const { sizeBytes, maxZoom } = estimate
		const confirmed =
			sizeBytes > CONFIRM_ABOVE_BYTES &&
			(await confirm({
				title: `Download about ${formatSize(sizeBytes)}?`,
				message: 'This can take hours, and it uses the node’s storage.',
				confirmLabel: 'Download',
			}))
		if (sizeBytes > CONFIRM_ABOVE_BYTES && !confirmed) return
		await actions.downloadRegion({ ...region, maxZoom }, { confirmed })
		onClose()
	})

	return (
		<>
			<Segmented
				label="Kind of map"
				options={KINDS}
				value={region.kind}
				onChange={change('kind')}
				testID="region-kind"
			/>
			<Row
				title="Area"
				subtitle="As on your map"
				value={describeArea(region.bbox, units)}
			/>
			<ZoomRow
				title="Widest zoom"
				range={[0, region.maxZoom]}
				value={region.minZoom}
				onChange={change('minZoom')}
				testID="min-zoom"
			/>
			<ZoomRow
				title="Closest zoom"
				range={[region.minZoom, DEEPEST_ZOOM]}
				value={region.maxZoom}
				onChange={change('maxZoom')}
				testID="max-zoom"
			/>
			<View style={styles.outcome}>
				{error || download.error ? (
					<Banner
						tone="danger"
						icon={TriangleAlert}
						text="Cannot download"
						detail={error ?? download.error}
						action={{
							label: 'Retry',
							testID: 'retry-estimate',
							onPress() {
								download.clearError()
								retry()
							},
						}}
						testID="region-error"
					/>
				) : (
					<Estimate estimate={estimate} askedZoom={region.maxZoom} />
				)}
			</View>
			<Button
				label="Download to the node"
				disabled={!estimate}
				busy={download.busy}
				onPress={download.run}
				testID="start-download"
			/>
		</>
	)
}

function Estimate({ estimate, askedZoom }) {
	if (!estimate) return <Spinner label="Working out the size" />
	const { sizeBytes, tiles, maxZoom } = estimate
	const reach =
		maxZoom < askedZoom ? `. The source ends at zoom ${maxZoom}` : ''
	return (
		<View testID="region-estimate">
			<Text variant="label" center>
				About {formatSize(sizeBytes)}
			</Text>
			<Text variant="caption" color="muted" center>
				{`${tiles.toLocaleString('en-US')} ${tiles === 1 ? 'tile' : 'tiles'}${reach}`}
			</Text>
		</View>
	)
}

function ZoomRow({ title, range: [least, most], value, onChange, testID }) {
	return (
		<Row
			title={title}
			trailing={
				<>
					<IconButton
						icon={Minus}
						label={`${title}: less`}
						variant="tonal"
						disabled={value <= least}
						onPress={() => onChange(value - 1)}
						testID={`${testID}-less`}
					/>
					<Text tabular center style={styles.zoom} testID={testID}>
						{value}
					</Text>
					<IconButton
						icon={Plus}
						label={`${title}: more`}
						variant="tonal"
						disabled={value >= most}
						onPress={() => onChange(value + 1)}
						testID={`${testID}-more`}
					/>
				</>
			}
		/>
	)
}

const styles = StyleSheet.create({
	outcome: {
		minHeight: size.control,
		marginVertical: space.md,
		justifyContent: 'center',
	},
	zoom: { minWidth: space.xxl },
})
