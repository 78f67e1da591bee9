import { encode } from 'jpeg-js'
import { concatUint8Arrays } from 'uint8array-extras'

export const GPS_TEXT = 'GPS 46.1234N 14.5678E'

/** A real JPEG, red on its left and blue on its right. `noise` (0 to 255) makes it larger. */
export function makeJpeg({
	width = 64,
	height = 48,
	noise = 0,
	quality = 60,
} = {}) {
	const data = new Uint8ClampedArray(width * height * 4)
	let seed = 1
	for (let pixel = 0; pixel < width * height; pixel++) {
		seed = (seed * 48271) % 0x7fffffff
		const grain = ((seed % 256) / 255 - 0.5) * noise
		const [red, blue] = pixel % width < width / 2 ? [200, 40] : [40, 200]
		data.set([red + grain, 90 + grain, blue + grain, 255], pixel * 4)
	}
	return new Uint8Array(encode({ width, height, data }, quality).data)
}

export function withSegment(jpeg, type, body) {
	const length = body.length + 2
	return concatUint8Arrays([
		jpeg.subarray(0, 2),
		Uint8Array.of(0xff, type, length >> 8, length & 0xff),
		body,
		jpeg.subarray(2),
	])
}

/** With EXIF as cameras write it: little-endian, an orientation, and a pointer to GPS data. */
export function withExif(jpeg, orientation) {
	const header = [0x49, 0x49, 42, 0, 8, 0, 0, 0]
	const turn = [0x12, 0x01, 3, 0, 1, 0, 0, 0, orientation, 0, 0, 0]
	const gps = [0x25, 0x88, 4, 0, 1, 0, 0, 0, 38, 0, 0, 0]
	const tiff = [...header, 2, 0, ...turn, ...gps, 0, 0, 0, 0, 0, 0]
	const body = [...Buffer.from('Exif\0\0'), ...tiff, ...Buffer.from(GPS_TEXT)]
	return withSegment(jpeg, 0xe1, Uint8Array.from(body))
}

export const holds = (bytes, text) => Buffer.from(bytes).includes(text)
