import { View } from 'react-native'
import { makeStyles, radius, size, space } from '@/theme'
import { Text } from './Text'
import { Touchable } from './Touchable'

export function Segmented({
	label,
	options,
	value,
	onChange,
	disabled,
	style,
	testID,
}) {
	const styles = useStyles()
	return (
		<View
			role="radiogroup"
			aria-label={label}
			style={[styles.track, style]}
			testID={testID}
		>
			{options.map((option) => {
				const chosen = option.value === value
				return (
					<Touchable
						key={option.value}
						role="radio"
						label={option.spokenLabel}
						aria-checked={chosen}
						disabled={disabled}
						onPress={() => onChange(option.value)}
						style={[styles.segment, chosen && styles.chosen]}
						testID={testID && `${testID}-${option.value}`}
					>
						<Text medium={chosen} color={chosen ? 'onPrimary' : 'text'} center>
							{option.label}
						</Text>
					</Touchable>
				)
			})}
		</View>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	track: {
		flexDirection: 'row',
		borderRadius: radius.pill,
		backgroundColor: colors.surface,
	},
	segment: {
		flexGrow: 1,
		flexShrink: 1,
		minWidth: size.target,
		minHeight: size.target,
		paddingHorizontal: space.sm,
		borderRadius: radius.pill,
		justifyContent: 'center',
	},
	chosen: { backgroundColor: colors.primary },
}))
