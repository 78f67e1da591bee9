import { resolve } from 'node:path'
import { createInterface } from 'node:readline'
import { setTimeout as sleep } from 'node:timers/promises'
import ensureError from 'ensure-error'
import { createClient } from '../../src/client/create-client.js'
import { UserError } from '../../src/errors.js'
import { parseAddress } from '../../src/link/address.js'
import { explainRefusal } from '../../src/team/refusals.js'
import { untilStopped } from '../until-stopped.js'
import * as annotations from './annotations.js'
import * as chat from './chat.js'
import * as layers from './layers.js'
import * as nodes from './nodes.js'
import { obey } from './obey.js'
import { getPassphrase } from './passphrase.js'
import { openFolderPorts } from './ports.js'
import * as positions from './positions.js'
import * as team from './team.js'
import * as voice from './voice.js'

const FEATURES = [team, chat, positions, annotations, voice, layers, nodes]
/** After its input closes, a reachable node gets this long to hand over what was missed, and again to take what is queued. */
const LINGER_MS = 10_000
const POLL_MS = 10

const print = (event, fields) =>
	process.stdout.write(`${JSON.stringify({ event, ...fields })}\n`)
const printError = (error) =>
	print('notice', { text: ensureError(error).message })

/** A command given before the move would queue for the team that the phone is leaving. */
async function awaitMove(link, input) {
	let isOpen = true
	input.once('close', () => (isOpen = false))
	while (isOpen && !link.isConnected) await sleep(POLL_MS)
	const outcome = await link.outcome()
	if (outcome.state === 'connected') return
	const message = `Could not join, so no command was run: ${explainRefusal(outcome)}`
	throw new UserError('not_joined', message)
}

async function linger(link, isDone) {
	const deadline = performance.now() + LINGER_MS
	await link.outcome()
	while (link.isConnected && !isDone() && performance.now() < deadline) {
		await sleep(POLL_MS)
	}
}

export async function runPhone(options) {
	const address = parseAddress(options.node)
	const dataDir = resolve(options.data)
	const ports = openFolderPorts(dataDir)
	for (const feature of FEATURES) {
		Object.assign(ports, await feature.createPorts?.({ dataDir }))
	}
	const client = await createClient(ports, { resume: false })
	const { callsign, color, createTeam: create, joinTeam: join } = options
	await client.profile.update({ callsign, color })
	const { joined } = client.team.store.getState()
	const passphrase = await getPassphrase({ ...options, joined })
	if (passphrase !== undefined) {
		const intent = { create, join, remember: false }
		await client.team.enterPassphrase(passphrase, intent)
	}

	const attached = FEATURES.map((feature) =>
		feature.attach({ client, print, dataDir }),
	)
	const commands = Object.assign({}, ...attached.map((part) => part.commands))
	client.link.connect(address)

	async function work() {
		const input = createInterface({ input: process.stdin })
		// Taken now, so that lines which come during the wait are kept.
		const lines = input[Symbol.asyncIterator]()
		if (joined && join) await awaitMove(client.link, input)
		// Creating a team is a move too.
		else if (joined && create) await client.link.outcome()
		await obey({ lines, commands, onError: printError })
		await linger(client.link, () => client.inbox.isCaughtUp)
		await Promise.all(attached.map((part) => part.drain?.()))
		await linger(client.link, () => client.outbox.size === 0)
	}
	await Promise.race([work(), untilStopped()])
	await client.close()
	ports.close()
	// Exits only once a slow reader has taken every event.
	process.stdout.write('', () => process.exit(0))
}
