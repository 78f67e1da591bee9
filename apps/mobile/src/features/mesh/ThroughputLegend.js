import { StyleSheet, View } from 'react-native'
import { radius, space, useTheme } from '@/theme'
import { Text } from '@/ui'
import { THROUGHPUT_BANDS } from './throughput'

export function ThroughputLegend({ style }) {
	const { colors } = useTheme()
	return (
		<View style={style} testID="throughput-legend">
			{THROUGHPUT_BANDS.map(({ color, label }) => (
				<View key={label} style={styles.entry}>
					<View style={[styles.swatch, { backgroundColor: colors[color] }]} />
					<Text variant="caption">{label}</Text>
				</View>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
	swatch: { width: 20, height: 5, borderRadius: radius.pill },
})
