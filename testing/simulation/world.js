import { pbkdf2Sync } from 'node:crypto'
import { join } from 'node:path'
import { assembleNode } from '../../backend/assemble.js'
import { openDatabase } from '../../backend/lib/database.js'
import { MemoryNetwork } from '../../backend/lib/emulator/memory-network.js'
import { seededRandom } from '../../backend/lib/emulator/seeded-random.js'
import { nodeCrypto } from '../../backend/lib/node-crypto.js'
import { allowCreatingTeam } from '../../backend/lib/team/index.js'
import { ManualClock } from '../../src/clock/manual-clock.js'
import { defer, temporaryDir } from '../cleanup.js'
import { SimulatedPhone } from './phone.js'
import { Wifi } from './wifi.js'

const STEP_MS = 50
const NO_LOCAL_NETWORK = {
	batctl: { localClients: async () => undefined },
	arpTable: async () => '',
	networks: () => [],
}
/** Never bound or dialled. Being loopback, it keeps a node from looking for hardware. */
const hostOf = (index) => `127.0.0.${index + 1}`
const meshAddress = (index) => `${hostOf(index)}:4781`

/**
 * Real nodes and real clients with no sockets, on one manual clock. All that is random follows from
 * the seed. `pairs` lists the linked nodes by index, and `errors` collects what nobody expected.
 */
export class World {
	clock = new ManualClock()
	/** The running nodes. One that is switched off is undefined. */
	nodes = []
	phones = []
	errors = []
	lines = []
	#disks = []
	#settings
	#network
	#meshSecret
	#dir

	static async start(t, settings = {}) {
		const world = new World(t, settings)
		const size = settings.size ?? Math.max(0, ...world.pairs.flat()) + 1
		for (let index = 0; index < size; index++) await world.startNode(index)
		allowCreatingTeam(world.nodes[0].meta)
		return world
	}

	constructor(t, settings) {
		const { seed = 1, pairs = [], conditions, channelKbps } = settings
		const { clock } = this
		const random = seededRandom(seed)
		this.#settings = settings
		this.#dir = temporaryDir(t)
		this.crypto = {
			...nodeCrypto,
			randomBytes: (length) => new Uint8Array(length).map(() => random() * 256),
			// The real one finishes on another thread, at a moment that no seed can repeat.
			pbkdf2: async (password, salt, _, length) =>
				new Uint8Array(pbkdf2Sync(password, salt, 1, length, 'sha256')),
		}
		this.#meshSecret = this.crypto.randomBytes(32)
		this.#network = new MemoryNetwork({ clock, seed, channelKbps })
		this.pairs = pairs
		this.links = pairs.map((pair) =>
			this.#network.connect(...pair.map(meshAddress), conditions),
		)
		const findNode = (url) =>
			this.nodes.find((_, index) => this.addressOf(index) === url)
		this.wifi = new Wifi({ clock, findNode })
		defer(t, () => this.#close())
	}

	addressOf = (index) => `ws://${hostOf(index)}:4780`

	link(a, b) {
		const isPair = (pair) => pair.includes(a) && pair.includes(b)
		return this.links[this.pairs.findIndex(isPair)]
	}

	note(line) {
		this.lines.push(`${Math.round(this.clock.monotonic())} ms ${line}`)
	}

	/** The shared clock, but with a date that is wrong by `skewMs()`. */
	skewedClock(skewMs) {
		const { now, monotonic, after, every } = this.clock
		return { now: () => now() + (skewMs() ?? 0), monotonic, after, every }
	}

	/** `disk` is what `stopNode` or `diskOf` gave, or null for a wiped folder. */
	async startNode(index, { disk = this.#disks[index], skewMs, options } = {}) {
		const name = `node-${index}`
		const record = (line) => this.note(`${name}: ${line}`)
		const log = {
			info: record,
			warn: record,
			error: (error) => this.errors.push(`${name}: ${error.stack ?? error}`),
		}
		const called = this.pairs.filter(([, caller]) => caller === index)
		const transport = this.#network.transport(meshAddress(index))
		const node = await assembleNode({
			options: {
				name,
				host: hostOf(index),
				port: 4780,
				dataDir: join(this.#dir, name),
				peers: called.map(([other]) => meshAddress(other)),
				meshTransport: transport,
				localNetwork: NO_LOCAL_NETWORK,
				...this.#settings.options,
				...options,
			},
			data: {
				dir: join(this.#dir, name),
				meshSecret: this.#meshSecret,
				...openDatabase(disk ?? ':memory:'),
			},
			clock: this.skewedClock(() => skewMs),
			crypto: this.crypto,
			log,
		})
		return (this.nodes[index] = node)
	}

	diskOf = (index) => this.nodes[index].db.serialize()

	/** A power cut: the node says no goodbye, and keeps only what it had committed. */
	async stopNode(index) {
		const node = this.nodes[index]
		this.note(`node-${index} loses power`)
		this.#disks[index] = this.diskOf(index)
		this.nodes[index] = undefined
		node.options.meshTransport.close()
		this.wifi.sever(node)
		await node.close()
		node.db.close()
		return this.#disks[index]
	}

	/** Resolves once the phone is on the team, which the first one creates. */
	async addPhone(nodeIndex, { skewMs } = {}) {
		const phone = new SimulatedPhone({ world: this, skewMs })
		this.phones.push(phone)
		await phone.start()
		await phone.join(nodeIndex, `Phone ${this.phones.length}`)
		await this.advanceUntil(() => phone.client.link.isConnected)
		return phone
	}

	/** Runs the clock until the condition holds, and returns how long that took. */
	async advanceUntil(condition, limitMs = 120_000) {
		const began = this.clock.monotonic()
		while (!(await condition())) {
			if (this.clock.monotonic() - began > limitMs) {
				const errors = this.errors.join('\n')
				throw new Error(
					`Still not so after ${limitMs} ms: ${condition}${errors}`,
				)
			}
			await this.clock.advance(STEP_MS)
		}
		return this.clock.monotonic() - began
	}

	async #close() {
		for (const phone of this.phones) await phone.client?.close()
		for (const [index, node] of this.nodes.entries()) {
			if (node) await this.stopNode(index)
		}
	}
}
