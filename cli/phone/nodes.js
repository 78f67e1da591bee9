import { setTimeout as sleep } from 'node:timers/promises'
import * as v from 'valibot'
import { UserError } from '../../src/errors.js'
import { settingFields } from '../../src/nodes/settings.js'
import { TEXTS } from '../../src/texts.js'

const LIST_WAIT_MS = 1000

const nodeName = v.pipe(
	v.string('Name the node, as in "node":"ridge"'),
	v.trim(),
)
const fold = (name) => name.normalize('NFC').toLowerCase()

function printable({ grantKey, newestRevision, settingsRevision, ...node }) {
	return { ...node, lastSeen: new Date(node.lastSeen).toISOString() }
}

/** The node of that id or name; of namesakes, the one that is online. */
function pick(nodes, typed) {
	const narrowings = [({ online }) => online, ({ name }) => name === typed]
	let found = nodes.filter(
		({ id, name }) => id === typed || fold(name) === fold(typed),
	)
	for (const test of narrowings)
		if (found.some(test)) found = found.filter(test)
	if (found.length <= 1) return found[0]
	const ids = found.map(({ id }) => id).join(', ')
	throw new UserError(
		'ambiguous_node',
		`Several nodes are called ${typed}. Name one by its id: ${ids}`,
	)
}

export function attach({ client, print }) {
	const listed = () => client.nodes.store.getState().nodes
	const pings = new Set()

	client.events.on('nodes', (nodes) =>
		print('nodes', { nodes: nodes.map(printable) }),
	)

	/** A command given at start-up comes before the node list does, or while the mesh still forms. */
	async function find(typed, isReady = Boolean) {
		await client.link.outcome()
		const deadline = performance.now() + LIST_WAIT_MS
		while (!isReady(pick(listed(), typed)) && performance.now() < deadline) {
			await sleep(20)
		}
		const node = pick(listed(), typed)
		if (node) return node
		const names = listed().map(({ name }) => name)
		throw new UserError(
			'unknown_node',
			names.length > 0
				? `No node is called ${typed}. There are: ${names.join(', ')}`
				: TEXTS.noNode,
		)
	}

	async function ping(typed) {
		try {
			const { id } = await find(typed)
			print('pong', { node: typed, ...(await client.nodes.ping(id)) })
		} catch (error) {
			print('notice', { text: error.message })
			print('pong', { node: typed, error: TEXTS.noReply })
		}
	}

	return {
		commands: {
			ping: {
				fields: { node: nodeName },
				run({ node }) {
					const running = ping(node).then(() => pings.delete(running))
					pings.add(running)
				},
			},
			configure: {
				fields: {
					node: nodeName,
					...v.partial(v.object(settingFields)).entries,
				},
				async run({ node: typed, ...changes }) {
					if (Object.keys(changes).length === 0) {
						const names = Object.keys(settingFields).join(', ')
						throw new UserError('no_setting', `Give one of: ${names}`)
					}
					const { id } = await find(typed, (node) => node?.grantKey)
					await client.nodes.configure(id, changes)
				},
			},
		},
		drain: () => Promise.all(pings),
	}
}
