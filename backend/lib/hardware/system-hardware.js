import { readBattery } from './battery.js'
import { GpsdReader } from './gpsd.js'
import { readMeshRadio } from './mesh-radio.js'
import { readStorage } from './storage.js'

/** The `hardware` option for a real node. No gpsd is dialled unless one is named. */
export function systemHardware({ gpsd } = {}) {
	return ({ clock, dir }) => {
		const gps = gpsd && new GpsdReader({ address: gpsd, clock })
		return {
			sources: [
				async () => gps?.reading(),
				() => readMeshRadio(),
				() => readBattery(),
				() => readStorage(dir),
			],
			gpsTime: () => gps?.time(),
			close: () => gps?.close(),
		}
	}
}
