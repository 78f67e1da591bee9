import { Modal, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { AboveTabBar } from '@/ui/Screen'
import { Overlays } from '@/ui/Overlays'

/** Covers the tabs with a screen, while the thread keeps its place underneath. */
export function FullScreen({ label, onClose, children }) {
	return (
		<Modal
			statusBarTranslucent
			navigationBarTranslucent
			supportedOrientations={['portrait', 'landscape']}
			aria-label={label}
			onRequestClose={onClose}
		>
			<GestureHandlerRootView style={styles.fill}>
				<AboveTabBar value={false}>{children}</AboveTabBar>
				<Overlays />
			</GestureHandlerRootView>
		</Modal>
	)
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
