import * as v from 'valibot'
import { DEFAULT_SETTINGS, settingBody } from '../../../src/nodes/settings.js'
import { openEnvelope } from '../../../src/protocol/envelope.js'

const STORED_AS = 'nodeSettings'

const outranks = (a, b) =>
	!b || a.revision > b.revision || (a.revision === b.revision && a.id > b.id)

const newestRevision = (entries) =>
	Math.max(0, ...Object.values(entries).map(({ revision }) => revision))

/**
 * The newest signed value of each setting of each node. This node's own are
 * stored, since their envelopes cannot be checked after a passphrase change.
 */
export class NodeSettings {
	#context
	/** By node id, then by setting: `{ revision, id, value }`. */
	#byNode = new Map()

	constructor(context) {
		this.#context = context
		const own = context.meta.get(STORED_AS) ?? {}
		this.#byNode.set(context.identity.nodeId, own)
	}

	get own() {
		const values = Object.entries(this.#own).map(([name, { value }]) => [
			name,
			value,
		])
		return { ...DEFAULT_SETTINGS, ...Object.fromEntries(values) }
	}

	get ownRevision() {
		return newestRevision(this.#own)
	}

	/** What members have asked of a node that its `status` does not show yet. */
	awaitedBy(nodeId, status) {
		const entries = this.#byNode.get(nodeId) ?? {}
		const confirmed = status?.settingsRevision ?? 0
		const awaited = Object.entries(entries)
			.filter(([, { revision }]) => revision > confirmed)
			.map(([name, { value }]) => [name, value])
		return {
			requested: Object.fromEntries(awaited),
			newestRevision: Math.max(confirmed, newestRevision(entries)),
		}
	}

	/** Takes in the envelopes that the team has signed, and returns their key grants for this node. */
	take(rows) {
		const { crypto, identity, team } = this.#context
		const grants = []
		for (const { id, keyId, bytes } of rows) {
			if (keyId !== team.record?.keyId) continue
			const body = openEnvelope(crypto, team.record, bytes)
			const { success, output } = v.safeParse(settingBody, body)
			if (!success) continue
			const { nodeId, revision, name, value, grant } = output
			const entries = this.#byNode.get(nodeId) ?? {}
			this.#byNode.set(nodeId, entries)
			const entry = { revision, id, value }
			if (outranks(entry, entries[name])) entries[name] = entry
			if (grant && nodeId === identity.nodeId) grants.push(grant)
		}
		return grants
	}

	save() {
		this.#context.meta.set(STORED_AS, this.#own)
	}

	/** What other nodes have not taken before a passphrase change, they never will. */
	forgetOthers() {
		this.#byNode = new Map([[this.#context.identity.nodeId, this.#own]])
	}

	erase() {
		this.#byNode = new Map([[this.#context.identity.nodeId, {}]])
		this.save()
	}

	get #own() {
		return this.#byNode.get(this.#context.identity.nodeId)
	}
}
