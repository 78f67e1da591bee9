import { areUint8ArraysEqual } from 'uint8array-extras'
import { UserError } from '../errors.js'
import { PHONE_PROOF } from '../keys/handshake.js'
import { deriveTeamKeys } from '../keys/team-keys.js'
import { outranks } from '../keys/team-record.js'
import { PROTOCOL_VERSION } from '../protocol/limits.js'

const ignore = () => {}

/** Answers a node's greeting: joins, creates the team, updates a stale node, or holds back. */
export class Admission {
	/** What the user has asked for: `{ create, join, passphrase }`, each optional. */
	intent = {}

	#options
	#admitted = new WeakSet()
	#derived
	#last = Promise.resolve()

	/** `beforeMove` and `afterMove` bracket a move to another team. */
	constructor(options) {
		this.#options = options
	}

	get isPinned() {
		return Boolean(this.#options.membership.mesh)
	}

	/** Without a team, or on the way to another, any node but the one named would be a guess. */
	get acceptsOtherNodes() {
		return this.isPinned && !this.intent.join
	}

	checkReady() {
		if (this.#options.profile.store.getState().callsign) return
		throw new UserError('invalid_field', 'Enter a callsign')
	}

	isOtherMesh({ meshId }) {
		return this.isPinned && meshId !== this.#options.membership.mesh.meshId
	}

	admits(connection) {
		return this.#admitted.has(connection)
	}

	/** Resolves to a refusal, or to nothing when the next move is the node's. */
	introduce(connection) {
		// In turn, so that an abandoned attempt cannot finish after its successor.
		const result = this.#last.then(() => this.#introduce(connection))
		this.#last = result.catch(ignore)
		return result
	}

	/** Resolves when no introduction is under way. */
	idle() {
		return this.#last
	}

	async #introduce(connection) {
		const { membership } = this.#options
		const { channel, greeting } = connection
		const { record } = greeting
		const passphrase = this.intent.passphrase ?? membership.passphrase

		// The node answers this, and create_team, by closing with "team changed".
		if (!this.isOtherMesh(greeting) && outranks(membership.record, record)) {
			await channel.request('team_record', { record: membership.record.bytes })
			return undefined
		}
		if (!record?.keyId) {
			if (!this.intent.create || !greeting.canCreateTeam) return 'no_team'
			return this.#create(connection, await this.#derive(passphrase, greeting))
		}

		const isMove =
			Boolean(membership.record) && record.teamId !== membership.record.teamId
		if (isMove && !this.intent.join) return 'other_team'
		const keys = passphrase
			? await this.#derive(passphrase, greeting)
			: (membership.keysFor(record.keyId) ?? membership.keys)
		if (!keys) return 'no_passphrase'
		if (channel.closed) return undefined

		if (areUint8ArraysEqual(keys.publicKey, record.publicKey)) {
			await membership.join(greeting, keys, this.#options.beforeMove)
			if (isMove) await this.#options.afterMove()
			await membership.forgetPassphrase()
			this.intent = {}
			this.#derived = undefined
			this.#admitted.add(connection)
		}
		const { deviceId, callsign, color } = this.#options.profile.store.getState()
		channel.send('hello', {
			version: PROTOCOL_VERSION,
			deviceId,
			callsign,
			color,
			keyId: keys.keyId,
			proof: keys.sign(PHONE_PROOF, connection.transcript),
		})
		return undefined
	}

	async #create({ channel }, { keyId, publicKey }) {
		const createdAt = this.#options.clock.now()
		await channel.request('create_team', { keyId, publicKey, createdAt })
		this.intent = { ...this.intent, create: false, join: true }
	}

	/** The derivation is slow on purpose, and a refused phone dials again and again. */
	async #derive(passphrase, mesh) {
		const input = `${mesh.meshId} ${passphrase}`
		if (this.#derived?.input !== input) {
			const keys = await deriveTeamKeys(this.#options.crypto, passphrase, mesh)
			this.#derived = { input, keys }
		}
		return this.#derived.keys
	}
}
