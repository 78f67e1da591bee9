import Image from 'lucide-react-native/icons/image'
import Map from 'lucide-react-native/icons/map'
import Mountain from 'lucide-react-native/icons/mountain'
import Route from 'lucide-react-native/icons/route'
import Shapes from 'lucide-react-native/icons/shapes'
import { StyleSheet, View } from 'react-native'
import { makeStyles, space } from '@/theme'
import { Button, Progress, Row, showError, Text } from '@/ui'
import {
	describeLimit,
	describePlace,
	describeSize,
	describeState,
	isWorking,
	joinFacts,
} from './describe-layer'
import { useLayers } from './use-layers'

const ICONS = { street: Route, topo: Mountain, aerial: Image }

export function LayerRow({ layer, onOpen }) {
	const styles = useStyles()
	const { connected, actions } = useLayers()
	const { id, name, kind, format, location, state, error } = layer
	const limit = describeLimit(layer)
	const place = location === 'node' && describePlace(layer)
	const leftOut = layer.skippedCount > 0 && `${layer.skippedCount} left out`

	return (
		<View style={styles.item} testID={`layer-${name}`}>
			<Row
				icon={ICONS[kind] ?? (format === 'kmz' ? Shapes : Map)}
				title={name}
				subtitle={joinFacts(
					describeState(layer),
					describeSize(layer),
					place,
					leftOut,
				)}
				chevron
				onPress={onOpen}
				style={styles.row}
				testID={`layer-state-${state}`}
			/>
			{isWorking(layer) && (
				<Progress
					value={layer.progressPct / 100}
					label={`Progress of ${name}`}
					style={styles.below}
				/>
			)}
			{limit && (
				<Text variant="caption" color="warning" style={styles.below}>
					{limit}
				</Text>
			)}
			{state === 'error' && (
				<View style={[styles.below, styles.error]}>
					<Text
						variant="caption"
						color="danger"
						style={styles.cause}
						testID="layer-error"
					>
						{error}
					</Text>
					<Button
						label="Retry"
						variant="secondary"
						compact
						disabled={!connected}
						onPress={() => actions.retry(id).catch(showError)}
						testID="retry-layer"
					/>
				</View>
			)}
		</View>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	item: {
		borderBottomWidth: StyleSheet.hairlineWidth,
		borderBottomColor: colors.border,
	},
	row: { borderBottomWidth: 0 },
	below: { marginLeft: space.xl + space.md, marginBottom: space.md },
	error: { flexDirection: 'row', alignItems: 'center', gap: space.md },
	cause: { flex: 1 },
}))
