import CRC32 from 'crc-32'
import { zlibSync } from 'fflate'
import { concatUint8Arrays } from 'uint8array-extras'

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10)
const EIGHT_BIT_RGBA = [8, 6, 0, 0, 0]
const FILTER_UP = 2

const word = (value) => [value >>> 24, value >>> 16, value >>> 8, value]

function chunk(type, data) {
	const bytes = new Uint8Array(data.length + 12)
	bytes.set([...word(data.length), ...new TextEncoder().encode(type)])
	bytes.set(data, 8)
	bytes.set(word(CRC32.buf(bytes.subarray(4, -4))), bytes.length - 4)
	return bytes
}

/** One pass, for a phone's sake: libraries that run on Hermes compress once per filter type. */
export function encodePng({ width, height, data }, deflate = zlibSync) {
	const stride = width * 4
	const rows = new Uint8Array((stride + 1) * height)
	rows.set(data.subarray(0, stride), 1)
	for (let from = stride, to = stride + 1; to < rows.length;) {
		rows[to++] = FILTER_UP
		for (const end = from + stride; from < end; from++) {
			rows[to++] = data[from] - data[from - stride]
		}
	}
	return concatUint8Arrays([
		SIGNATURE,
		chunk('IHDR', [...word(width), ...word(height), ...EIGHT_BIT_RGBA]),
		chunk('IDAT', deflate(rows, { level: 1 })),
		chunk('IEND', []),
	])
}
