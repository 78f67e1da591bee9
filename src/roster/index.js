import { createStore } from 'zustand/vanilla'
import { Labeller } from './labels.js'
import { memberBodySchema, writeMemberBody } from './member-body.js'

const PREFIX = 'roster/member/'
const PUBLISHED_KEY = 'roster/published'

/** Who is on the team. Each phone publishes its own callsign and color. */
export async function createRoster(context) {
	const { teamData, profile, link, outbox, inbox, watch, ports } = context
	const store = createStore(() => ({ members: {} }))
	const labeller = new Labeller()
	const own = () => profile.store.getState()
	const find = (deviceId) => store.getState().members[deviceId]

	function show(changed) {
		const members = { ...store.getState().members }
		for (const member of changed) members[member.deviceId] = member
		labeller.label(members, own().callsign)
		store.setState({ members })
	}

	async function save(changed) {
		await Promise.all(
			changed.map((member) => teamData.set(PREFIX + member.deviceId, member)),
		)
		show(changed)
	}

	async function setRemoved(deviceId, removed) {
		const member = find(deviceId)
		if (member && member.removed !== removed)
			await save([{ ...member, removed }])
	}

	let published = await teamData.get(PUBLISHED_KEY)
	async function publishSelf() {
		const { revision } = own()
		if (!link.isConnected || published === revision) return
		const body = writeMemberBody({ ...own(), simulated: context.simulated })
		await Promise.all([
			outbox.publish('member', body, { slot: 'member' }),
			teamData.set(PUBLISHED_KEY, revision),
		])
		published = revision
	}

	inbox.handle('member', memberBodySchema, async (items) => {
		const newest = new Map()
		for (const { sender: deviceId, body } of items) {
			const known = newest.get(deviceId) ?? find(deviceId)
			if (deviceId === own().deviceId || known?.revision >= body.revision)
				continue
			newest.set(deviceId, { deviceId, ...body, removed: false })
		}
		if (newest.size) await save([...newest.values()])
	})

	link.onConnected(() => publishSelf().catch(ports.reportError))
	watch(profile.store, ({ revision, callsign, color }, before) => {
		if (revision === before.revision) return
		show([])
		link.send('profile', { callsign, color })
		publishSelf().catch(ports.reportError)
	})
	show((await teamData.getMany(await teamData.keys(PREFIX))).filter(Boolean))

	return {
		store,
		/** Takes someone who has left off this phone's lists, until they are heard again. */
		remove: (deviceId) => setRemoved(deviceId, true),
		heardFrom(deviceId) {
			setRemoved(deviceId, false).catch(ports.reportError)
		},
	}
}
