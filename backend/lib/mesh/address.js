export const joinAddress = (host, port) =>
	host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`

export function splitAddress(address) {
	const colon = address.lastIndexOf(':')
	return {
		host: address.slice(0, colon).replace(/^\[|\]$/g, ''),
		port: Number(address.slice(colon + 1)),
	}
}
