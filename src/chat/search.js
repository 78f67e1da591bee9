export const MAX_SEARCH_RESULTS = 100
/** The thread is read in steps, so that sending does not wait behind a search. */
const STEP = 1000
/** Words and the spaces between them. */
const PIECES_BEFORE_MATCH = 6
const PIECES_SHOWN = 60
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g
const CURLY_APOSTROPHES = /[\u2018\u2019]/g
const PLAIN = /^[ -~]*$/

/** Text as it is compared: without case or accents, however a keyboard composed it. */
function fold(text) {
	if (PLAIN.test(text)) return text.toLowerCase()
	return text
		.normalize('NFKD')
		.replace(ACCENTS, '')
		.replace(CURLY_APOSTROPHES, "'")
		.toLowerCase()
}

const searchWords = (query) => fold(query).split(/\s+/).filter(Boolean)

/** The newest messages that hold every word of the query in their text or callsign. */
export async function searchThread(thread, query, { signal } = {}) {
	const words = searchWords(query)
	const results = []
	let from
	let more = words.length > 0
	while (more && results.length < MAX_SEARCH_RESULTS && !signal?.aborted) {
		const step = await thread.read({ from, backward: true, count: STEP })
		for (const message of step.found) {
			const text = fold(`${message.callsign} ${message.text}`)
			if (words.every((word) => text.includes(word))) results.push(message)
		}
		from = step.found.at(-1)?.id
		more = step.more
	}
	return results.slice(0, MAX_SEARCH_RESULTS)
}

/** The text from just before its first match, as pieces `{ text, matches }`. */
export function markMatches(text, query) {
	const words = searchWords(query)
	const pieces = text
		.replace(/\s+/g, ' ')
		.split(/( )/)
		.map((piece) => ({
			text: piece,
			matches: words.some((word) => fold(piece).includes(word)),
		}))
	const start = pieces.findIndex(({ matches }) => matches) - PIECES_BEFORE_MATCH
	if (start <= 0) return pieces.slice(0, PIECES_SHOWN)
	return [{ text: '…' }, ...pieces.slice(start, start + PIECES_SHOWN)]
}
