import { splitGraphemes } from 'unicode-segmenter/grapheme'

/** Room for " 100/999", which follows the callsign when a text needs several packets. */
const COUNTER_BYTES = 8

const byteLength = Buffer.byteLength

/** Words; characters where a word is too long for a packet; code points where a character is. */
function* pieces(text, maxBytes) {
	for (const word of text.match(/\S+\s*|\s+/g) ?? []) {
		if (byteLength(word) <= maxBytes) yield word
		else {
			for (const character of splitGraphemes(word)) {
				if (byteLength(character) <= maxBytes) yield character
				else yield* character
			}
		}
	}
}

function fill(text, maxBytes) {
	const parts = ['']
	for (const piece of pieces(text, maxBytes)) {
		if (byteLength(parts.at(-1) + piece) > maxBytes) parts.push('')
		parts[parts.length - 1] += piece
	}
	return parts
}

/** "Wren: text", or "Wren 1/2: te" and "Wren 2/2: xt", each within `maxBytes` of UTF-8. */
export function splitForRadio({ callsign, text }, maxBytes) {
	const [name] = fill(callsign, maxBytes / 3)
	const whole = `${name}: ${text}`
	if (byteLength(whole) <= maxBytes) return [whole]
	const room = maxBytes - byteLength(`${name}: `) - COUNTER_BYTES
	const parts = fill(text, room)
	return parts.map(
		(part, index) => `${name} ${index + 1}/${parts.length}: ${part.trimEnd()}`,
	)
}
