import { decode, encode } from 'jpeg-js'
import { inspectJpeg, notAPhoto, stripMetadata } from '../../src/photos/jpeg.js'
import {
	PREVIEW_EDGE_PIXELS,
	PREVIEW_QUALITY,
} from '../../src/photos/limits.js'

const RGBA = 4

/** The small JPEG that goes ahead of a photo. In the app the platform's image library makes it. */
export function makePreview(jpeg) {
	let image
	try {
		image = decode(jpeg, { useTArray: true, maxMemoryUsageInMB: 1024 })
	} catch (cause) {
		throw notAPhoto(cause)
	}
	const { data } = encode(shrink(image), PREVIEW_QUALITY * 100)
	return stripMetadata(data, inspectJpeg(jpeg).orientation)
}

/** Each pixel of the result is the mean of those that it covers. */
function shrink(image) {
	const longEdge = Math.max(image.width, image.height)
	const scale = Math.min(1, PREVIEW_EDGE_PIXELS / longEdge)
	const width = Math.ceil(image.width * scale)
	const height = Math.ceil(image.height * scale)
	const sums = new Uint32Array(width * height * RGBA)
	for (let y = 0, from = 0; y < image.height; y++) {
		const row = Math.floor((y * height) / image.height) * width
		for (let x = 0; x < image.width; x++, from += RGBA) {
			const to = (row + Math.floor((x * width) / image.width)) * RGBA
			sums[to] += image.data[from]
			sums[to + 1] += image.data[from + 1]
			sums[to + 2] += image.data[from + 2]
			// A JPEG has no alpha, so that place counts the pixels.
			sums[to + 3]++
		}
	}
	const data = Uint8Array.from(
		sums,
		(sum, at) => sum / sums[at - (at % RGBA) + 3],
	)
	return { width, height, data }
}
