import { createHash } from 'node:crypto'
import { Channel } from '../backend/lib/emulator/channel.js'
import { MemoryNetwork } from '../backend/lib/emulator/memory-network.js'
import { seededRandom } from '../backend/lib/emulator/seeded-random.js'
import { createUdpRelay } from '../backend/lib/emulator/udp-relay.js'
import { createLog } from '../backend/lib/log.js'
import { assembleMesh } from '../backend/lib/mesh/assemble-mesh.js'
import { nodeCrypto } from '../backend/lib/node-crypto.js'
import { ManualClock } from '../src/clock/manual-clock.js'
import { Scope } from '../src/clock/scope.js'
import { defer } from './cleanup.js'
import { startTestNode } from './in-process.js'
import { spawnNode } from './processes.js'
import { until } from './until.js'

const range = (length) => Array.from({ length }, (_, index) => index)

/** Pairs of node indexes, the lower first. `shape` may also be such a list. */
function pairsOf(shape, size) {
	if (Array.isArray(shape)) return shape
	const chain = range(size - 1).map((index) => [index, index + 1])
	if (shape === 'chain') return chain
	if (shape === 'ring') return [...chain, [0, size - 1]]
	return range(size).flatMap((b) => range(b).map((a) => [a, b]))
}

function withLookup(pairs, links) {
	const indexOf = (i, j) =>
		pairs.findIndex((pair) => pair.includes(i) && pair.includes(j))
	return { links, link: (i, j) => links[indexOf(i, j)] }
}

/** Whether the mesh knows `size` nodes, and every one of `pairs` from both ends. */
function seesAll(mesh, size, pairs) {
	const { nodes, links } = mesh.graph()
	const reachable = nodes.filter((node) => node.reachable)
	return reachable.length === size && links.length === 2 * pairs.length
}

/**
 * Real nodes named node-0, node-1…, joined by emulated links on loopback. On a link,
 * 'forward' is from the node with the higher index to the lower.
 */
export async function startTestMesh(t, options = {}) {
	const { shape = 'chain', size = 2, seed = 1, processes = false } = options
	const { conditions, channelKbps, nodeOptions = () => ({}) } = options
	const pairs = pairsOf(shape, size)
	const channel = channelKbps && new Channel({ kbps: channelKbps })
	const nodes = []
	const links = []
	for (const index of range(size)) {
		const peers = []
		for (const [place, [called, caller]] of pairs.entries()) {
			if (caller !== index) continue
			const { mesh, meshPort = mesh.port } = nodes[called]
			const relay = await createUdpRelay({
				target: `127.0.0.1:${meshPort}`,
				seed: seed * 1000 + place,
				channel,
				...conditions,
			})
			defer(t, relay.close)
			links[place] = relay.link
			peers.push(relay.address)
		}
		const start = processes ? spawnNode : startTestNode
		const own = { name: `node-${index}`, meshFile: nodes[0]?.meshFile, peers }
		nodes.push(await start(t, { ...own, ...nodeOptions(index) }))
	}

	const isReady = (node, index) => {
		if (!processes) return seesAll(node.mesh, size, pairs)
		const lastCount = node.lines.findLast((line) =>
			/ nodes in reach/.test(line),
		)
		const linked = node.lines.filter((line) => /Link to .* is up/.test(line))
		const degree = pairs.filter((pair) => pair.includes(index)).length
		return linked.length >= degree && lastCount?.includes(` ${size} of `)
	}
	await until(() => size === 1 || nodes.every(isReady), { timeoutMs: 60_000 })
	return { nodes, ...withLookup(pairs, links) }
}

/** The mesh layer alone, in memory and on a manual clock. The same seed gives the same run. */
export async function memoryMesh(options = {}) {
	const { shape = 'chain', size = 2, seed = 1 } = options
	const { conditions, channelKbps, dial = true } = options
	const pairs = pairsOf(shape, size)
	const clock = new ManualClock()
	const network = new MemoryNetwork({ clock, seed, channelKbps })
	const random = seededRandom(seed)
	const crypto = {
		...nodeCrypto,
		randomBytes: (length) => Uint8Array.from({ length }, () => random() * 256),
	}
	const addressOf = (index) => `node-${index}:1`
	const links = pairs.map(([called, caller]) =>
		network.connect(addressOf(caller), addressOf(called), conditions),
	)
	const meshSecret = crypto.randomBytes(32)
	const meshes = []
	const parts = []
	const lines = []

	/** Starts node `index`, after a power cut if it was running. */
	function start(index, identity) {
		meshes[index]?.powerOff()
		const name = `node-${index}`
		const hash = createHash('sha256').update(`${seed} ${name}`).digest('hex')
		const scope = new Scope(clock)
		const transport = network.transport(addressOf(index))
		const assembled = assembleMesh({
			clock: scope.clock,
			crypto,
			log: createLog((line) => lines.push(`${name} ${line}`)),
			identity: { nodeId: hash.slice(0, 8), name, meshSecret, ...identity },
			transport,
			addresses: () => [`ws://${name}:4780`],
		})
		const { mesh, neighbours } = assembled
		parts[index] = { ...assembled, clock: scope.clock, crypto }
		for (const [called, caller] of pairs) {
			if (dial && caller === index) mesh.addPeer(addressOf(called))
		}
		mesh.close = () => {
			scope.close()
			neighbours.close()
			transport.close()
		}
		mesh.powerOff = () => {
			transport.close()
			mesh.close()
		}
		return (meshes[index] = mesh)
	}

	/** Runs the clock until the condition holds, and returns how long that took. */
	async function advanceUntil(condition, limitMs = 120_000) {
		const began = clock.monotonic()
		while (!condition()) {
			if (clock.monotonic() - began > limitMs) {
				throw new Error(`Still not so after ${limitMs} ms: ${condition}`)
			}
			await clock.advance(10)
		}
		return clock.monotonic() - began
	}

	for (const index of range(size)) start(index)
	const isReady = (mesh) => !dial || seesAll(mesh, size, pairs)
	await advanceUntil(() => meshes.every(isReady))
	const world = { clock, network, meshes, parts, lines, start, advanceUntil }
	return { ...world, ...withLookup(pairs, links) }
}
