import { concatUint8Arrays } from 'uint8array-extras'
import { UserError } from '../errors.js'

const MARK = 0xff
const START_OF_IMAGE = 0xd8
const END_OF_IMAGE = 0xd9
const START_OF_SCAN = 0xda
const APP0 = 0xe0
const APP1 = 0xe1
const APP15 = 0xef
/** Baseline, extended and progressive: the frame types that phones and browsers draw. */
const FRAME_TYPES = [0xc0, 0xc1, 0xc2]
/** The application segments that colours depend on, by their leading text. */
const COLOR_SEGMENTS = ['JFIF\0', 'ICC_PROFILE\0', 'Adobe']
const EXIF = 'Exif\0\0'
const ORIENTATION_TAG = 0x0112
const UPRIGHT = 1
const SEGMENT_HEADER_BYTES = 4

export const notAPhoto = (cause) =>
	new UserError('not_a_photo', 'That file is not a photo, or it is damaged', {
		cause,
	})

const viewOf = (bytes) =>
	new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
const codesOf = (text) => [...text].map((letter) => letter.charCodeAt(0))
const opensWith = ({ bytes }, text) =>
	codesOf(text).every((code, at) => bytes[SEGMENT_HEADER_BYTES + at] === code)

/**
 * The picture's size as it is shown, and its orientation.
 * Throws a UserError unless the bytes are one whole JPEG.
 */
export function inspectJpeg(jpeg) {
	return describe(splitSegments(jpeg))
}

/**
 * The same picture without EXIF, XMP, IPTC, thumbnails or anything appended to the file.
 * Nothing is decoded, so of all that only the orientation has to stay.
 */
export function stripMetadata(jpeg, orientation) {
	const segments = splitSegments(jpeg)
	const turn = orientation ?? describe(segments).orientation
	const kept = segments.filter(
		(segment) =>
			segment.type < APP0 ||
			segment.type > APP15 ||
			COLOR_SEGMENTS.some((name) => opensWith(segment, name)),
	)
	const parts = kept.map(({ bytes }) => bytes)
	if (turn !== UPRIGHT) {
		parts.splice(kept[0].type === APP0 ? 1 : 0, 0, orientationSegment(turn))
	}
	return concatUint8Arrays([
		Uint8Array.of(MARK, START_OF_IMAGE),
		...parts,
		Uint8Array.of(MARK, END_OF_IMAGE),
	])
}

function splitSegments(jpeg) {
	if (jpeg[0] !== MARK || jpeg[1] !== START_OF_IMAGE) throw notAPhoto()
	const segments = []
	let at = 2
	for (;;) {
		// Decoders skip padding and stray bytes between segments, so some writers leave them.
		at = nextMarker(jpeg, at)
		const type = jpeg[at + 1]
		if (type === END_OF_IMAGE) return segments
		let end = at + 2 + ((jpeg[at + 2] << 8) | jpeg[at + 3])
		if (end < at + SEGMENT_HEADER_BYTES) throw notAPhoto()
		if (type === START_OF_SCAN) end = nextMarker(jpeg, end)
		segments.push({ type, bytes: jpeg.subarray(at, end) })
		at = end
	}
}

/** Escaped bytes and restart markers belong to the scan around them. */
function nextMarker(jpeg, from) {
	for (let at = from; (at = jpeg.indexOf(MARK, at)) >= 0; at++) {
		const type = jpeg[at + 1]
		const isRestart = type >= 0xd0 && type <= 0xd7
		if (type && type !== MARK && !isRestart) return at
	}
	throw notAPhoto()
}

function describe(segments) {
	const frame = segments.find(({ type }) => FRAME_TYPES.includes(type))?.bytes
	const hasScan = segments.some(({ type }) => type === START_OF_SCAN)
	if (!hasScan || !(frame?.length > 9)) throw notAPhoto()
	const rows = viewOf(frame).getUint16(5)
	const columns = viewOf(frame).getUint16(7)
	if (!rows || !columns) throw notAPhoto()

	const exif = segments.find(
		(segment) => segment.type === APP1 && opensWith(segment, EXIF),
	)
	const orientation = exif ? readOrientation(exif.bytes) : UPRIGHT
	const onItsSide = orientation >= 5
	return {
		width: onItsSide ? rows : columns,
		height: onItsSide ? columns : rows,
		orientation,
	}
}

function readOrientation(segment) {
	const tiff = viewOf(segment.subarray(SEGMENT_HEADER_BYTES + EXIF.length))
	const entryBytes = 12
	if (tiff.byteLength < 8) return UPRIGHT
	const littleEndian = tiff.getUint16(0) === 0x4949
	const directory = tiff.getUint32(4, littleEndian)
	if (directory + 2 > tiff.byteLength) return UPRIGHT
	const end = Math.min(
		directory + 2 + entryBytes * tiff.getUint16(directory, littleEndian),
		tiff.byteLength,
	)
	for (let at = directory + 2; at + entryBytes <= end; at += entryBytes) {
		if (tiff.getUint16(at, littleEndian) !== ORIENTATION_TAG) continue
		const value = tiff.getUint16(at + 8, littleEndian)
		if (value >= 1 && value <= 8) return value
	}
	return UPRIGHT
}

function orientationSegment(orientation) {
	const tiffHeader = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8]
	const entry = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0]
	const body = [...codesOf(EXIF), ...tiffHeader, 0, 1, ...entry, 0, 0, 0, 0]
	return Uint8Array.of(MARK, APP1, 0, body.length + 2, ...body)
}
