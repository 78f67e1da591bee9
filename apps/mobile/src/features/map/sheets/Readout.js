import { bearing, distance } from '@core/geo/sphere'
import { compassPoint, formatBearing, formatDistance } from '@core/geo/units'
import { StyleSheet, View } from 'react-native'
import { space } from '@/theme'
import { Text } from '@/ui'

/** The way from one point to another, as figures. Either may be missing. */
export function legFigures(from, to, units) {
	const degrees = from && to && bearing(from, to)
	const isKnown = Boolean(from && to)
	return [
		{
			id: 'distance',
			label: 'Distance',
			value: isKnown ? formatDistance(distance(from, to), units) : '–',
		},
		{
			id: 'bearing',
			label: 'True bearing',
			value: isKnown
				? `${formatBearing(degrees)} ${compassPoint(degrees)}`
				: '–',
		},
	]
}

/** Large figures side by side, to be read at arm's length. */
export function Readout({ figures, testID }) {
	return (
		<View style={styles.row}>
			{figures.map(({ id, label, value, color }) => (
				<View key={id} style={styles.figure}>
					<Text variant="caption" color="muted">
						{label}
					</Text>
					<Text
						variant="heading"
						tabular
						color={color}
						testID={`${testID}-${id}`}
					>
						{value}
					</Text>
				</View>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	row: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		columnGap: space.md,
		rowGap: space.sm,
	},
	figure: { flexGrow: 1, minWidth: 88 },
})
