import * as v from 'valibot'
import { explainRefusal } from '../../src/team/refusals.js'

const HINTS = {
	other_team: 'Run again with --join-team to move to it',
	no_team: 'Run again with --create-team and the passphrase to create it',
}

/** The `link` and `notice` events, and the team's own commands. */
export function attach({ client, print }) {
	let lastNotice
	client.events.on('notice', (notice) => print('notice', notice))
	client.link.store.subscribe((link, before) => {
		const { state, refusal, node } = link
		if (state === 'standalone' || state === before.state) return
		print('link', { state })
		if (state === 'connected') lastNotice = undefined
		if (state !== 'refused') return
		const text = explainRefusal(link)
		const isHelpful = refusal !== 'no_team' || node.canCreateTeam
		if (text === lastNotice) return
		lastNotice = text
		print('notice', { text, detail: isHelpful ? HINTS[refusal] : undefined })
	})

	return {
		commands: {
			passphrase: {
				fields: { passphrase: v.string() },
				async run({ passphrase }) {
					await client.link.outcome()
					await client.team.changePassphrase(passphrase)
					print('notice', { text: 'The team’s passphrase is changed' })
				},
			},
		},
	}
}
