import { InvalidArgumentError } from 'commander'
import { splitAddress } from '../../backend/lib/mesh/address.js'
import {
	hostAndPortOf,
	isLoopback,
	parseAddress,
} from '../../src/link/address.js'
import { wholeNumber } from '../options.js'

const GPSD = { host: '127.0.0.1', port: 2947 }
/** Where TAK clients share their positions when they have no server. */
const TAK = { host: '239.2.3.1', port: 6969 }
const MESHTASTIC_TCP_PORT = 4403
const SERIAL_DEVICE = /^(\.{0,2}\/|COM\d+$)/i

const hostAndPort = (defaultPort) => (typed) => {
	try {
		const text = typed.replace(/^\s*(tcp|udp):\/\//i, '')
		return splitAddress(hostAndPortOf(parseAddress(text, defaultPort)))
	} catch {
		throw new InvalidArgumentError(
			`Give a host, or a host and a port, such as 10.41.0.9:${defaultPort}.`,
		)
	}
}

const radioAddress = (typed) =>
	SERIAL_DEVICE.test(typed.trim())
		? { path: typed.trim() }
		: hostAndPort(MESHTASTIC_TCP_PORT)(typed)

export function addHardwareOptions(command) {
	return command
		.option(
			'--gpsd <host:port>',
			`the node’s GPS (default: ${GPSD.host}:${GPSD.port}; none on a loopback --host)`,
			hostAndPort(GPSD.port),
		)
		.option(
			'--lora <device>',
			'the LoRa radio: a serial device such as /dev/ttyACM0, or host:port',
			radioAddress,
		)
		.option(
			'--tak <host:port>',
			`where the TAK bridge sends, once a member switches it on (default: ${TAK.host}:${TAK.port}; none on a loopback --host)`,
			hostAndPort(TAK.port),
		)
		.option(
			'--tak-port <n>',
			'where the TAK bridge listens (default: the port of --tak)',
			wholeNumber(1, 65535),
		)
}

/** A node on loopback is a trial, and touches only the hardware that it is given. */
export function hardwareAddresses({ host, gpsd, lora, tak, takPort }) {
	const isTrial = isLoopback(host)
	const takAddress = tak ?? (isTrial ? undefined : TAK)
	return {
		gpsd: gpsd ?? (isTrial ? undefined : GPSD),
		lora,
		tak: takAddress && { ...takAddress, listenPort: takPort },
	}
}

/** The `hardware`, `lora` and `tak` options of `startNode`. */
export async function hardwareOptions(options) {
	const { gpsd, ...bridges } = hardwareAddresses(options)
	const { systemHardware } =
		await import('../../backend/lib/hardware/system-hardware.js')
	return { ...bridges, hardware: systemHardware({ gpsd }) }
}
