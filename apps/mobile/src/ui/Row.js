import Check from 'lucide-react-native/icons/check'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'
import { makeStyles, size, space } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** `children` go inside the pressable part, `trailing` outside it, so that it may hold buttons. */
export function Row({
	title,
	subtitle,
	value,
	icon,
	leading,
	trailing,
	children,
	danger,
	chevron,
	selected,
	style,
	...props
}) {
	const styles = useStyles()
	const Body = props.onPress ? Touchable : View
	const choice =
		selected === undefined ? {} : { role: 'radio', 'aria-checked': selected }

	return (
		<View style={[styles.row, style]}>
			<Body style={styles.body} {...choice} {...props}>
				{icon && <Icon icon={icon} color={danger ? 'danger' : 'muted'} />}
				{leading}
				<View style={styles.texts}>
					<Text color={danger ? 'danger' : 'text'} medium={selected}>
						{title}
					</Text>
					{subtitle ? (
						<Text variant="caption" color="muted">
							{subtitle}
						</Text>
					) : null}
				</View>
				{value != null && (
					<Text color="muted" tabular style={styles.value}>
						{value}
					</Text>
				)}
				{children}
				{selected && <Icon icon={Check} color="primary" />}
				{chevron && <Icon icon={ChevronRight} size={20} color="muted" />}
			</Body>
			{trailing}
		</View>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.sm,
		borderBottomWidth: StyleSheet.hairlineWidth,
		borderBottomColor: colors.border,
	},
	body: {
		flex: 1,
		minHeight: size.control,
		paddingVertical: space.sm,
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.md,
	},
	texts: { flex: 1 },
	value: { maxWidth: '55%', textAlign: 'right' },
}))
