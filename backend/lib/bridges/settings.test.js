import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import * as v from 'valibot'
import { createSigner } from '../../../src/keys/signing.js'
import { openGrant } from '../../../src/nodes/key-grant.js'
import { encodeSetting, settingBody } from '../../../src/nodes/settings.js'
import { openEnvelope, sealEnvelope } from '../../../src/protocol/envelope.js'
import {
	memoryPorts,
	startTestNode,
	startTestPhone,
	until,
	untilLink,
} from '../../../testing/index.js'
import { startTestMesh } from '../../../testing/mesh.js'
import {
	configure,
	listed,
	startTakNetwork,
	untilListed,
} from './test-helpers.js'

/** Whether the key's bytes are anywhere in the node's database files. */
const holds = (node, key) =>
	readdirSync(node.dir)
		.filter((name) => name.startsWith('node.db'))
		.some((name) => readFileSync(join(node.dir, name)).includes(key))

const positionKeyOf = (phone) => Buffer.from(phone.team.keys.positionKey)

async function startTakNode(t) {
	const { addresses } = await startTakNetwork(t)
	const node = await startTestNode(t, { tak: addresses[0] })
	return { node, phone: await startTestPhone(t, node) }
}

test('a new node has both bridges off, and is dark', async (t) => {
	const { node, phone } = await startTakNode(t)
	const { loraProtocol, privacyMode, takBridge } = await untilListed(
		phone,
		node,
	)
	assert.deepEqual(
		[loraProtocol, privacyMode, takBridge],
		['none', 'dark', false],
	)
})

test('the position key reaches only the far node whose bridge is on, and leaves when it is off', async (t) => {
	const { addresses } = await startTakNetwork(t)
	const { nodes } = await startTestMesh(t, {
		size: 3,
		nodeOptions: (index) => ({ tak: index === 2 ? addresses[0] : undefined }),
	})
	const phone = await startTestPhone(t, nodes[0])
	const far = nodes[2]
	const holders = () => nodes.map((node) => holds(node, positionKeyOf(phone)))

	await configure(phone, far, { takBridge: true }, { takState: 'ready' })
	assert.deepEqual(holders(), [false, false, true])

	await configure(phone, far, { takBridge: false }, { takState: 'off' })
	assert.deepEqual(holders(), [false, false, false])
	const { record } = far.team
	const [{ bytes }] = far.envelopes.ofKind('node_settings')
	const { grant } = v.parse(
		settingBody,
		openEnvelope(far.crypto, record, bytes),
	)
	const { grantSecret } = far.meta.get('bridgeKey')
	assert.equal(
		openGrant(far.crypto, grantSecret, record.keyId, grant),
		undefined,
	)
})

test('settings and the key outlast a restart', async (t) => {
	const { node, phone } = await startTakNode(t)
	await configure(phone, node, { takBridge: true, privacyMode: 'limited' })
	const restarted = await node.restart()
	await until(() => restarted.bridges.status().takState === 'ready')
	assert.equal(restarted.bridges.status().privacyMode, 'limited')
})

test('a passphrase change withdraws the key until a member gives the new one', async (t) => {
	const { node, phone } = await startTakNode(t)
	await configure(phone, node, { takBridge: true }, { takState: 'ready' })
	const oldKey = positionKeyOf(phone)

	await phone.team.changePassphrase('south valley at dusk')
	await untilListed(phone, node, { takBridge: true, takState: 'needs_key' })
	assert.equal(holds(node, oldKey), false)
	assert.equal(holds(node, positionKeyOf(phone)), false)

	await untilLink(phone, 'connected')
	await configure(phone, node, { takBridge: true }, { takState: 'ready' })
})

test('a setting that the team did not sign changes nothing', async (t) => {
	const { node, phone } = await startTakNode(t)
	const { nodeId } = node.identity
	const { sign } = createSigner(node.crypto.randomBytes(32))
	const forged = sealEnvelope(
		node.crypto,
		{ keyId: node.team.record.keyId, sign },
		{
			kind: 'node_settings',
			id: 'ab'.repeat(16),
			sender: phone.deviceId,
			body: encodeSetting({
				nodeId,
				revision: 2 ** 50,
				name: 'privacyMode',
				value: 'open',
			}),
		},
	)
	node.envelopes.add([forged])
	assert.equal(node.bridges.status().privacyMode, 'dark')
})

test('a setting for a node out of reach shows as requested, and takes effect on its return', async (t) => {
	const { nodes, links } = await startTestMesh(t)
	const phone = await startTestPhone(t, nodes[0])
	await untilListed(phone, nodes[1])
	links[0].cut()
	await phone.nodes.configure(nodes[1].identity.nodeId, {
		privacyMode: 'limited',
	})
	await until(() => listed(phone, nodes[1]).requested.privacyMode === 'limited')
	assert.equal(listed(phone, nodes[1]).privacyMode, 'dark')
	assert.deepEqual(phone.nodes.store.getState().unsent, {})

	links[0].heal()
	const { requested } = await untilListed(phone, nodes[1], {
		privacyMode: 'limited',
	})
	assert.deepEqual(requested, {})
})

test('a phone whose clock is years behind still changes a setting, and leaves the others', async (t) => {
	const { node, phone } = await startTakNode(t)
	await configure(phone, node, { privacyMode: 'open', takBridge: true })
	const clock = { ...phone.ports.clock, now: () => Date.UTC(1999, 0) }
	const ports = memoryPorts({ clock })
	const late = await startTestPhone(t, node, { callsign: 'Bravo', ports })
	await configure(late, node, { privacyMode: 'dark' }, { takBridge: true })
})
