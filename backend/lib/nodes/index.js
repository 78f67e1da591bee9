import { serveDoctor } from './doctor-route.js'
import { createPing } from './ping.js'
import { linksOf, Snapshot } from './snapshots.js'
import { StatusExchange } from './status-exchange.js'

const UPKEEP_MS = 5000

/** What phones see of the mesh: the nodes with their status, the links, and pings. */
export async function createNodes(context) {
	const { bridges, clock, hardware, mesh, options, phones } = context

	const ownStatus = () => ({
		...hardware.readings(),
		...bridges.status(),
		simulated: hardware.simulated,
	})

	function describe({ id, name, addresses, hops, silentMs }) {
		const status = id === mesh.nodeId ? ownStatus() : exchange.statusOf(id)
		return {
			id,
			name,
			address: addresses[0] ?? null,
			hops,
			silentMs,
			status,
			...bridges.settings.awaitedBy(id, status),
		}
	}

	const snapshot = (name, gapMs, take) =>
		new Snapshot({ phones, clock, name, gapMs, take })
	const nodes = snapshot('nodes', 250, () => mesh.graph().nodes.map(describe))
	const links = snapshot('links', 2000, () => linksOf(mesh.graph()))
	const exchange = new StatusExchange({
		context,
		ownStatus,
		onChange: () => nodes.refresh(),
	})

	function askNewcomers() {
		// Only phones, and a LoRa bridge telling the team's radios apart, read a status.
		if (options.lora || phones.list().length > 0) exchange.askNewcomers()
	}
	function shareOwnStatus() {
		exchange.tellNews()
		nodes.refresh()
	}
	function followMesh() {
		nodes.refresh()
		links.refresh()
	}

	hardware.events.on('reading', shareOwnStatus)
	bridges.events.on('change', shareOwnStatus)
	mesh
		.on('graph', followMesh)
		.on('routes', followMesh)
		.on('routes', askNewcomers)
	phones.on('admitted', askNewcomers)
	clock.every(UPKEEP_MS, () => {
		shareOwnStatus()
		links.refresh()
		askNewcomers()
	})

	serveDoctor(context)

	const ping = createPing({ mesh, clock })
	phones.handle('ping', (phone, { pingId, nodeId }) => {
		const askedAt = clock.monotonic()
		ping(nodeId).then((result) => {
			const heldMs = clock.monotonic() - askedAt
			phone.send('pong', { pingId, heldMs, ...result })
			// Whoever pings a node is looking at it, and wants its readings fresh.
			if (nodeId !== mesh.nodeId) exchange.ask(nodeId)
		})
	})

	return {
		isTeamRadio: (radioId) =>
			[...exchange.statuses()].some((status) => status.radioId === radioId),
	}
}
