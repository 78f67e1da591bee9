import { StyleSheet, View } from 'react-native'
import { radius, size, space, useTheme } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'
import { useTone } from './tones'
import { Touchable } from './Touchable'

export function Chip({
	label,
	icon,
	tone = 'neutral',
	selected,
	style,
	...props
}) {
	const { colors } = useTheme()
	const resting = useTone(tone)
	const { ink, ground } = selected
		? { ink: colors.onPrimary, ground: colors.primary }
		: resting
	const pressable = Boolean(props.onPress)
	const Body = pressable ? Touchable : View

	return (
		<Body
			aria-pressed={pressable ? selected : undefined}
			style={[
				styles.chip,
				pressable && styles.pressable,
				{ backgroundColor: ground },
				style,
			]}
			{...props}
		>
			{icon && <Icon icon={icon} size={pressable ? 20 : 16} color={ink} />}
			<Text
				variant={pressable ? 'body' : 'caption'}
				color={ink}
				medium={!pressable || selected}
				style={styles.label}
			>
				{label}
			</Text>
		</Body>
	)
}

const styles = StyleSheet.create({
	chip: {
		flexDirection: 'row',
		alignItems: 'center',
		maxWidth: '100%',
		gap: space.xs,
		paddingHorizontal: space.sm,
		paddingVertical: 2,
		borderRadius: radius.pill,
	},
	pressable: {
		minHeight: size.target,
		minWidth: size.target,
		paddingHorizontal: space.lg,
		gap: space.sm,
	},
	label: { flexShrink: 1 },
})
