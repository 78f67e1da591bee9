import { makeStyles, radius, size as sizes } from '@/theme'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

export function IconButton({
	icon,
	variant = 'plain',
	size = variant === 'floating' ? sizes.control : sizes.target,
	active,
	color = 'text',
	style,
	...props
}) {
	const styles = useStyles()
	const filled = active || variant === 'primary'
	return (
		<Touchable
			aria-pressed={active}
			style={[
				styles.circle,
				{ width: size, height: size },
				styles[variant],
				filled && styles.primary,
				style,
			]}
			{...props}
		>
			<Icon
				icon={icon}
				size={size >= sizes.control ? 28 : 24}
				color={filled ? 'onPrimary' : color}
			/>
		</Touchable>
	)
}

const useStyles = makeStyles(({ colors, shadow }) => ({
	circle: {
		borderRadius: radius.pill,
		alignItems: 'center',
		justifyContent: 'center',
	},
	tonal: { backgroundColor: colors.surface },
	primary: { backgroundColor: colors.primary },
	floating: { backgroundColor: colors.background, ...shadow },
}))
