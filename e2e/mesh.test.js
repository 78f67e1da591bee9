import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startTakNetwork } from '../backend/lib/bridges/test-helpers.js'
import { DEMO_NODES } from '../cli/demo/hardware.js'
import { startTestPhone, until } from '../testing/index.js'
import { startTestMesh } from '../testing/mesh.js'
import { MeshtasticRadio } from '../testing/radios/meshtastic-radio.js'
import { checkAccessibility, openJoinedPhone, openTab } from './lib/index.js'

test('the Mesh tab, on a chain of base, ridge and a node with no hardware', async (t) => {
	const radio = await MeshtasticRadio.start(t)
	const tak = await startTakNetwork(t)
	const options = [
		DEMO_NODES[0],
		{ ...DEMO_NODES[1], lora: radio.address, tak: tak.addresses[0] },
		{ name: 'shed' },
	]
	const { nodes, link } = await startTestMesh(t, {
		size: 3,
		conditions: { delayMs: 10, kbps: 400 },
		nodeOptions: (index) => options[index],
	})
	const page = await openJoinedPhone(t, nodes[0], { callsign: 'Lead' })
	const teammate = await startTestPhone(t, nodes[0], { callsign: 'A&B<"' })
	teammate.positions.reportFix({ lat: 46.36, lon: 14.09 })
	const shows = (testId, hasText) =>
		page.getByTestId(testId).filter({ hasText }).waitFor()
	const tap = (testId) => page.getByTestId(testId).click()

	await t.test(
		'lists each node with its hops, and unknown for what it lacks',
		async () => {
			await openTab(page, 'mesh')
			await shows(
				'node-ridge',
				/1 hop.*-61 dBm.*72%.*GPS fix.*Simulated hardware/,
			)
			await shows('node-shed', /2 hops.*Signal unknown.*Battery unknown/)
			await checkAccessibility(page, 'The node list')
		},
	)

	await t.test(
		'draws a moving topology, north up, with the node that has no GPS',
		async () => {
			await tap('mesh-view-topology')
			const box = (name) => page.getByTestId(`graph-node-${name}`).boundingBox()
			const [base, ridge, shed] = [
				await box('base'),
				await box('ridge'),
				await box('shed'),
			]
			assert.ok(ridge.x > base.x && ridge.y < base.y && shed.y > base.y)
			const offset = () =>
				page
					.getByTestId('link-flow')
					.evaluate((path) => getComputedStyle(path).strokeDashoffset)
			const first = await offset()
			await until(async () => (await offset()) !== first)
			await shows('topology', /base – ridge|ridge – base/)
			await checkAccessibility(page, 'The topology')
		},
	)

	await t.test(
		'sets a far node’s bridges, and says when they are in effect',
		async () => {
			await tap('graph-node-ridge')
			await tap('lora-protocol-meshtastic')
			await shows('lora-state', 'The radio’s transmitter is off')
			assert.equal(radio.lora.txEnabled, false)
			await tap('privacy-open')
			await tap('confirm-accept')
			await shows('lora-state', 'The radio is on the public channel')

			await shows('tak-bridge', 'positions become readable')
			await tap('tak-bridge')
			await shows('tak-state', 'In effect')
			await until(() =>
				tak.events.some((xml) => xml.includes('A&amp;B&lt;&quot;')),
			)
			await checkAccessibility(page, 'A node’s detail')
			await tap('back')
		},
	)

	await t.test(
		'acceptance check 11: Ping gives RTT ms and link quality %, or "No reply"',
		async () => {
			await tap('mesh-view-nodes')
			await tap('node-shed')
			await tap('ping')
			await shows('ping-result', /\d+ ms.*\d+%/)

			link(1, 2).cut()
			await tap('ping')
			await shows('ping-result', 'No reply')
		},
	)

	await t.test('keeps a silent node listed, with its age', async () => {
		await tap('back')
		await shows('node-shed', 'Last seen')
		await shows('mesh-screen', '2 of 3 nodes')
	})

	await t.test(
		'the map says that a node is missing, and explains its overlay',
		async () => {
			await openTab(page, 'map')
			await shows('missing-nodes', '2 of 3 nodes')
			await tap('map-layers')
			await tap('map-health-switch')
			await shows(
				'health-legend',
				/Good.*Weak.*No GPS, not drawn: 1 of 3 nodes/,
			)
		},
	)
})
