import assert from 'node:assert/strict'
import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { describe, test } from 'node:test'
import { Constants } from '@liamcottle/meshcore.js'
import { Channel, Config } from '@meshtastic/protobufs'
import { ManualClock } from '../../../../src/clock/manual-clock.js'
import { MeshcoreRadio } from '../../../../testing/radios/meshcore-radio.js'
import { MeshtasticRadio } from '../../../../testing/radios/meshtastic-radio.js'
import { until } from '../../../../testing/until.js'
import { MeshcoreDriver } from './meshcore.js'
import { MeshtasticDriver } from './meshtastic.js'
import { CHECK_MS, Radio } from './radio.js'

const privateChannel = { name: 'MeshTeam', key: Buffer.alloc(16, 7) }
const OPEN = { transmit: true }
const LIMITED = { transmit: true, privateChannel }
const DARK = { transmit: false, privateChannel }
const HANDHELD = 0x11223344

async function connectRadio(t, Driver, address, plan) {
	const clock = new ManualClock()
	const heard = { texts: [], positions: [], garbage: 0 }
	const radio = new Radio({
		address,
		Driver,
		plan,
		clock,
		heard: {
			text: (message) => heard.texts.push(message),
			position: (fix) => heard.positions.push(fix),
			garbage: () => heard.garbage++,
		},
		onChange() {},
		onFailure() {},
	})
	t.after(() => radio.close())
	await until(() => radio.state === 'ready')
	return { radio, heard, clock }
}

const PROTOCOLS = [
	{
		Driver: MeshtasticDriver,
		StandIn: MeshtasticRadio,
		say: (device, text) => device.hear(device.textPacket(HANDHELD, text)),
		garbage: [0x94, 0xc3, 0xff, 0xff, 0x94, 0xc3, 0, 2, 0x12, 0x7f, 1, 2, 3],
	},
	{
		Driver: MeshcoreDriver,
		StandIn: MeshcoreRadio,
		say: (device, text) => device.hearText('Kite', text),
		garbage: [0x3e, 0xff, 0xff, 0x3e, 2, 0, 8, 0, 1, 2, 3],
	},
]

for (const { Driver, StandIn, say, garbage } of PROTOCOLS) {
	describe(Driver.name, () => {
		test('limited moves the radio to the private channel, and open moves it back', async (t) => {
			const device = await StandIn.start(t)
			const publicKey = device.channelKey
			const { radio } = await connectRadio(t, Driver, device.address, LIMITED)
			assert.deepEqual(device.channelKey, privateChannel.key)
			assert.equal(await radio.send('Wren: čez 5 min'), true)
			await radio.setPlan(OPEN)
			assert.deepEqual(device.channelKey, publicKey)
			assert.deepEqual(device.transmitted, ['Wren: čez 5 min'])
		})

		test('dark hands the radio no text, not even one that was waiting its turn', async (t) => {
			const device = await StandIn.start(t)
			const { radio, heard } = await connectRadio(
				t,
				Driver,
				device.address,
				OPEN,
			)
			const waiting = radio.send('too late')
			await radio.setPlan(DARK)
			assert.equal(await waiting, false)
			assert.equal(await radio.send('nor this'), false)
			say(device, 'still listening')
			await until(() => heard.texts.length === 1)
			assert.deepEqual(device.transmitted, [])
		})

		test('a radio that does not keep its settings is reported, and given no text', async (t) => {
			const device = await StandIn.start(t)
			device.ignoresSettings = true
			const { radio } = await connectRadio(t, Driver, device.address, LIMITED)
			assert.equal(radio.problem, 'refused')
			assert.equal(await radio.send('would be public'), false)
		})

		test('garbage is counted, and the next frame is read', async (t) => {
			const device = await StandIn.start(t)
			const { heard } = await connectRadio(t, Driver, device.address, OPEN)
			device.write(Uint8Array.from(garbage))
			say(device, 'at the bridge: all well')
			await until(() => heard.texts.length === 1)
			assert.equal(heard.texts[0].text, 'at the bridge: all well')
			assert.equal(heard.garbage, 2)
		})

		test('an unplugged radio is found again, and given the plan of the moment', async (t) => {
			const device = await StandIn.start(t)
			const { radio, clock } = await connectRadio(
				t,
				Driver,
				device.address,
				OPEN,
			)
			device.unplug()
			await until(() => radio.state === 'searching')
			await radio.setPlan(LIMITED)
			await device.plugIn()
			await clock.advance(3000)
			await until(() => radio.state === 'ready')
			assert.deepEqual(device.channelKey, privateChannel.key)
		})

		test('a radio that hangs is given up', async (t) => {
			const device = await StandIn.start(t)
			const { radio, clock } = await connectRadio(
				t,
				Driver,
				device.address,
				OPEN,
			)
			device.consume = () => Buffer.alloc(0)
			await clock.advance(CHECK_MS + 21_000)
			assert.equal(radio.state, 'searching')
		})

		const hasScript = /util-linux/.test(spawnSync('script', ['-V']).stdout)
		test(
			'it works over a serial port, and notices the cable being pulled',
			{ skip: !hasScript && 'util-linux script is not installed' },
			async (t) => {
				// script owns a pseudo-terminal, whose far end serves as the serial device.
				const shell = 'stty raw -echo; tty; exec sleep 60'
				const cable = spawn('script', ['-qfc', shell, '/dev/null'])
				t.after(() => cable.kill('SIGKILL'))
				const path = String(await once(cable.stdout, 'data')).trim()
				const device = new StandIn()
				device.attach(cable.stdout, cable.stdin)

				const { radio, heard, clock } = await connectRadio(
					t,
					Driver,
					{ path },
					LIMITED,
				)
				say(device, 'over the wire')
				await until(() => heard.texts[0]?.text === 'over the wire')
				cable.kill('SIGKILL')
				await once(cable, 'exit')
				await clock.advance(CHECK_MS)
				await until(() => radio.state === 'searching')
			},
		)
	})
}

