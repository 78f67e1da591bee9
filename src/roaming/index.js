import { createStore } from 'zustand/vanilla'

function describeOtherMeshes(hosts) {
	if (hosts.length === 0) return null
	const who =
		hosts.length === 1
			? `The node at ${hosts[0]} belongs`
			: `The nodes at ${hosts.join(', ')} belong`
	return `${who} to another mesh, and phones there cannot see this team. If it is yours, run “mesh-team node join” on it.`
}

/** Keeps the phone on the node whose Wi-Fi it is on, and ready to find another. */
export async function createRoaming({ link, ports, notify }) {
	const store = createStore(() => ({ otherMesh: null }))
	let lastWarning

	link.on('other_nodes', ({ addresses }) => link.learn(addresses))
	link.on('use_node', ({ address }) => link.moveTo(address))
	link.on('other_meshes', ({ hosts }) => {
		const otherMesh = describeOtherMeshes(hosts)
		store.setState({ otherMesh })
		if (!otherMesh || otherMesh === lastWarning) return
		lastWarning = otherMesh
		notify('Another mesh is in range', otherMesh)
	})
	link.onDisconnected(() => store.setState({ otherMesh: null }))
	const unwatch = ports.discovery?.onNetworkChange(() =>
		link.send('network_changed', {}),
	)

	return { store, close: () => unwatch?.() }
}
