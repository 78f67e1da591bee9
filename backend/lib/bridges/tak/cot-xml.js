import { DOMImplementation, XMLSerializer } from '@xmldom/xmldom'
import { SaxesParser } from 'saxes'

/** What Cursor-on-Target writes for a height or an error that is not known. */
const UNKNOWN = 9999999
const NOT_ALLOWED_IN_XML =
	/[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu

const numberOf = (text) => (text?.trim() ? Number(text) : undefined)

/** Each element's attributes, by its path from the root. */
function attributesByPath(xml) {
	const found = new Map()
	const path = []
	const parser = new SaxesParser({ position: false })
	parser.on('opentag', ({ name, attributes }) => {
		path.push(name)
		found.set(path.join('/'), attributes)
	})
	parser.on('closetag', () => path.pop())
	parser.write(xml).close()
	return found
}

/** The fields of an <event> that the bridge reads. Throws if the bytes are no such document. */
export function decodeCotXml(bytes) {
	// Senders written in C may end the datagram with a NUL.
	const xml = new TextDecoder().decode(bytes).replaceAll('\0', '').trim()
	const elements = attributesByPath(xml)
	if (!elements.has('event')) throw new Error('Not an <event>')
	const { uid, type, time, stale } = elements.get('event')
	const point = elements.get('event/point')
	return {
		uid,
		type,
		time: Date.parse(time),
		stale: Date.parse(stale),
		lat: numberOf(point?.lat),
		lon: numberOf(point?.lon),
		ce: numberOf(point?.ce),
		callsign: elements.get('event/detail/contact')?.callsign,
		course: numberOf(elements.get('event/detail/track')?.course),
	}
}

/** A friendly ground unit. It has no contact endpoint, so TAK offers no chat with it. */
export function encodeCotXml({
	uid,
	callsign,
	teamColor,
	lat,
	lon,
	heading,
	accuracy,
	time,
	stale,
}) {
	const document = new DOMImplementation().createDocument(null, null)
	function add(parent, name, attributes = {}) {
		const element = parent.appendChild(document.createElement(name))
		for (const [key, value] of Object.entries(attributes)) {
			element.setAttribute(key, String(value).replace(NOT_ALLOWED_IN_XML, ''))
		}
		return element
	}

	const event = add(document, 'event', {
		version: '2.0',
		uid,
		type: 'a-f-G-U-C',
		how: 'm-g',
		time: new Date(time).toISOString(),
		start: new Date(time).toISOString(),
		stale: new Date(stale).toISOString(),
	})
	add(event, 'point', {
		lat: lat.toFixed(7),
		lon: lon.toFixed(7),
		hae: UNKNOWN,
		ce: accuracy ?? UNKNOWN,
		le: UNKNOWN,
	})
	const detail = add(event, 'detail')
	add(detail, 'contact', { callsign })
	add(detail, '__group', { name: teamColor, role: 'Team Member' })
	if (heading != null) add(detail, 'track', { course: heading, speed: UNKNOWN })

	const xml = new XMLSerializer().serializeToString(document)
	return Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>\n${xml}`)
}
