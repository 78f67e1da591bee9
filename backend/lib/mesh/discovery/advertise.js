import { Bonjour } from 'bonjour-service'

/** Interfaces often come up after the node does. */
const RECHECK_MS = 5000

/** Answers phones that look for `_mesh-team._tcp`, on each network that the node is on. */
export function advertise({ clock, log, identity, port, networks }) {
	const responders = new Map()
	const name = `mesh-team-${identity.nodeId}`

	function start(address) {
		// Off-grid there is no default route, so each responder names its interface.
		const bonjour = new Bonjour(
			{ interface: address, bind: '0.0.0.0' },
			() => {},
		)
		bonjour.server.mdns.on('error', (error) =>
			log.warn(`Phones cannot find this node by mDNS: ${error.message}`),
		)
		bonjour.publish({
			name,
			host: `${name}.local`,
			type: 'mesh-team',
			port,
			txt: { name: identity.name },
			disableIPv6: true,
			probe: false,
		})
		responders.set(address, bonjour)
	}

	function stop(address) {
		const bonjour = responders.get(address)
		responders.delete(address)
		return new Promise((resolve) =>
			bonjour.unpublishAll(() => bonjour.destroy(resolve)),
		)
	}

	function follow() {
		const current = networks().map(({ address }) => address)
		for (const address of responders.keys()) {
			if (!current.includes(address)) stop(address)
		}
		for (const address of current) if (!responders.has(address)) start(address)
	}

	follow()
	clock.every(RECHECK_MS, follow)
	return { close: () => Promise.all([...responders.keys()].map(stop)) }
}
