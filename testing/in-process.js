import { startNode } from '../backend/index.js'
import { createLog } from '../backend/lib/log.js'
import { systemPorts } from '../cli/phone/ports.js'
import { createClient } from '../src/client/create-client.js'
import { defer, temporaryDir } from './cleanup.js'
import { memoryStorage } from './memory-ports.js'
import { until } from './until.js'

export const PASSPHRASE = 'north ridge at dawn'

/** Real sockets and crypto over storage in memory. Reuse the object to restart a phone. */
export const memoryPorts = (overrides) => ({
	...systemPorts,
	...memoryStorage(),
	...overrides,
})

/** A real node on loopback. `lines` is its log; `restart` brings it back on the same ports and data. */
export async function startTestNode(t, options = {}) {
	const lines = []
	const settings = {
		name: 'base',
		host: '127.0.0.1',
		port: 0,
		log: createLog((line) => lines.push(line)),
		...options,
		dataDir: options.dataDir ?? temporaryDir(t),
	}
	const node = await startNode(settings)
	defer(t, node.close)
	return Object.assign(node, {
		lines,
		dataDir: settings.dataDir,
		async restart(changes) {
			await node.close()
			const ports = { port: node.port, meshPort: node.mesh.port }
			return startTestNode(t, {
				...settings,
				log: node.log,
				...ports,
				...changes,
			})
		},
	})
}

export const linkState = (client) => client.link.store.getState().state

export const untilLink = (client, state) =>
	until(() => linkState(client) === state, {
		what: () => `${state}, not ${JSON.stringify(client.link.store.getState())}`,
	})

/**
 * A real client, connected to `node` (anything with an `address`), creating the
 * team if there is none. `expect` is the link state to wait for, or null.
 */
export async function startTestPhone(t, node, options = {}) {
	const {
		callsign = 'Alpha',
		passphrase = PASSPHRASE,
		create = true,
		expect = 'connected',
		ports = memoryPorts(),
	} = options
	const client = await createClient(ports, { resume: false })
	defer(t, client.close)
	const notices = []
	client.events.on('notice', (notice) => notices.push(notice))
	await client.profile.update({ callsign })
	if (passphrase) await client.team.enterPassphrase(passphrase, { create })
	if (node) client.link.connect(node.address)
	if (node && expect) await untilLink(client, expect)
	const { deviceId } = client.profile.store.getState()
	return Object.assign(client, { ports, notices, deviceId })
}
