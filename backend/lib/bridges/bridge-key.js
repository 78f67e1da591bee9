import {
	grantKeyOf,
	newGrantSecret,
	openGrant,
} from '../../../src/nodes/key-grant.js'

const STORED_AS = 'bridgeKey'

/**
 * The position key, for as long as a bridge needs it. Envelopes last, so each
 * grant key opens one grant and is then replaced: a key given up stays given up.
 */
export class BridgeKey {
	/** What a phone seals the next grant to. */
	grantKey
	#context
	#state

	constructor(context) {
		this.#context = context
		this.#state = context.meta.get(STORED_AS)
		if (this.#state) this.grantKey = grantKeyOf(this.#state.grantSecret)
		else this.#renew(null)
	}

	/** `{ keyId, positionKey }`, or null. */
	get keys() {
		return this.#state.keys
	}

	/** Opens any grant that is for the team's present key, and keeps a key only if it is `needed`. */
	update({ grants, needed }) {
		const { crypto, team } = this.#context
		const keyId = team.record?.keyId
		const positionKey = grants
			.map((grant) => openGrant(crypto, this.#state.grantSecret, keyId, grant))
			.find(Boolean)
		if (positionKey) this.#renew(needed ? { keyId, positionKey } : null)
		else if (this.keys && (!needed || this.keys.keyId !== keyId)) {
			this.#store({ ...this.#state, keys: null })
		}
	}

	#renew(keys) {
		const grantSecret = newGrantSecret(this.#context.crypto)
		this.grantKey = grantKeyOf(grantSecret)
		this.#store({ grantSecret, keys })
	}

	#store(state) {
		const { db, meta } = this.#context
		const hadSecrets = Boolean(this.#state)
		this.#state = state
		// SQLite would keep the old value in a freed page and in its log.
		db.pragma('secure_delete = ON')
		meta.set(STORED_AS, state)
		db.pragma('secure_delete = OFF')
		if (hadSecrets) db.pragma('wal_checkpoint(TRUNCATE)')
	}
}
