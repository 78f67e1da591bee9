import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { fuzzOptions } from '../../testing/fuzz.js'
import { inspectJpeg, stripMetadata } from './jpeg.js'
import { makeJpeg, withExif } from './test-helpers.js'

const original = withExif(makeJpeg({ width: 16, height: 8 }), 6)
const edit = fc.tuple(
	fc.nat(original.length - 1),
	fc.oneof(fc.constantFrom(0, 0xff, 0xd9, 0xda), fc.nat(255)),
)

test('a damaged JPEG is refused with a message, or stripped to the same picture', () => {
	fc.assert(
		fc.property(fc.array(edit, { maxLength: 12 }), (edits) => {
			const file = original.slice()
			for (const [at, value] of edits) file[at] = value
			let stripped
			try {
				stripped = stripMetadata(file)
			} catch (error) {
				return assert.equal(error.code, 'not_a_photo')
			}
			assert.deepEqual(inspectJpeg(stripped), inspectJpeg(file))
			assert.deepEqual(stripMetadata(stripped), stripped)
		}),
		fuzzOptions,
	)
})
