import EventEmitter from 'eventemitter3'
import { splitAddress } from './address.js'

/** Longer than the gap between beacons or redials, so the warning holds steady. */
const HEARD_FOR_MS = 45_000
/** Anyone can send these datagrams, so they must not fill the memory or the log. */
const MAX_HOSTS = 16

/** Hosts that were heard lately and must not be linked to. Emits 'new' (host) and 'change'. */
export class Strangers extends EventEmitter {
	#clock
	#cancels = new Map()

	constructor(clock) {
		super()
		this.#clock = clock
	}

	hosts() {
		return [...this.#cancels.keys()]
	}

	heard(address) {
		const { host } = splitAddress(address)
		const cancel = this.#cancels.get(host)
		if (!cancel && this.#cancels.size >= MAX_HOSTS) return
		cancel?.()
		const forget = () => {
			this.#cancels.delete(host)
			this.emit('change')
		}
		this.#cancels.set(host, this.#clock.after(HEARD_FOR_MS, forget))
		if (cancel) return
		this.emit('new', host)
		this.emit('change')
	}
}
