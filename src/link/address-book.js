const KEY = 'link'

/** Where to look for a node, and whether the user wants one at all. */
export class AddressBook {
	#data
	#discovery
	#reportError
	#saved

	constructor({ discovery, reportError }) {
		this.#discovery = discovery
		this.#reportError = reportError
	}

	async load(data) {
		this.#data = data
		this.#saved = (await data.get(KEY)) ?? { wanted: false, learned: [] }
	}

	get saved() {
		return this.#saved
	}

	update(patch) {
		const next = { ...this.#saved, ...patch }
		if (JSON.stringify(next) === JSON.stringify(this.#saved)) return
		this.#saved = next
		// A full phone still connects; it only has to search again after a restart.
		this.#data.set(KEY, next).catch(this.#reportError)
	}

	/** mDNS, the last address, the Wi-Fi's likely gateways, then the mesh's other nodes. */
	async candidates() {
		const [found, gateways] = await Promise.allSettled([
			this.#discovery?.find(),
			this.#discovery?.gateways(),
		])
		const { last, learned } = this.#saved
		return [found.value, last, gateways.value, learned].flat().filter(Boolean)
	}
}
