import { createStore } from 'zustand/vanilla'
import { UserError } from '../errors.js'
import { parseField } from '../profile/fields.js'
import { TEXTS } from '../texts.js'
import { sealGrant } from './key-grant.js'
import { privateLoraChannel, spellChannel } from './lora-channel.js'
import { byDistance, viewOfNode } from './node-view.js'
import { createPinger } from './pinger.js'
import { encodeSetting, needsKey, settingFields } from './settings.js'

/** The mesh as the phone's node last described it, with pings and node settings. */
export async function createNodes(context) {
	const { clock, crypto, link, outbox, team } = context
	/** `unsent` holds this phone's settings, by node, until a snapshot shows that the mesh has them. */
	const store = createStore(() => ({ nodes: [], links: [], unsent: {} }))

	link.on('nodes', ({ nodes }) => {
		const stillUnsent = ([nodeId, { revision }]) =>
			nodes.some(
				({ id, newestRevision }) => id === nodeId && newestRevision < revision,
			)
		store.setState(({ unsent }) => ({
			nodes: nodes
				.map((node) => viewOfNode(node, clock.now()))
				.sort(byDistance),
			unsent: Object.fromEntries(Object.entries(unsent).filter(stillUnsent)),
		}))
		context.emit('nodes', store.getState().nodes)
	})
	link.on('links', ({ links }) => {
		store.setState({
			links: links.map(({ ageMs, ...rest }) => ({
				...rest,
				updatedAt: clock.now() - ageMs,
			})),
		})
	})
	context.watch(link.store, ({ state }) => {
		if (state !== 'standalone' && state !== 'refused') return
		store.setState({ nodes: [], links: [] })
	})

	function grantFor({ name, grantKey }) {
		if (grantKey) return sealGrant(crypto, grantKey, team.keys)
		throw new UserError(
			'no_status',
			`${name} has not reported yet. Try again when it is online`,
		)
	}

	/** Switching a bridge on also gives that node, and no other, the position key. */
	async function configure(nodeId, changes) {
		const { nodes, unsent } = store.getState()
		const node = nodes.find(({ id }) => id === nodeId)
		if (!node || !team.keys) throw new UserError('no_node', TEXTS.noNode)
		const before = unsent[nodeId]
		const newest = Math.max(node.newestRevision, before?.revision ?? 0)
		const revision = Math.max(Math.floor(clock.now()), newest + 1)

		const settings = Object.entries(changes).map(([name, typed]) => {
			if (!Object.hasOwn(settingFields, name)) {
				throw new UserError('invalid_field', `A node has no setting ${name}`)
			}
			const value = parseField(settingFields[name], typed)
			const grant = needsKey({ [name]: value }) ? grantFor(node) : null
			return { nodeId, revision, name, value, grant }
		})

		const setUnsent = (entry) =>
			store.setState(({ unsent: { [nodeId]: replaced, ...others } }) => ({
				unsent: entry ? { ...others, [nodeId]: entry } : others,
			}))
		setUnsent({ revision, settings: { ...before?.settings, ...changes } })
		try {
			await Promise.all(
				settings.map((setting) =>
					outbox.publish('node_settings', encodeSetting(setting), {
						slot: `node:${nodeId}:${setting.name}`,
					}),
				),
			)
		} catch (error) {
			setUnsent(before)
			throw error
		}
	}

	return {
		store,
		configure,
		ping: createPinger({ link, clock }),
		/** What to enter on a handheld so that it joins the team's private channel. */
		loraChannel: (protocol) =>
			spellChannel(privateLoraChannel(team.keys.positionKey), protocol),
	}
}
