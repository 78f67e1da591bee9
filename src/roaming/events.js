import * as v from 'valibot'
import { textUpTo } from '../protocol/wire-fields.js'

export const MAX_ADDRESSES = 64

const address = v.pipe(textUpTo(255), v.startsWith('ws://'))

export const toNode = {
	network_changed: { fields: {} },
}

export const toPhone = {
	other_nodes: {
		fields: { addresses: v.pipe(v.array(address), v.maxLength(MAX_ADDRESSES)) },
	},
	other_meshes: { fields: { hosts: v.array(textUpTo(255)) } },
	use_node: { fields: { address } },
}
