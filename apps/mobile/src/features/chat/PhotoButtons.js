import Camera from 'lucide-react-native/icons/camera'
import CameraOff from 'lucide-react-native/icons/camera-off'
import ImageIcon from 'lucide-react-native/icons/image'
import ImageOff from 'lucide-react-native/icons/image-off'
import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useAppVisible } from '@/platform/app-state'
import {
	getDeniedSources,
	pickPicture,
	requestCamera,
} from '@/platform/photo-sources'
import { size } from '@/theme'
import { confirm, IconButton, showError, Spinner, toast } from '@/ui'
import { CameraCapture } from './CameraCapture'
import { FullScreen } from './FullScreen'
import { PhotoReview } from './PhotoReview'
import { preparePicture } from './prepare-picture'

export function PhotoButtons({ onSent }) {
	const [denied, setDenied] = useState({})
	const [cameraOpen, setCameraOpen] = useState(false)
	const [picture, setPicture] = useState()
	const [preparing, setPreparing] = useState(false)
	const appVisible = useAppVisible()

	// Again on return, since the phone's settings may have changed.
	useEffect(() => {
		if (appVisible) getDeniedSources().then(setDenied, showError)
	}, [appVisible])

	async function openCamera() {
		if (await requestCamera()) return setCameraOpen(true)
		toast('The camera is not available', 'Allow it in settings to take photos.')
		setDenied(await getDeniedSources())
	}

	async function openGallery() {
		const uri = await pickPicture()
		if (!uri) return
		setPreparing(true)
		await preparePicture(uri)
			.then(setPicture)
			.finally(() => setPreparing(false))
	}

	function close() {
		setCameraOpen(false)
		setPicture(undefined)
	}

	async function leave() {
		const discard =
			!picture ||
			(await confirm({
				title: 'Discard this photo?',
				confirmLabel: 'Discard',
				cancelLabel: 'Keep it',
				destructive: true,
			}))
		if (discard) close()
	}

	return (
		<>
			<IconButton
				icon={denied.camera ? CameraOff : Camera}
				label={denied.camera ? 'Camera, denied in settings' : 'Take a photo'}
				disabled={denied.camera}
				onPress={() => openCamera().catch(showError)}
				testID="composer-camera"
			/>
			{preparing ? (
				<Spinner style={styles.spinner} />
			) : (
				<IconButton
					icon={denied.gallery ? ImageOff : ImageIcon}
					label={
						denied.gallery ? 'Gallery, denied in settings' : 'Choose a photo'
					}
					disabled={denied.gallery}
					onPress={() => openGallery().catch(showError)}
					testID="composer-gallery"
				/>
			)}
			{(cameraOpen || picture) && (
				// One modal for both: iOS cannot present one while another is leaving.
				<FullScreen label="Send a photo" onClose={leave}>
					{picture ? (
						<PhotoReview
							picture={picture}
							onRetake={cameraOpen ? () => setPicture(undefined) : undefined}
							onClose={leave}
							onSent={() => {
								close()
								onSent()
							}}
						/>
					) : (
						<CameraCapture onPicture={setPicture} onClose={leave} />
					)}
				</FullScreen>
			)}
		</>
	)
}

const styles = StyleSheet.create({
	spinner: { width: size.target, height: size.target },
})
