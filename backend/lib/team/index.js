import { EventEmitter } from 'eventemitter3'
import { UserError } from '../../../src/errors.js'
import { verifySignature } from '../../../src/keys/signing.js'
import {
	changeStatement,
	outranks,
	readTeamRecord,
	writeTeamRecord,
} from '../../../src/keys/team-record.js'

const RECORD = 'teamRecord'
const MAY_CREATE = 'mayCreateTeam'
const RESET_REQUEST = 'resetRequest'
/** `reset-team` is another process, and leaves its request in the database. */
const RESET_POLL_MS = 1000

const NO_TEAM = {
	erasures: 0,
	resets: 0,
	changes: 0,
	keyId: null,
	publicKey: null,
	earlierKeys: null,
	createdAt: null,
}

export const allowCreatingTeam = (meta) => meta.set(MAY_CREATE, true)

export function requestReset(meta, { erase }) {
	meta.set(RESET_REQUEST, {
		erase: Boolean(erase || meta.get(RESET_REQUEST)?.erase),
	})
}

/**
 * The mesh's one team, known to a node only by its public key. Emits 'erase'
 * when the record is a new team's, and then 'change'.
 */
export class Team extends EventEmitter {
	record = null
	#context

	constructor(context) {
		super()
		this.#context = context
		const stored = context.meta.get(RECORD)
		if (stored) this.record = readTeamRecord(context.identity.meshKey, stored)
	}

	/** Called once every service listens, since a waiting reset may erase. */
	start() {
		this.applyRequestedReset()
		this.#context.clock.every(RESET_POLL_MS, () => this.applyRequestedReset())
	}

	get canCreate() {
		return !this.record?.keyId && Boolean(this.#context.meta.get(MAY_CREATE))
	}

	/** True if the record is this mesh's and outranks the one held. */
	adopt(bytes) {
		const { identity, meta, db, log } = this.#context
		if (this.record && Buffer.compare(bytes, this.record.bytes) === 0) {
			return false
		}
		const record = readTeamRecord(identity.meshKey, Uint8Array.from(bytes))
		const previous = this.record
		if (!outranks(record, previous)) return false

		// One transaction, so a power cut cannot leave the old team's data under the new record.
		try {
			db.transaction(() => {
				meta.set(RECORD, record.bytes)
				if (record.keyId) meta.set(MAY_CREATE, false)
				this.record = record
				if (previous && previous.teamId !== record.teamId) this.emit('erase')
			})()
		} catch (error) {
			this.record = previous
			throw error
		}
		log.info(
			record.keyId
				? `The team’s key id is ${record.keyId}`
				: 'The team was reset',
		)
		this.emit('change')
		return true
	}

	create(key) {
		if (!this.canCreate) {
			throw new UserError('cannot_create', 'This node cannot create a team')
		}
		this.#issue({ ...key, changes: (this.record?.changes ?? 0) + 1 })
	}

	changeKey({ signature, ...key }) {
		const { record } = this
		const statement = changeStatement(record, key)
		if (!verifySignature(record.publicKey, ...statement, signature)) {
			throw new UserError(
				'not_signed',
				'The change was not signed with the team’s current passphrase',
			)
		}
		this.#issue({ ...key, changes: record.changes + 1 })
	}

	applyRequestedReset() {
		const { meta, log } = this.#context
		const request = meta.get(RESET_REQUEST)
		if (!request) return
		const { erasures, resets } = this.record ?? NO_TEAM
		try {
			this.#issue({
				...NO_TEAM,
				erasures: erasures + Number(request.erase),
				resets: resets + 1,
			})
			allowCreatingTeam(meta)
			meta.set(RESET_REQUEST, undefined)
		} catch (error) {
			log.error(`Could not reset the team: ${error.message}`)
		}
	}

	#issue(fields) {
		const { meshSigner } = this.#context.identity
		this.adopt(
			writeTeamRecord(meshSigner, { ...(this.record ?? NO_TEAM), ...fields }),
		)
	}
}
