import * as v from 'valibot'
import { count, nodeIdField } from '../protocol/wire-fields.js'

export const DEFAULT_SETTINGS = Object.freeze({
	loraProtocol: 'none',
	privacyMode: 'dark',
	takBridge: false,
})

export const settingFields = {
	loraProtocol: v.picklist(
		['none', 'meshtastic', 'meshcore'],
		'The LoRa protocol is none, meshtastic or meshcore',
	),
	privacyMode: v.picklist(
		['open', 'limited', 'dark'],
		'The privacy mode is open, limited or dark',
	),
	takBridge: v.boolean('The TAK bridge is true or false'),
}

/** Whether these settings, all or some, have a bridge on, which needs the position key. */
export const needsKey = ({ loraProtocol = 'none', takBridge = false }) =>
	takBridge || loraProtocol !== 'none'

/**
 * The body of a `node_settings` envelope. Each holds one setting, so a member
 * with an old view of a node cannot undo a teammate's change to another.
 */
export const settingBody = v.pipe(
	v.tuple([
		nodeIdField,
		count,
		v.picklist(Object.keys(settingFields)),
		v.unknown(),
		v.nullable(v.instance(Uint8Array)),
	]),
	v.check(([, , name, value]) => v.is(settingFields[name], value)),
	v.transform(([nodeId, revision, name, value, grant]) => ({
		nodeId,
		revision,
		name,
		value,
		grant,
	})),
)

export const encodeSetting = ({ nodeId, revision, name, value, grant }) => [
	nodeId,
	revision,
	name,
	value,
	grant ?? null,
]
