import { readBattery } from './battery.js'
import { GpsdReader } from './gpsd.js'
import { readMeshRadio } from './mesh-radio.js'
import { readStorage } from './storage.js'

/** Starting a process holds up the event loop, and voice with it. */
const TOOLS_EVERY_MS = 20_000

/** The `hardware` option for a real node. No gpsd is dialled unless one is named. */
export function systemHardware({ gpsd } = {}) {
	return ({ clock, dir }) => {
		const gps = gpsd && new GpsdReader({ address: gpsd, clock })
		return {
			sources: [
				{ read: async () => gps?.reading() },
				{ read: () => readMeshRadio(), everyMs: TOOLS_EVERY_MS },
				{ read: () => readBattery() },
				{ read: () => readStorage(dir) },
			],
			gpsTime: () => gps?.time(),
			close: () => gps?.close(),
		}
	}
}
