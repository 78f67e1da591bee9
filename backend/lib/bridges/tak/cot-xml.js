import {
	DOMImplementation,
	DOMParser,
	onErrorStopParsing,
	XMLSerializer,
} from '@xmldom/xmldom'

/** What Cursor-on-Target writes for a height or an error that is not known. */
const UNKNOWN = 9999999
const NOT_ALLOWED_IN_XML =
	/[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu

const child = (element, name) =>
	Array.from(element?.childNodes ?? []).find((node) => node.nodeName === name)

function numberAttribute(element, name) {
	const text = element?.getAttribute(name)?.trim()
	return text ? Number(text) : undefined
}

/** The fields of an <event> that the bridge reads. Throws if the bytes are no such document. */
export function decodeCotXml(bytes) {
	const event = new DOMParser({ onError: onErrorStopParsing }).parseFromString(
		// Senders written in C may end the datagram with a NUL.
		new TextDecoder().decode(bytes).replaceAll('\0', '').trim(),
		'text/xml',
	).documentElement
	if (event.nodeName !== 'event') throw new Error('Not an <event>')
	const point = child(event, 'point')
	const detail = child(event, 'detail')
	return {
		uid: event.getAttribute('uid'),
		type: event.getAttribute('type'),
		time: Date.parse(event.getAttribute('time')),
		stale: Date.parse(event.getAttribute('stale')),
		lat: numberAttribute(point, 'lat'),
		lon: numberAttribute(point, 'lon'),
		ce: numberAttribute(point, 'ce'),
		callsign: child(detail, 'contact')?.getAttribute('callsign'),
		course: numberAttribute(child(detail, 'track'), 'course'),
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
