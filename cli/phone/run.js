import { resolve } from 'node:path'
import { createInterface } from 'node:readline'
import { setTimeout as sleep } from 'node:timers/promises'
import ensureError from 'ensure-error'
import { read } from 'read'
import { createClient } from '../../src/client/create-client.js'
import { UserError } from '../../src/errors.js'
import { parseAddress } from '../../src/link/address.js'
import { untilStopped } from '../until-stopped.js'
import * as annotations from './annotations.js'
import * as chat from './chat.js'
import * as layers from './layers.js'
import * as nodes from './nodes.js'
import { parseCommand } from './parse-command.js'
import { openFolderPorts } from './ports.js'
import * as positions from './positions.js'
import * as team from './team.js'
import * as voice from './voice.js'

const FEATURES = [team, chat, positions, annotations, voice, layers, nodes]
/** After its input closes, the phone gives a reachable node this long to take what is queued. */
const LINGER_MS = 10_000

const print = (event, fields) =>
	process.stdout.write(`${JSON.stringify({ event, ...fields })}\n`)
const printError = (error) =>
	print('notice', { text: ensureError(error).message })

async function askPassphrase(client, { createTeam, joinTeam }) {
	if (process.env.MESH_TEAM_PASSPHRASE) return process.env.MESH_TEAM_PASSPHRASE
	const needsNone = client.team.store.getState().joined && !joinTeam
	if (needsNone && !createTeam) return undefined
	if (!process.stdin.isTTY) {
		if (needsNone) return undefined
		throw new UserError(
			'no_passphrase',
			'Set MESH_TEAM_PASSPHRASE to the team passphrase, or run this on a terminal',
		)
	}
	const ask = (prompt) => read({ prompt, silent: true, output: process.stderr })
	const passphrase = await ask('Team passphrase:')
	if (createTeam && passphrase !== (await ask('\nOnce more:'))) {
		throw new UserError('mismatch', 'The two passphrases differ')
	}
	process.stderr.write('\n')
	return passphrase
}

async function obey(commands) {
	for await (const line of createInterface({ input: process.stdin })) {
		if (!line.trim()) continue
		try {
			const { command, fields } = parseCommand(line, commands)
			await command.run(fields)
		} catch (error) {
			printError(error)
		}
	}
}

async function flushOutbox({ link, outbox }) {
	await link.outcome()
	while (link.isConnected && outbox.size) await sleep(10)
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
	const passphrase = await askPassphrase(client, options)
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
		await obey(commands)
		await Promise.all(attached.map((part) => part.drain?.()))
		await Promise.race([flushOutbox(client), sleep(LINGER_MS)])
	}
	await Promise.race([work(), untilStopped()])
	await client.close()
	ports.close()
	// Exits only once a slow reader has taken every event.
	process.stdout.write('', () => process.exit(0))
}
