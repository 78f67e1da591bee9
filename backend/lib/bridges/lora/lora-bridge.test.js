import assert from 'node:assert/strict'
import { join } from 'node:path'
import { describe, test } from 'node:test'
import { encodeMessage } from '../../../../src/chat/message-body.js'
import { loraReach } from '../../../../src/nodes/selectors.js'
import { sealEnvelope } from '../../../../src/protocol/envelope.js'
import {
	startTestNode,
	startTestPhone,
	temporaryDir,
	until,
} from '../../../../testing/index.js'
import { startTestMesh } from '../../../../testing/mesh.js'
import { MeshcoreRadio } from '../../../../testing/radios/meshcore-radio.js'
import { MeshtasticRadio } from '../../../../testing/radios/meshtastic-radio.js'
import { configure, untilListed } from '../test-helpers.js'

const HANDHELD = 0x11223344
const PLACE = { lat: 46.37, lon: 14.1 }

const PROTOCOLS = {
	meshtastic: {
		start: (t, index) => MeshtasticRadio.start(t, { nodeNumber: 100 + index }),
		encoding: 'base64',
		darkState: 'ready',
		handheldSpeaks(radios, text) {
			const packet = radios[0].textPacket(HANDHELD, text)
			for (const radio of radios) {
				radio.hearName(HANDHELD, 'Kite on the north ridge', 'Kite')
				radio.hear(packet)
				radio.hear(radio.positionPacket(HANDHELD, PLACE))
			}
		},
	},
	meshcore: {
		start: (t, index) => MeshcoreRadio.start(t, { name: `Gateway ${index}` }),
		encoding: 'hex',
		darkState: 'not_silent',
		handheldSpeaks(radios, text) {
			for (const radio of radios) {
				radio.hearText('Kite', text, { seconds: 1 })
				radio.hearAdvert('Kite', PLACE)
			}
		},
	},
}

const thread = async (phone) =>
	(await phone.chat.history()).map(({ callsign, text, via }) => [
		callsign,
		text,
		via,
	])

async function sendAndStore(phone, text, options) {
	const id = await phone.chat.send(text, options)
	await until(async () => (await phone.chat.get(id)).state === 'sent')
}

for (const [loraProtocol, protocol] of Object.entries(PROTOCOLS)) {
	describe(loraProtocol, () => {
		test('only a marked message goes out, and not one marked while the node was dark', async (t) => {
			const radio = await protocol.start(t, 0)
			const node = await startTestNode(t, { lora: radio.address })
			const phone = await startTestPhone(t, node)
			await configure(
				phone,
				node,
				{ loraProtocol },
				{ privacyMode: 'dark', loraState: protocol.darkState },
			)
			assert.equal(loraReach(phone.nodes.store.getState()), null)
			await sendAndStore(phone, 'marked in the dark', { lora: true })

			await configure(
				phone,
				node,
				{ privacyMode: 'limited' },
				{ loraState: 'ready' },
			)
			assert.equal(loraReach(phone.nodes.store.getState()), 'limited')
			await sendAndStore(phone, 'for the team alone')
			await sendAndStore(phone, 'for the handhelds', { lora: true })
			await until(() => radio.transmitted.length > 0)
			assert.deepEqual(radio.transmitted, ['Alpha: for the handhelds'])
			assert.equal(
				phone.nodes.loraChannel(loraProtocol).key,
				radio.channelKey.toString(protocol.encoding),
			)
		})

		test('two bridges bring a handheld in once, and never each other', async (t) => {
			const radios = [await protocol.start(t, 0), await protocol.start(t, 1)]
			radios[0].inRange = [radios[1]]
			radios[1].inRange = [radios[0]]
			const { nodes } = await startTestMesh(t, {
				nodeOptions: (index) => ({ lora: radios[index].address }),
			})
			const phone = await startTestPhone(t, nodes[0])
			for (const node of nodes) {
				await configure(
					phone,
					node,
					{ loraProtocol, privacyMode: 'limited' },
					{ loraState: 'ready' },
				)
			}

			await phone.chat.send('anyone there?', { lora: true })
			await until(() =>
				radios.every(({ transmitted }) => transmitted.length === 1),
			)
			protocol.handheldSpeaks(radios, 'at the <bridge>\u0007')
			const [kite] = await until(
				() => phone.positions.teammates()[0] && phone.positions.teammates(),
			)
			assert.deepEqual(
				[kite.callsign, kite.source, kite.fix.lat],
				['Kite', 'lora', PLACE.lat],
			)
			await until(async () => (await thread(phone)).length > 1)
			await sendAndStore(phone, 'good')
			assert.deepEqual(await thread(phone), [
				['Alpha', 'anyone there?', 'lora'],
				['Kite', 'at the <bridge>', 'handheld'],
				['Alpha', 'good', null],
			])
			assert.deepEqual(
				radios.map(({ transmitted }) => transmitted.length),
				[1, 1],
			)
		})
	})
}

