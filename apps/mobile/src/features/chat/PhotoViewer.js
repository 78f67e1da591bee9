import Info from 'lucide-react-native/icons/info'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { useState } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'
import { space } from '@/theme'
import { IconButton, Screen, Text } from '@/ui'
import { formatMoment } from './format-time'
import { FullScreen } from './FullScreen'
import { MessageSheet } from './MessageSheet'
import { usePhotoUri } from './use-photo-uri'
import { useSender } from './use-sender'
import { useToday } from './use-today'
import { useZoom } from './use-zoom'

export function PhotoViewer({ message, onClose }) {
	const { label } = useSender(message)
	const { uri, previewUri } = usePhotoUri(message)
	const { gesture, style, onLayout, zoomBy } = useZoom(message.photo)
	const [detailsOpen, setDetailsOpen] = useState(false)
	const today = useToday()

	return (
		<FullScreen label={`Photo from ${label}`} onClose={onClose}>
			<Screen
				title={label}
				subtitle={formatMoment(message.createdAt, today)}
				back={onClose}
				scroll={false}
				padded={false}
				wide
				testID="photo-viewer"
				actions={
					<IconButton
						icon={Info}
						label="Details"
						onPress={() => setDetailsOpen(true)}
						testID="photo-details"
					/>
				}
				footer={
					message.text ? (
						<Text center numberOfLines={4} style={styles.caption}>
							{message.text}
						</Text>
					) : null
				}
			>
				<GestureDetector gesture={gesture}>
					<View style={styles.frame} onLayout={onLayout} collapsable={false}>
						<Animated.View style={[styles.fill, style]} testID="photo-zoomed">
							<Image
								source={{ uri: uri ?? previewUri ?? undefined }}
								resizeMode="contain"
								aria-label={message.text || 'Photo'}
								style={styles.picture}
							/>
						</Animated.View>
					</View>
				</GestureDetector>
				{/* A pinch is hard in gloves, and a mouse has none. */}
				<View style={styles.buttons}>
					<IconButton
						icon={ZoomOut}
						label="Zoom out"
						variant="floating"
						onPress={() => zoomBy(1 / 2)}
					/>
					<IconButton
						icon={ZoomIn}
						label="Zoom in"
						variant="floating"
						onPress={() => zoomBy(2)}
					/>
				</View>
			</Screen>
			{detailsOpen && (
				<MessageSheet message={message} onClose={() => setDetailsOpen(false)} />
			)}
		</FullScreen>
	)
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	frame: { flex: 1, overflow: 'hidden', backgroundColor: 'black' },
	// Or a browser drags the picture away instead of panning it.
	picture: { flex: 1, pointerEvents: 'none' },
	caption: { padding: space.lg },
	buttons: {
		position: 'absolute',
		right: space.lg,
		bottom: space.lg,
		flexDirection: 'row',
		gap: space.md,
	},
})
