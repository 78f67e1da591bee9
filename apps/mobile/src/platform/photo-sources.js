import { notAPhoto } from '@core/photos/jpeg'
import { Camera } from 'expo-camera'
import {
	getMediaLibraryPermissionsAsync,
	launchImageLibraryAsync,
} from 'expo-image-picker'
import { Platform } from 'react-native'
import { permissionState } from './permission-state'
import { discardPicture } from './photo-encoding'

// In a browser expo-camera always says that it can ask again, which is not so.
const isDenied = (response) =>
	Platform.OS === 'web'
		? response.status === 'denied'
		: permissionState(response) === 'denied'

export async function getDeniedSources() {
	return {
		camera: isDenied(await Camera.getCameraPermissionsAsync()),
		gallery: isDenied(await getMediaLibraryPermissionsAsync()),
	}
}

export async function requestCamera() {
	return (await Camera.requestCameraPermissionsAsync()).granted
}

/**
 * The chosen picture's address, or undefined. The system's picker hands over that one picture,
 * so the app never asks for the whole gallery.
 */
export async function pickPicture() {
	const { assets } = await launchImageLibraryAsync({
		mediaTypes: ['images'],
		quality: 1,
	}).catch((cause) => {
		throw notAPhoto(cause)
	})
	if (!assets) return undefined
	const [{ uri, type, width }] = assets
	// The compressor crashes iOS on a file that it cannot decode.
	if (type === 'image' && width > 0) return uri
	discardPicture(uri)
	throw notAPhoto()
}
