import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'
import { createStore } from 'zustand/vanilla'
import {
	joinTeamKeys,
	openEarlierKeys,
	splitTeamKeys,
} from '../keys/team-keys.js'
import { readTeamRecord } from '../keys/team-record.js'

const KEY = 'team'
const PASSPHRASE_SECRET = 'passphrase'
const keysSecret = (space) => `team-keys-${space}`

/**
 * Which team this phone is on, and its keys. Each team's data has its own
 * `space` in storage, so nothing flows from one team to the next. The space
 * used in Standalone becomes the first team's.
 */
export class Membership {
	store = createStore(() => ({}))
	/** The passphrase that waits for a node. It is erased on admission. */
	passphrase
	/** The pinned mesh's `meshId`, `meshKey` and `salt`. */
	mesh
	record
	keys = null
	/** The current keys and the earlier ones that every member can read. */
	chain = []

	#ports
	#data
	#saved
	/** Every key that this phone has held for the team, by key id. */
	#ring

	constructor(ports) {
		this.#ports = ports
	}

	get space() {
		return this.#saved.space
	}

	keysFor(keyId) {
		return this.#ring.get(keyId)
	}

	async load(data) {
		const { secrets } = this.#ports
		this.#data = data
		let saved = await data.get(KEY)
		if (!saved) {
			// The iOS keychain outlives an uninstall.
			await secrets.delete(PASSPHRASE_SECRET)
			await data.set(KEY, (saved = { space: this.#newSpace(), spaces: {} }))
		}
		this.passphrase = (await secrets.get(PASSPHRASE_SECRET)) ?? undefined
		this.#apply(saved, await this.#readRing(saved.space))
	}

	async holdPassphrase(passphrase, { remember }) {
		if (remember) await this.#ports.secrets.set(PASSPHRASE_SECRET, passphrase)
		this.passphrase = passphrase
		this.store.setState({ hasPassphrase: true })
	}

	async forgetPassphrase() {
		if (this.passphrase === undefined) return
		await this.#ports.secrets.delete(PASSPHRASE_SECRET)
		this.passphrase = undefined
	}

	/** Keeps keys that the team may be about to change to. */
	async addKeys(keys) {
		await this.#writeRing(this.space, this.#ring, [keys])
	}

	/** `beforeMove` runs when the record is another team's, while the old keys still hold. */
	async join({ meshId, meshKey, salt, record }, keys, beforeMove) {
		if (record.hash === this.record?.hash) return
		const { spaces } = this.#saved
		const space =
			spaces[record.teamId] ?? (this.record ? this.#newSpace() : this.space)
		const ring = await this.#readRing(space)
		const earlier = openEarlierKeys(
			this.#ports.crypto,
			keys,
			record.earlierKeys,
		)
		await this.#writeRing(space, ring, [keys, ...earlier])
		const saved = {
			space,
			spaces: { ...spaces, [record.teamId]: space },
			mesh: { meshId, meshKey, salt },
			record: record.bytes,
		}
		await this.#data.set(KEY, saved)
		if (space !== this.space) await beforeMove()
		this.#apply(saved, ring, record)
	}

	async eraseSecrets() {
		const spaces = [this.space, ...Object.values(this.#saved.spaces)]
		for (const name of [PASSPHRASE_SECRET, ...spaces.map(keysSecret)]) {
			await this.#ports.secrets.delete(name)
		}
	}

	#apply(
		saved,
		ring,
		record = saved.mesh && readTeamRecord(saved.mesh.meshKey, saved.record),
	) {
		this.#saved = saved
		this.#ring = ring
		this.mesh = saved.mesh
		this.record = record
		const keys = (this.keys = ring.get(record?.keyId) ?? null)
		this.chain = keys
			? [keys, ...openEarlierKeys(this.#ports.crypto, keys, record.earlierKeys)]
			: []
		this.store.setState({
			joined: Boolean(record),
			teamId: record?.teamId ?? null,
			keyId: record?.keyId ?? null,
			createdAt: record?.createdAt ?? null,
			hasPassphrase: Boolean(keys || this.passphrase),
		})
	}

	#newSpace() {
		return bytesToHex(this.#ports.crypto.randomBytes(4))
	}

	async #readRing(space) {
		const hex = (await this.#ports.secrets.get(keysSecret(space))) ?? ''
		return new Map(
			splitTeamKeys(hexToBytes(hex)).map((keys) => [keys.keyId, keys]),
		)
	}

	async #writeRing(space, ring, added) {
		for (const keys of added) ring.set(keys.keyId, keys)
		const hex = bytesToHex(joinTeamKeys([...ring.values()]))
		await this.#ports.secrets.set(keysSecret(space), hex)
	}
}
