import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'

/**
 * The battery by sysfs, or undefined when there is none. An INA219 measures
 * volts, and what they mean depends on the cells, so it gives no percentage.
 */
export async function readBattery(sysClass = '/sys/class') {
	for (const read of await devices(join(sysClass, 'power_supply'))) {
		// Scope "Device" is the battery of a mouse or a keyboard.
		if ((await read('type')) !== 'Battery') continue
		if ((await read('scope')) === 'Device') continue
		if ((await read('present')) === '0') continue
		const status = await read('status')
		return {
			batteryPct: percent(await read('capacity')),
			batteryVolts: volts(await read('voltage_now'), 1e6),
			charging: status && status !== 'Unknown' ? status === 'Charging' : null,
		}
	}
	for (const read of await devices(join(sysClass, 'hwmon'))) {
		if (!/^ina2\d\d$/.test(await read('name'))) continue
		return { batteryVolts: volts(await read('in1_input'), 1e3) }
	}
}

async function devices(folder) {
	const names = await readdir(folder).catch(() => [])
	return names.sort().map(
		(name) => (attribute) =>
			readFile(join(folder, name, attribute), 'utf8').then(
				(text) => text.trim(),
				() => undefined,
			),
	)
}

// Fuel gauges read a little over 100 when full.
const percent = (text) =>
	/^\d{1,3}$/.test(text) ? Math.min(100, Number(text)) : null

const volts = (text, unitsPerVolt) =>
	/^[1-9]\d{0,7}$/.test(text)
		? Math.round((Number(text) / unitsPerVolt) * 10) / 10
		: null
