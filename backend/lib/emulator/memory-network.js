import { Channel } from './channel.js'
import { EmulatedLink } from './emulated-link.js'

/** Emulated links with no sockets, so that nodes can run on a manual clock. */
export class MemoryNetwork {
	#clock
	#seed
	#channel
	#listeners = new Map()
	#ways = new Map()

	/** With `channelKbps`, all links share one channel's airtime. */
	constructor({ clock, seed = 1, channelKbps }) {
		this.#clock = clock
		this.#seed = seed
		this.#channel = channelKbps && new Channel({ kbps: channelKbps })
	}

	/** Addresses that are not connected hear nothing of each other. */
	connect(a, b, conditions) {
		const link = new EmulatedLink({
			clock: this.#clock,
			seed: this.#seed * 1000 + this.#ways.size,
			channel: this.#channel,
			...conditions,
		})
		this.#ways.set(`${a} ${b}`, { link, direction: 'forward' })
		this.#ways.set(`${b} ${a}`, { link, direction: 'back' })
		return link
	}

	/** A node's `meshTransport`. Ask again for the same address after a restart. */
	transport(address) {
		let isOpen = true
		return {
			send: (bytes, to) => {
				const way = isOpen && this.#ways.get(`${address} ${to}`)
				if (!way) return
				way.link.carry(bytes, way.direction, () =>
					this.#listeners.get(to)?.(bytes, address),
				)
			},
			onDatagram: (listener) => this.#listeners.set(address, listener),
			close: () => {
				if (isOpen) this.#listeners.delete(address)
				isOpen = false
			},
		}
	}
}
