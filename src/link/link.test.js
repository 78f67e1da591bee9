import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
	createTap,
	linkState,
	memoryPorts,
	PASSPHRASE,
	startTestNode,
	startTestPhone,
	until,
	untilLink,
} from '../../testing/index.js'
import { createClient } from '../client/create-client.js'
import { ManualClock } from '../clock/manual-clock.js'

const nodeOf = (phone) => phone.link.store.getState().node

const discoveryOf = ({ found = [], gateways = [] }) => ({
	find: async () => found,
	gateways: async () => gateways,
	onNetworkChange: () => () => {},
})

async function deadAddress(t) {
	const node = await startTestNode(t)
	await node.close()
	return node.address
}

test('the link is lost after 10 s of silence, and not before', async (t) => {
	const [clock, tap] = [new ManualClock(), createTap()]
	const ports = memoryPorts({ clock, openSocket: tap.openSocket })
	const phone = await startTestPhone(t, await startTestNode(t), { ports })

	tap.deaf = true
	await clock.advance(9999)
	assert.equal(linkState(phone), 'connected')
	await clock.advance(1)
	assert.equal(linkState(phone), 'lost')
})

test('an idle node speaks at least every 3 s', async (t) => {
	const [clock, tap] = [new ManualClock(), createTap()]
	const node = await startTestNode(t, { clock })
	const ports = memoryPorts({ openSocket: tap.openSocket })
	const phone = await startTestPhone(t, node, { ports })
	await phone.link.request('offer', { keys: [] })
	const [connection] = node.phones.list()
	const sent = t.mock.method(connection, 'send')

	await clock.advance(9000)
	const beats = sent.mock.calls.filter((call) => call.arguments[0] === 'beat')
	assert.ok(beats.length >= 3)
})

test('retries wait 2, 4, 8 and 16 s, then 30 s, and start over after a success', async (t) => {
	const clock = new ManualClock()
	let node = await startTestNode(t)
	const phone = await startTestPhone(t, node, { ports: memoryPorts({ clock }) })
	const retries = []
	phone.link.store.subscribe(({ state }) => {
		if (state === 'connecting') retries.push(clock.monotonic())
	})
	async function expectRetryAfter(seconds) {
		await untilLink(phone, 'lost')
		const [count, lostAt] = [retries.length, clock.monotonic()]
		await clock.advance(seconds * 1000)
		assert.deepEqual(retries.slice(count), [lostAt + seconds * 1000])
	}

	await node.close()
	for (const seconds of [2, 4, 8, 16, 30, 30]) await expectRetryAfter(seconds)
	await untilLink(phone, 'lost')
	node = await node.restart()
	await expectRetryAfter(30)
	await untilLink(phone, 'connected')
	await node.close()
	await expectRetryAfter(2)
})

test('it looks by mDNS first, then at the likely gateway', async (t) => {
	const [dead, node, tap] = [
		await deadAddress(t),
		await startTestNode(t),
		createTap(),
	]
	const discovery = discoveryOf({ found: [dead], gateways: [node.address] })
	const ports = memoryPorts({ discovery, openSocket: tap.openSocket })
	const phone = await startTestPhone(t, null, { ports })

	phone.link.connect()
	await untilLink(phone, 'connected')
	assert.deepEqual(tap.dialled.slice(0, 2), [dead, node.address])
})

test('after a restart it returns to its own mesh, even when a stranger answers first', async (t) => {
	const [own, stranger] = [await startTestNode(t), await startTestNode(t)]
	await startTestPhone(t, stranger, { passphrase: PASSPHRASE })
	const ports = memoryPorts({
		discovery: discoveryOf({ found: [stranger.address] }),
	})
	await (await startTestPhone(t, own, { ports })).close()

	const phone = await createClient(ports)
	t.after(phone.close)
	await untilLink(phone, 'connected')
	assert.equal(nodeOf(phone).address, own.address)
})

test('beside a stranger’s node, it keeps looking for its own', async (t) => {
	const clock = new ManualClock()
	const [own, stranger] = [await startTestNode(t), await startTestNode(t)]
	await startTestPhone(t, stranger)
	const discovery = discoveryOf({ found: [stranger.address] })
	const phone = await startTestPhone(t, own, {
		ports: memoryPorts({ clock, discovery }),
	})

	await own.close()
	await untilLink(phone, 'lost')
	await clock.advance(2000)
	await untilLink(phone, 'refused')
	await own.restart()
	await until(async () => {
		await clock.advance(500)
		return linkState(phone) === 'connected'
	})
	assert.equal(nodeOf(phone).address, own.address)
})

test('a phone with no team dials only the address that was typed', async (t) => {
	const [dead, other, tap] = [
		await deadAddress(t),
		await startTestNode(t),
		createTap(),
	]
	const discovery = discoveryOf({ found: [other.address] })
	const ports = memoryPorts({ discovery, openSocket: tap.openSocket })
	const phone = await startTestPhone(
		t,
		{ address: dead },
		{ ports, expect: 'lost' },
	)

	assert.deepEqual(tap.dialled, [dead])
	assert.match(phone.link.store.getState().problem, /^No node answered at 127/)
})

test('it moves to another node of its mesh, and never to a stranger’s', async (t) => {
	const first = await startTestNode(t)
	const second = await startTestNode(t, { meshFile: first.meshFile })
	const [stranger, tap] = [await startTestNode(t), createTap()]
	const ports = memoryPorts({ openSocket: tap.openSocket })
	const phone = await startTestPhone(t, first, { ports })

	phone.link.moveTo(stranger.address)
	await until(() => tap.dialled.at(-1) === stranger.address)
	await until(() => tap.sockets.at(-1).readyState > 1)
	assert.equal(nodeOf(phone).address, first.address)

	phone.link.moveTo(second.address)
	await until(
		() => phone.link.isConnected && nodeOf(phone).address === second.address,
	)
})

test('Standalone stays Standalone after a restart', async (t) => {
	const ports = memoryPorts()
	const before = await startTestPhone(t, await startTestNode(t), { ports })
	before.link.disconnect()
	await before.close()

	const after = await createClient(ports)
	t.after(after.close)
	assert.equal(linkState(after), 'standalone')
})
