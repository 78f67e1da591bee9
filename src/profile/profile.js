import { bytesToHex } from '@noble/hashes/utils.js'
import * as v from 'valibot'
import { createStore } from 'zustand/vanilla'
import {
	callsignField,
	colorField,
	parseField,
	TEAM_COLORS,
	trailMinutesField,
	unitsField,
} from './fields.js'

const KEY = 'profile'

const patchSchema = v.partial(
	v.object({
		callsign: callsignField,
		color: colorField,
		units: unitsField,
		trailMinutes: trailMinutesField,
		setupDone: v.boolean(),
	}),
)

function newProfile(crypto) {
	const bytes = crypto.randomBytes(16)
	bytes[6] = (bytes[6] & 0x0f) | 0x40
	bytes[8] = (bytes[8] & 0x3f) | 0x80
	const hex = bytesToHex(bytes)
	return {
		id: hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
		// Half of the UUID, because it rides in every position.
		deviceId: hex.slice(0, 16),
		callsign: '',
		color: TEAM_COLORS[bytes[15] % TEAM_COLORS.length].hex,
		units: 'metric',
		trailMinutes: 30,
		setupDone: false,
		/** Counts changes that teammates see, so the latest wins whatever the clocks say. */
		revision: 0,
	}
}

export class Profile {
	store = createStore(() => ({}))
	#crypto
	#data
	#lastUpdate = Promise.resolve()

	constructor({ crypto }) {
		this.#crypto = crypto
	}

	async load(data) {
		this.#data = data
		let profile = await data.get(KEY)
		if (!profile) await data.set(KEY, (profile = newProfile(this.#crypto)))
		this.store.setState(profile, true)
	}

	/** Rejects with the field's message, or when the phone cannot save, and then changes nothing. */
	update(patch) {
		const apply = () => this.#apply(patch)
		return (this.#lastUpdate = this.#lastUpdate.then(apply, apply))
	}

	async #apply(patch) {
		const current = this.store.getState()
		const next = { ...current }
		for (const [name, value] of Object.entries(
			parseField(patchSchema, patch),
		)) {
			next[name] = value ?? current[name]
		}
		if (next.callsign !== current.callsign || next.color !== current.color) {
			next.revision++
		}
		await this.#data.set(KEY, next)
		this.store.setState(next, true)
	}
}
