import { TEXTS } from '../texts.js'

/** What to tell the user about a link that is not connected, from the link's store. */
export function explainRefusal({ refusal, node, problem }) {
	switch (refusal) {
		case 'wrong_passphrase':
			return TEXTS.wrongPassphrase
		case 'no_passphrase':
			return 'Enter the team passphrase to join'
		case 'other_team':
			return `${node.name} serves another team`
		case 'no_team':
			return node.canCreateTeam
				? `${node.name} has no team yet`
				: `${node.name} has no team yet. Create it on the mesh’s first node, or run “mesh-team node reset-team” on this one`
		default:
			return problem ?? TEXTS.noNode
	}
}
