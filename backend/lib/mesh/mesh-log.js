import { splitAddress } from './address.js'
import { Strangers } from './strangers.js'

/** Tells the node's operator what the mesh is doing. */
export function logMeshEvents({ clock, log, neighbours, graph, otherMeshes }) {
	neighbours.on('up', (id) => {
		const { host } = splitAddress(neighbours.get(id).address)
		log.info(`Link to node ${id} at ${host} is up`)
	})
	neighbours.on('down', (id) => log.info(`Link to node ${id} is down`))

	let lastReached = 1
	graph.on('routes', () => {
		const { nodes } = graph.snapshot()
		const missing = nodes.filter(({ reachable }) => !reachable)
		const reached = nodes.length - missing.length
		if (reached === lastReached) return
		lastReached = reached
		const names = missing.map(({ name }) => name).join(', ')
		log.info(
			`${reached} of ${nodes.length} nodes in reach${names && `; missing: ${names}`}`,
		)
	})

	otherMeshes.on('new', (host) =>
		log.warn(
			`The node at ${host} belongs to another mesh, so its phones cannot see this team. To make one mesh, copy one node’s mesh.json to the other and run "mesh-team node join FILE" there`,
		),
	)
	const copies = new Strangers(clock)
	neighbours.on('own-id', (address) => copies.heard(address))
	copies.on('new', (host) =>
		log.warn(
			`The node at ${host} has this node’s identity, so the two cannot link. If its data folder was copied, give it an empty one and only the mesh file`,
		),
	)
}
