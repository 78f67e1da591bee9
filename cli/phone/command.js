import { notBlank } from '../options.js'

export function register(program) {
	program
		.command('phone')
		.description('the app’s client without a screen: JSON lines in and out')
		.requiredOption('--node <address>', 'such as ws://10.41.0.2:4780')
		.requiredOption('--callsign <name>', '1 to 12 characters')
		.requiredOption(
			'--data <dir>',
			'this phone’s keys, history and outbox',
			notBlank,
		)
		.option('--color <hex>', 'such as #1565E0')
		.option('--create-team', 'create the team if the mesh has none')
		.option('--join-team', 'move to this node’s team, leaving another')
		.addHelpText(
			'after',
			`
The passphrase comes from MESH_TEAM_PASSPHRASE, or is asked for on a terminal.
Give one command a line, such as {"do":"say","text":"test"}.
docs/CLI.md lists the commands and events.`,
		)
		.action(async (options) => {
			const { runPhone } = await import('./run.js')
			await runPhone(options)
		})
}
