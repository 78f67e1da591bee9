import { ScrollView, View } from 'react-native'
import { makeStyles, radius, space } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'

export function EmptyState({ icon, title, text, children, style, ...props }) {
	const styles = useStyles()
	return (
		<ScrollView
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={[styles.fill, style]}
			{...props}
		>
			<View style={styles.column}>
				{icon && (
					<Icon icon={icon} size={36} color="primary" style={styles.disc} />
				)}
				<Text variant="heading" role="heading" aria-level={2} center>
					{title}
				</Text>
				{text ? (
					<Text color="muted" center>
						{text}
					</Text>
				) : null}
				{children ? <View style={styles.actions}>{children}</View> : null}
			</View>
		</ScrollView>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	fill: {
		flexGrow: 1,
		alignItems: 'center',
		justifyContent: 'center',
		padding: space.lg,
	},
	column: { width: '100%', maxWidth: 340, gap: space.sm },
	disc: {
		alignSelf: 'center',
		padding: 22,
		marginBottom: space.sm,
		borderRadius: radius.pill,
		backgroundColor: colors.primarySurface,
	},
	actions: { marginTop: space.lg, gap: space.md },
}))
