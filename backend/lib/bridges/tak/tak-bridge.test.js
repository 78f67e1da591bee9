import assert from 'node:assert/strict'
import { createSocket } from 'node:dgram'
import { once } from 'node:events'
import { test } from 'node:test'
import { systemClock } from '../../../../src/clock/system-clock.js'
import {
	startTestNode,
	startTestPhone,
	until,
} from '../../../../testing/index.js'
import { startTestMesh } from '../../../../testing/mesh.js'
import { MAX_GUESTS } from '../guest-gate.js'
import { configure, startTakNetwork, untilListed } from '../test-helpers.js'
import { decodeCotXml, encodeCotXml } from './cot-xml.js'

const ON = [{ takBridge: true }, { takState: 'ready' }]

const takUser = (uid) =>
	encodeCotXml({
		uid,
		callsign: 'Truck A&B',
		teamColor: 'Cyan',
		lat: 44.5,
		lon: -110.25,
		time: 0,
		stale: 120_000,
	})
const decoded = ({ events }) =>
	events.map((xml) => decodeCotXml(Buffer.from(xml)))
const guestsOf = (phone) =>
	phone.positions.teammates().filter(({ source }) => source === 'tak')

async function startBridge(t, options) {
	const network = await startTakNetwork(t)
	const node = await startTestNode(t, { tak: network.addresses[0], ...options })
	const phone = await startTestPhone(t, node, { callsign: 'A&B<"' })
	return { network, node, phone }
}

test('nothing goes out until the bridge is on, and then with the phones’ time, not the node’s', async (t) => {
	const clock = { ...systemClock, now: () => 0 }
	const { network, node, phone } = await startBridge(t, { clock })
	const fixedAt = Date.now() - 60_000
	phone.positions.reportFix({ lat: 46.36, lon: 14.09, ageMs: 60_000 })
	await until(() => node.positions.latest().length === 1)
	assert.deepEqual(network.events, [])

	await configure(phone, node, ...ON)
	const [event] = await until(
		() => network.events.length > 0 && decoded(network),
	)
	assert.equal(event.callsign, 'A&B<"')
	assert.equal(event.uid, `mesh-team.${node.identity.meshId}.${phone.deviceId}`)
	assert.deepEqual([event.lat, event.lon], [46.36, 14.09])
	assert.ok(Math.abs(event.time - fixedAt) < 20_000)
	assert.equal(event.stale - event.time, 5 * 60_000)
})

test('with two bridging nodes a TAK user is one teammate, and nothing echoes either way', async (t) => {
	const network = await startTakNetwork(t, 2)
	const { nodes } = await startTestMesh(t, {
		nodeOptions: (index) => ({ tak: network.addresses[index] }),
	})
	const phone = await startTestPhone(t, nodes[0])
	for (const node of nodes) await configure(phone, node, ...ON)

	network.send(takUser('truck'))
	await until(() => guestsOf(phone).length > 0)
	phone.positions.reportFix({ lat: 46.36, lon: 14.09 })
	await until(() => network.events.length >= 2)
	// Sent after the network has echoed both events, so it is read after them.
	network.send(takUser('last'))
	await until(() => guestsOf(phone).length >= 2)

	assert.deepEqual(
		guestsOf(phone).map(({ callsign, fix }) => [
			callsign,
			fix.lat,
			fix.heading,
		]),
		[
			['Truck A&B', 44.5, null],
			['Truck A&B', 44.5, null],
		],
	)
	assert.deepEqual(
		new Set(decoded(network).map(({ callsign }) => callsign)),
		new Set(['Alpha']),
	)
	assert.equal(new Set(decoded(network).map(({ uid }) => uid)).size, 1)
})

test('garbage and a crowd past the limit are dropped and counted', async (t) => {
	const { network, node, phone } = await startBridge(t)
	await configure(phone, node, ...ON)
	network.send(Buffer.from('<event'))
	network.send(Buffer.of(0xbf, 1, 0xbf, 0x12, 0x7f))
	for (let count = 1; count <= MAX_GUESTS; count++) {
		network.send(takUser(`user-${count}`))
		if (count % 20 === 0)
			await until(() => node.positions.latest().length >= count - 1)
	}
	network.send(takUser('one too many'))
	await until(() => node.bridges.status().takDropped === 3)
	await until(() => guestsOf(phone).length === MAX_GUESTS)
})

test('a port that is taken shows as a failure, and a node with no address says so', async (t) => {
	const { network, node, phone } = await startBridge(t)
	const squatter = createSocket('udp4').bind(
		network.addresses[0].listenPort,
		'127.0.0.1',
	)
	t.after(() => squatter.close())
	await once(squatter, 'listening')
	await configure(phone, node, { takBridge: true }, { takState: 'failed' })
	assert.match(node.lines.join('\n'), /EADDRINUSE/)

	await node.restart({ tak: undefined })
	phone.link.retryNow()
	await untilListed(phone, node, { takState: 'no_address' })
})
