import { createSocket } from 'node:dgram'
import { createBatctl } from '../../batctl/index.js'
import { advertise } from './advertise.js'
import { NeighbourFinder } from './neighbour-finder.js'
import { ownNetworks } from './own-addresses.js'

/** Fixed, so that nodes find each other whatever their other ports are. */
const BEACON_PORT = 4779

/** Beacons for other nodes, and mDNS for phones. A node runs on without either. */
export function startDiscovery(parts) {
	const { options, log, identity, neighbours } = parts
	const networks = () => ownNetworks(options.host)
	const socket = createSocket({ type: 'udp4', reuseAddr: true })
	let isOpen = true
	const finder = new NeighbourFinder({
		...parts,
		nodeId: identity.nodeId,
		batctl: createBatctl(),
		networks,
		// A network that is down now gets the next beacon.
		send: (bytes, to) =>
			isOpen && socket.send(bytes, BEACON_PORT, to, () => {}),
		onOtherMesh: (address) => neighbours.emit('other-mesh', address),
	})
	socket.on('message', (bytes, { address }) => finder.receive(bytes, address))
	socket.on('error', (error) =>
		log.warn(
			`Other nodes cannot be discovered, so name them with --peer: ${error.message}`,
		),
	)
	socket.bind(BEACON_PORT, () => {
		socket.setBroadcast(true)
		finder.start()
	})
	const advertisement = advertise({ ...parts, port: options.port, networks })

	return {
		async close() {
			isOpen = false
			socket.close()
			await advertisement.close()
		},
	}
}
