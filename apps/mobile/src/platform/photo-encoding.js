import { stripMetadata } from '@core/photos/jpeg'
import { File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { Image } from 'react-native-compressor'
import { base64ToUint8Array } from 'uint8array-extras'

const UPRIGHT = 1

/** The picture at `uri` as an upright JPEG, no larger than `edge` either way. */
export async function encodeJpeg(uri, { edge, quality }) {
	// Given a path, iOS encodes a second time at its own quality, to copy the EXIF.
	// Android reads nothing but a path.
	const byValue = Platform.OS === 'ios'
	const base64 = await Image.compress(
		byValue ? await new File(uri).base64() : uri,
		{
			compressionMethod: 'auto',
			maxWidth: edge,
			maxHeight: edge,
			// iOS falls back to 0.8 for a number that a 32-bit float cannot hold exactly.
			quality: Math.fround(quality),
			input: byValue ? 'base64' : 'uri',
			output: 'jpg',
			// Asked for a file, it copies the GPS tags, or hands back the original if that is smaller.
			returnableOutputType: 'base64',
		},
	)
	// Android breaks its base64 into lines.
	return stripMetadata(base64ToUint8Array(base64.replace(/\s/g, '')), UPRIGHT)
}

/** The camera and the picker leave an unsealed copy, GPS tags and all, in the cache. */
export function discardPicture(uri) {
	if (!uri.startsWith(Paths.cache.uri)) return
	const file = new File(uri)
	if (file.exists) file.delete()
}
