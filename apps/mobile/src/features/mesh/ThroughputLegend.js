import { StyleSheet, View } from 'react-native'
import { radius, space, useTheme } from '@/theme'
import { Text } from '@/ui'
import { strokeOf, THROUGHPUT_BANDS } from './throughput'

/** `brief` is one line, for the map, where each link has its figure beside it. */
export function ThroughputLegend({ brief, style }) {
	const { colors } = useTheme()
	const bands = THROUGHPUT_BANDS.filter(({ range }) => range || !brief)
	return (
		<View style={[styles.legend, style]} testID="throughput-legend">
			{bands.map(({ name, range, ...band }) => {
				const { color, width } = strokeOf(band, colors)
				return (
					<View key={name} style={styles.entry}>
						<View
							style={[styles.swatch, { backgroundColor: color, height: width }]}
						/>
						<Text variant="caption">
							{range && !brief ? `${name}: ${range}` : name}
						</Text>
					</View>
				)
			})}
		</View>
	)
}

const styles = StyleSheet.create({
	legend: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		columnGap: space.lg,
		rowGap: space.xs,
	},
	entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
	swatch: { width: 20, borderRadius: radius.pill },
})
