import { hostname } from 'node:os'
import { systemClock } from '../src/clock/system-clock.js'
import { UserError } from '../src/errors.js'
import { isLoopback } from '../src/link/address.js'
import { DEFAULT_PORT } from '../src/protocol/limits.js'
import { assembleNode } from './assemble.js'
import { lockDataFolder } from './lib/disk.js'
import { createHttp } from './lib/http/index.js'
import { listen } from './lib/http/listener.js'
import { meshFileIn, openDataFolder } from './lib/identity/data-folder.js'
import { createLog } from './lib/log.js'
import { nodeCrypto } from './lib/node-crypto.js'

const ALL_INTERFACES = '0.0.0.0'
const MAX_PORT = 65535

/**
 * Runs a node. Resolves, once it is ready, to its services and where to reach it.
 * Options that are not named here go to the services unchanged.
 */
export async function startNode({
	dataDir,
	meshFile,
	name = hostname(),
	host = ALL_INTERFACES,
	port = DEFAULT_PORT,
	meshPort = port && port + 1,
	peers = [],
	discovery = true,
	clock = systemClock,
	log = createLog(console.log),
	webRoot,
	...rest
}) {
	if (meshPort > MAX_PORT) {
		throw new UserError(
			'no_mesh_port',
			`There is no port after ${port}. Name one with --mesh-port`,
		)
	}
	const cleanups = []
	async function close() {
		while (cleanups.length) await cleanups.pop()()
	}

	try {
		const listener = await listen({ host, port })
		cleanups.push(listener.close)
		cleanups.push(lockDataFolder(dataDir))
		const data = openDataFolder({ dataDir, meshFile })
		cleanups.push(() => data.db.close())
		const server = await createHttp({ listener, dataDir, webRoot, log })
		cleanups.push(server.close)

		const options = {
			...{ ...rest, dataDir, name, host, meshPort, peers },
			port: listener.port,
			discovery: discovery && !isLoopback(host),
		}
		const parts = { options, data, clock, log, crypto: nodeCrypto }
		const node = await assembleNode({ ...parts, http: server.http })
		cleanups.push(node.close)
		await server.start(node.phones)

		const shownHost = host === ALL_INTERFACES ? 'localhost' : host
		const where = `${shownHost.includes(':') ? `[${shownHost}]` : shownHost}:${listener.port}`
		return {
			...node,
			port: listener.port,
			address: `ws://${where}`,
			url: `http://${where}`,
			meshFile: meshFile ?? meshFileIn(dataDir),
			close,
		}
	} catch (error) {
		await close()
		throw error
	}
}
