import { Keyboard, Modal, ScrollView, View } from 'react-native'
import { makeStyles, radius, space } from '@/theme'
import { Button } from './Button'
import { Text } from './Text'

// Alert.alert does nothing in a browser, and its buttons are small for gloves.
export function ConfirmDialog({
	title,
	message,
	confirmLabel,
	cancelLabel = 'Cancel',
	destructive,
	answer,
}) {
	const styles = useStyles()
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			supportedOrientations={['portrait', 'landscape']}
			aria-label={title}
			onShow={Keyboard.dismiss}
			onRequestClose={() => answer(false)}
		>
			<ScrollView style={styles.scrim} contentContainerStyle={styles.center}>
				<View style={styles.card} testID="confirm">
					<Text variant="heading" role="heading" aria-level={2}>
						{title}
					</Text>
					{message ? <Text color="muted">{message}</Text> : null}
					{/* Cancel comes first so that it has the focus, and a stray Enter does no harm. */}
					<View style={styles.buttons}>
						<Button
							label={cancelLabel}
							variant="secondary"
							onPress={() => answer(false)}
							testID="confirm-cancel"
						/>
						<Button
							label={confirmLabel}
							variant={destructive ? 'danger' : 'primary'}
							onPress={() => answer(true)}
							testID="confirm-accept"
						/>
					</View>
				</View>
			</ScrollView>
		</Modal>
	)
}

const useStyles = makeStyles(({ colors, shadow }) => ({
	scrim: { backgroundColor: colors.scrim },
	center: {
		flexGrow: 1,
		alignItems: 'center',
		justifyContent: 'center',
		padding: space.xl,
	},
	card: {
		width: '100%',
		maxWidth: 400,
		padding: space.xl,
		gap: space.sm,
		borderRadius: radius.lg,
		backgroundColor: colors.background,
		...shadow,
	},
	buttons: {
		flexDirection: 'column-reverse',
		marginTop: space.lg,
		gap: space.sm,
	},
}))
