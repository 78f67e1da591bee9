import { existsSync } from 'node:fs'
import { access, constants, readdir } from 'node:fs/promises'
import { dirname, resolve } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { createBatctl, runTool } from '../../../backend/lib/batctl/index.js'
import { readBattery } from '../../../backend/lib/hardware/battery.js'
import { GpsdReader } from '../../../backend/lib/hardware/gpsd.js'
import { readMeshRadio } from '../../../backend/lib/hardware/mesh-radio.js'
import { readStorage } from '../../../backend/lib/hardware/storage.js'
import { joinAddress } from '../../../backend/lib/mesh/address.js'
import { systemClock } from '../../../src/clock/system-clock.js'
import { LOW_BATTERY_PCT, LOW_STORAGE_MB } from '../../../src/nodes/status.js'
import { found, missing, problem } from './finding.js'

/** A receiver reports once a second, after gpsd has woken it. */
const GPS_WAIT_MS = 3000

async function disk({ data }) {
	let dir = resolve(data)
	while (!existsSync(dir)) dir = dirname(dir)
	const { storageFreeMb } = await readStorage(dir)
	const verdict = storageFreeMb < LOW_STORAGE_MB ? problem : found
	return verdict('Disk', `${storageFreeMb} MB free in ${dir}`)
}

async function batman() {
	if ((await runTool('batctl', ['-v'])) === undefined) {
		return missing(
			'batctl',
			'not installed or not answering: radio readings stay unknown',
		)
	}
	const neighbours = await createBatctl().neighbours()
	if (!neighbours) {
		return problem(
			'batctl',
			'cannot read bat0: is batman-adv up, and is this root?',
		)
	}
	const each = neighbours.map(({ mac, throughputKbps: kbps }) =>
		kbps === undefined ? mac : `${mac} at ${kbps} kbit/s`,
	)
	return found('batctl', `radios in range: ${each.join(', ') || 'none'}`)
}

async function signal() {
	if ((await runTool('iw', ['--version'])) === undefined) {
		return missing(
			'iw',
			'not installed or not answering: the signal stays unknown',
		)
	}
	const rssiDbm = (await readMeshRadio())?.rssiDbm
	return found(
		'iw',
		rssiDbm ? `strongest neighbour ${rssiDbm} dBm` : 'no neighbour’s signal',
	)
}

async function gps({ gpsd }) {
	if (!gpsd)
		return missing(
			'GPS',
			'not looked for on a loopback --host: name it with --gpsd',
		)
	const reader = new GpsdReader({ address: gpsd, clock: systemClock })
	const deadline = performance.now() + GPS_WAIT_MS
	while (reader.reading().gps !== 'fix' && performance.now() < deadline) {
		await sleep(50)
	}
	const { answering } = reader
	const state = reader.reading().gps
	reader.close()
	const where = `gpsd at ${joinAddress(gpsd.host, gpsd.port)}`
	if (state === 'fix') return found('GPS', `${where} has a fix`)
	if (state)
		return problem('GPS', `${where} has no fix: give the antenna open sky`)
	if (answering) return problem('GPS', `${where} hears no receiver`)
	return missing('GPS', `no ${where}: this node is not drawn on the map`)
}

async function battery() {
	const { batteryPct = null, batteryVolts = null } = (await readBattery()) ?? {}
	if (batteryPct !== null) {
		return (batteryPct <= LOW_BATTERY_PCT ? problem : found)(
			'Battery',
			`${batteryPct}%`,
		)
	}
	if (batteryVolts !== null) return found('Battery', `${batteryVolts} V`)
	return missing('Battery', 'no power_supply battery or INA219 in /sys/class')
}

/** The radio is not opened: that would take it from a running node. */
async function loraRadio({ lora }) {
	if (lora?.host) {
		return found(
			'LoRa port',
			`${joinAddress(lora.host, lora.port)} is named, and not tried`,
		)
	}
	if (lora) {
		return access(lora.path, constants.R_OK | constants.W_OK).then(
			() => found('LoRa port', `${lora.path} can be opened`),
			({ code }) =>
				problem(
					'LoRa port',
					code === 'ENOENT'
						? `${lora.path} is not plugged in`
						: `this user may not open ${lora.path}`,
				),
		)
	}
	const devices = (await readdir('/dev').catch(() => []))
		.filter((name) => /^tty(ACM|USB)\d+$/.test(name))
		.map((name) => `/dev/${name}`)
	return missing(
		'LoRa port',
		`no --lora given; USB serial devices: ${devices.join(', ') || 'none'}`,
	)
}

export const examineHardware = (options) =>
	Promise.all(
		[disk, batman, signal, gps, battery, loraRadio].map((examine) =>
			examine(options),
		),
	)
