import { EventEmitter } from 'eventemitter3'
import { createStore } from 'zustand/vanilla'
import { Link } from '../link/link.js'
import { Profile } from '../profile/profile.js'
import { Vault } from '../storage/vault.js'
import { Admission } from '../team/admission.js'
import { Membership } from '../team/membership.js'
import { createTeam } from '../team/team.js'
import { FEATURES, startFeatures } from './features.js'

/** For data that `createClient` refused to open. */
export const eraseStoredData = Vault.erase

/**
 * The whole team client, over the ports described in docs/ARCHITECTURE.md.
 * `resume` reconnects as before the restart; `simulated` labels this member so.
 */
export async function createClient(
	hostPorts,
	{ resume = true, simulated = false } = {},
) {
	const ports = {
		reportError: (error) => globalThis.console.error(error),
		...hostPorts,
	}
	const { crypto, clock } = ports
	const events = new EventEmitter()
	const features = createStore(() => ({}))
	const profile = new Profile(ports)
	const membership = new Membership(ports)
	const admission = new Admission({
		crypto,
		clock,
		profile,
		membership,
		beforeMove: () => running.close(),
		afterMove: () => {
			link.learn([])
			return buildFeatures()
		},
	})
	const link = new Link({ ports, admission })
	const team = createTeam({ membership, admission, link, crypto })
	let vault, running

	async function buildFeatures() {
		const parts = { ports, events, profile, link, team, simulated }
		running = await startFeatures({ ...parts, vault, membership })
		features.setState(running.features, true)
	}

	async function open() {
		vault = await Vault.open(ports)
		const deviceData = vault.area('device')
		await Promise.all(
			[profile, membership, link].map((part) => part.load(deviceData)),
		)
		await buildFeatures()
	}

	async function shutDown() {
		link.stop()
		await admission.idle()
		await running.close()
		await vault.close()
	}

	await open()
	const unwatchNetwork = ports.discovery?.onNetworkChange(() => link.retryNow())
	if (resume) link.resume()

	const client = {
		events,
		features,
		profile,
		link,
		team,
		get outbox() {
			return running.outbox
		},
		get inbox() {
			return running.inbox
		},

		/** Leaves the phone as it was when the app was installed. */
		async clearAll() {
			await shutDown()
			admission.intent = {}
			await running.erase()
			await membership.eraseSecrets()
			await Vault.erase(ports)
			await open()
		},

		close() {
			unwatchNetwork?.()
			return shutDown()
		},
	}
	for (const name of Object.keys(FEATURES)) {
		Object.defineProperty(client, name, {
			get: () => features.getState()[name],
		})
	}
	return client
}
