import { TEAM_COLORS } from '@core/profile/fields'
import Check from 'lucide-react-native/icons/check'
import { StyleSheet, View } from 'react-native'
import { radius, size, space, useTheme } from '@/theme'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

export function ColorPicker({ value, onChange, style, testID }) {
	const { colors } = useTheme()
	return (
		<View
			role="radiogroup"
			aria-label="Color"
			style={[styles.grid, style]}
			testID={testID}
		>
			{TEAM_COLORS.map(({ name, hex }) => (
				<View key={hex} style={styles.cell}>
					<Touchable
						role="radio"
						label={name}
						aria-checked={hex === value}
						onPress={() => onChange(hex)}
						style={[styles.ring, hex === value && { borderColor: colors.text }]}
					>
						<View style={[styles.swatch, { backgroundColor: hex }]}>
							{hex === value && <Icon icon={Check} color="onTeam" />}
						</View>
					</Touchable>
				</View>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
	// Four to a line on a phone, all eight where there is room.
	cell: { flexBasis: 72, flexGrow: 1, minWidth: '12.5%', alignItems: 'center' },
	ring: {
		padding: 3,
		borderWidth: 3,
		borderColor: 'transparent',
		borderRadius: radius.pill,
	},
	swatch: {
		width: size.target,
		height: size.target,
		borderRadius: radius.pill,
		alignItems: 'center',
		justifyContent: 'center',
	},
})
