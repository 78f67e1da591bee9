import { StyleSheet, View } from 'react-native'
import { radius, space, useTheme } from '@/theme'
import { Text } from '@/ui'
import { strokeOf, THROUGHPUT_BANDS } from './throughput'

export function ThroughputLegend({ style }) {
	const { colors } = useTheme()
	return (
		<View style={style} testID="throughput-legend">
			{THROUGHPUT_BANDS.map((band) => {
				const { color, width } = strokeOf(band, colors)
				return (
					<View key={band.label} style={styles.entry}>
						<View
							style={[styles.swatch, { backgroundColor: color, height: width }]}
						/>
						<Text variant="caption">{band.label}</Text>
					</View>
				)
			})}
		</View>
	)
}

const styles = StyleSheet.create({
	entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
	swatch: { width: 20, borderRadius: radius.pill },
})
