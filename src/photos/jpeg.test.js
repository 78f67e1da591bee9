import assert from 'node:assert/strict'
import { test } from 'node:test'
import { decode } from 'jpeg-js'
import { concatUint8Arrays } from 'uint8array-extras'
import { inspectJpeg, stripMetadata } from './jpeg.js'
import { cleanPhoto } from './sealed-photo.js'
import {
	GPS_TEXT,
	holds,
	makeJpeg,
	withExif,
	withSegment,
} from './test-helpers.js'

const plain = makeJpeg()
const text = (words) => new TextEncoder().encode(words)

test('a photo without metadata is left byte for byte', () => {
	assert.deepEqual(stripMetadata(plain), plain)
})

test('EXIF, XMP, IPTC and a picture appended to the file are all removed', () => {
	let tagged = withExif(plain, 1)
	tagged = withSegment(tagged, 0xe1, text(`XMP ${GPS_TEXT}`))
	tagged = withSegment(tagged, 0xe2, text(`MPF\0${GPS_TEXT}`))
	tagged = withSegment(tagged, 0xed, text(`Photoshop 3.0\0${GPS_TEXT}`))
	tagged = concatUint8Arrays([tagged, withExif(plain, 1)])

	assert.deepEqual(stripMetadata(tagged), plain)
})

test('the color profile stays', () => {
	const profiled = withSegment(plain, 0xe2, text('ICC_PROFILE\0wide gamut'))
	assert.deepEqual(stripMetadata(profiled), profiled)
})

test('a turned photo keeps its orientation and its pixels, and loses its GPS', () => {
	for (let orientation = 2; orientation <= 8; orientation++) {
		const clean = stripMetadata(withExif(plain, orientation))
		const [width, height] = orientation >= 5 ? [48, 64] : [64, 48]

		assert.deepEqual(inspectJpeg(clean), { width, height, orientation })
		assert.equal(holds(clean, GPS_TEXT), false)
		assert.deepEqual(decode(clean).data, decode(plain).data)
	}
})

test('padding between segments is accepted', () => {
	const padded = Uint8Array.of(0xff, 0xd8, 0xff, 0xff, ...plain.subarray(2))
	assert.deepEqual(stripMetadata(padded), plain)
})

test('other files and cut-off photos are refused by name', () => {
	const files = [
		new Uint8Array(),
		text('field notes'),
		Uint8Array.of(0xff, 0xd8, 0xff, 0xd9),
		plain.subarray(0, -20),
	]
	for (const file of files) {
		assert.throws(() => cleanPhoto(file), { code: 'not_a_photo' })
	}
})

test('300 KB is allowed, one byte more is not, and metadata does not count', () => {
	const ofSize = (size) => {
		const filler = new Uint8Array(size - plain.length)
		return concatUint8Arrays([
			plain.subarray(0, -2),
			filler,
			plain.subarray(-2),
		])
	}
	assert.equal(cleanPhoto(withExif(ofSize(307_200), 1)).jpeg.length, 307_200)
	assert.throws(() => cleanPhoto(ofSize(307_201)), {
		message: 'That photo is 301 KB, and the mesh carries at most 300 KB',
	})
})

test('a small file that claims a huge picture is refused', () => {
	const bomb = plain.slice()
	const frame = Buffer.from(bomb).indexOf(Buffer.of(0xff, 0xc0))
	bomb.fill(0x7f, frame + 5, frame + 9)
	assert.throws(() => cleanPhoto(bomb), /32639×32639/)
})
