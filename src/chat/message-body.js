import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'
import * as v from 'valibot'
import { MAX_PREVIEW_BYTES } from '../photos/limits.js'
import {
	isShowable,
	MAX_SEALED_PHOTO_BYTES,
	PHOTO_KEY_BYTES,
} from '../photos/sealed-photo.js'
import { bytesOf, bytesUpTo, count, textUpTo } from '../protocol/wire-fields.js'
import { MAX_MESSAGE_CODE_UNITS } from './fields.js'

const MAX_NAME_CODE_UNITS = 192

const whole = (min, max) =>
	v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max))

const photoPart = v.pipe(
	v.tuple([
		bytesOf(32),
		whole(1, MAX_SEALED_PHOTO_BYTES),
		bytesOf(PHOTO_KEY_BYTES),
		whole(1, 0xffff),
		whole(1, 0xffff),
		v.nullable(bytesUpTo(MAX_PREVIEW_BYTES)),
	]),
	// The bytes are copied: a view would keep the whole batch that they came in alive.
	v.transform(([blobId, size, key, width, height, preview]) => ({
		blobId: bytesToHex(blobId),
		size,
		key: Uint8Array.from(key),
		width,
		height,
		preview: preview && isShowable(preview) ? Uint8Array.from(preview) : null,
	})),
)

/** The opened body of a `msg` or `lora_text`. Later releases may add items and extras. */
export const messageBody = v.pipe(
	v.tuple([
		v.nullable(count),
		textUpTo(MAX_NAME_CODE_UNITS),
		whole(0, 0xffffff),
		textUpTo(MAX_MESSAGE_CODE_UNITS),
		v.optional(
			v.object({
				handheld: v.optional(v.boolean(), false),
				open: v.optional(v.boolean(), false),
				photo: v.optional(photoPart),
			}),
			{},
		),
	]),
	v.transform(([seconds, callsign, color, text, extras]) => ({
		sentAt: seconds === null ? null : seconds * 1000,
		callsign,
		color: `#${color.toString(16).padStart(6, '0').toUpperCase()}`,
		text,
		...extras,
	})),
)

/**
 * An array, with the rare fields in a trailing map, since each byte costs airtime. `open` is the
 * sender's consent to LoRa's public channel, which a node may switch to while the text is queued.
 */
export function encodeMessage({
	sentAt,
	callsign,
	color,
	text,
	handheld,
	open,
	photo,
}) {
	const body = [
		sentAt > 0 ? Math.floor(sentAt / 1000) : null,
		callsign,
		parseInt(color.slice(1), 16),
		text,
	]
	if (handheld) body.push({ handheld })
	else if (open) body.push({ open })
	else if (photo) body.push({ photo: encodePhoto(photo) })
	return body
}

function encodePhoto({ blobId, size, key, width, height, preview }) {
	return [hexToBytes(blobId), size, key, width, height, preview]
}
