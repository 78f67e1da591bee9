import assert from 'node:assert/strict'
import { test } from 'node:test'
import { memoryPorts } from '../../testing/index.js'
import { ManualClock } from '../clock/manual-clock.js'
import { Vault } from '../storage/vault.js'
import { SentItems } from './sent-items.js'

const DAY_MS = 24 * 60 * 60 * 1000

async function startWithItems() {
	const clock = new ManualClock()
	const teamData = (await Vault.open(memoryPorts())).area('team')
	let offered
	const link = {
		isConnected: true,
		http: { token: 'one' },
		async request(_, { keys }) {
			offered = keys
			return { missing: [] }
		},
	}
	const membership = { chain: [{ keyId: '/key' }] }
	const sent = new SentItems({ clock, teamData, link, membership })
	await sent.load()
	for (const kind of ['marker', 'msg']) {
		await sent.save({ id: kind, kind, keyId: '/key', createdAt: clock.now() })
	}
	return { clock, offer: () => sent.offer().then(() => offered) }
}

test('a date that leaps ahead expires nothing until it has been on offer for a day', async () => {
	const { clock, offer } = await startWithItems()
	clock.setNow(clock.now() + 3650 * DAY_MS)
	assert.deepEqual(await offer(), ['marker/key', 'msg/key'])
	await clock.advance(DAY_MS)
	assert.deepEqual(await offer(), ['marker/key'])
})

test('a message is offered for its 30 days', async () => {
	const { clock, offer } = await startWithItems()
	await clock.advance(DAY_MS)
	clock.setNow(clock.now() + 28 * DAY_MS)
	assert.deepEqual(await offer(), ['marker/key', 'msg/key'])
})
