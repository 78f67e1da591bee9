import { join } from 'node:path'
import { createPorts as createLayerPorts } from '../cli/phone/layers.js'
import { openFolderPorts } from '../cli/phone/ports.js'
import { defer } from './cleanup.js'

export const FIXTURES = new URL('fixtures/', import.meta.url)

/** The phone of a fixture: the real client's data, in the command line's folder layout. */
export function fixturePhonePorts(t, dir) {
	const dataDir = join(dir, 'phone')
	const ports = {
		...openFolderPorts(dataDir),
		...createLayerPorts({ dataDir }),
	}
	defer(t, ports.close)
	return ports
}
