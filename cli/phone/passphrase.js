import { createInterface } from 'node:readline'
import { UserError } from '../../src/errors.js'
import { parseField, passphraseField } from '../../src/profile/fields.js'

async function askOnTerminal({ twice }) {
	// With no output, nothing that is typed is shown.
	const terminal = createInterface({ input: process.stdin, terminal: true })
	const lines = terminal[Symbol.asyncIterator]()
	async function ask(prompt) {
		process.stderr.write(prompt)
		const { value, done } = await lines.next()
		process.stderr.write('\n')
		if (done) throw new UserError('no_passphrase', 'No passphrase was given')
		return parseField(passphraseField, value)
	}

	try {
		const passphrase = await ask('Team passphrase: ')
		if (!twice || passphrase === (await ask('Once more: '))) return passphrase
		throw new UserError('mismatch', 'The two passphrases differ')
	} finally {
		terminal.close()
	}
}

/** Undefined for a phone that has joined and needs none. */
export async function getPassphrase({ joined, createTeam, joinTeam }) {
	if (process.env.MESH_TEAM_PASSPHRASE) return process.env.MESH_TEAM_PASSPHRASE
	const needsNone = joined && !joinTeam
	if (needsNone && !createTeam) return undefined
	if (process.stdin.isTTY) return askOnTerminal({ twice: createTeam })
	if (needsNone) return undefined
	throw new UserError(
		'no_passphrase',
		'Set MESH_TEAM_PASSPHRASE to the team passphrase, or run this on a terminal',
	)
}
