import assert from 'node:assert/strict'
import { mkdirSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { test } from 'node:test'
import { ManualClock } from '../../../src/clock/manual-clock.js'
import { temporaryDir } from '../../../testing/cleanup.js'
import { readBattery } from './battery.js'
import { createHardware } from './index.js'
import { readMeshRadio } from './mesh-radio.js'
import { readStorage } from './storage.js'

function sysfs(t, files) {
	const root = temporaryDir(t)
	for (const [path, value] of Object.entries(files)) {
		mkdirSync(dirname(join(root, path)), { recursive: true })
		writeFileSync(join(root, path), `${value}\n`)
	}
	return root
}

test('the node’s own battery is read, not the mains or a mouse', async (t) => {
	const root = sysfs(t, {
		'power_supply/AC/type': 'Mains',
		'power_supply/a_mouse/type': 'Battery',
		'power_supply/a_mouse/scope': 'Device',
		'power_supply/a_mouse/capacity': 5,
		'power_supply/pack/type': 'Battery',
		'power_supply/pack/capacity': 64,
		'power_supply/pack/voltage_now': 3_912_000,
		'power_supply/pack/status': 'Charging',
	})
	assert.deepEqual(await readBattery(root), {
		batteryPct: 64,
		batteryVolts: 3.9,
		charging: true,
	})
})

test('an INA219 gives volts and no made-up percentage', async (t) => {
	const root = sysfs(t, {
		'hwmon/hwmon0/name': 'cpu_thermal',
		'hwmon/hwmon1/name': 'ina219',
		'hwmon/hwmon1/in1_input': 12_432,
	})
	assert.deepEqual(await readBattery(root), { batteryVolts: 12.4 })
})

test('no battery, or an unreadable one, is unknown', async (t) => {
	assert.equal(await readBattery(sysfs(t, {})), undefined)
	const root = sysfs(t, {
		'power_supply/pack/type': 'Battery',
		'power_supply/pack/capacity': '',
	})
	assert.equal((await readBattery(root)).batteryPct, null)
})

const NEIGHBOURS = JSON.stringify([
	{
		hard_ifname: 'wlan0',
		neigh_address: '02:00:00:00:00:01',
		last_seen_msecs: 120,
		throughput: 2400,
	},
])
const STATIONS = `Station 02:00:00:00:00:01 (on wlan0)
	signal:  	-60 [-60] dBm
	signal avg:	-71 [-71] dBm
	last ack signal:-20 dBm
Station 02:00:00:00:00:02 (on wlan0)
	signal:  	-66 dBm
Station 02:00:00:00:00:03 (on wlan0)
	signal:  	0 dBm
`
const tools = (outputs) => async (command, args) =>
	command === 'iw' ? outputs[args[1]] : outputs.batctl

test('the signal is the strongest station’s on the mesh interface', async () => {
	assert.deepEqual(
		await readMeshRadio(tools({ batctl: NEIGHBOURS, wlan0: STATIONS })),
		{
			halow: 'linked',
			rssiDbm: -66,
		},
	)
})

test('a missing tool leaves its reading unknown', async () => {
	assert.equal(await readMeshRadio(tools({})), undefined)
	assert.equal(
		(await readMeshRadio(tools({ batctl: NEIGHBOURS }))).rssiDbm,
		null,
	)
	assert.equal((await readMeshRadio(tools({ batctl: '[]' }))).halow, 'alone')
})

test('the disk’s free space is read', async (t) => {
	assert.ok((await readStorage(temporaryDir(t))).storageFreeMb > 0)
})

test('a source that hangs or throws turns unknown, and delays no other', async () => {
	const clock = new ManualClock()
	let hangingReads = 0
	let batteryPct = 100
	const sources = [
		async () => (hangingReads++ ? new Promise(() => {}) : { rssiDbm: -60 }),
		async () => assert.fail('no such device'),
		async () => ({ batteryPct: batteryPct-- }),
	].map((read) => ({ read }))
	const hardware = await createHardware({
		clock,
		options: { hardware: () => ({ sources }) },
	})
	await clock.advance(0)
	assert.equal(hardware.readings().rssiDbm, -60)
	await clock.advance(30_000)
	assert.equal(hardware.readings().rssiDbm, null)
	assert.equal(hardware.readings().batteryPct, 94)
	assert.equal(hangingReads, 2)
})
