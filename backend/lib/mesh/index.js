import { assembleMesh } from './assemble-mesh.js'
import { startDiscovery } from './discovery/index.js'
import { phoneAddresses } from './discovery/own-addresses.js'
import { rememberNodes } from './graph/known-nodes.js'
import { createUdpTransport } from './udp-transport.js'

/** `options.meshTransport` stands in for the UDP socket. */
export async function createMesh(context) {
	const { options } = context
	const transport =
		options.meshTransport ??
		(await createUdpTransport({ host: options.host, port: options.meshPort }))
	const addresses = () => phoneAddresses(options)
	const parts = assembleMesh({ ...context, transport, addresses })
	const { mesh, neighbours, graph } = parts
	const knownNodes = rememberNodes({ ...context, graph, nodeId: mesh.nodeId })
	for (const peer of options.peers ?? []) mesh.addPeer(peer)
	const discovery = options.discovery
		? startDiscovery({ ...context, ...parts, meshPort: transport.port })
		: undefined

	return Object.assign(mesh, {
		port: transport.port,
		async close() {
			knownNodes.close()
			neighbours.close()
			await discovery?.close()
			await transport.close()
		},
	})
}