describe('Meshtastic', () => {
	const connect = (t, device, plan) =>
		connectRadio(t, MeshtasticDriver, device.address, plan)

	test('dark switches the transmitter off and keeps the other radio settings', async (t) => {
		const device = await MeshtasticRadio.start(t)
		const before = { ...device.lora }
		const { radio } = await connect(t, device, DARK)
		assert.equal(radio.problem, undefined)
		for (const [name, value] of Object.entries({
			...before,
			txEnabled: false,
		})) {
			assert.equal(device.lora[name], value, name)
		}
		assert.deepEqual(device.airPackets, [])
	})

	test('limited leaves the radio no other channel to answer or relay on', async (t) => {
		const device = await MeshtasticRadio.start(t)
		device.channels[3] = {
			...device.channels[0],
			index: 3,
			role: Channel.Channel_Role.SECONDARY,
		}
		await connect(t, device, LIMITED)
		assert.equal(device.channels[3].role, Channel.Channel_Role.DISABLED)
		assert.equal(
			device.device.rebroadcastMode,
			Config.Config_DeviceConfig_RebroadcastMode.LOCAL_ONLY,
		)
		assert.equal(device.device.tzdef, 'UTC0')
	})

	test('after the restart that new settings cause, nothing is written again', async (t) => {
		const device = await MeshtasticRadio.start(t)
		const { radio, clock } = await connect(t, device, DARK)
		device.reboot()
		await until(() => radio.state === 'searching')
		await clock.advance(3000)
		await until(() => radio.state === 'ready')
		assert.equal(device.commits, 1)
	})

	test('a radio with no region says that it cannot transmit', async (t) => {
		const device = await MeshtasticRadio.start(t)
		device.lora.region = Config.Config_LoRaConfig_RegionCode.UNSET
		assert.equal((await connect(t, device, OPEN)).radio.problem, 'no_region')
	})

	test('a position comes with its name and its blur', async (t) => {
		const device = await MeshtasticRadio.start(t)
		const { heard } = await connect(t, device, OPEN)
		device.hearName(HANDHELD, 'Kite', 'KT')
		device.hear(
			device.positionPacket(HANDHELD, {
				lat: -33.5,
				lon: -70.25,
				precisionBits: 13,
			}),
		)
		await until(() => heard.positions.length === 1)
		const { accuracy, ...fix } = heard.positions[0]
		assert.deepEqual(fix, {
			radioId: '!11223344',
			names: ['Kite', 'KT'],
			lat: -33.5,
			lon: -70.25,
		})
		assert.equal(Math.round(accuracy / 100), 29)
	})

	test('direct, internet and other channels’ packets stay out', async (t) => {
		const device = await MeshtasticRadio.start(t)
		const { heard } = await connect(t, device, LIMITED)
		for (const fields of [
			{ to: device.nodeNumber },
			{ pkiEncrypted: true },
			{ viaMqtt: true },
			{ channel: 1 },
			{ from: device.nodeNumber },
		]) {
			device.hear(device.textPacket(HANDHELD, 'not ours', fields))
		}
		device.hear(device.textPacket(HANDHELD, 'ours'))
		await until(() => heard.texts.length > 0)
		assert.deepEqual(
			heard.texts.map(({ text }) => text),
			['ours'],
		)
	})

	test('of what the radio kept for us, texts come in and positions of unknown age do not', async (t) => {
		const device = await MeshtasticRadio.start(t)
		device.kept.push(
			device.positionPacket(HANDHELD, { lat: 46, lon: 14 }),
			device.textPacket(HANDHELD, 'an hour ago'),
		)
		const { heard } = await connect(t, device, OPEN)
		assert.equal(heard.texts[0].text, 'an hour ago')
		assert.deepEqual(heard.positions, [])
	})
})

describe('MeshCore', () => {
	const connect = (t, device, plan) =>
		connectRadio(t, MeshcoreDriver, device.address, plan)

	test('dark stops relaying, and admits that the firmware cannot promise silence', async (t) => {
		const device = await MeshcoreRadio.start(t)
		const { parameters } = device
		const { radio } = await connect(t, device, DARK)
		assert.equal(device.relays, false)
		assert.deepEqual(device.parameters, parameters)
		assert.equal(radio.problem, 'not_silent')
		const onAir = Object.entries(Constants.CommandCodes)
			.filter(([name]) => /^(Send|Share)/.test(name))
			.filter(([, code]) => device.commands.includes(code))
		assert.deepEqual(onAir, [])
	})

	test('a text leaves room for the name that the radio puts before it', async (t) => {
		const device = await MeshcoreRadio.start(t, { name: 'Koča' })
		assert.equal((await connect(t, device, OPEN)).radio.maxTextBytes, 153)
	})

	test('on the private channel only its writers’ adverts become positions', async (t) => {
		const device = await MeshcoreRadio.start(t)
		device.hearText('Stranger', 'heard earlier, in public')
		const { heard } = await connect(t, device, LIMITED)
		device.hearText('Other', 'on another slot', { slot: 2 })
		device.hearText('Kite', 'here')
		device.hearAdvert('Stranger', { lat: 1, lon: 1 })
		device.hearAdvert('Kite', { lat: 46.5, lon: -14.25 })
		await until(() => heard.positions.length > 0)
		assert.deepEqual(heard.positions, [
			{ radioId: 'Kite', names: ['Kite'], lat: 46.5, lon: -14.25 },
		])
		assert.deepEqual(
			heard.texts.map(({ text }) => text),
			['here'],
		)
	})
})
