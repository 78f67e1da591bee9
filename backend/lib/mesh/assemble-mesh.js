import { Graph } from './graph/graph.js'
import { Mesh } from './mesh.js'
import { deriveMeshKeys } from './mesh-keys.js'
import { Neighbours } from './neighbours.js'

/** The mesh layer over any datagram transport, with no socket, disk or timer of its own. */
export function assembleMesh(parts) {
	const { clock, crypto, log, identity, transport, addresses } = parts
	const { nodeId, name, meshSecret } = identity
	const keys = deriveMeshKeys(meshSecret)
	const neighbours = new Neighbours({ clock, crypto, keys, nodeId, transport })
	const graph = new Graph({ clock, nodeId })
	const describe = () => ({ name, addresses: addresses() })
	const mesh = new Mesh({
		clock,
		crypto,
		log,
		nodeId,
		neighbours,
		graph,
		describe,
	})
	return { mesh, neighbours, graph, keys }
}
