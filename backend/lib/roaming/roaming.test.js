import assert from 'node:assert/strict'
import test from 'node:test'
import {
	startTestNode,
	startTestPhone,
	until,
	untilLink,
} from '../../../testing/index.js'
import { startTestMesh } from '../../../testing/mesh.js'

const PHONE = { ip: '10.41.7.9', mac: '02:00:00:00:07:09' }
const ARP_TABLE = `IP address       HW type     Flags       HW address            Mask     Device
10.41.7.8        0x1         0x0         00:00:00:00:00:00     *        br-ahwlan
${PHONE.ip}        0x1         0x2         ${PHONE.mac}     *        br-ahwlan
`

const nodeNameOf = (phone) => phone.link.store.getState().node?.name
const untilOn = async (phone, name) => {
	await until(() => nodeNameOf(phone) === name)
	await untilLink(phone, 'connected')
}

/** Three nodes, to which the phone on loopback seems to come from PHONE.ip. */
async function startField(t, localNetwork) {
	const { nodes } = await startTestMesh(t, {
		size: 3,
		nodeOptions: (index) => ({ localNetwork: localNetwork(index) }),
	})
	for (const { phones } of nodes) {
		const accept = phones.accept.bind(phones)
		phones.accept = (socket) => accept(socket, PHONE.ip)
	}
	return nodes
}

test('a phone moves to the node whose Wi-Fi it is on, and again after roaming', async (t) => {
	let wifiOf = 2
	const nodes = await startField(t, (index) => ({
		batctl: { localClients: async () => (index === wifiOf ? [PHONE.mac] : []) },
		arpTable: async () => ARP_TABLE,
	}))
	const phone = await startTestPhone(t, nodes[0], { expect: null })
	await untilOn(phone, 'node-2')
	wifiOf = 1
	await untilOn(phone, 'node-1')
})

test('without batman-adv, a phone moves to the node whose subnet it is in', async (t) => {
	const nodes = await startField(t, (index) => ({
		batctl: { localClients: async () => undefined },
		networks: () => [{ address: `10.41.${6 + index}.1`, prefix: 24 }],
	}))
	const phone = await startTestPhone(t, nodes[0], { expect: null })
	await untilOn(phone, 'node-1')
})

test('when its node dies, a phone finds another by itself', async (t) => {
	const { nodes } = await startTestMesh(t, { size: 2 })
	const phone = await startTestPhone(t, nodes[0])
	await until(() => nodes[1].team.record)
	await nodes[0].close()
	await untilLink(phone, 'lost')
	phone.link.retryNow()
	await untilOn(phone, 'node-1')
})

test('a node that hears another mesh says so in its log and to its phones', async (t) => {
	const ours = await startTestNode(t)
	const early = await startTestPhone(t, ours)
	const peers = [`127.0.0.1:${ours.mesh.port}`]
	const theirs = await startTestNode(t, { peers })
	await until(() => theirs.mesh.otherMeshes().length > 0)
	const late = await startTestPhone(t, ours, { callsign: 'Bravo' })

	for (const phone of [early, late]) {
		const warning = await until(() => phone.roaming.store.getState().otherMesh)
		assert.match(warning, /127\.0\.0\.1 belongs to another mesh/)
	}
	assert.equal(early.notices.filter(({ text }) => /mesh/.test(text)).length, 1)
	for (const node of [ours, theirs]) {
		assert.equal(node.lines.filter((line) => /node join/.test(line)).length, 1)
		assert.deepEqual(node.mesh.neighbours(), [])
	}
})
