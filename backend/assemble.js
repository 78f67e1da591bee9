import { Scope } from '../src/clock/scope.js'
import { createBridges } from './lib/bridges/index.js'
import { createBulk } from './lib/bulk/index.js'
import { createHardware } from './lib/hardware/index.js'
import { loadIdentity } from './lib/identity/identity.js'
import { createLayers } from './lib/layers/index.js'
import { createMesh } from './lib/mesh/index.js'
import { createNodes } from './lib/nodes/index.js'
import { serveDelivery } from './lib/phones/delivery.js'
import { Phones } from './lib/phones/index.js'
import { serveKeyNotices } from './lib/phones/key-notices.js'
import { createPhotos } from './lib/photos/index.js'
import { createPositions } from './lib/positions/index.js'
import { createReplication } from './lib/replication/index.js'
import { createRoaming } from './lib/roaming/index.js'
import { createStore } from './lib/store/index.js'
import { Team } from './lib/team/index.js'
import { createVoice } from './lib/voice/index.js'

/** Built in this order, each onto the context under its name, and closed in reverse. */
const SERVICES = {
	team: (context) => new Team(context),
	envelopes: createStore,
	phones: (context) => new Phones(context),
	mesh: createMesh,
	replication: createReplication,
	bulk: createBulk,
	roaming: createRoaming,
	positions: createPositions,
	photos: createPhotos,
	voice: createVoice,
	layers: createLayers,
	hardware: createHardware,
	bridges: createBridges,
	nodes: createNodes,
}

/**
 * A node's services over the parts that it is handed, so a simulation can run
 * one with no sockets. `data` is `{ dir, meshSecret, db, meta }`; `http` is optional.
 */
export async function assembleNode({
	options,
	data,
	clock,
	crypto,
	log,
	http,
}) {
	const scope = new Scope(clock)
	const { dir, db, meta } = data
	const context = {
		...{ options, crypto, log, http, dir, db, meta },
		clock: scope.clock,
		identity: loadIdentity({ ...data, name: options.name, crypto }),
		async close() {
			context.phones?.close()
			scope.close()
			for (const name of Object.keys(SERVICES).reverse()) {
				await context[name]?.close?.()
			}
		},
	}
	try {
		for (const [name, create] of Object.entries(SERVICES)) {
			context[name] = await create(context)
		}
		serveDelivery(context)
		serveKeyNotices(context)
		context.team.start()
	} catch (error) {
		await context.close()
		throw error
	}
	return context
}
