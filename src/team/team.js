import { UserError } from '../errors.js'
import { deriveTeamKeys, sealEarlierKeys } from '../keys/team-keys.js'
import { changeStatement } from '../keys/team-record.js'
import { parseField, passphraseField } from '../profile/fields.js'
import { notConnected } from '../protocol/channel.js'
import { TEXTS } from '../texts.js'
import { explainRefusal } from './refusals.js'

/** What a user can do about their team. Each action rejects with a UserError that says why not. */
export function createTeam({ membership, admission, link, crypto }) {
	async function attempt(typed, intent) {
		const passphrase = parseField(passphraseField, typed)
		admission.intent = { ...intent, passphrase }
		link.retryNow()
		const outcome = await link.outcome()
		admission.intent = {}
		if (outcome.state === 'connected') return
		// Back to what the node makes of the phone without this attempt.
		if (outcome.refusal === 'wrong_passphrase') link.retryNow()
		throw new UserError(outcome.refusal ?? 'no_node', explainRefusal(outcome))
	}

	return {
		store: membership.store,
		get keys() {
			return membership.keys
		},
		keysFor: (keyId) => membership.keysFor(keyId),

		/**
		 * Holds the passphrase for the next node. `create` and `join` let it also
		 * create a missing team or move to another, without asking again.
		 */
		async enterPassphrase(typed, { remember = true, create, join } = {}) {
			const passphrase = parseField(passphraseField, typed)
			if (link.isConnected) {
				// Checked here, so that a typo cannot cost a working connection.
				const keys = await deriveTeamKeys(crypto, passphrase, membership.mesh)
				if (keys.keyId === membership.keys.keyId) return
				throw new UserError('wrong_passphrase', TEXTS.wrongPassphrase)
			}
			await membership.holdPassphrase(passphrase, { remember })
			admission.intent = { create, join }
			link.retryNow()
		},

		create: (passphrase) => attempt(passphrase, { create: true }),
		joinOffered: (passphrase) => attempt(passphrase, { join: true }),

		async changePassphrase(next) {
			const passphrase = parseField(passphraseField, next)
			if (!link.isConnected) throw notConnected()
			const { keys: current, chain, record, mesh } = membership
			const keys = await deriveTeamKeys(crypto, passphrase, mesh)
			if (keys.keyId === current.keyId) {
				throw new UserError(
					'unchanged',
					'That is already the team’s passphrase',
				)
			}
			// Saved first: if the reply is lost, this phone can still follow the change.
			await membership.addKeys(keys)
			const change = {
				keyId: keys.keyId,
				publicKey: keys.publicKey,
				earlierKeys: sealEarlierKeys(crypto, keys, chain),
			}
			const signature = current.sign(...changeStatement(record, change))
			await link.request('change_passphrase', { ...change, signature })
			// The node is about to close this connection, as it does all the others.
			if (link.isConnected) link.redial()
			await link.outcome()
		},
	}
}
