import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
	memoryPorts,
	startTestNode,
	startTestPhone,
	until,
} from '../../testing/index.js'
import { createClient, eraseStoredData } from '../client/create-client.js'
import { pack } from '../protocol/codec.js'
import { PHONE_FORMAT_VERSION, Vault } from './vault.js'

test('writes of one tick are one batch, and can be read before they land', async (t) => {
	const ports = memoryPorts()
	const area = (await Vault.open(ports)).area('test')
	const write = t.mock.method(ports.storage, 'write')

	const saved = [area.set('a', 1), area.set('b', [2]), area.delete('a')]
	assert.deepEqual(await area.getMany(['a', 'b']), [undefined, [2]])
	await Promise.all(saved)
	assert.equal(write.mock.callCount(), 1)
	assert.deepEqual(await area.keys(), ['b'])
})

test('a failed batch changes nothing, and later ones still land', async () => {
	const ports = memoryPorts()
	const area = (await Vault.open(ports)).area('test')
	await area.set('a', 'kept')
	ports.storage.full = true
	await assert.rejects(area.set('a', 'lost'), { code: 'storage_full' })
	assert.equal(await area.get('a'), 'kept')
	ports.storage.full = false
	await area.set('a', 'later')
	assert.equal(await area.get('a'), 'later')
})

test('data from a newer version is refused untouched', async () => {
	const ports = memoryPorts()
	await (await createClient(ports)).close()
	ports.storage.rows.set('format', pack(PHONE_FORMAT_VERSION + 1))
	const snapshot = () =>
		structuredClone([ports.storage.rows, ports.secrets.rows])
	const before = snapshot()

	await assert.rejects(createClient(ports), { code: 'newer_data' })
	assert.deepEqual(snapshot(), before)
})

test('a backup restored without its key is named, and can be erased', async (t) => {
	const ports = memoryPorts()
	await (await createClient(ports)).close()
	await ports.secrets.clear()

	await assert.rejects(createClient(ports), { code: 'unreadable_data' })
	await eraseStoredData(ports)
	const phone = await startTestPhone(t, null, { ports })
	assert.equal(phone.profile.store.getState().callsign, 'Alpha')
})

test('clearing all data keeps no row, file or key of the old phone', async (t) => {
	const phone = await startTestPhone(t, await startTestNode(t))
	await phone.chat.send('forget me')
	await until(() => phone.outbox.size === 0)
	const { storage, secrets } = phone.ports
	const oldSecrets = [...secrets.rows.values()]
	const fresh = memoryPorts()
	await (await createClient(fresh)).close()

	await phone.clearAll()
	assert.deepEqual(
		[...storage.rows.keys()].sort(),
		[...fresh.storage.rows.keys()].sort(),
	)
	assert.deepEqual([...secrets.rows.keys()], ['device-key'])
	assert.ok(!oldSecrets.includes(secrets.rows.get('device-key')))
	assert.notEqual(phone.profile.store.getState().deviceId, phone.deviceId)
	assert.deepEqual(await phone.chat.history(), [])
	assert.equal(phone.link.store.getState().state, 'standalone')
})
