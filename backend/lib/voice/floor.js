import { Claims, isSameClaim, outranks } from './claims.js'
import { FarTransmission, LocalTransmission } from './transmissions.js'

/** Who is talking, as this node sees it. No node leads: each applies the same rule to the claims it meets. */
export class Floor {
	#parts
	#claims
	#current

	constructor({ mesh, phones, clock, codec, randomBytes }) {
		this.#parts = { mesh, phones, clock, codec }
		this.#claims = new Claims({ origin: mesh.nodeId, clock, randomBytes })
	}

	/** The transmission that holds the floor, if any does. */
	get holder() {
		return this.#current?.hasEnded ? undefined : this.#current
	}

	heldBy(phone) {
		return this.holder?.phone === phone ? this.holder : undefined
	}

	grant(phone, press) {
		this.#vacate()
		const claim = this.#claims.next()
		this.#current = new LocalTransmission({
			...this.#parts,
			claim,
			phone,
			press,
			onEnd: () => this.#claims.markEnded(claim),
			onQuiet: () =>
				this.holder ? this.holder.revoke('silent') : this.#vacate(),
		})
	}

	receive(packet, link) {
		const { claim, asked } = packet
		const isCurrent = this.#current && isSameClaim(claim, this.#current.claim)
		if (asked) return isCurrent && this.#current.relay.answer(asked, link)
		if (claim.origin === this.#parts.mesh.nodeId) return
		if (!isCurrent && !this.#yieldTo(packet)) return

		const hadEnded = this.#current.hasEnded
		this.#current.receive(packet, link)
		if (this.#current.hasEnded && !hadEnded) this.#claims.markEnded(claim)
	}

	welcome(phone) {
		this.#current?.audience.welcome(phone)
	}

	close() {
		this.#vacate()
	}

	#yieldTo({ claim, frames }) {
		const { holder } = this
		if (this.#claims.hasEnded(claim) || frames.length === 0) return false
		if (holder && !outranks(claim, holder.claim)) return false

		holder?.revoke?.('busy', frames.find(({ index }) => index === 0)?.body)
		this.#vacate()
		this.#current = new FarTransmission({
			...this.#parts,
			claim,
			onQuiet: () => {
				if (this.holder) this.#claims.markExpired(claim)
				this.#vacate()
			},
		})
		return true
	}

	#vacate() {
		this.#current?.close()
		this.#current = undefined
	}
}
