import { ActivityIndicator } from 'react-native'
import { makeStyles, radius, size, space, useColor } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const INK = {
	primary: 'onPrimary',
	secondary: 'primary',
	danger: 'onPrimary',
	quiet: 'primary',
}

export function Button({
	label,
	icon,
	variant = 'primary',
	busy,
	compact,
	onPress,
	style,
	...props
}) {
	const styles = useStyles()
	const ink = useColor(INK[variant])
	return (
		<Touchable
			aria-busy={busy}
			onPress={busy ? undefined : onPress}
			style={[styles.pill, styles[variant], compact && styles.compact, style]}
			{...props}
		>
			{busy ? (
				<ActivityIndicator color={ink} aria-hidden />
			) : (
				icon && <Icon icon={icon} size={20} color={ink} />
			)}
			<Text variant="label" color={ink} center style={styles.label}>
				{label}
			</Text>
		</Touchable>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	pill: {
		minHeight: size.button,
		minWidth: size.target,
		paddingHorizontal: space.xl,
		paddingVertical: space.sm,
		borderRadius: radius.pill,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: space.sm,
	},
	compact: { minHeight: size.target, paddingHorizontal: space.lg },
	label: { flexShrink: 1 },
	primary: { backgroundColor: colors.primary },
	secondary: { backgroundColor: colors.primarySurface },
	danger: { backgroundColor: colors.danger },
}))
