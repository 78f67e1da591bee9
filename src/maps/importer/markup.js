import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import { Parser } from 'htmlparser2'
import { oneLine } from '../layer-record.js'
import { MAX_NESTING } from './limits.js'

const DECLARED_ENCODING =
	/^\s*<\?xml[^>]*encoding\s*=\s*["']((?:iso-8859|windows)-\d+)/i

/** One short line of text from what may be HTML, as attributions usually are. */
export function plainText(html = '') {
	let text = ''
	new Parser({ ontext: (part) => (text += part) }).end(html)
	return oneLine(text)
}

function decode(bytes) {
	const prolog = String.fromCharCode(...bytes.subarray(0, 100))
	return legacyHookDecode(bytes, DECLARED_ENCODING.exec(prolog)?.[1])
}

/**
 * The root element of an XML file, as `{ name, id, text, children }`. Names lose their prefix and
 * case, since many tools use prefixes that they never declare. Throws if the file is cut short.
 */
export function parseXml(bytes) {
	const document = { text: '', children: [] }
	const open = [document]
	const parser = new Parser(
		{
			onopentag(name, { id }) {
				const local = name.slice(name.indexOf(':') + 1).toLowerCase()
				const element = { name: local, id, text: '', children: [] }
				open.at(-1).children.push(element)
				if (open.push(element) > MAX_NESTING) {
					throw new SyntaxError('is nested too deeply')
				}
			},
			ontext(text) {
				open.at(-1).text += text
			},
			onclosetag() {
				open.pop()
			},
		},
		{ xmlMode: true },
	)
	parser.write(decode(bytes))
	if (!document.children.length) throw new SyntaxError('is not XML')
	if (open.length > 1) throw new SyntaxError('is cut short')
	return document.children[0]
}

/** The first element along a path of names. */
export const find = (element, ...path) =>
	path.reduce(
		(parent, name) => parent?.children.find((child) => child.name === name),
		element,
	)

export const findAll = (element, name) =>
	element?.children.filter((child) => child.name === name) ?? []

export const textAt = (element, ...path) =>
	find(element, ...path)?.text.trim() ?? ''

/** Undefined when absent and NaN when it is no number. A lone value may have a decimal comma. */
export function numberAt(element, ...path) {
	const text = textAt(element, ...path)
	return text ? Number(text.replace(',', '.')) : undefined
}
