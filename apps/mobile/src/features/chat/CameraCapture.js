import { CameraView } from 'expo-camera'
import Camera from 'lucide-react-native/icons/camera'
import SwitchCamera from 'lucide-react-native/icons/switch-camera'
import Zap from 'lucide-react-native/icons/zap'
import ZapOff from 'lucide-react-native/icons/zap-off'
import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { size, space } from '@/theme'
import { Banner, IconButton, Screen, useAction } from '@/ui'
import { preparePicture } from './prepare-picture'

const SHUTTER_SIZE = 80

export function CameraCapture({ onPicture, onClose }) {
	const camera = useRef()
	const [ready, setReady] = useState(false)
	const [failure, setFailure] = useState()
	const [facingBack, setFacingBack] = useState(true)
	const [flash, setFlash] = useState(false)
	const shot = useAction(async () => {
		const { uri } = await camera.current
			.takePictureAsync({ quality: 0.9 })
			.catch((cause) => {
				throw new Error('The camera was not ready. Try again.', { cause })
			})
		onPicture(await preparePicture(uri))
	})
	const problem = failure ?? shot.error

	return (
		<Screen
			title="Take a photo"
			back={onClose}
			scroll={false}
			padded={false}
			wide
			testID="camera"
			footer={
				<View style={styles.controls}>
					<IconButton
						icon={flash ? Zap : ZapOff}
						label="Flash"
						variant="tonal"
						size={size.control}
						active={flash}
						onPress={() => setFlash(!flash)}
					/>
					<IconButton
						icon={Camera}
						label="Take the photo"
						variant="primary"
						size={SHUTTER_SIZE}
						disabled={!ready || shot.busy}
						onPress={() => shot.run()}
						testID="camera-shutter"
					/>
					<IconButton
						icon={SwitchCamera}
						label="Switch camera"
						variant="tonal"
						size={size.control}
						onPress={() => setFacingBack(!facingBack)}
					/>
				</View>
			}
		>
			<CameraView
				ref={camera}
				facing={facingBack ? 'back' : 'front'}
				flash={flash ? 'on' : 'off'}
				responsiveOrientationWhenOrientationLocked
				onCameraReady={() => setReady(true)}
				onMountError={() =>
					setFailure('The camera did not start. Another app may be using it.')
				}
				style={styles.viewfinder}
			/>
			{problem && (
				<Banner text={problem} tone="danger" style={styles.problem} />
			)}
		</Screen>
	)
}

const styles = StyleSheet.create({
	viewfinder: { flex: 1, backgroundColor: 'black' },
	problem: {
		position: 'absolute',
		top: space.lg,
		left: space.lg,
		right: space.lg,
	},
	controls: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: space.xxl,
		paddingVertical: space.lg,
	},
})
