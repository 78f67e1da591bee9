import { bytesToHex } from '@noble/hashes/utils.js'
import { UserError } from '../errors.js'
import { NONCE_BYTES } from '../keys/sealing.js'
import { inspectJpeg, stripMetadata } from './jpeg.js'
import {
	MAX_PHOTO_BYTES,
	MAX_PHOTO_PIXELS,
	MAX_PREVIEW_BYTES,
} from './limits.js'

export const PHOTO_KEY_BYTES = 32
export const MAX_SEALED_PHOTO_BYTES = MAX_PHOTO_BYTES + 16
// Each photo has a key of its own, so a fixed nonce is safe, and sealing it
// again for a later upload gives the same blob.
const NONCE = new Uint8Array(NONCE_BYTES)

export const sealPhoto = (crypto, key, jpeg) => crypto.seal(key, NONCE, jpeg)

/** The JPEG without its metadata, and its size. Throws a UserError if it may not be sent. */
export function cleanPhoto(file) {
	const jpeg = stripMetadata(file)
	if (jpeg.length > MAX_PHOTO_BYTES) {
		throw new UserError(
			'photo_too_large',
			`That photo is ${Math.ceil(jpeg.length / 1024)} KB, and the mesh carries at most ${MAX_PHOTO_BYTES / 1024} KB`,
		)
	}
	return { jpeg, ...measure(jpeg) }
}

/** The JPEG to keep, and the description that travels inside its message. */
export function preparePhoto(crypto, { jpeg: file, preview: thumbnail }) {
	const { jpeg, width, height } = cleanPhoto(file)
	const preview = thumbnail && stripMetadata(thumbnail)
	const key = crypto.randomBytes(PHOTO_KEY_BYTES)
	const blob = sealPhoto(crypto, key, jpeg)
	const photo = {
		blobId: bytesToHex(crypto.sha256(blob)),
		size: blob.length,
		key,
		width,
		height,
		preview: preview?.length <= MAX_PREVIEW_BYTES ? preview : null,
	}
	return { jpeg, photo }
}

/** Undefined when the blob was changed on its way. */
export function openPhoto(crypto, key, blob) {
	try {
		return crypto.open(key, NONCE, blob)
	} catch {
		return undefined
	}
}

/** Whether a teammate's bytes are safe to hand to an image decoder. */
export function isShowable(jpeg) {
	try {
		return Boolean(measure(jpeg))
	} catch {
		return false
	}
}

function measure(jpeg) {
	const { width, height, orientation } = inspectJpeg(jpeg)
	if (width * height > MAX_PHOTO_PIXELS) {
		throw new UserError(
			'photo_too_large',
			`That photo is ${width}×${height}, and phones show at most ${MAX_PHOTO_PIXELS / 1e6} megapixels`,
		)
	}
	return { width, height, orientation }
}
