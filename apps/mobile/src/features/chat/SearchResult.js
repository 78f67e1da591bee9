import { markMatches } from '@core/chat/search'
import { StyleSheet, View } from 'react-native'
import { makeStyles, size, space } from '@/theme'
import { Avatar, Text, Touchable } from '@/ui'
import { formatMoment } from './format-time'
import { useSender } from './use-sender'

export function SearchResult({ message, query, today, onPress }) {
	const styles = useStyles()
	const { label, callsign, color } = useSender(message)
	return (
		<Touchable onPress={onPress} style={styles.row} testID="search-result">
			<Avatar callsign={callsign} color={color} size={32} />
			<View style={styles.fill}>
				<View style={styles.heading}>
					<Text variant="label" numberOfLines={1} style={styles.fill}>
						{label}
					</Text>
					<Text variant="caption" color="muted">
						{formatMoment(message.createdAt, today)}
					</Text>
				</View>
				<Text numberOfLines={2}>
					{markMatches(message.text || 'Photo', query).map(
						({ text, matches }, index) => (
							<Text key={index} style={matches && styles.match}>
								{text}
							</Text>
						),
					)}
				</Text>
			</View>
		</Touchable>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	fill: { flex: 1 },
	row: {
		minHeight: size.control,
		flexDirection: 'row',
		gap: space.md,
		paddingVertical: space.md,
		borderBottomWidth: StyleSheet.hairlineWidth,
		borderBottomColor: colors.border,
	},
	heading: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
	match: { backgroundColor: colors.warningSurface, color: colors.warning },
}))
