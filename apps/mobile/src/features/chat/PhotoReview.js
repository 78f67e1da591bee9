import SendHorizontal from 'lucide-react-native/icons/send-horizontal'
import { useMemo, useState } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { useClient } from '@/client/ClientProvider'
import { space } from '@/theme'
import { Button, Field, Screen, useAction } from '@/ui'
import { jpegUri } from './use-photo-uri'

/** A photo holds a weak link for many seconds, so it is looked at before it goes. */
export function PhotoReview({ picture, onRetake, onSent, onClose }) {
	const { chat } = useClient()
	const [caption, setCaption] = useState('')
	const source = useMemo(() => ({ uri: jpegUri(picture.jpeg) }), [picture])
	const sending = useAction(async () => {
		await chat.sendPhoto({ ...picture, caption: caption.trim() })
		onSent()
	})

	return (
		<Screen
			title="Send a photo"
			subtitle={`${Math.ceil(picture.jpeg.length / 1024)} KB, without its location tags`}
			back={onClose}
			scroll={false}
			testID="photo-review"
			footer={
				<>
					<Field
						label="Caption (optional)"
						value={caption}
						onChangeText={setCaption}
						error={sending.error}
						testID="photo-caption"
					/>
					<View style={styles.buttons}>
						{onRetake && (
							<Button label="Retake" variant="secondary" onPress={onRetake} />
						)}
						<Button
							label="Send"
							icon={SendHorizontal}
							busy={sending.busy}
							onPress={() => sending.run()}
							style={styles.fill}
							testID="photo-send"
						/>
					</View>
				</>
			}
		>
			<Image
				source={source}
				resizeMode="contain"
				aria-label="The photo to send"
				style={styles.fill}
			/>
		</Screen>
	)
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	buttons: { flexDirection: 'row', gap: space.sm, marginTop: space.xs },
})
