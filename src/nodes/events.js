import * as v from 'valibot'
import { count, nodeIdField } from '../protocol/wire-fields.js'
import { settingFields } from './settings.js'
import { statusFields } from './status.js'

export const PING_TIMEOUT_MS = 5000

const node = v.object({
	id: nodeIdField,
	name: v.string(),
	address: v.nullable(v.string()),
	hops: v.nullable(v.number()),
	silentMs: v.number(),
	status: v.nullable(v.object(statusFields)),
	/** Settings that a member has made and the node has not yet confirmed. */
	requested: v.partial(v.object(settingFields)),
	newestRevision: v.number(),
})

const link = v.object({
	fromNodeId: nodeIdField,
	toNodeId: nodeIdField,
	throughputKbps: v.nullable(v.number()),
	ageMs: v.number(),
})

export const toNode = {
	ping: { fields: { pingId: count, nodeId: nodeIdField } },
}

export const toPhone = {
	nodes: { fields: { nodes: v.array(node) } },
	links: { fields: { links: v.array(link) } },
	pong: {
		fields: {
			pingId: count,
			/** Across the mesh; null when no probe came back. */
			rttMs: v.nullable(v.number()),
			qualityPct: v.number(),
			/** How long the node took, so the phone can tell what its own Wi-Fi adds. */
			heldMs: v.number(),
		},
	},
}
