import jpeg from 'jpeg-js'
import omggif from 'omggif'
import UPNG from 'upng-js'
import { damagedMap } from '../damaged.js'

const DECODERS = {
	jpeg: (bytes) =>
		jpeg.decode(bytes, { useTArray: true, maxMemoryUsageInMB: 2048 }).data,
	png(bytes) {
		const [firstFrame] = UPNG.toRGBA8(UPNG.decode(bytes))
		return new Uint8Array(firstFrame)
	},
	gif(bytes) {
		const gif = new omggif.GifReader(bytes)
		const data = new Uint8Array(gif.width * gif.height * 4)
		gif.decodeAndBlitFrameRGBA(0, data)
		return data
	},
}

/** An overlay's image as RGBA `{ width, height, data }`. */
export async function decodeImage({ type, width, height, path, read }) {
	const bytes = await read()
	try {
		return { width, height, data: DECODERS[type](bytes) }
	} catch {
		throw damagedMap(`the image ${path} cannot be decoded`)
	}
}
