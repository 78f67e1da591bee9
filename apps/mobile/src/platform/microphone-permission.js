import {
	getRecordingPermissionsAsync,
	requestRecordingPermissionsAsync,
} from 'expo-audio'
import { permissionState } from './permission-state'

export async function getMicrophonePermission() {
	return permissionState(await getRecordingPermissionsAsync())
}

export async function requestMicrophonePermission() {
	return permissionState(await requestRecordingPermissionsAsync())
}
