import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import X from 'lucide-react-native/icons/x'
import {
	KeyboardAvoidingView,
	Modal,
	Platform,
	StyleSheet,
	View,
} from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { makeStyles, radius, size, space } from '@/theme'
import { IconButton } from './IconButton'
import { Overlays } from './Overlays'
import { Text } from './Text'
import { useDismissKey } from './use-dismiss-key'

const SLIDE = { duration: 200 }
// To reveal a focused field, a browser would scroll the library's `overflow: hidden` box while the
// sheet is still sliding in. Detached, it has no such box, and ours clips without scrolling.
const CLIPS_ITSELF = Platform.OS === 'web'

export function Sheet({ open, modal = true, ...props }) {
	if (!open) return null
	return modal ? <ModalSheet {...props} /> : <InlineSheet {...props} />
}

function ModalSheet(props) {
	const styles = useStyles()
	const insets = useSafeAreaInsets()
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			supportedOrientations={['portrait', 'landscape']}
			aria-label={props.title}
			onRequestClose={props.onClose}
		>
			{/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
			<GestureHandlerRootView style={styles.fill}>
				<View
					onStartShouldSetResponder={() => true}
					onResponderRelease={props.onClose}
					testID="sheet-scrim"
					style={styles.scrim}
				/>
				<Panel bottomInset={insets.bottom} {...props} />
				<Overlays />
			</GestureHandlerRootView>
		</Modal>
	)
}

function InlineSheet(props) {
	useDismissKey(props.onClose)
	return <Panel bottomInset={0} {...props} />
}

function Panel({
	title,
	subtitle,
	onClose,
	bottomInset,
	children,
	style,
	testID,
}) {
	const styles = useStyles()
	const insets = useSafeAreaInsets()
	return (
		<KeyboardAvoidingView behavior="padding" style={styles.layer}>
			<View style={styles.column}>
				<BottomSheet
					accessible={false}
					accessibilityRole={null}
					accessibilityLabel={null}
					detached={CLIPS_ITSELF}
					enableOverDrag={false}
					enablePanDownToClose
					// Dragging the content would fight with selecting text and with sideways lists.
					enableContentPanningGesture={false}
					animationConfigs={SLIDE}
					topInset={insets.top + space.xl}
					backgroundComponent={Ground}
					handleComponent={Handle}
					onClose={onClose}
				>
					<BottomSheetScrollView keyboardShouldPersistTaps="handled">
						<View
							style={[
								styles.content,
								{ paddingBottom: bottomInset + space.lg },
							]}
							testID={testID}
						>
							<View style={styles.header}>
								<View style={styles.fill}>
									<Text variant="heading" role="heading" aria-level={2}>
										{title}
									</Text>
									{subtitle ? (
										<Text variant="caption" color="muted">
											{subtitle}
										</Text>
									) : null}
								</View>
								<IconButton
									icon={X}
									label="Close"
									variant="tonal"
									onPress={onClose}
									testID="sheet-close"
								/>
							</View>
							<View style={style}>{children}</View>
						</View>
					</BottomSheetScrollView>
				</BottomSheet>
			</View>
		</KeyboardAvoidingView>
	)
}

function Ground({ style }) {
	return <View style={[style, useStyles().ground]} />
}

function Handle() {
	const styles = useStyles()
	return (
		<View style={styles.handle}>
			<View style={styles.grip} />
		</View>
	)
}

const useStyles = makeStyles(({ colors, shadow }) => ({
	fill: { flex: 1 },
	scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
	layer: {
		...StyleSheet.absoluteFill,
		pointerEvents: 'box-none',
		overflow: CLIPS_ITSELF ? 'clip' : 'visible',
	},
	column: {
		flex: 1,
		width: '100%',
		maxWidth: size.content,
		alignSelf: 'center',
		pointerEvents: 'box-none',
	},
	ground: {
		borderTopLeftRadius: radius.lg,
		borderTopRightRadius: radius.lg,
		backgroundColor: colors.background,
		pointerEvents: 'none',
		...shadow,
	},
	handle: { height: 20, alignItems: 'center', justifyContent: 'center' },
	grip: {
		width: 40,
		height: space.xs,
		borderRadius: radius.pill,
		backgroundColor: colors.border,
	},
	content: { paddingHorizontal: space.lg },
	header: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.md,
		marginBottom: space.sm,
	},
}))
