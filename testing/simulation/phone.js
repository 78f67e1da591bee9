import { createClient } from '../../src/client/create-client.js'
import { PASSPHRASE } from '../in-process.js'
import { memoryStorage } from '../memory-ports.js'

/** A real client in a `World`. `announced` lists the id of each 'message' event, over all its starts. */
export class SimulatedPhone {
	client
	announced = []
	/** Out of range of every node. */
	isAway = false
	/** How wrong its date is. */
	skewMs
	/** How often its user has retyped the passphrase. */
	tries = 0
	#world
	#clock
	#disk = memoryStorage()

	constructor({ world, skewMs }) {
		this.#world = world
		this.#clock = world.skewedClock(() => this.skewMs)
		this.skewMs = skewMs
	}

	async start() {
		const world = this.#world
		this.client = await createClient({
			...this.#disk,
			crypto: world.crypto,
			clock: this.#clock,
			openSocket: (url) => world.wifi.open(this, url),
			reportError: (error) => world.errors.push(`phone: ${error.stack}`),
		})
		this.client.events.on('message', ({ id }) => this.announced.push(id))
	}

	async join(nodeIndex, callsign) {
		await this.client.profile.update({ callsign })
		await this.client.team.enterPassphrase(PASSPHRASE, { create: true })
		this.roamTo(nodeIndex)
	}

	roamTo(nodeIndex) {
		this.isAway = false
		this.#world.wifi.sever(this)
		this.client.link.connect(this.#world.addressOf(nodeIndex))
	}

	walkAway() {
		this.isAway = true
		this.#world.wifi.sever(this)
	}

	/** The app is killed: whatever it would have saved on closing is lost. */
	async restart() {
		const kept = memoryStorage()
		for (const [name, { rows }] of Object.entries(this.#disk)) {
			for (const [key, value] of rows) kept[name].rows.set(key, value)
		}
		this.#disk = kept
		this.#world.wifi.sever(this)
		this.client.events.removeAllListeners('message')
		await this.client.close()
		await this.start()
	}
}
