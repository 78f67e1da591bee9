import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import { Platform } from 'react-native'

/**
 * Asks for a map file, and resolves to `{ name, size, uri, file, release() }` or to undefined.
 * Any type may be chosen, since no system knows .mbtiles and iOS would grey such files out.
 */
export async function pickMapFile() {
	// Android would make the copy on its main thread, and a large map would freeze the app.
	const { assets } = await getDocumentAsync({ copyToCacheDirectory: false })
	if (!assets?.length) return undefined
	const [{ name, size, uri, file }] = assets
	function release() {
		if (Platform.OS === 'web') URL.revokeObjectURL(uri)
		// iOS hands over a copy, where Android hands over the user's own file.
		if (Platform.OS === 'ios') new File(uri).delete()
	}
	return { name, size: size ?? 0, uri, file, release }
}
