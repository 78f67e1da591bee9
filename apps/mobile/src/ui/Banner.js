import { View } from 'react-native'
import { makeStyles, radius, size, space } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'
import { useTone } from './tones'
import { Touchable } from './Touchable'

export function Banner({
	text,
	detail,
	icon,
	tone = 'neutral',
	action,
	floating,
	style,
	...props
}) {
	const styles = useStyles()
	const { ink, ground } = useTone(tone)
	return (
		<View
			role="status"
			aria-live="polite"
			style={[
				styles.banner,
				{ backgroundColor: ground },
				floating && styles.floating,
				floating && tone === 'neutral' && styles.plain,
				style,
			]}
			{...props}
		>
			{icon && <Icon icon={icon} size={20} color={ink} />}
			<View style={styles.texts}>
				<Text variant="label" color={ink}>
					{text}
				</Text>
				{detail ? (
					<Text variant="caption" color={ink}>
						{detail}
					</Text>
				) : null}
			</View>
			{action && (
				<Touchable
					onPress={action.onPress}
					style={styles.action}
					testID={action.testID}
				>
					<Text
						variant="label"
						color={tone === 'neutral' ? 'primary' : ink}
						style={tone !== 'neutral' && styles.underlined}
					>
						{action.label}
					</Text>
				</Touchable>
			)}
		</View>
	)
}

const useStyles = makeStyles(({ colors, shadow }) => ({
	banner: {
		minHeight: size.target,
		paddingHorizontal: space.lg,
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.sm,
		borderRadius: radius.md,
	},
	floating: { borderRadius: size.target / 2, ...shadow },
	plain: { backgroundColor: colors.background },
	texts: { flexGrow: 1, flexShrink: 1, paddingVertical: space.sm },
	action: {
		minHeight: size.target,
		minWidth: size.target,
		marginRight: -space.lg,
		paddingLeft: space.sm,
		paddingRight: space.lg,
		justifyContent: 'center',
	},
	underlined: { textDecorationLine: 'underline' },
}))
