import { isIP } from 'node:net'
import { hostname } from 'node:os'

/** Names that no one can register on the internet, and so cannot rebind to a node. */
const PRIVATE_NAME = /^[^.]+$|\.(local|localhost|lan|mesh|internal|home\.arpa)$/

/**
 * True unless a web page from elsewhere made the request. The command line sends
 * no Origin, and React Native sends the node's own.
 */
export function isOwnOrigin({ origin, host }) {
	if (origin === undefined) return true
	if (!URL.canParse(origin)) return false
	const page = new URL(origin)
	const target = `${page.protocol}//${host}`
	if (!URL.canParse(target) || new URL(target).host !== page.host) return false
	const name = page.hostname.replace(/^\[|\]$|\.$/g, '')
	return (
		Boolean(isIP(name)) ||
		PRIVATE_NAME.test(name) ||
		name === hostname().toLowerCase()
	)
}
