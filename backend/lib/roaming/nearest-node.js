import { isIPv4 } from 'node:net'
import * as v from 'valibot'
import { pack, unpack } from '../../../src/protocol/codec.js'
import { textUpTo } from '../../../src/protocol/wire-fields.js'
import { createLocalClients } from './local-clients.js'

/** A phone keeps its connection when it moves between nodes under one Wi-Fi name. */
const CHECK_EVERY_MS = 3000
/** A browser cannot move, and some phones are on no node's Wi-Fi: asking costs air. */
const MAX_ASK_GAP_MS = 2 * 60 * 1000
/** Every phone is checked in one tick, so the questions can share a datagram. */
const ASK_TOGETHER_MS = 250

const messageSchema = v.object({
	type: v.picklist(['who_has', 'i_have']),
	device: v.union([
		v.object({ mac: textUpTo(17) }),
		v.object({ ip: textUpTo(15) }),
	]),
})

const keyOf = ({ mac, ip }) => mac ?? ip
const toNumber = (ip) =>
	ip.split('.').reduce((sum, byte) => (sum << 8) | byte, 0)

/** Of a node's addresses, the one that shares the longest prefix with the phone's. */
function closestAddress(addresses, ip) {
	const distance = (address) =>
		(toNumber(new URL(address).hostname) ^ toNumber(ip)) >>> 0
	return addresses.toSorted((a, b) => distance(a) - distance(b))[0]
}

/** Sends a phone to the node whose Wi-Fi it is on, since its audio would fill a radio link. */
export function steerPhones({ options, clock, mesh, phones }) {
	const local = createLocalClients({ clock, ...options.localNetwork })
	/** By phone: how it was last asked after, and when to ask again. */
	const strays = new Map()

	async function check(phone) {
		const ip = phone.address
		const isRemote = isIPv4(ip) && !ip.startsWith('127.')
		if (!isRemote || mesh.neighbours().length === 0) return
		const device = await local.identify(ip)
		if ((await local.isHere(device)) || !phones.list().includes(phone)) {
			return strays.delete(phone)
		}
		const now = clock.monotonic()
		const { askAt = now, gapMs = CHECK_EVERY_MS / 2 } = strays.get(phone) ?? {}
		if (now < askAt) return
		strays.set(phone, {
			device,
			askAt: now + gapMs,
			gapMs: Math.min(MAX_ASK_GAP_MS, 2 * gapMs),
		})
		const question = pack({ type: 'who_has', device })
		mesh.broadcast('roaming', question, { waitMs: ASK_TOGETHER_MS })
	}

	function redirect(device, nodeId) {
		const node = mesh.graph().nodes.find(({ id }) => id === nodeId)
		for (const [phone, stray] of strays) {
			if (keyOf(stray.device) !== keyOf(device)) continue
			const address = closestAddress(node?.addresses ?? [], phone.address)
			if (address) phone.send('use_node', { address })
		}
	}

	mesh.onMessage('roaming', async (bytes, { origin }) => {
		const { type, device } = v.parse(messageSchema, unpack(bytes))
		if (type === 'i_have') redirect(device, origin)
		else if (await local.isHere(device)) {
			mesh.sendTo(origin, 'roaming', pack({ type: 'i_have', device }))
		}
	})
	phones.on('admitted', check)
	phones.on('left', (phone) => strays.delete(phone))
	phones.handle('network_changed', (phone) => {
		const stray = strays.get(phone)
		if (!stray) return
		stray.gapMs = CHECK_EVERY_MS / 2
		stray.askAt = -Infinity
	})
	clock.every(CHECK_EVERY_MS, () => phones.list().forEach(check))
}
