import { ActivityIndicator, View } from 'react-native'
import { makeStyles, radius, space, useTheme } from '@/theme'
import { Text } from './Text'

export function Progress({ value, label, style, ...props }) {
	const styles = useStyles()
	const percent = Math.round(Math.min(1, Math.max(0, value)) * 100)
	return (
		<View
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={[styles.track, style]}
			{...props}
		>
			<View style={[styles.done, { width: `${percent}%` }]} />
		</View>
	)
}

export function Spinner({ label, style, ...props }) {
	const styles = useStyles()
	const { colors } = useTheme()
	return (
		<View style={[styles.spinner, style]} {...props}>
			<ActivityIndicator
				color={colors.primary}
				aria-label={label ?? 'Working'}
			/>
			{label ? (
				<Text color="muted" aria-hidden style={styles.label}>
					{label}
				</Text>
			) : null}
		</View>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	track: {
		height: space.sm,
		borderRadius: radius.pill,
		overflow: 'hidden',
		backgroundColor: colors.border,
	},
	done: { height: '100%', backgroundColor: colors.primary },
	spinner: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: space.md,
	},
	label: { flexShrink: 1 },
}))
