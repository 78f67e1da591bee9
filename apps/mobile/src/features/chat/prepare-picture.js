import { notAPhoto } from '@core/photos/jpeg'
import {
	PHOTO_EDGE_PIXELS,
	PHOTO_QUALITY,
	PREVIEW_EDGE_PIXELS,
	PREVIEW_QUALITY,
} from '@core/photos/limits'
import { cleanPhoto } from '@core/photos/sealed-photo'
import { discardPicture, encodeJpeg } from '@/platform/photo-encoding'

/** Turns the camera's or the gallery's picture into `{ jpeg, preview }`, or says why it cannot. */
export async function preparePicture(uri) {
	const encode = (edge, quality) =>
		encodeJpeg(uri, { edge, quality }).catch((cause) => {
			throw notAPhoto(cause)
		})
	try {
		const { jpeg } = cleanPhoto(await encode(PHOTO_EDGE_PIXELS, PHOTO_QUALITY))
		return { jpeg, preview: await encode(PREVIEW_EDGE_PIXELS, PREVIEW_QUALITY) }
	} finally {
		discardPicture(uri)
	}
}
