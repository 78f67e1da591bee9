import { MAX_ADDRESSES } from '../../../src/roaming/events.js'
import { steerPhones } from './nearest-node.js'

/** Tells phones which node to use, where the others are, and of other meshes in range. */
export async function createRoaming(context) {
	const { mesh, phones } = context

	// Nearest first: if this node dies, its neighbours are the likeliest to be in Wi-Fi range.
	const addresses = () =>
		mesh
			.graph()
			.nodes.toSorted((a, b) => (a.hops ?? Infinity) - (b.hops ?? Infinity))
			.flatMap((node) => node.addresses)
			.slice(0, MAX_ADDRESSES)
	const hosts = () => mesh.otherMeshes().map(({ host }) => host)

	let told = ''
	mesh.on('routes', () => {
		const current = addresses()
		if (current.toSorted().join() === told) return
		told = current.toSorted().join()
		phones.broadcast('other_nodes', { addresses: current })
	})
	mesh.on('other-mesh', () =>
		phones.broadcast('other_meshes', { hosts: hosts() }),
	)
	phones.on('admitted', (phone) => {
		phone.send('other_nodes', { addresses: addresses() })
		if (hosts().length > 0) phone.send('other_meshes', { hosts: hosts() })
	})
	steerPhones(context)
	return {}
}
