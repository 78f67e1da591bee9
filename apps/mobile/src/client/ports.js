import { systemClock } from '@core/clock/system-clock'
import { crypto } from '@/platform/crypto'
import { files } from '@/platform/files'
import { createNetworkPorts } from '@/platform/network'
import { secrets } from '@/platform/secrets'
import { storage } from '@/platform/storage'

export function createPorts() {
	const clock = systemClock
	return {
		clock,
		crypto,
		files,
		secrets,
		storage,
		...createNetworkPorts({ clock }),
	}
}
