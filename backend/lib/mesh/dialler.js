/** Quick at first, since a lossy link needs many tries; then soon enough to notice a return. */
const FIRST_RETRY_MS = 150
const FIRST_TRIES = 40
const RETRY_MS = 600
const OTHER_MESH_RETRY_MS = 10_000

/** Keeps calling each known address for as long as its node has no link. */
export class Dialler {
	#options
	#targets = new Map()

	constructor({ clock, handshakes, send, isLinked, onSession }) {
		this.#options = { clock, handshakes, send, isLinked, onSession }
	}

	/** Without `keepMs`, the address is kept for good. */
	add(address, { nodeId, keepMs = Infinity } = {}) {
		const until = this.#options.clock.monotonic() + keepMs
		const target = this.#targets.get(address) ?? { address, until }
		this.#targets.set(address, target)
		target.until = Math.max(target.until, until)
		target.nodeId = nodeId ?? target.nodeId
		this.#start(target)
	}

	/** An address that was given for good stays. */
	remove(address) {
		const target = this.#targets.get(address)
		if (!target || target.until === Infinity) return
		this.#targets.delete(address)
		this.#stop(target)
	}

	wants(nodeId) {
		return [...this.#targets.values()].some(
			(target) => target.nodeId === nodeId,
		)
	}

	/** Call when a link ends. */
	redial() {
		for (const target of this.#targets.values()) this.#start(target)
	}

	#start(target) {
		const { handshakes, isLinked } = this.#options
		if (target.call || isLinked(target.nodeId)) return
		target.tries = 0
		target.isOtherMesh = false
		target.call = handshakes.call((answer) => {
			target.isOtherMesh = Boolean(answer.isOtherMesh)
			if (target.isOtherMesh) return
			target.nodeId = answer.nodeId
			this.#stop(target)
			this.#options.onSession(answer)
		})
		this.#try(target)
	}

	#try(target) {
		const { clock, send, isLinked } = this.#options
		if (clock.monotonic() > target.until) return this.remove(target.address)
		if (isLinked(target.nodeId)) return this.#stop(target)
		send(target.call.datagram, target.address)
		const retryMs = ++target.tries < FIRST_TRIES ? FIRST_RETRY_MS : RETRY_MS
		target.cancel = clock.after(
			target.isOtherMesh ? OTHER_MESH_RETRY_MS : retryMs,
			() => this.#try(target),
		)
	}

	#stop(target) {
		target.cancel?.()
		target.call?.end()
		target.call = undefined
	}
}
