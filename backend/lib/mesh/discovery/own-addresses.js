import { networkInterfaces } from 'node:os'
import { joinAddress } from '../address.js'

const ALL_INTERFACES = [undefined, '0.0.0.0', '::']

/** The IPv4 networks on which a node listening on `host` can be reached. */
export function ownNetworks(host) {
	return Object.values(networkInterfaces())
		.flat()
		.filter(({ family, internal }) => family === 'IPv4' && !internal)
		.filter(({ address }) => ALL_INTERFACES.includes(host) || address === host)
		.map(({ address, netmask, cidr }) => {
			const mask = netmask.split('.')
			const broadcast = address
				.split('.')
				.map((byte, index) => byte | (~mask[index] & 0xff))
				.join('.')
			return { address, broadcast, prefix: Number(cidr.split('/')[1]) }
		})
}

/** What a phone can dial to reach this node. */
export function phoneAddresses({ host, port }) {
	if (!port) return []
	const hosts = ALL_INTERFACES.includes(host)
		? ownNetworks().map(({ address }) => address)
		: [host]
	return hosts.map((address) => `ws://${joinAddress(address, port)}`)
}
