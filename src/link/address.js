import { UserError } from '../errors.js'
import { DEFAULT_PORT } from '../protocol/limits.js'

const SCHEMES = { ws: 'ws', http: 'ws', wss: 'wss', https: 'wss' }
// React Native's URL class cannot parse these forms, so a pattern does.
const ADDRESS =
	/^(?:([a-z]+):\/\/)?(\[[\da-f:.]+\]|[a-z\d_](?:[\w.-]*[a-z\d])?)\.?(?::(\d+))?(?:[/?#].*)?$/
const BARE_IPV6 = /^[\da-f]*:[\da-f]*:[\da-f:.]*$/
const NUMERIC_HOST = /^[\d.]+$/

function invalid(typed, cause) {
	return new UserError(
		'invalid_address',
		`“${typed.trim()}” is not a node address: ${cause}`,
	)
}

/** Turns whatever a person typed or pasted into `ws://host:port`. */
export function parseAddress(typed, defaultPort = DEFAULT_PORT) {
	const text = typed
		.normalize('NFKC')
		.toLowerCase()
		.replace(/[\s\u200b-\u200f\u202a-\u202e]/g, '')
		// Number pads in many languages offer a comma and no point.
		.replace(/(\d),(?=\d)/g, '$1.')
	if (!text) throw new UserError('invalid_address', 'Enter the node’s address')

	const match = ADDRESS.exec(BARE_IPV6.test(text) ? `[${text}]` : text)
	if (!match) throw invalid(typed, `write it like 10.41.0.2:${defaultPort}`)
	const [, scheme = 'ws', name, portText] = match
	if (!Object.hasOwn(SCHEMES, scheme)) {
		throw invalid(typed, 'it may start with http:// or ws://')
	}
	const port = Number(portText ?? defaultPort)
	if (port < 1 || port > 65535) throw invalid(typed, 'a port is 1 to 65535')

	let host = name
	if (NUMERIC_HOST.test(name)) {
		// As numbers, because a resolver would read a padded 010 as octal.
		const parts = name.split('.').map((part) => Number.parseInt(part, 10))
		if (parts.length !== 4 || !parts.every((part) => part <= 255)) {
			throw invalid(typed, 'an IP address is four numbers from 0 to 255')
		}
		host = parts.join('.')
	}
	return `${SCHEMES[scheme]}://${host}:${port}`
}

export const isLoopback = (host) =>
	/^(localhost|127(\.\d+){3}|::1)$/i.test(host)
export const httpUrlOf = (address) => address.replace(/^ws/, 'http')
export const hostAndPortOf = (address) => address.replace(/^\w+:\/\//, '')