test('switching off, or a new passphrase, silences the radio and takes the team’s channel from it', async (t) => {
	const radio = await MeshtasticRadio.start(t)
	const node = await startTestNode(t, { lora: radio.address })
	const phone = await startTestPhone(t, node)
	const on = { loraProtocol: 'meshtastic', privacyMode: 'limited' }
	const isPutAway = () => !radio.lora.txEnabled && radio.channelKey.length === 1

	await configure(phone, node, on, { loraState: 'ready' })
	assert.equal(isPutAway(), false)
	await configure(phone, node, { loraProtocol: 'none' }, { loraState: 'off' })
	assert.equal(isPutAway(), true)

	await configure(phone, node, on, { loraState: 'ready' })
	await phone.team.changePassphrase('south valley at dusk')
	await untilListed(phone, node, { loraState: 'needs_key' })
	await until(isPutAway)
})

test('the public channel gets no text that was marked for the private one, or is days old', async (t) => {
	const radio = await MeshtasticRadio.start(t)
	const node = await startTestNode(t, { lora: radio.address })
	const phone = await startTestPhone(t, node)
	await configure(
		phone,
		node,
		{ loraProtocol: 'meshtastic', privacyMode: 'open' },
		{ loraState: 'ready' },
	)
	const marked = (id, fields) =>
		sealEnvelope(node.crypto, phone.team.keys, {
			kind: 'lora_text',
			id: id.repeat(16),
			sender: phone.deviceId,
			body: encodeMessage({
				callsign: 'Alpha',
				color: '#000000',
				text: 'no',
				...fields,
			}),
		})
	node.envelopes.add([marked('01', { sentAt: Date.now() })])
	node.envelopes.add(
		[marked('02', { sentAt: Date.now() - 2e8, open: true })],
		'repair',
	)
	await phone.chat.send('for anyone', { lora: true })
	await until(() => radio.transmitted.length > 0)
	assert.deepEqual(radio.transmitted, ['Alpha: for anyone'])
	assert.equal(node.bridges.status().loraUnsent, 2)
})

test('a serial device that cannot be opened is searched for, and the log has the cause', async (t) => {
	const path = join(temporaryDir(t), 'ttyACM0')
	const node = await startTestNode(t, { lora: { path } })
	const phone = await startTestPhone(t, node)
	await configure(
		phone,
		node,
		{ loraProtocol: 'meshtastic' },
		{ loraState: 'searching' },
	)
	await until(() => /radio is away: .*No such file/.test(node.lines.join('\n')))
})

test('a node with no radio says so', async (t) => {
	const node = await startTestNode(t)
	const phone = await startTestPhone(t, node)
	const { loraState } = await configure(phone, node, {
		loraProtocol: 'meshcore',
	})
	assert.equal(loraState, 'no_radio')
})
